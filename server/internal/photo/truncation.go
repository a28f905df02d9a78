package photo

import (
	"bytes"
	"encoding/binary"
)

const (
	jpegMarkerPrefix = 0xFF
	jpegStartOfScan  = 0xDA
	jpegEndOfImage   = 0xD9
	riffHeaderBytes  = 8
)

// isTruncated reports whether data lacks the end that its format requires. The decoders allocate
// all pixels before they notice.
func isTruncated(data []byte, format string) bool {
	switch format {
	case "jpeg":
		return !bytes.Contains(skipJPEGHeaders(data), []byte{jpegMarkerPrefix, jpegEndOfImage})
	case "png":
		return !bytes.Contains(data, []byte("IEND"))
	case "webp":
		return int(binary.LittleEndian.Uint32(data[4:]))+riffHeaderBytes > len(data)
	default:
		return false
	}
}

// skipJPEGHeaders returns data from its first scan. An EXIF thumbnail before that scan has its own
// end marker.
func skipJPEGHeaders(data []byte) []byte {
	const markerBytes, lengthBytes = 2, 2
	rest := data[markerBytes:]
	for len(rest) >= markerBytes+lengthBytes && rest[0] == jpegMarkerPrefix && rest[1] != jpegStartOfScan {
		segmentBytes := markerBytes + int(binary.BigEndian.Uint16(rest[markerBytes:]))
		if rest[1] == jpegMarkerPrefix {
			segmentBytes = 1 // A fill byte.
		}
		rest = rest[min(segmentBytes, len(rest)):]
	}
	return rest
}
