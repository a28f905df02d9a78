package solver

import (
	"net/http"
	"testing"

	"querent/internal/chat/chattest"
)

const ageProblem = "Mia is twice as old as Leo. In 5 years their ages will add up to 40. How old is Leo?"

func solveWithReply(t *testing.T, problem string, reply chattest.Reply) (Solution, *chattest.Server) {
	t.Helper()
	model := chattest.StartWithReply(t, reply)
	return NewService(model.NewClient()).Solve(t.Context(), problem, "en"), model
}

func TestModelEquationsAreSolvedAndShownFirst(t *testing.T) {
	solution, _ := solveWithReply(t, ageProblem, chattest.Reply{Text: `{"equations": ["m = 2*l", "(m + 5) + (l + 5) = 40"], "unknown": "l"}`})

	expectedStep := Step{"An AI model read the problem as this equation", "m = 2l\n(m + 5) + (l + 5) = 40"}
	if solution.Answer != "l = 10" || solution.Steps[0] != expectedStep || !solution.IsInterpreted {
		t.Errorf("solution = %+v, expected l = 10 after the model's equations", solution)
	}
}

func TestUnusableModelReplyIsOutOfReach(t *testing.T) {
	for name, reply := range map[string]chattest.Reply{
		"bare result":      {Text: `{"equations": ["l = 10"], "unknown": "l"}`},
		"invented numbers": {Text: `{"equations": ["l = 7 + 3"], "unknown": "l"}`},
		"no equations":     {Text: `{"equations": [], "unknown": ""}`},
		"underdetermined":  {Text: `{"equations": ["m + l = 40"], "unknown": "l"}`},
		"division by zero": {Text: `{"equations": ["l = 40/0"], "unknown": "l"}`},
		"prose":            {Text: `{"equations": ["Leo is ten"], "unknown": "l"}`},
		"invalid JSON":     {Text: "ten"},
		"server error":     {Status: http.StatusInternalServerError},
	} {
		t.Run(name, func(t *testing.T) {
			if solution, _ := solveWithReply(t, ageProblem, reply); solution.Status != StatusOutOfReach {
				t.Errorf("solution = %+v, expected out of reach", solution)
			}
		})
	}
}

func TestModelIsNotAskedWhatTheRulesSolve(t *testing.T) {
	_, model := solveWithReply(t, "Tom has 5 pens. He loses 2 pens. How many pens does he have left?", chattest.Reply{})

	if requests := model.ListRequests(); len(requests) != 0 {
		t.Errorf("the model received %d requests, expected none", len(requests))
	}
}

func TestModelIsNotAskedAboutAnOrdinaryMessage(t *testing.T) {
	model := chattest.StartWithReply(t, chattest.Reply{})

	_, _, isSolved := NewService(model.NewClient()).SolveProblem(t.Context(), "Plan 3 days in Lisbon for 2 people", "en")

	if isSolved || len(model.ListRequests()) != 0 {
		t.Errorf("isSolved = %t after %d requests, expected neither", isSolved, len(model.ListRequests()))
	}
}
