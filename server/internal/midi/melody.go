package midi

import (
	"math"
	"regexp"
)

const (
	percussionChannel = 9
	// chordSeconds is the largest gap between the starts of notes that form one chord.
	chordSeconds   = 0.035
	minMelodyNotes = 6
)

var (
	melodyTrackName        = regexp.MustCompile(`(?i)\b(melod|vocal|voice|vox|lead|soprano|solo|tune)`)
	accompanimentTrackName = regexp.MustCompile(`(?i)\b(bass|chord|accomp|back|harmon[yi]\b|pad|left|drum|perc)`)
)

// SelectMelody returns the top voice of the part that is most likely to be the tune, or nil when no
// pitched part has enough notes.
func SelectMelody(parts []Part) []Note {
	var best []Note
	bestScore := 0.0
	for _, part := range parts {
		voice := extractTopVoice(part.Notes)
		if part.Channel == percussionChannel || len(voice) < minMelodyNotes {
			continue
		}
		if score := scoreMelody(part, voice); score > bestScore {
			best, bestScore = voice, score
		}
	}
	return best
}

// extractTopVoice keeps the highest note of each chord, drops accompaniment that starts under a
// held note, and ends each note where the next one starts at the latest.
func extractTopVoice(notes []Note) []Note {
	const maxLegatoOverlapSeconds = 0.12
	var voice []Note
	for _, note := range notes {
		if note.End <= note.Start {
			continue
		}
		if len(voice) == 0 {
			voice = append(voice, note)
			continue
		}
		previous := &voice[len(voice)-1]
		isChord := note.Start-previous.Start < chordSeconds
		isUnderHeldNote := note.Key < previous.Key && previous.End-note.Start > max(maxLegatoOverlapSeconds, (note.End-note.Start)/2)
		switch {
		case isChord && note.Key > previous.Key:
			*previous = note
		case !isChord && !isUnderHeldNote:
			previous.End = min(previous.End, note.Start)
			voice = append(voice, note)
		}
	}
	return voice
}

// scoreMelody favours a long, monophonic part in the singing range that moves by small intervals
// at a singable speed.
func scoreMelody(part Part, voice []Note) float64 {
	const (
		singingKey, singingRangeKeys = 70, 13
		maxStepKeys                  = 4
		maxSingableNotesPerSecond    = 4
		trackNameFactor              = 4
	)
	var keySum, soundingSeconds, stepCount float64
	for index, note := range voice {
		keySum += float64(note.Key)
		soundingSeconds += note.End - note.Start
		if interval := math.Abs(float64(note.Key) - float64(voice[max(index-1, 0)].Key)); interval > 0 && interval <= maxStepKeys {
			stepCount++
		}
	}
	noteCount := float64(len(voice))
	registerDistance := (keySum/noteCount - singingKey) / singingRangeKeys
	register := math.Exp(-registerDistance * registerDistance)
	monophony := noteCount / float64(len(part.Notes))
	speed := min(1, maxSingableNotesPerSecond*soundingSeconds/noteCount)
	score := math.Sqrt(soundingSeconds) * register * monophony * speed * (0.15 + stepCount/noteCount)
	switch {
	case accompanimentTrackName.MatchString(part.TrackName):
		return score / trackNameFactor
	case melodyTrackName.MatchString(part.TrackName):
		return score * trackNameFactor
	}
	return score
}
