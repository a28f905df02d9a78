package passage

import (
	"strings"
	"unicode/utf16"
)

const (
	maxSnippetBytes = 240
	// snippetLeadBytes is how much of a long sentence is shown before its first match.
	snippetLeadBytes = 60
	ellipsis         = "…"
)

// Range is a half-open range of UTF-16 code units, which is how JavaScript indexes a string.
type Range struct {
	Start, End int
}

// Snippet is an excerpt of a page with the ranges that match the query.
type Snippet struct {
	Text    string
	Matches []Range
}

// BuildSnippet returns an excerpt that starts at the sentence with the most query words.
func BuildSnippet(query Query, match *Match) Snippet {
	document := match.Document
	sentences := document.ListSentences()
	if len(sentences) == 0 {
		return Snippet{}
	}
	groups, weights := document.groupBySentence(match.Occurrences), query.listWeights()
	best, bestScore := 0, -1.0
	for index, sentence := range sentences {
		if score := collectWords(groups[index]).sumWeights(weights); score > bestScore && sentence.Kind != Heading {
			best, bestScore = index, score
		}
	}

	text := document.GetSentenceText(best)
	if sentence := sentences[best]; len(text) > maxSnippetBytes && len(groups[best]) > 0 {
		if start := int(document.Tokens[groups[best][0].Token].Start) - snippetLeadBytes; start > sentence.Start {
			start = int(document.Tokens[findTokenAt(document.Tokens, sentence.FirstToken, start)].Start)
			text = ellipsis + strings.Join(strings.Fields(document.Text[start:sentence.End]), " ")
		}
	}
	for next := best + 1; next < len(sentences) && sentences[next].Kind != Heading && len(text) < maxSnippetBytes/2; next++ {
		text += " " + document.GetSentenceText(next)
	}
	return HighlightText(query, document, truncateText(text, maxSnippetBytes))
}

// HighlightText returns text, which quotes document, with the ranges of the query's words.
func HighlightText(query Query, document *Document, text string) Snippet {
	snippet := Snippet{Text: text}
	tokens := document.Analyzer.Tokenize(text)
	byteOffset, unitOffset := 0, 0
	advanceTo := func(target int32) int {
		for _, r := range text[byteOffset:max(byteOffset, int(target))] {
			unitOffset += utf16.RuneLen(r)
		}
		byteOffset = max(byteOffset, int(target))
		return unitOffset
	}
	for _, occurrence := range indexTerms(tokens).findOccurrences(query) {
		start, end := advanceTo(tokens[occurrence.Token].Start), advanceTo(tokens[occurrence.Token].End)
		if last := len(snippet.Matches) - 1; last >= 0 && snippet.Matches[last].End == start {
			snippet.Matches[last].End = end
		} else {
			snippet.Matches = append(snippet.Matches, Range{start, end})
		}
	}
	return snippet
}

// truncateText cuts text at a space near maxBytes, or at a character if there is none.
func truncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	end := strings.LastIndexByte(text[:maxBytes], ' ')
	if end < maxBytes/2 {
		end = len(strings.ToValidUTF8(text[:maxBytes], ""))
	}
	return strings.TrimRight(text[:end], ",;:") + ellipsis
}
