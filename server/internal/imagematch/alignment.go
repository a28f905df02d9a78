package imagematch

import (
	"math"
	"math/bits"
	"math/cmplx"
	"slices"
)

const (
	maxDescriptorDistance = 56
	// seedCount is the number of best correspondences whose pairs are tried as a transform.
	seedCount = 24
	// maxResidual is the distance in pixels within which a correspondence agrees with a transform.
	maxResidual = 4.0
	// minDirectionCosine bounds the angle between the keypoint directions of an inlier at 26°.
	minDirectionCosine = 0.9
	minSeedSeparation  = 12.0
	minScale, maxScale = 0.2, 4.0
)

// transform maps a point of the query to the indexed image: an optional vertical flip, a rotation
// and scaling by factor, then a translation.
type transform struct {
	factor, offset complex128
	isMirrored     bool
}

// invert returns the point of the query that t maps to target.
func (t transform) invert(target complex128) complex128 {
	source := (target - t.offset) / t.factor
	if t.isMirrored {
		return cmplx.Conj(source)
	}
	return source
}

// correspondence pairs two keypoints. rotation is the unit vector of the angle between them.
type correspondence struct {
	source, target, rotation complex128
	distance                 int
}

// findCorrespondences pairs each query keypoint with its nearest indexed one, keeps the best pair
// of each indexed keypoint, and returns the pairs best first.
func findCorrespondences(query, indexed []keypoint) []correspondence {
	bestByTarget := map[int]correspondence{}
	for _, source := range query {
		nearest, nearestDistance := -1, maxDescriptorDistance+1
		d0, d1, d2, d3 := source.descriptor[0], source.descriptor[1], source.descriptor[2], source.descriptor[3]
		for index := range indexed {
			other := &indexed[index].descriptor
			distance := bits.OnesCount64(d0^other[0]) + bits.OnesCount64(d1^other[1]) + bits.OnesCount64(d2^other[2]) + bits.OnesCount64(d3^other[3])
			if distance < nearestDistance {
				nearest, nearestDistance = index, distance
			}
		}
		if previous, isPaired := bestByTarget[nearest]; nearest >= 0 && (!isPaired || nearestDistance < previous.distance) {
			target := indexed[nearest]
			bestByTarget[nearest] = correspondence{source.position, target.position, target.direction * cmplx.Conj(source.direction), nearestDistance}
		}
	}
	var pairs []correspondence
	for index := range indexed {
		if pair, isPaired := bestByTarget[index]; isPaired {
			pairs = append(pairs, pair)
		}
	}
	slices.SortStableFunc(pairs, func(a, b correspondence) int { return a.distance - b.distance })
	return pairs
}

// alignKeypoints returns the transform on which the most correspondences agree, and their number.
// It is RANSAC with every pair of the best correspondences as the samples.
func alignKeypoints(query, indexed []keypoint) (transform, int) {
	pairs := findCorrespondences(query, indexed)
	seeds := pairs[:min(len(pairs), seedCount)]
	var bestInliers []correspondence
	for index, first := range seeds {
		for _, second := range seeds[:index] {
			if dot(first.rotation, second.rotation) < minDirectionCosine || cmplx.Abs(first.target-second.target) < minSeedSeparation {
				continue
			}
			if inliers := selectInliers(pairs, fitTransform([]correspondence{first, second})); len(inliers) > len(bestInliers) {
				bestInliers = inliers
			}
		}
	}
	const refinementCount = 2
	for range refinementCount {
		bestInliers = selectInliers(pairs, fitTransform(bestInliers))
	}
	return fitTransform(bestInliers), len(bestInliers)
}

func selectInliers(pairs []correspondence, candidate transform) (inliers []correspondence) {
	scale := cmplx.Abs(candidate.factor)
	if math.IsNaN(scale) || scale < minScale || scale > maxScale {
		return nil
	}
	for _, pair := range pairs {
		residual := candidate.factor*pair.source + candidate.offset - pair.target
		if dot(residual, residual) <= maxResidual*maxResidual && dot(pair.rotation, candidate.factor) >= minDirectionCosine*scale {
			inliers = append(inliers, pair)
		}
	}
	return inliers
}

// fitTransform returns the least-squares transform. Its factor is NaN when pairs do not determine it.
func fitTransform(pairs []correspondence) transform {
	var sourceMean, targetMean, covariance, variance complex128
	weight := complex(1/float64(len(pairs)), 0)
	for _, pair := range pairs {
		sourceMean, targetMean = sourceMean+pair.source*weight, targetMean+pair.target*weight
	}
	for _, pair := range pairs {
		source := pair.source - sourceMean
		covariance += (pair.target - targetMean) * cmplx.Conj(source)
		variance += source * cmplx.Conj(source)
	}
	factor := covariance / variance
	return transform{factor: factor, offset: targetMean - factor*sourceMean}
}

func dot(a, b complex128) float64 {
	return real(a)*real(b) + imag(a)*imag(b)
}
