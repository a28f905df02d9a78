package capacity

import (
	"context"
	"sync"
)

// maxYieldedRequests bounds the uploads that a slow model server keeps in memory.
const maxYieldedRequests = 32

type slotContextKey struct{}

// slot is what one call of Run holds.
type slot struct {
	limiter *Limiter

	mutex     sync.Mutex
	isYielded bool
	release   func()
}

// Run calls work in a slot, which work can give up with YieldSlot. Its errors are those of Acquire.
func (l *Limiter) Run(ctx context.Context, work func(ctx context.Context)) error {
	release, err := l.Acquire(ctx)
	if err != nil {
		return err
	}
	held := &slot{limiter: l, release: release}
	defer func() { held.release() }()
	work(context.WithValue(ctx, slotContextKey{}, held))
	return nil
}

// YieldSlot frees the slot of ctx for the rest of the request, which is about to wait for a model
// server. It returns the error "overloaded" when too many requests are waiting already. It does
// nothing outside Run.
func YieldSlot(ctx context.Context) error {
	held, isInSlot := ctx.Value(slotContextKey{}).(*slot)
	if !isInSlot {
		return nil
	}
	held.mutex.Lock()
	defer held.mutex.Unlock()
	if held.isYielded {
		return nil
	}
	if !held.limiter.yielded.TryAcquire(1) {
		return newOverloadedError()
	}
	held.release()
	held.isYielded, held.release = true, func() { held.limiter.yielded.Release(1) }
	return nil
}
