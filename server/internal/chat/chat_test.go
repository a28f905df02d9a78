package chat_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"querent/internal/chat"
	"querent/internal/chat/chattest"
)

var question = chat.Request{Messages: []chat.Message{{Role: chat.RoleUser, Text: "Why is the sky blue?"}}}

func readReply(t *testing.T, client *chat.Client, request chat.Request) (string, error) {
	t.Helper()
	text := ""
	for fragment, err := range client.Stream(t.Context(), request) {
		if err != nil {
			return text, err
		}
		text += fragment
	}
	return text, nil
}

func TestStreamYieldsOnlyTheReply(t *testing.T) {
	tests := map[string]chattest.Reply{
		"plain content":          {Text: "Air scatters light."},
		"reasoning field":        {Reasoning: "Let me think.", Text: "Air scatters light."},
		"inline reasoning block": {Text: " <think>Let me think.</think>\n\n Air scatters light."},
	}
	for name, reply := range tests {
		t.Run(name, func(t *testing.T) {
			text, err := readReply(t, chattest.StartWithReply(t, reply).NewClient(), question)
			if text != "Air scatters light." || err != nil {
				t.Errorf("text = %q, error = %v", text, err)
			}
		})
	}
}

func TestStreamReportsFailuresWithoutTheServerMessage(t *testing.T) {
	tests := map[string]chattest.Reply{
		"error status":      {Status: http.StatusInternalServerError},
		"mid-stream error":  {Text: "Air", Ending: chattest.StreamError},
		"closed connection": {Text: "Air", Ending: chattest.ClosedConnection},
	}
	for name, reply := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := readReply(t, chattest.StartWithReply(t, reply).NewClient(), question)
			if err == nil || strings.Contains(err.Error(), "fake failure") {
				t.Errorf("error = %v, expected a redacted error", err)
			}
		})
	}
}

func TestStreamReportsContextOverflow(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Status: http.StatusBadRequest, ErrorType: "exceed_context_size_error"})
	if _, err := readReply(t, server.NewClient(), question); !errors.Is(err, chat.ErrContextOverflow) {
		t.Errorf("error = %v, expected ErrContextOverflow", err)
	}
}

func TestStreamReportsTruncationAfterTheText(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: "Air scatters", Ending: chattest.TokenLimit})
	if text, err := readReply(t, server.NewClient(), question); text != "Air scatters" || !errors.Is(err, chat.ErrTruncated) {
		t.Errorf("text = %q, error = %v", text, err)
	}
}

func TestEndingTheIterationClosesTheUpstreamRequest(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: "Air", Ending: chattest.Stall})
	for _, err := range server.NewClient().Stream(t.Context(), question) {
		if err != nil {
			t.Fatal(err)
		}
		break
	}
	<-server.ListRequests()[0].Disconnected
}

func TestImageIsSentAsDataURL(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: "A fern."})
	request := chat.Request{Messages: []chat.Message{{Role: chat.RoleUser, Text: "What is this?", Image: []byte("\xff\xd8\xff")}}}
	if _, err := readReply(t, server.NewClient(), request); err != nil {
		t.Fatal(err)
	}
	if urls := server.ListRequests()[0].ImageURLs; len(urls) != 1 || urls[0] != "data:image/jpeg;base64,/9j/" {
		t.Errorf("image URLs = %q", urls)
	}
}

func TestAPIKeyIsSentAsBearerToken(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: "Yes."})
	if _, err := readReply(t, chat.NewClient(chat.Config{URL: server.URL, APIKey: "key"}), question); err != nil {
		t.Fatal(err)
	}
	if header := server.ListRequests()[0].Authorization; header != "Bearer key" {
		t.Errorf("Authorization = %q", header)
	}
}

func TestCompleteJSONDecodesTheReply(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: `{"color": "blue"}`})
	var reply struct{ Color string }
	err := server.NewClient().CompleteJSON(t.Context(), question, `{"type": "object"}`, &reply)
	if err != nil || reply.Color != "blue" || !server.ListRequests()[0].HasSchema {
		t.Errorf("reply = %+v, error = %v", reply, err)
	}
}

func TestCompleteJSONRejectsProse(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: "It is blue."})
	if err := server.NewClient().CompleteJSON(t.Context(), question, `{"type": "object"}`, &struct{}{}); err == nil {
		t.Error("expected an error")
	}
}

func TestResolveBaseURL(t *testing.T) {
	for serverURL, expected := range map[string]string{
		"http://models.example:8080":   "http://models.example:8080/v1",
		"http://models.example/v1/":    "http://models.example/v1",
		"http://models.example/llm/v1": "http://models.example/llm/v1",
	} {
		if baseURL := chat.ResolveBaseURL(serverURL); baseURL != expected {
			t.Errorf("ResolveBaseURL(%q) = %q, expected %q", serverURL, baseURL, expected)
		}
	}
}
