// Package step defines a worked solution independently of language, and translates it.
package step

import "fmt"

// Connectives in math text. Translation replaces them with words.
const (
	OrSeparator  = " ∨ "
	AndSeparator = " ∧ "
)

// Topic is the kind of a problem. A quiz repeats it.
type Topic int

// The topics.
const (
	Arithmetic Topic = iota
	Fractions
	Percentages
	Powers
	Roots
	Simplifying
	Expanding
	Factoring
	LinearEquations
	Inequalities
	Systems
	Quadratics
	Derivatives
	CommonDivisors
	CommonMultiples
	Primes
	Remainders
	Rounding
	Conversions
	Physics
	AdditiveWordProblems
	MultiplicativeWordProblems
	TopicCount
)

// Text is a message with the values of its placeholders {1}, {2} and so on.
type Text struct {
	Message   Message
	Arguments []string
}

// NewText formats each argument with fmt.Sprint.
func NewText(message Message, arguments ...any) Text {
	text := Text{Message: message}
	for _, argument := range arguments {
		text.Arguments = append(text.Arguments, fmt.Sprint(argument))
	}
	return text
}

// Step is a rule and the math that results from it.
type Step struct {
	Rule Text
	Math string
}

// Work is a solved problem whose answer has passed a check.
type Work struct {
	Topic Topic
	// Variant narrows the topic for a quiz: the formula of a physics problem, or the two units of
	// a conversion.
	Variant []string
	Problem string
	Steps   []Step
	// Verdict is an answer in words. Answer then holds a condition or is empty.
	Verdict       Message
	Answer        string
	Approximation string
	// IsInterpreted is true when the first steps are a reading of prose, which no check covers.
	IsInterpreted bool
}

// AddStep appends a step with the result math and the rule message.
func (w *Work) AddStep(math string, message Message, arguments ...any) {
	w.Steps = append(w.Steps, Step{Rule: NewText(message, arguments...), Math: math})
}

// PrependStep inserts a first step, such as the interpretation of the problem.
func (w *Work) PrependStep(math string, message Message, arguments ...any) {
	w.Steps = append([]Step{{Rule: NewText(message, arguments...), Math: math}}, w.Steps...)
}
