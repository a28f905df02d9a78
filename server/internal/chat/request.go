package chat

import (
	"encoding/base64"
	"net/http"
	"unicode/utf8"

	"github.com/sashabaranov/go-openai"
)

// Role is the author of a Message.
type Role string

// The roles of a Message.
const (
	RoleSystem    Role = "system"
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

const (
	// tokensPerImage is typical of the vision encoders that llama.cpp and Ollama run.
	tokensPerImage     = 768
	tokensPerMessage   = 8
	asciiCharsPerToken = 3
)

// Message is one turn of a prompt.
type Message struct {
	Role Role
	Text string
	// Image is an encoded JPEG, PNG or WebP file. A model without vision fails the request.
	Image []byte
}

// Request is a prompt with its sampling settings. A zero setting leaves the server's default.
type Request struct {
	Messages    []Message
	MaxTokens   int
	Temperature float32
}

// EstimateTokens returns a high estimate of the prompt tokens of messages. The API offers no
// tokenizer, and Ollama truncates an oversized prompt silently, so callers budget with it.
func EstimateTokens(messages ...Message) int {
	tokenCount := 0
	for _, message := range messages {
		asciiCount := 0
		for _, character := range message.Text {
			if character < utf8.RuneSelf {
				asciiCount++
			} else {
				tokenCount++
			}
		}
		tokenCount += asciiCount/asciiCharsPerToken + tokensPerMessage
		if message.Image != nil {
			tokenCount += tokensPerImage
		}
	}
	return tokenCount
}

func (r Request) toAPIRequest(model string) openai.ChatCompletionRequest {
	request := openai.ChatCompletionRequest{Model: model, MaxTokens: r.MaxTokens, Temperature: r.Temperature} //nolint:staticcheck // Ollama reads only max_tokens.
	for _, message := range r.Messages {
		request.Messages = append(request.Messages, message.toAPIMessage())
	}
	return request
}

func (m Message) toAPIMessage() openai.ChatCompletionMessage {
	if m.Image == nil {
		return openai.ChatCompletionMessage{Role: string(m.Role), Content: m.Text}
	}
	dataURL := "data:" + http.DetectContentType(m.Image) + ";base64," + base64.StdEncoding.EncodeToString(m.Image)
	return openai.ChatCompletionMessage{Role: string(m.Role), MultiContent: []openai.ChatMessagePart{
		{Type: openai.ChatMessagePartTypeText, Text: m.Text},
		{Type: openai.ChatMessagePartTypeImageURL, ImageURL: &openai.ChatMessageImageURL{URL: dataURL}},
	}}
}
