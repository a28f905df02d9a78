package expr

import (
	"fmt"
	"math/big"
	"slices"
	"strings"
)

// MaxDepth is the deepest nesting of brackets, signs and exponents that the parser accepts.
const MaxDepth = 40

// parser is a recursive descent parser. After the first error it only sees the end token, so the
// grammar functions need not check for errors.
type parser struct {
	tokens         []token
	index          int
	depth          int
	isInsideAbsBar bool
	err            error
}

// Parse reads one expression. Implicit multiplication has the precedence of ×, so 1/2x is (1/2)x.
func Parse(text string) (*Node, error) {
	p := newParser(text)
	node := p.parseSum()
	return node, p.finish()
}

// ParseRelation reads one equation or inequality.
func ParseRelation(text string) (Relation, error) {
	p := newParser(text)
	relation := Relation{Left: p.parseSum(), Operator: p.peek(0).text}
	if !p.accept("=", "<", ">", "≤", "≥") {
		p.fail(ErrSyntax)
	}
	relation.Right = p.parseSum()
	return relation, p.finish()
}

// MustParse is Parse for expressions in source code.
func MustParse(text string) *Node {
	node, err := Parse(text)
	if err != nil {
		panic(fmt.Sprintf("parse %q: %v", text, err))
	}
	return node
}

func newParser(text string) *parser {
	if IsTooDeep(text) {
		return &parser{err: ErrTooDeep}
	}
	tokens, err := tokenizeText(Normalize(text))
	return &parser{tokens: tokens, err: err}
}

// IsTooDeep reports whether text nests brackets deeper than MaxDepth.
func IsTooDeep(text string) bool {
	depth := 0
	for _, character := range text {
		switch character {
		case '(', '[', '{':
			depth++
		case ')', ']', '}':
			depth--
		}
		if depth > MaxDepth {
			return true
		}
	}
	return false
}

func (p *parser) peek(offset int) token {
	if p.err != nil || p.index+offset >= len(p.tokens) {
		return token{kind: endToken}
	}
	return p.tokens[p.index+offset]
}

func (p *parser) accept(symbols ...string) bool {
	current := p.peek(0)
	if current.kind != symbolToken || !slices.Contains(symbols, current.text) {
		return false
	}
	p.index++
	return true
}

func (p *parser) expect(symbol string) {
	if !p.accept(symbol) {
		p.fail(ErrSyntax)
	}
}

func (p *parser) fail(err error) *Node {
	if p.err == nil {
		p.err = err
	}
	return NewInteger(0)
}

func (p *parser) finish() error {
	if p.peek(0).kind != endToken {
		p.fail(ErrSyntax)
	}
	return p.err
}

func (p *parser) parseSum() *Node {
	terms := []*Node{p.parseDivision()}
	for {
		switch {
		case p.accept("+"):
			terms = append(terms, p.parseDivision())
		case p.accept("-"):
			terms = append(terms, New(Negation, p.parseDivision()))
		default:
			return New(Sum, terms...)
		}
	}
}

// parseDivision reads a chain of multiplications and divisions from left to right.
func (p *parser) parseDivision() *Node {
	factors := []*Node{p.parseSigned()}
	for {
		switch {
		case p.accept("*"):
			factors = append(factors, p.parseSigned())
		case p.accept("/"):
			factors = []*Node{New(Quotient, New(Product, factors...), p.parseSigned())}
		case p.accept("÷"):
			factors = []*Node{New(Quotient, New(Product, factors...), p.parseDivisor())}
		case p.isAtImplicitFactor():
			factors = append(factors, p.parsePower())
		default:
			return New(Product, factors...)
		}
	}
}

// parseDivisor reads what follows ÷, where a fraction or a monomial is one operand: 1/2 ÷ 3/4, 6x² ÷ 2x.
func (p *parser) parseDivisor() *Node {
	divisor := p.parseMonomial()
	if p.accept("/") {
		return New(Quotient, divisor, p.parseSigned())
	}
	return divisor
}

func (p *parser) parseMonomial() *Node {
	factors := []*Node{p.parseSigned()}
	for p.peek(0).kind == variableToken || p.peek(0).kind == constantToken {
		factors = append(factors, p.parsePower())
	}
	return New(Product, factors...)
}

func (p *parser) isAtImplicitFactor() bool {
	switch current := p.peek(0); current.kind {
	case variableToken, constantToken, functionToken:
		return true
	case numberToken:
		return p.tokens[p.index-1].text == ")"
	case symbolToken:
		return strings.Contains("(√∛∜", current.text) || (current.text == "|" && !p.isInsideAbsBar)
	}
	return false
}

func (p *parser) parseSigned() *Node {
	p.depth++
	defer func() { p.depth-- }()
	switch {
	case p.depth > MaxDepth+1:
		return p.fail(ErrTooDeep)
	case p.accept("+"):
		return p.parseSigned()
	case p.accept("-"):
		operand := p.parseSigned()
		if operand.Kind == Number && operand.Value.Sign() > 0 {
			return &Node{Kind: Number, Value: new(big.Rat).Neg(operand.Value), IsDecimal: operand.IsDecimal}
		}
		return New(Negation, operand)
	}
	return p.parsePower()
}

func (p *parser) parsePower() *Node {
	base := p.parseOperand()
	if p.accept("%") {
		base = New(Percent, base)
	}
	if p.accept("^") {
		return New(Power, base, p.parseSigned())
	}
	return base
}
