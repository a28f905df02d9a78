package product

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/currency"

	"querent/internal/imageindex"
	"querent/internal/index"
	"querent/internal/tabular"
)

var (
	gtinPattern = regexp.MustCompile(`^[0-9]{6,14}$`)
	// pricePattern captures an optional currency before or after an amount with separators.
	pricePattern = regexp.MustCompile(`^([^\d\s.,(−-]*)\s*([\d.,'’ ]*\d)\s*([^\d\s]*)$`)
	// amountPattern captures the units, with or without thousands separators, and up to two decimals.
	amountPattern = regexp.MustCompile(`^(\d*|\d{1,3}(?:,\d{3})+|\d{1,3}(?:\.\d{3})+)(?:[.,](\d{1,2}))?$`)

	currenciesBySymbol = map[string]string{"€": "EUR", "£": "GBP", "₹": "INR", "₩": "KRW", "US$": "USD"}
)

// product is one valid row of a product file.
type product struct {
	line                   int
	pageURL, title, source string
	offer                  imageindex.Offer
}

func parseRow(row tabular.Row) (product, error) {
	if row.Err != nil {
		return product{}, row.Err
	}
	parsed := product{line: row.Line, pageURL: row.Get("url"), title: strings.Join(strings.Fields(row.Get("title")), " "), source: row.Get("image")}
	if parsed.title == "" || parsed.source == "" {
		return product{}, errors.New("title and image must not be empty")
	}
	var err error
	if parsed.offer, err = parseOffer(row); err != nil {
		return product{}, err
	}
	return parsed, parsed.newPage("").Validate()
}

func (p product) newPage(imageID string) index.Page {
	return index.Page{URL: p.pageURL, Title: p.title, Text: strings.TrimSpace(p.title + "\n" + p.offer.Color), ImageID: imageID}
}

func isWebURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func parseOffer(row tabular.Row) (imageindex.Offer, error) {
	// A spreadsheet marks a number as text with an apostrophe or a formula.
	gtin := strings.NewReplacer(" ", "", "-", "", "'", "", "=", "", `"`, "").Replace(row.Get("gtin"))
	offer := imageindex.Offer{GTIN: strings.TrimSuffix(gtin, ".0"), Color: cmp.Or(row.Get("color"), row.Get("colour"))}
	if offer.GTIN != "" && !gtinPattern.MatchString(offer.GTIN) {
		return offer, fmt.Errorf("gtin %q is not a barcode of up to 14 digits; format the column as text", row.Get("gtin"))
	}
	var isKnown bool
	if offer.Availability, isKnown = imageindex.ParseAvailability(row.Get("availability")); !isKnown {
		return offer, fmt.Errorf(`availability %q is not "in stock", "out of stock" or "preorder"`, row.Get("availability"))
	}
	var err error
	offer.Price, offer.Currency, err = parsePrice(row.Get("price"), row.Get("currency"))
	return offer, err
}

// parsePrice returns the amount with a decimal point, and the ISO code of the currency, which
// comes from currencyCell or from priceCell.
func parsePrice(priceCell, currencyCell string) (amount, code string, err error) {
	if priceCell == "" {
		return "", "", nil
	}
	parts := pricePattern.FindStringSubmatch(strings.Join(strings.Fields(priceCell), " "))
	if parts == nil {
		return "", "", fmt.Errorf("price %q is not a non-negative number", priceCell)
	}
	if code, err = resolveCurrency(parts[1]+parts[3], currencyCell); err != nil {
		return "", "", fmt.Errorf("price %q: %w", priceCell, err)
	}
	amount, err = parseAmount(strings.NewReplacer(" ", "", "'", "", "’", "").Replace(parts[2]), code)
	return amount, code, err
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
