package glyph

import (
	"image"
	"slices"
	"sync"

	"codeberg.org/go-fonts/dejavu/dejavusans"
	"codeberg.org/go-fonts/dejavu/dejavuserif"
	"codeberg.org/go-fonts/dejavu/dejavuserifitalic"
	"codeberg.org/go-fonts/latin-modern/lmmono10regular"
	"codeberg.org/go-fonts/latin-modern/lmroman10italic"
	"codeberg.org/go-fonts/latin-modern/lmroman10regular"
	"codeberg.org/go-fonts/latin-modern/lmsans10regular"
	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-fonts/liberation/liberationserifitalic"
	"codeberg.org/go-fonts/liberation/liberationserifregular"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// alphabet lists the characters with the distance that is added to them, so that the more common
// of two similar characters wins. The letters l, o and O are read as digits.
var alphabet = []struct {
	characters string
	penalty    float64
}{
	{"0123456789xy+()", 0},
	{"abcmnt×/<>", 0.015},
	{"defhkpqruvwz%≤≥÷", 0.03},
	{"gsi?π√ABEFHJKLMNPRT", 0.06},
	{"[]", 0.12},
}

var fontFiles = [][]byte{
	lmroman10regular.TTF, lmroman10italic.TTF, lmsans10regular.TTF, lmmono10regular.TTF,
	liberationserifregular.TTF, liberationserifitalic.TTF, liberationsansregular.TTF, liberationsansbold.TTF,
	dejavusans.TTF, dejavuserif.TTF, dejavuserifitalic.TTF, goregular.TTF,
}

// renderings imitate sharp print, ink that blur has spread, and italics.
var renderings = []struct {
	size     float64
	minAlpha uint32
	slant    float64
}{{56, 0x7000, 0}, {28, 0x1800, 0}, {44, 0x4000, 0.2}}

type template struct {
	features  features
	character rune
	penalty   float64
}

var getTemplates = sync.OnceValue(func() []template {
	var templates []template
	for _, file := range fontFiles {
		templates = append(templates, renderTemplates(file)...)
	}
	return templates
})

// renderTemplates panics when file, which is compiled in, is not a font.
func renderTemplates(file []byte) (templates []template) {
	parsed, err := opentype.Parse(file)
	if err != nil {
		panic(err)
	}
	for _, rendering := range renderings {
		face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: rendering.size, DPI: 72})
		if err != nil {
			panic(err)
		}
		for _, group := range alphabet {
			for _, character := range group.characters {
				area, mask, origin, _, isPresent := face.Glyph(fixed.Point26_6{}, character)
				if !isPresent {
					continue
				}
				points := listInkPoints(mask, image.Rectangle{Min: origin, Max: origin.Add(area.Size())}, rendering.minAlpha, rendering.slant)
				templates = append(templates, template{extractFeatures(points), character, group.penalty})
				if character == '1' {
					// All these fonts put a foot under the 1, which many sans-serif fonts do not.
					stem := slices.DeleteFunc(points, func(point image.Point) bool { return point.Y-origin.Y >= area.Dy()*5/6 })
					templates = append(templates, template{extractFeatures(stem), character, group.penalty})
				}
			}
		}
	}
	return templates
}

func listInkPoints(mask image.Image, area image.Rectangle, minAlpha uint32, slant float64) (points []image.Point) {
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for x := area.Min.X; x < area.Max.X; x++ {
			if _, _, _, alpha := mask.At(x, y).RGBA(); alpha >= minAlpha {
				points = append(points, image.Pt(x+int(slant*float64(area.Max.Y-y)), y))
			}
		}
	}
	return points
}
