package analysis

import (
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/words"
)

// maxWordBytes drops hashes and encoded data, which nobody searches for.
const maxWordBytes = 128

// unspacedScripts are indexed as overlapping character pairs, because spaces do not delimit their words.
var unspacedScripts = []*unicode.RangeTable{unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul, unicode.Thai, unicode.Lao, unicode.Khmer}

// span is a half-open range of bytes.
type span struct {
	start, end int
	isUnspaced bool
}

// IsUnspaced reports whether r belongs to a script that is written without spaces between words.
func IsUnspaced(r rune) bool {
	const firstUnspacedRune, prolongedSoundMark = 0x0E00, 'ー'
	return r >= firstUnspacedRune && (r == prolongedSoundMark || unicode.In(r, unspacedScripts...))
}

// segmentWords yields the words of text by Unicode's rules, and each run of an unspaced script as
// one span. "C++", "C#" and "AT&T" stay whole; "java.util.List" and "snake_case" are split.
func segmentWords(text string) iter.Seq[span] {
	return func(yield func(span) bool) {
		end := 0
		for segments := words.FromString(text); segments.Next(); {
			start := segments.Start()
			first, _ := utf8.DecodeRuneInString(segments.Value())
			if start < end || (!unicode.IsLetter(first) && !unicode.IsNumber(first)) {
				continue
			}
			if IsUnspaced(first) {
				end = len(text) - len(strings.TrimLeftFunc(text[start:], IsUnspaced))
				if !yield(span{start, end, true}) {
					return
				}
				continue
			}
			end = extendOverSymbols(text, start, segments.End())
			if !yieldParts(text, span{start: start, end: end}, yield) {
				return
			}
		}
	}
}

func extendOverSymbols(text string, start, end int) int {
	const maxAbbreviationBytes = 3
	if end-start > maxAbbreviationBytes || end == len(text) || !isASCIILetter(rune(text[start])) {
		return end
	}
	switch rest := text[end:]; rest[0] {
	case '+':
		if strings.HasPrefix(rest, "++") {
			return end + len("++")
		}
	case '#':
		if end-start == 1 {
			return end + len("#")
		}
	case '&':
		letterCount := len(rest[1:]) - len(strings.TrimLeftFunc(rest[1:], isASCIILetter))
		if letterCount > 0 && letterCount <= maxAbbreviationBytes {
			return end + len("&") + letterCount
		}
	}
	return end
}

// yieldParts splits a qualified name at its separators, but not a number or an acronym such as "U.S".
func yieldParts(text string, word span, yield func(span) bool) bool {
	isAcronym := word.end-word.start > 1 && text[word.start+1] == '.'
	isNumber := text[word.start] <= '9'
	partStart := word.start
	for index := word.start; index <= word.end; index++ {
		isBoundary := index == word.end || (!isAcronym && !isNumber && (text[index] == '.' || text[index] == '_' || text[index] == ':'))
		if !isBoundary {
			continue
		}
		if length := index - partStart; length > 0 && length <= maxWordBytes && !yield(span{start: partStart, end: index}) {
			return false
		}
		partStart = index + 1
	}
	return true
}

func isASCIILetter(r rune) bool {
	return r < utf8.RuneSelf && unicode.IsLetter(r)
}
