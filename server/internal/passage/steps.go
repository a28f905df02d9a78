package passage

import "slices"

const (
	minStepCount = 2
	// minStepsCoverage is the share of the query that a title and heading must name for the steps below them to answer it.
	minStepsCoverage = 0.75
)

// ListSteps returns the first sentence of each step of the numbered list in match that best
// answers query, or nil when the page has no list on the query's subject.
func ListSteps(query Query, match *Match) []Quote {
	sentences, groups := match.Document.ListSentences(), match.groupBySentence()
	weights, titleWords := normalizeWeights(query.listWeights()), collectWords(match.TitleOccurrences)
	var best []Quote
	bestScore := 0.0
	for index := 0; index < len(sentences); index++ {
		if sentences[index].Kind != Step {
			continue
		}
		var headingWords wordSet
		if heading := sentences[index].Heading; heading != NoHeading {
			headingWords = collectWords(groups[heading])
		}
		var steps []Quote
		for ; index < len(sentences) && sentences[index].Kind == Step; index++ {
			if len(steps) == 0 || sentences[index].Block != sentences[index-1].Block {
				steps = append(steps, newQuote(match, index))
				steps[len(steps)-1].StepNumber = len(steps)
			}
		}
		coverage := (titleWords | headingWords).sumWeights(weights)
		if score := coverage + headingWords.sumWeights(weights); coverage >= minStepsCoverage && len(steps) >= minStepCount && score > bestScore {
			best, bestScore = steps, score
		}
	}
	return best
}

// selectSteps returns the steps of the most relevant page whose list fits whole in maxWords,
// after the best sentences that also fit. A list that stops early would mislead.
func selectSteps(query Query, ranked []Evidence, maxWords int) []Quote {
	const minRelevance, maxLeadWords = 0.7, 35
	if len(query.Words) < 2 || asksForFact(query.Text) {
		return nil
	}
	var best []Quote
	var visited []*Match
	for _, evidence := range ranked {
		match := evidence.Match
		if slices.Contains(visited, match) || match.Relevance < minRelevance || (best != nil && match.Relevance <= best[0].Match.Relevance) {
			continue
		}
		visited = append(visited, match)
		if steps := ListSteps(query, match); steps != nil && countStepWords(steps) <= maxWords {
			best = steps
		}
	}
	if best == nil {
		return nil
	}
	prose := slices.DeleteFunc(slices.Clone(ranked), func(evidence Evidence) bool {
		return evidence.Match.Document.ListSentences()[evidence.SentenceIndex].Kind != Paragraph || evidence.Coverage < minStepsCoverage
	})
	return append(SelectSentences(prose, min(maxLeadWords, maxWords-countStepWords(best))), best...)
}

// countStepWords counts each step's number as a word.
func countStepWords(steps []Quote) int {
	count := len(steps)
	for _, step := range steps {
		count += CountWords(step.Text)
	}
	return count
}
