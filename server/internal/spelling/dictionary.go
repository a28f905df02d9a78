// Package spelling finds the known words that a misspelled word was likely meant to be.
package spelling

import (
	"cmp"
	"math"
	"math/bits"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	maxLengthDifference = 3
	// maxLetterSetDifference is how many letters may be in only one of the two words.
	maxLetterSetDifference = 4
	// frequencyWeight is the edit cost that an e-fold higher word count offsets.
	frequencyWeight  = 0.13
	wrongInitialCost = 0.3
	maxCorrections   = 3
)

// bucketKey groups words by length and by the sound of their first letter, which people rarely get wrong.
type bucketKey struct {
	initial rune
	length  int
}

type entry struct {
	word      string
	letterSet uint32
	count     int32
}

// Dictionary is an immutable set of lower-case words with their counts.
type Dictionary struct {
	buckets map[bucketKey][]entry
}

// NewDictionary returns the Dictionary of wordCounts.
func NewDictionary(wordCounts map[string]int) *Dictionary {
	dictionary := &Dictionary{buckets: map[bucketKey][]entry{}}
	for word, count := range wordCounts {
		key := getBucketKey(word)
		dictionary.buckets[key] = append(dictionary.buckets[key], entry{word, computeLetterSet(word), int32(min(count, math.MaxInt32))})
	}
	for _, bucket := range dictionary.buckets {
		slices.SortFunc(bucket, func(a, b entry) int { return cmp.Compare(a.word, b.word) })
	}
	return dictionary
}

func getBucketKey(word string) bucketKey {
	first, _ := utf8.DecodeRuneInString(word)
	return bucketKey{getSoundClass(first), utf8.RuneCountInString(word)}
}

// CountWord returns how often the lower-case word occurs in dictionaries.
func CountWord(word string, dictionaries []*Dictionary) int {
	count := 0
	for _, dictionary := range dictionaries {
		bucket := dictionary.buckets[getBucketKey(word)]
		if position, isFound := slices.BinarySearchFunc(bucket, word, func(known entry, word string) int { return cmp.Compare(known.word, word) }); isFound {
			count += int(bucket[position].count)
		}
	}
	return count
}

// FindCorrections returns up to three other words of dictionaries that are close to the lower-case
// word, most likely first.
func FindCorrections(word string, dictionaries []*Dictionary) []string {
	typed := []rune(word)
	if len(typed) < 3 {
		return nil
	}
	counts := map[string]int{}
	for _, dictionary := range dictionaries {
		dictionary.countSimilarWords(typed, counts)
	}

	costs := map[string]float64{}
	var corrections []string
	measurer := newDistanceMeasurer(typed)
	maxDistance := getMaxDistance(len(typed))
	for candidate, count := range counts {
		if distance := measurer.measure(candidate, maxDistance); distance <= maxDistance && candidate != word {
			costs[candidate] = distance - frequencyWeight*math.Log(float64(count))
			if !strings.HasPrefix(candidate, string(typed[0])) {
				costs[candidate] += wrongInitialCost
			}
			corrections = append(corrections, candidate)
		}
	}
	slices.SortFunc(corrections, func(a, b string) int { return cmp.Or(cmp.Compare(costs[a], costs[b]), cmp.Compare(a, b)) })
	return corrections[:min(len(corrections), maxCorrections)]
}

// countSimilarWords adds to counts the words that pass the cheap filters on length and letters.
func (d *Dictionary) countSimilarWords(typed []rune, counts map[string]int) {
	letterSet := computeLetterSet(string(typed))
	// The second letter covers a swapped or extra first letter.
	for _, initial := range slices.Compact([]rune{getSoundClass(typed[0]), getSoundClass(typed[1])}) {
		for difference := -maxLengthDifference; difference <= maxLengthDifference; difference++ {
			allowedDifference := maxLetterSetDifference - max(0, difference, -difference)/2
			if initial != getSoundClass(typed[0]) {
				allowedDifference = 1
			}
			for _, candidate := range d.buckets[bucketKey{initial, len(typed) + difference}] {
				if bits.OnesCount32(candidate.letterSet^letterSet) <= allowedDifference {
					counts[candidate.word] += int(candidate.count)
				}
			}
		}
	}
}

func getMaxDistance(length int) float64 {
	const distancePerLetter, minDistance, maxDistance = 0.25, 1, 2.2
	return min(max(distancePerLetter*float64(length), minDistance), maxDistance)
}

func computeLetterSet(word string) uint32 {
	var letterSet uint32
	for _, letter := range word {
		letterSet |= 1 << (letter % 32)
	}
	return letterSet
}
