package httpapi

import (
	"context"
	"net/http"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"querent/internal/apperror"
	"querent/internal/cache"
)

const (
	maxTrackedClients = 100_000
	// queuedRequestsPerSlot is how many compute-intensive requests may wait for each running one.
	queuedRequestsPerSlot = 4
)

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

// limitConcurrency runs at most slotCount compute-intensive requests at once and refuses those
// that do not fit in a short queue, so that text search keeps the other cores.
func limitConcurrency(operations operationTable, slotCount int) MiddlewareFunc {
	running := semaphore.NewWeighted(int64(slotCount))
	admitted := semaphore.NewWeighted(int64(slotCount * (1 + queuedRequestsPerSlot)))
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if !operations[r.Pattern].isComputeIntensive {
				next.ServeHTTP(w, r)
				return
			}
			if !admitted.TryAcquire(1) {
				err := apperror.New(apperror.Unavailable, "overloaded", "the server is at capacity for photo and audio requests")
				err.RetryAfter = time.Second
				writeProblem(w, r, err)
				return
			}
			defer admitted.Release(1)
			if err := running.Acquire(r.Context(), 1); err != nil {
				writeProblem(w, r, err)
				return
			}
			defer running.Release(1)
			next.ServeHTTP(w, r)
		})
	}
}
