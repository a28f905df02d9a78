package ngram

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"errors"
	"math"
	"math/bits"
	"slices"
	"strings"
)

const (
	trieMagic = "Trie Language Model\x03"
	// trieHeaderBytes covers the magic, three gram counts and an unused field.
	trieHeaderBytes = len(trieMagic) + 4*4
	trieLogBase     = 1.0001
	// A probability or backoff of a bigram or trigram is an index of binBits bits into a table.
	binBits       = 16
	binTableBytes = 4 << binBits
	unigramBytes  = 12
)

var errInvalidTrie = errors.New("file is not a Sphinx trie language model of order 3")

// Trie is a trigram model in CMU Sphinx's binary format. A path starts at the predicted word and
// continues through the words before it. sphinx_lm_convert aborts when asked to write the stock
// English model as ARPA, because that file's header overstates its bigram count.
type Trie struct {
	words                     []string
	bigramBins, trigramBins   []byte
	unigrams                  []byte
	bigrams, trigrams         packedArray
	wordBits, trigramLinkBits int
}

// packedArray holds records of recordBits bits, and 8 bytes of padding.
type packedArray struct {
	data       []byte
	recordBits int
}

func (a packedArray) countBytes(recordCount int) int { return ((recordCount+1)*a.recordBits+7)/8 + 8 }

func (a packedArray) countRecords() int { return (len(a.data)-8)*8/a.recordBits - 1 }

func (a packedArray) readField(index, offset, width int) int {
	position := index*a.recordBits + offset
	return int(binary.LittleEndian.Uint64(a.data[position/8:]) >> (position % 8) & (1<<width - 1))
}

// ParseTrie returns a view of file.
func ParseTrie(file []byte) (*Trie, error) {
	if len(file) < trieHeaderBytes || !bytes.HasPrefix(file, []byte(trieMagic)) {
		return nil, errInvalidTrie
	}
	readCount := func(order int) int { return int(binary.LittleEndian.Uint32(file[len(trieMagic)+4*(order-1):])) }
	trie := &Trie{wordBits: bits.Len(uint(readCount(1))), trigramLinkBits: bits.Len(uint(readCount(3)))}
	trie.bigrams.recordBits = trie.wordBits + 2*binBits + trie.trigramLinkBits
	trie.trigrams.recordBits = trie.wordBits + binBits

	var backoffBins, wordListSize []byte
	rest := file[trieHeaderBytes:]
	for _, section := range []struct {
		target *[]byte
		size   int
	}{
		{&trie.bigramBins, binTableBytes},
		{&backoffBins, binTableBytes},
		{&trie.trigramBins, binTableBytes},
		{&trie.unigrams, (readCount(1) + 1) * unigramBytes},
		{&trie.bigrams.data, trie.bigrams.countBytes(readCount(2))},
		{&trie.trigrams.data, trie.trigrams.countBytes(readCount(3))},
		{&wordListSize, 4},
	} {
		if len(rest) < section.size {
			return nil, errInvalidTrie
		}
		*section.target, rest = rest[:section.size], rest[section.size:]
	}
	if trie.words = strings.Split(strings.TrimSuffix(string(rest), "\x00"), "\x00"); len(trie.words) != readCount(1) {
		return nil, errInvalidTrie
	}
	return trie, nil
}

func readProbability(data []byte, offset int) float32 {
	logarithm := math.Float32frombits(binary.LittleEndian.Uint32(data[offset:]))
	return float32(math.Exp(float64(logarithm) * math.Log(trieLogBase)))
}

// ListCommonWords returns up to count words, the most probable first.
func (t *Trie) ListCommonWords(count int) []string {
	probabilityByWord := map[string]float32{}
	for index, word := range t.words {
		probabilityByWord[word] = readProbability(t.unigrams, index*unigramBytes)
	}
	words := slices.Clone(t.words)
	slices.SortStableFunc(words, func(a, b string) int { return cmp.Compare(probabilityByWord[b], probabilityByWord[a]) })
	return words[:min(count, len(words))]
}

// Prune returns the model restricted to vocabulary and to the bigrams and trigrams that make up at
// least minFrequency of running text.
func (t *Trie) Prune(vocabulary *Vocabulary, minFrequency float32) *Model {
	model := newModel(vocabulary)
	ids := make([]wordID, 1<<t.wordBits)
	frequencies := map[gram]float32{}
	for index, word := range t.words {
		if ids[index] = vocabulary.idByWord[word]; ids[index] != 0 {
			g := gram{2: ids[index]}
			model.probabilities[0][g] = readProbability(t.unigrams, index*unigramBytes)
			frequencies[g] = model.probabilities[0][g]
		}
	}
	// The start marker is never predicted, but occurs as often as the end marker.
	frequencies[gram{2: vocabulary.idByWord[SentenceStart]}] = frequencies[gram{2: vocabulary.idByWord[SentenceEnd]}]
	addIfFrequent := func(g gram, probability float32) bool {
		frequency := frequencies[g.getHistory()] * probability
		if frequency >= minFrequency {
			model.probabilities[g.getOrder()-1][g], frequencies[g] = probability, frequency
		}
		return frequency >= minFrequency
	}

	bigramByIndex := map[int]gram{}
	getFirstBigram := func(word int) int { return int(binary.LittleEndian.Uint32(t.unigrams[word*unigramBytes+8:])) }
	for word := range t.words {
		for index := getFirstBigram(word); index < min(getFirstBigram(word+1), t.bigrams.countRecords()); index++ {
			g := gram{0, ids[t.bigrams.readField(index, 0, t.wordBits)], ids[word]}
			if g[1] != 0 && g[2] != 0 && addIfFrequent(g, readProbability(t.bigramBins, 4*t.bigrams.readField(index, t.wordBits+binBits, binBits))) {
				bigramByIndex[index] = g
			}
		}
	}
	getFirstTrigram := func(bigram int) int { return t.bigrams.readField(bigram, t.wordBits+2*binBits, t.trigramLinkBits) }
	for bigram, g := range bigramByIndex {
		for index := getFirstTrigram(bigram); index < min(getFirstTrigram(bigram+1), t.trigrams.countRecords()); index++ {
			if g[0] = ids[t.trigrams.readField(index, 0, t.wordBits)]; g[0] != 0 {
				addIfFrequent(g, readProbability(t.trigramBins, 4*t.trigrams.readField(index, t.wordBits, binBits)))
			}
		}
	}
	model.computeBackoffs()
	return model
}
