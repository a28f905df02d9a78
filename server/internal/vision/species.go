package vision

import (
	"image"
	"slices"
	"strings"
)

const (
	// minGroupProbability is the total probability of a specialist's classes from which it runs.
	minGroupProbability = 0.5
	// minSpeciesConfidence is higher than MinCertainConfidence because a specialist also names the
	// species that it was not trained on, as their nearest relative.
	minSpeciesConfidence = 0.85
	maxSubjects          = 4
)

// classRange is an inclusive range of lines of imagenet_labels.txt.
type classRange struct {
	first, last int
}

// specialist is a species classifier with the general classes that select it.
type specialist struct {
	files         classifierFiles
	classRanges   []classRange
	getClassifier func() (*classifier, error)
}

func openSpecialists(directory string) []specialist {
	const flowerpot, vase = 739, 884
	specialists := []specialist{
		{files: getSpeciesFiles("bird"), classRanges: []classRange{{8, 25}, {81, 101}, {128, 147}}},
		{files: getSpeciesFiles("insect"), classRanges: []classRange{{301, 327}}},
		{files: getSpeciesFiles("plant"), classRanges: []classRange{{flowerpot, flowerpot}, {vase, vase}, {985, 991}}},
	}
	for index := range specialists {
		specialists[index].getClassifier = openClassifier(directory, specialists[index].files)
	}
	return slices.DeleteFunc(specialists, func(s specialist) bool { return s.getClassifier == nil })
}

func getSpeciesFiles(group string) classifierFiles {
	return classifierFiles{model: "mobilenet_v2_1.0_224_inat_" + group + "_quant.tflite", labels: "inat_" + group + "_labels.txt"}
}

func (s specialist) sumProbabilities(probabilities []float32) (sum float32) {
	for index, probability := range probabilities {
		if slices.ContainsFunc(s.classRanges, func(r classRange) bool { return r.first <= index && index <= r.last }) {
			sum += probability
		}
	}
	return sum
}

// ListSubjects returns the predictions that are probable enough to show, best first. For a bird, an
// insect or a plant, a species classifier replaces them when it is confident, and otherwise adds to them.
func (r *Recognizer) ListSubjects(picture image.Image, recognition Recognition) ([]Prediction, error) {
	subjects := slices.DeleteFunc(slices.Clone(recognition.Predictions), func(p Prediction) bool { return p.Confidence < minConfidence })
	for _, specialist := range r.specialists {
		groupProbability := specialist.sumProbabilities(recognition.probabilities)
		if groupProbability < minGroupProbability {
			continue
		}
		speciesClassifier, err := specialist.getClassifier()
		if err != nil {
			return nil, err
		}
		species := speciesClassifier.rankClasses(speciesClassifier.run(cropCenter(picture)).Probabilities, minConfidence)
		for index := range species {
			species[index].Confidence *= min(1, float64(groupProbability))
		}
		if len(species) > 0 && species[0].Confidence >= minSpeciesConfidence {
			subjects = species
		} else {
			subjects = addAlternatives(subjects, species)
		}
		break
	}
	return subjects[:min(len(subjects), maxSubjects)], nil
}

// addAlternatives keeps the general label first, and follows it with the species that are less probable.
func addAlternatives(general, species []Prediction) []Prediction {
	if len(general) == 0 {
		return nil
	}
	best := general[0]
	alternatives := slices.DeleteFunc(slices.Concat(general[1:], species), func(p Prediction) bool {
		return p.Confidence < minConfidence || p.Confidence > best.Confidence || strings.EqualFold(p.Name, best.Name)
	})
	slices.SortStableFunc(alternatives, compareConfidence)
	return append([]Prediction{best}, alternatives...)
}
