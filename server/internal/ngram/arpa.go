package ngram

import (
	"fmt"
	"math"
	"strconv"
)

// minLogProbability stands for a probability of zero in an ARPA file.
const minLogProbability = -99

// EncodeARPA returns the model in the ARPA text format, with a unigram for every word.
func (m *Model) EncodeARPA() []byte {
	file := fmt.Appendf(nil, "\\data\\\nngram 1=%d\nngram 2=%d\nngram 3=%d\n\n\\1-grams:\n",
		len(m.vocabulary.idByWord), len(m.probabilities[1]), len(m.probabilities[2]))
	for id := range len(m.vocabulary.idByWord) {
		file = m.appendARPALine(file, gram{2: wordID(id + 1)})
	}
	for order := 2; order <= maxOrder; order++ {
		file = fmt.Appendf(file, "\n\\%d-grams:\n", order)
		for g := range m.probabilities[order-1] {
			file = m.appendARPALine(file, g)
		}
	}
	return append(file, "\n\\end\\\n"...)
}

func (m *Model) appendARPALine(file []byte, g gram) []byte {
	file = appendLogarithm(file, m.lookUp(g))
	for _, id := range g[maxOrder-g.getOrder():] {
		file = append(append(file, ' '), m.vocabulary.words[id]...)
	}
	if backoff, isListed := m.backoffs[g]; isListed {
		file = appendLogarithm(append(file, ' '), backoff)
	}
	return append(file, '\n')
}

func appendLogarithm(file []byte, value float32) []byte {
	const decimalCount = 3
	return strconv.AppendFloat(file, max(math.Log10(float64(value)), minLogProbability), 'f', decimalCount, 32)
}
