package symbolic

import (
	"cmp"
	"math/big"
	"slices"

	"querent/internal/solver/expr"
)

// Factor is an irreducible polynomial with integer coefficients and how often it divides.
type Factor struct {
	Base         Polynomial
	Multiplicity int
}

// Factorization is a polynomial as one term times irreducible factors.
type Factorization struct {
	Content Polynomial
	Factors []Factor
}

// Factor factors p completely over the rationals. With several variables it handles common
// factors, grouping, and homogeneous polynomials in two variables such as x² − y².
func (p Polynomial) Factor() (Factorization, error) {
	if len(p) == 0 || !p.isDivisible() {
		return Factorization{}, expr.ErrUnsupported
	}
	content, primitive := p.SplitContent()
	factors, err := factorPrimitive(primitive)
	slices.SortStableFunc(factors, func(a, b Factor) int {
		return cmp.Or(cmp.Compare(a.Base[0].computeDegree(), b.Base[0].computeDegree()),
			a.Base[len(a.Base)-1].Coefficient.Cmp(b.Base[len(b.Base)-1].Coefficient),
			a.Base.Subtract(b.Base).getLeadingSign())
	})
	return Factorization{content, factors}, err
}

func (p Polynomial) getLeadingSign() int {
	if len(p) == 0 {
		return 0
	}
	return p[0].Coefficient.Sign()
}

// ToNode returns the factorization as a product.
func (f Factorization) ToNode() *expr.Node {
	above, below := f.Content[0].split()
	isNegative := above.Coefficient.Sign() < 0
	above.Coefficient.Abs(above.Coefficient)
	var factors []*expr.Node
	if !(Polynomial{above}).IsOne() {
		factors = append(factors, above.toProduct())
	}
	for _, factor := range f.Factors {
		node := factor.Base.ToNode(false)
		if factor.Multiplicity > 1 {
			node = expr.New(expr.Power, node, expr.NewInteger(int64(factor.Multiplicity)))
		}
		factors = append(factors, node)
	}
	result := expr.New(expr.Product, factors...)
	if !(Polynomial{below}).IsOne() {
		result = expr.New(expr.Quotient, result, below.toProduct())
	}
	if isNegative {
		return expr.New(expr.Negation, result)
	}
	return result
}

func factorPrimitive(p Polynomial) ([]Factor, error) {
	variables := p.ListVariables()
	switch {
	case p.IsOne():
		return nil, nil
	case p[0].computeDegree() == 1:
		return []Factor{{p, 1}}, nil
	case len(variables) == 1:
		return factorUnivariate(p, variables[0])
	case len(variables) == 2 && p[0].computeDegree() == p[len(p)-1].computeDegree():
		return factorHomogeneous(p, variables[0], variables[1])
	}
	return factorByGrouping(p, variables)
}

// factorHomogeneous sets y to 1, factors in x, and restores the powers of y.
func factorHomogeneous(p Polynomial, x, y string) ([]Factor, error) {
	univariate, err := ConvertPolynomial(p.ToNode(false).Substitute(map[string]*expr.Node{y: expr.NewInteger(1)}))
	if err != nil {
		return nil, err
	}
	factors, err := factorUnivariate(univariate, x)
	for index, factor := range factors {
		var restored Polynomial
		for _, term := range factor.Base {
			missingDegree := new(big.Rat).SetFloat64(factor.Base[0].computeDegree() - term.computeDegree())
			restored = restored.Add(Polynomial{term}.Multiply(newAtom(expr.NewVariable(y), missingDegree)))
		}
		factors[index].Base = restored
	}
	return factors, err
}

// factorByGrouping takes a variable in which p is linear. Every factor of p without that variable
// divides its coefficient, and what remains after removing them is irreducible.
func factorByGrouping(p Polynomial, variables []string) ([]Factor, error) {
	for _, variable := range variables {
		coefficients, err := p.ListCoefficients(variable)
		if err != nil || len(coefficients) != 2 {
			continue
		}
		_, group := coefficients[1].SplitContent()
		candidates, err := factorPrimitive(group)
		if err != nil {
			return nil, err
		}
		factors, remaining := divideOut(p, candidates)
		return append(factors, Factor{remaining, 1}), nil
	}
	return nil, expr.ErrUnsupported
}

// divideOut divides p by each candidate as often as possible, and returns those that divide it.
func divideOut(p Polynomial, candidates []Factor) (factors []Factor, remaining Polynomial) {
	for _, candidate := range candidates {
		candidate.Multiplicity = 0
		for quotient, remainder := p.divide(candidate.Base); len(remainder) == 0; quotient, remainder = p.divide(candidate.Base) {
			p = quotient
			candidate.Multiplicity++
		}
		if candidate.Multiplicity > 0 {
			factors = append(factors, candidate)
		}
	}
	return factors, p
}
