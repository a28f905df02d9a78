// Package expr parses, formats and evaluates mathematical expressions as people type them.
package expr

import (
	"errors"
	"math/big"
	"slices"
)

// The reasons for which an expression has no result.
var (
	ErrSyntax         = errors.New("invalid expression syntax")
	ErrUnsupported    = errors.New("unsupported problem")
	ErrTooLarge       = errors.New("number or expression exceeds the size limit")
	ErrTooDeep        = errors.New("expression exceeds the nesting limit")
	ErrDivisionByZero = errors.New("division by zero")
	ErrNotReal        = errors.New("value is not a real number")
)

// Kind is the operation of a Node.
type Kind int

// The kinds of Node. A subtraction is a Sum whose operand is a Negation.
const (
	Number   Kind = iota // Value
	Variable             // Name
	Constant             // Name is "π" or "e"
	Sum                  // two or more operands
	Product              // two or more operands
	Quotient             // dividend, divisor
	Power                // base, exponent
	Root                 // radicand, index
	Negation             // one operand
	Percent              // one operand
	Call                 // Name of the function, one operand
)

// Node is an expression tree.
type Node struct {
	Kind     Kind
	Name     string
	Operands []*Node
	Value    *big.Rat
	// IsDecimal formats Value as a decimal when its expansion terminates.
	IsDecimal bool
}

// NewNumber returns a number that is formatted as an integer or a fraction.
func NewNumber(value *big.Rat) *Node { return &Node{Kind: Number, Value: value} }

// NewDecimal returns a number that is formatted as a decimal where that is exact.
func NewDecimal(value *big.Rat) *Node { return &Node{Kind: Number, Value: value, IsDecimal: true} }

// NewInteger returns an integer.
func NewInteger(value int64) *Node { return NewNumber(big.NewRat(value, 1)) }

// NewVariable returns the variable called name.
func NewVariable(name string) *Node { return &Node{Kind: Variable, Name: name} }

// NewCall returns the application of the function called name.
func NewCall(name string, argument *Node) *Node {
	return &Node{Kind: Call, Name: name, Operands: []*Node{argument}}
}

// New returns an operation. A Sum or Product of one operand is that operand, and of none is the
// identity element.
func New(kind Kind, operands ...*Node) *Node {
	switch {
	case kind == Sum && len(operands) == 0:
		return NewInteger(0)
	case kind == Product && len(operands) == 0:
		return NewInteger(1)
	case (kind == Sum || kind == Product) && len(operands) == 1:
		return operands[0]
	}
	return &Node{Kind: kind, Operands: operands}
}

// Subtract returns minuend − subtrahend.
func Subtract(minuend, subtrahend *Node) *Node { return New(Sum, minuend, New(Negation, subtrahend)) }

// Contains reports whether n or one of its descendants satisfies predicate.
func (n *Node) Contains(predicate func(*Node) bool) bool {
	return predicate(n) || slices.ContainsFunc(n.Operands, func(operand *Node) bool { return operand.Contains(predicate) })
}

// HasKind reports whether n or one of its descendants is of the given kind.
func (n *Node) HasKind(kind Kind) bool {
	return n.Contains(func(node *Node) bool { return node.Kind == kind })
}

// HasVariable reports whether the variable called name occurs in n.
func (n *Node) HasVariable(name string) bool {
	return n.Contains(func(node *Node) bool { return node.Kind == Variable && node.Name == name })
}

// HasDecimals reports whether n contains a decimal or a percentage.
func (n *Node) HasDecimals() bool {
	return n.Contains(func(node *Node) bool { return node.IsDecimal || node.Kind == Percent })
}

// ListVariables returns the sorted names of the variables in nodes.
func ListVariables(nodes ...*Node) []string {
	var names []string
	for _, node := range nodes {
		if node.Kind == Variable {
			names = append(names, node.Name)
		}
		names = append(names, ListVariables(node.Operands...)...)
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// Substitute returns a deep copy of n in which each variable in values is replaced.
func (n *Node) Substitute(values map[string]*Node) *Node {
	if value, isReplaced := values[n.Name]; isReplaced && n.Kind == Variable {
		return value.Clone()
	}
	result := *n
	result.Operands = make([]*Node, len(n.Operands))
	for index, operand := range n.Operands {
		result.Operands[index] = operand.Substitute(values)
	}
	return &result
}

// Clone returns a deep copy of n.
func (n *Node) Clone() *Node { return n.Substitute(nil) }

// Relation is an equation or an inequality.
type Relation struct {
	Left, Right *Node
	// Operator is one of = < > ≤ ≥.
	Operator string
}

// NewEquation returns left = right.
func NewEquation(left, right *Node) Relation {
	return Relation{Left: left, Operator: "=", Right: right}
}

func (r Relation) String() string {
	return r.Left.String() + " " + r.Operator + " " + r.Right.String()
}

// Substitute returns a deep copy of r in which each variable in values is replaced.
func (r Relation) Substitute(values map[string]*Node) Relation {
	return Relation{Left: r.Left.Substitute(values), Operator: r.Operator, Right: r.Right.Substitute(values)}
}
