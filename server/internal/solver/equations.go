package solver

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

const relationOperators = "=<>≤≥"

var (
	instructionPattern = regexp.MustCompile(`(?i)^(?:(?:solve|let|suppose|if|given|that|the|following|simultaneous|linear|quadratic|system(?: of)?|equations?|inequality|` +
		`resuelve|resolver|la|el|ecuación|sistema|inecuación|résoudre|résous|résolvez|le|système|حلّ?|المعادلة)(?:[:,\s]+|$)|l'(?:in)?équation[:\s]+|\{\s*)+|\s*を解(?:きなさい|け|いて)$`)
	// targetPatterns capture the unknown in "for x: ...", "x such that ..." and "... What is x?".
	targetPatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?i)^(?:for|despeja|isoler) (\pL)(?:[:,.]\s*|\s+)(?:(?:in|if|when|en|dans) )?`),
		regexp.MustCompile(`(?i)^(\pL)(?:[:,]? (?:in|if|when|such that|so that|given(?: that)?|where|si|tel que) |:\s*|\.\s+)`),
		regexp.MustCompile(`(?i)[.,;]?\s+(?:(?:solve )?for|(?:then )?(?:what is|find|calculate|determine|give)(?: the value of)?|para|pour) (\pL)$`),
	}
	separatorPattern = regexp.MustCompile(`[;\n]|,\s|\s(?:and|et|و)\s`)
	// doubleInequalityPattern captures "1 <", "2x + 3" and "< 9".
	doubleInequalityPattern = regexp.MustCompile(`^([-\d./ ]+[<≤])([^=<>≤≥\n]+)([<≤][-\d./ ]+)$`)
	spanishAnd              = regexp.MustCompile(`(\d) y ([\d\pL])`)
	functionCall            = regexp.MustCompile(`(?:^|[^\pL])[fgh]\(\pL\)`)
)

// splitRelations splits a system into its equations. A comma between digits separates them only when
// nothing else does, because it can be a decimal comma.
func splitRelations(text string) []string {
	parts := separatorPattern.Split(continuationPattern.ReplaceAllString(text, "$1$2"), -1)
	if len(parts) == 1 && strings.Count(text, "=") > 1 {
		parts = strings.Split(spanishAnd.ReplaceAllString(text, "$1,$2"), ",")
	}
	return slices.DeleteFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" })
}

func readEquations(r request) (step.Work, error) {
	text, target := instructionPattern.ReplaceAllString(r.task, ""), ""
	for _, pattern := range targetPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			text, target = pattern.ReplaceAllString(text, ""), match[1]
		}
	}
	if text = rewritePhrases(text); !strings.ContainsAny(text, relationOperators) || functionCall.MatchString(text) {
		return step.Work{}, expr.ErrSyntax
	}
	if parts := doubleInequalityPattern.FindStringSubmatch(text); parts != nil {
		return solveDoubleInequality(parts[1]+parts[2], parts[2]+parts[3])
	}
	var relations []expr.Relation
	for _, part := range splitRelations(text) {
		relation, err := expr.ParseRelation(part)
		if err != nil {
			return step.Work{}, err
		}
		relations = append(relations, relation)
	}
	if len(relations) > 1 {
		return declineUnsupported(algebra.SolveSystem(relations, target))
	}
	relation := relations[0]
	variables := expr.ListVariables(relation.Left, relation.Right)
	if len(variables) == 0 {
		return algebra.Verify(relation)
	}
	return algebra.Solve(relation, cmp.Or(target, chooseVariable(variables)))
}

// solveDoubleInequality solves the halves of "a < f(x) < b", which bound x on opposite sides.
func solveDoubleInequality(lowerText, upperText string) (step.Work, error) {
	lower, lowerErr := expr.ParseRelation(lowerText)
	upper, upperErr := expr.ParseRelation(upperText)
	if err := cmp.Or(lowerErr, upperErr); err != nil {
		return step.Work{}, err
	}
	variable := chooseVariable(expr.ListVariables(lower.Right))
	first, lowerErr := algebra.Solve(lower, variable)
	second, upperErr := algebra.Solve(upper, variable)
	if err := cmp.Or(lowerErr, upperErr); err != nil {
		return step.Work{}, err
	}
	if first.Verdict != "" || second.Verdict != "" || !(expr.Relation{Left: lower.Left, Operator: "<", Right: upper.Right}).Holds() {
		return step.Work{}, expr.ErrUnsupported
	}
	work := step.Work{
		Topic: step.Inequalities, Problem: lower.String() + " " + upper.Operator + " " + upper.Right.String(),
		Answer: first.Answer + step.AndSeparator + second.Answer,
	}
	for _, half := range []step.Work{first, second} {
		work.AddStep(half.Problem, step.SolveFor, variable)
		work.Steps = append(work.Steps, half.Steps...)
	}
	return work, nil
}
