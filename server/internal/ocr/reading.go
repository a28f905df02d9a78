package ocr

import (
	"cmp"
	"image"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"querent/internal/analysis"
)

const (
	minLineConfidence     = 0.45
	minMatchingConfidence = 0.15
	// A line of fewer than minLongLineLength letters and digits needs minShortLineConfidence.
	minLongLineLength      = 4
	minShortLineConfidence = 0.75
	// minPageLineCount legible lines make a photo a page, in which a doubtful line is text too.
	minPageLineCount = 8
)

// word is a word of a crop. left and right are in crop pixels.
type word struct {
	text        string
	left, right float64
	confidence  float64
}

// reading is what Tesseract read in a candidate.
type reading struct {
	candidate
	words []word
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

func (r reading) isLegible() bool {
	length := countAlphanumerics(r.getText())
	// Tesseract's confidence is low for display type that it reads well. One character per glyph is
	// independent evidence.
	if r.glyphCount >= 3 && r.quality >= minLoneGlyphQuality && r.measureConfidence() >= minMatchingConfidence &&
		4*length >= 3*r.glyphCount && 4*length <= 5*r.glyphCount && length >= 3 {
		return true
	}
	if length < minLongLineLength {
		return length > 0 && r.measureConfidence() >= minShortLineConfidence
	}
	return r.measureConfidence() >= minLineConfidence
}

// trimNoise removes the arrows, pictograms and frame edges that were read as words at the ends.
func (r reading) trimNoise() reading {
	isNoise := func(end word) bool {
		length := countAlphanumerics(end.text)
		return length <= 1 && end.confidence < 0.3 || length <= 1 && strings.ContainsAny(end.text, `|\_~[]{}<>`)
	}
	for len(r.words) > 1 && isNoise(r.words[0]) {
		r.words = r.words[1:]
	}
	for len(r.words) > 1 && isNoise(r.words[len(r.words)-1]) {
		r.words = r.words[:len(r.words)-1]
	}
	return r
}

// selectLegible returns the readings that are text, without overlaps.
func selectLegible(readings []reading) []reading {
	var legible, doubtful []reading
	for _, read := range readings {
		if read = read.trimNoise(); read.isLegible() {
			legible = append(legible, read)
		} else if countAlphanumerics(read.getText()) > 0 && read.quality >= minLoneGlyphQuality {
			doubtful = append(doubtful, read)
		}
	}
	if len(legible) >= minPageLineCount {
		legible = append(legible, doubtful...)
	}
	measureScore := func(read reading) float64 {
		return read.measureConfidence() * float64(countAlphanumerics(read.getText()))
	}
	slices.SortStableFunc(legible, func(a, b reading) int { return cmp.Compare(measureScore(b), measureScore(a)) })
	var kept []reading
	for _, read := range legible {
		if !slices.ContainsFunc(kept, func(better reading) bool { return better.box.measureOverlap(read.box) > maxOverlap }) {
			kept = append(kept, read)
		}
	}
	// Texture yields stray characters, but rarely a word.
	if len(kept) > 0 && countAlphanumerics(kept[0].getText()) < 3 && kept[0].quality < 0.9 {
		return nil
	}
	return kept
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
