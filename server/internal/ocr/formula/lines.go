package formula

import (
	"cmp"
	"image"
	"math"
	"slices"
	"strings"
	"unicode"
)

// line is the part of a row that is in one column of the page.
type line struct {
	rowText
	// label is the number or letter of the exercise that starts in the line. It is not part of text.
	label  string
	bounds image.Rectangle
	// hasProse is true when the line has a word, and startsWithProse when its first symbol is one.
	hasProse, startsWithProse bool
}

// groupRows returns the rows from top to bottom. It follows each row from left to right, so that
// the rows of a page in perspective stay apart. Superscripts belong to the row of their base.
func (r *reader) groupRows(symbols []symbol) (rows [][]symbol) {
	const maxOffset = 0.8 // In digit heights.
	sortByLeft(symbols)
	var dots []symbol
	for _, s := range symbols {
		if r.isDot(s) {
			dots = append(dots, s)
		} else if index, offset := r.findNearestRow(rows, s); offset < maxOffset {
			rows[index] = append(rows[index], s)
		} else {
			rows = append(rows, []symbol{s})
		}
	}
	// Dots come last, so that specks neither start a row nor deflect one.
	dotsByRow := make([][]symbol, len(rows))
	for _, dot := range dots {
		if index, offset := r.findNearestRow(rows, dot); offset < maxOffset && r.isNextToRow(dot, rows[index]) {
			dotsByRow[index] = append(dotsByRow[index], dot)
		}
	}
	for index := range rows {
		rows[index] = append(rows[index], dotsByRow[index]...)
	}
	slices.SortStableFunc(rows, func(a, b []symbol) int { return cmp.Compare(a[0].getCenterY(), b[0].getCenterY()) })
	return rows
}

// findNearestRow returns the row whose symbols just left of s are vertically closest to it, with
// the distance in digit heights. The symbols of each row are sorted from left to right.
func (r *reader) findNearestRow(rows [][]symbol, s symbol) (nearestIndex int, offset float64) {
	const neighborCount = 4
	offset = math.Inf(1)
	for index, row := range rows {
		end, _ := slices.BinarySearchFunc(row, s.bounds.Min.X+1, func(other symbol, x int) int { return cmp.Compare(other.bounds.Min.X, x) })
		for _, neighbor := range row[max(0, end-neighborCount):max(1, end)] {
			if distance := r.measureRowOffset(neighbor, s); distance < offset {
				nearestIndex, offset = index, distance
			}
		}
	}
	return nearestIndex, offset
}

// measureRowOffset returns the vertical distance of s from its left neighbor, in digit heights. The
// exponent of a tall bracket is at its top.
func (r *reader) measureRowOffset(neighbor, s symbol) float64 {
	offset := math.Abs(neighbor.getCenterY() - s.getCenterY())
	if neighbor.kind == unreadSymbol && neighbor.getHeight() > 1.8*r.digitHeight && r.measureGap(neighbor, s) < 1 && classifyShape(neighbor).isGlyphOf(")]") {
		offset = min(offset, math.Abs(float64(neighbor.bounds.Min.Y)-s.getCenterY()))
	}
	return offset / r.digitHeight
}

func (r *reader) isNextToRow(dot symbol, row []symbol) bool {
	reach := dot.bounds.Inset(-int(0.7 * r.digitHeight))
	return slices.ContainsFunc(row, func(s symbol) bool { return s.bounds.Overlaps(reach) })
}

// splitColumns splits a row at its wide gaps.
func (r *reader) splitColumns(row []symbol) (cells [][]symbol) {
	const minColumnGap = 3 // In digit heights.
	start := 0
	for end := 1; end <= len(row); end++ {
		if end == len(row) || r.measureGap(row[end-1], row[end]) >= minColumnGap {
			cells, start = append(cells, row[start:end]), end
		}
	}
	return cells
}

func (r *reader) readLine(symbols []symbol) line {
	label, body := r.cutLabel(symbols)
	return line{
		rowText: r.formatRow(body), label: label, bounds: joinSymbols(symbols...).bounds,
		hasProse: slices.ContainsFunc(body, symbol.isWord), startsWithProse: body[0].isWord(),
	}
}

// isLegible is false for a drawing, a stain or texture. A badly read equation stays, and makes the
// reading doubtful, since the rest of a system is another problem without it.
func isLegible(symbols []symbol) bool {
	const minSureShare, minOperandShare = 0.6, 0.3
	sure := selectSymbols(symbols, func(s symbol) bool { return s.confidence >= minConfidence && s.kind != dotSymbol })
	operands := selectSymbols(sure, func(s symbol) bool {
		return strings.ContainsFunc(s.text, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Digit) })
	})
	if len(operands) >= 2 && slices.ContainsFunc(sure, func(s symbol) bool { return s.text == "=" }) {
		return true
	}
	count := float64(len(symbols))
	return float64(len(sure)) >= minSureShare*count && float64(len(operands)) >= minOperandShare*count && (count > 1 || symbols[0].kind != glyphSymbol)
}

// joinLines joins wrapped prose into one line.
func joinLines(lines []line) (text string) {
	for index, current := range lines {
		switch {
		case index == 0:
		case lines[index-1].hasProse && current.startsWithProse:
			text += " "
		default:
			text += "\n"
		}
		text += current.text
	}
	return text
}
