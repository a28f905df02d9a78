package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"testing/fstest"

	"querent/internal/app"
	"querent/internal/app/apptest"
	"querent/internal/crawl"
	"querent/internal/fetch/fetchtest"
	"querent/internal/httpapi"
	"querent/internal/ingest/ingesttest"
)

const crawledSiteURL = "http://site.example/"

// searchCrawledSite crawls a site of pages, given by file name, and searches it for query.
func searchCrawledSite(t *testing.T, pages map[string]string, query string) httpapi.SearchResponse {
	t.Helper()
	files := fstest.MapFS{}
	var seedURLs []string
	for name, content := range pages {
		files[name], seedURLs = &fstest.MapFile{Data: []byte(content)}, append(seedURLs, crawledSiteURL+name)
	}
	server := apptest.Start(t, apptest.Options{Overrides: app.Overrides{WrapDial: fetchtest.ServeAllHosts(t, http.FileServerFS(files))}})
	var reporter ingesttest.FakeReporter
	if err := server.App.Crawler.Crawl(t.Context(), seedURLs, crawl.Options{MaxPages: len(pages)}, &reporter); err != nil || reporter.ImportedCount != len(pages) {
		t.Fatalf("crawled %d of %d pages, error: %v", reporter.ImportedCount, len(pages), err)
	}
	var response httpapi.SearchResponse
	request := httpapi.SearchRequest{Query: query, InputType: "text", Region: "US", Language: "en"}
	if err := server.SendJSON(t.Context(), http.MethodPost, "/search", request, &response); err != nil {
		t.Fatal(err)
	}
	return response
}

func requireAbsentFromResponse(t *testing.T, response httpapi.SearchResponse, text string) {
	t.Helper()
	if encoded, _ := json.Marshal(response); strings.Contains(string(encoded), text) {
		t.Errorf("response = %s, expected it not to contain %q", encoded, text)
	}
}

func TestAcceptanceCheck3SpamFilterOnCrawledPages(t *testing.T) {
	response := searchCrawledSite(t, map[string]string{
		"guide.html": "<title>Fix a zipper</title><p>To fix a stuck zipper, rub a pencil on its teeth and pull gently.</p>",
		"spam.html":  "<title>Fix zipper</title><p>" + strings.Repeat("Fix zipper fast, cheap zipper fix. ", 30) + "</p>",
	}, "fix zipper")

	if len(response.Results) != 1 || response.Results[0].URL != crawledSiteURL+"guide.html" {
		t.Errorf("results = %+v, expected only the guide", response.Results)
	}
	requireAbsentFromResponse(t, response, "spam.html")
}

func TestAcceptanceCheck4UnverifiedPhoneNumberOnCrawledPages(t *testing.T) {
	response := searchCrawledSite(t, map[string]string{"shop.html": `<title>Zipper repair shop</title>
		<script type="application/ld+json">{"@type": "LocalBusiness", "name": "Zip Shop", "telephone": "+1-202-555-0177"}</script>
		<p>For zipper repair, call our shop on (202) 555-0177 before noon.</p>`}, "zipper repair")

	if len(response.Results) != 1 || !response.Results[0].Business.HasPhone || response.Results[0].IsVerifiedBusiness {
		t.Errorf("results = %+v, expected one unverified business with a withheld number", response.Results)
	}
	requireAbsentFromResponse(t, response, "555-0177")
}
