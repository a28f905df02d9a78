package httpapi

import (
	"bytes"
	"context"
	"net/http"
)

// An id is derived from the image's content, so the response never changes.
const imageCacheControl = "public, max-age=31536000, immutable"

// GetImage implements GET /images/{id}.
func (s *Server) GetImage(ctx context.Context, request GetImageRequestObject) (GetImageResponseObject, error) {
	content, err := s.Images.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetImage200ImageResponse{
		Body:          bytes.NewReader(content),
		ContentType:   http.DetectContentType(content),
		ContentLength: int64(len(content)),
		Headers:       GetImage200ResponseHeaders{CacheControl: imageCacheControl},
	}, nil
}
