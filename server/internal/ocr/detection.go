package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"
	"sync"
)

const (
	maxLineAngle  = 40 * math.Pi / 180
	minAlignment  = 0.4
	minLineHeight = 5
	// maxLineToGlyphRatio admits small letters between a superscript and a descender.
	maxLineToGlyphRatio = 2.9
	// minQuality rejects foliage, bricks and the other textures that form chains.
	minQuality = 0.35
	// minLoneGlyphQuality is stricter, because one component is little evidence.
	minLoneGlyphQuality = 0.75
	// maxChainCount bounds the detection time of a photo.
	maxChainCount = 2000
)

// candidate is a region that may be a line of text.
type candidate struct {
	// levels is the channel in which the line was found.
	levels        pyramid
	box           Box
	polarity      polarity
	glyphCount    int
	quality       float64
	isUnevenlyLit bool
	// score ranks overlapping candidates: longer and cleaner ones are higher.
	score float64
}

// detectLines returns the possible text lines of all sizes and both polarities, best first. They
// overlap, because each pyramid level and each channel finds a line again.
func detectLines(picture *image.NRGBA, includesHue bool) []candidate {
	const minHueGlyphCount, hueScoreFactor = 3, 0.6
	found := make([][]candidate, 1+len(hueChannels))
	var group sync.WaitGroup
	group.Go(func() { found[0] = findCandidates(buildPyramid(picture, luminance), 0) })
	for index, weights := range hueChannels {
		if !includesHue {
			break
		}
		group.Go(func() {
			// JPEG stores hue at half the resolution, so level 0 adds nothing.
			for _, line := range findCandidates(buildPyramid(picture, weights), 1) {
				if line.glyphCount >= minHueGlyphCount {
					line.score *= hueScoreFactor
					found[1+index] = append(found[1+index], line)
				}
			}
		})
	}
	group.Wait()
	candidates := slices.Concat(found...)
	sortByScore(candidates)
	return slices.DeleteFunc(slices.Clone(candidates), func(line candidate) bool { return line.isLoneGlyph() && !hasPeer(line, candidates) })
}

func sortByScore(candidates []candidate) {
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
}

// findCandidates returns the plausible chains of the levels from firstLevel, best first.
func findCandidates(levels pyramid, firstLevel int) []candidate {
	chainsByLevel := make([][]chain, len(levels))
	var group sync.WaitGroup
	for level := firstLevel; level < len(levels); level++ {
		group.Go(func() { chainsByLevel[level] = findChains(levels[level], level) })
	}
	group.Wait()

	pageAngle := estimatePageAngle(slices.Concat(chainsByLevel...))
	var candidates []candidate
	for level, chains := range chainsByLevel {
		for _, glyphs := range chains {
			if line, isPlausible := evaluateChain(levels, level, glyphs, pageAngle); isPlausible {
				candidates = append(candidates, line)
			}
		}
	}
	sortByScore(candidates)
	candidates = candidates[:min(len(candidates), maxChainCount)]
	return slices.DeleteFunc(slices.Clone(candidates), func(block candidate) bool {
		return slices.ContainsFunc(candidates, block.isBlockAround)
	})
}

// isBlockAround reports whether c is line and its neighbors, which a small pyramid level has merged.
func (c candidate) isBlockAround(line candidate) bool {
	return line.box.Height < 0.6*c.box.Height && line.polarity == c.polarity && line.glyphCount >= 4 && line.quality >= 0.8 &&
		line.box.Width > 0.25*c.box.Width && c.box.measureOverlap(line.box) > 0.7
}

// estimatePageAngle returns the angle that lines too short to show their own are assumed to have.
func estimatePageAngle(chains []chain) float64 {
	var angles []float64
	for _, glyphs := range chains {
		if angle, isReliable := glyphs.estimateAngle(); isReliable {
			angles = append(angles, slices.Repeat([]float64{angle}, len(glyphs))...)
		}
	}
	if len(angles) == 0 {
		return 0
	}
	return computeMedian(angles)
}

func evaluateChain(levels pyramid, level int, glyphs chain, pageAngle float64) (line candidate, isPlausible bool) {
	angle, isReliable := glyphs.estimateAngle()
	box, alignment := glyphs.measureBox(angle, levels[level].Stride)
	if !isReliable {
		// A short line keeps its own angle only if its box is clearly tighter for it.
		if pageBox, pageAlignment := glyphs.measureBox(pageAngle, levels[level].Stride); len(glyphs) < 3 || pageBox.Height < 1.1*box.Height {
			box, alignment, angle = pageBox, pageAlignment, pageAngle
		}
	}
	if math.Abs(angle) > maxLineAngle || box.Height < minLineHeight || box.Height > maxLineToGlyphRatio*glyphs.measureGlyphHeight() || alignment < minAlignment {
		return candidate{}, false
	}
	factor := float64(int(1) << level)
	line = candidate{
		levels:     levels,
		box:        Box{box.CenterX * factor, box.CenterY * factor, box.Width * factor, box.Height * factor, angle},
		polarity:   glyphs[0].polarity,
		glyphCount: len(glyphs),
	}
	quality, isUnevenlyLit := line.measureQuality()
	if quality < minQuality || line.isLoneGlyph() && quality < minLoneGlyphQuality {
		return candidate{}, false
	}
	line.score = quality * quality * (1 + alignment) * line.box.Width * math.Sqrt(line.box.Height*min(1, float64(len(glyphs))/4))
	line.quality, line.isUnevenlyLit = quality, isUnevenlyLit
	return line, true
}

func (c candidate) isLoneGlyph() bool {
	return c.glyphCount == 1 && c.box.Width < 1.5*c.box.Height
}

// hasPeer reports whether a line of several glyphs has the style of glyph and is in its row.
func hasPeer(glyph candidate, candidates []candidate) bool {
	return slices.ContainsFunc(candidates, func(line candidate) bool {
		ratio := glyph.box.Height / line.box.Height
		return line.glyphCount >= 3 && line.polarity == glyph.polarity && ratio > 0.6 && ratio < 1.3 && line.box.isInRowOf(glyph.box)
	})
}
