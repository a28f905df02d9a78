package algebra

import (
	"cmp"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

const maxUnknownCount = 5

// SolveSystem solves linear equations by substitution. With a target, the answer is that unknown
// alone.
func SolveSystem(problem []expr.Relation, target string) (step.Work, error) {
	work := step.Work{Topic: step.Systems, Problem: formatLines(problem)}
	var variables []string
	for _, relation := range problem {
		variables = append(variables, expr.ListVariables(relation.Left, relation.Right)...)
		if _, err := toLinearForm(relation); err != nil {
			return step.Work{}, err
		}
	}
	slices.Sort(variables)
	variables = slices.Compact(variables)
	if len(variables) == 0 || max(len(variables), len(problem)) > maxUnknownCount || (target != "" && !slices.Contains(variables, target)) {
		return step.Work{}, expr.ErrUnsupported
	}
	isolated, isConsistent, err := eliminateVariables(&work, problem)
	if err != nil || !isConsistent {
		work.Verdict = step.NoSolution
		return work, err
	}
	values, err := substituteBack(&work, isolated)
	if err != nil {
		return step.Work{}, err
	}
	var checks, answers, freeVariables []string
	for _, relation := range problem {
		substituted := relation.Substitute(values)
		if !expr.AreEquivalent(substituted.Left, substituted.Right) {
			return step.Work{}, ErrCheckFailed
		}
		checks = append(checks, formatCheck(substituted))
	}
	for _, name := range variables {
		if values[name] == nil {
			freeVariables = append(freeVariables, name)
		} else if target == "" || name == target {
			answers = append(answers, name+" = "+values[name].String())
		}
	}
	work.Answer = strings.Join(answers, step.AndSeparator)
	if len(freeVariables) > 0 {
		work.AddStep(work.Answer, step.DependentEquations, strings.Join(freeVariables, ", "))
		work.Verdict = step.InfinitelyManySolutions
	} else {
		work.AddStep(strings.Join(checks, "\n"), step.CheckEquation)
	}
	return work, nil
}

// linearForm is an equation as coefficient of each variable, and an expression that equals zero.
type linearForm struct {
	difference   symbolic.Polynomial
	coefficients map[string]*big.Rat
}

func toLinearForm(relation expr.Relation) (linearForm, error) {
	difference, err := symbolic.ConvertPolynomial(expr.Subtract(relation.Left, relation.Right))
	if err != nil || relation.Operator != "=" {
		return linearForm{}, cmp.Or(err, expr.ErrUnsupported)
	}
	form := linearForm{difference, map[string]*big.Rat{}}
	for _, name := range difference.ListVariables() {
		coefficients, err := difference.ListCoefficients(name)
		if err != nil || len(coefficients) != 2 {
			return linearForm{}, expr.ErrUnsupported
		}
		var isConstant bool
		if form.coefficients[name], isConstant = coefficients[1].GetConstant(); !isConstant {
			return linearForm{}, expr.ErrUnsupported
		}
	}
	return form, nil
}

// eliminateVariables isolates one unknown at a time and substitutes it into the remaining equations.
func eliminateVariables(work *step.Work, remaining []expr.Relation) (isolated []expr.Relation, isConsistent bool, err error) {
	remaining = slices.Clone(remaining)
	for len(remaining) > 0 {
		index, variable, form, err := choosePivot(remaining)
		if err != nil {
			return nil, false, err
		}
		pivot := remaining[index]
		remaining = slices.Delete(remaining, index, index+1)
		if variable == "" {
			if len(form.difference) > 0 {
				work.AddStep(form.difference.String()+" = 0", step.NeverTrue)
				return nil, false, nil
			}
			work.AddStep("0 = 0", step.Simplify)
			continue
		}
		value := symbolic.NewVariable(variable).Subtract(form.difference.Scale(new(big.Rat).Inv(form.coefficients[variable])))
		definition := expr.NewEquation(expr.NewVariable(variable), value.ToNode(pivot.Left.HasDecimals() || pivot.Right.HasDecimals()))
		isolated = append(isolated, definition)
		if len(remaining) == 0 {
			work.AddStep(definition.String(), step.SolveFor, variable)
			break
		}
		work.AddStep(definition.String(), step.Isolate, variable)
		for index, relation := range remaining {
			remaining[index] = relation.Substitute(map[string]*expr.Node{variable: definition.Right})
		}
		work.AddStep(formatLines(remaining), step.SubstituteInOthers, variable)
		if err := simplifyRelations(work, remaining); err != nil {
			return nil, false, err
		}
	}
	return isolated, true, nil
}

// choosePivot prefers an equation without unknowns, then few unknowns, then the smallest
// coefficient. variable is empty for an equation without unknowns.
func choosePivot(relations []expr.Relation) (pivotIndex int, variable string, pivot linearForm, err error) {
	lowestCost := -1
	for index, relation := range relations {
		form, err := toLinearForm(relation)
		if err != nil || len(form.coefficients) == 0 {
			return index, "", form, err
		}
		for _, name := range form.difference.ListVariables() {
			coefficient := form.coefficients[name]
			cost := 100*len(form.coefficients) + min(99, coefficient.Num().BitLen()+coefficient.Denom().BitLen())
			if lowestCost < 0 || cost < lowestCost {
				lowestCost, pivotIndex, variable, pivot = cost, index, name, form
			}
		}
	}
	return pivotIndex, variable, pivot, nil
}

func simplifyRelations(work *step.Work, relations []expr.Relation) error {
	before := formatLines(relations)
	for _, relation := range relations {
		for _, side := range []*expr.Node{relation.Left, relation.Right} {
			canonical, err := symbolic.Convert(side)
			if err != nil {
				return err
			}
			*side = *canonical.ToNode(side.HasDecimals())
		}
	}
	if after := formatLines(relations); after != before {
		work.AddStep(after, step.Simplify)
	}
	return nil
}

func substituteBack(work *step.Work, isolated []expr.Relation) (map[string]*expr.Node, error) {
	values := map[string]*expr.Node{}
	for _, definition := range slices.Backward(isolated) {
		substituted := definition.Right.Substitute(values)
		canonical, err := symbolic.Convert(substituted)
		if err != nil {
			return nil, err
		}
		name, value := definition.Left.Name, canonical.ToNode(substituted.HasDecimals())
		if substituted.String() != definition.Right.String() {
			work.AddStep(name+" = "+substituted.String()+" = "+value.String(), step.SubstituteBack, name)
		}
		values[name] = value
	}
	return values, nil
}

func formatLines(relations []expr.Relation) string {
	lines := make([]string, len(relations))
	for index, relation := range relations {
		lines[index] = relation.String()
	}
	return strings.Join(lines, "\n")
}
