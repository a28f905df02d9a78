package numbers

import "testing"

func TestReplaceCardinals(t *testing.T) {
	for text, expected := range map[string]string{
		"Three hundred twenty-nine cards": "329 cards",
		"two thousand and five":           "2005",
		"seventeen and seventy":           "17 and 70",
		"someone often":                   "someone often",
	} {
		if actual := ReplaceCardinals(text); actual != expected {
			t.Errorf("ReplaceCardinals(%q) = %q, expected %q", text, actual, expected)
		}
	}
}

func FuzzReplaceCardinals(f *testing.F) {
	f.Add("one million two hundred and five thirds of it")
	f.Fuzz(func(t *testing.T, text string) {
		replaced := ReplaceCardinals(text)
		if again := ReplaceCardinals(replaced); again != replaced {
			t.Errorf("%q becomes %q and then %q", text, replaced, again)
		}
		ReplaceFractions(replaced)
	})
}
