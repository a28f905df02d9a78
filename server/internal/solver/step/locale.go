package step

import (
	"embed"
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

//go:embed locales/*.json
var localeFiles embed.FS

// Locale translates messages and typesets math for one language.
type Locale struct {
	UsesDecimalComma bool
	isRightToLeft    bool
	messages         map[Message]string
}

var (
	locales = map[string]Locale{
		"en": {messages: mustLoadMessages("en")},
		"es": {messages: mustLoadMessages("es"), UsesDecimalComma: true},
		"fr": {messages: mustLoadMessages("fr"), UsesDecimalComma: true},
		"ja": {messages: mustLoadMessages("ja")},
		"ar": {messages: mustLoadMessages("ar"), isRightToLeft: true},
	}
	decimalPointPattern = regexp.MustCompile(`(\d)\.(\d)`)
)

func mustLoadMessages(language string) map[Message]string {
	var messages map[Message]string
	content, err := localeFiles.ReadFile("locales/" + language + ".json")
	if err == nil {
		err = json.Unmarshal(content, &messages)
	}
	if err != nil {
		panic(fmt.Sprintf("load messages of language %q: %v", language, err))
	}
	return messages
}

// GetLocale returns the locale of a BCP 47 tag, or English when there is no translation.
func GetLocale(languageTag string) Locale {
	language, _, _ := strings.Cut(strings.ToLower(languageTag), "-")
	if locale, isTranslated := locales[language]; isTranslated {
		return locale
	}
	return locales["en"]
}

// Translate returns the message with its placeholders filled.
func (l Locale) Translate(text Text) string {
	translation := l.messages[text.Message]
	for index, argument := range text.Arguments {
		translation = strings.ReplaceAll(translation, "{"+strconv.Itoa(index+1)+"}", l.FormatInlineMath(argument))
	}
	return translation
}

// FormatMath applies the language's decimal separator and connectives.
func (l Locale) FormatMath(math string) string {
	if l.UsesDecimalComma {
		math = decimalPointPattern.ReplaceAllString(math, "$1,$2")
	}
	suffix := " "
	if l.isRightToLeft {
		suffix = "\u200e " // The left-to-right mark keeps a following number out of the word's run.
	}
	math = strings.ReplaceAll(math, OrSeparator, " "+l.messages[Or]+suffix)
	return strings.ReplaceAll(math, AndSeparator, " "+l.messages[And]+suffix)
}

// FormatInlineMath is FormatMath for math inside a sentence, where right-to-left text would
// otherwise reorder it.
func (l Locale) FormatInlineMath(math string) string {
	if l.isRightToLeft {
		return "\u2066" + l.FormatMath(math) + "\u2069"
	}
	return l.FormatMath(math)
}

// FormatAnswer returns the answer of work, with its verdict first when it has one.
func (l Locale) FormatAnswer(work Work) string {
	switch {
	case work.Verdict == "":
		return l.FormatMath(work.Answer)
	case work.Answer == "":
		return l.messages[work.Verdict]
	}
	return l.messages[work.Verdict] + " (" + l.FormatInlineMath(work.Answer) + ")"
}

// FormatSteps returns each step of work as one line of text.
func (l Locale) FormatSteps(work Work) []string {
	lines := make([]string, len(work.Steps))
	for index, step := range work.Steps {
		lines[index] = l.Translate(step.Rule)
		if step.Math != "" {
			lines[index] += ": " + l.FormatInlineMath(strings.ReplaceAll(step.Math, "\n", "; "))
		}
	}
	return lines
}
