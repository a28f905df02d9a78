package ocr

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode"
)

// placedLine is a line with its extent in the upright frame of the page.
type placedLine struct {
	Line
	area extent
}

// JoinLines returns the text of lines, which are in reading order, with one row per text line.
func JoinLines(lines []Line) string {
	var text strings.Builder
	for index, line := range lines {
		switch {
		case index == 0:
		case line.IsInRowOf(lines[index-1]):
			text.WriteByte(' ')
		default:
			text.WriteByte('\n')
		}
		text.WriteString(line.Text)
	}
	return text.String()
}

// IsInRowOf reports whether l and other are on the same baseline, like a dish and its price.
func (l Line) IsInRowOf(other Line) bool {
	if other.Box.Width > l.Box.Width {
		return other.Box.isInRowOf(l.Box)
	}
	return l.Box.isInRowOf(other.Box)
}

// sortInReadingOrder reads columns of words one after the other, and tables row by row.
func sortInReadingOrder(lines []Line) []Line {
	if len(lines) == 0 {
		return lines
	}
	frame := Box{Angle: alignAngles(lines)}
	placed := make([]placedLine, len(lines))
	for index, line := range lines {
		placed[index] = placedLine{line, frame.locate(line.Box)}
	}
	cutRecursively(placed)
	for index, line := range placed {
		lines[index] = line.Line
	}
	return lines
}

// alignAngles gives the lines that are nearly parallel to the widest their common angle, and returns
// it. The angle of one short line is too inexact to find its price at the other end of the row.
func alignAngles(lines []Line) float64 {
	const maxDeviation = 0.035
	widest := slices.MaxFunc(lines, func(a, b Line) int { return cmp.Compare(a.Box.Width, b.Box.Width) }).Box
	var parallel []*Box
	var sum, totalWeight float64
	for index := range lines {
		if box := &lines[index].Box; math.Abs(box.Angle-widest.Angle) <= maxDeviation {
			weight := box.Width * box.Width
			parallel, sum, totalWeight = append(parallel, box), sum+weight*box.Angle, totalWeight+weight
		}
	}
	for _, box := range parallel {
		box.Angle = sum / totalWeight
	}
	return sum / totalWeight
}

// cutRecursively sorts lines in place by the XY-cut algorithm.
func cutRecursively(lines []placedLine) {
	if len(lines) < 2 {
		return
	}
	getColumnSpan := func(line placedLine) (start, end float64) { return line.area.left, line.area.right }
	// Only the middle of a line counts, because the boxes of adjacent rows may overlap.
	getRowSpan := func(line placedLine) (start, end float64) {
		return line.area.top + line.Box.Height/4, line.area.bottom - line.Box.Height/4
	}
	index := sortAndFindGap(lines, getColumnSpan)
	if !isTextColumn(lines[:index]) || !isTextColumn(lines[index:]) {
		index = sortAndFindGap(lines, getRowSpan)
	}
	if index == 0 {
		sortAndFindGap(lines, getColumnSpan)
		return
	}
	cutRecursively(lines[:index])
	cutRecursively(lines[index:])
}

// sortAndFindGap sorts lines along an axis and returns the index after the widest gap, or 0.
func sortAndFindGap(lines []placedLine, getSpan func(placedLine) (start, end float64)) (gapIndex int) {
	slices.SortStableFunc(lines, func(a, b placedLine) int {
		startA, _ := getSpan(a)
		startB, _ := getSpan(b)
		return cmp.Compare(startA, startB)
	})
	_, reach := getSpan(lines[0])
	widestGap := 0.0
	for index, line := range lines {
		start, end := getSpan(line)
		if start-reach > widestGap {
			gapIndex, widestGap = index, start-reach
		}
		reach = max(reach, end)
	}
	return gapIndex
}

// isTextColumn reports whether lines are several lines of words, as opposed to prices or quantities.
func isTextColumn(lines []placedLine) bool {
	wordLineCount := 0
	for _, line := range lines {
		if countAlphanumerics(strings.TrimFunc(line.Text, func(character rune) bool { return !unicode.IsLetter(character) })) >= minLongLineLength {
			wordLineCount++
		}
	}
	return wordLineCount >= 2 && 2*wordLineCount >= len(lines)
}
