package answer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"querent/internal/apperror"
	"querent/internal/chat"
)

const relatedQuestionsTimeout = 4 * time.Second

// errNoModelOutput means that no text has been sent, so the extractive generator can still answer.
var errNoModelOutput = errors.New("the chat model wrote no sentence")

// generateAnswer is the chat model generator. When ctx ends, the answer stops after its last whole
// sentence and can be continued.
func (s *Service) generateAnswer(ctx context.Context, q *question, found *findings, sink Sink) (Answer, error) {
	sources := collectSources(q, found)
	answer := Answer{Kind: Generated, Links: sources.listLinks(found), Subject: found.subject}
	if err := sink.SendLinks(answer.Links); err != nil {
		return Answer{}, err
	}
	writer := &replyWriter{sink: sink, sources: sources}
	if len(sources) == 0 && q.findPhoto() == nil && q.Action != Continue {
		writer.preamble = getNotices(q.Language).modelOnly + "\n\n"
	}

	err := s.streamWithRetries(ctx, q, writer)
	answer.Text = strings.TrimSpace(writer.sent.String())
	answer.CanContinue = err != nil && (ctx.Err() != nil || errors.Is(err, chat.ErrTruncated))
	switch {
	case answer.Text == "":
		return Answer{}, errors.Join(errNoModelOutput, err)
	case err != nil && !answer.CanContinue:
		slog.WarnContext(ctx, "the chat model failed during an answer", "error", err)
		return Answer{}, apperror.New(apperror.Unavailable, "model_failed", "the chat model failed during the answer")
	}
	answer.RelatedQuestions = listRelatedQuestions(q, found, answer.Text)
	if written := s.generateRelatedQuestions(ctx, q, answer.Text); len(written) > 0 {
		answer.RelatedQuestions = written
	}
	return answer, nil
}

// streamWithRetries repeats a request that failed before any text: without the photo, for a model
// that has no vision, and at half the size, for a tokenizer that exceeds the estimate.
func (s *Service) streamWithRetries(ctx context.Context, q *question, writer *replyWriter) error {
	contextTokens := s.options.Chat.ContextTokens()
	limits := promptLimits{contextTokens: contextTokens, includePhoto: q.findPhoto() != nil}
	for {
		err := writer.streamReply(s.options.Chat.Stream(ctx, buildPrompt(q, writer.sources, limits)))
		switch {
		case err == nil || writer.sent.Len() > 0 || ctx.Err() != nil:
			return err
		case errors.Is(err, chat.ErrContextOverflow) && limits.contextTokens == contextTokens && contextTokens > 1:
			limits.contextTokens /= 2
		case limits.includePhoto && (q.photo == nil || q.photo.getSubject() != ""):
			limits.includePhoto = false
		default:
			return err
		}
	}
}

const stringListSchema = `{"type": "object", "additionalProperties": false, "required": ["items"],
	"properties": {"items": {"type": "array", "maxItems": 5, "items": {"type": "string", "maxLength": 100}}}}`

// requestStringList returns the model's list without markup, links or line breaks.
func requestStringList(ctx context.Context, client *chat.Client, instruction, input string) ([]string, error) {
	const maxListTokens = 160
	var reply struct {
		Items []string `json:"items"`
	}
	request := chat.Request{MaxTokens: maxListTokens, Temperature: answerTemperature, Messages: []chat.Message{
		{Role: chat.RoleSystem, Text: instruction + ` Reply as JSON: {"items": [...]}.`},
		{Role: chat.RoleUser, Text: input},
	}}
	if err := client.CompleteJSON(ctx, request, stringListSchema, &reply); err != nil {
		return nil, err
	}
	for index, item := range reply.Items {
		reply.Items[index] = strings.Join(strings.Fields(citationPattern.ReplaceAllString(removeLinks(item), "")), " ")
	}
	return reply.Items, nil
}

// generateRelatedQuestions returns nil when the model fails or is slow, which leaves the pages' own questions.
func (s *Service) generateRelatedQuestions(ctx context.Context, q *question, answerText string) []string {
	const maxExcerptRunes = 600
	if q.IsBrief {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, relatedQuestionsTimeout)
	defer cancel()
	instruction := fmt.Sprintf("Write %d short follow-up questions in %s that the user could ask next.", maxRelatedQuestions, getLanguageName(q.Language))
	input := encodeJSON(map[string]string{"question": q.text, "answer": fmt.Sprintf("%.*s", maxExcerptRunes, answerText)})
	questions, _ := requestStringList(ctx, s.options.Chat, instruction, input)
	return selectQuestions(q, questions)
}
