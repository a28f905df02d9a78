package translate

import (
	"regexp"
	"slices"
	"strings"
)

// maxPhraseWords is the length above which a segment is a sentence, which Apertium needs whole.
const maxPhraseWords = 14

var (
	separatorPattern = regexp.MustCompile(`\s*(?:[,;:.!?]+(?:\s+|$)|[()•·|…&+]|\.{2,}|\s[-–—/]\s)\s*`)
	// edgePattern splits off the punctuation around a phrase, and numberEdgePattern its numbers too.
	edgePattern       = regexp.MustCompile(`^([^\pL\d€$£¥]*)(.*?)([^\pL\d€$£¥%]*)$`)
	numberEdgePattern = regexp.MustCompile(`^((?:` + numberPattern.String() + `|\PL)*)(?P<phrase>.*?)((?:` + numberPattern.String() + `|\PL)*)$`)
	// compoundPattern matches "tarte aux pommes", "zumo de naranja" and "risotto ai funghi".
	compoundPattern = regexp.MustCompile(`(?i)^(.+?) (?:[àa] l'|d'|all'|(?:[àa] la|aux?|des?|du|del|di|al|ai|alla|alle) )(.+)$`)
	singularEndings = strings.NewReplacer("oes$", "o", "ies$", "y", "ss$", "ss", "us$", "us", "s$", "", "$", "")
)

// piece is a part of a translated segment. While isPending, its text is in the source language.
type piece struct {
	text      string
	isPending bool
}

// phrasebook applies the glossary to a pair of languages.
type phrasebook struct{ source, target string }

// planSegment translates the parts of segment that the glossary knows and leaves the others pending.
func (b phrasebook) planSegment(segment string) []piece {
	if !hasLetter(numberPattern.ReplaceAllString(segment, "")) || isAddress(segment) {
		return []piece{{text: segment}}
	}
	whole := []piece{{text: segment, isPending: true}}
	if !hasGlossary(b.source, b.target) || len(listWords(segment)) > maxPhraseWords {
		return whole
	}
	if pieces := b.translateClause(segment); pieces != nil && !slices.ContainsFunc(pieces, func(next piece) bool { return next.isPending }) {
		return pieces
	}
	var pieces []piece
	hasMatch, start := false, 0
	for _, separator := range append(separatorPattern.FindAllStringIndex(segment, -1), []int{len(segment), len(segment)}) {
		clause := segment[start:separator[0]]
		translated := b.translateClause(clause)
		if translated == nil {
			translated = []piece{{text: clause, isPending: hasLetter(numberPattern.ReplaceAllString(clause, ""))}}
		} else {
			hasMatch = true
		}
		pieces, start = append(append(pieces, translated...), piece{text: segment[separator[0]:separator[1]]}), separator[1]
	}
	if !hasMatch {
		return whole
	}
	return pieces
}

// translateClause keeps the punctuation and numbers around a phrase. It returns nil without a match.
func (b phrasebook) translateClause(clause string) []piece {
	edges := edgePattern.FindStringSubmatch(clause)
	if translation, isPresent := b.findTranslation(edges[2]); isPresent {
		return []piece{{text: edges[1] + translation + edges[3]}}
	}
	bounds := numberEdgePattern.FindStringSubmatchIndex(clause)[2*numberEdgePattern.SubexpIndex("phrase"):]
	if pieces := b.translatePhrase(clause[bounds[0]:bounds[1]]); pieces != nil {
		return slices.Concat([]piece{{text: clause[:bounds[0]]}}, pieces, []piece{{text: clause[bounds[1]:]}})
	}
	return nil
}

func (b phrasebook) findTranslation(phrase string) (translation string, isPresent bool) {
	found, isPresent := findEntry(b.source, phrase)
	translation = found.translations[b.target]
	for _, number := range numberPattern.FindAllString(phrase, -1) {
		translation = strings.Replace(translation, "#", number, 1)
	}
	return translation, isPresent
}

// translatePhrase translates an entry, entries joined by conjunctions, or the name of a dish.
func (b phrasebook) translatePhrase(phrase string) []piece {
	if translation, isPresent := b.findTranslation(phrase); isPresent {
		return []piece{{text: translation}}
	}
	if separatorPattern.MatchString(phrase) {
		return nil
	}
	words := strings.Fields(phrase)
	for start := range words {
		for end := min(start+2, len(words)-1); end > start; end-- {
			link, _ := findEntry(b.source, strings.Join(words[start:end], " "))
			if link.category != conjunction {
				continue
			}
			right := b.translatePhrase(strings.Join(words[end:], " "))
			if start == 0 && right != nil {
				return append([]piece{{text: link.translations[b.target] + " "}}, right...)
			}
			if left := b.translatePhrase(strings.Join(words[:start], " ")); left != nil && right != nil {
				return slices.Concat(left, []piece{{text: " " + link.translations[b.target] + " "}}, right)
			}
			return nil
		}
	}
	if b.target == "en" {
		return b.translateDish(words)
	}
	return nil
}

// translateDish puts the adjective or the ingredient of a dish first, as English does.
func (b phrasebook) translateDish(words []string) []piece {
	for index := 1; index < len(words); index++ {
		before, after := strings.Join(words[:index], " "), strings.Join(words[index:], " ")
		for _, parts := range [][2]string{{before, after}, {after, before}} {
			dish, _ := findEntry(b.source, parts[0])
			if modifier, _ := findEntry(b.source, parts[1]); modifier.category == adjective && dish.category == menuPhrase {
				return []piece{{text: modifier.translations["en"] + " " + dish.translations["en"]}}
			}
		}
	}
	parts := compoundPattern.FindStringSubmatch(strings.Join(words, " "))
	if parts == nil {
		return nil
	}
	dish, _ := findEntry(b.source, parts[1])
	if dish.category != menuPhrase {
		return nil
	}
	head := piece{text: " " + dish.translations["en"]}
	if ingredient := b.translatePhrase(parts[2]); len(ingredient) == 1 {
		return []piece{{text: singularEndings.Replace(ingredient[0].text + "$")}, head}
	}
	if !strings.Contains(parts[2], " ") {
		return []piece{{text: parts[2], isPending: true}, head}
	}
	return nil
}
