package solver

import (
	"cmp"
	"fmt"
	"math/big"
	"regexp"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
	"querent/internal/solver/units"
)

const convertedAmount = `(?P<amount>-?\d[\d.,/ ]*?(?:[eE]-?\d+| ?[×x*] ?10\^-?\d+)?|an?\b|half)(?: of)?(?: an?\b)? ?(?P<source>[\pL°].*?)`

var conversionPatterns = []*regexp.Regexp{
	regexp.MustCompile(`(?i)^(?:(?:convert|change|express|convierte|convertir|convertissez|حوّ?ل) )?` + convertedAmount + `(?: (?:to|into|in|as|en|a|إلى) | ?(?:→|->|= ?\??|を|は何) ?)(?P<target>[\pL°].*?)(?:に(?:換算|変換)?)?$`),
	regexp.MustCompile(`(?i)^(?:how many|cu[aá]nt[oa]s|combien de) (?P<target>.+?) (?:(?:are |is )?(?:there )?in|is|are|makes?|hay en|son|dans|font) ` + convertedAmount + `$`),
}

// mixedAmountPattern matches an amount in two units, such as "5 ft 10 in to cm".
var mixedAmountPattern = regexp.MustCompile(`(?i)^(?:convert )?(\d+) ?(\pL+),? (?:and )?(\d+(?:\.\d+)?) ?(\pL+) (?:to|into|in|en|a) (\pL+)$`)

// readMixedConversion converts the sum of the two parts, expressed in the smaller unit.
func readMixedConversion(r request) (step.Work, error) {
	match := mixedAmountPattern.FindStringSubmatch(r.task)
	if match == nil {
		return step.Work{}, expr.ErrSyntax
	}
	larger, smaller, arePartsAlike := units.ParsePair(match[2], match[4])
	target, isKnown := units.Parse(match[5])
	if !arePartsAlike || !isKnown || target.Dimension != smaller.Dimension {
		return step.Work{}, expr.ErrSyntax
	}
	ratio := new(big.Rat).Quo(larger.Factor, smaller.Factor)
	if !ratio.IsInt() || larger.Factor.Cmp(smaller.Factor) == 0 {
		return step.Work{}, expr.ErrSyntax
	}
	sum, err := expr.Parse(match[1] + " * " + ratio.Num().String() + " + " + match[3])
	if err != nil {
		return step.Work{}, err
	}
	total, err := expr.Evaluate(sum)
	if err != nil {
		return step.Work{}, err
	}
	amount := expr.NewDecimal(total)
	work := step.Work{Topic: step.Arithmetic, Answer: amount.String() + " " + smaller.Symbol}
	if target.Symbol != smaller.Symbol {
		work, err = units.Convert(amount, smaller, target)
	}
	work.Problem = fmt.Sprintf("%s %s %s %s → %s", match[1], larger.Symbol, match[3], smaller.Symbol, target.Symbol)
	work.PrependStep(fmt.Sprintf("%s = %s %s", sum, amount, smaller.Symbol), step.ApplyConversion)
	return work, err
}

func readConversion(r request) (step.Work, error) {
	for _, pattern := range conversionPatterns {
		match := pattern.FindStringSubmatch(r.task)
		if match == nil {
			continue
		}
		source, target, isConvertible := units.ParsePair(match[pattern.SubexpIndex("source")], match[pattern.SubexpIndex("target")])
		amountText := match[pattern.SubexpIndex("amount")]
		value, err := expr.Parse(cmp.Or(map[string]string{"a": "1", "an": "1", "half": "1/2"}[strings.ToLower(amountText)], amountText))
		if isConvertible && err == nil {
			return units.Convert(value, source, target)
		}
	}
	return step.Work{}, expr.ErrSyntax
}
