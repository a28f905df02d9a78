package wordproblem

import (
	"math/big"
	"regexp"
	"slices"

	"querent/internal/solver/expr"
)

// ambiguousSubject stands for a pronoun that could refer to several people.
const ambiguousSubject = "?"

// fact is one amount of a problem with what its clause says about it.
type fact struct {
	// value is nil for an amount that the text calls "some".
	value   *big.Rat
	noun    noun
	clause  phrase
	subject string
	verb    string
	// stems are the content words of the clause, with the subject and verb that it inherits.
	stems []string
	// per is the noun of which each has this amount. isRate can be set without it, by a bare "each".
	per    noun
	isRate bool
	// comparison is 1 or −1 for "more than" and "fewer than" reference.
	comparison int
	isMultiple bool
	reference  string

	isInitial, isFinal, isTotal bool
	// isPart marks "3 of them", isAdditional "3 more" and "another 3".
	isPart, isAdditional bool
}

var (
	initialPattern = regexp.MustCompile(`\b(?:at first|initially|originally|(?:start|begin)(?:s|ed)?(?: out| off)? with|began with|(?:at|in) the (?:start|beginning))\b`)
	finalPattern   = regexp.MustCompile(`\b(?:now|still|remain(?:s|ed|ing)?|end(?:s|ed)?(?: up)? with|(?:in|at|by) the end)\b|\b(?:ha(?:s|d|ve)|is|are|was|were)\b.* left\b`)
	totalPattern   = regexp.MustCompile(`\b(?:total(?:ed)?|in all|altogether|together|combined|overall)\b`)
)

func (f fact) toNode() *expr.Node { return expr.NewDecimal(f.value) }

func isAmount(candidate token) bool { return candidate.value != nil || candidate.word == "some" }

// reader carries the subject, verb and noun from one clause to the next.
type reader struct {
	facts         []fact
	subjects      []string
	subject, verb string
}

func (r *reader) readSentence(sentence phrase) {
	r.subject, r.verb = "", ""
	firstIndex := len(r.facts)
	var lead phrase
	for _, clause := range splitClauses(sentence) {
		amountIndex := slices.IndexFunc(clause, isAmount)
		hasOwnVerb := r.readSubjectAndVerb(clause, amountIndex)
		if amountIndex < 0 {
			// "On Monday, ..." and "Then, ..." qualify the amount that follows.
			if lead = nil; !hasOwnVerb {
				lead = clause
			}
			continue
		}
		current := r.readFact(slices.Concat(lead, clause), len(lead)+amountIndex)
		if last := len(r.facts) - 1; !hasOwnVerb && last >= firstIndex {
			current.inheritFrom(r.facts[last])
		}
		r.facts, lead = append(r.facts, current), nil
	}
	// In "4 birds and 3 storks were sitting", the verb comes after the list.
	for index := len(r.facts) - 2; index >= firstIndex; index-- {
		if r.facts[index].verb == "" {
			r.facts[index].verb = r.facts[index+1].verb
			r.facts[index].stems = append(r.facts[index].stems, r.facts[index].verb)
		}
	}
}

func (f *fact) inheritFrom(previous fact) {
	f.isInitial, f.isFinal = f.isInitial || previous.isInitial, f.isFinal || previous.isFinal
	if eachIndex := previous.clause.findWord("each", "every"); !f.isRate && eachIndex >= 0 && eachIndex < slices.IndexFunc(previous.clause, isAmount) {
		f.isRate, f.per = true, previous.per
	}
}

func (r *reader) readFact(clause phrase, amountIndex int) fact {
	text, after := clause.String(), clause[amountIndex+1:]
	result := fact{
		value: clause[amountIndex].value, noun: after.readNoun(), clause: clause, subject: r.subject, verb: r.verb,
		isInitial: initialPattern.MatchString(text), isFinal: finalPattern.MatchString(text), isTotal: totalPattern.MatchString(text),
		isPart:       after.getToken(0).word == "of" || after.getToken(0).isVerb,
		isAdditional: after.hasWord("more", "new") || clause.getToken(amountIndex-1).word == "another",
	}
	var previous noun
	if len(r.facts) > 0 {
		previous = r.facts[len(r.facts)-1].noun
	}
	result.readRate(amountIndex, previous)
	if result.noun.head == "" && result.noun.material == "" {
		result.noun = previous
	}
	result.readComparison(after)
	result.stems = slices.Concat(clause.listContentStems(), result.noun.stems, []string{r.subject, r.verb})
	return result
}

func (f *fact) readRate(amountIndex int, previous noun) {
	eachIndex := f.clause.findWord("each", "every", "per", "apiece")
	articleIndex := amountIndex + 1 + len(f.noun.stems)
	switch {
	case eachIndex >= 0:
		f.isRate, f.per = true, f.clause[eachIndex+1:].readNoun()
		if f.per.head == "" || amountIndex == eachIndex+1 {
			f.per = previous
		}
	case slices.Contains([]string{"a", "an"}, f.clause.getToken(articleIndex).word) && timeUnits[f.clause.getToken(articleIndex+1).stem]:
		f.isRate, f.per = true, f.clause[articleIndex+1:articleIndex+2].readNoun()
	case f.clause.getToken(amountIndex-1).word == "of" && containers[f.clause.getToken(amountIndex-2).stem] && f.clause[amountIndex-2].word != f.clause[amountIndex-2].stem:
		f.isRate, f.per = true, f.clause[amountIndex-2:amountIndex-1].readNoun()
	}
}

var containers = newWordSet("group team box bag pack package packet row pile stack set case bunch bundle carton")

func (f *fact) readComparison(after phrase) {
	f.isMultiple = after.getToken(0).word == "times" && after.hasWord("as")
	referenceIndex := after.findWord("than")
	if f.isMultiple {
		f.noun = after[min(3, len(after)):].readNoun()
		referenceIndex = 2 + after[2:].findWord("as")
	}
	for _, current := range after[:max(referenceIndex, 0)] {
		f.comparison += comparatives[current.word]
	}
	if f.isMultiple || referenceIndex >= 0 {
		f.isAdditional, f.reference = false, ambiguousSubject
		if reference := after.getToken(referenceIndex + 1); reference.isName && !after[referenceIndex:].hasWord("its", "together") {
			f.reference = reference.stem
		}
	}
}
