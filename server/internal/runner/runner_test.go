package runner

import (
	"context"
	"errors"
	"testing"
	"time"
)

func TestArgumentsAreNotInterpretedByAShell(t *testing.T) {
	output, err := New(1).Run(t.Context(), Command{Program: "echo", Arguments: []string{"$HOME; true"}})
	if err != nil || string(output) != "$HOME; true\n" {
		t.Errorf("Run = %q, %v", output, err)
	}
}

func TestEndlessOutputIsRefused(t *testing.T) {
	_, err := New(1).Run(t.Context(), Command{Program: "yes", MaxOutputBytes: 1024})
	if !errors.Is(err, ErrOutputTooLarge) {
		t.Errorf("error = %v, expected ErrOutputTooLarge", err)
	}
}

func TestTimeoutKillsTheProgram(t *testing.T) {
	_, err := New(1).Run(t.Context(), Command{Program: "sleep", Arguments: []string{"60"}, Timeout: time.Millisecond})
	if !errors.Is(err, context.DeadlineExceeded) {
		t.Errorf("error = %v, expected context.DeadlineExceeded", err)
	}
}

func TestNonZeroStatusIsAnExitError(t *testing.T) {
	_, err := New(1).Run(t.Context(), Command{Program: "false"})
	if exitError, ok := errors.AsType[*ExitError](err); !ok || exitError.ExitCode != 1 {
		t.Errorf("error = %v, expected an ExitError with status 1", err)
	}
}
