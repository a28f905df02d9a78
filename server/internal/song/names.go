package song

import (
	"cmp"
	"path/filepath"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxNameRunes = 200

// trackNumber matches "01 ", "1. " and "12 - ", but not the start of "99 Luftballons".
var trackNumber = regexp.MustCompile(`^(0\d[ .-]+|\d{1,3}(\. | - ))`)

// parseFileName reads "Title" or "Artist - Title", with an optional track number.
func parseFileName(path string) (title, artist string) {
	name := strings.ReplaceAll(removeExtension(filepath.Base(path)), "_", " ")
	name = cmp.Or(trackNumber.ReplaceAllString(name, ""), name)
	if artist, title, hasArtist := strings.Cut(name, " - "); hasArtist && strings.TrimSpace(title) != "" {
		return title, artist
	}
	return name, ""
}

func removeExtension(path string) string {
	return strings.TrimSuffix(path, filepath.Ext(path))
}

// cleanName returns name as one line of valid, composed text of a bounded length.
func cleanName(name string) string {
	words := strings.FieldsFunc(norm.NFC.String(name), func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	runes := []rune(strings.Join(words, " "))
	return string(runes[:min(len(runes), maxNameRunes)])
}

// normalizeName returns the key under which spellings of a title or an artist are the same. A name
// without letters or digits is its own key.
func normalizeName(name string) string {
	const firstAccent, lastAccent = '\u0300', '\u036f'
	return cmp.Or(strings.Map(func(r rune) rune {
		if r >= firstAccent && r <= lastAccent || !unicode.In(r, unicode.Letter, unicode.Number, unicode.Mark) {
			return -1
		}
		return unicode.ToLower(r)
	}, norm.NFD.String(name)), name)
}
