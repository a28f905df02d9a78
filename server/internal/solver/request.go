package solver

import (
	"regexp"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
	"querent/internal/solver/physics"
	"querent/internal/solver/step"
	"querent/internal/solver/wordproblem"
)

// request is a problem in the forms that the readers need.
type request struct {
	// prose is the normalized text.
	prose string
	// task is the text without its exercise number, opening phrase and final punctuation, and with
	// numbers in digits.
	task string
	// listTask is task with its commas intact, for lists such as "12,180".
	listTask string
}

// readers are tried in order. Each returns expr.ErrSyntax for a problem that is not of its kind.
var readers = []func(request) (step.Work, error){
	readWholeNumberTask, readMixedConversion, readConversion, readPercentTask, readNumberForm, readDerivative, readEvaluation, readFactoring,
	readEquations, readExpression, readPhysics, readWordProblem,
}

var (
	exerciseLabelPattern = regexp.MustCompile(`^(?i:(?:exercise|problem|question|ex\.?|q) ?\d+[.:)]?|\d{1,2}[.)]|[a-h]\))\s+`)
	openingPattern       = regexp.MustCompile(`(?i)^(?:(?:please|can you|what(?: is|'s| are)|whats|how much is|calculate|compute|evaluate|work out|find|determine|give|list|` +
		`the value of|the|cu[aá]nto (?:es|son)|cu[aá]l es|calcular?|halla|combien (?:font|fait)|quel est|calcule[rz]?|trouve[rz]?|el|la|le|احسب|أوجد|ما|كم يساوي)[:\s]+|¿)+`)
	closingPattern = regexp.MustCompile(`(?:\s*(?:=\s*(?:\?|_+)?|[.?]|は(?:いくつ|何)?(?:ですか)?|を(?:計算|求め)(?:しなさい|せよ|して|なさい|よ)?))+\s*$`)
	spacesPattern  = regexp.MustCompile(` {2,}`)
)

func newRequest(text string, locale step.Locale) request {
	normalized := spacesPattern.ReplaceAllString(expr.Normalize(text), " ")
	normalized = exerciseLabelPattern.ReplaceAllString(normalized, "")
	result := request{prose: strings.Join(strings.Fields(expr.RemoveDigitGrouping(normalized, locale.UsesDecimalComma)), " ")}
	result.listTask = closingPattern.ReplaceAllString(openingPattern.ReplaceAllString(simplifyInstruction(normalized), ""), "")
	result.listTask = numbers.ReplaceFractions(numbers.ReplaceCardinals(result.listTask))
	result.task = expr.RemoveDigitGrouping(result.listTask, locale.UsesDecimalComma)
	return result
}

// declineUnsupported lets the next reader try a problem that one did not understand.
func declineUnsupported(work step.Work, err error) (step.Work, error) {
	if err != nil {
		return step.Work{}, expr.ErrSyntax
	}
	return work, nil
}

func readPhysics(r request) (step.Work, error) { return declineUnsupported(physics.Solve(r.prose)) }

func readWordProblem(r request) (step.Work, error) {
	interpretation := wordproblem.Interpret(r.prose)
	if interpretation == nil {
		return step.Work{}, expr.ErrSyntax
	}
	work, err := solveInterpretation(interpretation)
	work.PrependStep(work.Problem, interpretation.Schema)
	work.Problem, work.IsInterpreted = "", true
	return work, err
}

func solveInterpretation(interpretation *wordproblem.Interpretation) (step.Work, error) {
	if len(interpretation.Equations) == 1 {
		return algebra.Solve(interpretation.Equations[0], "x")
	}
	if len(interpretation.Equations) > 1 {
		return algebra.SolveSystem(interpretation.Equations, "")
	}
	calculation := interpretation.Expression
	work, _, err := algebra.Simplify(calculation)
	work.Answer = strings.TrimSpace(work.Answer + " " + interpretation.Unit)
	switch {
	case calculation.HasKind(expr.Percent):
	case calculation.HasKind(expr.Product) || calculation.HasKind(expr.Quotient):
		work.Topic = step.MultiplicativeWordProblems
	default:
		work.Topic = step.AdditiveWordProblems
	}
	return work, err
}
