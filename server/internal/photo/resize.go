package photo

import (
	"image"
	"image/draw"
	"math"

	"github.com/disintegration/imaging"
	"github.com/tphakala/simd/f32"
)

const channelCount = 4

// Fit returns a copy of source whose long edge is at most maxEdge. It never scales up.
func Fit(source image.Image, maxEdge int) *image.NRGBA {
	size := source.Bounds().Size()
	switch {
	case max(size.X, size.Y) <= maxEdge:
		return imaging.Clone(source)
	case size.X >= size.Y:
		return Resize(source, maxEdge, max(1, size.Y*maxEdge/size.X))
	default:
		return Resize(source, max(1, size.X*maxEdge/size.Y), maxEdge)
	}
}

// Resize scales source to exactly width by height, with a triangle filter. An opaque picture does
// not go through package imaging, which takes over twice the CPU time and occupies every core.
func Resize(source image.Image, width, height int) *image.NRGBA {
	if width > 0 && height > 0 && !source.Bounds().Empty() {
		switch source := source.(type) {
		case *image.YCbCr:
			converted := image.NewRGBA(source.Rect)
			draw.Draw(converted, source.Rect, source, source.Rect.Min, draw.Src)
			return resizeOpaque((*image.NRGBA)(converted), width, height)
		case *image.NRGBA:
			if source.Opaque() {
				return resizeOpaque(source, width, height)
			}
		}
	}
	return imaging.Resize(source, width, height, imaging.Linear)
}

// kernel holds the weights of the source positions from start on, for one output position.
type kernel struct {
	start   int
	weights []float32
}

// computeKernels returns a kernel per output position, and the length of the longest.
func computeKernels(sourceLength, outputLength int) (kernels []kernel, maxLength int) {
	step := float64(sourceLength) / float64(outputLength)
	radius := max(step, 1)
	for position := range outputLength {
		center := (float64(position)+0.5)*step - 0.5
		current := kernel{start: max(0, int(math.Floor(center-radius))+1)}
		for index := current.start; index < min(sourceLength, int(math.Ceil(center+radius))); index++ {
			current.weights = append(current.weights, float32(1-math.Abs(float64(index)-center)/radius))
		}
		f32.Scale(current.weights, current.weights, 1/f32.Sum(current.weights))
		kernels, maxLength = append(kernels, current), max(maxLength, len(current.weights))
	}
	return kernels, maxLength
}

// resizeOpaque blends whole rows first, which is vectorized, and then scales each blended row.
func resizeOpaque(source *image.NRGBA, width, height int) *image.NRGBA {
	columnKernels, _ := computeKernels(source.Rect.Dx(), width)
	rowKernels, windowLength := computeKernels(source.Rect.Dy(), height)
	rowLength := channelCount * source.Rect.Dx()
	// window is a ring buffer of the source rows before convertedCount, as floats.
	window, convertedCount := make([]float32, windowLength*rowLength), 0
	getRow := func(y int) []float32 { return window[y%windowLength*rowLength:][:rowLength] }

	output, blended := image.NewNRGBA(image.Rect(0, 0, width, height)), make([]float32, rowLength)
	for y, rowKernel := range rowKernels {
		for ; convertedCount < rowKernel.start+len(rowKernel.weights); convertedCount++ {
			convertRow(getRow(convertedCount), source.Pix[convertedCount*source.Stride:])
		}
		clear(blended)
		for offset, weight := range rowKernel.weights {
			f32.AddScaled(blended, weight, getRow(rowKernel.start+offset))
		}
		scaleRow(output.Pix[y*output.Stride:], blended, columnKernels)
	}
	return output
}

func convertRow(output []float32, source []uint8) {
	for index, value := range source[:len(output)] {
		output[index] = float32(value)
	}
}

func scaleRow(output []uint8, source []float32, kernels []kernel) {
	for x, current := range kernels {
		red, green, blue := float32(0.5), float32(0.5), float32(0.5) // The conversion truncates.
		for offset, weight := range current.weights {
			pixel := (*[channelCount]float32)(source[channelCount*(current.start+offset):])
			red, green, blue = red+weight*pixel[0], green+weight*pixel[1], blue+weight*pixel[2]
		}
		*(*[channelCount]uint8)(output[channelCount*x:]) = [channelCount]uint8{uint8(red), uint8(green), uint8(blue), math.MaxUint8}
	}
}
