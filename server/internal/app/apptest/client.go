package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"querent/internal/httpapi"
)

// Client calls the API. Token, when set, is sent as a Bearer header.
type Client struct {
	BaseURL string
	HTTP    *http.Client
	Token   string
}

// ProblemError is a response with a status of 400 or more.
type ProblemError struct {
	httpapi.Problem
	Header http.Header
}

func (e *ProblemError) Error() string {
	return fmt.Sprintf("status %d, code %s: %s", e.Status, e.Code, e.Detail)
}

// Send returns the body of a successful response, or a *ProblemError.
func (c *Client) Send(ctx context.Context, method, path, contentType string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.HTTP.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusBadRequest {
		return io.ReadAll(response.Body)
	}
	problemError := &ProblemError{Header: response.Header}
	if err := json.NewDecoder(response.Body).Decode(&problemError.Problem); err != nil {
		return nil, fmt.Errorf("decode the problem document of status %d: %w", response.StatusCode, err)
	}
	return nil, problemError
}

// SendJSON sends request as JSON and decodes the response into response. Either may be nil.
func (c *Client) SendJSON(ctx context.Context, method, path string, request, response any) error {
	var body []byte
	var err error
	if request != nil {
		if body, err = json.Marshal(request); err != nil {
			return err
		}
	}
	responseBody, err := c.Send(ctx, method, path, "application/json", body)
	if err != nil || response == nil {
		return err
	}
	return json.Unmarshal(responseBody, response)
}

// PostMultipart sends text fields and files, and decodes the JSON response into response.
func (c *Client) PostMultipart(ctx context.Context, path string, fields map[string]string, files map[string][]byte, response any) error {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		if err := writer.WriteField(name, value); err != nil {
			return err
		}
	}
	for name, content := range files {
		part, err := writer.CreateFormFile(name, name)
		if err != nil {
			return err
		}
		if _, err := part.Write(content); err != nil {
			return err
		}
	}
	if err := writer.Close(); err != nil {
		return err
	}
	responseBody, err := c.Send(ctx, http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
	if err != nil {
		return err
	}
	return json.Unmarshal(responseBody, response)
}
