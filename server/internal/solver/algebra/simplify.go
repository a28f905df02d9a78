package algebra

import (
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// Simplify evaluates or expands an expression. It also returns the result as a tree.
func Simplify(problem *expr.Node) (step.Work, *expr.Node, error) {
	work := step.Work{Topic: classifyExpression(problem), Problem: problem.String()}
	result := problem.Clone()
	if err := newRewriter(&work, problem.HasDecimals(), result.String).simplify(result); err != nil {
		return step.Work{}, nil, err
	}
	if !expr.AreEquivalent(problem, result) {
		return step.Work{}, nil, ErrCheckFailed
	}
	work.Answer, work.Approximation = result.String(), expr.FormatApproximation(result)
	if len(work.Steps) == 0 {
		work.AddStep(work.Answer, step.AlreadySimplest)
	}
	if _, unequalCount := expr.CompareAtSamples(problem, result, -1); unequalCount > 0 || hasSplitRoot(problem) {
		condition := strings.Join(expr.ListVariables(problem), ", ") + " > 0"
		work.AddStep(condition, step.AssumePositive)
		work.Answer += "  (" + condition + ")"
	}
	return work, result, nil
}

// hasSplitRoot reports whether a root covers several variables. Their signs may differ, which the
// samples of one sign do not test.
func hasSplitRoot(problem *expr.Node) bool {
	return problem.Contains(func(node *expr.Node) bool {
		isRoot := node.Kind == expr.Root || (node.Kind == expr.Power && (node.Operands[1].IsFraction() || node.Operands[1].IsDecimal))
		return isRoot && !isSum(node.Operands[0]) && len(expr.ListVariables(node.Operands[0])) > 1
	})
}

// EvaluateAt substitutes values into an expression and simplifies it.
func EvaluateAt(problem *expr.Node, values map[string]*expr.Node) (step.Work, error) {
	var assignments []string
	for _, name := range expr.ListVariables(problem) {
		if value, isGiven := values[name]; isGiven {
			assignments = append(assignments, name+" = "+value.String())
		}
	}
	if len(assignments) == 0 {
		return step.Work{}, expr.ErrUnsupported
	}
	work, _, err := Simplify(problem.Substitute(values))
	work.PrependStep(work.Problem, step.Substitute, strings.Join(assignments, "; "))
	work.Problem = problem.String() + "\n" + strings.Join(assignments, "\n")
	return work, err
}

func classifyExpression(problem *expr.Node) step.Topic {
	hasBrackets := problem.Contains(func(node *expr.Node) bool {
		return (node.Kind == expr.Product || node.Kind == expr.Power) && slices.ContainsFunc(node.Operands, isSum)
	})
	switch {
	case problem.HasKind(expr.Variable) && hasBrackets:
		return step.Expanding
	case problem.HasKind(expr.Variable):
		return step.Simplifying
	case problem.HasKind(expr.Percent):
		return step.Percentages
	case problem.HasKind(expr.Root):
		return step.Roots
	case problem.HasKind(expr.Power):
		return step.Powers
	case problem.Contains(isProperFraction):
		return step.Fractions
	}
	return step.Arithmetic
}

func isProperFraction(node *expr.Node) bool {
	if node.Kind != expr.Quotient {
		return false
	}
	value, err := expr.Evaluate(node)
	return err == nil && !value.IsInt()
}

// Verify decides whether a relation between numbers is true. Its two sides must be rational, since
// only those compare exactly.
func Verify(problem expr.Relation) (step.Work, error) {
	work := step.Work{Topic: step.Arithmetic, Problem: problem.String(), Verdict: step.No}
	current := problem.Substitute(nil)
	rewriter := newRewriter(&work, problem.Left.HasDecimals() || problem.Right.HasDecimals(), func() string { return current.String() })
	for _, side := range []*expr.Node{current.Left, current.Right} {
		if err := rewriter.simplify(side); err != nil {
			return step.Work{}, err
		}
	}
	if current.Left.Kind != expr.Number || current.Right.Kind != expr.Number || current.Holds() != problem.Holds() {
		return step.Work{}, ErrCheckFailed
	}
	if current.Holds() {
		work.Verdict = step.Yes
	}
	work.AddStep(current.String(), step.CompareSides)
	return work, nil
}
