package speech

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"querent/internal/runner"
)

const (
	// PronunciationProgram, when installed, pronounces the words that the stock dictionary lacks.
	PronunciationProgram = "espeak-ng"
	maxGeneratedWords    = 4000
)

var pronounceablePattern = regexp.MustCompile(`^[a-z]{3,20}('s)?$`)

// arpabetConverter maps eSpeak's American English IPA to the phones of the acoustic model. Of two
// symbols with the same start, the longer comes first.
var arpabetConverter = strings.NewReplacer(
	"ˈ", "", "ˌ", "", "ː", "", "_", "", "ʲ", "", "\u0303", "",
	"aɪ", "AY ", "aʊ", "AW ", "eɪ", "EY ", "oʊ", "OW ", "ɔɪ", "OY ", "tʃ", "CH ", "dʒ", "JH ", "n\u0329", "AH N ", "ɚ_ɹ", "ER ",
	"a", "AE ", "æ", "AE ", "ɐ", "AH ", "ɑ", "AA ", "ɔ", "AO ", "o", "AO ", "ə", "AH ", "ʌ", "AH ", "ɚ", "ER ", "ɜ", "ER ",
	"e", "EH ", "ɛ", "EH ", "i", "IY ", "ɪ", "IH ", "ᵻ", "IH ", "u", "UW ", "ʊ", "UH ",
	"b", "B ", "d", "D ", "ð", "DH ", "f", "F ", "ɡ", "G ", "h", "HH ", "j", "Y ", "k", "K ", "x", "K ", "l", "L ", "ɬ", "L ",
	"m", "M ", "n", "N ", "ŋ", "NG ", "p", "P ", "r", "R ", "ɹ", "R ", "s", "S ", "ʃ", "SH ", "t", "T ", "ɾ", "T ", "ʔ", "T ",
	"θ", "TH ", "v", "V ", "w", "W ", "z", "Z ", "ʒ", "ZH ",
)

var arpabetPattern = regexp.MustCompile(`^([A-Z]{1,2} )+$`)

// buildDictionary returns the candidates that have a pronunciation, and their dictionary file.
// Earlier candidates have priority for a generated pronunciation.
func (s *Service) buildDictionary(ctx context.Context, candidates []string) (words []string, dictionary []byte, err error) {
	stockDictionary, err := os.ReadFile(filepath.Join(s.config.ModelDirectory, dictionaryName))
	if err != nil {
		return nil, nil, err
	}
	// A word's other pronunciations follow it as "word(2)" and so on.
	entriesByWord := map[string]string{}
	for line := range strings.Lines(string(stockDictionary)) {
		if end := strings.IndexAny(line, "( "); end > 0 {
			entriesByWord[line[:end]] += line
		}
	}
	var unknownWords []string
	for _, word := range candidates {
		if entriesByWord[word] == "" && len(unknownWords) < maxGeneratedWords && pronounceablePattern.MatchString(word) {
			unknownWords = append(unknownWords, word)
		}
	}
	pronunciations, err := s.generatePronunciations(ctx, unknownWords)
	if err != nil {
		return nil, nil, err
	}
	for word, phones := range pronunciations {
		entriesByWord[word] = word + " " + phones + "\n"
	}

	for _, word := range candidates {
		if entries, isListed := entriesByWord[word]; isListed {
			words, dictionary = append(words, word), append(dictionary, entries...)
			delete(entriesByWord, word)
		}
	}
	return words, dictionary, nil
}

// generatePronunciations maps words to their phones. It omits a word with a sound that English lacks.
func (s *Service) generatePronunciations(ctx context.Context, words []string) (map[string]string, error) {
	phonesByWord := map[string]string{}
	if len(words) == 0 || !runner.IsInstalled(PronunciationProgram) {
		return phonesByWord, nil
	}
	output, err := s.runner.Run(ctx, runner.Command{
		Program:   PronunciationProgram,
		Arguments: []string{"-q", "--ipa", "--sep=_", "-v", "en-us"},
		Stdin:     strings.NewReader(strings.Join(words, "\n") + "\n"),
		Timeout:   buildTimeout,
	})
	if err != nil {
		return nil, err
	}
	lines := strings.Split(strings.TrimSpace(string(output)), "\n")
	if len(lines) != len(words) {
		return nil, fmt.Errorf("%s wrote %d lines for %d words", PronunciationProgram, len(lines), len(words))
	}
	for index, line := range lines {
		if phones := arpabetConverter.Replace(strings.ReplaceAll(line, " ", "")); arpabetPattern.MatchString(phones) {
			phonesByWord[words[index]] = strings.TrimSpace(phones)
		}
	}
	return phonesByWord, nil
}
