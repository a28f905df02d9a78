// Package pitch tracks the pitch of one voice or whistle.
package pitch

import (
	"math"
	"slices"
)

const (
	// SampleRate is the rate of the samples that Track takes.
	SampleRate = 16000
	// FrameSeconds is the time between frames.
	FrameSeconds = 1.0 * hopSamples / SampleRate

	hopSamples = 512
	// silenceDecibels is how far below the loud frames a frame counts as background.
	silenceDecibels = 26

	unvoicedCost      = 0.42
	voicingChangeCost = 0.15
	costPerSemitone   = 0.04
)

// Frame is the sound at one time.
type Frame struct {
	// Key is a fractional MIDI key number, or 0 when the frame is unvoiced.
	Key float64
	// Decibels is the level relative to an arbitrary reference.
	Decibels float64
}

// Track returns a frame for each FrameSeconds of samples.
func Track(samples []int16) []Frame {
	signal := removeRumble(samples)
	var frames []Frame
	var levels []float64
	for start := 0; start+windowSamples+maxLag+1 <= len(signal); start += hopSamples {
		energy := 1.0
		for _, sample := range signal[start : start+hopSamples] {
			energy += float64(sample * sample)
		}
		frames = append(frames, Frame{Decibels: 10 * math.Log10(energy)})
		levels = append(levels, 10*math.Log10(energy))
	}
	if len(frames) == 0 {
		return nil
	}
	slices.Sort(levels)
	minDecibels := levels[len(levels)*9/10] - silenceDecibels

	candidates := make([][]candidate, len(frames))
	for index, frame := range frames {
		if frame.Decibels > minDecibels {
			candidates[index] = findCandidates(signal[index*hopSamples:])
		}
		candidates[index] = append(candidates[index], candidate{cost: unvoicedCost})
	}
	for index, key := range findCheapestPath(candidates) {
		frames[index].Key = key
	}
	return frames
}

// removeRumble applies a 50 Hz high-pass filter.
func removeRumble(samples []int16) []float32 {
	const decay = 0.98
	signal := make([]float32, len(samples))
	for index := 1; index < len(samples); index++ {
		// Rounding to 1/256 stops the tail of digital silence from decaying into slow subnormal numbers.
		filtered := decay*float64(signal[index-1]) + float64(samples[index]) - float64(samples[index-1])
		signal[index] = float32(math.Trunc(filtered*256) / 256)
	}
	return signal
}

// findCheapestPath selects one candidate per frame with the Viterbi algorithm, so that a single
// frame cannot jump by an octave.
func findCheapestPath(candidates [][]candidate) []float64 {
	predecessors := make([][]int, len(candidates))
	previous, previousCosts := []candidate{{}}, []float64{0}
	for frameIndex, current := range candidates {
		costs := make([]float64, len(current))
		predecessors[frameIndex] = make([]int, len(current))
		for index, to := range current {
			costs[index] = math.Inf(1)
			for previousIndex, from := range previous {
				if cost := previousCosts[previousIndex] + getTransitionCost(from.key, to.key) + to.cost; cost < costs[index] {
					costs[index], predecessors[frameIndex][index] = cost, previousIndex
				}
			}
		}
		previous, previousCosts = current, costs
	}

	keys := make([]float64, len(candidates))
	index := slices.Index(previousCosts, slices.Min(previousCosts))
	for frameIndex := len(keys) - 1; frameIndex >= 0; frameIndex-- {
		keys[frameIndex], index = candidates[frameIndex][index].key, predecessors[frameIndex][index]
	}
	return keys
}

func getTransitionCost(fromKey, toKey float64) float64 {
	if (fromKey == 0) != (toKey == 0) {
		return voicingChangeCost
	}
	return costPerSemitone * math.Abs(toKey-fromKey)
}
