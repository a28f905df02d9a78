package translate

import (
	"embed"
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"querent/internal/analysis"
)

// phraseFiles have one column per glossary language. A cell lists spellings separated by "|", of
// which the first is used as a translation. "#" stands for a number.
//
//go:embed phrases/*.tsv
var phraseFiles embed.FS

var glossaryLanguages = []string{"en", "fr", "es", "de", "it"}

// category is the name of a file of phrases.
type category string

const (
	signPhrase  category = "signs"
	menuPhrase  category = "menus"
	adjective   category = "adjectives"
	conjunction category = "conjunctions"
)

// numberPattern matches numbers, times and prices.
var numberPattern = regexp.MustCompile(`([€$£¥] ?)?\d+([.,:h/]\d+)*(h\b| ?[€$£¥%]\d*| ?(?i:eur|euros?|chf|uhr|cl|ml|kg|km)\b)?`)

type entry struct {
	category     category
	translations map[string]string
}

type entryKey struct{ language, phrase string }

var getGlossary = sync.OnceValue(func() map[entryKey]entry {
	entries := map[entryKey]entry{}
	for _, name := range []category{conjunction, adjective, menuPhrase, signPhrase} {
		content, _ := phraseFiles.ReadFile("phrases/" + string(name) + ".tsv")
		for _, row := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
			current := entry{category: name, translations: map[string]string{}}
			for column, cell := range strings.Split(row, "\t") {
				spellings := strings.Split(cell, "|")
				current.translations[glossaryLanguages[column]] = spellings[0]
				for _, spelling := range spellings {
					entries[entryKey{glossaryLanguages[column], toKey(spelling)}] = current
				}
			}
		}
	}
	return entries
})

func hasGlossary(source, target string) bool {
	return slices.Contains(glossaryLanguages, source) && slices.Contains(glossaryLanguages, target)
}

// listWords returns the words of text without case and accents, and "#" for each number.
func listWords(text string) []string {
	return strings.FieldsFunc(analysis.Fold(numberPattern.ReplaceAllString(text, " # ")), func(character rune) bool {
		return !unicode.IsLetter(character) && character != '#'
	})
}

func toKey(phrase string) string { return strings.Join(listWords(phrase), " ") }

func findEntry(language, phrase string) (found entry, isPresent bool) {
	found, isPresent = getGlossary()[entryKey{language, toKey(phrase)}]
	return found, isPresent
}
