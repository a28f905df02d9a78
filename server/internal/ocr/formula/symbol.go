package formula

import (
	"cmp"
	"image"
	"math"
	"slices"
	"strings"
	"unicode"

	"querent/internal/ocr/glyph"
)

const operators = "+-=×÷*<>≤≥"

type symbolKind int

const (
	unreadSymbol symbolKind = iota
	glyphSymbol
	dotSymbol
	wordSymbol
	fractionSymbol
	rootSymbol
)

// symbol is a glyph, a word or a subformula of a page.
type symbol struct {
	kind   symbolKind
	text   string
	bounds image.Rectangle
	points []image.Point
	// confidence is the probability that text is right.
	confidence float64
	// timesShare is, for x and ×, how much the shape alone speaks for ×, from 0 to 1.
	timesShare float64
}

func newSymbol(points []image.Point) symbol {
	return symbol{bounds: glyph.GetBounds(points), points: points}
}

func toSymbols(shapes []Shape) []symbol {
	symbols := make([]symbol, len(shapes))
	for index, shape := range shapes {
		symbols[index] = newSymbol(shape)
	}
	return symbols
}

func joinSymbols(parts ...symbol) (joined symbol) {
	for _, part := range parts {
		joined.bounds, joined.points = joined.bounds.Union(part.bounds), append(joined.points, part.points...)
	}
	return joined
}

func sortByLeft(symbols []symbol) {
	slices.SortStableFunc(symbols, func(a, b symbol) int { return cmp.Compare(a.bounds.Min.X, b.bounds.Min.X) })
}

func selectSymbols(symbols []symbol, isSelected func(symbol) bool) (selected []symbol) {
	for _, s := range symbols {
		if isSelected(s) {
			selected = append(selected, s)
		}
	}
	return selected
}

func (s symbol) getWidth() float64   { return float64(s.bounds.Dx()) }
func (s symbol) getHeight() float64  { return float64(s.bounds.Dy()) }
func (s symbol) getCenterX() float64 { return float64(s.bounds.Min.X+s.bounds.Max.X) / 2 }
func (s symbol) getCenterY() float64 { return float64(s.bounds.Min.Y+s.bounds.Max.Y) / 2 }

func (s symbol) containsX(x float64) bool {
	return x >= float64(s.bounds.Min.X) && x <= float64(s.bounds.Max.X)
}

func (s symbol) isCenteredIn(area image.Rectangle) bool {
	return image.Pt(int(s.getCenterX()), int(s.getCenterY())).In(area)
}

func (s symbol) isGlyphOf(characters string) bool {
	return s.kind == glyphSymbol && strings.Contains(characters, s.text)
}

func (s symbol) isOperator() bool { return s.isGlyphOf(operators) }
func (s symbol) isDigit() bool    { return s.isGlyphOf("0123456789") }
func (s symbol) isWord() bool     { return s.kind == wordSymbol }

func (s symbol) isLetter() bool {
	return s.kind == glyphSymbol && strings.ContainsFunc(s.text, unicode.IsLetter)
}

// isProse reports whether s is a word other than a number.
func (s symbol) isProse() bool { return s.isWord() && strings.ContainsFunc(s.text, unicode.IsLetter) }

// measureMoments returns the central second moments of the points, not divided by their count.
func (s symbol) measureMoments() (xx, xy, yy float64) {
	var sumX, sumY float64
	for _, point := range s.points {
		x, y := float64(point.X), float64(point.Y)
		sumX, sumY, xx, xy, yy = sumX+x, sumY+y, xx+x*x, xy+x*y, yy+y*y
	}
	count := float64(len(s.points))
	return xx - sumX*sumX/count, xy - sumX*sumY/count, yy - sumY*sumY/count
}

// isBar reports whether s is a solid, nearly horizontal stroke.
func (r *reader) isBar(s symbol) bool {
	const maxSlope = 0.2
	if s.kind != unreadSymbol || s.getWidth() < 1.6*s.getHeight() {
		return false
	}
	xx, xy, yy := s.measureMoments()
	// A solid rectangle of thickness t has the variance t²/12 across.
	spread := math.Sqrt(12 * max(0, yy-xy*xy/xx) / float64(len(s.points)))
	thickness := float64(len(s.points)) / s.getWidth()
	return math.Abs(xy) < maxSlope*xx && thickness < 0.3*r.digitHeight && spread < 1.3*thickness+0.5
}

func (r *reader) isDot(s symbol) bool {
	return s.kind == unreadSymbol && !r.isBar(s) && s.getWidth() < 0.36*r.digitHeight && s.getHeight() < 0.45*r.digitHeight &&
		float64(len(s.points)) > 0.4*s.getWidth()*s.getHeight() && s.getHeight() < 3.5*s.getWidth() ||
		s.kind == unreadSymbol && max(s.getWidth(), s.getHeight()) < 0.2*r.digitHeight
}

// MeasureBarAngle returns the mean direction of the thin, nearly horizontal shapes, or 0.
func MeasureBarAngle(shapes []Shape) float64 {
	var sumXX, sumXY float64
	for _, bar := range toSymbols(shapes) {
		if bar.bounds.Dx() < 2*bar.bounds.Dy() {
			continue
		}
		if xx, xy, yy := bar.measureMoments(); xx*yy-xy*xy < 0.06*xx*xx {
			sumXX, sumXY = sumXX+xx, sumXY+xy
		}
	}
	return math.Atan2(sumXY, sumXX)
}
