package main

import (
	"context"
	"net"
	"strings"

	"querent/dev/fixtures"
	"querent/internal/fetch"
)

// routeFixtureHosts connects the hosts of the fixture sites to sitesAddress, without a DNS lookup.
// Every other host stays subject to the fetcher's address guard.
func routeFixtureHosts(sitesAddress string) func(guarded fetch.DialFunc) fetch.DialFunc {
	return func(guarded fetch.DialFunc) fetch.DialFunc {
		return func(ctx context.Context, network, address string) (net.Conn, error) {
			if host, _, err := net.SplitHostPort(address); err == nil && strings.HasSuffix(host, fixtures.HostSuffix) {
				return new(net.Dialer).DialContext(ctx, network, sitesAddress)
			}
			return guarded(ctx, network, address)
		}
	}
}
