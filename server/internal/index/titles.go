package index

import (
	"math"
	"regexp"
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

// cutSiteName returns "Zipper" for "Zipper - Wikipedia".
func cutSiteName(title string) string {
	return siteNameSeparator.Split(title, 2)[0]
}

// cutSubtitle returns "Zipper" for "Zipper: a history".
func cutSubtitle(title string) string {
	mainTitle, _, _ := strings.Cut(title, ": ")
	return mainTitle
}

// addTitleTerms lets a query that names the page find it before the pages that only use the name.
// The highest frequency makes a match count in full on a page of any length.
func (p *analyzedPage) addTitleTerms(titleTokens []analysis.Token) {
	wholeTitle := cutSiteName(p.Title)
	shortTitle, _, _ := strings.Cut(cutSubtitle(wholeTitle), " (")
	var words []analysis.Term
	shortCount := 0
	for _, token := range titleTokens {
		if token.Kind != analysis.StopWord && int(token.End) <= len(wholeTitle) {
			words = append(words, token.Term)
		}
		if int(token.End) <= len(shortTitle) {
			shortCount = len(words)
		}
	}
	if shortCount > 0 && shortCount <= MaxTitleTermWords {
		wholeTerm, _ := NewTitleTerms(words)
		_, shortTerm := NewTitleTerms(words[:shortCount])
		p.terms, p.frequencies = append(p.terms, wholeTerm, shortTerm), append(p.frequencies, math.MaxUint8, math.MaxUint8)
	}
}
