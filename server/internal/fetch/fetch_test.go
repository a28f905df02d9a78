package fetch_test

import (
	"compress/gzip"
	"context"
	"errors"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"
	"time"

	"querent/internal/fetch"
	"querent/internal/fetch/fetchtest"
)

func startServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func writeGreeting(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte("hello")) }

func TestLoopbackIsRejectedByDefault(t *testing.T) {
	_, err := fetch.New(fetch.Options{}).Download(t.Context(), startServer(t, writeGreeting).URL)
	if !errors.Is(err, fetch.ErrPrivateAddress) {
		t.Errorf("error = %v, expected ErrPrivateAddress", err)
	}
}

func TestAllowedCIDRIsFetched(t *testing.T) {
	fetcher := fetch.New(fetch.Options{AllowedCIDRs: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}})
	body, err := fetcher.Download(t.Context(), startServer(t, writeGreeting).URL)
	if err != nil || string(body) != "hello" {
		t.Errorf("Download = %q, %v, expected hello", body, err)
	}
}

func TestRedirectToPrivateAddressIsRejected(t *testing.T) {
	private := startServer(t, writeGreeting)
	public := startServer(t, http.RedirectHandler(private.URL, http.StatusFound).ServeHTTP)
	fetcher := fetch.New(fetch.Options{WrapDial: func(guarded fetch.DialFunc) fetch.DialFunc {
		return func(ctx context.Context, network, address string) (net.Conn, error) {
			if address == public.Listener.Addr().String() {
				return new(net.Dialer).DialContext(ctx, network, address)
			}
			return guarded(ctx, network, address)
		}
	}})
	if _, err := fetcher.Download(t.Context(), public.URL); !errors.Is(err, fetch.ErrPrivateAddress) {
		t.Errorf("error = %v, expected ErrPrivateAddress", err)
	}
}

func TestSizeLimitAppliesAfterDecompression(t *testing.T) {
	fetcher := fetchtest.NewFetcher(t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(w)
		_, _ = compressor.Write(make([]byte, 100_000))
		_ = compressor.Close()
	}))
	if _, err := fetcher.Get(t.Context(), fetch.Request{URL: "http://a.example/", MaxBytes: 10_000}); !errors.Is(err, fetch.ErrTooLarge) {
		t.Errorf("error = %v, expected ErrTooLarge", err)
	}
}

func TestTimeoutCoversTheBody(t *testing.T) {
	fetcher := fetchtest.NewFetcher(t, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.(http.Flusher).Flush()
		<-r.Context().Done()
	}))
	_, err := fetcher.Get(t.Context(), fetch.Request{URL: "http://a.example/", Timeout: 50 * time.Millisecond})
	if !errors.Is(err, context.DeadlineExceeded) {
		t.Errorf("error = %v, expected DeadlineExceeded", err)
	}
}

func TestRedirectLoopIsAnError(t *testing.T) {
	fetcher := fetchtest.NewFetcher(t, http.RedirectHandler("/", http.StatusFound))
	if _, err := fetcher.Get(t.Context(), fetch.Request{URL: "http://a.example/"}); err == nil {
		t.Error("expected an error")
	}
}

func TestDownloadRejectsAnErrorStatus(t *testing.T) {
	if _, err := fetchtest.NewFetcher(t, http.NotFoundHandler()).Download(t.Context(), "http://a.example/"); err == nil {
		t.Error("expected an error")
	}
}

func TestParseRetryAfter(t *testing.T) {
	now := time.Date(2030, time.May, 4, 12, 0, 0, 0, time.UTC)
	for value, expected := range map[string]time.Duration{
		"120":                           2 * time.Minute,
		"Sat, 04 May 2030 12:00:30 GMT": 30 * time.Second,
		"Sat, 04 May 2030 11:00:00 GMT": 0,
		"99999999":                      24 * time.Hour,
		"soon":                          0,
	} {
		response := fetch.Response{Header: http.Header{"Retry-After": {value}}}
		if actual := response.ParseRetryAfter(now); actual != expected {
			t.Errorf("delay for %q = %v, expected %v", value, actual, expected)
		}
	}
}
