package analysis

import (
	"strings"
	"sync"

	bleve "github.com/blevesearch/bleve/v2/analysis"
	"github.com/blevesearch/bleve/v2/analysis/lang/ar"
	"github.com/blevesearch/bleve/v2/analysis/lang/da"
	"github.com/blevesearch/bleve/v2/analysis/lang/de"
	"github.com/blevesearch/bleve/v2/analysis/lang/en"
	"github.com/blevesearch/bleve/v2/analysis/lang/es"
	"github.com/blevesearch/bleve/v2/analysis/lang/fi"
	"github.com/blevesearch/bleve/v2/analysis/lang/fr"
	"github.com/blevesearch/bleve/v2/analysis/lang/hu"
	"github.com/blevesearch/bleve/v2/analysis/lang/it"
	"github.com/blevesearch/bleve/v2/analysis/lang/nl"
	"github.com/blevesearch/bleve/v2/analysis/lang/no"
	"github.com/blevesearch/bleve/v2/analysis/lang/pt"
	"github.com/blevesearch/bleve/v2/analysis/lang/ro"
	"github.com/blevesearch/bleve/v2/analysis/lang/ru"
	"github.com/blevesearch/bleve/v2/analysis/lang/sv"
	"github.com/blevesearch/bleve/v2/analysis/lang/tr"
	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/arabic"
	"github.com/blevesearch/snowballstem/danish"
	"github.com/blevesearch/snowballstem/dutch"
	"github.com/blevesearch/snowballstem/english"
	"github.com/blevesearch/snowballstem/finnish"
	"github.com/blevesearch/snowballstem/french"
	"github.com/blevesearch/snowballstem/german"
	"github.com/blevesearch/snowballstem/hungarian"
	"github.com/blevesearch/snowballstem/italian"
	"github.com/blevesearch/snowballstem/norwegian"
	"github.com/blevesearch/snowballstem/portuguese"
	"github.com/blevesearch/snowballstem/romanian"
	"github.com/blevesearch/snowballstem/russian"
	"github.com/blevesearch/snowballstem/spanish"
	"github.com/blevesearch/snowballstem/swedish"
	"github.com/blevesearch/snowballstem/turkish"
)

type language struct {
	stem         func(*snowballstem.Env) bool
	getStopWords func() map[string]bool
	// baseForms maps irregular forms to the form that is stemmed in their place.
	baseForms map[string]string
	// hasElision is true when an article or pronoun is joined to the next word, as in "l'eau".
	hasElision bool
}

var latinLanguages = map[string]language{
	"da": {stem: danish.Stem, getStopWords: parseStopWords(da.DanishStopWords)},
	"de": {stem: german.Stem, getStopWords: parseStopWords(de.GermanStopWords, "wer", "wann", "warum")},
	"en": {stem: english.Stem, getStopWords: parseStopWords(en.EnglishStopWords, "can", "will"), baseForms: parseIrregularForms(englishIrregularForms)},
	"es": {stem: spanish.Stem, getStopWords: parseStopWords(es.SpanishStopWords, "cuantos", "cuantas", "cuanto", "cuales")},
	"fi": {stem: finnish.Stem, getStopWords: parseStopWords(fi.FinnishStopWords)},
	"fr": {stem: french.Stem, getStopWords: parseStopWords(fr.FrenchStopWords, "comment", "pourquoi", "combien", "quand"), hasElision: true},
	"hu": {stem: hungarian.Stem, getStopWords: parseStopWords(hu.HungarianStopWords)},
	"it": {stem: italian.Stem, getStopWords: parseStopWords(it.ItalianStopWords), hasElision: true},
	"nl": {stem: dutch.Stem, getStopWords: parseStopWords(nl.DutchStopWords)},
	"no": {stem: norwegian.Stem, getStopWords: parseStopWords(no.NorwegianStopWords)},
	"pt": {stem: portuguese.Stem, getStopWords: parseStopWords(pt.PortugueseStopWords)},
	"ro": {stem: romanian.Stem, getStopWords: parseStopWords(ro.RomanianStopWords)},
	"sv": {stem: swedish.Stem, getStopWords: parseStopWords(sv.SwedishStopWords)},
	"tr": {stem: turkish.Stem, getStopWords: parseStopWords(tr.TurkishStopWords)},
}

// Words in these scripts are analyzed the same way on a page of any language.
var (
	cyrillicLanguage = language{stem: russian.Stem, getStopWords: parseStopWords(ru.RussianStopWords, "сколько", "почему", "какие", "какое", "каком", "каких")}
	arabicLanguage   = language{stem: arabic.Stem, getStopWords: parseStopWords(ar.ArabicStopWords, "ماذا", "متى", "كيف", "لماذا", "هل", "كم", "اين")}
)

// parseStopWords returns a function that parses a Snowball word list on first use.
func parseStopWords(list []byte, additions ...string) func() map[string]bool {
	return sync.OnceValue(func() map[string]bool {
		parsed := bleve.NewTokenMap()
		for line := range strings.Lines(string(list) + "\n" + strings.Join(additions, " ")) {
			parsed.LoadLine(line)
		}
		stopWords := map[string]bool{}
		for word := range parsed {
			stopWords[Fold(word)] = true
		}
		return stopWords
	})
}

// GetBaseLanguage returns the lower-case primary subtag of a BCP 47 tag: "en" for "en-GB".
func GetBaseLanguage(tag string) string {
	base, _, _ := strings.Cut(strings.ReplaceAll(tag, "_", "-"), "-")
	return strings.ToLower(base)
}
