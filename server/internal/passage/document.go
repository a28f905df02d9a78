// Package passage finds, within pages, the sentences that answer a query. It builds snippets, and
// selects the quotations of an extractive answer.
package passage

import (
	"regexp"
	"strings"
	"sync"

	"querent/internal/analysis"
)

// footnoteMarker matches Wikipedia-style references, which would read as our own citation numbers.
var footnoteMarker = regexp.MustCompile(`\[(\d+|[a-z]|(note|nb) \d+|citation needed)\]`)

// Document is an analyzed page. It is immutable and safe for concurrent use.
type Document struct {
	Title, Text         string
	TitleTokens, Tokens []analysis.Token
	Analyzer            analysis.Analyzer

	titlePositions, positions positionIndex
	// names holds the content terms of each name of the page's subject.
	names [][]analysis.Term
	// Only the best pages of a query need these, so they are computed on first use.
	listSentences      func() []Sentence
	getPrefixPositions func() positionIndex
}

// NewDocument analyzes a page whose text has the format of index.Page.Text, and whose subject is called names.
func NewDocument(title, text, language string, names ...string) *Document {
	if strings.Contains(text, "[") {
		text = footnoteMarker.ReplaceAllString(text, "")
	}
	analyzer := analysis.GetAnalyzer(language)
	document := &Document{Title: title, Text: text, TitleTokens: analyzer.Tokenize(title), Tokens: analyzer.Tokenize(text), Analyzer: analyzer}
	document.titlePositions, document.positions = indexTerms(document.TitleTokens), indexTerms(document.Tokens)
	document.names = analyzeNames(analyzer, names)
	document.listSentences = sync.OnceValue(func() []Sentence { return splitSentences(text, document.Tokens) })
	document.getPrefixPositions = sync.OnceValue(func() positionIndex { return indexPrefixes(text, document.Tokens) })
	return document
}

// CountTerm returns how often term occurs in the title and in the text.
func (d *Document) CountTerm(term analysis.Term) (titleCount, textCount int) {
	return len(d.titlePositions.findPositions(term)), len(d.positions.findPositions(term))
}

// ListSentences returns the sentences and headings in order.
func (d *Document) ListSentences() []Sentence {
	return d.listSentences()
}

// GetSentenceText returns the sentence at sentenceIndex on one line.
func (d *Document) GetSentenceText(sentenceIndex int) string {
	sentence := d.ListSentences()[sentenceIndex]
	return strings.Join(strings.Fields(d.Text[sentence.Start:sentence.End]), " ")
}

func (d *Document) getSentenceTokens(sentenceIndex int) []analysis.Token {
	sentence := d.ListSentences()[sentenceIndex]
	return d.Tokens[sentence.FirstToken:sentence.EndToken]
}
