package solver

import (
	"cmp"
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
