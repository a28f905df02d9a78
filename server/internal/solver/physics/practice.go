package physics

import (
	"math/rand/v2"
	"slices"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// Practice is a new problem on the formula of a solved one.
type Practice struct {
	Givens, Unknown string
	Work            step.Work
	// Mistakes are the answers that a wrong operation or a forgotten factor gives.
	Mistakes []string
}

// CreatePractice draws new givens for the Variant of a solved physics problem.
func CreatePractice(variant []string, random *rand.Rand) (Practice, error) {
	index := slices.IndexFunc(formulas, func(candidate formula) bool { return candidate.equation.String() == variant[0] })
	practicePlan := plan{formula: formulas[index], unknown: variant[1]}
	amounts := map[string]*expr.Node{}
	for _, letter := range expr.ListVariables(practicePlan.formula.equation.Left, practicePlan.formula.equation.Right) {
		drawn := standardGravity
		if letter != "g" {
			amount := expr.NewInteger(int64(2 + random.IntN(getQuantity(letter).typicalMaximum-1)))
			drawn = given{amount.Value, getQuantity(letter).unit, letter}
		}
		if letter != practicePlan.unknown {
			practicePlan.givens = append(practicePlan.givens, drawn)
			amounts[letter] = expr.NewDecimal(drawn.amount)
		}
	}
	unknown := getQuantity(practicePlan.unknown)
	work, err := practicePlan.execute(&unknown.unit)
	if err != nil {
		return Practice{}, err
	}
	practice := Practice{Givens: strings.ReplaceAll(work.Steps[0].Math, "\n", "; "), Unknown: unknown.symbol, Work: work}
	practice.Work.Steps = work.Steps[1:]
	solution, _ := isolateLetter(practicePlan.formula.equation, practicePlan.unknown)
	result := solution.Substitute(amounts)
	first, last := amounts[practicePlan.givens[0].letter], amounts[practicePlan.givens[len(practicePlan.givens)-1].letter]
	for _, mistake := range []*expr.Node{
		expr.New(expr.Product, first, last), expr.New(expr.Quotient, first, last), expr.New(expr.Quotient, last, first), expr.New(expr.Sum, first, last),
		expr.New(expr.Product, result, expr.NewInteger(2)), expr.New(expr.Quotient, result, expr.NewInteger(2)),
	} {
		practice.Mistakes = append(practice.Mistakes, unknown.symbol+formatResult(mistake, unknown.unit))
	}
	return practice, nil
}
