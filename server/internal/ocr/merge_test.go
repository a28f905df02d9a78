package ocr

import "testing"

func TestMergeWords(t *testing.T) {
	for name, test := range map[string]struct {
		first, second []word
		expected      string
	}{
		"takes the more confident word of each position": {
			first:    []word{{"TOTAL", 0, 50, 0.9}, {"24.OO", 60, 100, 0.4}},
			second:   []word{{"T0TAL", 0, 50, 0.5}, {"24.00", 60, 100, 0.9}},
			expected: "TOTAL 24.00",
		},
		"compares a split word with the whole one": {
			first:    []word{{"SUB", 0, 28, 0.5}, {"TOTAL", 30, 80, 0.6}},
			second:   []word{{"SUBTOTAL", 0, 80, 0.9}},
			expected: "SUBTOTAL",
		},
		"ignores a confident fragment": {
			first:    []word{{"SUBTOTAL", 0, 80, 0.5}},
			second:   []word{{"SU", 0, 20, 0.9}},
			expected: "SUBTOTAL",
		},
		"adds a word that the first reading lacks": {
			first:    []word{{"CASH", 60, 100, 0.9}},
			second:   []word{{"2", 0, 10, 0.9}, {"CASH", 60, 100, 0.9}},
			expected: "2 CASH",
		},
	} {
		t.Run(name, func(t *testing.T) {
			if text := (reading{words: mergeWords(test.first, test.second)}).getText(); text != test.expected {
				t.Errorf("text = %q, expected %q", text, test.expected)
			}
		})
	}
}
