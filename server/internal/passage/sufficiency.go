package passage

import (
	"math/bits"
	"slices"
)

// The signals that a sentence answers the query and does not just share words with it. None
// depends on the size of the index.
const (
	// paragraphWeight is for the share of the query that the sentence's paragraph, heading and title contain.
	paragraphWeight = 1.0
	// subjectWeight is for how often the page repeats the query's words.
	subjectWeight = 0.8
	// ownWordWeight is per query word in the sentence: each further one is less likely to be chance.
	ownWordWeight = 0.12
	// adjacentPairWeight is per pair of query words that the sentence has side by side.
	adjacentPairWeight = 0.1
	// missingNameWeight is per capitalized query word that the page never mentions.
	missingNameWeight = 0.2

	minConfidence = 1.3
	// completeCoverage is enough on its own, so that a query of one or two words can be answered.
	completeCoverage = 0.999
)

// HasEnoughEvidence reports whether ranked, the result of RankEvidence, likely answers query.
func HasEnoughEvidence(query Query, ranked []Evidence) bool {
	if len(ranked) == 0 || len(query.Words) == 0 {
		return false
	}
	best := ranked[0]
	isKeywordMatch := !asksForFact(query.Text) && best.Coverage >= completeCoverage
	return best.isDirectAnswer || isKeywordMatch || computeConfidence(query, best) >= minConfidence
}

func computeConfidence(query Query, evidence Evidence) float64 {
	const subjectSaturation = 2
	weights := normalizeWeights(query.listWeights())
	frequencies := make([]float64, len(query.Words))
	for _, occurrence := range slices.Concat(evidence.Match.TitleOccurrences, evidence.Match.TitleOccurrences, evidence.Match.Occurrences) {
		frequencies[occurrence.Word]++
	}
	confidence := paragraphWeight*evidence.contextWords.sumWeights(weights) +
		ownWordWeight*float64(bits.OnesCount64(uint64(evidence.words))) +
		adjacentPairWeight*float64(evidence.adjacentPairCount)
	capitalizesNouns := evidence.Match.Document.Analyzer.Name == "de"
	for index, word := range query.Words {
		confidence += subjectWeight * weights[index] * frequencies[index] / (frequencies[index] + subjectSaturation)
		if frequencies[index] == 0 && !capitalizesNouns && isName(query, word) {
			confidence -= missingNameWeight
		}
	}
	return confidence
}
