// Package symbolic is the solver's computer algebra: canonical forms of expressions with exact
// coefficients, and polynomial division and factorization. Values are immutable.
package symbolic

import (
	"cmp"
	"math/big"
	"slices"
	"strings"

	"querent/internal/solver/expr"
)

// power is an atom raised to a non-zero rational exponent. An atom is a variable, a constant, a
// prime under a root, or a subexpression that the canonical form treats as opaque.
type power struct {
	atom     *expr.Node
	key      string
	exponent *big.Rat
}

func (p power) isRadical() bool { return p.atom.Kind == expr.Number }

// Term is a rational coefficient times powers of distinct atoms, sorted by key.
type Term struct {
	Coefficient *big.Rat
	powers      []power
}

func newPower(atom *expr.Node, exponent *big.Rat) power {
	key := atom.String()
	// The prefix sorts numbers first, then constants, variables and opaque atoms: 2√3·πx·sin(x).
	prefix := map[expr.Kind]string{expr.Number: "0", expr.Constant: "1", expr.Variable: "2"}[atom.Kind]
	return power{atom: atom, key: cmp.Or(prefix, "3") + key, exponent: exponent}
}

// newTerm merges equal atoms and moves whole powers of radicals into the coefficient, so that the
// exponent of a radical is between 0 and 1.
func newTerm(coefficient *big.Rat, powers []power) Term {
	slices.SortStableFunc(powers, func(a, b power) int { return strings.Compare(a.key, b.key) })
	var merged []power
	for _, current := range powers {
		if last := len(merged) - 1; last >= 0 && merged[last].key == current.key {
			merged[last].exponent = new(big.Rat).Add(merged[last].exponent, current.exponent)
		} else {
			merged = append(merged, current)
		}
	}
	for index, current := range merged {
		if current.isRadical() {
			whole := new(big.Int).Div(current.exponent.Num(), current.exponent.Denom())
			factor := new(big.Rat).SetInt(new(big.Int).Exp(current.atom.Value.Num(), new(big.Int).Abs(whole), nil))
			if whole.Sign() < 0 {
				factor.Inv(factor)
			}
			coefficient = factor.Mul(factor, coefficient)
			merged[index].exponent = new(big.Rat).Sub(current.exponent, new(big.Rat).SetInt(whole))
		}
	}
	return Term{coefficient, slices.DeleteFunc(merged, func(p power) bool { return p.exponent.Sign() == 0 })}
}

func (t Term) multiply(other Term) Term {
	return newTerm(new(big.Rat).Mul(t.Coefficient, other.Coefficient), slices.Concat(t.powers, other.powers))
}

func (t Term) invert() Term {
	return newTerm(new(big.Rat).Inv(t.Coefficient), scaleExponents(t.powers, big.NewRat(-1, 1)))
}

func scaleExponents(powers []power, factor *big.Rat) []power {
	scaled := slices.Clone(powers)
	for index := range scaled {
		scaled[index].exponent = new(big.Rat).Mul(scaled[index].exponent, factor)
	}
	return scaled
}

func (t Term) getExponent(key string) *big.Rat {
	for _, current := range t.powers {
		if current.key == key {
			return current.exponent
		}
	}
	return new(big.Rat)
}

func (t Term) computeDegree() float64 {
	degree := 0.0
	for _, current := range t.powers {
		if !current.isRadical() {
			exponent, _ := current.exponent.Float64()
			degree += exponent
		}
	}
	return degree
}

// compareTerms is the graded lexicographic order, highest degree first. It returns 0 for like
// terms. A radical follows its rational counterpart, as in 1 + √2.
func compareTerms(a, b Term) int {
	if order := cmp.Compare(b.computeDegree(), a.computeDegree()); order != 0 {
		return order
	}
	var firstDifference power
	for _, current := range slices.Concat(a.powers, b.powers) {
		isEarlier := firstDifference.key == "" || current.key < firstDifference.key
		if isEarlier && a.getExponent(current.key).Cmp(b.getExponent(current.key)) != 0 {
			firstDifference = current
		}
	}
	if firstDifference.key == "" {
		return 0
	}
	order := b.getExponent(firstDifference.key).Cmp(a.getExponent(firstDifference.key))
	if firstDifference.isRadical() {
		return -order
	}
	return order
}

// hasNaturalExponents reports whether t is a monomial in the strict sense.
func (t Term) hasNaturalExponents() bool {
	return !slices.ContainsFunc(t.powers, func(p power) bool { return !p.exponent.IsInt() || p.exponent.Sign() < 0 })
}
