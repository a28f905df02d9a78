package ocr_test

import (
	"image"
	"image/color"
	"math"
	"testing"

	"github.com/disintegration/imaging"

	"querent/internal/ocr"
	"querent/internal/ocr/ocrtest"
	"querent/internal/photo/phototest"
	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

var (
	navy   = color.NRGBA{R: 16, G: 32, B: 96, A: 255}
	yellow = color.NRGBA{R: 250, G: 220, B: 60, A: 255}
)

func newRecognizer(t *testing.T) *ocr.Recognizer {
	t.Helper()
	t.Parallel()
	runnertest.RequireProgram(t, ocr.Program)
	return ocr.New(runner.New(2))
}

func recognizeLines(t *testing.T, picture *image.NRGBA, options ocr.Options) []ocr.Line {
	t.Helper()
	lines, err := newRecognizer(t).Recognize(t.Context(), picture, options)
	if err != nil {
		t.Fatal(err)
	}
	return lines
}

func TestRecognizeReadsText(t *testing.T) {
	sign := []string{"Emergency exit", "Keep clear"}
	for name, picture := range map[string]*image.NRGBA{
		"dark on light":    ocrtest.Render(ocrtest.Style{}, sign...),
		"light on dark":    ocrtest.Render(ocrtest.Style{Ink: yellow, Paper: navy}, sign...),
		"tilted":           ocrtest.Render(ocrtest.Style{Degrees: 18}, sign...),
		"blurred":          ocrtest.Render(ocrtest.Style{Blur: 1.2, Noise: 8}, sign...),
		"in hue only":      ocrtest.Render(ocrtest.Style{Ink: color.NRGBA{R: 230, G: 60, B: 60, A: 255}, Paper: color.NRGBA{R: 40, G: 160, B: 45, A: 255}}, sign...),
		"partly in shadow": ocrtest.Photograph(ocrtest.Render(ocrtest.Style{}, sign...), 2),
		"small":            ocrtest.Render(ocrtest.Style{Size: 14}, sign...),
		"rotated by 90°":   imaging.Rotate90(ocrtest.Render(ocrtest.Style{}, sign...)),
		"rotated by 180°":  imaging.Rotate180(ocrtest.Render(ocrtest.Style{}, sign...)),
	} {
		t.Run(name, func(t *testing.T) {
			if text := ocr.JoinLines(recognizeLines(t, picture, ocr.Options{})); text != "Emergency exit\nKeep clear" {
				t.Errorf("text = %q", text)
			}
		})
	}
}

func TestRecognizeOrdersLines(t *testing.T) {
	for name, test := range map[string]struct {
		lines    []string
		expected string
	}{
		"columns of words": {[]string{"First left\tFirst right", "Second left\tSecond right"}, "First left\nSecond left\nFirst right\nSecond right"},
		"table of prices":  {[]string{"Onion soup\t8.50", "Apple tart\t7.20"}, "Onion soup 8.50\nApple tart 7.20"},
	} {
		t.Run(name, func(t *testing.T) {
			if text := ocr.JoinLines(recognizeLines(t, ocrtest.Render(ocrtest.Style{Size: 24}, test.lines...), ocr.Options{})); text != test.expected {
				t.Errorf("text = %q, expected %q", text, test.expected)
			}
		})
	}
}

func TestRecognizeReturnsTheBoxOfATiltedLine(t *testing.T) {
	picture := ocrtest.Render(ocrtest.Style{Degrees: -10}, "Emergency exit")

	box := recognizeLines(t, picture, ocr.Options{})[0].Box

	if math.Abs(box.Angle*180/math.Pi-10) > 1.5 || math.Abs(box.CenterX-float64(picture.Rect.Dx())/2) > 10 || box.Height > 45 {
		t.Errorf("box = %+v, expected a centered line at 10 degrees", box)
	}
}

func TestRecognizeReturnsColors(t *testing.T) {
	line := recognizeLines(t, ocrtest.Render(ocrtest.Style{Ink: yellow, Paper: navy}, "Emergency exit"), ocr.Options{})[0]

	if line.TextColor.R < 200 || line.TextColor.B > 90 || line.BackgroundColor.R > 40 || line.BackgroundColor.B < 80 {
		t.Errorf("colors = %v on %v, expected yellow on navy", line.TextColor, line.BackgroundColor)
	}
}

func TestRecognizeRereadsInTheDetectedLanguage(t *testing.T) {
	options := ocr.Options{DetectLanguage: func(string) string { return "fr" }}

	if text := ocr.JoinLines(recognizeLines(t, ocrtest.Render(ocrtest.Style{}, "Poulet rôti à la crème"), options)); text != "Poulet rôti à la crème" {
		t.Errorf("text = %q", text)
	}
}

func TestRecognizeFindsAnotherInstalledScript(t *testing.T) {
	if text := ocr.JoinLines(recognizeLines(t, ocrtest.Render(ocrtest.Style{}, "Выход из здания"), ocr.Options{})); text != "Выход из здания" {
		t.Errorf("text = %q", text)
	}
}

func TestRecognizeFindsNoTextInAPictureWithout(t *testing.T) {
	for name, picture := range map[string]*image.NRGBA{
		"shapes":    phototest.DrawScene(1),
		"blank":     imaging.New(300, 200, color.White),
		"one pixel": imaging.New(1, 1, color.Black),
		"one row":   imaging.New(2000, 1, color.Black),
	} {
		t.Run(name, func(t *testing.T) {
			if lines := recognizeLines(t, picture, ocr.Options{}); len(lines) > 0 {
				t.Errorf("lines = %+v", lines)
			}
		})
	}
}
