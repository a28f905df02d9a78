package algebra

import (
	"cmp"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// solveByFactoring solves an equation of degree 2 or more with rational coefficients.
func (e *equation) solveByFactoring() error {
	e.work.Topic = step.Quadratics
	e.moveTerms(e.right)
	if _, err := e.left.ListRationalCoefficients(e.variable); err != nil {
		return err
	}
	factorization, err := addFactoringSteps(&e.work, e.left, " = 0")
	if err != nil {
		return err
	}
	if e.isFactored() && len(e.original.Left.Operands) >= len(factorization.Factors) {
		e.work.Steps = nil
	}
	var factors []symbolic.Polynomial
	if len(factorization.Content.ListVariables()) > 0 {
		factors = append(factors, symbolic.NewVariable(e.variable))
	}
	for _, factor := range factorization.Factors {
		factors = append(factors, factor.Base)
	}
	equations := make([]string, len(factors))
	for index, factor := range factors {
		equations[index] = factor.String() + " = 0"
	}
	if len(factors) > 1 || len(factors[0].Subtract(e.left)) > 0 {
		e.work.AddStep(strings.Join(equations, step.OrSeparator), step.ZeroProduct)
	}
	var roots []*expr.Node
	for _, factor := range factors {
		factorRoots, err := e.findRoots(factor)
		if err != nil {
			return err
		}
		roots = append(roots, factorRoots...)
	}
	slices.SortFunc(roots, func(a, b *expr.Node) int { return cmp.Compare(expr.Approximate(b), expr.Approximate(a)) })
	if len(roots) == 0 {
		e.work.Verdict = step.NoRealSolution
		return nil
	}
	e.work.AddStep(e.formatRoots(roots), step.SolveFor, e.variable)
	return e.finishWithRoots(roots)
}

// findRoots returns the real roots of an irreducible factor that is linear, quadratic or a binomial.
func (e *equation) findRoots(factor symbolic.Polynomial) ([]*expr.Node, error) {
	coefficients, err := factor.ListRationalCoefficients(e.variable)
	if err != nil {
		return nil, err
	}
	degree := int64(len(coefficients) - 1)
	value := expr.NewNumber(new(big.Rat).Quo(new(big.Rat).Neg(coefficients[0]), coefficients[degree]))
	switch {
	case degree == 1:
		value.IsDecimal = e.useDecimals
		return []*expr.Node{value}, nil
	case len(factor) == 2:
		return e.takeRoot(value, degree)
	case degree == 2:
		return e.applyQuadraticFormula(factor, expr.NewNumber(coefficients[2]), expr.NewNumber(coefficients[1]), expr.NewNumber(coefficients[0]))
	}
	return nil, expr.ErrUnsupported
}

func (e *equation) takeRoot(value *expr.Node, degree int64) ([]*expr.Node, error) {
	power := expr.NewEquation(expr.New(expr.Power, expr.NewVariable(e.variable), expr.NewInteger(degree)), value)
	root := expr.New(expr.Root, value, expr.NewInteger(degree))
	switch {
	case degree%2 == 1:
		e.work.AddStep(power.String()+"\n"+e.variable+" = "+root.String(), step.TakeRoot)
		return simplifyAll(root)
	case value.Value.Sign() < 0:
		e.work.AddStep(power.String(), step.NegativeEvenPower)
		return nil, nil
	}
	e.work.AddStep(power.String()+"\n"+e.variable+" = ±"+root.String(), step.TakeRoot)
	return simplifyAll(root, expr.New(expr.Negation, root))
}

func (e *equation) applyQuadraticFormula(factor symbolic.Polynomial, a, b, c *expr.Node) ([]*expr.Node, error) {
	formula := expr.MustParse("b^2 - 4*a*c").Substitute(map[string]*expr.Node{"a": a, "b": b, "c": c})
	discriminant, err := expr.Evaluate(formula)
	if err != nil {
		return nil, err
	}
	e.work.AddStep("b² − 4ac = "+formula.String()+" = "+expr.NewNumber(discriminant).String(), step.Discriminant, factor)
	if discriminant.Sign() < 0 {
		e.work.AddStep(expr.NewNumber(discriminant).String()+" < 0", step.NegativeDiscriminant)
		return nil, nil
	}
	negatedB := expr.NewNumber(new(big.Rat).Neg(b.Value))
	root := expr.New(expr.Root, expr.NewNumber(discriminant), expr.NewInteger(2))
	divisor := expr.NewNumber(new(big.Rat).Add(a.Value, a.Value))
	e.work.AddStep(e.variable+" = ("+negatedB.String()+" ± "+root.String()+")/"+divisor.String(), step.QuadraticFormula)
	return simplifyAll(
		expr.New(expr.Quotient, expr.New(expr.Sum, negatedB, root), divisor),
		expr.New(expr.Quotient, expr.Subtract(negatedB, root), divisor),
	)
}

// simplifyAll writes each root over one denominator, as in (1 + √5)/2.
func simplifyAll(roots ...*expr.Node) ([]*expr.Node, error) {
	for index, root := range roots {
		canonical, err := symbolic.Convert(root)
		if err != nil {
			return nil, err
		}
		roots[index] = canonical.ToNode(false)
		if numerator, denominator := canonical.Split(); len(numerator) > 1 && !denominator.IsOne() {
			roots[index] = expr.New(expr.Quotient, numerator.ToNode(false), denominator.ToNode(false))
		}
	}
	return roots, nil
}
