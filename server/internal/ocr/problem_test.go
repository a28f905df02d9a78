package ocr_test

import (
	"image"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"golang.org/x/image/font/gofont/goitalic"

	"querent/internal/ocr"
	"querent/internal/ocr/formula"
	"querent/internal/ocr/ocrtest"
	"querent/internal/photo/phototest"
)

func readProblem(t *testing.T, picture *image.NRGBA) formula.Reading {
	t.Helper()
	problem, err := newRecognizer(t).ReadProblem(t.Context(), picture, ocr.Options{})
	if err != nil {
		t.Fatal(err)
	}
	return problem
}

func renderMarkup(style ocrtest.Style, markup string) *image.NRGBA {
	return ocrtest.Render(style, strings.Split(markup, "\n")...)
}

func TestReadProblem(t *testing.T) {
	for name, test := range map[string]struct {
		style            ocrtest.Style
		markup, expected string
	}{
		"superscript":                   {markup: "x^2 − 5x = 6", expected: "x^2 - 5x = 6"},
		"superscript character":         {markup: "5² + 2³", expected: "5^2 + 2^3"},
		"compound exponent":             {markup: "2^{x+1} = 16", expected: "2^(x+1) = 16"},
		"power of a bracket":            {markup: "(y + 3)^2 = 49", expected: "(y + 3)^2 = 49"},
		"italic variables":              {style: ocrtest.Style{VariableFont: goitalic.TTF}, markup: "a^2 + b^2 = c^2", expected: "a^2 + b^2 = c^2"},
		"stacked fractions":             {markup: "[3|4] + [x + 1|2]", expected: "3/4 + (x + 1)/2"},
		"fraction as a factor":          {markup: "[1|2]x = 4", expected: "(1/2)x = 4"},
		"fraction after words":          {markup: "Work out [3|4] + [1|6]", expected: "Work out 3/4 + 1/6"},
		"mixed number":                  {markup: "2[1|2] + 3", expected: "(2 + 1/2) + 3"},
		"arithmetic signs":              {markup: "1.5 × 8 ÷ 4", expected: "1.5 × 8 ÷ 4"},
		"product with a bracket":        {markup: "2 × ( 7 − 3 )", expected: "2 × (7 - 3)"},
		"unit with an exponent":         {markup: "A cart accelerates at 3 m/s^2 along the road", expected: "A cart accelerates at 3 m/s^2 along the road"},
		"system":                        {markup: "2x + y = 7\n3x − y = 8\n4x + y = 13", expected: "2x + y = 7\n3x - y = 8\n4x + y = 13"},
		"words and formula":             {markup: "Solve x^2 + 4x = 12 for x", expected: "Solve x^2 + 4x = 12 for x"},
		"wrapped sentence":              {markup: "Tom has 12 apples and eats\nfive. How many are left?", expected: "Tom has 12 apples and eats five. How many are left?"},
		"tilted":                        {style: ocrtest.Style{Degrees: 9}, markup: "3x^2 + 7 = 19", expected: "3x^2 + 7 = 19"},
		"light on dark":                 {style: ocrtest.Style{Ink: yellow, Paper: navy}, markup: "a^3 − 8 = 0", expected: "a^3 - 8 = 0"},
		"decimal coefficient":           {markup: "3.2x = 16", expected: "3.2x = 16"},
		"exercise number":               {markup: "3. 2x = 16", expected: "2x = 16"},
		"exercise letter":               {markup: "b) 2x = 16", expected: "2x = 16"},
		"exercise number without a dot": {markup: "12    3x = 15", expected: "3x = 15"},
		"exercise nearest the center":   {markup: "Expand.\n1. 2(x + 3)\n2. 5(x − 1)\n3. 4(x + 7)\n4. 3(x − 2)", expected: "Expand.\n5(x - 1)"},
	} {
		t.Run(name, func(t *testing.T) {
			if problem := readProblem(t, renderMarkup(test.style, test.markup)); problem != (formula.Reading{Text: test.expected}) {
				t.Errorf("problem = %+v, expected %q without doubt", problem, test.expected)
			}
		})
	}
}

func TestReadProblemReadsAPageInPerspectiveAndShadow(t *testing.T) {
	picture := ocrtest.Photograph(ocrtest.Render(ocrtest.Style{Size: 30}, "14. Solve 3x^2 − 7x = 20"), 1)

	if problem := readProblem(t, picture); problem != (formula.Reading{Text: "Solve 3x^2 - 7x = 20"}) {
		t.Errorf("problem = %+v", problem)
	}
}

func TestReadProblemReadsARotatedPhoto(t *testing.T) {
	upright := ocrtest.Render(ocrtest.Style{}, "3x^2 + 7 = 55")
	for name, picture := range map[string]*image.NRGBA{"sideways": imaging.Rotate90(upright), "upside down": imaging.Rotate180(upright)} {
		t.Run(name, func(t *testing.T) {
			if problem := readProblem(t, picture); problem != (formula.Reading{Text: "3x^2 + 7 = 55"}) {
				t.Errorf("problem = %+v", problem)
			}
		})
	}
}

func TestReadProblemIsDoubtful(t *testing.T) {
	whole := ocrtest.Render(ocrtest.Style{}, "2x + 3 = 148")
	for name, picture := range map[string]*image.NRGBA{
		"unknown symbol":              ocrtest.Render(ocrtest.Style{}, "2x + 3 ≠ 11"),
		"digit after a letter":        ocrtest.Render(ocrtest.Style{}, "x2 + 3 = 12"),
		"digit cut by the edge":       imaging.Crop(whole, image.Rect(0, 0, whole.Rect.Dx()-92, whole.Rect.Dy())),
		"superscript cut by the edge": imaging.Crop(ocrtest.Render(ocrtest.Style{}, "x^2 + 3 = 12"), image.Rect(0, 81, 400, 200)),
		"stain on a digit":            imaging.Paste(whole, imaging.New(20, 22, navy), image.Pt(whole.Rect.Dx()-124, 84)),
	} {
		t.Run(name, func(t *testing.T) {
			if problem := readProblem(t, picture); !problem.IsDoubtful {
				t.Errorf("problem = %+v, expected doubt", problem)
			}
		})
	}
}

func TestReadProblemFindsNoTextInShapes(t *testing.T) {
	if problem := readProblem(t, phototest.DrawScene(1)); problem.Text != "" {
		t.Errorf("problem = %+v", problem)
	}
}
