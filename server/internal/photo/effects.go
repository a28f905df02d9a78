package photo

import (
	"image"
	"image/color"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// clippedShare is the share of the darkest and of the brightest pixels that a level stretch clips.
	clippedShare = 0.005
	// maxLevelGain keeps a nearly uniform photo from turning into noise.
	maxLevelGain = 2.5
	// sketchBlurFraction is the width of a pencil line, relative to the long edge.
	sketchBlurFraction = 0.004
	// sketchBlurEdge is the long edge at which the blur is computed. It has no finer detail.
	sketchBlurEdge = 512
	sketchGamma    = 3.5
)

// Enhance stretches the levels of source, lifts dark midtones, and adds saturation and sharpness.
func Enhance(source *image.NRGBA) *image.NRGBA {
	stretched := stretchLevels(source)
	median := max(1, float64(findPercentile(imaging.Histogram(stretched), 0.5))) / 255
	const targetMedian, maxGamma, saturationPercent, sharpenSigma = 0.42, 1.5, 12, 0.8
	gamma := min(maxGamma, max(1, math.Log(median)/math.Log(targetMedian)))
	return imaging.Sharpen(imaging.AdjustSaturation(imaging.AdjustGamma(stretched, gamma), saturationPercent), sharpenSigma)
}

// ConvertToBlackAndWhite returns source in greyscale with stretched levels and more midtone contrast.
func ConvertToBlackAndWhite(source *image.NRGBA) *image.NRGBA {
	const midpoint, contrast = 0.5, 3
	return imaging.AdjustSigmoid(stretchLevels(imaging.Grayscale(source)), midpoint, contrast)
}

// Sketch returns source as a pencil drawing: a pixel is dark where it is darker than its surroundings.
func Sketch(source *image.NRGBA) *image.NRGBA {
	grey := imaging.Grayscale(source)
	reduced := Fit(grey, sketchBlurEdge)
	blurred := imaging.Blur(reduced, max(1, sketchBlurFraction*float64(max(reduced.Rect.Dx(), reduced.Rect.Dy()))))
	surroundings := Resize(blurred, grey.Rect.Dx(), grey.Rect.Dy())
	// The offset keeps noise in the shadows from becoming lines.
	const shadowOffset = 24
	for index := 0; index < len(grey.Pix); index += 4 {
		ratio := min(1, (float64(grey.Pix[index])+shadowOffset)/(float64(surroundings.Pix[index])+shadowOffset))
		value := uint8(255 * ratio)
		grey.Pix[index], grey.Pix[index+1], grey.Pix[index+2] = value, value, value
	}
	return imaging.AdjustGamma(grey, 1/sketchGamma)
}

func stretchLevels(source *image.NRGBA) *image.NRGBA {
	histogram := imaging.Histogram(source)
	low, high := float64(findPercentile(histogram, clippedShare)), float64(findPercentile(histogram, 1-clippedShare))
	gain := min(maxLevelGain, 255/max(1, high-low))
	// The level that stays in place: both ends then reach their limits at the same gain.
	pivot := 255 * low / max(1, 255-(high-low))
	var levels [256]uint8
	for level := range levels {
		levels[level] = uint8(min(255, max(0, math.Round(pivot+(float64(level)-pivot)*gain))))
	}
	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA {
		return color.NRGBA{R: levels[pixel.R], G: levels[pixel.G], B: levels[pixel.B], A: pixel.A}
	})
}

func findPercentile(histogram [256]float64, fraction float64) int {
	for level, share := range histogram {
		if fraction -= share; fraction <= 0 {
			return level
		}
	}
	return len(histogram) - 1
}
