package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"querent/internal/search"
)

const pageSize = 20

// Card is a story as one user sees it.
type Card struct {
	ID                        int64
	InterestID                int32
	InterestName              string
	Kind, Title, Summary, URL string
	Source                    string
	ImageID, IconID           string
	PublishedAt               time.Time
	// RankedAt is PublishedAt minus the delay of the interest's weight.
	RankedAt time.Time
}

// listCardsQuery reads one page of each interest from the ranking index and merges them, so its cost
// does not depend on the number of cards. A story in several feeds is listed for the best-weighted one.
const listCardsQuery = `
	WITH weighted AS (
		SELECT id AS interest_id, name, coalesce((@delays::interval[])[array_position(@interest_ids::integer[], id)], '0') AS delay
		FROM interests WHERE @interest_ids::integer[] IS NULL OR id = ANY(@interest_ids)
	), ranked AS (
		SELECT weighted.*, item.*, item.published_at - delay AS ranked_at
		FROM weighted, LATERAL (
			SELECT card_id, feed_id, published_at FROM feed_items AS item
			WHERE item.interest_id = weighted.interest_id
				AND (published_at, card_id) < (@ranked_at::timestamptz + delay, @card_id)
			ORDER BY published_at DESC, card_id DESC LIMIT @candidate_count
		) AS item
		ORDER BY ranked_at DESC, card_id DESC, delay, feed_id LIMIT @candidate_count
	)
	SELECT card.id, ranked.interest_id, ranked.name, card.kind, card.title, card.summary, card.url, feeds.title,
		coalesce(card.image_id, page.image_id, ''), coalesce(page.icon_id, feeds.icon_id, ''), card.published_at, ranked_at,
		NOT EXISTS (SELECT FROM dismissed_cards WHERE user_id = @user_id AND card_id = card.id)
			AND NOT EXISTS (
				SELECT FROM feed_items AS other JOIN weighted USING (interest_id)
				WHERE other.card_id = card.id AND (weighted.delay, other.feed_id) < (ranked.delay, ranked.feed_id)
			) AS is_visible
	FROM ranked
	JOIN feed_cards AS card ON card.id = card_id
	JOIN feeds ON feeds.id = feed_id
	LEFT JOIN pages AS page ON page.url = card.url
	ORDER BY ranked_at DESC, card.id DESC, ranked.delay, feed_id`

type candidate struct {
	Card
	IsVisible bool
}

// ListCards returns the page after cursorText, best first. For uuid.Nil, the anonymous user, it
// returns the latest cards of every interest. nextCursor is empty on the last page.
func (s *Service) ListCards(ctx context.Context, userID uuid.UUID, cursorText string) (cards []Card, nextCursor string, err error) {
	position, err := s.resolveCursor(ctx, userID, cursorText)
	if err != nil {
		return nil, "", err
	}
	// A round reads more than the last one, so that a long run of hidden cards takes few rounds.
	for candidateCount := pageSize + pageSize/2; ; candidateCount *= 2 {
		candidates, err := s.readCandidates(ctx, userID, position, candidateCount)
		if err != nil {
			return nil, "", err
		}
		for _, candidate := range candidates {
			if candidate.IsVisible && len(cards) == pageSize {
				nextCursor, err = position.encode()
				return cards, nextCursor, err
			}
			if candidate.IsVisible {
				cards = append(cards, candidate.Card)
			}
			position.RankedAt, position.CardID = candidate.RankedAt, candidate.ID
		}
		if len(candidates) < candidateCount {
			return cards, "", nil
		}
	}
}

func (s *Service) resolveCursor(ctx context.Context, userID uuid.UUID, cursorText string) (cursor, error) {
	if cursorText != "" {
		return decodeCursor(cursorText)
	}
	start := cursor{RankedAt: s.Now().AddDate(1, 0, 0)}
	if userID == uuid.Nil {
		return start, nil
	}
	err := s.Pool.QueryRow(ctx, "SELECT coalesce(jsonb_object_agg(interest_id, weight_tenths), '{}') FROM followed_interests WHERE user_id = $1", userID).
		Scan(&start.WeightTenths)
	if err != nil {
		return cursor{}, fmt.Errorf("read interest weights: %w", err)
	}
	return start, nil
}

func (s *Service) readCandidates(ctx context.Context, userID uuid.UUID, position cursor, candidateCount int) ([]candidate, error) {
	var interestIDs []int32
	var delays []time.Duration
	if position.WeightTenths != nil {
		interestIDs = []int32{}
	}
	for interestID, weightTenths := range position.WeightTenths {
		interestIDs, delays = append(interestIDs, interestID), append(delays, computeDelay(weightTenths))
	}
	rows, _ := s.Pool.Query(ctx, listCardsQuery, pgx.NamedArgs{
		"user_id": userID, "interest_ids": interestIDs, "delays": delays, "ranked_at": position.RankedAt,
		"card_id": position.CardID, "candidate_count": candidateCount,
	})
	candidates, err := pgx.CollectRows(rows, pgx.RowToStructByPos[candidate])
	if err != nil {
		return nil, fmt.Errorf("list cards: %w", err)
	}
	return candidates, s.screenCandidates(ctx, candidates)
}

// screenCandidates filters at each request, because a crawl or the operator can change the outcome.
func (s *Service) screenCandidates(ctx context.Context, candidates []candidate) error {
	excerpts := make([]search.Excerpt, len(candidates))
	for position, card := range candidates {
		excerpts[position] = search.Excerpt{URL: card.URL, Title: card.Title, Text: card.Summary}
	}
	screened, err := s.WebSearch.ScreenExcerpts(ctx, excerpts)
	if err != nil {
		return err
	}
	for position := range candidates {
		card := &candidates[position]
		excerpt, isAllowed := screened[card.URL]
		card.Title, card.Summary, card.IsVisible = excerpt.Title, excerpt.Text, card.IsVisible && isAllowed
	}
	return nil
}
