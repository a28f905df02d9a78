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
// which the first is used as a translation. "#" stands for a number, and {days} for each row of
// days.tsv.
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
	weekday     category = "days"
	// An openingTime, like a weekday, can follow another one.
	openingTime category = "hours"
	// A template combines with an action or a group, as in "please do not {actions}".
	template category = "templates"
	action   category = "actions"
	group    category = "groups"
)

// categories are in rising precedence, for a spelling that several have.
var categories = []category{template, action, group, conjunction, adjective, menuPhrase, weekday, openingTime, signPhrase}

var slotPattern = regexp.MustCompile(`\{(\w+)}`)

// numberPattern matches numbers, times and prices.
var numberPattern = regexp.MustCompile(`([€$£¥] ?)?\d+([.,:h/]\d+)*(h\b| ?[€$£¥%]\d*| ?(?i:eur|euros?|chf|uhr|cl|ml|kg|km)\b)?`)

type entry struct {
	category     category
	translations map[string]string
}

type entryKey struct{ language, phrase string }

// row holds the spellings of one phrase, in the order of glossaryLanguages.
type row [][]string

var getGlossary = sync.OnceValue(func() map[entryKey]entry {
	entries := map[entryKey]entry{}
	for _, name := range categories {
		for _, phrase := range readRows(name) {
			current := entry{category: name, translations: map[string]string{}}
			for column, spellings := range phrase {
				current.translations[glossaryLanguages[column]] = spellings[0]
				for _, spelling := range spellings {
					// A verb alone is more often a noun, as in "Park" and "Essen".
					if name != action || strings.Contains(spelling, " ") {
						entries[entryKey{glossaryLanguages[column], toKey(spelling)}] = current
					}
				}
			}
		}
	}
	return entries
})

// readRows returns the rows of a category, with their slots filled in every way.
func readRows(name category) (rows []row) {
	content, _ := phraseFiles.ReadFile("phrases/" + string(name) + ".tsv") // A test reads each category.
	for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
		var phrase row
		for cell := range strings.SplitSeq(line, "\t") {
			phrase = append(phrase, strings.Split(cell, "|"))
		}
		rows = append(rows, phrase.fillSlots()...)
	}
	return rows
}

func (r row) fillSlots() (rows []row) {
	slot := slotPattern.FindStringSubmatch(r[0][0])
	if slot == nil {
		return []row{r}
	}
	for _, filler := range readRows(category(slot[1])) {
		filled := make(row, len(r))
		for column, spellings := range r {
			for _, spelling := range spellings {
				for _, fillerSpelling := range filler[column] {
					filled[column] = append(filled[column], strings.Replace(spelling, slot[0], fillerSpelling, 1))
				}
			}
		}
		rows = append(rows, filled.fillSlots()...)
	}
	return rows
}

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
