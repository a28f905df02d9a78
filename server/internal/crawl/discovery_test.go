package crawl_test

import (
	"bytes"
	"compress/gzip"
	"net/http"
	"strconv"
	"testing"

	"querent/internal/crawl"
	"querent/internal/ingest/ingesttest"
	"querent/internal/photo/phototest"
)

func TestCrawlStaysInTheDirectoryOfTheSeed(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home+"docs/start", formatLinks("next", "/blog", "http://b.example/docs/"))
	web.setPage(home + "docs/next")
	web.setPage(home + "blog")
	web.setPage("http://b.example/docs/")
	web.crawl(t, home+"docs/start")
	web.RequireColumn(t, "url", home+"docs/next", home+"docs/start")
}

func TestWiderSeedFollowsTheLinksOfKnownPages(t *testing.T) {
	web := newFakeWeb(t)
	web.setHandler(home+"docs/", serveWithETag(formatPage("docs", formatLinks("/blog"))))
	web.setPage(home)
	web.setPage(home + "blog")
	web.crawl(t, home+"docs/")
	web.crawl(t, home)
	web.RequireColumn(t, "url", home, home+"blog", home+"docs/")
}

func TestSpellingsOfOneURLAreRequestedOnce(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home, formatLinks("page", "./page#top", "HTTP://A.EXAMPLE:80/page?utm_source=x"))
	web.setPage(home + "page")
	web.crawl(t, home)
	web.requireRequestCount(t, home+"page", 1)
}

func TestSitemapIndexInRobotsFileLeadsToUnlinkedPages(t *testing.T) {
	web := newFakeWeb(t)
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, _ = compressor.Write([]byte("<urlset><url><loc> " + home + "unlinked </loc></url></urlset>"))
	_ = compressor.Close()
	web.setFile(home+"robots.txt", "Sitemap: "+home+"maps.xml")
	web.setFile(home+"maps.xml", "<sitemapindex><sitemap><loc>"+home+"map.xml.gz</loc></sitemap></sitemapindex>")
	web.setFile(home+"map.xml.gz", compressed.String())
	web.setPage(home)
	web.setPage(home + "unlinked")
	web.crawl(t, home)
	web.RequireColumn(t, "url", home, home+"unlinked")
}

func TestRedirectedPageIsIndexedUnderItsTarget(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home, formatLinks("old", "refresh"))
	web.setRedirect(home+"old", "/new")
	web.setPage(home+"refresh", `<meta http-equiv="refresh" content="0; url=new">`)
	web.setPage(home + "new")
	web.crawl(t, home)
	web.RequireColumn(t, "url", home, home+"new")
}

func TestSeedThatRedirectsToAnotherHostCrawlsThatHost(t *testing.T) {
	web := newFakeWeb(t)
	web.setRedirect(home, "http://www.a.example/")
	web.setPage("http://www.a.example/", formatLinks("page"))
	web.setPage("http://www.a.example/page")
	web.crawl(t, home)
	web.RequireColumn(t, "url", "http://www.a.example/", "http://www.a.example/page")
}

func TestSeedRedirectLoopIsReported(t *testing.T) {
	web := newFakeWeb(t)
	web.setRedirect(home+"a", "/b")
	web.setRedirect(home+"b", "/a")
	web.crawl(t, home+"a").RequireRejection(t, "redirects")
}

func TestMissingSeedIsReported(t *testing.T) {
	newFakeWeb(t).crawl(t, home).RequireRejection(t, "does not exist")
}

func TestInvalidSeedStopsTheCrawlBeforeAnyRequest(t *testing.T) {
	web := newFakeWeb(t)
	if err := web.crawler.Crawl(t.Context(), []string{home, "b.example"}, defaultOptions, &ingesttest.FakeReporter{}); err == nil {
		t.Error("expected an error")
	}
	web.requireRequestCount(t, home, 0)
}

func TestMaxPagesBoundsAnEndlessSiteAcrossRuns(t *testing.T) {
	web := newFakeWeb(t)
	for number := range 20 {
		web.setPage(home+strconv.Itoa(number), formatLinks(strconv.Itoa(2*number+1), strconv.Itoa(2*number+2)))
	}
	for _, maxPages := range []int{3, 3, 7} {
		web.crawlWithOptions(t, crawl.Options{MaxPages: maxPages}, home+"0")
		web.revisitAll(t)
		if urls := web.ListColumn(t, "url"); len(urls) != maxPages {
			t.Fatalf("indexed %q, expected %d pages", urls, maxPages)
		}
	}
}

func TestEnqueuedPageIsIndexedWithoutItsLinks(t *testing.T) {
	web := newFakeWeb(t)
	web.setRedirect("http://feeds.example/1", home+"article")
	web.setPage(home+"article", formatLinks("other"))
	web.setPage(home + "other")
	if err := web.crawler.Enqueue(t.Context(), []string{"http://feeds.example/1", home + "article", "not a URL"}); err != nil {
		t.Fatal(err)
	}
	web.revisitAll(t)
	web.RequireColumn(t, "url", home+"article")
}

func TestProductReachesTheImageIndexWithStoredImages(t *testing.T) {
	web := newFakeWeb(t)
	picture := string(phototest.EncodeJPEG(t, phototest.DrawScene(1)))
	web.setFile("http://cdn.example/mug.jpg", picture)
	web.setFile(home+"favicon.ico", picture)
	web.setPage(home, `<script type="application/ld+json">
		{"@type": "Product", "name": "Mug", "image": "http://cdn.example/mug.jpg", "offers": {"price": 9.5}}</script>`)
	web.crawl(t, home)
	if page := web.ImageIndexer.Pages[home]; page.ImageID == "" || page.IconID == "" || page.Product.Price != 9.5 {
		t.Errorf("page = %+v, expected an image, an icon and the price 9.5", page)
	}
}

func TestFileThatIsNotHTMLIsSkipped(t *testing.T) {
	web := newFakeWeb(t)
	web.setPage(home, formatLinks("download"))
	web.setHandler(home+"download", func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte("%PDF-1.7")) })
	web.crawl(t, home)
	web.RequireColumn(t, "url", home)
}
