package passage

import (
	"regexp"
	"slices"
	"strings"
)

// additiveOpeners start a clause that adds to a sentence. A clause that qualifies it, such as one
// with "but" or "unless", is never dropped.
var (
	additiveOpeners  = []string{"; ", " (", ", and ", ", with ", ", which ", ", while ", ", whose ", ", where ", ", including ", ", making ", ", leading ", ", resulting "}
	qualifyingClause = regexp.MustCompile(`\b(but|unless|except|although|however|if|not|never)\b`)
)

const minKeptWords = 8

// minKeptWordShare is the share of the sentence's query words that its shortened form must keep.
const minKeptWordShare = 0.7

// dropTrailingClauses returns the longest beginning of the quoted sentence that has at most
// maxWords words and ends a clause. It returns the whole sentence when there is none.
func dropTrailingClauses(quote Quote, maxWords int) string {
	if maxWords < minKeptWords {
		return quote.Text
	}
	document := quote.Match.Document
	sentence := document.ListSentences()[quote.SentenceIndex]
	text := document.Text[sentence.Start:sentence.End]
	countQueryWords := func(end int) float64 {
		return float64(quote.Match.collectWordsBetween(sentence.Start, sentence.Start+end).count())
	}
	for _, offset := range slices.Backward(findAdditiveClauses(text)) {
		kept, dropped := text[:offset], text[offset:]
		wordCount := CountWords(kept)
		if wordCount < minKeptWords || qualifyingClause.MatchString(dropped) || countQueryWords(len(kept)) < minKeptWordShare*countQueryWords(len(text)) {
			break
		}
		// A parenthesis ends the clause only when nothing but another clause follows it.
		_, afterParenthesis, _ := strings.Cut(dropped, ")")
		isClauseEnd := !strings.HasPrefix(dropped, " (") || strings.HasPrefix(afterParenthesis, ".") || strings.HasPrefix(afterParenthesis, ";") || strings.HasPrefix(afterParenthesis, ", and ")
		if wordCount <= maxWords && isClauseEnd && strings.Count(kept, "(") == strings.Count(kept, ")") {
			return strings.Join(strings.Fields(kept), " ")
		}
	}
	return quote.Text
}

// findAdditiveClauses returns the byte offsets of the additiveOpeners in text, in order.
func findAdditiveClauses(text string) []int {
	var offsets []int
	for offset := range len(text) - 1 {
		isCandidate := text[offset] == ',' || text[offset] == ';' || text[offset+1] == '('
		if isCandidate && slices.ContainsFunc(additiveOpeners, func(opener string) bool { return strings.HasPrefix(text[offset:], opener) }) {
			offsets = append(offsets, offset)
		}
	}
	return offsets
}
