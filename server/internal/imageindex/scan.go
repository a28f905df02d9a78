package imageindex

import (
	"math"
	"slices"

	"querent/internal/analysis"
	"querent/internal/imagematch"
	"querent/internal/palette"
)

const (
	// histogramWeight is the weight of color similarity beside the cosine of the embeddings.
	histogramWeight = 0.1
	// minSimilarity is the similarity below which an image is unrelated to the photo.
	minSimilarity = 0.42
	// A match is at most maxSimilarityGap below the best one, which counts up to typicalBestSimilarity.
	maxSimilarityGap, typicalBestSimilarity = 0.33, 0.85
	// Without embeddings, the similarity is a weighted sum of color and hash similarity.
	fallbackHistogramWeight, fallbackHashWeight = 0.5, 0.5

	// An object has the full colorBonus when saturatingColorShare of it has the requested color.
	colorBonus, saturatingColorShare = 0.6, 0.5

	maxCandidates     = 40
	maxCopyCandidates = 200
	maxHashCandidates = 8
	hashBits          = 64
)

// candidate is a row that may be a match.
type candidate struct {
	*record
	score float32
}

// ranking keeps the best candidates that it is offered, best first.
type ranking struct {
	capacity   int
	candidates []candidate
	// hasDuplicates allows several rows with the same image.
	hasDuplicates bool
}

func (r *ranking) offer(offered candidate) {
	if len(r.candidates) == r.capacity && offered.score <= r.candidates[r.capacity-1].score {
		return
	}
	if !r.hasDuplicates {
		isSameImage := func(c candidate) bool { return c.imageKey == offered.imageKey }
		if index := slices.IndexFunc(r.candidates, isSameImage); index >= 0 && r.candidates[index].score >= offered.score {
			return
		}
		r.candidates = slices.DeleteFunc(r.candidates, isSameImage)
	}
	position := len(r.candidates)
	for position > 0 && r.candidates[position-1].score < offered.score {
		position--
	}
	r.candidates = slices.Insert(r.candidates, position, offered)
	r.candidates = r.candidates[:min(len(r.candidates), r.capacity)]
}

// scanResult holds the best rows for the added words, and those that may be copies of the photo.
type scanResult struct {
	visual, products, nearest, nearestByHash ranking
}

// scanner compares every record with one Query.
type scanner struct {
	match                *imagematch.Query
	embedding, histogram vector
	colors               []palette.Color
	terms                []analysis.Term
}

func (s *scanner) scan(records []*record) scanResult {
	result := scanResult{
		visual:        ranking{capacity: maxCandidates},
		products:      ranking{capacity: maxCandidates, hasDuplicates: true},
		nearest:       ranking{capacity: maxCopyCandidates, hasDuplicates: true},
		nearestByHash: ranking{capacity: maxHashCandidates, hasDuplicates: true},
	}
	similarities := make([]float32, len(records))
	var bestSimilarity, bestProductSimilarity float32
	for index, current := range records {
		hashDistance, isNearHash := s.match.MeasureHashDistance(current.hash)
		similarity := s.measureSimilarity(current, hashDistance)
		similarities[index], bestSimilarity = similarity, max(bestSimilarity, similarity)
		if current.isProduct {
			bestProductSimilarity = max(bestProductSimilarity, similarity)
		}
		result.nearest.offer(candidate{current, similarity})
		if isNearHash {
			result.nearestByHash.offer(candidate{current, similarity - float32(hashDistance)})
		}
	}
	visualThreshold, productThreshold := s.computeThreshold(bestSimilarity), s.computeThreshold(bestProductSimilarity)
	for index, similarity := range similarities {
		if similarity < productThreshold || !s.hasTerms(records[index]) {
			continue
		}
		scored := candidate{records[index], similarity + s.computeColorBonus(records[index])}
		if similarity >= visualThreshold {
			result.visual.offer(scored)
		}
		if scored.isProduct {
			result.products.offer(scored)
		}
	}
	return result
}

func (s *scanner) measureSimilarity(current *record, hashDistance int) float32 {
	colorSimilarity := s.histogram.computeCosine(current.histogram)
	if len(s.embedding.values) == 0 || len(current.embedding.values) == 0 {
		if len(s.colors) > 0 {
			colorSimilarity = 1 // The requested color replaces the photo's.
		}
		return fallbackHistogramWeight*colorSimilarity + fallbackHashWeight*(1-float32(hashDistance)/hashBits)
	}
	return s.embedding.computeCosine(current.embedding) + histogramWeight*colorSimilarity
}

// computeThreshold returns the lowest similarity of a match. Filter words already narrow the matches.
func (s *scanner) computeThreshold(bestSimilarity float32) float32 {
	if len(s.terms) > 0 {
		return minSimilarity
	}
	return max(minSimilarity, min(bestSimilarity, typicalBestSimilarity)-maxSimilarityGap)
}

func (s *scanner) hasTerms(current *record) bool {
	return !slices.ContainsFunc(s.terms, func(term analysis.Term) bool { return !slices.Contains(current.terms, term) })
}

func (s *scanner) computeColorBonus(current *record) (bonus float32) {
	for _, color := range s.colors {
		share := float32(current.colorShares[color]) / math.MaxInt8
		bonus += colorBonus * min(1, share*float32(len(s.colors))/saturatingColorShare)
	}
	return bonus
}
