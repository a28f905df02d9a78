// Package ngram estimates, mixes and serializes trigram language models with backoff.
package ngram

const maxOrder = 3

// The markers that enclose a sentence.
const (
	SentenceStart = "<s>"
	SentenceEnd   = "</s>"
)

// minBackoffMass keeps a backoff weight finite and positive when rounding leaves no mass.
const minBackoffMass = 1e-6

// wordID is 0 for no word.
type wordID uint32

// Vocabulary numbers the words of the models that are to be mixed.
type Vocabulary struct {
	words    []string
	idByWord map[string]wordID
}

// NewVocabulary returns a Vocabulary of the sentence markers and words.
func NewVocabulary(words []string) *Vocabulary {
	vocabulary := &Vocabulary{words: []string{""}, idByWord: map[string]wordID{}}
	for _, word := range append([]string{SentenceStart, SentenceEnd}, words...) {
		if vocabulary.idByWord[word] == 0 {
			vocabulary.idByWord[word] = wordID(len(vocabulary.words))
			vocabulary.words = append(vocabulary.words, word)
		}
	}
	return vocabulary
}

// gram is one to three words, padded with zeros at the front.
type gram [maxOrder]wordID

func (g gram) getOrder() int {
	switch {
	case g[0] != 0:
		return 3
	case g[1] != 0:
		return 2
	}
	return 1
}

// getHistory drops the last word.
func (g gram) getHistory() gram { return gram{0, g[0], g[1]} }

// getSuffix drops the first word.
func (g gram) getSuffix() gram {
	g[maxOrder-g.getOrder()] = 0
	return g
}

// Model gives the probability of a word after up to two others.
type Model struct {
	vocabulary *Vocabulary
	// probabilities holds the listed grams of order n at index n-1.
	probabilities [maxOrder]map[gram]float32
	// backoffs has an entry for every history that a listed gram continues.
	backoffs map[gram]float32
}

func newModel(vocabulary *Vocabulary) *Model {
	return &Model{vocabulary: vocabulary, probabilities: [maxOrder]map[gram]float32{{}, {}, {}}, backoffs: map[gram]float32{}}
}

// GetProbability returns the probability of the last of one to three words after the others.
func (m *Model) GetProbability(words ...string) float64 {
	var g gram
	for _, word := range words {
		g = gram{g[1], g[2], m.vocabulary.idByWord[word]}
	}
	return float64(m.lookUp(g))
}

func (m *Model) lookUp(g gram) float32 {
	order := g.getOrder()
	if probability, isListed := m.probabilities[order-1][g]; isListed || order == 1 {
		return probability
	}
	if backoff, isListed := m.backoffs[g.getHistory()]; isListed {
		return backoff * m.lookUp(g.getSuffix())
	}
	return m.lookUp(g.getSuffix())
}

// computeBackoffs gives the mass that each history's listed grams leave to the unlisted words.
func (m *Model) computeBackoffs() {
	type mass struct{ listed, suffixes float64 }
	for _, probabilities := range m.probabilities[1:] {
		massByHistory := map[gram]mass{}
		for g, probability := range probabilities {
			sum := massByHistory[g.getHistory()]
			massByHistory[g.getHistory()] = mass{sum.listed + float64(probability), sum.suffixes + float64(m.lookUp(g.getSuffix()))}
		}
		for history, sum := range massByHistory {
			m.backoffs[history] = float32(max(1-sum.listed, minBackoffMass) / max(1-sum.suffixes, minBackoffMass))
		}
	}
}

// Component is a Model with its weight in a mixture.
type Component struct {
	Model  *Model
	Weight float32
}

// Mix interpolates models of one vocabulary linearly. A model that has seen no word after the
// previous word gives its weight to the others, so a small model costs nothing outside its domain.
func Mix(components ...Component) *Model {
	mixture := newModel(components[0].Model.vocabulary)
	for _, source := range components {
		for index, probabilities := range source.Model.probabilities {
			for g := range probabilities {
				if _, isMixed := mixture.probabilities[index][g]; !isMixed {
					mixture.probabilities[index][g] = interpolate(components, g)
				}
			}
		}
	}
	mixture.computeBackoffs()
	return mixture
}

func interpolate(components []Component, g gram) float32 {
	var sum, totalWeight float32
	for _, component := range components {
		if _, hasSeenPrevious := component.Model.backoffs[gram{2: g[1]}]; hasSeenPrevious || g.getOrder() == 1 {
			sum += component.Weight * component.Model.lookUp(g)
			totalWeight += component.Weight
		}
	}
	return sum / totalWeight
}
