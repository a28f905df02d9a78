package fingerprint

import (
	"math"

	"gonum.org/v1/gonum/dsp/fourier"
	"gonum.org/v1/gonum/dsp/window"
)

const (
	// SampleRate is the rate of the samples that this package takes.
	SampleRate = 8000

	windowSamples = 1024
	hopSamples    = 256
	binCount      = windowSamples / 2
)

// spectrogram has one row of bins per frame.
type spectrogram [][binCount]float32

// newSpectrogram returns log power, tilted so that pink noise, the usual background, is flat.
func newSpectrogram(samples []int16) spectrogram {
	const quantizationNoisePower = windowSamples
	transform, hann := fourier.NewFFT(windowSamples), window.NewValues(window.Hann, windowSamples)
	frame, coefficients := make([]float64, windowSamples), make([]complex128, binCount+1)
	result := make(spectrogram, max(0, len(samples)-windowSamples+hopSamples)/hopSamples)
	for frameIndex := range result {
		for index, sample := range samples[frameIndex*hopSamples:][:windowSamples] {
			frame[index] = float64(sample) * hann[index]
		}
		for bin, coefficient := range transform.Coefficients(coefficients, frame)[:binCount] {
			power := real(coefficient)*real(coefficient) + imag(coefficient)*imag(coefficient)
			result[frameIndex][bin] = float32(math.Log(power*float64(bin) + quantizationNoisePower*binCount))
		}
	}
	return result
}

// averageOverTime returns the mean of each bin from before frames earlier to after frames later.
func (s spectrogram) averageOverTime(before, after int) spectrogram {
	result := make(spectrogram, len(s))
	var sums [binCount]float32
	start, end := 0, 0
	for frameIndex := range s {
		for ; end <= min(frameIndex+after, len(s)-1); end++ {
			for bin := range sums {
				sums[bin] += s[end][bin]
			}
		}
		for ; start < frameIndex-before; start++ {
			for bin := range sums {
				sums[bin] -= s[start][bin]
			}
		}
		scale := 1 / float32(end-start)
		for bin := range sums {
			result[frameIndex][bin] = sums[bin] * scale
		}
	}
	return result
}

// averageOverFrequency returns the mean of the bins within radius of each bin.
func (s spectrogram) averageOverFrequency(radius int) spectrogram {
	result := make(spectrogram, len(s))
	var sums [binCount + 1]float32
	for frameIndex := range s {
		for bin, value := range &s[frameIndex] {
			sums[bin+1] = sums[bin] + value
		}
		for bin := range binCount {
			start, end := max(0, bin-radius), min(binCount, bin+radius+1)
			result[frameIndex][bin] = (sums[end] - sums[start]) / float32(end-start)
		}
	}
	return result
}

// update replaces each value of s with the result of operation on it and the same value of other.
func (s spectrogram) update(other spectrogram, operation func(value, otherValue float32) float32) {
	for frameIndex := range s {
		row, otherRow := &s[frameIndex], &other[frameIndex]
		for bin := range row {
			row[bin] = operation(row[bin], otherRow[bin])
		}
	}
}
