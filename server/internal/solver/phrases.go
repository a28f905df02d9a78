package solver

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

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

func applyRewrites(rewrites []rewrite, text string) string {
	for _, current := range rewrites {
		text = current.pattern.ReplaceAllString(text, current.replacement)
	}
	return text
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
	proportionPattern  = regexp.MustCompile(`^\w+ ?: \w+ ?= ?\w+ ?: \w+$`)
	blankPattern       = regexp.MustCompile(`\B[?□]\B|\b_+\b`)
	wordPattern        = regexp.MustCompile(`\pL{2}|[$€£の]`)
)

// rewritePhrases returns text in notation as far as its phrases are known.
func rewritePhrases(text string) string {
	if !wordPattern.MatchString(text) {
		return rewriteSchoolNotation(text)
	}
	if match := ordinalRootPattern.FindStringSubmatch(text); match != nil && numbers.ParseOrdinal(match[1]) > 1 {
		text = "(" + match[2] + ")^(1/" + strconv.Itoa(numbers.ParseOrdinal(match[1])) + ")"
	}
	return applyRewrites(phraseRewrites, text)
}

// rewriteSchoolNotation reads the colon of "12 : 4" and "3 : 4 = x : 12" as a division, and the blank
// of "□ + 4 = 10" as x. Without a space, 12:30 is a time.
func rewriteSchoolNotation(text string) string {
	hasLetter := strings.ContainsFunc(text, unicode.IsLetter)
	if !hasLetter || proportionPattern.MatchString(text) {
		text = strings.ReplaceAll(text, ": ", " ÷ ")
	}
	if !hasLetter && strings.Contains(text, "=") && len(blankPattern.FindAllString(text, 2)) == 1 {
		text = blankPattern.ReplaceAllString(text, "(x)")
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
