package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"
)

// Sizes are in pixels of a pyramid level. The height ranges of adjacent levels overlap.
const (
	windowRadius     = 16
	minGlyphHeight   = 5
	minReducedHeight = 9
	maxGlyphHeight   = 56
	maxGlyphAspect   = 14
	minGlyphPixels   = 6

	maxHeightRatio       = 2.3
	maxGapInHeights      = 1.7
	maxLuminanceGap      = 60
	minVerticalOverlap   = 0.55
	minTrimmedGlyphCount = 4
	minWidthForOwnAngle  = 3 // In line heights.
)

// chain is a left-to-right sequence of components that may be the glyphs of a line.
type chain []component

// findChains returns the chains of one pyramid level. A lone glyph is a chain too, and a chain
// that may have a pictogram is returned with and without it.
func findChains(gray *image.Gray, level int) []chain {
	minHeight := minGlyphHeight
	if level > 0 {
		minHeight = minReducedHeight
	}
	glyphs := slices.DeleteFunc(findComponents(gray, classifyPixels(gray, windowRadius), minGlyphPixels), func(glyph component) bool {
		size := glyph.bounds.Size()
		return size.Y < minHeight || size.Y > maxGlyphHeight || size.X > maxGlyphAspect*size.Y || len(glyph.pixels) < size.X*size.Y/8
	})
	slices.SortFunc(glyphs, func(a, b component) int { return cmp.Compare(a.bounds.Min.X, b.bounds.Min.X) })

	var chains []chain
	var openIndexes []int
	for _, glyph := range glyphs {
		openIndexes = slices.DeleteFunc(openIndexes, func(index int) bool {
			return float64(glyph.bounds.Min.X-chains[index].getLast().bounds.Max.X) > maxGapInHeights*maxHeightRatio*float64(chains[index].getLast().bounds.Dy())
		})
		bestIndex, bestCost := -1, math.Inf(1)
		for _, index := range openIndexes {
			if cost := chains[index].measureLinkCost(glyph); cost < bestCost {
				bestIndex, bestCost = index, cost
			}
		}
		if bestIndex < 0 {
			bestIndex, chains, openIndexes = len(chains), append(chains, nil), append(openIndexes, len(chains))
		}
		chains[bestIndex] = append(chains[bestIndex], glyph)
	}
	for _, glyphs := range slices.Clone(chains) {
		if trimmed := glyphs.trimPictograms(); len(trimmed) < len(glyphs) && len(trimmed) >= minTrimmedGlyphCount {
			chains = append(chains, trimmed)
		}
	}
	return chains
}

// trimPictograms returns c without the arrows and pictograms that signs have next to their words:
// the shapes at its ends that are taller than most of the others.
func (c chain) trimPictograms() chain {
	const minHeightRatio, minAspect, maxPartCount = 1.2, 0.55, 2
	heights := c.listSortedHeights()
	minHeight := minHeightRatio * heights[len(heights)*7/10]
	isPictogram := func(glyph component) bool {
		return float64(glyph.bounds.Dy()) > minHeight && float64(glyph.bounds.Dx()) > minAspect*float64(glyph.bounds.Dy())
	}
	// A pictogram is a figure and perhaps its frame, so the shape at the very end may be narrow.
	start, end := 0, len(c)
	for index := range min(maxPartCount, len(c)/2) {
		if isPictogram(c[index]) {
			start = index + 1
		}
		if isPictogram(c[len(c)-1-index]) {
			end = len(c) - 1 - index
		}
	}
	return c[start:end]
}

func (c chain) getLast() component { return c[len(c)-1] }

// measureLinkCost returns how badly glyph continues c, or +Inf when it cannot. It looks past the
// last glyph, which may be a comma or a fragment.
func (c chain) measureLinkCost(glyph component) float64 {
	const lookBackCount = 3
	cost := math.Inf(1)
	last := c.getLast()
	if last.polarity != glyph.polarity || max(last.bounds.Min.Y-glyph.bounds.Max.Y, glyph.bounds.Min.Y-last.bounds.Max.Y) > glyph.bounds.Dy() {
		return cost
	}
	for _, previous := range c[max(0, len(c)-lookBackCount):] {
		a, b := previous.bounds, glyph.bounds
		smaller, larger := float64(min(a.Dy(), b.Dy())), float64(max(a.Dy(), b.Dy()))
		overlap := float64(min(a.Max.Y, b.Max.Y) - max(a.Min.Y, b.Min.Y))
		gap := float64(b.Min.X - a.Max.X)
		if larger > maxHeightRatio*smaller || overlap < minVerticalOverlap*smaller || gap > maxGapInHeights*larger ||
			math.Abs(previous.luminance-glyph.luminance) > maxLuminanceGap {
			continue
		}
		cost = min(cost, max(gap, 0)/larger+3*(1-overlap/larger))
	}
	return cost
}

// estimateAngle fits a line to the bottoms of the glyphs, without the descenders. isReliable is
// false for a short chain.
func (c chain) estimateAngle() (angle float64, isReliable bool) {
	const maxPairDistance = 30
	xs, ys := make([]float64, len(c)), make([]float64, len(c))
	var slopes []float64
	for index, glyph := range c {
		xs[index], ys[index] = float64(glyph.bounds.Min.X+glyph.bounds.Max.X)/2, float64(glyph.bounds.Max.Y)
		for earlier := max(0, index-maxPairDistance); earlier < index; earlier++ {
			if xs[index] > xs[earlier] {
				slopes = append(slopes, (ys[index]-ys[earlier])/(xs[index]-xs[earlier]))
			}
		}
	}
	if len(slopes) == 0 {
		return 0, false
	}
	// The median slope is robust but coarse, so it only selects the glyphs for a least-squares fit.
	slope, glyphHeight := computeMedian(slopes), c.measureGlyphHeight()
	intercepts, weights := make([]float64, len(c)), make([]float64, len(c))
	for index := range c {
		intercepts[index] = ys[index] - slope*xs[index]
	}
	baseline := computeMedian(slices.Clone(intercepts))
	for index, intercept := range intercepts {
		if math.Abs(intercept-baseline) <= 1+0.1*glyphHeight {
			weights[index] = 1
		}
	}
	if _, fitted := stat.LinearRegression(xs, ys, weights, false); !math.IsNaN(fitted) && !math.IsInf(fitted, 0) {
		slope = fitted
	}
	return math.Atan(slope), len(c) >= 5 && xs[len(c)-1]-xs[0] >= minWidthForOwnAngle*glyphHeight
}

func (c chain) measureGlyphHeight() float64 { return c.listSortedHeights()[len(c)/2] }

func (c chain) listSortedHeights() []float64 {
	heights := make([]float64, len(c))
	for index, glyph := range c {
		heights[index] = float64(glyph.bounds.Dy())
	}
	slices.Sort(heights)
	return heights
}

// measureBox returns the box of c at angle, and the share of its glyphs that stand on one baseline.
func (c chain) measureBox(angle float64, stride int) (box Box, alignment float64) {
	frame := Box{Angle: angle}
	sine, cosine := math.Sincos(angle)
	empty := extent{math.Inf(1), math.Inf(1), math.Inf(-1), math.Inf(-1)}
	total, bottoms := empty, make([]float64, len(c))
	for index, glyph := range c {
		area := empty
		for _, offset := range glyph.pixels {
			x, y := float64(int(offset)%stride), float64(int(offset)/stride)
			along, across := x*cosine+y*sine, y*cosine-x*sine
			area = area.union(extent{along, across, along + 1, across + 1})
		}
		total, bottoms[index] = total.union(area), area.bottom
	}
	baseline, tolerance := computeMedian(bottoms), 1+0.1*c.measureGlyphHeight()
	for _, bottom := range bottoms {
		if math.Abs(bottom-baseline) <= tolerance {
			alignment += 1 / float64(len(c))
		}
	}
	return frame.toBox(total), alignment
}

// computeMedian sorts values, which must not be empty.
func computeMedian(values []float64) float64 {
	slices.Sort(values)
	return values[len(values)/2]
}
