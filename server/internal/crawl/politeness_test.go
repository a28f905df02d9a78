package crawl_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"querent/internal/crawl"
	"querent/internal/fetch"
)

func TestDisallowedURLsAreNeverRequested(t *testing.T) {
	web := newFakeWeb(t)
	web.setFile(home+"robots.txt", "User-agent: QuerentBot\nDisallow: /private")
	web.setPage(home, formatLinks("private/page", "old"), `<meta property="og:image" content="/private/photo.jpg">`)
	web.setRedirect(home+"old", "/private/new")
	web.crawl(t, home)
	for _, path := range []string{"private/page", "private/new", "private/photo.jpg"} {
		web.requireRequestCount(t, home+path, 0)
	}
}

func TestRobotsFileWithStatus4xxAllows(t *testing.T) {
	web := newFakeWeb(t)
	web.setStatus(home+"robots.txt", http.StatusForbidden)
	web.setPage(home)
	web.crawl(t, home)
	web.RequireColumn(t, "url", home)
}

func TestUnreachableRobotsFileDisallows(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 500":    func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusInternalServerError) },
		"network error": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(name, func(t *testing.T) {
			web := newFakeWeb(t)
			web.setHandler(home+"robots.txt", handler)
			web.crawl(t, home).RequireRejection(t, "robots.txt is unreachable")
			web.requireRequestCount(t, home, 0)
		})
	}
}

func TestPrivateAddressIsReportedWithItsSetting(t *testing.T) {
	web := newFakeWeb(t)
	server := httptest.NewServer(web)
	defer server.Close()
	web.crawler = crawl.New(web.Pool, fetch.New(fetch.Options{}), web.Pages)
	web.crawl(t, server.URL).RequireRejection(t, "CRAWL_ALLOWED_CIDRS")
}

func TestRobotsDirectivesOfAPage(t *testing.T) {
	for _, test := range []struct {
		name, markup string
		expectedURLs []string
	}{
		{"noindex", `<meta name="robots" content="noindex">` + formatLinks("next"), []string{home + "next"}},
		{"nofollow", `<meta name="robots" content="nofollow">` + formatLinks("next"), []string{home}},
		{"nofollow link", `<a rel="nofollow" href="next">link</a>`, []string{home}},
		{"adult rating", `<meta name="rating" content="adult">`, nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			web := newFakeWeb(t)
			web.setPage(home, test.markup)
			web.setPage(home + "next")
			web.crawl(t, home)
			web.RequireColumn(t, "url", test.expectedURLs...)
		})
	}
}

func TestLongRetryAfterPausesTheWholeHost(t *testing.T) {
	web := newFakeWeb(t)
	web.setHandler(home, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", time.Now().Add(time.Hour).UTC().Format(http.TimeFormat))
		w.WriteHeader(http.StatusTooManyRequests)
	})
	web.crawl(t, home).RequireRejection(t, "pause")
	web.revisitAll(t)
	web.requireRequestCount(t, home, 1)
	web.requireRequestCount(t, home+"sitemap.xml", 0)
}

func TestTemporaryFailureIsRetried(t *testing.T) {
	web := newFakeWeb(t)
	var hasFailed atomic.Bool
	web.setHandler(home, func(w http.ResponseWriter, _ *http.Request) {
		if hasFailed.CompareAndSwap(false, true) {
			w.WriteHeader(http.StatusServiceUnavailable)
		}
		fmt.Fprint(w, formatPage("home"))
	})
	if reporter := web.crawl(t, home); reporter.ImportedCount != 1 || len(reporter.Rejections) > 0 {
		t.Errorf("imported %d and rejected %q, expected one page and no rejection", reporter.ImportedCount, reporter.Rejections)
	}
}

func TestPersistentFailureAppearsInTheStatus(t *testing.T) {
	web := newFakeWeb(t)
	web.setStatus(home, http.StatusInternalServerError)
	web.crawl(t, home)
	status, err := web.crawler.GetStatus(t.Context())
	expected := crawl.HostFailure{Origin: "http://a.example", Count: 1, URL: home, Cause: "status 500"}
	if err != nil || len(status.Failures) != 1 || status.Failures[0] != expected {
		t.Errorf("GetStatus = %+v, %v, expected the failure %+v", status, err, expected)
	}
}
