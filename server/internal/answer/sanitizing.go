package answer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// minSupportedTerms is the share of a sentence's content words that its cited passage must contain.
const minSupportedTerms = 0.5

var (
	citationPattern = regexp.MustCompile(` ?\[\d+(?:, ?\d+)*\]`)
	codeOrCitation  = regexp.MustCompile("`[^`]*`|" + citationPattern.String())
	numberPattern   = regexp.MustCompile(`\d+(?:[.,]\d+)*`)
	listMarker      = regexp.MustCompile(`^\s*\d+[.)] `)

	markdownImage = regexp.MustCompile(`!\[[^\]]*\]\([^)]*\)`)
	markdownLink  = regexp.MustCompile(`\[([^\]]*)\]\([^)]*\)`)
	bareURL       = regexp.MustCompile(`(?i) ?<?(?:[a-z][a-z0-9+.-]*://|www\.|mailto:|tel:)\S*[^\s.,;:!?)]`)
	codeOrHTMLTag = regexp.MustCompile("`[^`]*`|</?[A-Za-z!][^>]*>?")

	linkSyntaxBreaker = strings.NewReplacer("](", "] (", "]:", "] :")
)

// removeLinks keeps only the text of links, and drops images and URLs.
func removeLinks(text string) string {
	text = markdownImage.ReplaceAllString(text, "")
	text = markdownLink.ReplaceAllString(text, "$1")
	return bareURL.ReplaceAllString(text, "")
}

func removeHTML(text string) string {
	return codeOrHTMLTag.ReplaceAllStringFunc(text, func(match string) string {
		if match[0] == '`' {
			return match
		}
		return ""
	})
}

// breakLinkSyntax is the last step, for a link that spans sentences or that a removal has joined.
func breakLinkSyntax(text string) string {
	for bareURL.MatchString(text) {
		text = bareURL.ReplaceAllString(text, "")
	}
	return linkSyntaxBreaker.Replace(text)
}

// verifyCitations moves the citations of sentence to its end, without those whose passage does not support it.
func verifyCitations(sentence string, sources sourceList) string {
	var numbers []int
	claim := codeOrCitation.ReplaceAllStringFunc(sentence, func(match string) string {
		if match[0] == '`' {
			return match
		}
		for digits := range strings.FieldsFuncSeq(match, func(r rune) bool { return r < '0' || r > '9' }) {
			if number, _ := strconv.Atoi(digits); !slices.Contains(numbers, number) {
				numbers = append(numbers, number)
			}
		}
		return ""
	})
	// Removing "[2]" from "[1[2]]" leaves a citation that has not been verified.
	if claim != sentence && hasCitation(claim) {
		return verifyCitations(claim, sources)
	}
	cited := claim
	for _, number := range numbers {
		if number >= 1 && number <= len(sources) && supportsClaim(sources[number-1], claim) {
			cited += fmt.Sprintf(" [%d]", number)
		}
	}
	return cited
}

func hasCitation(text string) bool {
	return slices.ContainsFunc(codeOrCitation.FindAllString(text, -1), func(match string) bool { return match[0] != '`' })
}

// supportsClaim requires every number of claim, and most of its content words, in the source's passage.
func supportsClaim(s *source, claim string) bool {
	document := s.hit.Match.Document
	passageText := document.Title + " " + strings.Join(s.sentences, " ")
	claim = listMarker.ReplaceAllString(claim, "")
	passageNumbers := numberPattern.FindAllString(passageText, -1)
	for _, number := range numberPattern.FindAllString(claim, -1) {
		if !slices.Contains(passageNumbers, number) {
			return false
		}
	}
	return collectTerms(document.Analyzer, claim, false).computeShareIn(collectTerms(document.Analyzer, passageText, false)) >= minSupportedTerms
}
