package ocr

import (
	"cmp"
	"image"
	"slices"

	"querent/internal/ocr/glyph"
)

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
	// distance is that of glyph.Match.
	distance float64
}

func newSymbol(part component, stride int) symbol {
	points := make([]image.Point, len(part.pixels))
	for index, offset := range part.pixels {
		points[index] = image.Pt(int(offset)%stride, int(offset)/stride)
	}
	return symbol{bounds: part.bounds, points: points}
}

func joinSymbols(parts ...symbol) (joined symbol) {
	for _, part := range parts {
		joined.bounds, joined.points = joined.bounds.Union(part.bounds), append(joined.points, part.points...)
	}
	return joined
}

func (s symbol) getWidth() float64   { return float64(s.bounds.Dx()) }
func (s symbol) getHeight() float64  { return float64(s.bounds.Dy()) }
func (s symbol) getCenterX() float64 { return float64(s.bounds.Min.X+s.bounds.Max.X) / 2 }
func (s symbol) getCenterY() float64 { return float64(s.bounds.Min.Y+s.bounds.Max.Y) / 2 }

func (s symbol) containsX(x float64) bool {
	return x >= float64(s.bounds.Min.X) && x <= float64(s.bounds.Max.X)
}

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

func (p page) isBar(s symbol) bool {
	meanThickness := float64(len(s.points)) / s.getWidth()
	return s.kind == unreadSymbol && s.getWidth() > 1.7*s.getHeight() && meanThickness < 0.3*p.glyphHeight &&
		s.getHeight() < 1.7*meanThickness+0.04*s.getWidth()
}

func (p page) isDot(s symbol) bool {
	return s.kind == unreadSymbol && !p.isBar(s) && s.getWidth() < 0.33*p.glyphHeight && s.getHeight() < 0.42*p.glyphHeight
}

func sortByLeft(symbols []symbol) {
	slices.SortStableFunc(symbols, func(a, b symbol) int { return cmp.Compare(a.bounds.Min.X, b.bounds.Min.X) })
}

// readGlyphs classifies the unread symbols of one row. It joins the parts of a glyph, and splits
// glyphs that touch.
func (p page) readGlyphs(row []symbol) (read []symbol) {
	sortByLeft(row)
	for len(row) > 0 {
		next, partCount := p.readNextGlyph(row)
		read, row = append(read, splitTouching(next)...), row[partCount:]
	}
	return read
}

func (p page) readNextGlyph(row []symbol) (next symbol, partCount int) {
	const maxPartCount, maxJoinedDistance = 3, 0.3
	if row[0].kind != unreadSymbol {
		return row[0], 1
	}
	next, partCount = p.classify(row[0]), 1
	for count := 2; count <= min(maxPartCount, len(row)); count++ {
		last, before := row[count-1], joinSymbols(row[:count-1]...)
		if last.kind != unreadSymbol || last.bounds.Min.X > before.bounds.Max.X+1 {
			break
		}
		joined := classifyShape(joinSymbols(before, last))
		isStacked := before.containsX(last.getCenterX())
		switch {
		case count == 2 && isStacked && p.isBar(row[0]) && p.isBar(last):
			joined.text, joined.distance = "=", 0
		case count == 2 && isStacked && p.isDot(row[0]) && p.isDot(last):
			joined.text, joined.distance = ":", 0
		case joined.distance < maxJoinedDistance && slices.Contains([]string{"÷", "%", "≤", "≥", "i", "?"}, joined.text) && (isStacked || count == maxPartCount):
		case last.bounds.In(before.bounds.Inset(2)): // The dot in a zero.
		case joined.distance >= max(next.distance, p.classify(last).distance):
			continue
		}
		next, partCount = joined, count
	}
	return next, partCount
}

func (p page) classify(s symbol) symbol {
	switch {
	case p.isBar(s):
		s.kind, s.text = glyphSymbol, "-"
	case p.isDot(s):
		s.kind = dotSymbol
	default:
		s = classifyShape(s)
	}
	return s
}

func classifyShape(s symbol) symbol {
	match := glyph.Classify(s.points)
	s.kind, s.text, s.distance = glyphSymbol, string(match.Character), match.Distance
	return s
}

// splitTouching cuts a poorly matched symbol in two where both sides match clearly better.
func splitTouching(s symbol) []symbol {
	const minDistance, minGain, cutCount = 0.24, 0.05, 16
	best, bestDistance := []symbol{s}, s.distance-minGain
	if s.distance < minDistance || s.getWidth() < 0.7*s.getHeight() {
		return best
	}
	for cut := 3; cut <= cutCount-3; cut++ {
		var sides [2]symbol
		for _, point := range s.points {
			side := &sides[0]
			if (point.X-s.bounds.Min.X)*cutCount >= cut*s.bounds.Dx() {
				side = &sides[1]
			}
			side.points, side.bounds = append(side.points, point), side.bounds.Union(image.Rectangle{Min: point, Max: point.Add(image.Pt(1, 1))})
		}
		if min(sides[0].getHeight(), sides[1].getHeight()) < 0.35*s.getHeight() {
			continue
		}
		left, right := classifyShape(sides[0]), classifyShape(sides[1])
		if distance := (left.distance + right.distance + max(left.distance, right.distance)) / 3; distance < bestDistance {
			best, bestDistance = []symbol{left, right}, distance
		}
	}
	return best
}
