package solver

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/units"
)

// minProseWordCount is the length of the shortest physics or word problem.
const minProseWordCount = 8

var (
	// taskWords are the words of which a short problem in Latin script has at least one, unless it
	// is notation alone or names a unit.
	taskWords = strings.Fields(`solve simplify expand factor factorise factorize factors factorization factorisation collect combine reduce
		calculate compute evaluate work find what whats much value add sum total together subtract multiply divide product quotient difference
		distance plus minus times over divided than away power squared cubed root sqrt cbrt percent percentage fraction decimal off increase decrease half
		round rounded remainder average mean mod modulo common gcd gcf hcf lcm derivative differentiate derive when where log abs equals
		resuelve resolver simplifica simplificar desarrolla desarrollar factoriza factorizar calcula calcular cuánto cuanto derivada deriva
		más menos por entre dividido raíz común mcd mcm résoudre résous résolvez simplifier simplifiez développer développez factoriser
		factorisez calcule calculer calculez combien dérivée dériver moins fois divisé racine commun pgcd ppcm`)
	// identifierPattern matches dates, ranges, scores, phone numbers, sizes and product names, which
	// parse as arithmetic and are not meant as such: 9/11, 2023-2024, (555) 123-4567, 1920x1080, 3d.
	identifierPattern = regexp.MustCompile(`^(?i:the |el |l[ae] )?(?:\d{1,2}/[1-9]\d?|\d{1,4}/\d{1,2}/\d{1,4}|\d+/(?:19|20)\d\d|(?:19|20)\d\d(?:/| ?[-–] ?)\d+|` +
		`\d+ ?: ?\d+|\d+(?:x\d+)+|\d+ ?%|\+[\d\s().-]+|\(\d+\)[\d\s.-]+|[\d.]+(?:[- ][\d.]+)+|\pL+[-/]?\d+\pL?|\d+[-/ ]?\pL+)$`)
	// factQuestionPattern matches the opening of a question about people, places or the past, whose numbers are names and dates.
	factQuestionPattern = regexp.MustCompile(`(?i)^(?:who|whose|where|why|(?:what|when|which) (?:was|were|did)|(?:in|on) what (?:year|date))\b`)
	// notationPattern is what makes an expression with variables worth simplifying unasked.
	notationPattern = regexp.MustCompile(`[\^√]|\d\pL? ?[+*]|[+*] ?\d|\d\pL - |\) ?\(|\d\(`)
)

// SolveQuery solves a search query or chat message if it is a problem. isProblem is false for
// ordinary text, which is rejected without parsing, and for problems out of reach.
func SolveQuery(text, language string) (solution Solution, isProblem bool) {
	if factQuestionPattern.MatchString(text) || !mayBeProblem(text) || identifierPattern.MatchString(strings.TrimSpace(text)) {
		return Solution{}, false
	}
	locale := step.GetLocale(language)
	work, err := solveText(text, locale)
	solution = newSolution(text, work, err, locale)
	if solution.Status == StatusOutOfReach || (err == nil && !isInformative(text, work)) {
		return Solution{}, false
	}
	return solution, true
}

func mayBeProblem(text string) bool {
	text = strings.ToLower(text)
	hasDigit := strings.ContainsFunc(text, unicode.IsNumber)
	words := strings.FieldsFunc(text, func(character rune) bool { return !unicode.In(character, unicode.Latin) })
	hasTaskWord := slices.ContainsFunc(words, func(word string) bool { return slices.Contains(taskWords, word) })
	if !hasDigit {
		return strings.HasPrefix(text, "how many ") || strings.Contains(text, "d/d") || (hasTaskWord && (strings.ContainsAny(text, "+=(") || strings.Contains(text, "deriv")))
	}
	isOrdinaryWord := func(word string) bool { return len(word) > 3 && !units.IsName(word) }
	return hasTaskWord || len(words) >= minProseWordCount || strings.HasPrefix(text, "how many ") || strings.HasPrefix(text, "conv") ||
		strings.Contains(text, "=") || !slices.ContainsFunc(words, isOrdinaryWord)
}

// isInformative rejects a result that only restates the query, as for "x=5", "401(k)" or "what is 5g".
func isInformative(text string, work step.Work) bool {
	if simplifyPattern.MatchString(text) || instructionPattern.MatchString(text) {
		return true
	}
	if len(work.Steps) > 0 && work.Steps[0].Rule.Message == step.AlreadySimplest {
		return work.Topic == step.Roots
	}
	switch work.Topic {
	case step.LinearEquations, step.Inequalities:
		relation, err := expr.ParseRelation(text)
		return err != nil || (len(expr.ListVariables(relation.Left, relation.Right)) == 1 && len(work.Steps) > 1)
	case step.Simplifying, step.Expanding:
		return notationPattern.MatchString(expr.Normalize(text))
	}
	return true
}
