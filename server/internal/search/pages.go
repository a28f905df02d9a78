package search

import (
	"context"
	"sync"

	"querent/internal/cache"
	"querent/internal/index"
	"querent/internal/passage"
)

const (
	pageCacheBytes = 96 << 20
	// cachedBytesPerTextByte estimates the size of a page's text, tokens, positions and sentences.
	cachedBytesPerTextByte = 9
	cachedBytesPerPage     = 600
	// minConcurrentTextBytes is the size from which analyzing a page costs more than starting a goroutine.
	minConcurrentTextBytes = 2048
)

// loadedPage is an analyzed page. It is immutable, so requests share it.
type loadedPage struct {
	index.Page
	document         *passage.Document
	getFrequentTerms func() []index.WeightedTerm
	// phoneKeys identifies the numbers that the page lists or quotes.
	phoneKeys []string
	isListing bool
}

func newPageCache() *cache.Cache[int64, *loadedPage] {
	return cache.New[int64](cache.Options[*loadedPage]{
		Capacity: pageCacheBytes,
		Weigh: func(page *loadedPage) int {
			return cachedBytesPerPage + cachedBytesPerTextByte*len(page.Text)
		},
	})
}

func newLoadedPage(page index.Page) *loadedPage {
	document := passage.NewDocument(page.Title, page.Text, page.Language, page.ListNames()...)
	getFrequentTerms := sync.OnceValue(func() []index.WeightedTerm { return listFrequentTerms(document) })
	return &loadedPage{Page: page, document: document, getFrequentTerms: getFrequentTerms, phoneKeys: listPhoneKeys(page), isListing: isListing(page.Text)}
}

// loadHits returns a Hit for each candidate, in order.
func (s *Service) loadHits(ctx context.Context, snapshot *index.Snapshot, query passage.Query, candidates []index.Candidate) ([]*Hit, error) {
	hits := make([]*Hit, len(candidates))
	var missingIDs []int64
	for position, candidate := range candidates {
		page, isCached := s.pageCache.Get(candidate.PageID)
		hits[position] = &Hit{candidate: candidate, page: page, score: candidate.Score}
		if !isCached {
			missingIDs = append(missingIDs, candidate.PageID)
		}
	}
	var missingPages map[int64]index.Page
	if len(missingIDs) > 0 {
		var err error
		if missingPages, err = snapshot.LoadPages(ctx, missingIDs); err != nil {
			return nil, err
		}
	}
	var analyses sync.WaitGroup
	for _, hit := range hits {
		page, isMissing := missingPages[hit.candidate.PageID]
		if !isMissing {
			continue
		}
		analyzePage := func() {
			hit.page = newLoadedPage(page)
			s.pageCache.Set(hit.candidate.PageID, hit.page)
		}
		if len(page.Text) < minConcurrentTextBytes {
			analyzePage()
		} else {
			analyses.Go(analyzePage)
		}
	}
	analyses.Wait()
	for _, hit := range hits {
		hit.Match = passage.NewMatch(query, hit.page.document)
	}
	return hits, nil
}
