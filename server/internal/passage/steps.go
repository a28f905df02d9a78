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
	sentences, groups := match.Document.ListSentences(), match.Document.groupBySentence(match.listRelatedOccurrences(query))
	weights, titleWords := normalizeWeights(query.listWeights()), match.collectTitleWords()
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

// selectSteps returns the steps of the most relevant page whose list fits whole in maxWords: a list
// that stops early would mislead. That page's direct answer goes before them, and another page's
// after them, where they fit.
func selectSteps(query Query, ranked []Evidence, maxWords int) []Quote {
	if len(query.Words) < 2 || asksForFact(query.Text) {
		return nil
	}
	var steps []Quote
	var visited []*Match
	for _, evidence := range ranked {
		match := evidence.Match
		if slices.Contains(visited, match) || match.Relevance < minPeerRelevance || (steps != nil && match.Relevance <= steps[0].Match.Relevance) {
			continue
		}
		visited = append(visited, match)
		if listed := ListSteps(query, match); listed != nil && countQuotedWords(listed) <= maxWords {
			steps = listed
		}
	}
	if steps == nil {
		return nil
	}

	remainingWords := maxWords - countQuotedWords(steps)
	selectProse := func(isEligible func(Evidence) bool) []Quote {
		for _, evidence := range ranked {
			quote := newQuote(evidence.Match, evidence.SentenceIndex)
			isProse := evidence.Match.Document.ListSentences()[evidence.SentenceIndex].Kind == Paragraph
			if isProse && isEligible(evidence) && !IsAnaphoric(quote.Text) && CountWords(quote.Text) <= remainingWords {
				remainingWords -= CountWords(quote.Text)
				return []Quote{quote}
			}
		}
		return nil
	}
	before := selectProse(func(evidence Evidence) bool {
		return evidence.Match == steps[0].Match && evidence.isDirectAnswer
	})
	after := selectProse(func(evidence Evidence) bool { return evidence.Match != steps[0].Match && evidence.isDirectAnswer })
	return slices.Concat(before, steps, after)
}
