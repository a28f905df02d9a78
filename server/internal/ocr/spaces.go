package ocr

import (
	"slices"
)

// inkRun is a range of columns that have ink, in the coordinates of word.
type inkRun struct{ left, right float64 }

// restoreSpaces splits the words that have a gap of a whole character. Tesseract's dictionary makes
// it drop such spaces in monospaced print, as in "2 X".
func (r reading) restoreSpaces() reading {
	const minGap, minPitchRatio = 0.4, 1.65 // In line heights, and in the usual distance of two glyphs.
	runs := r.crop.listInkRuns()
	if len(runs) < 4 {
		return r
	}
	pitches := make([]float64, len(runs)-1)
	for index, run := range runs[1:] {
		pitches[index] = measurePitch(runs[index], run)
	}
	minPitch := minPitchRatio * computeMedian(pitches)
	var words []word
	for _, next := range r.words {
		glyphs := slices.DeleteFunc(slices.Clone(runs), func(run inkRun) bool { return run.right <= next.left || run.left >= next.right })
		characters, start := []rune(next.text), 0
		for index := 1; index < len(glyphs) && len(glyphs) == len(characters); index++ {
			before, after := glyphs[index-1], glyphs[index]
			if after.left-before.right > minGap*r.box.Height && measurePitch(before, after) > minPitch {
				words = append(words, word{string(characters[start:index]), next.left, before.right, next.confidence})
				start, next.left = index, after.left
			}
		}
		next.text = string(characters[start:])
		words = append(words, next)
	}
	r.words = words
	return r
}

func measurePitch(before, after inkRun) float64 {
	return (after.left + after.right - before.left - before.right) / 2
}

func (c crop) listInkRuns() (runs []inkRun) {
	const maxInkValue = 128
	width, wasInk := c.image.Rect.Dx(), false
	for x := range width {
		isInk := false
		for offset := x; offset < len(c.image.Pix) && !isInk; offset += width {
			isInk = c.image.Pix[offset] < maxInkValue
		}
		if isInk && !wasInk {
			runs = append(runs, inkRun{left: c.toLineOffset(float64(x))})
		}
		if isInk {
			runs[len(runs)-1].right = c.toLineOffset(float64(x + 1))
		}
		wasInk = isInk
	}
	return runs
}
