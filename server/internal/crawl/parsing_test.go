package crawl

import (
	"slices"
	"strings"
	"testing"
	"time"

	"querent/internal/robots"
)

func TestParseRetryAfter(t *testing.T) {
	now := time.Date(2030, time.May, 4, 12, 0, 0, 0, time.UTC)
	for value, expected := range map[string]time.Duration{
		"120":                           2 * time.Minute,
		"Sat, 04 May 2030 12:00:30 GMT": 30 * time.Second,
		"Sat, 04 May 2030 11:00:00 GMT": 0,
		"99999999":                      maxRetryAfter,
		"soon":                          0,
	} {
		if actual := parseRetryAfter(value, now); actual != expected {
			t.Errorf("parseRetryAfter(%q) = %v, expected %v", value, actual, expected)
		}
	}
}

func TestDelayIsTheLongerOfOptionAndCrawlDelay(t *testing.T) {
	for crawlDelay, expected := range map[time.Duration]time.Duration{0: time.Second, 5 * time.Second: 5 * time.Second, time.Hour: maxCrawlDelay} {
		host := &host{delay: time.Second, rules: robots.Rules{CrawlDelay: crawlDelay}}
		if actual := host.getDelay(); actual != expected {
			t.Errorf("delay with Crawl-delay %v = %v, expected %v", crawlDelay, actual, expected)
		}
	}
}

func TestReadSeedsAcceptsFilesAsEditorsSaveThem(t *testing.T) {
	seedURLs, err := ReadSeeds(strings.NewReader("\uFEFFhttp://a.example/ # first\r\n\r\n# note\r\n  http://b.example/#top"))
	if expected := []string{"http://a.example/", "http://b.example/#top"}; err != nil || !slices.Equal(seedURLs, expected) {
		t.Errorf("ReadSeeds = %q, %v, expected %q", seedURLs, err, expected)
	}
}

func TestReadSeedsNamesTheInvalidLine(t *testing.T) {
	if _, err := ReadSeeds(strings.NewReader("http://a.example/\nb.example")); err == nil || !strings.Contains(err.Error(), "line 2") {
		t.Errorf("error = %v, expected it to name line 2", err)
	}
}

func TestStarterSeedsAreValid(t *testing.T) {
	if seedURLs, err := ReadSeeds(strings.NewReader(StarterSeeds)); err != nil || len(seedURLs) == 0 {
		t.Errorf("ReadSeeds = %q, %v, expected URLs", seedURLs, err)
	}
}

func TestParseSitemap(t *testing.T) {
	for name, content := range map[string]string{
		"XML with an image": `<?xml version="1.0" encoding="ISO-8859-1"?><urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
			<url><loc>http://a.example/?a=1&amp;b=2</loc><image:image><image:loc>http://a.example/x.jpg</image:loc></image:image></url></urlset>`,
		"unescaped ampersand": `<urlset><url><loc>http://a.example/?a=1&b=2</loc></url>`,
		"text with a BOM":     "\uFEFFhttp://a.example/?a=1&b=2\r\n",
	} {
		t.Run(name, func(t *testing.T) {
			if entries := parseSitemap([]byte(content)); len(entries) != 1 || entries[0].Location != "http://a.example/?a=1&b=2" {
				t.Errorf("entries = %+v, expected one page", entries)
			}
		})
	}
}

func FuzzParseSitemap(f *testing.F) {
	f.Add([]byte("<urlset><url><loc>http://a.example/</loc><lastmod>2030-05-04</lastmod></url></urlset>"))
	f.Fuzz(func(t *testing.T, content []byte) {
		for _, entry := range parseSitemap(content) {
			if entry.Location == "" {
				t.Error("an entry has no location")
			}
		}
	})
}
