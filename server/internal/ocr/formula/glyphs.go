package formula

import (
	"image"
	"slices"

	"querent/internal/ocr/glyph"
)

const (
	stripsPerDigitHeight = 12
	// maxSplitCount bounds the work on texture, since one split classifies up to hundreds of parts.
	maxSplitCount = 20
)

// readGlyphs classifies the unread symbols of one row, from left to right. It joins the parts of a
// glyph, and splits glyphs that touch.
func (r *reader) readGlyphs(row []symbol) (read []symbol) {
	sortByLeft(row)
	for len(row) > 0 {
		next, partCount := r.readNextGlyph(row)
		read, row = append(read, r.splitTouching(next)...), row[partCount:]
	}
	return read
}

// readNextGlyph returns the glyph that the first partCount symbols of row form.
func (r *reader) readNextGlyph(row []symbol) (next symbol, partCount int) {
	const maxPartCount = 4
	if row[0].kind != unreadSymbol {
		return row[0], 1
	}
	next, partCount = r.classify(row[0]), 1
	for count := 2; count <= min(maxPartCount, len(row)); count++ {
		last, before := row[count-1], joinSymbols(row[:count-1]...)
		if last.kind != unreadSymbol || float64(last.bounds.Min.X-before.bounds.Max.X) > 0.1*r.digitHeight {
			break
		}
		joined := classifyShape(joinSymbols(before, last))
		isStacked := before.containsX(last.getCenterX()) || last.containsX(before.getCenterX())
		switch {
		case count == 2 && isStacked && r.isBar(row[0]) && r.isBar(last) && joined.getHeight() < r.digitHeight:
			joined.text, joined.confidence = "=", 1
		case count == 2 && isStacked && r.isDot(row[0]) && r.isDot(last):
			joined.text, joined.confidence = ":", 1
		case joined.confidence > doubtfulConfidence && joined.isGlyphOf("÷%≤≥i?!") && (isStacked || count > 2):
		case joined.confidence > doubtfulConfidence && last.isCenteredIn(before.bounds): // Such as the dot in a zero.
		case joined.confidence > minConfidence && isStacked && !r.isDot(last):
		case joined.confidence <= next.confidence*r.classify(last).confidence:
			continue
		}
		next, partCount = joined, count
	}
	return next, partCount
}

func (r *reader) classify(s symbol) symbol {
	switch {
	case r.isBar(s):
		s.kind, s.text, s.confidence = glyphSymbol, "-", 1
		// Blur can merge the two bars of an equals sign into one thick bar.
		if float64(len(s.points))/s.getWidth() > 0.21*r.digitHeight {
			s.confidence = doubtfulConfidence
		}
	case r.isDot(s):
		s.kind, s.confidence = dotSymbol, 1
	default:
		s = classifyShape(s)
	}
	return s
}

func classifyShape(s symbol) symbol {
	probabilities := glyph.Classify(s.points)
	s.kind, s.text = glyphSymbol, string(probabilities.GetBest())
	s.confidence = probabilities.Sum(s.text)
	if s.isGlyphOf("x×") {
		s.confidence = probabilities.Sum("x×")
		s.timesShare = probabilities.Sum("×") / s.confidence
	}
	return s
}

// splitTouching cuts a badly classified symbol into the most probable sequence of glyphs, if that
// is clearly more probable.
func (r *reader) splitTouching(s symbol) []symbol {
	const maxWidthInDigitHeights, minGain = 4, 1.5
	best, bestConfidence := []symbol{s}, max(0.3, minGain*s.confidence)
	if s.kind != glyphSymbol || s.text == "-" || bestConfidence >= 1 || s.getWidth() < 0.6*s.getHeight() || s.getWidth() > maxWidthInDigitHeights*r.digitHeight {
		return best
	}
	if r.splitCount++; r.splitCount > maxSplitCount {
		return best
	}
	// Italics need a slanted cut, and a superscript that overhangs its base one that leans left.
	for _, slant := range []float64{0, 0.25, -0.4} {
		if parts, confidence := r.findBestCuts(r.cutIntoStrips(s, slant)); confidence > bestConfidence {
			best, bestConfidence = parts, confidence
		}
	}
	return best
}

// cutIntoStrips returns the points of s in narrow strips that lean right by slant.
func (r *reader) cutIntoStrips(s symbol, slant float64) [][]image.Point {
	stripWidth := max(1, r.digitHeight/stripsPerDigitHeight)
	strips := make([][]image.Point, int((s.getWidth()+s.getHeight())/stripWidth)+1)
	for _, point := range s.points {
		position := float64(point.X-s.bounds.Min.X) + slant*(float64(point.Y)-s.getCenterY()) + s.getHeight()/2
		strips[int(position/stripWidth)] = append(strips[int(position/stripWidth)], point)
	}
	return slices.DeleteFunc(strips, func(strip []image.Point) bool { return strip == nil })
}

// findBestCuts groups strips into the glyphs with the largest product of confidences, by dynamic
// programming.
func (r *reader) findBestCuts(strips [][]image.Point) (parts []symbol, confidence float64) {
	const minStripCount, maxStripCount, minPrefixConfidence = 3, stripsPerDigitHeight * 3 / 2, 0.3
	type path struct {
		parts      []symbol
		confidence float64
	}
	best := make([]path, len(strips)+1)
	best[0].confidence = 1
	for start := range strips {
		if best[start].confidence < minPrefixConfidence {
			continue
		}
		for end := start + minStripCount; end <= min(start+maxStripCount, len(strips)); end++ {
			part := newSymbol(slices.Concat(strips[start:end]...))
			if part.getHeight() < 0.4*r.digitHeight {
				continue
			}
			part = classifyShape(part)
			// Any stem that is cut off a glyph looks like a stroke.
			if product := best[start].confidence * part.confidence; product > best[end].confidence && part.text != "|" {
				best[end] = path{append(slices.Clone(best[start].parts), part), product}
			}
		}
	}
	return best[len(strips)].parts, best[len(strips)].confidence
}
