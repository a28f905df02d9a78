package spam

import (
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/cespare/xxhash/v2"
)

// maxShortWordLength is the length up to which a word is taken for an article or a preposition.
// Lengths stand in for stop word lists, so that scoring needs no language and no stemming.
const maxShortWordLength = 3

type wordKind int

const (
	// A symbolicWord is a number, a price, an identifier or a table separator. Reference pages and
	// listings repeat their wording around these, so they count as new information.
	symbolicWord wordKind = iota
	shortWord
	contentWord
	// An ideograph is one Han or Katakana character, which is less than a word.
	ideograph
)

type word struct {
	hash uint64
	kind wordKind
}

// splitLines yields the words of each line of text. The slice is reused between lines.
func splitLines(text string) iter.Seq[[]word] {
	return func(yield func([]word) bool) {
		words := make([]word, 0, 128)
		for line := range strings.Lines(strings.ToLower(text)) {
			words = words[:0]
			for field := range strings.FieldsSeq(line) {
				words = appendWords(words, field)
			}
			if !yield(words) {
				return
			}
		}
	}
}

func appendWords(words []word, field string) []word {
	field = strings.TrimFunc(field, isSentencePunctuation)
	if field == "" || field == "-" || field == "##" {
		return words
	}
	kind := contentWord
	for _, character := range field {
		if character >= 'a' && character <= 'z' {
			continue
		}
		if isIdeograph(character) || unicode.Is(unicode.Hiragana, character) {
			return appendIdeographs(words, field)
		}
		if !unicode.IsLetter(character) && !unicode.IsMark(character) && !strings.ContainsRune("-'’", character) {
			kind = symbolicWord
		}
	}
	if kind == contentWord && utf8.RuneCountInString(field) <= maxShortWordLength {
		kind = shortWord
	}
	return append(words, word{hash: xxhash.Sum64String(field), kind: kind})
}

// appendIdeographs splits text that is written without spaces into characters.
func appendIdeographs(words []word, text string) []word {
	for _, character := range text {
		switch hash := uint64(character); {
		case isIdeograph(character):
			words = append(words, word{hash: hash, kind: ideograph})
		case unicode.Is(unicode.Hiragana, character):
			words = append(words, word{hash: hash, kind: shortWord})
		case !unicode.IsPunct(character):
			words = append(words, word{hash: hash, kind: symbolicWord})
		}
	}
	return words
}

func isIdeograph(character rune) bool {
	return character >= 0x2E80 && unicode.In(character, unicode.Han, unicode.Katakana)
}

func isSentencePunctuation(character rune) bool {
	return (character < 'a' || character > 'z') && strings.ContainsRune(`.,!?"“”«»`, character)
}
