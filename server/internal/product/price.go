package product

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/currency"
)

var (
	// pricePattern captures an optional currency before or after an amount with separators.
	pricePattern = regexp.MustCompile(`^([^\d\s.,(−-]*)\s*([\d.,'’ ]*\d)\s*([^\d\s]*)$`)
	// amountPattern captures the units, with or without thousands separators, and up to two decimals.
	amountPattern = regexp.MustCompile(`^(\d*|\d{1,3}(?:,\d{3})+|\d{1,3}(?:\.\d{3})+)(?:[.,](\d{1,2}))?$`)
	// floatPattern matches a number as programs write a floating-point value: with an exponent, or
	// with more decimals than a thousands group has digits.
	floatPattern = regexp.MustCompile(`^(?:\d+(?:[.,]\d+)?[eE][+-]?\d{1,2}|\d+[.,]\d{4,})$`)

	currenciesBySymbol = map[string]string{"€": "EUR", "£": "GBP", "₹": "INR", "₩": "KRW", "US$": "USD"}
)

// parsePrice returns the amount with a decimal point, and the ISO code of the currency, which
// comes from currencyCell or from priceCell.
func parsePrice(priceCell, currencyCell string) (amount, code string, err error) {
	if priceCell == "" {
		return "", "", nil
	}
	parts := pricePattern.FindStringSubmatch(formatFloatAsCents(strings.Join(strings.Fields(priceCell), " ")))
	if parts == nil {
		return "", "", fmt.Errorf("price %q is not a non-negative number", priceCell)
	}
	if code, err = resolveCurrency(parts[1]+parts[3], currencyCell); err != nil {
		return "", "", fmt.Errorf("price %q: %w", priceCell, err)
	}
	amount, err = parseAmount(strings.NewReplacer(" ", "", "'", "", "’", "").Replace(parts[2]), code)
	return amount, code, err
}

// formatFloatAsCents turns "6.45E+01" and "64.499999999" into "64.50". It returns any other text,
// and a number with a fraction of a cent, unchanged.
func formatFloatAsCents(text string) string {
	const maxRoundingErrorCents = 0.001
	value, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if cents := value * 100; err != nil || !floatPattern.MatchString(text) || math.Abs(cents-math.Round(cents)) > maxRoundingErrorCents {
		return text
	}
	return strconv.FormatFloat(value, 'f', 2, 64)
}

// resolveCurrency returns the ISO code of the currency column, or else of the text around the amount.
func resolveCurrency(affix, currencyCell string) (string, error) {
	parseCode := func(text string) (string, bool) {
		unit, err := currency.ParseISO(cmp.Or(currenciesBySymbol[text], text))
		return unit.String(), err == nil
	}
	written := cmp.Or(currencyCell, affix)
	code, isCode := parseCode(written)
	affixCode, isAffixCode := parseCode(affix)
	switch {
	case written == "":
		return "", nil
	case !isCode:
		return "", fmt.Errorf("%q is not an ISO 4217 code; put one, such as USD, in the currency column", written)
	case isAffixCode && affixCode != code:
		return "", fmt.Errorf("its currency differs from %q in the currency column", currencyCell)
	case !isAffixCode && affix != "" && !strings.ContainsFunc(affix, func(r rune) bool { return unicode.Is(unicode.Sc, r) }):
		return "", errors.New("it is not a non-negative number")
	}
	return code, nil
}

func parseAmount(text, currencyCode string) (string, error) {
	parts := amountPattern.FindStringSubmatch(text)
	// One separator before three digits is a thousands separator or a third decimal.
	isAmbiguous := parts != nil && parts[2] == "" && strings.Count(text, ",")+strings.Count(text, ".") == 1 && hasDecimals(currencyCode)
	if parts == nil || isAmbiguous {
		return "", fmt.Errorf("price %q is ambiguous; write it without thousands separators and with at most two decimals", text)
	}
	units := cmp.Or(strings.TrimLeft(strings.NewReplacer(",", "", ".", "").Replace(parts[1]), "0"), "0")
	return units + "." + (parts[2] + "00")[:2], nil
}

func hasDecimals(currencyCode string) bool {
	unit, err := currency.ParseISO(currencyCode)
	decimalCount, _ := currency.Standard.Rounding(unit)
	return err != nil || decimalCount > 0
}
