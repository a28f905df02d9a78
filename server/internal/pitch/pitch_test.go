package pitch

import (
	"math"
	"testing"

	"querent/internal/audio/audiotest"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
)

func TestKeyOfAHeldNoteIsTracked(t *testing.T) {
	tests := []struct {
		name   string
		key    uint8
		timbre []float64
	}{
		{"low hum", 38, miditest.Voice},
		{"high voice", 76, miditest.Voice},
		{"missing fundamental", 45, []float64{0, 1, 1, 0.5}},
		{"low whistle", 79, miditest.Whistle},
		{"high whistle", 101, miditest.Whistle},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			frames := Track(miditest.Synthesize([]midi.Note{{Key: test.key, End: 0.5}}, test.timbre, SampleRate))
			if key := frames[len(frames)/2].Key; math.Abs(key-float64(test.key)) > 0.2 {
				t.Errorf("key = %.2f, expected %d", key, test.key)
			}
		})
	}
}

func TestUnpitchedSoundIsUnvoiced(t *testing.T) {
	for name, samples := range map[string][]int16{"silence": make([]int16, SampleRate), "noise": audiotest.GenerateNoise(3000, 2)} {
		t.Run(name, func(t *testing.T) {
			for index, frame := range Track(samples) {
				if frame.Key != 0 {
					t.Fatalf("frame %d has key %.1f", index, frame.Key)
				}
			}
		})
	}
}
