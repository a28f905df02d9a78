package index

import (
	"cmp"
	"container/heap"
	"slices"
)

// scoredPage is small, because a query moves thousands through the heap.
type scoredPage struct {
	score, languageFactor float32
	segmentIndex, ordinal uint32
}

// topCandidates keeps the limit best pages, in a heap whose root is the worst.
type topCandidates struct {
	limit int
	pages []scoredPage
	// threshold is a score that limit pages have reached.
	threshold float32
}

// comparePages puts the better page first, and of two equal ones the earlier.
func comparePages(a, b scoredPage) int {
	if a.score != b.score {
		return cmp.Compare(b.score, a.score)
	}
	return cmp.Or(cmp.Compare(a.segmentIndex, b.segmentIndex), cmp.Compare(a.ordinal, b.ordinal))
}

func (t *topCandidates) add(page scoredPage) {
	if len(t.pages) < t.limit {
		heap.Push(t, page)
	} else if comparePages(page, t.pages[0]) < 0 {
		t.pages[0] = page
		heap.Fix(t, 0)
	}
	if len(t.pages) == t.limit {
		t.threshold = t.pages[0].score
	}
}

// listSorted returns the pages, best first.
func (t *topCandidates) listSorted() []scoredPage {
	slices.SortFunc(t.pages, comparePages)
	return t.pages
}

// The methods of heap.Interface.

func (t *topCandidates) Len() int           { return len(t.pages) }
func (t *topCandidates) Less(i, j int) bool { return comparePages(t.pages[i], t.pages[j]) > 0 }
func (t *topCandidates) Swap(i, j int)      { t.pages[i], t.pages[j] = t.pages[j], t.pages[i] }
func (t *topCandidates) Push(value any)     { t.pages = append(t.pages, value.(scoredPage)) }

func (t *topCandidates) Pop() any {
	last := t.pages[len(t.pages)-1]
	t.pages = t.pages[:len(t.pages)-1]
	return last
}
