package fingerprint

import (
	"iter"
	"slices"
)

const (
	// The second peak of a landmark follows the first by minGapFrames to maxGapFrames, within maxBinDistance.
	minGapFrames, maxGapFrames = 2, 40
	maxBinDistance             = 100

	gapBits, binDistanceBits, binBits = 6, 8, 9
	hashCount                         = 1 << (gapBits + binDistanceBits + binBits)

	// A recording pairs each peak with its strongest partners only. A clip pairs it with all of them.
	recordingPartnerCount, clipPartnerCount = 3, 256
)

// iterateLandmarks yields the hash of each pair of peaks and the frame of its first peak.
func iterateLandmarks(peaks []Peak, partnerCount int) iter.Seq2[uint32, int] {
	return func(yield func(uint32, int) bool) {
		var partners []Peak
		for index, anchor := range peaks {
			partners = partners[:0]
			for _, other := range peaks[index+1:] {
				gap, binDistance := other.Frame-anchor.Frame, max(other.Bin, anchor.Bin)-min(other.Bin, anchor.Bin)
				if gap > maxGapFrames {
					break
				}
				// A held tone pairs with itself in every song, so such pairs identify nothing.
				if gap >= minGapFrames && binDistance > 0 && binDistance <= maxBinDistance {
					partners = append(partners, other)
				}
			}
			if len(partners) > partnerCount {
				slices.SortStableFunc(partners, func(a, b Peak) int { return int(b.Strength) - int(a.Strength) })
				partners = partners[:partnerCount]
			}
			for _, partner := range partners {
				hash := (uint32(anchor.Bin)<<binDistanceBits|uint32(partner.Bin+maxBinDistance-anchor.Bin))<<gapBits | uint32(partner.Frame-anchor.Frame)
				if !yield(hash, int(anchor.Frame)) {
					return
				}
			}
		}
	}
}
