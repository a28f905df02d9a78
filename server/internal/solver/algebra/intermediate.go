package algebra

import (
	"math/big"
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/symbolic"
)

// maxShownTermCount is the longest uncollected product that is shown as a step.
const maxShownTermCount = 12

// intermediate is the line that a teacher writes between an operation and its result.
type intermediate struct {
	node     *expr.Node
	rule     step.Text
	nextRule step.Message
}

// findIntermediate returns nil when node, whose operands are simplified, takes a single step.
func findIntermediate(node *expr.Node, useDecimals bool) *intermediate {
	hasFraction := slices.ContainsFunc(node.Operands, func(operand *expr.Node) bool { return removeSign(operand).IsFraction() })
	isNumeric := !slices.ContainsFunc(node.Operands, func(operand *expr.Node) bool { return !isSignedNumber(operand) })
	first, last := node.Operands[0], node.Operands[len(node.Operands)-1]
	switch {
	case node.Kind == expr.Sum && isNumeric && hasFraction:
		return writeOverCommonDenominator(node.Operands)
	case node.Kind == expr.Sum && slices.ContainsFunc(node.Operands[1:], isSubtractedSum):
		return removeBrackets(node.Operands, useDecimals)
	case node.Kind == expr.Product && isNumeric && hasFraction:
		return multiplyFractions(node.Operands)
	case node.Kind == expr.Product && slices.ContainsFunc(node.Operands, isSum):
		return distributeFactors(node.Operands, useDecimals)
	case node.Kind == expr.Power && isSum(first) && last.String() == "2":
		return distributeFactors([]*expr.Node{first, first}, useDecimals)
	case node.Kind == expr.Quotient && last.Kind == expr.Number && last.IsFraction():
		product := expr.New(expr.Product, first, expr.NewNumber(new(big.Rat).Inv(last.Value)))
		return &intermediate{product, step.NewText(step.MultiplyByReciprocal), step.Multiply}
	}
	return nil
}

func removeSign(node *expr.Node) *expr.Node {
	if node.Kind == expr.Negation {
		return node.Operands[0]
	}
	return node
}

func isSubtractedSum(node *expr.Node) bool {
	return node.Kind == expr.Negation && isSum(node.Operands[0])
}

func newIntegerNode(value *big.Int) *expr.Node { return expr.NewNumber(new(big.Rat).SetInt(value)) }

func writeOverCommonDenominator(terms []*expr.Node) *intermediate {
	denominator := big.NewInt(1)
	for _, term := range terms {
		denominator = symbolic.ComputeLCM(denominator, removeSign(term).Value.Denom())
	}
	scaled := make([]*expr.Node, len(terms))
	for index, term := range terms {
		numerator := new(big.Rat).Mul(removeSign(term).Value, new(big.Rat).SetInt(denominator))
		scaled[index] = expr.New(expr.Quotient, expr.NewNumber(numerator), newIntegerNode(denominator))
		if term.Kind == expr.Negation {
			scaled[index] = expr.New(expr.Negation, scaled[index])
		}
	}
	return &intermediate{expr.New(expr.Sum, scaled...), step.NewText(step.CommonDenominator, denominator), step.CombineFractions}
}

func multiplyFractions(factors []*expr.Node) *intermediate {
	numerator, denominator := big.NewInt(1), big.NewInt(1)
	for _, factor := range factors {
		numerator.Mul(numerator, factor.Value.Num())
		denominator.Mul(denominator, factor.Value.Denom())
	}
	quotient := expr.New(expr.Quotient, newIntegerNode(numerator), newIntegerNode(denominator))
	return &intermediate{quotient, step.NewText(step.MultiplyFractions), step.ReduceFraction}
}

func removeBrackets(operands []*expr.Node, useDecimals bool) *intermediate {
	var terms symbolic.Polynomial
	for _, operand := range operands {
		polynomial, err := symbolic.ConvertPolynomial(operand)
		if err != nil {
			return nil
		}
		terms = append(terms, polynomial...)
	}
	return &intermediate{terms.ToNode(useDecimals), step.NewText(step.ApplySigns), step.CombineLikeTerms}
}

func distributeFactors(factors []*expr.Node, useDecimals bool) *intermediate {
	terms := symbolic.NewConstant(big.NewRat(1, 1))
	for _, factor := range factors {
		polynomial, err := symbolic.ConvertPolynomial(factor)
		if err != nil || len(terms)*len(polynomial) > maxShownTermCount {
			return nil
		}
		terms = symbolic.Distribute(terms, polynomial)
	}
	return &intermediate{terms.ToNode(useDecimals), step.NewText(step.Distribute), step.CombineLikeTerms}
}
