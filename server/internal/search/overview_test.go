package search

import (
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/index"
)

var encyclopediaPages = []index.Page{
	{URL: "https://a.example/lovelace", Title: "Ada Lovelace", Text: "Ada Lovelace (10 December 1815 – 27 November 1852) was an English mathematician. " +
		"Her notes describe an algorithm for a mechanical computer. Ada Lovelace studied with private tutors."},
	{URL: "https://b.example/prodigy", Title: "Child prodigy", Text: "At twelve years old, a pupil may match Ada Lovelace in mathematics."},
	{URL: "https://c.example/red-cross", Title: "Red Cross", Aliases: []string{"ICRC"}, Text: "The Red Cross is a humanitarian organization. " +
		"Five citizens of Geneva established it in 1863."},
	{URL: "https://d.example/life", Title: "Life", Text: "Life is matter with biological processes."},
	{URL: "https://e.example/meaning", Title: "Meaning of life", Text: "Philosophers ask why people exist at all."},
}

func TestOverviewOpensWithTheAnswer(t *testing.T) {
	service := newTestService(t, encyclopediaPages...)
	for _, test := range []struct{ name, query, expected string }{
		{"an alias", "icrc", "The Red Cross is"},
		{"an attribute in other words", "when was the red cross founded", "Five citizens"},
		{"an age, from the subject's own page", "how old is ada lovelace", "Ada Lovelace (10 December"},
		{"a death, from the lifespan", "when did ada lovelace die", "Ada Lovelace (10 December"},
		{"a request to explain", "explain the red cross", "The Red Cross is"},
		{"a request to expand an abbreviation", "what does ICRC stand for?", "The Red Cross is"},
		{"a request to define", "life meaning", "Life is matter"},
		{"a title that reads like a request to define", "meaning of life", "Philosophers ask"},
	} {
		t.Run(test.name, func(t *testing.T) {
			if overview := mustSearch(t, service, Request{Query: test.query}).Overview; overview == nil || !strings.HasPrefix(overview.Text, test.expected) {
				t.Errorf("overview = %+v, expected it to open with %q", overview, test.expected)
			}
		})
	}
}

func TestSentenceThatOnlyNamesTheSubjectIsNoOverview(t *testing.T) {
	service := newTestService(t, append(newDistinctPages("a.example", 20),
		index.Page{URL: "https://b.example/bear", Title: "Polar bear", Text: "A large hunter lives on Arctic ice. Polar bears are solitary animals."},
		index.Page{URL: "https://c.example/list", Text: "Endangered species need protection."},
	)...)

	if overview := mustSearch(t, service, Request{Query: "are polar bears endangered"}).Overview; overview != nil {
		t.Errorf("overview = %+v, expected none", overview)
	}
}

func TestResponseNamesTheWordsThatNoResultHas(t *testing.T) {
	service := newTestService(t, index.Page{URL: "https://a.example/kite", Text: "Children make kites from paper."})

	response := mustSearch(t, service, Request{Query: "how to make pancakes"})

	if diff := cmp.Diff([]string{"pancakes"}, response.MissingWords); diff != "" {
		t.Error(diff)
	}
}

func TestSolvedProblemListsOnlyPagesAboutIt(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/exercise", Text: "Solve 2x+3=11 by subtracting first."},
		index.Page{URL: "https://b.example/stage", Title: "Stage 11", Text: "The race has 11 stages and 3 rest days."},
	)
	expectRanking(t, service, Request{Query: "2x + 3 = 11", IsSolvedProblem: true}, "exercise")
}
