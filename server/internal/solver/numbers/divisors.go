package numbers

import (
	"maps"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/algebra"
	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

const maxNumberCount = 8

// exponents maps each prime of a number to its exponent.
type exponents map[int64]int64

func (e exponents) toNode() *expr.Node {
	var factors []*expr.Node
	for _, prime := range slices.Sorted(maps.Keys(e)) {
		if e[prime] == 1 {
			factors = append(factors, expr.NewInteger(prime))
		} else if e[prime] > 1 {
			factors = append(factors, expr.New(expr.Power, expr.NewInteger(prime), expr.NewInteger(e[prime])))
		}
	}
	return expr.New(expr.Product, factors...)
}

func factorizeInteger(number *big.Int) (exponents, error) {
	if number.Sign() <= 0 {
		return nil, expr.ErrUnsupported
	}
	factors, err := symbolic.FactorInteger(number)
	result := exponents{}
	for _, factor := range factors {
		result[factor.Prime] = factor.Exponent
	}
	return result, err
}

// FindGCD returns the greatest common divisor of two or more positive integers.
func FindGCD(values []*big.Int) (step.Work, error) {
	work := step.Work{Topic: step.CommonDivisors, Problem: "gcd"}
	return combinePrimes(work, values, step.LowestPowers, slices.Min, func(a, b *big.Int) *big.Int { return new(big.Int).GCD(nil, nil, a, b) })
}

// FindLCM returns the least common multiple of two or more positive integers.
func FindLCM(values []*big.Int) (step.Work, error) {
	work := step.Work{Topic: step.CommonMultiples, Problem: "lcm"}
	return combinePrimes(work, values, step.HighestPowers, slices.Max, symbolic.ComputeLCM)
}

// combinePrimes chooses an exponent for each prime, and checks the product against combine, which
// uses Euclid's algorithm.
func combinePrimes(work step.Work, values []*big.Int, rule step.Message, choose func([]int64) int64, combine func(a, b *big.Int) *big.Int) (step.Work, error) {
	if len(values) < 2 || len(values) > maxNumberCount {
		return step.Work{}, expr.ErrUnsupported
	}
	factorizations := make([]exponents, len(values))
	var texts, lines []string
	chosen, expected := exponents{}, values[0]
	for index, value := range values {
		var err error
		if factorizations[index], err = factorizeInteger(value); err != nil {
			return step.Work{}, err
		}
		maps.Copy(chosen, factorizations[index])
		expected = combine(expected, value)
		texts = append(texts, value.String())
		lines = append(lines, value.String()+" = "+factorizations[index].toNode().String())
	}
	for prime := range chosen {
		candidates := make([]int64, len(values))
		for index, factorization := range factorizations {
			candidates[index] = factorization[prime]
		}
		chosen[prime] = choose(candidates)
	}
	if !expr.AreEquivalent(chosen.toNode(), expr.NewNumber(new(big.Rat).SetInt(expected))) {
		return step.Work{}, algebra.ErrCheckFailed
	}
	work.Problem += "(" + strings.Join(texts, ", ") + ")"
	work.Answer = expected.String()
	work.AddStep(strings.Join(lines, "\n"), step.PrimeFactorization)
	work.AddStep(strings.Join(slices.Compact([]string{chosen.toNode().String(), work.Answer}), " = "), rule)
	return work, nil
}

// FindPrimeFactors writes an integer greater than 1 as a product of primes.
func FindPrimeFactors(value *big.Int) (step.Work, error) {
	factorization, err := factorizeInteger(value)
	if err != nil {
		return step.Work{}, err
	}
	if len(factorization) == 0 || !expr.AreEquivalent(factorization.toNode(), expr.NewNumber(new(big.Rat).SetInt(value))) {
		return step.Work{}, algebra.ErrCheckFailed
	}
	work := step.Work{Topic: step.Primes, Answer: factorization.toNode().String()}
	work.AddStep(value.String()+" = "+work.Answer, step.PrimeFactorization)
	return work, nil
}

// FindRemainder divides a natural number by a positive one.
func FindRemainder(dividend, divisor *big.Int) (step.Work, error) {
	if divisor.Sign() == 0 {
		return step.Work{}, expr.ErrDivisionByZero
	}
	quotient, remainder := new(big.Int).DivMod(dividend, divisor, new(big.Int))
	work := step.Work{Topic: step.Remainders, Answer: remainder.String()}
	work.AddStep(dividend.String()+" = "+divisor.String()+" × "+quotient.String()+" + "+work.Answer, step.DivideWithRemainder)
	return work, nil
}
