// Package miditest writes and plays melodies, for tests, benchmarks and the dev catalogue.
package miditest

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
	"slices"

	"querent/internal/midi"
)

// Timbres list the relative amplitude of each harmonic.
var (
	Voice   = []float64{1, 0.7, 0.4, 0.25, 0.1}
	Whistle = []float64{1}
)

// GenerateMelody returns the random tune that seed determines.
func GenerateMelody(seed uint64, noteCount int) []midi.Note {
	random := rand.New(rand.NewPCG(seed, 0))
	scale := []uint8{57, 59, 60, 62, 64, 65, 67, 69, 71, 72}
	durations := []float64{0.25, 0.25, 0.5, 0.5, 0.75}
	notes := make([]midi.Note, noteCount)
	degree, seconds := len(scale)/2, 0.0
	for index := range notes {
		degree = min(max(degree+random.IntN(7)-3, 0), len(scale)-1)
		notes[index] = midi.Note{Key: scale[degree], Start: seconds, End: seconds + durations[random.IntN(len(durations))]}
		seconds = notes[index].End
	}
	return notes
}

// Transform returns notes starting at time 0, transposed by keyShift and played at speed.
func Transform(notes []midi.Note, keyShift int, speed float64) []midi.Note {
	result := make([]midi.Note, len(notes))
	for index, note := range notes {
		result[index] = midi.Note{Key: uint8(int(note.Key) + keyShift), Start: (note.Start - notes[0].Start) / speed, End: (note.End - notes[0].Start) / speed}
	}
	return result
}

// Synthesize plays monophonic notes with timbre.
func Synthesize(notes []midi.Note, timbre []float64, sampleRate int) []int16 {
	const amplitude, attackSeconds, releaseSeconds = 6000, 0.02, 0.06
	rate := float64(sampleRate)
	samples := make([]int16, int(notes[len(notes)-1].End*rate))
	for _, note := range notes {
		frequency := 440 * math.Exp2((float64(note.Key)-69)/12)
		for index := int(note.Start * rate); index < int(note.End*rate); index++ {
			elapsed, value := float64(index)/rate-note.Start, 0.0
			for harmonic, strength := range timbre {
				value += strength * math.Sin(2*math.Pi*frequency*float64(harmonic+1)*elapsed)
			}
			envelope := min(1, elapsed/attackSeconds, (note.End-note.Start-elapsed)/releaseSeconds) * math.Exp(-elapsed)
			samples[index] = int16(amplitude * envelope * value)
		}
	}
	return samples
}

// EncodeFile returns a Standard MIDI File with one track for each part.
func EncodeFile(parts ...midi.Part) []byte {
	// At the default tempo, a quarter note is half a second.
	const ticksPerQuarter, ticksPerSecond = 500, 1000
	type event struct {
		tick    int
		message []byte
	}
	file := []byte{'M', 'T', 'h', 'd', 0, 0, 0, 6, 0, 1, 0, byte(len(parts)), ticksPerQuarter >> 8, ticksPerQuarter & 0xFF}
	for _, part := range parts {
		events := []event{{0, append([]byte{0xFF, 0x03, byte(len(part.TrackName))}, part.TrackName...)}}
		for _, note := range part.Notes {
			events = append(events,
				event{int(math.Round(note.Start * ticksPerSecond)), []byte{0x90 | part.Channel, note.Key, 100}},
				event{int(math.Round(note.End * ticksPerSecond)), []byte{0x80 | part.Channel, note.Key, 0}})
		}
		slices.SortStableFunc(events, func(a, b event) int { return a.tick - b.tick })
		var track []byte
		for index, current := range events {
			delta := current.tick - events[max(index-1, 0)].tick
			track = append(track, 0x80|byte(delta>>14), 0x80|byte(delta>>7), byte(delta&0x7F))
			track = append(track, current.message...)
		}
		track = append(track, 0, 0xFF, 0x2F, 0)
		file = append(binary.BigEndian.AppendUint32(append(file, "MTrk"...), uint32(len(track))), track...)
	}
	return file
}
