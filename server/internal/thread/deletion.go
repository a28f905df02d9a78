package thread

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"querent/internal/database"
)

const retentionMonths = 18

// DeleteThread deletes one of the user's threads with its messages.
func (s *Store) DeleteThread(ctx context.Context, userID, threadID uuid.UUID) error {
	result, err := s.pool.Exec(ctx, "DELETE FROM threads WHERE user_id = $1 AND id = $2", userID, threadID)
	if err != nil {
		return fmt.Errorf("delete thread: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errNotFound
	}
	return nil
}

// DeleteRange implements history.RangeDeleter.
func (s *Store) DeleteRange(ctx context.Context, querier database.Querier, userID uuid.UUID, since, until time.Time) error {
	_, err := querier.Exec(ctx, `
		DELETE FROM thread_messages USING threads
		WHERE threads.id = thread_id AND user_id = $1 AND created_at BETWEEN $2 AND $3`, userID, since, until)
	if err != nil {
		return fmt.Errorf("delete messages in range: %w", err)
	}
	_, err = querier.Exec(ctx, "DELETE FROM threads WHERE user_id = $1 AND NOT EXISTS (SELECT FROM thread_messages WHERE thread_id = threads.id)", userID)
	if err != nil {
		return fmt.Errorf("delete empty threads: %w", err)
	}
	return nil
}

// DeleteExpired deletes the threads that were last updated before the retention period.
func (s *Store) DeleteExpired(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM threads
		WHERE id IN (SELECT thread_id FROM thread_messages WHERE created_at < $1)
			AND NOT EXISTS (SELECT FROM thread_messages WHERE thread_id = threads.id AND created_at >= $1)`, now.AddDate(0, -retentionMonths, 0))
	if err != nil {
		return fmt.Errorf("delete expired threads: %w", err)
	}
	return nil
}
