package index

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"

	"querent/internal/analysis"
)

// maxFrequentTerms bounds the page counts per segment that a process keeps in memory.
const maxFrequentTerms = 20_000

// segmentWriter stores one segment, for a write or for a merge.
type segmentWriter struct {
	tx         pgx.Tx
	segmentID  int32
	terms      []analysis.Term
	termCounts []termCount
}

func startSegment(ctx context.Context, tx pgx.Tx, records []pageRecord, analyzers map[string]bool, vocabulary map[string]int) (*segmentWriter, error) {
	writer := &segmentWriter{tx: tx}
	err := tx.QueryRow(ctx, `
		INSERT INTO segments (first_page_id, last_page_id, page_count, analyzers, records, frequent_terms, vocabulary)
		VALUES ($1, $2, $3, $4, $5, '', $6) RETURNING id`,
		records[0].pageID, records[len(records)-1].pageID, len(records), slices.Sorted(maps.Keys(analyzers)),
		encodeRecords(records), encodeVocabulary(vocabulary),
	).Scan(&writer.segmentID)
	return writer, err
}

// addPostings stores lists in primary key order, which makes the inserts append to the B-tree.
func (w *segmentWriter) addPostings(ctx context.Context, lists map[analysis.Term]*postingList) error {
	terms := make([]int64, 0, len(lists))
	for term, list := range lists {
		terms = append(terms, int64(term))
		w.terms = append(w.terms, term)
		if len(*list) > 1 {
			w.termCounts = append(w.termCounts, termCount{term, uint32(len(*list))})
		}
	}
	slices.Sort(terms)
	_, err := w.tx.CopyFrom(ctx, pgx.Identifier{"postings"}, []string{"term", "segment_id", "data"},
		pgx.CopyFromSlice(len(terms), func(index int) ([]any, error) {
			return []any{terms[index], w.segmentID, encodePostings(*lists[analysis.Term(terms[index])])}, nil
		}))
	return err
}

func (w *segmentWriter) finish(ctx context.Context) error {
	slices.SortFunc(w.termCounts, func(a, b termCount) int {
		return cmp.Or(cmp.Compare(b.pageCount, a.pageCount), cmp.Compare(a.term, b.term))
	})
	frequentTerms := w.termCounts[:min(len(w.termCounts), maxFrequentTerms)]
	filter, err := newTermFilter(w.terms).MarshalBinary()
	if err != nil {
		return err
	}
	_, err = w.tx.Exec(ctx, `UPDATE segments SET frequent_terms = $2, term_filter = $3 WHERE id = $1`, w.segmentID, encodeTermCounts(frequentTerms), filter)
	return err
}
