package wordproblem

import "slices"

// splitClauses splits a sentence at conjunctions, and so that no clause has two amounts.
func splitClauses(sentence phrase) []phrase {
	clauses := []phrase{nil}
	for index, current := range sentence {
		last := len(clauses) - 1
		joinsNames := current.word == "and" && sentence.getToken(index-1).isName && sentence.getToken(index+1).isName && !slices.ContainsFunc(clauses[last], isAmount)
		switch {
		case clauseSeparators[current.stem] && !joinsNames && current.word != "after":
			clauses = append(clauses, nil)
			if current.word == "who" && sentence.getToken(index-1).isName {
				clauses[last+1] = phrase{sentence[index-1]}
			}
		case isAmount(current) && slices.ContainsFunc(clauses[last], isAmount):
			cut := findClauseStart(clauses[last])
			clauses = append(clauses, append(slices.Clone(clauses[last][cut:]), current))
			clauses[last] = clauses[last][:cut]
		default:
			clauses[last] = append(clauses[last], current)
		}
	}
	return slices.DeleteFunc(clauses, func(clause phrase) bool { return len(clause) == 0 })
}

// findClauseStart returns where the words that introduce a second amount begin.
func findClauseStart(clause phrase) int {
	amountIndex := slices.IndexFunc(clause, isAmount)
	for index := amountIndex + 1; index < len(clause); index++ {
		startsSubject := pronouns[clause[index].stem] || clause[index].word == "there" || (clause[index].isName && clause.getToken(index+1).isVerb)
		startsRate := clause[index].word == "each" && slices.ContainsFunc(clause[index:], func(candidate token) bool { return candidate.isVerb })
		if startsSubject || startsRate {
			return index
		}
	}
	cut := len(clause)
	for cut > amountIndex+1 && functionWords[clause[cut-1].stem] && clause[cut-1].word != "each" {
		cut--
	}
	if cut > amountIndex+2 && clause[len(clause)-1].word == "of" && cut == len(clause)-1 {
		return cut - 1 // "into groups of 3"
	}
	return cut
}

// findVerb returns the index of the last verb before the amount, or else of the first after it.
// An auxiliary gives way to the verb that follows it.
func findVerb(clause phrase, amountIndex int) int {
	verbIndex := -1
	for index, current := range clause {
		isAfterAmount := amountIndex >= 0 && index > amountIndex
		isComplete := verbIndex >= 0 && (verbIndex < amountIndex || !auxiliaries[clause[verbIndex].stem])
		isAdjective := current.word == "left" && verbIndex >= 0 && auxiliaries[clause[verbIndex].stem]
		if isAfterAmount && isComplete {
			break
		}
		if current.isVerb && !isAdjective {
			verbIndex = index
		}
	}
	return verbIndex
}

func (r *reader) readSubjectAndVerb(clause phrase, amountIndex int) (hasVerb bool) {
	verbIndex, subjectEnd := findVerb(clause, amountIndex), amountIndex
	if verbIndex >= 0 {
		r.verb, subjectEnd = clause[verbIndex].stem, verbIndex
	}
	if subject, isStated := r.resolveSubject(clause[:max(subjectEnd, 0)]); isStated {
		r.subject = subject
		if subject != "" && subject != ambiguousSubject && !slices.Contains(r.subjects, subject) {
			r.subjects = append(r.subjects, subject)
		}
	}
	return verbIndex >= 0
}

// resolveSubject returns the person whom the words before a verb name, "" for a thing or a place,
// and the possessed noun for "her sister".
func (r *reader) resolveSubject(words phrase) (subject string, isStated bool) {
	for index, current := range slices.Backward(words) {
		previous := words.getToken(index - 1)
		switch {
		case current.isName && words.getToken(index+1).word != "its":
			if previous.word == "and" {
				return ambiguousSubject, true
			}
			return current.stem, true
		case pronouns[current.stem] && len(r.subjects) > 1:
			return ambiguousSubject, true
		case pronouns[current.stem] && len(r.subjects) == 1:
			return r.subjects[0], true
		case pronouns[current.stem]:
			return "", true
		case slices.Contains([]string{"his", "her", "its", "my", "your", "their"}, previous.word) && !functionWords[current.stem] && index == len(words)-1:
			return "relative", true
		}
	}
	return "", slices.ContainsFunc(words, func(candidate token) bool {
		return !candidate.isVerb && (!functionWords[candidate.stem] || candidate.word == "there" || isAmount(candidate))
	})
}
