package search

import (
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

// The weights of a title that is the whole query, relative to the query's.
const wholeTitleWeight, shortTitleWeight = 0.5, 0.5

// listTitleTerms returns the terms of each run of the query's words that could be a page's title,
// as "Kyoto Protocol" is in "when was the Kyoto Protocol signed".
func listTitleTerms(tokens []queryToken, query passage.Query) []index.WeightedTerm {
	totalWeight := 0.0
	for _, word := range query.Words {
		totalWeight += word.Weight
	}
	tokens = removeStopWords(tokens)
	var titleTerms []index.WeightedTerm
	for first := range min(len(tokens), maxAnalyzedWords) {
		for end := first + 1; end <= min(len(tokens), first+index.MaxTitleTermWords); end++ {
			run := tokens[first:end]
			share := query.ComputeSubjectShare(func(wordIndex int) bool {
				return slices.ContainsFunc(run, func(token queryToken) bool { return token.text == query.Words[wordIndex].Text })
			})
			if share < passage.MinNameShare {
				continue
			}
			wholeTerm, shortTerm := newTitleTerms(run)
			titleTerms = append(titleTerms, index.WeightedTerm{Term: wholeTerm, Weight: wholeTitleWeight * totalWeight * share * share})
			// A subtitle narrows the subject, so such a page gains only when the query has no other word.
			if len(run) == len(tokens) {
				titleTerms = append(titleTerms, index.WeightedTerm{Term: shortTerm, Weight: shortTitleWeight * totalWeight})
			}
		}
	}
	return titleTerms
}

func newTitleTerms(tokens []queryToken) (whole, short analysis.Term) {
	terms := make([]analysis.Term, len(tokens))
	for position, token := range tokens {
		terms[position] = token.mainTerm
	}
	return index.NewTitleTerms(terms)
}

func newWholeTitleTerm(tokens []queryToken) analysis.Term {
	whole, _ := newTitleTerms(removeStopWords(tokens))
	return whole
}

func removeStopWords(tokens []queryToken) []queryToken {
	return slices.DeleteFunc(slices.Clone(tokens), func(token queryToken) bool { return token.kind == analysis.StopWord })
}
