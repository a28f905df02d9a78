package passage

import (
	"slices"
	"strings"

	"querent/internal/analysis"
)

// Two words are related when they start with the same minSharedBytes, and that beginning is
// minSharedFraction of the longer one: "succession" and "successor", which stem differently.
const (
	minSharedBytes    = 5
	minSharedFraction = 0.6
)

// newPrefixTerm returns the term that related words share.
func newPrefixTerm(word string) analysis.Term {
	lowerCase := strings.ToLower(word)
	return analysis.NewTerm(lowerCase[:min(len(lowerCase), minSharedBytes)])
}

func indexPrefixes(text string, tokens []analysis.Token) positionIndex {
	var positions positionIndex
	for tokenIndex, token := range tokens {
		if token.Kind == analysis.Word && token.End-token.Start >= minSharedBytes {
			positions = append(positions, newPosition(newPrefixTerm(text[token.Start:token.End]), tokenIndex))
		}
	}
	slices.Sort(positions)
	return positions
}

// listRelatedOccurrences returns the match's occurrences together with the tokens that are related to a query word.
func (m *Match) listRelatedOccurrences(query Query) []Occurrence {
	occurrences := slices.Clone(m.Occurrences)
	// On a page about something else, a word such as "result" is no sign of an answer.
	if m.collectTitleWords() != 0 {
		occurrences = append(occurrences, m.Document.listAttributeOccurrences(query)...)
	}
	for wordIndex, word := range query.Words {
		for _, found := range m.Document.getPrefixPositions().findPositions(newPrefixTerm(word.Text)) {
			token := m.Document.Tokens[found.getTokenIndex()]
			if !slices.Contains(word.Terms, token.Term) && areRelated(word.Text, m.Document.Text[token.Start:token.End]) {
				occurrences = append(occurrences, Occurrence{Token: found.getTokenIndex(), Word: int32(wordIndex)})
			}
		}
	}
	return sortOccurrences(occurrences)
}

func areRelated(a, b string) bool {
	sharedBytes := max(minSharedBytes, int(minSharedFraction*float64(max(len(a), len(b)))))
	isNumber := a[0] <= '9'
	return !isNumber && sharedBytes <= min(len(a), len(b)) && strings.EqualFold(a[:sharedBytes], b[:sharedBytes])
}
