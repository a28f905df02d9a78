package algebra

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// splitSide returns the terms of side that contain the variable, and the others.
func (e *equation) splitSide(side symbolic.Polynomial) (variableTerms, otherTerms symbolic.Polynomial) {
	for index := range side {
		if term := side[index : index+1]; slices.Contains(term.ListVariables(), e.variable) {
			variableTerms = append(variableTerms, term...)
		} else {
			otherTerms = append(otherTerms, term...)
		}
	}
	return variableTerms, otherTerms
}

func (e *equation) moveVariableLeft() {
	if variableTerms, _ := e.splitSide(e.left); len(variableTerms) == 0 {
		e.left, e.right, e.operator = e.right, e.left, reversedOperators[e.operator]
		e.record(step.SwapSides)
	}
	variableTerms, _ := e.splitSide(e.right)
	e.moveTerms(variableTerms)
}

func (e *equation) solveLinear() error {
	e.moveVariableLeft()
	_, otherTerms := e.splitSide(e.left)
	e.moveTerms(otherTerms)
	coefficients, err := e.left.ListCoefficients(e.variable)
	if err != nil {
		return err
	}
	divisor := coefficients[1]
	quotient, err := symbolic.NewFraction(e.right, divisor)
	if err != nil {
		return err
	}
	rule := step.DivideBothSides
	if e.operator != "=" {
		if len(divisor.ListVariables()) > 0 {
			return expr.ErrUnsupported
		}
		if expr.Approximate(divisor.ToNode(false)) < 0 {
			rule, e.operator = step.DivideAndReverse, reversedOperators[e.operator]
		}
	}
	solution := expr.Relation{Left: expr.NewVariable(e.variable), Operator: e.operator, Right: quotient.ToNode(e.useDecimals)}
	if !divisor.IsOne() {
		e.work.AddStep(solution.String(), rule, divisor.ToNode(e.useDecimals))
	}
	if e.operator == "=" {
		return e.finishWithRoots([]*expr.Node{solution.Right})
	}
	return e.finishWithInterval(solution)
}

// solveWithoutVariable handles the case in which the variable cancels.
func (e *equation) solveWithoutVariable() error {
	variableTerms, _ := e.splitSide(e.right)
	e.moveTerms(variableTerms)
	remaining := e.toRelation()
	if len(expr.ListVariables(e.original.Left, e.original.Right)) > 1 {
		return expr.ErrUnsupported
	}
	isAlwaysTrue := remaining.Holds()
	for _, sample := range slices.Concat(expr.ListSamples([]string{e.variable}, 1), expr.ListSamples([]string{e.variable}, -1)) {
		if e.original.Substitute(sample).Holds() != isAlwaysTrue {
			return ErrCheckFailed
		}
	}
	if !isAlwaysTrue {
		e.work.AddStep(remaining.String(), step.NeverTrue)
		e.work.Verdict = step.NoSolution
		return nil
	}
	e.work.AddStep(remaining.String(), step.AlwaysTrue)
	e.work.Verdict = step.InfinitelyManySolutions
	e.work.Answer = e.formatDomain()
	return nil
}
