package fetch

import (
	"net/netip"
	"testing"
)

func TestIsAllowed(t *testing.T) {
	allowedCIDRs := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}
	for _, test := range []struct {
		name, address string
		expected      bool
	}{
		{"public IPv4", "93.184.215.14", true},
		{"public IPv6", "2606:2800:21f::1", true},
		{"public IPv4 behind NAT64", "64:ff9b::5db8:d70e", true},
		{"listed private range", "10.1.2.3", true},
		{"unlisted private range", "10.2.0.1", false},
		{"loopback", "127.0.0.1", false},
		{"unspecified", "0.0.0.0", false},
		{"link-local", "169.254.1.1", false},
		{"carrier-grade NAT", "100.64.0.1", false},
		{"multicast", "224.0.0.1", false},
		{"IPv6 loopback", "::1", false},
		{"IPv6 unique local", "fd12::1", false},
		{"IPv6 link-local with a zone", "fe80::1%eth0", false},
		{"IPv4-mapped private", "::ffff:192.168.0.1", false},
		{"private IPv4 behind NAT64", "64:ff9b::c0a8:1", false},
		{"6to4", "2002:c0a8:1::1", false},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual := isAllowed(netip.MustParseAddr(test.address), allowedCIDRs); actual != test.expected {
				t.Errorf("isAllowed(%s) = %t, expected %t", test.address, actual, test.expected)
			}
		})
	}
}
