// Package capacity bounds the photo and audio work of a process, so that text search keeps the
// other cores.
package capacity

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"querent/internal/apperror"
)

// queuedRequestsPerSlot is how many requests may wait for each running one.
const queuedRequestsPerSlot = 4

// Limiter is safe for concurrent use.
type Limiter struct {
	running, admitted, yielded *semaphore.Weighted
}

// NewLimiter returns a Limiter that runs at most slotCount requests at once.
func NewLimiter(slotCount int) *Limiter {
	return &Limiter{
		running:  semaphore.NewWeighted(int64(slotCount)),
		admitted: semaphore.NewWeighted(int64(slotCount * (1 + queuedRequestsPerSlot))),
		yielded:  semaphore.NewWeighted(maxYieldedRequests),
	}
}

// Acquire waits for a slot, or returns the error "overloaded" at once when the queue is full.
func (l *Limiter) Acquire(ctx context.Context) (release func(), err error) {
	if !l.admitted.TryAcquire(1) {
		return nil, newOverloadedError()
	}
	if err := l.running.Acquire(ctx, 1); err != nil {
		l.admitted.Release(1)
		return nil, err
	}
	return func() {
		l.running.Release(1)
		l.admitted.Release(1)
	}, nil
}

func newOverloadedError() error {
	overloaded := apperror.New(apperror.Unavailable, "overloaded", "the server is at capacity for photo and audio requests")
	overloaded.RetryAfter = time.Second
	return overloaded
}
