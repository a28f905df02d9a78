package solver

import (
	"regexp"
	"strconv"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
)

// rewrite replaces a phrase by notation.
type rewrite struct {
	pattern     *regexp.Regexp
	replacement string
}

func newRewrite(pattern, replacement string) rewrite {
	return rewrite{regexp.MustCompile("(?i)" + pattern), replacement}
}

// phraseRewrites turn arithmetic in words into notation, whole sentences first.
var phraseRewrites = []rewrite{
	newRewrite(`^(?:add(?: together| up)?|put together|sum(?: of)?|total of) (.+) (?:and|to) (.+)$`, "($1) + ($2)"),
	newRewrite(`^(?:subtract|take(?: away)?) (.+) from (.+)$`, "($2) - ($1)"),
	newRewrite(`^(.+) less than (.+)$`, "($2) - ($1)"),
	newRewrite(`^(.+) more than (.+)$`, "($2) + ($1)"),
	newRewrite(`^(?:difference|distance) between (.+) and (.+)$`, "abs(($1) - ($2))"),
	newRewrite(`^(?:multiply|product of) (.+) (?:and|by) (.+)$`, "($1) * ($2)"),
	newRewrite(`^(?:divide|quotient of) (.+) (?:and|by) (.+)$`, "($1) / ($2)"),
	newRewrite(`^(.+) to the power(?: of)? (\S+)$`, "$1^($2)"),
	newRewrite(`\b(?:the )?(?:square root of|ra[ií]z cuadrada de|racine carrée de) `, "√"),
	newRewrite(`\b(?:the )?(?:cube root of|ra[ií]z cúbica de|racine cubique de) `, "∛"),
	newRewrite(` (?:squared|al cuadrado|au carré)`, "^2"),
	newRewrite(` (?:cubed|al cubo|au cube)`, "^3"),
	newRewrite(` ?(?:percent|per cent|por ciento|pour cent)\b`, "%"),
	newRewrite(` (?:plus|más|زائد) |たす|足す`, " + "),
	newRewrite(` (?:minus|take away|menos|moins|ناقص) |ひく|引く`, " - "),
	newRewrite(` (?:times|multiplied by|por|fois|ضرب) |かける|掛ける`, " * "),
	newRewrite(` (?:divided by|over|dividido (?:entre|por)|entre|divisé par|على) |わる|割る`, " ÷ "),
	newRewrite(` (?:equals|is equal to) `, " = "),
	newRewrite(`^half of `, "1/2 * "),
	newRewrite(`(%|\d/\d+) (?:of|de|من) `, "$1 * "),
	newRewrite(`^([\d.]+)の([\d.]+ ?%)$`, "$2 * $1"),
	newRewrite(`[$€£]`, ""),
}

var (
	ordinalRootPattern = regexp.MustCompile(`(?i)^(\w+) root of (.+)$`)
	wordPattern        = regexp.MustCompile(`\pL{2}|[$€£の]`)
)

// rewritePhrases returns text in notation as far as its phrases are known.
func rewritePhrases(text string) string {
	if !wordPattern.MatchString(text) {
		return text
	}
	if match := ordinalRootPattern.FindStringSubmatch(text); match != nil && numbers.ParseOrdinal(match[1]) > 1 {
		text = "(" + match[2] + ")^(1/" + strconv.Itoa(numbers.ParseOrdinal(match[1])) + ")"
	}
	for _, current := range phraseRewrites {
		text = current.pattern.ReplaceAllString(text, current.replacement)
	}
	return text
}

// parseExpression reads an expression in notation or in words. One that continues on a second line
// must break at an operator: two separate lines are two problems, not a product.
func parseExpression(text string) (*expr.Node, error) {
	text = continuationPattern.ReplaceAllString(strings.TrimSpace(text), "$1$2")
	if strings.Contains(text, "\n") {
		return nil, expr.ErrSyntax
	}
	return expr.Parse(rewritePhrases(text))
}

var continuationPattern = regexp.MustCompile(`([-+*/×÷=])\s*\n|\n\s*([+*/×÷=])`)
