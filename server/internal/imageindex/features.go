package imageindex

import (
	"context"
	"errors"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/tphakala/simd/f32"
	"github.com/tphakala/simd/i8"

	"querent/internal/imagematch"
	"querent/internal/palette"
	"querent/internal/photo"
)

// features holds the columns of indexed_images that depend only on the image.
type features struct {
	Hash                                              int64
	ColorHistogram, ColorShares, Embedding, Signature []byte
}

// getFeatures copies the features of imageID from a row that has them, or computes them.
func (i *Index) getFeatures(ctx context.Context, imageID string) (features, error) {
	rows, _ := i.pool.Query(ctx, `
		SELECT hash, color_histogram, color_shares, embedding, signature FROM indexed_images
		WHERE image_id = $1 AND (embedding IS NOT NULL OR $2) LIMIT 1`, imageID, i.recognizer == nil)
	found, err := pgx.CollectOneRow(rows, pgx.RowToStructByPos[features])
	if errors.Is(err, pgx.ErrNoRows) {
		found, err = i.computeFeatures(ctx, imageID)
	}
	if err != nil {
		return features{}, fmt.Errorf("get features of image %s: %w", imageID, err)
	}
	return found, nil
}

func (i *Index) computeFeatures(ctx context.Context, imageID string) (features, error) {
	file, err := i.images.Get(ctx, imageID)
	if err != nil {
		return features{}, err
	}
	picture, err := photo.Decode(file, imagematch.MaxUsefulEdge)
	if err != nil {
		return features{}, err
	}
	hash, signature, err := imagematch.Describe(picture)
	if err != nil {
		return features{}, err
	}
	colors := palette.Measure(picture)
	computed := features{Hash: int64(hash), Signature: signature, ColorHistogram: quantizeDirection(colors.Histogram), ColorShares: quantize(colors.Shares[:], 1)}
	if i.recognizer != nil {
		embedding, err := i.recognizer.Embed(picture)
		if err != nil {
			return features{}, err
		}
		computed.Embedding = quantizeDirection(embedding)
	}
	return computed, nil
}

// quantize maps values from 0 to maxValue onto 0 to 127.
func quantize(values []float32, maxValue float32) []byte {
	quantized := make([]byte, len(values))
	for index, value := range values {
		quantized[index] = byte(value/maxValue*math.MaxInt8 + 0.5)
	}
	return quantized
}

// quantizeDirection uses the whole range for a non-negative vector whose length does not matter.
func quantizeDirection(values []float32) []byte {
	return quantize(values, max(f32.Max(values), math.SmallestNonzeroFloat32))
}

// vector is a result of quantizeDirection, ready for cosines.
type vector struct {
	values      []int8
	inverseNorm float32
}

func newVector(quantized []byte) vector {
	values := make([]int8, len(quantized))
	for index, value := range quantized {
		values[index] = int8(value)
	}
	return vector{values, float32(1 / math.Sqrt(float64(max(1, i8.DotProduct(values, values)))))}
}

func (v vector) computeCosine(other vector) float32 {
	return float32(i8.DotProduct(v.values, other.values)) * v.inverseNorm * other.inverseNorm
}
