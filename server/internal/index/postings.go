package index

import "sort"

// posting says how often a term occurs in a page.
type posting struct {
	ordinal uint32
	// length is not stored. It repeats the page's, so that scoring reads memory in sequence.
	length    uint16
	frequency uint8
}

// postingList holds the postings of a term by ascending ordinal.
type postingList []posting

func (l *postingList) add(ordinal uint32, frequency uint8) {
	*l = append(*l, posting{ordinal: ordinal, frequency: frequency})
}

func (l postingList) setLengths(records []pageRecord) {
	for index := range l {
		l[index].length = records[l[index].ordinal].length
	}
}

// findPosition returns the position of the first posting whose ordinal is at least ordinal.
func (l postingList) findPosition(ordinal uint32) (position int, isFound bool) {
	position = sort.Search(len(l), func(index int) bool { return l[index].ordinal >= ordinal })
	return position, position < len(l) && l[position].ordinal == ordinal
}

func (l postingList) estimateBytes() int {
	const entryOverheadBytes, postingBytes = 160, 8
	return entryOverheadBytes + postingBytes*len(l)
}
