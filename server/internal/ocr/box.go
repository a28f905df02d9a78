package ocr

import (
	"math"
)

// Box is a rotated rectangle, in pixels.
type Box struct {
	CenterX, CenterY float64
	Width, Height    float64
	// Angle is the clockwise rotation around the center, in radians.
	Angle float64
}

// toPicture converts an offset from the center, along the axes of b, to picture coordinates.
func (b Box) toPicture(along, across float64) (x, y float64) {
	sine, cosine := math.Sincos(b.Angle)
	return b.CenterX + along*cosine - across*sine, b.CenterY + along*sine + across*cosine
}

// toLocal is the inverse of toPicture.
func (b Box) toLocal(x, y float64) (along, across float64) {
	sine, cosine := math.Sincos(b.Angle)
	x, y = x-b.CenterX, y-b.CenterY
	return x*cosine + y*sine, y*cosine - x*sine
}

// extent is an axis-aligned rectangle in the local coordinates of a Box.
type extent struct{ left, top, right, bottom float64 }

func (e extent) union(other extent) extent {
	return extent{min(e.left, other.left), min(e.top, other.top), max(e.right, other.right), max(e.bottom, other.bottom)}
}

// locate returns the extent of other, whose angle is assumed to be close to that of b.
func (b Box) locate(other Box) extent {
	along, across := b.toLocal(other.CenterX, other.CenterY)
	return extent{along - other.Width/2, across - other.Height/2, along + other.Width/2, across + other.Height/2}
}

// toBox is the inverse of locate.
func (b Box) toBox(area extent) Box {
	x, y := b.toPicture((area.left+area.right)/2, (area.top+area.bottom)/2)
	return Box{CenterX: x, CenterY: y, Width: area.right - area.left, Height: area.bottom - area.top, Angle: b.Angle}
}

// Union returns the smallest box with the angle of b that contains b and other.
func (b Box) Union(other Box) Box {
	return b.toBox(b.locate(b).union(b.locate(other)))
}

// measureOverlap returns the share of the smaller box that the larger one covers.
func (b Box) measureOverlap(other Box) float64 {
	if b.Width*b.Height < other.Width*other.Height {
		b, other = other, b
	}
	area := b.locate(other)
	width := min(area.right, b.Width/2) - max(area.left, -b.Width/2)
	height := min(area.bottom, b.Height/2) - max(area.top, -b.Height/2)
	return max(width, 0) * max(height, 0) / (other.Width * other.Height)
}

func (b Box) isSimilarTo(other Box) bool {
	const minOverlap, minAreaRatio = 0.85, 0.75
	areaRatio := b.Width * b.Height / (other.Width * other.Height)
	return b.measureOverlap(other) > minOverlap && min(areaRatio, 1/areaRatio) > minAreaRatio
}

// IsDirectlyAbove reports whether next can be the following line of the same paragraph.
func (b Box) IsDirectlyAbove(next Box) bool {
	const maxHeightRatio, maxGapInHeights = 1.7, 1.1
	area, height := b.locate(next), max(b.Height, next.Height)
	_, across := b.toLocal(next.CenterX, next.CenterY)
	return height < maxHeightRatio*min(b.Height, next.Height) &&
		across > height/2 && area.top-b.Height/2 < maxGapInHeights*height &&
		area.left < b.Width/2 && area.right > -b.Width/2
}

func (b Box) isInRowOf(other Box) bool {
	_, across := b.toLocal(other.CenterX, other.CenterY)
	return math.Abs(across) < max(b.Height, other.Height)/2
}
