package ngram_test

import (
	"math"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"querent/internal/ngram"
	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

var (
	words      = strings.Fields("water the plant boil an egg fern")
	vocabulary = ngram.NewVocabulary(words)
)

func estimate(lines ...string) *ngram.Model {
	var sentences [][]string
	for _, line := range lines {
		sentences = append(sentences, strings.Fields("<s> "+line+" </s>"))
	}
	return ngram.Estimate(vocabulary, sentences)
}

func sumProbabilities(model *ngram.Model, history string) float64 {
	sum := 0.0
	for _, word := range append([]string{ngram.SentenceEnd}, words...) {
		sum += model.GetProbability(append(strings.Fields(history), word)...)
	}
	return sum
}

func convertToTrie(t *testing.T, model *ngram.Model) []byte {
	const program = "sphinx_lm_convert"
	runnertest.RequireProgram(t, program)
	input, output := filepath.Join(t.TempDir(), "model.arpa"), filepath.Join(t.TempDir(), "model.bin")
	if err := os.WriteFile(input, model.EncodeARPA(), 0o600); err != nil {
		t.Fatal(err)
	}
	if _, err := runner.New(1).Run(t.Context(), runner.Command{Program: program, Arguments: []string{"-i", input, "-o", output}}); err != nil {
		t.Fatalf("%#v", err)
	}
	file, err := os.ReadFile(output)
	if err != nil {
		t.Fatal(err)
	}
	return file
}

func TestProbabilitiesSumToOne(t *testing.T) {
	plants, eggs := estimate("water the plant", "water the fern", "the plant"), estimate("boil an egg", "boil the water")
	models := map[string]*ngram.Model{
		"estimate": plants,
		"mixture":  ngram.Mix(ngram.Component{Model: plants, Weight: 0.7}, ngram.Component{Model: eggs, Weight: 0.3}),
	}
	for name, model := range models {
		for _, history := range []string{"", "<s>", "the", "water the", "<s> boil", "egg fern"} {
			if sum := sumProbabilities(model, history); math.Abs(sum-1) > 1e-4 {
				t.Errorf("%s after %q: sum = %f, expected 1", name, history, sum)
			}
		}
	}
}

func TestSeenContinuationIsMoreProbableThanUnseen(t *testing.T) {
	model := estimate("water the plant", "boil an egg")

	if seen, unseen := model.GetProbability("water", "the", "plant"), model.GetProbability("water", "the", "egg"); seen <= unseen || unseen == 0 {
		t.Errorf("seen = %f, unseen = %f", seen, unseen)
	}
}

func TestGramDoesNotSpanUnknownWord(t *testing.T) {
	model := estimate("water zzz plant", "an egg")

	if actual, expected := model.GetProbability("water", "plant"), model.GetProbability("plant"); actual != expected {
		t.Errorf("probability = %f, expected the unigram's %f", actual, expected)
	}
}

func TestMixIgnoresModelThatLacksThePreviousWord(t *testing.T) {
	plants, eggs := estimate("water the plant"), estimate("boil an egg")

	mixture := ngram.Mix(ngram.Component{Model: plants, Weight: 0.9}, ngram.Component{Model: eggs, Weight: 0.1})

	if actual, expected := mixture.GetProbability("an", "egg"), eggs.GetProbability("an", "egg"); math.Abs(actual-expected) > 1e-6 {
		t.Errorf("probability = %f, expected %f", actual, expected)
	}
}

func TestModelSurvivesConversionBySphinx(t *testing.T) {
	model := estimate("water the plant", "water the fern", "boil an egg", "boil the water")

	trie, err := ngram.ParseTrie(convertToTrie(t, model))
	if err != nil {
		t.Fatal(err)
	}

	parsed := trie.Prune(vocabulary, 1e-9)
	for _, text := range []string{"the", "water the", "<s> water the", "water the fern", "boil the plant"} {
		if actual, expected := parsed.GetProbability(strings.Fields(text)...), model.GetProbability(strings.Fields(text)...); math.Abs(actual/expected-1) > 0.02 {
			t.Errorf("%q: probability = %f, expected %f", text, actual, expected)
		}
	}
}

func FuzzParseTrie(f *testing.F) {
	f.Add([]byte("Trie Language Model\x03"))
	f.Add(append([]byte("Trie Language Model\x03\x01"), make([]byte, 790_000)...)[:786_550])
	f.Fuzz(func(_ *testing.T, file []byte) {
		if trie, err := ngram.ParseTrie(file); err == nil {
			trie.Prune(ngram.NewVocabulary(trie.ListCommonWords(10)), 1e-9)
		}
	})
}
