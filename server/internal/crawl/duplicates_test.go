package crawl_test

import (
	"net/http"
	"testing"
)

func TestPageIsIndexedUnderItsCanonicalURLOnly(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home+"page?print=1", formatCanonical("page"))
	web.setPage(home + "page")
	web.crawl(t, home+"page?print=1")
	web.RequireColumn(t, "url", home+"page")
}

func TestUnusableCanonicalURLIsIgnored(t *testing.T) {
	for name, canonical := range map[string]string{
		"missing page":       "missing",
		"redirect back":      "redirect",
		"failing page":       "failing",
		"home page":          "/",
		"page of other site": "http://b.example/page",
	} {
		t.Run(name, func(t *testing.T) {
			web := newFakeWeb(t)
			web.setPage(home+"page", formatCanonical(canonical))
			web.setRedirect(home+"redirect", "/page")
			web.setStatus(home+"failing", http.StatusForbidden)
			web.setPage(home)
			web.crawl(t, home+"page")
			web.RequireColumn(t, "url", home+"page")
		})
	}
}

func TestCanonicalCycleStillIndexesAPage(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home+"a", formatCanonical("b"))
	web.setPage(home+"b", formatCanonical("a"))
	web.crawl(t, home+"a", home+"b")
	if len(web.ListColumn(t, "url")) == 0 {
		t.Error("no page is indexed")
	}
}

func TestEqualContentIsIndexedOnce(t *testing.T) {
	web := newFakeWeb(t)
	web.setFile(home, formatPage("home", formatLinks("index.html")))
	web.setFile(home+"index.html", formatPage("home", formatLinks("index.html")))
	web.crawl(t, home)
	web.crawl(t, home)
	web.RequireColumn(t, "url", home)
}

func TestDuplicateReplacesItsRemovedOriginal(t *testing.T) {
	web := newFakeWeb(t)
	web.setFile(home, formatPage("home", formatLinks("copy")))
	web.setHandler(home+"copy", serveWithETag(formatPage("home")))
	web.crawl(t, home)
	web.setStatus(home, http.StatusGone)
	web.revisitAll(t)
	web.RequireColumn(t, "url", home+"copy")
}
