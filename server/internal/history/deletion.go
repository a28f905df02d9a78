package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"querent/internal/apperror"
	"querent/internal/database"
)

const (
	entryRetentionMonths        = 18
	idempotencyKeyRetentionDays = 90
)

// RangeDeleter deletes the other activity of a user, such as AI Mode messages, from since to until
// inclusive. querier is the transaction that deletes the entries.
type RangeDeleter interface {
	DeleteRange(ctx context.Context, querier database.Querier, userID uuid.UUID, since, until time.Time) error
}

// DeleteEntry deletes one entry. It also uses up the id, in case the deletion overtook the search.
func (s *Service) DeleteEntry(ctx context.Context, userID, entryID uuid.UUID) error {
	// These are two statements, so that the second sees an entry that the first waited for.
	batch := &pgx.Batch{}
	batch.Queue("INSERT INTO history_idempotency_keys (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING", userID, entryID)
	batch.Queue("DELETE FROM history_entries WHERE user_id = $1 AND id = $2", userID, entryID)
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete history entry: %w", err)
	}
	return nil
}

// DeleteRange deletes a user's activity from since to until inclusive, in one transaction. A zero
// since is unbounded, and a zero until is the current time.
func (s *Service) DeleteRange(ctx context.Context, userID uuid.UUID, since, until time.Time) error {
	if until.IsZero() {
		until = time.Now()
	} else if until.Before(since) {
		return apperror.NewInvalidField("until", "is before since")
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "DELETE FROM history_entries WHERE user_id = $1 AND created_at BETWEEN $2 AND $3", userID, since, until); err != nil {
			return fmt.Errorf("delete history range: %w", err)
		}
		for _, deleter := range s.rangeDeleters {
			if err := deleter.DeleteRange(ctx, tx, userID, since, until); err != nil {
				return err
			}
		}
		return nil
	})
}

// DeleteExpired deletes the entries and idempotency keys that are past their retention at now.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue("DELETE FROM history_entries WHERE created_at < $1", now.AddDate(0, -entryRetentionMonths, 0))
	batch.Queue("DELETE FROM history_idempotency_keys WHERE used_on < $1", now.AddDate(0, 0, -idempotencyKeyRetentionDays))
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete expired history: %w", err)
	}
	return nil
}
