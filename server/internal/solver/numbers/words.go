// Package numbers reads numbers written in English words and solves problems about whole numbers.
package numbers

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var (
	smallCardinals = strings.Fields("zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen")
	tens           = strings.Fields("twenty thirty forty fifty sixty seventy eighty ninety")
	scales         = map[string]int64{"thousand": 1e3, "million": 1e6, "billion": 1e9}
	ordinals       = strings.Fields("first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth")

	belowHundred    = `(?:(?:` + strings.Join(tens, "|") + `)(?:[- ](?:` + strings.Join(smallCardinals[1:10], "|") + `)\b)?|` + strings.Join(smallCardinals, "|") + `)\b`
	belowThousand   = belowHundred + `(?: hundred\b(?: (?:and )?` + belowHundred + `)?)?`
	cardinalPattern = regexp.MustCompile(`(?i)\b` + belowThousand + `(?: (?:thousand|million|billion)\b(?:,? (?:and )?` + belowThousand + `)?)*`)
	fractionPattern = regexp.MustCompile(`(?i)\b(\d+|an?)[- ](half|halves|quarters?|(?:` + strings.Join(ordinals[2:], "|") + `)s?) of\b`)
)

// ReplaceCardinals rewrites numbers such as "three hundred twenty-nine" with digits.
func ReplaceCardinals(text string) string {
	return cardinalPattern.ReplaceAllStringFunc(text, func(phrase string) string {
		var total, group int64
		for _, word := range strings.FieldsFunc(strings.ToLower(phrase), func(character rune) bool { return strings.ContainsRune(" -,", character) }) {
			switch {
			case word == "hundred":
				group *= 100
			case scales[word] > 0:
				total, group = total+group*scales[word], 0
			case slices.Contains(tens, word):
				group += int64(slices.Index(tens, word)+2) * 10
			case word != "and":
				group += int64(slices.Index(smallCardinals, word))
			}
		}
		return strconv.FormatInt(total+group, 10)
	})
}

// ReplaceFractions rewrites "3 quarters of" as "3/4 of". Cardinals must already be digits.
func ReplaceFractions(text string) string {
	return fractionPattern.ReplaceAllStringFunc(text, func(phrase string) string {
		match := fractionPattern.FindStringSubmatch(strings.ToLower(phrase))
		numerator, name := match[1], strings.TrimSuffix(match[2], "s")
		if numerator[0] == 'a' {
			numerator = "1"
		}
		denominator, isIrregular := map[string]int{"half": 2, "halve": 2, "quarter": 4}[name]
		if !isIrregular {
			denominator = ParseOrdinal(name)
		}
		return numerator + "/" + strconv.Itoa(denominator) + " of"
	})
}

// ParseOrdinal returns 3 for "third" or "3rd", and 0 for any other word.
func ParseOrdinal(word string) int {
	if number, err := strconv.Atoi(strings.TrimRight(word, "stndrh")); err == nil {
		return number
	}
	return slices.Index(ordinals, strings.ToLower(word)) + 1
}
