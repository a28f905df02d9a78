package passage

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"querent/internal/analysis"
)

// answerType is what an English question asks for. Other languages are ranked without it.
type answerType uint8

const (
	anyAnswer answerType = iota
	dateAnswer
	numberAnswer
	nameAnswer
	reasonAnswer
)

var answerTypePatterns = []struct {
	answerType answerType
	pattern    *regexp.Regexp
}{
	{numberAnswer, regexp.MustCompile(`\bhow (many|much|long|old|far|often|large|big|tall|high|deep|hot|fast)\b|\bwhat (percent|percentage|age|temperature)\b`)},
	{dateAnswer, regexp.MustCompile(`^when\b|\b(what|which) (year|date|day|month|century|decade)\b`)},
	{reasonAnswer, regexp.MustCompile(`^why\b`)},
	{nameAnswer, regexp.MustCompile(`^(who|whose|where)\b|\bwhom\b`)},
}

var (
	numberWords   = newWordSet("one two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty hundred hundreds thousand thousands million millions billion dozen half third quarter once twice every daily weekly")
	dateWords     = newWordSet("january february march april may june july august september october november december century spring summer autumn winter")
	reasonWords   = newWordSet("because due since cause causes caused reason so result therefore")
	questionWords = newWordSet("what which who whom whose when where why is are was were does do did")
	// fillerWords shape a question but say nothing about its subject.
	fillerWords = newWordSet("many much often type kind name called another else please tell also " +
		"llama llaman llamaba tipo appelle appelait viele viel heißt hieß lautet lautete nennt называется звали зовут")
)

// IsFillerWord reports whether the lower-case word only shapes a question, like "many" in "how many".
func IsFillerWord(word string) bool {
	return fillerWords[word]
}

func classifyQuestion(text string) answerType {
	text = strings.ToLower(text)
	for _, candidate := range answerTypePatterns {
		if candidate.pattern.MatchString(text) {
			return candidate.answerType
		}
	}
	return anyAnswer
}

// StatesDetail reports whether the sentence itself has the name, date, number or attribute that query asks for.
func (e Evidence) StatesDetail(query Query) bool {
	for index, word := range query.Words {
		if word.attribute != nil && e.words.contains(index) {
			return true
		}
	}
	return e.hasAnswerType && classifyQuestion(query.Text) != reasonAnswer
}

// asksForFact is false for "fix zipper" and "how do I fix a zipper", which steps can answer.
func asksForFact(text string) bool {
	first, _, _ := strings.Cut(strings.ToLower(text), " ")
	first, _, _ = strings.Cut(first, "'")
	return questionWords[first] || classifyQuestion(text) != anyAnswer
}

// containsAnswerType reports whether a word of the sentence that is not in the query has the expected type.
func containsAnswerType(expected answerType, document *Document, sentenceIndex int, occurrences []Occurrence) bool {
	firstToken := document.ListSentences()[sentenceIndex].FirstToken
	for offset, token := range document.getSentenceTokens(sentenceIndex) {
		if len(occurrences) > 0 && int(occurrences[0].Token) == firstToken+offset {
			occurrences = occurrences[1:]
			continue
		}
		if isOfAnswerType(expected, document.Text[token.Start:token.End], token.Kind) {
			return true
		}
	}
	return false
}

func isOfAnswerType(expected answerType, word string, kind analysis.Kind) bool {
	const minYearDigits = 3
	first, _ := utf8.DecodeRuneInString(word)
	switch expected {
	case numberAnswer:
		return unicode.IsDigit(first) || numberWords[strings.ToLower(word)]
	case dateAnswer:
		return (unicode.IsDigit(first) && len(word) >= minYearDigits) || dateWords[strings.ToLower(word)]
	case nameAnswer:
		return unicode.IsUpper(first) && kind == analysis.Word
	case reasonAnswer:
		return reasonWords[strings.ToLower(word)]
	default:
		return false
	}
}

// isName reports whether word is capitalized other than as the first word of the query.
func isName(query Query, word Word) bool {
	first, _ := utf8.DecodeRuneInString(word.Text)
	return unicode.IsUpper(first) && !strings.HasPrefix(query.Text, word.Text)
}
