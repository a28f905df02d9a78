package httpapi

import (
	"net/netip"
	"testing"
)

func TestResolveClientKey(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	tests := []struct{ name, remoteAddress, forwardedFor, expected string }{
		{"direct client", "198.51.100.7:1000", "", "198.51.100.7"},
		{"header from an untrusted peer is ignored", "198.51.100.7:1000", "203.0.113.9", "198.51.100.7"},
		{"header from a trusted proxy is used", "192.0.2.1:1000", "203.0.113.9", "203.0.113.9"},
		{"entries left of the client are ignored", "192.0.2.1:1000", "198.51.100.1, 203.0.113.9", "203.0.113.9"},
		{"IPv6 clients are grouped by subnet", "[2001:db8::1]:1000", "", "2001:db8::/64"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if key := resolveClientKey(test.remoteAddress, []string{test.forwardedFor}, trustedProxies); key != test.expected {
				t.Errorf("key = %q, expected %q", key, test.expected)
			}
		})
	}
}

func FuzzUntrustedPeerCannotChooseItsKey(f *testing.F) {
	f.Add("203.0.113.9, [2001:db8::1]:80")
	f.Fuzz(func(t *testing.T, forwardedFor string) {
		// The trusted proxy appends the address of its peer.
		key := resolveClientKey("192.0.2.1:1000", []string{forwardedFor + ", 198.51.100.7"}, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")})
		if key != "198.51.100.7" {
			t.Errorf("key = %q, expected the peer's address", key)
		}
	})
}
