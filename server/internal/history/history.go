// Package history stores the searches of signed-in users. Every time is in the server's clock.
package history

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/apperror"
	"querent/internal/database"
)

const pageSize = 200

// Entry is one search.
type Entry struct {
	ID        uuid.UUID `json:"id"`
	Query     string    `json:"query"`
	InputType string    `json:"inputType"`
	CreatedAt time.Time `json:"createdAt"`
}

// Service records, lists and deletes entries.
type Service struct {
	pool          *pgxpool.Pool
	rangeDeleters []RangeDeleter
}

// NewService returns a Service whose bulk deletions include the data of rangeDeleters.
func NewService(pool *pgxpool.Pool, rangeDeleters ...RangeDeleter) *Service {
	return &Service{pool: pool, rangeDeleters: rangeDeleters}
}

// Record stores entry, unless the user has turned history off or has used entry.ID before. A zero
// ID is generated, and a zero or future CreatedAt becomes the current time.
func (s *Service) Record(ctx context.Context, userID uuid.UUID, entry Entry) error {
	if now := time.Now(); entry.CreatedAt.IsZero() || entry.CreatedAt.After(now) {
		entry.CreatedAt = now
	}
	_, err := s.pool.Exec(ctx, `
		WITH unused_key AS (
			INSERT INTO history_idempotency_keys (user_id, id)
			SELECT id, $2 FROM users WHERE id = $1 AND save_history
			ON CONFLICT DO NOTHING
			RETURNING user_id, id
		)
		INSERT INTO history_entries (user_id, id, query, input_type, created_at)
		SELECT user_id, id, $3, $4, $5 FROM unused_key
		ON CONFLICT DO NOTHING`, userID, cmp.Or(entry.ID, uuid.New()), entry.Query, entry.InputType, entry.CreatedAt)
	if err != nil {
		return fmt.Errorf("record history entry: %w", err)
	}
	return nil
}

// List returns the page of entries after cursor, newest first. nextCursor is empty on the last page.
func (s *Service) List(ctx context.Context, userID uuid.UUID, cursor string) (entries []Entry, nextCursor string, err error) {
	last, err := parseCursor(cursor)
	if err != nil {
		return nil, "", err
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT id, query, input_type, created_at FROM history_entries
		WHERE user_id = $1 AND (created_at, id) < ($2, $3)
		ORDER BY created_at DESC, id DESC LIMIT $4`, userID, last.CreatedAt, last.ID, pageSize+1)
	if entries, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Entry]); err != nil {
		return nil, "", fmt.Errorf("list history: %w", err)
	}
	if len(entries) <= pageSize {
		return entries, "", nil
	}
	return entries[:pageSize], formatCursor(entries[pageSize-1]), nil
}

// ExportUserData implements account.Exporter.
func (s *Service) ExportUserData(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error) {
	rows, _ := querier.Query(ctx, "SELECT id, query, input_type, created_at FROM history_entries WHERE user_id = $1 ORDER BY created_at", userID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Entry])
}

func formatCursor(last Entry) string {
	return last.CreatedAt.UTC().Format(time.RFC3339Nano) + "_" + last.ID.String()
}

// parseCursor returns the time and id of the previous page's last entry.
func parseCursor(cursor string) (Entry, error) {
	if cursor == "" {
		return Entry{CreatedAt: time.Now().AddDate(1, 0, 0)}, nil
	}
	timeText, idText, _ := strings.Cut(cursor, "_")
	createdAt, timeError := time.Parse(time.RFC3339Nano, timeText)
	id, idError := uuid.Parse(idText)
	if timeError != nil || idError != nil {
		return Entry{}, apperror.NewInvalidField("cursor", "is not a nextCursor of this operation")
	}
	return Entry{ID: id, CreatedAt: createdAt}, nil
}
