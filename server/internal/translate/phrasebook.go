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
	if translation, isSchedule := b.translateSchedule(edges[2]); isSchedule {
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
	if translation, isSchedule := b.translateSchedule(phrase); isSchedule {
		return []piece{{text: translation}}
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
			left := b.translatePhrase(strings.Join(words[:start], " "))
			// One unknown word, such as the name of a dish, does not hide the rest.
			if left == nil && right != nil && start == 1 {
				left = []piece{{text: words[0], isPending: true}}
			} else if right == nil && left != nil && end == len(words)-1 {
				right = []piece{{text: words[end], isPending: true}}
			}
			if left == nil || right == nil {
				return nil
			}
			return slices.Concat(left, []piece{{text: " " + link.translations[b.target] + " "}}, right)
		}
	}
	if b.target == "en" {
		return b.translateDish(words)
	}
	return nil
}

// translateSchedule translates opening times in a row, such as "ouvert", "du mardi au samedi" and
// "de 9h à 19h". It takes the longest entry at each position.
func (b phrasebook) translateSchedule(phrase string) (translation string, isSchedule bool) {
	if separatorPattern.MatchString(phrase) {
		return "", false
	}
	var parts []string
	for words := strings.Fields(phrase); len(words) > 0; {
		length := len(words)
		for length > 0 && !b.isSchedulePart(strings.Join(words[:length], " "), len(parts) > 0 && length < len(words)) {
			length--
		}
		if length == 0 {
			return "", false
		}
		part, _ := b.findTranslation(strings.Join(words[:length], " "))
		parts, words = append(parts, part), words[length:]
	}
	return strings.Join(parts, " "), len(parts) > 0
}

func (b phrasebook) isSchedulePart(phrase string, isInMiddle bool) bool {
	found, _ := findEntry(b.source, phrase)
	return found.category == weekday || found.category == openingTime || isInMiddle && found.category == conjunction
}
