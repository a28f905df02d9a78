package answer

import (
	"fmt"
	"slices"
	"strings"

	"querent/internal/followup"
	"querent/internal/passage"
)

const (
	maxLeadWords    = 60
	maxBriefWords   = 40
	maxSupportWords = 70
	maxStepsWords   = 260
	// minSupportScore is the fraction of the best score that further evidence needs.
	minSupportScore = 0.7
	// minSupportOwnCoverage keeps out a sentence that matches only through its page's title.
	minSupportOwnCoverage = 0.5
)

// composeQuotedAnswer is the extractive generator: every cited sentence is copied from its page.
func composeQuotedAnswer(q *question, found *findings) Answer {
	notices := getNotices(q.Language)
	c := composeQuotes(q, found, q.earlierAnswers)
	kind := Quoted
	switch {
	case len(c.sources) > 0:
	case found.hasEvidence() && q.Action == Regenerate:
		// The answer that this one replaces must not be lost.
		c = composeQuotes(q, found, "")
		c.blocks = slices.Insert(c.blocks, 0, notices.noOtherEvidence)
	case found.hasEvidence():
		kind, c.blocks = None, []string{notices.alreadyAnswered}
	case q.photo != nil && q.photo.getSubject() == "":
		kind, c.blocks = None, []string{notices.unrecognizedPhoto}
	default:
		kind, c.blocks = None, []string{notices.nothingIndexed}
	}
	if q.photo != nil && q.photo.Subject != "" {
		format := notices.photoLabel
		if q.photo.IsPageTitle {
			format = notices.photoSource
		}
		c.blocks = slices.Insert(c.blocks, 0, fmt.Sprintf(format, escapeMarkdown(q.photo.Subject)))
	}
	text := strings.Join(c.blocks, "\n\n")
	return Answer{Kind: kind, Text: text, Links: c.sources.listLinks(found), Subject: found.subject, RelatedQuestions: listRelatedQuestions(q, found, text)}
}

func composeQuotes(q *question, found *findings, earlierAnswers string) *composer {
	c := &composer{earlierAnswers: earlierAnswers}
	switch {
	case !found.hasEvidence():
	case isAnsweredAbove(q, found, c):
		part := found.parts[0]
		c.blocks = append(c.blocks, getNotices(q.Language).quotedAbove)
		c.addParagraph(part.retrieval, passage.QuoteEvidence(part.evidence[0], 2*maxLeadWords))
	case q.IsBrief:
		for _, part := range found.parts {
			c.addParagraph(part.retrieval, c.selectLead(c.keepUsableEvidence(part), maxBriefWords))
		}
	case found.layout == comparisonLayout:
		c.addComparison(found.parts, getNotices(q.Language))
	case found.layout == ideasLayout:
		c.addIdeas(found.parts[0])
	case found.layout == continuationLayout:
		c.addContinuation(found.parts[0])
	case len(found.parts) == 1:
		c.addDirectAnswer(found.parts[0], maxSupportWords)
	default:
		for _, part := range found.parts {
			c.addHeading(part.heading)
			if !c.addDirectAnswer(part, 0) {
				c.blocks = append(c.blocks, getNotices(q.Language).nothingIndexed)
			}
		}
	}
	return c
}

// isAnsweredAbove reports whether a new question asks for a detail of a sentence that the thread
// already holds. The next best sentence would give another date, name or number, and so a wrong one.
func isAnsweredAbove(q *question, found *findings, c *composer) bool {
	part := found.parts[0]
	isRepeated := q.Action != Respond || slices.ContainsFunc(q.history, func(turn followup.Turn) bool { return strings.EqualFold(turn.Question, q.text) })
	return !isRepeated && len(found.parts) == 1 && part.evidence[0].StatesDetail(part.retrieval.Query) && !c.isNew(part.evidence[0].GetText())
}

// keepUsableEvidence returns the evidence that has not been quoted, if it still answers the query.
func (c *composer) keepUsableEvidence(part finding) []passage.Evidence {
	if ranked := c.keepNewEvidence(part.evidence); passage.HasEnoughEvidence(part.retrieval.Query, ranked) {
		return ranked
	}
	return nil
}

// addDirectAnswer writes the steps for a how-to question, or else the best passage followed by up
// to supportWords words from other pages. It returns false when it has nothing to write.
func (c *composer) addDirectAnswer(part finding, supportWords int) bool {
	ranked := c.keepUsableEvidence(part)
	if len(ranked) == 0 {
		return false
	}
	lead, steps := c.selectSteps(part, ranked)
	if steps == nil {
		lead = c.selectLead(ranked, maxLeadWords)
	}
	c.addParagraph(part.retrieval, lead)
	c.addList(part.retrieval, steps)
	// Beside the page that the query names, the others are about its details.
	if steps == nil && len(lead) > 0 && !lead[0].Match.IsNamedBy(part.retrieval.Query) {
		c.addList(part.retrieval, c.selectSupport(part, ranked, lead[0].Match, supportWords))
	}
	return len(lead)+len(steps) > 0
}

// selectSteps returns the best list that the thread has not shown, with an introduction from its page.
func (c *composer) selectSteps(part finding, ranked []passage.Evidence) (lead, steps []passage.Quote) {
	for len(ranked) > 0 {
		steps = slices.DeleteFunc(passage.SelectQuotes(part.retrieval.Query, ranked, maxStepsWords), func(quote passage.Quote) bool { return quote.StepNumber == 0 })
		if len(steps) == 0 {
			break
		}
		match := steps[0].Match
		if !slices.ContainsFunc(steps, func(step passage.Quote) bool { return !c.isNew(step.Text) }) {
			return c.selectLead(filterEvidence(ranked, func(evidence passage.Evidence) bool { return evidence.Match == match && isIntroduction(evidence) }), maxLeadWords), steps
		}
		ranked = filterEvidence(ranked, func(evidence passage.Evidence) bool { return evidence.Match != match })
	}
	return nil, nil
}

func isIntroduction(evidence passage.Evidence) bool {
	return isInParagraph(evidence) && evidence.Match.Document.ListSentences()[evidence.SentenceIndex].Block == 0
}

func isInParagraph(evidence passage.Evidence) bool {
	return evidence.IsProse() && evidence.Match.Document.ListSentences()[evidence.SentenceIndex].Kind == passage.Paragraph
}

// selectLead returns the best sentence with as much of the rest of its paragraph as fits in maxWords.
func (c *composer) selectLead(ranked []passage.Evidence, maxWords int) []passage.Quote {
	for _, best := range ranked {
		// The best sentence is worth quoting even when it alone is longer than maxWords.
		quotes := passage.QuoteEvidence(best, 2*maxLeadWords)
		if len(quotes) == 0 || !c.isNew(quotes[0].Text) {
			continue
		}
		document, wordCount := best.Match.Document, 0
		for _, quote := range quotes {
			wordCount += passage.CountWords(quote.Text)
		}
		_, end := findBlock(document.ListSentences(), best.SentenceIndex)
		for index := best.SentenceIndex + 1; index < end; index++ {
			text := document.GetSentenceText(index)
			if wordCount += passage.CountWords(text); wordCount > maxWords || !c.isNew(text) || !isStatement(text) {
				break
			}
			quotes = append(quotes, passage.Quote{Match: best.Match, SentenceIndex: index, Text: text})
		}
		return quotes
	}
	return nil
}

func isStatement(sentence string) bool {
	return !strings.HasSuffix(sentence, "?") && !strings.HasSuffix(sentence, ":") && !strings.Contains(sentence, passage.RedactionMark)
}

// selectSupport returns the sentences that answer nearly as well as the lead. A query of few words
// matches most of a page, so it gets only one sentence from each other page.
func (c *composer) selectSupport(part finding, ranked []passage.Evidence, leadMatch *passage.Match, maxWords int) []passage.Quote {
	const maxSharedTerms, minSpecificQueryWords = 0.7, 3
	isSpecific := len(part.retrieval.Query.Words) >= minSpecificQueryWords
	analyzer := leadMatch.Document.Analyzer
	leadTerms := collectTerms(analyzer, c.blocks[len(c.blocks)-1], false)
	usedMatches := []*passage.Match{leadMatch}
	var support []passage.Evidence
	for _, evidence := range ranked {
		isStrong := evidence.Score >= minSupportScore*ranked[0].Score && evidence.Coverage >= minSupportScore*ranked[0].Coverage &&
			evidence.OwnCoverage >= minSupportOwnCoverage &&
			passage.HasEnoughEvidence(part.retrieval.Query, []passage.Evidence{evidence})
		if isStrong && isInParagraph(evidence) && (isSpecific || !slices.Contains(usedMatches, evidence.Match)) && c.isNew(evidence.GetText()) &&
			collectTerms(analyzer, evidence.GetText(), false).computeShareIn(leadTerms) < maxSharedTerms {
			support, usedMatches = append(support, evidence), append(usedMatches, evidence.Match)
		}
	}
	return c.keepNewQuotes(passage.SelectSentences(support, maxWords))
}

func (c *composer) keepNewQuotes(quotes []passage.Quote) []passage.Quote {
	return slices.DeleteFunc(quotes, func(quote passage.Quote) bool { return !c.isNew(quote.Text) })
}

func filterEvidence(ranked []passage.Evidence, keep func(passage.Evidence) bool) []passage.Evidence {
	return slices.DeleteFunc(slices.Clone(ranked), func(evidence passage.Evidence) bool { return !keep(evidence) })
}
