package index

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"querent/internal/spelling"
)

const maxSummarySites = 6

// Summary describes the visible pages of the index.
type Summary struct {
	PageCount int
	// SamplePages holds one page of each of the largest sites, largest first.
	SamplePages []Page
}

// Summarize returns the Summary of the pages whose spam score is below spamLimit. It is computed
// once per version, so spamLimit must be the same in every call.
func (s *Snapshot) Summarize(ctx context.Context, spamLimit float64) (*Summary, error) {
	if summary := s.summary.Load(); summary != nil {
		return summary, nil
	}
	type site struct {
		pageCount   int
		longestPage pageRecord
	}
	summary, sites := &Summary{}, map[uint32]site{}
	for segmentIndex, segment := range s.segments {
		for ordinal, record := range segment.records {
			if !s.isVisible(segmentIndex, ordinal, toPercent(spamLimit)) {
				continue
			}
			summary.PageCount++
			current := sites[record.hostHash]
			if current.pageCount++; record.length >= current.longestPage.length {
				current.longestPage = record
			}
			sites[record.hostHash] = current
		}
	}

	largest := slices.SortedFunc(maps.Values(sites), func(a, b site) int {
		return cmp.Or(cmp.Compare(b.pageCount, a.pageCount), cmp.Compare(a.longestPage.pageID, b.longestPage.pageID))
	})
	var pageIDs []int64
	for _, site := range largest[:min(len(largest), maxSummarySites)] {
		pageIDs = append(pageIDs, site.longestPage.pageID)
	}
	pages, err := s.LoadPages(ctx, pageIDs)
	if err != nil {
		return nil, err
	}
	for _, pageID := range pageIDs {
		summary.SamplePages = append(summary.SamplePages, pages[pageID])
	}
	s.summary.Store(summary)
	return summary, nil
}

// LoadDictionaries returns the vocabulary of each segment. It can include words of deleted pages.
func (s *Snapshot) LoadDictionaries(ctx context.Context) ([]*spelling.Dictionary, error) {
	var dictionaries []*spelling.Dictionary
	for _, segment := range s.segments {
		if segment.dictionary.Load() == nil {
			var vocabulary []byte
			if err := s.tx.QueryRow(ctx, `SELECT vocabulary FROM segments WHERE id = $1`, segment.id).Scan(&vocabulary); err != nil {
				return nil, fmt.Errorf("load vocabulary of segment %d: %w", segment.id, err)
			}
			wordCounts := map[string]int{}
			decodeVocabulary(vocabulary, wordCounts)
			segment.dictionary.Store(spelling.NewDictionary(wordCounts))
		}
		dictionaries = append(dictionaries, segment.dictionary.Load())
	}
	return dictionaries, nil
}
