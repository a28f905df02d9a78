package tflite

import (
	"errors"
	"fmt"

	"github.com/tphakala/simd/f32"
)

func compileOperator(graph Graph, operator Operator) (kernel, error) {
	result := graph.Tensors[operator.Output]
	switch operator.Kind {
	case Convolution, FullyConnected:
		return compileConvolution(newConvolution(graph, operator)), nil
	case DepthwiseConvolution:
		return compileDepthwiseConvolution(newConvolution(graph, operator)), nil
	case Add:
		return func(output []float32, inputs [][]float32) {
			f32.Add(output, inputs[0], inputs[1])
			f32.Clamp(output, output, result.Min, result.Max)
		}, nil
	case AveragePool:
		if result.CountElements() != result.Shape[len(result.Shape)-1] {
			return nil, errors.New("only a global average pool is supported")
		}
		return averagePixels, nil
	case Reshape:
		return func(output []float32, inputs [][]float32) { copy(output, inputs[0]) }, nil
	case Softmax:
		return computeSoftmax, nil
	default:
		return nil, fmt.Errorf("builtin operator %d is not supported", operator.Kind)
	}
}

func averagePixels(output []float32, inputs [][]float32) {
	clear(output)
	weight := float32(len(output)) / float32(len(inputs[0]))
	for offset := 0; offset < len(inputs[0]); offset += len(output) {
		f32.AddScaled(output, weight, inputs[0][offset:offset+len(output)])
	}
}

func computeSoftmax(output []float32, inputs [][]float32) {
	f32.AddScalar(output, inputs[0], -f32.Max(inputs[0]))
	f32.ExpInPlace(output)
	f32.Scale(output, output, 1/f32.Sum(output))
}
