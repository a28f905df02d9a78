package ocr

import (
	"cmp"
	"math"
	"slices"
	"sync"
)

const (
	maxLineAngle  = 40 * math.Pi / 180
	minAlignment  = 0.4
	minLineHeight = 5
	// minQuality rejects foliage, bricks and the other textures that form chains.
	minQuality = 0.35
	// minLoneGlyphQuality is stricter, because one component is little evidence.
	minLoneGlyphQuality = 0.75
	maxOverlap          = 0.5
	// These limits, the last in pixels, bound the recognition time of a photo.
	maxCandidateCount = 250
	maxChainCount     = 2000
	maxTotalCropWidth = 150_000
)

// candidate is a region that may be a line of text.
type candidate struct {
	box        Box
	polarity   polarity
	glyphCount int
	// glyphs are in a pyramid level with levelStride, which is reduced by levelFactor.
	glyphs      chain
	levelStride int
	levelFactor float64
	quality     float64
	crop        crop
	// score ranks overlapping candidates: longer and cleaner ones are higher.
	score float64
}

// detectLines returns the probable text lines of all sizes and both polarities, best first.
func detectLines(levels pyramid) []candidate {
	candidates := findCandidates(levels)
	return suppressOverlaps(levels, slices.DeleteFunc(slices.Clone(candidates), func(line candidate) bool {
		return line.isLoneGlyph() && !hasPeer(line, candidates)
	}))
}

// findCandidates returns the plausible chains of all levels, best first.
func findCandidates(levels pyramid) []candidate {
	chainsByLevel := make([][]chain, len(levels))
	var group sync.WaitGroup
	for level, gray := range levels {
		group.Go(func() { chainsByLevel[level] = findChains(gray, level) })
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
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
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
	if math.Abs(angle) > maxLineAngle || box.Height < minLineHeight || box.Height > 2.4*glyphs.measureGlyphHeight() || alignment < minAlignment {
		return candidate{}, false
	}
	factor := float64(int(1) << level)
	line = candidate{
		box:         Box{box.CenterX * factor, box.CenterY * factor, box.Width * factor, box.Height * factor, angle},
		polarity:    glyphs[0].polarity,
		glyphCount:  len(glyphs),
		glyphs:      glyphs,
		levelStride: levels[level].Stride,
		levelFactor: factor,
	}
	quality := measureQuality(levels, line.box, line.polarity)
	if quality < minQuality || line.isLoneGlyph() && quality < minLoneGlyphQuality {
		return candidate{}, false
	}
	line.score = quality * quality * (1 + alignment) * line.box.Width * math.Sqrt(line.box.Height*min(1, float64(len(glyphs))/4))
	line.quality = quality
	return line, true
}

func (c candidate) isLoneGlyph() bool {
	return c.glyphCount == 1 && c.box.Width < 1.5*c.box.Height
}

// suppressOverlaps keeps the best of the candidates that cover the same text, which every pyramid
// level finds again, and renders their crops.
func suppressOverlaps(levels pyramid, candidates []candidate) []candidate {
	var kept []candidate
	totalWidth := 0
	for _, line := range candidates {
		if slices.ContainsFunc(kept, func(better candidate) bool { return better.covers(line) }) {
			continue
		}
		line.renderCrop(levels)
		kept, totalWidth = append(kept, line), totalWidth+line.crop.image.Rect.Dx()
		if len(kept) == maxCandidateCount || totalWidth > maxTotalCropWidth {
			break
		}
	}
	return kept
}

// covers reports whether other is the same text as c, or the counters of its letters. A smaller
// line that is cleaner, or has more glyphs in the opposite polarity, stays, since c may be the panels on which it is printed.
func (c candidate) covers(other candidate) bool {
	isSeparateText := other.box.Height < c.box.Height*0.9 && other.glyphCount >= 3 &&
		(other.quality > c.quality+0.1 || other.polarity != c.polarity && other.glyphCount > c.glyphCount)
	return !isSeparateText && c.box.measureOverlap(other.box) > maxOverlap
}

// hasPeer reports whether a line of several glyphs has the style of glyph and is in its row.
func hasPeer(glyph candidate, candidates []candidate) bool {
	return slices.ContainsFunc(candidates, func(line candidate) bool {
		ratio := glyph.box.Height / line.box.Height
		return line.glyphCount >= 3 && line.polarity == glyph.polarity && ratio > 0.6 && ratio < 1.3 && line.box.isInRowOf(glyph.box)
	})
}
