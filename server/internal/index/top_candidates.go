package index

import (
	"cmp"
	"container/heap"
	"slices"
)

// topCandidates keeps the limit best candidates, in a heap whose root is the worst.
type topCandidates struct {
	limit      int
	candidates []Candidate
	// threshold is a score that limit candidates have reached.
	threshold float32
}

func compareCandidates(a, b *Candidate) int {
	if a.Score != b.Score {
		return cmp.Compare(b.Score, a.Score)
	}
	return cmp.Compare(a.PageID, b.PageID)
}

func (t *topCandidates) add(candidate Candidate) {
	if len(t.candidates) < t.limit {
		heap.Push(t, candidate)
	} else if compareCandidates(&candidate, &t.candidates[0]) < 0 {
		t.candidates[0] = candidate
		heap.Fix(t, 0)
	}
	if len(t.candidates) == t.limit {
		t.threshold = float32(t.candidates[0].Score)
	}
}

// listSorted returns the candidates, best first.
func (t *topCandidates) listSorted() []Candidate {
	slices.SortFunc(t.candidates, func(a, b Candidate) int { return compareCandidates(&a, &b) })
	return t.candidates
}

// The methods of heap.Interface.

func (t *topCandidates) Len() int { return len(t.candidates) }
func (t *topCandidates) Less(i, j int) bool {
	return compareCandidates(&t.candidates[i], &t.candidates[j]) > 0
}
func (t *topCandidates) Swap(i, j int) {
	t.candidates[i], t.candidates[j] = t.candidates[j], t.candidates[i]
}
func (t *topCandidates) Push(value any) { t.candidates = append(t.candidates, value.(Candidate)) }

func (t *topCandidates) Pop() any {
	last := t.candidates[len(t.candidates)-1]
	t.candidates = t.candidates[:len(t.candidates)-1]
	return last
}
