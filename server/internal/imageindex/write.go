package imageindex

import (
	"context"
	"fmt"
	"runtime"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"querent/internal/database"
)

const (
	maxDescriptionLength = 400
	embeddingBatchSize   = 100
)

// Put replaces the images of origin on the pages that entries name. An image that is already
// indexed is not analyzed again.
func (i *Index) Put(ctx context.Context, origin Origin, entries []Entry) error {
	if len(entries) == 0 {
		return nil
	}
	var pageURLs, imageIDs []string
	for _, entry := range entries {
		pageURLs, imageIDs = append(pageURLs, entry.PageURL), append(imageIDs, entry.ImageID)
	}
	featuresByImage, err := i.collectFeatures(ctx, imageIDs)
	if err != nil {
		return err
	}
	batch := newDeletionBatch(origin, pageURLs)
	for _, entry := range entries {
		gtin, found := "", featuresByImage[entry.ImageID]
		if entry.Offer != nil {
			gtin = normalizeGTIN(entry.Offer.GTIN)
		}
		batch.Queue(`
			INSERT INTO indexed_images (page_url, image_id, description, owns_page, offer, gtin, hash, color_histogram, color_shares, embedding, signature, origin)
			VALUES ($1, $2, left($3, $4), $5, $6, nullif($7, ''), $8, $9, $10, $11, $12, $13)`,
			entry.PageURL, entry.ImageID, entry.Description, maxDescriptionLength, entry.OwnsPage, entry.Offer, gtin,
			found.Hash, found.ColorHistogram, found.ColorShares, found.Embedding, found.Signature, origin)
	}
	return i.write(ctx, batch)
}

// collectFeatures returns the features of each distinct image, computed on all cores.
func (i *Index) collectFeatures(ctx context.Context, imageIDs []string) (map[string]*features, error) {
	featuresByImage := map[string]*features{}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, imageID := range imageIDs {
		if featuresByImage[imageID] != nil {
			continue
		}
		found := &features{}
		featuresByImage[imageID] = found
		group.Go(func() (err error) {
			*found, err = i.getFeatures(ctx, imageID)
			return err
		})
	}
	return featuresByImage, group.Wait()
}

// Delete removes the images of origin from pageURLs.
func (i *Index) Delete(ctx context.Context, origin Origin, pageURLs []string) error {
	if len(pageURLs) == 0 {
		return nil
	}
	return i.write(ctx, newDeletionBatch(origin, pageURLs))
}

func newDeletionBatch(origin Origin, pageURLs []string) *pgx.Batch {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM indexed_images WHERE origin = $1 AND page_url = ANY($2)`, origin, pageURLs)
	if origin == FromPage {
		// The pages that a product file created have been replaced or deleted.
		batch.Queue(`UPDATE indexed_images SET owns_page = false WHERE owns_page AND page_url = ANY($1)`, pageURLs)
	}
	return batch
}

// ListProducts returns the products whose page URL starts with urlPrefix, or that have id.
func (i *Index) ListProducts(ctx context.Context, urlPrefix string, id int64) ([]Entry, error) {
	return i.listEntries(ctx, `offer IS NOT NULL AND (($1 <> '' AND starts_with(page_url, $1)) OR id = $2)`, urlPrefix, id)
}

// ListPageEntries returns the images of pageURLs.
func (i *Index) ListPageEntries(ctx context.Context, pageURLs []string) ([]Entry, error) {
	return i.listEntries(ctx, `page_url = ANY($1)`, pageURLs)
}

func (i *Index) listEntries(ctx context.Context, condition string, arguments ...any) ([]Entry, error) {
	rows, _ := i.pool.Query(ctx, `SELECT page_url, image_id, description, offer, owns_page FROM indexed_images WHERE `+condition+` ORDER BY id`, arguments...)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Entry])
	if err != nil {
		return nil, fmt.Errorf("list indexed images: %w", err)
	}
	return entries, nil
}

// Count returns the number of indexed images, and how many of them are products.
func (i *Index) Count(ctx context.Context) (imageCount, productCount int, err error) {
	if err := i.pool.QueryRow(ctx, `SELECT count(*), count(offer) FROM indexed_images`).Scan(&imageCount, &productCount); err != nil {
		return 0, 0, fmt.Errorf("count indexed images: %w", err)
	}
	return imageCount, productCount, nil
}

// EmbedMissing embeds the images that were indexed before the model files were installed.
func (i *Index) EmbedMissing(ctx context.Context) error {
	for i.recognizer != nil {
		rows, _ := i.pool.Query(ctx, `SELECT image_id FROM indexed_images WHERE embedding IS NULL LIMIT $1`, embeddingBatchSize)
		imageIDs, err := pgx.CollectRows(rows, pgx.RowTo[string])
		if err != nil || len(imageIDs) == 0 {
			return err
		}
		featuresByImage, err := i.collectFeatures(ctx, imageIDs)
		if err != nil {
			return err
		}
		batch := &pgx.Batch{}
		for imageID, found := range featuresByImage {
			batch.Queue(`UPDATE indexed_images SET id = DEFAULT, embedding = $2 WHERE image_id = $1 AND embedding IS NULL`, imageID, found.Embedding)
		}
		if err := i.write(ctx, batch); err != nil {
			return err
		}
	}
	return nil
}

// write runs batch in a transaction that holds the index's version lock.
func (i *Index) write(ctx context.Context, batch *pgx.Batch) error {
	err := pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) error {
		if err := database.IncrementIndexVersion(ctx, tx, database.ImageIndex); err != nil {
			return err
		}
		return tx.SendBatch(ctx, batch).Close()
	})
	if err != nil {
		return fmt.Errorf("write the image index: %w", err)
	}
	return nil
}
