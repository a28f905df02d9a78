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
	minWeakLineConfidence = 0.65
	minCleanQuality       = 0.8
	// minLongLineLength is in letters and digits.
	minLongLineLength = 4
	// minPageLineCount settled lines make a photo a page, in which a doubtful line is text too.
	minPageLineCount   = 8
	minPageLineQuality = 0.6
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

// isLegible asks more confidence of a short line, and of one that looks like texture.
func (r reading) isLegible() bool {
	length, confidence, isClean := countAlphanumerics(r.getText()), r.measureConfidence(), r.quality >= minCleanQuality
	hasCharacterPerGlyph := 4*length >= 3*r.glyphCount && 4*length <= 5*r.glyphCount
	switch {
	case length < 3:
		return length > 0 && isClean && confidence >= minSettledConfidence
	case length < minLongLineLength && !isClean:
		return confidence >= minSettledConfidence
	case length < minLongLineLength || !isClean:
		return confidence >= minWeakLineConfidence
	// Tesseract's confidence is low for display type that it reads well.
	case hasCharacterPerGlyph:
		return confidence >= minMatchingConfidence
	default:
		return confidence >= minLineConfidence
	}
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
	settledCount := 0
	for _, read := range readings {
		if read.isSettled() && countAlphanumerics(read.getText()) >= minLongLineLength {
			settledCount++
		}
		if read = read.trimNoise().restoreSpaces(); read.isLegible() {
			legible = append(legible, read)
		} else if countAlphanumerics(read.getText()) > 0 && read.quality >= minPageLineQuality {
			doubtful = append(doubtful, read)
		}
	}
	if settledCount >= minPageLineCount {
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
