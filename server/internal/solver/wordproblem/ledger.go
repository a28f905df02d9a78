package wordproblem

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// ledger is one amount that changes over time. Any of its parts can be missing.
type ledger struct {
	initial []fact
	changes []change
	final   *fact
	// unknownCount is the number of changes by "some".
	unknownCount int
}

type change struct {
	fact
	sign int
}

// readLedger handles an amount with gains and losses, of which the question asks for the final
// amount, the initial amount or one change.
func readLedger(p problem) *Interpretation {
	q := p.question
	if q.isRate || q.words.hasWord("than", "not", "difference", "and", "need") || slices.ContainsFunc(q.words, isAmount) || p.body.hasWord("rest", "each") {
		return nil
	}
	facts := filterFacts(p.facts, func(current fact) bool { return current.noun.narrows(q.noun) })
	book, isRead := readEntries(facts, q)
	if !isRead || slices.ContainsFunc(p.facts, func(current fact) bool { return current.isRate || current.isRelative() }) {
		return nil
	}
	if len(facts) < len(p.facts) && slices.ContainsFunc(p.facts, func(current fact) bool {
		return current.isChange() && !current.noun.matches(q.noun) && !isListed(current, p.facts)
	}) {
		return nil
	}
	asksState := stateVerbs[q.verb] || (q.isFinal && !gainVerbs[q.verb] && !lossVerbs[q.verb])
	switch {
	case q.isInitial && asksState:
		if len(book.initial) == 0 && book.final != nil && book.unknownCount == 0 && len(book.changes) > 0 {
			return &Interpretation{Schema: step.ReadAsInitial, Expression: applyChanges([]*expr.Node{book.final.toNode()}, book.changes, -1)}
		}
	case asksState:
		if node := book.computeFinal(); node != nil && !q.isComparative && !p.hasNewWords() && !q.words.hasWord("before") && book.fitsWording(q) {
			return &Interpretation{Schema: step.ReadAsRemaining, Expression: node}
		}
	case len(book.initial) > 0 && book.final != nil && book.unknownCount <= 1 && !q.isTotal && !q.isInitial:
		return book.findMissingChange(q)
	}
	return nil
}

// isListed reports whether the noun of a change also has an initial amount, so that it is a
// separate ledger and not another name for the noun in the question.
func isListed(current fact, facts []fact) bool {
	return len(filterFacts(facts, func(other fact) bool { return other.noun.matches(current.noun) })) > 1
}

func readEntries(facts []fact, q question) (book ledger, isRead bool) {
	if len(facts) < 2 {
		return ledger{}, false
	}
	owner := facts[0].subject
	if q.subject != "" && owner != "" && q.subject != owner {
		// The question is about the second person of the problem, who may have been given something.
		return ledger{}, false
	}
	for index, current := range facts {
		isState := stateVerbs[current.verb] && !current.isAdditional
		hasStarted := len(book.changes)+book.unknownCount > 0
		sign := current.findSign(owner)
		switch {
		case current.isRate || current.isRelative() || current.clause.hasWord("not", "times") || current.subject == ambiguousSubject:
			return ledger{}, false
		case (isState || current.isInitial) && current.subject != owner && current.subject != "" && owner != "":
			return ledger{}, false
		case isState && current.isUnknown():
		case isState && !current.isInitial && (current.isFinal || hasStarted) && (!current.isPart || current.isFinal):
			if book.final != nil {
				return ledger{}, false
			}
			book.final = &facts[index]
		case !current.isUnknown() && (current.isInitial || (!hasStarted && !current.isPart && current.isOpening(book.initial, index, q))):
			book.initial = append(book.initial, current)
		case sign == 0 || (book.final != nil && !slices.ContainsFunc(facts[:index], func(f fact) bool { return f.isUnknown() }) && index > 1):
			return ledger{}, false
		case current.isUnknown():
			book.unknownCount++
		default:
			book.changes = append(book.changes, change{current, sign})
		}
	}
	return book, true
}

// isOpening reports whether f is part of the initial amount: a state, or what was first obtained.
func (f fact) isOpening(initial []fact, index int, q question) bool {
	if len(initial) > 0 {
		return f.verb == initial[0].verb && !f.isAdditional && f.subject == initial[0].subject && !slices.Equal(f.noun.stems, initial[0].noun.stems)
	}
	return index == 0 && !f.isAdditional && (stateVerbs[f.verb] || (!q.isInitial && (gainVerbs[f.verb] || productionVerbs[f.verb])))
}

// findSign returns whether f raises or lowers the amount of owner, or 0 when the words leave doubt.
// An empty owner is a place, such as a box or a bus.
func (f fact) findSign(owner string) int {
	isOwnAction := f.subject == owner || (f.subject == "" && !slices.ContainsFunc(f.clause, func(word token) bool { return objectPronouns[word.stem] }))
	amountIndex := slices.IndexFunc(f.clause, isAmount)
	isRecipient := func(word token) bool { return objectPronouns[word.stem] || (word.isName && word.stem == owner) }
	isToOwner := slices.ContainsFunc(f.clause[min(1, amountIndex):amountIndex], isRecipient) && f.subject != owner
	isLeaving := f.clause.hasWord("off", "out", "away")
	isPassive := f.subject != "" && f.clause[:amountIndex].hasWord("was", "is", "been", "gets", "got") && f.clause.hasWord("given", "paid", "lent", "handed", "sold")
	switch {
	case f.clause.hasWord("rid", "want", "wants", "wanted", "plans", "hopes", "back"):
		return 0
	case isPassive && f.subject == owner:
		return 1
	case isPassive:
		return 0
	case transferVerbs[f.verb] && isToOwner:
		return 1
	case transferVerbs[f.verb] && (f.subject == owner || isLeaving):
		return -1
	case transferVerbs[f.verb]:
		return 0
	case isLeaving && !f.clause.hasWord("of") || (isLeaving && (f.verb == "take" || lossVerbs[f.verb])):
		return -1
	case f.verb == getStem("fly") || f.verb == "fall":
		return 0
	case lossVerbs[f.verb] && (isOwnAction || owner == "" || f.isPart):
		return -1
	case f.isPart && !isOwnAction && (f.verb == "take" || f.verb == "buy" || f.verb == "steal" || f.verb == "borrow"):
		return -1
	case f.isPart && !f.isAdditional:
		return 0
	case gainVerbs[f.verb] && (isOwnAction || (owner == "" && f.verb == "add")):
		return 1
	case f.isAdditional && (isOwnAction || owner == "") && (productionVerbs[f.verb] || gainVerbs[f.verb] || stateVerbs[f.verb]) && !f.clause.hasWord("from"):
		return 1
	case owner == "" && slices.Contains([]string{"put", "place", "plant", "build"}, f.verb):
		return 1
	case owner == "" && f.verb == "take":
		return -1
	}
	return 0
}

func applyChanges(terms []*expr.Node, changes []change, direction int) *expr.Node {
	for _, current := range changes {
		if current.sign*direction > 0 {
			terms = append(terms, current.toNode())
		} else {
			terms = append(terms, expr.New(expr.Negation, current.toNode()))
		}
	}
	return expr.New(expr.Sum, terms...)
}

// computeFinal returns nil unless only the final amount is missing.
func (l ledger) computeFinal() *expr.Node {
	if len(l.initial) == 0 || len(l.changes) == 0 || l.final != nil || l.unknownCount > 0 {
		return nil
	}
	return applyChanges([]*expr.Node{sumFacts(l.initial)}, l.changes, 1)
}

// fitsWording rejects a question about what is "left" when nothing was lost.
func (l ledger) fitsWording(q question) bool {
	return !q.words.hasWord("left", "still", "remain") || slices.ContainsFunc(l.changes, func(current change) bool { return current.sign < 0 })
}

func (l ledger) findMissingChange(q question) *Interpretation {
	// With a known change by the same verb, the question can mean the missing one or both.
	if slices.ContainsFunc(l.changes, func(current change) bool { return current.verb == q.verb }) || (l.initial[0].verb == q.verb) {
		return nil
	}
	before := applyChanges([]*expr.Node{sumFacts(l.initial)}, l.changes, 1)
	switch {
	case lossVerbs[q.verb] || transferVerbs[q.verb] || q.verb == "cost" || q.words.hasWord("off", "away"):
		return &Interpretation{Schema: step.ReadAsMissingPart, Expression: expr.Subtract(before, l.final.toNode())}
	case gainVerbs[q.verb] || productionVerbs[q.verb]:
		return &Interpretation{Schema: step.ReadAsMissingPart, Expression: expr.Subtract(l.final.toNode(), before)}
	}
	return nil
}
