package translate

import (
	"cmp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"querent/internal/analysis"
)

const (
	// A language is detected with minScore and minLead over the next one. A word that only one
	// language has scores 1.
	minScore = 1
	minLead  = 0.7
	// minOverridingShare is the score per word from which the glossary overrides the general detector.
	minOverridingShare = 0.55
	// maxDetectionWords bounds the sample.
	maxDetectionWords = 200
)

// distinctiveLetters occur in only one of the glossary languages.
var distinctiveLetters = map[string]string{"fr": "âçêëîïôûœ", "es": "ñáíóú¿¡", "de": "äöß", "it": "ìò"}

// getVocabulary maps each word of the glossary to its languages.
var getVocabulary = sync.OnceValue(func() map[string][]string {
	vocabulary := map[string][]string{}
	for key := range getGlossary() {
		for word := range strings.FieldsSeq(key.phrase) {
			if !slices.Contains(vocabulary[word], key.language) {
				vocabulary[word] = append(vocabulary[word], key.language)
			}
		}
	}
	return vocabulary
})

// DetectLanguage returns the language of text, or "" when text does not show it. It knows the
// languages of analysis.DetectLanguage in sentences, and the glossary's in a few words.
func DetectLanguage(text string) string {
	words := listWords(text)
	words = words[:min(len(words), maxDetectionWords)]
	best, score, lead := rankGlossaryLanguages(text, words)
	general := analysis.DetectLanguage(strings.ReplaceAll(text, "’", "'"))
	switch {
	// A few words of a menu can resemble any language.
	case general != "" && !slices.Contains(glossaryLanguages, general) && score < minOverridingShare*float64(len(words)):
		return general
	case score >= minScore && lead >= minLead:
		return best
	}
	return ""
}

// rankGlossaryLanguages returns the language with the highest score, and its lead over the next.
func rankGlossaryLanguages(text string, words []string) (best string, score, lead float64) {
	scores := map[string]float64{}
	for _, word := range words {
		languages := slices.DeleteFunc(slices.Clone(glossaryLanguages), func(language string) bool {
			return len(word) < 2 || !slices.Contains(getVocabulary()[word], language) && !isStopWord(language, word)
		})
		if len(languages) == 0 && translateCompoundNoun(word) != nil {
			languages = []string{"de"}
		}
		for _, language := range languages {
			scores[language] += 1 / float64(len(languages))
		}
	}
	for language, letters := range distinctiveLetters {
		if strings.ContainsAny(strings.ToLower(text), letters) {
			scores[language] += minLead
		}
	}
	ranked := slices.Clone(glossaryLanguages)
	slices.SortStableFunc(ranked, func(a, b string) int { return cmp.Compare(scores[b], scores[a]) })
	return ranked[0], scores[ranked[0]], scores[ranked[0]] - scores[ranked[1]]
}

func isStopWord(language, word string) bool {
	tokens := analysis.GetAnalyzer(language).Tokenize(word)
	return len(tokens) == 1 && tokens[0].Kind == analysis.StopWord && !strings.ContainsFunc(word, unicode.IsDigit)
}
