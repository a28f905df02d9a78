package httpapi

import (
	"context"
	"net/http"
	"time"

	"golang.org/x/time/rate"

	"querent/internal/apperror"
	"querent/internal/cache"
	"querent/internal/capacity"
)

const maxTrackedClients = 100_000

// limitRate gives each client a token bucket that holds and refills requestsPerMinute tokens.
func limitRate(operations operationTable, requestsPerMinute int) MiddlewareFunc {
	refillInterval := time.Minute / time.Duration(requestsPerMinute)
	limiters := cache.New[string](cache.Options[*rate.Limiter]{Capacity: maxTrackedClients})
	newLimiter := func(context.Context, string) (*rate.Limiter, error) {
		return rate.NewLimiter(rate.Every(refillInterval), requestsPerMinute), nil
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			limiter, _ := limiters.GetOrLoad(context.WithoutCancel(r.Context()), getClientKey(r.Context()), newLimiter) // newLimiter cannot fail.
			if !operations[r.Pattern].isRateLimitExempt && !limiter.Allow() {
				err := apperror.New(apperror.RateLimited, "rate_limited", "more than %d requests per minute", requestsPerMinute)
				err.RetryAfter = refillInterval
				writeProblem(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// limitConcurrency runs each compute-intensive operation in a slot of limiter.
func limitConcurrency(operations operationTable, limiter *capacity.Limiter) MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if !operations[r.Pattern].isComputeIntensive {
				next.ServeHTTP(w, r)
				return
			}
			if err := limiter.Run(r.Context(), func(ctx context.Context) { next.ServeHTTP(w, r.WithContext(ctx)) }); err != nil {
				writeProblem(w, r, err)
			}
		})
	}
}
