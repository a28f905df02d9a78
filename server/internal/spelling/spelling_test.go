package spelling

import "testing"

func TestFindCorrections(t *testing.T) {
	dictionaries := []*Dictionary{
		NewDictionary(map[string]int{"zipper": 3, "receive": 2, "relieve": 2, "separate": 1, "water": 20, "wafer": 30}),
		NewDictionary(map[string]int{"water": 20, "kitchen": 1}),
	}
	tests := []struct{ name, typed, expected string }{
		{"single letter for a double", "ziper", "zipper"},
		{"swapped letters", "recieve", "receive"},
		{"wrong vowel", "seperate", "separate"},
		{"swapped first letters", "iktchen", "kitchen"},
		{"counts are summed over dictionaries", "waber", "water"},
		{"no similar word", "xylophone", ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if best := append(FindCorrections(test.typed, dictionaries), "")[0]; best != test.expected {
				t.Errorf("correction = %q, expected %q", best, test.expected)
			}
		})
	}
}
