package index

import (
	"cmp"
	"context"
	"math"
	"slices"

	"querent/internal/analysis"
)

// BM25 parameters.
const (
	termSaturation      = 2.0
	lengthNormalization = 0.9
)

// maxRelativeLength caps the length penalty, in average lengths. Without it, an article among
// short pages could not be found by a word that it mentions once.
const maxRelativeLength = 2.0

// lengthNormalizer computes a page's argument to SaturateFrequency from its length.
type lengthNormalizer struct {
	base, perToken float32
	maxLength      uint16
}

func newLengthNormalizer(averageLength float64) lengthNormalizer {
	return lengthNormalizer{
		base:      termSaturation * (1 - lengthNormalization),
		perToken:  float32(termSaturation * lengthNormalization / averageLength),
		maxLength: uint16(min(maxRelativeLength*averageLength, math.MaxUint16)),
	}
}

func (n lengthNormalizer) normalize(length uint16) float32 {
	return n.base + n.perToken*float32(min(length, n.maxLength))
}

// saturate is SaturateFrequency of a posting.
func (n lengthNormalizer) saturate(posting posting) float32 {
	return float32(posting.frequency) / (float32(posting.frequency) + n.normalize(posting.length))
}

const (
	// otherLanguageFactor scales the score of a page that is known to be in another language.
	otherLanguageFactor = 0.8
	// windowSize is how many ordinals are scored at once, so that the accumulators stay in the CPU cache.
	windowSize = 4096
)

// WeightedTerm is a query term with its weight, usually its IDF.
type WeightedTerm struct {
	Term   analysis.Term
	Weight float64
}

// Query selects and scores pages. A page matches when it contains one of Terms.
type Query struct {
	Terms []WeightedTerm
	// Required holds groups of terms; a page must contain a term of each group.
	Required [][]analysis.Term
	Excluded []analysis.Term
	// Language is the preferred language.
	Language string
	// SpamLimit is the lowest spam score that excludes a page.
	SpamLimit float64
	Limit     int
}

// Candidate is a page that matches a Query.
type Candidate struct {
	PageID int64
	// Score is the BM25 score times LanguageFactor.
	Score          float64
	LanguageFactor float64
	HostHash       uint32
	Fingerprint    Fingerprint
	// LengthNorm is the page's argument to SaturateFrequency.
	LengthNorm float64
}

// SaturateFrequency is BM25's factor, from 0 to 1, for a term that occurs frequency times in a page.
func SaturateFrequency(frequency, lengthNorm float64) float64 {
	return frequency / (frequency + lengthNorm)
}

// Search returns the query.Limit best pages, best first.
func (s *Snapshot) Search(ctx context.Context, query Query) ([]Candidate, error) {
	terms := slices.Concat(slices.Concat(query.Required...), query.Excluded)
	for _, weighted := range query.Terms {
		terms = append(terms, weighted.Term)
	}
	if err := s.LoadTerms(ctx, terms); err != nil {
		return nil, err
	}
	query.Terms = slices.SortedFunc(slices.Values(query.Terms), func(a, b WeightedTerm) int { return cmp.Compare(b.Weight, a.Weight) })

	scorer := &scorer{
		snapshot:         s,
		query:            query,
		languageHash:     hashLanguage(query.Language),
		spamLimitPercent: toPercent(query.SpamLimit),
		normalizer:       newLengthNormalizer(s.averageLength),
		top:              topCandidates{limit: query.Limit},
	}
	for segmentIndex := range s.segments {
		scorer.scoreSegment(segmentIndex)
	}
	var candidates []Candidate
	for _, page := range scorer.top.listSorted() {
		record := &s.segments[page.segmentIndex].records[page.ordinal]
		candidates = append(candidates, Candidate{
			PageID:         record.pageID,
			Score:          float64(page.score),
			LanguageFactor: float64(page.languageFactor),
			HostHash:       record.hostHash,
			Fingerprint:    record.fingerprint,
			LengthNorm:     float64(scorer.normalizer.normalize(record.length)),
		})
	}
	return candidates, nil
}

// scorer implements MaxScore (Turtle and Flood, 1995). The lightest terms, whose weights together
// cannot lift a page into the top, are only looked up for pages that the other terms found.
type scorer struct {
	snapshot         *Snapshot
	query            Query
	languageHash     uint16
	spamLimitPercent uint8
	normalizer       lengthNormalizer
	top              topCandidates
	window           scoreWindow
}

func (s *scorer) scoreSegment(segmentIndex int) {
	var cursors []cursor
	for _, weighted := range s.query.Terms {
		if list := s.snapshot.postings[weighted.Term][segmentIndex]; len(list) > 0 {
			cursors = append(cursors, cursor{remaining: list, weight: float32(weighted.Weight)})
		}
	}
	pageCount := len(s.snapshot.segments[segmentIndex].records)
	essentialCount, optionalBound := len(cursors), float32(0)
	for windowStart := 0; windowStart < pageCount; windowStart += windowSize {
		for essentialCount > 0 && optionalBound+cursors[essentialCount-1].weight <= s.top.threshold {
			essentialCount--
			optionalBound += cursors[essentialCount].weight
		}
		if essentialCount == 0 {
			return
		}
		for index := range cursors[:essentialCount] {
			s.window.accumulate(&cursors[index], uint32(windowStart), s.normalizer)
		}
		for offset, score := range s.window.drain {
			ordinal := uint32(windowStart + offset)
			remainingBound := optionalBound
			for index := essentialCount; index < len(cursors) && score+remainingBound > s.top.threshold; index++ {
				if posting, isFound := cursors[index].advanceTo(ordinal); isFound {
					score += cursors[index].weight * s.normalizer.saturate(posting)
				}
				remainingBound -= cursors[index].weight
			}
			if score > s.top.threshold {
				s.offer(segmentIndex, ordinal, score)
			}
		}
	}
}

func (s *scorer) offer(segmentIndex int, ordinal uint32, score float32) {
	isInPage := func(term analysis.Term) bool {
		_, isFound := s.snapshot.postings[term][segmentIndex].findPosition(ordinal)
		return isFound
	}
	if !s.snapshot.isVisible(segmentIndex, int(ordinal), s.spamLimitPercent) || slices.ContainsFunc(s.query.Excluded, isInPage) {
		return
	}
	for _, group := range s.query.Required {
		if !slices.ContainsFunc(group, isInPage) {
			return
		}
	}
	languageFactor := float32(1)
	if language := s.snapshot.segments[segmentIndex].traits[ordinal].languageHash; language != 0 && s.languageHash != 0 && language != s.languageHash {
		languageFactor = otherLanguageFactor
	}
	s.top.add(scoredPage{score: score * languageFactor, languageFactor: languageFactor, segmentIndex: uint32(segmentIndex), ordinal: ordinal})
}
