package capacity

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
)

// fillLimiter takes the only slot, and queues requests that send their results when they end.
func fillLimiter(ctx context.Context, t *testing.T) (limiter *Limiter, release func(), results chan error) {
	limiter, results = NewLimiter(1), make(chan error, queuedRequestsPerSlot)
	release, err := limiter.Acquire(ctx)
	if err != nil {
		t.Fatal(err)
	}
	for range queuedRequestsPerSlot {
		go func() {
			release, err := limiter.Acquire(ctx)
			if err == nil {
				release()
			}
			results <- err
		}()
	}
	synctest.Wait()
	return limiter, release, results
}

func TestQueuedRequestsRunOnlyAfterARelease(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, release, results := fillLimiter(t.Context(), t)
		if len(results) > 0 {
			t.Fatal("a queued request ended while the slot was taken")
		}
		release()
		for range queuedRequestsPerSlot {
			if err := <-results; err != nil {
				t.Error(err)
			}
		}
	})
}

func TestCanceledRequestsLeaveTheQueue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		limiter, _, _ := fillLimiter(ctx, t)
		cancel()
		synctest.Wait()

		if _, err := limiter.Acquire(ctx); !errors.Is(err, context.Canceled) {
			t.Errorf("error = %v, expected the request to be admitted and then canceled", err)
		}
	})
}

// startYieldingRequest starts a request that yields its slot and then waits until ctx is done.
func startYieldingRequest(ctx context.Context, limiter *Limiter) error {
	results := make(chan error, 1)
	go func() {
		err := limiter.Run(ctx, func(ctx context.Context) {
			results <- YieldSlot(ctx)
			<-ctx.Done()
		})
		if err != nil {
			results <- err
		}
	}()
	return <-results
}

func TestYieldedRequestsFreeTheirSlotUpToALimit(t *testing.T) {
	limiter := NewLimiter(1)
	for range maxYieldedRequests {
		if err := startYieldingRequest(t.Context(), limiter); err != nil {
			t.Fatal(err)
		}
	}

	if err := startYieldingRequest(t.Context(), limiter); err == nil {
		t.Error("expected the request past the limit to be refused")
	}
}

func TestEndedRequestsDoNotCountAsYielded(t *testing.T) {
	limiter := NewLimiter(1)
	for range maxYieldedRequests + 1 {
		var yieldError error
		err := limiter.Run(t.Context(), func(ctx context.Context) { yieldError = YieldSlot(ctx) })
		if err := errors.Join(err, yieldError); err != nil {
			t.Fatal(err)
		}
	}
}
