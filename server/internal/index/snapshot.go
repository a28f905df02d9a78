package index

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"querent/internal/analysis"
	"querent/internal/database"
)

type postingsKey struct {
	segmentID int32
	term      analysis.Term
}

// Snapshot is a consistent view of the index for one request. It is not safe for concurrent use.
type Snapshot struct {
	*state
	index *Index
	tx    pgx.Tx
	// postings holds, for each loaded term, its list in each segment.
	postings map[analysis.Term][]postingList
}

// Read calls read with a Snapshot, which is valid until read returns.
func (i *Index) Read(ctx context.Context, read func(snapshot *Snapshot) error) error {
	return database.ReadSnapshot(ctx, i.pool, func(tx pgx.Tx) error {
		version, err := database.GetIndexVersion(ctx, tx, database.TextIndex)
		if err != nil {
			return err
		}
		latest := i.latestState.Load()
		snapshot := &Snapshot{state: latest, index: i, tx: tx, postings: map[analysis.Term][]postingList{}}
		if latest == nil || latest.version != version {
			if err := snapshot.loadState(ctx, version, latest); err != nil {
				return fmt.Errorf("load version %d of the text index: %w", version, err)
			}
			i.latestState.CompareAndSwap(latest, snapshot.state)
		}
		return read(snapshot)
	})
}

// ListAnalyzers returns the analyzers of the indexed pages.
func (s *Snapshot) ListAnalyzers() []analysis.Analyzer {
	return s.analyzers
}

// LoadTerms reads the postings that are not cached, in one round trip.
func (s *Snapshot) LoadTerms(ctx context.Context, terms []analysis.Term) error {
	var missingSegmentIDs []int32
	var missingTerms []int64
	for _, term := range terms {
		if s.postings[term] != nil {
			continue
		}
		s.postings[term] = make([]postingList, len(s.segments))
		for segmentIndex, segment := range s.segments {
			if !segment.termFilter.mayContain(term) {
				continue
			}
			list, isCached := s.index.postingsCache.Get(postingsKey{segment.id, term})
			s.postings[term][segmentIndex] = list
			if !isCached {
				missingSegmentIDs, missingTerms = append(missingSegmentIDs, segment.id), append(missingTerms, int64(term))
			}
		}
	}
	if len(missingTerms) == 0 {
		return nil
	}

	// The subquery keeps the plan an index lookup per key whatever the table statistics say.
	rows, _ := s.tx.Query(ctx, `
		SELECT segment_id, term, (SELECT data FROM postings WHERE segment_id = missing.segment_id AND term = missing.term)
		FROM unnest($1::integer[], $2::bigint[]) AS missing (segment_id, term)`, missingSegmentIDs, missingTerms)
	var segmentID int32
	var term int64
	var data pgtype.DriverBytes
	_, err := pgx.ForEachRow(rows, []any{&segmentID, &term, &data}, func() error {
		segmentIndex := slices.IndexFunc(s.segments, func(candidate *segment) bool { return candidate.id == segmentID })
		var list postingList
		if data != nil {
			list = decodePostings(data)
			list.setLengths(s.segments[segmentIndex].records)
		}
		s.index.postingsCache.Set(postingsKey{segmentID, analysis.Term(term)}, list)
		s.postings[analysis.Term(term)][segmentIndex] = list
		return nil
	})
	if err != nil {
		return fmt.Errorf("load %d posting lists: %w", len(missingTerms), err)
	}
	return nil
}

// CountPages returns how many pages contain term. The count is exact for a loaded term; for any
// other it omits the segments in which the term is rare.
func (s *Snapshot) CountPages(term analysis.Term) int {
	count := 0
	if lists, isLoaded := s.postings[term]; isLoaded {
		for _, list := range lists {
			count += len(list)
		}
		return count
	}
	for _, segment := range s.segments {
		count += int(segment.frequentTerms[term])
	}
	return count
}

// ComputeIDF returns BM25's inverse document frequency of a term that pageCount pages contain.
func (s *Snapshot) ComputeIDF(pageCount int) float64 {
	return math.Log(1 + (float64(max(0, s.storedCount-pageCount))+0.5)/(float64(pageCount)+0.5))
}

// LoadPages returns the pages with the given ids, by id.
func (s *Snapshot) LoadPages(ctx context.Context, pageIDs []int64) (map[int64]Page, error) {
	rows, _ := s.tx.Query(ctx, `
		SELECT id, url, title, aliases, body, language, site_name, published_at, spam_score,
		       coalesce(icon_id, ''), coalesce(image_id, ''), business
		FROM pages WHERE id = ANY($1)`, pageIDs)
	defer rows.Close()
	pages := make(map[int64]Page, len(pageIDs))
	for rows.Next() {
		var pageID int64
		var page Page
		var publishedAt pgtype.Timestamptz
		if err := rows.Scan(&pageID, &page.URL, &page.Title, &page.Aliases, &page.Text, &page.Language, &page.SiteName, &publishedAt, &page.SpamScore, &page.IconID, &page.ImageID, &page.Business); err != nil {
			return nil, fmt.Errorf("scan page: %w", err)
		}
		page.PublishedAt = publishedAt.Time
		pages[pageID] = page
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("load %d pages: %w", len(pageIDs), err)
	}
	return pages, nil
}
