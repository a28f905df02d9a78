package translate

import (
	"strings"
	"testing"
)

func TestEveryEntryHasAllLanguagesWithTheSameNumbers(t *testing.T) {
	for key, found := range getGlossary() {
		for _, language := range glossaryLanguages {
			if translation := found.translations[language]; translation == "" || strings.Count(translation, "#") != strings.Count(key.phrase, "#") {
				t.Errorf("%q in %s is %q", key.phrase, language, translation)
			}
		}
	}
}

func FuzzPlanSegmentKeepsNumbers(f *testing.F) {
	for _, seed := range []string{"Ouvert de 9h à 18h", "2 œufs et frites, 8,50 €", "tarte aux 3 pommes", "et et", "de # à #", "fermé le lundi et de 9h à 12h"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, segment string) {
		var translation strings.Builder
		for _, next := range (phrasebook{"fr", "en"}).planSegment(normalizeSegment(segment)) {
			translation.WriteString(next.text)
		}
		if !keepsNumbers(translation.String(), segment) {
			t.Errorf("%q became %q", segment, translation.String())
		}
	})
}

func TestEveryCategoryHasRows(t *testing.T) {
	for _, name := range categories {
		if len(readRows(name)) == 0 {
			t.Errorf("phrases/%s.tsv is missing or empty", name)
		}
	}
}
