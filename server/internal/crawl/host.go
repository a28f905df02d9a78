package crawl

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"time"

	"querent/internal/fetch"
	"querent/internal/robots"
)

const maxCrawlDelay = time.Minute

// errPaused means that a request was not sent because the host asked for a pause.
var errPaused = errors.New("the host asked for a pause")

// host is a locked row of crawl_hosts, and the only way by which its batch sends it requests.
type host struct {
	id       int32
	origin   string
	prefixes []string
	maxPages int
	delay    time.Duration
	rules    robots.Rules
	// hasExpiredRules means that robots.txt must be downloaded before any page.
	hasExpiredRules bool

	fetcher *fetch.Fetcher
	// mutex is held during a request, so that the host gets one at a time.
	mutex         sync.Mutex
	nextRequestAt time.Time
	isPaused      bool
}

func (c *Crawler) loadHost(ctx context.Context, id int32) (*host, error) {
	loaded := &host{id: id, fetcher: c.fetcher}
	var robotsFile []byte
	var wait time.Duration
	err := c.pool.QueryRow(ctx, `
		SELECT origin, prefixes, max_pages, delay, robots_txt, robots_expires_at <= now(), next_request_at - now()
		FROM crawl_hosts WHERE id = $1`, id).
		Scan(&loaded.origin, &loaded.prefixes, &loaded.maxPages, &loaded.delay, &robotsFile, &loaded.hasExpiredRules, &wait)
	if err != nil {
		return nil, fmt.Errorf("load host %d: %w", id, err)
	}
	loaded.rules = robots.Parse(string(robotsFile), fetch.ProductToken)
	loaded.nextRequestAt = time.Now().Add(wait)
	// Another process can have received a Retry-After between the scheduler's query and its lock.
	loaded.isPaused = wait > loaded.getDelay()
	return loaded, nil
}

func (h *host) isInScope(address *url.URL) bool {
	rawURL := address.String()
	return slices.ContainsFunc(h.prefixes, func(prefix string) bool { return strings.HasPrefix(rawURL, prefix) })
}

func (h *host) getDelay() time.Duration {
	return max(h.delay, min(h.rules.CrawlDelay, maxCrawlDelay))
}

// get sends request when the host's delay has passed.
func (h *host) get(ctx context.Context, request fetch.Request) (*fetch.Response, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isPaused {
		return nil, errPaused
	}
	select {
	case <-time.After(time.Until(h.nextRequestAt)):
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	response, err := h.fetcher.Get(ctx, request)
	wait := h.getDelay()
	if err == nil && (response.StatusCode == http.StatusTooManyRequests || response.StatusCode == http.StatusServiceUnavailable) {
		h.isPaused = true
		wait = max(computeRetryDelay(wait, 1), response.ParseRetryAfter(time.Now()))
	}
	h.nextRequestAt = time.Now().Add(wait)
	return response, err
}
