package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6ClientPrefixBits groups an IPv6 subnet as one client, because one subscriber holds a /64.
const ipv6ClientPrefixBits = 64

type clientKeyContextKey struct{}

// identifyClient stores the key by which limits count the request's client.
func identifyClient(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		key := resolveClientKey(r.RemoteAddr, r.Header.Values("X-Forwarded-For"), trustedProxies)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientKeyContextKey{}, key)))
	})
}

func getClientKey(ctx context.Context) string {
	key, _ := ctx.Value(clientKeyContextKey{}).(string)
	return key
}

// resolveClientKey follows X-Forwarded-For from the right for as long as the sender is a trusted proxy.
func resolveClientKey(remoteAddress string, forwardedFor []string, trustedProxies []netip.Prefix) string {
	peer, _ := netip.ParseAddrPort(remoteAddress)
	address := peer.Addr().Unmap()
	for _, hop := range slices.Backward(strings.Split(strings.Join(forwardedFor, ","), ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}
