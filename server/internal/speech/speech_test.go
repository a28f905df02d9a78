package speech

import (
	"slices"
	"strings"
	"testing"

	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

func TestSplitWordsSpellsTextAsSpoken(t *testing.T) {
	for text, expected := range map[string]string{
		"Saturn’s rings, café":  "saturn's rings cafe",
		"in 1066 and 1905":      "in ten sixty six and nineteen oh five",
		"in 2005 and 2016":      "in two thousand five and twenty sixteen",
		"1,200 m & 40% of 3":    "one thousand two hundred m and forty percent of three",
		"a well-known 4th test": "a well known 4th test",
	} {
		if actual := strings.Join(SplitWords(text), " "); actual != expected {
			t.Errorf("SplitWords(%q) = %q, expected %q", text, actual, expected)
		}
	}
}

func TestFormatNumbersWritesDigitsFromTen(t *testing.T) {
	for transcript, expected := range map[string]string{
		"who won super bowl fifty":            "who won super bowl 50",
		"what happened in nineteen sixty six": "what happened in 1966",
		"the nineteen oh five revolution":     "the 1905 revolution",
		"which one has two handles":           "which one has two handles",
	} {
		if actual := formatNumbers(transcript); actual != expected {
			t.Errorf("formatNumbers(%q) = %q, expected %q", transcript, actual, expected)
		}
	}
}

func TestListMarkerIsNotASentence(t *testing.T) {
	sentences := splitSentences("## Steps\n1. Boil water. Add eggs")

	if actual, expected := strings.Join(slices.Concat(sentences...), " "), "<s> steps </s> <s> boil water </s> <s> add eggs </s>"; actual != expected {
		t.Errorf("sentences = %q, expected %q", actual, expected)
	}
}

func TestTrimKeepsSpeechWithPadding(t *testing.T) {
	samples := make([]int16, 5*SampleRate)
	for index := range samples {
		amplitude := 20
		if index/SampleRate == 2 {
			amplitude = 4000
		}
		samples[index] = int16(amplitude * (index%2*2 - 1))
	}

	if actual, expected := len(trimToSpeech(samples)), SampleRate+2*paddingFrames*frameSamples; actual != expected {
		t.Errorf("kept %d samples, expected %d", actual, expected)
	}
}

func TestGeneratedPronunciationUsesModelPhones(t *testing.T) {
	runnertest.RequireProgram(t, PronunciationProgram)

	phonesByWord, err := NewService(nil, runner.New(1), Config{}).generatePronunciations(t.Context(), []string{"pothos", "church"})

	if err != nil || phonesByWord["pothos"] != "P AA TH OW Z" || phonesByWord["church"] != "CH ER CH" {
		t.Errorf("phones %v, error %v", phonesByWord, err)
	}
}

func FuzzSplitWords(f *testing.F) {
	f.Add("In 1905, 1,200 m & 40% of Saturn’s rings")
	f.Fuzz(func(t *testing.T, text string) {
		words := SplitWords(text)
		if !slices.Equal(strings.Fields(strings.Join(words, " ")), words) {
			t.Errorf("words = %q, expected none that is empty or has a space", words)
		}
	})
}
