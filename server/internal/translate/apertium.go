package translate

import (
	"context"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"querent/internal/cache"
	"querent/internal/runner"
)

// Program is the optional external translator.
const Program = "apertium"

// paragraphBreak separates the texts of a batch. Apertium ends a sentence there and keeps it.
const paragraphBreak = "\n\n"

var (
	// modePattern omits the variants of a pair, such as spa-eng_US.
	modePattern = regexp.MustCompile(`^([a-z]{2,3})-([a-z]{2,3})$`)
	// preferredPivots have the largest dictionaries.
	preferredPivots = []string{"es", "ca", "en"}
)

type apertium struct {
	runner *runner.Runner
	// listModes maps each installed pair to the name of its mode.
	listModes func() (map[Pair]string, error)
}

func newApertium(programRunner *runner.Runner) *apertium {
	return &apertium{runner: programRunner, listModes: cache.MemoizeSuccess(func() (map[Pair]string, error) {
		modes := map[Pair]string{}
		if !runner.IsInstalled(Program) {
			return modes, nil
		}
		output, err := programRunner.Run(context.Background(), runner.Command{Program: Program, Arguments: []string{"-l"}})
		if err != nil {
			return nil, fmt.Errorf("list Apertium's modes: %w", err)
		}
		for mode := range strings.FieldsSeq(string(output)) {
			if codes := modePattern.FindStringSubmatch(mode); codes != nil {
				modes[Pair{Source: normalizeTag(codes[1]), Target: normalizeTag(codes[2])}] = mode
			}
		}
		return modes, nil
	})}
}

func listModeLanguages(modes map[Pair]string) []string {
	languages := map[string]bool{}
	for pair := range modes {
		languages[pair.Source], languages[pair.Target] = true, true
	}
	return slices.Sorted(maps.Keys(languages))
}

// findRoute returns the modes that lead from source to target, or nil. It uses one pivot language
// at most, since a second one leaves little of the meaning.
func (a *apertium) findRoute(source, target string) ([]string, error) {
	modes, err := a.listModes()
	if mode, isDirect := modes[Pair{Source: source, Target: target}]; isDirect {
		return []string{mode}, nil
	}
	for _, pivot := range slices.Concat(preferredPivots, listModeLanguages(modes)) {
		first, second := modes[Pair{Source: source, Target: pivot}], modes[Pair{Source: pivot, Target: target}]
		if first != "" && second != "" && source != target {
			return []string{first, second}, nil
		}
	}
	return nil, err
}

// translate runs each mode of route once for all texts, which must not contain line breaks.
func (a *apertium) translate(ctx context.Context, route, texts []string) ([]string, error) {
	if len(texts) == 0 {
		return nil, nil
	}
	masked, names := make([]string, len(texts)), make([][]string, len(texts))
	for index, text := range texts {
		masked[index], names[index] = maskNames(text)
	}
	batch := strings.Join(masked, paragraphBreak)
	for _, mode := range route {
		output, err := a.runner.Run(ctx, runner.Command{
			Program: Program, Arguments: []string{"-u", mode}, Environment: []string{"LC_ALL=C.UTF-8"}, Stdin: strings.NewReader(batch),
		})
		if err != nil {
			return nil, fmt.Errorf("translate with mode %s: %w", mode, err)
		}
		batch = string(output)
	}
	translations := strings.Split(batch, paragraphBreak)
	if len(translations) != len(texts) {
		return nil, fmt.Errorf("route %v returned %d paragraphs for %d", route, len(translations), len(texts))
	}
	for index, translation := range translations {
		translations[index] = unmaskNames(strings.Join(strings.Fields(translation), " "), names[index])
	}
	return translations, nil
}
