package answer

import (
	"regexp"
	"slices"

	"querent/internal/passage"
)

const maxContinuationWords = 100

// continuationRequest matches a message that only asks for more about the thread's subject.
var continuationRequest = regexp.MustCompile(`(?i)^\PL*(?:(?:ok|okay|please|can you|could you),? )*` +
	`(?:(?:(?:tell|give|show) me |say |explain )?more(?: details?| info| information)?(?: about (?:it|that|this|them|him|her))?|go on|keep going|continue|elaborate|(?:what|anything) else` +
	`|(?:cuéntame|dime) más|continúa|dis-m['’]en plus|もっと(?:詳しく|教えて)(?:ください)?|أخبرني (?:المزيد|أكثر))(?: please)?\PL*$`)

// addContinuation writes the next sentences, in the page's order, that the thread has not shown of the best
// page. When that page is used up, it answers from the others.
func (c *composer) addContinuation(part finding) {
	match, remainingWords := part.evidence[0].Match, maxContinuationWords
	var quotes []passage.Quote
	for index, sentence := range match.Document.ListSentences() {
		text := match.Document.GetSentenceText(index)
		if sentence.Kind != passage.Paragraph || sentence.IsFragment || !isStatement(text) || !c.isNew(text) {
			continue
		}
		if remainingWords -= passage.CountWords(text); remainingWords < 0 {
			break
		}
		quotes = append(quotes, passage.Quote{Match: match, SentenceIndex: index, Text: text})
	}
	if len(quotes) == 0 {
		c.addDirectAnswer(part, maxSupportWords)
	}
	for len(quotes) > 0 {
		_, end := findBlock(match.Document.ListSentences(), quotes[0].SentenceIndex)
		count, _ := slices.BinarySearchFunc(quotes, end, func(quote passage.Quote, end int) int { return quote.SentenceIndex - end })
		c.addParagraph(part.retrieval, quotes[:count])
		quotes = quotes[count:]
	}
}
