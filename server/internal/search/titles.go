package search

import (
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

const (
	// The weights of a title that is the whole query, relative to the query's.
	wholeTitleWeight, shortTitleWeight = 0.5, 0.5
	// minTitleShare is the share of the query's weight that a title must have to count.
	minTitleShare = 0.5
)

// listTitleTerms returns the terms of each run of the query's words that could be a page's title,
// as "Kyoto Protocol" is in "when was the Kyoto Protocol signed".
func listTitleTerms(tokens []queryToken, words []passage.Word) []index.WeightedTerm {
	weightByText, totalWeight := map[string]float64{}, 0.0
	for _, word := range words {
		weightByText[word.Text], totalWeight = word.Weight, totalWeight+word.Weight
	}
	tokens = slices.DeleteFunc(slices.Clone(tokens), func(token queryToken) bool { return token.kind == analysis.StopWord })
	var titleTerms []index.WeightedTerm
	for first := range min(len(tokens), maxAnalyzedWords) {
		var run []analysis.Term
		share := 0.0
		for _, token := range tokens[first:min(len(tokens), first+index.MaxTitleTermWords)] {
			run, share = append(run, token.mainTerm), min(1, share+weightByText[token.text]/totalWeight)
			if share < minTitleShare {
				continue
			}
			wholeTerm, shortTerm := index.NewTitleTerms(run)
			titleTerms = append(titleTerms, index.WeightedTerm{Term: wholeTerm, Weight: wholeTitleWeight * totalWeight * share * share})
			// A subtitle narrows the subject, so such a page gains only when the query has no other word.
			if len(run) == len(tokens) {
				titleTerms = append(titleTerms, index.WeightedTerm{Term: shortTerm, Weight: shortTitleWeight * totalWeight})
			}
		}
	}
	return titleTerms
}
