package crawl

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	day = 24 * time.Hour

	initialRevisitInterval = 7 * day
	minRevisitInterval     = day
	maxRevisitInterval     = 60 * day

	// maxQuickAttempts is how often a URL is tried before its failure is reported and left for days.
	maxQuickAttempts = 3
	minRetryDelay    = 100 * time.Millisecond
	maxRetryDelay    = time.Minute
	maxFailureBytes  = 300
)

func (v *visit) willRetry() bool {
	return v.err != nil && !isPermanent(v.err) && v.FailureCount+1 < maxQuickAttempts
}

// computeRetryDelay is twice the host's delay after the first failure, and doubles with each further one.
func computeRetryDelay(hostDelay time.Duration, failureCount int) time.Duration {
	return min(max(hostDelay, minRetryDelay)<<failureCount, maxRetryDelay)
}

// computeRevisitInterval halves the interval of a page that has changed and doubles it otherwise.
// Seeds and sitemaps announce new pages, so they are visited daily.
func (v *visit) computeRevisitInterval() time.Duration {
	switch {
	case v.Source == sourceSeed || (v.Source == sourceSitemap && v.State != stateGone):
		return minRevisitInterval
	case v.previous.State == stateNew:
		return initialRevisitInterval
	case v.ContentHash != v.previous.ContentHash:
		return max(v.RevisitInterval/2, minRevisitInterval)
	default:
		return min(v.RevisitInterval*2, maxRevisitInterval)
	}
}

// saveVisits writes the outcomes of visits and the URLs that they found in one transaction.
func (c *Crawler) saveVisits(ctx context.Context, host *host, visits []*visit) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE crawl_hosts SET next_request_at = now() + $2 WHERE id = $1`, host.id, time.Until(host.nextRequestAt))
	var discoveries []discovery
	var replacedURLs []string
	for _, visit := range visits {
		discoveries = append(discoveries, visit.discoveries...)
		if visit.err != nil {
			queueFailure(batch, visit, host.getDelay())
		} else {
			queueSuccess(batch, visit)
		}
		hasChanged := visit.State != visit.previous.State || visit.ContentHash != visit.previous.ContentHash
		isFirstIndexing := visit.previous.State == stateNew && visit.State == stateIndexed
		if (hasChanged && !isFirstIndexing) || (visit.err != nil && visit.State == stateNew) {
			replacedURLs = append(replacedURLs, visit.URL)
		}
	}
	// A duplicate is read again when its original turns out to be missing or different.
	batch.Queue(`UPDATE crawl_urls SET due_at = now(), etag = '', last_modified = '' WHERE state = 'duplicate' AND target_url = ANY($1)`, replacedURLs)
	err := pgx.BeginFunc(ctx, c.pool, func(tx pgx.Tx) error {
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		return insertDiscoveries(ctx, tx, discoveries)
	})
	if err != nil {
		return fmt.Errorf("save %d visits to %s: %w", len(visits), host.origin, err)
	}
	return nil
}

func queueSuccess(batch *pgx.Batch, visit *visit) {
	batch.Queue(`
		UPDATE crawl_urls SET state = $2, etag = $3, last_modified = $4, content_hash = $5, target_url = $6,
			revisit_interval = $7, due_at = now() + $7, visited_at = now(), failure_count = 0, failure = ''
		WHERE url = $1`,
		visit.URL, visit.State, visit.ETag, visit.LastModified, visit.ContentHash, visit.TargetURL, visit.computeRevisitInterval())
}

func queueFailure(batch *pgx.Batch, visit *visit, hostDelay time.Duration) {
	failureCount := visit.FailureCount + 1
	wait := min(time.Duration(failureCount)*day, maxRevisitInterval)
	if visit.willRetry() {
		wait = computeRetryDelay(hostDelay, failureCount)
	}
	message := visit.err.Error()
	batch.Queue(`UPDATE crawl_urls SET failure_count = $2, failure = $3, due_at = now() + $4, visited_at = now() WHERE url = $1`,
		visit.URL, failureCount, strings.ToValidUTF8(message[:min(len(message), maxFailureBytes)], ""), wait)
}
