package algebra

import (
	"math/big"
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// Factor factors a polynomial over the rationals.
func Factor(problem *expr.Node) (step.Work, error) {
	work := step.Work{Topic: step.Factoring, Problem: problem.String()}
	polynomial, err := symbolic.ConvertPolynomial(problem)
	if err != nil {
		return step.Work{}, err
	}
	if expanded := polynomial.String(); notationRemover.Replace(expanded) != notationRemover.Replace(work.Problem) {
		work.AddStep(expanded, step.Simplify)
	}
	stepCount := len(work.Steps)
	factorization, err := addFactoringSteps(&work, polynomial, "")
	if err != nil {
		return step.Work{}, err
	}
	result := factorization.ToNode()
	if !expr.AreEquivalent(problem, result) {
		return step.Work{}, ErrCheckFailed
	}
	work.Answer = result.String()
	if len(work.Steps) == stepCount {
		work.AddStep(work.Answer, step.Irreducible)
	}
	return work, nil
}

// addFactoringSteps factors polynomial and records the method. suffix follows the math of each step.
func addFactoringSteps(work *step.Work, polynomial symbolic.Polynomial, suffix string) (symbolic.Factorization, error) {
	factorization, err := polynomial.Factor()
	if err != nil || len(factorization.Factors) == 0 {
		return factorization, err
	}
	content, primitive := polynomial.SplitContent()
	formatWithContent := func(rest symbolic.Polynomial) string {
		return symbolic.Factorization{Content: content, Factors: []symbolic.Factor{{Base: rest, Multiplicity: 1}}}.ToNode().String() + suffix
	}
	if !content.IsOne() {
		work.AddStep(formatWithContent(primitive), step.CommonFactor, content)
	}
	factors := factorization.Factors
	math := factorization.ToNode().String() + suffix
	variables := primitive.ListVariables()
	coefficients, err := primitive.ListRationalCoefficients(variables[0])
	isQuadratic := err == nil && len(coefficients) == 3
	switch {
	case len(factors) == 1 && factors[0].Multiplicity == 1:
	case len(factors) == 1 && factors[0].Multiplicity == 2:
		work.AddStep(math, step.PerfectSquare)
	case len(factors) == 2 && len(primitive) == 2 && len(factors[0].Base.Add(factors[1].Base)) == 1:
		work.AddStep(math, step.DifferenceOfSquares)
	case isQuadratic:
		product, sum := expr.NewNumber(new(big.Rat).Mul(coefficients[0], coefficients[2])), expr.NewNumber(coefficients[1])
		if coefficients[2].Cmp(big.NewRat(1, 1)) == 0 {
			work.AddStep(math, step.ProductAndSum, product, sum)
			break
		}
		work.AddStep(formatWithContent(symbolic.Distribute(factors[0].Base, factors[1].Base)), step.ProductAndSum, product, sum)
		work.AddStep(math, step.FactorByGrouping)
	case len(primitive) == 4 && len(factors) == 2 && !slices.ContainsFunc(factors, func(f symbolic.Factor) bool { return len(f.Base) != 2 || f.Multiplicity > 1 }):
		work.AddStep(math, step.FactorByGrouping)
	default:
		work.AddStep(math, step.DivideByFactors)
	}
	return factorization, nil
}
