// Package thread stores the AI Mode threads of signed-in users who save history.
package thread

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/apperror"
	"querent/internal/database"
)

const maxTitleLength = 120

var errNotFound = apperror.New(apperror.NotFound, "thread_not_found", "the user has no thread or message with this id")

// Thread summarizes a stored thread.
type Thread struct {
	ID        uuid.UUID
	Title     string
	CreatedAt time.Time
	UpdatedAt time.Time
}

// Message is a question or an answer. Photos are never stored.
type Message struct {
	ID       uuid.UUID `json:"id"`
	ThreadID uuid.UUID `json:"threadId"`
	Role     string    `json:"role"`
	Text     string    `json:"text"`
	// Details is a JSON object with the links and the other fields that only clients read.
	Details   json.RawMessage `json:"details"`
	CreatedAt time.Time       `json:"createdAt"`
}

// Store reads and writes threads. Every method is scoped to one user.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// ListThreads returns the user's threads, most recently updated first.
func (s *Store) ListThreads(ctx context.Context, userID uuid.UUID) ([]Thread, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT threads.id,
			coalesce((array_agg(left(text, $2) ORDER BY position) FILTER (WHERE role = 'user' AND text <> ''))[1], ''),
			min(created_at), max(created_at) AS updated_at
		FROM threads JOIN thread_messages ON thread_id = threads.id
		WHERE user_id = $1
		GROUP BY threads.id ORDER BY updated_at DESC`, userID, maxTitleLength)
	threads, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Thread])
	if err != nil {
		return nil, fmt.Errorf("list threads: %w", err)
	}
	return threads, nil
}

const selectMessages = `
	SELECT thread_messages.id, thread_id, role, text, details, created_at
	FROM thread_messages JOIN threads ON threads.id = thread_id`

// ListMessages returns the messages of one of the user's threads, oldest first.
func (s *Store) ListMessages(ctx context.Context, userID, threadID uuid.UUID) ([]Message, error) {
	rows, _ := s.pool.Query(ctx, selectMessages+" WHERE user_id = $1 AND thread_id = $2 ORDER BY position", userID, threadID)
	messages, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Message])
	if err != nil {
		return nil, fmt.Errorf("list messages: %w", err)
	}
	if len(messages) == 0 {
		return nil, errNotFound
	}
	return messages, nil
}

// ExportUserData implements account.Exporter.
func (s *Store) ExportUserData(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error) {
	rows, _ := querier.Query(ctx, selectMessages+" WHERE user_id = $1 ORDER BY thread_id, position", userID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Message])
}
