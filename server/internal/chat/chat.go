// Package chat is the client of a self-hosted, OpenAI-compatible chat model server.
package chat

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"iter"
	"net/url"
	"strings"

	"github.com/sashabaranov/go-openai"

	"querent/internal/capacity"
)

var (
	// ErrContextOverflow means that the prompt exceeds the model's context.
	ErrContextOverflow = errors.New("the prompt exceeds the context size of the chat model")
	// ErrTruncated means that the model stopped at its token limit.
	ErrTruncated = errors.New("the chat model reached its token limit")
)

// Config holds the CHAT_ settings.
type Config struct {
	// URL is the API's base URL. A URL without a path gets /v1.
	URL           string
	Model         string
	APIKey        string
	ContextTokens int
}

// Client calls one model. It is safe for concurrent use.
type Client struct {
	api    *openai.Client
	config Config
}

// NewClient returns nil when config.URL is empty.
func NewClient(config Config) *Client {
	if config.URL == "" {
		return nil
	}
	apiConfig := openai.DefaultConfig(config.APIKey)
	apiConfig.BaseURL = ResolveBaseURL(config.URL)
	return &Client{api: openai.NewClientWithConfig(apiConfig), config: config}
}

// ResolveBaseURL returns the prefix of a model server's routes: serverURL, or its /v1 when it has no path.
func ResolveBaseURL(serverURL string) string {
	serverURL = strings.TrimRight(serverURL, "/")
	if parsed, err := url.Parse(serverURL); err == nil && parsed.Path == "" {
		return serverURL + "/v1"
	}
	return serverURL
}

// ContextTokens returns the context size that the prompt and the reply must fit in.
func (c *Client) ContextTokens() int { return c.config.ContextTokens }

// Stream yields the reply in fragments, without reasoning output. An error is the last element.
// Ending the iteration or cancelling ctx closes the upstream request.
func (c *Client) Stream(ctx context.Context, request Request) iter.Seq2[string, error] {
	return c.streamReply(ctx, request.toAPIRequest(c.config.Model))
}

// CompleteJSON constrains the reply to schema, a JSON Schema document, and decodes it into target.
// Servers differ in what they enforce, so the caller validates the values.
func (c *Client) CompleteJSON(ctx context.Context, request Request, schema string, target any) error {
	if err := capacity.YieldSlot(ctx); err != nil {
		return err
	}
	apiRequest := request.toAPIRequest(c.config.Model)
	apiRequest.ResponseFormat = &openai.ChatCompletionResponseFormat{
		Type:       openai.ChatCompletionResponseFormatTypeJSONSchema,
		JSONSchema: &openai.ChatCompletionResponseFormatJSONSchema{Name: "reply", Schema: json.RawMessage(schema), Strict: true},
	}
	var reply strings.Builder
	for fragment, err := range c.streamReply(ctx, apiRequest) {
		if err != nil {
			return err
		}
		reply.WriteString(fragment)
	}
	if json.Unmarshal([]byte(reply.String()), target) != nil {
		return errors.New("the chat model's reply does not match the JSON schema")
	}
	return nil
}

func (c *Client) streamReply(ctx context.Context, request openai.ChatCompletionRequest) iter.Seq2[string, error] {
	return func(yield func(string, error) bool) {
		stream, err := c.api.CreateChatCompletionStream(ctx, request)
		if err != nil {
			yield("", redactError(err))
			return
		}
		defer stream.Close()

		var filter reasoningFilter
		for {
			chunk, err := stream.Recv()
			if err != nil {
				yield("", redactError(err))
				return
			}
			if len(chunk.Choices) == 0 {
				continue
			}
			choice := chunk.Choices[0]
			if text := filter.filterFragment(choice.Delta.Content); text != "" && !yield(text, nil) {
				return
			}
			if choice.FinishReason == openai.FinishReasonLength {
				yield("", ErrTruncated)
			}
			if choice.FinishReason != "" {
				return
			}
		}
	}
}

// redactError drops the server's message, which can quote the prompt and so must not reach a log.
func redactError(err error) error {
	if apiError, ok := errors.AsType[*openai.APIError](err); ok {
		if apiError.Type == "exceed_context_size_error" || apiError.Code == "context_length_exceeded" {
			return ErrContextOverflow
		}
		return fmt.Errorf("the chat server returned an error of type %q with status %d", apiError.Type, apiError.HTTPStatusCode)
	}
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return fmt.Errorf("the chat server returned status %d", requestError.HTTPStatusCode)
	}
	if errors.Is(err, io.EOF) {
		return errors.New("the chat server closed the stream without a finish reason")
	}
	return fmt.Errorf("call the chat server: %w", err)
}
