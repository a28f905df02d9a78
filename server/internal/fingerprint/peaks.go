// Package fingerprint recognises a recording in a noisy clip. Pairs of spectral peaks vote for a
// recording and a time offset (Wang 2003), and a matched filter then verifies the best offsets.
package fingerprint

import "slices"

const (
	// MinPeakCount is the fewest peaks by which a recording can be recognised.
	MinPeakCount = 30

	// Peaks lie between 156 Hz and 3,750 Hz, which small speakers and phone microphones pass.
	minBin, maxBin = 20, 480
	// backgroundRadiusBins is half the bandwidth over which the background level is averaged.
	backgroundRadiusBins = 24
	framesPerSecond      = SampleRate / hopSamples
)

// Peak is a local maximum of the spectrogram. Its fields are stored in the database in this order.
type Peak struct {
	// Frame counts 32 ms steps, so it covers 34 minutes.
	Frame uint16
	Bin   uint16
	// Strength only ranks nearby peaks.
	Strength uint16
}

// peakDensity says how peaks are selected. A recording keeps few, which keeps the index small. A
// clip keeps many, so that the recording's peaks are among them in spite of noise.
type peakDensity struct {
	radiusFrames, radiusBins, peaksPerSecond int
}

var (
	recordingDensity = peakDensity{radiusFrames: 4, radiusBins: 4, peaksPerSecond: 16}
	clipDensity      = peakDensity{radiusFrames: 3, radiusBins: 2, peaksPerSecond: 50}
)

// ExtractPeaks returns the fingerprint of a recording, ordered by frame.
func ExtractPeaks(samples []int16) []Peak {
	// Chunks bound the memory that a long recording needs. The margin covers every window around a peak.
	const chunkFrames, marginFrames = 2048, 64
	var peaks []Peak
	for start := 0; start*hopSamples < len(samples); start += chunkFrames {
		first := max(0, start-marginFrames)
		chunk := samples[first*hopSamples : min(len(samples), (start+chunkFrames+marginFrames)*hopSamples)]
		for _, peak := range selectPeaks(newSpectrogram(chunk), recordingDensity) {
			if frame := first + int(peak.Frame); frame >= start && frame < start+chunkFrames {
				peak.Frame = uint16(frame)
				peaks = append(peaks, peak)
			}
		}
	}
	return peaks
}

// selectPeaks returns the local maxima that are among the strongest within a second of them.
func selectPeaks(power spectrogram, density peakDensity) []Peak {
	maxima := findLocalMaxima(measureSalience(power), density)
	var peaks []Peak
	start, end := 0, 0
	for _, peak := range maxima {
		for int(maxima[start].Frame) < int(peak.Frame)-framesPerSecond {
			start++
		}
		for end < len(maxima) && maxima[end].Frame <= peak.Frame+framesPerSecond {
			end++
		}
		strongerCount := 0
		for _, other := range maxima[start:end] {
			if other.Strength >= peak.Strength {
				strongerCount++
			}
		}
		if strongerCount <= 2*density.peaksPerSecond {
			peaks = append(peaks, peak)
		}
	}
	return peaks
}

// measureSalience favours loud tones that have just started. Their timing survives reverberation,
// which smears the end of a note.
func measureSalience(power spectrogram) spectrogram {
	const (
		historyFrames, historyWeight = 12, 0.5
		backgroundMargin             = 0.5
	)
	salience := power.averageOverFrequency(backgroundRadiusBins)
	salience.update(power, func(background, value float32) float32 { return max(value, background+backgroundMargin) })
	salience.update(salience.averageOverTime(historyFrames, 0), func(value, history float32) float32 { return value - historyWeight*history })
	return salience
}

func findLocalMaxima(salience spectrogram, density peakDensity) []Peak {
	var maxima []Peak
	for frame := range salience {
		rows := salience[max(0, frame-density.radiusFrames):min(len(salience), frame+density.radiusFrames+1)]
		for bin := minBin; bin < maxBin; bin++ {
			value := salience[frame][bin]
			isMaximum := value > salience[frame][bin-1] && value > salience[frame][bin+1]
			for row := 0; isMaximum && row < len(rows); row++ {
				isMaximum = !slices.ContainsFunc(rows[row][bin-density.radiusBins:bin+density.radiusBins+1], func(other float32) bool { return other > value })
			}
			if isMaximum {
				maxima = append(maxima, Peak{uint16(frame), uint16(bin), uint16(1000 * value)})
			}
		}
	}
	return maxima
}
