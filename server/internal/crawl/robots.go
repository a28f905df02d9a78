package crawl

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"querent/internal/cache"
	"querent/internal/fetch"
	"querent/internal/ingest"
	"querent/internal/robots"
	"querent/internal/weburl"
)

const (
	// RFC 9309 sets the longest lifetime and the least size that a crawler parses.
	robotsLifetime = 24 * time.Hour
	maxRobotsBytes = 500 << 10

	maxCachedImageHosts    = 1000
	imageHostRulesLifetime = time.Hour
)

type getFunc func(ctx context.Context, request fetch.Request) (*fetch.Response, error)

// downloadRobotsFile returns no content for a 4xx status, which allows everything. Its error, for
// a 5xx status or a network failure, disallows everything.
func downloadRobotsFile(ctx context.Context, get getFunc, origin string) ([]byte, error) {
	response, err := get(ctx, fetch.Request{URL: origin + "/robots.txt"})
	switch {
	case err != nil:
		return nil, fmt.Errorf("robots.txt is unreachable: %w", err)
	case response.StatusCode >= http.StatusInternalServerError:
		return nil, fmt.Errorf("robots.txt is unreachable: status %d", response.StatusCode)
	}
	return response.Body[:min(len(response.Body), maxRobotsBytes)], nil
}

// saveRobotsFile applies content to host and adds the sitemaps that it names to the frontier.
func (c *Crawler) saveRobotsFile(ctx context.Context, host *host, content []byte) error {
	host.rules = robots.Parse(string(content), fetch.ProductToken)
	host.nextRequestAt = selectLaterTime(host.nextRequestAt, time.Now().Add(host.getDelay()))
	if len(host.prefixes) > 0 {
		if err := insertDiscoveries(ctx, c.pool, listSitemaps(host)); err != nil {
			return err
		}
	}
	_, err := c.pool.Exec(ctx, `UPDATE crawl_hosts SET robots_txt = coalesce($2, ''::bytea), robots_expires_at = now() + $3 WHERE id = $1`,
		host.id, content, robotsLifetime)
	if err != nil {
		return fmt.Errorf("save robots.txt of %s: %w", host.origin, err)
	}
	return nil
}

func selectLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

// listSitemaps returns the sitemaps on host that its robots.txt names, or else /sitemap.xml.
func listSitemaps(host *host) []discovery {
	root, err := weburl.Parse(host.origin)
	if err != nil {
		return nil
	}
	var sitemaps []discovery
	for _, reference := range host.rules.Sitemaps {
		if address, err := weburl.Resolve(root, reference); err == nil && weburl.GetOrigin(address) == host.origin {
			sitemaps = append(sitemaps, discovery{url: address, source: sourceSitemap, depth: 1})
		}
	}
	if len(sitemaps) == 0 {
		return []discovery{{url: root.JoinPath("sitemap.xml"), source: sourceSitemap, depth: 1}}
	}
	return sitemaps
}

func newImageHostRulesCache() *cache.Cache[string, robots.Rules] {
	return cache.New[string](cache.Options[robots.Rules]{
		Capacity: maxCachedImageHosts,
		Lifetime: imageHostRulesLifetime,
	})
}

// newImageLoader downloads the images of the pages of host. An image on another host, such as a
// CDN, is subject to that host's robots.txt, and is paced by the pages that show it.
func (c *Crawler) newImageLoader(host *host) ingest.ImageLoader {
	loadRules := func(ctx context.Context, origin string) (robots.Rules, error) {
		content, err := downloadRobotsFile(ctx, c.fetcher.Get, origin)
		if err != nil {
			return robots.DisallowAll, ctx.Err()
		}
		return robots.Parse(string(content), fetch.ProductToken), nil
	}
	return func(ctx context.Context, address *url.URL) ([]byte, error) {
		get, rules := host.get, host.rules
		if origin := weburl.GetOrigin(address); origin != host.origin {
			var err error
			if rules, err = c.imageHostRules.GetOrLoad(ctx, origin, loadRules); err != nil {
				return nil, err
			}
			get = c.fetcher.Get
		}
		if !rules.IsAllowed(address.RequestURI()) {
			return nil, errors.New("robots.txt disallows the image")
		}
		response, err := get(ctx, fetch.Request{URL: address.String(), Accept: "image/jpeg,image/png,image/webp,image/*;q=0.5"})
		if err != nil {
			return nil, err
		}
		return response.Body, nil
	}
}
