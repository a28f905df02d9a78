// Package palette measures the colors of the object in a picture, without its background.
package palette

import (
	"image"
	"math"

	"querent/internal/photo"
)

const (
	sampleEdge = 64

	hueBins, saturationBins, valueBins, greyBins = 15, 2, 2, 4
	// HistogramLength is the length of Palette.Histogram.
	HistogramLength = hueBins*saturationBins*valueBins + greyBins

	// minChroma is the difference between a pixel's channels below which it has no hue.
	minChroma = 0.07
)

// Palette describes the object's colors.
type Palette struct {
	// Histogram has unit length, so the dot product of two is their Bhattacharyya coefficient.
	Histogram []float32
	// Shares holds the fraction of the object that has each Color.
	Shares [colorCount]float32
}

// hsv has a hue in degrees, and the other components from 0 to 1.
type hsv struct {
	hue, saturation, value float64
}

// Measure returns the Palette of picture.
func Measure(picture image.Image) Palette {
	sample := photo.Resize(picture, sampleEdge, sampleEdge)
	palette := Palette{Histogram: make([]float32, HistogramLength)}
	for index, weight := range weighPixels(sample) {
		pixel := convertToHSV(sample.Pix[4*index:])
		palette.Shares[nameColor(pixel)] += weight
		addToHistogram(palette.Histogram, pixel, weight)
	}
	for bin, share := range palette.Histogram {
		palette.Histogram[bin] = float32(math.Sqrt(float64(share)))
	}
	return palette
}

// addToHistogram splits weight between the two nearest hue bins.
func addToHistogram(histogram []float32, pixel hsv, weight float32) {
	getBin := func(fraction float64, binCount int) int { return min(int(fraction*float64(binCount)), binCount-1) }
	if pixel.saturation*pixel.value < minChroma {
		histogram[HistogramLength-greyBins+getBin(pixel.value, greyBins)] += weight
		return
	}
	hues := histogram[(getBin(pixel.saturation, saturationBins)*valueBins+getBin(pixel.value, valueBins))*hueBins:]
	bin, fraction := math.Modf(pixel.hue / 360 * hueBins)
	hues[int(bin)%hueBins] += weight * float32(1-fraction)
	hues[(int(bin)+1)%hueBins] += weight * float32(fraction)
}

func convertToHSV(pixel []uint8) hsv {
	red, green, blue := float64(pixel[0])/255, float64(pixel[1])/255, float64(pixel[2])/255
	value := max(red, green, blue)
	chroma := value - min(red, green, blue)
	var sector float64
	switch {
	case chroma == 0:
		return hsv{value: value}
	case value == red:
		sector = math.Mod((green-blue)/chroma+6, 6)
	case value == green:
		sector = (blue-red)/chroma + 2
	default:
		sector = (red-green)/chroma + 4
	}
	return hsv{hue: 60 * sector, saturation: chroma / value, value: value}
}
