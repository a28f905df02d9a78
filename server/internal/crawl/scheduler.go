package crawl

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"querent/internal/ingest"
)

const (
	maxParallelHosts = 24
	// pollInterval is how often an idle scheduler looks for hosts that became ready or were unlocked.
	pollInterval = 200 * time.Millisecond

	isHostBlocked = `EXISTS (SELECT FROM blocked_hosts WHERE '.' || crawl_hosts.name LIKE '%.' || blocked_hosts.host)`
)

// schedule selects the work of runHosts.
type schedule struct {
	// hostIDs is nil for all hosts.
	hostIDs []int32
	// maxWait is how far in the future work may be due and still be waited for.
	maxWait time.Duration
	// No batch starts after deadline, unless it is zero.
	deadline time.Time
}

type batchResult struct {
	hostID int32
	err    error
}

// scheduler runs one batch at a time for each host that it has locked. The locks are advisory locks
// of its own connection, so PostgreSQL releases them the moment the process dies.
type scheduler struct {
	crawler    *Crawler
	connection *pgx.Conn
	running    map[int32]bool
	results    chan batchResult
}

// runHosts returns when no host of work has a URL that is due soon.
func (c *Crawler) runHosts(ctx context.Context, work schedule, reporter ingest.Reporter) error {
	connection, err := pgx.ConnectConfig(ctx, c.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open the connection for host locks: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	ctx, cancel := context.WithCancel(ctx)
	s := &scheduler{crawler: c, connection: connection, running: map[int32]bool{}, results: make(chan batchResult)}
	defer func() {
		cancel()
		for range s.running {
			<-s.results
		}
	}()
	for {
		hasWork := false
		if work.deadline.IsZero() || time.Now().Before(work.deadline) {
			if hasWork, err = s.startBatches(ctx, work, reporter); err != nil {
				return err
			}
		}
		if !hasWork && len(s.running) == 0 {
			return nil
		}
		if err := s.waitForBatch(ctx); err != nil {
			return err
		}
	}
}

// startBatches starts the hosts that are ready and unlocked, and reports whether any host has work.
func (s *scheduler) startBatches(ctx context.Context, work schedule, reporter ingest.Reporter) (hasWork bool, err error) {
	type pendingHost struct {
		ID      int32
		IsReady bool
	}
	rows, _ := s.connection.Query(ctx, `
		SELECT id, greatest(next_request_at, due_at) <= now()
		FROM crawl_hosts, LATERAL (SELECT due_at FROM crawl_urls WHERE host_id = id ORDER BY due_at LIMIT 1) earliest
		WHERE ($1::integer[] IS NULL OR id = ANY($1)) AND greatest(next_request_at, due_at) <= now() + $2 AND NOT `+isHostBlocked+`
		ORDER BY greatest(next_request_at, due_at)`, work.hostIDs, work.maxWait)
	hosts, err := pgx.CollectRows(rows, pgx.RowToStructByPos[pendingHost])
	if err != nil {
		return false, fmt.Errorf("list hosts with due URLs: %w", err)
	}
	for _, host := range hosts {
		if !host.IsReady || s.running[host.ID] || len(s.running) >= maxParallelHosts {
			continue
		}
		var isLocked bool
		if err := s.connection.QueryRow(ctx, `SELECT pg_try_advisory_lock('crawl_hosts'::regclass::integer, $1)`, host.ID).Scan(&isLocked); err != nil {
			return false, fmt.Errorf("lock host %d: %w", host.ID, err)
		}
		if isLocked {
			s.running[host.ID] = true
			go func() { s.results <- batchResult{host.ID, s.crawler.crawlBatch(ctx, host.ID, reporter)} }()
		}
	}
	return len(hosts) > 0, nil
}

// waitForBatch returns when a batch has ended, or after pollInterval.
func (s *scheduler) waitForBatch(ctx context.Context) error {
	select {
	case result := <-s.results:
		delete(s.running, result.hostID)
		if result.err != nil {
			return result.err
		}
		_, err := s.connection.Exec(ctx, `SELECT pg_advisory_unlock('crawl_hosts'::regclass::integer, $1)`, result.hostID)
		return err
	case <-time.After(pollInterval):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
