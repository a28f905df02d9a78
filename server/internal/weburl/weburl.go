// Package weburl gives each web address one spelling, so that a page is crawled and indexed once.
package weburl

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/net/publicsuffix"
)

// maxLength keeps a URL within the size of a PostgreSQL index entry.
const maxLength = 2000

var (
	defaultPorts      = map[string]string{"http": "80", "https": "443"}
	hostNamePattern   = regexp.MustCompile(`^[a-z0-9._-]+$`)
	trackingParameter = regexp.MustCompile(`^(?i:utm_\w+|fbclid|gclid|msclkid|mc_cid|mc_eid|phpsessid|jsessionid)=`)
	// Browsers ignore tabs and line breaks inside a URL.
	lineBreakRemover = strings.NewReplacer("\t", "", "\n", "", "\r", "")
)

// Parse returns the normalized form of rawURL, an absolute http or https URL.
func Parse(rawURL string) (*url.URL, error) {
	return Resolve(&url.URL{}, rawURL)
}

// Resolve returns the normalized URL to which reference points from base. It has a lower-case
// ASCII host and a path, and no credentials, default port, tracking parameter or fragment.
func Resolve(base *url.URL, reference string) (*url.URL, error) {
	withoutFragment, _, _ := strings.Cut(reference, "#")
	resolved, err := base.Parse(lineBreakRemover.Replace(strings.TrimSpace(withoutFragment)))
	if err != nil || defaultPorts[resolved.Scheme] == "" || resolved.Hostname() == "" {
		return nil, fmt.Errorf("%q is not an absolute http or https URL", reference)
	}
	host, err := normalizeHost(resolved)
	if err != nil {
		return nil, fmt.Errorf("%q has an invalid host: %w", reference, err)
	}
	normalized := &url.URL{Scheme: resolved.Scheme, Host: host, Path: "/"}
	if resolved.Path != "" {
		normalized.Path, normalized.RawPath = resolved.Path, NormalizeEscapes(resolved.EscapedPath())
		// Decoding "%2E" can reveal dot segments, which would leave the directory that a crawl covers.
		normalized = normalized.ResolveReference(normalized)
	}
	if resolved.RawQuery != "" {
		parameters := slices.DeleteFunc(strings.Split(resolved.RawQuery, "&"), trackingParameter.MatchString)
		normalized.RawQuery = NormalizeEscapes(strings.Join(parameters, "&"))
	}
	if length := len(normalized.Host) + len(normalized.RequestURI()); length > maxLength {
		return nil, fmt.Errorf("URL has %d bytes; the limit is %d", length, maxLength)
	}
	return normalized, nil
}

// normalizeHost returns the lower-case ASCII host of address, with its port unless that is the default.
func normalizeHost(address *url.URL) (string, error) {
	host, err := idna.ToASCII(strings.ToLower(address.Hostname()))
	if err != nil {
		return "", err
	}
	if ip, err := netip.ParseAddr(host); err == nil && ip.Is6() && ip.Zone() == "" {
		host = "[" + host + "]"
	} else if !hostNamePattern.MatchString(host) {
		return "", errors.New("it is neither a host name nor an IP address")
	}
	if port := address.Port(); port != "" && port != defaultPorts[address.Scheme] {
		host += ":" + port
	}
	return host, nil
}

// NormalizeEscapes applies RFC 3986 section 6.2.2 to a path or query: it decodes unreserved
// characters, writes other escapes in upper case, and escapes spaces and non-ASCII bytes.
func NormalizeEscapes(text string) string {
	var result strings.Builder
	for index := 0; index < len(text); index++ {
		character := text[index]
		needsEscape := character <= ' ' || character > '~'
		if character == '%' && index+2 < len(text) {
			if value, err := strconv.ParseUint(text[index+1:index+3], 16, 8); err == nil {
				character, index = byte(value), index+2
				needsEscape = !isUnreserved(character)
			}
		}
		if needsEscape {
			fmt.Fprintf(&result, "%%%02X", character)
		} else {
			result.WriteByte(character)
		}
	}
	return result.String()
}

func isUnreserved(character byte) bool {
	return strings.IndexByte("ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-._~", character) >= 0
}

// GetOrigin returns the scheme and host of address, such as "https://example.org".
func GetOrigin(address *url.URL) string {
	return address.Scheme + "://" + address.Host
}

// GetSite returns the registrable domain of address, such as "example.co.uk".
func GetSite(address *url.URL) string {
	host := address.Hostname()
	if _, err := netip.ParseAddr(host); err == nil {
		return host
	}
	if site, err := publicsuffix.EffectiveTLDPlusOne(host); err == nil {
		return site
	}
	return host
}
