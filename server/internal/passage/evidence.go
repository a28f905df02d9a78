package passage

import (
	"math"
	"slices"
	"sort"
	"strings"

	"querent/internal/analysis"
)

// A query word that a sentence lacks counts this much when its context has it.
const (
	headingCredit          = 0.7
	titleCredit            = 0.75
	previousSentenceCredit = 0.55
	paragraphCredit        = 0.35
)

// The parts of Evidence.Score beside coverage.
const (
	adjacencyBonus  = 0.15
	answerTypeBonus = 0.12
	relevanceBonus  = 0.4
	openingBonus    = 0.5
	namedPageBonus  = 0.15
	// earlySentenceBonus is for the page about the query's whole subject, which states the main
	// facts first. It halves at the sentence with index earlySentenceCount.
	earlySentenceBonus, earlySentenceCount = 0.1, 3
	// lengthPenalty is per token: of two equal matches, the shorter leaves room for more evidence.
	lengthPenalty    = 0.002
	fragmentPenalty  = 0.2
	localWeightShare = 0.8
)

const (
	minSentenceTokens = 4
	maxEvidenceCount  = 40
	minDirectOpening  = 0.6
)

// Evidence is a sentence that may answer a query.
type Evidence struct {
	Match         *Match
	SentenceIndex int
	// Score orders the sentences for one query.
	Score float64
	// Coverage is the share, from 0 to 1, of the query's weight that the sentence and its context contain.
	Coverage float64
	// OwnCoverage is the share that the sentence contains by itself.
	OwnCoverage float64

	words, contextWords wordSet
	adjacentPairCount   int
	hasAnswerType       bool
	// isDirectAnswer is true for the opening of a page or section whose title is the query.
	isDirectAnswer bool
}

// GetText returns the sentence.
func (e Evidence) GetText() string {
	return e.Match.Document.GetSentenceText(e.SentenceIndex)
}

// HasWordNearby reports whether the sentence's paragraph, heading or title has the query word at wordIndex, or one like it.
func (e Evidence) HasWordNearby(wordIndex int) bool {
	return e.contextWords.contains(wordIndex)
}

// IsProse is false for a step, and for a fragment such as a caption, a price or a line of code.
func (e Evidence) IsProse() bool {
	sentence := e.Match.Document.ListSentences()[e.SentenceIndex]
	return sentence.Kind != Step && !sentence.IsFragment
}

// RankEvidence returns the best declarative sentences of matches, best first.
func RankEvidence(query Query, matches []*Match) []Evidence {
	groups := make([][][]Occurrence, len(matches))
	for index, match := range matches {
		groups[index] = match.Document.groupBySentence(match.listRelatedOccurrences(query))
	}
	ranker := evidenceRanker{
		globalWeights: normalizeWeights(query.listWeights()),
		answerType:    classifyQuestion(query.Text),
	}
	ranker.weights = computeLocalWeights(ranker.globalWeights, groups)

	ranked := make([]Evidence, 0, maxEvidenceCount+1)
	for index, match := range matches {
		ranked = ranker.addEvidence(ranked, match, groups[index])
	}
	return ranked
}

// insertEvidence keeps ranked sorted and within maxEvidenceCount. Of equal scores, the earlier is first.
func insertEvidence(ranked []Evidence, evidence Evidence) []Evidence {
	position := sort.Search(len(ranked), func(index int) bool { return ranked[index].Score < evidence.Score })
	ranked = slices.Insert(ranked, position, evidence)
	return ranked[:min(len(ranked), maxEvidenceCount)]
}

// computeLocalWeights favours the words that few sentences of the top pages contain. The subject
// of a page is rare in the index, but it does not tell one sentence of that page from another.
func computeLocalWeights(globalWeights []float64, groups [][][]Occurrence) []float64 {
	sentenceCounts, totalCount := make([]float64, len(globalWeights)), 0.0
	for _, sentences := range groups {
		totalCount += float64(len(sentences))
		for _, occurrences := range sentences {
			for _, occurrence := range occurrences {
				sentenceCounts[occurrence.Word]++
			}
		}
	}
	weights := make([]float64, len(globalWeights))
	for word, count := range sentenceCounts {
		localIDF := math.Log(1 + (totalCount+1)/(count+1))
		weights[word] = math.Pow(localIDF, localWeightShare) * math.Pow(globalWeights[word], 1-localWeightShare)
	}
	return normalizeWeights(weights)
}

func normalizeWeights(weights []float64) []float64 {
	total := 0.0
	for _, weight := range weights {
		total += weight
	}
	for index := range weights {
		weights[index] /= total
	}
	return weights
}

type evidenceRanker struct {
	weights, globalWeights []float64
	answerType             answerType
}

// sentenceContext holds the query words in and around a sentence.
type sentenceContext struct {
	own, heading, title, previous, paragraph wordSet
}

func (c sentenceContext) computeCoverage(weights []float64) float64 {
	coverage, counted := c.own.sumWeights(weights), c.own
	for _, source := range []struct {
		words  wordSet
		credit float64
	}{{c.heading, headingCredit}, {c.title, titleCredit}, {c.previous, previousSentenceCredit}, {c.paragraph, paragraphCredit}} {
		coverage += source.credit * (source.words &^ counted).sumWeights(weights)
		counted |= source.words
	}
	return coverage
}

func (r evidenceRanker) addEvidence(ranked []Evidence, match *Match, groups [][]Occurrence) []Evidence {
	sentences := match.Document.ListSentences()
	if len(sentences) == 0 {
		return ranked
	}
	blockWords := make([]wordSet, sentences[len(sentences)-1].Block+1)
	for index, sentence := range sentences {
		blockWords[sentence.Block] |= collectWords(groups[index])
	}
	titleWords := match.collectTitleWords()

	for index, sentence := range sentences {
		context := sentenceContext{own: collectWords(groups[index]), title: titleWords, paragraph: blockWords[sentence.Block]}
		if sentence.Heading != NoHeading {
			context.heading = collectWords(groups[sentence.Heading])
		}
		if index > 0 && sentences[index-1].Block == sentence.Block {
			context.previous = collectWords(groups[index-1])
		}
		opening := r.scoreOpening(match, index, context, groups)
		if (context.own|context.previous == 0 && opening == 0) || !isQuotable(match.Document, sentence) {
			continue
		}

		evidence := Evidence{
			Match:             match,
			SentenceIndex:     index,
			Coverage:          context.computeCoverage(r.globalWeights),
			OwnCoverage:       context.own.sumWeights(r.globalWeights),
			isDirectAnswer:    opening >= minDirectOpening,
			words:             context.own,
			contextWords:      context.own | context.heading | context.title | context.paragraph,
			adjacentPairCount: countAdjacentPairs(groups[index]),
		}
		if index == 0 && evidence.isDirectAnswer {
			evidence.adjacentPairCount = max(evidence.adjacentPairCount, countAdjacentPairs(match.TitleOccurrences))
		}
		evidence.Score = context.computeCoverage(r.weights) +
			adjacencyBonus*float64(evidence.adjacentPairCount)/float64(max(1, len(r.weights)-1)) +
			relevanceBonus*match.Relevance +
			namedPageBonus*match.NameShare*match.NameShare +
			openingBonus*opening -
			lengthPenalty*float64(sentence.EndToken-sentence.FirstToken)
		if match.NameShare == 1 {
			evidence.Score += earlySentenceBonus / (1 + float64(index)/earlySentenceCount)
		}
		if sentence.IsFragment {
			evidence.Score -= fragmentPenalty
		}
		if r.answerType != anyAnswer && containsAnswerType(r.answerType, match.Document, index, groups[index]) {
			evidence.hasAnswerType = true
			evidence.Score += answerTypeBonus
		}
		ranked = insertEvidence(ranked, evidence)
	}
	return ranked
}

// scoreOpening is 1 for the first sentence of a page or section whose title has just the query's
// words, and less when words are missing or added. It is 0 for any sentence that opens neither,
// and for the opening of a page that the query names and asks more about.
func (r evidenceRanker) scoreOpening(match *Match, sentenceIndex int, context sentenceContext, groups [][]Occurrence) float64 {
	const strictness = 3
	document := match.Document
	heading := document.ListSentences()[sentenceIndex].Heading
	switch {
	case sentenceIndex == 0 && match.nameWords.count() == len(r.weights):
		return 1
	case sentenceIndex == 0 && match.nameWords == 0:
		precision := min(1, float64(len(match.TitleOccurrences))/float64(max(1, countContentTokens(document.TitleTokens))))
		return math.Pow(context.title.sumWeights(r.globalWeights), strictness) * (minDirectOpening + (1-minDirectOpening)*precision*precision)
	case sentenceIndex == heading+1 && context.heading != 0:
		precision := min(1, float64(len(groups[heading]))/float64(countContentTokens(document.getSentenceTokens(heading))))
		recall := (context.heading | context.title).sumWeights(r.globalWeights)
		return math.Pow(recall*precision, strictness)
	default:
		return 0
	}
}

func countContentTokens(tokens []analysis.Token) int {
	count := 0
	for _, token := range tokens {
		if token.Kind != analysis.StopWord {
			count++
		}
	}
	return count
}

// countAdjacentPairs counts the pairs of consecutive query words that are also neighbours in the sentence.
func countAdjacentPairs(occurrences []Occurrence) int {
	const maxTokenDistance = 3
	var paired wordSet
	count := 0
	for index := 1; index < len(occurrences); index++ {
		previous, current := occurrences[index-1], occurrences[index]
		if current.Word == previous.Word+1 && current.Token-previous.Token <= maxTokenDistance && paired&(1<<current.Word) == 0 {
			paired |= 1 << current.Word
			count++
		}
	}
	return count
}

func isQuotable(document *Document, sentence Sentence) bool {
	text := document.Text[sentence.Start:sentence.End]
	return sentence.Kind != Heading && sentence.EndToken-sentence.FirstToken >= minSentenceTokens &&
		!strings.HasSuffix(text, "?") && !strings.HasSuffix(text, "？") && !strings.HasSuffix(text, ":") &&
		!strings.Contains(text, RedactionMark)
}

// RedactionMark replaces text that must not be shown. A sentence that contains it is never quoted.
const RedactionMark = "•••"
