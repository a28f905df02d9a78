package fingerprint

import (
	"cmp"
	"slices"
	"sort"
)

const (
	// paddingFrames separates recordings on the timeline. It exceeds the length of a clip, so a clip
	// that starts before a recording does is still attributed to it.
	paddingFrames = 1024

	// The first stage passes at most candidateCount offsets, each with at least minVotes, to the second.
	candidateCount, minVotes = 400, 4
)

// Match is a song that may be playing. Confidence estimates the probability that it is.
type Match struct {
	SongIndex  int
	Confidence float64
}

// recording occupies the positions of the timeline from start until the next recording.
type recording struct {
	songIndex int
	// start is the position of frame -paddingFrames.
	start int
	peaks []Peak
}

// Index places all recordings on one timeline of frames, and maps each landmark hash to its
// positions there. It is immutable and safe for concurrent use.
type Index struct {
	recordings    []recording
	positionCount int
	// The positions of a hash are positions[hashStarts[hash]:hashStarts[hash+1]].
	hashStarts, positions []uint32
}

// NewIndex indexes the recordings of each song. Every recording has at least one peak.
func NewIndex(recordingsBySong [][][]Peak) *Index {
	x := &Index{hashStarts: make([]uint32, hashCount+1)}
	for songIndex, versions := range recordingsBySong {
		for _, peaks := range versions {
			x.recordings = append(x.recordings, recording{songIndex, x.positionCount, peaks})
			x.positionCount += paddingFrames + int(peaks[len(peaks)-1].Frame) + 1
			for hash := range iterateLandmarks(peaks, recordingPartnerCount) {
				x.hashStarts[hash]++
			}
		}
	}
	// A counting sort: each entry first holds the end of its range, and moves to the start as it fills.
	for hash := range hashCount {
		x.hashStarts[hash+1] += x.hashStarts[hash]
	}
	x.positions = make([]uint32, x.hashStarts[hashCount])
	for _, current := range x.recordings {
		for hash, frame := range iterateLandmarks(current.peaks, recordingPartnerCount) {
			x.hashStarts[hash]--
			x.positions[x.hashStarts[hash]] = uint32(current.start + paddingFrames + frame)
		}
	}
	return x
}

// Search returns the songs that may be playing in a clip of at most 32 s, best first.
func (x *Index) Search(samples []int16) []Match {
	power := newSpectrogram(samples[:min(len(samples), paddingFrames*hopSamples)])
	filter := newMatchedFilter(power)
	scores := map[int]float64{}
	for _, position := range x.findOffsets(selectPeaks(power, clipDensity)) {
		next := sort.Search(len(x.recordings), func(index int) bool { return x.recordings[index].start > position })
		current := x.recordings[next-1]
		scores[current.songIndex] = max(scores[current.songIndex], filter.score(current.peaks, position-current.start-paddingFrames))
	}
	var matches []Match
	for songIndex, score := range scores {
		matches = append(matches, Match{songIndex, convertToConfidence(score)})
	}
	slices.SortFunc(matches, func(a, b Match) int {
		return cmp.Or(cmp.Compare(b.Confidence, a.Confidence), cmp.Compare(a.SongIndex, b.SongIndex))
	})
	return matches
}

// findOffsets returns the positions at which the most landmarks agree that the clip starts.
func (x *Index) findOffsets(clipPeaks []Peak) []int {
	votes := make([]uint16, x.positionCount)
	var supported []int
	for hash, frame := range iterateLandmarks(clipPeaks, clipPartnerCount) {
		// The gap between two peaks can be off by a frame, and it is the lowest field of the hash.
		for _, position := range x.positions[x.hashStarts[hash-1]:x.hashStarts[hash+2]] {
			start := int(position) - frame
			if votes[start]++; votes[start] == minVotes {
				supported = append(supported, start)
			}
		}
	}
	slices.SortFunc(supported, func(a, b int) int { return int(votes[b]) - int(votes[a]) })
	return supported[:min(len(supported), candidateCount)]
}
