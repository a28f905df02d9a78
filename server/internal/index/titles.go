package index

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"querent/internal/analysis"
)

// MaxTitleTermWords is the most content words that a title with a title term has.
const MaxTitleTermWords = 6

var siteNameSeparator = regexp.MustCompile(` [|–—·-] `)

// NewTitleTerms returns the terms of the pages whose title has just the content terms words, in
// order: as a whole, and without its subtitle or parenthesis.
func NewTitleTerms(words []analysis.Term) (whole, short analysis.Term) {
	whole = analysis.NewTerm("title ")
	for _, word := range words {
		whole = (whole + word) * pairHashMultiplier
	}
	return whole, whole + 1
}

// CutSiteName returns "Zipper" for "Zipper - Wikipedia".
func CutSiteName(title string) string {
	return siteNameSeparator.Split(title, 2)[0]
}

// cutSubtitle returns "Zipper" for "Zipper: a history".
func cutSubtitle(title string) string {
	mainTitle, _, _ := strings.Cut(title, ": ")
	return mainTitle
}

// ListNames returns what the page's subject is called: its title and its aliases.
func (p Page) ListNames() []string {
	title, _, _ := strings.Cut(CutSiteName(p.Title), " (")
	return append([]string{title}, p.Aliases...)
}

// addTitleTerms lets a query that names the page find it before the pages that only use the name.
func (p *analyzedPage) addTitleTerms(analyzer analysis.Analyzer, titleTokens []analysis.Token) {
	wholeTitle := CutSiteName(p.Title)
	shortTitle, _, _ := strings.Cut(cutSubtitle(wholeTitle), " (")
	p.addNameTerms(listContentTerms(titleTokens, len(wholeTitle)), listContentTerms(titleTokens, len(shortTitle)))
	for _, alias := range p.Aliases {
		words := listContentTerms(analyzer.Tokenize(alias), len(alias))
		p.addNameTerms(words, words)
	}
}

// addNameTerms uses the highest frequency, which makes a match count in full on a page of any length.
func (p *analyzedPage) addNameTerms(wholeWords, shortWords []analysis.Term) {
	if len(shortWords) == 0 || len(shortWords) > MaxTitleTermWords {
		return
	}
	wholeTerm, _ := NewTitleTerms(wholeWords)
	_, shortTerm := NewTitleTerms(shortWords)
	for _, term := range []analysis.Term{wholeTerm, shortTerm} {
		if !slices.Contains(p.terms, term) {
			p.terms, p.frequencies = append(p.terms, term), append(p.frequencies, math.MaxUint8)
		}
	}
}

// listContentTerms returns the terms, without stop words, of the tokens up to the byte offset end.
func listContentTerms(tokens []analysis.Token, end int) []analysis.Term {
	var terms []analysis.Term
	for _, token := range tokens {
		if token.Kind != analysis.StopWord && int(token.End) <= end {
			terms = append(terms, token.Term)
		}
	}
	return terms
}
