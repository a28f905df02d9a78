package apptest

import (
	"context"

	"querent/internal/httpapi"
)

// Transcribe posts clip to /transcriptions from the United States.
func (c *Client) Transcribe(ctx context.Context, clip []byte, language string) (string, error) {
	var response httpapi.Transcription
	err := c.PostMultipart(ctx, "/transcriptions", map[string]string{"region": "US", "language": language}, map[string][]byte{"audio": clip}, &response)
	return response.Text, err
}
