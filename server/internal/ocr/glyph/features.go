package glyph

import (
	"image"
	"math"
)

const (
	gridSize       = 24
	gridMargin     = 2
	cellCount      = 6
	directionCount = 8
	histogramSize  = cellCount * cellCount * directionCount
	// histogramLength is the Euclidean length to which the histograms are scaled.
	histogramLength = 4
)

// Features are the histograms of edge directions in the cells of a shape, followed by the logarithm
// of its aspect ratio and the constant 1.
type Features [histogramSize + 2]float32

type grid [gridSize][gridSize]float64

// GetBounds returns the smallest rectangle that contains points.
func GetBounds(points []image.Point) (bounds image.Rectangle) {
	for _, point := range points {
		bounds = bounds.Union(image.Rectangle{Min: point, Max: point.Add(image.Pt(1, 1))})
	}
	return bounds
}

// ExtractFeatures describes the shape that consists of points, which must not be empty.
func ExtractFeatures(points []image.Point) (shape Features) {
	bounds := GetBounds(points)
	aspect := float64(bounds.Dx()) / float64(bounds.Dy())
	ink := drawNormalized(points, bounds, aspect)
	total := 0.0
	for y := 1; y < gridSize-1; y++ {
		for x := 1; x < gridSize-1; x++ {
			gradientX := ink[y-1][x+1] + 2*ink[y][x+1] + ink[y+1][x+1] - ink[y-1][x-1] - 2*ink[y][x-1] - ink[y+1][x-1]
			gradientY := ink[y+1][x-1] + 2*ink[y+1][x] + ink[y+1][x+1] - ink[y-1][x-1] - 2*ink[y-1][x] - ink[y-1][x+1]
			if magnitude := math.Sqrt(gradientX*gradientX + gradientY*gradientY); magnitude > 1e-6 {
				shape.addEdge(x, y, math.Atan2(gradientY, gradientX), magnitude)
				total += magnitude
			}
		}
	}
	for index, value := range shape[:histogramSize] {
		shape[index] = float32(histogramLength * math.Sqrt(float64(value)/total))
	}
	shape[histogramSize], shape[histogramSize+1] = float32(math.Log(aspect)), 1
	return shape
}

// drawNormalized scales the shape to fill a grid. A narrow shape stays somewhat narrow.
func drawNormalized(points []image.Point, bounds image.Rectangle, aspect float64) (ink grid) {
	const size = gridSize - 2*gridMargin
	width, height := size*min(1, math.Sqrt(aspect)), size*min(1, 1/math.Sqrt(aspect))
	scaleX, scaleY := width/float64(bounds.Dx()), height/float64(bounds.Dy())
	for _, point := range points {
		left := (gridSize-width)/2 + float64(point.X-bounds.Min.X)*scaleX
		top := (gridSize-height)/2 + float64(point.Y-bounds.Min.Y)*scaleY
		for y := math.Floor(top); y < top+scaleY; y++ {
			for x := math.Floor(left); x < left+scaleX; x++ {
				ink[int(y)][int(x)] += (min(x+1, left+scaleX) - max(x, left)) * (min(y+1, top+scaleY) - max(y, top))
			}
		}
	}
	return ink
}

// addEdge distributes magnitude over the nearest cells and directions.
func (f *Features) addEdge(x, y int, angle, magnitude float64) {
	const scale = float64(cellCount-1) / (gridSize - 1)
	columns, directions := splitBetweenBins(float64(x)*scale), splitBetweenBins((angle/(2*math.Pi)+1)*directionCount)
	for _, row := range splitBetweenBins(float64(y) * scale) {
		for _, column := range columns {
			for _, direction := range directions {
				index := (row.index*cellCount+column.index)*directionCount + direction.index%directionCount
				f[index] += float32(magnitude * row.weight * column.weight * direction.weight)
			}
		}
	}
}

type bin struct {
	index  int
	weight float64
}

func splitBetweenBins(position float64) [2]bin {
	whole, fraction := math.Modf(position)
	return [2]bin{{int(whole), 1 - fraction}, {int(whole) + 1, fraction}}
}
