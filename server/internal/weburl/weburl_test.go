package weburl_test

import (
	"net/url"
	"strings"
	"testing"

	"querent/internal/weburl"
)

func TestResolveNormalizes(t *testing.T) {
	base := &url.URL{Scheme: "https", Host: "a.example", Path: "/docs/page"}
	for _, test := range []struct{ name, reference, expected string }{
		{"relative path", "../x/./y", "https://a.example/x/y"},
		{"fragment", "other#100%", "https://a.example/docs/other"},
		{"case and default port", "HTTP://B.Example:80", "http://b.example/"},
		{"credentials", "https://user:secret@b.example/", "https://b.example/"},
		{"tracking parameters", "?utm_source=x&id=1&fbclid=2", "https://a.example/docs/page?id=1"},
		{"escapes", "/%7euser/a%2fb", "https://a.example/~user/a%2Fb"},
		{"spaces and non-ASCII", " /café menu?q=é 1\n", "https://a.example/caf%C3%A9%20menu?q=%C3%A9%201"},
		{"escaped dot segments", "/docs/%2e%2E/private", "https://a.example/private"},
		{"international host with a port", "//пример.рф:8080", "https://xn--e1afmkfd.xn--p1ai:8080/"},
		{"IPv6 host", "//[2001:DB8::1]:443", "https://[2001:db8::1]/"},
		{"international host", "//bücher.example/", "https://xn--bcher-kva.example/"},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual, err := weburl.Resolve(base, test.reference); err != nil || actual.String() != test.expected {
				t.Errorf("Resolve(%q) = %v, %v, expected %s", test.reference, actual, err, test.expected)
			}
		})
	}
}

func TestParseRejects(t *testing.T) {
	for name, rawURL := range map[string]string{
		"no scheme":    "a.example/page",
		"other scheme": "mailto:someone@a.example",
		"no host":      "http:///page",
		"too long":     "http://a.example/" + strings.Repeat("a", 2000),
	} {
		t.Run(name, func(t *testing.T) {
			if actual, err := weburl.Parse(rawURL); err == nil {
				t.Errorf("Parse = %v, expected an error", actual)
			}
		})
	}
}

func FuzzNormalizedURLIsAFixedPoint(f *testing.F) {
	for _, seed := range []string{"HTTP://Example.org:80/a/../%7eb?utm_source=x&q=é#top", "https://bücher.example/a b", "http://[::1]:8080"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, rawURL string) {
		normalized, err := weburl.Parse(rawURL)
		if err != nil {
			return
		}
		if reparsed, err := weburl.Parse(normalized.String()); err != nil || reparsed.String() != normalized.String() {
			t.Errorf("%q parses again as %q, %v", normalized, reparsed, err)
		}
	})
}
