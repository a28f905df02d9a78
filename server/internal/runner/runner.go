// Package runner runs external programs without a shell, within limits on time, output size and
// concurrency.
package runner

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	defaultTimeout        = 20 * time.Second
	defaultMaxOutputBytes = 16 << 20
	maxStderrBytes        = 4 << 10
	pipeCloseDelay        = time.Second
)

// ErrOutputTooLarge means that a program wrote more than Command.MaxOutputBytes.
var ErrOutputTooLarge = errors.New("output exceeds the size limit")

// Command describes one run of a program.
type Command struct {
	Program   string
	Arguments []string
	// Environment holds NAME=value pairs that are added to the server's environment.
	Environment []string
	Stdin       io.Reader
	// Timeout defaults to 20 s and includes the wait for a free slot.
	Timeout time.Duration
	// MaxOutputBytes defaults to 16 MiB.
	MaxOutputBytes int
}

// ExitError means that a program ran and exited with a non-zero status. Stderr can quote the
// program's input, so it is not part of the message, which may be logged.
type ExitError struct {
	Program  string
	ExitCode int
	Stderr   string
}

func (e *ExitError) Error() string {
	return fmt.Sprintf("%s exited with status %d", e.Program, e.ExitCode)
}

// Runner limits how many programs run at once.
type Runner struct {
	slots *semaphore.Weighted
}

// New returns a Runner that runs at most maxConcurrency programs at once.
func New(maxConcurrency int) *Runner {
	return &Runner{slots: semaphore.NewWeighted(int64(maxConcurrency))}
}

// IsInstalled reports whether program is on PATH.
func IsInstalled(program string) bool {
	_, err := exec.LookPath(program)
	return err == nil
}

// Run runs command and returns its standard output.
func (r *Runner) Run(ctx context.Context, command Command) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(command.Timeout, defaultTimeout))
	defer cancel()
	if err := r.slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait to run %s: %w", command.Program, err)
	}
	defer r.slots.Release(1)

	stdout := &limitedBuffer{maxBytes: cmp.Or(command.MaxOutputBytes, defaultMaxOutputBytes), onOverflow: cancel}
	stderr := &limitedBuffer{maxBytes: maxStderrBytes, onOverflow: func() {}}
	process := exec.CommandContext(ctx, command.Program, command.Arguments...)
	process.Env = append(os.Environ(), command.Environment...)
	process.Stdin, process.Stdout, process.Stderr = command.Stdin, stdout, stderr
	process.WaitDelay = pipeCloseDelay

	err := process.Run()
	exitError, hasExited := errors.AsType[*exec.ExitError](err)
	switch {
	case stdout.hasOverflowed:
		return nil, fmt.Errorf("run %s: %w", command.Program, ErrOutputTooLarge)
	case err == nil:
		return stdout.buffer.Bytes(), nil
	case ctx.Err() != nil:
		return nil, fmt.Errorf("run %s: %w", command.Program, ctx.Err())
	case hasExited:
		return nil, &ExitError{command.Program, exitError.ExitCode(), strings.TrimSpace(stderr.buffer.String())}
	default:
		return nil, fmt.Errorf("run %s: %w", command.Program, err)
	}
}

// limitedBuffer keeps the first maxBytes and discards the rest.
type limitedBuffer struct {
	buffer        bytes.Buffer
	maxBytes      int
	onOverflow    func()
	hasOverflowed bool
}

func (b *limitedBuffer) Write(data []byte) (int, error) {
	remaining := b.maxBytes - b.buffer.Len()
	if len(data) > remaining {
		b.hasOverflowed = true
		b.onOverflow()
	}
	b.buffer.Write(data[:min(len(data), remaining)])
	return len(data), nil
}
