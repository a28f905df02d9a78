package speech

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"querent/internal/runner"
)

const (
	// DecoderProgram is PocketSphinx's decoder for whole utterances.
	DecoderProgram = "pocketsphinx_batch"
	sphinxLanguage = "en"

	// The entries of Config.ModelDirectory.
	acousticModelName = "en-us"
	languageModelName = "en-us.lm.bin"
	dictionaryName    = "cmudict-en-us.dict"

	// utteranceList makes the decoder read /dev/stdin. Giving it an end frame, here beyond the
	// longest clip, makes it normalize the whole utterance at once, which is more accurate.
	utteranceList = "stdin 0 3100\n"
)

// searchArguments cap the hypotheses per frame, and leave silence removal to trimToSpeech.
// Narrower beams, or skipping the second pass, cost more accuracy than they save time.
var searchArguments = strings.Fields("-maxhmmpf 3000 -maxwpf 10 -remove_silence no")

func (s *Service) isSphinxInstalled() bool {
	_, err := os.Stat(filepath.Join(s.config.ModelDirectory, languageModelName))
	return err == nil && runner.IsInstalled(DecoderProgram)
}

func (s *Service) transcribeWithSphinx(ctx context.Context, samples []int16) (string, error) {
	input, err := binary.Append(nil, binary.LittleEndian, samples)
	if err != nil {
		return "", err
	}
	paths, release, err := s.files.acquire(ctx, s.pool, s.config.ModelDirectory)
	if err != nil {
		return "", err
	}
	defer release()
	output, err := s.runner.Run(ctx, runner.Command{
		Program: DecoderProgram,
		Arguments: slices.Concat(searchArguments, []string{
			"-hmm", filepath.Join(s.config.ModelDirectory, acousticModelName), "-lm", paths.languageModel, "-dict", paths.dictionary,
			"-ctl", paths.utteranceList, "-adcin", "yes", "-cepdir", "/dev", "-cepext", "", "-hyp", "/dev/stdout",
		}),
		Stdin: bytes.NewReader(input),
	})
	if err != nil {
		return "", fmt.Errorf("transcribe: %w", err)
	}
	// The output is the words, then "(stdin <score>)".
	words, _, _ := strings.Cut(string(output), "(")
	return formatNumbers(strings.TrimSpace(words)), nil
}
