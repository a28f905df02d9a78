package app

import (
	"context"

	"querent/internal/crawl"
	"querent/internal/ingest"
)

func (a *App) buildContentServices() {
	a.Pages = ingest.NewService(a.Pool, a.Index, a.Images, pageImageIndexer{a})
	a.Crawler = crawl.New(a.Pool, a.Fetcher, a.Pages)
}

// RemovePages removes the selected pages and their feed cards for good, and returns the page count.
func (a *App) RemovePages(ctx context.Context, selector ingest.Selector) (int, error) {
	urls, err := a.Crawler.RemovePages(ctx, selector)
	if err != nil {
		return 0, err
	}
	return len(urls), a.Feeds.RemoveCards(ctx, urls)
}
