package solver

import (
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// amount captures a number, with an optional currency sign before it.
const amount = `[$€£]?(\d+(?:[.,]\d+)?)`

// percentForms are the school questions about percentages other than "p% of n". A replacement that
// ends in % asks for a percentage.
var percentForms = []rewrite{
	newRewrite(`^`+amount+` is what (?:percent(?:age)?|%) of `+amount+`$`, "$1/$2 * 100%"),
	newRewrite(`^what (?:percent(?:age)?|%) of `+amount+` is `+amount+`$`, "$2/$1 * 100%"),
	newRewrite(`^`+amount+`(?: out of |/)`+amount+` (?:as|in|to) (?:a )?percent(?:age)?$`, "$1/$2 * 100%"),
	newRewrite(`^`+amount+` as a percent(?:age)? of `+amount+`$`, "$1/$2 * 100%"),
	newRewrite(`^percent(?:age)? (?:change|increase) from `+amount+` to `+amount+`$`, "($2 - $1)/$1 * 100%"),
	newRewrite(`^percent(?:age)? decrease from `+amount+` to `+amount+`$`, "($1 - $2)/$1 * 100%"),
	newRewrite(`^`+amount+` is `+amount+` ?(?:%|percent) of what(?: number)?$`, "$1 ÷ ($2%)"),
	newRewrite(`^increase `+amount+` by `+amount+` ?(?:%|percent)$`, "$1 * (1 + $2%)"),
	newRewrite(`^(?:decrease|reduce) `+amount+` by `+amount+` ?(?:%|percent)$`, "$1 * (1 - $2%)"),
	newRewrite(`^`+amount+` ?(?:%|percent) off (?:of )?`+amount+`$`, "$2 * (1 - $1%)"),
	newRewrite(`^`+amount+` ?(?:%|percent) more than `+amount+`$`, "$2 * (1 + $1%)"),
	newRewrite(`^`+amount+` ?(?:%|percent) less than `+amount+`$`, "$2 * (1 - $1%)"),
}

func readPercentTask(r request) (step.Work, error) {
	for _, form := range percentForms {
		if form.pattern.MatchString(r.task) {
			return solvePercentTask(form.pattern.ReplaceAllString(r.task, form.replacement))
		}
	}
	return step.Work{}, expr.ErrSyntax
}

// solvePercentTask calculates notation. The answer is a percentage when notation ends in %.
func solvePercentTask(notation string) (step.Work, error) {
	notation, isPercentage := strings.CutSuffix(notation, "%")
	problem, err := expr.Parse(notation)
	if err != nil {
		return step.Work{}, err
	}
	work, result, err := algebra.Simplify(problem)
	if err != nil {
		return step.Work{}, err
	}
	work.PrependStep(work.Problem, step.ReadAsMath)
	work.Topic, work.Problem = step.Percentages, ""
	if isPercentage {
		result = expr.NewDecimal(result.Value)
		work.Answer = expr.New(expr.Percent, result).String()
		if work.Approximation = expr.FormatApproximation(result); work.Approximation != "" {
			work.Approximation += "%"
		}
	}
	return work, nil
}

// applyPercentChange reads "200 + 10%" as calculators do, as 200 × (1 + 10%). It returns nil for
// any other expression.
func applyPercentChange(problem *expr.Node) *expr.Node {
	if problem.Kind != expr.Sum || len(problem.Operands) != 2 || problem.Operands[0].HasKind(expr.Percent) {
		return nil
	}
	base, change := problem.Operands[0], problem.Operands[1]
	if change.Kind != expr.Percent && (change.Kind != expr.Negation || change.Operands[0].Kind != expr.Percent) {
		return nil
	}
	return expr.New(expr.Product, base, expr.New(expr.Sum, expr.NewInteger(1), change))
}
