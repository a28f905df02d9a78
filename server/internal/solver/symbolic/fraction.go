package symbolic

import (
	"math/big"
	"slices"

	"querent/internal/solver/expr"
)

const (
	maxTermCount = 64
	maxExponent  = 100_000
)

// Fraction is the canonical form of an expression: a quotient in lowest terms. A denominator of
// one term is merged into the numerator, so Denominator is 1 or has several terms.
type Fraction struct {
	Numerator, Denominator Polynomial
}

func fromPolynomial(polynomial Polynomial) Fraction { return Fraction{polynomial, newOne()} }

// NewFraction returns numerator/denominator in lowest terms.
func NewFraction(numerator, denominator Polynomial) (Fraction, error) {
	if len(denominator) == 0 {
		return Fraction{}, expr.ErrDivisionByZero
	}
	if len(numerator) == 0 || denominator.IsOne() {
		return fromPolynomial(numerator), numerator.checkSize()
	}
	if err := slices.Concat(numerator, denominator).checkSize(); err != nil {
		return Fraction{}, err
	}
	if len(denominator) == 1 {
		return NewFraction(numerator.Multiply(Polynomial{denominator[0].invert()}), newOne())
	}
	if len(denominator) == 2 && len(denominator.ListVariables()) == 0 {
		conjugate := denominator[:1].Subtract(denominator[1:])
		if rationalized := denominator.Multiply(conjugate); len(rationalized) == 1 {
			return NewFraction(numerator.Multiply(conjugate), rationalized)
		}
	}
	numeratorContent, numerator := numerator.SplitContent()
	denominatorContent, denominator := denominator.SplitContent()
	numerator, denominator = cancelCommonFactors(numerator, denominator)
	numerator = numerator.Multiply(numeratorContent).Multiply(Polynomial{denominatorContent[0].invert()})
	return Fraction{numerator, denominator}, nil
}

// cancelCommonFactors divides two primitive polynomials by the factors that they share.
func cancelCommonFactors(numerator, denominator Polynomial) (Polynomial, Polynomial) {
	if len(numerator.Subtract(denominator)) == 0 {
		return newOne(), newOne()
	}
	if len(numerator) == 1 || !numerator.isDivisible() || !denominator.isDivisible() {
		return numerator, denominator
	}
	factors, err := factorPrimitive(denominator)
	if err != nil {
		factors = []Factor{{denominator, 1}}
	}
	for _, factor := range factors {
		for range factor.Multiplicity {
			if quotient, remainder := numerator.divide(factor.Base); len(remainder) == 0 {
				numerator = quotient
				denominator, _ = denominator.divide(factor.Base)
			}
		}
	}
	return numerator, denominator
}

func (p Polynomial) checkSize() error {
	if len(p) > maxTermCount {
		return expr.ErrTooLarge
	}
	for _, term := range p {
		if err := expr.CheckSize(term.Coefficient); err != nil {
			return err
		}
		for _, current := range term.powers {
			if current.exponent.Num().CmpAbs(big.NewInt(maxExponent)) > 0 || current.exponent.Denom().Cmp(big.NewInt(maxExponent)) > 0 {
				return expr.ErrTooLarge
			}
		}
	}
	return nil
}

func (f Fraction) add(other Fraction) (Fraction, error) {
	if len(f.Denominator.Subtract(other.Denominator)) == 0 {
		return NewFraction(f.Numerator.Add(other.Numerator), f.Denominator)
	}
	numerator := f.Numerator.Multiply(other.Denominator).Add(other.Numerator.Multiply(f.Denominator))
	return NewFraction(numerator, f.Denominator.Multiply(other.Denominator))
}

// Multiply returns f × other.
func (f Fraction) Multiply(other Fraction) (Fraction, error) {
	return NewFraction(f.Numerator.Multiply(other.Numerator), f.Denominator.Multiply(other.Denominator))
}

// Divide returns f ÷ other.
func (f Fraction) Divide(other Fraction) (Fraction, error) {
	return NewFraction(f.Numerator.Multiply(other.Denominator), f.Denominator.Multiply(other.Numerator))
}

// GetConstant returns the value of f if it is a rational number.
func (f Fraction) GetConstant() (value *big.Rat, isConstant bool) {
	value, isConstant = f.Numerator.GetConstant()
	return value, isConstant && f.Denominator.IsOne()
}

// Split returns f as a quotient of polynomials without negative exponents or fractional
// coefficients.
func (f Fraction) Split() (numerator, denominator Polynomial) {
	if len(f.Numerator) == 0 {
		return nil, newOne()
	}
	content, _ := f.Numerator.SplitContent()
	_, divisor := content[0].split()
	return f.Numerator.Multiply(Polynomial{divisor}), f.Denominator.Multiply(Polynomial{divisor})
}

// split returns the parts of t above and below the fraction bar.
func (t Term) split() (above, below Term) {
	above.Coefficient = new(big.Rat).SetInt(t.Coefficient.Num())
	below.Coefficient = new(big.Rat).SetInt(t.Coefficient.Denom())
	for _, current := range t.powers {
		if current.exponent.Sign() > 0 {
			above.powers = append(above.powers, current)
		} else {
			below.powers = append(below.powers, power{current.atom, current.key, new(big.Rat).Neg(current.exponent)})
		}
	}
	return above, below
}
