package main

import (
	"context"
	"fmt"

	"querent/dev/fixtures"
	"querent/internal/app"
	"querent/internal/feed"
)

// loadFeeds attaches each fixture feed to its interest.
func loadFeeds(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error {
	for _, fixture := range catalog.ListFeeds() {
		if _, err := application.Feeds.AddSource(ctx, feed.Source{URL: fixture.URL, InterestName: fixture.Interest}); err != nil {
			return fmt.Errorf("add %s: %w", fixture.URL, err)
		}
	}
	return nil
}
