// Command train writes the weights of package glyph, from characters that it renders in the fonts
// of fonts.txt. It is seeded, and takes a few minutes on one core.
//
//	go run ./internal/ocr/glyph/train
package main

import (
	"encoding/binary"
	"flag"
	"log"
	"math/rand/v2"
	"os"

	"github.com/tphakala/simd/f32"

	"querent/internal/ocr/glyph"
)

const (
	sampleCount         = 400_000
	epochCount          = 8
	initialLearningRate = 0.006
	initialDeviation    = 0.06
	// dropoutRate is the share of the features that each step sets to 0.
	dropoutRate = 0.1
)

func main() {
	fontRoot := flag.String("font-root", "/usr/share", "directory to which the patterns of fonts.txt are relative")
	outputPath := flag.String("output", "internal/ocr/glyph/weights.bin", "file to write")
	flag.Parse()
	if err := writeWeights(*fontRoot, *outputPath); err != nil {
		log.Fatal(err)
	}
}

func writeWeights(fontRoot, outputPath string) error {
	families, err := loadFamilies(fontRoot)
	if err != nil {
		return err
	}
	random := rand.New(rand.NewPCG(1, 1))
	file, err := binary.Append(nil, binary.LittleEndian, trainNetwork(generateSamples(families, sampleCount, random), random))
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, file, 0o600)
}

// trainNetwork minimizes the cross entropy by stochastic gradient descent, with a learning rate
// that falls linearly to 0.
func trainNetwork(samples []sample, random *rand.Rand) *glyph.Network {
	network := newRandomNetwork(random)
	for epoch := range epochCount {
		errorCount := 0
		for position, index := range random.Perm(len(samples)) {
			progress := (float32(epoch) + float32(position)/float32(len(samples))) / epochCount
			if !applyGradient(network, dropFeatures(samples[index], random), initialLearningRate*(1-progress)) {
				errorCount++
			}
		}
		log.Printf("epoch %d: %d of %d samples misclassified", epoch+1, errorCount, len(samples))
	}
	return network
}

func newRandomNetwork(random *rand.Rand) *glyph.Network {
	randomize := func(weights []float32) {
		for index := range weights {
			weights[index] = float32(random.NormFloat64() * initialDeviation)
		}
	}
	network := new(glyph.Network)
	for unit := range network.HiddenWeights {
		randomize(network.HiddenWeights[unit][:])
	}
	for class := range network.OutputWeights {
		randomize(network.OutputWeights[class][:])
	}
	return network
}

// dropFeatures keeps the network from relying on one detail of a shape, such as a serif.
func dropFeatures(example sample, random *rand.Rand) sample {
	features := example.features[:len(example.features)-2] // Without the aspect ratio and the constant.
	f32.Scale(features, features, 1/(1-dropoutRate))
	for range int(dropoutRate * float64(len(features))) {
		features[random.IntN(len(features))] = 0
	}
	return example
}

// applyGradient takes one step of backpropagation, and reports whether example was classified right.
func applyGradient(network *glyph.Network, example sample, learningRate float32) (wasRight bool) {
	const minGradient = 1e-3
	hidden, outputGradients := network.Predict(&example.features)
	wasRight = f32.MaxIdx(outputGradients[:]) == example.class
	outputGradients[example.class]--
	if outputGradients[example.class] > -minGradient {
		return wasRight
	}
	var hiddenGradients glyph.Activations
	for class, gradient := range outputGradients {
		f32.AddScaled(hiddenGradients[:], gradient, network.OutputWeights[class][:])
		f32.AddScaled(network.OutputWeights[class][:], -learningRate*gradient, hidden[:])
	}
	for unit, gradient := range hiddenGradients {
		if hidden[unit] > 0 {
			f32.AddScaled(network.HiddenWeights[unit][:], -learningRate*gradient, example.features[:])
		}
	}
	return wasRight
}
