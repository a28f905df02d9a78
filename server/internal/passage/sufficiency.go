package passage

import "slices"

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
	// unindexedWordWeight is for the share of the query that no page has, which is often a typo.
	unindexedWordWeight = 0.4
	// relevanceWeight is for how far the sentence's page is behind the best one.
	relevanceWeight = 0.6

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
	// The page about polar bears does not answer "are polar bears endangered" by naming them.
	if best.contextWords == best.Match.nameWords && !best.Match.IsNamedBy(query) && best.SentenceIndex > 0 {
		return false
	}
	isKeywordMatch := !asksForFact(query.Text) && best.Coverage >= completeCoverage
	return best.isDirectAnswer || isKeywordMatch || computeConfidence(query, best) >= minConfidence
}

func computeConfidence(query Query, evidence Evidence) float64 {
	const subjectSaturation, nameFrequency = 2, 2
	weights := normalizeWeights(query.listWeights())
	frequencies := make([]float64, len(query.Words))
	for _, occurrence := range slices.Concat(evidence.Match.TitleOccurrences, evidence.Match.TitleOccurrences, evidence.Match.Occurrences) {
		frequencies[occurrence.Word]++
	}
	confidence := paragraphWeight*evidence.contextWords.sumWeights(weights) +
		ownWordWeight*float64(evidence.words.count()) +
		adjacentPairWeight*float64(evidence.adjacentPairCount) -
		relevanceWeight*(1-evidence.Match.Relevance)
	capitalizesNouns := evidence.Match.Document.Analyzer.Name == "de"
	for index, word := range query.Words {
		if evidence.Match.IsNameWord(index) {
			frequencies[index] += nameFrequency
		}
		confidence += subjectWeight * weights[index] * frequencies[index] / (frequencies[index] + subjectSaturation)
		if frequencies[index] == 0 && !capitalizesNouns && isName(query, word) {
			confidence -= missingNameWeight
		} else if frequencies[index] == 0 && word.PageCount == 0 {
			confidence += unindexedWordWeight * weights[index]
		}
	}
	return confidence
}
