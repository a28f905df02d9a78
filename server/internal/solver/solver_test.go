package solver

import (
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

type answerCase struct{ name, problem, expected string }

func requireAnswers(t *testing.T, language string, cases []answerCase) {
	t.Helper()
	for _, current := range cases {
		t.Run(current.name, func(t *testing.T) {
			if solution := Solve(current.problem, language); solution.Answer != current.expected {
				t.Errorf("Solve(%q) = %q (%s), expected %q", current.problem, solution.Answer, solution.Status, current.expected)
			}
		})
	}
}

func TestSolveArithmetic(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"order of operations", "2 + 3 × 4² − (8 − 3)", "45"},
		{"exact decimals", "0.1 + 0.2", "0.3"},
		{"large integers", "2^100", "1267650600228229401496703205376"},
		{"fractions", "1/2 + 2/3", "7/6"},
		{"division by a fraction", "1/2 ÷ 3/4", "2/3"},
		{"mixed number", "1 1/2 + ¼", "7/4"},
		{"negative exponent", "2^-3", "1/8"},
		{"power before sign", "-3^2", "−9"},
		{"surds", "√50 + √8", "7√2"},
		{"rationalized denominator", "1/(√2 + 1)", "−1 + √2"},
		{"odd root of a negative number", "∛(-27)", "−3"},
		{"percentage of a number", "15% of 80", "12"},
		{"percentage added", "200 + 10%", "220"},
		{"percentage asked for", "12 is what percent of 48", "25%"},
		{"discount", "20% off $45", "36"},
		{"words", "What is twelve times 8?", "96"},
		{"greatest common divisor", "gcd(12,180)", "12"},
		{"least common multiple", "lcm of 4, 6 and 10", "60"},
		{"prime factors", "prime factorization of 360", "2³ × 3² × 5"},
		{"remainder", "17 mod 5", "2"},
		{"rounding", "round 2.345 to 2 decimal places", "2.35"},
		{"colon as division", "12 : 4 + 1", "4"},
		{"comparison", "1/3 > 0.3", "Yes"},
	})
}

func TestSolveAlgebra(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"like terms", "simplify 3x + 2y - x", "2x + 2y"},
		{"expansion", "expand (x + 2)^2", "x² + 4x + 4"},
		{"cancellation", "(x^2 - 1)/(x + 1)", "x − 1"},
		{"root of a square states its condition", "sqrt(x^2)", "x  (x > 0)"},
		{"trinomial", "factor 2x^2 + 5x + 3", "(x + 1)(2x + 3)"},
		{"quartic without rational roots", "factor x^4 + 4", "(x² − 2x + 2)(x² + 2x + 2)"},
		{"two variables", "factor 4x^2 - 9y^2", "(2x − 3y)(2x + 3y)"},
		{"grouping", "factor ax + ay + bx + by", "(x + y)(a + b)"},
		{"evaluation", "2x + 1 when x = 3", "7"},
		{"function value", "f(x) = x^2 + 1. What is f(-2)?", "5"},
		{"linear equation", "3(x - 2) = x/2 + 4", "x = 4"},
		{"proportion", "3 : 4 = x : 12", "x = 9"},
		{"blank as the unknown", "□ + 4 = 10", "x = 6"},
		{"named unknown", "solve for y: 2x + y = 6", "y = −2x + 6"},
		{"inequality reversed by a negative factor", "-2x + 5 > 11", "x < −3"},
		{"quadratic", "x² − 5x = 6", "x = 6 or x = −1"},
		{"irrational roots", "x^2 + x - 1 = 0", "x = (−1 + √5)/2 or x = (−1 − √5)/2"},
		{"system on two lines", "x + y = 10\nx - y = 2", "x = 6 and y = 4"},
		{"system of three", "x+y+z=6, x-y=-1, 2z=6", "x = 1 and y = 2 and z = 3"},
		{"derivative", "d/dx (x^3 - 4x)", "3x² − 4"},
		{"chain rule", "derivative of sin(2x)", "2cos(2x)"},
		{"dy/dx before the function", "Find dy/dx if y = 3x^2 + 2x", "6x + 2"},
		{"f' after the function", "If f(x) = x^3, find f'(x)", "3x²"},
		{"double inequality", "1 < 2x + 3 ≤ 9", "x > −1 and x ≤ 3"},
		{"second derivative", "second derivative of x^4", "12x²"},
		{"recognized fraction", "(2x)/(3) = 4", "x = 6"},
		{"recognized derivative", "(d/(dx))(x^3 + 2x)", "3x² + 2"},
		{"exercise number", "3. 2x = 4", "x = 2"},
	})
}

func TestSolveReadsTextbookInstructions(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"instruction on its own line", "Solve each equation.\n2x + 5 = 11", "x = 3"},
		{"verb with a full stop", "Factorise.\nx^2 - 9", "(x − 3)(x + 3)"},
		{"named method", "Solve by factoring: x^2 - 5x + 6 = 0", "x = 3 or x = 2"},
		{"leading decimal point", "Solve .5x = 2", "x = 4"},
		{"closing remark", "Work out 3/4 + 1/6. Give your answer in its simplest form.", "11/12"},
		{"subject of a formula", "Make x the subject of y = 2x + 6", "x = y/2 − 3"},
		{"French", "Résoudre les équations suivantes :\n2x + 3 = 9", "x = 3"},
		{"Spanish", "Simplifica la fracción 18/24", "3/4"},
		{"Japanese", "次の方程式を解きなさい。\n2x + 3 = 9", "x = 3"},
	})
}

func TestSolveRewritesANumber(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"decimal as a fraction", "write 0.75 as a fraction", "3/4"},
		{"percentage as a fraction", "12.5% as a fraction", "1/8"},
		{"fraction as a decimal", "convert 3/8 to a decimal", "0.375"},
		{"recurring decimal", "2/3 as a decimal", "≈ 0.6666667"},
		{"decimal as a percentage", "0.45 as a percentage", "45%"},
	})
}

func TestSolveReportsTheNumberOfSolutions(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"contradiction", "x + 1 = x + 2", "No solution"},
		{"identity", "2(x + 1) = 2x + 2", "Infinitely many solutions"},
		{"identity with an excluded value", "x/x = 1", "Infinitely many solutions (x ≠ 0)"},
		{"negative discriminant", "x^2 + x + 1 = 0", "No real solution"},
		{"extraneous root", "x/(x - 1) = 1/(x - 1)", "No solution"},
		{"parallel lines", "x + y = 1, x + y = 2", "No solution"},
		{"dependent equations", "x + y = 1, 2x + 2y = 2", "Infinitely many solutions (x = −y + 1)"},
	})
}

func TestSolveNumberPuzzles(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"sentence about a number", "Five more than twice a number is 17. What is the number?", "x = 6"},
		{"less than reverses the order", "3 less than four times a number is 25. Find the number.", "x = 7"},
		{"sum and difference", "The sum of two numbers is 20 and their difference is 4. Find the numbers.", "x = 12 and y = 8"},
		{"consecutive numbers", "The sum of three consecutive even integers is 72. What is the largest?", "x = 26"},
		{"consecutive numbers that do not exist", "The sum of three consecutive odd integers is 72. What is the largest?", ""},
	})
}

func TestSolveConvertsUnits(t *testing.T) {
	requireAnswers(t, "en", []answerCase{
		{"exact", "12 in in cm", "30.48 cm"},
		{"rounded", "5 km to miles", "≈ 3.106856 mi"},
		{"compound unit", "5 m/s in km/h", "18 km/h"},
		{"area", "2 square meters to cm²", "20000 cm²"},
		{"amount in two units", "5 ft 10 in to cm", "177.8 cm"},
		{"amount in two units to the smaller", "2 hours 30 minutes in minutes", "150 min"},
		{"temperature", "212 f to c", "100 °C"},
		{"question", "how many days in three quarters of a week", "5.25 days"},
	})
}

func TestSolveReadsAndWritesEachLanguage(t *testing.T) {
	requireAnswers(t, "fr-CA", []answerCase{{"French", "résoudre 2,5x = 1", "x = 0,4"}, {"spaces group digits", "1 000 + 1,500", "1001,5"}})
	requireAnswers(t, "es", []answerCase{{"Spanish", "¿Cuánto es el 10 % de 25?", "2,5"}})
	requireAnswers(t, "ja", []answerCase{{"Japanese", "ｘ²＝９を解きなさい", "x = 3 または x = −3"}})
	requireAnswers(t, "ar", []answerCase{{"Arabic", "حل ٢س + ٣ = ٧", "x = 2"}})
	requireAnswers(t, "en", []answerCase{{"commas group digits", "1,000 + 3,5", "1003.5"}})
}

func TestStepsNameTheirRules(t *testing.T) {
	expected := []Step{
		{"Subtract 6 from both sides", "x² − 5x − 6 = 0"},
		{"Find two numbers with product −6 and sum −5", "(x − 6)(x + 1) = 0"},
		{"Set each factor to zero", "x − 6 = 0 or x + 1 = 0"},
		{"Solve for x", "x = 6 or x = −1"},
		{"Check in the original equation", "6² − 5 × 6 = 6\n(−1)² − 5 × (−1) = 6"},
	}
	if difference := cmp.Diff(expected, Solve("x^2 - 5x = 6", "en").Steps); difference != "" {
		t.Error(difference)
	}
}

func TestSolveRefusesWithAnExplanation(t *testing.T) {
	for _, current := range []struct {
		name, problem string
		expected      Status
	}{
		{"division by zero", "5/(3 - 3)", StatusUndefined},
		{"division by zero in an equation", "x/0 = 2", StatusUndefined},
		{"even root of a negative number", "sqrt(-4)", StatusUndefined},
		{"power tower", "9^9^9", StatusTooLarge},
		{"1,000 nested brackets", strings.Repeat("(", 1000) + "1" + strings.Repeat(")", 1000), StatusTooLarge},
		{"1,000 signs", strings.Repeat("-", 500) + "1", StatusTooLarge},
		{"huge expansion", "(a + b + c + d + x)^20", StatusTooLarge},
		{"factorial", "3 + 5!", StatusOutOfReach},
		{"angle without a unit", "sin(30)", StatusOutOfReach},
		{"lost superscript", "3x2 = 12", StatusOutOfReach},
		{"two expressions", "2x + 1\n(x - 3)", StatusOutOfReach},
		{"absolute value equation", "|x| = 3", StatusOutOfReach},
		{"root of the unknown", "sqrt(x^2) = 3", StatusOutOfReach},
		{"quadratic inequality", "x^2 > 4", StatusOutOfReach},
		{"differential equation", "dy/dx = 2x", StatusOutOfReach},
		{"empty double inequality", "9 < x + 1 < 2", StatusOutOfReach},
		{"integral", "int x^2 dx", StatusOutOfReach},
		{"complex numbers", "(1 + i)^2", StatusOutOfReach},
		{"irreducible cubic", "x^3 + x + 1 = 0", StatusOutOfReach},
		{"incompatible units", "5 km to kg", StatusOutOfReach},
		{"prose", "Explain photosynthesis", StatusOutOfReach},
	} {
		t.Run(current.name, func(t *testing.T) {
			solution := Solve(current.problem, "en")
			if solution.Status != current.expected || solution.Answer != "" || solution.Explanation == "" {
				t.Errorf("solution = %+v, expected status %s with an explanation and no answer", solution, current.expected)
			}
		})
	}
}

func TestSolveQueryAcceptsProblems(t *testing.T) {
	for _, query := range []string{
		"2+2", "10 - 3", "144/12", "3 x 4", "1/0", "9^9^9", "2x + 3x", "x^2=4", "15% of 80", "what is 7 times 8", "5 km to miles",
		"100 fahrenheit to celsius", "how many feet in a mile", "factor ax+ay+bx+by", "derivative of sin x", "√2",
		"A 2 kg ball moves at 3 m/s. What is its momentum?",
	} {
		if _, isProblem := SolveQuery(query, "en"); !isProblem {
			t.Errorf("SolveQuery(%q) found no problem", query)
		}
	}
}

func TestSolveQueryIgnoresOrdinaryQueries(t *testing.T) {
	for _, query := range []string{
		"C++", "C++20", "9/11 memorial", "9/11", "what is 9/11", "2024", "24/7", "7-11", "2023-2024", "the 2023-2024", "12/25/2024", "555-123-4567",
		"(555) 123-4567", "+1 202 555 0188", "192.168.1.1", "1920x1080", "4x4", "50%", "covid-19", "f-16", "401(k)", "what is 5g", "3d", "x=5",
		"e=mc2", "E=mc^2", "2 in 1", "s23+", "a+b", "ac/dc", "half life 2", "1 in a million", "mp3 to wav", "5 star hotels in paris", "4k 60", "12:30", "3 : 1",
	} {
		if solution, isProblem := SolveQuery(query, "en"); isProblem {
			t.Errorf("SolveQuery(%q) = %+v, expected no problem", query, solution)
		}
	}
}

func FuzzSolve(f *testing.F) {
	for _, seed := range []string{
		"x² − 5x = 6", "factor 2x^2+5x+3", "x+y=1, x-y=2", "d/dx x^x", "gcd(12,18)", "5 km to miles", "round √2 to 3 dp", "12 is what percent of 48",
		"V = 12 V, R = 4 Ω, I = ?", "Tom has 5 pens. He loses 2. How many pens are left?", "f(x) = 2x. What is f(3)?", "(x^2-1)/(x+1)",
	} {
		f.Add(seed, "en")
	}
	f.Fuzz(func(t *testing.T, text, language string) {
		SolveQuery(text, language)
		if solution := Solve(text, language); (solution.Status == StatusSolved) == (solution.Answer == "") {
			t.Errorf("Solve(%q) has status %s and answer %q", text, solution.Status, solution.Answer)
		}
	})
}
