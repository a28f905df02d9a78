package melody

import (
	"cmp"
	"slices"

	"querent/internal/pitch"
)

const (
	// The first stage passes scannedWindowCount windows to the second, which passes alignedWindowCount.
	scannedWindowCount, alignedWindowCount = 4000, 400
	maxWindowsPerSong                      = 3
	// The second and third stages merge this many pitch frames into one.
	coarseFactor, fineFactor = 4, 2
	maxMatches               = 10
)

// Match is a song that may have been hummed. Confidence estimates the probability that it was.
type Match struct {
	SongIndex  int
	Confidence float64
}

// Index is immutable and safe for concurrent use.
type Index struct {
	melodies []melody
	contours []contour
}

// NewIndex indexes the melodies of each song. Every melody has at least one note.
func NewIndex(melodiesBySong [][][]Note) *Index {
	index := &Index{}
	for songIndex, versions := range melodiesBySong {
		for _, notes := range versions {
			current := newMelody(songIndex, notes)
			index.melodies, index.contours = append(index.melodies, current), append(index.contours, newContour(current))
		}
	}
	return index
}

// candidate is the best alignment of one song with a hum.
type candidate struct {
	songIndex int
	distance  float32
	// keys has the melody's key for each frame of the hum.
	keys []float32
}

// Search returns the songs that are closest to the hum in track, best first. It returns none when
// track has no tune.
func (x *Index) Search(track []pitch.Frame) []Match {
	hum, hasTune := newQuery(track)
	if !hasTune {
		return nil
	}
	candidates := x.rankSongs(hum)
	var matches []Match
	for _, current := range candidates[:min(len(candidates), maxMatches)] {
		matches = append(matches, Match{current.songIndex, estimateConfidence(hum, current, candidates)})
	}
	slices.SortStableFunc(matches, func(a, b Match) int { return cmp.Compare(b.Confidence, a.Confidence) })
	return matches
}

func (x *Index) rankSongs(hum query) []candidate {
	windows := scanContours(x.contours, hum, scannedWindowCount)

	coarse := newAligner(hum.downsample(coarseFactor))
	for index, current := range windows {
		windows[index].distance = coarse.measureDistance(x.melodies[current.melodyIndex], current, false)
	}
	windowCounts := map[int]int{}
	windows = slices.DeleteFunc(keepClosest(windows, len(windows)), func(current window) bool {
		songIndex := x.melodies[current.melodyIndex].songIndex
		windowCounts[songIndex]++
		return windowCounts[songIndex] > maxWindowsPerSong
	})

	fine := newAligner(hum.downsample(fineFactor))
	var candidates []candidate
	for _, current := range windows[:min(len(windows), alignedWindowCount)] {
		version := x.melodies[current.melodyIndex]
		distance := fine.measureDistance(version, current, true)
		candidates = append(candidates, candidate{version.songIndex, distance, slices.Clone(fine.targetKeys)})
	}
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(a.distance, b.distance) })
	isListed := map[int]bool{}
	return slices.DeleteFunc(candidates, func(current candidate) bool {
		wasListed := isListed[current.songIndex]
		isListed[current.songIndex] = true
		return wasListed
	})
}
