package step

import (
	"regexp"
	"slices"
	"testing"
)

func TestEveryLanguageHasEachMessageWithItsPlaceholders(t *testing.T) {
	listPlaceholders := func(text string) []string {
		return slices.Sorted(slices.Values(regexp.MustCompile(`\{\d\}`).FindAllString(text, -1)))
	}
	for language, locale := range locales {
		for message, english := range locales["en"].messages {
			if translation := locale.messages[message]; translation == "" || !slices.Equal(listPlaceholders(translation), listPlaceholders(english)) {
				t.Errorf("message %s is %q in %s, expected the placeholders of %q", message, translation, language, english)
			}
		}
	}
}

func TestUnknownLanguageFallsBackToEnglish(t *testing.T) {
	if actual := GetLocale("sw-KE").Translate(NewText(AddToBothSides, 3)); actual != "Add 3 to both sides" {
		t.Errorf("translation = %q", actual)
	}
}

func TestArabicIsolatesMathInASentence(t *testing.T) {
	if actual, expected := GetLocale("ar").Translate(NewText(SolveFor, "−x")), "أوجد \u2066−x\u2069"; actual != expected {
		t.Errorf("translation = %q, expected %q", actual, expected)
	}
}
