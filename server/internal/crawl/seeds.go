package crawl

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/url"
	"path"
	"time"

	"github.com/jackc/pgx/v5"

	"querent/internal/index"
	"querent/internal/ingest"
	"querent/internal/weburl"
)

// seed is a URL that the operator gave, or the target of its redirects.
type seed struct {
	url      *url.URL
	hopCount int
}

func parseSeeds(seedURLs []string, options Options) ([]seed, error) {
	switch {
	case len(seedURLs) == 0:
		return nil, errors.New("there is no URL to crawl")
	case options.MaxPages < 1 || options.MaxPages > math.MaxInt32:
		return nil, fmt.Errorf("--max-pages must be from 1 to %d, got %d", math.MaxInt32, options.MaxPages)
	case options.Delay < 0:
		return nil, fmt.Errorf("--delay must not be negative, got %v", options.Delay)
	}
	seeds := make([]seed, len(seedURLs))
	for position, seedURL := range seedURLs {
		var err error
		if seeds[position].url, err = weburl.Parse(seedURL); err != nil {
			return nil, err
		}
	}
	return seeds, nil
}

// startSeed adds the directory of address to the scope of its host and makes its URLs due.
func (c *Crawler) startSeed(ctx context.Context, address *url.URL, options Options, startedAt time.Time) (hostID int32, err error) {
	directory, _ := path.Split(address.EscapedPath())
	arguments := pgx.NamedArgs{
		"url": address.String(), "origin": weburl.GetOrigin(address), "name": index.GetHost(address.String()),
		"prefix": weburl.GetOrigin(address) + directory, "max_pages": options.MaxPages, "delay": options.Delay, "started_at": startedAt,
	}
	batch := &pgx.Batch{}
	batch.Queue(`INSERT INTO crawl_hosts (origin, name, delay) VALUES (@origin, @name, @delay)
		ON CONFLICT (origin) DO UPDATE SET delay = @delay RETURNING id`, arguments).
		QueryRow(func(row pgx.Row) error { return row.Scan(&hostID) })
	// Naming a removed page as a seed is the way to get it back.
	batch.Queue(`DELETE FROM crawl_exclusions WHERE url = @url OR (is_prefix AND starts_with(@url, url))`, arguments)
	// When the scope grows, known pages are downloaded in full, because more of their links count.
	batch.Queue(`
		WITH widened AS (
			UPDATE crawl_hosts SET prefixes = prefixes || @prefix::text
			WHERE origin = @origin AND NOT @prefix ^@ ANY (prefixes) RETURNING id)
		UPDATE crawl_urls SET etag = '', last_modified = '', due_at = now()
		FROM widened WHERE host_id = widened.id AND (starts_with(url, @prefix) OR source = 'sitemap')`, arguments)
	batch.Queue(`UPDATE crawl_hosts SET max_pages = @max_pages, robots_expires_at = now(),
		unfinished_since = coalesce(unfinished_since, @started_at) WHERE origin = @origin`, arguments)
	// An unfinished crawl resumes without the URLs that it has visited successfully.
	batch.Queue(`
		UPDATE crawl_urls SET due_at = now(), failure_count = 0 FROM crawl_hosts
		WHERE host_id = id AND origin = @origin AND (starts_with(url, @prefix) OR source = 'sitemap') AND due_at > now()
		  AND (visited_at IS NULL OR visited_at < CASE failure_count WHEN 0 THEN unfinished_since ELSE @started_at END)`, arguments)
	batch.Queue(`
		INSERT INTO crawl_urls (url, host_id, source, depth) SELECT @url, id, 'seed', 0 FROM crawl_hosts WHERE origin = @origin
		ON CONFLICT (url) DO UPDATE SET source = 'seed', depth = 0`, arguments)
	if err := c.pool.SendBatch(ctx, batch).Close(); err != nil {
		return 0, fmt.Errorf("start seed %s: %w", address, err)
	}
	return hostID, nil
}

// followSeedRedirects returns the targets of the seeds that redirect, and reports the seeds that
// gave nothing to crawl.
func (c *Crawler) followSeedRedirects(ctx context.Context, seeds []seed, reporter ingest.Reporter) ([]seed, error) {
	var targets []seed
	for _, current := range seeds {
		var state state
		var targetURL string
		var isBlocked bool
		err := c.pool.QueryRow(ctx, `
			SELECT state, target_url, `+isHostBlocked+` FROM crawl_urls JOIN crawl_hosts ON id = host_id WHERE url = $1`,
			current.url.String()).Scan(&state, &targetURL, &isBlocked)
		if err != nil {
			return nil, fmt.Errorf("read the state of seed %s: %w", current.url, err)
		}
		var cause error
		switch {
		case isBlocked:
			cause = errors.New("the host is blocked; see `querent host unblock`")
		case state == stateGone:
			cause = errors.New("the page does not exist")
		case state == stateDisallowed:
			cause = errors.New("robots.txt disallows it")
		case state == stateRedirect && current.hopCount >= maxRedirectHops:
			cause = fmt.Errorf("more than %d redirects", maxRedirectHops)
		case state == stateRedirect:
			target := seed{hopCount: current.hopCount + 1}
			if target.url, cause = weburl.Parse(targetURL); cause == nil {
				targets = append(targets, target)
			}
		}
		if cause != nil {
			reporter.ReportRejected(current.url.String(), cause)
		}
	}
	return targets, nil
}

// finishHosts marks the crawl of each host as complete, or reports that the host asked for a pause.
func (c *Crawler) finishHosts(ctx context.Context, hostIDs []int32, reporter ingest.Reporter) error {
	rows, _ := c.pool.Query(ctx, `
		WITH paused AS (
			SELECT id, origin, next_request_at FROM crawl_hosts WHERE id = ANY($1) AND next_request_at > now() + $2
			AND EXISTS (SELECT FROM crawl_urls WHERE host_id = id AND due_at <= next_request_at)),
		finished AS (UPDATE crawl_hosts SET unfinished_since = NULL WHERE id = ANY($1) AND id NOT IN (SELECT id FROM paused))
		SELECT origin, next_request_at FROM paused`, hostIDs, maxForegroundWait/2)
	var origin string
	var resumesAt time.Time
	_, err := pgx.ForEachRow(rows, []any{&origin, &resumesAt}, func() error {
		reporter.ReportRejected(origin, fmt.Errorf("the host asks for a pause until %s; the worker or another crawl continues then", resumesAt.Format(time.RFC3339)))
		return nil
	})
	if err != nil {
		return fmt.Errorf("finish the crawl of %d hosts: %w", len(hostIDs), err)
	}
	return nil
}
