package index

import (
	"math/bits"
	"slices"
)

// cursor is a position in a term's postings that only moves forward.
type cursor struct {
	postingList
	weight   float32
	position int
}

// advanceTo returns the term's frequency in the page with the given ordinal, or 0.
func (c *cursor) advanceTo(ordinal uint32) float32 {
	step := 1
	for c.position+step < len(c.ordinals) && c.ordinals[c.position+step] < ordinal {
		c.position += step
		step *= 2
	}
	offset, isFound := slices.BinarySearch(c.ordinals[c.position:min(c.position+step+1, len(c.ordinals))], ordinal)
	c.position += offset
	if !isFound {
		return 0
	}
	return float32(c.frequencies[c.position])
}

// scoreWindow sums the scores of windowSize consecutive ordinals.
type scoreWindow struct {
	scores [windowSize]float32
	// scored has a bit for each non-zero score.
	scored [windowSize / 64]uint64
}

// accumulate adds the cursor's postings in the window that begins at windowStart.
func (w *scoreWindow) accumulate(term *cursor, windowStart uint32, lengths []uint16, normalizer lengthNormalizer) {
	ordinals, position := term.ordinals, term.position
	for ; position < len(ordinals) && ordinals[position]-windowStart < windowSize; position++ {
		offset, frequency := ordinals[position]-windowStart, float32(term.frequencies[position])
		w.scores[offset] += term.weight * frequency / (frequency + normalizer.normalize(lengths[ordinals[position]]))
		w.scored[offset/64] |= 1 << (offset % 64)
	}
	term.position = position
}

// drain yields each offset with its score, in ascending order, and clears the window.
func (w *scoreWindow) drain(yield func(offset int, score float32) bool) {
	for wordIndex, word := range &w.scored {
		w.scored[wordIndex] = 0
		for ; word != 0; word &= word - 1 {
			offset := wordIndex*64 + bits.TrailingZeros64(word)
			score := w.scores[offset]
			w.scores[offset] = 0
			if !yield(offset, score) {
				return
			}
		}
	}
}
