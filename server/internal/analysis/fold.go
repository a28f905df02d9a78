package analysis

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// optionalMarks are accents, Hebrew points, Arabic vowel marks and tatweel, and invisible
// formatting characters. The marks of other scripts change the word, so they stay.
var optionalMarks = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x00AD, Hi: 0x00AD, Stride: 1},
	{Lo: 0x0300, Hi: 0x036F, Stride: 1},
	{Lo: 0x0591, Hi: 0x05BD, Stride: 1},
	{Lo: 0x0640, Hi: 0x0640, Stride: 1},
	{Lo: 0x064B, Hi: 0x065F, Stride: 1},
	{Lo: 0x0670, Hi: 0x0670, Stride: 1},
	{Lo: 0x200B, Hi: 0x200F, Stride: 1},
	{Lo: 0xFEFF, Hi: 0xFEFF, Stride: 1},
}}

// letterVariants maps the letters that Unicode does not decompose. It also recomposes the Cyrillic
// short i, which is a letter of its own.
var letterVariants = strings.NewReplacer(
	"и\u0306", "й", "ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ς", "σ", "’", "'", "ى", "ي",
)

// Fold removes the differences of case, accents and character width from text.
func Fold(text string) string {
	if !strings.ContainsFunc(text, func(r rune) bool { return r >= utf8.RuneSelf }) {
		return strings.ToLower(text)
	}
	decomposed := letterVariants.Replace(strings.ToLower(norm.NFKD.String(text)))
	return norm.NFC.String(strings.Map(func(r rune) rune {
		if unicode.Is(optionalMarks, r) {
			return -1
		}
		return r
	}, decomposed))
}
