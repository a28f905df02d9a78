package ocr

import (
	"regexp"
	"strings"
)

const (
	// minRaise is how far, in digit heights, the axis of a superscript is above that of its base.
	minRaise  = 0.3
	operators = "+-=×÷*<>≤≥"
)

var mixedNumberPattern = regexp.MustCompile(`(^|[^\d.,^])(\d+) ?\((\d+/\d+)\)`)

// estimateMetrics returns the line on which a minus sign next to s would lie, and the height of a
// digit in the size of s.
func (s symbol) estimateMetrics() (axis, digitHeight float64) {
	const axisHeight = 0.42 // In digit heights above the baseline.
	baseline, height := float64(s.bounds.Max.Y), s.getHeight()
	switch {
	case s.kind != glyphSymbol || strings.Contains(operators+":", s.text):
		return s.getCenterY(), height
	case strings.Contains("()[]/", s.text):
		return s.getCenterY(), 0.77 * height
	case strings.Contains("gpqy", s.text):
		baseline -= 0.29 * height
	case strings.Contains("acemnrsuvwxzπ", s.text):
		height /= 0.72
	}
	return baseline - axisHeight*height, height
}

func (s symbol) isOperator() bool {
	return s.kind == glyphSymbol && strings.Contains(operators, s.text)
}

func (s symbol) isDigit() bool {
	return s.kind == glyphSymbol && strings.Contains("0123456789", s.text)
}

// measureRaise returns how far s is above base, in digit heights of base.
func (p page) measureRaise(s, base symbol) float64 {
	baseAxis, digitHeight := base.estimateMetrics()
	if base.kind != glyphSymbol || base.isOperator() {
		digitHeight = p.glyphHeight
	}
	axis, _ := s.estimateMetrics()
	return (baseAxis - axis) / digitHeight
}

// countSuperscripts returns how many of the symbols that follow base are its exponent.
func (p page) countSuperscripts(base symbol, following []symbol) (count int) {
	if base.isOperator() || base.kind == dotSymbol || base.kind == wordSymbol || base.text == "(" {
		return 0
	}
	for count < len(following) && following[count].kind != wordSymbol && p.measureRaise(following[count], base) > minRaise {
		if following[count].kind == dotSymbol && count == 0 {
			break // A prime.
		}
		count++
	}
	for count > 0 && following[count-1].isOperator() {
		count--
	}
	return count
}

// formatRow returns the text of classified symbols, which are sorted from left to right.
func (p page) formatRow(row []symbol) string {
	var text strings.Builder
	var previous symbol
	for index := 0; index < len(row); index++ {
		current := row[index]
		exponent := row[index+1 : index+1+p.countSuperscripts(current, row[index+1:])]
		var next symbol
		if index+1 < len(row) {
			next = row[index+1]
		}
		current = p.resolveInContext(previous, current, next, len(exponent) > 0)
		if index > 0 && p.needsSpace(previous, current, row[index-1]) {
			text.WriteByte(' ')
		}
		text.WriteString(current.text)
		if len(exponent) > 0 {
			text.WriteString("^" + parenthesize(strings.ReplaceAll(p.formatRow(exponent), " ", "")))
			index += len(exponent)
		}
		previous = current
	}
	return mixedNumberPattern.ReplaceAllString(text.String(), "$1($2 + $3)")
}

// resolveInContext settles what the shape of current leaves open. A missing neighbor is the zero symbol.
func (p page) resolveInContext(previous, current, next symbol, hasExponent bool) symbol {
	endsOperand := previous.text != "" && !previous.isOperator() && previous.text != "(" && previous.kind != wordSymbol
	startsOperand := next.text != "" && !next.isOperator() && next.text != ")" && next.kind != wordSymbol && !hasExponent
	switch {
	case current.kind == dotSymbol:
		current.text = p.readDot(previous, current, next)
	case current.kind == fractionSymbol && (endsOperand || startsOperand || hasExponent || strings.ContainsAny(previous.text, "÷:/")):
		current.text = "(" + current.text + ")"
	case current.text == "x" && endsOperand && startsOperand && (next.isDigit() || next.kind == fractionSymbol):
		current.text = "×"
	case current.text == "×" && (!endsOperand || !startsOperand && next.text != "-"):
		current.text = "x"
	case current.text == "×" && next.text == "-" && next.bounds.Min.X-current.bounds.Max.X > 2*(current.bounds.Min.X-previous.bounds.Max.X):
		current.text = "x"
	}
	return current
}

func (p page) readDot(previous, dot, next symbol) string {
	neighbor := previous
	if neighbor.text == "" || neighbor.isOperator() {
		neighbor = next
	}
	if neighbor.text == "" {
		return ""
	}
	isTall := dot.getHeight() > 1.45*dot.getWidth()
	switch raise := p.measureRaise(dot, neighbor); {
	case raise < -0.2 && isTall:
		return ","
	case raise < -0.2:
		return "."
	case raise > minRaise && isTall:
		return "'"
	case raise < minRaise && previous.text != "" && next.text != "":
		return "*"
	default:
		return "" // A speck.
	}
}

// needsSpace reports whether a space precedes current. adjacent is previous or its exponent.
func (p page) needsSpace(previous, current, adjacent symbol) bool {
	gap := float64(current.bounds.Min.X-adjacent.bounds.Max.X) / p.glyphHeight
	switch {
	case current.kind == dotSymbol || current.text == ":":
		return false
	case previous.kind == wordSymbol || current.kind == wordSymbol || previous.text == ":":
		return true
	case previous.isOperator() || current.isOperator():
		return gap > 0.2
	case previous.isDigit() && current.isDigit() && adjacent.bounds != previous.bounds:
		return true
	default:
		return gap > 0.75
	}
}
