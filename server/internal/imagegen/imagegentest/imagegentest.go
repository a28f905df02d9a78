// Package imagegentest runs a fake image generation server on loopback. It follows the wire format
// of stable-diffusion.cpp.
package imagegentest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
)

// PNG is the signature of a PNG file, which is all that the client checks.
var PNG = []byte("\x89PNG\r\n\x1a\n")

// Request is what the fake received. Photo is set for an edit.
type Request struct {
	Prompt string
	Photo  []byte
}

// Server is a running fake.
type Server struct {
	// URL is the value for IMAGE_GENERATION_URL.
	URL string

	mutex    sync.Mutex
	requests []Request
}

// Start runs a fake that answers with image, or with status 500 when image is nil.
func Start(t testing.TB, image []byte) *Server {
	t.Helper()
	server := &Server{}
	respond := func(w http.ResponseWriter, request Request) {
		server.mutex.Lock()
		defer server.mutex.Unlock()
		server.requests = append(server.requests, request)
		if image == nil {
			http.Error(w, `{"error": "generation failed"}`, http.StatusInternalServerError)
			return
		}
		_ = json.NewEncoder(w).Encode(map[string]any{"data": []map[string][]byte{{"b64_json": image}}})
	}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/images/generations", func(w http.ResponseWriter, r *http.Request) {
		var request Request
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			t.Errorf("decode the generation request: %v", err)
		}
		respond(w, request)
	})
	mux.HandleFunc("POST /v1/images/edits", func(w http.ResponseWriter, r *http.Request) {
		file, _, err := r.FormFile("image[]")
		if err != nil {
			t.Errorf("decode the edit request: %v", err)
			return
		}
		photo, _ := io.ReadAll(file)
		respond(w, Request{Prompt: r.FormValue("prompt"), Photo: photo})
	})
	listener := httptest.NewServer(mux)
	t.Cleanup(listener.Close)
	server.URL = listener.URL + "/v1"
	return server
}

// ListRequests returns the requests received so far.
func (s *Server) ListRequests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}
