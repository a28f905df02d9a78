// Package solver solves school problems in maths and physics step by step, with exact arithmetic.
// It checks every answer before returning it, and declines what it cannot solve reliably.
package solver

import (
	"errors"
	"math/rand/v2"
	"unicode/utf8"

	"querent/internal/solver/expr"
	"querent/internal/solver/quiz"
	"querent/internal/solver/step"
)

// MaxProblemLength is the length in characters beyond which a problem is refused unread.
const MaxProblemLength = 2000

// Status is the outcome of a problem.
type Status string

// The outcomes. An equation without solutions is StatusSolved.
const (
	StatusSolved     Status = "solved"
	StatusUndefined  Status = "undefined"
	StatusTooLarge   Status = "too_large"
	StatusOutOfReach Status = "out_of_reach"
	StatusUnclear    Status = "unclear"
)

// Step is a rule in the user's language and the math that results from it.
type Step struct {
	Rule, Math string
}

// Solution is the response to one problem, in the user's language.
type Solution struct {
	Status  Status
	Problem string
	Steps   []Step
	// Answer and Approximation are set for StatusSolved, and Explanation for every other status.
	Answer, Approximation, Explanation string
	// IsInterpreted is true when the first steps are a reading of prose, which no check covers.
	IsInterpreted bool

	work   step.Work
	locale step.Locale
}

// Solve solves the problem in text. language is a BCP 47 tag; it selects the wording of the steps
// and how commas in numbers are read.
func Solve(text, language string) Solution {
	locale := step.GetLocale(language)
	work, err := solveText(text, locale)
	return newSolution(text, work, err, locale)
}

// DeclineUnclear returns the response to a photographed problem whose text may have been misread.
func DeclineUnclear(text, language string) Solution {
	locale := step.GetLocale(language)
	return Solution{Status: StatusUnclear, Problem: text, Explanation: locale.Translate(step.NewText(step.Unclear)), locale: locale}
}

func solveText(text string, locale step.Locale) (step.Work, error) {
	if expr.IsTooDeep(text) {
		return step.Work{}, expr.ErrTooDeep
	}
	if utf8.RuneCountInString(text) > MaxProblemLength {
		return step.Work{}, expr.ErrTooLarge
	}
	request := newRequest(text, locale)
	for _, solve := range readers {
		if work, err := solve(request); !errors.Is(err, expr.ErrSyntax) {
			return work, err
		}
	}
	return step.Work{}, expr.ErrUnsupported
}

func newSolution(text string, work step.Work, err error, locale step.Locale) Solution {
	if err != nil {
		status, explanation := explainFailure(err)
		return Solution{Status: status, Problem: text, Explanation: locale.Translate(explanation), locale: locale}
	}
	solution := Solution{
		Status: StatusSolved, Problem: text, Answer: locale.FormatAnswer(work), Approximation: locale.FormatMath(work.Approximation),
		IsInterpreted: work.IsInterpreted, work: work, locale: locale,
	}
	if work.Problem != "" {
		solution.Problem = locale.FormatMath(work.Problem)
	}
	for _, current := range work.Steps {
		solution.Steps = append(solution.Steps, Step{Rule: locale.Translate(current.Rule), Math: locale.FormatMath(current.Math)})
	}
	return solution
}

func explainFailure(err error) (Status, step.Text) {
	switch {
	case errors.Is(err, expr.ErrDivisionByZero):
		return StatusUndefined, step.NewText(step.DivisionByZero)
	case errors.Is(err, expr.ErrNotReal):
		return StatusUndefined, step.NewText(step.NotReal)
	case errors.Is(err, expr.ErrTooLarge):
		return StatusTooLarge, step.NewText(step.TooLarge)
	case errors.Is(err, expr.ErrTooDeep):
		return StatusTooLarge, step.NewText(step.TooDeep, expr.MaxDepth)
	}
	return StatusOutOfReach, step.NewText(step.OutOfReach)
}

// FormatSteps returns each step as one line of text.
func (s Solution) FormatSteps() []string { return s.locale.FormatSteps(s.work) }

// CreateQuiz returns new problems of the same kind, or nil when s has no answer.
func (s Solution) CreateQuiz(random *rand.Rand) []quiz.Item {
	if s.Status != StatusSolved {
		return nil
	}
	solve := func(problem string) (step.Work, error) { return solveText(problem, step.GetLocale("en")) }
	return quiz.Create(s.work, solve, s.locale, random)
}
