// Package account stores users and their sessions, and exports and deletes a user's data.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"querent/internal/database"
)

const userColumns = "users.id, email, display_name, region, language, save_history, created_at"

// User is an account holder.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	Region      string
	Language    string
	SaveHistory bool
	CreatedAt   time.Time
}

// Preferences are the settings that a new account takes from the device.
type Preferences struct {
	Region      string
	Language    string
	SaveHistory bool
}

// Update holds the fields to change. An empty or nil field keeps its value.
type Update struct {
	DisplayName string
	Region      string
	Language    string
	SaveHistory *bool
}

// Exporter returns what one package stores about a user, as a value that encodes to JSON.
type Exporter interface {
	ExportUserData(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error)
}

// Service manages users and sessions.
type Service struct {
	pool      *pgxpool.Pool
	jwtSecret []byte
	exporters map[string]Exporter
}

// NewService returns a Service. exporters maps each property of an export to its source.
func NewService(pool *pgxpool.Pool, jwtSecret string, exporters map[string]Exporter) *Service {
	return &Service{pool: pool, jwtSecret: []byte(jwtSecret), exporters: exporters}
}

// GetOrCreateUser returns the user of a verified, normalized email, and creates one on first use.
func (s *Service) GetOrCreateUser(ctx context.Context, email string, preferences Preferences) (User, error) {
	rows, _ := s.pool.Query(ctx, `
		INSERT INTO users (email, display_name, region, language, save_history) VALUES ($1, $2, upper($3), $4, $5)
		ON CONFLICT (email) DO UPDATE SET email = users.email
		RETURNING `+userColumns, email, deriveDisplayName(email), preferences.Region, preferences.Language, preferences.SaveHistory)
	return collectUser(rows)
}

// UpdateUser changes a user's profile.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update Update) (User, error) {
	rows, _ := s.pool.Query(ctx, `
		UPDATE users SET
			display_name = coalesce(nullif($2, ''), display_name),
			region = coalesce(nullif(upper($3), ''), region),
			language = coalesce(nullif($4, ''), language),
			save_history = coalesce($5, save_history)
		WHERE id = $1
		RETURNING `+userColumns, userID, strings.TrimSpace(update.DisplayName), update.Region, update.Language, update.SaveHistory)
	return collectUser(rows)
}

// DeleteUser deletes a user. The foreign keys cascade to every row that refers to it.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
		DELETE FROM sign_in_requests WHERE email IN (SELECT email FROM deleted)`, userID)
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}

// ExportUserData returns the data of every Exporter from one snapshot.
func (s *Service) ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	data := map[string]any{}
	return data, database.ReadSnapshot(ctx, s.pool, func(tx pgx.Tx) (err error) {
		for name, exporter := range s.exporters {
			if data[name], err = exporter.ExportUserData(ctx, tx, userID); err != nil {
				return fmt.Errorf("export %s: %w", name, err)
			}
		}
		return nil
	})
}

// collectUser reports a missing row as an invalid session, because each caller has just used one.
func collectUser(rows pgx.Rows) (User, error) {
	user, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[User])
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, errInvalidToken
	}
	if err != nil {
		return User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}

// deriveDisplayName turns "alex.kim+news@example.com" into "Alex Kim".
func deriveDisplayName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	words := strings.FieldsFunc(localPart, func(character rune) bool { return strings.ContainsRune("._-", character) })
	if len(words) == 0 {
		return email
	}
	return cases.Title(language.Und).String(strings.Join(words, " "))
}
