package spam

import (
	"slices"

	"querent/internal/extract"
	"querent/internal/weburl"
)

// maxSeparatorLength is the most text, in bytes, between two links of one block.
const maxSeparatorLength = 4

// scoreLinks detects a link farm: a long block of endorsed links to other sites with no text
// between them. Citations and annotated lists have such text, and comments are marked nofollow.
func scoreLinks(document *extract.Document) float64 {
	ownSite := weburl.GetSite(document.URL)
	score := 0.0
	var block []extract.Link
	for _, link := range document.Body.Links {
		isEndorsement := !link.IsNoFollow && link.Text != "" && weburl.GetSite(link.URL) != ownSite
		if !isEndorsement || link.PrecedingTextLength > maxSeparatorLength {
			score, block = max(score, scoreLinkBlock(block)), nil
		}
		if isEndorsement {
			block = append(block, link)
		}
	}
	return max(score, scoreLinkBlock(block))
}

// scoreLinkBlock tolerates a longer block when its anchors differ, as names and titles do, and
// any length when it is also in a footer or a sidebar, as a blogroll is.
func scoreLinkBlock(block []extract.Link) float64 {
	const maxKeywordDistinctShare = 0.4
	var anchorWords []word
	for _, link := range block {
		for line := range splitLines(link.Text) {
			anchorWords = append(anchorWords, line...)
		}
	}
	anchorWords = slices.DeleteFunc(anchorWords, func(word word) bool { return word.kind == symbolicWord })
	switch {
	case len(anchorWords) <= len(block):
		return 0
	case float64(countDistinctWords(anchorWords)) <= maxKeywordDistinctShare*float64(len(anchorWords)):
		return scaleScore(float64(len(block)), 15, 35)
	case block[0].IsNavigation:
		return 0
	default:
		return scaleScore(float64(len(block)), 30, 100)
	}
}
