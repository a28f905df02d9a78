package app

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 30 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve serves the API over TLS, and the metrics when configured, until ctx is done. It then
// waits for the requests in progress.
func (a *App) Serve(ctx context.Context) error {
	if err := a.Config.ValidateForServing(); err != nil {
		return err
	}
	certificates, err := newCertificateReloader(a.Config.TLSCertFile, a.Config.TLSKeyFile)
	if err != nil {
		return err
	}
	handler, err := a.NewHandler()
	if err != nil {
		return err
	}
	for _, component := range a.ListComponents() {
		if !component.IsAvailable {
			slog.InfoContext(ctx, "feature is off", "feature", component.Name, "requirement", component.Requirement)
		}
	}

	group, ctx := errgroup.WithContext(ctx)
	apiServer := newHTTPServer(a.Config.ListenAddress, handler)
	apiServer.TLSConfig = &tls.Config{MinVersion: tls.VersionTLS12, GetCertificate: certificates.getCertificate}
	group.Go(func() error {
		return serveUntilDone(ctx, apiServer, func() error { return apiServer.ListenAndServeTLS("", "") })
	})
	if a.Config.MetricsAddress != "" {
		metricsServer := newHTTPServer(a.Config.MetricsAddress, a.Metrics.Handler())
		group.Go(func() error { return serveUntilDone(ctx, metricsServer, metricsServer.ListenAndServe) })
	}
	slog.InfoContext(ctx, "serving", "address", a.Config.ListenAddress, "public_url", a.Config.PublicURL)
	return group.Wait()
}

// newHTTPServer sets no WriteTimeout, because each API operation sets its own write deadline.
func newHTTPServer(address string, handler http.Handler) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
}

func serveUntilDone(ctx context.Context, server *http.Server, listen func() error) error {
	listenErrors := make(chan error, 1)
	go func() { listenErrors <- listen() }()
	select {
	case err := <-listenErrors:
		return fmt.Errorf("listen on %s: %w", server.Addr, err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", server.Addr, err), server.Close())
	}
	return nil
}
