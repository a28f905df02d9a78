package solver

import (
	"context"
	"log/slog"
	"regexp"
	"strings"
	"time"

	"querent/internal/chat"
	"querent/internal/solver/numbers"
)

// modelTimeout leaves time for web links within the 30 s of a request.
const modelTimeout = 20 * time.Second

var (
	prosePattern = regexp.MustCompile(`(?:\pL{3,}\PL+){3}|\p{Han}|\p{Hiragana}`)
	// wordProblemPattern matches a statement followed by a question about an amount.
	wordProblemPattern = regexp.MustCompile(`(?is)\d.*[.,。、،].*(?:how (?:many|much|old|far|long|fast)|cu[aá]nt|combien|何|いくつ|いくら|كم)`)
)

// Service adds a chat model to the rules, for word problems that no rule covers.
type Service struct {
	model *chat.Client
}

// NewService returns a Service. model may be nil.
func NewService(model *chat.Client) *Service { return &Service{model: model} }

// Solve is the package's Solve, followed by the model for prose that is out of the rules' reach.
func (s *Service) Solve(ctx context.Context, text, language string) Solution {
	solution := Solve(text, language)
	if solution.Status != StatusOutOfReach || s.model == nil || !prosePattern.MatchString(text) {
		return solution
	}
	ctx, cancel := context.WithTimeout(ctx, modelTimeout)
	defer cancel()
	interpreted, err := solveWithModel(ctx, s.model, text, language)
	if err != nil {
		slog.WarnContext(ctx, "the chat model did not interpret a word problem", "error", err)
		return solution
	}
	return interpreted
}

// SolveProblem answers a chat message that is a problem. For a division by zero or a problem past
// the limits, answer is the explanation.
func (s *Service) SolveProblem(ctx context.Context, text, language string) (answer string, steps []string, isSolved bool) {
	solution, isProblem := SolveQuery(text, language)
	if !isProblem && s.model != nil && isWordProblem(text) {
		solution = s.Solve(ctx, text, language)
		isProblem = solution.Status == StatusSolved
	}
	switch {
	case !isProblem:
		return "", nil, false
	case solution.Status != StatusSolved:
		return solution.Explanation, nil, true
	}
	return strings.TrimSpace(solution.Answer + "  " + solution.Approximation), solution.FormatSteps(), true
}

func isWordProblem(text string) bool {
	text = numbers.ReplaceCardinals(text)
	return len(numberPattern.FindAllString(text, 2)) == 2 && wordProblemPattern.MatchString(text)
}
