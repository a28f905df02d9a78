// Package imagematch decides whether two pictures are copies of each other, after resizing,
// cropping, mirroring or rotation. Keypoints or a perceptual hash propose an alignment, and the
// pixels of a thumbnail confirm it.
package imagematch

import (
	"image"
	"math"
	"math/bits"
	"math/cmplx"

	"querent/internal/photo"
)

const (
	// MaxUsefulEdge is the long edge above which a larger picture gives the same results.
	MaxUsefulEdge = 512
	// workingEdge is the long edge at which keypoints are detected.
	workingEdge          = 384
	thumbnailEdge        = 96
	indexedKeypointCount = 300
	queryKeypointCount   = 300
	// minInliers is the number of agreeing keypoints from which an alignment is worth confirming.
	minInliers = 5
)

// Query is a picture prepared for comparison with many indexed ones.
type Query struct {
	picture             *image.NRGBA
	hashes              [len(orientations)]Hash
	keypoints, mirrored []keypoint
}

// Comparison is the result of Query.Compare.
type Comparison struct {
	// InlierCount is the number of keypoints that agree on one alignment. Two photos of the same
	// object or printed design have many, without being copies.
	InlierCount int
	// Agreement is the correlation of the aligned pixels, at most 1.
	Agreement float64
}

// IsCopy reports whether both pictures come from the same original.
func (c Comparison) IsCopy() bool {
	return c.Agreement >= minDetailCorrelation
}

// NewQuery prepares picture.
func NewQuery(picture image.Image) *Query {
	query := &Query{picture: scaleToEdge(picture, workingEdge)}
	query.keypoints, query.mirrored = findKeypoints(extractLuma(query.picture), queryKeypointCount, true)
	shrunk := shrinkForHash(query.picture)
	for index, orientation := range orientations {
		query.hashes[index] = computeHash(orientation.apply(shrunk))
	}
	return query
}

// Compare compares the query with the picture for which Describe returned hash and encodedSignature.
func (q *Query) Compare(hash Hash, encodedSignature []byte) (Comparison, error) {
	indexed, err := decodeSignature(encodedSignature)
	if err != nil {
		return Comparison{}, err
	}
	alignment, inlierCount := alignKeypoints(q.keypoints, indexed.keypoints)
	if mirroredAlignment, mirroredCount := alignKeypoints(q.mirrored, indexed.keypoints); mirroredCount > inlierCount {
		alignment, inlierCount = mirroredAlignment, mirroredCount
		alignment.isMirrored = true
	}
	alignments := q.alignFrames(hash, indexed.workingSize)
	if inlierCount >= minInliers {
		alignments = append(alignments, alignment)
	}
	comparison := Comparison{InlierCount: inlierCount}
	if len(alignments) == 0 {
		return comparison, nil
	}
	thumbnail, err := photo.Decode(indexed.thumbnail, thumbnailEdge)
	if err != nil {
		return Comparison{}, err
	}
	for _, candidate := range alignments {
		comparison.Agreement = max(comparison.Agreement, q.measureAgreement(thumbnail, indexed.workingSize, candidate))
	}
	return comparison, nil
}

// alignFrames returns a transform that maps the whole query onto the whole indexed picture for each
// orientation whose hash is near. It finds the copies of pictures that have too few keypoints.
func (q *Query) alignFrames(hash Hash, indexedSize image.Point) (alignments []transform) {
	getCenter := func(size image.Point) complex128 { return complex(float64(size.X)/2, float64(size.Y)/2) }
	for index, orientation := range orientations {
		if bits.OnesCount64(uint64(q.hashes[index]^hash)) > maxHashDistance {
			continue
		}
		center := getCenter(q.picture.Rect.Size())
		if orientation.isMirrored {
			center = cmplx.Conj(center)
		}
		alignments = append(alignments, transform{orientation.rotation, getCenter(indexedSize) - orientation.rotation*center, orientation.isMirrored})
	}
	return alignments
}

// scaleToEdge scales picture up or down so that its long edge is edge.
func scaleToEdge(picture image.Image, edge int) *image.NRGBA {
	size := picture.Bounds().Size()
	scaleLength := func(length int) int {
		return max(1, int(math.Round(float64(length*edge)/float64(max(size.X, size.Y)))))
	}
	return photo.Resize(picture, scaleLength(size.X), scaleLength(size.Y))
}
