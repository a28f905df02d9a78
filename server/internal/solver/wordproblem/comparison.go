package wordproblem

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// readDifference handles "How many more A than B?" and "What is the difference between A and B?".
func readDifference(p problem) *Interpretation {
	words := p.question.words
	splitIndex := words.findWord("than")
	isUnordered := words.hasWord("difference")
	if isUnordered {
		splitIndex = words.findWord("and")
	}
	if splitIndex < 0 || !areAll(p.facts, fact.isPlain) || words.hasWord("need", "not") {
		return nil
	}
	leftStems, rightStems := words[:splitIndex].listContentStems(), words[splitIndex:].listContentStems()
	left, isLeftUnique := findBestFact(p.facts, leftStems, rightStems)
	right, isRightUnique := findBestFact(p.facts, rightStems, leftStems)
	if !isLeftUnique || !isRightUnique || left == right {
		return nil
	}
	minuend, subtrahend := p.facts[left], p.facts[right]
	asksState := stateVerbs[p.question.verb] || p.question.isFinal
	for index, current := range p.facts {
		isCompared := index == left || index == right
		// A gain or loss elsewhere may have changed the amounts that the question asks about.
		if asksState && (!minuend.isFinal || !subtrahend.isFinal) && (current.isAdditional || (!isCompared && current.verb != minuend.verb)) {
			return nil
		}
		if isCompared && !isUnordered && !hasAskedVerb(current, words) {
			return nil
		}
	}
	if p.question.isFinal && (!minuend.isFinal || !subtrahend.isFinal) {
		return nil
	}
	asksSmaller := slices.ContainsFunc(words, func(current token) bool { return comparatives[current.word] < 0 })
	if asksSmaller || (isUnordered && minuend.value.Cmp(subtrahend.value) < 0) {
		minuend, subtrahend = subtrahend, minuend
	}
	return &Interpretation{Schema: step.ReadAsDifference, Expression: expr.Subtract(minuend.toNode(), subtrahend.toNode())}
}

func hasAskedVerb(current fact, words phrase) bool {
	return slices.ContainsFunc(words, func(word token) bool {
		return word.stem == current.verb || (word.isVerb && stateVerbs[word.stem] && stateVerbs[current.verb])
	})
}

// findBestFact returns the fact that has the most of ownStems, and among those the most of
// sharedStems, which belong to the other side of the question and may apply to both.
func findBestFact(facts []fact, ownStems, sharedStems []string) (bestIndex int, isUnique bool) {
	countMatches := func(current fact, stems []string) int {
		return len(slices.DeleteFunc(slices.Clone(stems), func(word string) bool { return !slices.Contains(current.stems, word) }))
	}
	bestScore := 0
	for index, current := range facts {
		ownCount := countMatches(current, ownStems)
		score := ownCount*len(sharedStems) + ownCount + min(ownCount, 1)*countMatches(current, sharedStems)
		if score > bestScore {
			bestIndex, bestScore, isUnique = index, score, true
		} else if score == bestScore {
			isUnique = false
		}
	}
	return bestIndex, isUnique
}

// readComparison handles "A has 3 more than B" and "A has 3 times as many as B", also in chains.
func readComparison(p problem) *Interpretation {
	q := p.question
	facts := filterFacts(p.facts, func(current fact) bool { return current.noun.matches(q.noun) || len(p.facts) == 2 })
	isStatic := func(current fact) bool {
		isNamed := current.subject != "" && current.subject != ambiguousSubject && current.reference != ambiguousSubject
		return isNamed && current.verb == facts[0].verb && !current.isUnknown() && !current.isRate && !current.isFinal && !current.isTotal
	}
	if q.isComparative || q.isRate || q.isInitial || !slices.ContainsFunc(facts, fact.isRelative) || !areAll(facts, isStatic) || p.hasNewWords() {
		return nil
	}
	amounts := map[string]*expr.Node{}
	for _, current := range facts {
		if !current.isRelative() {
			if amounts[current.subject] != nil {
				return nil
			}
			amounts[current.subject] = current.toNode()
		}
	}
	for range facts {
		for _, current := range filterFacts(facts, fact.isRelative) {
			subject, reference := amounts[current.subject], amounts[current.reference]
			if subject == nil && reference != nil {
				amounts[current.subject] = current.apply(reference, 1)
			} else if reference == nil && subject != nil {
				amounts[current.reference] = current.apply(subject, -1)
			}
		}
	}
	result := amounts[q.subject]
	if (q.isTotal || q.words.hasWord("and", "they", "both")) && len(facts) == 2 && len(amounts) == 2 {
		relative := filterFacts(facts, fact.isRelative)[0]
		if !q.words.hasWord("and", "they", "both") || amounts[relative.subject] == nil || amounts[relative.reference] == nil {
			return nil
		}
		result = expr.New(expr.Sum, amounts[relative.subject], amounts[relative.reference])
	} else if q.isTotal || q.words.hasWord("and") {
		return nil
	}
	if result == nil || result.Kind == expr.Number || slices.ContainsFunc(facts, func(f fact) bool { return f.isRelative() && !f.isMultiple && f.comparison == 0 }) {
		return nil
	}
	return &Interpretation{Schema: step.ReadAsComparison, Expression: result}
}

// apply follows a comparison from the reference to the subject, or back when direction is −1.
func (f fact) apply(amount *expr.Node, direction int) *expr.Node {
	switch {
	case f.isMultiple && direction > 0:
		return expr.New(expr.Product, f.toNode(), amount)
	case f.isMultiple:
		return expr.New(expr.Quotient, amount, f.toNode())
	case f.comparison*direction > 0:
		return expr.New(expr.Sum, amount, f.toNode())
	}
	return expr.Subtract(amount, f.toNode())
}
