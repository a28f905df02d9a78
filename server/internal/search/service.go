// Package search retrieves and ranks pages, and composes overviews and suggestions. It holds the
// server's only spam and phone number filter, so every feature reads pages through it.
package search

import (
	"context"
	"time"

	"querent/internal/cache"
	"querent/internal/index"
	"querent/internal/passage"
)

// SpamLimit is the lowest spam score at which a page is dropped.
const SpamLimit = 0.7

const resultsPerPage = 10

// Service answers searches from the text index.
type Service struct {
	index     *index.Index
	pageCache *cache.Cache[int64, *loadedPage]
	now       func() time.Time
}

// NewService returns a Service that reads textIndex and takes the time from now.
func NewService(textIndex *index.Index, now func() time.Time) *Service {
	return &Service{index: textIndex, pageCache: newPageCache(), now: now}
}

// Request is a query in the user's language. Offset is the number of results to skip.
type Request struct {
	Query    string
	Language string
	Offset   int
	// IsSolvedProblem is true when the caller shows the query's solution, which replaces the overview.
	IsSolvedProblem bool
}

// Response is one page of results.
type Response struct {
	Results []Result
	// NextOffset is 0 on the last page.
	NextOffset int
	// Overview is nil without enough evidence, and after the first page.
	Overview *Overview
	// Correction is a respelled query to offer, or empty.
	Correction string
	// MissingWords are those of the query that no result contains, when there is no overview and no correction.
	MissingWords []string
	// IndexSummary is set when nothing matches.
	IndexSummary *IndexSummary
}

// Search returns the ranked results of a query with their overview.
func (s *Service) Search(ctx context.Context, request Request) (*Response, error) {
	response := &Response{}
	var retrieval *Retrieval
	err := s.index.Read(ctx, func(snapshot *index.Snapshot) (err error) {
		if retrieval, err = s.retrieve(ctx, snapshot, request); err != nil || request.Offset > 0 {
			return err
		}
		if request.IsSolvedProblem {
			retrieval.keepPagesAboutProblem()
			return nil
		}
		response.Overview = s.composeOverview(retrieval)
		if response.Correction, err = correctSpelling(ctx, snapshot, retrieval, response.Overview != nil); err != nil {
			return err
		}
		if len(retrieval.Hits) == 0 {
			response.IndexSummary, err = summarizeIndex(ctx, snapshot)
		} else if response.Overview == nil && response.Correction == "" {
			response.MissingWords = listMissingWords(retrieval)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	for _, hit := range retrieval.Hits {
		response.Results = append(response.Results, hit.NewResult(passage.BuildSnippet(retrieval.Query, hit.Match)))
	}
	if retrieval.hasMore {
		response.NextOffset = request.Offset + resultsPerPage
	}
	return response, nil
}

// Retrieve returns the best pages for a query, for callers that compose their own answer.
func (s *Service) Retrieve(ctx context.Context, request Request) (retrieval *Retrieval, err error) {
	err = s.index.Read(ctx, func(snapshot *index.Snapshot) error {
		retrieval, err = s.retrieve(ctx, snapshot, request)
		return err
	})
	return retrieval, err
}

// FindPages returns a Result, by URL, for each of urls that is indexed and passes the filters.
// Its snippet is the start of the page.
func (s *Service) FindPages(ctx context.Context, urls []string) (map[string]Result, error) {
	results := map[string]Result{}
	err := s.index.Read(ctx, func(snapshot *index.Snapshot) error {
		pageIDs, err := snapshot.FindVisiblePageIDs(ctx, urls, SpamLimit)
		if err != nil {
			return err
		}
		var candidates []index.Candidate
		for _, pageID := range pageIDs {
			candidates = append(candidates, index.Candidate{PageID: pageID})
		}
		hits, err := s.loadHits(ctx, snapshot, passage.Query{}, candidates)
		if err != nil {
			return err
		}
		if err := withholdUnverifiedNumbers(ctx, snapshot, passage.Query{}, hits); err != nil {
			return err
		}
		for _, hit := range hits {
			results[hit.page.URL] = hit.NewResult(passage.BuildSnippet(passage.Query{}, hit.Match))
		}
		return nil
	})
	return results, err
}
