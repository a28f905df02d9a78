package search

import (
	"cmp"
	"math"
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

// Parameters of RM3 pseudo-relevance feedback.
const (
	feedbackPageCount = 10
	feedbackTermCount = 20
	// feedbackSharpness is the power of its score by which a page's terms count.
	feedbackSharpness = 4.0
	// feedbackWeight is the weight of all feedback terms relative to all query words.
	feedbackWeight = 0.6
)

// termsPerFeedbackPage limits each page to its most frequent terms.
const termsPerFeedbackPage = 30

// listFrequentTerms returns the most frequent content terms of document, each weighted by its share.
func listFrequentTerms(document *passage.Document) []index.WeightedTerm {
	sortedTerms := make([]analysis.Term, 0, index.TitleWeight*len(document.TitleTokens)+len(document.Tokens))
	for _, tokens := range append(slices.Repeat([][]analysis.Token{document.TitleTokens}, index.TitleWeight), document.Tokens) {
		for _, token := range tokens {
			if token.Kind != analysis.StopWord {
				sortedTerms = append(sortedTerms, token.Term)
			}
		}
	}
	slices.Sort(sortedTerms)

	var terms []index.WeightedTerm
	for position, term := range sortedTerms {
		if position == 0 || term != sortedTerms[position-1] {
			terms = append(terms, index.WeightedTerm{Term: term})
		}
		terms[len(terms)-1].Weight += 1 / float64(len(sortedTerms))
	}
	return slices.Clone(selectHeaviestTerms(terms, termsPerFeedbackPage))
}

func selectHeaviestTerms(terms []index.WeightedTerm, count int) []index.WeightedTerm {
	slices.SortFunc(terms, func(a, b index.WeightedTerm) int {
		if a.Weight != b.Weight {
			return cmp.Compare(b.Weight, a.Weight)
		}
		return cmp.Compare(a.Term, b.Term)
	})
	return terms[:min(len(terms), count)]
}

// addFeedbackScores raises the hits, sorted best first, that use the vocabulary of the best ones.
func addFeedbackScores(snapshot *index.Snapshot, query passage.Query, hits []*Hit) {
	positions := map[analysis.Term]int{}
	var terms []index.WeightedTerm
	for _, hit := range hits[:min(len(hits), feedbackPageCount)] {
		pageWeight := math.Pow(hit.score/hits[0].score, feedbackSharpness)
		for _, frequent := range hit.page.getFrequentTerms() {
			position, isKnown := positions[frequent.Term]
			if !isKnown {
				position, positions[frequent.Term] = len(terms), len(terms)
				terms = append(terms, index.WeightedTerm{Term: frequent.Term})
			}
			terms[position].Weight += pageWeight * frequent.Weight
		}
	}
	terms = selectHeaviestTerms(terms, feedbackTermCount)

	totalWeight := 0.0
	for _, term := range terms {
		totalWeight += term.Weight
	}
	for _, term := range terms {
		weight := feedbackWeight * float64(len(query.Words)) * term.Weight / totalWeight * snapshot.ComputeIDF(max(1, snapshot.CountPages(term.Term)))
		for _, hit := range hits {
			titleCount, textCount := hit.page.document.CountTerm(term.Term)
			hit.score += hit.candidate.LanguageFactor * weight * index.SaturateFrequency(float64(index.TitleWeight*titleCount+textCount), hit.candidate.LengthNorm)
		}
	}
}
