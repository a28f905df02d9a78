// Package followup rewrites a follow-up question as a standalone query, with rules for English. In
// other languages a question is first read as being about the current subject.
package followup

import (
	"slices"
	"strings"

	"querent/internal/analysis"
)

const maxSubjectWords = 6

// Turn is an earlier question of the thread.
type Turn struct {
	Question string
	Answer   string
	// Subject is what the turn was about, when that is known. It is derived from Question otherwise.
	Subject string
}

// Reading is one interpretation of a question.
type Reading struct {
	// Query is the question followed by the words of the subject that it leaves out.
	Query string
	// Subject is the thread's subject after the question.
	Subject string
}

// Resolve returns the readings of question, most likely first. There are several when the wording does
// not show whether the subject has changed; the caller can let the evidence decide.
func Resolve(history []Turn, question, language string) []Reading {
	state := threadState{language: language}
	for _, turn := range history {
		state.addTurn(turn)
	}

	words := parseWords(question, language)
	var readings []Reading
	for _, candidate := range state.listInterpretations(words) {
		if len(candidate.context) > 0 {
			candidate.context = slices.Concat(candidate.context, expandDefiniteReference(words, history, language), findRecentThing(words, history, candidate.subject, language))
		}
		candidate.context = slices.Concat(candidate.context, state.findComparedSubject(words, candidate.subject))
		var missing []word
		for _, w := range candidate.context {
			if !containsWord(words, w) && !containsWord(missing, w) {
				missing = append(missing, w)
			}
		}
		reading := Reading{Query: strings.TrimSpace(question + " " + joinWords(missing)), Subject: joinWords(candidate.subject)}
		if !slices.ContainsFunc(readings, func(other Reading) bool { return other.Query == reading.Query }) {
			readings = append(readings, reading)
		}
	}
	return readings
}

// interpretation pairs the words that a question inherits with the subject that it leaves.
type interpretation struct {
	context, subject []word
}

// threadState holds the subjects of a thread, oldest first.
type threadState struct {
	language string
	subjects [][]word
	// lastPhrases holds the phrases of the previous question.
	lastPhrases [][]word
}

func (s *threadState) addTurn(turn Turn) {
	subject := removeFunctionWords(parseWords(turn.Subject, s.language))
	if len(subject) == 0 {
		subject = s.listInterpretations(parseWords(turn.Question, s.language))[0].subject
	}
	// Only the answer names the subject of "what is this?".
	if phrases := listPhrases(parseWords(turn.Answer, s.language)); len(subject) == 0 && len(phrases) > 0 {
		subject = phrases[0]
	}
	if len(subject) > 0 {
		s.subjects = append(s.subjects, subject)
	}
	s.lastPhrases = listPhrases(parseWords(turn.Question, s.language))
}

func (s *threadState) listInterpretations(words []word) []interpretation {
	if len(s.subjects) == 0 {
		return []interpretation{{subject: extractFirstSubject(words)}}
	}
	current, ownSubject := s.subjects[len(s.subjects)-1], extractSubject(words)
	continued, changed := continueSubject(current), interpretation{subject: ownSubject}

	if hasAnaphor(words) {
		return []interpretation{continueSubject(s.findAntecedent(words))}
	}
	if len(ownSubject) == 0 {
		return []interpretation{continued}
	}
	if earlier := s.findMentionedSubject(words); earlier != nil {
		return []interpretation{continueSubject(earlier), changed}
	}
	if phrase := findPhraseSharing(words, current); phrase != nil {
		return []interpretation{{subject: phrase}}
	}
	if analysis.GetBaseLanguage(s.language) == "en" && introducesSubject(words) {
		return []interpretation{changed, continued}
	}
	return []interpretation{continued, continueSubject(s.subjects[0]), changed}
}

func continueSubject(subject []word) interpretation {
	return interpretation{context: subject, subject: subject}
}

// findAntecedent returns the latest subject. It prefers the latest name for "he" and "she", and a
// plural of the previous question for "they".
func (s *threadState) findAntecedent(words []word) []word {
	for _, subject := range slices.Backward(s.subjects) {
		if isName(subject) && containsWordOf(words, personalAnaphors) {
			return slices.DeleteFunc(slices.Clone(subject), func(w word) bool { return w.text == w.lowercase })
		}
	}
	current := s.subjects[len(s.subjects)-1]
	if containsWordOf(words, pluralAnaphors) && !isName(current) && !slices.ContainsFunc(current, isPlural) {
		for _, phrase := range s.lastPhrases {
			if isPlural(phrase[len(phrase)-1]) {
				return phrase
			}
		}
	}
	return current
}

// findComparedSubject returns the latest subject other than subject when words compare without
// saying with what, as "how does it differ?" does.
func (s *threadState) findComparedSubject(words, subject []word) []word {
	index := slices.IndexFunc(words, func(w word) bool { return comparisonWords.containsInflection(w.lowercase) })
	if index < 0 || len(listPhrases(words[index+1:])) > 0 {
		return nil
	}
	for _, earlier := range slices.Backward(s.subjects) {
		if countShared(earlier, subject) < len(earlier) {
			return earlier
		}
	}
	return nil
}

// findMentionedSubject returns the latest subject that words repeat in full or in short, as
// "Curie" repeats "Marie Curie".
func (s *threadState) findMentionedSubject(words []word) []word {
	for _, subject := range slices.Backward(s.subjects) {
		if phrase := findPhraseSharing(words, subject); phrase != nil && isSameEntity(phrase, subject) {
			return subject
		}
	}
	return nil
}

// isSameEntity is false for "lung cancer" after "throat cancer" and for "tiger sharks" after "sharks".
// A longer name, such as "Oxford Street" after "Oxford", is another entity too.
func isSameEntity(phrase, subject []word) bool {
	for _, w := range slices.Backward(phrase) {
		if containsWord(subject, w) || w.isName {
			break
		}
		phrase = phrase[:len(phrase)-1]
	}
	return countShared(phrase, subject) == len(phrase)
}

// findPhraseSharing returns the first phrase of words that has a word of subject.
func findPhraseSharing(words, subject []word) []word {
	for _, phrase := range listPhrases(words) {
		if countShared(phrase, subject) > 0 {
			return phrase
		}
	}
	return nil
}

func countShared(words, others []word) int {
	count := 0
	for _, w := range words {
		if containsWord(others, w) {
			count++
		}
	}
	return count
}

func removeFunctionWords(words []word) []word {
	return slices.DeleteFunc(slices.Clone(words), func(w word) bool { return w.class == functionWord })
}
