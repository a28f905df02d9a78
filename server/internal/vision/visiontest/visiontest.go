// Package visiontest writes tiny models that classify a picture by its dominant color.
package visiontest

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"querent/internal/tflite"
	"querent/internal/tflite/tflitetest"
)

// The features of a model. Each is positive where its channel exceeds the mean of the other two,
// and constant makes the embeddings of one shape in different colors similar.
const (
	red = iota
	green
	blue
	constant
	featureCount
)

type class struct {
	label   string
	feature int
}

// WriteGeneralModel returns a VISION_MODEL_DIR in which red is "Running shoe", blue is "Jay", and
// green is "Fig" or "Lime" with equal probability.
func WriteGeneralModel(t testing.TB) string {
	t.Helper()
	directory := t.TempDir()
	writeClassifier(t, directory, "mobilenet_v2_1.0_224_quant.tflite", "imagenet_labels.txt", 1001, map[int]class{
		18: {"jay", blue}, 771: {"running shoe, trainer", red}, 952: {"lime", green}, 953: {"fig", green},
	})
	return directory
}

// WriteBirdModel adds a bird classifier to directory. Blue is each of labels with equal probability.
func WriteBirdModel(t testing.TB, directory string, labels ...string) {
	t.Helper()
	classes := map[int]class{}
	for index, label := range labels {
		classes[index] = class{label, blue}
	}
	writeClassifier(t, directory, "mobilenet_v2_1.0_224_inat_bird_quant.tflite", "inat_bird_labels.txt", len(labels)+1, classes)
}

func writeClassifier(t testing.TB, directory, modelName, labelsName string, classCount int, classes map[int]class) {
	t.Helper()
	const edge, classWeight = 16, 100
	labels := slices.Repeat([]string{"background"}, classCount)
	weights := make([]float32, classCount*featureCount)
	for index, current := range classes {
		labels[index], weights[index*featureCount+current.feature] = current.label, classWeight
	}
	graph := tflite.Graph{
		Output: 8,
		Tensors: []tflite.Tensor{
			{Shape: []int{1, edge, edge, 3}, Min: -1, Max: 1},
			{Shape: []int{featureCount, 1, 1, 3}, Min: -2, Max: 1.984375, Values: []float32{1, -0.5, -0.5, -0.5, 1, -0.5, -0.5, -0.5, 1, 0, 0, 0}},
			{Shape: []int{featureCount}, Max: 1, Values: []float32{constant: 1}},
			{Shape: []int{1, edge, edge, featureCount}, Max: 6},
			{Shape: []int{1, 1, 1, featureCount}, Max: 6},
			{Shape: []int{classCount, featureCount}, Max: classWeight, Values: weights},
			{Shape: []int{classCount}, Max: 1, Values: make([]float32, classCount)},
			{Shape: []int{1, classCount}, Max: 255},
			{Shape: []int{1, classCount}, Max: 1},
		},
		Operators: []tflite.Operator{
			{Kind: tflite.Convolution, Inputs: []int{0, 1, 2}, Output: 3, Stride: 1},
			{Kind: tflite.AveragePool, Inputs: []int{3}, Output: 4},
			{Kind: tflite.FullyConnected, Inputs: []int{4, 5, 6}, Output: 7},
			{Kind: tflite.Softmax, Inputs: []int{7}, Output: 8},
		},
	}
	for name, content := range map[string][]byte{modelName: tflitetest.Encode(graph), labelsName: []byte(strings.Join(labels, "\n"))} {
		if err := os.WriteFile(filepath.Join(directory, name), content, 0o600); err != nil {
			t.Fatal(err)
		}
	}
}
