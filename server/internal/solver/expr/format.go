package expr

import (
	"math/big"
	"strings"
	"unicode"
	"unicode/utf8"
)

var rootSymbols = map[string]string{"2": "√", "3": "∛", "4": "∜"}

// String typesets n with Unicode. Parse reads the result back to an equivalent expression.
func (n *Node) String() string {
	switch n.Kind {
	case Number:
		return formatRational(n.Value, n.IsDecimal)
	case Sum:
		return formatSum(n.Operands)
	case Product:
		return formatProduct(n.Operands)
	case Quotient:
		return formatQuotient(n.Operands[0], n.Operands[1])
	case Power:
		return formatPower(n.Operands[0], n.Operands[1])
	case Root:
		radicand, index := n.Operands[0], n.Operands[1]
		if symbol := rootSymbols[index.String()]; symbol != "" {
			return symbol + bracketIf(!radicand.isAtomic(), radicand)
		}
		return "root(" + radicand.String() + "; " + index.String() + ")"
	case Negation:
		return "−" + bracketIf(n.Operands[0].Kind == Sum || n.Operands[0].isSigned(), n.Operands[0])
	case Percent:
		return bracketIf(!n.Operands[0].isAtomic(), n.Operands[0]) + "%"
	case Call:
		if n.Name == "abs" && !n.Operands[0].HasKind(Call) {
			return "|" + n.Operands[0].String() + "|"
		}
		return n.Name + "(" + n.Operands[0].String() + ")"
	}
	return n.Name
}

// IsFraction reports whether n is formatted with a division at the top level.
func (n *Node) IsFraction() bool {
	if n.Kind != Number || n.Value.IsInt() {
		return n.Kind == Quotient
	}
	_, isTerminating := n.Value.FloatPrec()
	return !n.IsDecimal || !isTerminating
}

func (n *Node) isSigned() bool {
	switch n.Kind {
	case Number:
		return n.Value.Sign() < 0
	case Product, Quotient:
		return n.Operands[0].isSigned()
	}
	return n.Kind == Negation
}

func (n *Node) isAtomic() bool {
	return n.Kind == Variable || n.Kind == Constant || (n.Kind == Number && !n.isSigned() && !n.IsFraction())
}

func bracketIf(condition bool, node *Node) string {
	if condition {
		return "(" + node.String() + ")"
	}
	return node.String()
}

func formatSum(terms []*Node) string {
	var text strings.Builder
	text.WriteString(bracketIf(terms[0].Kind == Sum, terms[0]))
	for _, term := range terms[1:] {
		if term.Kind == Negation {
			text.WriteString(" − " + strings.TrimPrefix(term.String(), "−"))
		} else {
			text.WriteString(" + " + bracketIf(term.Kind == Sum || term.isSigned(), term))
		}
	}
	return text.String()
}

func formatProduct(factors []*Node) string {
	var text, previous string
	for index, factor := range factors {
		isNegatedFraction := factor.Kind == Negation && factor.Operands[0].IsFraction()
		current := bracketIf(factor.Kind == Sum || factor.IsFraction() || isNegatedFraction || (index > 0 && factor.isSigned()), factor)
		if index > 0 {
			text += chooseSeparator(previous, current, factor)
		}
		text += current
		previous = current
	}
	return text
}

// chooseSeparator returns what stands between two formatted factors: nothing where juxtaposition is
// unambiguous, as in 2x or 3(x + 1), and otherwise a multiplication sign.
func chooseSeparator(previous, current string, factor *Node) string {
	first, _ := utf8.DecodeRuneInString(current)
	last, _ := utf8.DecodeLastRuneInString(previous)
	isNumeric := !factor.HasKind(Variable) && factor.Kind != Sum && first == '('
	switch {
	case unicode.IsDigit(first) || isNumeric || first == '|' || last == '%':
		if factor.HasKind(Variable) || strings.ContainsFunc(previous, unicode.IsLetter) {
			return " · "
		}
		return " × "
	case strings.ContainsAny(previous, "^√∛∜") && last != ')':
		return " · "
	case unicode.IsLetter(last) && unicode.IsLetter(first):
		letters := previous[len(strings.TrimRightFunc(previous, unicode.IsLetter)):] + current[:len(current)-len(strings.TrimLeftFunc(current, unicode.IsLetter))]
		if tokens, err := tokenizeLetters(letters); err != nil || len(tokens) != utf8.RuneCountInString(letters) || first == last || len(letters) > 2 {
			return "·"
		}
	}
	return ""
}

func formatQuotient(dividend, divisor *Node) string {
	isCompound := divisor.Kind == Sum || divisor.Kind == Product || divisor.isSigned() || divisor.IsFraction()
	if dividend.IsFraction() || divisor.IsFraction() {
		return bracketIf(dividend.Kind == Sum || dividend.IsFraction(), dividend) + " ÷ " + bracketIf(isCompound, divisor)
	}
	isSpaced := dividend.Kind == Sum || (dividend.Kind == Product && strings.Contains(dividend.String(), " × "))
	return bracketIf(isSpaced, dividend) + "/" + bracketIf(isCompound, divisor)
}

func formatPower(base, exponent *Node) string {
	text := bracketIf(!base.isAtomic() && base.Kind != Call, base)
	if exponent.Kind == Number && exponent.Value.IsInt() {
		return text + FormatSuperscript(exponent.Value.RatString())
	}
	return text + "^" + bracketIf(!exponent.isAtomic(), exponent)
}

func formatRational(value *big.Rat, isDecimal bool) string {
	text := value.RatString()
	if isDecimal {
		if digitCount, isTerminating := value.FloatPrec(); isTerminating {
			text = value.FloatString(digitCount)
		}
	}
	return strings.Replace(text, "-", "−", 1)
}
