package physics

import (
	"math/rand/v2"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

func TestSolve(t *testing.T) {
	for name, current := range map[string]struct{ problem, expected string }{
		"speed in the given units":   {"A bus covers 120 km in 2 hours. What is its average speed?", "v = 60 km/h"},
		"acceleration":               {"A bike speeds up from 2 m/s to 8 m/s in 3 s. What is its acceleration?", "a = 2 m/s²"},
		"deceleration":               {"A van moving at 20 m/s comes to a stop in 4 s. Find its acceleration.", "a = −5 m/s²"},
		"given deceleration":         {"A car moving at 10 m/s decelerates at 2 m/s^2 for 3 s. What is its final velocity?", "v = 4 m/s"},
		"distance from rest":         {"A cart starts from rest and accelerates at 2 m/s^2 for 5 s. How far does it travel?", "d = 25 m"},
		"free fall":                  {"A stone is dropped from a height of 19.6 m. How long does it take to land?", "t = 2 s"},
		"force":                      {"What force gives a 500 g ball an acceleration of 4 m/s^2?", "F = 2 N"},
		"weight with given g":        {"What is the weight of a 3 kg cat? Take g = 10 m/s^2.", "w = 30 N"},
		"work":                       {"A 40 N force pushes a crate 3 m. How much work is done?", "W = 120 J"},
		"kinetic energy":             {"A 2 kg ball has 9 J of kinetic energy. What is its speed?", "v = 3 m/s"},
		"potential energy":           {"Find the potential energy of a 2 kg book on a shelf 5 m high.", "Eₚ = 98 J"},
		"power":                      {"A motor does 600 J of work in 2 minutes. What is its power?", "P = 5 W"},
		"momentum":                   {"What is the momentum of a 1200 kg car at 36 km/h?", "p = 12000 kg·m/s"},
		"density":                    {"A rock has a mass of 54 g and a volume of 20 cm^3. What is its density?", "ρ = 2.7 g/cm³"},
		"pressure":                   {"A force of 200 N acts on an area of 0.5 m^2. Calculate the pressure.", "p = 400 Pa"},
		"heat":                       {"How much heat warms 2 kg of water from 20 °C to 30 °C? The specific heat is 4200 J/(kg·K).", "Q = 84000 J"},
		"heat with water's constant": {"How much heat is needed to warm 2 kg of water by 10 °C?", "Q = 83720 J"},
		"wave":                       {"A wave has a frequency of 50 Hz and a wavelength of 4 m. What is its speed?", "v = 200 m/s"},
		"requested unit":             {"A 9 V battery is across a 300 ohm resistor. What is the current in milliamperes?", "I = 30 mA"},
		"symbols":                    {"V = 12 V, R = 4 Ω, I = ?", "I = 3 A"},
		"Spanish":                    {"Un coche recorre 100 m en 5 s. ¿Cuál es su velocidad?", "v = 20 m/s"},
		"French":                     {"Une force de 10 N agit sur une masse de 4 kg. Quelle est l'accélération ?", "a = 2.5 m/s²"},
	} {
		t.Run(name, func(t *testing.T) {
			if work, err := Solve(current.problem); err != nil || work.Answer != current.expected {
				t.Errorf("answer = %q, %v, expected %q", work.Answer, err, current.expected)
			}
		})
	}
}

func TestSolveDeclines(t *testing.T) {
	for name, problem := range map[string]string{
		"unused given":                "A 5 kg cart covers 10 m in 2 s. What is its speed?",
		"number without a unit":       "Each of 3 runners covers 100 m in 10 s. What is their speed?",
		"effect not modeled":          "A 10 N force pulls a 2 kg sled up a slope. What is its acceleration?",
		"average of a changing speed": "A stone is dropped and falls for 3 s. What is its average speed?",
		"echo":                        "An echo returns after 2 s. Sound travels at 340 m/s. How far is the cliff?",
		"two questions":               "A 2 kg ball moves at 3 m/s. What is its momentum? What is its kinetic energy?",
		"final temperature":           "How much heat brings 2 kg of water to 30 °C? The specific heat is 4200 J/(kg·K).",
		"zero time":                   "d = 5 m, t = 0 s, v = ?",
	} {
		t.Run(name, func(t *testing.T) {
			if work, err := Solve(problem); err == nil {
				t.Errorf("answer = %q, expected none", work.Answer)
			}
		})
	}
}

func TestStepsGoFromGivensToResult(t *testing.T) {
	work, _ := Solve("A force of 6 N acts on a 500 g puck. What is its acceleration?")

	expected := []step.Step{
		{Rule: step.NewText(step.Givens), Math: "F = 6 N\nm = 500 g"},
		{Rule: step.NewText(step.ConvertToSI), Math: "m = 0.5 kg"},
		{Rule: step.NewText(step.Formula), Math: "F = ma"},
		{Rule: step.NewText(step.Rearrange, "a"), Math: "a = F/m"},
		{Rule: step.NewText(step.SubstituteValues), Math: "a = 6/0.5"},
		{Rule: step.NewText(step.ResultWithUnit), Math: "a = 12 m/s²"},
	}
	if difference := cmp.Diff(expected, work.Steps); difference != "" {
		t.Error(difference)
	}
}

func TestEveryFormulaIsDimensionallyConsistent(t *testing.T) {
	// Scaling each base unit by its own prime changes both sides by the same factor.
	primes := []string{"2", "3", "5", "7", "11", "13"}
	for _, current := range formulas {
		scaled := map[string]*expr.Node{}
		for _, letter := range expr.ListVariables(current.equation.Left, current.equation.Right) {
			factors := []*expr.Node{expr.NewVariable(letter)}
			for index, exponent := range getQuantity(letter).unit.Dimension {
				factors = append(factors, expr.New(expr.Power, expr.MustParse(primes[index]), expr.NewInteger(int64(exponent))))
			}
			scaled[letter] = expr.New(expr.Product, factors...)
		}
		ratio := expr.New(expr.Quotient, current.equation.Left, current.equation.Right)
		if !expr.AreEquivalent(ratio, ratio.Substitute(scaled)) {
			t.Errorf("the sides of %s differ in dimension", current.equation)
		}
	}
}

func TestEveryRearrangementYieldsPracticeProblems(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for _, current := range formulas {
		for _, letter := range expr.ListVariables(current.equation.Left, current.equation.Right) {
			_, isIsolated := isolateLetter(current.equation, letter)
			successCount := 0
			for attempt := 0; isIsolated && attempt < 60 && successCount < 3; attempt++ {
				if _, err := CreatePractice([]string{current.equation.String(), letter}, random); err == nil {
					successCount++
				}
			}
			if isIsolated && successCount < 3 {
				t.Errorf("%s solved for %s passed its check %d times in 60", current.equation, letter, successCount)
			}
		}
	}
}

func FuzzSolve(f *testing.F) {
	f.Add("A bike speeds up from 2 m/s to 8 m/s in 3.0×10^-2 s. What is its acceleration in ft/s^2?")
	f.Add("V = 12 V, R = 4 Ω, I = ?")
	f.Fuzz(func(t *testing.T, text string) {
		if work, err := Solve(text); err == nil && len(work.Steps) < 4 {
			t.Errorf("Solve(%q) has %d steps", text, len(work.Steps))
		}
	})
}
