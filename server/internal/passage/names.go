package passage

import (
	"slices"

	"querent/internal/analysis"
)

// MinNameShare is the share of a query's subject that a name must be for the query to name its page.
const MinNameShare = 0.5

// analyzeNames returns the content terms of each name.
func analyzeNames(analyzer analysis.Analyzer, names []string) [][]analysis.Term {
	analyzed := make([][]analysis.Term, len(names))
	for index, name := range names {
		for _, token := range analyzer.Tokenize(name) {
			if token.Kind != analysis.StopWord {
				analyzed[index] = append(analyzed[index], token.Term)
			}
		}
	}
	return analyzed
}

// findName returns the words of query that make up the best name of the document, with their share.
func (d *Document) findName(query Query) (words wordSet, share float64) {
	for _, name := range d.names {
		nameWords := query.findAllWords(name)
		if nameWords == 0 {
			continue
		}
		nameShare := query.ComputeSubjectShare(nameWords.contains)
		isLonger := nameWords.count() > words.count()
		if nameShare >= MinNameShare && (nameShare > share || (nameShare == share && isLonger)) {
			words, share = nameWords, nameShare
		}
	}
	return words, share
}

// findAllWords returns the words that have terms, or none unless the query has each of terms.
func (q Query) findAllWords(terms []analysis.Term) wordSet {
	var words wordSet
	for _, term := range terms {
		index := slices.IndexFunc(q.Words, func(word Word) bool { return slices.Contains(word.Terms, term) })
		if index < 0 {
			return 0
		}
		words |= 1 << index
	}
	return words
}

// ComputeSubjectShare returns how much of the query's subject, from 0 to 1, the selected words are.
// The subject of "when was Greenpeace founded" is "Greenpeace": an attribute is not part of it.
func (q Query) ComputeSubjectShare(isSelected func(wordIndex int) bool) float64 {
	selectedWeight, otherWeight := 0.0, 0.0
	for index, word := range q.Words {
		switch {
		case isSelected(index):
			selectedWeight += word.Weight
		case word.attribute == nil:
			otherWeight += word.Weight
		}
	}
	if selectedWeight == 0 {
		return 0
	}
	return selectedWeight / (selectedWeight + otherWeight)
}

// IsNameWord reports whether the query word at wordIndex is part of the name by which the query names the page.
func (m *Match) IsNameWord(wordIndex int) bool {
	return m.nameWords.contains(wordIndex)
}

// IsNamedBy reports whether query is nothing but a name of the page.
func (m *Match) IsNamedBy(query Query) bool {
	return m.nameWords != 0 && m.nameWords.count() == len(query.Words)
}
