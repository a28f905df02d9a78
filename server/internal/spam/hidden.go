package spam

import "querent/internal/extract"

const maxLabelLength = 4

// scoreHiddenText detects text that is meant for search engines only. Ordinary pages hide menus
// and dialogs, so text that a script could reveal counts only when it is a list of keywords.
func scoreHiddenText(body extract.Body) float64 {
	concealedWordCount := 0
	for line := range splitLines(body.ConcealedText) {
		// Diagrams and icons conceal their labels, which are short.
		if len(line) > maxLabelLength {
			concealedWordCount += len(line) - countWords(line, symbolicWord)
		}
	}
	longestKeywordList := 0
	for line := range splitLines(body.CollapsedText + "\n" + body.ConcealedText) {
		if isKeywordList(line) {
			longestKeywordList = max(longestKeywordList, len(line))
		}
	}
	return max(scaleScore(float64(concealedWordCount), 20, 60), scaleScore(float64(longestKeywordList), 10, 30))
}

// isKeywordList reports whether line has few distinct words.
func isKeywordList(line []word) bool {
	const maxDistinctShare = 0.35
	return float64(countDistinctWords(line)) <= maxDistinctShare*float64(min(len(line), windowLength))
}

func countWords(words []word, kind wordKind) int {
	count := 0
	for _, word := range words {
		if word.kind == kind {
			count++
		}
	}
	return count
}

// countDistinctWords counts every symbolic word as distinct.
func countDistinctWords(words []word) int {
	distinct := map[uint64]bool{}
	for _, word := range words {
		if word.kind != symbolicWord {
			distinct[word.hash] = true
		}
	}
	return len(distinct) + countWords(words, symbolicWord)
}
