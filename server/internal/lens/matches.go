package lens

import (
	"context"
	"slices"
	"strconv"

	"querent/internal/barcode"
	"querent/internal/imageindex"
	"querent/internal/search"
)

const maxMatchesPerType = 30

// MatchType says why a page matches a photo.
type MatchType string

// The values of MatchType.
const (
	VisualMatch   MatchType = "visual"
	ShoppingMatch MatchType = "shopping"
	SourceMatch   MatchType = "source"
)

// Match is a page with the image that matched. Its ID identifies the image's row in the index.
type Match struct {
	search.Result
	Type MatchType
	// Offer is set for a product.
	Offer          *imageindex.Offer
	IsBarcodeMatch bool
}

// findMatches returns the visual matches, the products, and the source pages oldest first.
func (s *Service) findMatches(ctx context.Context, observed observation, refined refinement) ([]Match, error) {
	query := imageindex.Query{Appearance: observed.appearance, Embedding: observed.embedding, Colors: refined.colors, Filter: refined.filter}
	for _, found := range observed.barcodes {
		if found.Kind == barcode.Product {
			query.GTINs = append(query.GTINs, found.Text)
		}
	}
	hits, err := s.ImageIndex.Search(ctx, query)
	if err != nil {
		return nil, err
	}
	var pageURLs []string
	for _, hit := range slices.Concat(hits.Visual, hits.Products, hits.Copies) {
		pageURLs = append(pageURLs, hit.PageURL)
	}
	slices.Sort(pageURLs)
	pages, err := s.WebSearch.FindPages(ctx, slices.Compact(pageURLs))
	if err != nil {
		return nil, err
	}
	sources := joinPages(SourceMatch, hits.Copies, pages)
	slices.SortStableFunc(sources, compareAge)
	var matches []Match
	for _, ofType := range [][]Match{joinPages(VisualMatch, hits.Visual, pages), joinPages(ShoppingMatch, hits.Products, pages), sources} {
		matches = append(matches, ofType[:min(len(ofType), maxMatchesPerType)]...)
	}
	return matches, nil
}

// joinPages keeps the best hit of each page that passed the spam and host filters.
func joinPages(matchType MatchType, hits []imageindex.Hit, pages map[string]search.Result) (matches []Match) {
	for _, hit := range hits {
		page, isVisible := pages[hit.PageURL]
		if isVisible && !slices.ContainsFunc(matches, func(match Match) bool { return match.URL == page.URL }) {
			page.ID, page.ImageID = strconv.FormatInt(hit.ID, 10), hit.ImageID
			matches = append(matches, Match{page, matchType, hit.Offer, hit.IsBarcodeMatch})
		}
	}
	return matches
}

// compareAge orders pages oldest first, and those without a date last.
func compareAge(a, b Match) int {
	if a.PublishedAt.IsZero() || b.PublishedAt.IsZero() {
		return b.PublishedAt.Compare(a.PublishedAt)
	}
	return a.PublishedAt.Compare(b.PublishedAt)
}
