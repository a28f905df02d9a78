package search

import (
	"slices"
	"strings"

	"querent/internal/analysis"
)

const (
	maxMissingWords = 3
	// minProblemTitleShare is the share of a solved problem's weight that the title of a page about it has.
	minProblemTitleShare = 0.6
)

// listMissingWords returns the first words of the query that none of the hits contains.
func listMissingWords(retrieval *Retrieval) []string {
	var missing []string
	for wordIndex, word := range retrieval.Query.Words {
		isFound := slices.ContainsFunc(retrieval.Hits, func(hit *Hit) bool { return hit.Match.HasWord(wordIndex) })
		// A token of an unspaced script need not be a word.
		if !isFound && len(missing) < maxMissingWords && !strings.ContainsFunc(word.Text, analysis.IsUnspaced) {
			missing = append(missing, word.Text)
		}
	}
	return missing
}

// keepPagesAboutProblem drops the hits that only share numbers with a solved problem. A page stays
// when it quotes the problem, or its title has most of it.
func (r *Retrieval) keepPagesAboutProblem() {
	problem := removeSpaces(r.Query.Text)
	r.Hits, r.hasMore = slices.DeleteFunc(r.Hits, func(hit *Hit) bool {
		document := hit.Match.Document
		return r.Query.ComputeSubjectShare(hit.Match.HasTitleWord) < minProblemTitleShare && !strings.Contains(removeSpaces(document.Title+document.Text), problem)
	}), false
}

func removeSpaces(text string) string {
	return strings.ReplaceAll(strings.ToLower(text), " ", "")
}
