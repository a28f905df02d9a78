// Package syndication parses RSS, Atom and JSON feeds into plain text and absolute http URLs.
package syndication

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/mmcdole/gofeed"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/language"

	"querent/internal/weburl"
)

const (
	maxTitleLength        = 300
	maxDerivedTitleLength = 120
	maxSummaryLength      = 240
	maxURLBytes           = 2000
	maxGUIDBytes          = 1000
)

// encodingMarkPattern matches an encoding declaration, or the NUL bytes of UTF-16.
var encodingMarkPattern = regexp.MustCompile(`^\s*<\?xml[^>]*encoding\s*=|^(?s:.{0,4})\x00`)

// Document is a parsed feed.
type Document struct {
	Title    string
	Language string
	// IconURLs are the candidates for the source's icon, best first.
	IconURLs []string
	// Items have distinct URLs.
	Items []Item
}

// Item is one story.
type Item struct {
	// GUID is empty unless it identifies this item alone.
	GUID, URL, ImageURL string
	Title, Summary      string
	// Text has one line per block.
	Text string
	Kind Kind
	// PublishedAt is never after the time of parsing, which is also its default.
	PublishedAt time.Time
}

// Parse reads the feed that was served from feedURL with contentType. It omits the items without an
// http link or any text, and returns an error when that leaves none.
func Parse(content []byte, contentType string, feedURL *url.URL, now time.Time) (*Document, error) {
	feed, err := gofeed.NewParser().Parse(bytes.NewReader(decodeUndeclaredEncoding(content, contentType)))
	if errors.Is(err, gofeed.ErrFeedTypeNotDetected) {
		return nil, fmt.Errorf("not an RSS, Atom or JSON feed: %w", err)
	}
	if err != nil {
		return nil, fmt.Errorf("malformed feed: %w", err)
	}
	if feed.FeedType == "json" && !strings.Contains(feed.FeedVersion, "jsonfeed.org") && len(feed.Items) == 0 {
		return nil, errors.New("not a JSON feed: it has neither a JSON Feed version nor items")
	}

	document := &Document{
		Title:    cmp.Or(truncateLine(convertToText(feed.Title), maxDerivedTitleLength), feedURL.Hostname()),
		IconURLs: listIconURLs(feed, feedURL),
	}
	if tag, err := language.Parse(feed.Language); err == nil {
		document.Language = tag.String()
	}
	guidCounts, seenURLs := map[string]int{}, map[string]bool{}
	for _, source := range feed.Items {
		item := convertItem(source, feed, feedURL, now)
		if item.URL != "" && item.Title != "" && !seenURLs[item.URL] {
			seenURLs[item.URL] = true
			guidCounts[item.GUID]++
			document.Items = append(document.Items, item)
		}
	}
	for index, item := range document.Items {
		if guidCounts[item.GUID] > 1 || len(item.GUID) > maxGUIDBytes {
			document.Items[index].GUID = ""
		}
	}
	if len(feed.Items) > 0 && len(document.Items) == 0 {
		return nil, fmt.Errorf("none of the feed's %d items has both an http link and text", len(feed.Items))
	}
	return document, nil
}

// decodeUndeclaredEncoding applies the charset of contentType, which gofeed does not see.
func decodeUndeclaredEncoding(content []byte, contentType string) []byte {
	if utf8.Valid(content) || encodingMarkPattern.Match(content) {
		return content
	}
	encoding, _, _ := charset.DetermineEncoding(content, contentType)
	decoded, _ := encoding.NewDecoder().Bytes(content) // A decoder replaces invalid bytes.
	return decoded
}

func convertItem(source *gofeed.Item, feed *gofeed.Feed, feedURL *url.URL, now time.Time) Item {
	description := cmp.Or(convertToText(source.Description), convertToText(getMediaDescription(source)))
	item := Item{
		GUID:        strings.ReplaceAll(source.GUID, "\x00", ""),
		URL:         findLink(source, feedURL),
		Title:       truncateLine(convertToText(source.Title), maxTitleLength),
		Text:        cmp.Or(convertToText(source.Content), description),
		PublishedAt: now,
	}
	if item.Title == "" {
		item.Title = truncateLine(item.Text, maxDerivedTitleLength)
	} else {
		item.Summary = truncateLine(cmp.Or(description, item.Text), maxSummaryLength)
	}
	if source.Image != nil {
		item.ImageURL = resolveURL(feedURL, source.Image.URL)
	}
	if date := cmp.Or(source.PublishedParsed, source.UpdatedParsed); date != nil && date.Before(now) && date.Unix() > 0 {
		item.PublishedAt = *date
	}
	item.Kind = classifyItem(source, feed, item.URL)
	return item
}

// findLink falls back to a GUID that is a URL, and then to the enclosure of a podcast.
func findLink(source *gofeed.Item, feedURL *url.URL) string {
	link := source.Link
	if link == "" && strings.HasPrefix(source.GUID, "http") {
		link = source.GUID
	}
	if link == "" && len(source.Enclosures) > 0 {
		link = source.Enclosures[0].URL
	}
	return resolveURL(feedURL, link)
}

func listIconURLs(feed *gofeed.Feed, feedURL *url.URL) []string {
	var iconURLs []string
	if feed.Image != nil {
		iconURLs = append(iconURLs, resolveURL(feedURL, feed.Image.URL))
	}
	if siteURL, err := weburl.Resolve(feedURL, feed.Link); err == nil {
		iconURLs = append(iconURLs, resolveURL(siteURL, "/apple-touch-icon.png"))
	}
	return slices.DeleteFunc(iconURLs, func(iconURL string) bool { return iconURL == "" })
}

// resolveURL returns "" for a reference that is empty, too long, or not http or https.
func resolveURL(base *url.URL, reference string) string {
	resolved, err := weburl.Resolve(base, strings.TrimSpace(reference))
	if strings.TrimSpace(reference) == "" || err != nil || len(resolved.String()) > maxURLBytes {
		return ""
	}
	return resolved.String()
}
