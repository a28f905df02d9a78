package glyph

import (
	"math"

	"github.com/tphakala/simd/f32"
)

// The sizes of the layers. ClassCount is the length of Alphabet, plus one for OtherClass.
const (
	HiddenCount = 256
	ClassCount  = 70
)

// Network is a perceptron with one hidden layer of rectified units and a softmax output. It has no
// separate biases, because the last feature is a constant.
type Network struct {
	HiddenWeights [HiddenCount]Features
	OutputWeights [ClassCount]Activations
}

// Activations are the outputs of the hidden layer.
type Activations [HiddenCount]float32

// Predict runs the network.
func (n *Network) Predict(features *Features) (hidden Activations, probabilities Probabilities) {
	for unit := range hidden {
		hidden[unit] = max(0, f32.DotProduct(n.HiddenWeights[unit][:], features[:]))
	}
	for class := range probabilities {
		probabilities[class] = f32.DotProduct(n.OutputWeights[class][:], hidden[:])
	}
	largest := f32.Max(probabilities[:])
	for class, logit := range probabilities {
		// The lower bound avoids subnormal numbers, which slow down training.
		probabilities[class] = float32(math.Exp(float64(max(-30, logit-largest))))
	}
	f32.Scale(probabilities[:], probabilities[:], 1/f32.Sum(probabilities[:]))
	return hidden, probabilities
}
