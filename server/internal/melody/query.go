package melody

import (
	"cmp"
	"math"
	"slices"

	"querent/internal/pitch"
)

const (
	maxQuerySeconds  = 12
	minVoicedSeconds = 1.2
	// minRunFrames is the shortest run of voiced frames that is not a click or a breath.
	minRunFrames = 3
	// maxRangeKeys is how far from the median key a frame can be sung.
	maxRangeKeys = 15
	// minSpreadKeys rejects a single held note, which would match any run of repeated notes.
	minSpreadKeys = 0.5

	// A frame at the edge of a note has edgeWeight. One that glides by glideKeys has half weight.
	edgeWeight, glideKeys = 0.8, 1
	// A rise in level counts as an onset from minOnsetDecibels, and fully after onsetRangeDecibels more.
	minOnsetDecibels, onsetRangeDecibels = 2, 2.5
)

// queryFrame is a hum at one time.
type queryFrame struct {
	// key is relative to the hum's median. An unvoiced frame holds the previous key.
	key float32
	// weight is 1 for a steady pitch, less during a glide and 0 when unvoiced.
	weight float32
	// onset, from 0 to 1, is the evidence that a note starts here.
	onset float32
}

// query is a hum without its leading and trailing silence.
type query struct {
	frames       []queryFrame
	frameSeconds float32
	// spreadKeys is the mean distance of the voiced frames from the median key.
	spreadKeys, voicedSeconds float64
}

// newQuery returns false when track has too little pitched sound, or only one note.
func newQuery(track []pitch.Frame) (query, bool) {
	track = removeOutliers(track)
	isVoiced := func(frame pitch.Frame) bool { return frame.Key != 0 }
	first := slices.IndexFunc(track, isVoiced)
	if first < 0 {
		return query{}, false
	}
	track = track[first:min(len(track), first+int(maxQuerySeconds/pitch.FrameSeconds))]
	for !isVoiced(track[len(track)-1]) {
		track = track[:len(track)-1]
	}
	keys := listVoicedKeys(track)
	medianKey, voicedSeconds, spreadKeys := keys[len(keys)/2], float64(len(keys))*pitch.FrameSeconds, 0.0
	for _, key := range keys {
		spreadKeys += math.Abs(key-medianKey) / float64(len(keys))
	}
	if voicedSeconds < minVoicedSeconds || spreadKeys < minSpreadKeys {
		return query{}, false
	}

	frames := make([]queryFrame, len(track))
	for index, frame := range track {
		if isVoiced(frame) {
			frames[index] = queryFrame{key: float32(frame.Key - medianKey), weight: measureSteadiness(track, index)}
		} else {
			frames[index].key = frames[index-1].key
		}
	}
	markOnsets(track, frames)
	return query{frames, pitch.FrameSeconds, spreadKeys, voicedSeconds}, true
}

// removeOutliers returns a copy of track in which short runs and keys out of range are unvoiced.
func removeOutliers(track []pitch.Frame) []pitch.Frame {
	track = slices.Clone(track)
	keys := listVoicedKeys(track)
	runStart := 0
	for index := range len(track) + 1 {
		if index < len(track) && track[index].Key != 0 && math.Abs(track[index].Key-keys[len(keys)/2]) <= maxRangeKeys {
			continue
		}
		if index-runStart >= minRunFrames {
			runStart = index
		}
		for ; runStart <= min(index, len(track)-1); runStart++ {
			track[runStart].Key = 0
		}
	}
	return track
}

// listVoicedKeys returns keys in ascending order.
func listVoicedKeys(track []pitch.Frame) []float64 {
	var keys []float64
	for _, frame := range track {
		if frame.Key != 0 {
			keys = append(keys, frame.Key)
		}
	}
	slices.Sort(keys)
	return keys
}

func measureSteadiness(track []pitch.Frame, index int) float32 {
	before, after := track[max(index-1, 0)].Key, track[min(index+1, len(track)-1)].Key
	if before == 0 || after == 0 {
		return edgeWeight
	}
	glide := float32(after-before) / glideKeys
	return 1 / (1 + glide*glide)
}

// markOnsets finds the frames where the level rises out of a dip, as it does at a new syllable.
func markOnsets(track []pitch.Frame, frames []queryFrame) {
	const lookbackFrames, minSpacingFrames = 3, 3
	rises := make([]float64, len(track))
	for index := 1; index < len(track)-1; index++ {
		dip := track[index].Decibels
		for _, earlier := range track[max(0, index-lookbackFrames):index] {
			dip = min(dip, earlier.Decibels)
		}
		if track[index+1].Key != 0 {
			rises[index] = track[index+1].Decibels - dip
		}
	}
	for index, rise := range rises {
		if rise > 0 && rise == slices.Max(rises[max(0, index-minSpacingFrames):min(len(rises), index+minSpacingFrames+1)]) {
			frames[index-1].onset = min(1, max(0, (float32(rise)-minOnsetDecibels)/onsetRangeDecibels))
		}
	}
}

// downsample merges each factor frames into one.
func (q query) downsample(factor int) query {
	result := query{frameSeconds: q.frameSeconds * float32(factor)}
	for group := range slices.Chunk(q.frames, factor) {
		merged := slices.MaxFunc(group, func(a, b queryFrame) int { return cmp.Compare(a.weight, b.weight) })
		merged.weight = 0
		for _, frame := range group {
			merged.weight += frame.weight
			merged.onset = max(merged.onset, frame.onset)
		}
		result.frames = append(result.frames, merged)
	}
	return result
}

func (q query) getSeconds() float32 {
	return float32(len(q.frames)) * q.frameSeconds
}
