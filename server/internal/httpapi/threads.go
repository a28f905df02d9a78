package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"querent/internal/thread"
)

// ListThreads implements GET /threads.
func (s *Server) ListThreads(ctx context.Context, request ListThreadsRequestObject) (ListThreadsResponseObject, error) {
	user, skew := mustGetUser(ctx), measureClockSkew(request.Params.XClientTime)
	threads, err := s.Threads.ListThreads(ctx, user.ID)
	response := ListThreads200JSONResponse{Threads: []Thread{}}
	for _, stored := range threads {
		response.Threads = append(response.Threads, Thread{
			ID:        stored.ID,
			UserID:    user.ID,
			Title:     stored.Title,
			CreatedAt: skew.toDeviceTime(stored.CreatedAt).UTC(),
			UpdatedAt: skew.toDeviceTime(stored.UpdatedAt).UTC(),
		})
	}
	return response, err
}

// ListMessages implements GET /threads/{id}/messages.
func (s *Server) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	messages, err := s.Threads.ListMessages(ctx, mustGetUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	skew, response := measureClockSkew(request.Params.XClientTime), ListMessages200JSONResponse{}
	for _, stored := range messages {
		message := Message{
			ID:        stored.ID,
			ThreadID:  stored.ThreadID,
			Role:      MessageRole(stored.Role),
			Text:      stored.Text,
			Links:     []ResultItem{},
			Status:    MessageStatusDone,
			CreatedAt: skew.toDeviceTime(stored.CreatedAt).UTC(),
			IsStored:  true,
		}
		if err := json.Unmarshal(stored.Details, &message); err != nil {
			return nil, fmt.Errorf("decode the details of message %s: %w", stored.ID, err)
		}
		response.Messages = append(response.Messages, message)
	}
	return response, nil
}

// DeleteThread implements DELETE /threads/{id}.
func (s *Server) DeleteThread(ctx context.Context, request DeleteThreadRequestObject) (DeleteThreadResponseObject, error) {
	return DeleteThread204Response{}, s.Threads.DeleteThread(ctx, mustGetUser(ctx).ID, request.ID)
}

// storeRequestMessages refuses another user's ids, and stores the new messages when the user saves
// history. An anonymous request has the zero user, who owns nothing and saves nothing.
func (s *Server) storeRequestMessages(ctx context.Context, body *AnswerRequest, reply Message) (isStoring bool, err error) {
	user, _ := getUser(ctx)
	messageIDs := []uuid.UUID{reply.ID}
	var unstored []thread.Message
	for _, message := range body.Messages {
		messageIDs = append(messageIDs, message.ID)
		if !message.IsStored {
			unstored = append(unstored, toStoredMessage(Message{ID: message.ID, Role: message.Role, Text: message.Text, Links: message.Links, Subject: message.Subject}))
		}
	}
	if err := s.Threads.CheckOwnership(ctx, user.ID, reply.ThreadID, messageIDs); err != nil || !user.SaveHistory || body.DeviceOnly {
		return false, err
	}
	return true, s.Threads.AddMessages(ctx, user.ID, reply.ThreadID, unstored)
}

// messageDetails has the JSON names of the fields of Message that it holds.
type messageDetails struct {
	Links            []ResultItem `json:"links,omitempty"`
	Kind             AnswerKind   `json:"kind,omitempty"`
	Subject          string       `json:"subject,omitempty"`
	RelatedQuestions []string     `json:"relatedQuestions,omitempty"`
	CanContinue      bool         `json:"canContinue,omitempty"`
}

func toStoredMessage(message Message) thread.Message {
	// Every field was decoded from JSON or is about to be sent as JSON, so encoding cannot fail.
	details, _ := json.Marshal(messageDetails{message.Links, message.Kind, message.Subject, message.RelatedQuestions, message.CanContinue})
	return thread.Message{ID: message.ID, Role: string(message.Role), Text: message.Text, Details: details}
}
