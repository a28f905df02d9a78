package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// IndexName identifies a row of index_versions.
type IndexName string

// The indexes that have a version.
const (
	TextIndex  IndexName = "text"
	ImageIndex IndexName = "images"
	SongIndex  IndexName = "songs"
)

// GetIndexVersion returns the version by which in-memory caches of the index are keyed.
func GetIndexVersion(ctx context.Context, querier Querier, name IndexName) (int64, error) {
	var version int64
	if err := querier.QueryRow(ctx, `SELECT version FROM index_versions WHERE name = $1`, name).Scan(&version); err != nil {
		return 0, fmt.Errorf("get version of index %q: %w", name, err)
	}
	return version, nil
}

// IncrementIndexVersion marks the index as changed by tx. The row lock that it takes makes other
// writers of the same index wait until tx ends.
func IncrementIndexVersion(ctx context.Context, tx pgx.Tx, name IndexName) error {
	if _, err := tx.Exec(ctx, `UPDATE index_versions SET version = version + 1 WHERE name = $1`, name); err != nil {
		return fmt.Errorf("increment version of index %q: %w", name, err)
	}
	return nil
}
