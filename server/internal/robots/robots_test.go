package robots_test

import (
	"slices"
	"testing"
	"time"

	"querent/internal/robots"
)

func TestIsAllowed(t *testing.T) {
	for _, test := range []struct {
		name, content, path string
		expected            bool
	}{
		{"empty file", "", "/a", true},
		{"empty disallow", "User-agent: *\nDisallow:", "/a", true},
		{"prefix", "User-agent: *\nDisallow: /a", "/abc", false},
		{"path case", "User-agent: *\nDisallow: /A", "/a", true},
		{"longest match", "User-agent: *\nAllow: /a/\nDisallow: /a/b", "/a/b", false},
		{"tie", "User-agent: *\nDisallow: /a\nAllow: /a", "/a", true},
		{"literal longer than a wildcard", "User-agent: *\nDisallow: /*.php\nAllow: /a/x.php", "/a/x.php", true},
		{"wildcard in the query", "User-agent: *\nDisallow: /*?*sort=", "/a?x=1&sort=up", false},
		{"anchor at the end", "User-agent: *\nDisallow: /*.pdf$", "/a.pdf.pdf", false},
		{"anchor before the end", "User-agent: *\nDisallow: /*.pdf$", "/a.pdf?x", true},
		{"own group replaces the default", "User-agent: *\nDisallow: /\n\nUser-agent: TESTBOT/2\nDisallow:", "/a", true},
		{"own groups merge", "User-agent: testbot\nDisallow: /a\nUser-agent: testbot\nDisallow: /b", "/a", false},
		{"group with several agents", "User-agent: testbot\nUser-agent: other\nDisallow: /", "/a", false},
		{"group of a shorter name", "User-agent: test\nDisallow: /", "/a", true},
		{"rule before any group", "Disallow: /b\nUser-agent: *\nDisallow: /a", "/a", false},
		{"BOM, CR and comments", "\uFEFFuser-agent:* # all\rdisallow:/a # private", "/a", false},
		{"non-ASCII pattern", "User-agent: *\nDisallow: /ツ", "/%e3%83%84", false},
		{"escaped unreserved character", "User-agent: *\nDisallow: /%62", "/b", false},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual := robots.Parse(test.content, "TestBot").IsAllowed(test.path); actual != test.expected {
				t.Errorf("IsAllowed(%q) = %t, expected %t", test.path, actual, test.expected)
			}
		})
	}
}

func TestParseReadsExtensions(t *testing.T) {
	rules := robots.Parse("Sitemap: http://a.example/map.xml\nUser-agent: *\nCrawl-delay: 2.5", "TestBot")
	if rules.CrawlDelay != 2500*time.Millisecond || !slices.Equal(rules.Sitemaps, []string{"http://a.example/map.xml"}) {
		t.Errorf("rules = %+v, expected a delay of 2.5 s and one sitemap", rules)
	}
}

func FuzzParse(f *testing.F) {
	f.Add("User-agent: *\nDisallow: /*a*$\nAllow: /%4", "/a%")
	f.Fuzz(func(t *testing.T, content, path string) {
		robots.Parse(content, "TestBot").IsAllowed(path)
		if !robots.Parse("User-agent: other\nDisallow: /", "TestBot").IsAllowed(path) {
			t.Errorf("the group of another crawler disallowed %q", path)
		}
	})
}
