package spelling

import (
	"math"
	"slices"
)

// Edit costs. The cheap edits are the mistakes of someone who spells by sound.
const (
	defaultEditCost       = 1.0
	similarSoundCost      = 0.6
	vowelInsertionCost    = 0.65
	doubledLetterCost     = 0.35
	transpositionCost     = 0.6
	omittedLetterDiscount = 0.72
)

// getSoundClass maps letters that can stand for the same sound to one of them.
func getSoundClass(letter rune) rune {
	switch letter {
	case 'a', 'e', 'i', 'o', 'u', 'y':
		return 'a'
	case 'c', 'k', 'q', 's', 'x', 'z':
		return 'c'
	case 'g', 'j':
		return 'g'
	case 'm', 'n':
		return 'm'
	default:
		return letter
	}
}

// distanceMeasurer computes a weighted Damerau-Levenshtein distance from one typed word.
type distanceMeasurer struct {
	typed          []rune
	insertionCosts []float64
	// rows holds the last three rows of the distance matrix.
	rows [3][]float64
}

func newDistanceMeasurer(typed []rune) *distanceMeasurer {
	measurer := &distanceMeasurer{typed: typed}
	for index := range typed {
		measurer.insertionCosts = append(measurer.insertionCosts, getInsertionCost(typed, index))
	}
	for index := range measurer.rows {
		measurer.rows[index] = make([]float64, len(typed)+1)
	}
	return measurer
}

// measure returns the distance to word, or infinity as soon as it must exceed maxDistance.
func (m *distanceMeasurer) measure(word string, maxDistance float64) float64 {
	intended := []rune(word)
	beforePrevious, previous, current := m.rows[0], m.rows[1], m.rows[2]
	current[0] = 0
	for column, cost := range m.insertionCosts {
		current[column+1] = current[column] + cost
	}
	for row, letter := range intended {
		beforePrevious, previous, current = previous, current, beforePrevious
		omissionCost := omittedLetterDiscount * getInsertionCost(intended, row)
		current[0] = previous[0] + omissionCost
		for column, typedLetter := range m.typed {
			cost := min(
				previous[column]+getSubstitutionCost(letter, typedLetter),
				previous[column+1]+omissionCost,
				current[column]+m.insertionCosts[column],
			)
			if row > 0 && column > 0 && letter == m.typed[column-1] && intended[row-1] == typedLetter {
				cost = min(cost, beforePrevious[column-1]+transpositionCost)
			}
			current[column+1] = cost
		}
		if slices.Min(current) > maxDistance {
			return math.Inf(1)
		}
	}
	return current[len(m.typed)]
}

func getSubstitutionCost(a, b rune) float64 {
	switch {
	case a == b:
		return 0
	case getSoundClass(a) == getSoundClass(b):
		return similarSoundCost
	default:
		return defaultEditCost
	}
}

func getInsertionCost(word []rune, index int) float64 {
	switch {
	case index > 0 && word[index] == word[index-1]:
		return doubledLetterCost
	case getSoundClass(word[index]) == 'a':
		return vowelInsertionCost
	default:
		return defaultEditCost
	}
}
