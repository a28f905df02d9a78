package speech

import (
	"cmp"
	"context"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"time"

	"querent/internal/ngram"
	"querent/internal/runner"
)

// CompilerProgram turns an ARPA model into the binary form that the decoder loads at once.
const CompilerProgram = "sphinx_lm_convert"

const (
	maxIndexedWords = 25_000
	maxGeneralWords = 25_000
	// minGeneralFrequency is the share of running text below which a stock n-gram is dropped.
	minGeneralFrequency = 1e-7

	indexedWeight  = 0.35
	generalWeight  = 0.5
	questionWeight = 0.15

	buildTimeout = 5 * time.Minute
)

type compiledModel struct {
	languageModel, dictionary []byte
}

// buildModel mixes three models: texts for their subjects, the question patterns for how people
// ask, and the stock model for everything else.
func (s *Service) buildModel(ctx context.Context, texts []string) (compiledModel, error) {
	stockFile, err := os.ReadFile(filepath.Join(s.config.ModelDirectory, languageModelName))
	if err != nil {
		return compiledModel{}, err
	}
	stock, err := ngram.ParseTrie(stockFile)
	if err != nil {
		return compiledModel{}, err
	}
	var sentences [][]string
	for _, text := range texts {
		sentences = append(sentences, splitSentences(text)...)
	}
	questions := listQuestions()
	candidates := slices.Concat(listCommonWords(sentences, maxIndexedWords), listCommonWords(questions, maxIndexedWords), stock.ListCommonWords(maxGeneralWords))
	words, dictionary, err := s.buildDictionary(ctx, candidates)
	if err != nil {
		return compiledModel{}, err
	}

	vocabulary := ngram.NewVocabulary(words)
	languageModel, err := s.compileModel(ctx, ngram.Mix(
		ngram.Component{Model: ngram.Estimate(vocabulary, sentences), Weight: indexedWeight},
		ngram.Component{Model: ngram.Estimate(vocabulary, questions), Weight: questionWeight},
		ngram.Component{Model: stock.Prune(vocabulary, minGeneralFrequency), Weight: generalWeight},
	))
	return compiledModel{languageModel, dictionary}, err
}

// listCommonWords returns up to limit words, the most frequent first.
func listCommonWords(sentences [][]string, limit int) []string {
	countByWord := map[string]int{}
	for _, sentence := range sentences {
		for _, word := range sentence {
			countByWord[word]++
		}
	}
	words := slices.SortedFunc(maps.Keys(countByWord), func(a, b string) int {
		return cmp.Or(cmp.Compare(countByWord[b], countByWord[a]), cmp.Compare(a, b))
	})
	return words[:min(limit, len(words))]
}

func (s *Service) compileModel(ctx context.Context, model *ngram.Model) ([]byte, error) {
	directory, err := os.MkdirTemp("", "querent-speech")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	input, output := filepath.Join(directory, "model.arpa"), filepath.Join(directory, languageModelName)
	if err := os.WriteFile(input, model.EncodeARPA(), 0o600); err != nil {
		return nil, err
	}
	if _, err := s.runner.Run(ctx, runner.Command{Program: CompilerProgram, Arguments: []string{"-i", input, "-o", output}, Timeout: buildTimeout}); err != nil {
		return nil, err
	}
	return os.ReadFile(output)
}
