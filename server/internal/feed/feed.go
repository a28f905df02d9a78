// Package feed turns RSS, Atom and JSON feeds into cards, and ranks them by each user's interests.
package feed

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/fetch"
	"querent/internal/imagestore"
	"querent/internal/ingest"
	"querent/internal/search"
)

// Crawler fetches pages in the background, and records which URLs the operator has removed.
type Crawler interface {
	Enqueue(ctx context.Context, urls []string) error
	FilterExcludedURLs(ctx context.Context, urls []string) ([]string, error)
}

// Service manages feeds, cards and interests.
type Service struct {
	Pool      *pgxpool.Pool
	Fetcher   *fetch.Fetcher
	Images    *imagestore.Store
	Pages     *ingest.Service
	WebSearch *search.Service
	// Crawler replaces the indexed summary of a new card with the whole page.
	Crawler Crawler
	Now     func() time.Time
}
