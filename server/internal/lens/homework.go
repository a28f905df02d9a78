package lens

import (
	"context"
	"image"
	"math/rand/v2"
	"strings"

	"querent/internal/apperror"
	"querent/internal/photo"
	"querent/internal/search"
	"querent/internal/solver"
	"querent/internal/solver/quiz"
)

// maxWebQueryLength is how many characters of an unsolved problem are searched for.
const maxWebQueryLength = 500

// ProblemReader recognizes a printed problem, with superscripts as x^2, stacked fractions as
// (a)/(b) and one line per equation. The text is empty when the photo has none.
type ProblemReader interface {
	ReadProblem(ctx context.Context, picture *image.NRGBA, language string) (string, error)
}

// HomeworkResult is the outcome of Homework mode. Solution is nil for a photo without text.
type HomeworkResult struct {
	Solution *solver.Solution
	Quiz     []quiz.Item
	// Links are the results for WebQuery, when the problem is out of the solver's reach.
	WebQuery string
	Links    []search.Result
}

func (s *Service) solveHomework(ctx context.Context, request Request) (Result, error) {
	problem, err := s.readProblem(ctx, request)
	if err != nil || problem == "" {
		return Result{}, err
	}
	// Added words, such as "factor" or "solve for y", say what to do with a photographed expression.
	if request.Text == "" && request.AddedWords != "" {
		if instructed := request.AddedWords + ": " + problem; solver.Solve(instructed, request.Language).Status == solver.StatusSolved {
			problem = instructed
		}
	}
	solution := s.Solver.Solve(ctx, problem, request.Language)
	homework := HomeworkResult{Solution: &solution, Quiz: solution.CreateQuiz(rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())))}
	if solution.Status == solver.StatusOutOfReach {
		characters := []rune(strings.Join(strings.Fields(problem), " "))
		homework.WebQuery = string(characters[:min(len(characters), maxWebQueryLength)])
		found, err := s.WebSearch.Search(ctx, search.Request{Query: homework.WebQuery, Language: request.Language})
		if err != nil {
			return Result{}, err
		}
		homework.Links = found.Results
	}
	return Result{RecognizedText: problem, Homework: homework}, nil
}

func (s *Service) readProblem(ctx context.Context, request Request) (string, error) {
	if request.Text != "" {
		return request.Text, nil
	}
	picture, err := request.decodePhoto(photo.MaxEdge)
	if err != nil {
		return "", err
	}
	if s.ProblemReader == nil {
		return "", apperror.New(apperror.Unavailable, "text_recognition_not_configured", "this server cannot read photos; send the problem as text")
	}
	problem, err := s.ProblemReader.ReadProblem(ctx, picture, request.Language)
	return strings.TrimSpace(problem), err
}
