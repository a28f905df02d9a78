package ocr

import (
	"cmp"
	"image"
	"regexp"
	"slices"
	"strings"
)

// maxRowDistance is the mean glyph.Match distance above which a row is a drawing or a stain.
const maxRowDistance = 0.42

var (
	proseWordPattern = regexp.MustCompile(`^\PL?\pL{3,}`)
	// plainWordPattern matches the words and numbers that Tesseract reads better than package glyph.
	plainWordPattern = regexp.MustCompile(`^[($€£"“¿]?([\pL'’/-]{2,}|[A-Zaà]|\d[\d.,]*(\pL{2,})?)[.,:;?!%)"”]*$`)
	atomPattern      = regexp.MustCompile(`^([\d.,]+|\pL)$`)
)

// replaceWords replaces the glyphs of each word in a line of prose with Tesseract's reading of it.
func (p *page) replaceWords(readings []reading) {
	const minProseConfidence, minWordConfidence = 0.7, 0.3
	for _, read := range readings {
		if !slices.ContainsFunc(read.words, func(next word) bool {
			return next.confidence >= minProseConfidence && proseWordPattern.MatchString(next.text) && plainWordPattern.MatchString(next.text)
		}) {
			continue
		}
		for _, next := range read.words {
			area := p.locateWord(read, next)
			isInside := func(s symbol) bool {
				return s.kind == unreadSymbol && image.Pt(int(s.getCenterX()), int(s.getCenterY())).In(area)
			}
			parts := slices.DeleteFunc(slices.Clone(p.symbols), func(s symbol) bool { return !isInside(s) })
			if len(parts) > 0 && next.confidence >= minWordConfidence && plainWordPattern.MatchString(next.text) && !p.hasSuperscript(parts) {
				p.symbols = append(slices.DeleteFunc(p.symbols, isInside), symbol{kind: wordSymbol, text: next.text, bounds: joinSymbols(parts...).bounds})
			}
		}
	}
}

func (p page) locateWord(read reading, next word) image.Rectangle {
	cropCenter := float64(read.crop.image.Rect.Dx()) / 2
	toPage := func(cropX, across float64) image.Point {
		x, y := p.box.toLocal(read.box.toPicture((cropX-cropCenter)/read.crop.zoom, across))
		return image.Pt(int((x+p.box.Width/2)*p.zoom), int((y+p.box.Height/2)*p.zoom))
	}
	return image.Rectangle{Min: toPage(next.left-2, -0.65*read.box.Height), Max: toPage(next.right+2, 0.6*read.box.Height)}
}

// hasSuperscript reports whether a digit among parts stands well above the glyph before it.
func (p page) hasSuperscript(parts []symbol) bool {
	sortByLeft(parts)
	for index, part := range parts[1:] {
		base := parts[index]
		if part.getHeight() > 0.45*p.glyphHeight && part.bounds.Min.Y < base.bounds.Min.Y-2 && part.getCenterY() < float64(base.bounds.Min.Y)+0.25*base.getHeight() &&
			base.getHeight() > 0.5*p.glyphHeight && strings.ContainsAny(classifyShape(part).text, "0123456789") {
			return true
		}
	}
	return false
}

// format returns the text of the page. Wrapped prose is joined into one line.
func (p page) format() string {
	var text strings.Builder
	endsInProse := false
	for _, row := range p.groupRows(p.groupSubformulas(p.symbols)) {
		row = p.readGlyphs(row)
		if !isLegibleRow(row) {
			continue
		}
		if endsInProse && row[0].kind == wordSymbol {
			text.WriteByte(' ')
		} else {
			text.WriteByte('\n')
		}
		text.WriteString(p.formatRow(row))
		endsInProse = slices.ContainsFunc(row, func(s symbol) bool { return s.kind == wordSymbol })
	}
	return strings.TrimSpace(text.String())
}

func isLegibleRow(row []symbol) bool {
	distanceSum, operandCount := 0.0, 0
	for _, s := range row {
		if countAlphanumerics(s.text) > 0 {
			distanceSum, operandCount = distanceSum+s.distance, operandCount+1
		}
	}
	return operandCount > 0 && distanceSum/float64(operandCount) < maxRowDistance && (len(row) > 1 || row[0].kind != glyphSymbol)
}

// groupSubformulas replaces each fraction and root with one symbol, the innermost first.
func (p page) groupSubformulas(symbols []symbol) []symbol {
	slices.SortStableFunc(symbols, func(a, b symbol) int { return cmp.Compare(a.bounds.Dx(), b.bounds.Dx()) })
	for _, owner := range slices.Clone(symbols) {
		grouped, parts := p.readFraction(owner, symbols)
		if parts == nil {
			grouped, parts = p.readRoot(owner, symbols)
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
	return slices.DeleteFunc(symbols, func(s symbol) bool { return p.isBar(s) && s.getWidth() > 2.5*p.glyphHeight })
}

func (p page) readFraction(bar symbol, symbols []symbol) (fraction symbol, parts []symbol) {
	// The gaps around a minus sign between two other lines add up to more than maxGapSum.
	const maxGapSum, maxOverhang = 1.75, 2
	if !p.isBar(bar) {
		return symbol{}, nil
	}
	numerator, gapAbove := p.findOperand(bar, symbols, func(s symbol) float64 { return bar.getCenterY() - float64(s.bounds.Max.Y) })
	denominator, gapBelow := p.findOperand(bar, symbols, func(s symbol) float64 { return float64(s.bounds.Min.Y) - bar.getCenterY() })
	parts = slices.Concat(numerator, denominator)
	overhang := (bar.getWidth() - joinSymbols(parts...).getWidth()) / p.glyphHeight
	if numerator == nil || denominator == nil || gapAbove+gapBelow > maxGapSum*p.glyphHeight || overhang > maxOverhang || overhang < -0.4 {
		return symbol{}, nil
	}
	return symbol{kind: fractionSymbol, text: p.formatOperand(numerator) + "/" + p.formatOperand(denominator)}, parts
}

// findOperand returns the nearest row on the side of bar where measureGap is positive.
func (p page) findOperand(bar symbol, symbols []symbol, measureGap func(symbol) float64) (operand []symbol, gap float64) {
	side := slices.DeleteFunc(slices.Clone(symbols), func(s symbol) bool { return measureGap(s) < 0 || !bar.containsX(s.getCenterX()) })
	slices.SortStableFunc(side, func(a, b symbol) int { return cmp.Compare(measureGap(a), measureGap(b)) })
	if len(side) == 0 || p.isBar(side[0]) || p.isDot(side[0]) && len(side) == 1 {
		return nil, 0
	}
	reach, hasGlyph := measureGap(side[0]), false
	for _, s := range side {
		if measureGap(s) > reach+0.15*p.glyphHeight {
			break
		}
		operand, reach, hasGlyph = append(operand, s), max(reach, measureGap(s)+s.getHeight()), hasGlyph || !p.isDot(s)
	}
	if !hasGlyph {
		return nil, 0 // The bar and the dot are a division sign.
	}
	return operand, measureGap(side[0])
}

// readRoot recognizes a radical sign by the symbols under its bar.
func (p page) readRoot(sign symbol, symbols []symbol) (root symbol, parts []symbol) {
	if sign.kind != unreadSymbol || sign.getHeight() < p.glyphHeight || sign.getWidth() < p.glyphHeight {
		return symbol{}, nil
	}
	barStart := sign.bounds.Min.X
	for _, point := range sign.points {
		if float64(point.Y-sign.bounds.Min.Y) > sign.getHeight()/3 {
			barStart = max(barStart, point.X)
		}
	}
	for _, s := range symbols {
		if s.bounds != sign.bounds && s.bounds.Min.X >= barStart-2 && image.Pt(int(s.getCenterX()), int(s.getCenterY())).In(sign.bounds) {
			parts = append(parts, s)
		}
	}
	if parts == nil {
		return symbol{}, nil
	}
	return symbol{kind: rootSymbol, text: "sqrt(" + p.formatRow(p.readGlyphs(slices.Clone(parts))) + ")"}, parts
}

func (p page) formatOperand(symbols []symbol) string {
	return parenthesize(p.formatRow(p.readGlyphs(symbols)))
}

func parenthesize(text string) string {
	if atomPattern.MatchString(text) {
		return text
	}
	return "(" + text + ")"
}

// groupRows returns the rows from top to bottom. Superscripts belong to the row of their base.
func (p page) groupRows(symbols []symbol) (rows [][]symbol) {
	// Only the middle of a symbol counts, because descenders may reach into the next row.
	getCore := func(s symbol) (top, bottom float64) {
		return s.getCenterY() - s.getHeight()/4, s.getCenterY() + s.getHeight()/4
	}
	slices.SortStableFunc(symbols, func(a, b symbol) int {
		topA, _ := getCore(a)
		topB, _ := getCore(b)
		return cmp.Compare(topA, topB)
	})
	reach := 0.0
	for _, s := range symbols {
		top, bottom := getCore(s)
		if rows == nil || top > reach+0.42*p.glyphHeight {
			rows = append(rows, nil)
		}
		rows[len(rows)-1], reach = append(rows[len(rows)-1], s), max(reach, bottom)
	}
	return rows
}
