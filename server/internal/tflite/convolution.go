package tflite

import (
	"slices"

	"github.com/tphakala/simd/f32"
)

const (
	// vectorLanes is the number of float32 values in an AVX register.
	vectorLanes = 8
	// filterBlockValues is the number of weights that stay in the L1 cache while all pixels use them.
	filterBlockValues = 4096
	// minFilterBlockRows amortizes the per-pixel calls when filters are long.
	minFilterBlockRows = 16
)

// convolution describes a square filter over a square image, with SAME padding. A fully connected
// layer is a convolution over one pixel.
type convolution struct {
	inputEdge, outputEdge, filterEdge int
	inputChannels, outputChannels     int
	stride, padding                   int
	weights, biases                   []float32
	minOutput, maxOutput              float32
}

func newConvolution(graph Graph, operator Operator) convolution {
	input, filter, output := graph.Tensors[operator.Inputs[0]], graph.Tensors[operator.Inputs[1]], graph.Tensors[operator.Output]
	layer := convolution{
		inputEdge: 1, outputEdge: 1, filterEdge: 1,
		inputChannels: filter.Shape[len(filter.Shape)-1], outputChannels: output.Shape[len(output.Shape)-1],
		stride: operator.Stride, weights: filter.Values, biases: graph.Tensors[operator.Inputs[2]].Values,
		minOutput: output.Min, maxOutput: output.Max,
	}
	if operator.Kind != FullyConnected {
		layer.inputEdge, layer.outputEdge, layer.filterEdge = input.Shape[1], output.Shape[1], filter.Shape[1]
	}
	layer.padding = max(0, (layer.outputEdge-1)*layer.stride+layer.filterEdge-layer.inputEdge) / 2
	return layer
}

// findWindow returns, along one axis, the input coordinate of filter tap 0 and the range of taps
// that lie inside the input.
func (c *convolution) findWindow(outputCoordinate int) (origin, firstTap, endTap int) {
	origin = outputCoordinate*c.stride - c.padding
	return origin, max(0, -origin), min(c.filterEdge, c.inputEdge-origin)
}

// finishRow adds the biases, repeated for each pixel, to one row of output and clamps it.
func (c *convolution) finishRow(row, repeatedBiases []float32) {
	f32.Add(row, row, repeatedBiases)
	f32.Clamp(row, row, c.minOutput, c.maxOutput)
}

// compileConvolution computes each output value as the dot product of a filter and a patch of the
// input. The patch of a 1x1 filter is the input pixel itself.
func compileConvolution(c convolution) kernel {
	patchLength := c.filterEdge * c.filterEdge * c.inputChannels
	filters := slices.Collect(slices.Chunk(c.weights, patchLength))
	isPointwise := c.filterEdge == 1 && c.stride == 1
	if !isPointwise {
		patchLength = (patchLength + vectorLanes - 1) / vectorLanes * vectorLanes
		for index, filter := range filters {
			filters[index] = slices.Concat(filter, make([]float32, patchLength-len(filter)))
		}
	}
	repeatedBiases := slices.Repeat(c.biases, c.outputEdge)

	return func(output []float32, inputs [][]float32) {
		if isPointwise {
			multiplyPatches(output, inputs[0], filters)
		} else {
			patches := make([]float32, c.outputEdge*patchLength)
			for y := range c.outputEdge {
				c.gatherPatches(patches, inputs[0], y)
				multiplyPatches(output[y*len(repeatedBiases):], patches, filters)
			}
		}
		for row := range slices.Chunk(output, len(repeatedBiases)) {
			c.finishRow(row, repeatedBiases)
		}
	}
}

// gatherPatches copies the input under the filter for each pixel of output row y.
func (c *convolution) gatherPatches(patches, input []float32, y int) {
	clear(patches)
	patchLength := len(patches) / c.outputEdge
	top, firstRow, endRow := c.findWindow(y)
	for x := range c.outputEdge {
		left, firstColumn, endColumn := c.findWindow(x)
		for row := firstRow; row < endRow; row++ {
			pixel := (top+row)*c.inputEdge + left
			copy(patches[x*patchLength+(row*c.filterEdge+firstColumn)*c.inputChannels:],
				input[(pixel+firstColumn)*c.inputChannels:(pixel+endColumn)*c.inputChannels])
		}
	}
}

func multiplyPatches(output, patches []float32, filters [][]float32) {
	patchLength := len(filters[0])
	patchCount := len(patches) / patchLength
	blockRows := max(minFilterBlockRows, filterBlockValues/patchLength/vectorLanes*vectorLanes)
	for start := 0; start < len(filters); start += blockRows {
		block := filters[start:min(start+blockRows, len(filters))]
		for pixel := range patchCount {
			f32.DotProductBatch(output[pixel*len(filters)+start:], block, patches[pixel*patchLength:(pixel+1)*patchLength])
		}
	}
}

// compileDepthwiseConvolution filters each channel separately, vectorized across the channels.
func compileDepthwiseConvolution(c convolution) kernel {
	channels := c.outputChannels
	return func(output []float32, inputs [][]float32) {
		for y := range c.outputEdge {
			top, firstRow, endRow := c.findWindow(y)
			for x := range c.outputEdge {
				left, firstColumn, endColumn := c.findWindow(x)
				sums, addend := output[(y*c.outputEdge+x)*channels:][:channels], c.biases
				for row := firstRow; row < endRow; row++ {
					for column := firstColumn; column < endColumn; column++ {
						pixel := (top+row)*c.inputEdge + left + column
						f32.FMA(sums, inputs[0][pixel*channels:], c.weights[(row*c.filterEdge+column)*channels:], addend)
						addend = sums
					}
				}
				f32.Clamp(sums, sums, c.minOutput, c.maxOutput)
			}
		}
	}
}
