package ocr

import (
	"context"
	"image"
	"image/color"
	"image/draw"

	"github.com/disintegration/imaging"
)

const (
	maxRetryCount   = 30
	minRetryQuality = 0.5
	// minRetryGain is the confidence by which a variant must beat the first reading.
	minRetryGain = 0.06
	// usualGlyphPitch is the width per glyph of ordinary type, in line heights.
	usualGlyphPitch = 0.72
)

// retryDoubtful reads each doubtful line again in two variants, and keeps the most confident words.
func (r *Recognizer) retryDoubtful(ctx context.Context, readings []reading, language model) error {
	var variants []candidate
	var origins []*reading
	for index := range readings {
		read := &readings[index]
		if len(origins) < 2*maxRetryCount && read.measureConfidence() < minSettledConfidence && read.quality >= minRetryQuality && read.glyphCount >= 3 {
			variants = append(variants, candidate{crop: crop{image: read.renderGlyphsAlone()}}, candidate{crop: crop{image: read.renderAtUsualPitch()}})
			origins = append(origins, read, read)
		}
	}
	retried, err := r.runTesseract(ctx, variants, language)
	for index, variant := range retried {
		origin := origins[index]
		// A variant in which Tesseract found only a fragment of the line does not count.
		isComplete := 10*countAlphanumerics(variant.getText()) >= 7*min(origin.glyphCount, countAlphanumerics(origin.getText()))
		if isComplete && variant.measureConfidence() > origin.measureConfidence()+minRetryGain {
			origin.words = variant.words
		}
	}
	return err
}

// renderGlyphsAlone draws only the components of the chain, without the background behind them.
func (c candidate) renderGlyphsAlone() *image.Gray {
	const margin = 32
	var bounds image.Rectangle
	for _, glyph := range c.glyphs {
		bounds = bounds.Union(glyph.bounds)
	}
	bounds = bounds.Inset(-margin)
	mask := image.NewGray(image.Rectangle{Max: bounds.Size()})
	draw.Draw(mask, mask.Rect, image.White, image.Point{}, draw.Src)
	for _, glyph := range c.glyphs {
		for _, offset := range glyph.pixels {
			mask.SetGray(int(offset)%c.levelStride-bounds.Min.X, int(offset)/c.levelStride-bounds.Min.Y, color.Gray{})
		}
	}
	width, height := c.box.Width/c.levelFactor, c.box.Height/c.levelFactor
	area := Box{
		CenterX: c.box.CenterX/c.levelFactor - float64(bounds.Min.X), CenterY: c.box.CenterY/c.levelFactor - float64(bounds.Min.Y),
		Width: width + height, Height: 1.8 * height, Angle: c.box.Angle,
	}
	return blurImage(pyramid{mask}.extract(area, cropLineHeight/height))
}

// renderAtUsualPitch widens condensed type and narrows spaced type. The blur joins printer dots.
func (c candidate) renderAtUsualPitch() *image.Gray {
	stretch := max(0.65, min(1.5, usualGlyphPitch*c.box.Height*float64(c.glyphCount)/c.box.Width))
	size := c.crop.image.Rect.Size()
	return blurImage(imaging.Resize(c.crop.image, int(float64(size.X)*stretch), size.Y, imaging.Linear))
}

func blurImage(source image.Image) *image.Gray {
	const deviation = 0.9
	return toGray(imaging.Blur(source, deviation))
}
