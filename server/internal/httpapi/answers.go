package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"querent/internal/answer"
	"querent/internal/apperror"
	"querent/internal/photo"
	"querent/internal/search"
)

// StreamAnswer implements POST /threads/{id}/messages.
func (s *Server) StreamAnswer(ctx context.Context, request StreamAnswerRequestObject) (StreamAnswerResponseObject, error) {
	body := request.Body
	body.Action = cmp.Or(body.Action, AnswerActionAnswer)
	body.Messages = body.Messages[max(0, len(body.Messages)-answer.MaxContextMessages):]
	answerRequest, questionID, err := toAnswerRequest(body)
	if err != nil {
		return nil, err
	}
	if body.Action == AnswerActionRegenerate {
		if err := s.Features.Require(ctx, string(FeatureKeyRegenerate), body.Region, body.Language); err != nil {
			return nil, err
		}
	}
	reply := Message{ID: getAnswerID(body), ThreadID: request.ID, Role: MessageRoleAssistant, Status: MessageStatusDone}
	isStoring, err := s.storeRequestMessages(ctx, body, reply)
	if err != nil {
		return nil, err
	}

	return eventStream{ctx: ctx, run: func(events *eventWriter) (any, error) {
		result, err := s.Answers.StreamAnswer(ctx, answerRequest, answerSink{events})
		if err != nil {
			return nil, err
		}
		reply.Text, reply.Links, reply.Kind = result.Text, toResultItems(result.Links), AnswerKind(result.Kind)
		reply.Subject, reply.RelatedQuestions, reply.CanContinue = result.Subject, result.RelatedQuestions, result.CanContinue
		reply.CreatedAt = time.Now().UTC()
		if isStoring {
			reply.IsStored, err = s.Threads.PutAnswer(ctx, mustGetUser(ctx).ID, questionID, toStoredMessage(reply))
		}
		return reply, err
	}}, nil
}

// ListExamplePrompts implements GET /threads/examples.
func (s *Server) ListExamplePrompts(ctx context.Context, request ListExamplePromptsRequestObject) (ListExamplePromptsResponseObject, error) {
	prompts, err := s.Answers.ListExamplePrompts(ctx, request.Params.Language)
	return ListExamplePrompts200JSONResponse{Prompts: prompts}, err
}

func getAnswerID(body *AnswerRequest) uuid.UUID {
	lastID := body.Messages[len(body.Messages)-1].ID
	if body.Action == AnswerActionRegenerate {
		return lastID
	}
	return cmp.Or(body.AnswerID, uuid.NewSHA1(lastID, []byte("answer")))
}

func toAnswerRequest(body *AnswerRequest) (request answer.Request, questionID uuid.UUID, err error) {
	request = answer.Request{Action: answer.Action(body.Action), Language: body.Language, IsBrief: body.IsBrief}
	questionIndex := -1
	for index, message := range body.Messages {
		isUser := message.Role == MessageRoleUser
		request.Messages = append(request.Messages, answer.Message{IsUser: isUser, Text: strings.TrimSpace(message.Text), Subject: message.Subject})
		if isUser {
			questionIndex = index
		}
	}
	if endsWithQuestion := questionIndex == len(body.Messages)-1; questionIndex < 0 || endsWithQuestion != (body.Action == AnswerActionAnswer) {
		return request, uuid.Nil, apperror.NewInvalidField("messages", "must end with a user message, or with its answer to regenerate or continue")
	}

	for index, message := range slices.Backward(body.Messages) {
		if message.Role == MessageRoleUser && message.ImageBase64 != "" {
			if request.Messages[index].Photo, err = decodeValidPhoto(message.ImageBase64); err != nil {
				return request, uuid.Nil, err
			}
			break
		}
	}
	if question := request.Messages[questionIndex]; question.Photo == nil || question.Text != "" {
		_, err = search.NormalizeQuery(fmt.Sprintf("messages.%d.text", questionIndex), question.Text)
	}
	return request, body.Messages[questionIndex].ID, err
}

func decodeValidPhoto(encoded string) ([]byte, error) {
	data, err := photo.DecodeBase64(encoded)
	if err != nil {
		return nil, err
	}
	return data, photo.Validate(data)
}

type answerSink struct {
	events *eventWriter
}

func (s answerSink) SendLinks(links []search.Result) error {
	return s.events.writeEvent("links", LinksEvent{Links: toResultItems(links)})
}

func (s answerSink) SendText(text string) error {
	return s.events.writeEvent("delta", DeltaEvent{Text: text})
}
