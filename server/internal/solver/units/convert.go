package units

import (
	"math/big"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

const (
	maxExactDigitCount = 12
	roundedDigitCount  = 7
)

// temperatureLetters are the bare letters of "70 f to c". Alone, C is the coulomb.
var temperatureLetters = map[string]string{"c": "°C", "f": "°F", "k": "K"}

// ParsePair reads the two units of a conversion. They must have the same dimension.
func ParsePair(sourceText, targetText string) (source, target Unit, isConvertible bool) {
	source, isSourceKnown := Parse(sourceText)
	target, isTargetKnown := Parse(targetText)
	if isSourceKnown && isTargetKnown && source.Dimension == target.Dimension {
		return source, target, source.Symbol != target.Symbol
	}
	if symbol := temperatureLetters[strings.ToLower(sourceText)]; symbol != "" {
		source, isSourceKnown = Parse(symbol)
	}
	if symbol := temperatureLetters[strings.ToLower(targetText)]; symbol != "" {
		target, isTargetKnown = Parse(symbol)
	}
	return source, target, isSourceKnown && isTargetKnown && source.Dimension == target.Dimension && source.Symbol != target.Symbol
}

// FormatAmount returns value as a decimal, and whether that is exact.
func FormatAmount(value *big.Rat) (text string, isExact bool) {
	if digitCount, isTerminating := value.FloatPrec(); isTerminating && digitCount <= 2*maxExactDigitCount {
		text := expr.NewDecimal(value).String()
		if len(strings.Trim(text, "−0.")) <= maxExactDigitCount+1 || value.IsInt() {
			return text, true
		}
	}
	approximation, _ := value.Float64()
	return expr.FormatRounded(approximation, roundedDigitCount), false
}

// plurals are for the units that have a word in place of a symbol.
var plurals = map[string]string{
	"day": "days", "week": "weeks", "month": "months", "year": "years", "decade": "decades", "century": "centuries",
	"millennium": "millennia", "acre": "acres", "cup": "cups", "bit": "bits",
}

func inflectUnit(symbol, amount string) string {
	if plural, isWord := plurals[symbol]; isWord && amount != "1" {
		return plural
	}
	return symbol
}

func formatEquality(left string, value *big.Rat, symbol string) string {
	text, isExact := FormatAmount(value)
	symbol = inflectUnit(symbol, text)
	if isExact {
		return left + " = " + text + " " + symbol
	}
	return left + " ≈ " + text + " " + symbol
}

// Convert expresses an amount of source in target.
func Convert(amount *expr.Node, source, target Unit) (step.Work, error) {
	value, err := expr.Evaluate(amount)
	if err != nil {
		return step.Work{}, err
	}
	if max(value.Num().BitLen(), value.Denom().BitLen()) > 256 {
		return step.Work{}, expr.ErrTooLarge
	}
	work := step.Work{
		Topic: step.Conversions, Variant: []string{source.Symbol, target.Symbol},
		Problem: amount.String() + " " + inflectUnit(source.Symbol, amount.String()) + " → " + inflectUnit(target.Symbol, ""),
	}
	ratio := new(big.Rat).Quo(source.Factor, target.Factor)
	inverse := new(big.Rat).Inv(ratio)
	_, isRatioExact := FormatAmount(ratio)
	_, isInverseExact := FormatAmount(inverse)
	var formula func(*expr.Node) *expr.Node
	switch offset := target.FromSI(source.ToSI(new(big.Rat))); {
	case offset.Sign() != 0:
		formula = func(node *expr.Node) *expr.Node { return buildAffineFormula(node, ratio, offset) }
		work.AddStep(target.Symbol+" = "+strings.Replace(formula(expr.NewVariable("T")).String(), "T", source.Symbol, 1), step.ConversionFactor)
	case isInverseExact && (!isRatioExact || inverse.IsInt()):
		formula = func(node *expr.Node) *expr.Node { return expr.New(expr.Quotient, node, expr.NewDecimal(inverse)) }
		work.AddStep(formatEquality("1 "+target.Symbol, inverse, source.Symbol), step.ConversionFactor)
	default:
		formula = func(node *expr.Node) *expr.Node { return expr.New(expr.Product, node, expr.NewDecimal(ratio)) }
		work.AddStep(formatEquality("1 "+source.Symbol, ratio, target.Symbol), step.ConversionFactor)
	}
	result, err := expr.Evaluate(formula(amount))
	if err != nil || target.ToSI(result).Cmp(source.ToSI(value)) != 0 {
		return step.Work{}, algebra.ErrCheckFailed
	}
	work.AddStep(formatEquality(formula(amount).String(), result, target.Symbol), step.ApplyConversion)
	work.Answer = strings.TrimPrefix(strings.TrimSpace(formatEquality("", result, target.Symbol)), "= ")
	return work, nil
}

// buildAffineFormula returns node × ratio + offset, or (node − shift) × ratio where the offset is
// not a decimal, as from Fahrenheit to Celsius.
func buildAffineFormula(node *expr.Node, ratio, offset *big.Rat) *expr.Node {
	add := func(left *expr.Node, value *big.Rat) *expr.Node {
		if value.Sign() < 0 {
			return expr.Subtract(left, expr.NewDecimal(new(big.Rat).Neg(value)))
		}
		return expr.New(expr.Sum, left, expr.NewDecimal(value))
	}
	if ratio.Cmp(big.NewRat(1, 1)) == 0 {
		return add(node, offset)
	}
	if _, isTerminating := offset.FloatPrec(); isTerminating {
		return add(expr.New(expr.Product, node, expr.NewDecimal(ratio)), offset)
	}
	return expr.New(expr.Product, add(node, new(big.Rat).Quo(offset, ratio)), expr.NewNumber(ratio))
}
