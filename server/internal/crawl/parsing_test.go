package crawl

import (
	"slices"
	"strings"
	"testing"
	"time"

	"querent/internal/robots"
)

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

func FuzzReadSeeds(f *testing.F) {
	f.Add("\uFEFFhttp://a.example/ # first\r\n# note\r\n")
	f.Fuzz(func(t *testing.T, content string) {
		seedURLs, err := ReadSeeds(strings.NewReader(content))
		if err != nil || len(seedURLs) == 0 {
			return
		}
		if _, err := parseSeeds(seedURLs, Options{MaxPages: 1}); err != nil {
			t.Errorf("seeds %q: %v", seedURLs, err)
		}
	})
}
