package formula

import (
	"cmp"
	"image"
	"regexp"
	"slices"
)

var atomPattern = regexp.MustCompile(`^([\d.,]+|\pL)$`)

// groupSubformulas replaces each fraction and root with one symbol, the innermost first.
func (r *reader) groupSubformulas(symbols []symbol) []symbol {
	slices.SortStableFunc(symbols, func(a, b symbol) int { return cmp.Compare(a.bounds.Dx(), b.bounds.Dx()) })
	for _, owner := range slices.Clone(symbols) {
		grouped, parts := r.readFraction(owner, symbols)
		if parts == nil {
			grouped, parts = r.readRoot(owner, symbols)
		}
		if parts != nil {
			parts = append(parts, owner)
			grouped.bounds = joinSymbols(parts...).bounds
			symbols = append(slices.DeleteFunc(symbols, func(s symbol) bool {
				return slices.ContainsFunc(parts, func(part symbol) bool { return part.bounds == s.bounds })
			}), grouped)
		}
	}
	// The remaining long bars are underlines and the rules of the paper.
	return selectSymbols(symbols, func(s symbol) bool { return s.getWidth() < 2.5*r.digitHeight || !r.isBar(s) && !s.isFrameIn(symbols) })
}

// isFrameIn reports whether s is drawn around other symbols.
func (s symbol) isFrameIn(symbols []symbol) bool {
	return s.kind == unreadSymbol && len(selectSymbols(symbols, func(other symbol) bool { return other.bounds.In(s.bounds.Inset(2)) })) >= 2
}

func (r *reader) readFraction(bar symbol, symbols []symbol) (fraction symbol, parts []symbol) {
	// The gaps around a minus sign between two other lines add up to more than maxGapSum.
	const maxGapSum, maxOverhang = 1.75, 2
	if !r.isBar(bar) {
		return symbol{}, nil
	}
	numerator, gapAbove := r.findOperand(bar, symbols, func(s symbol) float64 { return bar.getCenterY() - float64(s.bounds.Max.Y) })
	denominator, gapBelow := r.findOperand(bar, symbols, func(s symbol) float64 { return float64(s.bounds.Min.Y) - bar.getCenterY() })
	parts = slices.Concat(numerator, denominator)
	overhang := (bar.getWidth() - joinSymbols(parts...).getWidth()) / r.digitHeight
	if numerator == nil || denominator == nil || gapAbove+gapBelow > maxGapSum*r.digitHeight || overhang > maxOverhang || overhang < -0.4 {
		return symbol{}, nil
	}
	above, below := r.formatRow(r.readGlyphs(numerator)), r.formatRow(r.readGlyphs(denominator))
	return symbol{kind: fractionSymbol, text: addParentheses(above.text) + "/" + addParentheses(below.text), confidence: min(above.confidence, below.confidence)}, parts
}

// findOperand returns the nearest row on the side of bar where measureGap is positive.
func (r *reader) findOperand(bar symbol, symbols []symbol, measureGap func(symbol) float64) (operand []symbol, gap float64) {
	side := selectSymbols(symbols, func(s symbol) bool { return measureGap(s) >= 0 && bar.containsX(s.getCenterX()) })
	slices.SortStableFunc(side, func(a, b symbol) int { return cmp.Compare(measureGap(a), measureGap(b)) })
	if len(side) == 0 || r.isBar(side[0]) || r.isDot(side[0]) && len(side) == 1 {
		return nil, 0
	}
	reach, hasGlyph := measureGap(side[0]), false
	for _, s := range side {
		if measureGap(s) > reach+0.15*r.digitHeight {
			break
		}
		operand, reach, hasGlyph = append(operand, s), max(reach, measureGap(s)+s.getHeight()), hasGlyph || !r.isDot(s)
	}
	if !hasGlyph {
		return nil, 0 // The bar and the dot are a division sign.
	}
	return operand, measureGap(side[0])
}

// readRoot recognizes a radical sign by the symbols under its bar.
func (r *reader) readRoot(sign symbol, symbols []symbol) (root symbol, parts []symbol) {
	if sign.kind != unreadSymbol || sign.getHeight() < r.digitHeight || sign.getWidth() < r.digitHeight {
		return symbol{}, nil
	}
	barStart := sign.bounds.Min.X
	for _, point := range sign.points {
		if float64(point.Y-sign.bounds.Min.Y) > sign.getHeight()/3 {
			barStart = max(barStart, point.X)
		}
	}
	for _, s := range symbols {
		if s.bounds != sign.bounds && s.bounds.Min.X >= barStart-2 && s.isCenteredIn(sign.bounds) {
			parts = append(parts, s)
		}
	}
	if parts == nil {
		return symbol{}, nil
	}
	radicand := r.formatRow(r.readGlyphs(slices.Clone(parts)))
	root = symbol{kind: rootSymbol, text: "sqrt(" + radicand.text + ")", confidence: radicand.confidence}
	// A shape over the hook of the sign is the index of a higher root.
	hook := image.Rect(sign.bounds.Min.X, sign.bounds.Min.Y, barStart-2, sign.bounds.Max.Y)
	if slices.ContainsFunc(symbols, func(s symbol) bool { return s.bounds != sign.bounds && s.isCenteredIn(hook) }) {
		root.confidence = doubtfulConfidence
	}
	return root, parts
}

func addParentheses(text string) string {
	if atomPattern.MatchString(text) {
		return text
	}
	return "(" + text + ")"
}
