package translate

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// minUpperCaseLetters keeps "WC" and "5 A" from counting as upper-case lines.
const minUpperCaseLetters = 3

func isUpperCase(text string) bool {
	upperCount, lowerCount := 0, 0
	for _, character := range numberPattern.ReplaceAllString(text, "") {
		if unicode.IsUpper(character) {
			upperCount++
		} else if unicode.IsLower(character) && character != 'ß' {
			lowerCount++
		}
	}
	return upperCount >= minUpperCaseLetters && lowerCount == 0
}

// normalizeSegment returns segment as the dictionaries spell it: composed, with straight apostrophes
// and single spaces, and in lower case if it is all capitals.
func normalizeSegment(segment string) string {
	text := strings.Join(strings.Fields(strings.ReplaceAll(norm.NFC.String(segment), "’", "'")), " ")
	if isUpperCase(text) {
		return strings.ToLower(text)
	}
	return text
}

// matchCase writes translation in capitals, or with an initial capital, when original is so.
func matchCase(translation, original string) string {
	if isUpperCase(original) {
		upper := strings.ToUpper(translation)
		for _, number := range numberPattern.FindAllString(original, -1) {
			upper = strings.ReplaceAll(upper, strings.ToUpper(number), number)
		}
		return upper
	}
	start := strings.IndexFunc(translation, isAlphanumeric)
	if start < 0 || !startsWith(original, unicode.IsUpper) {
		return translation
	}
	first, size := utf8.DecodeRuneInString(translation[start:])
	return translation[:start] + string(unicode.ToUpper(first)) + translation[start+size:]
}

// startsWith tests the first letter or digit of text.
func startsWith(text string, test func(rune) bool) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(text, func(character rune) bool { return !isAlphanumeric(character) }))
	return test(first)
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
