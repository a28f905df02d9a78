package search

import (
	"context"
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

const (
	// maxCandidates is also the most results that a query has.
	maxCandidates = 100
	// rerankCount is how many of the best candidates are loaded and scored again.
	rerankCount = 20
	// evidencePageCount is from how many of the best pages sentences are quoted.
	evidencePageCount = 5
)

// Retrieval holds up to ten ranked pages for a query.
type Retrieval struct {
	Query passage.Query
	Hits  []*Hit

	request Request
	hasMore bool
}

// RankEvidence returns the sentences of the best pages that may answer the query, best first.
func (r *Retrieval) RankEvidence() []passage.Evidence {
	var matches []*passage.Match
	for _, hit := range r.Hits[:min(len(r.Hits), evidencePageCount)] {
		matches = append(matches, hit.Match)
	}
	return passage.RankEvidence(r.Query, matches)
}

// FindHit returns the Hit to which the match of an Evidence or Quote belongs.
func (r *Retrieval) FindHit(match *passage.Match) *Hit {
	return r.Hits[slices.IndexFunc(r.Hits, func(hit *Hit) bool { return hit.Match == match })]
}

func (s *Service) retrieve(ctx context.Context, snapshot *index.Snapshot, request Request) (*Retrieval, error) {
	plan, err := planQuery(ctx, snapshot, request)
	if err != nil {
		return nil, err
	}
	candidates, err := snapshot.Search(ctx, plan.lookup)
	if err != nil {
		return nil, err
	}
	candidates = diversifyHosts(collapseDuplicates(candidates), func(candidate index.Candidate) (uint32, float64) {
		return candidate.HostHash, candidate.Score
	})

	// A phrase can only be checked in a page's text, so such a query loads all candidates.
	end := request.Offset + resultsPerPage
	loadCount := len(candidates)
	if len(plan.parsed.phrases)+len(plan.excludedPhrases) == 0 {
		loadCount = min(loadCount, max(rerankCount, end))
	}
	hits, err := s.loadHits(ctx, snapshot, plan.query, candidates[:loadCount])
	if err != nil {
		return nil, err
	}
	hits = slices.DeleteFunc(hits, func(hit *Hit) bool { return !plan.matchesPhrases(hit.page.document) })
	rerankHits(snapshot, plan.query, hits[:min(len(hits), rerankCount)], s.now())

	retrieval := &Retrieval{
		Query:   plan.query,
		Hits:    hits[min(len(hits), request.Offset):min(len(hits), end)],
		request: request,
		hasMore: len(hits)+len(candidates)-loadCount > end,
	}
	return retrieval, withholdUnverifiedNumbers(ctx, snapshot, plan.query, retrieval.Hits)
}

func (p *queryPlan) matchesPhrases(document *passage.Document) bool {
	isInDocument := func(phrase string) bool {
		phraseTokens := document.Analyzer.Tokenize(phrase)
		return containsTokens(document.TitleTokens, phraseTokens) || containsTokens(document.Tokens, phraseTokens)
	}
	isMissing := func(phrase string) bool { return !isInDocument(phrase) }
	return !slices.ContainsFunc(p.parsed.phrases, isMissing) && !slices.ContainsFunc(p.excludedPhrases, isInDocument)
}

func containsTokens(tokens, phrase []analysis.Token) bool {
	for start := 0; start+len(phrase) <= len(tokens); start++ {
		if slices.EqualFunc(tokens[start:start+len(phrase)], phrase, func(a, b analysis.Token) bool { return a.Term == b.Term }) {
			return true
		}
	}
	return false
}
