package symbolic

import (
	"math/big"
	"slices"

	"querent/internal/solver/expr"
)

// MaxDegree is the highest degree of a polynomial that is divided, factored or solved.
const MaxDegree = 12

// Polynomial is a sorted sum of unlike terms; the empty sum is zero. Exponents may be negative or
// fractional.
type Polynomial []Term

// NewConstant returns the polynomial of degree 0 with the given value.
func NewConstant(value *big.Rat) Polynomial { return collectTerms([]Term{{Coefficient: value}}) }

// NewVariable returns the polynomial that consists of the variable called name.
func NewVariable(name string) Polynomial { return newAtom(expr.NewVariable(name), big.NewRat(1, 1)) }

func newOne() Polynomial { return NewConstant(big.NewRat(1, 1)) }

func newAtom(atom *expr.Node, exponent *big.Rat) Polynomial {
	return Polynomial{newTerm(big.NewRat(1, 1), []power{newPower(atom, exponent)})}
}

func collectTerms(terms []Term) Polynomial {
	slices.SortFunc(terms, compareTerms)
	var result Polynomial
	for _, term := range terms {
		if last := len(result) - 1; last >= 0 && compareTerms(result[last], term) == 0 {
			result[last].Coefficient = new(big.Rat).Add(result[last].Coefficient, term.Coefficient)
		} else {
			result = append(result, term)
		}
	}
	return slices.DeleteFunc(result, func(term Term) bool { return term.Coefficient.Sign() == 0 })
}

// Add returns p + q.
func (p Polynomial) Add(q Polynomial) Polynomial { return collectTerms(slices.Concat(p, q)) }

// Subtract returns p − q.
func (p Polynomial) Subtract(q Polynomial) Polynomial { return p.Add(q.Negate()) }

// Negate returns −p.
func (p Polynomial) Negate() Polynomial { return p.Scale(big.NewRat(-1, 1)) }

// Scale returns factor × p.
func (p Polynomial) Scale(factor *big.Rat) Polynomial { return p.Multiply(NewConstant(factor)) }

// Multiply returns p × q.
func (p Polynomial) Multiply(q Polynomial) Polynomial { return collectTerms(Distribute(p, q)) }

// Distribute returns the product of each term of p with each term of q, not yet collected.
func Distribute(p, q []Term) []Term {
	terms := make([]Term, 0, len(p)*len(q))
	for _, left := range p {
		for _, right := range q {
			terms = append(terms, left.multiply(right))
		}
	}
	return terms
}

// GetConstant returns the value of p if it is a rational number.
func (p Polynomial) GetConstant() (value *big.Rat, isConstant bool) {
	if len(p) == 0 {
		return new(big.Rat), true
	}
	return p[0].Coefficient, len(p) == 1 && len(p[0].powers) == 0
}

// IsOne reports whether p is the number 1.
func (p Polynomial) IsOne() bool {
	value, isConstant := p.GetConstant()
	return isConstant && value.Cmp(big.NewRat(1, 1)) == 0
}

// ListCoefficients returns the coefficient of each power of variable, lowest first and at least
// one. It fails unless p is a polynomial in variable of at most MaxDegree.
func (p Polynomial) ListCoefficients(variable string) ([]Polynomial, error) {
	key := NewVariable(variable)[0].powers[0].key
	coefficients := make([]Polynomial, 1)
	for _, term := range p {
		exponent := term.getExponent(key)
		others := slices.DeleteFunc(slices.Clone(term.powers), func(current power) bool { return current.key == key })
		isInsideAtom := slices.ContainsFunc(others, func(current power) bool { return current.atom.HasVariable(variable) })
		if isInsideAtom || !exponent.IsInt() || exponent.Sign() < 0 || exponent.Cmp(big.NewRat(MaxDegree, 1)) > 0 {
			return nil, expr.ErrUnsupported
		}
		degree := int(exponent.Num().Int64())
		for len(coefficients) <= degree {
			coefficients = append(coefficients, nil)
		}
		coefficients[degree] = coefficients[degree].Add(Polynomial{{term.Coefficient, others}})
	}
	return coefficients, nil
}

// ListRationalCoefficients is ListCoefficients for a polynomial whose coefficients are rational.
func (p Polynomial) ListRationalCoefficients(variable string) ([]*big.Rat, error) {
	coefficients, err := p.ListCoefficients(variable)
	values := make([]*big.Rat, len(coefficients))
	for degree, coefficient := range coefficients {
		var isConstant bool
		if values[degree], isConstant = coefficient.GetConstant(); !isConstant {
			return nil, expr.ErrUnsupported
		}
	}
	return values, err
}

// ListVariables returns the sorted names of the variables in p.
func (p Polynomial) ListVariables() []string {
	var atoms []*expr.Node
	for _, term := range p {
		for _, current := range term.powers {
			atoms = append(atoms, current.atom)
		}
	}
	return expr.ListVariables(atoms...)
}

// isDivisible reports whether long division applies to p and terminates quickly.
func (p Polynomial) isDivisible() bool {
	return !slices.ContainsFunc(p, func(term Term) bool { return !term.hasNaturalExponents() || term.computeDegree() > 2*MaxDegree })
}

// divide performs long division until the leading term of the remainder is no multiple of the
// divisor's. Both polynomials must satisfy isDivisible.
func (p Polynomial) divide(divisor Polynomial) (quotient, remainder Polynomial) {
	remainder = p
	for len(remainder) > 0 && len(quotient) <= maxTermCount {
		term := remainder[0].multiply(divisor[0].invert())
		if !term.hasNaturalExponents() {
			break
		}
		quotient = append(quotient, term)
		remainder = remainder.Subtract(divisor.Multiply(Polynomial{term}))
	}
	return quotient, remainder
}

// SplitContent returns the greatest term that divides all terms of a non-zero p, with the sign of
// the leading term, and the primitive polynomial that remains.
func (p Polynomial) SplitContent() (content, primitive Polynomial) {
	numerator, denominator := new(big.Int), big.NewInt(1)
	var powers []power
	for _, term := range p {
		numerator.GCD(nil, nil, numerator, term.Coefficient.Num())
		denominator = ComputeLCM(denominator, term.Coefficient.Denom())
		for _, current := range term.powers {
			if !current.isRadical() && !slices.ContainsFunc(powers, func(known power) bool { return known.key == current.key }) {
				powers = append(powers, current)
			}
		}
	}
	for index, current := range powers {
		for _, term := range p {
			if exponent := term.getExponent(current.key); exponent.Cmp(powers[index].exponent) < 0 {
				powers[index].exponent = exponent
			}
		}
	}
	numerator.Mul(numerator, big.NewInt(int64(p[0].Coefficient.Sign())))
	common := newTerm(new(big.Rat).SetFrac(numerator, denominator), powers)
	return Polynomial{common}, p.Multiply(Polynomial{common.invert()})
}
