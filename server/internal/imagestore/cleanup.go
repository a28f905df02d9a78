package imagestore

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

// gracePeriod protects an image between Put and the commit of the row that references it.
const gracePeriod = 24 * time.Hour

// RemoveUnreferenced deletes the images that were last stored before the grace period and that no
// page and no foreign key references. It reads the foreign keys from the catalog, so a new table
// needs no registration.
func (s *Store) RemoveUnreferenced(ctx context.Context) error {
	rows, _ := s.pool.Query(ctx, `
		SELECT format(' AND NOT EXISTS (SELECT FROM %s owner WHERE owner.%I = stored_images.id)', conrelid::regclass, attname)
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE confrelid = 'stored_images'::regclass`)
	conditions, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("list foreign keys to stored_images: %w", err)
	}
	// The columns of pages have no foreign keys, whose checks would slow down large imports.
	statement := `
		DELETE FROM stored_images WHERE stored_at < now() - $1::interval
		AND NOT EXISTS (SELECT FROM pages WHERE icon_id = stored_images.id)
		AND NOT EXISTS (SELECT FROM pages WHERE image_id = stored_images.id)` + strings.Join(conditions, "")
	if _, err := s.pool.Exec(ctx, statement, gracePeriod); err != nil {
		return fmt.Errorf("delete unreferenced images: %w", err)
	}
	return nil
}
