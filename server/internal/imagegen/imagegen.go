// Package imagegen is the client of a self-hosted, OpenAI-compatible image generation server.
package imagegen

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync/atomic"

	"golang.org/x/sync/semaphore"

	"querent/internal/chat"
)

const maxResponseBytes = 32 << 20

// angleBracketRemover keeps a prompt from carrying tags. stable-diffusion.cpp reads generation
// settings from <sd_cpp_extra_args> and loads the files named in <lora:...>.
var angleBracketRemover = strings.NewReplacer("<", " ", ">", " ")

// Image is an encoded image file.
type Image struct {
	Data      []byte
	MediaType string
}

// Client calls one server. It is safe for concurrent use.
type Client struct {
	baseURL      string
	jobSlots     *semaphore.Weighted
	lastDuration atomic.Int64
}

// NewClient returns nil when serverURL is empty. A URL without a path gets /v1.
func NewClient(serverURL string) *Client {
	if serverURL == "" {
		return nil
	}
	return &Client{baseURL: chat.ResolveBaseURL(serverURL), jobSlots: semaphore.NewWeighted(maxConcurrentJobs)}
}

// CreateImage generates an image from prompt.
func (c *Client) CreateImage(ctx context.Context, prompt string) (Image, error) {
	body, err := json.Marshal(map[string]string{"prompt": angleBracketRemover.Replace(prompt), "response_format": "b64_json"})
	if err != nil {
		return Image{}, err
	}
	return c.requestImage(ctx, "/images/generations", "application/json", bytes.NewReader(body))
}

// EditImage changes photo, an encoded image file, as prompt describes.
func (c *Client) EditImage(ctx context.Context, prompt string, photo []byte) (Image, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	photoPart, err := form.CreateFormFile("image[]", "photo")
	if err != nil {
		return Image{}, err
	}
	_, err = photoPart.Write(photo)
	err = errors.Join(err, form.WriteField("prompt", angleBracketRemover.Replace(prompt)), form.WriteField("response_format", "b64_json"), form.Close())
	if err != nil {
		return Image{}, err
	}
	return c.requestImage(ctx, "/images/edits", form.FormDataContentType(), &body)
}

// requestImage leaves the server's error message out of its errors, because it can quote the prompt.
func (c *Client) requestImage(ctx context.Context, path, contentType string, body io.Reader) (Image, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+path, body)
	if err != nil {
		return Image{}, err
	}
	request.Header.Set("Content-Type", contentType)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Image{}, fmt.Errorf("call the image server: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Image{}, fmt.Errorf("the image server returned status %d for %s", response.StatusCode, path)
	}

	var result struct {
		Images []struct {
			Data []byte `json:"b64_json"`
		} `json:"data"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return Image{}, fmt.Errorf("decode the image server's response: %w", err)
	}
	for _, image := range result.Images {
		if mediaType := http.DetectContentType(image.Data); strings.HasPrefix(mediaType, "image/") {
			return Image{Data: image.Data, MediaType: mediaType}, nil
		}
	}
	return Image{}, errors.New("the image server's response has no image in b64_json")
}
