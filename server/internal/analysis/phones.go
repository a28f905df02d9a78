package analysis

import (
	"regexp"
	"strings"
)

const (
	// phoneKeyDigits is the length of a local number, which every way to write a number ends with.
	phoneKeyDigits = 7
	maxPhoneDigits = 15
)

var phonePattern = regexp.MustCompile(`\+?\(?\d(?:\)?[ \x{a0}./\x{2010}-\x{2015}-]{0,3}\(?\d){6,}`)

// PhoneNumber is a run of digits in a text that could be a phone number.
type PhoneNumber struct {
	Start, End int
	// Keys holds GetPhoneKey of each prefix that ends a digit group, because the run can continue
	// with an unrelated number.
	Keys []string
}

// ExtractDigits returns the ASCII digits of text.
func ExtractDigits(text string) string {
	return strings.Map(func(r rune) rune {
		if r < '0' || r > '9' {
			return -1
		}
		return r
	}, text)
}

// GetPhoneKey returns the digits that identify phone with or without its country and area code.
func GetPhoneKey(phone string) string {
	digits := ExtractDigits(phone)
	return digits[max(0, len(digits)-phoneKeyDigits):]
}

// FindPhoneNumbers returns the runs of at least seven digits in text.
func FindPhoneNumbers(text string) []PhoneNumber {
	if !hasDigitRun(text) {
		return nil
	}
	var numbers []PhoneNumber
	for _, location := range phonePattern.FindAllStringIndex(text, -1) {
		number, digits := PhoneNumber{Start: location[0], End: location[1]}, ""
		for group := range strings.FieldsFuncSeq(text[number.Start:number.End], func(r rune) bool { return r < '0' || r > '9' }) {
			digits = digits[max(0, len(digits)-maxPhoneDigits):] + group
			if len(digits) >= phoneKeyDigits {
				number.Keys = append(number.Keys, GetPhoneKey(digits))
			}
		}
		numbers = append(numbers, number)
	}
	return numbers
}

// hasDigitRun is a quick test that spares most texts the regular expression.
func hasDigitRun(text string) bool {
	digitCount := 0
	for index := range len(text) {
		switch character := text[index]; {
		case character >= '0' && character <= '9':
			if digitCount++; digitCount >= phoneKeyDigits {
				return true
			}
		case character >= 'A' && character <= 'z':
			digitCount = 0
		}
	}
	return false
}
