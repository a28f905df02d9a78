package search

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"querent/internal/analysis"
	"querent/internal/index"
)

// MaxSuggestions is the most completions that a partial query gets.
const MaxSuggestions = 8

const minSuggestionQueryLength = 2

type suggestion struct {
	text string
	// rank is lower for a phrase that starts with the query, and for one in the user's language.
	rank      int
	pageCount int
}

// Suggest completes a partial query from the titles, headings and questions of indexed pages.
// Other users' queries are never a source.
func (s *Service) Suggest(ctx context.Context, partialQuery, language string) ([]string, error) {
	typed, contentWords := index.ListCompletionKeys(partialQuery, language, true)
	if utf8.RuneCountInString(typed) < minSuggestionQueryLength {
		return []string{}, nil
	}
	prefixes := []string{typed}
	if contentPrefix := strings.Join(contentWords, " "); len(contentPrefix) >= minSuggestionQueryLength && contentPrefix != typed {
		prefixes = append(prefixes, contentPrefix)
	}
	var completions []index.Completion
	err := s.index.Read(ctx, func(snapshot *index.Snapshot) (err error) {
		completions, err = snapshot.FindCompletions(ctx, prefixes, language, SpamLimit)
		return err
	})
	return rankSuggestions(typed, completions), err
}

func rankSuggestions(typed string, completions []index.Completion) []string {
	var ranked []*suggestion
	byFoldedText := map[string]*suggestion{}
	for _, completion := range completions {
		text := formatAsQuery(completion.Phrase)
		folded := analysis.Fold(text)
		if byFoldedText[folded] == nil {
			created := &suggestion{text: text}
			if !strings.HasPrefix(folded, typed) {
				created.rank++
			}
			if !completion.IsPreferredLanguage {
				created.rank += 2
			}
			byFoldedText[folded], ranked = created, append(ranked, created)
		}
		byFoldedText[folded].pageCount++
	}
	slices.SortStableFunc(ranked, func(a, b *suggestion) int {
		return cmp.Or(cmp.Compare(a.rank, b.rank), cmp.Compare(b.pageCount, a.pageCount), cmp.Compare(len(a.text), len(b.text)))
	})
	texts := []string{}
	for _, best := range ranked[:min(len(ranked), MaxSuggestions)] {
		texts = append(texts, best.text)
	}
	return texts
}

// formatAsQuery writes a title or question the way that people type a query.
func formatAsQuery(phrase string) string {
	return strings.ToLower(strings.TrimRight(strings.Join(strings.Fields(phrase), " "), "?.!？。"))
}
