package palette

import (
	"image"
	"math"

	"github.com/tphakala/simd/f32"
)

const (
	// maxBackgroundStep is the largest channel difference between adjacent background pixels, and
	// maxBackgroundDrift the largest between a background pixel and the corner that it connects to.
	maxBackgroundStep, maxBackgroundDrift = 10, 48
	// backgroundWeight is above zero so that a picture without an object still has a palette.
	backgroundWeight = 0.002
	// centerSpread is the standard deviation of the center weighting, as a fraction of the edge.
	centerSpread = 0.35
)

// weighPixels returns how much each pixel of the square sample counts, with a sum of 1. The plain
// backdrop of a product picture hardly counts, and the center counts more than the border.
func weighPixels(sample *image.NRGBA) []float32 {
	isBackground := make([]bool, sampleEdge*sampleEdge)
	const last = sampleEdge - 1
	for _, corner := range []image.Point{{0, 0}, {last, 0}, {0, last}, {last, last}} {
		fillBackground(sample, corner, isBackground)
	}
	weights := make([]float32, len(isBackground))
	for index := range weights {
		x, y := float64(index%sampleEdge)/last-0.5, float64(index/sampleEdge)/last-0.5
		weights[index] = float32(math.Exp(-(x*x + y*y) / (2 * centerSpread * centerSpread)))
		if isBackground[index] {
			weights[index] *= backgroundWeight
		}
	}
	f32.Scale(weights, weights, 1/f32.Sum(weights))
	return weights
}

// fillBackground marks the smooth region that contains corner.
func fillBackground(sample *image.NRGBA, corner image.Point, isBackground []bool) {
	isBackground[corner.Y*sampleEdge+corner.X] = true
	for queue := []image.Point{corner}; len(queue) > 0; queue = queue[1:] {
		for _, step := range []image.Point{{1, 0}, {-1, 0}, {0, 1}, {0, -1}} {
			next := queue[0].Add(step)
			if !next.In(sample.Rect) || isBackground[next.Y*sampleEdge+next.X] {
				continue
			}
			if measureDifference(sample, queue[0], next) <= maxBackgroundStep && measureDifference(sample, corner, next) <= maxBackgroundDrift {
				isBackground[next.Y*sampleEdge+next.X] = true
				queue = append(queue, next)
			}
		}
	}
}

func measureDifference(sample *image.NRGBA, a, b image.Point) uint8 {
	first, second := sample.NRGBAAt(a.X, a.Y), sample.NRGBAAt(b.X, b.Y)
	subtract := func(x, y uint8) uint8 { return max(x, y) - min(x, y) }
	return max(subtract(first.R, second.R), subtract(first.G, second.G), subtract(first.B, second.B))
}
