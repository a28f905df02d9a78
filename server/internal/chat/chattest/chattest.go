// Package chattest runs a fake chat model server on loopback. It follows the wire format of llama.cpp.
package chattest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/sashabaranov/go-openai"

	"querent/internal/chat"
)

// Request is what the fake received.
type Request struct {
	// Prompt is the text of all messages, separated by newlines.
	Prompt        string
	ImageURLs     []string
	HasSchema     bool
	Authorization string
	// Disconnected is closed when the request has ended.
	Disconnected <-chan struct{}
}

// Reply is what the fake sends.
type Reply struct {
	// Status, when set, fails the request with ErrorType before any content.
	Status    int
	ErrorType string
	Reasoning string
	// Text is streamed word by word.
	Text   string
	Ending Ending
}

// Ending is how a stream ends after its text.
type Ending int

// The endings of a stream.
const (
	Stop Ending = iota
	TokenLimit
	StreamError
	ClosedConnection
	// Stall keeps the stream open until the client disconnects.
	Stall
)

// Server is a running fake.
type Server struct {
	// URL is the value for CHAT_URL.
	URL string

	mutex    sync.Mutex
	requests []Request
}

// Start runs a fake that answers each request with respond, until the test ends.
func Start(t testing.TB, respond func(Request) Reply) *Server {
	t.Helper()
	server := &Server{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(w http.ResponseWriter, r *http.Request) {
		request, err := decodeRequest(r)
		if err != nil {
			t.Errorf("decode the chat request: %v", err)
			return
		}
		server.mutex.Lock()
		server.requests = append(server.requests, request)
		server.mutex.Unlock()
		writeReply(w, r, respond(request))
	})
	listener := httptest.NewServer(mux)
	t.Cleanup(listener.Close)
	server.URL = listener.URL + "/v1"
	return server
}

// StartWithReply runs a fake that answers every request with reply.
func StartWithReply(t testing.TB, reply Reply) *Server {
	t.Helper()
	return Start(t, func(Request) Reply { return reply })
}

// NewClient returns a client of the fake with a context of 4,096 tokens.
func (s *Server) NewClient() *chat.Client {
	return chat.NewClient(chat.Config{URL: s.URL, Model: "fake", ContextTokens: 4096})
}

// ListRequests returns the requests received so far.
func (s *Server) ListRequests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func decodeRequest(r *http.Request) (Request, error) {
	var body struct {
		Messages       []openai.ChatCompletionMessage `json:"messages"`
		ResponseFormat json.RawMessage                `json:"response_format"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return Request{}, err
	}
	request := Request{HasSchema: body.ResponseFormat != nil, Authorization: r.Header.Get("Authorization"), Disconnected: r.Context().Done()}
	for _, message := range body.Messages {
		request.Prompt += message.Content
		for _, part := range message.MultiContent {
			request.Prompt += part.Text
			if part.ImageURL != nil {
				request.ImageURLs = append(request.ImageURLs, part.ImageURL.URL)
			}
		}
		request.Prompt += "\n"
	}
	return request, nil
}

type object = map[string]any

func writeReply(w http.ResponseWriter, r *http.Request, reply Reply) {
	failure := object{"error": object{"code": reply.Status, "type": reply.ErrorType, "message": "fake failure"}}
	if reply.Status != 0 {
		w.WriteHeader(reply.Status)
		_ = json.NewEncoder(w).Encode(failure)
		return
	}
	w.Header().Set("Content-Type", "text/event-stream")
	writeEvent := func(data object) {
		encoded, _ := json.Marshal(data)
		fmt.Fprintf(w, "data: %s\n\n", encoded)
		_ = http.NewResponseController(w).Flush()
	}
	writeChoice := func(delta object, finishReason any) {
		writeEvent(object{"choices": []object{{"delta": delta, "finish_reason": finishReason}}})
	}
	writeChoice(object{"role": "assistant", "content": nil, "reasoning_content": reply.Reasoning}, nil)
	for word := range strings.SplitAfterSeq(reply.Text, " ") {
		writeChoice(object{"content": word}, nil)
	}
	switch reply.Ending {
	case Stop:
		writeChoice(object{}, "stop")
	case TokenLimit:
		writeChoice(object{}, "length")
	case StreamError:
		writeEvent(failure)
	case Stall:
		<-r.Context().Done()
	case ClosedConnection:
	}
}
