package apptest

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"querent/internal/httpapi"
)

// Event is one Server-Sent Event.
type Event struct {
	Name, Data string
}

// PostForEvents sends request as JSON and returns the events of the whole response.
func (c *Client) PostForEvents(ctx context.Context, path string, request any) ([]Event, error) {
	body, err := json.Marshal(request)
	if err != nil {
		return nil, err
	}
	response, err := c.Send(ctx, http.MethodPost, path, "application/json", body)
	if err != nil {
		return nil, err
	}
	var events []Event
	for block := range strings.SplitSeq(strings.TrimSpace(string(response)), "\n\n") {
		name, data, _ := strings.Cut(strings.TrimPrefix(block, "event: "), "\ndata: ")
		events = append(events, Event{Name: name, Data: data})
	}
	return events, nil
}

// RequestAnswer returns the message of the "done" event of an answer.
func (c *Client) RequestAnswer(ctx context.Context, threadID uuid.UUID, request httpapi.AnswerRequest) (message httpapi.Message, err error) {
	events, err := c.PostForEvents(ctx, "/threads/"+threadID.String()+"/messages", request)
	if err != nil {
		return message, err
	}
	last := events[len(events)-1]
	if last.Name != "done" {
		return message, fmt.Errorf("the stream ended with event %q: %s", last.Name, last.Data)
	}
	err = json.Unmarshal([]byte(last.Data), &message)
	return message, err
}

// NewAnswerRequest returns a request in US English. texts alternate between the user and the assistant.
func NewAnswerRequest(texts ...string) httpapi.AnswerRequest {
	request := httpapi.AnswerRequest{Region: "US", Language: "en"}
	roles := []httpapi.MessageRole{httpapi.MessageRoleUser, httpapi.MessageRoleAssistant}
	for index, text := range texts {
		request.Messages = append(request.Messages, httpapi.RequestMessage{ID: uuid.New(), Role: roles[index%len(roles)], Text: text})
	}
	return request
}
