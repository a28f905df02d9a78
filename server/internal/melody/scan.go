package melody

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/blas/blas32"
)

const (
	// contourSeconds is the time between the values of a contour.
	contourSeconds = 0.25
	// contourOversampling is how many samples of a melody each value of its contour averages.
	contourOversampling = 8
	// The stretches are spaced evenly on a logarithmic scale.
	minStretch, maxStretch, stretchCount = 0.5, 2.0, 13
	// scanStretchPenalty mildly prefers the written tempo.
	scanStretchPenalty = 0.7

	// windowStartsPerSegment is how many consecutive start times compete for one candidate.
	windowStartsPerSegment = 8
)

// contour is a melody's key at a low rate, with prefix sums of the values and of their squares.
type contour struct {
	values, sums, squareSums []float32
}

func newContour(m melody) contour {
	frames := make([]referenceFrame, int(m.getSeconds()/contourSeconds)*contourOversampling)
	m.sample(frames, 0, contourSeconds/contourOversampling)
	result := contour{sums: []float32{0}, squareSums: []float32{0}}
	var sum, squareSum float32
	for group := range slices.Chunk(frames, contourOversampling) {
		var value float32
		for _, frame := range group {
			value += (frame.key - m.notes[0].Key) / contourOversampling
		}
		sum, squareSum = sum+value, squareSum+value*value
		result.values, result.sums, result.squareSums = append(result.values, value), append(result.sums, sum), append(result.squareSums, squareSum)
	}
	return result
}

// window is a part of a melody that may be what was hummed.
type window struct {
	melodyIndex  int
	startSeconds float32
	// stretch is the seconds of melody per second of hum.
	stretch  float32
	distance float32
}

// template is a hum as a zero-mean contour at one stretch.
type template struct {
	values []float32
	// distanceScale turns a sum of squared differences into a penalised mean.
	stretch, energy, distanceScale float32
}

func newTemplates(q query) []template {
	var templates []template
	for step := range stretchCount {
		stretch := minStretch * math.Pow(maxStretch/minStretch, float64(step)/(stretchCount-1))
		values := make([]float32, int(math.Round(float64(q.getSeconds())*stretch/contourSeconds)))
		var mean, energy float32
		for index := range values {
			group := q.frames[index*len(q.frames)/len(values) : (index+1)*len(q.frames)/len(values)]
			var weightSum float32
			for _, frame := range group {
				const heldKeyWeight = 0.1
				values[index] += frame.key * (frame.weight + heldKeyWeight)
				weightSum += frame.weight + heldKeyWeight
			}
			values[index] /= weightSum
			mean += values[index] / float32(len(values))
		}
		for index := range values {
			values[index] -= mean
			energy += values[index] * values[index]
		}
		length, penalty := float32(len(values)), float32(1+scanStretchPenalty*math.Pow(math.Log(stretch), 2))
		templates = append(templates, template{values, length * contourSeconds / q.getSeconds(), energy, penalty / length})
	}
	return templates
}

// scanContours is the first stage. It compares the hum, stretched linearly, with every window of
// every contour by mean squared difference after transposition, and returns the closest windows.
func scanContours(contours []contour, q query, windowCount int) []window {
	templates := newTemplates(q)
	var windows, segments []window
	var products []float32
	maxDistance := float32(math.Inf(1))
	for melodyIndex, current := range contours {
		segments = segments[:0]
		for range len(current.values)/windowStartsPerSegment + 1 {
			segments = append(segments, window{distance: maxDistance})
		}
		for _, pattern := range templates {
			length := len(pattern.values)
			products = correlate(products, current.values, pattern.values)
			inverseLength := 1 / float32(length)
			for start, product := range products {
				sum := current.sums[start+length] - current.sums[start]
				energy := current.squareSums[start+length] - current.squareSums[start] - sum*sum*inverseLength
				distance := (pattern.energy + energy - 2*product) * pattern.distanceScale
				if best := &segments[start/windowStartsPerSegment]; distance < best.distance {
					*best = window{melodyIndex, float32(start) * contourSeconds, pattern.stretch, distance}
				}
			}
		}
		for _, best := range segments {
			if best.distance < maxDistance {
				windows = append(windows, best)
			}
		}
		if len(windows) > 2*windowCount {
			windows = keepClosest(windows, windowCount)
			maxDistance = windows[len(windows)-1].distance
		}
	}
	return keepClosest(windows, windowCount)
}

// correlate returns the dot product of pattern with each window of values, reusing buffer.
func correlate(buffer, values, pattern []float32) []float32 {
	count := max(0, len(values)-len(pattern)+1)
	products := slices.Grow(buffer[:0], count)[:count]
	clear(products)
	for offset := 0; offset < len(pattern) && count > 0; offset++ {
		blas32.Implementation().Saxpy(count, pattern[offset], values[offset:], 1, products, 1)
	}
	return products
}

func keepClosest(windows []window, count int) []window {
	slices.SortFunc(windows, func(a, b window) int { return cmp.Compare(a.distance, b.distance) })
	return windows[:min(count, len(windows))]
}
