package formula

import "math"

// Raises are in digit heights. Fonts and typesetters raise a superscript by 0.38 to 0.6, and the
// descending digits of old-style figures lower a base by up to 0.27.
const (
	minRaise       = 0.27
	raiseTolerance = 0.05
	maxDrop        = 0.4
)

const (
	smallLetters      = "acemnrsuvwxzπ"
	descendingLetters = "gpqy"
	brackets          = "()[]/"
)

// estimateFontHeight returns the height of a digit in the size of s, a glyph other than an operator.
func (s symbol) estimateFontHeight() float64 {
	switch {
	case s.isGlyphOf(brackets):
		return 0.77 * s.getHeight()
	case s.isGlyphOf(smallLetters):
		return s.getHeight() / 0.72
	}
	return s.getHeight()
}

// estimateMetrics returns the baseline on which s stands, and the height of a digit in the size of s.
func (r *reader) estimateMetrics(s symbol) (baseline, digitHeight float64) {
	const axisHeight = 0.42 // Of a minus sign above the baseline, in digit heights.
	switch {
	case s.kind != glyphSymbol || s.isGlyphOf(operators+":"):
		return s.getCenterY() + axisHeight*r.digitHeight, r.digitHeight
	case s.isGlyphOf(brackets):
		// The brackets around a fraction are taller than their font.
		digitHeight = min(s.estimateFontHeight(), 1.2*r.digitHeight)
		return s.getCenterY() + axisHeight*digitHeight, digitHeight
	case s.isGlyphOf(descendingLetters):
		return float64(s.bounds.Max.Y) - 0.29*s.getHeight(), s.estimateFontHeight()
	}
	return float64(s.bounds.Max.Y), s.estimateFontHeight()
}

// measureRaise returns how far the baseline of s is above that of base, in digit heights of base.
func (r *reader) measureRaise(s, base symbol) float64 {
	baseBaseline, digitHeight := r.estimateMetrics(base)
	baseline, _ := r.estimateMetrics(s)
	return (baseBaseline - baseline) / digitHeight
}

// countSuperscripts returns how many of the symbols that follow base are its exponent. isClear is
// false when one is halfway up, or below the baseline.
func (r *reader) countSuperscripts(base symbol, following []symbol) (count int, isClear bool) {
	if base.isOperator() || base.kind == dotSymbol || base.isWord() || base.isGlyphOf("([:") {
		return 0, true
	}
	isClear = true
	for ; count < len(following); count++ {
		next := following[count]
		if next.isWord() || next.kind == dotSymbol && count == 0 { // A raised dot is a prime.
			break
		}
		raise := r.measureRaise(next, base)
		isHalfwayUp := !next.isOperator() && math.Abs(raise-minRaise) < raiseTolerance
		if next.kind == glyphSymbol && (isHalfwayUp || raise < -maxDrop || r.isSubscript(next, base)) {
			isClear = false
		}
		if raise < minRaise {
			break
		}
	}
	for count > 0 && (following[count-1].isOperator() || following[count-1].kind == dotSymbol) {
		count--
	}
	return count, isClear
}

func (r *reader) isSubscript(s, base symbol) bool {
	_, baseHeight := r.estimateMetrics(base)
	return s.isDigit() && r.measureRaise(s, base) < -0.15 && s.getHeight() < 0.82*baseHeight
}
