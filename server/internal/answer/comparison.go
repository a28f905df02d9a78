package answer

import (
	"slices"

	"querent/internal/passage"
)

const maxSideSectionWords = 70

// addComparison writes a sentence that names both sides, if there is one, and a section per side.
func (c *composer) addComparison(sides []finding, notices notices) {
	for _, side := range sides {
		namesBoth := filterEvidence(c.keepNewEvidence(side.evidence), func(evidence passage.Evidence) bool {
			text := evidence.GetText()
			return namesSide(evidence, text, sides[0], sides[1]) && namesSide(evidence, text, sides[1], sides[0])
		})
		if len(namesBoth) > 0 {
			c.addParagraph(side.retrieval, c.selectLead(namesBoth, maxBriefWords))
			break
		}
	}
	for index, side := range sides {
		c.addHeading(side.heading)
		quotes := c.selectSideQuotes(side, sides[1-index])
		c.addList(side.retrieval, quotes)
		if len(quotes) == 0 {
			c.blocks = append(c.blocks, notices.nothingIndexed)
		}
	}
}

// selectSideQuotes returns the best paragraphs about side, each from its first relevant sentence on.
func (c *composer) selectSideQuotes(side, other finding) []passage.Quote {
	var quotes []passage.Quote
	remainingWords := maxSideSectionWords
	ranked := c.keepNewEvidence(side.evidence)
	// A page with the side in its title is about it, where another may only use the word.
	if dedicated := filterEvidence(ranked, func(evidence passage.Evidence) bool {
		return evidence.Match.Relevance >= minIdeaRelevance && namesSide(evidence, evidence.Match.Document.Title, side, other)
	}); len(dedicated) > 0 {
		ranked = dedicated
	}
	for _, evidence := range ranked {
		isQuoted := slices.ContainsFunc(quotes, func(quote passage.Quote) bool { return quote.Text == evidence.GetText() })
		if isQuoted || !isInParagraph(evidence) || !namesSide(evidence, evidence.GetText(), side, other) || passage.CountWords(evidence.GetText()) > remainingWords {
			continue
		}
		for _, quote := range c.selectLead([]passage.Evidence{evidence}, remainingWords) {
			if !slices.Contains(quotes, quote) {
				quotes = append(quotes, quote)
				remainingWords -= passage.CountWords(quote.Text)
			}
		}
	}
	return quotes
}

// namesSide reports whether text has the words that tell side from other. Stop words count,
// because "down" and "over" can be all that differs.
func namesSide(evidence passage.Evidence, text string, side, other finding) bool {
	analyzer := evidence.Match.Document.Analyzer
	distinctTerms := collectTerms(analyzer, side.heading, true)
	for term := range collectTerms(analyzer, other.retrieval.Query.Text, true) {
		delete(distinctTerms, term)
	}
	return len(distinctTerms) == 0 || distinctTerms.computeShareIn(collectTerms(analyzer, text, true)) > minWeightShare
}
