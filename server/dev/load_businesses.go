package main

import (
	"context"

	"querent/dev/fixtures"
	"querent/internal/app"
)

// verifyBusinesses does what `querent business verify` does. The pages must be indexed first.
func verifyBusinesses(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error {
	for _, pageURL := range catalog.ListVerifiedBusinessURLs() {
		if err := application.Index.VerifyBusiness(ctx, pageURL); err != nil {
			return err
		}
	}
	return nil
}
