// Package ocrtest renders text and formulas as photos.
package ocrtest

import (
	"cmp"
	"image"
	"image/color"
	"image/draw"
	"math/rand/v2"
	"regexp"
	"strings"
	"unicode"

	"github.com/disintegration/imaging"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomedium"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// Style describes a photo. The zero value is sharp, black on white, in Go Medium at 40 pixels.
type Style struct {
	Font []byte
	// VariableFont, when set, is the font of single letters, which textbooks print in italics.
	VariableFont []byte
	Size         float64
	Ink, Paper   color.Color
	// Degrees is the counterclockwise tilt.
	Degrees float64
	// Blur and Noise are standard deviations, in pixels and in gray levels.
	Blur, Noise float64
}

var (
	tokenPattern    = regexp.MustCompile(`\[[^]]*]|\^(\{[^}]*}|.)|\t|\pL+|.`)
	fractionPattern = regexp.MustCompile(`\[([^|]*)\|([^]]*)]`)
	atomPattern     = regexp.MustCompile(`^(\d+|\pL)$`)
)

// Render draws lines. In a line, x^2 and x^{10} are superscripts, [a|b] is a stacked fraction, and a
// tab starts the second column. It panics when a font of style does not parse.
func Render(style Style, lines ...string) *image.NRGBA {
	if style.Font == nil {
		style.Font = gomedium.TTF
	}
	if style.VariableFont == nil {
		style.VariableFont = style.Font
	}
	size, paper := cmp.Or(style.Size, 40), cmp.Or[color.Color](style.Paper, color.White)
	writer := pen{font: mustParseFont(style.Font), variableFont: mustParseFont(style.VariableFont), ink: image.NewUniform(cmp.Or[color.Color](style.Ink, color.Black)), canvas: &image.NRGBA{}}
	width, pitch := 0.0, 1.4*size
	if strings.Contains(strings.Join(lines, ""), "[") {
		pitch = 3 * size
	}
	for _, line := range lines {
		width = max(width, writer.write(line, 2*size, 0, size))
	}
	writer.canvas = imaging.New(int(width+2*size), int(float64(len(lines)-1)*pitch+5*size), paper)
	for index, line := range lines {
		writer.write(line, 2*size, 2.8*size+float64(index)*pitch, size)
	}
	return addNoise(imaging.Blur(imaging.Rotate(writer.canvas, style.Degrees, paper), style.Blur), style.Noise)
}

func mustParseFont(file []byte) *opentype.Font {
	parsed, err := opentype.Parse(file)
	if err != nil {
		panic(err)
	}
	return parsed
}

// ToPlainText returns what ReadProblem should read in the rendering of line.
func ToPlainText(line string) string {
	addParentheses := func(text string) string {
		if atomPattern.MatchString(text) {
			return text
		}
		return "(" + text + ")"
	}
	line = fractionPattern.ReplaceAllStringFunc(line, func(fraction string) string {
		parts := fractionPattern.FindStringSubmatch(fraction)
		return addParentheses(parts[1]) + "/" + addParentheses(parts[2])
	})
	return strings.NewReplacer("−", "-", "²", "^2", "³", "^3").Replace(line)
}

type pen struct {
	font, variableFont *opentype.Font
	ink                image.Image
	canvas             *image.NRGBA
}

// write draws markup from x on baseline, and returns where it ends.
func (p pen) write(markup string, x, baseline, size float64) float64 {
	const secondColumnStart = 18 // In font sizes.
	// NewFace never fails.
	face, _ := opentype.NewFace(p.font, &opentype.FaceOptions{Size: size, DPI: 72})
	variableFace, _ := opentype.NewFace(p.variableFont, &opentype.FaceOptions{Size: size, DPI: 72})
	for _, token := range tokenPattern.FindAllString(markup, -1) {
		switch token[0] {
		case '\t':
			x = secondColumnStart * size
		case '^':
			x = p.write(strings.Trim(token[1:], "{}"), x+0.04*size, baseline-0.38*size, 0.68*size)
		case '[':
			x = p.writeFraction(token, x, baseline-0.3*size, size)
		default:
			drawer := font.Drawer{Dst: p.canvas, Src: p.ink, Face: face, Dot: fixed.Point26_6{X: fixed.Int26_6(x * 64), Y: fixed.Int26_6(baseline * 64)}}
			if len(token) == 1 && unicode.IsLower(rune(token[0])) {
				drawer.Face = variableFace
			}
			if _, hasMinusSign := face.GlyphAdvance('−'); token == "−" && !hasMinusSign {
				token = "–" // Noto's text fonts have only the en dash.
			}
			drawer.DrawString(token)
			x = float64(drawer.Dot.X) / 64
		}
	}
	return x
}

func (p pen) writeFraction(markup string, x, axis, size float64) float64 {
	numerator, denominator, _ := strings.Cut(strings.Trim(markup, "[]"), "|")
	ruler := p
	ruler.canvas = &image.NRGBA{}
	numeratorWidth, denominatorWidth := ruler.write(numerator, 0, 0, size), ruler.write(denominator, 0, 0, size)
	width := max(numeratorWidth, denominatorWidth) + 0.2*size
	p.write(numerator, x+(width-numeratorWidth)/2, axis-0.35*size, size)
	p.write(denominator, x+(width-denominatorWidth)/2, axis+size, size)
	draw.Draw(p.canvas, image.Rect(int(x), int(axis), int(x+width), int(axis+max(2, size/20))), p.ink, image.Point{}, draw.Src)
	return x + width + 0.1*size
}

func addNoise(picture *image.NRGBA, deviation float64) *image.NRGBA {
	random := rand.New(rand.NewPCG(1, 1))
	for index := 0; deviation > 0 && index < len(picture.Pix); index += 4 {
		offset := random.NormFloat64() * deviation
		for channel := index; channel < index+3; channel++ {
			picture.Pix[channel] = uint8(max(0, min(255, float64(picture.Pix[channel])+offset)))
		}
	}
	return picture
}
