package fingerprint

import (
	"math"
	"sort"
)

const (
	// matchScore has a confidence of 0.5. Unrelated music scores about 5, and another track that
	// is built from the same samples can reach 12.
	matchScore = 11.2
	// confidenceSteepness is the slope of the logit over the logarithm of the score.
	confidenceSteepness = 6
)

// matchedFilter tests whether a clip has energy where a recording has its peaks. It also counts
// the peaks that noise has weakened too much to be found in the clip.
type matchedFilter struct {
	contrast  spectrogram
	variances [binCount]float32
}

// newMatchedFilter removes from power what unrelated music would also have at a peak: the overall
// spectrum, held tones and broadband beats.
func newMatchedFilter(power spectrogram) *matchedFilter {
	const (
		minVariance               = 0.05
		heldToneFrames, beatBins  = 12, 8
		backgroundSmoothingFrames = 2
	)
	subtract := func(value, mean float32) float32 { return value - mean }
	contrast := power.averageOverFrequency(backgroundRadiusBins).averageOverTime(backgroundSmoothingFrames, backgroundSmoothingFrames)
	contrast.update(power, func(background, value float32) float32 { return max(value-background, 0) })
	contrast.update(contrast.averageOverTime(heldToneFrames, heldToneFrames), subtract)
	contrast.update(contrast.averageOverFrequency(beatBins), subtract)

	filter := &matchedFilter{contrast: contrast}
	for frame := range contrast {
		for bin, value := range &contrast[frame] {
			filter.variances[bin] += (value*value + minVariance) / float32(len(contrast))
		}
	}
	return filter
}

// score returns the contrast at the peaks, in standard deviations above chance, when the clip
// starts within a frame of startFrame of the recording.
func (f *matchedFilter) score(peaks []Peak, startFrame int) float64 {
	best := 0.0
	for start := startFrame - 1; start <= startFrame+1; start++ {
		first := sort.Search(len(peaks), func(index int) bool { return int(peaks[index].Frame) >= start })
		var sum, variance float32
		for _, peak := range peaks[first:] {
			frame := int(peak.Frame) - start
			if frame >= len(f.contrast) {
				break
			}
			sum, variance = sum+f.contrast[frame][peak.Bin], variance+f.variances[peak.Bin]
		}
		if variance > 0 {
			best = max(best, float64(sum)/math.Sqrt(float64(variance)))
		}
	}
	return best
}

// convertToConfidence does not depend on other candidates, so duplicates of a song all score high.
func convertToConfidence(score float64) float64 {
	odds := math.Pow(score/matchScore, confidenceSteepness)
	return odds / (1 + odds)
}
