package main

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"querent/dev/fixtures"
	"querent/internal/app"
	"querent/internal/crawl"
)

// loadPages does what `querent crawl` does for the fixture sites, without a delay between requests.
func loadPages(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error {
	var seedURLs []string
	for _, site := range catalog.Sites {
		seedURLs = append(seedURLs, site.URL)
	}
	var rejections rejectionCollector
	err := application.Crawler.Crawl(ctx, seedURLs, crawl.Options{MaxPages: crawl.DefaultMaxPages}, &rejections)
	return errors.Join(err, rejections.err)
}

// rejectionCollector turns the items that a load step rejects into one error.
type rejectionCollector struct {
	mutex sync.Mutex
	err   error
}

func (c *rejectionCollector) ReportImported(int) {}

func (c *rejectionCollector) ReportRejected(location string, cause error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.err = errors.Join(c.err, fmt.Errorf("%s: %w", location, cause))
}
