package answer

import (
	"context"
	"fmt"
	"strings"
)

// solveProblem answers with the solver when the question, or the text of its photo, is a problem
// that it can solve. The solver goes before the model, whose arithmetic nothing checks.
func (s *Service) solveProblem(ctx context.Context, q *question, found *findings) (Answer, bool) {
	if s.options.Solver == nil {
		return Answer{}, false
	}
	result, steps, isSolved := s.options.Solver.SolveProblem(ctx, q.text, q.Language)
	if !isSolved && q.photo != nil && q.photo.Text != "" {
		result, steps, isSolved = s.options.Solver.SolveProblem(ctx, q.photo.Text, q.Language)
	}
	if !isSolved {
		return Answer{}, false
	}
	var text strings.Builder
	fmt.Fprintf(&text, "**%s**\n", escapeMarkdown(result))
	if !q.IsBrief {
		for index, step := range steps {
			fmt.Fprintf(&text, "\n%d. %s", index+1, escapeMarkdown(step))
		}
	}
	answer := Answer{Kind: Solution, Text: strings.TrimSpace(text.String())}
	if found.hasEvidence() {
		answer.Links = sourceList{}.listLinks(found)
	}
	return answer, true
}
