package imagematch

import (
	"cmp"
	"math"
	"math/cmplx"
	"math/rand/v2"
	"slices"
)

// The keypoints follow ORB (Rublee et al. 2011): Harris corners on a pyramid, oriented by their
// intensity centroid and described by 256 brightness comparisons.
const (
	pyramidLevels = 6
	pyramidFactor = 1.26
	patchRadius   = 13
	borderMargin  = patchRadius + 1
	// gridCells is the number of cells per axis among which the keypoints of a level are spread.
	gridCells = 4
	// firstLevelShare is the fraction of the keypoints that the finest level gets.
	firstLevelShare   = 0.28
	minCornerResponse = 150
	harrisSensitivity = 0.04
)

type descriptor [4]uint64

// keypoint has its position in the image scaled to workingEdge, as x + yi.
type keypoint struct {
	position   complex128
	direction  complex128
	descriptor descriptor
}

type corner struct {
	x, y       int
	response   float32
	rankInCell int
}

// comparisonOffsets holds the two points of each descriptor bit, relative to the keypoint. Stored
// descriptors depend on the seed.
var comparisonOffsets = func() (offsets [256][2]complex128) {
	random := rand.NewPCG(1, 2)
	pickUniform := func() float64 { return float64(random.Uint64()) / math.MaxUint64 }
	for bit := range offsets {
		for end := range 2 {
			offsets[bit][end] = cmplx.Rect(patchRadius*math.Pow(pickUniform(), 0.6), 2*math.Pi*pickUniform())
		}
	}
	return offsets
}()

// findKeypoints returns about count keypoints of luma. With includeMirrored, it also returns those
// that the vertically flipped image would have.
func findKeypoints(luma plane, count int, includeMirrored bool) (keypoints, mirrored []keypoint) {
	scale := 1.0
	for level := 0; level < pyramidLevels && min(luma.width, luma.height) > 2*borderMargin; level++ {
		blurred := luma.blur()
		for _, found := range findCorners(luma, int(float64(count)*firstLevelShare/scale)) {
			position := complex((float64(found.x)+0.5)*scale, (float64(found.y)+0.5)*scale)
			direction := findDirection(blurred, found)
			keypoints = append(keypoints, keypoint{position, direction, describePatch(blurred, found, direction, false)})
			if includeMirrored {
				mirrored = append(mirrored, keypoint{cmplx.Conj(position), cmplx.Conj(direction), describePatch(blurred, found, direction, true)})
			}
		}
		luma, scale = luma.shrink(pyramidFactor), scale*pyramidFactor
	}
	return keypoints, mirrored
}

// findCorners takes the strongest corner of each grid cell, then the second strongest and so on, so
// that every crop of the image keeps some.
func findCorners(luma plane, count int) []corner {
	dx, dy := luma.differentiate(1), luma.differentiate(luma.width)
	xx, yy, xy := dx.multiply(dx).blur().values, dy.multiply(dy).blur().values, dx.multiply(dy).blur().values
	responses := dx.values
	for index := range responses {
		trace := xx[index] + yy[index]
		responses[index] = xx[index]*yy[index] - xy[index]*xy[index] - harrisSensitivity*trace*trace
	}
	var cells [gridCells * gridCells][]corner
	for y := borderMargin; y < luma.height-borderMargin; y++ {
		for x := borderMargin; x < luma.width-borderMargin; x++ {
			if index := y*luma.width + x; responses[index] >= minCornerResponse && isLocalMaximum(responses, index, luma.width) {
				cell := y*gridCells/luma.height*gridCells + x*gridCells/luma.width
				cells[cell] = append(cells[cell], corner{x: x, y: y, response: responses[index]})
			}
		}
	}
	var corners []corner
	for _, cell := range cells {
		slices.SortFunc(cell, func(a, b corner) int { return cmp.Compare(b.response, a.response) })
		for rank, found := range cell[:min(len(cell), count)] {
			found.rankInCell = rank
			corners = append(corners, found)
		}
	}
	slices.SortFunc(corners, func(a, b corner) int { return cmp.Or(a.rankInCell-b.rankInCell, cmp.Compare(b.response, a.response)) })
	return corners[:min(len(corners), count)]
}

func isLocalMaximum(values []float32, index, width int) bool {
	for _, offset := range [...]int{1, width, width - 1, width + 1} {
		if values[index-offset] >= values[index] || values[index+offset] > values[index] {
			return false
		}
	}
	return true
}

// findDirection returns the unit vector from the corner to the intensity centroid of its patch.
func findDirection(luma plane, center corner) complex128 {
	var momentX, momentY float32
	for y := -patchRadius; y <= patchRadius; y++ {
		halfWidth := int(math.Sqrt(float64(patchRadius*patchRadius - y*y)))
		for x := -halfWidth; x <= halfWidth; x++ {
			value := luma.values[(center.y+y)*luma.width+center.x+x]
			momentX, momentY = momentX+float32(x)*value, momentY+float32(y)*value
		}
	}
	return cmplx.Rect(1, math.Atan2(float64(momentY), float64(momentX)))
}

func describePatch(luma plane, center corner, direction complex128, isMirrored bool) (result descriptor) {
	origin := complex(float64(center.x)+0.5, float64(center.y)+0.5)
	sample := func(offset complex128) float32 {
		if isMirrored {
			offset = cmplx.Conj(offset)
		}
		point := origin + offset*direction
		return luma.values[int(imag(point))*luma.width+int(real(point))]
	}
	for bit := range comparisonOffsets {
		// The sign bit avoids a branch that the CPU cannot predict.
		difference := sample(comparisonOffsets[bit][0]) - sample(comparisonOffsets[bit][1])
		result[bit/64] |= uint64(math.Float32bits(difference)>>31) << (bit % 64)
	}
	return result
}
