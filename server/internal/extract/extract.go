// Package extract reads an HTML page: its main text, metadata, links and schema.org data.
package extract

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxBytes is the size limit of an HTML file.
const MaxBytes = 10 << 20

// ErrUnparsable wraps every error of Parse.
var ErrUnparsable = errors.New("the HTML cannot be parsed")

// Document is what a page contains. Every URL in it is absolute and normalized, or nil.
type Document struct {
	URL *url.URL
	// Text is the main text as lines, with "## " headings, "- " items and "1. " steps.
	Title, Text string
	SiteName    string
	// Language is the tag that the page declares, if any.
	Language    string
	PublishedAt time.Time
	ImageURL    *url.URL
	// IconURLs are the candidates for the site icon, best first.
	IconURLs []*url.URL
	Product  *Product
	Business *Business

	CanonicalURL *url.URL
	// RedirectURL is the target of an immediate meta refresh.
	RedirectURL                    *url.URL
	IsNoIndex, IsNoFollow, IsAdult bool

	Body Body
}

// IsEmpty reports whether the page has nothing to index.
func (d *Document) IsEmpty() bool {
	return d.Text == "" && d.Product == nil && d.Business == nil
}

// IsHTML reports whether a response with the Content-Type contentType is a page.
func IsHTML(contentType string) bool {
	mediaType, _, _ := strings.Cut(strings.ToLower(contentType), ";")
	mediaType = strings.TrimSpace(mediaType)
	return mediaType == "text/html" || mediaType == "application/xhtml+xml"
}

// Parse extracts the page at pageURL. header is that of the HTTP response, or nil for a file.
func Parse(content []byte, pageURL *url.URL, header http.Header) (document *Document, err error) {
	// One page that makes a library panic must not stop every attempt to crawl or import its site.
	defer func() {
		if recovered := recover(); recovered != nil {
			document, err = nil, fmt.Errorf("%w: %v", ErrUnparsable, recovered)
		}
	}()
	root, err := parseHTML(content, header.Get("Content-Type"))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnparsable, err)
	}
	head := readHead(root, pageURL)
	items := readItems(root)
	document = &Document{URL: pageURL, Body: readBody(root, head.baseURL)}
	document.setDirectives(head, header)
	document.setMetadata(head, items)
	document.Product = findProduct(items, head, document.Title)
	document.Business = findBusiness(items)
	if document.Product != nil && document.Product.imageURL != nil {
		document.ImageURL = document.Product.imageURL
	}
	document.setMainContent(root, head, items)
	return document, nil
}

func parseHTML(content []byte, contentType string) (*html.Node, error) {
	var reader io.Reader = bytes.NewReader(content)
	// charset examines only the first kilobyte of an undeclared page, and then assumes Windows-1252.
	if !utf8.Valid(content) {
		var err error
		if reader, err = charset.NewReader(reader, contentType); err != nil {
			return nil, err
		}
	}
	return html.Parse(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
}
