package feed

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"querent/internal/fetch"
	"querent/internal/syndication"
)

const (
	refreshInterval    = 30 * time.Minute
	maxBackoff         = 24 * time.Hour
	refreshConcurrency = 4
	acceptedTypes      = "application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.5"
)

// feedRecord is a row of the feeds table.
type feedRecord struct {
	ID, InterestID     int32
	URL                string
	IconID             string
	ETag, LastModified string
	FailureCount       int
}

// download is a response for a feed. document is nil when the feed has not changed.
type download struct {
	document           *syndication.Document
	etag, lastModified string
}

// statusError is a response without a feed. retryAfter is the delay that the server asks for.
type statusError struct {
	statusCode int
	retryAfter time.Duration
}

func (e *statusError) Error() string {
	return fmt.Sprintf("status %d %s", e.statusCode, http.StatusText(e.statusCode))
}

// RefreshDueSources refreshes every feed that is due. A feed that fails is recorded and delayed,
// and does not stop the others. Concurrent calls share the feeds.
func (s *Service) RefreshDueSources(ctx context.Context) error {
	var group errgroup.Group
	for range refreshConcurrency {
		group.Go(func() error {
			for {
				feed, err := s.claimDueFeed(ctx)
				if errors.Is(err, pgx.ErrNoRows) {
					return nil
				}
				if err == nil {
					err = s.refreshFeed(ctx, feed)
				}
				if err != nil {
					return err
				}
			}
		})
	}
	return group.Wait()
}

// claimDueFeed schedules the feed's next refresh first, so that no other worker takes it.
func (s *Service) claimDueFeed(ctx context.Context) (feedRecord, error) {
	rows, _ := s.Pool.Query(ctx, `
		UPDATE feeds SET next_refresh_at = $2
		WHERE id = (SELECT id FROM feeds WHERE next_refresh_at <= $1 ORDER BY next_refresh_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, interest_id, url, coalesce(icon_id, ''), etag, last_modified, failure_count`, s.Now(), s.Now().Add(refreshInterval))
	return pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[feedRecord])
}

func (s *Service) refreshFeed(ctx context.Context, feed feedRecord) error {
	download, err := s.downloadFeed(ctx, feed)
	if err == nil {
		_, err = s.importDownload(ctx, feed, download)
	}
	if err == nil || ctx.Err() != nil {
		return err
	}
	slog.WarnContext(ctx, "feed refresh failed", "url", feed.URL, "error", err)
	_, err = s.Pool.Exec(ctx, "UPDATE feeds SET failure_count = failure_count + 1, last_error = $2, next_refresh_at = $3 WHERE id = $1",
		feed.ID, strings.ToValidUTF8(err.Error(), "?"), s.Now().Add(computeBackoff(feed.FailureCount+1, err)))
	return err
}

// computeBackoff doubles the interval with each consecutive failure.
func computeBackoff(failureCount int, cause error) time.Duration {
	const maxDoublings = 10
	backoff := refreshInterval << min(failureCount, maxDoublings)
	if status, ok := errors.AsType[*statusError](cause); ok {
		backoff = max(backoff, status.retryAfter)
	}
	return min(backoff, maxBackoff)
}

func (s *Service) downloadFeed(ctx context.Context, feed feedRecord) (download, error) {
	response, err := s.Fetcher.Get(ctx, fetch.Request{URL: feed.URL, Accept: acceptedTypes, ETag: feed.ETag, LastModified: feed.LastModified})
	if err != nil {
		return download{}, err
	}
	if response.StatusCode == http.StatusNotModified {
		return download{etag: feed.ETag, lastModified: feed.LastModified}, nil
	}
	if !response.IsSuccess() {
		return download{}, &statusError{statusCode: response.StatusCode, retryAfter: response.ParseRetryAfter(s.Now())}
	}
	document, err := syndication.Parse(response.Body, response.Header.Get("Content-Type"), response.URL, s.Now())
	return download{document: document, etag: response.Header.Get("ETag"), lastModified: response.Header.Get("Last-Modified")}, err
}

// importDownload stores the validators last, so that an interrupted import is repeated in full.
func (s *Service) importDownload(ctx context.Context, feed feedRecord, download download) (cardCount int, err error) {
	if download.document != nil {
		if cardCount, err = s.importDocument(ctx, feed, download.document); err != nil {
			return 0, err
		}
	}
	_, err = s.Pool.Exec(ctx, "UPDATE feeds SET etag = $2, last_modified = $3, failure_count = 0, last_error = '' WHERE id = $1",
		feed.ID, strings.ToValidUTF8(download.etag, ""), strings.ToValidUTF8(download.lastModified, ""))
	return cardCount, err
}
