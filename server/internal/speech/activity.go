package speech

import (
	"math"
	"slices"
)

const (
	frameSamples = SampleRate / 50
	// A frame is active when it is this far above the noise floor, and above minSpeechDecibels.
	minSignalToNoiseDecibels = 9
	minSpeechDecibels        = -55
	noiseFloorPercentile     = 0.1
	// minActiveFrames in a row, 100 ms, are more than a tap or a click.
	minActiveFrames = 5
	// paddingFrames keep the quiet consonants at both ends.
	paddingFrames = 15
)

// trimToSpeech returns samples from the first to the last speech, or nil when they have none.
// Silence, steady noise and a steady tone have no frames that stand out from the rest.
func trimToSpeech(samples []int16) []int16 {
	var levels []float64
	for frame := range slices.Chunk(samples, frameSamples) {
		levels = append(levels, measureDecibels(frame))
	}
	// Recorders start with digital silence, which says nothing about the noise in the room.
	audibleLevels := slices.DeleteFunc(slices.Sorted(slices.Values(levels)), func(level float64) bool { return math.IsInf(level, -1) })
	if len(audibleLevels) == 0 {
		return nil
	}
	noiseFloor := audibleLevels[int(noiseFloorPercentile*float64(len(audibleLevels)))]
	threshold := max(minSpeechDecibels, noiseFloor+minSignalToNoiseDecibels)

	start, end, runLength := len(levels), 0, 0
	for index, level := range levels {
		if runLength++; level < threshold {
			runLength = 0
		}
		if runLength >= minActiveFrames {
			start, end = min(start, index+1-runLength), index+1
		}
	}
	if end == 0 {
		return nil
	}
	return samples[max(0, start-paddingFrames)*frameSamples : min(len(samples), (end+paddingFrames)*frameSamples)]
}

// measureDecibels returns the level of frame in dBFS, without its DC offset.
func measureDecibels(frame []int16) float64 {
	var sum, sumOfSquares float64
	for _, sample := range frame {
		sum += float64(sample)
		sumOfSquares += float64(sample) * float64(sample)
	}
	count := float64(len(frame))
	variance := max(0, sumOfSquares-sum*sum/count) / count
	return 10 * math.Log10(variance/(math.MaxInt16*math.MaxInt16))
}
