package lens

import (
	"context"

	"querent/internal/photo"
)

func (s *Service) searchVisually(_ context.Context, request Request) (Result, error) {
	_, err := request.decodePhoto(photo.MaxEdge)
	return Result{}, err
}
