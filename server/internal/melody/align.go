package melody

import (
	"math"
	"slices"

	"querent/internal/pitch"
)

// The costs are in semitones of error for one pitch frame.
const (
	// bandSeconds is how far the hum may run ahead of or behind a constant tempo.
	bandSeconds = 1.1
	// A key error is free up to keyTolerance, and stops growing after maxKeyError more.
	keyTolerance, maxKeyError = 0.35, 5
	// warpCost is charged for each frame that holds or skips. A pause for breath is more elastic.
	warpCost, pauseWarpFactor = 1.3, 0.5
	// The costs of a note that the hum does not articulate, and of an articulation without a note.
	missedNewKeyCost, missedRepeatCost, extraOnsetCost = 2.5, 1.5, 4
	// onsetSpread is how much of an onset counts in the neighbouring frames.
	onsetSpread = 0.8
	// stretchCost mildly prefers the written tempo: half or double speed adds 0.17 to the distance.
	stretchCost = 0.35
)

const (
	// Costs are fixed-point integers, because min is several times faster on them than on floats.
	costUnit     = 256
	weightBits   = 6
	infiniteCost = 1 << 29
)

func convertToCost(semitones float32) int32 {
	return int32(semitones * costUnit)
}

// aligner compares one hum with windows of melodies by dynamic time warping. Each hum frame
// advances the melody by 0, 1 or 2 frames, within a band around the linear alignment.
type aligner struct {
	query query
	// rowWidth is the width of the band plus an infinite cell at each end.
	rowWidth            int
	rows                []rowCosts
	weightSum, onsetSum float32

	// The remaining fields are buffers for the current window.
	reference  []referenceFrame
	columns    []columnCosts
	targetKeys []float32
	fittedKeys []float32
	totals     []int32
}

// rowCosts and columnCosts are the fixed-point inputs of a hum frame and of a melody frame.
type rowCosts struct {
	weight, warp int32
	// entering is the cost of entering a melody frame, by its onsetKind. Masking the index
	// with 3 avoids a bounds check in the inner loop.
	entering [4]int32
}

type columnCosts struct {
	key   int32
	onset onsetKind
}

func newAligner(q query) *aligner {
	frameCount, rowWidth := len(q.frames), 2*int(bandSeconds/q.frameSeconds)+3
	a := &aligner{
		query: q, rowWidth: rowWidth,
		reference: make([]referenceFrame, frameCount+rowWidth), columns: make([]columnCosts, frameCount+rowWidth),
		targetKeys: make([]float32, frameCount), fittedKeys: make([]float32, frameCount),
		totals: make([]int32, (frameCount+1)*rowWidth),
	}
	for row := range frameCount + 1 {
		a.totals[row*rowWidth], a.totals[(row+1)*rowWidth-1] = infiniteCost, infiniteCost
	}
	for index, frame := range q.frames {
		a.weightSum, a.onsetSum = a.weightSum+frame.weight, a.onsetSum+frame.onset
		warp := warpCost * q.frameSeconds / pitch.FrameSeconds
		if frame.weight == 0 {
			warp *= pauseWarpFactor
		}
		// Every onset of the hum is charged in advance, and refunded when it meets one of the melody.
		onset := max(frame.onset, onsetSpread*q.frames[max(index-1, 0)].onset, onsetSpread*q.frames[min(index+1, frameCount-1)].onset)
		row := rowCosts{weight: int32(frame.weight * (1 << weightBits)), warp: convertToCost(warp)}
		row.entering[newKeyOnset] = convertToCost(missedNewKeyCost*(1-onset) - extraOnsetCost*onset)
		row.entering[repeatedKeyOnset] = convertToCost(missedRepeatCost*(1-onset) - extraOnsetCost*onset)
		a.rows = append(a.rows, row)
	}
	return a
}

// measureDistance returns the mean cost per voiced frame, in semitones. With isRefined, it aligns a
// second time after fitting the singer's key, drift and interval size to the first alignment.
func (a *aligner) measureDistance(m melody, w window, isRefined bool) float32 {
	stepSeconds, centre := a.query.frameSeconds*w.stretch, a.rowWidth/2
	m.sample(a.reference, w.startSeconds-(float32(centre)-0.5)*stepSeconds, stepSeconds)
	for index, frame := range a.reference {
		a.columns[index] = columnCosts{convertToCost(frame.key), frame.onset}
	}
	for index := range a.targetKeys {
		a.targetKeys[index] = a.reference[index+centre].key
	}
	fitKeys(a.fittedKeys, a.query.frames, a.targetKeys, false)
	total := a.fillTotals()
	if isRefined {
		a.traceTargetKeys()
		fitKeys(a.fittedKeys, a.query.frames, a.targetKeys, true)
		total = a.fillTotals()
	}
	logStretch := float32(math.Log(float64(w.stretch)))
	return max(0, float32(total)/costUnit+extraOnsetCost*a.onsetSum)/a.weightSum + stretchCost*logStretch*logStretch
}

// fillTotals computes the cheapest path to each cell, and returns the cheapest complete path.
func (a *aligner) fillTotals() int32 {
	width := a.rowWidth
	tolerance, maxError := convertToCost(keyTolerance), convertToCost(maxKeyError)
	for index := range a.rows {
		row, key := &a.rows[index], convertToCost(a.fittedKeys[index])
		previous, current, columns := a.totals[index*width:][:width], a.totals[(index+1)*width:][:width], a.columns[index:][:width]
		for cell := 1; cell < width-1; cell++ {
			hold, step, skip := row.getTotals(previous, columns, cell)
			keyError := min(max(columns[cell].key-key, key-columns[cell].key, tolerance)-tolerance, maxError)
			current[cell] = min(hold, step, skip) + row.weight*keyError>>weightBits
		}
	}
	return slices.Min(a.totals[len(a.rows)*width:])
}

// getTotals returns the cost of reaching cell by advancing the melody 0, 1 and 2 frames.
func (r *rowCosts) getTotals(previous []int32, columns []columnCosts, cell int) (hold, step, skip int32) {
	entering := r.entering[columns[cell].onset&3]
	return previous[cell+1] + r.warp, previous[cell] + entering, previous[cell-1] + r.warp + entering + max(0, r.entering[columns[cell-1].onset&3])
}

// traceTargetKeys sets targetKeys to the melody's keys along the cheapest path.
func (a *aligner) traceTargetKeys() {
	lastRow := a.totals[len(a.rows)*a.rowWidth:]
	cell := slices.Index(lastRow, slices.Min(lastRow))
	for index := len(a.rows) - 1; index >= 0; index-- {
		a.targetKeys[index] = a.reference[index+cell].key
		hold, step, skip := a.rows[index].getTotals(a.totals[index*a.rowWidth:], a.columns[index:], cell)
		if hold < step && hold <= skip {
			cell++
		} else if skip < step {
			cell--
		}
	}
}
