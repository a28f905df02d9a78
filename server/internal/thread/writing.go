package thread

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"querent/internal/database"
)

// CheckOwnership returns a NotFound error when threadID is another user's, or when one of
// messageIDs is in another thread.
func (s *Store) CheckOwnership(ctx context.Context, userID, threadID uuid.UUID, messageIDs []uuid.UUID) error {
	return checkOwnership(ctx, s.pool, userID, threadID, messageIDs)
}

func checkOwnership(ctx context.Context, querier database.Querier, userID, threadID uuid.UUID, messageIDs []uuid.UUID) error {
	var isForeign bool
	err := querier.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM threads WHERE id = $2 AND user_id <> $1)
			OR EXISTS (SELECT FROM thread_messages WHERE id = ANY ($3) AND thread_id <> $2)`, userID, threadID, messageIDs).Scan(&isForeign)
	if err != nil {
		return fmt.Errorf("check thread ownership: %w", err)
	}
	if isForeign {
		return errNotFound
	}
	return nil
}

// AddMessages creates the thread if needed and appends the messages that it does not have yet.
func (s *Store) AddMessages(ctx context.Context, userID, threadID uuid.UUID, messages []Message) error {
	if len(messages) == 0 {
		return nil
	}
	batch, messageIDs := &pgx.Batch{}, []uuid.UUID{}
	batch.Queue("INSERT INTO threads (id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING", threadID, userID)
	for _, message := range messages {
		batch.Queue("INSERT INTO thread_messages (id, thread_id, role, text, details) VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING",
			message.ID, threadID, message.Role, message.Text, message.Details)
		messageIDs = append(messageIDs, message.ID)
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("add messages: %w", err)
		}
		// The check follows the inserts, which wait for a concurrent writer of the same ids.
		return checkOwnership(ctx, tx, userID, threadID, messageIDs)
	})
}

// PutAnswer adds or replaces answer. It stores nothing and returns false when the question was
// deleted while the answer streamed, or when the user has turned history off.
func (s *Store) PutAnswer(ctx context.Context, userID, questionID uuid.UUID, answer Message) (isStored bool, err error) {
	result, err := s.pool.Exec(ctx, `
		INSERT INTO thread_messages AS stored (id, thread_id, question_id, role, text, details)
		SELECT $3, thread_id, question.id, 'assistant', $4, $5
		FROM thread_messages AS question JOIN threads ON threads.id = thread_id JOIN users ON users.id = user_id
		WHERE question.id = $2 AND user_id = $1 AND save_history
		FOR SHARE OF question
		ON CONFLICT (id) DO UPDATE SET text = excluded.text, details = excluded.details, created_at = excluded.created_at
		WHERE stored.thread_id = excluded.thread_id AND stored.role = 'assistant'`, userID, questionID, answer.ID, answer.Text, answer.Details)
	if err != nil {
		return false, fmt.Errorf("store answer: %w", err)
	}
	return result.RowsAffected() == 1, nil
}
