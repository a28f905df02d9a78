package main

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"testing"
	"time"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
)

const startupPollInterval = 20 * time.Millisecond

type runningServer struct {
	// api trusts only the generated certificate.
	api      *apptest.Client
	sitesURL string
}

func findFreePort(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// copySampleSites returns a directory with the sites that the tests search. Analyzing the images of
// all sites takes a minute under the race detector, and the end-to-end tests load them anyway.
func copySampleSites(t *testing.T) string {
	t.Helper()
	source, directory := filepath.Join("..", sitesDirectory), t.TempDir()
	for _, name := range []string{"images", "mendit.example", "stitchery.example", "zipperdeals.example"} {
		if err := os.CopyFS(filepath.Join(directory, name), os.DirFS(filepath.Join(source, name))); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}

// startServer returns when the API port opens. The test fails unless the server later stops without an error.
func startServer(t *testing.T) runningServer {
	t.Helper()
	databaseURL, _ := createEmptyDatabase(t)
	apiPort, sitesPort, stateDirectory := findFreePort(t), findFreePort(t), t.TempDir()
	serverContext, markStopped := context.WithCancel(context.Background())
	go func() {
		defer markStopped()
		err := runServer(t.Context(), options{
			environment: map[string]string{
				"DATABASE_URL":   databaseURL,
				"REDIS_URL":      cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/14"),
				"DEV_API_PORT":   apiPort,
				"DEV_SITES_PORT": sitesPort,
				// An empty directory skips the speech model, which the API tests cover.
				"POCKETSPHINX_MODEL_DIR": stateDirectory,
			},
			sitesDirectory: copySampleSites(t),
			stateDirectory: stateDirectory,
		})
		if err != nil {
			t.Errorf("runServer: %v", err)
		}
	}()
	t.Cleanup(func() { <-serverContext.Done() })
	waitUntilListening(serverContext, t, "127.0.0.1:"+apiPort)

	client := newTrustingClient(t, filepath.Join(stateDirectory, "certificate.pem"))
	return runningServer{
		api:      &apptest.Client{BaseURL: "https://127.0.0.1:" + apiPort, HTTP: client},
		sitesURL: "http://127.0.0.1:" + sitesPort,
	}
}

func waitUntilListening(ctx context.Context, t *testing.T, address string) {
	t.Helper()
	for {
		if connection, err := net.Dial("tcp", address); err == nil {
			connection.Close()
			return
		}
		select {
		case <-ctx.Done():
			t.Fatalf("the server stopped before it listened on %s", address)
		case <-time.After(startupPollInterval):
		}
	}
}

func newTrustingClient(t *testing.T, certificateFile string) *http.Client {
	t.Helper()
	certificate, err := os.ReadFile(certificateFile)
	if err != nil {
		t.Fatal(err)
	}
	roots := x509.NewCertPool()
	roots.AppendCertsFromPEM(certificate)
	return &http.Client{Transport: &http.Transport{TLSClientConfig: &tls.Config{RootCAs: roots}}}
}

func checkStatusOK(t *testing.T, client *http.Client, url string) {
	t.Helper()
	response, err := client.Get(url)
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		t.Errorf("GET %s: status %d, expected 200", url, response.StatusCode)
	}
}

func (s runningServer) search(t *testing.T, query string) httpapi.SearchResponse {
	t.Helper()
	request := httpapi.SearchRequest{Query: query, InputType: "text", Region: "US", Language: "en"}
	var response httpapi.SearchResponse
	if err := s.api.SendJSON(t.Context(), http.MethodPost, "/search", request, &response); err != nil {
		t.Fatal(err)
	}
	return response
}

// The subtests share one server, because loading the fixtures takes most of the time.
func TestRunningServer(t *testing.T) {
	server := startServer(t)

	t.Run("serves the API with the generated certificate", func(t *testing.T) {
		checkStatusOK(t, server.api.HTTP, server.api.BaseURL+"/healthz")
	})

	t.Run("serves the fixture sites", func(t *testing.T) {
		checkStatusOK(t, http.DefaultClient, server.sitesURL+"/sites/mendit.example/")
	})

	t.Run("answers from the fixture pages once the API port is open", func(t *testing.T) {
		if response := server.search(t, "fix zipper"); len(response.Overview.Citations) == 0 {
			t.Errorf("response = %+v, expected a cited overview", response)
		}
	})

	t.Run("hides the fixture spam site", func(t *testing.T) {
		if results := server.search(t, "fix zipper site:zipperdeals.example").Results; len(results) > 0 {
			t.Errorf("results = %+v, expected none", results)
		}
	})

	t.Run("verifies the fixture business", func(t *testing.T) {
		results := server.search(t, "zipper repair").Results
		if !slices.ContainsFunc(results, func(result httpapi.ResultItem) bool { return result.IsVerifiedBusiness }) {
			t.Errorf("results = %+v, expected a verified business", results)
		}
	})
}
