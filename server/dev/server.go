package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"golang.org/x/sync/errgroup"

	"querent/dev/fixtures"
	"querent/internal/app"
)

const sitesReadHeaderTimeout = 10 * time.Second

type options struct {
	environment    map[string]string
	sitesDirectory string
	// stateDirectory holds the generated certificate and secrets.
	stateDirectory string
}

// runServer serves until ctx is done. The API port opens only after the fixtures are loaded, so an
// open port means that the server is ready.
func runServer(ctx context.Context, options options) error {
	// The pages' dates change once an hour, so the crawl of most restarts only gets 304 responses.
	catalog, err := fixtures.Load(os.DirFS(options.sitesDirectory), time.Now().Truncate(time.Hour))
	if err != nil {
		return fmt.Errorf("load fixture sites from %s: %w", options.sitesDirectory, err)
	}
	settings, err := prepareSettings(options.environment, options.stateDirectory)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	stopSites, err := startSites(ctx, settings.sitesAddress, catalog)
	if err != nil {
		return err
	}
	defer stopSites()

	application, err := app.New(ctx, settings.Config, app.Overrides{
		Mailer:             fakeMailer{directory: filepath.Join(options.stateDirectory, "mail"), output: os.Stdout},
		IsExtraRedirectURI: isDevRedirectURI,
		WrapDial:           routeFixtureHosts(settings.sitesAddress),
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := loadFixtures(ctx, application, catalog); err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx) })
	group.Go(func() error { return application.RunWorker(ctx) })
	return group.Wait()
}

// startSites returns once address accepts connections.
func startSites(ctx context.Context, address string, catalog *fixtures.Catalog) (stop func(), err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("serve the fixture sites (set DEV_SITES_PORT to a free port): %w", err)
	}
	server := &http.Server{Handler: catalog, ReadHeaderTimeout: sitesReadHeaderTimeout}
	go func() { slog.Debug("fixture sites stopped", "cause", server.Serve(listener)) }()
	slog.InfoContext(ctx, "serving fixture sites", "address", address)
	return func() { server.Close() }, nil
}
