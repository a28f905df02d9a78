package index

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// phoneDigitsExpression is the SQL for the digits of a page's business number.
const phoneDigitsExpression = `regexp_replace(pages.business->>'phone', '\D', '', 'g')`

// SetHostBlocked hides or shows the pages of host, as GetHost returns it, and of its subdomains.
func (i *Index) SetHostBlocked(ctx context.Context, host string, isBlocked bool) error {
	statement := `DELETE FROM blocked_hosts WHERE host = $1`
	if isBlocked {
		statement = `INSERT INTO blocked_hosts VALUES ($1) ON CONFLICT DO NOTHING`
	}
	err := i.write(ctx, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, statement, host)
		return err
	})
	if err != nil {
		return fmt.Errorf("set host %q blocked to %t: %w", host, isBlocked, err)
	}
	return nil
}

// VerifyBusiness marks the current number of the listing at pageURL as verified.
func (i *Index) VerifyBusiness(ctx context.Context, pageURL string) error {
	return i.write(ctx, func(tx pgx.Tx) error {
		tag, err := tx.Exec(ctx, `
			INSERT INTO verified_businesses SELECT url, `+phoneDigitsExpression+` FROM pages WHERE url = $1 AND phone_key IS NOT NULL
			ON CONFLICT (url) DO UPDATE SET phone_digits = excluded.phone_digits`, pageURL)
		if err == nil && tag.RowsAffected() == 0 {
			return fmt.Errorf("no indexed page at %s lists a business with a phone number", pageURL)
		}
		return err
	})
}

// UnverifyBusiness withdraws the verification of the listing at pageURL.
func (i *Index) UnverifyBusiness(ctx context.Context, pageURL string) error {
	tag, err := i.pool.Exec(ctx, `DELETE FROM verified_businesses WHERE url = $1`, pageURL)
	if err == nil && tag.RowsAffected() == 0 {
		return fmt.Errorf("no listing at %s is verified", pageURL)
	}
	return err
}

// revokeChangedVerifications unverifies the new pages, from firstPageID on, whose number changed.
func revokeChangedVerifications(ctx context.Context, tx pgx.Tx, firstPageID int64) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM verified_businesses USING pages
		WHERE pages.url = verified_businesses.url AND pages.id >= $1
		  AND phone_digits IS DISTINCT FROM `+phoneDigitsExpression, firstPageID)
	return err
}

// Listing is a page that lists a business with a phone number.
type Listing struct {
	URL        string
	PhoneKey   string
	IsVerified bool
}

// FindListings returns the listings whose number has one of phoneKeys.
func (s *Snapshot) FindListings(ctx context.Context, phoneKeys []string) ([]Listing, error) {
	rows, _ := s.tx.Query(ctx, `
		SELECT url, phone_key, EXISTS (SELECT FROM verified_businesses WHERE verified_businesses.url = pages.url)
		FROM pages WHERE phone_key = ANY($1)`, phoneKeys)
	listings, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Listing])
	if err != nil {
		return nil, fmt.Errorf("find listings of %d numbers: %w", len(phoneKeys), err)
	}
	return listings, nil
}

// URLStatus is the moderation state of a URL, which need not be indexed.
type URLStatus struct {
	IsHidden, IsUnverifiedBusiness bool
}

// GetURLStatuses returns the status of each of urls. A URL is hidden when its host is blocked, or
// when its page has a spam score of spamLimit or more.
func (i *Index) GetURLStatuses(ctx context.Context, urls []string, spamLimit float64) (map[string]URLStatus, error) {
	hosts := make([]string, len(urls))
	for position, url := range urls {
		hosts[position] = GetHost(url)
	}
	// The subqueries keep the plan an index lookup per URL whatever the table statistics say.
	rows, _ := i.pool.Query(ctx, `
		SELECT url,
			coalesce((SELECT spam_score FROM pages WHERE url = given.url), 0) >= $3
				OR EXISTS (SELECT FROM blocked_hosts WHERE right('.' || given.host, length(host) + 1) = '.' || host),
			(SELECT business FROM pages WHERE url = given.url) IS NOT NULL
				AND NOT EXISTS (SELECT FROM verified_businesses WHERE url = given.url)
		FROM unnest($1::text[], $2::text[]) AS given (url, host)`, urls, hosts, spamLimit)
	statusByURL := map[string]URLStatus{}
	var url string
	var status URLStatus
	_, err := pgx.ForEachRow(rows, []any{&url, &status.IsHidden, &status.IsUnverifiedBusiness}, func() error {
		statusByURL[url] = status
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read the statuses of %d URLs: %w", len(urls), err)
	}
	return statusByURL, nil
}

// FindVisiblePageIDs maps each of urls to its page id, unless the page is absent, on a blocked
// host, or has a spam score of spamLimit or more.
func (s *Snapshot) FindVisiblePageIDs(ctx context.Context, urls []string, spamLimit float64) (map[string]int64, error) {
	rows, _ := s.tx.Query(ctx, `SELECT url, id FROM pages WHERE url = ANY($1)`, urls)
	pageIDs := map[string]int64{}
	var url string
	var pageID int64
	_, err := pgx.ForEachRow(rows, []any{&url, &pageID}, func() error {
		if s.isPageVisible(pageID, spamLimit) {
			pageIDs[url] = pageID
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("find %d pages by URL: %w", len(urls), err)
	}
	return pageIDs, nil
}

func (s *state) isPageVisible(pageID int64, spamLimit float64) bool {
	segmentIndex, ordinal, ok := s.locatePage(pageID)
	return ok && s.isVisible(segmentIndex, ordinal, toPercent(spamLimit))
}
