package crawl

import (
	"bytes"
	"compress/gzip"
	"encoding/xml"
	"strings"
	"time"

	"github.com/cespare/xxhash/v2"
	"golang.org/x/net/html/charset"

	"querent/internal/fetch"
	"querent/internal/weburl"
)

// The limits of the Sitemaps protocol.
const (
	maxSitemapBytes   = 50 << 20
	maxSitemapEntries = 50_000
)

type sitemapEntry struct {
	Location     string `xml:"loc"`
	LastModified string `xml:"lastmod"`
	isSitemap    bool
}

// parseSitemap reads a URL set, a sitemap index or a text file of URLs, each of which may be
// gzip-compressed. It returns the entries before the first error.
func parseSitemap(content []byte) []sitemapEntry {
	if reader, err := gzip.NewReader(bytes.NewReader(content)); err == nil {
		content, _ = fetch.ReadLimited(reader, maxSitemapBytes) // An unreadable sitemap has no entries.
	}
	var entries []sitemapEntry
	if content = bytes.TrimLeft(content, "\uFEFF \t\r\n"); bytes.HasPrefix(content, []byte("http")) {
		for location := range strings.FieldsSeq(string(content)) {
			if len(entries) < maxSitemapEntries {
				entries = append(entries, sitemapEntry{Location: location})
			}
		}
		return entries
	}
	decoder := xml.NewDecoder(bytes.NewReader(content))
	decoder.Strict, decoder.CharsetReader = false, charset.NewReaderLabel
	for len(entries) < maxSitemapEntries {
		token, err := decoder.Token()
		if err != nil {
			break
		}
		if element, ok := token.(xml.StartElement); ok && (element.Name.Local == "url" || element.Name.Local == "sitemap") {
			entry := sitemapEntry{isSitemap: element.Name.Local == "sitemap"}
			if decoder.DecodeElement(&entry, &element) == nil && entry.Location != "" {
				entries = append(entries, entry)
			}
		}
	}
	return entries
}

// parseModificationTime returns the zero time for a missing or invalid lastmod.
func (e sitemapEntry) parseModificationTime() time.Time {
	for _, layout := range []string{time.RFC3339, time.DateOnly} {
		if modifiedAt, err := time.Parse(layout, strings.TrimSpace(e.LastModified)); err == nil {
			return modifiedAt
		}
	}
	return time.Time{}
}

func (v *visit) addSitemapEntries(host *host, response *fetch.Response) {
	v.ContentHash = int64(xxhash.Sum64(response.Body))
	for _, entry := range parseSitemap(response.Body) {
		address, err := weburl.Resolve(response.URL, entry.Location)
		switch {
		case err != nil:
		case entry.isSitemap && v.Depth < maxRedirectHops && weburl.GetOrigin(address) == host.origin:
			v.discoveries = append(v.discoveries, discovery{url: address, source: sourceSitemap, depth: v.Depth + 1})
		case !entry.isSitemap && host.isInScope(address):
			v.discoveries = append(v.discoveries, discovery{url: address, source: sourceLink, depth: 1, modifiedAt: entry.parseModificationTime()})
		}
	}
}
