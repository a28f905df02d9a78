package imageindex

import (
	"cmp"
	"context"
	"fmt"
	"hash/maphash"
	"math"
	"slices"
	"strings"
	"unicode"

	"github.com/jackc/pgx/v5"

	"querent/internal/analysis"
	"querent/internal/database"
	"querent/internal/imagematch"
	"querent/internal/palette"
)

var imageKeySeed = maphash.MakeSeed()

// snapshot is the immutable in-memory copy of one version of the index, ordered by id.
type snapshot struct {
	version int64
	records []*record
}

// record holds what a scan needs of one row, in about 1.8 KB.
type record struct {
	id int64
	// imageKey is equal for rows that have the same image.
	imageKey             uint64
	hash                 imagematch.Hash
	sketch               sketch
	embedding, histogram vector
	colorShares          []byte
	terms                []analysis.Term
	isProduct            bool
}

// getSnapshot returns the version of the index that tx sees. It reads only the rows that the cached
// version lacks.
func (i *Index) getSnapshot(ctx context.Context, tx pgx.Tx) (*snapshot, error) {
	version, err := database.GetIndexVersion(ctx, tx, database.ImageIndex)
	if err != nil {
		return nil, err
	}
	i.cacheMutex.Lock()
	defer i.cacheMutex.Unlock()
	if i.cache.version == version {
		return i.cache, nil
	}
	// Other requests wait for this load, so the cancellation of one must not discard it.
	records, err := updateRecords(context.WithoutCancel(ctx), tx, i.cache.records)
	if err != nil {
		return nil, fmt.Errorf("load version %d of the image index: %w", version, err)
	}
	loaded := &snapshot{version, records}
	if version > i.cache.version {
		i.cache = loaded
	}
	return loaded, nil
}

func updateRecords(ctx context.Context, tx pgx.Tx, cached []*record) ([]*record, error) {
	var ids, missingIDs []int64
	if err := tx.QueryRow(ctx, `SELECT array(SELECT id FROM indexed_images ORDER BY id)`).Scan(&ids); err != nil {
		return nil, err
	}
	records := make([]*record, 0, len(ids))
	for _, id := range ids {
		if position, isCached := slices.BinarySearchFunc(cached, id, func(r *record, id int64) int { return cmp.Compare(r.id, id) }); isCached {
			records = append(records, cached[position])
		} else {
			missingIDs = append(missingIDs, id)
		}
	}
	rows, _ := tx.Query(ctx, `
		SELECT id, image_id, description, coalesce(offer->>'color', ''), offer IS NOT NULL, hash, color_histogram, color_shares, embedding
		FROM indexed_images WHERE id = ANY($1)`, missingIDs)
	records, err := pgx.AppendRows(records, rows, scanRecord)
	slices.SortFunc(records, func(a, b *record) int { return cmp.Compare(a.id, b.id) })
	return records, err
}

func scanRecord(row pgx.CollectableRow) (*record, error) {
	var scanned record
	var imageID, description, color string
	var found features
	if err := row.Scan(&scanned.id, &imageID, &description, &color, &scanned.isProduct, &found.Hash, &found.ColorHistogram, &scanned.colorShares, &found.Embedding); err != nil {
		return nil, err
	}
	scanned.imageKey, scanned.hash = maphash.String(imageKeySeed, imageID), imagematch.Hash(found.Hash)
	scanned.embedding, scanned.histogram = newVector(found.Embedding), newVector(found.ColorHistogram)
	scanned.sketch = newSketch(scanned.embedding.values)
	scanned.terms = slices.Clone(listTerms(description + " " + color))
	// The color that a shop states outweighs the one in its picture.
	for word := range strings.FieldsFuncSeq(color, func(r rune) bool { return !unicode.IsLetter(r) }) {
		if stated, isColor := palette.ParseColor(word); isColor {
			scanned.colorShares[stated] = math.MaxInt8
		}
	}
	return &scanned, nil
}

// listTerms returns the distinct content words of text. Descriptions and queries use one analyzer,
// so equal words match whatever their languages.
func listTerms(text string) (terms []analysis.Term) {
	for _, token := range analysis.GetAnalyzer("en").Tokenize(text) {
		if token.Kind != analysis.StopWord {
			terms = append(terms, token.Term)
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}
