package solver

import (
	"math/big"
	"regexp"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

var numberFormPattern = regexp.MustCompile(`(?i)^(?:(?:write|convert|express|change) )?(-?[\d.,/ ]+%?) (?:as|to|into|in) (?:an? )?(fraction|decimal|percent)(?:age)?(?: in (?:its )?(?:simplest form|lowest terms))?$`)

// readNumberForm handles "write 0.75 as a fraction", "3/8 as a decimal" and "0.45 as a percentage".
func readNumberForm(r request) (step.Work, error) {
	match := numberFormPattern.FindStringSubmatch(r.task)
	if match == nil {
		return step.Work{}, expr.ErrSyntax
	}
	number, err := expr.Parse(match[1])
	if err != nil {
		return step.Work{}, err
	}
	value, err := expr.Evaluate(number)
	if err != nil {
		return step.Work{}, err
	}
	switch strings.ToLower(match[2]) {
	case "percent":
		return solvePercentTask("(" + match[1] + ") * 100%")
	case "decimal":
		work := step.Work{Topic: step.Fractions, Problem: number.String(), Answer: expr.NewDecimal(value).String()}
		if _, isTerminating := value.FloatPrec(); !isTerminating {
			work.Answer = expr.FormatApproximation(expr.NewNumber(value))
		}
		work.AddStep(value.Num().String()+" ÷ "+value.Denom().String(), step.ReadAsMath)
		work.AddStep(work.Answer, step.Divide)
		return work, nil
	}
	if number.HasKind(expr.Percent) || number.HasDecimals() {
		number = toDecimalFraction(value)
	}
	return solveAs(number)
}

// toDecimalFraction returns a terminating decimal over its power of ten, as 75/100 for 0.75.
func toDecimalFraction(value *big.Rat) *expr.Node {
	digitCount, _ := value.FloatPrec()
	denominator := new(big.Rat).SetInt(new(big.Int).Exp(big.NewInt(10), big.NewInt(int64(digitCount)), nil))
	return expr.New(expr.Quotient, expr.NewNumber(new(big.Rat).Mul(value, denominator)), expr.NewNumber(denominator))
}
