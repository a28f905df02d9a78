package index

import (
	"cmp"
	"context"
	"slices"
	"sync/atomic"

	"github.com/bits-and-blooms/bitset"
	"github.com/jackc/pgx/v5"

	"querent/internal/analysis"
	"querent/internal/spelling"
)

// segment is the in-memory part of a stored segment. States share it.
type segment struct {
	id      int32
	records []pageRecord
	// traits repeats what scoring reads of each record, in an array that fits the CPU cache.
	traits        []pageTraits
	totalLength   int
	analyzers     []string
	frequentTerms map[analysis.Term]uint32
	termFilter    termFilter
	dictionary    atomic.Pointer[spelling.Dictionary]
}

type pageTraits struct {
	languageHash uint16
	spamPercent  uint8
}

func (s *segment) setRecords(records []pageRecord) {
	s.records, s.traits = records, make([]pageTraits, len(records))
	for ordinal, record := range records {
		s.traits[ordinal] = pageTraits{languageHash: record.languageHash, spamPercent: record.spamPercent}
		s.totalLength += int(record.length)
	}
}

// state is one version of the index.
type state struct {
	version  int64
	segments []*segment
	// hidden holds, for each segment, the ordinals of deleted pages and of pages on blocked hosts.
	hidden []*bitset.BitSet
	// storedCount includes hidden pages, as the postings do.
	storedCount   int
	averageLength float64
	analyzers     []analysis.Analyzer
	summary       atomic.Pointer[Summary]
}

// loadState reads the state that the snapshot's transaction sees, reusing the segments of previous.
func (s *Snapshot) loadState(ctx context.Context, version int64, previous *state) error {
	rows, _ := s.tx.Query(ctx, `SELECT id FROM segments ORDER BY first_page_id`)
	segmentIDs, err := pgx.CollectRows(rows, pgx.RowTo[int32])
	if err != nil {
		return err
	}
	s.state = &state{version: version}
	totalLength := 0
	for _, segmentID := range segmentIDs {
		loaded := previous.findSegment(segmentID)
		if loaded == nil {
			if loaded, err = loadSegment(ctx, s.tx, segmentID); err != nil {
				return err
			}
		}
		s.segments = append(s.segments, loaded)
		s.hidden = append(s.hidden, bitset.New(0))
		s.storedCount += len(loaded.records)
		totalLength += loaded.totalLength
		for _, name := range loaded.analyzers {
			if analyzer := analysis.GetAnalyzer(name); !slices.Contains(s.analyzers, analyzer) {
				s.analyzers = append(s.analyzers, analyzer)
			}
		}
	}
	s.averageLength = max(1, float64(totalLength)/float64(max(1, s.storedCount)))
	if err := s.hideDeletedPages(ctx); err != nil {
		return err
	}
	return s.hideBlockedHosts(ctx)
}

func loadSegment(ctx context.Context, tx pgx.Tx, segmentID int32) (*segment, error) {
	loaded := &segment{id: segmentID}
	var records, frequentTerms, filter []byte
	err := tx.QueryRow(ctx, `SELECT analyzers, records, frequent_terms, term_filter FROM segments WHERE id = $1`, segmentID).
		Scan(&loaded.analyzers, &records, &frequentTerms, &filter)
	if err != nil {
		return nil, err
	}
	if err := loaded.termFilter.UnmarshalBinary(filter); err != nil {
		return nil, err
	}
	loaded.setRecords(decodeRecords(records))
	loaded.frequentTerms = decodeTermCounts(frequentTerms)
	return loaded, nil
}

func (s *Snapshot) hideDeletedPages(ctx context.Context) error {
	deletedPageIDs, err := listTombstones(ctx, s.tx)
	for _, pageID := range deletedPageIDs {
		if segmentIndex, ordinal, ok := s.locatePage(pageID); ok {
			s.hidden[segmentIndex].Set(uint(ordinal))
		}
	}
	return err
}

func (s *Snapshot) hideBlockedHosts(ctx context.Context) error {
	rows, _ := s.tx.Query(ctx, `SELECT host FROM blocked_hosts`)
	siteTerms, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (analysis.Term, error) {
		host, err := pgx.RowTo[string](row)
		return NewSiteTerm(host), err
	})
	if err != nil {
		return err
	}
	if err := s.LoadTerms(ctx, siteTerms); err != nil {
		return err
	}
	for _, term := range siteTerms {
		for segmentIndex, list := range s.postings[term] {
			for _, posting := range list {
				s.hidden[segmentIndex].Set(uint(posting.ordinal))
			}
		}
	}
	return nil
}

func (s *state) findSegment(segmentID int32) *segment {
	if s == nil {
		return nil
	}
	for _, candidate := range s.segments {
		if candidate.id == segmentID {
			return candidate
		}
	}
	return nil
}

func (s *state) locatePage(pageID int64) (segmentIndex, ordinal int, ok bool) {
	segmentIndex, _ = slices.BinarySearchFunc(s.segments, pageID, func(candidate *segment, pageID int64) int {
		return cmp.Compare(candidate.records[len(candidate.records)-1].pageID, pageID)
	})
	if segmentIndex == len(s.segments) {
		return 0, 0, false
	}
	ordinal, ok = slices.BinarySearchFunc(s.segments[segmentIndex].records, pageID, func(record pageRecord, pageID int64) int {
		return cmp.Compare(record.pageID, pageID)
	})
	return segmentIndex, ordinal, ok
}

func (s *state) isVisible(segmentIndex, ordinal int, spamLimitPercent uint8) bool {
	return !s.hidden[segmentIndex].Test(uint(ordinal)) && s.segments[segmentIndex].traits[ordinal].spamPercent < spamLimitPercent
}
