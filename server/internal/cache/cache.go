// Package cache is a bounded in-memory cache that is safe for concurrent use.
//
// It keeps otter behind an untyped interface, because the compiler instantiates otter's generic
// code again in every package that can reach one of its types, which slows the build severalfold.
package cache

import (
	"context"
	"time"

	"github.com/maypok86/otter/v2"
)

// Options bounds a Cache.
type Options[V any] struct {
	// Capacity is the most entries or, with Weigh, their highest total weight.
	Capacity int
	Weigh    func(value V) int
	// Lifetime, when set, is how long an entry stays after it was written.
	Lifetime time.Duration
}

// Cache maps keys to values, and evicts the least useful entries when it is full.
type Cache[K comparable, V any] struct {
	store store
}

// New returns an empty Cache.
func New[K comparable, V any](options Options[V]) *Cache[K, V] {
	weigh := func(value any) int {
		if options.Weigh == nil {
			return 1
		}
		return options.Weigh(value.(V))
	}
	return &Cache[K, V]{store: newStore(options.Capacity, weigh, options.Lifetime)}
}

// Get returns the value of key, if it is cached.
func (c *Cache[K, V]) Get(key K) (V, bool) {
	stored, _ := c.store.get(key)
	value, isCached := stored.(V)
	return value, isCached
}

// Set caches value under key.
func (c *Cache[K, V]) Set(key K, value V) {
	c.store.set(key, value)
}

// GetOrLoad returns the value of key. On a miss, concurrent callers share one call of load, whose
// result is cached unless it fails.
func (c *Cache[K, V]) GetOrLoad(ctx context.Context, key K, load func(ctx context.Context, key K) (V, error)) (V, error) {
	stored, err := c.store.getOrLoad(ctx, key, func(ctx context.Context, _ any) (any, error) { return load(ctx, key) })
	value, _ := stored.(V)
	return value, err
}

type store interface {
	get(key any) (any, bool)
	set(key, value any)
	getOrLoad(ctx context.Context, key any, load func(ctx context.Context, key any) (any, error)) (any, error)
}

type otterStore struct {
	cache *otter.Cache[any, any]
}

//go:noinline
func newStore(capacity int, weigh func(value any) int, lifetime time.Duration) store {
	options := &otter.Options[any, any]{MaximumWeight: uint64(capacity), Weigher: func(_, value any) uint32 { return uint32(weigh(value)) }}
	if lifetime > 0 {
		options.ExpiryCalculator = otter.ExpiryWriting[any, any](lifetime)
	}
	return otterStore{cache: otter.Must(options)}
}

func (s otterStore) get(key any) (any, bool) { return s.cache.GetIfPresent(key) }

func (s otterStore) set(key, value any) { s.cache.Set(key, value) }

func (s otterStore) getOrLoad(ctx context.Context, key any, load func(ctx context.Context, key any) (any, error)) (any, error) {
	return s.cache.Get(ctx, key, otter.LoaderFunc[any, any](load))
}
