package search

import (
	"fmt"
	"path"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"querent/internal/database/databasetest"
	"querent/internal/index"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

var testTime = time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)

func newTestService(t *testing.T, pages ...index.Page) *Service {
	t.Helper()
	service := NewService(index.New(databasetest.NewPool(t)), func() time.Time { return testTime })
	mustPutPages(t, service, pages...)
	return service
}

func mustPutPages(t *testing.T, service *Service, pages ...index.Page) {
	t.Helper()
	if err := service.index.PutPages(t.Context(), pages); err != nil {
		t.Fatal(err)
	}
}

func mustSearch(t *testing.T, service *Service, request Request) *Response {
	t.Helper()
	response, err := service.Search(t.Context(), request)
	if err != nil {
		t.Fatal(err)
	}
	return response
}

// listNames returns the last path element of each result's URL.
func listNames(response *Response) []string {
	var names []string
	for _, result := range response.Results {
		names = append(names, path.Base(result.URL))
	}
	return names
}

func expectRanking(t *testing.T, service *Service, request Request, expectedNames ...string) {
	t.Helper()
	if diff := cmp.Diff(expectedNames, listNames(mustSearch(t, service, request))); diff != "" {
		t.Errorf("results for %q (-expected +actual):\n%s", request.Query, diff)
	}
}

func newDistinctPages(host string, count int) []index.Page {
	var pages []index.Page
	for number := range count {
		pages = append(pages, index.Page{URL: fmt.Sprintf("https://%s/%s-%d", host, host, number), Text: fmt.Sprintf("a%[1]d%[2]c zipper b%[1]d c%[1]d d%[1]d", number, host[0])})
	}
	return pages
}

func TestQuerySyntax(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://www.mend.example/slider", Text: "Replace the zipper slider with pliers."},
		index.Page{URL: "https://blog.trail.example/tent", Text: "The slider of a tent zipper collects grit."},
		index.Page{URL: "https://code.example/cpp", Text: "C++ has templates."},
		index.Page{URL: "https://code.example/c", Text: "C has pointers."},
		index.Page{URL: "https://music.example/band", Title: "The Who", Text: "A rock band."},
	)
	tests := []struct {
		name, query string
		expected    []string
	}{
		{"phrase", `"zipper slider"`, []string{"slider"}},
		{"phrase in curly quotes with a stop word", `“slider of a tent”`, []string{"tent"}},
		{"excluded word", "zipper -tents", []string{"slider"}},
		{"excluded phrase", `zipper -"zipper slider"`, []string{"tent"}},
		{"site includes subdomains", "zipper site:trail.example", []string{"tent"}},
		{"site as a URL", "zipper SITE:https://www.mend.example/", []string{"slider"}},
		{"excluded site", "zipper -site:mend.example", []string{"tent"}},
		{"site alone", "site:music.example", []string{"band"}},
		{"symbols are part of a name", "c++", []string{"cpp"}},
		{"only stop words", "the who", []string{"band"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			expectRanking(t, service, Request{Query: test.query, Language: "en"}, test.expected...)
		})
	}
}

func TestAdjacentQueryWordsRankHigher(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/apart", Text: "zipper one two three four five six slider"},
		index.Page{URL: "https://b.example/adjacent", Text: "one two three zipper slider four five six"},
	)
	expectRanking(t, service, Request{Query: "zipper slider"}, "adjacent", "apart")
}

func TestPageThatTheQueryNamesRanksFirst(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/parties", Title: "Parties to the Paris Agreement", Text: "The Paris Agreement has 195 parties, which signed it in 2016."},
		index.Page{URL: "https://b.example/film", Title: "Paris Agreement (film)", Text: "A film about the Paris Agreement."},
		index.Page{URL: "https://c.example/treaty", Title: "Paris Agreement - Wiki", Text: "A treaty on climate change that most countries signed in New York."},
		index.Page{URL: "https://d.example/letter", Text: "A signed letter."},
		index.Page{URL: "https://e.example/book", Text: "Signed copies of a book."},
		index.Page{URL: "https://f.example/integer", Text: "The range of a signed integer."},
	)
	for _, query := range []string{"paris agreement", "what is the Paris Agreement?", "who signed the paris agreement"} {
		t.Run(query, func(t *testing.T) {
			if names := listNames(mustSearch(t, service, Request{Query: query})); names[0] != "treaty" {
				t.Errorf("results = %v, expected treaty first", names)
			}
		})
	}
}

func TestAliasRanksItsPageAboveAPageThatUsesTheWords(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/film", Title: "Global Warming: A Film", Text: "A documentary about global warming."},
		index.Page{URL: "https://b.example/change", Title: "Climate change", Aliases: []string{"Global warming"}, Text: "The planet is heating up."},
	)
	expectRanking(t, service, Request{Query: "global warming"}, "change", "film")
}

func TestTableOfContentsRanksBelowProse(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/contents", Text: strings.Repeat("- Zipper slider\n", 300)},
		index.Page{URL: "https://b.example/guide", Text: strings.Repeat("A worn zipper slider lets the teeth part. ", 20)},
	)
	expectRanking(t, service, Request{Query: "zipper slider"}, "guide", "contents")
}

func TestUserLanguageRanksHigher(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/english", Language: "en", Text: "Berlin capital city"},
		index.Page{URL: "https://b.example/german", Language: "de", Text: "Berlin Hauptstadt Stadt"},
	)
	expectRanking(t, service, Request{Query: "berlin", Language: "de-AT"}, "german", "english")
}

func TestQueryFindsAPageInAnotherLanguageThanTheUsers(t *testing.T) {
	service := newTestService(t, index.Page{URL: "https://a.example/spanish", Language: "es", Text: "Las canciones populares"})
	expectRanking(t, service, Request{Query: "canción", Language: "en"}, "spanish")
}

func TestTimeSensitiveQueryPrefersARecentPage(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/old", Text: "eclipse report alpha", PublishedAt: testTime.AddDate(-1, 0, 0)},
		index.Page{URL: "https://b.example/new", Text: "eclipse story beta gamma", PublishedAt: testTime.Add(-time.Hour)},
	)
	expectRanking(t, service, Request{Query: "latest eclipse"}, "new", "old")
}

func TestNearDuplicatePagesCollapse(t *testing.T) {
	text := ""
	for number := range 200 {
		text += fmt.Sprintf("zipper word%d ", number)
	}
	service := newTestService(t,
		index.Page{URL: "https://a.example/original", Text: text},
		index.Page{URL: "https://b.example/copy", Text: text + "copied"},
	)
	expectRanking(t, service, Request{Query: "zipper"}, "original")
}

func TestOneHostDoesNotFillTheFirstPage(t *testing.T) {
	service := newTestService(t, append(newDistinctPages("big.example", 30), index.Page{URL: "https://small.example/other", Text: "zipper one two three four five"})...)

	if names := listNames(mustSearch(t, service, Request{Query: "zipper"})); !slices.Contains(names, "other") {
		t.Errorf("results = %v, expected the other host's page", names)
	}
}

func TestPagingReturnsEachPageOnce(t *testing.T) {
	const pageCount = 35
	service := newTestService(t, newDistinctPages("site.example", pageCount)...)

	var names []string
	for request := (Request{Query: "zipper"}); ; {
		response := mustSearch(t, service, request)
		names = append(names, listNames(response)...)
		if request.Offset = response.NextOffset; request.Offset == 0 {
			break
		}
	}

	if distinct := slices.Compact(slices.Sorted(slices.Values(names))); len(names) != pageCount || len(distinct) != pageCount {
		t.Errorf("%d results of which %d distinct, expected %d", len(names), len(distinct), pageCount)
	}
}

func TestNoOverviewWithoutEvidence(t *testing.T) {
	service := newTestService(t, index.Page{URL: "https://a.example/zipper", Text: "A zipper needs a little wax every winter."})

	response := mustSearch(t, service, Request{Query: "which mountain gets the most snow in winter"})

	if len(response.Results) != 1 || response.Overview != nil {
		t.Errorf("response = %+v, expected a link and no overview", response)
	}
}

func TestOverviewNumbersStepsAndCitesEachSentence(t *testing.T) {
	service := newTestService(t, index.Page{
		URL: "https://a.example/zipper", Title: "Fix a zipper",
		Text: "You can fix a zipper in minutes.\n1. Open the jacket fully.\n2. Squeeze the slider gently.",
	})

	overview := mustSearch(t, service, Request{Query: "fix zipper"}).Overview

	expected := "You can fix a zipper in minutes. [1]\n1. Open the jacket fully. [1]\n2. Squeeze the slider gently. [1]"
	if overview == nil || overview.Text != expected {
		t.Errorf("overview = %+v, expected %q", overview, expected)
	}
}

func TestEmptyResultsDescribeTheIndex(t *testing.T) {
	service := newTestService(t, index.Page{URL: "https://a.example/zipper", Title: "Fix a zipper", SiteName: "Mend", Text: "Use pliers."})

	summary := mustSearch(t, service, Request{Query: "volcano"}).IndexSummary

	if diff := cmp.Diff(&IndexSummary{PageCount: 1, Sites: []string{"Mend"}, ExampleQueries: []string{"Fix a zipper"}}, summary); diff != "" {
		t.Error(diff)
	}
}

func TestCorrection(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/zipper", Text: "Fix a broken jacket zipper slider quickly."},
		index.Page{URL: "https://a.example/story", Text: strings.Repeat("The beginning. ", minCountRatio)},
		index.Page{URL: "https://spam.example/casino", Text: "casino", SpamScore: 0.9},
	)
	for _, test := range []struct{ name, query, expected string }{
		{"an unknown word is corrected", "fix ziper", "fix zipper"},
		{"a misspelling with an indexed stem is corrected", "begining", "beginning"},
		{"a word is not corrected to a stop word", "zipper thee", ""},
		{"a word is not corrected to one that no page has beside the other words", "zipper begining", ""},
		{"a correct query is not", "fix zipper", ""},
		{"another form of an indexed word is not", "zippers", ""},
		{"a query with good results is not", "fix broken jacket slider ziper", ""},
		{"a word of a spam page is not offered", "cassino", ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			if correction := mustSearch(t, service, Request{Query: test.query}).Correction; correction != test.expected {
				t.Errorf("correction = %q, expected %q", correction, test.expected)
			}
		})
	}
}

func TestSuggest(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/1", Title: "How to fix a zipper | Mend", Text: "## Steps\n## Why does a zipper split?"},
		index.Page{URL: "https://a.example/2", Title: "Fix zoom echo"},
		index.Page{URL: "https://a.example/3", Title: "Café hours"},
		index.Page{URL: "https://spam.example/4", Title: "Fix zipper casino", SpamScore: 0.9},
	)
	for _, test := range []struct {
		name, query string
		expected    []string
	}{
		{"a phrase that starts with the query is first", "Fix z", []string{"fix zoom echo", "how to fix a zipper"}},
		{"a heading", "why do", []string{"why does a zipper split"}},
		{"accents are ignored", "cafe", []string{"café hours"}},
		{"one character", "f", []string{}},
		{"wildcards are literal", "%_", []string{}},
	} {
		t.Run(test.name, func(t *testing.T) {
			suggestions, err := service.Suggest(t.Context(), test.query, "en")
			if diff := cmp.Diff(test.expected, suggestions); err != nil || diff != "" {
				t.Error(diff, err)
			}
		})
	}
}

func FuzzParseQuery(f *testing.F) {
	f.Add(`fix "zipper slider" -tent site:a.example -“b`)
	f.Fuzz(func(t *testing.T, text string) {
		parsed := parseQuery(text)
		if slices.Contains(slices.Concat(parsed.phrases, parsed.excludedPhrases, parsed.sites, parsed.excludedSites), "") {
			t.Errorf("parsed = %+v, expected no empty operand", parsed)
		}
	})
}
