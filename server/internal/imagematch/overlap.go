package imagematch

import (
	"image"
	"math"
	"math/cmplx"

	"querent/internal/photo"
)

const (
	overlapMargin = 2
	// minOverlap is the fraction of the smaller picture that the other must cover.
	minOverlap = 0.5
	// minOverlapPixels is the smallest overlap, in thumbnail pixels, on which a correlation is reliable.
	minOverlapPixels = 300
	// minDetailCorrelation separates copies from different objects in the same pose.
	minDetailCorrelation = 0.65
	// minChromaCorrelation separates copies from the same product in another color.
	minChromaCorrelation = 0.7
	// minChromaVariance is the variance below which a picture counts as greyscale.
	minChromaVariance = 4
	// minDetailVariance is the variance below which a picture is blank.
	minDetailVariance = 0.1
)

// channels are the planes in which two pictures are compared. detail is the luma without its low
// frequencies, which unrelated pictures with a similar layout share.
type channels struct {
	detail, redChroma, blueChroma plane
}

func extractChannels(picture *image.NRGBA) channels {
	detail := extractLuma(picture)
	for index, background := range detail.blur().values {
		detail.values[index] -= background
	}
	return channels{detail, mixChannels(picture, 0.5, -0.419, -0.081), mixChannels(picture, -0.169, -0.331, 0.5)}
}

// correlation accumulates the uncentered moments of pairs of values.
type correlation struct {
	count, product, firstEnergy, secondEnergy float64
}

func (c *correlation) add(first, second float32) {
	c.count++
	c.product += float64(first * second)
	c.firstEnergy += float64(first * first)
	c.secondEnergy += float64(second * second)
}

func (c *correlation) getCoefficient() float64 {
	return c.product / math.Sqrt(c.firstEnergy*c.secondEnergy)
}

func (c *correlation) getMinVariance() float64 {
	return min(c.firstEnergy, c.secondEnergy) / c.count
}

// measureAgreement returns the correlation of the fine detail of the query and thumbnail where
// alignment makes them overlap. It returns 0 when the overlap is small or the colors differ.
func (q *Query) measureAgreement(thumbnail *image.NRGBA, workingSize image.Point, alignment transform) float64 {
	// The query is scaled to the resolution that it has within the thumbnail.
	scale := cmplx.Abs(alignment.factor) * thumbnailEdge / workingEdge
	queryWidth, queryHeight := float64(q.picture.Rect.Dx()), float64(q.picture.Rect.Dy())
	width, height := math.Round(queryWidth*scale), math.Round(queryHeight*scale)
	if width*height < minOverlapPixels || min(width, height, float64(thumbnail.Rect.Dx()), float64(thumbnail.Rect.Dy())) <= 2*overlapMargin {
		return 0
	}
	query, indexed := extractChannels(photo.Resize(q.picture, int(width), int(height))), extractChannels(thumbnail)
	pixelWidth, pixelHeight := float64(workingSize.X)/float64(indexed.detail.width), float64(workingSize.Y)/float64(indexed.detail.height)

	var detail, chroma correlation
	for y := overlapMargin; y < indexed.detail.height-overlapMargin; y++ {
		for x := overlapMargin; x < indexed.detail.width-overlapMargin; x++ {
			source := alignment.invert(complex((float64(x)+0.5)*pixelWidth, (float64(y)+0.5)*pixelHeight))
			sourceX, sourceY := real(source)*width/queryWidth-0.5, imag(source)*height/queryHeight-0.5
			if sourceX < overlapMargin || sourceY < overlapMargin || sourceX > width-1-overlapMargin || sourceY > height-1-overlapMargin {
				continue
			}
			index := y*indexed.detail.width + x
			detail.add(indexed.detail.values[index], query.detail.interpolate(sourceX, sourceY))
			chroma.add(indexed.redChroma.values[index], query.redChroma.interpolate(sourceX, sourceY))
			chroma.add(indexed.blueChroma.values[index], query.blueChroma.interpolate(sourceX, sourceY))
		}
	}
	if detail.count < max(minOverlapPixels, minOverlap*min(width*height, float64(len(indexed.detail.values)))) || detail.getMinVariance() < minDetailVariance {
		return 0
	}
	if chroma.getMinVariance() >= minChromaVariance && chroma.getCoefficient() < minChromaCorrelation {
		return 0
	}
	return detail.getCoefficient()
}
