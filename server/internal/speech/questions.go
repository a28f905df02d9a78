package speech

import (
	_ "embed"
	"slices"
	"strings"

	"querent/internal/ngram"
)

//go:embed questions.txt
var questionPatterns string

// listQuestions returns every expansion of the patterns. questions.txt describes their syntax.
func listQuestions() [][]string {
	var questions [][]string
	for line := range strings.Lines(questionPatterns) {
		if strings.HasPrefix(line, "#") || strings.TrimSpace(line) == "" {
			continue
		}
		expansions := [][]string{{ngram.SentenceStart}}
		for slot := range strings.FieldsSeq(strings.Replace(line, "?", ngram.SentenceEnd, 1)) {
			var extended [][]string
			for choice := range strings.SplitSeq(slot, "|") {
				for _, start := range expansions {
					extended = append(extended, slices.Concat(start, strings.Split(choice, "_")))
				}
			}
			expansions = extended
		}
		questions = append(questions, expansions...)
	}
	return questions
}
