package answer

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"querent/internal/passage"
	"querent/internal/search"
)

const (
	// minLinkCount is filled up with relevant pages that the answer does not cite.
	minLinkCount     = 3
	minLinkRelevance = 0.5
)

var markdownEscaper = strings.NewReplacer(`\`, `\\`, "*", `\*`, "_", `\_`, "`", "\\`", "[", `\[`, "]", `\]`, "<", `\<`, "~", `\~`)

// escapeMarkdown makes text literal, on one line, wherever it is placed.
func escapeMarkdown(text string) string {
	text = markdownEscaper.Replace(strings.Join(strings.Fields(text), " "))
	if text != "" && strings.ContainsRune("#>+-=|", rune(text[0])) {
		return `\` + text
	}
	return text
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}

// source is a page with the sentences that were taken from it.
type source struct {
	url       string
	retrieval *search.Retrieval
	hit       *search.Hit
	sentences []string
}

// sourceList numbers pages in the order of their first use.
type sourceList []*source

// addQuote returns the 1-based number of the quote's page.
func (l *sourceList) addQuote(retrieval *search.Retrieval, quote passage.Quote) int {
	hit := retrieval.FindHit(quote.Match)
	url := hit.NewResult(passage.Snippet{}).URL
	index := slices.IndexFunc(*l, func(s *source) bool { return s.url == url })
	if index < 0 {
		index, *l = len(*l), append(*l, &source{url: url, retrieval: retrieval, hit: hit})
	}
	if found := (*l)[index]; !slices.Contains(found.sentences, quote.Text) {
		found.sentences = append(found.sentences, quote.Text)
	}
	return index + 1
}

// listLinks returns the sources with their sentences as the snippet, then the nearest other pages.
func (l sourceList) listLinks(found *findings) []search.Result {
	var links []search.Result
	for _, s := range l {
		links = append(links, s.hit.NewResult(passage.HighlightText(s.retrieval.Query, s.hit.Match.Document, strings.Join(s.sentences, " "))))
	}
	for _, part := range found.parts {
		for _, hit := range part.retrieval.Hits {
			if len(links) >= minLinkCount || hit.Match.Relevance < minLinkRelevance {
				break
			}
			link := hit.NewResult(passage.Snippet{})
			if !slices.ContainsFunc(links, func(other search.Result) bool { return other.URL == link.URL }) {
				link.Snippet = passage.BuildSnippet(part.retrieval.Query, hit.Match)
				links = append(links, link)
			}
		}
	}
	return links
}

// composer builds the Markdown of a quoted answer.
type composer struct {
	blocks  []string
	sources sourceList
	// earlierAnswers holds the sentences that must not be quoted again.
	earlierAnswers string
}

func (c *composer) isNew(sentence string) bool {
	escaped := escapeMarkdown(sentence)
	isRepeat := strings.Contains(c.earlierAnswers, sentence) || strings.Contains(c.earlierAnswers, escaped) ||
		slices.ContainsFunc(c.blocks, func(block string) bool { return strings.Contains(block, escaped) })
	return !isRepeat
}

func (c *composer) keepNewEvidence(ranked []passage.Evidence) []passage.Evidence {
	return slices.DeleteFunc(slices.Clone(ranked), func(evidence passage.Evidence) bool { return !c.isNew(evidence.GetText()) })
}

func (c *composer) addHeading(text string) {
	c.blocks = append(c.blocks, "### "+escapeMarkdown(capitalize(text)))
}

func (c *composer) addParagraph(retrieval *search.Retrieval, quotes []passage.Quote) {
	if len(quotes) > 0 {
		c.blocks = append(c.blocks, strings.Join(c.citeQuotes(retrieval, quotes), " "))
	}
}

// addList writes steps as a numbered list and other quotes as bullets. A sentence that refers
// back to the one before it stays in that item.
func (c *composer) addList(retrieval *search.Retrieval, quotes []passage.Quote) {
	var items []string
	for index, cited := range c.citeQuotes(retrieval, quotes) {
		switch quote := quotes[index]; {
		case quote.StepNumber > 0:
			items = append(items, fmt.Sprintf("%d. %s", quote.StepNumber, cited))
		case index > 0 && passage.IsAnaphoric(quote.Text):
			items[len(items)-1] += " " + cited
		default:
			items = append(items, "- "+cited)
		}
	}
	if len(items) > 0 {
		c.blocks = append(c.blocks, strings.Join(items, "\n"))
	}
}

func (c *composer) citeQuotes(retrieval *search.Retrieval, quotes []passage.Quote) []string {
	cited := make([]string, len(quotes))
	for index, quote := range quotes {
		cited[index] = fmt.Sprintf("%s [%d]", escapeMarkdown(quote.Text), c.sources.addQuote(retrieval, quote))
	}
	return cited
}
