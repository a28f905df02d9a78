// Package speechtest synthesizes speech for tests and benchmarks.
package speechtest

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

const synthesizerProgram = "flite"

// Voices are Flite's 16 kHz voices: an American woman, an American man and a Scottish man.
var Voices = []string{"slt", "rms", "awb"}

// Synthesize returns text as a 16 kHz WAV file.
func Synthesize(ctx context.Context, text, voice string) ([]byte, error) {
	directory, err := os.MkdirTemp("", "querent-speechtest")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "speech.wav")
	if _, err := runner.New(1).Run(ctx, runner.Command{Program: synthesizerProgram, Arguments: []string{"-voice", voice, "-t", text, "-o", path}}); err != nil {
		return nil, err
	}
	return os.ReadFile(path)
}

// MustSynthesize is Synthesize for tests.
func MustSynthesize(t testing.TB, text string) []byte {
	t.Helper()
	runnertest.RequireProgram(t, synthesizerProgram)
	clip, err := Synthesize(t.Context(), text, "rms")
	if err != nil {
		t.Fatal(err)
	}
	return clip
}
