package melody

// The ridge penalties, relative to the total weight, keep a wrong melody from being bent to fit.
const driftPenalty, intervalScalePenalty = 0.08, 0.8

// fitKeys sets fittedKeys to the hum transposed onto targetKeys, by iteratively reweighted least
// squares, so that wrong notes count little. With isFlexible it also corrects, within limits, a
// singer who drifts in key or sings every interval too small.
func fitKeys(fittedKeys []float32, frames []queryFrame, targetKeys []float32, isFlexible bool) {
	const iterationCount = 2
	var offset, weightSum float32
	for index, frame := range frames {
		offset, weightSum = offset+frame.weight*(targetKeys[index]-frame.key), weightSum+frame.weight
	}
	offset /= weightSum
	getResidual := func(index int) (residual, weight float32) {
		residual = targetKeys[index] - frames[index].key - offset
		return residual, frames[index].weight / (1 + residual*residual)
	}
	for range iterationCount {
		var shift ridgeRegression
		for index := range frames {
			residual, weight := getResidual(index)
			shift.add(1, residual, weight)
		}
		offset += shift.solve(0)
	}

	// getPosition runs from -1 at the first frame to 1 at the last.
	getPosition := func(index int) float32 { return 2*float32(index)/float32(len(frames)) - 1 }
	var drift, gain ridgeRegression
	for index := 0; isFlexible && index < len(frames); index++ {
		residual, weight := getResidual(index)
		drift.add(getPosition(index), residual, weight)
		gain.add(frames[index].key, residual, weight)
	}
	driftKeys, intervalScale := drift.solve(driftPenalty*weightSum), 1+gain.solve(intervalScalePenalty*weightSum)
	for index, frame := range frames {
		fittedKeys[index] = frame.key*intervalScale + offset + driftKeys*getPosition(index)
	}
}

// ridgeRegression fits y = slope * x.
type ridgeRegression struct {
	productSum, squareSum float32
}

func (r *ridgeRegression) add(x, y, weight float32) {
	r.productSum += weight * x * y
	r.squareSum += weight * x * x
}

func (r *ridgeRegression) solve(penalty float32) float32 {
	return r.productSum / (r.squareSum + penalty)
}
