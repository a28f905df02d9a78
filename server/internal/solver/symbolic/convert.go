package symbolic

import (
	"math"
	"math/big"
	"slices"

	"querent/internal/solver/expr"
)

// Convert returns the canonical form of node. Variables under a root are taken to be positive.
func Convert(node *expr.Node) (Fraction, error) {
	operands := make([]Fraction, len(node.Operands))
	for index, operand := range node.Operands {
		var err error
		if operands[index], err = Convert(operand); err != nil {
			return Fraction{}, err
		}
	}
	result, err := applyOperation(node, operands)
	if err == nil && slices.ContainsFunc(result.Numerator, Term.hasExpandableAtom) {
		return Convert(result.ToNode(false))
	}
	return result, err
}

// ConvertPolynomial is Convert for an expression that has no denominator of several terms.
func ConvertPolynomial(node *expr.Node) (Polynomial, error) {
	fraction, err := Convert(node)
	if err == nil && !fraction.Denominator.IsOne() {
		err = expr.ErrUnsupported
	}
	return fraction.Numerator, err
}

// hasExpandableAtom reports whether a root of a sum was raised to a whole power, as in (√(x + 1))².
func (t Term) hasExpandableAtom() bool {
	return slices.ContainsFunc(t.powers, func(p power) bool {
		return p.exponent.IsInt() && (p.atom.Kind == expr.Sum || p.atom.Kind == expr.Quotient || p.atom.Kind == expr.Negation)
	})
}

func applyOperation(node *expr.Node, operands []Fraction) (Fraction, error) {
	switch node.Kind {
	case expr.Number:
		return fromPolynomial(NewConstant(node.Value)), nil
	case expr.Sum:
		return foldFractions(operands, Fraction.add)
	case expr.Product:
		return foldFractions(operands, Fraction.Multiply)
	case expr.Quotient:
		return operands[0].Divide(operands[1])
	case expr.Negation:
		return Fraction{operands[0].Numerator.Negate(), operands[0].Denominator}, nil
	case expr.Percent:
		return Fraction{operands[0].Numerator.Scale(big.NewRat(1, 100)), operands[0].Denominator}, nil
	case expr.Power:
		if exponent, isConstant := operands[1].GetConstant(); isConstant {
			return operands[0].raise(exponent)
		}
		return newOpaque(expr.New(expr.Power, operands[0].ToNode(false), operands[1].ToNode(false))), nil
	case expr.Root:
		index, isConstant := operands[1].GetConstant()
		if !isConstant || index.Sign() <= 0 {
			return Fraction{}, expr.ErrUnsupported
		}
		return operands[0].raise(new(big.Rat).Inv(index))
	case expr.Call:
		return applyFunction(node.Name, operands[0])
	}
	return newOpaque(node.Clone()), nil
}

func newOpaque(node *expr.Node) Fraction { return fromPolynomial(newAtom(node, big.NewRat(1, 1))) }

func foldFractions(operands []Fraction, combine func(Fraction, Fraction) (Fraction, error)) (Fraction, error) {
	result := operands[0]
	for _, operand := range operands[1:] {
		var err error
		if result, err = combine(result, operand); err != nil {
			return Fraction{}, err
		}
	}
	return result, nil
}

func applyFunction(name string, argument Fraction) (Fraction, error) {
	node := argument.ToNode(false)
	call := expr.NewCall(name, node)
	if node.HasKind(expr.Variable) {
		return newOpaque(call), nil
	}
	value := expr.Approximate(node)
	switch {
	case name == "abs" && value < 0:
		return Fraction{argument.Numerator.Negate(), argument.Denominator}, nil
	case name == "abs":
		return argument, nil
	case name != "ln" && name != "log":
		// The angle of sin(30) could be in degrees or in radians.
		return Fraction{}, expr.ErrUnsupported
	case value <= 0:
		return Fraction{}, expr.ErrNotReal
	}
	if logarithm := math.Round(expr.Approximate(call)); math.Abs(logarithm) < expr.MaxDigitCount {
		base := map[string]string{"ln": "e", "log": "10"}[name]
		raised, err := Convert(expr.New(expr.Power, expr.MustParse(base), expr.NewInteger(int64(logarithm))))
		if err == nil && raised.ToNode(false).String() == node.String() {
			return fromPolynomial(NewConstant(big.NewRat(int64(logarithm), 1))), nil
		}
	}
	return newOpaque(call), nil
}

func (f Fraction) raise(exponent *big.Rat) (Fraction, error) {
	if value, isConstant := f.GetConstant(); isConstant && (exponent.IsInt() || value.Sign() == 0) {
		result, err := expr.Raise(value, exponent.Num())
		if err != nil {
			return Fraction{}, err
		}
		return fromPolynomial(NewConstant(result)), nil
	}
	isEvenRoot := exponent.Denom().Bit(0) == 0
	switch {
	case exponent.Num().CmpAbs(big.NewInt(maxExponent)) > 0 || exponent.Denom().Cmp(big.NewInt(maxExponent)) > 0:
		return Fraction{}, expr.ErrTooLarge
	case isEvenRoot && expr.Approximate(f.ToNode(false)) < 0:
		return Fraction{}, expr.ErrNotReal
	case len(f.Numerator) == 1 && f.Denominator.IsOne() && (!isEvenRoot || f.Numerator[0].Coefficient.Sign() > 0):
		return f.Numerator[0].raise(exponent)
	case !exponent.IsInt():
		return fromPolynomial(newAtom(f.ToNode(false), exponent)), nil
	case exponent.Num().CmpAbs(big.NewInt(2*MaxDegree)) > 0:
		return Fraction{}, expr.ErrTooLarge
	}
	numerator, denominator := newOne(), newOne()
	for range new(big.Int).Abs(exponent.Num()).Int64() {
		numerator, denominator = numerator.Multiply(f.Numerator), denominator.Multiply(f.Denominator)
		if err := slices.Concat(numerator, denominator).checkSize(); err != nil {
			return Fraction{}, err
		}
	}
	if exponent.Sign() < 0 {
		return NewFraction(denominator, numerator)
	}
	return Fraction{numerator, denominator}, nil
}

// raise writes a fractional power of the coefficient as powers of its primes.
func (t Term) raise(exponent *big.Rat) (Fraction, error) {
	powers := scaleExponents(t.powers, exponent)
	coefficient := t.Coefficient
	if !exponent.IsInt() {
		coefficient = big.NewRat(int64(t.Coefficient.Sign()), 1)
		for sign, number := range map[int64]*big.Int{1: new(big.Int).Abs(t.Coefficient.Num()), -1: t.Coefficient.Denom()} {
			factors, err := FactorInteger(number)
			if err != nil {
				return Fraction{}, err
			}
			for _, factor := range factors {
				powers = append(powers, newPower(expr.NewInteger(factor.Prime), new(big.Rat).Mul(exponent, big.NewRat(sign*factor.Exponent, 1))))
			}
		}
	}
	for _, current := range powers {
		if current.isRadical() {
			if _, err := expr.Raise(current.atom.Value, current.exponent.Num()); err != nil {
				return Fraction{}, err
			}
		}
	}
	coefficient, err := expr.Raise(coefficient, exponent.Num())
	if err != nil {
		return Fraction{}, err
	}
	return NewFraction(Polynomial{newTerm(coefficient, powers)}, newOne())
}
