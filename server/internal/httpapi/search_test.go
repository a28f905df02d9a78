package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
	"querent/internal/index"
)

func startZipperServer(t *testing.T, options apptest.Options) *apptest.Server {
	t.Helper()
	server := apptest.Start(t, options)
	err := server.App.Index.PutPages(t.Context(), []index.Page{
		{URL: "https://mend.example/zipper", Title: "Fix a zipper that splits", SiteName: "Mend", Text: "To fix a zipper that splits, squeeze the slider gently with pliers."},
		{URL: "https://cook.example/eggs", Title: "Boil an egg", Text: "A soft egg needs six minutes in boiling water."},
	})
	if err != nil {
		t.Fatal(err)
	}
	return server
}

func newSearchRequest(query string) httpapi.SearchRequest {
	return httpapi.SearchRequest{Query: query, InputType: httpapi.InputTypeText, Region: "US", Language: "en"}
}

func TestSearchReturnsACitedOverviewAndLinks(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})

	var response httpapi.SearchResponse
	if err := server.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest("fix zipper"), &response); err != nil {
		t.Fatal(err)
	}

	if expected := "To fix a zipper that splits, squeeze the slider gently with pliers. [1]"; response.Overview.Text != expected {
		t.Errorf("overview = %q, expected %q", response.Overview.Text, expected)
	}
	if len(response.Results) != 1 || response.Results[0].Source != "Mend" || response.Overview.Citations[0].URL != response.Results[0].URL {
		t.Errorf("response = %+v, expected the zipper page as result and citation", response)
	}
}

func TestUnusualTextIsAnOrdinaryQuery(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	for name, query := range map[string]string{
		"symbols":              "C++",
		"arithmetic":           "1+1",
		"ampersand":            "AT&T",
		"unbalanced quote":     `"zipper`,
		"empty quotes":         `""`,
		"emoji":                "🧥",
		"only stop words":      "to be or not to be",
		"only an exclusion":    "-zipper",
		"SQL":                  "'; DROP TABLE pages; --",
		"HTML":                 "<script>alert(1)</script>",
		"2,000 characters":     strings.Repeat("é", 2000),
		"2,000 after trimming": " " + strings.Repeat("ab ", 666) + "ab ",
	} {
		t.Run(name, func(t *testing.T) {
			var response httpapi.SearchResponse
			if err := server.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest(query), &response); err != nil || response.Results == nil {
				t.Errorf("results = %v, error = %v", response.Results, err)
			}
		})
	}
}

func TestInvalidSearchNamesTheField(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	withQuery := func(query string) string {
		return `{"query":"` + query + `","inputType":"text","region":"US","language":"en"}`
	}
	tests := []struct {
		name, body, expectedField string
	}{
		{"empty query", withQuery(""), "query"},
		{"whitespace query", withQuery(` \t `), "query"},
		{"2,001 characters", withQuery(strings.Repeat("a", 2001)), "query"},
		{"NUL", withQuery(`a\u0000b`), "query"},
		{"invalid UTF-8", withQuery("a\xffb"), "query"},
		{"invalid JSON", `{"query":`, "body"},
		{"missing field", `{"query":"a","inputType":"text","region":"US"}`, "language"},
		{"unknown input type", `{"query":"a","inputType":"smell","region":"US","language":"en"}`, "inputType"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := server.Send(t.Context(), http.MethodPost, "/search", "application/json", []byte(test.body))
			if problem := apptest.RequireProblem(t, err, http.StatusBadRequest); problem.Field != test.expectedField {
				t.Errorf("field = %q, expected %q", problem.Field, test.expectedField)
			}
		})
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})

	_, err := server.Send(t.Context(), http.MethodPost, "/suggestions", "application/json", make([]byte, 100_000))

	if problem := apptest.RequireProblem(t, err, http.StatusRequestEntityTooLarge); problem.Field != "body" {
		t.Errorf("field = %q, expected body", problem.Field)
	}
}

func TestRequestPastTheRateLimitGetsRetryAfter(t *testing.T) {
	server := apptest.Start(t, apptest.Options{Environment: map[string]string{"RATE_LIMIT_PER_MINUTE": "1"}})
	if err := server.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest("zipper"), nil); err != nil {
		t.Fatal(err)
	}

	err := server.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest("zipper"), nil)

	if retryAfter := apptest.RequireProblem(t, err, http.StatusTooManyRequests).Header.Get("Retry-After"); retryAfter != "60" {
		t.Errorf("Retry-After = %q, expected 60", retryAfter)
	}
}
