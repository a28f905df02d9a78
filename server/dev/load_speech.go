package main

import (
	"context"

	"querent/dev/fixtures"
	"querent/internal/app"
)

func loadSpeechModel(ctx context.Context, application *app.App, _ *fixtures.Catalog) error {
	return application.Speech.UpdateModel(ctx)
}
