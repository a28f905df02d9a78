package search

import (
	"cmp"
	"context"
	"slices"

	"querent/internal/analysis"
	"querent/internal/index"
)

const (
	maxExampleQueries     = 4
	maxExampleQueryLength = 80
)

// IndexSummary tells the user what this server can answer.
type IndexSummary struct {
	PageCount int
	// Sites holds the names of the largest sites, and ExampleQueries the titles of some of their pages.
	Sites, ExampleQueries []string
}

// SummarizeIndex returns what the index holds.
func (s *Service) SummarizeIndex(ctx context.Context) (summary *IndexSummary, err error) {
	err = s.index.Read(ctx, func(snapshot *index.Snapshot) error {
		summary, err = summarizeIndex(ctx, snapshot)
		return err
	})
	return summary, err
}

func summarizeIndex(ctx context.Context, snapshot *index.Snapshot) (*IndexSummary, error) {
	stored, err := snapshot.Summarize(ctx, SpamLimit)
	if err != nil {
		return nil, err
	}
	summary := &IndexSummary{PageCount: stored.PageCount, Sites: []string{}, ExampleQueries: []string{}}
	for _, page := range stored.SamplePages {
		if site := cmp.Or(page.SiteName, index.GetHost(page.URL)); !slices.Contains(summary.Sites, site) {
			summary.Sites = append(summary.Sites, site)
		}
		isUsable := page.Title != "" && len(page.Title) <= maxExampleQueryLength && analysis.FindPhoneNumbers(page.Title) == nil
		if isUsable && len(summary.ExampleQueries) < maxExampleQueries {
			summary.ExampleQueries = append(summary.ExampleQueries, page.Title)
		}
	}
	return summary, nil
}
