package ingest

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/cespare/xxhash/v2"
	"github.com/jackc/pgx/v5"

	"querent/internal/weburl"
)

const (
	// Shorter lines, such as captions and notices, recur on unrelated sites.
	minFingerprintedBytes = 120
	minFingerprintCount   = 2
	maxFingerprintCount   = 8
)

// listFingerprints returns the smallest hashes of the paragraphs of text, a sample that copies share.
func listFingerprints(text string) []int64 {
	var hashes []int64
	for line := range strings.SplitSeq(text, "\n") {
		if len(line) >= minFingerprintedBytes {
			hashes = append(hashes, int64(xxhash.Sum64String(strings.ToLower(line))))
		}
	}
	slices.Sort(hashes)
	if hashes = slices.Compact(hashes); len(hashes) < minFingerprintCount {
		return nil
	}
	return hashes[:min(len(hashes), maxFingerprintCount)]
}

// measureCopiedShares records which site first published each paragraph of the HTML pages, and
// returns for each page the share of its paragraphs that another site published first.
func (s *Service) measureCopiedShares(ctx context.Context, pages []Page) ([]float64, error) {
	var hashes []int64
	var pageIndexes []int
	var urls, sites []string
	for pageIndex, page := range pages {
		if !page.isHTML {
			continue
		}
		address, err := weburl.Parse(page.URL)
		if err != nil {
			return nil, err
		}
		for _, hash := range listFingerprints(page.Text) {
			hashes, pageIndexes = append(hashes, hash), append(pageIndexes, pageIndex)
			urls, sites = append(urls, page.URL), append(sites, weburl.GetSite(address))
		}
	}
	shares := make([]float64, len(pages))
	if len(hashes) == 0 {
		return shares, nil
	}
	// Inserting in the order of the hashes keeps concurrent batches from deadlocking.
	if _, err := s.pool.Exec(ctx, `
		INSERT INTO paragraph_fingerprints (hash, url, site)
		SELECT hash, url, site FROM unnest($1::bigint[], $2::text[], $3::text[]) WITH ORDINALITY AS new (hash, url, site, position)
		ORDER BY hash, position ON CONFLICT DO NOTHING`, hashes, urls, sites); err != nil {
		return nil, fmt.Errorf("record %d fingerprints: %w", len(hashes), err)
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT page_index, avg((first.site <> new.site)::int)::float8
		FROM unnest($1::bigint[], $2::int[], $3::text[]) AS new (hash, page_index, site)
		JOIN paragraph_fingerprints first USING (hash) GROUP BY page_index`, hashes, pageIndexes, sites)
	var pageIndex int
	var share float64
	if _, err := pgx.ForEachRow(rows, []any{&pageIndex, &share}, func() error { shares[pageIndex] = share; return nil }); err != nil {
		return nil, fmt.Errorf("look up %d fingerprints: %w", len(hashes), err)
	}
	return shares, nil
}
