package analysis

import (
	"hash/maphash"
	"sync/atomic"
)

const wordCacheSize = 1 << 18

// wordCache is a direct-mapped cache of analyzeWord. Stemming costs about 30 times as much as a
// lookup, and every search analyzes its top pages.
var (
	wordCache     [wordCacheSize]wordCacheSlot
	wordCacheSeed = maphash.MakeSeed()
)

// wordCacheSlot needs no lock (Hyatt and Mann, 2002): check is the XOR of the word's hash, its
// term and its kind, so a slot of another word, or one that two writers have mixed, yields no valid kind.
type wordCacheSlot struct {
	term, check atomic.Uint64
}

func (a Analyzer) analyzeCached(word string) (Term, Kind) {
	hash := maphash.Comparable(wordCacheSeed, [2]string{a.Name, word})
	slot := &wordCache[hash%wordCacheSize]
	cachedTerm := slot.term.Load()
	if cachedKind := slot.check.Load() ^ hash ^ cachedTerm; cachedKind <= uint64(StopWord) {
		return Term(cachedTerm), Kind(cachedKind)
	}
	term, kind := a.analyzeWord(word)
	slot.term.Store(uint64(term))
	slot.check.Store(hash ^ uint64(term) ^ uint64(kind))
	return term, kind
}
