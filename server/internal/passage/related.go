package passage

import (
	"strings"

	"querent/internal/analysis"
)

// Two words are related when they start with the same minSharedBytes, and that beginning is
// minSharedFraction of the longer one: "succession" and "successor", which stem differently.
const (
	minSharedBytes    = 5
	minSharedFraction = 0.6
)

// listRelatedOccurrences returns the match's occurrences together with the tokens that are related to a query word.
func (m *Match) listRelatedOccurrences(query Query) []Occurrence {
	var wordsByInitial [256][]int32
	for index, word := range query.Words {
		if len(word.Text) >= minSharedBytes {
			initial := toLowerASCII(word.Text[0])
			wordsByInitial[initial] = append(wordsByInitial[initial], int32(index))
		}
	}
	occurrences, exact := make([]Occurrence, 0, len(m.Occurrences)), m.Occurrences
	for tokenIndex, token := range m.Document.Tokens {
		if len(exact) > 0 && int(exact[0].Token) == tokenIndex {
			occurrences, exact = append(occurrences, exact[0]), exact[1:]
			continue
		}
		if token.Kind != analysis.Word || token.End-token.Start < minSharedBytes {
			continue
		}
		for _, wordIndex := range wordsByInitial[toLowerASCII(m.Document.Text[token.Start])] {
			if areRelated(query.Words[wordIndex].Text, m.Document.Text[token.Start:token.End]) {
				occurrences = append(occurrences, Occurrence{Token: int32(tokenIndex), Word: wordIndex})
				break
			}
		}
	}
	return occurrences
}

func areRelated(a, b string) bool {
	sharedBytes := max(minSharedBytes, int(minSharedFraction*float64(max(len(a), len(b)))))
	isNumber := a[0] <= '9'
	return !isNumber && sharedBytes <= min(len(a), len(b)) && strings.EqualFold(a[:sharedBytes], b[:sharedBytes])
}

func toLowerASCII(character byte) byte {
	if character >= 'A' && character <= 'Z' {
		return character - 'A' + 'a'
	}
	return character
}
