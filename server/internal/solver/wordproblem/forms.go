package wordproblem

import (
	"math/big"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
	"querent/internal/solver/step"
)

// stockForm is a problem that textbooks word in nearly the same way. Its pattern matches the whole
// problem, so no sentence goes unread.
type stockForm struct {
	pattern *regexp.Regexp
	// notation is an expression, or equations separated by semicolons, over the pattern's groups.
	notation, unit string
}

// newStockForm expands the placeholders of pattern: N captures a number, L a unit of length, and W
// skips up to four words.
func newStockForm(pattern, notation, unit string) stockForm {
	pattern = strings.NewReplacer("N", `(\d+(?:\.\d+)?)`, "L", `(mm|cm|km|m|in|ft)`, "W", `(?:[a-z']+ ){0,4}`).Replace(pattern)
	return stockForm{regexp.MustCompile(`^(?:` + pattern + `)[.?]?$`), notation, unit}
}

const (
	rectangle = `(?:a|the) (?:rectangle|rectangular [a-z]+) (?:is N L long and N L wide|(?:has a length of|measures|is) N L (?:and a width of|by) N L)\. (?:what is|find|calculate) (?:its|the) `
	discount  = `W(?:costs?|is priced at|sells for) \$N(?:\.|,| and) W(?:N% off|(?:discounted|reduced) by N%|a N% discount)\. (?:what is|find) (?:its|the) (?:sale|new|final|discounted) price`
)

var stockForms = []stockForm{
	newStockForm(rectangle+`area(?: of the [a-z]+)?`, "$1$5 * $3$7", "$2${6}²"),
	newStockForm(rectangle+`perimeter(?: of the [a-z]+)?`, "2($1$5 + $3$7)", "$2$6"),
	newStockForm(discount, "$1 * (1 - $2$3$4%)", ""),
	newStockForm(`W(?:invests?|deposits?|borrows?|saves?) \$N at (?:a rate of )?N% (?:per year|a year|per annum)\. how much simple interest W(?:in|after|over) N years?`, "$1 * $2% * $3", ""),
	newStockForm(`(?:if )?N ([a-z]+) cost \$N[.,] how much (?:do|will|would) N ([a-z]+) cost`, "$3/$1 * $4", ""),
	newStockForm(`(?:if )?(?:an?|1) ([a-z]+) costs \$N[.,] how much (?:do|will|would) N ([a-z]+) cost`, "$3 * $2", ""),
	newStockForm(`the sum of 2 numbers is N(?: and|\.) (?:their|the) difference is N\. (?:find|what are) the (?:2 )?numbers`, "x + y = $1; x - y = $2", ""),
}

var (
	lengthSpellings = strings.NewReplacer(" centimeters", " cm", " centimetres", " cm", " meters", " m", " metres", " m", " inches", " in", " feet", " ft")
	meanPattern     = regexp.MustCompile(`^(?:what is|find|calculate)? ?(?:the )?(?:average|mean) of ((?:-?\d+(?:\.\d+)?(?:, and |, | and ))+-?\d+(?:\.\d+)?)[.?]?$`)
	listSeparator   = regexp.MustCompile(`, and |, | and `)
	sequencePattern = regexp.MustCompile(`^the sum of ([2-6]) consecutive (odd |even )?(?:whole )?(?:numbers|integers) is (\d{1,9})\. (?:what is|find) the (smallest|first|largest|greatest)(?: number| integer| 1| of (?:them|the (?:\d )?(?:numbers|integers)))? ?[.?]?$`)
	puzzlePattern   = regexp.MustCompile(`^(?:if |when )?(.*\ba number\b.*?),? (?:is|equals|gives|the result is) (-?\d+(?:\.\d+)?)[.,] (?:what is|find) (?:the|that) number[.?]?$`)
	// puzzleRewrites turn a sentence about "a number" into notation, innermost phrase first.
	puzzleRewrites = []stockForm{
		{pattern: regexp.MustCompile(`twice a number`), notation: "2x"},
		{pattern: regexp.MustCompile(`half (?:of )?a number`), notation: "x/2"},
		{pattern: regexp.MustCompile(`(\d+) times a number`), notation: "${1}x"},
		{pattern: regexp.MustCompile(`a number`), notation: "x"},
		{pattern: regexp.MustCompile(`^(\d+) (?:more than|(?:is )?added to) (\S+)$`), notation: "$2 + $1"},
		{pattern: regexp.MustCompile(`^(\d+) (?:less than|(?:is )?subtracted from) (\S+)$`), notation: "$2 - $1"},
		{pattern: regexp.MustCompile(`^the sum of (\S+) and (\S+)$`), notation: "$1 + $2"},
		{pattern: regexp.MustCompile(`^(\S+?),? (?:is )?(?:increased by|plus) (\d+)$`), notation: "$1 + $2"},
		{pattern: regexp.MustCompile(`^(\S+?),? (?:is )?(?:decreased by|minus) (\d+)$`), notation: "$1 - $2"},
		{pattern: regexp.MustCompile(`^x (?:is )?multiplied by (\d+)$`), notation: "${1}x"},
		{pattern: regexp.MustCompile(`^x (?:is )?divided by (\d+)$`), notation: "x/$1"},
	}
)

func matchStockForm(text string) *Interpretation {
	text = lengthSpellings.Replace(strings.ToLower(numbers.ReplaceCardinals(text)))
	for _, form := range stockForms {
		if match := form.pattern.FindStringSubmatch(text); match != nil && hasOneNoun(match[1:]) {
			return parseNotation(form.pattern.ReplaceAllString(text, form.notation), form.pattern.ReplaceAllString(text, form.unit))
		}
	}
	if match := meanPattern.FindStringSubmatch(text); match != nil {
		values := listSeparator.Split(match[1], -1)
		return parseNotation("("+strings.Join(values, " + ")+")/"+strconv.Itoa(len(values)), "")
	}
	if match := sequencePattern.FindStringSubmatch(text); match != nil {
		return readSequence(match[1], match[2], match[3], match[4] == "smallest" || match[4] == "first")
	}
	if match := puzzlePattern.FindStringSubmatch(text); match != nil {
		left := match[1]
		for _, rewrite := range puzzleRewrites {
			left = rewrite.pattern.ReplaceAllString(left, rewrite.notation)
		}
		return parseNotation(left+" = "+match[2], "")
	}
	return nil
}

// hasOneNoun reports whether the captured units or nouns are all the same, apart from a plural.
func hasOneNoun(groups []string) bool {
	var nouns []string
	for _, group := range groups {
		if _, isNumber := new(big.Rat).SetString(group); !isNumber && group != "" {
			nouns = append(nouns, getStem(group))
		}
	}
	return len(slices.Compact(nouns)) <= 1
}

// readSequence makes x the number that the question asks for. It declines when no such numbers exist.
func readSequence(countText, parity, sumText string, asksSmallest bool) *Interpretation {
	count, _ := strconv.Atoi(countText)
	sum, _ := strconv.Atoi(sumText)
	stride, sign := 1, " - "
	if parity != "" {
		stride = 2
	}
	if asksSmallest {
		sign = " + "
	}
	excess := sum - stride*count*(count-1)/2
	if excess%count != 0 || (parity != "" && (excess/count%2 == 0) != (parity == "even ")) {
		return nil
	}
	terms := []string{"x"}
	for index := 1; index < count; index++ {
		terms = append(terms, "(x"+sign+strconv.Itoa(index*stride)+")")
	}
	return parseNotation(strings.Join(terms, " + ")+" = "+sumText, "")
}

func parseNotation(notation, unit string) *Interpretation {
	result := &Interpretation{Schema: step.ReadAsMath, Unit: unit}
	var err error
	if !strings.Contains(notation, "=") {
		if result.Expression, err = expr.Parse(notation); err != nil {
			return nil
		}
		return result
	}
	for text := range strings.SplitSeq(notation, ";") {
		equation, err := expr.ParseRelation(text)
		if err != nil {
			return nil
		}
		result.Equations = append(result.Equations, equation)
	}
	return result
}
