// Package quiz creates multiple-choice problems like a solved one.
package quiz

import (
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/physics"
	"querent/internal/solver/step"
)

const (
	itemCount       = 4
	optionCount     = 4
	maxAttemptCount = 60
)

// Item is one question. Exactly one option is right.
type Item struct {
	Question     string
	Options      []string
	CorrectIndex int
	// Explanation is the worked solution, one step per line.
	Explanation string
}

// SolveFunc solves a problem in English notation.
type SolveFunc func(problem string) (step.Work, error)

// draft is a solved problem with the answers of its typical mistakes.
type draft struct {
	question step.Text
	work     step.Work
	mistakes []string
}

var placeholderPattern = regexp.MustCompile(`\{[^}]+\}`)

// Create returns new problems on the topic of solved.
func Create(solved step.Work, solve SolveFunc, locale step.Locale, random *rand.Rand) []Item {
	var items []Item
	for range maxAttemptCount {
		current, err := createDraft(solved, len(items), solve, random)
		if err != nil || current.work.Verdict != "" || (solved.Problem != "" && current.work.Problem == solved.Problem) {
			continue
		}
		item, isComplete := current.toItem(locale, random)
		if isComplete && !slices.ContainsFunc(items, func(other Item) bool { return other.Question == item.Question }) {
			items = append(items, item)
		}
		if len(items) == itemCount {
			break
		}
	}
	return items
}

func createDraft(solved step.Work, itemIndex int, solve SolveFunc, random *rand.Rand) (draft, error) {
	switch solved.Topic {
	case step.Physics:
		practice, err := physics.CreatePractice(solved.Variant, random)
		return draft{step.NewText(step.AskPhysics, practice.Givens, practice.Unknown), practice.Work, practice.Mistakes}, err
	case step.Conversions:
		return newConversionTemplate(solved.Variant[0], solved.Variant[1]).instantiate(solve, random)
	}
	candidates := templates[solved.Topic]
	result, err := candidates[itemIndex%len(candidates)].instantiate(solve, random)
	if solved.Topic == step.AdditiveWordProblems || solved.Topic == step.MultiplicativeWordProblems {
		result.work.PrependStep(result.work.Problem, step.ReadAsMath)
	}
	return result, err
}

func (t template) instantiate(solve SolveFunc, random *rand.Rand) (draft, error) {
	parameters := map[string]*expr.Node{}
	for index, value := range random.Perm(8)[:4] {
		parameters[string(rune('a'+index))] = expr.NewInteger(int64(value + 2))
	}
	fill := func(text string) string {
		return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
			value, _ := expr.Evaluate(expr.MustParse(placeholder).Substitute(parameters))
			return value.RatString()
		})
	}
	work, err := solve(fill(t.problem))
	if err != nil {
		return draft{}, err
	}
	result := draft{question: step.NewText(t.question, strings.ReplaceAll(work.Problem, "\n", step.AndSeparator)), work: work}
	if t.arguments != nil {
		result.question.Arguments = nil
		for _, argument := range t.arguments {
			argument = fill(argument)
			if node, err := expr.Parse(argument); err == nil && t.question == step.AskDifferentiate {
				argument = node.String()
			}
			result.question.Arguments = append(result.question.Arguments, argument)
		}
	}
	for _, mistake := range t.mistakes {
		if mistaken, err := solve(fill(mistake)); err == nil && mistaken.Verdict == "" {
			result.mistakes = append(result.mistakes, mistaken.Answer)
		}
	}
	return result, nil
}

// toItem fails when mistakes coincide with the answer or with each other. Answers are canonical, so
// different text means a different value.
func (d draft) toItem(locale step.Locale, random *rand.Rand) (item Item, isComplete bool) {
	answer := locale.FormatMath(d.work.Answer)
	options := []string{answer}
	for _, mistake := range d.mistakes {
		if option := locale.FormatMath(mistake); len(options) < optionCount && !slices.Contains(options, option) {
			options = append(options, option)
		}
	}
	random.Shuffle(len(options), func(i, j int) { options[i], options[j] = options[j], options[i] })
	item = Item{Question: locale.Translate(d.question), Options: options, CorrectIndex: slices.Index(options, answer), Explanation: strings.Join(locale.FormatSteps(d.work), "\n")}
	return item, len(options) == optionCount
}
