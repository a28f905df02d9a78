package audio

import (
	"encoding/binary"
	"iter"
	"slices"
)

const boxHeaderBytes = 8

// box is an ISO base media box. Its offsets are relative to the data that contains it.
type box struct {
	kind                     string
	start, contentStart, end int
}

// moveMovieBoxToFront returns an MP4 file with its index (moov) before its samples (mdat), and any
// other data unchanged. Phones write the index last, and ffmpeg cannot seek back in a pipe.
func moveMovieBoxToFront(file []byte) []byte {
	mediaStart := -1
	for current := range iterateBoxes(file) {
		switch {
		case current.kind == "mdat" && mediaStart < 0:
			mediaStart = current.start
		case current.kind == "moov" && mediaStart >= 0:
			movie := slices.Clone(file[current.start:current.end])
			shiftChunkOffsets(movie, []string{"moov", "trak", "mdia", "minf", "stbl"}, len(movie))
			return slices.Concat(file[:mediaStart], movie, file[mediaStart:current.start], file[current.end:])
		}
	}
	return file
}

// shiftChunkOffsets adds shift to each entry of the chunk offset tables under path.
func shiftChunkOffsets(data []byte, path []string, shift int) {
	const tableHeaderBytes = 8
	for current := range iterateBoxes(data) {
		content := data[current.contentStart:current.end]
		switch {
		case len(path) > 0 && current.kind == path[0]:
			shiftChunkOffsets(content, path[1:], shift)
		case current.kind == "stco":
			for offset := tableHeaderBytes; offset+4 <= len(content); offset += 4 {
				binary.BigEndian.PutUint32(content[offset:], binary.BigEndian.Uint32(content[offset:])+uint32(shift))
			}
		case current.kind == "co64":
			for offset := tableHeaderBytes; offset+8 <= len(content); offset += 8 {
				binary.BigEndian.PutUint64(content[offset:], binary.BigEndian.Uint64(content[offset:])+uint64(shift))
			}
		}
	}
}

// iterateBoxes yields the consecutive boxes of data, and stops at the first malformed one.
func iterateBoxes(data []byte) iter.Seq[box] {
	const extendedSizeMarker, extendedHeaderBytes = 1, 16
	return func(yield func(box) bool) {
		for start := 0; start+boxHeaderBytes <= len(data); {
			size, headerBytes := uint64(binary.BigEndian.Uint32(data[start:])), boxHeaderBytes
			if size == extendedSizeMarker && start+extendedHeaderBytes <= len(data) {
				size, headerBytes = binary.BigEndian.Uint64(data[start+boxHeaderBytes:]), extendedHeaderBytes
			}
			if size < uint64(headerBytes) || size > uint64(len(data)-start) {
				return
			}
			end := start + int(size)
			if !yield(box{string(data[start+4 : start+boxHeaderBytes]), start, start + headerBytes, end}) {
				return
			}
			start = end
		}
	}
}
