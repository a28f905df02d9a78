// Package midi reads the notes of a Standard MIDI File and selects its melody.
package midi

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"errors"
	"slices"
)

const (
	chunkHeaderBytes              = 8
	defaultMicrosecondsPerQuarter = 500_000
)

// Note is a pitch, as a MIDI key number, between two times in seconds.
type Note struct {
	Key        uint8
	Start, End float64
}

// Part holds the notes of one channel of one track, ordered by start.
type Part struct {
	TrackName string
	Channel   uint8
	Notes     []Note
}

// Parse returns the parts of a file. Like a player, it skips unknown chunks and meta events, and
// keeps the notes that precede the damage in a truncated track.
func Parse(file []byte) ([]Part, error) {
	// A RIFF MIDI (.rmi) file has its own header before the standard one.
	const headerBytes, divisionOffset = 14, 12
	headerStart := bytes.Index(file, []byte("MThd"))
	if headerStart < 0 || len(file) < headerStart+headerBytes {
		return nil, errors.New("not a Standard MIDI File")
	}
	file = file[headerStart:]
	division := binary.BigEndian.Uint16(file[divisionOffset:])

	var tracks []track
	var tempoChanges []tempoChange
	for len(file) >= chunkHeaderBytes {
		end := min(chunkHeaderBytes+int(binary.BigEndian.Uint32(file[4:])), len(file))
		if string(file[:4]) == "MTrk" {
			current := parseTrack(file[chunkHeaderBytes:end])
			tracks, tempoChanges = append(tracks, current), append(tempoChanges, current.tempoChanges...)
		}
		file = file[end:]
	}
	timing, err := newTempoMap(division, tempoChanges)
	if err != nil {
		return nil, err
	}
	var parts []Part
	for _, current := range tracks {
		for channel, spans := range current.spansByChannel {
			part := Part{TrackName: current.name, Channel: uint8(channel)}
			for _, span := range spans {
				part.Notes = append(part.Notes, Note{span.key, timing.convertToSeconds(span.startTick), timing.convertToSeconds(span.endTick)})
			}
			if len(part.Notes) > 0 {
				parts = append(parts, part)
			}
		}
	}
	return parts, nil
}

type tempoChange struct {
	tick, microsecondsPerQuarter int
}

type tempoSegment struct {
	startTick                    int
	startSeconds, secondsPerTick float64
}

// tempoMap is ordered by tick and starts at tick 0.
type tempoMap []tempoSegment

func newTempoMap(division uint16, changes []tempoChange) (tempoMap, error) {
	const timecodeFlag = 0x8000
	if division == 0 || division&timecodeFlag != 0 && uint8(division) == 0 {
		return nil, errors.New("MIDI header has a time division of 0")
	}
	if division&timecodeFlag != 0 {
		framesPerSecond, ticksPerFrame := -float64(int8(division>>8)), float64(uint8(division))
		return tempoMap{{secondsPerTick: 1 / (framesPerSecond * ticksPerFrame)}}, nil
	}
	slices.SortStableFunc(changes, func(a, b tempoChange) int { return cmp.Compare(a.tick, b.tick) })
	segments := tempoMap{{secondsPerTick: defaultMicrosecondsPerQuarter / 1e6 / float64(division)}}
	for _, change := range changes {
		secondsPerTick := float64(change.microsecondsPerQuarter) / 1e6 / float64(division)
		segments = append(segments, tempoSegment{change.tick, segments.convertToSeconds(change.tick), secondsPerTick})
	}
	return segments, nil
}

func (m tempoMap) convertToSeconds(tick int) float64 {
	next, _ := slices.BinarySearchFunc(m, tick+1, func(segment tempoSegment, target int) int { return cmp.Compare(segment.startTick, target) })
	segment := m[next-1]
	return segment.startSeconds + float64(tick-segment.startTick)*segment.secondsPerTick
}
