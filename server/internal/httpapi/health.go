package httpapi

import (
	"context"

	"querent/internal/apperror"
)

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if s.Pool.Ping(ctx) != nil {
		return nil, apperror.New(apperror.Unavailable, "database_unavailable", "the database is unavailable")
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}
