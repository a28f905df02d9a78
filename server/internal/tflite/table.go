package tflite

import (
	flatbuffers "github.com/google/flatbuffers/go"
)

// table reads the fields of a FlatBuffers table by their index in the schema. A missing field reads
// as zero. Offsets are not verified, so a corrupt file panics with an index out of range.
type table struct {
	flatbuffers.Table
}

func getRootTable(file []byte) table {
	return table{flatbuffers.Table{Bytes: file, Pos: flatbuffers.GetUOffsetT(file)}}
}

func getSlot(field int) flatbuffers.VOffsetT {
	return flatbuffers.VOffsetT((flatbuffers.VtableMetadataFields + field) * flatbuffers.SizeVOffsetT)
}

func (t table) getByte(field int) byte { return t.GetByteSlot(getSlot(field), 0) }

func (t table) getInt(field int) int { return int(t.GetInt32Slot(getSlot(field), 0)) }

func (t table) getTable(field int) (table, bool) {
	offset := flatbuffers.UOffsetT(t.Offset(getSlot(field)))
	if offset == 0 {
		return table{}, false
	}
	return t.followOffset(t.Pos + offset), true
}

func (t table) followOffset(position flatbuffers.UOffsetT) table {
	return table{flatbuffers.Table{Bytes: t.Bytes, Pos: t.Indirect(position)}}
}

func (t table) getBytes(field int) []byte {
	offset := flatbuffers.UOffsetT(t.Offset(getSlot(field)))
	if offset == 0 {
		return nil
	}
	return t.ByteVector(t.Pos + offset)
}

func (t table) getInts(field int) []int {
	return readVector(t, field, flatbuffers.SizeInt32, func(position flatbuffers.UOffsetT) int { return int(t.GetInt32(position)) })
}

func (t table) getTables(field int) []table {
	return readVector(t, field, flatbuffers.SizeUOffsetT, t.followOffset)
}

func readVector[T any](t table, field, elementBytes int, readElement func(flatbuffers.UOffsetT) T) []T {
	offset := flatbuffers.UOffsetT(t.Offset(getSlot(field)))
	if offset == 0 {
		return nil
	}
	var elements []T
	for index := range t.VectorLen(offset) {
		elements = append(elements, readElement(t.Vector(offset)+flatbuffers.UOffsetT(index*elementBytes)))
	}
	return elements
}
