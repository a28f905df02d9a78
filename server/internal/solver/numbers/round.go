package numbers

import (
	"math"
	"math/big"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// maxReliableMultiple is how many units a float64 approximation resolves with a wide margin.
const maxReliableMultiple = 1e10

// Round evaluates problem and rounds it to a multiple of unit, with halves away from zero.
func Round(problem *expr.Node, unit *big.Rat) (step.Work, error) {
	if problem.HasKind(expr.Variable) || unit.Sign() <= 0 {
		return step.Work{}, expr.ErrUnsupported
	}
	work, result, err := algebra.Simplify(problem)
	if err != nil {
		return step.Work{}, err
	}
	if work.Steps[0].Rule.Message == step.AlreadySimplest {
		work.Steps = nil
	}
	multiples := expr.New(expr.Quotient, result, expr.NewNumber(unit))
	multiple, err := expr.Evaluate(multiples)
	if err != nil {
		approximation := expr.Approximate(multiples)
		if !(math.Abs(approximation) < maxReliableMultiple) {
			return step.Work{}, expr.ErrTooLarge
		}
		multiple = new(big.Rat).SetFloat64(approximation)
		work.AddStep(work.Answer+" "+work.Approximation, step.Calculate)
	}
	rounded, _ := new(big.Rat).SetString(multiple.FloatString(0))
	work.Answer, work.Approximation = expr.NewDecimal(rounded.Mul(rounded, unit)).String(), ""
	work.AddStep(work.Answer, step.Round, expr.NewDecimal(unit))
	work.Topic, work.Problem = step.Rounding, ""
	return work, nil
}
