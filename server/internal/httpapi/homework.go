package httpapi

import (
	"context"

	"querent/internal/lens"
	"querent/internal/solver"
)

func addHomeworkResult(response *LensResult, result lens.HomeworkResult) {
	if result.Solution == nil {
		return
	}
	response.Solution = toSolution(*result.Solution)
	response.Answer, response.Steps = result.Solution.Answer, result.Solution.FormatSteps()
	response.WebQuery, response.Links = result.WebQuery, toResultItems(result.Links)
	for _, item := range result.Quiz {
		response.Quiz = append(response.Quiz, QuizItem{Question: item.Question, Options: item.Options, CorrectIndex: item.CorrectIndex, Explanation: item.Explanation})
	}
}

// solveQuery returns the zero Solution, which is omitted from a response, for an ordinary query,
// for a later page, and where the homework feature is not available.
func (s *Server) solveQuery(ctx context.Context, request *SearchRequest, query string) Solution {
	if request.Offset > 0 {
		return Solution{}
	}
	solution, isProblem := solver.SolveQuery(query, request.Language)
	if !isProblem || s.Features.Require(ctx, string(lens.ModeHomework), request.Region, request.Language) != nil {
		return Solution{}
	}
	return toSolution(solution)
}

func toSolution(solution solver.Solution) Solution {
	steps := make([]SolutionStep, len(solution.Steps))
	for index, step := range solution.Steps {
		steps[index] = SolutionStep{Rule: step.Rule, Math: step.Math}
	}
	return Solution{
		Status: SolutionStatus(solution.Status), Problem: solution.Problem, Steps: steps, Answer: solution.Answer,
		Approximation: solution.Approximation, Explanation: solution.Explanation, IsInterpreted: solution.IsInterpreted,
	}
}
