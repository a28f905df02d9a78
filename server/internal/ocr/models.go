package ocr

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/sync/errgroup"
	"golang.org/x/text/language"

	"querent/internal/runner"
)

const (
	// probeCandidateCount is how many of the best candidates each other script reads.
	probeCandidateCount = 3
	// Below minSettledConfidence, other scripts are probed. One wins with minProbeConfidence and
	// a lead of minProbeLead.
	minSettledConfidence = 0.8
	minProbeConfidence   = 0.7
	minProbeLead         = 0.15
	// Bricks and railings read confidently as a few repeated strokes, such as ー and ニ.
	minProbeLetterCount = 2
)

// model is an installed Tesseract language.
type model struct {
	name     string
	language language.Base
	script   language.Script
}

// modelTags holds the model names that are not ISO 639 codes.
var modelTags = map[string]string{"chi_sim": "zh-Hans", "chi_tra": "zh-Hant", "srp_latn": "sr-Latn"}

func listInstalledModels(programRunner *runner.Runner) ([]model, error) {
	output, err := programRunner.Run(context.Background(), runner.Command{Program: Program, Arguments: []string{"--list-langs"}})
	if err != nil {
		return nil, fmt.Errorf("list Tesseract's models: %w", err)
	}
	var models []model
	for line := range strings.Lines(string(output)) {
		name := strings.TrimSpace(line)
		code, isNamed := modelTags[name]
		if !isNamed && (len(name) != 3 || name == "osd" || name == "equ") {
			continue
		}
		if !isNamed {
			code = name
		}
		if tag, err := language.Parse(code); err == nil {
			models = append(models, newModel(name, tag))
		}
	}
	if len(models) == 0 {
		return nil, errors.New("tesseract has no language model installed")
	}
	return models, nil
}

func newModel(name string, tag language.Tag) model {
	base, _ := tag.Base()
	script, _ := tag.Script()
	return model{name: name, language: base, script: script}
}

func findModel(models []model, languageTag string) (found model, isInstalled bool) {
	tag, err := language.Parse(languageTag)
	if err != nil {
		return model{}, false
	}
	expected := newModel("", tag)
	for _, installed := range models {
		if installed.language == expected.language && installed.script == expected.script {
			return installed, true
		}
	}
	return model{}, false
}

func selectFirstModel(models []model, languageTag string) model {
	for _, tag := range []string{languageTag, "en"} {
		if found, isInstalled := findModel(models, tag); isInstalled {
			return found
		}
	}
	return models[0]
}

// listOtherScripts returns one model for each script other than that of current.
func listOtherScripts(models []model, current model) []model {
	selected := []model{current}
	for _, installed := range slices.Concat([]model{selectFirstModel(models, "")}, models) {
		if !slices.ContainsFunc(selected, func(other model) bool { return other.script == installed.script }) {
			selected = append(selected, installed)
		}
	}
	return selected[1:]
}

// probeOtherScripts returns current, or the model of another script that reads the best candidates
// clearly better.
func (r *Recognizer) probeOtherScripts(ctx context.Context, readings []reading, models []model, current model) (model, error) {
	const minProbeQuality, minProbeAspect = 0.8, 1.5
	var samples []reading
	for _, read := range readings {
		if len(samples) < probeCandidateCount && read.quality >= minProbeQuality && read.box.Width >= minProbeAspect*read.box.Height {
			samples = append(samples, read)
		}
	}
	if len(samples) == 0 || measureMeanConfidence(samples) >= minSettledConfidence {
		return current, nil
	}
	others := listOtherScripts(models, current)
	confidences := make([]float64, len(others))
	group, ctx := errgroup.WithContext(ctx)
	for index, other := range others {
		group.Go(func() error {
			probed := slices.Clone(samples)
			err := r.runTesseract(ctx, probed, other)
			if countDistinctLetters(joinReadings(probed)) >= minProbeLetterCount {
				confidences[index] = measureMeanConfidence(probed)
			}
			return err
		})
	}
	err := group.Wait()
	best, bestConfidence := current, max(minProbeConfidence, measureMeanConfidence(samples)+minProbeLead)
	for index, confidence := range confidences {
		if confidence > bestConfidence {
			best, bestConfidence = others[index], confidence
		}
	}
	return best, err
}

// countDistinctLetters omits the letters that are only horizontal strokes.
func countDistinctLetters(text string) int {
	letters := map[rune]bool{}
	for _, character := range text {
		if unicode.IsLetter(character) && !strings.ContainsRune("ーニ一二三", character) {
			letters[character] = true
		}
	}
	return len(letters)
}
