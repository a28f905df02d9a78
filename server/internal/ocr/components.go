package ocr

import (
	"image"
	"math"
)

const (
	// minInkContrast is the least difference, in gray levels, between ink and its surroundings.
	minInkContrast = 9
	// inkDeviations is the same limit in local standard deviations (Niblack's k).
	inkDeviations = 0.5
)

// polarity says whether ink is darker or lighter than its background.
type polarity int8

const (
	darkInk  polarity = -1
	lightInk polarity = 1
)

// component is an 8-connected set of ink pixels.
type component struct {
	bounds   image.Rectangle
	polarity polarity
	// pixels are offsets into the Pix of the image.
	pixels []int32
	// luminance is the mean over pixels.
	luminance float64
}

// listPoints returns the coordinates of the pixels of c, in an image with stride.
func (c component) listPoints(stride int) []image.Point {
	points := make([]image.Point, len(c.pixels))
	for index, offset := range c.pixels {
		points[index] = image.Pt(int(offset)%stride, int(offset)/stride)
	}
	return points
}

// classifyPixels returns the polarity of each pixel, or 0 for background, by comparing it with the
// square window of the given radius around it.
func classifyPixels(gray *image.Gray, radius int) []polarity {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	polarities := make([]polarity, width*height)
	columnSums, columnSquares := make([]int, width), make([]int, width)
	addRow := func(y, sign int) {
		if y < 0 || y >= height {
			return
		}
		for x, value := range gray.Pix[y*width : (y+1)*width] {
			columnSums[x] += sign * int(value)
			columnSquares[x] += sign * int(value) * int(value)
		}
	}
	for y := range radius {
		addRow(y, 1)
	}
	sums, squares := make([]int, width+1), make([]int, width+1)
	for y := range height {
		addRow(y+radius, 1)
		addRow(y-radius-1, -1)
		for x := range width {
			sums[x+1], squares[x+1] = sums[x]+columnSums[x], squares[x]+columnSquares[x]
		}
		rowCount := min(height, y+radius+1) - max(0, y-radius)
		for x, value := range gray.Pix[y*width : (y+1)*width] {
			left, right := max(0, x-radius), min(width, x+radius+1)
			count, sum := rowCount*(right-left), sums[right]-sums[left]
			// The difference and the variance are scaled by count and count², which avoids divisions.
			difference := float64(int(value)*count - sum)
			if math.Abs(difference) < minInkContrast*float64(count) {
				continue
			}
			if variance := float64((squares[right]-squares[left])*count - sum*sum); difference*difference > inkDeviations*inkDeviations*variance {
				polarities[y*width+x] = polarity(math.Copysign(1, difference))
			}
		}
	}
	return polarities
}

// findComponents returns the components of at least minPixelCount pixels. It clears polarities.
func findComponents(gray *image.Gray, polarities []polarity, minPixelCount int) []component {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	var components []component
	queue := make([]int32, 0, len(polarities)/8)
	for start, ink := range polarities {
		if ink == 0 {
			continue
		}
		first, luminanceSum := len(queue), 0
		bounds := image.Rectangle{Min: image.Pt(width, height)}
		queue, polarities[start] = append(queue, int32(start)), 0
		for next := first; next < len(queue); next++ {
			x, y := int(queue[next])%width, int(queue[next])/width
			luminanceSum += int(gray.Pix[queue[next]])
			bounds.Min, bounds.Max = image.Pt(min(bounds.Min.X, x), min(bounds.Min.Y, y)), image.Pt(max(bounds.Max.X, x+1), max(bounds.Max.Y, y+1))
			for row := max(0, y-1); row <= min(height-1, y+1); row++ {
				for offset := row*width + max(0, x-1); offset <= row*width+min(width-1, x+1); offset++ {
					if polarities[offset] == ink {
						queue, polarities[offset] = append(queue, int32(offset)), 0
					}
				}
			}
		}
		pixels := queue[first:len(queue):len(queue)]
		if len(pixels) < minPixelCount {
			queue = queue[:first]
			continue
		}
		components = append(components, component{bounds, ink, pixels, float64(luminanceSum) / float64(len(pixels))})
	}
	return components
}

// findDarkComponents returns the components of the pixels that are darker than threshold.
func findDarkComponents(gray *image.Gray, threshold uint8, minPixelCount int) []component {
	polarities := make([]polarity, len(gray.Pix))
	for index, value := range gray.Pix {
		if value < threshold {
			polarities[index] = darkInk
		}
	}
	return findComponents(gray, polarities, minPixelCount)
}
