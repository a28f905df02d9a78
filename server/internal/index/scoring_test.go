package index

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/bits-and-blooms/bitset"
	"pgregory.net/rapid"

	"querent/internal/analysis"
)

// newRandomSnapshot returns one segment of several windows, with terms of very different frequencies.
func newRandomSnapshot(random *rand.Rand, termCount int) *Snapshot {
	const pageCount = 3 * windowSize
	var records []pageRecord
	for ordinal := range pageCount {
		records = append(records, pageRecord{pageID: int64(ordinal), length: uint16(10 + random.IntN(100))})
	}
	built := &segment{}
	built.setRecords(records)
	snapshot := &Snapshot{
		state:    &state{segments: []*segment{built}, hidden: []*bitset.BitSet{bitset.New(0)}, averageLength: 60},
		postings: map[analysis.Term][]postingList{},
	}
	for term := range termCount {
		var list postingList
		for ordinal := random.IntN(4); ordinal < pageCount; ordinal += 1 + random.IntN(2<<(2*term)) {
			list.add(uint32(ordinal), uint8(1+random.IntN(9)))
		}
		list.setLengths(built.records)
		snapshot.postings[analysis.Term(term)] = []postingList{list}
	}
	return snapshot
}

func TestPrunedSearchEqualsExhaustiveScoring(t *testing.T) {
	for seed := range uint64(20) {
		random := rand.New(rand.NewPCG(seed, 0))
		snapshot, query := newRandomSnapshot(random, 5), Query{SpamLimit: 1, Limit: 1 + random.IntN(30)}
		records := snapshot.segments[0].records
		expectedScores := make([]float64, len(records))
		for term, lists := range snapshot.postings {
			weight := 0.2 + float64(term)
			query.Terms = append(query.Terms, WeightedTerm{term, weight})
			for _, posting := range lists[0] {
				lengthNorm := termSaturation * (1 - lengthNormalization + lengthNormalization*float64(records[posting.ordinal].length)/snapshot.averageLength)
				expectedScores[posting.ordinal] += weight * SaturateFrequency(float64(posting.frequency), lengthNorm)
			}
		}
		slices.SortFunc(expectedScores, func(a, b float64) int { return cmp.Compare(b, a) })

		candidates, err := snapshot.Search(t.Context(), query)

		isEqual := slices.EqualFunc(candidates, expectedScores[:query.Limit], func(candidate Candidate, expected float64) bool {
			return math.Abs(candidate.Score-expected) < 1e-4
		})
		if err != nil || !isEqual {
			t.Errorf("seed %d: candidates = %v, %v, expected scores %v", seed, candidates, err, expectedScores[:query.Limit])
		}
	}
}

func TestPostingsSurviveEncoding(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var list postingList
		for _, ordinal := range slices.Sorted(slices.Values(rapid.SliceOfDistinct(rapid.Uint32(), rapid.ID).Draw(t, "ordinals"))) {
			list.add(ordinal, rapid.Uint8().Draw(t, "frequency"))
		}
		if decoded := decodePostings(encodePostings(list)); !slices.Equal(decoded, list) {
			t.Fatalf("decoded = %v, expected %v", decoded, list)
		}
	})
}

func TestSmallWritesKeepTheSegmentCountLogarithmic(t *testing.T) {
	const writeCount = 10_000
	var sizes []segmentSize
	maxSegmentCount, rewrittenCount := 0, 0
	for range writeCount {
		sizes = append(sizes, segmentSize{PageCount: 1})
		for selected := selectMerge(sizes); selected != nil; selected = selectMerge(sizes) {
			merged := segmentSize{}
			for _, size := range selected {
				merged.PageCount += size.PageCount
			}
			sizes, rewrittenCount = append(sizes[:len(sizes)-len(selected)], merged), rewrittenCount+merged.PageCount
		}
		maxSegmentCount = max(maxSegmentCount, len(sizes))
	}
	if maxSegmentCount > 25 || rewrittenCount > 8*writeCount {
		t.Errorf("up to %d segments and %d rewritten pages, expected at most 25 and %d", maxSegmentCount, rewrittenCount, 8*writeCount)
	}
}
