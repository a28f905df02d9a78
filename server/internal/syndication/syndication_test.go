package syndication

import (
	"net/url"
	"strings"
	"testing"
	"time"
	"unicode/utf8"
)

var (
	now     = time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)
	feedURL = &url.URL{Scheme: "https", Host: "trail.example", Path: "/blog/feed.xml"}
)

func wrapItems(items string) string {
	return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Trail Notes</title>` + items + `</channel></rss>`
}

func parseItems(t *testing.T, content string) []Item {
	t.Helper()
	document, err := Parse([]byte(content), "", feedURL, now)
	if err != nil {
		t.Fatal(err)
	}
	return document.Items
}

func parseItem(t *testing.T, elements string) Item {
	t.Helper()
	return parseItems(t, wrapItems("<item><link>/a</link>"+elements+"</item>"))[0]
}

func TestParseReadsEachFormat(t *testing.T) {
	for name, content := range map[string]string{
		"RSS":  wrapItems(`<item><title>Ridge</title><link>https://trail.example/a</link></item>`),
		"Atom": `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Ridge</title><link href="https://trail.example/a"/></entry></feed>`,
		"JSON": `{"version": "https://jsonfeed.org/version/1.1", "items": [{"id": "1", "title": "Ridge", "url": "https://trail.example/a"}]}`,
	} {
		if item := parseItems(t, content)[0]; item.Title != "Ridge" || item.URL != "https://trail.example/a" {
			t.Errorf("%s item = %+v", name, item)
		}
	}
}

func TestDate(t *testing.T) {
	for name, test := range map[string]struct {
		element  string
		expected time.Time
	}{
		"past":       {"<pubDate>Sun, 10 Jan 2027 10:00:00 +0100</pubDate>", now.Add(-3 * time.Hour)},
		"future":     {"<pubDate>Fri, 01 Jan 2100 00:00:00 GMT</pubDate>", now},
		"missing":    {"", now},
		"unreadable": {"<pubDate>soon</pubDate>", now},
	} {
		if actual := parseItem(t, "<title>Ridge</title>"+test.element).PublishedAt; !actual.Equal(test.expected) {
			t.Errorf("%s date = %s, expected %s", name, actual, test.expected)
		}
	}
}

func TestTitleIsPlainText(t *testing.T) {
	for elements, expected := range map[string]string{
		"<title>Salt &amp;amp; pepper &#8212; caf&eacute;</title>":              "Salt & pepper — café",
		"<title><![CDATA[A <b>bold</b>\n  claim<script>x()</script>]]></title>": "A bold claim",
		"<title>Vec&lt;T&gt; when 1 &lt; 2</title>":                             "Vec<T> when 1 < 2",
		"<description>&lt;p&gt;A post without a title&lt;/p&gt;</description>":  "A post without a title",
	} {
		if actual := parseItem(t, elements).Title; actual != expected {
			t.Errorf("title = %q, expected %q", actual, expected)
		}
	}
}

func TestRelativeLinksAreResolved(t *testing.T) {
	item := parseItems(t, wrapItems(`<item><title>Ridge</title><link>ridge?utm_source=rss</link><media:thumbnail url="/ridge.jpg"/></item>`))[0]
	if item.URL != "https://trail.example/blog/ridge" || item.ImageURL != "https://trail.example/ridge.jpg" {
		t.Errorf("item = %+v", item)
	}
}

func TestItemWithAJavaScriptLinkIsOmitted(t *testing.T) {
	items := parseItems(t, wrapItems(`<item><title>Script</title><link>javascript:alert(1)</link></item><item><title>Ridge</title><link>/a</link></item>`))
	if len(items) != 1 || items[0].Title != "Ridge" {
		t.Errorf("items = %+v", items)
	}
}

func TestEncoding(t *testing.T) {
	body := wrapItems("<item><title>Caf\xe9</title><link>/a</link></item>")
	for name, test := range map[string]struct{ content, contentType, expected string }{
		"double-quoted declaration": {`<?xml version="1.0" encoding="ISO-8859-1"?>` + body, "", "Café"},
		"single-quoted declaration": {`<?xml version='1.0' encoding='windows-1251'?>` + body, "", "Cafй"},
		"Content-Type only":         {body, "text/xml; charset=windows-1251", "Cafй"},
		"undeclared":                {body, "text/xml", "Café"},
	} {
		document, err := Parse([]byte(test.content), test.contentType, feedURL, now)
		if err != nil || document.Items[0].Title != test.expected {
			t.Errorf("%s: document = %+v, error = %v, expected the title %q", name, document, err, test.expected)
		}
	}
}

func TestKind(t *testing.T) {
	for element, expected := range map[string]Kind{
		"":                                Article,
		"<category>World News</category>": News,
		`<enclosure url="/a.mp4" type="video/mp4"/>`:                          Video,
		`<media:group><media:content url="/a" medium="video"/></media:group>`: Video,
	} {
		if actual := parseItem(t, "<title>Ridge</title>"+element).Kind; actual != expected {
			t.Errorf("kind with %q = %s, expected %s", element, actual, expected)
		}
	}
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	for content, expected := range map[string]string{
		"<!doctype html><html></html>":                   "HTML document",
		`{"error": "not found"}`:                         "not a JSON feed",
		"<rss><channel><item><title>Ridge":               "malformed feed",
		wrapItems("<item><title>No link</title></item>"): "http link",
	} {
		if _, err := Parse([]byte(content), "", feedURL, now); err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("error for %q = %v, expected %q", content, err, expected)
		}
	}
}

func FuzzParse(f *testing.F) {
	f.Add(wrapItems("<item><title>A &lt;b&gt;</title><link>/a</link></item>"))
	f.Add(`{"items": [{"id": "\u0000", "title": "a\u0000", "url": "/a"}]}`)
	f.Fuzz(func(t *testing.T, content string) {
		document, err := Parse([]byte(content), "", feedURL, now)
		if err != nil {
			return
		}
		for _, item := range document.Items {
			text := document.Title + item.GUID + item.URL + item.Title + item.Text
			if !utf8.ValidString(text) || strings.ContainsRune(text, 0) || !strings.HasPrefix(item.URL, "http") {
				t.Errorf("item = %+v, expected storable text and an http link", item)
			}
		}
	})
}
