package ingest_test

import (
	"fmt"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/ingest"
	"querent/internal/ingest/ingesttest"
)

func TestAliasesAreReadFromTheOpeningSentence(t *testing.T) {
	for _, test := range []struct {
		name, title, text string
		expected          []string
	}{
		{"an abbreviation", "World Health Organization - Wiki", "The World Health Organization (WHO) is an agency.", []string{"WHO"}},
		{"a plural", "Greenhouse gas", "Greenhouse gases (GHGs) trap heat.", []string{"GHGs"}},
		{"two other names", "Eggplant", "Eggplant, also known as aubergine or brinjal, is a plant.", []string{"aubergine", "brinjal"}},
		{"other names in a parenthesis", "Eggplant", "Eggplant (also called aubergine) is a plant.", []string{"aubergine"}},
		{"a date is no alias", "Ada Lovelace", "Ada Lovelace (1815–1852) was a mathematician.", nil},
		{"another subject's abbreviation", "Vaccine", "The World Health Organization (WHO) lists vaccines.", nil},
		{"no title", "", "A (WHO) report.", nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			if diff := cmp.Diff(test.expected, ingest.NewTextPage("https://a.example/", test.title, test.text, "en").Aliases); diff != "" {
				t.Error(diff)
			}
		})
	}
}

func TestRedirectInADirectoryBecomesAnAliasOfItsTarget(t *testing.T) {
	const redirect = `<html><meta http-equiv="refresh" content="0;url=%s">`
	for _, test := range []struct{ name, file, target, expected string }{
		{"another title", "Web_leaf", "Page", "Web leaf"},
		{"a subtopic is none", "History_of_the_page", "Page", ""},
		{"a file in a subdirectory is none", "old/index.html", "../Page", ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			fixture := ingesttest.NewFixture(t)
			importPath(t, fixture, writeFiles(t, map[string]string{"Page": page, test.file: fmt.Sprintf(redirect, test.target)}), baseURL)
			var aliases string
			if err := fixture.Pool.QueryRow(t.Context(), `SELECT array_to_string(coalesce(aliases, '{}'), ',') FROM pages`).Scan(&aliases); err != nil || aliases != test.expected {
				t.Errorf("aliases = %q, error = %v, expected %q", aliases, err, test.expected)
			}
		})
	}
}
