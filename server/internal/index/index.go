// Package index is the text index: BM25 postings that are stored in PostgreSQL and scored in Go.
//
// Each write adds an immutable segment, and a deletion adds a tombstone. Merges combine small
// segments and drop deleted pages. Because segments and pages never change, every process can
// cache them without invalidation.
package index

import (
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/cache"
)

const postingsCacheBytes = 160 << 20

// Index reads and writes the text index of one database. It is safe for concurrent use, also
// with other processes.
type Index struct {
	pool          *pgxpool.Pool
	latestState   atomic.Pointer[state]
	postingsCache *cache.Cache[postingsKey, postingList]
}

// New returns the Index stored in pool's database.
func New(pool *pgxpool.Pool) *Index {
	return &Index{
		pool: pool,
		postingsCache: cache.New[postingsKey](cache.Options[postingList]{
			Capacity: postingsCacheBytes,
			Weigh:    postingList.estimateBytes,
		}),
	}
}
