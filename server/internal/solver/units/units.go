// Package units parses units of measurement and converts between them exactly.
package units

import (
	"fmt"
	"math/big"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"querent/internal/solver/expr"
)

// Dimension holds the exponents of length, mass, time, current, temperature and information.
type Dimension [6]int

// Unit converts to SI as value × Factor + ZeroPoint.
type Unit struct {
	Symbol    string
	Dimension Dimension
	Factor    *big.Rat
	// ZeroPoint is nil except for the Celsius and Fahrenheit scales.
	ZeroPoint *big.Rat
}

type registry struct {
	bySymbol, byName map[string]Unit
}

var (
	known         = newRegistry()
	factorPattern = regexp.MustCompile(`^(square |sq\.? |cubic )?(.+?)(?:\^(-?\d)|([23])|( squared| cubed))?$`)
	wordOperators = strings.NewReplacer(" per ", "/", " an ", "/", " por ", "/", " par ", "/", "(", "", ")", "", "*", "·")
)

func newRegistry() registry {
	r := registry{map[string]Unit{}, map[string]Unit{}}
	for index, base := range baseUnits {
		unit := Unit{Factor: big.NewRat(1, 1)}
		unit.Dimension[index] = 1
		if base.symbol == "g" {
			unit.Factor = big.NewRat(1, 1000)
		}
		r.add(base, unit)
	}
	for _, derived := range derivedUnits {
		amount, reference, _ := strings.Cut(derived.value, " ")
		unit, isKnown := r.parse(reference)
		if !isKnown {
			panic(fmt.Sprintf("unit %q is defined by the unknown unit %q", derived.symbol, reference))
		}
		unit.Factor = new(big.Rat).Mul(unit.Factor, parseRational(amount))
		if zeroPoint := zeroPoints[derived.symbol]; zeroPoint != "" {
			unit.ZeroPoint = parseRational(zeroPoint)
		}
		r.add(derived, unit)
	}
	for spelling, symbol := range spellings {
		r.bySymbol[spelling] = r.bySymbol[symbol]
	}
	return r
}

func parseRational(text string) *big.Rat {
	value, _ := new(big.Rat).SetString(text)
	return value
}

func (r registry) add(entry definition, unit Unit) {
	unit.Symbol = entry.symbol
	r.bySymbol[unit.Symbol] = unit
	for name := range strings.SplitSeq(entry.names, ",") {
		r.byName[name] = unit
	}
	if !entry.hasPrefixes {
		return
	}
	for _, prefix := range prefixes {
		scaled := Unit{Symbol: prefix.symbol + unit.Symbol, Dimension: unit.Dimension, Factor: new(big.Rat).Mul(unit.Factor, parseRational(prefix.factor))}
		r.bySymbol[scaled.Symbol] = scaled
		for prefixName := range strings.SplitSeq(prefix.names, ",") {
			for name := range strings.SplitSeq(entry.names, ",") {
				r.byName[prefixName+name] = scaled
			}
		}
	}
}

func (r registry) find(text string) (Unit, bool) {
	if unit, isKnown := r.bySymbol[text]; isKnown {
		return unit, true
	}
	name := strings.ToLower(text)
	for _, singular := range []string{name, strings.TrimSuffix(name, "s"), strings.TrimSuffix(name, "es")} {
		if unit, isKnown := r.byName[singular]; isKnown {
			return unit, true
		}
	}
	return Unit{}, false
}

// Parse reads a unit such as "km", "miles per hour", "square feet" or "J/(kg·K)" from normalized
// text. Everything after a slash is in the denominator.
func Parse(text string) (unit Unit, isKnown bool) { return known.parse(text) }

// MustParse is Parse for units in source code.
func MustParse(text string) Unit {
	unit, isKnown := Parse(expr.Normalize(text))
	if !isKnown {
		panic(fmt.Sprintf("unknown unit %q", text))
	}
	return unit
}

func (r registry) parse(text string) (Unit, bool) {
	if unit, isKnown := r.find(text); isKnown {
		return unit, true
	}
	result := Unit{Factor: big.NewRat(1, 1)}
	var groups []string
	for groupIndex, group := range strings.Split(wordOperators.Replace(text), "/") {
		var symbols []string
		for factorText := range strings.SplitSeq(group, "·") {
			factor, exponent, isKnown := r.parseFactor(strings.TrimSpace(factorText))
			if !isKnown {
				return Unit{}, false
			}
			if exponent != 1 {
				factor.Symbol += expr.FormatSuperscript(strconv.Itoa(exponent))
			}
			symbols = append(symbols, factor.Symbol)
			if groupIndex > 0 {
				exponent = -exponent
			}
			scale, err := expr.Raise(factor.Factor, big.NewInt(int64(exponent)))
			if err != nil {
				return Unit{}, false
			}
			result.Factor.Mul(result.Factor, scale)
			for index := range result.Dimension {
				result.Dimension[index] += exponent * factor.Dimension[index]
			}
		}
		if groups = append(groups, strings.Join(symbols, "·")); groupIndex > 0 && len(symbols) > 1 {
			groups[groupIndex] = "(" + groups[groupIndex] + ")"
		}
	}
	result.Symbol = strings.Join(groups, "/")
	return result, true
}

func (r registry) parseFactor(text string) (unit Unit, exponent int, isKnown bool) {
	match := factorPattern.FindStringSubmatch(text)
	if match == nil {
		return Unit{}, 0, false
	}
	exponent = 1
	if digits := match[3] + match[4]; digits != "" {
		exponent, _ = strconv.Atoi(digits)
	} else if word := match[1] + match[5]; strings.Contains(word, "cub") {
		exponent = 3
	} else if word != "" {
		exponent = 2
	}
	unit, isKnown = r.find(match[2])
	return unit, exponent, isKnown
}

// ToSI returns the SI value of an amount of u.
func (u Unit) ToSI(amount *big.Rat) *big.Rat {
	value := new(big.Rat).Mul(amount, u.Factor)
	if u.ZeroPoint != nil {
		value.Add(value, u.ZeroPoint)
	}
	return value
}

// FromSI returns an SI value as an amount of u.
func (u Unit) FromSI(value *big.Rat) *big.Rat {
	amount := new(big.Rat).Set(value)
	if u.ZeroPoint != nil {
		amount.Sub(amount, u.ZeroPoint)
	}
	return amount.Quo(amount, u.Factor)
}

// IsName reports whether a lower-case word is a unit or part of the name of one.
func IsName(word string) bool {
	_, isKnown := known.find(word)
	return isKnown || slices.Contains(nameParts, word)
}

var nameParts = strings.Fields("square cubic degree degrees grados degrés fluid nautical metric into")
