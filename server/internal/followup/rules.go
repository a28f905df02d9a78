package followup

import (
	"regexp"
	"slices"
	"strings"
)

const maxRemarkWords = 2

// introductionPattern matches a question whose words are replaced by their classes.
var introductionPattern = regexp.MustCompile(`^(` + strings.Join([]string{
	`(what|who|where) (BE )?(a |an |the )?NAME `,                                                                    // who was Ada Lovelace
	`(what|who) BE (a |an )?(NOUN |ASPECT )*NOUN (ASPECT )?(and .*)?$`,                                              // what is yeast
	`(what|who) BE the (NOUN )+(NOUN |ASPECT )$`,                                                                    // what is the carbon cycle
	`(what|who|which) (BE |VERB )(the |some )?(ASPECT )*(of (the )?NAME|between (NAME|NOUN)) `,                      // what is the history of tea
	`(what|how) about (the )?(NAME (NAME |ASPECT |NOUN )|ASPECT NOUN )`,                                             // what about the Eiffel Tower
	`(DO you )?VERB (me )?(more )?(about |a |an |the )`,                                                             // tell me about tides
	`how (to|(ASPECT |much |many |often )?DO (i|you|we|it VERB to)) (VERB |NOUN |ASPECT )+(a |an |my |NOUN |NAME )`, // how do I boil an egg
	`(how|why) (ASPECT |much |many )?(BE|DO) (a |an )?(ASPECT )?(NAME|NOUN) `,                                       // why do leaves fall
	`why BE the NOUN NOUN $`,                      // why is the sky blue
	`((VERB |ASPECT )+(NAME|NOUN) |NAME |NOUN .)`, // lisbon weekend
}, "|") + `)`)

// extractSubject returns the first phrases of a question, up to maxSubjectWords.
func extractSubject(words []word) []word {
	var subject []word
	for _, phrase := range listPhrases(words) {
		if len(subject) > 0 && len(subject)+len(phrase) > maxSubjectWords {
			break
		}
		subject = append(subject, phrase...)
	}
	return subject[:min(len(subject), maxSubjectWords)]
}

// extractFirstSubject keeps general words too when the question is only a title or has nothing
// else, since a first question has nothing to refer to.
func extractFirstSubject(words []word) []word {
	contentWords := removeFunctionWords(words)
	isTitle := len(contentWords) <= maxSubjectWords && containsName(words) && !commonVerbs[words[0].lowercase] &&
		!containsWordOf(words, questionWords) && !copulas[words[0].lowercase] && !auxiliaries[words[0].lowercase]
	if subject := extractSubject(words); !isTitle && (len(subject) > 0 || hasAnaphor(words)) {
		return subject
	}
	return contentWords[:min(len(contentWords), maxSubjectWords)]
}

func containsName(words []word) bool {
	return slices.ContainsFunc(words, func(w word) bool { return w.isName })
}

func isPlural(w word) bool {
	return strings.HasSuffix(w.lowercase, "s") && !strings.HasSuffix(w.lowercase, "ss")
}

func isName(subject []word) bool {
	return len(subject) > 0 && subject[0].text != subject[0].lowercase
}

// HasAnaphor reports whether text is empty or refers to something outside itself, as "what is this?" does.
func HasAnaphor(text string) bool {
	return text == "" || hasAnaphor(parseWords(text, "en"))
}

// hasAnaphor skips a pronoun whose antecedent is in the question. In "what is yeast and
// how does it work" the pronoun refers to the first clause.
func hasAnaphor(words []word) bool {
	hasSubject, hasAntecedent := false, false
	for index, w := range words {
		isRelativePronoun := w.lowercase == "that" && index > 0 && words[index-1].class >= aspect
		isAnaphor := anaphors[w.lowercase] || (demonstratives[w.lowercase] && !isRelativePronoun)
		if isAnaphor && !hasAntecedent && !w.isName && !isDummyPronoun(words[index:]) {
			return true
		}
		hasSubject = hasSubject || w.class == specific
		isClauseBoundary := strings.Contains(",;.?!", w.lowercase) || slices.Contains([]string{"and", "but", "if", "when", "so"}, w.lowercase)
		hasAntecedent = hasAntecedent || (hasSubject && isClauseBoundary)
	}
	return false
}

// isDummyPronoun recognizes the "it" of "how long does it take to boil an egg".
func isDummyPronoun(words []word) bool {
	isInfinitiveConstruction := len(words) > 4 && words[0].lowercase == "it" && words[2].lowercase == "to" &&
		slices.Contains([]string{"take", "cost", "mean", "safe", "possible", "ok", "okay", "best", "better", "bad", "hard", "easy"}, words[1].lowercase)
	return isInfinitiveConstruction && len(listPhrases(words[4:])) > 0
}

// introducesSubject reports whether a question has a form that opens a subject, such as "what is
// yeast", "how do I boil an egg" or bare keywords.
func introducesSubject(words []word) bool {
	// An opening remark, such as "Interesting." or "In general,", is not part of the form.
	if start := slices.IndexFunc(words, func(w word) bool { return strings.Contains(",.!", w.lowercase) }); start >= 0 && start <= maxRemarkWords && len(listPhrases(words[:start])) == 0 {
		words = words[start+1:]
	}
	var shape strings.Builder
	for _, w := range words {
		switch {
		case w.isName:
			shape.WriteString("NAME ")
		case w.class == specific:
			shape.WriteString("NOUN ")
		case w.class == aspect:
			shape.WriteString("ASPECT ")
		case w.class == verb:
			shape.WriteString("VERB ")
		case copulas[w.lowercase]:
			shape.WriteString("BE ")
		case auxiliaries[w.lowercase]:
			shape.WriteString("DO ")
		case !strings.Contains(",;:.?!", w.lowercase):
			shape.WriteString(w.lowercase + " ")
		}
	}
	return !containsWordOf(words, contrastWords) && introductionPattern.MatchString(shape.String())
}

// expandDefiniteReference returns the latest earlier phrase that a short reference in words stands
// for, as "the stop" stands for "top stop" and "the album" for "album Abbey Road".
func expandDefiniteReference(words []word, history []Turn, language string) []word {
	index := slices.IndexFunc(words, func(w word) bool { return w.lowercase == "the" || demonstratives[w.lowercase] })
	if index < 0 || index+1 == len(words) || words[index+1].class < aspect {
		return nil
	}
	for _, turn := range slices.Backward(history) {
		for _, phrase := range listPhrases(parseWords(turn.Question+". "+turn.Answer, language)) {
			if len(phrase) > 1 && len(phrase) <= maxSubjectWords && containsWord(phrase, words[index+1]) {
				return phrase
			}
		}
	}
	return nil
}

// findRecentThing resolves "it" in a thread about a person: to a name in the last turn, as in "was
// it a success?" after "she wrote Frankenstein".
func findRecentThing(words []word, history []Turn, subject []word, language string) []word {
	isAboutPerson := slices.ContainsFunc(history, func(turn Turn) bool {
		return containsWordOf(parseWords(turn.Question, language), personalAnaphors)
	})
	if !isAboutPerson || !hasAnaphor(words) || !containsWordOf(words, impersonalAnaphors) {
		return nil
	}
	last := history[len(history)-1]
	for _, phrase := range listPhrases(parseWords(last.Question+". "+last.Answer, language)) {
		if containsName(phrase) && countShared(phrase, subject) == 0 && len(phrase) <= maxSubjectWords {
			return phrase
		}
	}
	return nil
}
