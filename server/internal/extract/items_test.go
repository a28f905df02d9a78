package extract_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"querent/internal/extract"
)

func formatJSONLD(json string) string {
	return `<script type="application/ld+json">` + json + `</script>`
}

func TestProductMarkupsGiveTheSameProduct(t *testing.T) {
	expected := &extract.Product{Name: "Mug", Price: 9.5, Currency: "EUR", GTIN: "2000000000015", Availability: "InStock"}
	for name, markup := range map[string]string{
		"JSON-LD": formatJSONLD(`{"@type": "Product", "name": "Mug", "gtin13": 2000000000015,
			"offers": [{"price": 9.5, "priceCurrency": "eur", "availability": "https://schema.org/InStock"}]}`),
		"product group": formatJSONLD(`{"@type": "ProductGroup", "name": "Mug", "hasVariant": [{"@type": "Product", "gtin": "2000000000015",
			"offers": {"availability": "InStock", "priceSpecification": {"price": "9.50", "priceCurrency": "EUR"}}}]}`),
		"microdata": `<div itemscope itemtype="http://schema.org/Product"><a itemprop="name" href="/mug">Mug</a>
			<meta itemprop="gtin13" content="2000000000015"><p itemprop="offers" itemscope><b itemprop="price">9,50 €</b>
			<meta itemprop="priceCurrency" content="EUR"><link itemprop="availability" href="http://schema.org/InStock"></p></div>`,
	} {
		t.Run(name, func(t *testing.T) {
			if diff := cmp.Diff(expected, parse(t, markup).Product, cmpopts.IgnoreUnexported(extract.Product{})); diff != "" {
				t.Error(diff)
			}
		})
	}
}

func TestPriceSpellings(t *testing.T) {
	for spelling, expected := range map[string]float64{
		"1299.5": 1299.5, "12.500": 12.5, "1,299": 1299, "$1,299.50": 1299.5, "1.299,50 €": 1299.5, "1 299,50": 1299.5, "1.299 €": 1299, "on request": 0,
	} {
		if actual := parse(t, formatJSONLD(`{"@type": "Product", "offers": {"price": "`+spelling+`"}}`)).Product.Price; actual != expected {
			t.Errorf("price of %q = %v, expected %v", spelling, actual, expected)
		}
	}
}

func TestProductNamedInTheTitleWinsOverSuggestions(t *testing.T) {
	product := parse(t, `<title>Mug</title>`+formatJSONLD(`[{"@type": "Product", "name": "Bowl", "offers": {"price": 4}},
		{"@type": "Product", "name": "Mug", "offers": {"price": 9}}]`)).Product
	if product.Price != 9 {
		t.Errorf("Product = %+v, expected the mug", product)
	}
}

func TestCategoryPageHasNoProduct(t *testing.T) {
	var markup strings.Builder
	for number := range 5 {
		markup.WriteString(formatJSONLD(fmt.Sprintf(`{"@type": "Product", "name": "Mug %d"}`, number)))
	}
	if product := parse(t, markup.String()).Product; product != nil {
		t.Errorf("Product = %+v, expected nil", product)
	}
}

func TestBusinessSubtypeWithARawLineBreak(t *testing.T) {
	business := parse(t, formatJSONLD(`{"@type": ["Organization", "HardwareStore"], "name": "Nuts and
		Bolts", "telephone": "+1-202-555-0142", "address": {"streetAddress": "1 Main Street", "addressLocality": "Springfield"}}`)).Business
	expected := &extract.Business{Name: "Nuts and Bolts", Category: "Hardware store", Address: "1 Main Street, Springfield", Phone: "+1-202-555-0142"}
	if diff := cmp.Diff(expected, business); diff != "" {
		t.Error(diff)
	}
}
