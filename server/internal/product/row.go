package product

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"

	"querent/internal/imageindex"
	"querent/internal/index"
	"querent/internal/tabular"
	"querent/internal/weburl"
)

var gtinPattern = regexp.MustCompile(`^[0-9]{6,14}$`)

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
	pageURL, err := weburl.Parse(row.Get("url"))
	if err != nil {
		return product{}, fmt.Errorf("url must be a web address: %w", err)
	}
	parsed := product{line: row.Line, pageURL: pageURL.String(), title: strings.Join(strings.Fields(row.Get("title")), " "), source: row.Get("image")}
	if parsed.title == "" || parsed.source == "" {
		return product{}, errors.New("title and image must not be empty")
	}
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
