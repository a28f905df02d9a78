package index

import "math/bits"

// cursor reads a term's postings in order.
type cursor struct {
	remaining postingList
	weight    float32
}

// advanceTo returns the term's posting for the page with the given ordinal, if it has one.
func (c *cursor) advanceTo(ordinal uint32) (posting, bool) {
	step := 1
	for step < len(c.remaining) && c.remaining[step].ordinal < ordinal {
		c.remaining = c.remaining[step:]
		step *= 2
	}
	position, isFound := c.remaining[:min(step+1, len(c.remaining))].findPosition(ordinal)
	c.remaining = c.remaining[position:]
	if !isFound {
		return posting{}, false
	}
	return c.remaining[0], true
}

// scoreWindow sums the scores of windowSize consecutive ordinals.
type scoreWindow struct {
	scores [windowSize]float32
	// scored has a bit for each non-zero score.
	scored [windowSize / 64]uint64
}

// accumulate adds the cursor's postings in the window that begins at windowStart.
func (w *scoreWindow) accumulate(term *cursor, windowStart uint32, normalizer lengthNormalizer) {
	remaining := term.remaining
	for ; len(remaining) > 0 && remaining[0].ordinal-windowStart < windowSize; remaining = remaining[1:] {
		offset := remaining[0].ordinal - windowStart
		w.scores[offset] += term.weight * normalizer.saturate(remaining[0])
		w.scored[offset/64] |= 1 << (offset % 64)
	}
	term.remaining = remaining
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
