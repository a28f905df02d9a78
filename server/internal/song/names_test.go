package song

import (
	"strings"
	"testing"
	"unicode/utf8"
)

func TestFileNameGivesTitleAndArtist(t *testing.T) {
	tests := []struct{ path, expectedTitle, expectedArtist string }{
		{"/music/Greensleeves.mid", "Greensleeves", ""},
		{"Scott Joplin - The Entertainer.mp3", "The Entertainer", "Scott Joplin"},
		{"03 - Scott Joplin - Maple Leaf Rag.flac", "Maple Leaf Rag", "Scott Joplin"},
		{"07_ode_to_joy.ogg", "ode to joy", ""},
		{"76 Trombones.mid", "76 Trombones", ""},
		{"00014.mid", "00014", ""},
	}
	for _, test := range tests {
		t.Run(test.path, func(t *testing.T) {
			if title, artist := parseFileName(test.path); title != test.expectedTitle || artist != test.expectedArtist {
				t.Errorf("title, artist = %q, %q", title, artist)
			}
		})
	}
}

func TestKeyIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	if normalizeName("Frère Jacques!") != normalizeName("frere_jacques") {
		t.Error("keys differ")
	}
}

func TestKeyKeepsMarksThatDistinguishWords(t *testing.T) {
	if normalizeName("はは") == normalizeName("ぱぱ") {
		t.Error("keys are equal")
	}
}

func FuzzFileNameGivesStorableNames(f *testing.F) {
	f.Add("01. Brahms - Wiegenlied.mp3")
	f.Fuzz(func(t *testing.T, path string) {
		title, artist := parseFileName(path)
		if names := cleanName(title) + cleanName(artist); !utf8.ValidString(names) || strings.ContainsRune(names, 0) {
			t.Errorf("names = %q, expected UTF-8 without NUL", names)
		}
	})
}
