package search

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
	"querent/internal/spelling"
)

const (
	maxCorrectedWords = 3
	// goodCoverage is the share of a query's words that, on its best page, makes its results good.
	goodCoverage = 0.75
)

// correctSpelling returns the query with each word that no page contains replaced by a similar
// word that one does. It returns "" when there is no such word, or the results are good as they are.
func correctSpelling(ctx context.Context, snapshot *index.Snapshot, retrieval *Retrieval) (string, error) {
	unknownWords := slices.DeleteFunc(slices.Clone(retrieval.Query.Words), func(word passage.Word) bool {
		return word.PageCount > 0 || strings.ContainsFunc(word.Text, func(r rune) bool { return !unicode.IsLetter(r) })
	})
	if len(unknownWords) == 0 || len(unknownWords) > maxCorrectedWords || hasGoodResults(retrieval) {
		return "", nil
	}
	dictionaries, err := snapshot.LoadDictionaries(ctx)
	if err != nil {
		return "", err
	}
	analyzers := listQueryAnalyzers(snapshot, retrieval.request.Language)
	corrected := retrieval.request.Query
	for _, word := range unknownWords {
		for _, candidate := range spelling.FindCorrections(strings.ToLower(word.Text), dictionaries) {
			isUsable, err := isSearchable(ctx, snapshot, tokenizeQuery(candidate, analyzers)[0])
			if err != nil {
				return "", err
			}
			if isUsable {
				corrected = replaceWord(corrected, word.Text, candidate)
				break
			}
		}
	}
	if corrected == retrieval.request.Query {
		return "", nil
	}
	return corrected, nil
}

func hasGoodResults(retrieval *Retrieval) bool {
	if len(retrieval.Hits) == 0 {
		return false
	}
	match := retrieval.Hits[0].Match
	foundWords := map[int32]bool{}
	for _, occurrence := range slices.Concat(match.TitleOccurrences, match.Occurrences) {
		foundWords[occurrence.Word] = true
	}
	return float64(len(foundWords)) > goodCoverage*float64(len(retrieval.Query.Words))
}

// isSearchable is false for a word that only deleted, blocked or spam pages contain.
func isSearchable(ctx context.Context, snapshot *index.Snapshot, token queryToken) (bool, error) {
	if token.kind == analysis.StopWord {
		return true, nil
	}
	lookup := index.Query{SpamLimit: SpamLimit, Limit: 1}
	for _, term := range token.terms {
		lookup.Terms = append(lookup.Terms, index.WeightedTerm{Term: term, Weight: 1})
	}
	candidates, err := snapshot.Search(ctx, lookup)
	return len(candidates) > 0, err
}

func replaceWord(text, word, replacement string) string {
	for _, token := range slices.Backward(analysis.GetAnalyzer("").Tokenize(text)) {
		if text[token.Start:token.End] == word {
			text = text[:token.Start] + replacement + text[token.End:]
		}
	}
	return text
}
