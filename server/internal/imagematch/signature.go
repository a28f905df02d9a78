package imagematch

import (
	"encoding/binary"
	"errors"
	"image"
	"math"
	"math/cmplx"
	"slices"

	"querent/internal/photo"
)

// A signature is stored as little-endian uint16 values for the working width, the working height
// and the keypoint count, then the keypoints, then the thumbnail as JPEG. A keypoint is uint16
// values for x, y and the angle, then its descriptor.
const (
	signatureHeaderBytes = 6
	keypointBytes        = 6 + 32
	positionUnits        = 64
	angleUnits           = math.MaxUint16 / (2 * math.Pi)
)

type signature struct {
	workingSize image.Point
	keypoints   []keypoint
	thumbnail   []byte
}

// Describe returns the Hash of picture and the signature that Query.Compare reads, of about 14 KB.
func Describe(picture image.Image) (Hash, []byte, error) {
	working := scaleToEdge(picture, workingEdge)
	keypoints, _ := findKeypoints(extractLuma(working), indexedKeypointCount, false)
	thumbnail, err := photo.EncodeJPEG(scaleToEdge(working, thumbnailEdge))
	if err != nil {
		return 0, nil, err
	}
	return computeHash(shrinkForHash(working)), encodeSignature(signature{working.Rect.Size(), keypoints, thumbnail}), nil
}

func encodeSignature(source signature) []byte {
	encoded := appendUint16s(nil, float64(source.workingSize.X), float64(source.workingSize.Y), float64(len(source.keypoints)))
	for _, point := range source.keypoints {
		encoded = appendUint16s(encoded, real(point.position)*positionUnits, imag(point.position)*positionUnits, (cmplx.Phase(point.direction)+math.Pi)*angleUnits)
		for _, word := range point.descriptor {
			encoded = binary.LittleEndian.AppendUint64(encoded, word)
		}
	}
	return append(encoded, source.thumbnail...)
}

func appendUint16s(encoded []byte, values ...float64) []byte {
	for _, value := range values {
		encoded = binary.LittleEndian.AppendUint16(encoded, uint16(value))
	}
	return encoded
}

func decodeSignature(encoded []byte) (signature, error) {
	readUint16 := func(record []byte, index int) int { return int(binary.LittleEndian.Uint16(record[2*index:])) }
	if len(encoded) < signatureHeaderBytes || len(encoded) < signatureHeaderBytes+readUint16(encoded, 2)*keypointBytes {
		return signature{}, errors.New("the image signature is truncated")
	}
	count := readUint16(encoded, 2)
	end := signatureHeaderBytes + count*keypointBytes
	decoded := signature{image.Pt(readUint16(encoded, 0), readUint16(encoded, 1)), make([]keypoint, 0, count), encoded[end:]}
	for record := range slices.Chunk(encoded[signatureHeaderBytes:end], keypointBytes) {
		point := keypoint{
			position:  complex(float64(readUint16(record, 0))/positionUnits, float64(readUint16(record, 1))/positionUnits),
			direction: cmplx.Rect(1, float64(readUint16(record, 2))/angleUnits-math.Pi),
		}
		for word := range point.descriptor {
			point.descriptor[word] = binary.LittleEndian.Uint64(record[6+8*word:])
		}
		decoded.keypoints = append(decoded.keypoints, point)
	}
	return decoded, nil
}
