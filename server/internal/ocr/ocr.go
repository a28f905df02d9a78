// Package ocr recognizes the text in a photo. It detects text lines itself and sends Tesseract one
// normalized crop per line, because Tesseract's own layout analysis misses most signs.
package ocr

import (
	"context"
	"image"
	"image/color"
	"slices"

	"querent/internal/cache"
	"querent/internal/runner"
)

const (
	// Program is the external program that the package needs.
	Program = "tesseract"
	// MaxUsefulEdge is the long edge, in pixels, above which a photo is not read better.
	MaxUsefulEdge = 2048

	minIncidentalQuality    = 0.75
	minIncidentalConfidence = 0.7
	maxIncidentalLineCount  = 30
)

// Line is a run of words on one baseline. Columns are separate lines.
type Line struct {
	Text string
	Box  Box
	// Confidence is from 0 to 1.
	Confidence      float64
	TextColor       color.NRGBA
	BackgroundColor color.NRGBA
}

// Options select the recognition model.
type Options struct {
	// Language is the probable language of the text, as a BCP 47 tag. Without an installed model for
	// it, or when it reads the photo badly, the other installed scripts are tried.
	Language string
	// DetectLanguage, when set, receives the first reading. If it returns another installed language,
	// the lines are read again, since each model knows only the accents of its own language.
	DetectLanguage func(text string) string
	// IsIncidental suits a photo that is not about its text. Only a few clean lines are read, so a
	// photo without any does not start Tesseract, and only confident readings are returned.
	IsIncidental bool
}

// Recognizer reads photos. It is safe for concurrent use.
type Recognizer struct {
	runner     *runner.Runner
	listModels func() ([]model, error)
}

// New returns a Recognizer, or nil when Tesseract is not on PATH.
func New(programRunner *runner.Runner) *Recognizer {
	if !runner.IsInstalled(Program) {
		return nil
	}
	return &Recognizer{
		runner:     programRunner,
		listModels: cache.MemoizeSuccess(func() ([]model, error) { return listInstalledModels(programRunner) }),
	}
}

// Recognize returns the text lines of picture in reading order.
func (r *Recognizer) Recognize(ctx context.Context, picture *image.NRGBA, options Options) ([]Line, error) {
	lines, err := r.recognizeUpright(ctx, picture, options)
	if err != nil || options.IsIncidental || measureEvidence(lines) > 0 {
		return lines, err
	}
	return r.recognizeRotated(ctx, picture, lines, options)
}

func (r *Recognizer) recognizeUpright(ctx context.Context, picture *image.NRGBA, options Options) ([]Line, error) {
	if options.IsIncidental {
		return r.recognizeIncidental(ctx, picture, options)
	}
	candidates := detectLines(picture, true)
	readings := prepareReadings(selectBest(candidates))
	language, err := r.readWithBestModel(ctx, readings, options)
	if err != nil {
		return nil, err
	}
	readings, err = r.retryDoubtful(ctx, readings, selectAlternatives(candidates, readings), language)
	return toLines(selectLegible(readings), picture), err
}

func (r *Recognizer) recognizeIncidental(ctx context.Context, picture *image.NRGBA, options Options) ([]Line, error) {
	candidates := slices.DeleteFunc(selectBest(detectLines(picture, false)), func(line candidate) bool {
		return line.quality < minIncidentalQuality || line.glyphCount < 3
	})
	readings := prepareReadings(candidates[:min(len(candidates), maxIncidentalLineCount)])
	_, err := r.readWithBestModel(ctx, readings, options)
	return toLines(slices.DeleteFunc(selectLegible(readings), func(read reading) bool {
		isDoubtful := read.measureConfidence() < minIncidentalConfidence || countAlphanumerics(read.getText()) < 3
		return isDoubtful && !HasFormula(read.getText())
	}), picture), err
}

// readWithBestModel sets the words of readings, and returns the model that suits them best.
func (r *Recognizer) readWithBestModel(ctx context.Context, readings []reading, options Options) (model, error) {
	models, err := r.listModels()
	if err != nil {
		return model{}, err
	}
	firstModel := selectFirstModel(models, options.Language)
	if err := r.runTesseract(ctx, readings, firstModel); err != nil {
		return model{}, err
	}
	bestModel, err := r.probeOtherScripts(ctx, readings, models, firstModel)
	if err != nil {
		return model{}, err
	}
	if bestModel == firstModel && options.DetectLanguage != nil {
		if detected, isInstalled := findModel(models, options.DetectLanguage(joinReadings(selectLegible(readings)))); isInstalled {
			bestModel = detected
		}
	}
	if bestModel == firstModel {
		return bestModel, nil
	}
	return bestModel, r.runTesseract(ctx, readings, bestModel)
}
