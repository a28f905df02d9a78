// Package vision embeds and classifies photos with the MobileNetV2 files of VISION_MODEL_DIR.
package vision

import (
	"fmt"
	"image"
	"sync"

	"github.com/disintegration/imaging"
	"github.com/tphakala/simd/f32"

	"querent/internal/tflite"
)

const (
	// MinCertainConfidence is the probability from which a prediction is presented as the subject.
	MinCertainConfidence = 0.65
	maxPredictions       = 5
	// centerCropFraction is the part of the short edge that the models saw in their evaluation.
	centerCropFraction = 0.875
)

var generalFiles = classifierFiles{model: "mobilenet_v2_1.0_224_quant.tflite", labels: "imagenet_labels.txt"}

// Recognizer loads each model on first use. It is safe for concurrent use.
type Recognizer struct {
	getGeneral  func() (*classifier, error)
	specialists []specialist
}

// Recognition is what the general model sees in a photo.
type Recognition struct {
	// Embedding has unit length.
	Embedding []float32
	// Predictions holds the five most probable classes, best first.
	Predictions []Prediction

	probabilities []float32
}

// Open returns the Recognizer for directory, or nil when directory is "".
func Open(directory string) (*Recognizer, error) {
	if directory == "" {
		return nil, nil
	}
	recognizer := &Recognizer{getGeneral: openClassifier(directory, generalFiles), specialists: openSpecialists(directory)}
	if recognizer.getGeneral == nil {
		return nil, fmt.Errorf("VISION_MODEL_DIR %q must contain %s and %s", directory, generalFiles.model, generalFiles.labels)
	}
	return recognizer, nil
}

// Embed returns the unit-length embedding of the whole picture, in one inference.
func (r *Recognizer) Embed(picture image.Image) ([]float32, error) {
	general, err := r.getGeneral()
	if err != nil {
		return nil, err
	}
	embedding := general.run(picture).Embedding
	f32.Normalize(embedding, embedding)
	return embedding, nil
}

// Recognize averages two concurrent inferences: of the whole picture, which matches indexed images
// best, and of its center, where a photo has its subject.
func (r *Recognizer) Recognize(picture image.Image) (Recognition, error) {
	general, err := r.getGeneral()
	if err != nil {
		return Recognition{}, err
	}
	var center tflite.Output
	var group sync.WaitGroup
	group.Go(func() { center = general.run(cropCenter(picture)) })
	whole := general.run(picture)
	group.Wait()

	embedding, probabilities := whole.Embedding, whole.Probabilities
	f32.Add(embedding, embedding, center.Embedding)
	f32.Normalize(embedding, embedding)
	f32.Add(probabilities, probabilities, center.Probabilities)
	f32.Scale(probabilities, probabilities, 0.5)
	predictions := general.rankClasses(probabilities, 0)
	return Recognition{Embedding: embedding, Predictions: predictions[:min(len(predictions), maxPredictions)], probabilities: probabilities}, nil
}

func cropCenter(picture image.Image) image.Image {
	size := picture.Bounds().Size()
	edge := max(1, int(centerCropFraction*float64(min(size.X, size.Y))))
	return imaging.CropCenter(picture, edge, edge)
}
