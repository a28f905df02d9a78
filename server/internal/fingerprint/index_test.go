package fingerprint

import (
	"slices"
	"sync"
	"testing"

	"querent/internal/audio/audiotest"
	"querent/internal/midi/miditest"
)

func generateRecording(seed uint64, noteCount int) []int16 {
	return miditest.Synthesize(miditest.Transform(miditest.GenerateMelody(seed, noteCount), 5, 1.5), miditest.Voice, SampleRate)
}

// The target is longer than one chunk of ExtractPeaks.
var (
	target      = generateRecording(0, 250)
	getVersions = sync.OnceValue(func() [][][]Peak {
		return [][][]Peak{{ExtractPeaks(target)}, {ExtractPeaks(generateRecording(1, 60))}}
	})
	getIndex = sync.OnceValue(func() *Index { return NewIndex(getVersions()) })
)

func cutClip(startSeconds float64) []int16 {
	return slices.Clone(target[int(startSeconds*SampleRate):][:12*SampleRate])
}

func listAcceptedSongs(matches []Match) []int {
	var songIndexes []int
	for _, match := range matches {
		if match.Confidence >= 0.5 {
			songIndexes = append(songIndexes, match.SongIndex)
		}
	}
	return songIndexes
}

func TestClipVariantsFindOnlyTheirSong(t *testing.T) {
	noisy, quiet := audiotest.GenerateNoise(5000, 12), cutClip(9)
	for index, sample := range cutClip(9) {
		noisy[index], quiet[index] = noisy[index]+sample/2, sample/30
	}
	clips := map[string][]int16{
		"between two frames":      cutClip(3.016),
		"across two chunks":       cutClip(60),
		"in louder noise":         noisy,
		"30 dB quieter":           quiet,
		"before the song started": slices.Concat(make([]int16, 4*SampleRate), target[:8*SampleRate]),
	}
	for name, clip := range clips {
		t.Run(name, func(t *testing.T) {
			if matches := getIndex().Search(clip); !slices.Equal(listAcceptedSongs(matches), []int{0}) {
				t.Errorf("matches = %v, expected only song 0", matches)
			}
		})
	}
}

func TestSoundOutsideTheCatalogueIsNotAccepted(t *testing.T) {
	clips := map[string][]int16{
		"shorter than a frame":                make([]int16, 100),
		"silence":                             make([]int16, 12*SampleRate),
		"noise":                               audiotest.GenerateNoise(3000, 12),
		"held tone":                           audiotest.GenerateTone(440, 12),
		"another tune on the same instrument": generateRecording(9, 40),
	}
	for name, clip := range clips {
		t.Run(name, func(t *testing.T) {
			if matches := getIndex().Search(clip); len(listAcceptedSongs(matches)) > 0 {
				t.Errorf("matches = %v, expected none accepted", matches)
			}
		})
	}
}

func TestDuplicateRecordingDoesNotLowerConfidence(t *testing.T) {
	clip := cutClip(9)

	alone := getIndex().Search(clip)[0]
	withDuplicate := NewIndex(append(getVersions(), getVersions()[0])).Search(clip)[0]

	if withDuplicate != alone {
		t.Errorf("best match = %v, expected %v", withDuplicate, alone)
	}
}
