package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"

	"querent/internal/ocr/formula"
	"querent/internal/ocr/glyph"
)

const (
	// pageLineHeight is the height, in pixels, to which the lines of a problem are scaled.
	pageLineHeight = 48
	maxPageEdge    = 2400
)

// page is the part of a photo that holds a problem: the content of box, multiplied in size by zoom.
type page struct {
	formula.Page
	box  Box
	zoom float64
}

// extractPage returns the surroundings of the best candidate and of those in the same style.
func extractPage(candidates []candidate) page {
	const minGlyphsForScale, minGlyphsForAngle, minCorrection = 3, 16, 0.015
	// The score of a candidate favors large shapes, such as the edge of a shadow.
	measureRating := func(line candidate) float64 {
		return line.quality * line.quality * float64(line.glyphCount) * math.Sqrt(line.box.Height)
	}
	best := slices.MaxFunc(candidates, func(a, b candidate) int { return cmp.Compare(measureRating(a), measureRating(b)) })
	box := best.box
	for _, line := range candidates {
		if line.polarity == best.polarity && line.box.Height > best.box.Height/3 {
			box = box.Union(line.box)
		}
	}
	box.Width, box.Height = box.Width+10*best.box.Height, box.Height+4*best.box.Height
	lineHeight := float64(pageLineHeight)
	if best.glyphCount < minGlyphsForScale {
		lineHeight *= 1.5 // The line may be the tall brackets around a fraction.
	}
	zoom := min(lineHeight/best.box.Height, maxPageEdge/max(box.Width, box.Height))
	sheet := binarizePage(box, zoom, best)
	// The baseline of a short formula says little about its tilt. Its bars say more.
	if correction := formula.MeasureBarAngle(sheet.Shapes); best.glyphCount < minGlyphsForAngle && math.Abs(correction) > minCorrection {
		box.Angle += correction
		box.Height += math.Abs(correction) * box.Width
		sheet = binarizePage(box, zoom, best)
	}
	return sheet
}

func binarizePage(box Box, zoom float64, sample candidate) page {
	const minPixelCount, maxShapeHeight = 5, 4 * pageLineHeight
	gray := sample.extractDarkOnLight(box, zoom)
	flattenLighting(gray, max(pageLineHeight, int(zoom*sample.box.Height)))
	split := splitTones(gray.Pix)
	// A threshold above the midpoint keeps hairlines connected.
	threshold := uint8(split.dark + 0.58*(split.light-split.dark))
	sheet := page{box: box, zoom: zoom}
	photoSize := sample.levels[0].Rect.Size()
	sheet.LineHeight, sheet.Focus = zoom*sample.box.Height, sheet.toPage(float64(photoSize.X)/2, float64(photoSize.Y)/2)
	isOutsidePhoto := func(point image.Point) bool {
		x, y := box.toPicture(float64(point.X)/zoom-box.Width/2, float64(point.Y)/zoom-box.Height/2)
		return !image.Pt(int(math.Floor(x)), int(math.Floor(y))).In(image.Rectangle{Max: photoSize})
	}
	for _, ink := range findDarkComponents(gray, threshold, minPixelCount) {
		// Outside the photo its edge pixels repeat, so a glyph that the edge cuts reaches the edge of the page.
		if points := ink.listPoints(gray.Stride); !ink.bounds.In(gray.Rect.Inset(1)) {
			sheet.ClippedShapes = append(sheet.ClippedShapes, glyph.GetBounds(slices.DeleteFunc(points, isOutsidePhoto)))
		} else if ink.bounds.Dy() < maxShapeHeight {
			sheet.Shapes = append(sheet.Shapes, points)
		}
	}
	return sheet
}

// toPage converts picture coordinates.
func (p page) toPage(x, y float64) image.Point {
	along, across := p.box.toLocal(x, y)
	return image.Pt(int((along+p.box.Width/2)*p.zoom), int((across+p.box.Height/2)*p.zoom))
}

// locateWords returns the words of read with their bounds on the page.
func (p page) locateWords(read reading) []formula.Word {
	margin := 0.06 * read.box.Height
	words := make([]formula.Word, len(read.words))
	for index, next := range read.words {
		words[index] = formula.Word{Text: next.text, Confidence: next.confidence, Bounds: image.Rectangle{
			Min: p.toPage(read.box.toPicture(next.left-margin, -0.65*read.box.Height)),
			Max: p.toPage(read.box.toPicture(next.right+margin, 0.6*read.box.Height)),
		}}
	}
	return words
}
