package search

import (
	"cmp"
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
	// A word that pages use at most maxTypoCount times can be their own misspelling. Its correction
	// must then be minCountRatio times as frequent.
	maxTypoCount  = 3
	minCountRatio = 10
)

// correctSpelling returns the query with its misspelled words replaced by words of the index. It
// returns "" when there are none, or the results are good as they are.
func correctSpelling(ctx context.Context, snapshot *index.Snapshot, retrieval *Retrieval, hasOverview bool) (string, error) {
	if hasGoodResults(retrieval, hasOverview) {
		return "", nil
	}
	dictionaries, err := snapshot.LoadDictionaries(ctx)
	if err != nil {
		return "", err
	}
	rareWords := slices.DeleteFunc(slices.Clone(retrieval.Query.Words), func(word passage.Word) bool {
		return strings.ContainsFunc(word.Text, func(r rune) bool { return !unicode.IsLetter(r) || analysis.IsUnspaced(r) }) ||
			spelling.CountWord(strings.ToLower(word.Text), dictionaries) > maxTypoCount
	})
	// On a small index most words are rare, so the words that no page has go first.
	slices.SortStableFunc(rareWords, func(a, b passage.Word) int { return cmp.Compare(a.PageCount, b.PageCount) })

	analyzers := listQueryAnalyzers(snapshot, retrieval.request.Language)
	corrected := retrieval.request.Query
	for _, word := range rareWords[:min(len(rareWords), maxCorrectedWords)] {
		for _, candidate := range spelling.FindCorrections(strings.ToLower(word.Text), dictionaries) {
			token := tokenizeQuery(candidate, analyzers)[0]
			// Beside other words, a stop word would only remove the word from the query.
			isRemoval := token.kind == analysis.StopWord && len(retrieval.Query.Words) > 1
			if isRemoval || (word.PageCount > 0 && !isLikelyTypo(word, token, dictionaries)) {
				break
			}
			isUsable, err := isSearchable(ctx, snapshot, token, listOtherTerms(retrieval.Query, word))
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

// isLikelyTypo decides for a word whose stem is indexed. "zippers" is not a typo of "zipper", and
// "cafe" is not one of "café", but "stoped" is one of "stopped".
func isLikelyTypo(word passage.Word, correction queryToken, dictionaries []*spelling.Dictionary) bool {
	typed, intended := analysis.Fold(word.Text), analysis.Fold(correction.text)
	isSameStem := word.Terms[0] == correction.terms[0]
	if isSameStem && (strings.HasPrefix(typed, intended) || strings.HasPrefix(intended, typed)) {
		return false
	}
	typedCount := spelling.CountWord(strings.ToLower(word.Text), dictionaries)
	return spelling.CountWord(correction.text, dictionaries) >= minCountRatio*max(1, typedCount)
}

// hasGoodResults is true when the best page answers the query, has most of its words or, for a
// single word, has it in its title or an alias.
func hasGoodResults(retrieval *Retrieval, hasOverview bool) bool {
	words := retrieval.Query.Words
	if len(retrieval.Hits) == 0 || len(words) == 0 {
		return len(words) == 0
	}
	match := retrieval.Hits[0].Match
	if len(words) == 1 {
		names := append([]string{match.Document.Title}, retrieval.Hits[0].page.Aliases...)
		return strings.Contains(analysis.Fold(strings.Join(names, "\n")), analysis.Fold(words[0].Text))
	}
	foundCount := 0
	for wordIndex := range words {
		if match.HasWord(wordIndex) {
			foundCount++
		}
	}
	return hasOverview || float64(foundCount) > goodCoverage*float64(len(words))
}

// listOtherTerms returns the terms of the query's indexed words, except those of word.
func listOtherTerms(query passage.Query, word passage.Word) []analysis.Term {
	var terms []analysis.Term
	for _, other := range query.Words {
		if other.Text != word.Text && other.PageCount > 0 {
			terms = append(terms, other.Terms...)
		}
	}
	return terms
}

// isSearchable reports whether a visible page contains token, together with one of otherTerms if there are any.
func isSearchable(ctx context.Context, snapshot *index.Snapshot, token queryToken, otherTerms []analysis.Term) (bool, error) {
	if token.kind == analysis.StopWord {
		return true, nil
	}
	lookup := index.Query{SpamLimit: SpamLimit, Limit: 1}
	if len(otherTerms) > 0 {
		lookup.Required = [][]analysis.Term{otherTerms}
	}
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
