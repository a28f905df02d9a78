package main

import (
	"testing"

	"querent/internal/melody"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
	"querent/internal/pitch"
	"querent/internal/tabular"
)

func TestEachTuneIsFoundFromItsOpeningInAnotherKeyAndTempo(t *testing.T) {
	rows, err := tabular.Parse(tunesTable, "title")
	if err != nil {
		t.Fatal(err)
	}
	var tunes [][]midi.Note
	var catalogue [][][]melody.Note
	for _, row := range rows {
		notes, err := parseNotes(row.Get("notes"), row.Get("beats_per_minute"))
		if err != nil {
			t.Fatal(err)
		}
		tunes, catalogue = append(tunes, notes), append(catalogue, [][]melody.Note{melody.ConvertNotes(notes)})
	}
	index := melody.NewIndex(catalogue)

	for songIndex, notes := range tunes {
		hum := miditest.Synthesize(miditest.Transform(notes[:14], -10, 1.15), miditest.Whistle, pitch.SampleRate)
		if matches := index.Search(pitch.Track(hum)); len(matches) == 0 || matches[0].SongIndex != songIndex || matches[0].Confidence < 0.5 {
			t.Errorf("%s: matches = %v, expected song %d", rows[songIndex].Get("title"), matches, songIndex)
		}
	}
}
