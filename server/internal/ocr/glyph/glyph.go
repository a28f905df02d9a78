// Package glyph classifies the isolated characters of a formula with a small neural network.
// Tesseract's models expect words, and misread formulas. The command in train/ writes the weights.
package glyph

import (
	"bytes"
	_ "embed"
	"encoding/binary"
	"image"
	"slices"
	"sync"

	"github.com/tphakala/simd/f32"
)

// Alphabet lists the classes. It omits the letters that only size or context tells from another
// class, such as o, l and X. A plain vertical stroke is "|".
var Alphabet = []rune("0123456789abcdefghikmnpqrstuvwxyzABDEFGHJKLMNPQRTπ+×÷/=<>≤≥()[]|%?!√$")

// OtherClass is the class of touching glyphs, fragments and the symbols that Alphabet lacks.
const OtherClass = ClassCount - 1

// weightsFile is a Network in little-endian order.
//
//go:embed weights.bin
var weightsFile []byte

var getNetwork = sync.OnceValue(func() *Network {
	network := new(Network)
	if err := binary.Read(bytes.NewReader(weightsFile), binary.LittleEndian, network); err != nil {
		panic("glyph: weights.bin does not fit Network: " + err.Error())
	}
	return network
})

// Probabilities has one value per class, which add up to 1.
type Probabilities [ClassCount]float32

// Classify returns the probabilities of the shape that consists of points, which must not be empty.
func Classify(points []image.Point) Probabilities {
	features := ExtractFeatures(points)
	_, probabilities := getNetwork().Predict(&features)
	return probabilities
}

// GetBest returns the most probable character of Alphabet.
func (p *Probabilities) GetBest() rune { return Alphabet[f32.MaxIdx(p[:OtherClass])] }

// Sum returns the probability that the shape is one of characters, which must be in Alphabet.
func (p *Probabilities) Sum(characters string) (sum float64) {
	for _, character := range characters {
		sum += float64(p[slices.Index(Alphabet, character)])
	}
	return sum
}
