package melody

import (
	"slices"
	"testing"

	"querent/internal/audio/audiotest"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
	"querent/internal/pitch"
)

const targetIndex = 7

var target = miditest.GenerateMelody(targetIndex, 50)

func buildIndex(extraTunes ...[]midi.Note) *Index {
	var songs [][][]Note
	for seed := range uint64(20) {
		songs = append(songs, [][]Note{ConvertNotes(miditest.GenerateMelody(seed, 50))})
	}
	for _, notes := range extraTunes {
		songs = append(songs, [][]Note{ConvertNotes(notes)})
	}
	return NewIndex(songs)
}

func trackNotes(notes []midi.Note, keyShift int, speed float64, timbre []float64) []pitch.Frame {
	return pitch.Track(miditest.Synthesize(miditest.Transform(notes, keyShift, speed), timbre, pitch.SampleRate))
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

func TestHumVariantsFindOnlyTheirSong(t *testing.T) {
	withWrongNote := slices.Clone(target[:18])
	withWrongNote[8].Key += 2
	opening := trackNotes(target[:18], 0, 1, miditest.Voice)
	tracks := map[string][]pitch.Frame{
		"another key":       trackNotes(target[:18], -13, 1, miditest.Voice),
		"slower":            trackNotes(target[:14], 0, 0.6, miditest.Voice),
		"faster":            trackNotes(target[:28], 0, 1.7, miditest.Voice),
		"from the middle":   trackNotes(target[23:41], 0, 1, miditest.Voice),
		"whistled":          trackNotes(target[:18], 26, 1, miditest.Whistle),
		"one wrong note":    trackNotes(withWrongNote, 0, 1, miditest.Voice),
		"after a silence":   slices.Concat(make([]pitch.Frame, 100), opening),
		"into a next verse": slices.Concat(trackNotes(target[41:], 0, 1, miditest.Voice), opening[:120]),
	}
	index := buildIndex()
	for name, track := range tracks {
		t.Run(name, func(t *testing.T) {
			if matches := index.Search(track); !slices.Equal(listAcceptedSongs(matches), []int{targetIndex}) {
				t.Errorf("matches = %.2v, expected only song %d", matches, targetIndex)
			}
		})
	}
}

func TestSoundWithoutACatalogueTuneIsNotAccepted(t *testing.T) {
	tracks := map[string][]pitch.Frame{
		"no frames":    nil,
		"silence":      make([]pitch.Frame, 300),
		"noise":        pitch.Track(audiotest.GenerateNoise(3000, 6)),
		"one note":     pitch.Track(audiotest.GenerateTone(110, 6)),
		"unknown tune": trackNotes(miditest.GenerateMelody(99, 18), 0, 1, miditest.Voice),
	}
	index := buildIndex()
	for name, track := range tracks {
		t.Run(name, func(t *testing.T) {
			if matches := index.Search(track); len(listAcceptedSongs(matches)) > 0 {
				t.Errorf("matches = %.2v, expected none accepted", matches)
			}
		})
	}
}

func TestAnotherVersionOfTheTuneDoesNotLowerConfidence(t *testing.T) {
	track := trackNotes(target[:18], 0, 1, miditest.Voice)

	alone := buildIndex().Search(track)[0]
	withDuplicate := buildIndex(miditest.Transform(target, 5, 1.2)).Search(track)[0]

	if withDuplicate.Confidence < alone.Confidence {
		t.Errorf("confidence fell from %v to %v", alone.Confidence, withDuplicate.Confidence)
	}
}

func TestEmptyIndexHasNoMatches(t *testing.T) {
	if matches := NewIndex(nil).Search(trackNotes(target[:10], 0, 1, miditest.Voice)); len(matches) > 0 {
		t.Errorf("matches = %v", matches)
	}
}
