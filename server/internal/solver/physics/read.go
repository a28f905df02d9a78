package physics

import (
	"cmp"
	"math/big"
	"regexp"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/units"
)

const (
	maxGivenCount    = 6
	maxUnitWordCount = 5
)

// given is an amount in the problem. letter is set when the wording fixes the quantity.
type given struct {
	amount *big.Rat
	unit   units.Unit
	letter string
}

// statement is what a problem gives and asks for.
type statement struct {
	// prose is the lower-case text, or "" when the problem is in symbols alone.
	prose  string
	givens []given
	// unknowns are the letters that the question can mean: p is momentum or pressure.
	unknowns   []string
	answerUnit *units.Unit
}

var (
	amountPattern   = regexp.MustCompile(`(\d+(?:[.,]\d+)?|\.\d+)(?:\s*[×x*]\s*10\^(-?\d{1,2})|[eE](-?\d{1,2}))?[ -]?`)
	symbolPattern   = regexp.MustCompile(`(?:^|[\s,;])(\pL{1,2})\s*=\s*\?|(?i:find|calculate|halla|calcula|trouvez?|calculez?) (\pL{1,2})[.?]?$`)
	assignedPattern = regexp.MustCompile(`(\pL{1,2})\s*=\s*$`)
	questionPattern = regexp.MustCompile(`(?:^|[\s¿])(?:what|how|find|calculate|compute|determine|work out|cuál|cuánt[oa]s?|qué|calcula|halla|determina|quel(?:le)?s?|combien|calcule[rz]?|détermine[rz]?)\s`)
	secondQuestion  = regexp.MustCompile(`[?.]\s+\pL.*\?|\band (?:what|how|its|the)\b|\([ab]\)`)
	answerUnitStart = regexp.MustCompile(`(?i)\b(?:in|en|how many) `)
	restStart       = regexp.MustCompile(`from rest|initially at rest|from a standstill|del reposo|du repos`)
	restEnd         = regexp.MustCompile(`to (?:a (?:complete |full )?)?(?:rest|stop|halt)|\bstops\b`)
	initialCue      = regexp.MustCompile(`(?:\bfrom|\binitial(?:ly)?|\bde|\bdesde)(?: (?:an?|velocity|speed|of|is|at))* $`)
	finalCue        = regexp.MustCompile(`(?:\bto|\bfinal|\breach(?:es|ing)?|\ba|à|\bhasta)(?: (?:an?|velocity|speed|of|is))* $`)
	gravityCue      = regexp.MustCompile(`(?:\bg ?=|gravity(?: is| of| as)?) ?$`)
)

// readStatement extracts the statement. It fails when any number has no unit, since it would go unused.
func readStatement(text string) (statement, bool) {
	var result statement
	lowerCase := strings.ToLower(text)
	if match := symbolPattern.FindStringSubmatch(text); match != nil {
		result.unknowns = listLetters(match[1] + match[2])
	}
	if start := questionPattern.FindStringIndex(lowerCase); result.unknowns == nil && start != nil && len(lowerCase) == len(text) {
		if secondQuestion.MatchString(lowerCase[start[0]:]) {
			return statement{}, false
		}
		result.unknowns = findUnknowns(" " + strings.TrimLeft(lowerCase[start[0]:], "¿"))
		result.answerUnit = findAnswerUnit(text[start[0]:])
	}
	if result.unknowns == nil {
		return statement{}, false
	}
	var hasOnlySymbols, isComplete bool
	if result.givens, hasOnlySymbols, isComplete = readGivens(text); !isComplete || unmodeledPattern.MatchString(lowerCase) {
		return statement{}, false
	}
	if !hasOnlySymbols {
		result.prose = lowerCase
	}
	result.givens = mergeTemperatures(result.givens)
	return result, true
}

func listLetters(symbol string) []string {
	symbol = cmp.Or(map[string]string{"Ek": "Eₖ", "KE": "Eₖ", "Ec": "Eₖ", "Ep": "Eₚ", "PE": "Eₚ", "s": "d", "U": "V"}[symbol], symbol)
	var letters []string
	for _, candidate := range quantities {
		if candidate.symbol == symbol {
			letters = append(letters, candidate.letter)
		}
	}
	return letters
}

// relatedLetters lists the quantities that one name can also mean.
var relatedLetters = map[string][]string{"E": {"K", "U", "Q"}, "t": {"T"}, "d": {"h"}, "W": {"E"}}

// findUnknowns returns the quantity that the question names first.
func findUnknowns(question string) []string {
	letter, earliest := "", []int{len(question), 0}
	for _, candidate := range quantities {
		match := candidate.names.FindStringIndex(question)
		if match != nil && (match[0] < earliest[0] || (match[0] == earliest[0] && match[1] > earliest[1])) {
			letter, earliest = candidate.letter, match
		}
	}
	// A name far from the question word, or after a number, belongs to a given.
	if before := question[:earliest[0]]; letter == "" || len(strings.Fields(before)) > 8 || amountPattern.MatchString(before) {
		return nil
	}
	return append([]string{letter}, relatedLetters[letter]...)
}

func findAnswerUnit(question string) *units.Unit {
	for _, start := range answerUnitStart.FindAllStringIndex(question, -1) {
		if unit, length := readUnit(question[start[1]:]); length > 0 && unit.Symbol != "year" {
			return &unit
		}
	}
	return nil
}

// readUnit returns the longest unit at the start of text and its length in bytes, or 0.
func readUnit(text string) (unit units.Unit, length int) {
	wordCount := 0
	for end, character := range text + " " {
		if !strings.ContainsRune(" -,;?\n", character) || end == 0 || text[end-1] == '^' {
			continue
		}
		candidate := strings.TrimRight(text[:end], ".")
		if strings.Count(candidate, ")") > strings.Count(candidate, "(") {
			candidate = strings.TrimSuffix(candidate, ")")
		}
		if parsed, isKnown := units.Parse(candidate); isKnown && candidate != "in" {
			unit, length = parsed, len(candidate)
		}
		if wordCount++; wordCount == maxUnitWordCount || !strings.ContainsRune(" -", character) {
			break
		}
	}
	return unit, length
}

func readGivens(text string) (givens []given, hasOnlySymbols, isComplete bool) {
	hasOnlySymbols = true
	for remaining := text; len(givens) <= maxGivenCount; {
		match := amountPattern.FindStringSubmatchIndex(remaining)
		if match == nil {
			return append(givens, listImpliedSpeeds(strings.ToLower(text))...), hasOnlySymbols, len(givens) > 0
		}
		parts := amountPattern.FindStringSubmatch(remaining)
		amount, _ := new(big.Rat).SetString(strings.Replace(parts[1], ",", ".", 1) + "e" + cmp.Or(parts[2], parts[3], "0"))
		before := remaining[:match[0]]
		if strings.HasSuffix(before, "-") {
			amount.Neg(amount)
			before = strings.TrimSuffix(before, "-")
		}
		unit, length := readUnit(remaining[match[1]:])
		if length == 0 || expr.CheckSize(amount) != nil {
			break
		}
		hasOnlySymbols = hasOnlySymbols && assignedPattern.MatchString(before)
		givens = append(givens, given{amount, unit, findLetter(before, unit)})
		remaining = remaining[match[1]+length:]
	}
	return nil, false, false
}

// findLetter returns the quantity that the words before an amount name, where the unit leaves a choice.
func findLetter(before string, unit units.Unit) string {
	if match := assignedPattern.FindStringSubmatch(before); match != nil {
		for _, letter := range listLetters(match[1]) {
			if getQuantity(letter).unit.Dimension == unit.Dimension {
				return letter
			}
		}
	}
	before = strings.ToLower(before)
	switch isSpeed := unit.Dimension == getQuantity("v").unit.Dimension; {
	case gravityCue.MatchString(before):
		return "g"
	case isSpeed && strings.Contains(before, "average"):
		return "v"
	case isSpeed && initialCue.MatchString(before) && !strings.HasSuffix(before, "velocidad de ") && !strings.HasSuffix(before, "vitesse de "):
		return "u"
	case isSpeed && finalCue.MatchString(before):
		return "v"
	}
	return ""
}

// listImpliedSpeeds returns the speeds of zero that "from rest" and "to a stop" state.
func listImpliedSpeeds(prose string) []given {
	var givens []given
	for letter, cue := range map[string]*regexp.Regexp{"u": restStart, "v": restEnd} {
		if cue.MatchString(prose) {
			givens = append(givens, given{new(big.Rat), getQuantity(letter).unit, letter})
		}
	}
	return givens
}

// mergeTemperatures replaces a start and an end temperature by the size of the change.
func mergeTemperatures(givens []given) []given {
	kelvin := getQuantity("θ").unit
	isTemperature := func(candidate given) bool { return candidate.unit.Dimension == kelvin.Dimension }
	temperatures := slices.DeleteFunc(slices.Clone(givens), func(candidate given) bool { return !isTemperature(candidate) })
	if len(temperatures) != 2 {
		return givens
	}
	change := new(big.Rat).Sub(temperatures[1].unit.ToSI(temperatures[1].amount), temperatures[0].unit.ToSI(temperatures[0].amount))
	return append(slices.DeleteFunc(givens, isTemperature), given{change.Abs(change), kelvin, "θ"})
}
