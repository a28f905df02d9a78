package index

import (
	"encoding/binary"

	"github.com/bits-and-blooms/bloom/v3"

	"querent/internal/analysis"
)

const termFilterErrorRate = 0.01

// termFilter is a Bloom filter of a segment's terms. A query has a term for each language of the
// index, and the filter spares a lookup for the many that a segment lacks.
type termFilter struct {
	bloom.BloomFilter
}

func newTermFilter(terms []analysis.Term) *termFilter {
	filter := &termFilter{*bloom.NewWithEstimates(uint(len(terms)), termFilterErrorRate)}
	for _, term := range terms {
		filter.Add(encodeTerm(term))
	}
	return filter
}

func (f *termFilter) mayContain(term analysis.Term) bool {
	return f.Test(encodeTerm(term))
}

func encodeTerm(term analysis.Term) []byte {
	var data [8]byte
	binary.LittleEndian.PutUint64(data[:], uint64(term))
	return data[:]
}
