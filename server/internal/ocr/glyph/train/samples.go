package main

import (
	"image"
	"math/rand/v2"
	"slices"
	"strings"

	"golang.org/x/image/font/sfnt"

	"querent/internal/ocr/glyph"
)

// The shares of the samples that are examples of glyph.OtherClass.
const (
	pairShare          = 0.12
	fragmentShare      = 0.08
	unknownSymbolShare = 0.04
	textureShare       = 0.08
)

var (
	// characters repeats each one in proportion to its frequency in school formulas, which the
	// network learns as its prior.
	characters = []rune(string(glyph.Alphabet) + strings.Repeat("0123456789xy+()", 5) + strings.Repeat("abcmnt×/", 2) + "12x")
	// unknownSymbols would change the meaning of a formula if they were read as a similar character.
	unknownSymbols = []rune("∫∑±≠≈∞θαβλμΔΩ{}→€£&#@")
	// commonCharacters are those that touch each other in a formula.
	commonCharacters = []rune("0123456789xxxxyyabcnmt()+")
)

type sample struct {
	features glyph.Features
	class    int
}

// renderer draws shapes in one font and size.
type renderer struct {
	font   *sfnt.Font
	size   float64
	random *rand.Rand
}

func pickElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func generateSamples(families []family, count int, random *rand.Rand) []sample {
	const minPointCount = 12
	samples := make([]sample, 0, count)
	for len(samples) < count {
		shapes := renderer{pickElement(random, pickElement(random, families)), drawUniform(random, 26, 56), random}
		if points, class := shapes.renderSample(); len(points) >= minPointCount {
			samples = append(samples, sample{glyph.ExtractFeatures(points), class})
		}
	}
	return samples
}

// renderSample returns no points when the font lacks the character that it drew.
func (r renderer) renderSample() (points []image.Point, class int) {
	switch kind := r.random.Float64(); {
	case kind < pairShare:
		return r.renderPair(), glyph.OtherClass
	case kind < pairShare+fragmentShare:
		return r.renderFragment(), glyph.OtherClass
	case kind < pairShare+fragmentShare+unknownSymbolShare:
		return r.renderCharacter(pickElement(r.random, unknownSymbols), 1), glyph.OtherClass
	case kind < pairShare+fragmentShare+unknownSymbolShare+textureShare:
		return renderTexture(r.random), glyph.OtherClass
	}
	character := pickElement(r.random, characters)
	return r.renderCharacter(character, 1), slices.Index(glyph.Alphabet, character)
}

func (r renderer) renderCharacter(character rune, scale float64) []image.Point {
	outline := loadOutline(r.font, character, scale*r.size)
	if len(outline) == 0 {
		return nil
	}
	return renderOutline(outline, scale*r.size, r.random)
}

// renderPair returns two adjacent glyphs, of which the second is sometimes a superscript.
func (r renderer) renderPair() []image.Point {
	scale, raise := 1.0, 0.0
	if r.random.IntN(4) == 0 {
		scale, raise = 0.68, 0.38*r.size
	}
	first, second := r.renderCharacter(pickElement(r.random, commonCharacters), 1), r.renderCharacter(pickElement(r.random, commonCharacters), scale)
	gap := int(drawUniform(r.random, -0.08, 0.04) * r.size)
	offset := image.Pt(glyph.GetBounds(first).Max.X-glyph.GetBounds(second).Min.X+gap, -int(raise))
	for _, point := range second {
		first = append(first, point.Add(offset))
	}
	return first
}

// renderFragment returns the left or the right part of a glyph, as a wrong cut leaves it.
func (r renderer) renderFragment() []image.Point {
	points := r.renderCharacter(pickElement(r.random, []rune("023456789xxyabnm+")), 1)
	bounds, keepsLeft := glyph.GetBounds(points), r.random.IntN(2) == 0
	width := int(drawUniform(r.random, 0.25, 0.62) * float64(bounds.Dx()))
	return slices.DeleteFunc(points, func(point image.Point) bool {
		return keepsLeft && point.X >= bounds.Min.X+width || !keepsLeft && point.X < bounds.Max.X-width
	})
}
