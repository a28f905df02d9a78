package index

import (
	"encoding/json"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/cespare/xxhash/v2"

	"querent/internal/analysis"
)

// Limits on a Page.
const (
	MaxURLBytes   = 2048
	MaxTitleBytes = 2048
	MaxTextBytes  = 2 << 20
)

// Page is a document of the index, identified by its URL.
type Page struct {
	URL   string
	Title string
	// Aliases are other names of the page's subject, such as "CO2". They are searched and never shown.
	Aliases []string
	// Text has one block per line: a paragraph, a "## " heading, a "- " item or a "1. " step.
	Text string
	// Language is a BCP 47 tag, or empty when it is unknown.
	Language    string
	SiteName    string
	PublishedAt time.Time
	SpamScore   float64
	// IsAdult pages are not stored, and replace an earlier version of their URL with nothing.
	IsAdult bool
	// IconID and ImageID are ids of stored images, or empty.
	IconID, ImageID string
	Business        *Business
}

// Business is the local business that a page describes.
type Business struct {
	Name     string `json:"name"`
	Category string `json:"category,omitempty"`
	Address  string `json:"address,omitempty"`
	Phone    string `json:"phone,omitempty"`
}

// Validate returns an error that names the field for which the page cannot be indexed.
func (p Page) Validate() error {
	parsed, err := url.Parse(p.URL)
	switch {
	case len(p.URL) > MaxURLBytes:
		return fmt.Errorf("url exceeds %d bytes", MaxURLBytes)
	case err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Hostname() == "":
		return fmt.Errorf("url must be an http or https URL, got %q", p.URL)
	case len(p.Title) > MaxTitleBytes:
		return fmt.Errorf("title exceeds %d bytes", MaxTitleBytes)
	case len(p.Text) > MaxTextBytes:
		return fmt.Errorf("text exceeds %d bytes", MaxTextBytes)
	case strings.ContainsRune(p.Title, 0) || strings.ContainsRune(p.Text, 0):
		return fmt.Errorf("title or text of %s contains a NUL character", p.URL)
	}
	return nil
}

// GetHost returns the lower-case host of pageURL without its port and a leading "www.".
func GetHost(pageURL string) string {
	parsed, err := url.Parse(pageURL)
	if err != nil {
		return ""
	}
	return strings.TrimPrefix(strings.ToLower(parsed.Hostname()), "www.")
}

// NewSiteTerm returns the term that the pages of host and of its subdomains contain.
func NewSiteTerm(host string) analysis.Term {
	return analysis.NewTerm("site " + host)
}

// hashContent identifies the page's version, so that importing it again changes nothing.
func (p Page) hashContent() int64 {
	digest := xxhash.New()
	p.PublishedAt = p.PublishedAt.UTC()
	_ = json.NewEncoder(digest).Encode(p) // Encoding a Page to a hash cannot fail.
	return int64(digest.Sum64())
}
