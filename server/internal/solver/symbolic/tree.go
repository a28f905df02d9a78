package symbolic

import (
	"math/big"
	"slices"

	"querent/internal/solver/expr"
)

// maxRootSymbolIndex is the highest root that has a symbol of its own.
const maxRootSymbolIndex = 4

// ToNode returns f as an expression. With useDecimals, coefficients are decimals where that is exact.
func (f Fraction) ToNode(useDecimals bool) *expr.Node {
	if f.Denominator.IsOne() {
		return f.Numerator.ToNode(useDecimals)
	}
	numerator, denominator := f.Split()
	return expr.New(expr.Quotient, numerator.ToNode(false), denominator.ToNode(false))
}

// ToNode returns p as a sum in the order of its terms.
func (p Polynomial) ToNode(useDecimals bool) *expr.Node {
	nodes := make([]*expr.Node, len(p))
	for index, term := range p {
		if term.Coefficient.Sign() > 0 || (index == 0 && len(term.powers) == 0) {
			nodes[index] = term.toNode(useDecimals)
		} else {
			nodes[index] = expr.New(expr.Negation, Term{new(big.Rat).Neg(term.Coefficient), term.powers}.toNode(useDecimals))
		}
	}
	return expr.New(expr.Sum, nodes...)
}

func (p Polynomial) String() string { return p.ToNode(false).String() }

func (t Term) toNode(useDecimals bool) *expr.Node {
	if len(t.powers) == 0 {
		return &expr.Node{Kind: expr.Number, Value: t.Coefficient, IsDecimal: useDecimals}
	}
	above, below := t.split()
	if _, isTerminating := t.Coefficient.FloatPrec(); useDecimals && isTerminating {
		above.Coefficient, below.Coefficient = t.Coefficient, big.NewRat(1, 1)
	}
	if (Polynomial{below}).IsOne() {
		return above.toProduct()
	}
	return expr.New(expr.Quotient, above.toProduct(), below.toProduct())
}

// toProduct writes the coefficient, then whole powers, then roots: 2x√3.
func (t Term) toProduct() *expr.Node {
	var factors, roots []*expr.Node
	if t.Coefficient.Cmp(big.NewRat(1, 1)) != 0 {
		factors = append(factors, expr.NewDecimal(t.Coefficient))
	}
	for _, current := range mergeRadicals(t.powers) {
		if node := current.toNode(); node.Kind == expr.Root {
			roots = append(roots, node)
		} else {
			factors = append(factors, node)
		}
	}
	return expr.New(expr.Product, slices.Concat(factors, roots)...)
}

// mergeRadicals writes the primes that share a root symbol under one root: √2·√3 becomes √6.
func mergeRadicals(powers []power) []power {
	var merged []power
	for _, current := range powers {
		index := current.exponent.Denom()
		if !current.isRadical() || index.Int64() > maxRootSymbolIndex {
			merged = append(merged, current)
			continue
		}
		radicand := new(big.Rat).SetInt(new(big.Int).Exp(current.atom.Value.Num(), current.exponent.Num(), nil))
		exponent := big.NewRat(1, index.Int64())
		if rootIndex := slices.IndexFunc(merged, func(p power) bool { return p.isRadical() && p.exponent.Cmp(exponent) == 0 }); rootIndex >= 0 {
			merged[rootIndex].atom = expr.NewNumber(radicand.Mul(radicand, merged[rootIndex].atom.Value))
		} else {
			merged = append(merged, power{atom: expr.NewNumber(radicand), exponent: exponent})
		}
	}
	return merged
}

func (p power) toNode() *expr.Node {
	atom := p.atom.Clone()
	isUnitFraction := p.exponent.Num().Cmp(big.NewInt(1)) == 0
	switch {
	case isUnitFraction && p.exponent.IsInt():
		return atom
	case isUnitFraction && p.exponent.Denom().Int64() <= maxRootSymbolIndex:
		return expr.New(expr.Root, atom, expr.NewInteger(p.exponent.Denom().Int64()))
	}
	return expr.New(expr.Power, atom, expr.NewNumber(p.exponent))
}
