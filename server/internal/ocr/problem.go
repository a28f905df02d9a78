package ocr

import (
	"context"
	"image"
	"math"
	"regexp"
	"slices"
)

const (
	// pageLineHeight is the height, in pixels, to which the lines of a problem are scaled.
	pageLineHeight    = 48
	maxPageEdge       = 2400
	minProblemQuality = 0.6
	// maxFormulaComponents bounds the work on a photo that is a whole page or mostly texture.
	maxFormulaComponents = 1500
)

var formulaPattern = regexp.MustCompile(`\S ?= ?\S|\S [-+×÷—] [\d(]|\d ?[+×÷] ?\d`)

// HasFormula reports whether text from Recognize has maths, which only ReadProblem reads reliably.
func HasFormula(text string) bool {
	return formulaPattern.MatchString(text)
}

// page is the upright, binarized part of a photo that holds a problem.
type page struct {
	box     Box
	zoom    float64
	symbols []symbol
	// glyphHeight is the typical height of a digit, in pixels of the page.
	glyphHeight float64
}

// ReadProblem returns the text of a printed maths or physics problem, with superscripts as x^2,
// stacked fractions as (a + b)/c and one line per equation. Tesseract reads the words, and the
// formulas are read glyph by glyph.
func (r *Recognizer) ReadProblem(ctx context.Context, picture *image.NRGBA, language string) (string, error) {
	levels := buildPyramid(picture)
	candidates := slices.DeleteFunc(suppressOverlaps(levels, findCandidates(levels)), func(line candidate) bool { return line.quality < minProblemQuality })
	if len(candidates) == 0 {
		return "", nil
	}
	models, err := r.listModels()
	if err != nil {
		return "", err
	}
	// A candidate narrower than this holds no word.
	wordCandidates := slices.DeleteFunc(slices.Clone(candidates), func(line candidate) bool { return line.glyphCount < 3 && line.box.Width < 2*line.box.Height })
	readings, err := r.runTesseract(ctx, wordCandidates, selectFirstModel(models, language))
	if err != nil {
		return "", err
	}
	sheet := extractPage(levels, candidates)
	if len(sheet.symbols) > maxFormulaComponents {
		return JoinLines(toLines(selectLegible(readings), picture)), nil
	}
	sheet.replaceWords(readings)
	return sheet.format(), nil
}

// extractPage returns the surroundings of the best candidate and of those in the same style.
func extractPage(levels pyramid, candidates []candidate) page {
	const minGlyphsForAngle = 16
	best := candidates[0]
	box := best.box
	for _, line := range candidates {
		if line.polarity == best.polarity && line.box.Height > best.box.Height/3 {
			box = box.Union(line.box)
		}
	}
	box.Width, box.Height = box.Width+6*best.box.Height, box.Height+3*best.box.Height
	zoom := min(pageLineHeight/best.box.Height, maxPageEdge/max(box.Width, box.Height))
	sheet := binarizePage(levels, box, zoom, best)
	// The baseline of a short formula says little about its tilt. Its bars say more.
	if correction := measureBarAngle(sheet.symbols); best.glyphCount < minGlyphsForAngle && math.Abs(correction) > 0.015 {
		box.Angle += correction
		box.Height += math.Abs(correction) * box.Width
		sheet = binarizePage(levels, box, zoom, best)
	}
	return sheet
}

func binarizePage(levels pyramid, box Box, zoom float64, sample candidate) page {
	gray := levels.extract(box, zoom)
	if sample.polarity == lightInk {
		invertImage(gray)
	}
	flattenLighting(gray)
	split := splitTones(gray.Pix)
	// A threshold above the midpoint keeps hairlines connected.
	threshold := uint8(split.dark + 0.58*(split.light-split.dark))
	sheet := page{box: box, zoom: zoom}
	var heights []float64
	for _, part := range findDarkComponents(gray, threshold, 5) {
		if part.bounds.In(gray.Rect.Inset(1)) && part.bounds.Dy() < 4*pageLineHeight {
			sheet.symbols = append(sheet.symbols, newSymbol(part, gray.Stride))
			heights = append(heights, float64(part.bounds.Dy()))
		}
	}
	heights = slices.DeleteFunc(heights, func(height float64) bool { return height < zoom*sample.box.Height/4 })
	if len(heights) > 0 {
		slices.Sort(heights)
		sheet.glyphHeight = heights[len(heights)*6/10]
	}
	return sheet
}

// flattenLighting divides each pixel by the brightest value near it, which removes shadows.
func flattenLighting(gray *image.Gray) {
	const blockSize = pageLineHeight / 2
	paper := image.NewGray(image.Rect(0, 0, (gray.Rect.Dx()+blockSize-1)/blockSize, (gray.Rect.Dy()+blockSize-1)/blockSize))
	for index, value := range gray.Pix {
		block := paper.PixOffset(index%gray.Stride/blockSize, index/gray.Stride/blockSize)
		paper.Pix[block] = max(paper.Pix[block], value)
	}
	for index, value := range gray.Pix {
		brightest := interpolate(paper, float64(index%gray.Stride)/blockSize, float64(index/gray.Stride)/blockSize)
		gray.Pix[index] = uint8(min(255, 255*(int(value)+1)/(int(brightest)+1)))
	}
}

// measureBarAngle returns the mean direction of the thin, nearly horizontal symbols, or 0.
func measureBarAngle(symbols []symbol) float64 {
	var sumXX, sumXY float64
	for _, bar := range symbols {
		if bar.bounds.Dx() < 2*bar.bounds.Dy() {
			continue
		}
		if xx, xy, yy := bar.measureMoments(); xx*yy-xy*xy < 0.06*xx*xx {
			sumXX, sumXY = sumXX+xx, sumXY+xy
		}
	}
	return math.Atan2(sumXY, sumXX)
}
