package expr

import "strings"

var rootIndexes = map[string]int64{"√": 2, "∛": 3, "∜": 4, "sqrt": 2, "cbrt": 3}

func (p *parser) parseOperand() *Node {
	current := p.peek(0)
	switch {
	case current.kind == numberToken:
		return p.parseMixedNumber()
	case current.kind == variableToken:
		p.index++
		return NewVariable(current.text)
	case current.kind == constantToken:
		p.index++
		return &Node{Kind: Constant, Name: current.text}
	case current.kind == functionToken:
		p.index++
		return p.parseCall(current.text)
	case p.accept("√", "∛", "∜"):
		return New(Root, p.parseArgument(p.parseSigned), NewInteger(rootIndexes[current.text]))
	case p.accept("("):
		return p.parseGroup(")")
	case p.accept("|"):
		return NewCall("abs", p.parseGroup("|"))
	}
	return p.fail(ErrSyntax)
}

func (p *parser) parseGroup(closingSymbol string) *Node {
	wasInsideAbsBar := p.isInsideAbsBar
	p.isInsideAbsBar = closingSymbol == "|"
	node := p.parseSum()
	p.isInsideAbsBar = wasInsideAbsBar
	p.expect(closingSymbol)
	return node
}

// parseMixedNumber reads a number, or a whole number and a proper fraction such as 1 1/2.
func (p *parser) parseMixedNumber() *Node {
	whole := p.parseLiteral()
	if p.peek(0).kind != numberToken || p.peek(1).text != "/" || p.peek(2).kind != numberToken {
		return whole
	}
	numerator := p.parseLiteral()
	p.expect("/")
	denominator := p.parseLiteral()
	if whole.IsDecimal || numerator.IsDecimal || numerator.Value.Cmp(denominator.Value) >= 0 {
		return p.fail(ErrSyntax)
	}
	return New(Sum, whole, New(Quotient, numerator, denominator))
}

func (p *parser) parseLiteral() *Node {
	node, err := parseNumber(p.peek(0).text)
	if err != nil {
		return p.fail(err)
	}
	p.index++
	return node
}

// parseArgument reads a bracketed argument, or calls parseBare when there is no bracket.
func (p *parser) parseArgument(parseBare func() *Node) *Node {
	if p.accept("(") {
		return p.parseGroup(")")
	}
	return parseBare()
}

func (p *parser) parseCall(name string) *Node {
	if strings.HasSuffix(name, "root") {
		p.expect("(")
		radicand, index := p.parseSum(), NewInteger(2)
		if p.accept(",") {
			index = p.parseSum()
		}
		p.expect(")")
		return New(Root, radicand, index)
	}
	argument := p.parseArgument(p.parseMonomial)
	switch name {
	case "sqrt", "cbrt":
		return New(Root, argument, NewInteger(rootIndexes[name]))
	case "exp":
		return New(Power, &Node{Kind: Constant, Name: "e"}, argument)
	}
	return NewCall(name, argument)
}
