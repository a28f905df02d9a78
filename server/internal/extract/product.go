package extract

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// maxProductsOfDetailPage separates a product page with a few suggestions from a category page.
const maxProductsOfDetailPage = 3

var (
	numberPattern   = regexp.MustCompile(`\d+(?:[.,'’ ]\d{3})*(?:[.,]\d+)?`)
	currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)
	tagPattern      = regexp.MustCompile(`</?[a-zA-Z][^>]*>`)
	gtinPattern     = regexp.MustCompile(`^(\d{8}|\d{12,14})$`)
)

// Product is the schema.org Product that a page offers. Every field but Name can be empty.
type Product struct {
	Name  string
	Price float64
	// Currency is an ISO 4217 code.
	Currency    string
	GTIN, Color string
	// Availability is a schema.org ItemAvailability name, such as "InStock".
	Availability string

	description string
	imageURL    *url.URL
}

func findProduct(items []item, head head, title string) *Product {
	var products []*Product
	for _, item := range items {
		if item.hasTypeSuffix("Product", "ProductGroup", "ProductModel", "product") {
			products = append(products, readProduct(item, head))
		}
	}
	isNamedInTitle := func(product *Product) bool {
		return product.Name != "" && strings.Contains(strings.ToLower(head.title+title+head.heading), strings.ToLower(product.Name))
	}
	if slices.ContainsFunc(products, isNamedInTitle) {
		products = slices.DeleteFunc(products, func(product *Product) bool { return product.Name != "" && !isNamedInTitle(product) })
	} else if len(products) > maxProductsOfDetailPage {
		products = nil
	}
	if price := parsePrice(head.getMeta("product:price:amount", "og:price:amount")); price > 0 {
		products = append(products, &Product{Price: price, Currency: parseCurrency(head.getMeta("product:price:currency", "og:price:currency"))})
	}
	if len(products) == 0 {
		return nil
	}
	product := products[0]
	product.Name = truncateText(cmp.Or(product.Name, title), maxTitleLength)
	for _, other := range products[1:] {
		if product.Price == 0 {
			product.Price, product.Currency = other.Price, other.Currency
		}
	}
	return product
}

func readProduct(source item, head head) *Product {
	product := &Product{}
	// A ProductGroup leaves offers and identifiers to its variants.
	for _, variant := range append([]item{source}, source.listItems("hasVariant")...) {
		product.Name = cmp.Or(product.Name, variant.getString("name"))
		product.description = cmp.Or(product.description, collapseSpaces(tagPattern.ReplaceAllString(variant.getString("description"), " ")))
		product.Color = cmp.Or(product.Color, variant.getString("color"))
		product.imageURL = cmp.Or(product.imageURL, resolveURL(head.baseURL, variant.getURL("image")))
		product.readOffer(variant)
	}
	return product
}

// readOffer fills the empty fields from offer and from the offers that it contains.
func (p *Product) readOffer(offer item) {
	for _, property := range []string{"gtin", "gtin13", "gtin12", "gtin14", "gtin8", "isbn"} {
		p.GTIN = cmp.Or(p.GTIN, gtinPattern.FindString(strings.ReplaceAll(offer.getString(property), "-", "")))
	}
	p.Price = cmp.Or(p.Price, parsePrice(offer.getString("price")), parsePrice(offer.getString("lowPrice")))
	p.Currency = cmp.Or(p.Currency, parseCurrency(offer.getString("priceCurrency")))
	p.Availability = cmp.Or(p.Availability, removeNamespace(offer.getString("availability")))
	for _, nested := range slices.Concat(offer.listItems("offers"), offer.listItems("priceSpecification")) {
		p.readOffer(nested)
	}
}

// parsePrice returns the first number in text, or 0. schema.org prescribes a decimal point and no
// grouping, but sites also publish "1.299,00 €" and "$1,299".
func parsePrice(text string) float64 {
	const groupLength = 3
	number := numberPattern.FindString(text)
	integer, fraction := number, "0"
	if index := strings.LastIndexAny(number, ".,"); index >= 0 {
		separator, tail := number[index:index+1], number[index+1:]
		isGrouping := len(tail) == groupLength && (separator == "," || strings.Count(number, ".") > 1 || number != text)
		if !isGrouping {
			integer, fraction = number[:index], tail
		}
	}
	digits := strings.Join(strings.FieldsFunc(integer, func(character rune) bool { return character < '0' || character > '9' }), "")
	price, err := strconv.ParseFloat(digits+"."+fraction, 64)
	if err != nil {
		return 0
	}
	return price
}

func parseCurrency(text string) string {
	return currencyPattern.FindString(strings.ToUpper(text))
}
