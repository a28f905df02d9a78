package ocr

import (
	"cmp"
	"slices"
	"strings"
)

const (
	minLineConfidence     = 0.45
	minMatchingConfidence = 0.15
	minWeakLineConfidence = 0.65
	minCleanQuality       = 0.8
	// minLongLineLength is in letters and digits.
	minLongLineLength = 4
	// minPageLineCount settled lines make a photo a page.
	minPageLineCount   = 8
	minPageLineQuality = 0.75
)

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
	pageLineHeight := measurePageLineHeight(readings)
	var legible []reading
	for _, read := range readings {
		if read = read.trimNoise().restoreSpaces(); read.isLegible() || read.isLineOfPage(pageLineHeight) {
			legible = append(legible, read)
		}
	}
	kept := removeOverlaps(legible)
	// Texture yields stray characters, but rarely a word.
	if len(kept) > 0 && countAlphanumerics(kept[0].getText()) < 3 && kept[0].quality < 0.9 {
		return nil
	}
	return kept
}

// measurePageLineHeight returns the typical line height of a page, or 0 for a photo with little text.
func measurePageLineHeight(readings []reading) float64 {
	var heights []float64
	for _, read := range readings {
		if read.isSettled() && countAlphanumerics(read.getText()) >= minLongLineLength {
			heights = append(heights, read.box.Height)
		}
	}
	if len(heights) < minPageLineCount {
		return 0
	}
	return computeMedian(heights)
}

// isLineOfPage reports whether r looks like the lines of its page, which makes a doubtful line text too.
func (r reading) isLineOfPage(pageLineHeight float64) bool {
	return r.box.Height > 0.6*pageLineHeight && r.box.Height < 1.6*pageLineHeight && r.quality >= minPageLineQuality &&
		r.measureConfidence() >= minMatchingConfidence && countAlphanumerics(r.getText()) > 0
}

// removeOverlaps returns readings, best first, without the lines and words that a better one covers.
func removeOverlaps(readings []reading) (kept []reading) {
	measureScore := func(read reading) float64 {
		const baseScore = 0.25 // A whole line that reads doubtfully beats a confident fragment of it.
		return (baseScore + read.measureConfidence()) * float64(countAlphanumerics(read.getText()))
	}
	slices.SortStableFunc(readings, func(a, b reading) int { return cmp.Compare(measureScore(b), measureScore(a)) })
	isCovered := func(box Box) bool {
		return slices.ContainsFunc(kept, func(better reading) bool { return better.box.measureOverlap(box) > maxOverlap })
	}
	for _, read := range readings {
		read.words = slices.DeleteFunc(slices.Clone(read.words), func(next word) bool {
			return isCovered(read.box.toBox(extent{next.left, -read.box.Height / 2, next.right, read.box.Height / 2}))
		})
		if len(read.words) > 0 && !isCovered(read.box) {
			kept = append(kept, read)
		}
	}
	return kept
}
