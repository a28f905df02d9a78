package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"querent/dev/fixtures"
	"querent/internal/app"
)

// loadStep puts one kind of fixture into the database. It runs at every start, so it is idempotent.
type loadStep struct {
	name string
	run  func(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error
}

// loadSteps run in order, while the fixture sites are being served. Each has its own load_*.go file.
var loadSteps = []loadStep{
	{"pages", loadPages},
	{"businesses", verifyBusinesses},
	{"songs", loadSongs},
	{"feeds", loadFeeds},
	{"speech model", loadSpeechModel},
}

func loadFixtures(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error {
	for _, step := range loadSteps {
		startedAt := time.Now()
		if err := step.run(ctx, application, catalog); err != nil {
			return fmt.Errorf("load fixture %s: %w", step.name, err)
		}
		slog.InfoContext(ctx, "loaded fixtures", "step", step.name, "duration", time.Since(startedAt).Round(time.Millisecond))
	}
	return nil
}

// rejectionLogger only warns, so that the server still starts after a fixture host was blocked.
type rejectionLogger struct{}

func (rejectionLogger) ReportImported(int) {}

func (rejectionLogger) ReportRejected(location string, cause error) {
	slog.Warn("fixture not loaded", "location", location, "error", cause)
}
