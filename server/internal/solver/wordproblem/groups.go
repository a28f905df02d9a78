package wordproblem

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

// readRate handles an amount per group, with either the number of groups or the total.
func readRate(p problem) *Interpretation {
	q := p.question
	if q.isRate || q.isComparative || q.isFinal || q.isInitial || q.words.hasWord("and", "not", "difference", "change") || p.body.hasWord("left", "not") {
		return nil
	}
	rates := filterFacts(p.facts, func(current fact) bool { return current.isRate })
	amounts := filterFacts(p.facts, func(current fact) bool { return !current.isRate && !current.isUnknown() })
	if len(rates) != 1 || rates[0].isUnknown() || rates[0].isRelative() || len(amounts) == 0 || !areAll(amounts, fact.isPlain) {
		return nil
	}
	if slices.ContainsFunc(p.facts[1:], fact.isUnknown) {
		return nil
	}
	rate := rates[0]
	countsGroups := func(current fact) bool { return current.noun.head == rate.per.head }
	countsItems := func(current fact) bool { return current.noun.matches(rate.noun) }
	switch {
	case rate.per.head == "" || rate.per.head == rate.noun.head:
	case q.noun.matches(rate.noun) && areAll(amounts, countsGroups):
		if groupCount := combineAmounts(amounts, p); groupCount != nil {
			return &Interpretation{Schema: step.ReadAsEqualGroups, Expression: expr.New(expr.Product, groupCount, rate.toNode())}
		}
	case q.noun.head == rate.per.head && areAll(amounts, countsItems):
		if total := combineAmounts(amounts, p); total != nil {
			return divideEvenly(step.ReadAsGroupCount, total, rate.toNode(), false)
		}
	}
	return nil
}

// combineAmounts returns a single amount, the sum of a list, or the result of gains and losses.
func combineAmounts(amounts []fact, p problem) *expr.Node {
	if len(amounts) == 1 {
		return amounts[0].toNode()
	}
	isListed := func(current fact) bool {
		return current.verb == amounts[0].verb && !current.isTotal && !current.isPart && !current.isFinal
	}
	if areAll(amounts, isListed) && len(narrowFacts(amounts, p.question.words)) == len(amounts) && !p.hasNewWords(p.question.verb) {
		return sumFacts(amounts)
	}
	if book, isRead := readEntries(amounts, question{}); isRead && (p.body.hasWord("rest") || p.question.words.hasWord("could")) {
		return book.computeFinal()
	}
	return nil
}

// divideEvenly declines a remainder, since the wording would have to say how to round. Money can be
// shared to the cent.
func divideEvenly(schema step.Message, total, divisor *expr.Node, isMoney bool) *Interpretation {
	quotient := expr.New(expr.Quotient, total, divisor)
	value, err := expr.Evaluate(quotient)
	if err != nil {
		return nil
	}
	if digitCount, isTerminating := value.FloatPrec(); !value.IsInt() && (!isMoney || !isTerminating || digitCount > 2) {
		return nil
	}
	return &Interpretation{Schema: schema, Expression: quotient}
}

// readSharing handles a total and a number of groups, with a question about each group.
func readSharing(p problem) *Interpretation {
	q := p.question
	eachIndex := q.words.findWord("each", "every", "per")
	if eachIndex < 0 || q.isComparative || q.isFinal || q.isTotal || q.words.hasWord("and") || p.body.hasWord("left", "not") || !areAll(p.facts, fact.isPlain) {
		return nil
	}
	group := q.words[eachIndex+1:].readNoun()
	isItem := func(current fact) bool { return current.noun.matches(q.noun) }
	// "How many does each friend get?" leaves the noun out.
	if q.noun.head == "" && group.head != "" && len(p.facts) == 2 && q.words.getToken(1).word == "many" {
		isItem = func(current fact) bool { return current.noun.head != group.head }
	}
	items := filterFacts(p.facts, isItem)
	groups := filterFacts(p.facts, func(current fact) bool { return !isItem(current) })
	// Sharing "with 3 friends" may or may not count the one who shares.
	isShared := p.body.hasWord("equally", "evenly", "among", "share", "shares", "shared", "split", "divided") && !p.body.hasWord("with")
	if len(items) == 0 || len(groups) != 1 || (groups[0].noun.head != group.head && (!isShared || (group.head != "person" && group.head != ""))) {
		return nil
	}
	total := combineAmounts(items, p)
	if total == nil || (len(items) == 1 && items[0].isFinal) {
		return nil
	}
	return divideEvenly(step.ReadAsSharing, total, groups[0].toNode(), q.noun.head == "dollar")
}
