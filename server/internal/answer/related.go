package answer

import (
	"slices"
	"strings"

	"querent/internal/analysis"
	"querent/internal/passage"
)

const (
	maxRelatedQuestions = 3
	maxQuestionWords    = 14
	relatedPageCount    = 4
)

// listRelatedQuestions returns the question headings of the best pages whose sections the thread
// has not quoted, then the titles of those pages. The index can answer each of them.
func listRelatedQuestions(q *question, found *findings, answerText string) []string {
	shown := composer{earlierAnswers: q.earlierAnswers + answerText}
	var questions, titles []string
	for _, part := range found.parts {
		for _, hit := range part.retrieval.Hits[:min(len(part.retrieval.Hits), relatedPageCount)] {
			document := hit.Match.Document
			if len(part.evidence) == 0 || hit.Match.Relevance < minIdeaRelevance || len(document.ListSentences()) == 0 {
				continue
			}
			for _, headingIndex := range listQuestionHeadings(document) {
				if shown.isNew(document.GetSentenceText(headingIndex + 1)) {
					questions = append(questions, document.GetSentenceText(headingIndex))
				}
			}
			isCited := slices.ContainsFunc(part.evidence, func(evidence passage.Evidence) bool {
				return evidence.Match == hit.Match && !shown.isNew(evidence.GetText())
			})
			if !isCited && shown.isNew(document.GetSentenceText(0)) && hit.NewResult(passage.Snippet{}).Business == nil {
				titles = append(titles, document.Title)
			}
		}
	}
	return selectQuestions(q, append(questions, titles...))
}

// listQuestionHeadings returns the sentence index of each heading that is a question and has a section.
func listQuestionHeadings(document *passage.Document) []int {
	var indexes []int
	sentences := document.ListSentences()
	for index := 0; index < len(sentences)-1; index++ {
		text := document.Text[sentences[index].Start:sentences[index].End]
		if sentences[index].Kind == passage.Heading && strings.TrimRight(text, "?？؟") != text {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// selectQuestions returns the first short candidates that the user has not asked.
func selectQuestions(q *question, candidates []string) []string {
	normalize := func(text string) string { return analysis.Fold(strings.TrimRight(text, "?？؟ ")) }
	var seen, selected []string
	for _, message := range q.Messages {
		if message.IsUser {
			seen = append(seen, normalize(message.Text))
		}
	}
	for _, candidate := range candidates {
		isUsable := candidate != "" && passage.CountWords(candidate) <= maxQuestionWords && !strings.Contains(candidate, passage.RedactionMark)
		if isUsable && len(selected) < maxRelatedQuestions && !slices.Contains(seen, normalize(candidate)) {
			seen, selected = append(seen, normalize(candidate)), append(selected, candidate)
		}
	}
	return selected
}
