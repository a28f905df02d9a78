package answer

import (
	"slices"
	"strings"

	"querent/internal/passage"
)

const (
	maxIdeaSources    = 4
	maxIdeasPerSource = 5
	maxIdeaWords      = 45
	minIdeaRelevance  = 0.3
)

// addIdeas writes a section per relevant page, with that page's main points as bullets.
func (c *composer) addIdeas(part finding) {
	var visited []*passage.Match
	for _, evidence := range part.evidence {
		match := evidence.Match
		if slices.Contains(visited, match) || match.Relevance < minIdeaRelevance || !passage.HasEnoughEvidence(part.retrieval.Query, []passage.Evidence{evidence}) {
			continue
		}
		visited = append(visited, match)
		if ideas := limitIdeas(c.keepNewQuotes(listMainPoints(part, match))); len(ideas) > 0 && len(c.sources) < maxIdeaSources {
			c.addHeading(part.retrieval.FindHit(match).NewResult(passage.Snippet{}).Title)
			c.addLabeledLists(part, ideas)
		}
	}
}

// limitIdeas cuts ideas to maxIdeasPerSource, but never inside a list of steps, which would mislead.
func limitIdeas(ideas []passage.Quote) []passage.Quote {
	isStep := func(quote passage.Quote) bool {
		return quote.Match.Document.ListSentences()[quote.SentenceIndex].Kind == passage.Step
	}
	end := min(len(ideas), maxIdeasPerSource)
	for end > 0 && end < len(ideas) && isStep(ideas[end]) && isStep(ideas[end-1]) {
		end--
	}
	return ideas[:end]
}

// addLabeledLists keeps the page's own headings, without which "Climb to the castle" loses its "Saturday".
func (c *composer) addLabeledLists(part finding, ideas []passage.Quote) {
	document := ideas[0].Match.Document
	getHeading := func(quote passage.Quote) int { return document.ListSentences()[quote.SentenceIndex].Heading }
	slices.SortFunc(ideas, func(a, b passage.Quote) int { return a.SentenceIndex - b.SentenceIndex })
	for len(ideas) > 0 {
		heading, count := getHeading(ideas[0]), 1
		for count < len(ideas) && getHeading(ideas[count]) == heading {
			count++
		}
		if heading != passage.NoHeading {
			c.blocks = append(c.blocks, "**"+escapeMarkdown(document.GetSentenceText(heading))+"**")
		}
		c.addList(part.retrieval, ideas[:count])
		ideas = ideas[count:]
	}
}

// listMainPoints returns the first sentence of each block of a page whose title is about the
// query, and the matching sentences of any other page.
func listMainPoints(part finding, match *passage.Match) []passage.Quote {
	weightByWord := map[int]float64{}
	for index, word := range part.retrieval.Query.Words {
		weightByWord[index] = word.Weight
	}
	if !hasWeightShare(weightByWord, match.HasTitleWord) {
		return passage.SelectSentences(filterEvidence(part.evidence, func(evidence passage.Evidence) bool { return evidence.Match == match }), maxIdeaWords)
	}
	const maxCandidates = 4 * maxIdeasPerSource
	var points []passage.Quote
	sentences := match.Document.ListSentences()
	for index := 0; index < len(sentences) && len(points) < maxCandidates; _, index = findBlock(sentences, index) {
		text := match.Document.GetSentenceText(index)
		isSentence := strings.TrimRight(text, ".!。") != text
		if sentences[index].Kind == passage.Step || isSentence && isStatement(text) && !passage.IsAnaphoric(text) && passage.CountWords(text) <= maxIdeaWords {
			points = append(points, passage.Quote{Match: match, SentenceIndex: index, Text: text})
		}
	}
	return points
}
