package crawl

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"querent/internal/database"
	"querent/internal/index"
	"querent/internal/weburl"
)

// source says how a URL entered the frontier.
type source string

const (
	sourceSeed source = "seed"
	// sourceLink is a page that another page or a sitemap names.
	sourceLink source = "link"
	// sourceSitemap is a sitemap file.
	sourceSitemap source = "sitemap"
	sourceFeed    source = "feed"
)

// state is the outcome of the latest successful visit of a URL.
type state string

const (
	stateNew        state = "new"
	stateIndexed    state = "indexed"
	stateDuplicate  state = "duplicate"
	stateRedirect   state = "redirect"
	stateGone       state = "gone"
	stateDisallowed state = "disallowed"
	// stateSkipped is a sitemap, a file that is not HTML, or a page that is empty or marked noindex.
	stateSkipped state = "skipped"
)

// visitsPerPage bounds the visits to a host by its page limit, so that an endless series of pages
// that are not indexed, such as a calendar, ends too.
const visitsPerPage = 20

// entry is a row of crawl_urls.
type entry struct {
	URL                string
	Source             source
	Depth              int
	State              state
	RevisitInterval    time.Duration
	ETag, LastModified string
	ContentHash        int64
	TargetURL          string
	FailureCount       int
}

// discovery is a URL to add to the frontier.
type discovery struct {
	url    *url.URL
	source source
	depth  int
	// modifiedAt is the lastmod of a sitemap, or zero.
	modifiedAt time.Time
}

// listDueEntries returns the next URLs of host, oldest first, and no more new ones than its page
// limit allows. New URLs beyond the limit wait for a crawl with a higher one.
func (c *Crawler) listDueEntries(ctx context.Context, host *host) ([]entry, error) {
	var indexedCount, visitedCount int
	err := c.pool.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE state = 'indexed'), count(visited_at) FROM crawl_urls WHERE host_id = $1 AND source <> 'feed'`,
		host.id).Scan(&indexedCount, &visitedCount)
	if err != nil {
		return nil, fmt.Errorf("count the pages of %s: %w", host.origin, err)
	}
	remainingCount := min(host.maxPages-indexedCount, visitsPerPage*host.maxPages-visitedCount)
	batch := &pgx.Batch{}
	if remainingCount <= 0 {
		batch.Queue(`UPDATE crawl_urls SET due_at = 'infinity' WHERE host_id = $1 AND state = 'new' AND source <> 'feed' AND due_at <= now()`, host.id)
	}
	var entries []entry
	batch.Queue(`
		SELECT url, source, depth, state, revisit_interval, etag, last_modified, content_hash, target_url, failure_count
		FROM crawl_urls WHERE host_id = $1 AND due_at <= now() ORDER BY due_at, depth LIMIT $2`, host.id, maxBatchURLs).
		Query(func(rows pgx.Rows) (err error) {
			entries, err = pgx.CollectRows(rows, pgx.RowToStructByPos[entry])
			return err
		})
	if err := c.pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("list the due URLs of %s: %w", host.origin, err)
	}
	return slices.DeleteFunc(entries, func(entry entry) bool {
		if entry.State != stateNew || entry.Source == sourceFeed {
			return false
		}
		remainingCount--
		return remainingCount < 0
	}), nil
}

// insertDiscoveries adds the URLs that are neither known nor excluded, and makes a known URL due
// when its sitemap says that it has changed since its last visit.
func insertDiscoveries(ctx context.Context, querier database.Querier, discoveries []discovery) error {
	if len(discoveries) == 0 {
		return nil
	}
	var urls, origins, names []string
	var sources []source
	var depths []int
	var modificationTimes []time.Time
	isListed := map[string]bool{}
	for _, discovery := range discoveries {
		if rawURL := discovery.url.String(); !isListed[rawURL] {
			isListed[rawURL] = true
			urls, origins, names = append(urls, rawURL), append(origins, weburl.GetOrigin(discovery.url)), append(names, index.GetHost(rawURL))
			sources, depths = append(sources, discovery.source), append(depths, discovery.depth)
			modificationTimes = append(modificationTimes, discovery.modifiedAt)
		}
	}
	_, err := querier.Exec(ctx, `
		INSERT INTO crawl_hosts (origin, name, delay)
		SELECT DISTINCT origin, name, $3::interval FROM unnest($1::text[], $2::text[]) AS new (origin, name)
		WHERE origin NOT IN (SELECT origin FROM crawl_hosts) ORDER BY origin ON CONFLICT DO NOTHING`, origins, names, DefaultDelay)
	if err != nil {
		return fmt.Errorf("add the hosts of %d URLs: %w", len(urls), err)
	}
	_, err = querier.Exec(ctx, `
		WITH new AS (
			SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::integer[], $5::timestamptz[])
			AS new (url, origin, source, depth, modified_at)),
		modified AS (
			UPDATE crawl_urls SET due_at = now() FROM new
			WHERE crawl_urls.url = new.url AND modified_at BETWEEN visited_at AND now() AND due_at > now())
		INSERT INTO crawl_urls (url, host_id, source, depth) SELECT url, crawl_hosts.id, source, depth
		FROM new JOIN crawl_hosts USING (origin) WHERE NOT `+isURLExcluded+` ORDER BY url ON CONFLICT DO NOTHING`,
		urls, origins, sources, depths, modificationTimes)
	if err != nil {
		return fmt.Errorf("add %d URLs to the frontier: %w", len(urls), err)
	}
	return nil
}
