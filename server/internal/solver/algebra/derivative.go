package algebra

import (
	"math"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

const (
	maxDerivativeOrder = 5
	// differenceTolerance allows for the truncation and rounding error of a central difference.
	differenceTolerance = 1e-4
)

// outerDerivatives are the derivatives of the functions with respect to their argument u.
var outerDerivatives = map[string]*expr.Node{
	"sin": expr.MustParse("cos(u)"), "cos": expr.MustParse("-sin(u)"), "tan": expr.MustParse("1/cos(u)^2"),
	"ln": expr.MustParse("1/u"), "log": expr.MustParse("1/(u*ln(10))"), "abs": expr.MustParse("u/abs(u)"),
}

// Differentiate returns the derivative of the given order with respect to variable.
func Differentiate(problem *expr.Node, variable string, order int) (step.Work, error) {
	if order < 1 || order > maxDerivativeOrder {
		return step.Work{}, expr.ErrUnsupported
	}
	work := step.Work{Topic: step.Derivatives, Problem: formatOperator(variable, order) + " (" + problem.String() + ")"}
	current := problem
	for completedCount := range order {
		derivative, err := simplifyDerivative(current, variable)
		if err != nil {
			return step.Work{}, err
		}
		if !matchesCentralDifference(current, derivative, variable) {
			return step.Work{}, ErrCheckFailed
		}
		if completedCount > 0 {
			work.AddStep(derivative.String(), step.DifferentiateAgain)
		} else if err := addTermSteps(&work, current, derivative, variable); err != nil {
			return step.Work{}, err
		}
		current = derivative
	}
	work.Answer = current.String()
	return work, nil
}

func formatOperator(variable string, order int) string {
	if order == 1 {
		return "d/d" + variable
	}
	exponent := expr.FormatSuperscript(big.NewInt(int64(order)).String())
	return "d" + exponent + "/d" + variable + exponent
}

func simplifyDerivative(node *expr.Node, variable string) (*expr.Node, error) {
	if _, err := symbolic.Convert(node); err != nil {
		return nil, err
	}
	canonical, err := symbolic.Convert(computeDerivative(node, variable))
	if err != nil {
		return nil, err
	}
	return canonical.ToNode(node.HasDecimals()), nil
}

// addTermSteps differentiates term by term. Consecutive terms under one rule share a step.
func addTermSteps(work *step.Work, problem, derivative *expr.Node, variable string) error {
	terms := []*expr.Node{problem}
	if isSum(problem) {
		terms = problem.Operands
	}
	for _, term := range terms {
		result, err := simplifyDerivative(term, variable)
		if err != nil {
			return err
		}
		rule, line := chooseDerivativeRule(term, variable), "("+term.String()+")′ = "+result.String()
		if last := len(work.Steps) - 1; last >= 0 && work.Steps[last].Rule.Message == rule {
			work.Steps[last].Math = strings.Join([]string{work.Steps[last].Math, line}, "\n")
		} else {
			work.AddStep(line, rule)
		}
	}
	if len(terms) > 1 {
		work.AddStep(derivative.String(), step.SumRule)
	}
	return nil
}

func chooseDerivativeRule(node *expr.Node, variable string) step.Message {
	dependent := slices.DeleteFunc(slices.Clone(node.Operands), func(operand *expr.Node) bool { return !operand.HasVariable(variable) })
	switch {
	case !node.HasVariable(variable):
		return step.ConstantRule
	case node.Kind == expr.Variable:
		return step.PowerRule
	case node.Kind == expr.Sum:
		return step.SumRule
	case node.Kind == expr.Product && len(dependent) > 1:
		return step.ProductRule
	case node.Kind == expr.Quotient && node.Operands[1].HasVariable(variable):
		return step.QuotientRule
	case node.Kind != expr.Call && node.Kind != expr.Power && node.Kind != expr.Root:
		return chooseDerivativeRule(dependent[0], variable)
	case len(dependent) > 1 || dependent[0].Kind != expr.Variable:
		return step.ChainRule
	case node.Kind != expr.Call && dependent[0] == node.Operands[0]:
		return step.PowerRule
	}
	return step.StandardDerivative
}

// computeDerivative returns the derivative of node without simplifying it.
func computeDerivative(node *expr.Node, variable string) *expr.Node {
	if !node.HasVariable(variable) {
		return expr.NewInteger(0)
	}
	derivatives := make([]*expr.Node, len(node.Operands))
	for index, operand := range node.Operands {
		if node.Kind == expr.Root {
			exponent := expr.New(expr.Quotient, expr.NewInteger(1), node.Operands[1])
			return computeDerivative(expr.New(expr.Power, operand, exponent), variable)
		}
		derivatives[index] = computeDerivative(operand, variable)
	}
	switch node.Kind {
	case expr.Variable:
		return expr.NewInteger(1)
	case expr.Product:
		terms := make([]*expr.Node, len(derivatives))
		for index, derivative := range derivatives {
			terms[index] = expr.New(expr.Product, slices.Replace(slices.Clone(node.Operands), index, index+1, derivative)...)
		}
		return expr.New(expr.Sum, terms...)
	case expr.Quotient:
		return fillRule("(p*v - u*q)/v^2", node.Operands, derivatives)
	case expr.Power:
		if !node.Operands[1].HasVariable(variable) {
			return fillRule("v*u^(v - 1)*p", node.Operands, derivatives)
		}
		return fillRule("u^v*(q*ln(u) + v*p/u)", node.Operands, derivatives)
	case expr.Call:
		return expr.New(expr.Product, outerDerivatives[node.Name].Substitute(map[string]*expr.Node{"u": node.Operands[0]}), derivatives[0])
	}
	return expr.New(node.Kind, derivatives...)
}

// fillRule substitutes the operands for u and v, and their derivatives for p and q.
func fillRule(rule string, operands, derivatives []*expr.Node) *expr.Node {
	return expr.MustParse(rule).Substitute(map[string]*expr.Node{"u": operands[0], "v": operands[1], "p": derivatives[0], "q": derivatives[1]})
}

func matchesCentralDifference(function, derivative *expr.Node, variable string) bool {
	halfWidth := expr.NewNumber(big.NewRat(1, 1_000_000))
	shift := func(offset *expr.Node) *expr.Node {
		return function.Substitute(map[string]*expr.Node{variable: expr.New(expr.Sum, expr.NewVariable(variable), offset)})
	}
	slope := expr.New(expr.Quotient, expr.Subtract(shift(halfWidth), shift(expr.New(expr.Negation, halfWidth))), expr.New(expr.Sum, halfWidth, halfWidth))
	matchCount := 0
	for _, sample := range expr.ListSamples(expr.ListVariables(slope), 1) {
		expected, actual := expr.Approximate(slope.Substitute(sample)), expr.Approximate(derivative.Substitute(sample))
		scale := max(1, math.Abs(actual), math.Abs(expr.Approximate(function.Substitute(sample)))*differenceTolerance)
		deviation := math.Abs(expected-actual) / scale
		if deviation > differenceTolerance {
			return false
		}
		if !math.IsNaN(deviation) {
			matchCount++
		}
	}
	return matchCount > 0
}
