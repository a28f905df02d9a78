package analysis

import (
	"slices"
	"testing"
)

func TestPhoneNumberIsFoundInAnyFormat(t *testing.T) {
	key := GetPhoneKey("+1 202-555-0143")
	for name, text := range map[string]string{
		"parentheses":          "Call (202) 555-0143 today.",
		"dots":                 "Call 202.555.0143.",
		"no separators":        "tel:+12025550143",
		"local form":           "Call 555 0143",
		"followed by a number": "Call 202-555-0143 24 hours a day",
	} {
		t.Run(name, func(t *testing.T) {
			if numbers := FindPhoneNumbers(text); len(numbers) != 1 || !slices.Contains(numbers[0].Keys, key) {
				t.Errorf("numbers = %+v, expected one with key %s", numbers, key)
			}
		})
	}
}

func TestShortNumbersAreNotPhoneNumbers(t *testing.T) {
	if numbers := FindPhoneNumbers("Open 9-17 since 1984, at 120 High Street."); numbers != nil {
		t.Errorf("numbers = %+v, expected none", numbers)
	}
}
