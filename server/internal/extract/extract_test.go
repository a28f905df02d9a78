package extract_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"querent/internal/extract"
)

var (
	pageURL   = &url.URL{Scheme: "https", Host: "mendit.example", Path: "/guides/zipper"}
	paragraph = strings.TrimSpace(strings.Repeat("Rub a pencil on the teeth, then pull the slider gently. ", 10))
)

func parse(t testing.TB, markup string) *extract.Document {
	t.Helper()
	return parseResponse(t, markup, nil)
}

func parseResponse(t testing.TB, markup string, header http.Header) *extract.Document {
	t.Helper()
	document, err := extract.Parse([]byte(markup), pageURL, header)
	if err != nil {
		t.Fatal(err)
	}
	return document
}

func TestArticleKeepsHeadingsAndListsWithoutBoilerplate(t *testing.T) {
	document := parse(t, `<title>Zippers</title><nav>Menu</nav><article><h1>Zippers</h1><p>`+paragraph+`</p>
		<h2>Steps</h2><ol start="2"><li><p>Press <b>down</b>.</p><li>Pull.</ol><ul><li>Pliers</ul>
		<p><a href="/other">Read another guide</a></p></article><footer>Imprint</footer>`)
	if diff := cmp.Diff(paragraph+"\n## Steps\n2. Press down.\n3. Pull.\n- Pliers", document.Text); diff != "" {
		t.Error(diff)
	}
}

func TestReferencePageKeepsLinkedTableCells(t *testing.T) {
	document := parse(t, `<main><table><tr><td><a href="/stack">Stack</a><td>Last in, first out</table></main>`)
	if expected := "Stack | Last in, first out"; document.Text != expected {
		t.Errorf("Text = %q, expected %q", document.Text, expected)
	}
}

func TestWikiMarkupLeavesOnlyTheArticle(t *testing.T) {
	for name, markup := range map[string]string{
		"a series box":                `<table class="sidebar"><tr><td>Part of a series</table>N2O is a gas.`,
		"a line break in a formula":   `<span class="chemf">N<sup></sup><br><sub>2</sub>O</span> is a gas.`,
		"an archive's licence notice": `N2O is a gas.<div>This article is issued from a wiki under <a href="https://creativecommons.org/licenses/by-sa/4.0/">CC</a>.</div>`,
	} {
		t.Run(name, func(t *testing.T) {
			if text := parse(t, "<main>"+markup+"</main>").Text; text != "N2O is a gas." {
				t.Errorf("Text = %q", text)
			}
		})
	}
}

func TestConcealedTextIsNotMainText(t *testing.T) {
	document := parse(t, `<main><p>Shown</p><p style="position: absolute; left: -9999px">Concealed</p></main>`)
	if document.Text != "Shown" || document.Body.ConcealedText != "Concealed" {
		t.Errorf("Text = %q, ConcealedText = %q", document.Text, document.Body.ConcealedText)
	}
}

func TestEncodingsGiveTheSameText(t *testing.T) {
	for name, markup := range map[string]string{
		"undeclared UTF-8 after the first kilobyte": "<!--" + strings.Repeat(" ", 2000) + "--><main>café</main>",
		"UTF-8 with a BOM":                          "\uFEFF<main>café</main>",
		"declared Windows-1252":                     "<meta charset=windows-1252><main>caf\xe9</main>",
		"UTF-16 with a BOM":                         "\xff\xfe<\x00m\x00a\x00i\x00n\x00>\x00c\x00a\x00f\x00\xe9\x00",
	} {
		t.Run(name, func(t *testing.T) {
			if text := parse(t, markup).Text; text != "café" {
				t.Errorf("Text = %q, expected café", text)
			}
		})
	}
}

func TestTitle(t *testing.T) {
	for name, test := range map[string]struct{ markup, expected string }{
		"Open Graph title":     {`<title>Other</title><meta property="og:title" content="Fix it">`, "Fix it"},
		"site name as suffix":  {`<title>Fix it | Mend It</title>`, "Fix it"},
		"heading as prefix":    {`<title>Fix it - Guides</title><h1>Fix it</h1>`, "Fix it"},
		"dash inside a title":  {`<title>Zippers - a history</title>`, "Zippers - a history"},
		"title of an SVG only": {`<svg><title>Icon</title></svg><h1>Fix it</h1>`, "Fix it"},
	} {
		t.Run(name, func(t *testing.T) {
			if title := parse(t, test.markup).Title; title != test.expected {
				t.Errorf("Title = %q, expected %q", title, test.expected)
			}
		})
	}
}

func TestMetadataFromJSONLD(t *testing.T) {
	document := parse(t, `<html lang="fr-CA"><script type="application/ld+json">{"@graph": [{"@type": "WebSite", "name": "Mend &amp; Co"},
		{"@type": "NewsArticle", "datePublished": "2030-05-04T12:00:00+02:00", "image": {"url": "/lead.jpg"}}]}</script>`)
	actual := []any{document.SiteName, document.Language, document.PublishedAt, document.ImageURL.String()}
	expected := []any{"Mend & Co", "fr-CA", time.Date(2030, time.May, 4, 10, 0, 0, 0, time.UTC), "https://mendit.example/lead.jpg"}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Error(diff)
	}
}

func TestIconsPreferTheTouchIconAndSkipSVG(t *testing.T) {
	var paths []string
	for _, icon := range parse(t, `<link rel="icon" href="/a.svg"><link rel="shortcut icon" href="/b.ico"><link rel="apple-touch-icon" href="/c.png">`).IconURLs {
		paths = append(paths, icon.Path)
	}
	if diff := cmp.Diff([]string{"/c.png", "/b.ico", "/favicon.ico"}, paths); diff != "" {
		t.Error(diff)
	}
}

func TestLinksResolveAgainstTheBaseElement(t *testing.T) {
	links := parse(t, `<base href="/shop/"><a href="mug">Mug</a><a href="mailto:a@mendit.example">Mail</a>`).Body.Links
	if len(links) != 1 || links[0].URL.String() != "https://mendit.example/shop/mug" {
		t.Errorf("Links = %+v, expected only /shop/mug", links)
	}
}

func TestRobotsHeader(t *testing.T) {
	for value, expected := range map[string]bool{
		"noindex, nofollow":      true,
		"none":                   true,
		"querentbot: noindex":    true,
		"otherbot: noindex":      false,
		"max-image-preview:none": false,
	} {
		if actual := parseResponse(t, "<p>Text", http.Header{"X-Robots-Tag": {value}}).IsNoIndex; actual != expected {
			t.Errorf("IsNoIndex for %q = %t, expected %t", value, actual, expected)
		}
	}
}

func FuzzParse(f *testing.F) {
	f.Add(`<title>A | B</title><ol start=2><li itemscope itemtype=Product><b itemprop=price>1,5</b></ol><script type="application/ld+json">[{"@type":["Store"],"name":1}]</script>`)
	f.Fuzz(func(t *testing.T, markup string) {
		if document, err := extract.Parse([]byte(markup), pageURL, nil); err == nil && strings.ContainsRune(document.Title+document.Text, 0) {
			t.Errorf("the text of %q contains NUL", markup)
		}
	})
}
