package ocr

const (
	minVariantConfidence = 0.3
	// minRetryGain is the confidence by which the words of a variant must beat the first reading.
	minRetryGain = 0.03
)

// mergeWords compares two readings of a line between the spaces that they have in common, and
// returns the more confident words of each such span.
func mergeWords(first, second []word) (merged []word) {
	for len(first) > 0 && len(second) > 0 {
		firstCount, secondCount := measureCommonSpan(first, second)
		kept, other := reading{words: first[:firstCount]}, reading{words: second[:secondCount]}
		// A variant in which Tesseract found only a fragment does not count.
		isComplete := 10*countAlphanumerics(other.getText()) >= 7*countAlphanumerics(kept.getText())
		if isComplete && other.measureConfidence() > max(kept.measureConfidence()+minRetryGain, minVariantConfidence) {
			kept = other
		}
		merged, first, second = append(merged, kept.words...), first[firstCount:], second[secondCount:]
	}
	if rest := (reading{words: second}); len(merged) == 0 || rest.measureConfidence() > minLineConfidence {
		merged = append(merged, second...)
	}
	return append(merged, first...)
}

// measureCommonSpan returns how many words of each reading precede the first space of both.
func measureCommonSpan(first, second []word) (firstCount, secondCount int) {
	end := min(first[0].right, second[0].right)
	for {
		switch {
		case firstCount < len(first) && first[firstCount].left <= end:
			end, firstCount = max(end, first[firstCount].right), firstCount+1
		case secondCount < len(second) && second[secondCount].left <= end:
			end, secondCount = max(end, second[secondCount].right), secondCount+1
		default:
			return firstCount, secondCount
		}
	}
}
