package solver

import (
	"regexp"
	"strings"
	"unicode"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

var (
	// identifierPattern matches dates, ranges, scores, phone numbers, sizes and product names, which
	// parse as arithmetic and are not meant as such: 9/11, 2023-2024, (555) 123-4567, 1920x1080, 3d.
	identifierPattern = regexp.MustCompile(`^(?:\d{1,2}/\d{1,2}|\d{1,4}/\d{1,2}/\d{1,4}|\d{1,2}/\d{4}|\d{4}/\d{2}(?:\d\d)?|(?:19|20)\d\d - (?:19|20)\d\d|` +
		`\d+(?:x\d+)+|\d+ ?%|\+[\d\s().-]+|\(\d+\)[\d\s.-]+|[\d.]+(?:[- ][\d.]+)+|-?[\w.]+(?:[-/ ]\w+)?\+*)$`)
	// notationPattern is what makes an expression with variables worth simplifying unasked.
	notationPattern = regexp.MustCompile(`[\^√]|\d\pL? ?[+*]|[+*] ?\d|\) ?\(|\d\(`)
	fractionPattern = regexp.MustCompile(`^\d+/\d+$`)
)

// SolveQuery solves a search query or chat message if it is a problem. isProblem is false for
// ordinary text and for problems out of reach. Text without a digit or an operator costs one scan.
func SolveQuery(text, language string) (solution Solution, isProblem bool) {
	if !mayBeProblem(text) || isIdentifier(strings.TrimSpace(text)) {
		return Solution{}, false
	}
	locale := step.GetLocale(language)
	work, err := solveText(text, locale)
	solution = newSolution(text, work, err, locale)
	if solution.Status == StatusOutOfReach {
		return Solution{}, false
	}
	return solution, err != nil || isInformative(text, work)
}

// shortProblemWords are the words without which a short query with a digit has no operation.
var shortProblemWords = regexp.MustCompile(`(?i)\b(?:to|into|in|as|en|a|of|de|plus|minus|times|over|by|and|from|than|away|off|squared|cubed|mod|modulo|factori?[sz]?e?|` +
	`how|what|is|sqrt|log|ln|por|menos|entre|moins|fois|par|y|et|x|gc[df]|lcm|hcf|mc[dm]|pgcd|ppcm)\b`)

func mayBeProblem(text string) bool {
	hasDigit, hasSymbol := false, false
	for _, character := range text {
		hasDigit = hasDigit || unicode.IsNumber(character)
		hasSymbol = hasSymbol || character > unicode.MaxASCII || strings.ContainsRune("+-*/^=<>%(", character)
	}
	if !hasDigit {
		lowerCase := strings.ToLower(text)
		return strings.HasPrefix(lowerCase, "how many ") || strings.Contains(lowerCase, "deriv") || strings.Contains(lowerCase, "d/d") ||
			(hasSymbol && strings.HasPrefix(lowerCase, "solve "))
	}
	return hasSymbol || shortProblemWords.MatchString(text) || strings.ContainsAny(text, "xX")
}

func isIdentifier(text string) bool {
	// 144/12 is a division: it is too large for a date.
	if fractionPattern.MatchString(text) {
		dividend, divisor, _ := strings.Cut(text, "/")
		isYear := func(digits string) bool { return len(digits) == 4 && (digits[:2] == "19" || digits[:2] == "20") }
		return divisor != "0" && (max(len(dividend), len(divisor)) <= 2 || isYear(dividend) || isYear(divisor))
	}
	return identifierPattern.MatchString(text) && !wordPattern.MatchString(text)
}

// isInformative rejects a result that only restates the query, such as x for "x=5" or m for "e=mc2".
func isInformative(text string, work step.Work) bool {
	if wordPattern.MatchString(openingPattern.FindString(text)) || simplifyPattern.MatchString(text) || instructionPattern.MatchString(text) {
		return true
	}
	switch work.Topic {
	case step.LinearEquations, step.Inequalities:
		relation, err := expr.ParseRelation(text)
		return err != nil || (len(expr.ListVariables(relation.Left, relation.Right)) == 1 && len(work.Steps) > 1)
	case step.Simplifying, step.Expanding:
		return notationPattern.MatchString(expr.Normalize(text)) && work.Steps[0].Rule.Message != step.AlreadySimplest
	}
	return true
}
