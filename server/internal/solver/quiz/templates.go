package quiz

import "querent/internal/solver/step"

// template describes a family of problems. Text in braces is arithmetic on the parameters a, b, c
// and d, which are distinct integers from 2 to 9.
type template struct {
	question step.Message
	// problem is the solver's input. Without arguments, the question shows it as the solver typesets it.
	problem   string
	arguments []string
	// mistakes are the problems that a pupil solves in effect when making a typical mistake. Their
	// answers are the wrong options, in the same canonical form as the right one.
	mistakes []string
}

func newTemplate(question step.Message, problem string, mistakes ...string) template {
	return template{question: question, problem: problem, mistakes: mistakes}
}

func (t template) withArguments(arguments ...string) template {
	t.arguments = arguments
	return t
}

var templates = map[step.Topic][]template{
	step.Arithmetic: {
		newTemplate(step.AskCalculate, "{a} + {b} * {c}", "({a} + {b}) * {c}", "{a} + {b} + {c}", "{a} * {b} + {c}"),
		newTemplate(step.AskCalculate, "{10a} - ({b} + {c})", "{10a} - {b} + {c}", "{10a} + {b} - {c}", "{10a} + {b} + {c}"),
		newTemplate(step.AskCalculate, "{a} * ({b} + {c}) - {d}", "{a} * {b} + {c} - {d}", "{a} * ({b} + {c} - {d})", "{a} * ({b} + {c}) + {d}"),
	},
	step.Fractions: {
		newTemplate(step.AskCalculate, "1/{a} + {b}/{b+1}", "{1+b}/{a+b+1}", "{1+b}/{a*(b+1)}", "{b}/{a*(b+1)}"),
		newTemplate(step.AskCalculate, "{a}/{a+1} ÷ {b}/{2b+1}", "{a*b}/{(a+1)*(2b+1)}", "{(a+1)*b}/{a*(2b+1)}", "{(a+1)*(2b+1)}/{a*b}"),
		newTemplate(step.AskCalculate, "({a}/{a+1}) * (1/{b})", "{a*b}/{a+1}", "{a+1}/{a+1+b}", "{a}/{a+1+b}"),
	},
	step.Percentages: {
		newTemplate(step.AskPercent, "{5a}% * {20b}", "{5a}% * {200b}", "{20b} - {5a}% * {20b}", "{20b} + {5a}% * {20b}").withArguments("{5a}", "{20b}"),
	},
	step.Powers: {
		newTemplate(step.AskCalculate, "{a}^2 + {b}^2", "({a} + {b})^2", "2 * {a} + 2 * {b}", "{a} + {b}^2"),
		newTemplate(step.AskCalculate, "{b} * {a}^2", "({b} * {a})^2", "{b} * {a} * 2", "{b} + {a}^2"),
		newTemplate(step.AskCalculate, "{a}^(-2)", "-({a}^2)", "{a} * (-2)", "1/(2 * {a})"),
	},
	step.Roots: {
		newTemplate(step.AskSimplify, "√{2a^2}", "{a^2} * √2", "2 * √{a}", "{a} * 2"),
		newTemplate(step.AskSimplify, "√{3a^2} + {b}√3", "{a*b} * √3", "{a+b} * √6", "{a^2+b} * √3"),
		newTemplate(step.AskCalculate, "√({9a^2} + {16a^2})", "√{9a^2} + √{16a^2}", "({9a^2} + {16a^2})/2", "{9a^2} + {16a^2}"),
	},
	step.Simplifying: {
		newTemplate(step.AskSimplify, "{a}x + {b} + {c}x - {d}", "{a}x + {b} + {c}x + {d}", "({a} + {b} + {c} - {d})x", "{a}x * {c}x + {b} - {d}"),
		newTemplate(step.AskSimplify, "{a}x^{b} * {c}x^{d}", "{a} * {c}x^{b*d}", "({a} + {c})x^{b+d}", "({a} + {c})x^{b*d}"),
		newTemplate(step.AskSimplify, "{a+c}x - ({c}x - {b})", "{a+c}x - {c}x - {b}", "{a+c}x + {c}x + {b}", "{a+c}x + {c}x - {b}"),
	},
	step.Expanding: {
		newTemplate(step.AskExpand, "(x + {a})^2", "x^2 + {a}^2", "x^2 + {a}x + {a}^2", "x^2 + {2a}x + {2a}"),
		newTemplate(step.AskExpand, "(x + {a})(x - {b})", "x^2 - {a} * {b}", "(x - {a})(x + {b})", "(x + {a})(x + {b})"),
		newTemplate(step.AskExpand, "{a}({b}x - {c})", "{a} * {b}x - {c}", "{a}({b}x + {c})", "({a} + {b})x - {a} * {c}"),
	},
	step.Factoring: {
		newTemplate(step.AskFactor, "factor x^2 + {a+b}x + {a*b}", "factor (x - {a})(x - {b})", "factor (x + 1)(x + {a*b})", "factor (x + {a})(x - {b})"),
		newTemplate(step.AskFactor, "factor x^2 - {a^2}", "factor (x - {a})^2", "factor (x + {a})^2", "factor (x - {a^2})(x + {a^2})"),
		newTemplate(step.AskFactor, "factor {a}x^2 + {a*b}x", "factor {a}x(x + {a*b})", "factor {a}(x + {b})", "factor {a}x(x - {b})"),
	},
	step.LinearEquations: {
		newTemplate(step.AskSolve, "{a}x + {a*b} = {a*b+a*c}", "{a}x - {a*b} = {a*b+a*c}", "x + {a*b} = {a*b+a*c}", "{a}x = {a*b+a*c}"),
		newTemplate(step.AskSolve, "{a}(x - {b}) = {a*c}", "{a}x - {b} = {a*c}", "{a}(x + {b}) = {a*c}", "x - {b} = {a*c}"),
		newTemplate(step.AskSolve, "{a+b}x - {c} = {b}x + {a*d+a*c-c}", "{a+2b}x - {c} = {a*d+a*c-c}", "{a}x + {c} = {a*d+a*c-c}", "x - {c} = {a*d+a*c-c}"),
	},
	step.Inequalities: {
		newTemplate(step.AskSolve, "{b} - {a}x > {b+a*c}", "{b} - {a}x < {b+a*c}", "{b} + {a}x > {b+a*c}", "{b} + {a}x < {b+a*c}"),
		newTemplate(step.AskSolve, "{a}x - {a*b} ≤ {a*c}", "{a}x - {a*b} ≥ {a*c}", "{a}x + {a*b} ≤ {a*c}", "x - {a*b} ≤ {a*c}"),
	},
	step.Systems: {
		newTemplate(step.AskSolve, "x + y = {2a+b}; x - y = {b}", "x + y = {2a+b}; y - x = {b}", "x = {2a+2b}; x + y = {2a+b}", "x = {a+b}; x + y = {b}"),
		newTemplate(step.AskSolve, "y = x + {a}; {b}x + y = {b*c+c+a}", "x = {c+a}; y = {c}", "x = {c}; y = x - {a}", "y = x + {a}; {b}x + x - {a} = {b*c+c+a}"),
	},
	step.Quadratics: {
		newTemplate(step.AskSolve, "x^2 - {a+b}x + {a*b} = 0", "(x + {a})(x + {b}) = 0", "(x - {a})(x + {b}) = 0", "(x - 1)(x - {a*b}) = 0"),
		newTemplate(step.AskSolve, "x^2 + {b}x = {a*(a+b)}", "(x + {a})(x - {a+b}) = 0", "(x - {a})(x - {a+b}) = 0", "x(x + {b}) = 0"),
		newTemplate(step.AskSolve, "x^2 - {a^2} = 0", "x - {a} = 0", "(x - {a^2})(x + {a^2}) = 0", "2x - {a^2} = 0"),
	},
	step.Derivatives: {
		newTemplate(step.AskDifferentiate, "d/dx {a}x^{b} + {c}", "{a} * {b}x^{b}", "{a}x^({b} - 1)", "{a} * {b}x^({b} - 1) + {c}").withArguments("{a}x^{b} + {c}"),
		newTemplate(step.AskDifferentiate, "d/dx {a}x^2 - {b}x + {c}", "2 * {a}x + 0", "{a}x - {b}", "2 * {a}x - {b} + {c}").withArguments("{a}x^2 - {b}x + {c}"),
		newTemplate(step.AskDifferentiate, "d/dx ({a}x + {b})^2", "2({a}x + {b})", "2 * {a}^2 * x", "{a}({a}x + {b})").withArguments("({a}x + {b})^2"),
	},
	step.CommonDivisors: {
		newTemplate(step.AskGCD, "gcd {2a*b} and {2a*c}", "lcm {2a*b} and {2a*c}", "gcd {a*b} and {a*c}", "{2a*b} + {2a*c}").withArguments("{2a*b}", "{2a*c}"),
	},
	step.CommonMultiples: {
		newTemplate(step.AskLCM, "lcm {a*b} and {a*c}", "gcd {a*b} and {a*c}", "{a*b} * {a*c}", "{a*b} + {a*c}").withArguments("{a*b}", "{a*c}"),
	},
	step.Primes: {
		newTemplate(step.AskPrimeFactors, "factor {2a*b}", "factor {a*b}", "factor {4a*b}", "factor {3a*b}").withArguments("{2a*b}"),
	},
	step.Remainders: {
		newTemplate(step.AskRemainder, "{(a+b)*c+a} mod {a+b}", "{c} + 0", "{a+b} - {a}", "{a} + {a+b}").withArguments("{(a+b)*c+a}", "{a+b}"),
	},
	step.Rounding: {
		newTemplate(step.AskRound, "round {1000a+100b+10c+d} to the nearest 100", "{1000a+100b} + 0", "{1000a+100b} + 100", "round {1000a+100b+10c+d} to the nearest 10", "{1000a} + 0").
			withArguments("{1000a+100b+10c+d}", "100"),
	},
	step.AdditiveWordProblems: {
		newTemplate(step.AskStickers, "{10a+d} - {b} + {c}", "{10a+d} + {b} + {c}", "{10a+d} - {b} - {c}", "{10a+d} + {b} - {c}").withArguments("{10a+d}", "{b}", "{c}"),
		newTemplate(step.AskMarbles, "{10a+b} - {c}", "{10a+b} + {c}", "{10a+b} - {c} - 10", "{10a+b} * {c}").withArguments("{10a+b}", "{c}"),
	},
	step.MultiplicativeWordProblems: {
		newTemplate(step.AskBoxes, "{a} * {b+4}", "{a} + {b+4}", "{a-1} * {b+4}", "{a} * {b+5}").withArguments("{a}", "{b+4}"),
		newTemplate(step.AskSharing, "{a*b} ÷ {b}", "{a*b} - {b}", "{a*b} * {b}", "{a*b} + {b}").withArguments("{a*b}", "{b}"),
	},
}

// newConversionTemplate repeats a conversion. The mistakes convert the wrong amount, as a misplaced
// decimal point or a forgotten multiplication does.
func newConversionTemplate(source, target string) template {
	units := " " + source + " → " + target
	return newTemplate(step.AskConvert, "{5a}"+units, "{50a}"+units, "{5a}/10"+units, "1"+units).withArguments("{5a} "+source, target)
}
