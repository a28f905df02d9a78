package vision

import (
	"cmp"
	"fmt"
	"image"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"querent/internal/photo"
	"querent/internal/tflite"
)

const (
	backgroundLabel = "background"
	// minConfidence is the probability below which a class is not offered, even as an alternative.
	minConfidence = 0.03
)

// Prediction is one class that a photo may show.
type Prediction struct {
	Name           string
	ScientificName string
	Confidence     float64
	// ClassIndex is the 0-based line of the classifier's label file.
	ClassIndex int
}

type classifierFiles struct {
	model, labels string
}

type classifier struct {
	model  *tflite.Model
	labels []string
}

// openClassifier returns a function that loads files on its first call, or nil when directory does
// not have them.
func openClassifier(directory string, files classifierFiles) func() (*classifier, error) {
	modelPath, labelsPath := filepath.Join(directory, files.model), filepath.Join(directory, files.labels)
	for _, path := range []string{modelPath, labelsPath} {
		if _, err := os.Stat(path); err != nil {
			return nil
		}
	}
	return sync.OnceValues(func() (*classifier, error) {
		loaded, err := loadClassifier(modelPath, labelsPath)
		if err != nil {
			return nil, fmt.Errorf("load %s: %w", modelPath, err)
		}
		return loaded, nil
	})
}

func loadClassifier(modelPath, labelsPath string) (*classifier, error) {
	file, err := os.ReadFile(modelPath)
	if err != nil {
		return nil, err
	}
	graph, err := tflite.ParseGraph(file)
	if err != nil {
		return nil, err
	}
	model, err := tflite.Compile(graph)
	if err != nil {
		return nil, err
	}
	labelFile, err := os.ReadFile(labelsPath)
	if err != nil {
		return nil, err
	}
	labels := strings.Split(strings.TrimSpace(string(labelFile)), "\n")
	if len(labels) != model.CountClasses() {
		return nil, fmt.Errorf("%s has %d labels and the model has %d classes", labelsPath, len(labels), model.CountClasses())
	}
	return &classifier{model: model, labels: labels}, nil
}

// run stretches picture to the model's square input and classifies it.
func (c *classifier) run(picture image.Image) tflite.Output {
	edge := c.model.GetInputEdge()
	input := make([]float32, 0, edge*edge*3)
	for pixel := range slices.Chunk(photo.Resize(picture, edge, edge).Pix, 4) {
		input = append(input, float32(pixel[0])/128-1, float32(pixel[1])/128-1, float32(pixel[2])/128-1)
	}
	return c.model.Run(input)
}

// rankClasses returns the classes whose probability is at least threshold, most probable first.
func (c *classifier) rankClasses(probabilities []float32, threshold float32) []Prediction {
	var predictions []Prediction
	for index, probability := range probabilities {
		if label := strings.TrimSpace(c.labels[index]); probability >= threshold && label != backgroundLabel {
			name, scientificName := parseLabel(label)
			predictions = append(predictions, Prediction{name, scientificName, min(1, float64(probability)), index})
		}
	}
	slices.SortStableFunc(predictions, compareConfidence)
	return predictions
}

func compareConfidence(a, b Prediction) int {
	return cmp.Compare(b.Confidence, a.Confidence)
}

// parseLabel reads "tench, Tinca tinca" from ImageNet and "Aramus guarauna (Limpkin)" from iNaturalist.
func parseLabel(label string) (name, scientificName string) {
	if scientificName, name, isSpecies := strings.Cut(label, " ("); isSpecies {
		return capitalize(strings.TrimSuffix(name, ")")), scientificName
	}
	name, _, _ = strings.Cut(label, ",")
	return capitalize(name), ""
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}
