package pitch

import (
	"math"

	"gonum.org/v1/gonum/blas/blas32"
)

const (
	windowSamples = 448
	// The lags cover 67 Hz, a low male hum, to 4 kHz, a high whistle.
	minLag, maxLag = 4, 240
	// maxAperiodicity excludes minima that cannot be a pitch.
	maxAperiodicity = 0.6
	// A periodic signal also repeats at each multiple of its period, so a minimum costs
	// subharmonicCost more for each shorter lag that is at most subharmonicTolerance worse.
	subharmonicCost, subharmonicTolerance = 0.15, 0.08
)

// candidate is a possible pitch of one frame.
type candidate struct {
	key, aperiodicity, cost float64
}

// findCandidates returns the minima of YIN's cumulative mean normalised difference function (de
// Cheveigné and Kawahara 2002). frame has windowSamples + maxLag + 1 samples.
func findCandidates(frame []float32) []candidate {
	getWindow := func(lag int) blas32.Vector { return blas32.Vector{N: windowSamples, Inc: 1, Data: frame[lag:]} }
	var difference [maxLag + 2]float64
	var mean [maxLag + 2]float64
	firstEnergy := float64(blas32.Dot(getWindow(0), getWindow(0)))
	energy, sum := firstEnergy, 0.0
	for lag := 1; lag < len(difference); lag++ {
		entering, leaving := float64(frame[lag+windowSamples-1]), float64(frame[lag-1])
		energy += entering*entering - leaving*leaving
		difference[lag] = firstEnergy + energy - 2*float64(blas32.Dot(getWindow(0), getWindow(lag)))
		sum += difference[lag]
		mean[lag] = sum / float64(lag)
	}

	var candidates []candidate
	for lag := minLag; lag <= maxLag; lag++ {
		before, value, after := difference[lag-1], difference[lag], difference[lag+1]
		if value >= before || value > after {
			continue
		}
		shift := (before - after) / (2 * (before - 2*value + after))
		aperiodicity := max(0, value-(before-after)*shift/4) / mean[lag]
		if aperiodicity >= maxAperiodicity {
			continue
		}
		key := convertToKey(SampleRate / (float64(lag) + shift))
		cost := aperiodicity
		for _, higher := range candidates {
			if higher.aperiodicity < aperiodicity+subharmonicTolerance {
				cost += subharmonicCost
			}
		}
		if cost < maxAperiodicity {
			candidates = append(candidates, candidate{key, aperiodicity, cost})
		}
	}
	return candidates
}

func convertToKey(frequency float64) float64 {
	return 69 + 12*math.Log2(frequency/440)
}
