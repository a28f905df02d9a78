package crawl_test

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"querent/internal/ingest"
	"querent/internal/ingest/ingesttest"
)

func serveWithETag(content string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256([]byte(content))))
		http.ServeContent(w, r, "", time.Time{}, strings.NewReader(content))
	}
}

func TestRevisitIsConditional(t *testing.T) {
	web := newFakeWeb(t)
	web.setHandler(home, serveWithETag(formatPage("home")))
	web.crawl(t, home)
	web.setHandler(home, func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("If-None-Match") == "" {
			w.WriteHeader(http.StatusGone)
		} else {
			w.WriteHeader(http.StatusNotModified)
		}
	})
	web.revisitAll(t)
	web.RequireColumn(t, "url", home)
}

func TestSecondCrawlReplacesAChangedPage(t *testing.T) {
	web := newFakeWeb(t)
	web.setHandler(home, serveWithETag(formatPage("first")))
	web.crawl(t, home)
	web.setHandler(home, serveWithETag(formatPage("second")))
	web.crawl(t, home)
	web.RequireColumn(t, "title", "second")
}

func TestRevisitRemovesAPage(t *testing.T) {
	for name, change := range map[string]func(*fakeWeb){
		"status 404": func(web *fakeWeb) { web.setStatus(home, http.StatusNotFound) },
		"status 410": func(web *fakeWeb) { web.setStatus(home, http.StatusGone) },
		"noindex":    func(web *fakeWeb) { web.setPage(home, `<meta name="robots" content="noindex">`) },
		"disallowed": func(web *fakeWeb) { web.setFile(home+"robots.txt", "User-agent: *\nDisallow: /") },
	} {
		t.Run(name, func(t *testing.T) {
			web := newFakeWeb(t)
			web.setPage(home)
			web.crawl(t, home)
			change(web)
			web.revisitAll(t)
			web.RequireColumn(t, "url")
		})
	}
}

func TestRevisitKeepsAPageWhoseServerFails(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home)
	web.crawl(t, home)
	web.setStatus(home, http.StatusInternalServerError)
	web.revisitAll(t)
	web.RequireColumn(t, "url", home)
}

func TestInterruptedCrawlResumesWithoutRepeatingFinishedPages(t *testing.T) {
	web := newFakeWeb(t)
	ctx, interrupt := context.WithCancel(t.Context())
	web.setPage(home, formatLinks("1"))
	web.setPage(home+"1", formatLinks("2"))
	web.setHandler(home+"2", func(http.ResponseWriter, *http.Request) { interrupt() })
	if err := web.crawler.Crawl(ctx, []string{home}, defaultOptions, &ingesttest.FakeReporter{}); !errors.Is(err, context.Canceled) {
		t.Fatalf("error = %v, expected context.Canceled", err)
	}
	web.setPage(home + "2")
	web.crawl(t, home)
	web.RequireColumn(t, "url", home, home+"1", home+"2")
	web.requireRequestCount(t, home+"1", 1)
}

func TestConcurrentCrawlsShareTheFrontier(t *testing.T) {
	web := newFakeWeb(t)
	const pageCount = 15
	for number := range pageCount {
		web.setPage(home+strconv.Itoa(number), formatLinks(strconv.Itoa(2*number+1), strconv.Itoa(2*number+2)))
	}
	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			return web.crawler.Crawl(t.Context(), []string{home + "0"}, defaultOptions, &ingesttest.FakeReporter{})
		})
	}
	if err := group.Wait(); err != nil {
		t.Fatal(err)
	}
	for number := range pageCount {
		web.requireRequestCount(t, home+strconv.Itoa(number), 1)
	}
}

func crawlAndRemove(t *testing.T, web *fakeWeb, urlPrefix string) {
	t.Helper()
	web.setPage(home, formatLinks("private/page"))
	web.setPage(home + "private/page")
	web.crawl(t, home)
	if urls, err := web.crawler.RemovePages(t.Context(), ingest.Selector{URLPrefix: urlPrefix}); err != nil || len(urls) != 1 {
		t.Fatalf("RemovePages = %q, %v, expected one URL", urls, err)
	}
}

func TestRemovedPagesDoNotComeBack(t *testing.T) {
	web := newFakeWeb(t)
	crawlAndRemove(t, web, home+"private/")
	web.crawl(t, home)
	if err := web.crawler.Enqueue(t.Context(), []string{home + "private/page"}); err != nil {
		t.Fatal(err)
	}
	web.revisitAll(t)
	web.RequireColumn(t, "url", home)
}

func TestRemovedPageComesBackAsASeed(t *testing.T) {
	web := newFakeWeb(t)
	crawlAndRemove(t, web, home+"private/")
	web.crawl(t, home+"private/page")
	web.RequireColumn(t, "url", home, home+"private/page")
}

func TestPageThatIsRemovedDuringItsDownloadStaysOut(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home, formatLinks("page"))
	web.setHandler(home+"page", func(w http.ResponseWriter, r *http.Request) {
		_, _ = web.crawler.RemovePages(r.Context(), ingest.Selector{URLPrefix: home + "page"})
		fmt.Fprint(w, formatPage("page"))
	})
	web.crawl(t, home)
	web.RequireColumn(t, "url", home)
}

func TestSubdomainOfABlockedHostIsNotRevisited(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage("http://shop.a.example/")
	web.crawl(t, "http://shop.a.example/")
	if err := web.Index.SetHostBlocked(t.Context(), "a.example", true); err != nil {
		t.Fatal(err)
	}
	web.revisitAll(t)
	web.requireRequestCount(t, "http://shop.a.example/", 1)
}
