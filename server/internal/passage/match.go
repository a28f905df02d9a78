package passage

import (
	"math/bits"
	"sort"

	"querent/internal/analysis"
)

// MaxQueryWords is the most words that a Query can have, so that a set of them fits in 64 bits.
const MaxQueryWords = 64

// Word is a content word of a query.
type Word struct {
	Text string
	// Terms holds the word's term in the user's language, then in each language whose pages have it.
	Terms []analysis.Term
	// Weight is the word's IDF, and PageCount the number of pages that contain it.
	Weight    float64
	PageCount int

	attribute *attribute
}

// Query is an analyzed query.
type Query struct {
	Text  string
	Words []Word
}

// NewQuery returns the Query of text, whose content words are words.
func NewQuery(text string, words []Word) Query {
	for index := range words {
		words[index].attribute = findAttribute(text, words[index].Text)
	}
	return Query{Text: text, Words: words}
}

// wordSet has a bit for each index of Query.Words.
type wordSet uint64

func (s wordSet) count() int {
	return bits.OnesCount64(uint64(s))
}

func (s wordSet) contains(wordIndex int) bool {
	return s&(1<<wordIndex) != 0
}

func (s wordSet) sumWeights(weights []float64) float64 {
	sum := 0.0
	for ; s != 0; s &= s - 1 {
		sum += weights[bits.TrailingZeros64(uint64(s))]
	}
	return sum
}

func (q Query) listWeights() []float64 {
	weights := make([]float64, len(q.Words))
	for index, word := range q.Words {
		weights[index] = word.Weight
	}
	return weights
}

// Occurrence says that a token of a Document is a word of a Query. Both fields are indexes.
type Occurrence struct {
	Token, Word int32
}

// Match holds where the words of a Query occur in a Document.
type Match struct {
	Document    *Document
	Occurrences []Occurrence
	// TitleOccurrences index into Document.TitleTokens.
	TitleOccurrences []Occurrence
	// Relevance is the page's score as a fraction of the best page's.
	Relevance float64
	// NameShare is how much of the query's subject is a name of the page: 0, or from MinNameShare to 1.
	NameShare float64

	nameWords wordSet
}

// NewMatch finds the words of query in document.
func NewMatch(query Query, document *Document) *Match {
	nameWords, nameShare := document.findName(query)
	return &Match{
		Document:         document,
		Occurrences:      document.positions.findOccurrences(query),
		TitleOccurrences: document.titlePositions.findOccurrences(query),
		Relevance:        1,
		NameShare:        nameShare,
		nameWords:        nameWords,
	}
}

// HasWord reports whether the page has the query word at wordIndex.
func (m *Match) HasWord(wordIndex int) bool {
	return (m.collectTitleWords() | collectWords(m.Occurrences)).contains(wordIndex)
}

// HasTitleWord reports whether the page's title or name has the query word at wordIndex.
func (m *Match) HasTitleWord(wordIndex int) bool {
	return m.collectTitleWords().contains(wordIndex)
}

// collectTitleWords returns the query words in the page's title, or in the name by which the query names it.
func (m *Match) collectTitleWords() wordSet {
	return collectWords(m.TitleOccurrences) | m.nameWords
}

func collectWords(occurrences []Occurrence) wordSet {
	var words wordSet
	for _, occurrence := range occurrences {
		words |= 1 << occurrence.Word
	}
	return words
}

// groupBySentence returns the occurrences in each sentence of the document.
func (d *Document) groupBySentence(occurrences []Occurrence) [][]Occurrence {
	sentences := d.ListSentences()
	groups := make([][]Occurrence, len(sentences))
	next := 0
	for index, sentence := range sentences {
		for next < len(occurrences) && int(occurrences[next].Token) < sentence.FirstToken {
			next++
		}
		first := next
		for next < len(occurrences) && int(occurrences[next].Token) < sentence.EndToken {
			next++
		}
		groups[index] = occurrences[first:next]
	}
	return groups
}

// collectWordsBetween returns the query words in a range of bytes of the document's text.
func (m *Match) collectWordsBetween(start, end int) wordSet {
	findOccurrenceAt := func(offset int) int {
		return sort.Search(len(m.Occurrences), func(index int) bool { return int(m.Document.Tokens[m.Occurrences[index].Token].Start) >= offset })
	}
	return collectWords(m.Occurrences[findOccurrenceAt(start):findOccurrenceAt(end)])
}
