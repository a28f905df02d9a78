package midi_test

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"querent/internal/midi"
	"querent/internal/midi/miditest"
)

var toleratesRounding = cmpopts.EquateApprox(0, 0.001)

// buildFile wraps the events of one track in a file with 100 ticks per quarter note.
func buildFile(events string) []byte {
	return []byte("MThd\x00\x00\x00\x06\x00\x00\x00\x01\x00\x64MTrk\x00\x00\x00" + string([]byte{byte(len(events))}) + events)
}

func TestFileVariantsGiveTheSameNotes(t *testing.T) {
	const plain = "\x00\x90\x3c\x40\x64\x80\x3c\x00\x00\x90\x3e\x40\x64\x80\x3e\x00"
	files := map[string][]byte{
		"plain":                         buildFile(plain),
		"running status and velocity 0": buildFile("\x00\x90\x3c\x40\x64\x3c\x00\x00\x3e\x40\x64\x3e\x00"),
		"unknown meta event":            buildFile("\x00\xff\x60\x02ab" + plain),
		"system exclusive and program":  buildFile("\x00\xf0\x02\x7e\xf7\x00\xc0\x05" + plain),
		"RIFF wrapper":                  append([]byte("RIFF\x00\x00\x00\x00RMIDdata\x00\x00\x00\x00"), buildFile(plain)...),
		"truncated track":               buildFile(plain + "\x00\xff\x2f\x00")[:22+len(plain)],
	}
	expected := []midi.Part{{Notes: []midi.Note{{Key: 60, End: 0.5}, {Key: 62, Start: 0.5, End: 1}}}}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			parts, err := midi.Parse(file)
			if difference := cmp.Diff(expected, parts, toleratesRounding); err != nil || difference != "" {
				t.Errorf("error %v, parts differ:\n%s", err, difference)
			}
		})
	}
}

func TestTempoChangeAppliesFromItsTick(t *testing.T) {
	parts, _ := midi.Parse(buildFile("\x00\x90\x3c\x40\x64\xff\x51\x03\x0f\x42\x40\x64\x80\x3c\x00"))
	if difference := cmp.Diff([]midi.Note{{Key: 60, End: 1.5}}, parts[0].Notes, toleratesRounding); difference != "" {
		t.Error(difference)
	}
}

func TestOtherFileTypeIsRejected(t *testing.T) {
	if _, err := midi.Parse([]byte("a text file that is long enough")); err == nil {
		t.Error("expected an error")
	}
}

func TestMelodyIsSelectedAmongAccompaniment(t *testing.T) {
	tune, other := miditest.GenerateMelody(1, 40), miditest.GenerateMelody(2, 80)
	chords := slices.Concat(other, miditest.Transform(other, -4, 1), miditest.Transform(other, -7, 1))
	arrangements := map[string][]midi.Part{
		"drums":              {{Channel: 9, Notes: other}, {Notes: tune}},
		"bass":               {{Notes: miditest.Transform(other, -24, 1)}, {Notes: tune}},
		"chords":             {{Notes: chords}, {Notes: tune}},
		"named track":        {{Notes: other}, {TrackName: "Lead Vocal", Notes: tune}},
		"lower voice in one": {{Notes: slices.Concat(miditest.Transform(tune, -12, 1), tune)}},
	}
	for name, arrangement := range arrangements {
		t.Run(name, func(t *testing.T) {
			parts, _ := midi.Parse(miditest.EncodeFile(arrangement...))
			if difference := cmp.Diff(tune, midi.SelectMelody(parts), toleratesRounding); difference != "" {
				t.Error(difference)
			}
		})
	}
}

func FuzzSelectedNotesAreOrderedAndDoNotOverlap(f *testing.F) {
	f.Add(miditest.EncodeFile(midi.Part{Notes: miditest.GenerateMelody(1, 8)}))
	f.Fuzz(func(t *testing.T, file []byte) {
		parts, _ := midi.Parse(file)
		previousEnd := 0.0
		for _, note := range midi.SelectMelody(parts) {
			if note.Start < previousEnd || !(note.End > note.Start) {
				t.Fatalf("note %v follows one that ends at %v", note, previousEnd)
			}
			previousEnd = note.End
		}
	})
}
