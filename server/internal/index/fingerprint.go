package index

import (
	"math/bits"
	"slices"

	"querent/internal/analysis"
)

const (
	// maxNearDuplicateDistance is reached when about 5% of two pages' word pairs differ.
	maxNearDuplicateDistance = 7
	// pairHashMultiplier is an odd constant that mixes the bits of a word pair.
	pairHashMultiplier = 0x9E3779B97F4A7C15
)

// Fingerprint is the SimHash of a page's pairs of adjacent words.
type Fingerprint uint64

// IsNearDuplicate reports whether two pages have almost the same text.
func (f Fingerprint) IsNearDuplicate(other Fingerprint) bool {
	return bits.OnesCount64(uint64(f^other)) <= maxNearDuplicateDistance
}

func computeFingerprint(tokenLists ...[]analysis.Token) Fingerprint {
	var setCounts [64]int32
	var pairs []uint64
	for _, tokens := range tokenLists {
		previous := uint64(0)
		for _, token := range tokens {
			pairs = append(pairs, previous*pairHashMultiplier^uint64(token.Term))
			previous = uint64(token.Term)
		}
	}
	slices.Sort(pairs)
	pairs = slices.Compact(pairs)
	for _, pair := range pairs {
		for ; pair != 0; pair &= pair - 1 {
			setCounts[bits.TrailingZeros64(pair)]++
		}
	}
	var fingerprint Fingerprint
	for bit, setCount := range setCounts {
		if 2*int(setCount) > len(pairs) {
			fingerprint |= 1 << bit
		}
	}
	return fingerprint
}
