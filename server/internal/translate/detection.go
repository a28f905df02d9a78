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
	if language := analysis.DetectLanguage(strings.ReplaceAll(text, "’", "'")); language != "" && !slices.Contains(glossaryLanguages, language) {
		return language
	}
	scores := map[string]float64{}
	words := listWords(text)
	for _, word := range words[:min(len(words), maxDetectionWords)] {
		languages := slices.DeleteFunc(slices.Clone(glossaryLanguages), func(language string) bool {
			return len(word) < 2 || !slices.Contains(getVocabulary()[word], language) && !isStopWord(language, word)
		})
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
	if scores[ranked[0]] >= minScore && scores[ranked[0]]-scores[ranked[1]] >= minLead {
		return ranked[0]
	}
	return ""
}

func isStopWord(language, word string) bool {
	tokens := analysis.GetAnalyzer(language).Tokenize(word)
	return len(tokens) == 1 && tokens[0].Kind == analysis.StopWord && !strings.ContainsFunc(word, unicode.IsDigit)
}
