// Package tflite runs quantized MobileNet classifiers from TFLite files. It dequantizes the weights
// to float32 and clamps each result to the range of its quantized tensor.
package tflite

import (
	"errors"
	"fmt"
	"math"

	flatbuffers "github.com/google/flatbuffers/go"
)

// OperatorKind is a value of BuiltinOperator in the TFLite schema.
type OperatorKind byte

// The supported operators.
const (
	Add                  OperatorKind = 0
	AveragePool          OperatorKind = 1
	Convolution          OperatorKind = 3
	DepthwiseConvolution OperatorKind = 4
	FullyConnected       OperatorKind = 9
	Reshape              OperatorKind = 22
	Softmax              OperatorKind = 25
)

// Field indexes and enum values of the TFLite schema.
const (
	modelOperatorCodes, modelSubgraphs, modelBuffers                        = 1, 2, 4
	subgraphTensors, subgraphInputs, subgraphOutputs, subgraphOperators     = 0, 1, 2, 3
	tensorShape, tensorType, tensorBuffer, tensorQuantization               = 0, 1, 2, 4
	quantizationScale, quantizationZeroPoint                                = 2, 3
	operatorCodeIndex, operatorInputs, operatorOutputs, operatorOptions     = 0, 1, 2, 4
	operatorCodeKind, bufferData, convolutionPadding, convolutionStride     = 0, 0, 0, 1
	typeInt32, typeUint8, paddingSame, fileIdentifierStart, fileHeaderBytes = 2, 3, 0, 4, 8
)

// Graph is the content of a TFLite file. Integers that name a tensor are indexes into Tensors.
type Graph struct {
	Tensors       []Tensor
	Operators     []Operator
	Input, Output int
}

// Tensor has Values when it is a constant. Min and Max bound the values that it can hold.
type Tensor struct {
	Shape    []int
	Values   []float32
	Min, Max float32
}

// Operator is one step of a Graph. A convolution has the same Stride in both directions.
type Operator struct {
	Kind   OperatorKind
	Inputs []int
	Output int
	Stride int
}

// ParseGraph reads the first subgraph of a TFLite file with uint8 quantization.
func ParseGraph(file []byte) (graph Graph, err error) {
	if len(file) < fileHeaderBytes || string(file[fileIdentifierStart:fileHeaderBytes]) != "TFL3" {
		return Graph{}, errors.New("the file is not a TFLite model")
	}
	defer func() {
		if cause := recover(); cause != nil {
			graph, err = Graph{}, fmt.Errorf("the TFLite file is truncated or corrupt: %v", cause)
		}
	}()
	model := getRootTable(file)
	subgraph, buffers, codes := model.getTables(modelSubgraphs)[0], model.getTables(modelBuffers), model.getTables(modelOperatorCodes)
	graph = Graph{Input: subgraph.getInts(subgraphInputs)[0], Output: subgraph.getInts(subgraphOutputs)[0]}
	for index, source := range subgraph.getTables(subgraphTensors) {
		tensor, err := parseTensor(source, buffers[source.getInt(tensorBuffer)].getBytes(bufferData))
		if err != nil {
			return Graph{}, fmt.Errorf("tensor %d: %w", index, err)
		}
		graph.Tensors = append(graph.Tensors, tensor)
	}
	for index, source := range subgraph.getTables(subgraphOperators) {
		operator, err := parseOperator(source, OperatorKind(codes[source.getInt(operatorCodeIndex)].getByte(operatorCodeKind)))
		if err != nil {
			return Graph{}, fmt.Errorf("operator %d: %w", index, err)
		}
		graph.Operators = append(graph.Operators, operator)
	}
	return graph, nil
}

func parseTensor(source table, data []byte) (Tensor, error) {
	scale, zeroPoint := float32(1), float32(0)
	if quantization, isQuantized := source.getTable(tensorQuantization); isQuantized {
		scales := readVector(quantization, quantizationScale, flatbuffers.SizeFloat32, quantization.GetFloat32)
		zeroPoints := readVector(quantization, quantizationZeroPoint, flatbuffers.SizeInt64, quantization.GetInt64)
		if len(scales) > 1 {
			return Tensor{}, errors.New("per-channel quantization is not supported")
		}
		if len(scales) == 1 {
			scale, zeroPoint = scales[0], float32(zeroPoints[0])
		}
	}
	tensor := Tensor{Shape: source.getInts(tensorShape), Min: -zeroPoint * scale, Max: (math.MaxUint8 - zeroPoint) * scale}
	switch elementType := source.getByte(tensorType); elementType {
	case typeUint8:
		tensor.Values = make([]float32, len(data))
		for index, value := range data {
			tensor.Values[index] = (float32(value) - zeroPoint) * scale
		}
	case typeInt32:
		for offset := 0; offset < len(data); offset += flatbuffers.SizeInt32 {
			tensor.Values = append(tensor.Values, float32(flatbuffers.GetInt32(data[offset:]))*scale)
		}
	default:
		return Tensor{}, fmt.Errorf("type %d is not supported; expected uint8 or int32", elementType)
	}
	return tensor, nil
}

func parseOperator(source table, kind OperatorKind) (Operator, error) {
	operator := Operator{Kind: kind, Inputs: source.getInts(operatorInputs), Output: source.getInts(operatorOutputs)[0], Stride: 1}
	if options, hasOptions := source.getTable(operatorOptions); hasOptions && (kind == Convolution || kind == DepthwiseConvolution) {
		if options.getByte(convolutionPadding) != paddingSame {
			return Operator{}, errors.New("only SAME padding is supported")
		}
		operator.Stride = options.getInt(convolutionStride)
	}
	return operator, nil
}

// CountElements returns the product of the tensor's dimensions.
func (t Tensor) CountElements() int {
	count := 1
	for _, dimension := range t.Shape {
		count *= dimension
	}
	return count
}
