// Package wordproblem turns English word problems of the common school forms into arithmetic. Each
// schema declines unless the problem fits it completely, because a wrong answer is worse than none.
package wordproblem

import (
	"slices"

	"querent/internal/solver/expr"
	"querent/internal/solver/step"
)

const maxFactCount = 6

// Interpretation is the calculation that a problem describes.
type Interpretation struct {
	Schema step.Message
	// Expression is the calculation. A problem about unknown numbers has Equations in its place.
	Expression *expr.Node
	Equations  []expr.Relation
	// Unit follows the answer where the calculation changes it, as for an area.
	Unit string
}

type question struct {
	words   phrase
	noun    noun
	subject string
	verb    string

	isInitial, isFinal, isTotal, isRate bool
	// isComparative marks "how many more" and "how much taller".
	isComparative bool
}

type problem struct {
	// body is every word outside the question.
	body     phrase
	facts    []fact
	question question
}

var schemas = []func(problem) *Interpretation{
	readDifference, readComparison, readShortfall, readRest, readLedger, readTotal, readRate, readSharing,
}

// Interpret returns the calculation for a problem in normalized text, or nil.
func Interpret(text string) *Interpretation {
	if interpretation := matchStockForm(text); interpretation != nil {
		return interpretation
	}
	parsed, isParsed := parseProblem(text)
	if !isParsed || parsed.needsConversion() {
		return nil
	}
	for _, schema := range schemas {
		if interpretation := schema(parsed); interpretation != nil {
			if value, err := expr.Evaluate(interpretation.Expression); err != nil || value.Sign() <= 0 {
				return nil
			}
			return interpretation
		}
	}
	return nil
}

func parseProblem(text string) (problem, bool) {
	sentences := splitSentences(text)
	if len(sentences) == 0 {
		return problem{}, false
	}
	last := sentences[len(sentences)-1]
	start := last.findWord("how", "what")
	if start < 0 {
		return problem{}, false
	}
	words := last[start:]
	sentences[len(sentences)-1] = last[:start]
	if conditionIndex := words.findWord("if"); conditionIndex >= 0 {
		words, sentences = words[:conditionIndex], append(sentences, words[conditionIndex:])
	}
	var r reader
	for _, sentence := range sentences {
		r.readSentence(sentence)
	}
	result := problem{body: slices.Concat(sentences...), question: r.readQuestion(words)}
	// An amount in the question, as in "How much do 4 tickets cost?", is a fact too.
	if amountIndex := slices.IndexFunc(words, isAmount); amountIndex >= 0 {
		r.subject, r.verb = result.question.subject, result.question.verb
		r.facts = append(r.facts, r.readFact(words[amountIndex:], 0))
	}
	result.facts = r.facts
	all := slices.Concat(result.body, words)
	isUnmodeled := slices.ContainsFunc(all, func(current token) bool { return unmodeledWords[current.stem] })
	amountCount := len(slices.DeleteFunc(slices.Clone(all), func(current token) bool { return !isAmount(current) }))
	isSingleQuestion := !result.body.hasWord("how", "what") && !words[1:].hasWord("how", "what")
	isAsked := words.getToken(0).word == "how" || words.hasWord("difference", "total")
	return result, isAsked && isSingleQuestion && !isUnmodeled && amountCount == len(result.facts) && amountCount >= 2 && amountCount <= maxFactCount
}

func (r *reader) readQuestion(words phrase) question {
	text := words.String()
	result := question{
		words: words, isInitial: initialPattern.MatchString(text), isTotal: totalPattern.MatchString(text),
		isFinal: finalPattern.MatchString(text) || words.hasWord("left"), isRate: words.hasWord("each", "every", "per", "apiece"),
		isComparative: slices.ContainsFunc(words, func(current token) bool { return comparatives[current.word] != 0 }),
	}
	measure := words.getToken(1).word
	if measure == "many" || measure == "much" {
		result.noun = words[2:].readNoun()
	}
	if result.noun.head == "" {
		result.noun = r.inferNoun(measure)
	}
	for index, current := range words {
		isMain := current.isVerb && current.word != "left" && (result.verb == "" || auxiliaries[result.verb])
		isInfinitive := words.getToken(index-1).word == "to" && result.isInitial
		if isMain && !isInfinitive {
			result.verb = current.stem
		}
	}
	if index := slices.IndexFunc(words, func(current token) bool { return current.isName || pronouns[current.stem] }); index >= 0 {
		result.subject, _ = r.resolveSubject(words[index : index+1])
	}
	return result
}

// inferNoun returns what "how much", "how long" or a bare "how many" counts.
func (r *reader) inferNoun(measure string) noun {
	isMoney := wordSet{"dollar": true, "cent": true}
	preferred := map[string]wordSet{"much": isMoney, "long": timeUnits, "far": lengthUnits}[measure]
	for _, current := range r.facts {
		if preferred[current.noun.head] {
			return noun{stems: []string{current.noun.head}, head: current.noun.head}
		}
	}
	if len(r.facts) == 0 || slices.ContainsFunc(r.facts, func(current fact) bool { return current.noun.head != r.facts[0].noun.head }) {
		return noun{}
	}
	return noun{stems: []string{r.facts[0].noun.head}, head: r.facts[0].noun.head}
}

// needsConversion reports whether the problem counts in two units of one family.
func (p problem) needsConversion() bool {
	heads := []string{p.question.noun.head}
	for _, current := range p.facts {
		heads = append(heads, current.noun.head, current.per.head)
	}
	slices.Sort(heads)
	heads = slices.Compact(heads)
	return slices.ContainsFunc(measureFamilies, func(family wordSet) bool {
		return len(slices.DeleteFunc(slices.Clone(heads), func(head string) bool { return !family[head] })) > 1
	})
}

// hasNewWords reports whether the question names something that the body does not, apart from
// allowed. Such a word can restrict the amounts in a way that the schemas do not see.
func (p problem) hasNewWords(allowed ...string) bool {
	known := append(p.body.listContentStems(), allowed...)
	return slices.ContainsFunc(p.question.words.listContentStems(), func(word string) bool {
		return !neutralWords[word] && !slices.Contains(known, word)
	})
}

func filterFacts(facts []fact, predicate func(fact) bool) []fact {
	return slices.DeleteFunc(slices.Clone(facts), func(current fact) bool { return !predicate(current) })
}

func (f fact) isUnknown() bool { return f.value == nil }

func (f fact) isRelative() bool { return f.reference != "" }

// isPlain reports whether f is a known amount that stands by itself.
func (f fact) isPlain() bool {
	return !f.isUnknown() && !f.isRate && !f.isRelative() && !f.clause.hasWord("not", "times")
}

func (f fact) isChange() bool { return gainVerbs[f.verb] || lossVerbs[f.verb] || transferVerbs[f.verb] }

func areAll(facts []fact, predicate func(fact) bool) bool {
	return len(filterFacts(facts, predicate)) == len(facts)
}

func sumFacts(facts []fact) *expr.Node {
	terms := make([]*expr.Node, len(facts))
	for index, current := range facts {
		terms[index] = current.toNode()
	}
	return expr.New(expr.Sum, terms...)
}
