package physics

import (
	"math/big"
	"regexp"
	"slices"

	"querent/internal/solver/expr"
)

// plan is a formula with a given for each of its quantities but one.
type plan struct {
	formula formula
	unknown string
	givens  []given
}

var (
	standardGravity   = given{big.NewRat(98, 10), getQuantity("g").unit, "g"}
	waterSpecificHeat = given{big.NewRat(4186, 1), getQuantity("c").unit, "c"}
	waterCue          = regexp.MustCompile(`of water|de agua|d'eau`)
	// An average speed differs from the speed v of every formula but the first.
	averageSpeedCue = regexp.MustCompile(`average (?:speed|velocity)|(?:velocidad|rapidez) media|vitesse moyenne`)
	// A deceleration of 2 m/s² is an acceleration of −2 m/s².
	decelerationCue = regexp.MustCompile(`d[eé]s?a?c[eé]l[eé]r|slow|brak|fren|frein|ralenti|retard`)
	// changeCue tells "heated by 20 °C", a change, from "heated to 20 °C".
	changeCue = regexp.MustCompile(`\bby \d|(?:change|rise|increase) of \d|\ben \d|\bde \d`)
)

// listPlans returns each way to use every given exactly once in a formula for the unknown.
func listPlans(problem statement) []plan {
	var plans []plan
	for formulaIndex, candidate := range formulas {
		if problem.prose != "" && (!candidate.appliesTo(problem.prose) || (formulaIndex > 0 && averageSpeedCue.MatchString(problem.prose))) {
			continue
		}
		letters := expr.ListVariables(candidate.equation.Left, candidate.equation.Right)
		for _, unknown := range problem.unknowns {
			index := slices.Index(letters, unknown)
			if index < 0 {
				continue
			}
			if givens, isMatched := assignGivens(slices.Delete(slices.Clone(letters), index, index+1), problem); isMatched {
				plans = append(plans, plan{candidate, unknown, givens})
			}
		}
	}
	return plans
}

func (f formula) appliesTo(prose string) bool {
	return (f.requires == nil || f.requires.MatchString(prose)) && (f.excludes == nil || !f.excludes.MatchString(prose))
}

// assignGivens pairs letters with givens by name, and then by dimension where that leaves no choice.
func assignGivens(letters []string, problem statement) ([]given, bool) {
	givens := slices.Clone(problem.givens)
	if !slices.Contains(letters, "u") && !slices.Contains(problem.unknowns, "u") && slices.Contains(letters, "a") != slices.Contains(letters, "g") {
		// The formulas for motion from rest have no initial speed.
		givens = slices.DeleteFunc(givens, func(candidate given) bool { return candidate.letter == "u" && candidate.amount.Sign() == 0 })
	}
	hasLetter := func(letter string) bool {
		return slices.ContainsFunc(givens, func(candidate given) bool { return candidate.letter == letter })
	}
	if slices.Contains(letters, "g") && !hasLetter("g") {
		givens = append(givens, standardGravity)
	}
	if slices.Contains(letters, "c") && len(givens) == len(letters)-1 && waterCue.MatchString(problem.prose) {
		givens = append(givens, waterSpecificHeat)
	}
	if len(givens) != len(letters) {
		return nil, false
	}
	for _, letter := range letters {
		if hasLetter(letter) {
			continue
		}
		fits := func(candidate given) bool {
			return candidate.letter == "" && candidate.unit.Dimension == getQuantity(letter).unit.Dimension
		}
		index := slices.IndexFunc(givens, fits)
		if index < 0 || slices.ContainsFunc(givens[index+1:], fits) || (letter == "θ" && !changeCue.MatchString(problem.prose)) {
			return nil, false
		}
		givens[index].letter = letter
		if letter == "a" && slices.Contains(letters, "u") && decelerationCue.MatchString(problem.prose) {
			givens[index].amount = new(big.Rat).Neg(new(big.Rat).Abs(givens[index].amount))
		}
	}
	return givens, true
}

// isolateLetter isolates a letter that occurs once, by inverting each operation around it. It takes the
// positive square root.
func isolateLetter(equation expr.Relation, letter string) (*expr.Node, bool) {
	side, other := equation.Left, equation.Right
	if other.HasVariable(letter) {
		side, other = other, side
	}
	for side.Kind != expr.Variable {
		index := slices.IndexFunc(side.Operands, func(operand *expr.Node) bool { return operand.HasVariable(letter) })
		rest := slices.Delete(slices.Clone(side.Operands), index, index+1)
		switch {
		case slices.ContainsFunc(rest, func(operand *expr.Node) bool { return operand.HasVariable(letter) }):
			return nil, false
		case side.Kind == expr.Sum && rest[0].Kind == expr.Negation:
			other = expr.New(expr.Sum, other, rest[0].Operands[0])
		case side.Kind == expr.Sum && side.Operands[index].Kind == expr.Negation:
			side, other = side.Operands[index].Operands[0], expr.Subtract(rest[0], other)
			continue
		case side.Kind == expr.Sum:
			other = expr.Subtract(other, rest[0])
		case side.Kind == expr.Product:
			other = expr.New(expr.Quotient, other, expr.New(expr.Product, rest...))
		case side.Kind == expr.Quotient && index == 0:
			other = expr.New(expr.Product, other, rest[0])
			if rest[0].Kind == expr.Number {
				slices.Reverse(other.Operands)
			}
		case side.Kind == expr.Quotient:
			other = expr.New(expr.Quotient, rest[0], other)
		default:
			other = expr.New(expr.Root, other, rest[0])
		}
		side = side.Operands[index]
	}
	return other, true
}
