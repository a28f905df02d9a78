// Package algebra works through expressions, equations and derivatives step by step. Each function
// checks its answer numerically against the original problem, independently of the steps.
package algebra

import (
	"fmt"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// ErrCheckFailed means that an answer was computed and could not be confirmed, so it is withheld.
var ErrCheckFailed = fmt.Errorf("%w: the answer failed its check", expr.ErrUnsupported)

// notationRemover deletes the characters that differ between two spellings of the same step.
var notationRemover = strings.NewReplacer("(", "", ")", "", " ", "", "×", "", "·", "", "÷", "/")

// rewriter simplifies a tree in place, innermost operation first, and records the whole problem
// after each change.
type rewriter struct {
	work        *step.Work
	format      func() string
	useDecimals bool
	lastMath    string
	lastRule    step.Message
}

func newRewriter(work *step.Work, useDecimals bool, format func() string) *rewriter {
	return &rewriter{work: work, format: format, useDecimals: useDecimals, lastMath: format()}
}

func (r *rewriter) simplify(node *expr.Node) error {
	for index, operand := range node.Operands {
		// The minus of "5 − 3" is the subtraction itself, not a sign to apply.
		isSubtrahend := node.Kind == expr.Sum && index > 0 && operand.Kind == expr.Negation
		if isSubtrahend {
			operand = operand.Operands[0]
		}
		if err := r.simplify(operand); err != nil {
			return err
		}
	}
	if len(node.Operands) == 0 {
		return nil
	}
	canonical, err := symbolic.Convert(node)
	if err != nil {
		return err
	}
	result := canonical.ToNode(r.useDecimals)
	rule := chooseRule(node, result)
	if shown := findIntermediate(node, r.useDecimals); shown != nil {
		r.replace(node, shown.node, shown.rule)
		rule = shown.nextRule
	}
	r.replace(node, result, step.NewText(rule))
	return nil
}

// replace overwrites node and records a step, unless only the notation changed. Consecutive uses
// of one rule are one step.
func (r *rewriter) replace(node, replacement *expr.Node, rule step.Text) {
	*node = *replacement
	math := r.format()
	isNotationOnly := notationRemover.Replace(math) == notationRemover.Replace(r.lastMath)
	r.lastMath = math
	switch {
	case isNotationOnly:
	case rule.Message == r.lastRule && len(rule.Arguments) == 0:
		r.work.Steps[len(r.work.Steps)-1].Math = math
	default:
		r.work.Steps = append(r.work.Steps, step.Step{Rule: rule, Math: math})
		r.lastRule = rule.Message
	}
}

// chooseRule names the rule that turns node, whose operands are simplified, into result.
func chooseRule(node, result *expr.Node) step.Message {
	isNumeric := !slices.ContainsFunc(node.Operands, func(operand *expr.Node) bool { return !isSignedNumber(operand) })
	first, last := node.Operands[0], node.Operands[len(node.Operands)-1]
	switch node.Kind {
	case expr.Sum:
		return chooseSumRule(node, result, isNumeric)
	case expr.Product:
		if slices.ContainsFunc(node.Operands, isSum) {
			return step.Distribute
		}
		return step.Multiply
	case expr.Quotient:
		switch {
		case isNumeric && result.IsFraction():
			return step.ReduceFraction
		case last.HasKind(expr.Root) && !last.HasKind(expr.Variable):
			return step.RationalizeDenominator
		case isSum(first) && !isSum(last):
			return step.DivideEachTerm
		case last.HasKind(expr.Variable):
			return step.CancelFactors
		}
		return step.Divide
	case expr.Power:
		switch {
		case isNumeric:
			return step.EvaluatePower
		case isSum(first):
			return step.ExpandPower
		}
		return step.ExponentLaws
	case expr.Root:
		return step.SimplifyRoot
	case expr.Percent:
		return step.PercentToDecimal
	case expr.Call:
		return step.EvaluateFunction
	}
	return step.ApplySigns
}

func chooseSumRule(node, result *expr.Node, isNumeric bool) step.Message {
	subtractionCount := 0
	for _, term := range node.Operands[1:] {
		if term.Kind == expr.Negation || (term.Kind == expr.Number && term.Value.Sign() < 0) {
			subtractionCount++
		}
	}
	switch {
	case isNumeric && subtractionCount == 0:
		return step.Add
	case isNumeric && subtractionCount == len(node.Operands)-1:
		return step.Subtract
	case isNumeric:
		return step.AddAndSubtract
	case result.Kind == expr.Quotient && isSum(result.Operands[1]):
		return step.CombineFractions
	case isSum(result) && len(result.Operands) == len(node.Operands) && !slices.ContainsFunc(node.Operands, isSum):
		return step.OrderTerms
	}
	return step.CombineLikeTerms
}

func isSum(node *expr.Node) bool { return node.Kind == expr.Sum }

func isSignedNumber(node *expr.Node) bool {
	return node.Kind == expr.Number || (node.Kind == expr.Negation && node.Operands[0].Kind == expr.Number)
}
