package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// DismissCard hides a card and lowers its interest's weight by 0.1, once. For a card of several
// interests it lowers shownInterestID, or else the best-weighted one. An unknown card is ignored,
// because a replayed dismissal can outlive its card.
func (s *Service) DismissCard(ctx context.Context, userID uuid.UUID, cardID int64, shownInterestID int32) error {
	_, err := s.Pool.Exec(ctx, `
		WITH followed AS (
			SELECT interest_id, weight_tenths FROM followed_interests JOIN feed_items USING (interest_id)
			WHERE user_id = $1 AND card_id = $2
			ORDER BY interest_id = $3 DESC, weight_tenths DESC, feed_id LIMIT 1
			FOR UPDATE OF followed_interests
		), dismissed AS (
			INSERT INTO dismissed_cards (user_id, card_id, lowered_interest_id)
			SELECT $1, id, (SELECT interest_id FROM followed WHERE weight_tenths > 0) FROM feed_cards WHERE id = $2
			ON CONFLICT DO NOTHING
			RETURNING lowered_interest_id
		)
		UPDATE followed_interests SET weight_tenths = weight_tenths - 1
		FROM dismissed WHERE user_id = $1 AND interest_id = lowered_interest_id`, userID, cardID, shownInterestID)
	if err != nil {
		return fmt.Errorf("dismiss card %d: %w", cardID, err)
	}
	return nil
}

// RestoreCard undoes a dismissal, with the weight that it took.
func (s *Service) RestoreCard(ctx context.Context, userID uuid.UUID, cardID int64) error {
	_, err := s.Pool.Exec(ctx, `
		WITH restored AS (DELETE FROM dismissed_cards WHERE user_id = $1 AND card_id = $2 RETURNING lowered_interest_id)
		UPDATE followed_interests SET weight_tenths = least(weight_tenths + 1, $3)
		FROM restored WHERE user_id = $1 AND interest_id = lowered_interest_id`, userID, cardID, fullWeightTenths)
	if err != nil {
		return fmt.Errorf("restore card %d: %w", cardID, err)
	}
	return nil
}
