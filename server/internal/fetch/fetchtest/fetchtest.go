// Package fetchtest serves made-up hosts to a Fetcher from one loopback listener.
package fetchtest

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"querent/internal/fetch"
)

// ServeAllHosts starts handler and returns a fetch.Options.WrapDial that sends every connection to
// it, whatever the host. Request.Host tells the hosts apart. Only http URLs work.
func ServeAllHosts(t testing.TB, handler http.Handler) func(fetch.DialFunc) fetch.DialFunc {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return func(fetch.DialFunc) fetch.DialFunc {
		return func(ctx context.Context, network, _ string) (net.Conn, error) {
			return new(net.Dialer).DialContext(ctx, network, server.Listener.Addr().String())
		}
	}
}

// NewFetcher returns a Fetcher whose every request reaches handler.
func NewFetcher(t testing.TB, handler http.Handler) *fetch.Fetcher {
	return fetch.New(fetch.Options{WrapDial: ServeAllHosts(t, handler)})
}
