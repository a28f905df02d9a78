// Package imageindex finds the indexed images that resemble a photo or are copies of it. The rows
// are in PostgreSQL; each process scans an 8-bit copy of their embeddings in memory.
package imageindex

import (
	"strings"
	"sync"
	"unicode"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/imagestore"
	"querent/internal/vision"
)

// Availability says whether a product can be bought. It is empty when unknown.
type Availability string

// The values of Availability.
const (
	InStock    Availability = "in_stock"
	OutOfStock Availability = "out_of_stock"
	Preorder   Availability = "preorder"
)

// Offer describes a product. Each field is optional.
type Offer struct {
	// Price is a decimal number with a point, and Currency an ISO 4217 code.
	Price        string       `json:"price,omitempty"`
	Currency     string       `json:"currency,omitempty"`
	Availability Availability `json:"availability,omitempty"`
	GTIN         string       `json:"gtin,omitempty"`
	Color        string       `json:"color,omitempty"`
}

// Origin says what produced an Entry. Writing the entries of one origin leaves those of the other.
type Origin string

// The values of Origin.
const (
	FromPage        Origin = "page"
	FromProductFile Origin = "file"
)

// Entry is one image of a page of the text index.
type Entry struct {
	PageURL string
	// ImageID is the id of a stored image.
	ImageID string
	// Description is the text by which added words filter, such as the title and first paragraph.
	Description string
	// Offer is set for a product.
	Offer *Offer
	// OwnsPage is true when the page was created for this entry.
	OwnsPage bool
}

// Index is safe for concurrent use, also with other processes.
type Index struct {
	pool   *pgxpool.Pool
	images *imagestore.Store
	// recognizer is nil without the model files.
	recognizer *vision.Recognizer

	cacheMutex sync.Mutex
	cache      *snapshot
}

// New returns an Index. Without a recognizer, similarity comes from colors and hashes.
func New(pool *pgxpool.Pool, images *imagestore.Store, recognizer *vision.Recognizer) *Index {
	return &Index{pool: pool, images: images, recognizer: recognizer, cache: &snapshot{version: -1}}
}

// ParseAvailability reads a schema.org ItemAvailability name or URL, or a phrase such as "In stock".
func ParseAvailability(text string) (availability Availability, isKnown bool) {
	name := strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text[strings.LastIndex(text, "/")+1:])
	switch name {
	case "instock", "available", "limitedavailability", "onlineonly", "instoreonly", "yes", "true", "1":
		return InStock, true
	case "outofstock", "soldout", "discontinued", "unavailable", "no", "false", "0":
		return OutOfStock, true
	case "preorder", "presale", "backorder", "madetoorder":
		return Preorder, true
	default:
		return "", name == ""
	}
}

// normalizeGTIN removes the leading zeros by which the 8, 12, 13 and 14 digit forms of a code differ.
func normalizeGTIN(gtin string) string {
	return strings.TrimLeft(gtin, "0")
}
