package analysis

import (
	"testing"

	"github.com/google/go-cmp/cmp"
)

func listTokenTexts(text string) []string {
	var texts []string
	for _, token := range GetAnalyzer("en").Tokenize(text) {
		texts = append(texts, text[token.Start:token.End])
	}
	return texts
}

func TestTokenBoundaries(t *testing.T) {
	tests := []struct {
		name, text string
		expected   []string
	}{
		{"punctuation and emoji are dropped", "Hello, world! 🧥", []string{"Hello", "world"}},
		{"names with symbols stay whole", "C++, C# and AT&T", []string{"C++", "C#", "and", "AT&T"}},
		{"a qualified name is split", "java.util.List max_size", []string{"java", "util", "List", "max", "size"}},
		{"numbers and acronyms stay whole", "U.S. 3.14", []string{"U.S", "3.14"}},
		{"Han gives characters and pairs", "东京都", []string{"东", "东京", "京", "京都", "都"}},
		{"kana gives pairs", "りんご", []string{"りん", "んご"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if diff := cmp.Diff(test.expected, listTokenTexts(test.text)); diff != "" {
				t.Error(diff)
			}
		})
	}
}

func TestVariantsOfAWordShareATerm(t *testing.T) {
	tests := []struct{ name, language, first, second string }{
		{"case and plural", "en-GB", "Zippers", "zipper"},
		{"irregular verb", "en", "began", "begins"},
		{"accent", "es", "canción", "cancion"},
		{"decomposed accent", "fr", "cafe\u0301", "café"},
		{"elision", "fr", "l’eau", "eau"},
		{"sharp s", "de", "Straße", "strasse"},
		{"Russian case ending", "ru", "книгами", "Книга"},
		{"Arabic article and vowel marks", "ar", "الكِتَاب", "كتاب"},
		{"full-width letters", "ja", "ＡＢＣ", "abc"},
		{"thousands separator", "en", "1,000", "1000"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			analyzer := GetAnalyzer(test.language)
			if analyzer.Tokenize(test.first)[0].Term != analyzer.Tokenize(test.second)[0].Term {
				t.Errorf("%q and %q have different terms", test.first, test.second)
			}
		})
	}
}

func TestStopWordsDependOnTheLanguage(t *testing.T) {
	german, english := GetAnalyzer("de").Tokenize("die")[0], GetAnalyzer("en").Tokenize("die")[0]
	if german.Kind != StopWord || english.Kind != Word {
		t.Errorf("kinds = %v and %v, expected a German stop word and an English word", german.Kind, english.Kind)
	}
}

func FuzzTokenize(f *testing.F) {
	f.Add("C++ AT&T l'eau 东京 ｶﾞ a.b_c")
	f.Add("\xff\u0301é")
	f.Fuzz(func(t *testing.T, text string) {
		previousStart := int32(0)
		for _, token := range GetAnalyzer("fr").Tokenize(text) {
			if token.Start < previousStart || token.End <= token.Start || int(token.End) > len(text) {
				t.Fatalf("token %+v is out of order or out of range", token)
			}
			previousStart = token.Start
		}
	})
}

func TestCachedWordKeepsTheTermOfEachLanguage(t *testing.T) {
	for _, language := range []string{"en", "de", "en", "de"} {
		analyzer := GetAnalyzer(language)
		expectedTerm, expectedKind := analyzer.analyzeWord("die")
		if term, kind := analyzer.analyzeCached("die"); term != expectedTerm || kind != expectedKind {
			t.Errorf("analyzeCached in %s = %d, %d, expected %d, %d", language, term, kind, expectedTerm, expectedKind)
		}
	}
}
