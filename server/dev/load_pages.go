package main

import (
	"context"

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
	return application.Crawler.Crawl(ctx, seedURLs, crawl.Options{MaxPages: crawl.DefaultMaxPages}, rejectionLogger{})
}
