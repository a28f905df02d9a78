package fetch

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"syscall"
)

// ErrPrivateAddress means that a host resolved to an address that may not be fetched.
var ErrPrivateAddress = errors.New("address is not public and not in CRAWL_ALLOWED_CIDRS")

var (
	globalIPv6Range = netip.MustParsePrefix("2000::/3")
	// nat64Range holds an IPv4 address in its last four bytes (RFC 6052).
	nat64Range = netip.MustParsePrefix("64:ff9b::/96")
	// specialPurposeRanges are the IANA special-purpose ranges that netip reports as global unicast.
	specialPurposeRanges = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),
		netip.MustParsePrefix("100.64.0.0/10"),
		netip.MustParsePrefix("192.0.0.0/24"),
		netip.MustParsePrefix("192.0.2.0/24"),
		netip.MustParsePrefix("192.88.99.0/24"),
		netip.MustParsePrefix("198.18.0.0/15"),
		netip.MustParsePrefix("198.51.100.0/24"),
		netip.MustParsePrefix("203.0.113.0/24"),
		netip.MustParsePrefix("240.0.0.0/4"),
		netip.MustParsePrefix("2001::/23"),
		netip.MustParsePrefix("2001:db8::/32"),
		netip.MustParsePrefix("2002::/16"),
		netip.MustParsePrefix("3fff::/20"),
	}
)

// newAddressGuard returns a net.Dialer.Control function. It runs after DNS resolution for every
// connection, so neither a redirect nor a changed DNS answer gets past it.
func newAddressGuard(allowedCIDRs []netip.Prefix) func(network, address string, _ syscall.RawConn) error {
	return func(_, address string, _ syscall.RawConn) error {
		endpoint, err := netip.ParseAddrPort(address)
		if err != nil {
			return fmt.Errorf("parse dial address %q: %w", address, err)
		}
		if !isAllowed(endpoint.Addr(), allowedCIDRs) {
			return ErrPrivateAddress
		}
		return nil
	}
}

func isAllowed(address netip.Addr, allowedCIDRs []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	if nat64Range.Contains(address) {
		address = netip.AddrFrom4([4]byte(address.AsSlice()[12:]))
	}
	containsAddress := func(prefix netip.Prefix) bool { return prefix.Contains(address) }
	if slices.ContainsFunc(allowedCIDRs, containsAddress) {
		return true
	}
	if address.Is6() && !globalIPv6Range.Contains(address) {
		return false
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(specialPurposeRanges, containsAddress)
}
