package crawl

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"querent/internal/ingest"
)

// isURLExcluded is an SQL condition on the column url of the relation new.
const isURLExcluded = `EXISTS (SELECT FROM crawl_exclusions e WHERE e.url = new.url OR (e.is_prefix AND starts_with(new.url, e.url)))`

// RemovePages removes the selected pages from the indexes and the frontier, keeps links, sitemaps
// and feeds from adding them again, and returns their URLs.
func (c *Crawler) RemovePages(ctx context.Context, selector ingest.Selector) ([]string, error) {
	excludedURLs := []string{selector.URLPrefix}
	isPrefix := selector.URLPrefix != ""
	var err error
	if !isPrefix {
		if excludedURLs, err = c.pages.ListURLs(ctx, selector); err != nil {
			return nil, err
		}
	}
	// The exclusion comes first, so that a batch in progress either sees it or has its pages listed below.
	_, err = c.pool.Exec(ctx, `
		WITH excluded_urls AS (
			INSERT INTO crawl_exclusions SELECT unnest($1::text[]), $2
			ON CONFLICT (url) DO UPDATE SET is_prefix = crawl_exclusions.is_prefix OR $2)
		DELETE FROM crawl_urls WHERE url = ANY($1) OR ($2 AND url ^@ ANY($1))`, excludedURLs, isPrefix)
	if err != nil {
		return nil, fmt.Errorf("exclude %q from crawling: %w", excludedURLs, err)
	}
	if isPrefix {
		if excludedURLs, err = c.pages.ListURLs(ctx, selector); err != nil {
			return nil, err
		}
	}
	return excludedURLs, c.pages.DeletePages(ctx, excludedURLs)
}

// FilterExcludedURLs returns those of urls that the operator has removed.
func (c *Crawler) FilterExcludedURLs(ctx context.Context, urls []string) ([]string, error) {
	rows, _ := c.pool.Query(ctx, `SELECT url FROM unnest($1::text[]) AS new (url) WHERE `+isURLExcluded, urls)
	excludedURLs, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("check %d URLs for exclusions: %w", len(urls), err)
	}
	return excludedURLs, nil
}
