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

	splitOnce sync.Once
	sentences []Sentence
}

// NewDocument analyzes a page whose text has the format of index.Page.Text.
func NewDocument(title, text, language string) *Document {
	if strings.Contains(text, "[") {
		text = footnoteMarker.ReplaceAllString(text, "")
	}
	analyzer := analysis.GetAnalyzer(language)
	return &Document{Title: title, Text: text, TitleTokens: analyzer.Tokenize(title), Tokens: analyzer.Tokenize(text), Analyzer: analyzer}
}

// ListSentences returns the sentences and headings in order.
func (d *Document) ListSentences() []Sentence {
	d.splitOnce.Do(func() { d.sentences = splitSentences(d.Text, d.Tokens) })
	return d.sentences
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
