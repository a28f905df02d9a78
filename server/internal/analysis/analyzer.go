// Package analysis turns text into the terms that the index stores: it segments, folds and stems
// words. A change to its output needs a migration that rebuilds the index.
package analysis

import (
	"cmp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/blevesearch/snowballstem"
	"github.com/cespare/xxhash/v2"
)

const (
	defaultLanguage   = "en"
	averageTokenBytes = 6
)

// Term is the 64-bit hash of a stem. The stem of a word in Latin script is qualified by its language.
type Term uint64

// NewTerm returns the Term of text as it is, without analysis.
func NewTerm(text string) Term {
	return Term(xxhash.Sum64String(text))
}

// Kind classifies a Token.
type Kind uint8

// The kinds of Token.
const (
	Word Kind = iota
	StopWord
	// Bigram is a pair of characters of an unspaced script, which need not be a word.
	Bigram
)

// Token is one occurrence of a Term. Start and End are byte offsets into the text.
type Token struct {
	Term       Term
	Start, End int32
	Kind       Kind
}

// Analyzer tokenizes text of one language. All analyzers produce the same token boundaries.
type Analyzer struct {
	// Name is the language by which words in Latin script are stemmed.
	Name string
}

// GetAnalyzer returns the Analyzer for a BCP 47 tag. A language without a Latin-script stemmer
// gets the English one, which suits the English words on Chinese or Russian pages.
func GetAnalyzer(tag string) Analyzer {
	base := GetBaseLanguage(tag)
	if _, ok := latinLanguages[base]; !ok {
		return Analyzer{Name: defaultLanguage}
	}
	return Analyzer{Name: base}
}

// Tokenize returns the tokens of text in order, stop words included.
func (a Analyzer) Tokenize(text string) []Token {
	tokens := make([]Token, 0, len(text)/averageTokenBytes+1)
	for word := range segmentWords(text) {
		if word.isUnspaced {
			tokens = appendBigrams(tokens, text, word)
			continue
		}
		term, kind := a.analyzeCached(text[word.start:word.end])
		tokens = append(tokens, Token{Term: term, Start: int32(word.start), End: int32(word.end), Kind: kind})
	}
	return tokens
}

// appendBigrams appends each pair of adjacent characters, and each Han character, which can be a word alone.
func appendBigrams(tokens []Token, text string, run span) []Token {
	newToken := func(start, end int, kind Kind) Token {
		return Token{Term: NewTerm(Fold(text[start:end])), Start: int32(start), End: int32(end), Kind: kind}
	}
	previousStart := -1
	for offset, r := range text[run.start:run.end] {
		start := run.start + offset
		end := start + utf8.RuneLen(r)
		if previousStart >= 0 {
			tokens = append(tokens, newToken(previousStart, end, Bigram))
		}
		if unicode.Is(unicode.Han, r) || end-start == run.end-run.start {
			tokens = append(tokens, newToken(start, end, Word))
		}
		previousStart = start
	}
	return tokens
}

func (a Analyzer) analyzeWord(word string) (Term, Kind) {
	folded := Fold(word)
	first, _ := utf8.DecodeRuneInString(folded)
	switch {
	case unicode.Is(unicode.Latin, first):
		return latinLanguages[a.Name].analyze(a.Name+":", strings.ReplaceAll(folded, ".", ""))
	case unicode.Is(unicode.Cyrillic, first):
		return cyrillicLanguage.analyze("", folded)
	case unicode.Is(unicode.Arabic, first):
		return arabicLanguage.analyze("", folded)
	default:
		return NewTerm(strings.ReplaceAll(folded, ",", "")), Word
	}
}

func (l language) analyze(qualifier, folded string) (Term, Kind) {
	const maxElidedBytes = 5
	if article, rest, ok := strings.Cut(folded, "'"); ok && l.hasElision && len(article) <= maxElidedBytes {
		folded = rest
	}
	if l.getStopWords()[folded] {
		return NewTerm(qualifier + folded), StopWord
	}
	stemmer := snowballstem.NewEnv(cmp.Or(l.baseForms[folded], folded))
	l.stem(stemmer)
	return NewTerm(qualifier + stemmer.Current()), Word
}
