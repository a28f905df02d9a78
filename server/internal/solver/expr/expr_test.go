package expr

import (
	"errors"
	"testing"
)

func TestParseReadsWhatPeopleType(t *testing.T) {
	for name, current := range map[string]struct{ text, expected string }{
		"implicit multiplication":    {"2x(x+1)", "2x(x + 1)"},
		"superscripts":               {"x²+2⁻¹", "x² + 2⁻¹"},
		"typographic operators":      {"6÷2×3−1", "(6/2) × 3 − 1"},
		"decimal comma":              {"2,5x", "2.5x"},
		"double asterisk":            {"x**3", "x³"},
		"letter x as times":          {"3 x 4", "3 × 4"},
		"fraction as coefficient":    {"1/2x", "(1/2)x"},
		"monomial after ÷":           {"6x^2 ÷ 2x", "6x²/(2x)"},
		"function without parens":    {"sin 2x", "sin(2x)"},
		"square brackets":            {"2[x+1]", "2(x + 1)"},
		"absolute value":             {"|x-1|", "|x − 1|"},
		"scientific notation":        {"1.5e3", "1500"},
		"negative exponent in a sum": {"1e-3 + 1", "0.001 + 1"},
		"exponent without brackets":  {"e^2x", "e^(2x)"},
		"factor after a superscript": {"e²x", "e²x"},
		"common logarithm":           {"log10(x)", "log(x)"},
		"full-width characters":      {"２ｘ＋１", "2x + 1"},
	} {
		t.Run(name, func(t *testing.T) {
			node, err := Parse(current.text)
			if err != nil || node.String() != current.expected {
				t.Errorf("Parse(%q) = %v, %v, expected %s", current.text, node, err, current.expected)
			}
		})
	}
}

func TestParseRejectsInvalidSyntax(t *testing.T) {
	for _, text := range []string{"", "2 +", "(1", "1)", "2 3", "x2", "memorial", "5 km", "1.2.3", "3!", "log2(64)", "log2 x", "log(2,8)", "sin2(x)", "f(3)"} {
		if node, err := Parse(text); !errors.Is(err, ErrSyntax) {
			t.Errorf("Parse(%q) = %v, %v, expected ErrSyntax", text, node, err)
		}
	}
}

func FuzzParse(f *testing.F) {
	for _, seed := range []string{"2x(x+1)", "-(a-b)/-c", "√2x", "1 1/2 ÷ 3/4", "|x|^-2", "nthRoot(x, 5)", "15% * 80", "x^y^z", "sin x cos x"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		node, err := Parse(text)
		if err != nil {
			return
		}
		reparsed, err := Parse(node.String())
		if err != nil {
			return
		}
		if _, unequalCount := CompareAtSamples(node, reparsed, 1); unequalCount > 0 {
			t.Errorf("%q is formatted as %s, which reads as %s", text, node, reparsed)
		}
	})
}
