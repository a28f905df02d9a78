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
	minVariantConfidence  = 0.3
	// minRetryGain is the confidence by which the words of a variant must beat the first reading.
	minRetryGain = 0.03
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

// mergeWords compares two readings of a line between the spaces that they have in common, and
// returns the more confident words of each such span.
func mergeWords(first, second []word) (merged []word) {
	for len(first) > 0 && len(second) > 0 {
		firstCount, secondCount := measureCommonSpan(first, second)
		kept, other := reading{words: first[:firstCount]}, reading{words: second[:secondCount]}
		// A variant in which Tesseract found only a fragment does not count.
		isComplete := 10*countAlphanumerics(other.getText()) >= 7*countAlphanumerics(kept.getText())
		if isComplete && other.measureConfidence() > max(kept.measureConfidence()+minRetryGain, minVariantConfidence) {
			kept = other
		}
		merged, first, second = append(merged, kept.words...), first[firstCount:], second[secondCount:]
	}
	if rest := (reading{words: second}); len(merged) == 0 || rest.measureConfidence() > minLineConfidence {
		merged = append(merged, second...)
	}
	return append(merged, first...)
}

// measureCommonSpan returns how many words of each reading precede the first space of both.
func measureCommonSpan(first, second []word) (firstCount, secondCount int) {
	end := min(first[0].right, second[0].right)
	for {
		switch {
		case firstCount < len(first) && first[firstCount].left <= end:
			end, firstCount = max(end, first[firstCount].right), firstCount+1
		case secondCount < len(second) && second[secondCount].left <= end:
			end, secondCount = max(end, second[secondCount].right), secondCount+1
		default:
			return firstCount, secondCount
		}
	}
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
