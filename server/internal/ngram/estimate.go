package ngram

// discount is what Kneser-Ney smoothing takes from each count.
const discount = 0.8

// Estimate returns the interpolated Kneser-Ney model of sentences, which include their markers.
// No gram spans a word that vocabulary lacks.
func Estimate(vocabulary *Vocabulary, sentences [][]string) *Model {
	model := newModel(vocabulary)
	for index, counts := range countGrams(vocabulary, sentences) {
		type totals struct{ count, followers float32 }
		totalsByHistory := map[gram]totals{}
		for g, count := range counts {
			sum := totalsByHistory[g.getHistory()]
			totalsByHistory[g.getHistory()] = totals{sum.count + count, sum.followers + 1}
		}
		for g, count := range counts {
			sum := totalsByHistory[g.getHistory()]
			if index == 0 {
				model.probabilities[index][g] = count / sum.count
			} else {
				model.probabilities[index][g] = (count - discount + discount*sum.followers*model.lookUp(g.getSuffix())) / sum.count
			}
		}
	}
	model.computeBackoffs()
	return model
}

// countGrams counts how often each longest gram occurs, and how many distinct words precede each
// shorter one.
func countGrams(vocabulary *Vocabulary, sentences [][]string) [maxOrder]map[gram]float32 {
	counts := [maxOrder]map[gram]float32{{}, {}, {}}
	for _, sentence := range sentences {
		var g gram
		for _, word := range sentence {
			if g = (gram{g[1], g[2], vocabulary.idByWord[word]}); g[2] == 0 {
				g = gram{}
			} else if word != SentenceStart {
				counts[g.getOrder()-1][g]++
			}
		}
	}
	for index := maxOrder - 1; index > 0; index-- {
		for g := range counts[index] {
			counts[index-1][g.getSuffix()]++
		}
	}
	return counts
}
