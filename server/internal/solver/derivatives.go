package solver

import (
	"cmp"
	"regexp"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
	"querent/internal/solver/step"
)

// askedDerivative captures the variable of dy/dx or f'(x), and functionDefinition "y = ..." or "f(x) = ...".
const (
	askedDerivative    = `(?:\(?dy\)?/\(?d(\pL)\)?|[fg]'\((\pL)\))`
	functionDefinition = `((?:y|[fg]\(\pL\)) ?=.+?)`
)

var (
	derivativePattern = regexp.MustCompile(`(?is)^(?:(?:(\w+) )?derivative of|differentiate|derive|derivar?|derivada de|dérive[rz]?|dérivée de|مشتقة|اشتقّ?)[:\s]+(.+?)` +
		`(?:,? (?:with respect to|wrt|w\.r\.t\.?|respecto (?:a|de)|par rapport à) (\pL))?$`)
	leibnizPattern         = regexp.MustCompile(`^(?:\(d\)/\(d(\pL)\)|d/d(\pL)|\(d/\(d(\pL)\)\))\s*(?:of )?(.+)$`)
	primePattern           = regexp.MustCompile(`^(\(.+\))'$|^(.+?)\s*を微分(?:しなさい|せよ|して)?$`)
	functionLabelPattern   = regexp.MustCompile(`^(?:\pL\((\pL)\)|y) ?= ?`)
	askedDerivativePattern = regexp.MustCompile(`(?i)^` + askedDerivative + `[,:]?\s+(?:(?:if|when|for|where|given|of|si)\s+)?` + functionDefinition + `$|` +
		`^(?:(?:if|given|let) )?` + functionDefinition + `[,.;]?\s+(?:find|what is|calculate) ` + askedDerivative + `$`)
	derivativeNotationPattern = regexp.MustCompile(`\bd(?:\^\d)?\pL?\)? ?/ ?\(?d\pL`)
)

func readDerivative(r request) (step.Work, error) {
	var body, variable string
	order := 1
	if match := derivativePattern.FindStringSubmatch(r.task); match != nil {
		order, body, variable = numbers.ParseOrdinal(cmp.Or(match[1], "first")), match[2], match[3]
	} else if match := leibnizPattern.FindStringSubmatch(r.task); match != nil {
		body, variable = match[4], match[1]+match[2]+match[3]
	} else if match := primePattern.FindStringSubmatch(r.task); match != nil {
		body = match[1] + match[2]
	} else if match := askedDerivativePattern.FindStringSubmatch(r.task); match != nil {
		body, variable = match[3]+match[4], match[1]+match[2]+match[5]+match[6]
	} else if derivativeNotationPattern.MatchString(r.task) {
		// The other readers would take dy/dx for a quotient of products.
		return step.Work{}, expr.ErrUnsupported
	}
	if label := functionLabelPattern.FindStringSubmatch(body); label != nil {
		body, variable = body[len(label[0]):], cmp.Or(variable, label[1])
	}
	problem, err := parseExpression(body)
	if err != nil {
		return step.Work{}, err
	}
	if variable = cmp.Or(variable, chooseVariable(expr.ListVariables(problem))); variable == "" {
		return step.Work{}, expr.ErrUnsupported
	}
	return algebra.Differentiate(problem, variable, order)
}
