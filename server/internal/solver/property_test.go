package solver

import (
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

func TestMain(m *testing.M) {
	// A seed on the command line replaces this one.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

func drawExpression(t *rapid.T, depth int, leaves []string) string {
	if depth == 0 {
		return rapid.SampledFrom(leaves).Draw(t, "leaf")
	}
	form := rapid.SampledFrom([]string{"%s + %s", "%s - (%s)", "(%s)(%s)", "(%s)/(%s)", "(%s)^2 + %s", "-(%s) * (%s)"}).Draw(t, "form")
	return fmt.Sprintf(form, drawExpression(t, depth-1, leaves), drawExpression(t, rapid.IntRange(0, depth-1).Draw(t, "depth"), leaves))
}

func drawLinear(t *rapid.T, variable string) string {
	small := rapid.IntRange(-9, 9)
	return fmt.Sprintf("%d(%s + %d)/%d", small.Draw(t, "factor"), variable, small.Draw(t, "offset"), rapid.IntRange(1, 4).Draw(t, "divisor"))
}

func mustSolve(t *rapid.T, problem string) step.Work {
	work, err := solveText(problem, step.GetLocale("en"))
	if errors.Is(err, expr.ErrDivisionByZero) || errors.Is(err, expr.ErrTooLarge) {
		t.Skip(err)
	}
	if err != nil {
		t.Fatalf("solve %q: %v", problem, err)
	}
	return work
}

func requireEquivalentSteps(t *rapid.T, previous string, work step.Work) {
	for _, current := range work.Steps {
		if !expr.AreEquivalent(expr.MustParse(previous), expr.MustParse(current.Math)) {
			t.Fatalf("step %s turns %s into %s", current.Rule.Message, previous, current.Math)
		}
		previous = current.Math
	}
}

func TestEachSimplificationStepIsEquivalentToTheOneBefore(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		problem := drawExpression(t, rapid.IntRange(1, 3).Draw(t, "depth"), []string{"2", "-3", "5", "0.5", "2/3", "√8", "x", "3x", "y"})
		requireEquivalentSteps(t, problem, mustSolve(t, problem))
	})
}

func TestEachFactoringStepIsEquivalentToTheOneBefore(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		factors := rapid.SliceOfN(rapid.SampledFrom([]string{"(x - 1)", "(x + 1)", "(2x + 3)", "(3x - 7)", "(x^2 + 2)", "(-4x)"}), 2, 4).Draw(t, "factors")
		problem := strings.Join(factors, "")
		requireEquivalentSteps(t, problem, mustSolve(t, "factor "+problem))
	})
}

// holdsAt evaluates relations that are joined by "or".
func holdsAt(t *rapid.T, math string, x *expr.Node) bool {
	return slices.ContainsFunc(strings.Split(math, step.OrSeparator), func(text string) bool {
		relation, err := expr.ParseRelation(text)
		if err != nil {
			t.Fatalf("parse %q: %v", text, err)
		}
		return relation.Substitute(map[string]*expr.Node{"x": x}).Holds()
	})
}

func TestEachEquationStepHasTheSolutionsOfTheOneBefore(t *testing.T) {
	// These steps state facts about the equation and do not transform it.
	remarks := []step.Message{step.CheckEquation, step.CheckValue, step.Discriminant, step.NegativeDiscriminant, step.QuadraticFormula, step.TakeRoot, step.NegativeEvenPower}
	rapid.Check(t, func(t *rapid.T) {
		left, operator := drawLinear(t, "x"), rapid.SampledFrom([]string{"=", "<", "≥", "(x - 2) ="}).Draw(t, "operator")
		problem := "(" + left + ")" + operator + drawLinear(t, "x")
		work := mustSolve(t, problem)
		points := []*expr.Node{expr.NewInteger(-100), expr.NewInteger(0), expr.NewInteger(2), expr.NewInteger(100)}
		for answer := range strings.SplitSeq(work.Answer, step.OrSeparator) {
			if relation, err := expr.ParseRelation(answer); err == nil {
				points = append(points, relation.Right)
			}
		}
		for _, current := range work.Steps {
			for _, point := range points {
				if !slices.Contains(remarks, current.Rule.Message) && holdsAt(t, current.Math, point) != holdsAt(t, problem, point) {
					t.Fatalf("%s and step %s disagree at x = %s", problem, current.Math, point)
				}
			}
		}
	})
}

func TestEachSystemStepHoldsAtTheSolution(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.SliceOfN(rapid.IntRange(-9, 9), 6, 6).Filter(func(v []int) bool { return v[0]*v[3] != v[1]*v[2] }).Draw(t, "values")
		a, b, c, d, x, y := values[0], values[1], values[2], values[3], values[4], values[5]
		work := mustSolve(t, fmt.Sprintf("%dx + %dy = %d; %dx + %dy = %d", a, b, a*x+b*y, c, d, c*x+d*y))
		solution := map[string]*expr.Node{"x": expr.NewInteger(int64(x)), "y": expr.NewInteger(int64(y))}
		for _, current := range work.Steps {
			for line := range strings.SplitSeq(current.Math, "\n") {
				sides := strings.Split(line, "=")
				for _, side := range sides[1:] {
					if !expr.AreEquivalent(expr.MustParse(sides[0]).Substitute(solution), expr.MustParse(side).Substitute(solution)) {
						t.Fatalf("step %s is false at x = %d, y = %d", line, x, y)
					}
				}
			}
		}
	})
}

var problemsByTopic = map[step.Topic]string{
	step.Arithmetic: "2 + 3 * 4", step.Fractions: "1/2 + 1/3", step.Percentages: "15% of 80", step.Powers: "2^5", step.Roots: "√50",
	step.Simplifying: "2x + 3x", step.Expanding: "(x + 1)^2", step.Factoring: "factor x^2 - 1", step.LinearEquations: "2x = 4",
	step.Inequalities: "2x < 4", step.Systems: "x + y = 3, x - y = 1", step.Quadratics: "x^2 = 1", step.Derivatives: "d/dx x^2",
	step.CommonDivisors: "gcd 4, 6", step.CommonMultiples: "lcm 4, 6", step.Primes: "factor 12", step.Remainders: "7 mod 2",
	step.Rounding: "round 17 to the nearest 10", step.Conversions: "3 km to m", step.Physics: "m = 4 kg, a = 3 m/s², F = ?",
	step.AdditiveWordProblems:       "Tom has 5 pens. He loses 2 pens. How many pens does he have left?",
	step.MultiplicativeWordProblems: "Each box holds 6 eggs. Ann has 3 boxes. How many eggs does she have?",
}

// areSameAnswer compares two options by value where they are expressions, and otherwise as sets of
// solutions.
func areSameAnswer(a, b string) bool {
	nodeA, errA := expr.Parse(a)
	nodeB, errB := expr.Parse(b)
	if errA == nil && errB == nil {
		return expr.AreEquivalent(nodeA, nodeB)
	}
	return slices.Equal(slices.Sorted(strings.SplitSeq(a, " or ")), slices.Sorted(strings.SplitSeq(b, " or ")))
}

func TestEachQuizItemHasExactlyOneRightOption(t *testing.T) {
	// The question of a quiz is a problem like any other, so solving its text gives the reference.
	for topic := range step.TopicCount {
		solution := Solve(problemsByTopic[topic], "en")
		if solution.Status != StatusSolved || solution.work.Topic != topic {
			t.Fatalf("problem %q has status %s and topic %d, expected topic %d", problemsByTopic[topic], solution.Status, solution.work.Topic, topic)
		}
		for seed := range uint64(4) {
			items := solution.CreateQuiz(rand.New(rand.NewPCG(seed, 0)))
			if len(items) < 3 || len(items) > 5 {
				t.Fatalf("quiz for %q has %d items", solution.Problem, len(items))
			}
			for _, item := range items {
				reference := Solve(item.Question, "en").Answer
				if reference == "" && topic != step.AdditiveWordProblems && topic != step.MultiplicativeWordProblems {
					t.Fatalf("question %q has no answer", item.Question)
				} else if reference == "" {
					_, calculation, _ := strings.Cut(item.Explanation, ": ")
					reference = Solve(strings.Split(calculation, "\n")[0], "en").Answer
				}
				for index, option := range item.Options {
					if areSameAnswer(option, reference) != (index == item.CorrectIndex) {
						t.Errorf("%q has the answer %s, options %q and correct index %d", item.Question, reference, item.Options, item.CorrectIndex)
					}
				}
			}
		}
	}
}
