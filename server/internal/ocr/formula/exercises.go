package formula

import (
	"cmp"
	"image"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	labelPattern     = regexp.MustCompile(`^(?:\d{1,3}|[a-h])[.)]$|^\((?:\d{1,2}|[a-h])\)$`)
	bareLabelPattern = regexp.MustCompile(`^(?:\d{1,3}|[a-h])$`)
)

// cutLabel separates the number or letter of an exercise, such as "12." or "b)", from the rest of
// symbols. body is not empty.
func (r *reader) cutLabel(symbols []symbol) (label string, body []symbol) {
	const maxLabelLength, minBareLabelGap = 4, 0.9
	for length := 1; length <= min(maxLabelLength, len(symbols)-1); length++ {
		last, next := symbols[length-1], symbols[length]
		label = r.formatRow(symbols[:length]).text
		if next.isOperator() && next.text != "-" {
			continue
		}
		if labelPattern.MatchString(label) && r.needsSpace(last, symbol{text: next.text, bounds: next.bounds}, symbols[:length]) ||
			bareLabelPattern.MatchString(label) && r.measureGap(last, next) > minBareLabelGap && !next.isOperator() && !continuesSentence(next) {
			return label, symbols[length:]
		}
	}
	return "", symbols
}

func continuesSentence(next symbol) bool {
	first, _ := utf8.DecodeRuneInString(next.text)
	return next.isWord() && !unicode.IsUpper(first)
}

// selectExercise returns, of a page with several labeled exercises, the one nearest to focus,
// preceded by the instruction that they share. It returns all lines of any other page.
func (r *reader) selectExercise(lines []line, focus image.Point) []line {
	var exercises [][]line
	for index, first := range lines {
		if first.label != "" && !first.isInstruction() {
			exercises = append(exercises, r.followParagraph(lines[index:]))
		}
	}
	if len(exercises) < 2 {
		return lines
	}
	nearest := slices.MinFunc(exercises, func(a, b []line) int { return cmp.Compare(measureDistance(a, focus), measureDistance(b, focus)) })
	for _, above := range slices.Backward(lines) {
		if above.isInstruction() && above.bounds.Min.Y < nearest[0].bounds.Min.Y && !nearest[0].hasProse {
			return append([]line{above}, nearest...)
		}
	}
	return nearest
}

// isInstruction reports whether l is only a sentence such as "Solve each equation.".
func (l line) isInstruction() bool {
	return l.startsWithProse && !strings.ContainsFunc(l.text, unicode.IsDigit) && !strings.ContainsAny(l.text, "+=^")
}

// followParagraph returns the first of lines and the unlabeled ones directly below it.
func (r *reader) followParagraph(lines []line) []line {
	const maxLineGap = 2 // In digit heights.
	paragraph := []line{lines[0]}
	for _, next := range lines[1:] {
		last := paragraph[len(paragraph)-1]
		if next.bounds.Min.X >= last.bounds.Max.X || next.bounds.Max.X <= last.bounds.Min.X {
			continue
		}
		if next.label != "" || float64(next.bounds.Min.Y-last.bounds.Max.Y) > maxLineGap*r.digitHeight || next.isInstruction() && !last.hasProse {
			break
		}
		paragraph = append(paragraph, next)
	}
	return paragraph
}

// measureDistance returns how far point is from the nearest of lines.
func measureDistance(lines []line, point image.Point) float64 {
	distance := math.Inf(1)
	for _, next := range lines {
		offsetX := max(0, next.bounds.Min.X-point.X, point.X-next.bounds.Max.X)
		offsetY := max(0, next.bounds.Min.Y-point.Y, point.Y-next.bounds.Max.Y)
		distance = min(distance, math.Hypot(float64(offsetX), float64(offsetY)))
	}
	return distance
}
