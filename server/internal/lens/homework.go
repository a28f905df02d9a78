package lens

import (
	"context"
	"math/rand/v2"

	"querent/internal/ocr"
	"querent/internal/ocr/formula"
	"querent/internal/search"
	"querent/internal/solver"
	"querent/internal/solver/quiz"
)

// maxWebQueryLength is how many characters of an unsolved problem are searched for.
const maxWebQueryLength = 500

// HomeworkResult is the outcome of Homework mode. Solution is nil for a photo without text.
type HomeworkResult struct {
	Solution *solver.Solution
	Quiz     []quiz.Item
	// Links are the results for WebQuery, when the problem is out of the solver's reach.
	WebQuery string
	Links    []search.Result
}

func (s *Service) solveHomework(ctx context.Context, request Request) (Result, error) {
	reading, err := s.readProblem(ctx, request)
	if err != nil || reading.Text == "" {
		return Result{}, err
	}
	problem := reading.Text
	// Added words, such as "factor" or "solve for y", say what to do with a photographed expression.
	if request.Text == "" && request.AddedWords != "" {
		if instructed := request.AddedWords + ": " + problem; solver.Solve(instructed, request.Language).Status == solver.StatusSolved {
			problem = instructed
		}
	}
	if reading.IsDoubtful {
		solution := solver.DeclineUnclear(problem, request.Language)
		return Result{RecognizedText: problem, Homework: HomeworkResult{Solution: &solution}}, nil
	}
	solution := s.Solver.Solve(ctx, problem, request.Language)
	homework := HomeworkResult{Solution: &solution, Quiz: solution.CreateQuiz(rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())))}
	if solution.Status == solver.StatusOutOfReach {
		homework.WebQuery = truncateQuery(problem, maxWebQueryLength)
		found, err := s.WebSearch.Search(ctx, search.Request{Query: homework.WebQuery, Language: request.Language})
		if err != nil {
			return Result{}, err
		}
		homework.Links = found.Results
	}
	return Result{RecognizedText: problem, Homework: homework}, nil
}

func (s *Service) readProblem(ctx context.Context, request Request) (formula.Reading, error) {
	if request.Text != "" {
		return formula.Reading{Text: request.Text}, nil
	}
	picture, err := s.decodePhotoOfText(request)
	if err != nil {
		return formula.Reading{}, err
	}
	return s.TextRecognizer.ReadProblem(ctx, picture, ocr.Options{Language: request.Language})
}
