package melody

import (
	"math"
	"slices"
)

const (
	// maxSameTuneKeys is the largest mean difference between two versions of one tune.
	maxSameTuneKeys = 0.25
	// maxRivalDistance stands in for the rivals that a small catalogue lacks.
	maxRivalDistance = 0.95
	// distanceFloor keeps the logarithm of a perfect match finite.
	distanceFloor = 0.1
	// sufficientVoicedSeconds is the duration from which a longer hum is no more likely to be right.
	sufficientVoicedSeconds = 4

	// The weights of the logistic function. The bias is set so that 0.5 accepts under 5% of the
	// hums of songs that are not in the catalogue.
	bias, marginWeight, distanceWeight, spreadWeight, durationWeight = -5.6, 9, 1.7, 0.8, 0.65
)

// estimateConfidence returns the probability that current was hummed. It grows with the margin to
// the closest different tune, with the closeness of the match, and with the information in the
// hum. candidates are ordered by distance.
func estimateConfidence(hum query, current candidate, candidates []candidate) float64 {
	rivalDistance := float32(maxRivalDistance)
	if index := slices.IndexFunc(candidates, func(other candidate) bool { return measureTuneDifference(current.keys, other.keys) > maxSameTuneKeys }); index >= 0 {
		rivalDistance = min(rivalDistance, candidates[index].distance)
	}
	logDistance := math.Log(float64(current.distance) + distanceFloor)
	margin := math.Log(float64(rivalDistance)+distanceFloor) - logDistance
	logit := bias + marginWeight*margin - distanceWeight*logDistance + spreadWeight*math.Log(hum.spreadKeys) + durationWeight*math.Log(min(hum.voicedSeconds, sufficientVoicedSeconds))
	return 1 / (1 + math.Exp(-logit))
}

// measureTuneDifference returns the mean difference of two aligned melodies after transposition.
func measureTuneDifference(keys, otherKeys []float32) float64 {
	differences := make([]float64, len(keys))
	for index := range keys {
		differences[index] = float64(keys[index] - otherKeys[index])
	}
	slices.Sort(differences)
	sum := 0.0
	for _, difference := range differences {
		sum += math.Abs(difference - differences[len(differences)/2])
	}
	return sum / float64(len(differences))
}
