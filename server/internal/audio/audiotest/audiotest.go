// Package audiotest generates audio for tests.
package audiotest

import (
	"bytes"
	"math"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"querent/internal/audio"
	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

// SampleRate is the rate of the generated samples.
const SampleRate = 8000

// GenerateTone returns a sine wave.
func GenerateTone(frequency, seconds float64) []int16 {
	samples := make([]int16, int(seconds*SampleRate))
	for index := range samples {
		samples[index] = int16(8000 * math.Sin(2*math.Pi*frequency*float64(index)/SampleRate))
	}
	return samples
}

// GenerateNoise returns white noise with the standard deviation amplitude.
func GenerateNoise(amplitude, seconds float64) []int16 {
	random := rand.New(rand.NewPCG(1, 2))
	samples := make([]int16, int(seconds*SampleRate))
	for index := range samples {
		samples[index] = int16(amplitude * random.NormFloat64())
	}
	return samples
}

// Encode returns samples in the format of extension, such as ".m4a". outputArguments go to ffmpeg.
func Encode(t testing.TB, samples []int16, extension string, outputArguments ...string) []byte {
	t.Helper()
	runnertest.RequireProgram(t, audio.Program)
	path := filepath.Join(t.TempDir(), "clip"+extension)
	_, err := runner.New(1).Run(t.Context(), runner.Command{
		Program:   audio.Program,
		Arguments: slices.Concat([]string{"-loglevel", "error", "-i", "pipe:0"}, outputArguments, []string{path}),
		Stdin:     bytes.NewReader(audio.EncodeWAV(samples, SampleRate)),
	})
	if err != nil {
		t.Fatalf("encode %s: %#v", extension, err)
	}
	file, err := os.ReadFile(path)
	if err != nil {
		t.Fatal(err)
	}
	return file
}
