package glyph_test

import (
	"image"
	"testing"

	"querent/internal/ocr/glyph"
)

func TestClassCountFitsAlphabet(t *testing.T) {
	if len(glyph.Alphabet) != glyph.OtherClass {
		t.Errorf("Alphabet has %d characters, expected ClassCount - 1 = %d", len(glyph.Alphabet), glyph.OtherClass)
	}
}

func TestClassifyRecognizesAPlusSign(t *testing.T) {
	var points []image.Point
	for along := range 31 {
		for across := 14; across < 17; across++ {
			points = append(points, image.Pt(along, across))
			if along < 14 || along >= 17 {
				points = append(points, image.Pt(across, along))
			}
		}
	}

	if probabilities := glyph.Classify(points); probabilities.Sum("+") < 0.9 {
		t.Errorf("best = %q, probability of + = %.2f", probabilities.GetBest(), probabilities.Sum("+"))
	}
}
