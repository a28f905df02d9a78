package speech

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"querent/internal/analysis"
	"querent/internal/ngram"
	"querent/internal/solver/numbers"
)

var (
	sentenceBoundaryPattern = regexp.MustCompile(`[.!?:;](\s|$)|\n`)
	listMarkerPattern       = regexp.MustCompile(`(?m)^\d+\. `)
	tokenPattern            = regexp.MustCompile(`\d+(,\d{3})*[a-z]*|\pL+('\pL+)?`)
	// spokenYearPattern matches "19 66" and "19 oh 5", which "nineteen sixty six" and "nineteen oh five" become.
	spokenYearPattern  = regexp.MustCompile(`\b(1\d|20) (?:(\d\d)|(oh) (\d))\b`)
	singleDigitPattern = regexp.MustCompile(`\b\d\b`)

	symbolSpeller = strings.NewReplacer("’", "'", "%", " percent ", "&", " and ", "°", " degrees ")
	smallNumbers  = strings.Fields("zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen")
	tens          = strings.Fields("twenty thirty forty fifty sixty seventy eighty ninety")
)

// SplitWords returns text as it is spoken: in lower case, without punctuation, with numbers spelled out.
func SplitWords(text string) []string {
	var words []string
	for _, token := range tokenPattern.FindAllString(analysis.Fold(symbolSpeller.Replace(text)), -1) {
		if number, err := strconv.Atoi(strings.ReplaceAll(token, ",", "")); err != nil || number >= 1e6 {
			words = append(words, token)
		} else if isYear := len(token) == 4 && number >= 1010 && number < 2100 && number/10 != 200; isYear {
			words = append(words, spellYear(number)...)
		} else {
			words = append(words, spellNumber(number)...)
		}
	}
	return words
}

// splitSentences returns the words of each sentence of text, between the sentence markers.
func splitSentences(text string) [][]string {
	var sentences [][]string
	for _, sentence := range sentenceBoundaryPattern.Split(listMarkerPattern.ReplaceAllString(text, ""), -1) {
		if words := SplitWords(sentence); len(words) > 0 {
			sentences = append(sentences, slices.Concat([]string{ngram.SentenceStart}, words, []string{ngram.SentenceEnd}))
		}
	}
	return sentences
}

func spellYear(year int) []string {
	century, rest := spellNumber(year/100), year%100
	switch {
	case rest == 0:
		return append(century, "hundred")
	case rest < 10:
		return append(century, "oh", smallNumbers[rest])
	}
	return append(century, spellNumber(rest)...)
}

// spellNumber spells a number from 0 to 999,999.
func spellNumber(number int) []string {
	var words []string
	var rest int
	switch {
	case number < 20:
		return []string{smallNumbers[number]}
	case number < 100:
		words, rest = []string{tens[number/10-2]}, number%10
	case number < 1000:
		words, rest = []string{smallNumbers[number/100], "hundred"}, number%100
	default:
		words, rest = append(spellNumber(number/1000), "thousand"), number%1000
	}
	if rest == 0 {
		return words
	}
	return append(words, spellNumber(rest)...)
}

// formatNumbers writes years and numbers from 10 with digits, as pages do, so that they match in search.
func formatNumbers(transcript string) string {
	transcript = spokenYearPattern.ReplaceAllStringFunc(numbers.ReplaceCardinals(transcript), strings.NewReplacer(" ", "", "oh", "0").Replace)
	return singleDigitPattern.ReplaceAllStringFunc(transcript, func(digit string) string { return smallNumbers[digit[0]-'0'] })
}
