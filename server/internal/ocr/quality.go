package ocr

import (
	"image"
	"math"
)

const (
	qualityLineHeight = 14
	qualityMarginRows = 3
	minLineContrast   = 20
	// flattenedQualityFactor is a penalty, because flattening also makes texture look cleaner.
	flattenedQualityFactor = 0.9
	// minStrokeDensity is the least number of strokes that a row of text crosses per line height.
	minStrokeDensity = 0.9
)

// measureQuality returns, from 0 to 1, how much c looks like text: strokes in two distinct tones
// inside, and no ink just above and below. isUnevenlyLit is true when c looks better with flat lighting.
func (c candidate) measureQuality() (quality float64, isUnevenlyLit bool) {
	box, zoom := c.box, qualityLineHeight/c.box.Height
	box.Height += (2*qualityMarginRows + 0.5) / zoom
	sample := c.extractDarkOnLight(box, zoom)
	if quality = scoreSample(sample); quality >= flattenedQualityFactor || box.Width < 2*box.Height || !isDarkerThanMargins(sample) {
		return quality, false
	}
	flattenLighting(sample, qualityLineHeight)
	flattenedQuality := flattenedQualityFactor * scoreSample(sample)
	return max(quality, flattenedQuality), flattenedQuality > quality
}

// isDarkerThanMargins is false for the spaces between letters, which look like letters of the
// opposite polarity once the lighting is flat.
func isDarkerThanMargins(sample *image.Gray) bool {
	measureMean := func(pixels []uint8) (mean float64) {
		for _, value := range pixels {
			mean += float64(value) / float64(len(pixels))
		}
		return mean
	}
	start, end := qualityMarginRows*sample.Stride, len(sample.Pix)-qualityMarginRows*sample.Stride
	return 2*measureMean(sample.Pix[start:end]) < measureMean(sample.Pix[:start])+measureMean(sample.Pix[end:])
}

// scoreSample returns the quality of dark text with margins of qualityMarginRows.
func scoreSample(sample *image.Gray) float64 {
	inner := splitTones(sample.Pix[qualityMarginRows*sample.Stride : len(sample.Pix)-qualityMarginRows*sample.Stride])
	contrast := inner.light - inner.dark
	if contrast < minLineContrast || inner.darkShare > 0.75 {
		return 0
	}
	clutter := measureClutter(sample, 0, inner) + measureClutter(sample, sample.Rect.Dy()-qualityMarginRows, inner)
	return min(1, inner.separability/0.75) * min(1, 0.5+contrast/140) * max(0, 1-2*clutter) *
		min(1, measureStrokeDensity(sample, inner)/minStrokeDensity)
}

// measureClutter returns the ink share of the cleanest margin row, since the next line may be close.
func measureClutter(sample *image.Gray, firstRow int, inner tones) float64 {
	least := math.Inf(1)
	for y := firstRow; y < firstRow+qualityMarginRows; y++ {
		sum := 0.0
		for _, value := range sample.Pix[y*sample.Stride : (y+1)*sample.Stride] {
			sum += max(0, inner.light-float64(value))
		}
		least = min(least, sum/float64(sample.Stride)/(inner.light-inner.dark))
	}
	return least
}

// measureStrokeDensity returns the runs of ink per line height in the middle rows of sample.
func measureStrokeDensity(sample *image.Gray, inner tones) float64 {
	const rowCount = 6
	threshold, runCount := uint8((inner.dark+inner.light)/2), 0
	for y := (sample.Rect.Dy() - rowCount) / 2; y < (sample.Rect.Dy()+rowCount)/2; y++ {
		wasInk := false
		for _, value := range sample.Pix[y*sample.Stride : (y+1)*sample.Stride] {
			if value < threshold && !wasInk {
				runCount++
			}
			wasInk = value < threshold
		}
	}
	return float64(runCount) / rowCount * qualityLineHeight / float64(sample.Stride)
}
