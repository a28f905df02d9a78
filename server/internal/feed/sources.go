package feed

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"querent/internal/weburl"
)

const maxInterestNameLength = 40

//go:embed starter_feeds.tsv
var starterFeeds string

// Source is a feed that is attached to an interest.
type Source struct {
	URL, InterestName string
}

// SourceStatus is a Source with the result of its refreshes.
type SourceStatus struct {
	Source
	CardCount     int
	LastError     string
	NextRefreshAt time.Time
}

// ListStarterSources returns the shipped list of public feeds.
func ListStarterSources() []Source {
	var sources []Source
	for line := range strings.Lines(starterFeeds) {
		interestName, feedURL, _ := strings.Cut(strings.TrimSpace(line), "\t")
		sources = append(sources, Source{URL: feedURL, InterestName: interestName})
	}
	return sources
}

// AddSource refreshes a feed and attaches it to an interest, which is created on first use. It stores
// nothing when the feed cannot be read, and returns the number of cards that the feed lists.
func (s *Service) AddSource(ctx context.Context, source Source) (cardCount int, err error) {
	interestName := strings.Join(strings.Fields(source.InterestName), " ")
	if length := utf8.RuneCountInString(interestName); length < 1 || length > maxInterestNameLength {
		return 0, fmt.Errorf("the interest name must have 1 to %d characters, got %d", maxInterestNameLength, length)
	}
	feedURL, err := weburl.Parse(source.URL)
	if err != nil {
		return 0, err
	}
	feed := feedRecord{URL: feedURL.String()}
	download, err := s.downloadFeed(ctx, feed)
	if err != nil {
		return 0, err
	}
	err = s.Pool.QueryRow(ctx, `
		WITH interest AS (
			INSERT INTO interests (name) VALUES ($2) ON CONFLICT (lower(name)) DO UPDATE SET name = interests.name RETURNING id
		)
		INSERT INTO feeds (url, interest_id, next_refresh_at) SELECT $1, id, $3 FROM interest
		ON CONFLICT (url, interest_id) DO UPDATE SET url = feeds.url
		RETURNING id, interest_id`, feed.URL, interestName, s.Now().Add(refreshInterval)).Scan(&feed.ID, &feed.InterestID)
	if err != nil {
		return 0, fmt.Errorf("store feed: %w", err)
	}
	return s.importDownload(ctx, feed, download)
}

// ListSources returns every feed, ordered by interest.
func (s *Service) ListSources(ctx context.Context) ([]SourceStatus, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT url, name, (SELECT count(*) FROM feed_items WHERE feed_id = feeds.id), last_error, next_refresh_at
		FROM feeds JOIN interests ON interests.id = interest_id
		ORDER BY lower(name), url`)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[SourceStatus])
}

// RemoveSource detaches a feed from every interest, and deletes the cards that no other feed lists.
func (s *Service) RemoveSource(ctx context.Context, rawURL string) error {
	feedURL, err := weburl.Parse(rawURL)
	if err != nil {
		return err
	}
	return s.writeCards(ctx, func(tx pgx.Tx) error {
		if err := deleteItems(ctx, tx, "feed_id IN (SELECT id FROM feeds WHERE url = $1)", feedURL.String()); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, "DELETE FROM feeds WHERE url = $1", feedURL.String())
		if err == nil && result.RowsAffected() == 0 {
			return errors.New("no feed has this URL; `querent feed list` shows them")
		}
		return err
	})
}
