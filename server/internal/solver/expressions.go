package solver

import (
	"regexp"
	"slices"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
	"querent/internal/solver/step"
)

var (
	simplifyPattern = regexp.MustCompile(`(?i)^(?:(?:simplify|expand|multiply out|reduce|(?:collect|combine)(?: the| like)? terms(?: in)?|simplifica|simplificar|desarrollar?|` +
		`simplifie[rz]?|développe[rz]?|rédui(?:re|sez)|بسّ?ط|فكّ?|and|the (?:expression|fraction))[:\s]+)+|\s*を(?:簡単に|展開)(?:しなさい|せよ|して)?$`)
	assumptionPattern  = regexp.MustCompile(`(?i),? (?:assuming|where|for|if) \pL (?:is positive|> ?0)$`)
	factorPattern      = regexp.MustCompile(`(?is)^(?:factor(?:i[sz]e)?(?: completely| fully)?|factorizar?|factorise[rz]?|حلّ?ل)[:\s]+(.+)$|^(.+?)\s*を因数分解(?:しなさい|せよ|して)?$`)
	definitionPattern  = regexp.MustCompile(`(?is)^(?:(?:let|if|given|si|soit) )?(\pL)\((\pL)\) ?= ?(.+?)(?:[.,;] |\n)\s*(.*?)(\pL)\((.+)\)$`)
	assignmentsPattern = regexp.MustCompile(`(?is)^([^=]+?),? (?:when|for|at|if|where|with|given|para|cuando|pour|si) (\pL ?=.+)$`)
)

func readExpression(r request) (step.Work, error) {
	problem, err := parseExpression(assumptionPattern.ReplaceAllString(simplifyPattern.ReplaceAllString(r.task, ""), ""))
	if err != nil {
		return step.Work{}, err
	}
	// An expression in i alone is about complex numbers.
	if len(problem.Operands) == 0 || slices.Equal(expr.ListVariables(problem), []string{"i"}) {
		return step.Work{}, expr.ErrUnsupported
	}
	if changed := applyPercentChange(problem); changed != nil {
		return solveAs(changed)
	}
	work, _, err := algebra.Simplify(problem)
	return work, err
}

// solveAs calculates an expression that was read from a phrase, and shows it as the first step.
func solveAs(problem *expr.Node) (step.Work, error) {
	work, _, err := algebra.Simplify(problem)
	work.PrependStep(work.Problem, step.ReadAsMath)
	work.Problem = ""
	return work, err
}

func readFactoring(r request) (step.Work, error) {
	match := factorPattern.FindStringSubmatch(r.task)
	if match == nil {
		return step.Work{}, expr.ErrSyntax
	}
	problem, err := parseExpression(match[1] + match[2])
	if err != nil {
		return step.Work{}, err
	}
	if problem.Kind == expr.Number && problem.Value.IsInt() {
		return numbers.FindPrimeFactors(problem.Value.Num())
	}
	return algebra.Factor(problem)
}

// chooseVariable returns the only variable, or x among several, or "".
func chooseVariable(variables []string) string {
	switch {
	case len(variables) == 1:
		return variables[0]
	case len(variables) == 0 || slices.Contains(variables, "x"):
		return "x"
	}
	return ""
}

// readEvaluation handles "f(x) = 2x + 1. What is f(3)?" and "2x + 1 when x = 3".
func readEvaluation(r request) (step.Work, error) {
	var body string
	var assignments []string
	if match := definitionPattern.FindStringSubmatch(r.task); match != nil && match[1] == match[5] && openingPattern.ReplaceAllString(match[4], "") == "" {
		body, assignments = match[3], []string{match[2] + "=" + match[6]}
	} else if match := assignmentsPattern.FindStringSubmatch(r.task); match != nil {
		body, assignments = match[1], splitRelations(match[2])
	}
	problem, err := parseExpression(body)
	if err != nil {
		return step.Work{}, err
	}
	values := map[string]*expr.Node{}
	for _, assignment := range assignments {
		relation, err := expr.ParseRelation(strings.TrimSpace(assignment))
		if err != nil || relation.Left.Kind != expr.Variable || relation.Operator != "=" {
			return step.Work{}, expr.ErrSyntax
		}
		values[relation.Left.Name] = relation.Right
	}
	// "x if x = 2y - 1" asks to solve an equation.
	if len(problem.Operands) == 0 {
		return step.Work{}, expr.ErrSyntax
	}
	return algebra.EvaluateAt(problem, values)
}
