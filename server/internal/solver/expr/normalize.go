package expr

import (
	"regexp"
	"strings"

	"golang.org/x/text/width"
)

var (
	symbolReplacer = strings.NewReplacer(
		"−", "-", "–", "-", "—", "-", "‐", "-", "⁄", "/", "∕", "/", "**", "^", "∗", "*", "✕", "×", "⋅", "·", "•", "·",
		"<=", "≤", ">=", "≥", "⩽", "≤", "⩾", "≥", "≦", "≤", "≧", "≥", "’", "'", "′", "'", "º", "°", "µ", "μ", "\u2126", "Ω",
		"℃", "°C", "℉", "°F", "\u00a0", " ", "\u202f", " ", "\u2009", " ", "\t", " ", "\r", "",
		"\ufeff", "", "\u200b", "", "\u200e", "", "\u200f", "", "、", ", ", "。", ". ",
		"٠", "0", "١", "1", "٢", "2", "٣", "3", "٤", "4", "٥", "5", "٦", "6", "٧", "7", "٨", "8", "٩", "9",
		"٫", ".", "٬", "", "٪", "%", "؟", "?", "،", ", ",
		"½", " 1/2", "⅓", " 1/3", "⅔", " 2/3", "¼", " 1/4", "¾", " 3/4", "⅕", " 1/5", "⅛", " 1/8",
	)
	superscriptPattern = regexp.MustCompile(`⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+`)
	// factorAfterPowerPattern matches e²x, which must not become e^2x.
	factorAfterPowerPattern = regexp.MustCompile(`([e\d]⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+)([a-z])`)
	superscriptReplacer     = strings.NewReplacer("⁻", "-", "⁰", "0", "¹", "1", "²", "2", "³", "3", "⁴", "4", "⁵", "5", "⁶", "6", "⁷", "7", "⁸", "8", "⁹", "9")

	commaGroupPattern = regexp.MustCompile(`\b[1-9]\d{0,2}(,\d{3})+\b`)
	spaceGroupPattern = regexp.MustCompile(`\b[1-9]\d{0,2}( \d{3})+\b`)
	pointGroupPattern = regexp.MustCompile(`\b[1-9]\d{0,2}((\.\d{3}){2,}\b|\.\d{3},)`)
)

// Normalize replaces typographic variants of digits and operators, and rewrites superscripts with ^.
func Normalize(text string) string {
	text = symbolReplacer.Replace(width.Fold.String(text))
	text = factorAfterPowerPattern.ReplaceAllString(text, "$1 $2")
	text = superscriptPattern.ReplaceAllStringFunc(text, func(exponent string) string {
		return "^" + superscriptReplacer.Replace(exponent)
	})
	return strings.TrimSpace(text)
}

// RemoveDigitGrouping removes thousands separators. Where the comma is the decimal separator,
// "1,500" is one and a half, and groups are separated by spaces or points.
func RemoveDigitGrouping(text string, usesDecimalComma bool) string {
	remove := func(separator string) func(string) string {
		return func(number string) string { return strings.ReplaceAll(number, separator, "") }
	}
	if !usesDecimalComma {
		return commaGroupPattern.ReplaceAllStringFunc(text, remove(","))
	}
	text = spaceGroupPattern.ReplaceAllStringFunc(text, remove(" "))
	return pointGroupPattern.ReplaceAllStringFunc(text, remove("."))
}
