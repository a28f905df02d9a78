// Package glyph classifies the isolated characters of a formula by their nearest neighbor among
// characters rendered from a few fonts. Tesseract's models expect words, and misread formulas.
package glyph

import (
	"image"
	"math"
)

// Match is the character that a shape resembles most.
type Match struct {
	Character rune
	// Distance is 0 for an identical shape. Above about 0.4, the shape is probably no character.
	Distance float64
}

// Classify returns the best match of the shape that consists of points, which must not be empty.
func Classify(points []image.Point) Match {
	shape := extractFeatures(points)
	best := Match{Distance: math.Inf(1)}
	templates := getTemplates()
	for index := range templates {
		template := &templates[index]
		if distance := shape.measureDistance(&template.features) + template.penalty; distance < best.Distance {
			best = Match{Character: template.character, Distance: distance}
		}
	}
	return best
}
