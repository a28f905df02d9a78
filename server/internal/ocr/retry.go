package ocr

import (
	"context"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	maxRetryCount         = 30
	minRetryQuality       = 0.5
	minSureWordConfidence = 0.75
	// usualGlyphPitch is the width per glyph of ordinary type, in line heights.
	usualGlyphPitch = 0.72
)

// retryDoubtful reads the doubtful lines again in other renderings, and keeps the most confident
// words. It returns readings followed by those of alternatives.
func (r *Recognizer) retryDoubtful(ctx context.Context, readings []reading, alternatives []candidate, language model) ([]reading, error) {
	var variants []reading
	var origins []*reading
	retryCount := 0
	for index := range readings {
		read := &readings[index]
		if retryCount == maxRetryCount || !read.hasDoubtfulWord() || read.quality < minRetryQuality || read.glyphCount < 2 {
			continue
		}
		retryCount++
		for _, variant := range read.renderVariants() {
			variants, origins = append(variants, reading{crop: variant}), append(origins, read)
		}
	}
	retried := append(variants, prepareReadings(alternatives)...)
	if err := r.runTesseract(ctx, retried, language); err != nil {
		return nil, err
	}
	for index, origin := range origins {
		origin.words = mergeWords(origin.words, retried[index].words)
	}
	return append(readings, retried[len(origins):]...), nil
}

func (r reading) hasDoubtfulWord() bool {
	return len(r.words) == 0 || slices.ContainsFunc(r.words, func(next word) bool { return next.confidence < minSureWordConfidence })
}

// renderVariants returns crops that each fail in other ways than the first. Widening and blurring
// help with condensed and dot-matrix print.
func (r reading) renderVariants() []crop {
	const usualPitchBlur, inkSpreadStretch, inkSpreadBlur, inkSpreadGamma = 0.9, 1.2, 1.3, 0.5
	glyphCount := max(r.glyphCount, countAlphanumerics(r.getText()))
	usualPitchStretch := max(0.65, min(1.5, usualGlyphPitch*r.box.Height*float64(glyphCount)/r.box.Width))
	return []crop{
		r.renderCrop(!r.isUnevenlyLit).transform(usualPitchStretch, usualPitchBlur, 1),
		r.crop.transform(inkSpreadStretch, inkSpreadBlur, inkSpreadGamma),
	}
}

// transform widens c by stretch, blurs it by deviation pixels, and darkens it by a gamma below 1.
func (c crop) transform(stretch, deviation, gamma float64) crop {
	size := c.image.Rect.Size()
	stretched := imaging.Resize(c.image, int(float64(size.X)*stretch), size.Y, imaging.Linear)
	return crop{toGray(imaging.AdjustGamma(imaging.Blur(stretched, deviation), gamma), luminance), c.zoom * stretch}
}
