package spam

import "slices"

const (
	// windowLength is the number of consecutive words in which repetition is measured.
	windowLength = 60
	// lookbackLength is how many earlier words are searched for occurrences of a word.
	lookbackLength = 2 * windowLength
	// minProseLength is the number of words from which a line is a paragraph, not an item or a cell.
	minProseLength = 12
	// freeKeywordCount occurrences of a word or phrase are natural in a text of any length.
	freeKeywordCount = 8
)

// scoreStuffing detects a paragraph that only repeats keywords, a list that does, and a keyword
// that is worked into every sentence.
func scoreStuffing(text string) float64 {
	var all, prose []word
	paragraphRepetition := 0.0
	for line := range splitLines(text) {
		all = append(all, line...)
		if len(line) >= minProseLength {
			prose = append(prose, line...)
			paragraphRepetition = max(paragraphRepetition, measureRepetition(line))
		}
	}
	wordDensity, phraseDensity := measureKeywordDensity(prose)
	// Reference pages and listings name their subject in every entry, beside identifiers and prices.
	proseWeight := 1 - scaleScore(float64(countWords(all, symbolicWord))/float64(max(1, len(all))), 0.08, 0.18)
	return max(
		scaleScore(paragraphRepetition, 0.8, 0.95),
		scaleScore(float64(measureLongestRepeatedRun(all)), 35, 60),
		scaleScore(wordDensity, 0.08, 0.16)*proseWeight,
		scaleScore(phraseDensity, 0.025, 0.06)*proseWeight,
	)
}

// markRepeatedWords reports for each word whether it occurs at least twice shortly before.
func markRepeatedWords(words []word) []bool {
	// With this many buckets for lookbackLength words, collisions are too rare to matter.
	const minEarlierCount, bucketCount = 2, 4096
	var recentCounts [bucketCount]uint8
	isRepeated := make([]bool, len(words))
	for index, current := range words {
		isRepeated[index] = current.kind != symbolicWord && recentCounts[current.hash%bucketCount] >= minEarlierCount
		recentCounts[current.hash%bucketCount]++
		if index >= lookbackLength {
			recentCounts[words[index-lookbackLength].hash%bucketCount]--
		}
	}
	return isRepeated
}

// measureRepetition returns the highest share of repeated words in a window.
func measureRepetition(words []word) float64 {
	if len(words) < windowLength {
		return 0
	}
	isRepeated := markRepeatedWords(words)
	count, maxCount := 0, 0
	for index := range words {
		if isRepeated[index] {
			count++
		}
		if index >= windowLength && isRepeated[index-windowLength] {
			count--
		}
		maxCount = max(maxCount, count)
	}
	return float64(maxCount) / windowLength
}

// measureLongestRepeatedRun returns the most consecutive words that add nothing new, short words aside.
func measureLongestRepeatedRun(words []word) int {
	length, maxLength := 0, 0
	for index, isRepeated := range markRepeatedWords(words) {
		if !isRepeated {
			length = 0
		} else if words[index].kind != shortWord {
			length++
		}
		maxLength = max(maxLength, length)
	}
	return maxLength
}

// measureKeywordDensity returns the occurrences per word of the most frequent content word, and
// of the most frequent phrase: two content words, or else three words that start with content.
func measureKeywordDensity(words []word) (wordDensity, phraseDensity float64) {
	var contentWords, phrases []uint64
	for index, current := range words {
		if current.kind == contentWord {
			contentWords = append(contentWords, current.hash)
		}
		if index > 0 && current.kind == contentWord && words[index-1].kind == contentWord {
			phrases = append(phrases, hashPhrase(words[index-1:index+1]))
		} else if phrase := words[max(0, index-2) : index+1]; phrase[0].kind >= contentWord && countWords(phrase, symbolicWord) == 0 {
			phrases = append(phrases, hashPhrase(phrase))
		}
	}
	computeDensity := func(hashes []uint64) float64 {
		return float64(max(0, countMostFrequent(hashes)-freeKeywordCount)) / float64(max(1, len(words)))
	}
	return computeDensity(contentWords), computeDensity(phrases)
}

func hashPhrase(words []word) uint64 {
	var hash uint64
	for _, word := range words {
		hash = 31*hash + word.hash
	}
	return hash
}

func countMostFrequent(hashes []uint64) int {
	slices.Sort(hashes)
	start, maxCount := 0, 0
	for index, hash := range hashes {
		if hash != hashes[start] {
			start = index
		}
		maxCount = max(maxCount, index-start+1)
	}
	return maxCount
}
