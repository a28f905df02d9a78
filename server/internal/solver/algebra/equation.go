package algebra

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

var reversedOperators = map[string]string{"=": "=", "<": ">", ">": "<", "≤": "≥", "≥": "≤"}

// equation is the state of one equation or inequality while it is solved.
type equation struct {
	original    expr.Relation
	variable    string
	left, right symbolic.Polynomial
	operator    string
	useDecimals bool
	work        step.Work
}

// Solve solves a linear inequality, or an equation that reduces to a polynomial, for variable.
func Solve(problem expr.Relation, variable string) (step.Work, error) {
	e := &equation{
		original: problem, variable: variable, operator: problem.Operator,
		useDecimals: problem.Left.HasDecimals() || problem.Right.HasDecimals(),
		work:        step.Work{Topic: step.LinearEquations, Problem: problem.String()},
	}
	if problem.Operator != "=" {
		e.work.Topic = step.Inequalities
	}
	if !slices.Contains(expr.ListVariables(problem.Left, problem.Right), variable) {
		return step.Work{}, expr.ErrUnsupported
	}
	if err := e.simplifySides(); err != nil {
		return step.Work{}, err
	}
	coefficients, err := e.left.Subtract(e.right).ListCoefficients(variable)
	switch {
	case err != nil:
	case len(coefficients) == 1:
		err = e.solveWithoutVariable()
	case len(coefficients) == 2:
		err = e.solveLinear()
	case e.operator == "=":
		err = e.solveByFactoring()
	default:
		err = expr.ErrUnsupported
	}
	return e.work, err
}

func (e *equation) toRelation() expr.Relation {
	return expr.Relation{Left: e.left.ToNode(e.useDecimals), Operator: e.operator, Right: e.right.ToNode(e.useDecimals)}
}

func (e *equation) record(rule step.Message, operands ...symbolic.Polynomial) {
	arguments := make([]any, len(operands))
	for index, operand := range operands {
		arguments[index] = operand.ToNode(e.useDecimals)
	}
	e.work.AddStep(e.toRelation().String(), rule, arguments...)
}

// isFactored reports whether the problem is a product of brackets that equals zero, which is
// solved as it stands and not expanded.
func (e *equation) isFactored() bool {
	left := e.original.Left
	return e.original.Right.String() == "0" && (left.Kind == expr.Product || left.Kind == expr.Power)
}

// simplifySides simplifies both sides and multiplies by their denominators.
func (e *equation) simplifySides() error {
	current := e.original.Substitute(nil)
	rewriter := newRewriter(&e.work, e.useDecimals, func() string { return current.String() })
	var sides [2]symbolic.Fraction
	multiplier, _ := symbolic.Convert(expr.NewInteger(1))
	for index, side := range []*expr.Node{current.Left, current.Right} {
		err := rewriter.simplify(side)
		if err == nil {
			sides[index], err = symbolic.Convert(side)
		}
		if err == nil {
			multiplier, err = includeDenominator(multiplier, sides[index])
		}
		if err != nil {
			return err
		}
	}
	e.left, e.right = sides[0].Numerator, sides[1].Numerator
	_, isNumeric := multiplier.GetConstant()
	if multiplier.Numerator.IsOne() || (isNumeric && e.useDecimals) {
		return nil
	}
	if !isNumeric && e.operator != "=" {
		return expr.ErrUnsupported
	}
	for index, side := range []*symbolic.Polynomial{&e.left, &e.right} {
		product, err := sides[index].Multiply(multiplier)
		if err != nil || !product.Denominator.IsOne() {
			return expr.ErrUnsupported
		}
		*side = product.Numerator
	}
	e.record(step.MultiplyBothSides, multiplier.Numerator)
	return nil
}

// includeDenominator extends multiplier by the factors that side × multiplier still has below the bar.
func includeDenominator(multiplier, side symbolic.Fraction) (symbolic.Fraction, error) {
	product, err := side.Multiply(multiplier)
	if err != nil {
		return symbolic.Fraction{}, err
	}
	_, denominator := product.Split()
	multiplier.Numerator = multiplier.Numerator.Multiply(denominator)
	return multiplier, nil
}

// moveTerms subtracts terms from both sides.
func (e *equation) moveTerms(terms symbolic.Polynomial) {
	if len(terms) == 0 {
		return
	}
	e.left, e.right = e.left.Subtract(terms), e.right.Subtract(terms)
	if terms[0].Coefficient.Sign() < 0 {
		e.record(step.AddToBothSides, terms.Negate())
	} else {
		e.record(step.SubtractFromBothSides, terms)
	}
}
