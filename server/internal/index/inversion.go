package index

import (
	"math"
	"runtime"
	"slices"
	"strings"
	"sync"
	"unicode"

	"querent/internal/analysis"
)

// TitleWeight is how many occurrences in the text one occurrence in the title counts as.
const TitleWeight = 2

// analyzedPage is a page with everything that the index derives from it.
type analyzedPage struct {
	Page
	record      pageRecord
	terms       []analysis.Term
	frequencies []uint8
	completions []completion
}

// analyzePages analyzes pages on all cores. It also counts their words, for spelling correction.
func analyzePages(pages []Page) ([]analyzedPage, map[string]int) {
	analyzed := make([]analyzedPage, len(pages))
	wordCounts := make([]map[string]int, min(runtime.GOMAXPROCS(0), len(pages)))
	var workers sync.WaitGroup
	for worker := range wordCounts {
		wordCounts[worker] = map[string]int{}
		workers.Go(func() {
			for index := worker; index < len(pages); index += len(wordCounts) {
				analyzed[index] = analyzePage(pages[index], wordCounts[worker])
			}
		})
	}
	workers.Wait()

	vocabulary := map[string]int{}
	for _, counts := range wordCounts {
		for word, count := range counts {
			if isSpellable(word) {
				vocabulary[strings.ToLower(word)] += count
			}
		}
	}
	return analyzed, vocabulary
}

func analyzePage(page Page, wordCounts map[string]int) analyzedPage {
	analyzer := analysis.GetAnalyzer(page.Language)
	titleTokens, textTokens := analyzer.Tokenize(page.Title), analyzer.Tokenize(page.Text)

	// Stop words are indexed in titles only, which is enough to find "The Who".
	occurrences := make([]analysis.Term, 0, TitleWeight*len(titleTokens)+len(textTokens))
	length := 0
	for _, token := range titleTokens {
		occurrences = append(occurrences, slices.Repeat([]analysis.Term{token.Term}, TitleWeight)...)
		wordCounts[page.Title[token.Start:token.End]]++
		if token.Kind != analysis.StopWord {
			length += TitleWeight
		}
	}
	for _, token := range textTokens {
		wordCounts[page.Text[token.Start:token.End]]++
		if token.Kind != analysis.StopWord {
			occurrences = append(occurrences, token.Term)
			length++
		}
	}
	host := GetHost(page.URL)
	for domain := host; domain != ""; _, domain, _ = strings.Cut(domain, ".") {
		occurrences = append(occurrences, NewSiteTerm(domain))
	}

	analyzed := analyzedPage{Page: page, completions: listCompletions(page), record: pageRecord{
		fingerprint:  computeFingerprint(titleTokens, textTokens),
		hostHash:     uint32(NewSiteTerm(host)),
		languageHash: hashLanguage(page.Language),
		length:       uint16(min(length, math.MaxUint16)),
		spamPercent:  toPercent(page.SpamScore),
	}}
	analyzed.terms, analyzed.frequencies = countTerms(occurrences)
	analyzed.addTitleTerms(analyzer, titleTokens)
	return analyzed
}

// countTerms returns the distinct terms with their frequencies, which saturate at 255.
func countTerms(occurrences []analysis.Term) ([]analysis.Term, []uint8) {
	slices.Sort(occurrences)
	frequencies := make([]uint8, 0, len(occurrences))
	for index, term := range occurrences {
		if index == 0 || term != occurrences[index-1] {
			frequencies = append(frequencies, 1)
		} else if last := &frequencies[len(frequencies)-1]; *last < math.MaxUint8 {
			*last++
		}
	}
	return slices.Compact(occurrences), frequencies
}

func invertPages(pages []analyzedPage) map[analysis.Term]*postingList {
	lists := map[analysis.Term]*postingList{}
	for ordinal, page := range pages {
		for index, term := range page.terms {
			list := lists[term]
			if list == nil {
				list = &postingList{}
				lists[term] = list
			}
			list.add(uint32(ordinal), page.frequencies[index])
		}
	}
	return lists
}

func isSpellable(word string) bool {
	const minBytes, maxBytes = 2, 48
	return len(word) >= minBytes && len(word) <= maxBytes &&
		!strings.ContainsFunc(word, func(r rune) bool { return !unicode.IsLetter(r) || analysis.IsUnspaced(r) })
}

// hashLanguage returns 0 for an unknown language.
func hashLanguage(tag string) uint16 {
	if tag == "" {
		return 0
	}
	return uint16(analysis.NewTerm(analysis.GetBaseLanguage(tag))) | 1
}

// toPercent rounds down, so a score below a whole-percent threshold stays below it.
func toPercent(score float64) uint8 {
	const epsilon = 1e-9
	return uint8(min(max(score, 0), 1)*100 + epsilon)
}
