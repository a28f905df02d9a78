package imageindex

import (
	"math/bits"

	"github.com/tphakala/simd/i8"
)

const (
	sketchBits = 1280
	// shortlistSize is the number of records per tier whose embeddings are compared in full.
	shortlistSize = 2000
)

// The tiers of a record. Each is a subset of the one before it and has its own shortlist, so that
// the products with the filter words are not crowded out by nearer images without them.
const (
	anyImageTier = iota
	hasTermsTier
	productTier
	tierCount
)

// sketch has one bit per dimension of an embedding, set where the value is above the mean. Comparing
// two reads an eighth of the memory that their cosine does.
type sketch [sketchBits / 64]uint64

func newSketch(embedding []int8) (result sketch) {
	sum := int(i8.Sum(embedding))
	for index, value := range embedding[:min(len(embedding), sketchBits)] {
		if int(value)*len(embedding) > sum {
			result[index/64] |= 1 << (index % 64)
		}
	}
	return result
}

func (s *sketch) measureDistance(other *sketch) (distance int) {
	for index := range s {
		distance += bits.OnesCount64(s[index] ^ other[index])
	}
	return distance
}

// selectShortlist returns about size records per tier with the nearest sketches, plus those that have
// a near hash or no embedding.
func (s *scanner) selectShortlist(records []*record, size int) []*record {
	if len(records) <= size || len(s.embedding.values) == 0 {
		return records
	}
	type measurement struct{ distance, tier int16 }
	querySketch := newSketch(s.embedding.values)
	measurements := make([]measurement, len(records))
	var countsByDistance [tierCount][sketchBits + 1]int
	for index, current := range records {
		if _, isNearHash := s.match.MeasureHashDistance(current.hash); isNearHash || len(current.embedding.values) == 0 {
			continue // A distance of zero is within every limit.
		}
		distance, tier := querySketch.measureDistance(&current.sketch), s.getTier(current)
		measurements[index] = measurement{int16(distance), int16(tier)}
		for containingTier := range tier + 1 {
			countsByDistance[containingTier][distance]++
		}
	}
	var limits [tierCount]int16
	for tier := range limits {
		for count := 0; limits[tier] <= sketchBits && count < size; limits[tier]++ {
			count += countsByDistance[tier][limits[tier]]
		}
	}
	var shortlist []*record
	for index, measured := range measurements {
		if measured.distance < limits[measured.tier] {
			shortlist = append(shortlist, records[index])
		}
	}
	return shortlist
}

func (s *scanner) getTier(current *record) int {
	switch {
	case !s.hasTerms(current):
		return anyImageTier
	case current.isProduct:
		return productTier
	default:
		return hasTermsTier
	}
}
