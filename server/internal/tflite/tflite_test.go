package tflite_test

import (
	"math"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"querent/internal/tflite"
	"querent/internal/tflite/tflitetest"
)

type layer struct {
	kind                                                    tflite.OperatorKind
	edge, filterEdge, stride, inputChannels, outputChannels int
}

func newRandomTensor(random *rand.Rand, shape ...int) tflite.Tensor {
	tensor := tflite.Tensor{Shape: shape, Min: -1, Max: 127.0 / 128}
	for range tensor.CountElements() {
		tensor.Values = append(tensor.Values, float32(random.IntN(256)-128)/128)
	}
	return tensor
}

func newConvolutionGraph(l layer) (graph tflite.Graph, input []float32) {
	random := rand.New(rand.NewPCG(1, 1))
	filter := newRandomTensor(random, l.outputChannels, l.filterEdge, l.filterEdge, l.inputChannels)
	if l.kind == tflite.DepthwiseConvolution {
		filter = newRandomTensor(random, 1, l.filterEdge, l.filterEdge, l.inputChannels)
	}
	image := newRandomTensor(random, 1, l.edge, l.edge, l.inputChannels)
	input, image.Values = image.Values, nil
	outputEdge := (l.edge + l.stride - 1) / l.stride
	output := tflite.Tensor{Shape: []int{1, outputEdge, outputEdge, l.outputChannels}, Min: -2, Max: 127.0 / 64}
	return tflite.Graph{
		Tensors:   []tflite.Tensor{image, filter, newRandomTensor(random, l.outputChannels), output},
		Operators: []tflite.Operator{{Kind: l.kind, Inputs: []int{0, 1, 2}, Output: 3, Stride: l.stride}},
		Output:    3,
	}, input
}

// convolveByDefinition follows the TFLite reference kernels, one value at a time.
func convolveByDefinition(l layer, graph tflite.Graph, input []float32) (values []float32) {
	weights, biases, output := graph.Tensors[1].Values, graph.Tensors[2].Values, graph.Tensors[3]
	outputEdge := output.Shape[1]
	padding := max(0, (outputEdge-1)*l.stride+l.filterEdge-l.edge) / 2
	for index := range output.CountElements() {
		channel, pixel := index%l.outputChannels, index/l.outputChannels
		sum := biases[channel]
		for tap := range l.filterEdge * l.filterEdge {
			x, y := pixel%outputEdge*l.stride+tap%l.filterEdge-padding, pixel/outputEdge*l.stride+tap/l.filterEdge-padding
			if x < 0 || y < 0 || x >= l.edge || y >= l.edge {
				continue
			}
			for inputChannel, value := range input[(y*l.edge+x)*l.inputChannels:][:l.inputChannels] {
				if l.kind == tflite.Convolution {
					sum += value * weights[(channel*l.filterEdge*l.filterEdge+tap)*l.inputChannels+inputChannel]
				} else if inputChannel == channel {
					sum += value * weights[tap*l.inputChannels+channel]
				}
			}
		}
		values = append(values, min(output.Max, max(output.Min, sum)))
	}
	return values
}

func runGraph(t *testing.T, graph tflite.Graph, input []float32) tflite.Output {
	t.Helper()
	model, err := tflite.Compile(graph)
	if err != nil {
		t.Fatal(err)
	}
	return model.Run(input)
}

func TestConvolutionsFromAFileMatchTheirDefinition(t *testing.T) {
	cases := map[string]layer{
		"3x3 with stride 2":                {tflite.Convolution, 8, 3, 2, 3, 5},
		"3x3 on an odd edge":               {tflite.Convolution, 7, 3, 2, 3, 5},
		"pointwise in several blocks":      {tflite.Convolution, 3, 1, 1, 300, 37},
		"depthwise":                        {tflite.DepthwiseConvolution, 6, 3, 1, 11, 11},
		"depthwise with stride 2":          {tflite.DepthwiseConvolution, 6, 3, 2, 16, 16},
		"depthwise on a single-pixel edge": {tflite.DepthwiseConvolution, 1, 3, 1, 4, 4},
	}
	for name, l := range cases {
		t.Run(name, func(t *testing.T) {
			graph, input := newConvolutionGraph(l)
			parsed, err := tflite.ParseGraph(tflitetest.Encode(graph))
			if err != nil {
				t.Fatal(err)
			}
			if diff := cmp.Diff(convolveByDefinition(l, graph, input), runGraph(t, parsed, input).Probabilities, cmpopts.EquateApprox(0, 1e-4)); diff != "" {
				t.Errorf("output (-expected +actual):\n%s", diff)
			}
		})
	}
}

func TestResidualInputSurvivesBufferReuse(t *testing.T) {
	variable := tflite.Tensor{Shape: []int{1, 1, 1, 2}, Min: -100, Max: 100}
	graph := tflite.Graph{
		Tensors: []tflite.Tensor{variable, variable, variable, variable},
		Operators: []tflite.Operator{
			{Kind: tflite.Add, Inputs: []int{0, 0}, Output: 1},
			{Kind: tflite.Add, Inputs: []int{1, 1}, Output: 2},
			{Kind: tflite.Add, Inputs: []int{2, 0}, Output: 3},
		},
		Output: 3,
	}
	if diff := cmp.Diff([]float32{5, 10}, runGraph(t, graph, []float32{1, 2}).Probabilities); diff != "" {
		t.Errorf("output (-expected +actual):\n%s", diff)
	}
}

func TestRunReturnsThePooledEmbeddingAndItsSoftmax(t *testing.T) {
	graph := tflite.Graph{
		Tensors: []tflite.Tensor{{Shape: []int{1, 2, 2, 2}}, {Shape: []int{1, 1, 1, 2}}, {Shape: []int{1, 2}}, {Shape: []int{1, 2}}},
		Operators: []tflite.Operator{
			{Kind: tflite.AveragePool, Inputs: []int{0}, Output: 1},
			{Kind: tflite.Reshape, Inputs: []int{1}, Output: 2},
			{Kind: tflite.Softmax, Inputs: []int{2}, Output: 3},
		},
		Output: 3,
	}
	expected := tflite.Output{Embedding: []float32{1, 0}, Probabilities: []float32{math.E / (1 + math.E), 1 / (1 + math.E)}}
	if diff := cmp.Diff(expected, runGraph(t, graph, []float32{4, 0, 0, 0, 0, 0, 0, 0}), cmpopts.EquateApprox(0, 1e-4)); diff != "" {
		t.Errorf("output (-expected +actual):\n%s", diff)
	}
}

func TestCompileNamesAnUnsupportedOperator(t *testing.T) {
	_, err := tflite.Compile(tflite.Graph{Tensors: []tflite.Tensor{{}}, Operators: []tflite.Operator{{Kind: 17}}})
	if err == nil || !strings.Contains(err.Error(), "builtin operator 17") {
		t.Errorf("error = %v, expected it to name operator 17", err)
	}
}

func TestParseGraphRejectsADamagedFile(t *testing.T) {
	graph, _ := newConvolutionGraph(layer{tflite.Convolution, 4, 3, 1, 3, 2})
	file := tflitetest.Encode(graph)
	for name, content := range map[string][]byte{"truncated": file[: len(file)/2 : len(file)/2], "HTML": []byte("<!DOCTYPE html>")} {
		if _, err := tflite.ParseGraph(content); err == nil {
			t.Errorf("the %s file was accepted", name)
		}
	}
}

func FuzzParseGraph(f *testing.F) {
	graph, _ := newConvolutionGraph(layer{tflite.Convolution, 4, 3, 1, 3, 2})
	f.Add(tflitetest.Encode(graph))
	f.Fuzz(func(t *testing.T, file []byte) {
		if parsed, err := tflite.ParseGraph(file); err != nil && parsed.Tensors != nil {
			t.Error("a failed parse returned tensors")
		}
	})
}
