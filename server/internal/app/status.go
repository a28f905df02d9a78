package app

import (
	"context"
	"fmt"
	"slices"

	"querent/internal/crawl"
	"querent/internal/search"
)

// Status is what `querent status` reports.
type Status struct {
	Counts            []Count
	Crawl             crawl.Status
	MissingComponents []Component
}

// Count is the size of one kind of content.
type Count struct {
	Name  string
	Value int
}

// countedRows are the FROM clauses of the Counts.
var countedRows = []struct{ name, rows string }{
	{"Pages", "pages"},
	{"Pages hidden as spam", fmt.Sprintf("pages WHERE spam_score >= %v", search.SpamLimit)},
	{"Blocked hosts", "blocked_hosts"},
	{"Verified businesses", "verified_businesses"},
	{"Images searchable by photo", "indexed_images"},
	{"Feeds", "feeds"},
	{"Feed cards", "feed_cards"},
	{"Songs", "songs"},
	{"Stored images", "stored_images"},
}

// GetStatus counts every table in full, so it is for operators and not for health checks.
func (a *App) GetStatus(ctx context.Context) (status Status, err error) {
	for _, counted := range countedRows {
		count := Count{Name: counted.name}
		if err := a.Pool.QueryRow(ctx, "SELECT count(*) FROM "+counted.rows).Scan(&count.Value); err != nil {
			return Status{}, fmt.Errorf("count %s: %w", counted.rows, err)
		}
		status.Counts = append(status.Counts, count)
	}
	status.MissingComponents = slices.DeleteFunc(a.ListComponents(), func(component Component) bool { return component.IsAvailable })
	status.Crawl, err = a.Crawler.GetStatus(ctx)
	return status, err
}
