package answer

import (
	"context"
	"slices"
	"strings"

	"querent/internal/passage"
	"querent/internal/search"
)

const maxExamplePrompts = 4

// ListExamplePrompts returns prompts that the index can answer: questions that the pages of its
// largest sites ask themselves, or else their titles.
func (s *Service) ListExamplePrompts(ctx context.Context, language string) ([]string, error) {
	summary, err := s.search.SummarizeIndex(ctx)
	if err != nil {
		return nil, err
	}
	var questionLists [][]string
	var titles []string
	for _, title := range summary.ExampleQueries {
		retrieval, err := s.search.Retrieve(ctx, search.Request{Query: title, Language: language})
		if err != nil {
			return nil, err
		}
		if passage.HasEnoughEvidence(retrieval.Query, retrieval.RankEvidence()) {
			questionLists, titles = append(questionLists, listStandaloneQuestions(retrieval)), append(titles, title)
		}
	}

	prompts := []string{}
	for rank := range maxExamplePrompts {
		for _, questions := range questionLists {
			if rank < len(questions) && !slices.Contains(prompts, questions[rank]) {
				prompts = append(prompts, questions[rank])
			}
		}
	}
	prompts = append(prompts, titles...)
	return prompts[:min(len(prompts), maxExamplePrompts)], nil
}

// listStandaloneQuestions returns one question heading per page that names the page's subject.
func listStandaloneQuestions(retrieval *search.Retrieval) []string {
	var questions []string
	for _, hit := range retrieval.Hits {
		document := hit.Match.Document
		titleTerms := collectTerms(document.Analyzer, document.Title, false)
		for _, index := range listQuestionHeadings(document) {
			text := document.GetSentenceText(index)
			if collectTerms(document.Analyzer, text, false).computeShareIn(titleTerms) > minWeightShare && !strings.Contains(text, passage.RedactionMark) {
				questions = append(questions, text)
				break
			}
		}
	}
	return questions
}
