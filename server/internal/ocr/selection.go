package ocr

import (
	"cmp"
	"math"
	"slices"
)

const (
	maxOverlap = 0.5
	// These limits bound the recognition time of a photo. The width is in line heights.
	maxCandidateCount = 250
	maxTotalWidth     = 4000
)

// selectBest keeps the best of the candidates that cover the same text, and joins the pieces of a line.
func selectBest(candidates []candidate) (lines []candidate) {
	// The second pass joins two pieces whose gap a third has closed.
	for _, line := range mergeCandidates(mergeCandidates(candidates)) {
		lines = append(lines, line.splitTouchingLines()...)
	}
	return lines
}

// mergeCandidates joins each of candidates, which are sorted best first, to a better one that it
// extends, and drops it if a better one covers it.
func mergeCandidates(candidates []candidate) (kept []candidate) {
	totalWidth := 0.0
	for _, line := range candidates {
		if index := slices.IndexFunc(kept, line.extends); index >= 0 {
			kept[index] = kept[index].join(line)
		} else if !slices.ContainsFunc(kept, func(better candidate) bool { return better.covers(line) }) {
			kept, totalWidth = append(kept, line), totalWidth+line.box.Width/line.box.Height
		}
		if len(kept) == maxCandidateCount || totalWidth > maxTotalWidth {
			break
		}
	}
	return kept
}

// splitTouchingLines returns the two halves of c if it has a nearly blank row in the middle, and else c.
func (c candidate) splitTouchingLines() []candidate {
	const rowCount, minAspect, minGlyphCount, maxGapInk = 24, 3, 8, 0.3
	if c.box.Width < minAspect*c.box.Height || c.glyphCount < minGlyphCount {
		return []candidate{c}
	}
	sample := c.extractDarkOnLight(c.box, rowCount/c.box.Height)
	split := splitTones(sample.Pix)
	inkByRow := make([]int, sample.Rect.Dy())
	for index, value := range sample.Pix {
		if float64(value) < (split.dark+split.light)/2 {
			inkByRow[index/sample.Stride]++
		}
	}
	gapInk := slices.Min(inkByRow[rowCount/2-2 : rowCount/2+2])
	if float64(gapInk) >= maxGapInk*float64(min(inkByRow[rowCount/4], inkByRow[rowCount*3/4])) {
		return []candidate{c}
	}
	upper, lower, area := c, c, c.box.locate(c.box)
	upper.box, upper.glyphCount = c.box.toBox(extent{area.left, area.top, area.right, 0}), c.glyphCount/2
	lower.box, lower.glyphCount = c.box.toBox(extent{area.left, 0, area.right, area.bottom}), c.glyphCount/2
	return []candidate{upper, lower}
}

// covers reports whether other is the same text as c, or the counters of its letters. A smaller
// line that is cleaner, or has more glyphs in the opposite polarity, stays, since c may be the
// panels on which it is printed.
func (c candidate) covers(other candidate) bool {
	isSeparateText := other.box.Height < c.box.Height*0.9 && other.glyphCount >= 3 &&
		(other.quality > c.quality+0.1 || other.polarity != c.polarity && other.glyphCount > c.glyphCount)
	return !isSeparateText && c.box.measureOverlap(other.box) > maxOverlap
}

// extends reports whether c continues line to the left or to the right, in the same style.
func (c candidate) extends(line candidate) bool {
	const maxAngleDifference, minJoinedQuality = 0.1, 0.6
	const maxGap, minOverhang, maxReach, minHeight = 1.5, 0.3, 0.8, 0.45 // In heights of line.
	if !c.isInChannelOf(line) || c.polarity != line.polarity || min(c.quality, line.quality) < minJoinedQuality ||
		math.Abs(c.box.Angle-line.box.Angle) > maxAngleDifference {
		return false
	}
	area, height := line.box.locate(c.box), line.box.Height
	gap := max(area.left, -area.right) - line.box.Width/2
	overhang := max(area.right, -area.left) - line.box.Width/2
	return gap < maxGap*height && overhang > minOverhang*height && max(-area.top, area.bottom) < maxReach*height && c.box.Height > minHeight*height
}

func (c candidate) isInChannelOf(other candidate) bool { return c.levels[0] == other.levels[0] }

// join returns c with the part of other that extends it.
func (c candidate) join(other candidate) candidate {
	joined := c.box.Union(other.box)
	addedShare := min(1, (joined.Width-c.box.Width)/other.box.Width)
	c.box, c.glyphCount = joined, c.glyphCount+int(addedShare*float64(other.glyphCount)+0.5)
	c.isUnevenlyLit = c.isUnevenlyLit || other.isUnevenlyLit
	return c
}

// selectAlternatives returns the candidates that lost to one which then read badly, if they differ
// enough from it to read better.
func selectAlternatives(candidates []candidate, readings []reading) []candidate {
	const maxAlternativeCount, minGlyphCount, minQuality = 12, 2, 0.45
	remaining := slices.DeleteFunc(slices.Clone(candidates), func(line candidate) bool {
		return line.glyphCount < minGlyphCount || line.quality < minQuality || slices.ContainsFunc(readings, func(read reading) bool {
			if read.isSettled() {
				return read.box.measureOverlap(line.box) > maxOverlap
			}
			return read.isInChannelOf(line) && read.polarity == line.polarity && read.box.isSimilarTo(line.box)
		})
	})
	// The first choice was the largest box. This one is the tightest around the most glyphs.
	measureDensity := func(line candidate) float64 {
		return line.quality * line.quality * float64(line.glyphCount) / math.Sqrt(line.box.Height)
	}
	slices.SortStableFunc(remaining, func(a, b candidate) int { return cmp.Compare(measureDensity(b), measureDensity(a)) })
	var alternatives []candidate
	for _, line := range remaining {
		if !slices.ContainsFunc(alternatives, func(better candidate) bool { return better.covers(line) }) {
			alternatives = append(alternatives, line)
		}
	}
	sortByScore(alternatives)
	return alternatives[:min(len(alternatives), maxAlternativeCount)]
}
