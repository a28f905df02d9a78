// Package melody finds the melodies that contain a hummed or whistled tune, in any key, at half to
// double speed and starting anywhere.
package melody

import (
	"slices"
	"sort"

	"querent/internal/midi"
)

const (
	// maxNoteSeconds shortens long rests, which nobody hums through.
	maxNoteSeconds = 4
	// maxMelodySeconds bounds the memory and matching time of one melody.
	maxMelodySeconds = 900
	// repeatSeconds of a melody's opening follow its end, for a hum that runs into the next verse.
	repeatSeconds = 8
)

// Note lasts from the end of the previous note, or from 0, until EndSeconds. Its fields are stored
// in the database in this order.
type Note struct {
	// Key is a MIDI key number.
	Key        float32
	EndSeconds float32
}

// ConvertNotes extends each of the monophonic notes over the rest that follows it.
func ConvertNotes(notes []midi.Note) []Note {
	var result []Note
	elapsed := 0.0
	for index, note := range notes {
		end := note.End
		if index+1 < len(notes) {
			end = notes[index+1].Start
		}
		if elapsed += min(end-note.Start, maxNoteSeconds); elapsed > maxMelodySeconds {
			break
		}
		result = append(result, Note{float32(note.Key), float32(elapsed)})
	}
	return result
}

// melody is one searchable version of a song.
type melody struct {
	songIndex int
	notes     []Note
}

func newMelody(songIndex int, notes []Note) melody {
	result := melody{songIndex, slices.Clone(notes)}
	for _, note := range notes {
		if note.EndSeconds > repeatSeconds {
			break
		}
		result.notes = append(result.notes, Note{note.Key, note.EndSeconds + notes[len(notes)-1].EndSeconds})
	}
	return result
}

func (m melody) getSeconds() float32 {
	return m.notes[len(m.notes)-1].EndSeconds
}

// onsetKind says whether a note starts in a frame, and whether it repeats the previous key.
type onsetKind uint8

const (
	noOnset onsetKind = iota
	newKeyOnset
	repeatedKeyOnset
)

// referenceFrame is a melody at one time.
type referenceFrame struct {
	key   float32
	onset onsetKind
}

// sample fills frames with the melody from startSeconds, which may be negative, in steps of stepSeconds.
func (m melody) sample(frames []referenceFrame, startSeconds, stepSeconds float32) {
	lastIndex := len(m.notes) - 1
	noteIndex := sort.Search(lastIndex, func(index int) bool { return m.notes[index].EndSeconds > startSeconds })
	for index := range frames {
		previousIndex := noteIndex
		for noteIndex < lastIndex && m.notes[noteIndex].EndSeconds <= startSeconds+float32(index)*stepSeconds {
			noteIndex++
		}
		frame := referenceFrame{m.notes[noteIndex].Key, newKeyOnset}
		if noteIndex == previousIndex {
			frame.onset = noOnset
		} else if frame.key == m.notes[previousIndex].Key {
			frame.onset = repeatedKeyOnset
		}
		frames[index] = frame
	}
}
