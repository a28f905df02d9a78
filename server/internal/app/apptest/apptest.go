// Package apptest runs the whole server on loopback for API tests and benchmarks.
package apptest

import (
	"context"
	"crypto/rand"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"

	"querent/internal/app"
	"querent/internal/config"
	"querent/internal/database/databasetest"
)

const maxIdleConnections = 256

// Options adjusts a Server. Environment holds configuration variables by name.
type Options struct {
	Environment map[string]string
	Overrides   app.Overrides
}

// Server is a running API with a client that trusts its certificate.
type Server struct {
	*Client
	App *app.App

	listener *httptest.Server
}

// Start runs a server on a new schema until the test ends. TestMain must call databasetest.Main.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	server, err := StartOnDatabase(t.Context(), databasetest.NewPool(t).Config().ConnString(), options)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(server.Close)
	return server
}

// StartOnDatabase runs a server on a migrated database. The caller closes it.
func StartOnDatabase(ctx context.Context, databaseURL string, options Options) (*Server, error) {
	listener := httptest.NewUnstartedServer(nil)
	environment := map[string]string{
		"DATABASE_URL":          databaseURL,
		"PUBLIC_URL":            "https://" + listener.Listener.Addr().String(),
		"JWT_SECRET":            rand.Text() + rand.Text(),
		"RATE_LIMIT_PER_MINUTE": "100000000",
	}
	maps.Copy(environment, options.Environment)
	settings, err := config.Parse(environment)
	if err != nil {
		return nil, err
	}
	application, err := app.New(ctx, settings, options.Overrides)
	if err != nil {
		return nil, err
	}
	if listener.Config.Handler, err = application.NewHandler(); err != nil {
		return nil, err
	}
	listener.StartTLS()
	listener.Client().Transport.(*http.Transport).MaxIdleConnsPerHost = maxIdleConnections
	return &Server{Client: &Client{BaseURL: listener.URL, HTTP: listener.Client()}, App: application, listener: listener}, nil
}

// Close stops the server.
func (s *Server) Close() {
	s.listener.Close()
	s.App.Close()
}
