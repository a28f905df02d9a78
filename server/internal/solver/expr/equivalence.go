package expr

import (
	"errors"
	"math"
	"math/big"
)

const relativeTolerance = 1e-9

// sampleNumerators over sampleDenominator are the values at which expressions are compared. Most
// are near 1, so that high powers stay within the range of float64.
var sampleNumerators = []int64{113, 61, 149, 83, 131, 1277, 43}

const sampleDenominator = 97

// ListSamples returns assignments of the variables to distinct values whose sign is that of sign.
func ListSamples(variables []string, sign int64) []map[string]*Node {
	if len(variables) == 0 {
		return []map[string]*Node{nil}
	}
	samples := make([]map[string]*Node, len(sampleNumerators))
	for sampleIndex := range samples {
		samples[sampleIndex] = map[string]*Node{}
		for index, name := range variables {
			numerator := sampleNumerators[(sampleIndex+index)%len(sampleNumerators)] + int64(2*index)
			samples[sampleIndex][name] = NewNumber(big.NewRat(sign*numerator, sampleDenominator))
		}
	}
	return samples
}

// Compare returns the sign of a − b for expressions without variables. isDefined is false when
// either has no real value. Irrational values are compared with a tolerance.
func Compare(a, b *Node) (sign int, isDefined bool) {
	exactA, errA := Evaluate(a)
	exactB, errB := Evaluate(b)
	if errA == nil && errB == nil {
		return exactA.Cmp(exactB), true
	}
	if errors.Is(errA, ErrDivisionByZero) || errors.Is(errB, ErrDivisionByZero) {
		return 0, false
	}
	valueA, valueB := Approximate(a), Approximate(b)
	difference := valueA - valueB
	switch {
	case math.IsNaN(difference) || math.IsInf(difference, 0):
		return 0, false
	case math.Abs(difference) <= relativeTolerance*max(1, measureMagnitude(a), measureMagnitude(b)):
		return 0, true
	}
	return int(math.Copysign(1, difference)), true
}

// measureMagnitude returns the size of the largest term, which bounds the rounding error of a sum.
func measureMagnitude(node *Node) float64 {
	magnitude := math.Abs(Approximate(node))
	if node.Kind == Sum {
		for _, term := range node.Operands {
			magnitude = max(magnitude, math.Abs(Approximate(term)))
		}
	}
	return magnitude
}

// CompareAtSamples counts the samples of the given sign at which a and b are equal and unequal.
// Samples outside the domain of either are not counted.
func CompareAtSamples(a, b *Node, sign int64) (equalCount, unequalCount int) {
	for _, sample := range ListSamples(ListVariables(a, b), sign) {
		order, isDefined := Compare(a.Substitute(sample), b.Substitute(sample))
		switch {
		case isDefined && order == 0:
			equalCount++
		case isDefined:
			unequalCount++
		}
	}
	return equalCount, unequalCount
}

// AreEquivalent reports whether a and b agree at positive sample values.
func AreEquivalent(a, b *Node) bool {
	equalCount, unequalCount := CompareAtSamples(a, b, 1)
	return equalCount > 0 && unequalCount == 0
}

// Holds reports whether a relation without variables is defined and true.
func (r Relation) Holds() bool {
	sign, isDefined := Compare(r.Left, r.Right)
	switch {
	case !isDefined:
		return false
	case sign < 0:
		return r.Operator == "<" || r.Operator == "≤"
	case sign > 0:
		return r.Operator == ">" || r.Operator == "≥"
	}
	return r.Operator == "=" || r.Operator == "≤" || r.Operator == "≥"
}
