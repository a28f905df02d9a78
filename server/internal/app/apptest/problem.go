package apptest

import (
	"errors"
	"testing"
)

// RequireProblem fails the test unless err is a problem document with expectedStatus.
func RequireProblem(t testing.TB, err error, expectedStatus int) *ProblemError {
	t.Helper()
	problem, ok := errors.AsType[*ProblemError](err)
	if !ok || problem.Status != expectedStatus {
		t.Fatalf("error = %v, expected a problem with status %d", err, expectedStatus)
	}
	return problem
}
