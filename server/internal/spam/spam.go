// Package spam scores a page from 0 to 1. Search drops the pages that score 0.7 or more. Keyword
// stuffing, hidden text and a link farm can each reach that score alone; copied text cannot,
// because syndication is legitimate.
package spam

import (
	"math"

	"querent/internal/extract"
)

// maxCopyScore is the score of a page whose whole text was first seen on another site.
const maxCopyScore = 0.4

// ScoreText scores a page of which only the text is known.
func ScoreText(title, text string) float64 {
	return combineScores(scoreStuffing(title + "\n" + text))
}

// ScoreDocument scores an HTML page.
func ScoreDocument(document *extract.Document) float64 {
	return combineScores(
		max(scoreStuffing(document.Body.Text), scoreStuffing(document.Title+"\n"+document.Text)),
		scoreHiddenText(document.Body),
		scoreLinks(document),
	)
}

// AddCopyScore raises score for a page of which copiedShare, from 0 to 1, was first seen on other sites.
func AddCopyScore(score, copiedShare float64) float64 {
	return combineScores(score, maxCopyScore*scaleScore(copiedShare, 0.5, 1))
}

// combineScores treats scores as independent probabilities, and rounds to two decimals.
func combineScores(scores ...float64) float64 {
	cleanProbability := 1.0
	for _, score := range scores {
		cleanProbability *= 1 - score
	}
	return math.Round(100*(1-cleanProbability)) / 100
}

// scaleScore is 0 up to ordinaryValue and rises linearly to 1 at spamValue.
func scaleScore(value, ordinaryValue, spamValue float64) float64 {
	return min(1, max(0, (value-ordinaryValue)/(spamValue-ordinaryValue)))
}
