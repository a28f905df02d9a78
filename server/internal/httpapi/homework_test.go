package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
	"querent/internal/ocr"
	"querent/internal/ocr/ocrtest"
	"querent/internal/photo/phototest"
	"querent/internal/runner/runnertest"
)

func postHomework(t *testing.T, server *apptest.Server, text, language string) httpapi.LensResult {
	t.Helper()
	var result httpapi.LensResult
	fields := map[string]string{"mode": "homework", "text": text, "region": "US", "language": language}
	if err := server.PostMultipart(t.Context(), "/lens", fields, nil, &result); err != nil {
		t.Fatal(err)
	}
	return result
}

func searchForSolution(t *testing.T, server *apptest.Server, query string) httpapi.Solution {
	t.Helper()
	var response httpapi.SearchResponse
	if err := server.SendJSON(t.Context(), http.MethodPost, "/search", newSearchRequest(query), &response); err != nil {
		t.Fatal(err)
	}
	return response.Solution
}

func TestHomeworkReturnsStepsAnAnswerAndAQuiz(t *testing.T) {
	result := postHomework(t, apptest.Start(t, apptest.Options{}), "2x + 3 = 11", "es")

	if result.Answer != "x = 4" || result.Steps[0] != "Resta 3 a ambos lados: 2x = 8" || len(result.Quiz) < 3 {
		t.Errorf("result = %+v, expected x = 4 with Spanish steps and a quiz", result)
	}
}

func TestHomeworkOutOfReachReturnsWebLinks(t *testing.T) {
	result := postHomework(t, startZipperServer(t, apptest.Options{}), "Why does a zipper split?", "en")

	if result.Solution.Status != httpapi.SolutionStatusOutOfReach || result.Answer != "" || len(result.Links) != 1 {
		t.Errorf("result = %+v, expected no answer and the zipper page", result)
	}
}

func TestHomeworkGivesNoAnswerToADoubtfulPhoto(t *testing.T) {
	runnertest.RequireProgram(t, ocr.Program)
	fields := map[string]string{"mode": "homework", "region": "US", "language": "en"}
	files := map[string][]byte{"image": phototest.EncodeJPEG(t, ocrtest.Render(ocrtest.Style{}, "2x + 3 ≠ 11"))}
	var result httpapi.LensResult

	err := apptest.Start(t, apptest.Options{}).PostMultipart(t.Context(), "/lens", fields, files, &result)

	if err != nil || result.Solution.Status != httpapi.SolutionStatusUnclear || result.Answer != "" || !strings.HasPrefix(result.RecognizedText, "2x + 3") {
		t.Errorf("result = %+v, error = %v, expected the reading without an answer", result, err)
	}
}

func TestHomeworkExplainsDeepNesting(t *testing.T) {
	problem := strings.Repeat("(", 1000) + "1" + strings.Repeat(")", 1000)

	result := postHomework(t, apptest.Start(t, apptest.Options{}), problem, "en")

	if !strings.Contains(result.Solution.Explanation, "levels of brackets") {
		t.Errorf("solution = %+v, expected the nesting limit", result.Solution)
	}
}

func TestSearchSolvesOnlyProblems(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	for query, expected := range map[string]string{"12 in to cm": "30.48 cm", "2+2": "4", "9/11 memorial": "", "2024": ""} {
		if solution := searchForSolution(t, server, query); solution.Answer != expected {
			t.Errorf("answer to %q = %q, expected %q", query, solution.Answer, expected)
		}
	}
}

func TestSearchOmitsTheSolutionWhereHomeworkIsNotAllowed(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	if err := server.App.NewFeatureService().Set(t.Context(), "homework", []string{"FR"}, []string{"*"}); err != nil {
		t.Fatal(err)
	}

	if solution := searchForSolution(t, server, "2+2"); solution.Status != "" {
		t.Errorf("solution = %+v, expected none", solution)
	}
}

func TestAIModeAnswersAProblemWithTheSolversSteps(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})

	message, err := server.RequestAnswer(t.Context(), uuid.New(), apptest.NewAnswerRequest("solve 2x = 8"))

	if err != nil || !strings.HasPrefix(message.Text, "**x = 4**") || !strings.Contains(message.Text, "1. Divide both sides by 2") {
		t.Errorf("message = %q, %v, expected x = 4 with its steps", message.Text, err)
	}
}
