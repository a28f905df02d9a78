package passage

import (
	"slices"
	"strings"

	"querent/internal/analysis"
)

const (
	// minRelativeScore is the fraction of the best sentence's score that a further sentence needs.
	minRelativeScore = 0.35
	// minOtherPageScore replaces it for a sentence of another page, which may be about something else.
	minOtherPageScore = 0.8
	// minPeerRelevance is the Match.Relevance from which a page answers as well as the best one.
	minPeerRelevance = 0.85

	// maxSharedTerms is the share of a sentence's terms above which it only repeats an earlier one.
	maxSharedTerms = 0.7
	// unspacedCharactersPerWord converts the length of Chinese or Japanese text to words.
	unspacedCharactersPerWord = 2
)

// anaphoricOpeners start a sentence that cannot be understood without the one before it.
var anaphoricOpeners = newWordSet("he she it they his her its their this these those that such then instead otherwise")

// Quote is a sentence of an extractive answer.
type Quote struct {
	Match         *Match
	SentenceIndex int
	Text          string
	// StepNumber is the 1-based position of a step, or 0 for prose.
	StepNumber int
}

func newQuote(match *Match, sentenceIndex int) Quote {
	return Quote{Match: match, SentenceIndex: sentenceIndex, Text: match.Document.GetSentenceText(sentenceIndex)}
}

// CountWords returns the number of words in text.
func CountWords(text string) int {
	spacedCount, unspacedCount := 0, 0
	for range strings.FieldsSeq(text) {
		spacedCount++
	}
	for _, r := range text {
		if analysis.IsUnspaced(r) {
			unspacedCount++
		}
	}
	return max(spacedCount, unspacedCount/unspacedCharactersPerWord)
}

// SelectQuotes returns an answer of at most maxWords words from ranked, the result of RankEvidence:
// the steps of a page when the query asks how to do something, otherwise the best sentences.
func SelectQuotes(query Query, ranked []Evidence, maxWords int) []Quote {
	if steps := selectSteps(query, ranked, maxWords); steps != nil {
		return steps
	}
	return SelectSentences(ranked, maxWords)
}

// focusOnDirectAnswers keeps an answer on its subject. When the best sentence is a direct answer,
// it returns that sentence's paragraph followed by the direct answers of equally relevant pages that name the subject.
func focusOnDirectAnswers(ranked []Evidence) []Evidence {
	if len(ranked) == 0 || !ranked[0].isDirectAnswer {
		return ranked
	}
	best, sentences := ranked[0], ranked[0].Match.Document.ListSentences()
	var focused []Evidence
	for next := best; next.SentenceIndex < len(sentences) && sentences[next.SentenceIndex].Block == sentences[best.SentenceIndex].Block; next.SentenceIndex++ {
		focused = append(focused, next)
	}
	for _, evidence := range ranked {
		if evidence.isDirectAnswer && evidence.words != 0 && evidence.Match.Relevance >= minPeerRelevance && !slices.ContainsFunc(focused, func(kept Evidence) bool { return kept.Match == evidence.Match }) {
			focused = append(focused, evidence)
		}
	}
	return focused
}

// SelectSentences returns the best sentences of ranked that fit in maxWords words, without
// near-duplicates. A sentence that refers back to another is quoted together with it.
func SelectSentences(ranked []Evidence, maxWords int) []Quote {
	var quotes []Quote
	remainingWords := maxWords
	for _, evidence := range focusOnDirectAnswers(ranked) {
		if evidence.Score < minRelativeScore*ranked[0].Score || remainingWords < minSentenceTokens {
			break
		}
		if evidence.Match != ranked[0].Match && evidence.Score < minOtherPageScore*ranked[0].Score {
			continue
		}
		// A step or a fragment reads wrongly among sentences, though it can be the answer itself.
		if (len(quotes) > 0 && !evidence.IsProse()) || slices.ContainsFunc(quotes, func(quote Quote) bool { return repeatsQuote(evidence, quote) }) {
			continue
		}
		additions, position := listAdditions(evidence, quotes)
		additions = fitQuotes(additions, remainingWords)
		quotes = slices.Insert(quotes, position, additions...)
		remainingWords -= countQuotedWords(additions)
	}
	return quotes
}

// QuoteEvidence returns the evidence's sentence, preceded by those that it refers back to. It
// returns nil when they exceed maxWords, or one of them cannot be quoted.
func QuoteEvidence(evidence Evidence, maxWords int) []Quote {
	quotes, _ := listAdditions(evidence, nil)
	return fitQuotes(quotes, maxWords)
}

// fitQuotes shortens the last of quotes if they exceed maxWords, and returns nil if they still do.
func fitQuotes(quotes []Quote, maxWords int) []Quote {
	if last := len(quotes) - 1; last >= 0 && countQuotedWords(quotes) > maxWords {
		quotes[last].Text = dropTrailingClauses(quotes[last], maxWords-countQuotedWords(quotes[:last]))
		if countQuotedWords(quotes) > maxWords {
			return nil
		}
	}
	return quotes
}

// countQuotedWords counts each step's number as a word.
func countQuotedWords(quotes []Quote) int {
	count := 0
	for _, quote := range quotes {
		count += CountWords(quote.Text) + min(1, quote.StepNumber)
	}
	return count
}

// listAdditions returns the evidence's sentence, preceded by those that it refers back to, and
// the position in quotes at which they belong.
func listAdditions(evidence Evidence, quotes []Quote) (additions []Quote, position int) {
	match := evidence.Match
	for index := evidence.SentenceIndex; ; index-- {
		if !isQuotable(match.Document, match.Document.ListSentences()[index]) {
			return nil, 0
		}
		additions = slices.Insert(additions, 0, newQuote(match, index))
		previous := slices.IndexFunc(quotes, func(quote Quote) bool { return quote.Match == match && quote.SentenceIndex == index-1 })
		switch {
		case previous >= 0:
			return additions, previous + 1
		case !IsAnaphoric(additions[0].Text):
			return additions, len(quotes)
		case index == 0:
			return nil, 0
		}
	}
}

// IsAnaphoric reports whether sentence opens with a pronoun or connective that refers to earlier text.
func IsAnaphoric(sentence string) bool {
	opener, rest, _ := strings.Cut(sentence, " ")
	opener, _, _ = strings.Cut(strings.TrimRight(analysis.Fold(opener), ","), "'")
	return anaphoricOpeners[opener] && !isDummySubject(opener, rest)
}

// isDummySubject is true for the "it" of "it is estimated that", which refers to nothing.
func isDummySubject(opener, rest string) bool {
	const maxWordsBeforeClause = 4
	if opener != "it" {
		return false
	}
	words := strings.Fields(strings.ToLower(rest))
	return slices.Contains(words[:min(len(words), maxWordsBeforeClause)], "that")
}

func repeatsQuote(evidence Evidence, quote Quote) bool {
	quotedTokens := quote.Match.Document.getSentenceTokens(quote.SentenceIndex)
	termCount, sharedCount := 0, 0
	for _, token := range evidence.Match.Document.getSentenceTokens(evidence.SentenceIndex) {
		if token.Kind == analysis.StopWord {
			continue
		}
		termCount++
		if slices.ContainsFunc(quotedTokens, func(quoted analysis.Token) bool { return quoted.Term == token.Term }) {
			sharedCount++
		}
	}
	return float64(sharedCount) >= maxSharedTerms*float64(termCount)
}
