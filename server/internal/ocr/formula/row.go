package formula

import (
	"regexp"
	"strings"
)

// Spaces after a dot, in digit heights. Between the two limits, the dot may be a decimal point or not.
const (
	minDoubtfulSpace = 0.11
	minSpace         = 0.17
)

var mixedNumberPattern = regexp.MustCompile(`(^|[^\d.,^])(\d+) ?\((\d+/\d+)\)`)

// rowText is the text of a sequence of symbols, with the confidence of the least sure one.
type rowText struct {
	text       string
	confidence float64
}

// formatRow returns the text of classified symbols, which are sorted from left to right.
func (r *reader) formatRow(row []symbol) rowText {
	var text strings.Builder
	var previous symbol
	confidence := 1.0
	for index := 0; index < len(row); index++ {
		var next symbol
		if index+1 < len(row) {
			next = row[index+1]
		}
		exponentLength, isClear := r.countSuperscripts(row[index], row[index+1:])
		current := r.resolveInContext(previous, row[index], next, exponentLength > 0)
		if current.text == "" {
			continue
		}
		if previous.text != "" && r.needsSpace(previous, current, row[:index]) {
			text.WriteByte(' ')
		}
		text.WriteString(current.text)
		confidence = min(confidence, current.confidence)
		if !isClear {
			confidence = min(confidence, doubtfulConfidence)
		}
		if exponentLength > 0 {
			exponent := r.formatRow(row[index+1 : index+1+exponentLength])
			text.WriteString("^" + addParentheses(strings.ReplaceAll(exponent.text, " ", "")))
			confidence, index = min(confidence, exponent.confidence), index+exponentLength
		}
		previous = current
	}
	return rowText{mixedNumberPattern.ReplaceAllString(text.String(), "$1($2 + $3)"), confidence}
}

// resolveInContext settles what the shape of current leaves open. A missing neighbor is the zero symbol.
func (r *reader) resolveInContext(previous, current, next symbol, hasExponent bool) symbol {
	endsOperand := previous.text != "" && !previous.isOperator() && previous.text != "(" && !previous.isProse() && previous.kind != dotSymbol
	startsOperand := next.text != "" && !next.isOperator() && next.text != ")" && !next.isProse() && !hasExponent
	switch {
	case current.kind == dotSymbol:
		current.text = r.readDot(previous, current, next)
		if previous.isDigit() && next.isDigit() && r.measureSpaceAfter(previous, current, next) > minDoubtfulSpace && r.measureSpaceAfter(previous, current, next) <= minSpace {
			current.confidence = doubtfulConfidence
		}
	case current.kind == fractionSymbol && (endsOperand || startsOperand || hasExponent || strings.ContainsAny(previous.text, "÷:/")):
		current.text = "(" + current.text + ")"
	case current.isGlyphOf("x×"):
		current = r.readCross(previous, current, next, endsOperand && (startsOperand || next.text == "-"))
	case current.isDigit() && previous.isLetter() && r.measureGap(previous, current) < 0.4:
		current.confidence = doubtfulConfidence // A lost superscript, or the o or l of a word.
	case current.isGlyphOf("|") && current.getHeight() < 1.15*r.digitHeight:
		current.text, current.confidence = "1", doubtfulConfidence
	case current.isGlyphOf("/") && !endsOperand && !previous.isWord():
		current.text, current.confidence = "1", doubtfulConfidence
	}
	return current
}

// readCross tells the letter x from the multiplication sign, which has space on both sides.
func (r *reader) readCross(previous, cross, next symbol, isBetweenOperands bool) symbol {
	gapBefore, gapAfter := r.measureGap(previous, cross), r.measureGap(cross, next)
	switch {
	case !isBetweenOperands:
		cross.text = "x"
	case next.isDigit() || next.isWord() || next.kind == fractionSymbol:
		cross.text = "×"
	case min(gapBefore, gapAfter) > 0.3 && cross.timesShare > 0.5:
		cross.text = "×"
	case gapAfter > gapBefore+0.15 && gapBefore < 0.25:
		cross.text = "x"
	case min(gapBefore, gapAfter) > 0.3:
		cross.text, cross.confidence = "×", doubtfulConfidence
	default:
		cross.confidence *= max(cross.timesShare, 1-cross.timesShare)
	}
	return cross
}

// readDot returns "" for a speck.
func (r *reader) readDot(previous, dot, next symbol) string {
	const minDiameter = 0.085 // In digit heights.
	neighbor := previous
	if neighbor.text == "" || neighbor.isOperator() {
		neighbor = next
	}
	if neighbor.text == "" || max(dot.getWidth(), dot.getHeight()) < minDiameter*r.digitHeight {
		return ""
	}
	baseline, digitHeight := r.estimateMetrics(neighbor)
	isTall := dot.getHeight() > 1.45*dot.getWidth() || dot.getHeight() > 1.2*dot.getWidth() && dot.getCenterY() > baseline
	switch elevation := (baseline - dot.getCenterY()) / digitHeight; {
	case elevation < -0.3:
		return ""
	case elevation < 0.22 && isTall:
		return ","
	case elevation < 0.22:
		return "."
	case elevation > 0.7 && isTall:
		return "'"
	case elevation < 0.7 && previous.text != "" && next.text != "":
		return "*"
	default:
		return ""
	}
}

// measureGap returns the horizontal distance between two symbols, in digit heights.
func (r *reader) measureGap(left, right symbol) float64 {
	return float64(right.bounds.Min.X-left.bounds.Max.X) / r.digitHeight
}

// measureSpaceAfter returns how much wider the gap after dot is than that of a decimal point, as in
// "3. 2x = 8". The digit 1 has blank space of its own.
func (r *reader) measureSpaceAfter(previous, dot, next symbol) float64 {
	const usualGap, paddingOfOne = 0.12, 0.07
	space := r.measureGap(dot, next) - max(usualGap, r.measureGap(previous, dot)-paddingOfOne)
	if strings.HasPrefix(next.text, "1") {
		space -= paddingOfOne
	}
	return space
}

// needsSpace reports whether a space precedes current. preceding ends with previous or its exponent.
func (r *reader) needsSpace(previous, current symbol, preceding []symbol) bool {
	adjacent := preceding[len(preceding)-1]
	gap := r.measureGap(adjacent, current)
	switch {
	case current.kind == dotSymbol || current.text == ":":
		return false
	case previous.isWord() || current.isWord() || previous.text == ":":
		return true
	case previous.isOperator() || current.isOperator():
		return gap > 0.2
	case previous.kind == dotSymbol && len(preceding) > 1:
		return r.measureSpaceAfter(preceding[len(preceding)-2], adjacent, current) > minSpace
	case previous.text == ")" && current.text != "(":
		return gap > 0.35
	case previous.isDigit() && current.isDigit() && adjacent.bounds != previous.bounds:
		return true
	default:
		return gap > 0.75
	}
}
