package crawl_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"querent/internal/crawl"
	"querent/internal/database/databasetest"
	"querent/internal/fetch/fetchtest"
	"querent/internal/ingest/ingesttest"
)

const home = "http://a.example/"

var defaultOptions = crawl.Options{MaxPages: 100}

func TestMain(m *testing.M) { databasetest.Main(m) }

// fakeWeb serves handlers by absolute URL to a Crawler, and 404 for any other URL.
type fakeWeb struct {
	*ingesttest.Fixture
	crawler *crawl.Crawler

	mutex         sync.Mutex
	handlers      map[string]http.HandlerFunc
	requestCounts map[string]int
}

func newFakeWeb(t *testing.T) *fakeWeb {
	t.Parallel()
	web := &fakeWeb{Fixture: ingesttest.NewFixture(t), handlers: map[string]http.HandlerFunc{}, requestCounts: map[string]int{}}
	web.crawler = crawl.New(web.Pool, fetchtest.NewFetcher(t, web), web.Pages)
	return web
}

func (f *fakeWeb) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	url := "http://" + r.Host + r.RequestURI
	f.mutex.Lock()
	f.requestCounts[url]++
	handler := f.handlers[url]
	f.mutex.Unlock()
	if handler == nil {
		handler = http.NotFound
	}
	handler(w, r)
}

func (f *fakeWeb) setHandler(url string, handler http.HandlerFunc) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.handlers[url] = handler
}

func (f *fakeWeb) setFile(url, content string) {
	f.setHandler(url, func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, content) })
}

// setPage serves a page whose title and text are its URL, followed by markup.
func (f *fakeWeb) setPage(url string, markup ...string) {
	f.setFile(url, formatPage(url, markup...))
}

func (f *fakeWeb) setStatus(url string, status int) {
	f.setHandler(url, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })
}

func (f *fakeWeb) setRedirect(url, target string) {
	f.setHandler(url, http.RedirectHandler(target, http.StatusMovedPermanently).ServeHTTP)
}

func (f *fakeWeb) requireRequestCount(t *testing.T, url string, expected int) {
	t.Helper()
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.requestCounts[url] != expected {
		t.Errorf("%s got %d requests, expected %d", url, f.requestCounts[url], expected)
	}
}

func (f *fakeWeb) crawl(t *testing.T, seedURLs ...string) *ingesttest.FakeReporter {
	t.Helper()
	return f.crawlWithOptions(t, defaultOptions, seedURLs...)
}

func (f *fakeWeb) crawlWithOptions(t *testing.T, options crawl.Options, seedURLs ...string) *ingesttest.FakeReporter {
	t.Helper()
	reporter := &ingesttest.FakeReporter{}
	if err := f.crawler.Crawl(t.Context(), seedURLs, options, reporter); err != nil {
		t.Fatal(err)
	}
	return reporter
}

// revisitAll runs the worker's job as if every revisit interval had passed.
func (f *fakeWeb) revisitAll(t *testing.T) {
	t.Helper()
	if _, err := f.Pool.Exec(t.Context(), `
		UPDATE crawl_urls SET due_at = now() WHERE isfinite(due_at);
		UPDATE crawl_hosts SET delay = '0', robots_expires_at = now()`); err != nil {
		t.Fatal(err)
	}
	if err := f.crawler.Revisit(t.Context()); err != nil {
		t.Fatal(err)
	}
}

func formatPage(name string, markup ...string) string {
	return fmt.Sprintf("<!doctype html><title>%s</title><main><p>Text of %s</p></main>%s", name, name, strings.Join(markup, ""))
}

func formatLinks(references ...string) string {
	var links strings.Builder
	for _, reference := range references {
		fmt.Fprintf(&links, `<a href="%s">link</a>`, reference)
	}
	return links.String()
}

func formatCanonical(reference string) string {
	return `<link rel="canonical" href="` + reference + `">`
}
