// Package runnertest helps tests that need an optional external program.
package runnertest

import (
	"os"
	"testing"

	"querent/internal/runner"
)

// RequireProgram skips the test when program is not on PATH, or fails it when CI=true.
func RequireProgram(t testing.TB, program string) {
	t.Helper()
	if runner.IsInstalled(program) {
		return
	}
	if os.Getenv("CI") == "true" {
		t.Fatalf("%s is not installed", program)
	}
	t.Skipf("%s is not installed", program)
}
