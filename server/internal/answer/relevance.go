package answer

import (
	"slices"
	"strings"

	"querent/internal/analysis"
	"querent/internal/passage"
)

// minWeightShare is how much of the typed words, and of the inherited words, evidence must have.
const minWeightShare = 0.5

// keepRelevantEvidence handles a query that adds the thread's subject to the typed text. Either
// half alone could pass for an answer, so evidence must have the typed words in its paragraph,
// heading or title, and the subject on its page.
func keepRelevantEvidence(typedText string, query passage.Query, ranked []passage.Evidence) []passage.Evidence {
	typedWeights, inheritedWeights := map[int]float64{}, map[int]float64{}
	for index, word := range query.Words {
		if strings.Contains(typedText, word.Text) {
			typedWeights[index] = word.Weight
		} else {
			inheritedWeights[index] = word.Weight
		}
	}
	if len(typedWeights) == 0 || len(inheritedWeights) == 0 {
		return ranked
	}
	return slices.DeleteFunc(ranked, func(evidence passage.Evidence) bool {
		return !hasWeightShare(typedWeights, evidence.HasWordNearby) || !hasWeightShare(inheritedWeights, evidence.Match.HasWord)
	})
}

func hasWeightShare(weightByWord map[int]float64, hasWord func(wordIndex int) bool) bool {
	total, present := 0.0, 0.0
	for word, weight := range weightByWord {
		total += weight
		if hasWord(word) {
			present += weight
		}
	}
	return present >= minWeightShare*total
}

// findBlock returns the half-open range of the sentences in the block of sentences[index].
func findBlock(sentences []passage.Sentence, index int) (first, end int) {
	for first = index; first > 0 && sentences[first-1].Block == sentences[index].Block; {
		first--
	}
	for end = index + 1; end < len(sentences) && sentences[end].Block == sentences[index].Block; {
		end++
	}
	return first, end
}

type termSet map[analysis.Term]bool

// collectTerms returns the terms of text, with or without its stop words.
func collectTerms(analyzer analysis.Analyzer, text string, includeStopWords bool) termSet {
	terms := termSet{}
	for _, token := range analyzer.Tokenize(text) {
		if includeStopWords || token.Kind != analysis.StopWord {
			terms[token.Term] = true
		}
	}
	return terms
}

// computeShareIn returns the fraction of the terms that are in other, or 0 for an empty set.
func (s termSet) computeShareIn(other termSet) float64 {
	count := 0
	for term := range s {
		if other[term] {
			count++
		}
	}
	return float64(count) / float64(max(1, len(s)))
}
