package index

import (
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"

	"querent/internal/analysis"
	"querent/internal/database"
)

const (
	// mergeFactor is how many segments of similar size make a merge.
	mergeFactor = 8
	// minMergeGrowth keeps a large segment from being rewritten just to absorb small ones.
	minMergeGrowth = 3
	// maxMergedPages bounds the duration and memory of a merge.
	maxMergedPages = 2_000_000
	// maxDeletedFraction is the share of deleted pages at which a segment is rewritten alone.
	maxDeletedFraction = 0.25
	// mergeChunkTokens bounds the postings that a merge holds in memory at once.
	mergeChunkTokens = 4_000_000
)

type segmentSize struct {
	ID                      int32
	PageCount, DeletedCount int
}

// Merge combines segments until no merge is due. It returns at once when another process is merging.
func (i *Index) Merge(ctx context.Context) error {
	for hasMerged := true; hasMerged; {
		err := pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) (err error) {
			hasMerged, err = mergeOnce(ctx, tx)
			return err
		})
		if err != nil {
			return fmt.Errorf("merge segments: %w", err)
		}
	}
	return nil
}

func mergeOnce(ctx context.Context, tx pgx.Tx) (hasMerged bool, err error) {
	var isLocked bool
	if err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock('segments'::regclass::bigint)`).Scan(&isLocked); err != nil || !isLocked {
		return false, err
	}
	rows, _ := tx.Query(ctx, `
		SELECT id, page_count, (SELECT count(*) FROM tombstones WHERE page_id BETWEEN first_page_id AND last_page_id)
		FROM segments ORDER BY first_page_id`)
	sizes, err := pgx.CollectRows(rows, pgx.RowToStructByPos[segmentSize])
	if err != nil {
		return false, err
	}
	var segmentIDs []int32
	for _, size := range selectMerge(sizes) {
		segmentIDs = append(segmentIDs, size.ID)
	}
	if len(segmentIDs) == 0 {
		return false, nil
	}
	plan, err := planMerge(ctx, tx, segmentIDs)
	if err != nil {
		return false, err
	}
	return true, applyMerge(ctx, tx, segmentIDs, plan)
}

// selectMerge returns the adjacent segments to merge next, or none.
func selectMerge(sizes []segmentSize) []segmentSize {
	for first := 0; first+mergeFactor <= len(sizes); first++ {
		totalCount, largestCount := 0, 0
		for _, size := range sizes[first:] {
			totalCount += size.PageCount
			largestCount = max(largestCount, size.PageCount)
		}
		isGrowing := totalCount >= minMergeGrowth*sizes[first].PageCount || largestCount > sizes[first].PageCount
		if isGrowing && totalCount <= maxMergedPages {
			return sizes[first:]
		}
	}
	for index, size := range sizes {
		if float64(size.DeletedCount) >= maxDeletedFraction*float64(size.PageCount) {
			return sizes[index : index+1]
		}
	}
	return nil
}

// mergePlan describes the segment that replaces the merged ones.
type mergePlan struct {
	records    []pageRecord
	analyzers  map[string]bool
	vocabulary map[string]int
	// newOrdinals maps a source segment's id and ordinal to the new ordinal, or to droppedOrdinal.
	newOrdinals    map[int32][]uint32
	droppedPageIDs []int64
	tokenCount     int
}

const droppedOrdinal = math.MaxUint32

// applyMerge deletes only the tombstones that it applied, so a concurrent deletion stays in effect.
func applyMerge(ctx context.Context, tx pgx.Tx, segmentIDs []int32, plan *mergePlan) error {
	if len(plan.records) > 0 {
		if err := writeMergedSegment(ctx, tx, segmentIDs, plan); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		WITH deleted_postings AS (DELETE FROM postings WHERE segment_id = ANY($1)),
		     deleted_segments AS (DELETE FROM segments WHERE id = ANY($1))
		DELETE FROM tombstones WHERE page_id = ANY($2)`, segmentIDs, plan.droppedPageIDs)
	if err != nil {
		return err
	}
	return database.IncrementIndexVersion(ctx, tx, database.TextIndex)
}

func planMerge(ctx context.Context, tx pgx.Tx, segmentIDs []int32) (*mergePlan, error) {
	deletedPageIDs, err := listTombstones(ctx, tx)
	if err != nil {
		return nil, err
	}
	isDeleted := map[int64]bool{}
	for _, pageID := range deletedPageIDs {
		isDeleted[pageID] = true
	}

	plan := &mergePlan{analyzers: map[string]bool{}, vocabulary: map[string]int{}, newOrdinals: map[int32][]uint32{}}
	rows, _ := tx.Query(ctx, `SELECT id, analyzers, records, vocabulary FROM segments WHERE id = ANY($1) ORDER BY first_page_id`, segmentIDs)
	var segmentID int32
	var analyzers []string
	var records, vocabulary []byte
	_, err = pgx.ForEachRow(rows, []any{&segmentID, &analyzers, &records, &vocabulary}, func() error {
		for _, name := range analyzers {
			plan.analyzers[name] = true
		}
		decodeVocabulary(vocabulary, plan.vocabulary)
		var newOrdinals []uint32
		for _, record := range decodeRecords(records) {
			if isDeleted[record.pageID] {
				newOrdinals = append(newOrdinals, droppedOrdinal)
				plan.droppedPageIDs = append(plan.droppedPageIDs, record.pageID)
				continue
			}
			newOrdinals = append(newOrdinals, uint32(len(plan.records)))
			plan.records = append(plan.records, record)
			plan.tokenCount += int(record.length)
		}
		plan.newOrdinals[segmentID] = newOrdinals
		return nil
	})
	return plan, err
}

// writeMergedSegment copies postings in equal ranges of terms, which are uniformly distributed hashes.
func writeMergedSegment(ctx context.Context, tx pgx.Tx, segmentIDs []int32, plan *mergePlan) error {
	writer, err := startSegment(ctx, tx, plan.records, plan.analyzers, plan.vocabulary)
	if err != nil {
		return err
	}
	chunkCount := plan.tokenCount/mergeChunkTokens + 2
	chunkWidth := int64(math.MaxUint64 / uint64(chunkCount))
	firstTerm := int64(math.MinInt64)
	for chunk := range chunkCount {
		lastTerm := firstTerm + chunkWidth - 1
		if chunk == chunkCount-1 {
			lastTerm = math.MaxInt64
		}
		lists := map[analysis.Term]*postingList{}
		for _, segmentID := range segmentIDs {
			if err := appendRenumberedPostings(ctx, tx, lists, segmentID, plan.newOrdinals[segmentID], firstTerm, lastTerm); err != nil {
				return err
			}
		}
		if err := writer.addPostings(ctx, lists); err != nil {
			return err
		}
		firstTerm += chunkWidth
	}
	return writer.finish(ctx)
}

func appendRenumberedPostings(ctx context.Context, tx pgx.Tx, lists map[analysis.Term]*postingList, segmentID int32, newOrdinals []uint32, firstTerm, lastTerm int64) error {
	rows, _ := tx.Query(ctx, `SELECT term, data FROM postings WHERE segment_id = $1 AND term BETWEEN $2 AND $3`, segmentID, firstTerm, lastTerm)
	var term int64
	var data []byte
	_, err := pgx.ForEachRow(rows, []any{&term, &data}, func() error {
		merged := lists[analysis.Term(term)]
		for _, source := range decodePostings(data) {
			if newOrdinals[source.ordinal] == droppedOrdinal {
				continue
			}
			if merged == nil {
				merged = &postingList{}
				lists[analysis.Term(term)] = merged
			}
			merged.add(newOrdinals[source.ordinal], source.frequency)
		}
		return nil
	})
	return err
}

func listTombstones(ctx context.Context, tx pgx.Tx) ([]int64, error) {
	rows, _ := tx.Query(ctx, `SELECT page_id FROM tombstones`)
	return pgx.CollectRows(rows, pgx.RowTo[int64])
}
