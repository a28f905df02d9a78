package index

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"querent/internal/analysis"
)

const (
	minPhraseLength, maxPhraseLength = 3, 80
	maxPhrasesPerPage                = 12
	// minHeadingWords skips headings such as "Steps", which mean nothing without their page.
	minHeadingWords = 3
	// maxTitleSuffixes is from how many of its content words a title can be completed.
	maxTitleSuffixes  = 3
	maxCompletionRows = 200
	headingMarker     = "## "
)

// completion offers phrase to a query that is a prefix of key.
type completion struct {
	key, phrase string
}

// Completion is a title, heading or question of a page.
type Completion struct {
	PageID int64
	Phrase string
	// IsPreferredLanguage is false when the page is known to be in another language.
	IsPreferredLanguage bool
}

// ListCompletionKeys returns the folded words of text, and the same without stop words. With
// isPartial, the last word may be unfinished and is kept even if it looks like a stop word.
func ListCompletionKeys(text, language string, isPartial bool) (allWords string, contentWords []string) {
	tokens := analysis.GetAnalyzer(language).Tokenize(text)
	for index, token := range tokens {
		if token.Kind != analysis.StopWord || (isPartial && index == len(tokens)-1) {
			contentWords = append(contentWords, analysis.Fold(text[token.Start:token.End]))
		}
	}
	if strings.ContainsFunc(text, analysis.IsUnspaced) {
		contentWords = nil
	}
	return analysis.Fold(strings.Join(strings.Fields(text), " ")), contentWords
}

func listCompletions(page Page) []completion {
	completions := listPhraseCompletions(cutSubtitle(CutSiteName(page.Title)), page.Language, maxTitleSuffixes)
	phraseCount := 1
	for line := range strings.Lines(page.Text) {
		phrase, isHeading := strings.CutPrefix(strings.TrimSpace(line), headingMarker)
		if (isHeading || strings.HasSuffix(phrase, "?")) && len(strings.Fields(phrase)) >= minHeadingWords {
			completions = append(completions, listPhraseCompletions(phrase, page.Language, 1)...)
			if phraseCount++; phraseCount == maxPhrasesPerPage {
				break
			}
		}
	}
	return completions
}

func listPhraseCompletions(phrase, language string, maxSuffixes int) []completion {
	phrase = strings.TrimSpace(phrase)
	if length := utf8.RuneCountInString(phrase); length < minPhraseLength || length > maxPhraseLength || analysis.FindPhoneNumbers(phrase) != nil {
		return nil
	}
	allWords, contentWords := ListCompletionKeys(phrase, language, false)
	completions := []completion{{allWords, phrase}}
	for first := range min(maxSuffixes, len(contentWords)) {
		if key := strings.Join(contentWords[first:], " "); key != allWords {
			completions = append(completions, completion{key, phrase})
		}
	}
	return completions
}

func insertCompletions(ctx context.Context, tx pgx.Tx, pages []analyzedPage) error {
	var rows [][]any
	for _, page := range pages {
		for _, completion := range page.completions {
			rows = append(rows, []any{page.record.pageID, completion.key, completion.phrase})
		}
	}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"completions"}, []string{"page_id", "key", "phrase"}, pgx.CopyFromRows(rows))
	return err
}

// FindCompletions returns the phrases of visible pages that have a key with one of prefixes.
func (s *Snapshot) FindCompletions(ctx context.Context, prefixes []string, language string, spamLimit float64) ([]Completion, error) {
	rows, _ := s.tx.Query(ctx, `
		SELECT page_id, phrase FROM unnest($1::text[]) AS prefix, LATERAL (
			SELECT page_id, phrase FROM completions
			WHERE key >= prefix AND key < prefix || chr(1114111) ORDER BY key LIMIT $2
		) AS matches`, prefixes, maxCompletionRows)
	var completions []Completion
	var completion Completion
	_, err := pgx.ForEachRow(rows, []any{&completion.PageID, &completion.Phrase}, func() error {
		if segmentIndex, ordinal, ok := s.locatePage(completion.PageID); ok && s.isVisible(segmentIndex, ordinal, toPercent(spamLimit)) {
			pageLanguage := s.segments[segmentIndex].records[ordinal].languageHash
			completion.IsPreferredLanguage = pageLanguage == 0 || pageLanguage == hashLanguage(language)
			completions = append(completions, completion)
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("find completions: %w", err)
	}
	return completions, nil
}
