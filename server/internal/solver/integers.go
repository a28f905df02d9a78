package solver

import (
	"cmp"
	"math/big"
	"regexp"
	"strconv"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/numbers"
	"querent/internal/solver/step"
)

const integerList = `(?: of| de| entre)?[\s(:]*(\d+(?:(?:[,;\s]|and|y|et|و)+\d+)+)\)?$`

var (
	gcdPattern = regexp.MustCompile(`(?i)^(?:gcd|gcf|hcf|mcd|pgcd|(?:greatest|highest|largest) common (?:divisor|factor)|máximo común divisor|plus grand commun diviseur|القاسم المشترك الأكبر)` +
		integerList + `|^([\dと, ]+)の最大公約数$`)
	lcmPattern = regexp.MustCompile(`(?i)^(?:lcm|mcm|ppcm|(?:least|lowest|smallest) common multiple|mínimo común múltiplo|plus petit commun multiple|المضاعف المشترك الأصغر)` +
		integerList + `|^([\dと, ]+)の最小公倍数$`)
	denominatorsPattern = regexp.MustCompile(`(?i)^(?:least |lowest )?common denominator of -?\d+(?:/(\d+))? and -?\d+(?:/(\d+))?$`)
	primeFactorsPattern = regexp.MustCompile(`(?i)^(?:prime factor(?:s|i[sz]ation) of \d+|(?:write|express) \d+ as a product of (?:its )?prime(?:s| factors))$`)
	remainderPattern    = regexp.MustCompile(`(?i)^(?:remainder (?:when|of) (\d+) (?:is )?divided by|(\d+) mod(?:ulo)?) (\d+)$`)
	roundingPattern     = regexp.MustCompile(`(?i)^(?:round )?(.+?),? (?:rounded )?to (?:(\d{1,2}) (?:decimal places?|dps?)|the nearest (.+))$`)
	digitsPattern       = regexp.MustCompile(`\d+`)
	roundingUnits       = map[string]string{
		"integer": "1", "whole number": "1", "hundred": "100", "thousand": "1000", "million": "1000000",
		"tenth": "0.1", "hundredth": "0.01", "thousandth": "0.001",
	}
)

func parseIntegers(text string) []*big.Int {
	var values []*big.Int
	for _, digits := range digitsPattern.FindAllString(text, -1) {
		value, _ := new(big.Int).SetString(digits, 10)
		values = append(values, value)
	}
	return values
}

// parseIntegerList reads "1,000 and 250" as two numbers and "12,180" as two as well.
func parseIntegerList(pattern *regexp.Regexp, r request) []*big.Int {
	for _, task := range []string{r.task, r.listTask} {
		if values := parseIntegers(pattern.FindString(task)); len(values) > 1 {
			return values
		}
	}
	return nil
}

func readWholeNumberTask(r request) (step.Work, error) {
	if values := parseIntegerList(gcdPattern, r); values != nil {
		return numbers.FindGCD(values)
	}
	if values := parseIntegerList(lcmPattern, r); values != nil {
		return numbers.FindLCM(values)
	}
	if match := denominatorsPattern.FindStringSubmatch(r.task); match != nil {
		return numbers.FindLCM(parseIntegers(cmp.Or(match[1], "1") + " " + cmp.Or(match[2], "1")))
	}
	if primeFactorsPattern.MatchString(r.task) {
		return numbers.FindPrimeFactors(parseIntegers(r.task)[0])
	}
	if remainderPattern.MatchString(r.task) {
		values := parseIntegers(r.task)
		return numbers.FindRemainder(values[0], values[1])
	}
	return readRounding(r)
}

func readRounding(r request) (step.Work, error) {
	match := roundingPattern.FindStringSubmatch(r.task)
	if match == nil {
		return step.Work{}, expr.ErrSyntax
	}
	problem, err := parseExpression(match[1])
	if err != nil {
		return step.Work{}, err
	}
	unitText := cmp.Or(roundingUnits[strings.ToLower(match[3])], match[3])
	if placeCount, err := strconv.Atoi(match[2]); err == nil {
		unitText = "1E-" + strconv.Itoa(placeCount)
	}
	unit, err := expr.Parse(unitText)
	if err != nil || unit.Kind != expr.Number {
		return step.Work{}, expr.ErrSyntax
	}
	return numbers.Round(problem, unit.Value)
}
