package main

import (
	"image"
	"math"
	"math/rand/v2"
	"slices"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

// distortion maps the points of an outline. Its waves move bars and bowls as another design would.
type distortion struct {
	stretch, slant, angle      float64
	amplitudeX, amplitudeY     float64
	phaseX, phaseY, wavelength float64
}

func drawUniform(random *rand.Rand, low, high float64) float64 {
	return low + (high-low)*random.Float64()
}

func newDistortion(size float64, random *rand.Rand) distortion {
	return distortion{
		stretch: math.Exp(0.11 * random.NormFloat64()), slant: 0.05 * random.NormFloat64(), angle: 0.045 * random.NormFloat64(),
		amplitudeX: drawUniform(random, 0, 0.025*size), amplitudeY: drawUniform(random, 0, 0.035*size),
		phaseX: drawUniform(random, 0, 2*math.Pi), phaseY: drawUniform(random, 0, 2*math.Pi), wavelength: drawUniform(random, 0.7, 1.3) * size,
	}
}

func (d distortion) apply(point fixed.Point26_6) (x, y float64) {
	x, y = float64(point.X)/64, float64(point.Y)/64
	wave := 2 * math.Pi * y / d.wavelength
	x, y = d.stretch*x+0.4*d.amplitudeX*math.Sin(wave+d.phaseX)+d.amplitudeX*math.Sin(2*math.Pi*x/d.wavelength+d.phaseY), y+d.amplitudeY*math.Sin(wave+d.phaseY)
	x -= d.slant * y
	return x - d.angle*y, y + d.angle*x
}

// renderOutline returns the pixels of outline, which has size pixels per em, after the distortion,
// blur, noise and thresholding that a photo goes through. The baseline is at y = 0.
func renderOutline(outline sfnt.Segments, size float64, random *rand.Rand) (points []image.Point) {
	const margin = 8
	bounds := outline.Bounds()
	area := image.Rect(bounds.Min.X.Floor(), bounds.Min.Y.Floor(), bounds.Max.X.Ceil(), bounds.Max.Y.Ceil()).Inset(-margin)
	coverage := rasterizeOutline(outline, newDistortion(size, random), area)
	// A pass adds 0.5 to the variance of the blur.
	for range int(2*math.Pow(drawUniform(random, 0.01, 0.042)*size, 2) + 0.5) {
		blurAlongAxis(coverage, 1)
		blurAlongAxis(coverage, area.Dx())
	}
	threshold, noise := drawUniform(random, 0.2, 0.55)*slices.Max(coverage), drawUniform(random, 0, 0.08)
	for index, value := range coverage {
		if value > threshold/2 && value+noise*random.NormFloat64() > threshold {
			points = append(points, area.Min.Add(image.Pt(index%area.Dx(), index/area.Dx())))
		}
	}
	return points
}

// rasterizeOutline returns the ink of each pixel of area, from 0 to 1, row by row.
func rasterizeOutline(outline sfnt.Segments, warp distortion, area image.Rectangle) []float64 {
	rasterizer := vector.NewRasterizer(area.Dx(), area.Dy())
	for _, segment := range outline {
		var xs, ys [3]float32
		for index, point := range segment.Args {
			x, y := warp.apply(point)
			xs[index], ys[index] = float32(x)-float32(area.Min.X), float32(y)-float32(area.Min.Y)
		}
		switch segment.Op {
		case sfnt.SegmentOpMoveTo:
			rasterizer.MoveTo(xs[0], ys[0])
		case sfnt.SegmentOpLineTo:
			rasterizer.LineTo(xs[0], ys[0])
		case sfnt.SegmentOpQuadTo:
			rasterizer.QuadTo(xs[0], ys[0], xs[1], ys[1])
		case sfnt.SegmentOpCubeTo:
			rasterizer.CubeTo(xs[0], ys[0], xs[1], ys[1], xs[2], ys[2])
		}
	}
	mask := image.NewAlpha(rasterizer.Bounds())
	rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	coverage := make([]float64, len(mask.Pix))
	for index, alpha := range mask.Pix {
		coverage[index] = float64(alpha) / 255
	}
	return coverage
}

// blurAlongAxis applies the kernel (1 2 1)/4 to the values that are stride apart.
func blurAlongAxis(values []float64, stride int) {
	for index := range len(values) - stride {
		values[index] = (values[index] + values[index+stride]) / 2
	}
	for index := len(values) - 1; index >= stride; index-- {
		values[index] = (values[index] + values[index-stride]) / 2
	}
}

// renderTexture returns irregular blots, like those that foliage or wood grain leaves after thresholding.
func renderTexture(random *rand.Rand) (points []image.Point) {
	width, height := 14+random.IntN(30), 14+random.IntN(30)
	field := make([]float64, width*height)
	for index := range field {
		field[index] = random.NormFloat64()
	}
	for range 2 + random.IntN(14) {
		blurAlongAxis(field, 1)
		blurAlongAxis(field, width)
	}
	threshold := slices.Sorted(slices.Values(field))[int(drawUniform(random, 0.3, 0.8)*float64(len(field)))]
	for index, value := range field {
		x, y := index%width, index/width
		if isInEllipse := math.Hypot(2*float64(x)/float64(width)-1, 2*float64(y)/float64(height)-1) < 1; isInEllipse && value > threshold {
			points = append(points, image.Pt(x, y))
		}
	}
	return points
}
