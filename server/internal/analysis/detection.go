package analysis

import (
	"maps"
	"slices"
	"strings"
	"sync"
	"unicode"
)

const (
	detectionSampleBytes = 600
	minStopWordCount     = 2
	minStopWordShare     = 0.12
	// otherLanguageMargin is by how much the stop words of another language must outnumber the
	// English ones. Names and abbreviations in English text match short foreign words.
	otherLanguageMargin = 2
)

// detectableLanguages are the languages with a stop word list, the default language first.
var detectableLanguages = slices.Concat([]string{defaultLanguage}, slices.Sorted(maps.Keys(latinLanguages)), []string{"ru", "ar"})

// getStopWordLanguages maps a stop word to indexes into detectableLanguages.
var getStopWordLanguages = sync.OnceValue(func() map[string][]int {
	languages := maps.Clone(latinLanguages)
	languages["ru"], languages["ar"] = cyrillicLanguage, arabicLanguage
	indexesByWord := map[string][]int{}
	for name, language := range languages {
		for word := range language.getStopWords() {
			indexesByWord[word] = append(indexesByWord[word], slices.Index(detectableLanguages, name))
		}
	}
	return indexesByWord
})

// DetectLanguage returns the language of text from its script and stop words, or "" when the start
// of text does not show it.
func DetectLanguage(text string) string {
	sample := strings.ToValidUTF8(text[:min(len(text), detectionSampleBytes)], "")
	if language := detectByScript(sample); language != "" {
		return language
	}
	counts := make([]int, len(detectableLanguages))
	wordCount := 0
	for word := range strings.FieldsSeq(sample) {
		wordCount++
		for _, languageIndex := range getStopWordLanguages()[Fold(strings.TrimRight(word, ".,"))] {
			counts[languageIndex]++
		}
	}
	bestCount := slices.Max(counts)
	switch {
	case bestCount < minStopWordCount || float64(bestCount) < minStopWordShare*float64(wordCount):
		return ""
	case bestCount == counts[0]:
		return defaultLanguage
	case bestCount <= otherLanguageMargin*max(1, counts[0]):
		return ""
	default:
		return detectableLanguages[slices.Index(counts, bestCount)]
	}
}

// scriptLanguages are the scripts that identify a language. Kana comes before Han, because
// Japanese uses both.
var scriptLanguages = []struct {
	script   *unicode.RangeTable
	language string
	minShare float64
}{
	{unicode.Hiragana, "ja", 0.05},
	{unicode.Hangul, "ko", 0.3},
	{unicode.Han, "zh", 0.3},
	{unicode.Thai, "th", 0.3},
	{unicode.Greek, "el", 0.5},
	{unicode.Hebrew, "he", 0.5},
}

func detectByScript(sample string) string {
	characters := []rune(sample)
	if len(characters) == len(sample) {
		return "" // The sample is ASCII.
	}
	for _, candidate := range scriptLanguages {
		count := 0
		for _, character := range characters {
			if unicode.Is(candidate.script, character) {
				count++
			}
		}
		if float64(count) >= candidate.minShare*float64(len(characters)) {
			return candidate.language
		}
	}
	return ""
}
