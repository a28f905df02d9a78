// Package crawl downloads sites politely and keeps their pages current. The frontier is in
// PostgreSQL, so any number of processes share it and a killed crawl resumes.
package crawl

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/cache"
	"querent/internal/fetch"
	"querent/internal/ingest"
	"querent/internal/robots"
	"querent/internal/weburl"
)

// The defaults of Options.
const (
	DefaultMaxPages = 100_000
	DefaultDelay    = time.Second
)

const (
	// maxForegroundWait is how long Crawl waits for a host. A longer Retry-After is left to the worker.
	maxForegroundWait = 2 * time.Minute
	// RevisitInterval is how often the worker calls Revisit.
	RevisitInterval = time.Minute
	revisitDuration = RevisitInterval - maxBatchDuration
	maxRedirectHops = 10
)

// Options apply to each host of a crawl, also when the worker revisits it.
type Options struct {
	MaxPages int
	// Delay is the least time between two requests. A longer Crawl-delay in robots.txt overrides it.
	Delay time.Duration
}

// Crawler is safe for concurrent use.
type Crawler struct {
	pool    *pgxpool.Pool
	fetcher *fetch.Fetcher
	pages   *ingest.Service

	imageHostRules *cache.Cache[string, robots.Rules]
}

// New returns a Crawler.
func New(pool *pgxpool.Pool, fetcher *fetch.Fetcher, pages *ingest.Service) *Crawler {
	return &Crawler{pool: pool, fetcher: fetcher, pages: pages, imageHostRules: newImageHostRulesCache()}
}

// Crawl indexes the pages in the directory of each seed URL, and returns when none is left. After
// an interrupted Crawl it resumes; after a complete one it checks every page for changes.
func (c *Crawler) Crawl(ctx context.Context, seedURLs []string, options Options, reporter ingest.Reporter) error {
	seeds, err := parseSeeds(seedURLs, options)
	if err != nil {
		return err
	}
	var startedAt time.Time
	if err := c.pool.QueryRow(ctx, `SELECT now()`).Scan(&startedAt); err != nil {
		return fmt.Errorf("start crawl: %w", err)
	}
	var hostIDs []int32
	// A seed that redirects, as from http to https, makes its target a seed of the next round.
	for len(seeds) > 0 {
		for _, seed := range seeds {
			hostID, err := c.startSeed(ctx, seed.url, options, startedAt)
			if err != nil {
				return err
			}
			hostIDs = append(hostIDs, hostID)
		}
		if err := c.runHosts(ctx, schedule{hostIDs: hostIDs, maxWait: maxForegroundWait}, reporter); err != nil {
			return err
		}
		if seeds, err = c.followSeedRedirects(ctx, seeds, reporter); err != nil {
			return err
		}
	}
	return c.finishHosts(ctx, hostIDs, reporter)
}

// Revisit works through the due URLs of all hosts for less than RevisitInterval.
func (c *Crawler) Revisit(ctx context.Context) error {
	return c.runHosts(ctx, schedule{maxWait: DefaultDelay, deadline: time.Now().Add(revisitDuration)}, silentReporter{})
}

// Enqueue has the worker index single pages, such as the items of a feed, without following their
// links. It ignores invalid and known URLs.
func (c *Crawler) Enqueue(ctx context.Context, pageURLs []string) error {
	var discoveries []discovery
	for _, pageURL := range pageURLs {
		if address, err := weburl.Parse(pageURL); err == nil {
			discoveries = append(discoveries, discovery{url: address, source: sourceFeed})
		}
	}
	return insertDiscoveries(ctx, c.pool, discoveries)
}

// silentReporter serves the worker, whose failures `querent status` reads from the frontier.
type silentReporter struct{}

func (silentReporter) ReportImported(int)           {}
func (silentReporter) ReportRejected(string, error) {}
