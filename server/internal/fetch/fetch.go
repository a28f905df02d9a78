// Package fetch downloads everything that the server reads from the web. It connects to public
// addresses only, and bounds the size and the duration of each download.
package fetch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strconv"
	"time"
)

// ProductToken is the name by which robots.txt groups and robots meta tags address the server.
const ProductToken = "QuerentBot"

const (
	defaultMaxBytes        = 10 << 20
	defaultTimeout         = 30 * time.Second
	connectTimeout         = 10 * time.Second
	idleTimeout            = 30 * time.Second
	maxRedirects           = 5
	maxHeaderBytes         = 64 << 10
	maxIdleConnections     = 256
	maxIdleHostConnections = 16
)

// ErrTooLarge means that a body, after decompression, exceeds Request.MaxBytes.
var ErrTooLarge = errors.New("response body exceeds the size limit")

// DialFunc opens a connection, like net.Dialer.DialContext.
type DialFunc func(ctx context.Context, network, address string) (net.Conn, error)

// Options configures a Fetcher.
type Options struct {
	// AllowedCIDRs are the non-public ranges that may be fetched.
	AllowedCIDRs []netip.Prefix
	// WrapDial, when set, receives the guarded dialer and returns the one to use. The dev entry
	// point and tests use it to route made-up host names to their own listener.
	WrapDial func(guarded DialFunc) DialFunc
}

// Request describes one GET.
type Request struct {
	URL    string
	Accept string
	// ETag and LastModified are the validators of an earlier Response. They make the request conditional.
	ETag, LastModified string
	// MaxBytes defaults to 10 MiB and applies to the decompressed body.
	MaxBytes int64
	// Timeout defaults to 30 s and covers redirects and the body.
	Timeout time.Duration
	// StopAtRedirect returns a 3xx response instead of following it.
	StopAtRedirect bool
	// ShouldReadBody, when set, decides from the response header whether the body is downloaded.
	ShouldReadBody func(header http.Header) bool
}

// Response has any status code. Body is set for a 2xx status only.
type Response struct {
	// URL is the address after redirects.
	URL        *url.URL
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Fetcher is safe for concurrent use.
type Fetcher struct {
	transport *http.Transport
}

// New returns a Fetcher. It ignores proxy variables, because a proxy would dial past the guard.
func New(options Options) *Fetcher {
	dialer := &net.Dialer{Timeout: connectTimeout, Control: newAddressGuard(options.AllowedCIDRs)}
	dial := DialFunc(dialer.DialContext)
	if options.WrapDial != nil {
		dial = options.WrapDial(dial)
	}
	return &Fetcher{transport: &http.Transport{
		DialContext:            dial,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    connectTimeout,
		IdleConnTimeout:        idleTimeout,
		MaxIdleConns:           maxIdleConnections,
		MaxIdleConnsPerHost:    maxIdleHostConnections,
		MaxResponseHeaderBytes: maxHeaderBytes,
	}}
}

// Get sends request. A status code is never an error.
func (f *Fetcher) Get(ctx context.Context, request Request) (*Response, error) {
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(request.Timeout, defaultTimeout))
	defer cancel()
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("User-Agent", "Mozilla/5.0 (compatible; "+ProductToken+"/1.0)")
	for name, value := range map[string]string{"Accept": request.Accept, "If-None-Match": request.ETag, "If-Modified-Since": request.LastModified} {
		if value != "" {
			httpRequest.Header.Set(name, value)
		}
	}
	client := &http.Client{Transport: f.transport, CheckRedirect: request.checkRedirect}
	httpResponse, err := client.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()

	response := &Response{URL: httpResponse.Request.URL, StatusCode: httpResponse.StatusCode, Header: httpResponse.Header}
	if !response.IsSuccess() || (request.ShouldReadBody != nil && !request.ShouldReadBody(response.Header)) {
		return response, nil
	}
	maxBytes := cmp.Or(request.MaxBytes, defaultMaxBytes)
	if httpResponse.ContentLength > maxBytes {
		return nil, fmt.Errorf("%w of %d bytes", ErrTooLarge, maxBytes)
	}
	if response.Body, err = ReadLimited(httpResponse.Body, maxBytes); err != nil {
		return nil, err
	}
	return response, nil
}

// Download returns the body at rawURL. A status other than 2xx is an error.
func (f *Fetcher) Download(ctx context.Context, rawURL string) ([]byte, error) {
	response, err := f.Get(ctx, Request{URL: rawURL})
	if err != nil {
		return nil, err
	}
	if !response.IsSuccess() {
		return nil, fmt.Errorf("download %s: status %d", rawURL, response.StatusCode)
	}
	return response.Body, nil
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.StatusCode >= http.StatusOK && r.StatusCode < http.StatusMultipleChoices
}

// ParseRetryAfter returns the delay that the header Retry-After asks for, up to a day. It returns 0
// for a missing or invalid value.
func (r *Response) ParseRetryAfter(now time.Time) time.Duration {
	const maxDelay = 24 * time.Hour
	value := r.Header.Get("Retry-After")
	if seconds, err := strconv.ParseUint(value, 10, 32); err == nil {
		return min(time.Duration(seconds)*time.Second, maxDelay)
	}
	if date, err := http.ParseTime(value); err == nil {
		return min(max(0, date.Sub(now)), maxDelay)
	}
	return 0
}

// ReadLimited reads reader to its end, or returns ErrTooLarge after maxBytes.
func ReadLimited(reader io.Reader, maxBytes int64) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(reader, maxBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	if int64(len(content)) > maxBytes {
		return nil, fmt.Errorf("%w of %d bytes", ErrTooLarge, maxBytes)
	}
	return content, nil
}

func (r Request) checkRedirect(_ *http.Request, previous []*http.Request) error {
	if r.StopAtRedirect {
		return http.ErrUseLastResponse
	}
	if len(previous) > maxRedirects {
		return fmt.Errorf("more than %d redirects", maxRedirects)
	}
	return nil
}
