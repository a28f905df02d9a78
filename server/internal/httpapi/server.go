// Package httpapi serves the API of openapi.yaml. A handler converts its request, calls one
// service and converts the result; the middleware has validated the request by then.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/account"
	"querent/internal/answer"
	"querent/internal/apperror"
	"querent/internal/capacity"
	"querent/internal/feature"
	"querent/internal/feed"
	"querent/internal/history"
	"querent/internal/imagegen"
	"querent/internal/imagestore"
	"querent/internal/lens"
	"querent/internal/search"
	"querent/internal/signin"
	"querent/internal/song"
	"querent/internal/speech"
	"querent/internal/thread"
)

// Server holds the services that the handlers call.
type Server struct {
	Pool      *pgxpool.Pool
	WebSearch *search.Service

	Songs  *song.Service
	Speech *speech.Service

	Accounts *account.Service
	SignIn   *signin.Service
	History  *history.Service
	Features *feature.Service
	Feeds    *feed.Service

	Answers          *answer.Service
	Threads          *thread.Store
	ImageGenerator   *imagegen.Client
	ModelSuggestions *answer.SuggestionGenerator

	Lens   *lens.Service
	Images *imagestore.Store
}

var _ StrictServerInterface = (*Server)(nil)

// Options configures the middleware.
type Options struct {
	RateLimitPerMinute int
	TrustedProxyCIDRs  []netip.Prefix
	Metrics            *Metrics
	Capacity           *capacity.Limiter
}

// getOperations parses the contract once for all the servers of a test binary.
var getOperations = sync.OnceValues(loadOperations)

// NewHandler returns the handler of the whole API.
func NewHandler(server *Server, options Options) (http.Handler, error) {
	operations, err := getOperations()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		writeProblem(w, r, apperror.New(apperror.NotFound, "not_found", "no operation has this method and path"))
	})
	rateLimit := limitRate(operations, options.RateLimitPerMinute)
	for pattern, page := range signin.NewPages(server.SignIn, getClientKey).ListRoutes() {
		mux.Handle(pattern, rateLimit(http.TimeoutHandler(page, defaultTimeoutSeconds*time.Second, "")))
	}
	strictHandler := NewStrictHandlerWithOptions(server, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	HandlerWithOptions(strictHandler, StdHTTPServerOptions{
		BaseRouter:       mux,
		ErrorHandlerFunc: writeDecodingProblem,
		// The last middleware runs first.
		Middlewares: []MiddlewareFunc{
			limitConcurrency(operations, options.Capacity),
			requireFeature(operations, server.Features),
			validateRequest(operations),
			authenticate(operations, server.Accounts),
			limitDuration(operations),
			rateLimit,
		},
	})
	return identifyClient(options.TrustedProxyCIDRs, observeRequests(options.Metrics, mux)), nil
}
