package algebra

import (
	"errors"
	"math"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// maxCheckLength is the longest substituted equation that is shown in full.
const maxCheckLength = 60

func (e *equation) substitute(value *expr.Node) expr.Relation {
	return e.original.Substitute(map[string]*expr.Node{e.variable: value})
}

func (e *equation) formatRoots(roots []*expr.Node) string {
	equations := make([]string, len(roots))
	for index, root := range roots {
		equations[index] = e.variable + " = " + root.String()
	}
	return strings.Join(equations, step.OrSeparator)
}

// finishWithRoots substitutes each root into the original equation, and rejects those that
// multiplying by a denominator introduced.
func (e *equation) finishWithRoots(candidates []*expr.Node) error {
	if e.original.Left.Contains(e.isRootOfVariable) || e.original.Right.Contains(e.isRootOfVariable) {
		return expr.ErrUnsupported // Simplifying √(x²) to x loses the negative solutions.
	}
	var roots []*expr.Node
	var checks, approximations []string
	for _, root := range candidates {
		substituted := e.substitute(root)
		if _, err := symbolic.Convert(expr.Subtract(substituted.Left, substituted.Right)); errors.Is(err, expr.ErrDivisionByZero) {
			e.work.AddStep("", step.RejectRoot, e.formatRoots([]*expr.Node{root}))
			continue
		}
		if !expr.AreEquivalent(substituted.Left, substituted.Right) {
			return ErrCheckFailed
		}
		roots = append(roots, root)
		checks = append(checks, formatCheck(substituted))
		if approximation := expr.FormatApproximation(root); approximation != "" {
			approximations = append(approximations, e.variable+" "+approximation)
		}
	}
	if len(roots) == 0 {
		e.work.Verdict = step.NoSolution
		return nil
	}
	e.work.AddStep(strings.Join(checks, "\n"), step.CheckEquation)
	e.work.Answer, e.work.Approximation = e.formatRoots(roots), strings.Join(approximations, step.OrSeparator)
	return nil
}

func (e *equation) isRootOfVariable(node *expr.Node) bool {
	if node.Kind == expr.Power {
		exponent, err := expr.Evaluate(node.Operands[1])
		return node.HasVariable(e.variable) && (err != nil || !exponent.IsInt())
	}
	return node.Kind == expr.Root && node.HasVariable(e.variable)
}

// formatCheck shows a relation with a value substituted, or only its two sides when that is long.
func formatCheck(substituted expr.Relation) string {
	if text := substituted.String(); len([]rune(text)) <= maxCheckLength {
		return text
	}
	for _, side := range []**expr.Node{&substituted.Left, &substituted.Right} {
		if canonical, err := symbolic.Convert(*side); err == nil {
			*side = canonical.ToNode(false)
		}
	}
	return substituted.String()
}

// finishWithInterval tests the original inequality at the bound and on each side of it.
func (e *equation) finishWithInterval(solution expr.Relation) error {
	if e.formatDomain() != "" || e.original.Left.Contains(e.isRootOfVariable) || e.original.Right.Contains(e.isRootOfVariable) {
		return expr.ErrUnsupported
	}
	sample := expr.ListSamples(expr.ListVariables(solution.Right), 1)[0]
	for offset := int64(-1); offset <= 1; offset++ {
		values := map[string]*expr.Node{e.variable: expr.New(expr.Sum, solution.Right, expr.NewInteger(offset))}
		if e.original.Substitute(values).Substitute(sample).Holds() != solution.Substitute(values).Substitute(sample).Holds() {
			return ErrCheckFailed
		}
	}
	if bound := expr.Approximate(solution.Right); math.Abs(bound) < 1e9 {
		example := expr.NewInteger(int64(math.Floor(bound)) + 1)
		if solution.Operator == "<" || solution.Operator == "≤" {
			example = expr.NewInteger(int64(math.Ceil(bound)) - 1)
		}
		e.work.AddStep(formatCheck(e.substitute(example)), step.CheckValue, e.formatRoots([]*expr.Node{example}))
	}
	e.work.Answer = solution.String()
	if approximation := expr.FormatApproximation(solution.Right); approximation != "" {
		e.work.Approximation = solution.Right.String() + " " + approximation
	}
	return nil
}

// formatDomain lists the denominators of the original problem that must not be zero.
func (e *equation) formatDomain() string {
	var conditions []string
	var visit func(node *expr.Node)
	visit = func(node *expr.Node) {
		switch {
		case node.Kind == expr.Quotient && node.Operands[1].HasVariable(e.variable):
			conditions = append(conditions, node.Operands[1].String()+" ≠ 0")
		case node.Kind == expr.Power && node.Operands[0].HasVariable(e.variable) && expr.Approximate(node.Operands[1]) <= 0:
			conditions = append(conditions, node.Operands[0].String()+" ≠ 0")
		}
		for _, operand := range node.Operands {
			visit(operand)
		}
	}
	visit(e.original.Left)
	visit(e.original.Right)
	slices.Sort(conditions)
	return strings.Join(slices.Compact(conditions), step.AndSeparator)
}
