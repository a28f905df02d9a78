package ocr

import (
	"context"
	"image"
	"regexp"
	"slices"

	"querent/internal/ocr/formula"
)

const (
	minProblemQuality = 0.6
	// maxFormulaShapeCount bounds the work on a photo that is a whole page or mostly texture.
	maxFormulaShapeCount = 1500
)

var (
	// problemPattern matches a power, a fraction, or three words in a row.
	problemPattern = regexp.MustCompile(`[\da-z)]\^\d|\d\)?/\(?\d|\pL{2,} \pL{2,} \pL{2,}`)
	formulaPattern = regexp.MustCompile(`\S ?= ?\S|\S [-+×÷—] [\d(]|\d ?[+×÷] ?\d`)
)

// HasFormula reports whether text from Recognize has maths, which only ReadProblem reads reliably.
func HasFormula(text string) bool {
	return formulaPattern.MatchString(text)
}

// ReadProblem returns the printed maths or physics problem in picture. Formulas are read glyph by
// glyph, and words by Tesseract. Unless it is incidental, a photo that reads badly is tried sideways
// and upside down.
func (r *Recognizer) ReadProblem(ctx context.Context, picture *image.NRGBA, options Options) (formula.Reading, error) {
	upright, err := r.readUprightProblem(ctx, picture, options.Language)
	if err != nil || options.IsIncidental || !upright.IsDoubtful && resemblesProblem(upright.Text) {
		return upright, err
	}
	for _, rotation := range rotations {
		rotated, err := r.readUprightProblem(ctx, rotation.rotate(picture), options.Language)
		if err != nil || !rotated.IsDoubtful && resemblesProblem(rotated.Text) {
			return rotated, err
		}
	}
	if upright.IsDoubtful && !resemblesProblem(upright.Text) {
		return formula.Reading{}, nil
	}
	return upright, nil
}

func resemblesProblem(text string) bool {
	return HasFormula(text) || problemPattern.MatchString(text)
}

func (r *Recognizer) readUprightProblem(ctx context.Context, picture *image.NRGBA, language string) (formula.Reading, error) {
	candidates := slices.DeleteFunc(selectBest(findCandidates(buildPyramid(picture, luminance), 0)), func(line candidate) bool { return line.quality < minProblemQuality })
	if len(candidates) == 0 {
		return formula.Reading{}, nil
	}
	sheet := extractPage(candidates)
	if len(sheet.Shapes) > maxFormulaShapeCount {
		lines, err := r.Recognize(ctx, picture, Options{Language: language})
		return formula.Reading{Text: JoinLines(lines), IsDoubtful: true}, err
	}
	if !slices.ContainsFunc(candidates, candidate.isLong) {
		if problem, mayHaveWords := formula.Read(sheet.Page); !mayHaveWords {
			return problem, nil
		}
	}
	models, err := r.listModels()
	if err != nil {
		return formula.Reading{}, err
	}
	readings := prepareReadings(slices.DeleteFunc(candidates, candidate.isTooShortForWord))
	if err := r.runTesseract(ctx, readings, selectFirstModel(models, language)); err != nil {
		return formula.Reading{}, err
	}
	for _, read := range readings {
		sheet.TextLines = append(sheet.TextLines, sheet.locateWords(read))
	}
	problem, _ := formula.Read(sheet.Page)
	return problem, nil
}

func (c candidate) isTooShortForWord() bool { return c.glyphCount < 3 && c.box.Width < 2*c.box.Height }

// isLong reports whether c is too long to be worth reading as a formula without words.
func (c candidate) isLong() bool { return c.glyphCount > 24 }
