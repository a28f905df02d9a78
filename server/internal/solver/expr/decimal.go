package expr

import (
	"math"
	"strconv"
	"strings"
)

var toSuperscript = strings.NewReplacer("-", "⁻", "0", "⁰", "1", "¹", "2", "²", "3", "³", "4", "⁴", "5", "⁵", "6", "⁶", "7", "⁷", "8", "⁸", "9", "⁹")

// FormatSuperscript typesets the digits and sign of an integer as an exponent.
func FormatSuperscript(integer string) string { return toSuperscript.Replace(integer) }

// FormatRounded rounds value to significantDigits and drops trailing zeros. Very large and very
// small values are in scientific notation.
func FormatRounded(value float64, significantDigits int) string {
	scientific := strconv.FormatFloat(value, 'e', significantDigits-1, 64)
	mantissa, exponentText, _ := strings.Cut(scientific, "e")
	exponent, _ := strconv.Atoi(exponentText)
	rounded, _ := strconv.ParseFloat(scientific, 64)
	text := strconv.FormatFloat(rounded, 'f', -1, 64)
	if exponent < -4 || exponent > significantDigits+1 {
		text = strings.TrimSuffix(strings.TrimRight(mantissa, "0"), ".") + " × 10" + FormatSuperscript(strconv.Itoa(exponent))
	}
	return strings.Replace(text, "-", "−", 1)
}

// FormatApproximation returns "= 3.5" for 7/2 and "≈ 1.414214" for √2. It returns "" for an
// integer, a decimal, or an expression with variables.
func FormatApproximation(node *Node) string {
	if node.HasKind(Variable) || (node.Kind == Number && !node.IsFraction()) {
		return ""
	}
	if exact, err := Evaluate(node); err == nil {
		if digitCount, isTerminating := exact.FloatPrec(); isTerminating && digitCount <= 8 {
			return "= " + NewDecimal(exact).String()
		}
	}
	value := Approximate(node)
	if math.IsNaN(value) || math.IsInf(value, 0) || value == 0 {
		return ""
	}
	return "≈ " + FormatRounded(value, 7)
}
