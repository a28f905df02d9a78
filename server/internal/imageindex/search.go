package imageindex

import (
	"cmp"
	"context"
	"fmt"
	"image"
	"slices"

	"github.com/jackc/pgx/v5"

	"querent/internal/database"
	"querent/internal/imagematch"
	"querent/internal/palette"
)

const (
	// verificationBatchSize is the number of nearest images whose keypoints are compared at a time.
	verificationBatchSize = 20
	// Each inlier above chanceInlierCount adds inlierBonus to a score, up to maxInlierBonus.
	chanceInlierCount, inlierBonus, maxInlierBonus = 5, 0.02, 0.2
	// copyScore is above every similarity.
	copyScore = 2
)

// Appearance is what the index compares of a photo, besides its embedding.
type Appearance struct {
	match     *imagematch.Query
	histogram []float32
}

// MeasureAppearance analyzes picture. It can run while the embedding is computed.
func MeasureAppearance(picture image.Image) Appearance {
	return Appearance{imagematch.NewQuery(picture), palette.Measure(picture).Histogram}
}

// Query is a photo with its refinements.
type Query struct {
	Appearance Appearance
	// Embedding is empty without the model files.
	Embedding []float32
	// Colors rerank the matches, and each word of Filter must be in their description.
	Colors []palette.Color
	Filter string
	// GTINs are the barcodes in the photo.
	GTINs []string
}

// Hit is a row that matches.
type Hit struct {
	ID               int64
	PageURL, ImageID string
	Offer            *Offer
	IsBarcodeMatch   bool
}

// Hits holds each kind of match, best first.
type Hits struct {
	Visual, Products, Copies []Hit
}

// Search returns the similar images, the similar products and the copies of a photo.
func (i *Index) Search(ctx context.Context, query Query) (hits Hits, err error) {
	search := scanner{
		match:     query.Appearance.match,
		histogram: newVector(quantizeDirection(query.Appearance.histogram)),
		colors:    query.Colors,
		terms:     listTerms(query.Filter),
	}
	if len(query.Embedding) > 0 {
		search.embedding = newVector(quantizeDirection(query.Embedding))
	}
	err = database.ReadSnapshot(ctx, i.pool, func(tx pgx.Tx) error {
		current, err := i.getSnapshot(ctx, tx)
		if err != nil {
			return err
		}
		result := search.scan(search.selectShortlist(current.records, shortlistSize))
		comparisons, copies, err := verifyCandidates(ctx, tx, search.match, result)
		if err != nil {
			return err
		}
		if len(query.Colors) == 0 {
			search.applyComparisons(&result, comparisons, copies)
		}
		hits, err = loadHits(ctx, tx, query.GTINs, result, copies)
		return err
	})
	if err != nil {
		return Hits{}, fmt.Errorf("search the image index: %w", err)
	}
	return hits, nil
}

// verifyCandidates compares the photo with the nearest images, in batches for as long as a batch
// ends with a copy. It returns the comparisons by image key, and the copies best first.
func verifyCandidates(ctx context.Context, tx pgx.Tx, match *imagematch.Query, result scanResult) (map[uint64]imagematch.Comparison, []candidate, error) {
	comparisons := map[uint64]imagematch.Comparison{}
	copies := ranking{capacity: maxCopyCandidates, hasDuplicates: true}
	isSeen := map[int64]bool{}
	for nearest := range slices.Chunk(result.nearest.candidates, verificationBatchSize) {
		batch := slices.Concat(nearest, result.nearestByHash.candidates)
		if err := compareSignatures(ctx, tx, match, batch, comparisons); err != nil {
			return nil, nil, err
		}
		for _, compared := range batch {
			if comparison := comparisons[compared.imageKey]; comparison.IsCopy() && !isSeen[compared.id] {
				copies.offer(candidate{compared.record, copyScore + float32(comparison.Agreement)})
			}
			isSeen[compared.id] = true
		}
		if !comparisons[nearest[len(nearest)-1].imageKey].IsCopy() {
			break
		}
	}
	return comparisons, copies.candidates, nil
}

// compareSignatures adds the images of batch that comparisons lacks.
func compareSignatures(ctx context.Context, tx pgx.Tx, match *imagematch.Query, batch []candidate, comparisons map[uint64]imagematch.Comparison) error {
	var ids []int64
	recordsByID := map[int64]*record{}
	for _, next := range batch {
		if _, isCompared := comparisons[next.imageKey]; !isCompared {
			ids, recordsByID[next.id], comparisons[next.imageKey] = append(ids, next.id), next.record, imagematch.Comparison{}
		}
	}
	var id int64
	var signature []byte
	rows, _ := tx.Query(ctx, `SELECT id, signature FROM indexed_images WHERE id = ANY($1)`, ids)
	_, err := pgx.ForEachRow(rows, []any{&id, &signature}, func() (err error) {
		comparisons[recordsByID[id].imageKey], err = match.Compare(recordsByID[id].hash, signature)
		return err
	})
	return err
}

// applyComparisons puts the copies first, and raises the images that share keypoints with the photo.
func (s *scanner) applyComparisons(result *scanResult, comparisons map[uint64]imagematch.Comparison, copies []candidate) {
	for _, ranked := range []*ranking{&result.visual, &result.products} {
		previous := ranked.candidates
		ranked.candidates = nil
		for _, similar := range previous {
			if comparison := comparisons[similar.imageKey]; !comparison.IsCopy() {
				similar.score += min(maxInlierBonus, inlierBonus*float32(max(0, comparison.InlierCount-chanceInlierCount)))
				ranked.offer(similar)
			}
		}
		for _, copied := range copies {
			if s.hasTerms(copied.record) && (copied.isProduct || ranked == &result.visual) {
				ranked.offer(copied)
			}
		}
	}
}

func loadHits(ctx context.Context, tx pgx.Tx, gtins []string, result scanResult, copies []candidate) (Hits, error) {
	var ids []int64
	for _, found := range slices.Concat(result.visual.candidates, result.products.candidates, copies) {
		ids = append(ids, found.id)
	}
	normalizedGTINs := make([]string, len(gtins))
	for index, gtin := range gtins {
		normalizedGTINs[index] = normalizeGTIN(gtin)
	}
	rows, _ := tx.Query(ctx, `
		SELECT id, page_url, image_id, offer, coalesce(gtin = ANY($2), false) FROM indexed_images
		WHERE id = ANY($1) OR gtin = ANY($2)`, ids, normalizedGTINs)
	loaded, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Hit])
	if err != nil {
		return Hits{}, err
	}
	slices.SortFunc(loaded, func(a, b Hit) int { return cmp.Compare(a.ID, b.ID) })
	convert := func(candidates []candidate) (hits []Hit) {
		for _, found := range candidates {
			hits = append(hits, loaded[slices.IndexFunc(loaded, func(hit Hit) bool { return hit.ID == found.id })])
		}
		return hits
	}
	barcodeHits := slices.DeleteFunc(slices.Clone(loaded), func(hit Hit) bool { return !hit.IsBarcodeMatch })
	similarProducts := slices.DeleteFunc(convert(result.products.candidates), func(hit Hit) bool { return hit.IsBarcodeMatch })
	return Hits{Visual: convert(result.visual.candidates), Products: append(barcodeHits, similarProducts...), Copies: convert(copies)}, nil
}
