package apptest

import (
	"context"

	"querent/internal/httpapi"
)

// AnalyzePhoto sends file to POST /lens, for a user in the US who speaks English.
func (c *Client) AnalyzePhoto(ctx context.Context, file []byte, mode, addedWords string) (result httpapi.LensResult, err error) {
	fields := map[string]string{"mode": mode, "addedWords": addedWords, "region": "US", "language": "en"}
	err = c.PostMultipart(ctx, "/lens", fields, map[string][]byte{"image": file}, &result)
	return result, err
}
