package imagematch

import (
	"image"
	"math/bits"

	"github.com/disintegration/imaging"

	"querent/internal/photo"
)

const (
	hashEdge = 8
	// maxHashDistance is the number of differing bits up to which two pictures may be copies.
	maxHashDistance = 10
)

// Hash is a 64-bit difference hash. Resizing and recompression change few of its bits.
type Hash uint64

// orientation is one of the eight ways to rotate by right angles and mirror. It multiplies the
// coordinates of a picture, after an optional vertical flip, by rotation.
type orientation struct {
	apply      func(image.Image) *image.NRGBA
	rotation   complex128
	isMirrored bool
}

var orientations = [...]orientation{
	{imaging.Clone, 1, false}, {imaging.Rotate270, 1i, false}, {imaging.Rotate180, -1, false}, {imaging.Rotate90, -1i, false},
	{imaging.FlipV, 1, true}, {imaging.Transpose, 1i, true}, {imaging.FlipH, -1, true}, {imaging.Transverse, -1i, true},
}

func shrinkForHash(picture image.Image) *image.NRGBA {
	return photo.Resize(picture, hashEdge+1, hashEdge+1)
}

// computeHash compares each pixel of a picture from shrinkForHash with a neighbor, alternately the
// one to its right and the one below.
func computeHash(shrunk *image.NRGBA) (hash Hash) {
	luma := extractLuma(shrunk)
	for bit := range hashEdge * hashEdge {
		x, y := bit%hashEdge, bit/hashEdge
		neighborOffset := 1
		if (x+y)%2 == 1 {
			neighborOffset = luma.width
		}
		// The margin keeps compression noise in flat areas from changing the bit.
		if index := y*luma.width + x; luma.values[index] > luma.values[index+neighborOffset]+1 {
			hash |= 1 << bit
		}
	}
	return hash
}

// MeasureHashDistance returns the number of bits in which indexed differs from the nearest
// orientation of the query, and whether that is few enough for a copy.
func (q *Query) MeasureHashDistance(indexed Hash) (distance int, isNear bool) {
	distance = hashEdge * hashEdge
	for _, hash := range &q.hashes {
		distance = min(distance, bits.OnesCount64(uint64(hash^indexed)))
	}
	return distance, distance <= maxHashDistance
}
