package translate

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"querent/internal/analysis"
)

const (
	// A line of this many words without closing punctuation is the start of a sentence.
	minWrappedWords          = 7
	minWrappedUpperCaseWords = 3
	minWrappedIdeographs     = 10
)

var (
	closedLinePattern = regexp.MustCompile(`([.!?:;。！？]["»”)]?|[€$£¥]\d*|[€$£¥] ?[\d.,]+|\d[.,]\d\d)$`)
	hyphenPattern     = regexp.MustCompile(`\pL-$`)
)

// JoinWrappedLines returns previous and next as one line when next continues previous, so that both
// are translated together. language may be empty.
func JoinWrappedLines(previous, next, language string) (joined string, isWrapped bool) {
	last, _ := utf8.DecodeLastRuneInString(previous)
	switch {
	case !hasLetter(previous) || !hasLetter(next) || closedLinePattern.MatchString(previous):
		return "", false
	case hyphenPattern.MatchString(previous) && (startsWith(next, unicode.IsLower) || isUpperCase(next)):
		return strings.TrimSuffix(previous, "-") + next, true
	case analysis.IsUnspaced(last):
		return previous + next, utf8.RuneCountInString(previous) >= minWrappedIdeographs
	default:
		return previous + " " + next, isContinuation(previous, next, normalizeTag(language))
	}
}

func isContinuation(previous, next, language string) bool {
	previousWords, nextWords := strings.Fields(previous), strings.Fields(next)
	areUpperCase := isUpperCase(previous) && isUpperCase(next)
	switch {
	case isGlossaryPhrase(previous + " " + next):
		return true
	case isGlossaryPhrase(previous) && isGlossaryPhrase(next):
		return false
	case strings.HasSuffix(previous, ",") || len(previousWords) > 1 && isStopWord(language, previousWords[len(previousWords)-1]):
		return true
	case areUpperCase:
		return isStopWord(language, nextWords[0]) || len(previousWords) >= minWrappedUpperCaseWords && !isGlossaryPhrase(previous) && !isGlossaryPhrase(next)
	default:
		return startsWith(next, unicode.IsLower) || len(previousWords) >= minWrappedWords
	}
}
