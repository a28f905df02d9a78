package index

import (
	"math/bits"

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
	pairs := map[uint64]struct{}{}
	for _, tokens := range tokenLists {
		previous := uint64(0)
		for _, token := range tokens {
			pairs[previous*pairHashMultiplier^uint64(token.Term)] = struct{}{}
			previous = uint64(token.Term)
		}
	}
	for pair := range pairs {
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
