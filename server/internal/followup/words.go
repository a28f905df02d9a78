package followup

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"querent/internal/analysis"
)

var wordPattern = regexp.MustCompile(`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['&-][\p{L}\p{N}]+)*|[,;:.?!]`)

// nominalEnding can turn a verb into a noun.
var nominalEnding = regexp.MustCompile(`(ers?|ing)$`)

type wordClass int

const (
	functionWord wordClass = iota
	verb
	aspect
	// specific words can name a subject.
	specific
)

type word struct {
	// text keeps its case and loses a possessive ending.
	text      string
	lowercase string
	class     wordClass
	isName    bool
}

// parseWords classifies words by the lexicon, capitalization and position. It needs no tagger,
// and in another language treats every word but a stop word as specific.
func parseWords(text, language string) []word {
	analyzer := analysis.GetAnalyzer(language)
	var words []word
	for _, token := range wordPattern.FindAllString(strings.ReplaceAll(text, "’", "'"), -1) {
		token = strings.TrimSuffix(token, "'s")
		current := word{text: token, lowercase: strings.ToLower(token)}
		previous := word{lowercase: "."}
		if len(words) > 0 {
			previous = words[len(words)-1]
		}
		current.class = classifyWord(current.lowercase, previous)
		if tokens := analyzer.Tokenize(token); len(tokens) == 1 && tokens[0].Kind == analysis.StopWord {
			current.class = functionWord
		}
		isCapitalized := unicode.IsUpper([]rune(token)[0])
		isAcronym := len(token) > 1 && token != "OK" && isCapitalized && token == strings.ToUpper(token)
		isSentenceStart := strings.Contains(".?!", previous.lowercase)
		if isAcronym || (isCapitalized && current.class != functionWord && (!isSentenceStart || current.class == specific)) {
			current.class, current.isName = specific, isAcronym || !isSentenceStart
		}
		words = append(words, current)
	}
	markMainVerb(words)
	return words
}

func classifyWord(lowercase string, previous word) wordClass {
	isAfterArticle := articles[previous.lowercase]
	switch {
	case isFunctionWord(lowercase):
		return functionWord
	case verbMarkers[previous.lowercase]:
		return verb
	case previous.class == specific && compoundHeads.containsInflection(lowercase):
		return specific
	case aspectWords.containsInflection(lowercase):
		return aspect
	case previous.class == specific && !previous.isName && !commonVerbs[lowercase] && nominalEnding.MatchString(lowercase):
		return specific // door opener, binge drinking
	case commonVerbs.containsInflection(lowercase) && !isAfterArticle:
		return verb
	case len(lowercase) > 5 && !isAfterArticle && (strings.HasSuffix(lowercase, "ed") || strings.HasSuffix(lowercase, "ally")):
		return verb
	}
	return specific
}

func isFunctionWord(lowercase string) bool {
	sets := []wordSet{anaphors, demonstratives, contrastWords, questionWords, auxiliaries, copulas, verbMarkers, articles, prepositions, otherFunctionWords}
	return strings.Contains(",;:.?!", lowercase) || slices.ContainsFunc(sets, func(set wordSet) bool { return set[lowercase] })
}

// markMainVerb finds the verb of "how do whales sing": after an auxiliary, a clause without a
// known verb has it at the end of its first run of specific words.
func markMainVerb(words []word) {
	start := slices.IndexFunc(words, func(w word) bool { return auxiliaries[w.lowercase] })
	if start < 0 || slices.ContainsFunc(words[start:], func(w word) bool { return w.class == verb || w.lowercase == "have" }) {
		return
	}
	if phrases := listPhrases(words[start:]); len(phrases) > 0 {
		if last := &phrases[0][len(phrases[0])-1]; len(phrases[0]) > 1 && !last.isName {
			last.class = verb
		}
	}
}

// listPhrases returns the runs of specific words, as slices of words.
func listPhrases(words []word) [][]word {
	var phrases [][]word
	start := 0
	for index := range len(words) + 1 {
		if index < len(words) && words[index].class == specific {
			continue
		}
		if index > start {
			phrases = append(phrases, words[start:index])
		}
		start = index + 1
	}
	return phrases
}

func containsWordOf(words []word, set wordSet) bool {
	return slices.ContainsFunc(words, func(w word) bool { return set[w.lowercase] })
}

// containsWord ignores case and a plural ending.
func containsWord(words []word, target word) bool {
	return slices.ContainsFunc(words, func(w word) bool {
		return strings.TrimSuffix(w.lowercase, "s") == strings.TrimSuffix(target.lowercase, "s")
	})
}

func joinWords(words []word) string {
	texts := make([]string, len(words))
	for index, w := range words {
		texts[index] = w.text
	}
	return strings.Join(texts, " ")
}
