package feed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
)

// cardRetention is the age at which a card is deleted, once its feed no longer lists it.
const cardRetention = 60 * 24 * time.Hour

// writeCards runs write in a transaction. Writers take turns, because feeds share cards.
func (s *Service) writeCards(ctx context.Context, write func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock('feed_cards'::regclass::oid::bigint)"); err != nil {
			return err
		}
		return write(tx)
	})
}

// storeCards creates or updates the card of each story. A card is identified by its URL, and
// follows its GUID to a new URL, so that it keeps its id, date and dismissals through an edit.
func (s *Service) storeCards(ctx context.Context, feed feedRecord, feedTitle string, stories []*story) error {
	urls := listURLs(stories)
	batch := &pgx.Batch{}
	batch.Queue("UPDATE feeds SET title = $2, icon_id = nullif($3, '') WHERE id = $1", feed.ID, feedTitle, feed.IconID)
	// Oldest first, so that ids order the stories of equal date as the feed does.
	for _, story := range slices.Backward(stories) {
		batch.Queue(`
			UPDATE feed_cards SET url = $3
			WHERE id = (SELECT max(card_id) FROM feed_items WHERE feed_id = $1 AND guid = $2 AND guid <> '')
				AND url <> ALL($4) AND NOT EXISTS (SELECT FROM feed_cards WHERE url = $3)`, feed.ID, story.GUID, story.URL, urls)
		batch.Queue(`
			WITH card AS (
				INSERT INTO feed_cards AS card (url, kind, title, summary, source_image_url, image_id, published_at)
				VALUES ($4, $5, $6, $7, $8, nullif($9, ''), $10)
				ON CONFLICT (url) DO UPDATE SET
					kind = $5, title = $6, summary = $7, source_image_url = $8, image_id = coalesce(excluded.image_id, card.image_id)
				RETURNING id, published_at
			)
			INSERT INTO feed_items (card_id, feed_id, guid, interest_id, published_at) SELECT id, $1, $2, $3, published_at FROM card
			ON CONFLICT (card_id, feed_id) DO UPDATE SET guid = $2`,
			feed.ID, story.GUID, feed.InterestID, story.URL, story.Kind, story.Title, story.Summary, story.ImageURL, story.imageID, story.PublishedAt)
	}
	return s.writeCards(ctx, func(tx pgx.Tx) error {
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("store %d cards: %w", len(stories), err)
		}
		const isExpired = "feed_id = $1 AND published_at < $2 AND card_id NOT IN (SELECT id FROM feed_cards WHERE url = ANY($3))"
		return deleteItems(ctx, tx, isExpired, feed.ID, s.Now().Add(-cardRetention), urls)
	})
}

// RemoveCards deletes the cards that link to one of urls.
func (s *Service) RemoveCards(ctx context.Context, urls []string) error {
	return s.writeCards(ctx, func(tx pgx.Tx) error {
		return deleteItems(ctx, tx, "card_id IN (SELECT id FROM feed_cards WHERE url = ANY($1))", urls)
	})
}

// deleteItems deletes the feed_items that match condition, and the cards that then have none.
func deleteItems(ctx context.Context, tx pgx.Tx, condition string, arguments ...any) error {
	rows, _ := tx.Query(ctx, "DELETE FROM feed_items WHERE "+condition+" RETURNING card_id", arguments...)
	cardIDs, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	if err == nil {
		_, err = tx.Exec(ctx, "DELETE FROM feed_cards WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM feed_items WHERE card_id = id)", cardIDs)
	}
	if err != nil {
		return fmt.Errorf("delete cards: %w", err)
	}
	return nil
}
