// Package tflitetest writes TFLite files for tests.
package tflitetest

import (
	"encoding/binary"
	"math"
	"slices"

	flatbuffers "github.com/google/flatbuffers/go"

	"querent/internal/tflite"
)

// field writes one field of the table that builder has open.
type field func(builder *flatbuffers.Builder)

type encoder struct{ *flatbuffers.Builder }

// Encode returns graph as a TFLite file. Constants are quantized to uint8 between their Min and Max,
// except one-dimensional ones, which are biases and become int32.
func Encode(graph tflite.Graph) []byte {
	e := encoder{flatbuffers.NewBuilder(0)}
	var tensors, buffers, operators, codes []flatbuffers.UOffsetT
	for index, tensor := range graph.Tensors {
		encodedTensor, buffer := e.writeTensor(tensor, index)
		tensors, buffers = append(tensors, encodedTensor), append(buffers, buffer)
	}
	for index, operator := range graph.Operators {
		codes = append(codes, e.writeTable(setByte(0, byte(operator.Kind))))
		options := e.writeTable(setInt(1, operator.Stride), setInt(2, operator.Stride))
		operators = append(operators, e.writeTable(setInt(0, index), setOffset(1, e.writeInts(operator.Inputs...)), setOffset(2, e.writeInts(operator.Output)), setOffset(4, options)))
	}
	subgraph := e.writeTable(
		setOffset(0, e.CreateVectorOfTables(tensors)), setOffset(1, e.writeInts(graph.Input)),
		setOffset(2, e.writeInts(graph.Output)), setOffset(3, e.CreateVectorOfTables(operators)))
	model := e.writeTable(
		setOffset(1, e.CreateVectorOfTables(codes)), setOffset(2, e.CreateVectorOfTables([]flatbuffers.UOffsetT{subgraph})),
		setOffset(4, e.CreateVectorOfTables(buffers)))
	e.FinishWithFileIdentifier(model, []byte("TFL3"))
	return e.FinishedBytes()
}

func (e encoder) writeTensor(tensor tflite.Tensor, bufferIndex int) (encoded, buffer flatbuffers.UOffsetT) {
	const typeInt32, typeUint8 = 2, 3
	scale := float64(tensor.Max-tensor.Min) / math.MaxUint8
	elementType, zeroPoint := byte(typeUint8), math.Round(-float64(tensor.Min)/scale)
	if len(tensor.Shape) == 1 {
		elementType, zeroPoint = typeInt32, 0
	}
	var data []byte
	for _, value := range tensor.Values {
		quantized := math.Round(float64(value)/scale + zeroPoint)
		if elementType == typeInt32 {
			data = binary.LittleEndian.AppendUint32(data, uint32(int32(quantized)))
		} else {
			data = append(data, byte(quantized))
		}
	}
	e.StartVector(flatbuffers.SizeFloat32, 1, flatbuffers.SizeFloat32)
	e.PrependFloat32(float32(scale))
	scales := e.EndVector(1)
	e.StartVector(flatbuffers.SizeInt64, 1, flatbuffers.SizeInt64)
	e.PrependInt64(int64(zeroPoint))
	quantization := e.writeTable(setOffset(2, scales), setOffset(3, e.EndVector(1)))
	encoded = e.writeTable(setOffset(0, e.writeInts(tensor.Shape...)), setByte(1, elementType), setInt(2, bufferIndex), setOffset(4, quantization))
	return encoded, e.writeTable(setOffset(0, e.CreateByteVector(data)))
}

func (e encoder) writeTable(fields ...field) flatbuffers.UOffsetT {
	const maxFieldCount = 5
	e.StartObject(maxFieldCount)
	for _, writeField := range fields {
		writeField(e.Builder)
	}
	return e.EndObject()
}

func (e encoder) writeInts(values ...int) flatbuffers.UOffsetT {
	e.StartVector(flatbuffers.SizeInt32, len(values), flatbuffers.SizeInt32)
	for _, value := range slices.Backward(values) {
		e.PrependInt32(int32(value))
	}
	return e.EndVector(len(values))
}

func setByte(index int, value byte) field {
	return func(builder *flatbuffers.Builder) { builder.PrependByteSlot(index, value, 0) }
}

func setInt(index, value int) field {
	return func(builder *flatbuffers.Builder) { builder.PrependInt32Slot(index, int32(value), 0) }
}

func setOffset(index int, offset flatbuffers.UOffsetT) field {
	return func(builder *flatbuffers.Builder) { builder.PrependUOffsetTSlot(index, offset, 0) }
}
