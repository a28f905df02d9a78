package passage

import (
	"cmp"
	"slices"

	"querent/internal/analysis"
)

// tokenIndexBits is enough for the tokens of the longest page.
const tokenIndexBits = 22

// position is the index of a token below the high bits of its term. As one integer it sorts
// several times faster than a struct, and each search sorts the pages that it loads.
type position uint64

func newPosition(term analysis.Term, tokenIndex int) position {
	return position(term)>>tokenIndexBits<<tokenIndexBits | position(tokenIndex)
}

func (p position) getTokenIndex() int32 {
	return int32(p % (1 << tokenIndexBits))
}

// positionIndex finds the tokens of a term without a scan of the text. It is sorted.
type positionIndex []position

func indexTerms(tokens []analysis.Token) positionIndex {
	positions := make(positionIndex, len(tokens))
	for tokenIndex, token := range tokens {
		positions[tokenIndex] = newPosition(token.Term, tokenIndex)
	}
	slices.Sort(positions)
	return positions
}

func (p positionIndex) findPositions(term analysis.Term) []position {
	lowest := newPosition(term, 0)
	first, _ := slices.BinarySearch(p, lowest)
	end := first
	for end < len(p) && p[end]-lowest < 1<<tokenIndexBits {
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
				occurrences = append(occurrences, Occurrence{Token: found.getTokenIndex(), Word: int32(wordIndex)})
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
