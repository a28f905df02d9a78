package ocr_test

import (
	"strings"
	"testing"

	"querent/internal/ocr/ocrtest"
	"querent/internal/photo/phototest"
)

func TestReadProblem(t *testing.T) {
	for name, test := range map[string]struct {
		style            ocrtest.Style
		markup, expected string
	}{
		"superscript":          {markup: "x^2 − 5x = 6", expected: "x^2 - 5x = 6"},
		"compound exponent":    {markup: "2^{x+1} = 16", expected: "2^(x+1) = 16"},
		"power of a bracket":   {markup: "(y + 3)^2 = 49", expected: "(y + 3)^2 = 49"},
		"stacked fractions":    {markup: "[3|4] + [x + 1|2]", expected: "3/4 + (x + 1)/2"},
		"fraction as a factor": {markup: "[1|2]x = 4", expected: "(1/2)x = 4"},
		"mixed number":         {markup: "2[1|2] + 3", expected: "(2 + 1/2) + 3"},
		"arithmetic signs":     {markup: "1.5 × 8 ÷ 4", expected: "1.5 × 8 ÷ 4"},
		"system":               {markup: "2x + y = 7\n3x − y = 8\n4x + y = 13", expected: "2x + y = 7\n3x - y = 8\n4x + y = 13"},
		"words and formula":    {markup: "Solve x^2 + 4x = 12 for x", expected: "Solve x^2 + 4x = 12 for x"},
		"wrapped sentence":     {markup: "Tom has 12 apples and eats\nfive. How many are left?", expected: "Tom has 12 apples and eats five. How many are left?"},
		"tilted":               {style: ocrtest.Style{Degrees: 9}, markup: "3x^2 + 7 = 19", expected: "3x^2 + 7 = 19"},
		"light on dark":        {style: ocrtest.Style{Ink: yellow, Paper: navy}, markup: "a^3 − 8 = 0", expected: "a^3 - 8 = 0"},
	} {
		t.Run(name, func(t *testing.T) {
			text, err := newRecognizer(t).ReadProblem(t.Context(), ocrtest.Render(test.style, strings.Split(test.markup, "\n")...), "en")

			if err != nil || text != test.expected {
				t.Errorf("text = %q, error = %v, expected %q", text, err, test.expected)
			}
		})
	}
}

func TestReadProblemFindsNoTextInShapes(t *testing.T) {
	if text, err := newRecognizer(t).ReadProblem(t.Context(), phototest.DrawScene(1), "en"); err != nil || text != "" {
		t.Errorf("text = %q, error = %v", text, err)
	}
}
