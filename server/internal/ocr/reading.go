package ocr

import (
	"image"
	"strings"
	"unicode"
	"unicode/utf8"

	"querent/internal/analysis"
)

// word is a word of a line. left and right are offsets from the center of the line, in pixels of the photo.
type word struct {
	text        string
	left, right float64
	confidence  float64
}

// reading is what Tesseract read in a candidate.
type reading struct {
	candidate
	crop  crop
	words []word
}

// prepareReadings returns a reading without words for each of candidates.
func prepareReadings(candidates []candidate) []reading {
	readings := make([]reading, len(candidates))
	for index, line := range candidates {
		readings[index] = reading{candidate: line, crop: line.renderCrop(line.isUnevenlyLit)}
	}
	return readings
}

func countAlphanumerics(text string) (count int) {
	for _, character := range text {
		if analysis.IsUnspaced(character) {
			count += 2 // An ideograph is as much evidence as two letters.
		} else if unicode.IsLetter(character) || unicode.IsDigit(character) {
			count++
		}
	}
	return count
}

func (r reading) getText() string {
	var text strings.Builder
	for _, next := range r.words {
		last, _ := utf8.DecodeLastRuneInString(text.String())
		first, _ := utf8.DecodeRuneInString(next.text)
		if text.Len() > 0 && (!analysis.IsUnspaced(last) || !analysis.IsUnspaced(first)) {
			text.WriteByte(' ')
		}
		text.WriteString(next.text)
	}
	return text.String()
}

// measureMeanConfidence weights each word by its width.
func measureMeanConfidence(readings []reading) float64 {
	sum, totalWidth := 0.0, 0.0
	for _, read := range readings {
		for _, next := range read.words {
			sum, totalWidth = sum+next.confidence*(next.right-next.left), totalWidth+next.right-next.left
		}
	}
	return sum / max(1, totalWidth)
}

func (r reading) measureConfidence() float64 { return measureMeanConfidence([]reading{r}) }

// isSettled reports whether reading the line again is unlikely to improve r.
func (r reading) isSettled() bool {
	return r.measureConfidence() >= minSettledConfidence && 2*countAlphanumerics(r.getText()) >= r.glyphCount
}

// toLines returns the lines of readings in reading order.
func toLines(readings []reading, picture *image.NRGBA) []Line {
	lines := make([]Line, len(readings))
	for index, read := range readings {
		lines[index] = Line{Text: read.getText(), Box: read.box, Confidence: read.measureConfidence()}
		lines[index].TextColor, lines[index].BackgroundColor = read.measureColors(picture)
	}
	return sortInReadingOrder(lines)
}

func joinReadings(readings []reading) string {
	texts := make([]string, len(readings))
	for index, read := range readings {
		texts[index] = read.getText()
	}
	return strings.Join(texts, "\n")
}
