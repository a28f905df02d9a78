package audio_test

import (
	"errors"
	"math"
	"slices"
	"testing"

	"querent/internal/apperror"
	"querent/internal/audio"
	"querent/internal/audio/audiotest"
	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

func decodeClip(t *testing.T, clip []byte) ([]int16, error) {
	runnertest.RequireProgram(t, audio.Program)
	return audio.NewDecoder(runner.New(1)).DecodeClip(t.Context(), clip, audiotest.SampleRate)
}

func requireDuration(t *testing.T, clip []byte, expectedSeconds float64) {
	t.Helper()
	samples, err := decodeClip(t, clip)
	if seconds := float64(len(samples)) / audiotest.SampleRate; err != nil || math.Abs(seconds-expectedSeconds) > 0.25 {
		t.Errorf("decoded %.2f s with error %v, expected %.0f s", seconds, err, expectedSeconds)
	}
}

func TestSupportedFormatsAreDecoded(t *testing.T) {
	for _, extension := range []string{".m4a", ".webm", ".ogg", ".flac", ".mp3"} {
		t.Run(extension, func(t *testing.T) {
			requireDuration(t, audiotest.Encode(t, audiotest.GenerateTone(440, 1), extension), 1)
		})
	}
}

func TestWAVSamplesSurviveARoundTrip(t *testing.T) {
	expected := audiotest.GenerateTone(440, 1)
	samples, err := decodeClip(t, audio.EncodeWAV(expected, audiotest.SampleRate))
	if err != nil || !slices.Equal(samples, expected) {
		t.Errorf("decoded %d different samples with error %v", len(samples), err)
	}
}

func TestM4ALargerThanThePipeBufferWithATrailingIndexIsDecoded(t *testing.T) {
	requireDuration(t, audiotest.Encode(t, audiotest.GenerateNoise(3000, 12), ".m4a", "-c:a", "alac"), 12)
}

func TestClipAtTheDurationLimitIsAccepted(t *testing.T) {
	requireDuration(t, audiotest.Encode(t, audiotest.GenerateTone(440, 30), ".mp3"), 30)
}

func TestBadInputNamesItsCause(t *testing.T) {
	tests := []struct {
		name         string
		clip         []byte
		expectedCode string
	}{
		{"zero bytes", nil, "empty_audio"},
		{"header without samples", audio.EncodeWAV(nil, audiotest.SampleRate), "empty_audio"},
		{"text", []byte("not audio"), "unsupported_audio"},
		{"HLS playlist", []byte("#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:1,\nclip.mp3\n#EXT-X-ENDLIST\n"), "unsupported_audio"},
		{"concat playlist", []byte("ffconcat version 1.0\nfile clip.wav\n"), "unsupported_audio"},
		{"other audio container", audiotest.Encode(t, audiotest.GenerateTone(440, 1), ".aiff"), "unsupported_audio"},
		{"31 s", audio.EncodeWAV(audiotest.GenerateTone(440, 31), audiotest.SampleRate), "audio_too_long"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := decodeClip(t, test.clip)
			if cause, ok := errors.AsType[*apperror.Error](err); !ok || cause.Code != test.expectedCode {
				t.Errorf("error = %v, expected code %s", err, test.expectedCode)
			}
		})
	}
}
