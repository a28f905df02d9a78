package formula

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	proseWordPattern = regexp.MustCompile(`^\PL?\pL{3,}|^(?:of|to|in|is|de|en)$`)
	// plainWordPattern matches the words and numbers that Tesseract reads better than package glyph.
	plainWordPattern = regexp.MustCompile(`^[($€£"“¿]?([\pL'’/-]{2,}|[A-Zaà]|\d[\d.,]*(\pL{2,})?)[.,:;?!%)"”]*$`)
	// raisedUnitPattern matches a unit, the character that Tesseract reads for its exponent, and punctuation.
	raisedUnitPattern = regexp.MustCompile(`^(m?/s|[cdkm]m|k?g/c?m|N/m|ft)[^\pL.,]?([.,?]?)$`)
	fiveTermPattern   = regexp.MustCompile(`^\(?5[abcmntxyz][).]?$`)
	nonDigitPattern   = regexp.MustCompile(`\D`)
)

// replaceWords replaces the glyphs of each word in a line of prose with Tesseract's reading of it.
func (r *reader) replaceWords(symbols []symbol, textLines [][]Word) []symbol {
	for _, words := range textLines {
		if !slices.ContainsFunc(words, isProseWord) {
			continue
		}
		for _, word := range words {
			isInside := func(s symbol) bool { return s.isCenteredIn(word.Bounds) }
			parts := selectSymbols(symbols, isInside)
			if len(parts) == 0 || slices.ContainsFunc(parts, func(s symbol) bool { return s.kind != unreadSymbol }) {
				continue
			}
			if replacement, isWord := r.readWord(word, parts); isWord {
				symbols = append(slices.DeleteFunc(symbols, isInside), replacement)
			}
		}
	}
	return symbols
}

func isProseWord(word Word) bool {
	const minProseConfidence = 0.7
	return word.Confidence >= minProseConfidence && proseWordPattern.MatchString(word.Text) && plainWordPattern.MatchString(word.Text)
}

// readWord compares word with the glyphs of parts where a mistake changes the answer. isWord is false
// when the glyphs are the better reading.
func (r *reader) readWord(word Word, parts []symbol) (replacement symbol, isWord bool) {
	const minWordConfidence, minSureConfidence, maxTermLength = 0.3, 0.9, 4
	replacement = symbol{kind: wordSymbol, text: word.Text, bounds: joinSymbols(parts...).bounds, confidence: 1}
	if exponent, hasExponent := r.findSuperscript(parts); hasExponent {
		unit := raisedUnitPattern.FindStringSubmatch(word.Text)
		if unit == nil {
			return symbol{}, false
		}
		replacement.text, replacement.confidence = unit[1]+"^"+exponent.text+unit[2], exponent.confidence
		return replacement, true
	}
	if word.Confidence < minWordConfidence || !plainWordPattern.MatchString(word.Text) {
		return symbol{}, false
	}
	isNumber := strings.ContainsFunc(word.Text, unicode.IsDigit)
	if !isNumber && len(parts) > maxTermLength && word.Confidence >= minSureConfidence {
		return replacement, true
	}
	glyphs := r.readGlyphs(parts)
	read := r.formatRow(glyphs)
	switch {
	case isNumber && nonDigitPattern.ReplaceAllString(read.text, "") == nonDigitPattern.ReplaceAllString(word.Text, "") && !slices.ContainsFunc(glyphs, symbol.isOperator):
		return replacement, true
	// Tesseract reads terms such as 5x and 9y as words. A word's o, l and S look like 0, 1 and 5.
	case read.confidence >= minConfidence && (isNumber || strings.ContainsAny(read.text, "2346789+=") || fiveTermPattern.MatchString(read.text)):
		return symbol{}, false
	case isNumber && word.Confidence < minSureConfidence:
		replacement.confidence = doubtfulConfidence
	}
	return replacement, true
}

// findSuperscript returns a digit among parts that stands well above the glyph before it.
func (r *reader) findSuperscript(parts []symbol) (digit symbol, isPresent bool) {
	sortByLeft(parts)
	for index, part := range parts[1:] {
		base := parts[index]
		if part.getHeight() > 0.45*r.digitHeight && part.getHeight() < 0.85*r.digitHeight && base.getHeight() > 0.5*r.digitHeight &&
			float64(part.bounds.Max.Y) < float64(base.bounds.Max.Y)-0.3*r.digitHeight && part.bounds.Min.Y < base.bounds.Min.Y-2 {
			if digit = classifyShape(part); digit.isDigit() {
				return digit, true
			}
		}
	}
	return symbol{}, false
}
