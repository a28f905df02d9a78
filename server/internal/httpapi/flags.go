package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"querent/internal/feature"
)

// ListFlags implements GET /flags.
func (s *Server) ListFlags(ctx context.Context, _ ListFlagsRequestObject) (ListFlagsResponseObject, error) {
	flags, err := s.Features.List(ctx)
	if err != nil {
		return nil, err
	}
	response := ListFlags200JSONResponse{IsSignInConfigured: s.SignIn.IsConfigured()}
	for _, flag := range flags {
		response.Flags = append(response.Flags, FeatureFlag{
			Key:                 FeatureKey(flag.Key),
			AllowedRegions:      flag.AllowedRegions,
			AllowedLanguages:    flag.AllowedLanguages,
			IsConfigured:        !flag.Support.IsMissing,
			ConfiguredLanguages: flag.Support.Languages,
		})
	}
	return response, nil
}

type bodyLocaleContextKey struct{}

type locale struct{ region, language string }

// withBodyLocale keeps the region and language of a validated body for requireFeature.
func withBodyLocale(ctx context.Context, fields map[string]any) context.Context {
	region, _ := fields["region"].(string)
	language, _ := fields["language"].(string)
	return context.WithValue(ctx, bodyLocaleContextKey{}, locale{region: region, language: language})
}

// requireFeature enforces x-feature. It takes the region and language from the body, else from the
// query parameters, else from the user's profile.
func requireFeature(operations operationTable, features *feature.Service) MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if key := operations[r.Pattern].featureKey; key != "" {
				body, _ := r.Context().Value(bodyLocaleContextKey{}).(locale)
				user, _ := getUser(r.Context())
				region := cmp.Or(body.region, r.URL.Query().Get("region"), user.Region)
				language := cmp.Or(body.language, r.URL.Query().Get("language"), user.Language)
				if err := features.Require(r.Context(), key, region, language); err != nil {
					writeProblem(w, r, err)
					return
				}
			}
			next.ServeHTTP(w, r)
		})
	}
}
