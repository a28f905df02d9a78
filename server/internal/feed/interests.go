package feed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"querent/internal/apperror"
	"querent/internal/database"
)

// Interest is a topic as one user sees it. Weight is 0 unless IsFollowed.
type Interest struct {
	ID         int32   `json:"-"`
	Name       string  `json:"name"`
	IsFollowed bool    `json:"followed"`
	Weight     float64 `json:"weight"`
	// ImageID is the picture of one of its latest cards, or empty.
	ImageID string `json:"-"`
}

const selectInterests = `
	SELECT id, name, user_id IS NOT NULL, coalesce(weight_tenths, 0) / 10.0, coalesce((
		SELECT image_id
		FROM (SELECT card_id, published_at FROM feed_items WHERE interest_id = interests.id ORDER BY published_at DESC LIMIT 10) AS latest
		JOIN feed_cards ON feed_cards.id = card_id
		WHERE image_id IS NOT NULL ORDER BY latest.published_at DESC LIMIT 1), '')
	FROM interests LEFT JOIN followed_interests ON interest_id = id AND user_id = $1`

// ListInterests returns, by name, the interests that have a feed or that the user follows.
func (s *Service) ListInterests(ctx context.Context, userID uuid.UUID) ([]Interest, error) {
	rows, _ := s.Pool.Query(ctx, selectInterests+" WHERE user_id IS NOT NULL OR id IN (SELECT interest_id FROM feeds) ORDER BY lower(name)", userID)
	interests, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Interest])
	if err != nil {
		return nil, fmt.Errorf("list interests: %w", err)
	}
	return interests, nil
}

// SetFollowed follows an interest with weight 1, or unfollows it.
func (s *Service) SetFollowed(ctx context.Context, userID uuid.UUID, interestID int32, isFollowed bool) (Interest, error) {
	statement := "DELETE FROM followed_interests WHERE user_id = $1 AND interest_id = $2"
	if isFollowed {
		statement = `
			INSERT INTO followed_interests SELECT $1, id, 10 FROM interests WHERE id = $2
			ON CONFLICT (user_id, interest_id) DO UPDATE SET weight_tenths = excluded.weight_tenths`
	}
	if _, err := s.Pool.Exec(ctx, statement, userID, interestID); err != nil {
		return Interest{}, fmt.Errorf("set interest %d followed to %t: %w", interestID, isFollowed, err)
	}
	rows, _ := s.Pool.Query(ctx, selectInterests+" WHERE id = $2", userID, interestID)
	interest, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[Interest])
	if errors.Is(err, pgx.ErrNoRows) {
		return Interest{}, apperror.New(apperror.NotFound, "interest_not_found", "no interest has this id")
	}
	return interest, err
}

// ExportUserData implements account.Exporter.
func (s *Service) ExportUserData(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error) {
	rows, _ := querier.Query(ctx, selectInterests+" WHERE user_id IS NOT NULL ORDER BY name", userID)
	interests, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Interest])
	if err != nil {
		return nil, err
	}
	rows, _ = querier.Query(ctx, "SELECT url FROM dismissed_cards JOIN feed_cards ON id = card_id WHERE user_id = $1 ORDER BY id", userID)
	dismissedURLs, err := pgx.CollectRows(rows, pgx.RowTo[string])
	return map[string]any{"interests": interests, "dismissedUrls": dismissedURLs}, err
}
