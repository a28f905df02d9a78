package chat

import (
	"testing"
	"unicode/utf8"
)

func FuzzReasoningFilterIgnoresFragmentBoundaries(f *testing.F) {
	f.Add(" <thi", "nk>Plan.</think>\nReply.")
	f.Fuzz(func(t *testing.T, first, second string) {
		if !utf8.ValidString(first) || !utf8.ValidString(second) {
			return // A fragment is a decoded JSON string.
		}
		var whole, fragmented reasoningFilter
		expected := whole.filterFragment(first + second)
		if actual := fragmented.filterFragment(first) + fragmented.filterFragment(second); actual != expected {
			t.Errorf("reply = %q, expected %q", actual, expected)
		}
	})
}
