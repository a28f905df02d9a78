package crawl

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const maxListedFailures = 20

// Status summarizes the frontier.
type Status struct {
	HostCount, IndexedCount, DueCount, FailedCount int
	// Failures groups the failed URLs by host, most failures first.
	Failures []HostFailure
}

// HostFailure counts the failed URLs of a host and shows the latest.
type HostFailure struct {
	Origin     string
	Count      int
	URL, Cause string
}

// GetStatus returns the Status of all hosts.
func (c *Crawler) GetStatus(ctx context.Context) (Status, error) {
	var status Status
	err := c.pool.QueryRow(ctx, `
		SELECT count(DISTINCT host_id), count(*) FILTER (WHERE state = 'indexed'), count(*) FILTER (WHERE due_at <= now()),
			count(*) FILTER (WHERE failure <> '')
		FROM crawl_urls`).Scan(&status.HostCount, &status.IndexedCount, &status.DueCount, &status.FailedCount)
	if err != nil {
		return Status{}, fmt.Errorf("count crawl URLs: %w", err)
	}
	rows, _ := c.pool.Query(ctx, `
		SELECT * FROM (
			SELECT DISTINCT ON (origin) origin, count(*) OVER (PARTITION BY origin) AS failure_count, url, failure
			FROM crawl_urls JOIN crawl_hosts ON id = host_id WHERE failure <> '' ORDER BY origin, visited_at DESC) latest
		ORDER BY failure_count DESC, origin LIMIT $1`, maxListedFailures)
	if status.Failures, err = pgx.CollectRows(rows, pgx.RowToStructByPos[HostFailure]); err != nil {
		return Status{}, fmt.Errorf("list crawl failures: %w", err)
	}
	return status, nil
}
