// Package formula reads a printed maths or physics problem from the shapes of its glyphs.
// Superscripts, stacked fractions and roots come from their positions.
package formula

import (
	"image"
	"regexp"
	"slices"
)

const (
	// minConfidence is the confidence below which one symbol makes a reading doubtful.
	minConfidence = 0.8
	// doubtfulConfidence is given to a symbol whose position or context leaves its meaning open.
	doubtfulConfidence = 0.5
)

// wordHintPattern matches what a word is read as: glyph.Alphabet has no o, and no l.
var wordHintPattern = regexp.MustCompile(`\pL\pL|\b0\pL|\pL[01|]`)

// Shape is a connected set of ink pixels.
type Shape []image.Point

// Word is a word that Tesseract read.
type Word struct {
	Text       string
	Bounds     image.Rectangle
	Confidence float64
}

// Page is an upright, binarized picture of a problem.
type Page struct {
	Shapes []Shape
	// ClippedShapes are the bounds of the shapes that reach the edge of the photo.
	ClippedShapes []image.Rectangle
	// TextLines are Tesseract's readings. Only their words of prose are used.
	TextLines [][]Word
	// LineHeight is the approximate height of a line, in pixels.
	LineHeight float64
	// Focus is the point at which the camera was aimed. It selects one of several exercises.
	Focus image.Point
}

// Reading is the text of a problem, with superscripts as x^2, stacked fractions as (a + b)/c and one
// line per equation.
type Reading struct {
	Text string
	// IsDoubtful is true when a digit, a sign or the position of one may have been misread.
	IsDoubtful bool
}

// reader holds what the steps of Read share.
type reader struct {
	// digitHeight is the typical height of a digit, in pixels.
	digitHeight float64
	// splitCount is how many shapes splitTouching has tried to cut.
	splitCount int
}

// Read returns the problem on page. Its text is empty when there is none. mayHaveWords says whether
// Page.TextLines could improve a reading that was made without them.
func Read(page Page) (reading Reading, mayHaveWords bool) {
	symbols := toSymbols(page.Shapes)
	r := &reader{digitHeight: estimateDigitHeight(symbols, page.LineHeight)}
	if r.digitHeight == 0 {
		return Reading{}, true
	}
	symbols = r.replaceWords(r.groupSubformulas(symbols), page.TextLines)
	var lines []line
	omitted := slices.Clone(page.ClippedShapes)
	for _, row := range r.groupRows(symbols) {
		for _, cell := range r.splitColumns(r.readGlyphs(row)) {
			if isLegible(cell) {
				lines = append(lines, r.readLine(cell))
			} else {
				omitted = append(omitted, joinSymbols(cell...).bounds)
			}
		}
	}
	exercise := r.selectExercise(lines, page.Focus)
	reading = Reading{Text: joinLines(exercise), IsDoubtful: slices.ContainsFunc(exercise, func(next line) bool {
		return next.confidence < minConfidence || r.mayBelongTo(next, omitted)
	})}
	return reading, reading.IsDoubtful || len(omitted) > 0 || wordHintPattern.MatchString(joinLines(lines))
}

// mayBelongTo reports whether one of shapes has the size and position of a glyph of read.
func (r *reader) mayBelongTo(read line, shapes []image.Rectangle) bool {
	height := int(r.digitHeight)
	margin := image.Pt(2*height, height/4)
	surroundings := image.Rectangle{Min: read.bounds.Min.Sub(margin), Max: read.bounds.Max.Add(margin)}
	return slices.ContainsFunc(shapes, func(shape image.Rectangle) bool {
		return shape.Dy() > height/3 && shape.Dy() < 2*height && shape.Overlaps(surroundings)
	})
}

// estimateDigitHeight returns 0 when symbols has only dots and bars.
func estimateDigitHeight(symbols []symbol, lineHeight float64) float64 {
	const maxSampleCount = 100
	glyphs := selectSymbols(symbols, func(s symbol) bool { return s.getHeight() >= lineHeight/4 })
	var heights []float64
	for index := 0; index < len(glyphs); index += 1 + len(glyphs)/maxSampleCount {
		if sample := classifyShape(glyphs[index]); !sample.isOperator() && !sample.isGlyphOf(brackets+"|") {
			heights = append(heights, sample.estimateFontHeight())
		}
	}
	if len(heights) == 0 {
		return 0
	}
	slices.Sort(heights)
	return heights[len(heights)*6/10] // Above the median, because superscripts are smaller.
}
