package expr

import (
	"errors"
	"math"
	"math/big"
)

// MaxDigitCount limits the numerator and the denominator of every value.
const MaxDigitCount = 1000

const maxBitCount = MaxDigitCount * 3322 / 1000

// ErrInexact means that an expression has variables, roots or functions, so Evaluate cannot
// return its value.
var ErrInexact = errors.New("expression has no rational value")

// CheckSize returns ErrTooLarge when value exceeds MaxDigitCount.
func CheckSize(value *big.Rat) error {
	if value.Num().BitLen() > maxBitCount || value.Denom().BitLen() > maxBitCount {
		return ErrTooLarge
	}
	return nil
}

// Raise returns base to an integer power. It checks the size of the result before computing it.
func Raise(base *big.Rat, exponent *big.Int) (*big.Rat, error) {
	magnitude := new(big.Int).Abs(exponent)
	bitCount := max(base.Num().BitLen(), base.Denom().BitLen()) - 1
	switch {
	case base.Sign() == 0 && exponent.Sign() < 0:
		return nil, ErrDivisionByZero
	case base.Sign() == 0 && exponent.Sign() == 0:
		return nil, ErrUnsupported
	case magnitude.BitLen() > 31 || int64(bitCount)*magnitude.Int64() > maxBitCount:
		return nil, ErrTooLarge
	}
	result := new(big.Rat).SetFrac(new(big.Int).Exp(base.Num(), magnitude, nil), new(big.Int).Exp(base.Denom(), magnitude, nil))
	if exponent.Sign() < 0 {
		result.Inv(result)
	}
	return result, CheckSize(result)
}

// Evaluate returns the exact value of an expression of rational numbers.
func Evaluate(node *Node) (*big.Rat, error) {
	operands := make([]*big.Rat, len(node.Operands))
	for index, operand := range node.Operands {
		var err error
		if operands[index], err = Evaluate(operand); err != nil {
			return nil, err
		}
	}
	result := new(big.Rat)
	switch {
	case node.Kind == Number:
		return node.Value, nil
	case node.Kind == Sum || node.Kind == Product:
		combine := result.Add
		if node.Kind == Product {
			combine = result.Mul
		}
		result.Set(operands[0])
		for _, operand := range operands[1:] {
			if err := CheckSize(combine(result, operand)); err != nil {
				return nil, err
			}
		}
	case node.Kind == Quotient && operands[1].Sign() == 0:
		return nil, ErrDivisionByZero
	case node.Kind == Quotient:
		result.Quo(operands[0], operands[1])
	case node.Kind == Power && operands[1].IsInt():
		return Raise(operands[0], operands[1].Num())
	case node.Kind == Negation:
		result.Neg(operands[0])
	case node.Kind == Percent:
		result.Quo(operands[0], big.NewRat(100, 1))
	case node.Kind == Call && node.Name == "abs":
		result.Abs(operands[0])
	default:
		return nil, ErrInexact
	}
	return result, CheckSize(result)
}

var (
	constantValues = map[string]float64{"π": math.Pi, "e": math.E}
	functions      = map[string]func(float64) float64{
		"abs": math.Abs, "sin": math.Sin, "cos": math.Cos, "tan": math.Tan, "ln": math.Log, "log": math.Log10,
	}
)

// Approximate returns the floating-point value of node, or NaN when it has no real value.
func Approximate(node *Node) float64 {
	operands := make([]float64, len(node.Operands))
	for index, operand := range node.Operands {
		operands[index] = Approximate(operand)
	}
	switch node.Kind {
	case Number:
		value, _ := node.Value.Float64()
		return value
	case Constant:
		return constantValues[node.Name]
	case Sum:
		total := 0.0
		for _, operand := range operands {
			total += operand
		}
		return total
	case Product:
		total := 1.0
		for _, operand := range operands {
			total *= operand
		}
		return total
	case Quotient:
		return operands[0] / operands[1]
	case Power:
		return math.Pow(operands[0], operands[1])
	case Root:
		if operands[0] < 0 && math.Mod(operands[1], 2) == 1 {
			return -math.Pow(-operands[0], 1/operands[1])
		}
		return math.Pow(operands[0], 1/operands[1])
	case Negation:
		return -operands[0]
	case Percent:
		return operands[0] / 100
	case Call:
		return functions[node.Name](operands[0])
	}
	return math.NaN()
}
