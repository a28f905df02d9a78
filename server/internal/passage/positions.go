package passage

import (
	"cmp"
	"slices"
	"sort"

	"querent/internal/analysis"
)

// position is a token's index with a term by which it is looked up.
type position struct {
	term  analysis.Term
	token int32
}

// positionIndex finds the tokens of a term without a scan of the text. It is sorted by term.
type positionIndex []position

func newPositionIndex(positions []position) positionIndex {
	slices.SortFunc(positions, func(a, b position) int { return cmp.Compare(a.term, b.term) })
	return positions
}

func indexTerms(tokens []analysis.Token) positionIndex {
	positions := make([]position, len(tokens))
	for tokenIndex, token := range tokens {
		positions[tokenIndex] = position{token.Term, int32(tokenIndex)}
	}
	return newPositionIndex(positions)
}

// findPositions returns the positions of term, in no particular order.
func (p positionIndex) findPositions(term analysis.Term) []position {
	first := sort.Search(len(p), func(index int) bool { return p[index].term >= term })
	end := first
	for end < len(p) && p[end].term == term {
		end++
	}
	return p[first:end]
}

// findOccurrences returns the occurrences of the query's words, in text order.
func (p positionIndex) findOccurrences(query Query) []Occurrence {
	var occurrences []Occurrence
	for wordIndex, word := range query.Words {
		for _, term := range word.Terms {
			for _, found := range p.findPositions(term) {
				occurrences = append(occurrences, Occurrence{Token: found.token, Word: int32(wordIndex)})
			}
		}
	}
	return sortOccurrences(occurrences)
}

// sortOccurrences puts occurrences in text order. Of several at one token, the first one stays.
func sortOccurrences(occurrences []Occurrence) []Occurrence {
	slices.SortStableFunc(occurrences, func(a, b Occurrence) int { return cmp.Compare(a.Token, b.Token) })
	return slices.CompactFunc(occurrences, func(a, b Occurrence) bool { return a.Token == b.Token })
}
