// Package physics solves problems that one formula of its table describes. It declines unless
// every number in the problem is used and the matching formulas agree.
package physics

import (
	"math"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/units"
)

const significantDigitCount = 4

// signedLetters are the quantities whose value may be negative.
var signedLetters = []string{"a", "F"}

// Solve solves a problem in normalized text, in prose or as "m = 4 kg, a = 3 m/s², F = ?".
func Solve(text string) (step.Work, error) {
	problem, isRead := readStatement(text)
	if !isRead {
		return step.Work{}, expr.ErrUnsupported
	}
	var works []step.Work
	for _, candidate := range listPlans(problem) {
		if work, err := candidate.execute(problem.answerUnit); err == nil {
			works = append(works, work)
		}
	}
	getValue := func(work step.Work) string { return strings.SplitN(work.Answer, " ", 2)[1] }
	if len(works) == 0 || slices.ContainsFunc(works, func(work step.Work) bool { return getValue(work) != getValue(works[0]) }) {
		return step.Work{}, expr.ErrUnsupported
	}
	works[0].IsInterpreted = problem.prose != ""
	return works[0], nil
}

func (p plan) execute(requestedUnit *units.Unit) (step.Work, error) {
	unknown := getQuantity(p.unknown)
	solution, isIsolated := isolateLetter(p.formula.equation, p.unknown)
	if !isIsolated {
		return step.Work{}, expr.ErrUnsupported
	}
	amounts, siAmounts := map[string]*expr.Node{}, map[string]*expr.Node{}
	symbols := map[string]*expr.Node{p.unknown: expr.NewVariable(unknown.symbol)}
	var givenLines, conversionLines []string
	for _, current := range p.givens {
		described := getQuantity(current.letter)
		siAmount := new(big.Rat).Mul(current.amount, current.unit.Factor)
		amounts[current.letter], siAmounts[current.letter] = expr.NewDecimal(current.amount), expr.NewDecimal(siAmount)
		symbols[current.letter] = expr.NewVariable(described.symbol)
		givenLines = append(givenLines, described.symbol+" = "+amounts[current.letter].String()+" "+current.unit.Symbol)
		if siAmount.Cmp(current.amount) != 0 {
			conversionLines = append(conversionLines, described.symbol+" = "+siAmounts[current.letter].String()+" "+described.unit.Symbol)
		}
	}
	siResult := solution.Substitute(siAmounts)
	siAmounts[p.unknown] = siResult
	value := expr.Approximate(siResult)
	if !p.formula.equation.Substitute(siAmounts).Holds() || (value <= 0 && !slices.Contains(signedLetters, p.unknown)) {
		return step.Work{}, algebra.ErrCheckFailed
	}

	work := step.Work{Topic: step.Physics, Variant: []string{p.formula.equation.String(), p.unknown}}
	work.AddStep(strings.Join(givenLines, "\n"), step.Givens)
	unit := p.chooseUnit(requestedUnit)
	result := expr.New(expr.Quotient, siResult, expr.NewNumber(unit.Factor))
	substituted := solution.Substitute(amounts)
	// Kilometres divided by hours are already km/h, so such givens need no conversion.
	isCoherent := math.Abs(expr.Approximate(substituted)/expr.Approximate(result)-1) < 1e-12
	if !isCoherent {
		substituted = siResult
		if conversionLines != nil {
			work.AddStep(strings.Join(conversionLines, "\n"), step.ConvertToSI)
		}
	}
	work.AddStep(p.formula.equation.Substitute(symbols).String(), step.Formula)
	if solution != p.formula.equation.Right {
		work.AddStep(unknown.symbol+" = "+solution.Substitute(symbols).String(), step.Rearrange, unknown.symbol)
	}
	work.AddStep(unknown.symbol+" = "+substituted.String(), step.SubstituteValues)
	work.Answer = unknown.symbol + formatResult(result, unit)
	if isCoherent || unit.Symbol == unknown.unit.Symbol {
		work.AddStep(work.Answer, step.ResultWithUnit)
	} else {
		work.AddStep(unknown.symbol+formatResult(siResult, unknown.unit)+formatResult(result, unit), step.ResultWithUnit)
	}
	return work, nil
}

func formatResult(result *expr.Node, unit units.Unit) string {
	if exact, err := expr.Evaluate(result); err == nil {
		if text, isExact := units.FormatAmount(exact); isExact && len(text) <= 2*significantDigitCount {
			return " = " + text + " " + unit.Symbol
		}
	}
	text := expr.FormatRounded(expr.Approximate(result), significantDigitCount)
	if rounded, err := expr.Parse(text); err == nil && math.Abs(expr.Approximate(rounded)/expr.Approximate(result)-1) < 1e-14 {
		return " = " + text + " " + unit.Symbol
	}
	return " ≈ " + text + " " + unit.Symbol
}

// chooseUnit returns the requested unit, or one built from the units of two givens, such as km/h
// from km and h, or the SI unit.
func (p plan) chooseUnit(requested *units.Unit) units.Unit {
	siUnit := getQuantity(p.unknown).unit
	if requested != nil && requested.Dimension == siUnit.Dimension {
		return *requested
	}
	if len(p.givens) != 2 || !slices.Contains([]string{"v", "d", "t", "ρ", "m", "B"}, p.unknown) {
		return siUnit
	}
	first, second := p.givens[0].unit.Symbol, p.givens[1].unit.Symbol
	candidates := []string{first + "/" + second, second + "/" + first}
	for _, symbol := range []string{first, second} {
		candidates = append(candidates, strings.Split(strings.Replace(symbol, "mph", "mi/h", 1), "/")...)
	}
	for _, candidate := range candidates {
		if unit, isKnown := units.Parse(expr.Normalize(candidate)); isKnown && unit.Dimension == siUnit.Dimension {
			return unit
		}
	}
	return siUnit
}
