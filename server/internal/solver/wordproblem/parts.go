package wordproblem

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// readTotal handles amounts that are reported with one verb and asked for together.
func readTotal(p problem) *Interpretation {
	q := p.question
	if q.isComparative || q.isRate || q.isInitial || q.isFinal || q.words.hasWord("not", "than", "difference") || p.body.hasWord("rest", "others", "each") {
		return nil
	}
	isAddend := func(current fact) bool {
		return current.isPlain() && !current.isTotal && !current.isFinal && !current.isInitial && !current.clause.hasWord("them", "those")
	}
	if !areAll(p.facts, isAddend) || slices.ContainsFunc(q.words, isAmount) {
		return nil
	}
	facts := filterFacts(p.facts, func(current fact) bool { return current.noun.matches(q.noun) })
	// "5 roses and 5 tulips: how many flowers in all?" names a category that covers every amount.
	isCategory := len(facts) == 0 && q.isTotal && q.noun.head != "dollar" && !slices.Contains(p.body.listContentStems(), q.noun.head)
	if isCategory {
		facts = p.facts
	}
	facts = narrowFacts(facts, q.words)
	if len(facts) < 2 || p.hasNewWords(q.noun.stems...) || (q.words.hasWord("and") && len(facts) != 2) {
		return nil
	}
	isCost := q.noun.head == "dollar" && paymentVerbs[q.verb] && paymentVerbs[facts[0].verb]
	isAskedVerb := facts[0].verb == q.verb || isCost || (stateVerbs[q.verb] && q.isTotal && !lossVerbs[facts[0].verb] && !transferVerbs[facts[0].verb]) ||
		(stateVerbs[q.verb] && stateVerbs[facts[0].verb])
	if !isAskedVerb || !areAll(facts, func(current fact) bool {
		return current.verb == facts[0].verb && (!current.isPart || !stateVerbs[current.verb])
	}) {
		return nil
	}
	// Another kind of statement may change the amounts, or say how often each of them occurs.
	if (stateVerbs[q.verb] || q.words.hasWord("would")) && len(facts) < len(p.facts) && !areAll(p.facts, func(current fact) bool { return current.verb == facts[0].verb }) {
		return nil
	}
	// Without "in all", two amounts that someone "has" may be the same amount at two times.
	if stateVerbs[facts[0].verb] && !q.isTotal && !q.words.hasWord("and") {
		return nil
	}
	return &Interpretation{Schema: step.ReadAsTotal, Expression: sumFacts(facts)}
}

// narrowFacts keeps the facts that have the question's distinguishing words: all of them, or any
// when the question joins them with "and".
func narrowFacts(facts []fact, words phrase) []fact {
	distinguishing := slices.DeleteFunc(words.listContentStems(), func(word string) bool {
		count := len(filterFacts(facts, func(current fact) bool { return slices.Contains(current.stems, word) }))
		return count == 0 || count == len(facts)
	})
	return filterFacts(facts, func(current fact) bool {
		has := func(word string) bool { return slices.Contains(current.stems, word) }
		if words.hasWord("and") && len(distinguishing) > 0 {
			return slices.ContainsFunc(distinguishing, has)
		}
		return !slices.ContainsFunc(distinguishing, func(word string) bool { return !has(word) })
	})
}

// readRest handles a whole, its known parts, and a question about "the rest".
func readRest(p problem) *Interpretation {
	q := p.question
	restIndex := p.body.findWord("rest", "others")
	if restIndex < 0 || q.isComparative || q.isRate || q.isTotal || q.isInitial || !areAll(p.facts, fact.isPlain) || p.hasNewWords() {
		return nil
	}
	whole, parts := p.facts[0], p.facts[1:]
	restStems := p.body[restIndex:].listContentStems()
	isAboutRest := slices.ContainsFunc(q.words.listContentStems(), func(word string) bool {
		return slices.Contains(restStems, word) && !slices.ContainsFunc(p.facts, func(current fact) bool { return slices.Contains(current.stems, word) })
	})
	isPart := func(current fact) bool {
		return current.noun.matches(whole.noun) && !current.isAdditional && !gainVerbs[current.verb]
	}
	if !isAboutRest || !whole.noun.matches(q.noun) || !areAll(parts, isPart) || slices.ContainsFunc(p.body[restIndex:], isAmount) {
		return nil
	}
	return &Interpretation{Schema: step.ReadAsMissingPart, Expression: expr.Subtract(whole.toNode(), sumFacts(parts))}
}

// readShortfall handles "needs 7, already has 2: how many more does she need?".
func readShortfall(p problem) *Interpretation {
	q := p.question
	asksNeed := q.words.hasWord("need", "needs", "needed") || (q.isComparative && q.words.hasWord("to"))
	if !asksNeed || q.isRate || q.isTotal || q.isInitial || q.words.hasWord("than") || !areAll(p.facts, fact.isPlain) {
		return nil
	}
	facts := filterFacts(p.facts, func(current fact) bool { return current.noun.narrows(q.noun) })
	isGoal := func(current fact) bool {
		isInQuestion := slices.ContainsFunc(q.words, func(word token) bool { return word.value == current.value })
		return isInQuestion || slices.ContainsFunc(current.stems, func(word string) bool { return needVerbs[word] }) || current.clause.hasWord("to") && current.verb != "put" && current.clause.hasWord("has", "had", "have")
	}
	goals := filterFacts(facts, isGoal)
	done := filterFacts(facts, func(current fact) bool { return !isGoal(current) })
	isProgress := func(current fact) bool {
		return current.clause.hasWord("already") || stateVerbs[current.verb] || gainVerbs[current.verb] || productionVerbs[current.verb]
	}
	if len(goals) != 1 || len(done) == 0 || p.hasNewWords("buy", "add", "earn", "save") || goals[0].isAdditional || goals[0].clause.hasWord("still", "just") || !areAll(done, isProgress) {
		return nil
	}
	return &Interpretation{Schema: step.ReadAsMissingPart, Expression: expr.Subtract(goals[0].toNode(), sumFacts(done))}
}
