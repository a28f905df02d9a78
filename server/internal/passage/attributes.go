package passage

import (
	"regexp"
	"slices"
	"strings"

	"querent/internal/analysis"
)

// attributeTable has a line for each thing that English questions commonly ask about their subject:
// the words that ask for it, then further words with which pages state it.
const attributeTable = `founded founder established created start started begin began launched originate set: formed introduced
invented inventor discovered: discovery credited patented
wrote written author: writer book novel poem essay
directed director:
stars starred cast: featuring
released published: premiered
come came: released published premiered originated derived
signed adopted enacted passed:
win won: received awarded earned
born birthday: birth
old age: born built founded
die died death: killed
married wife husband spouse:
known famous: noted renowned
based located headquarters: situated
live lives habitat: native inhabit reside range
made composed consist consists: contain comprise mixture composite mostly primarily
cause causes caused: due because result driven responsible
used purpose: application
big large size: area span diameter
tall height: high elevation
long length: minutes hours days weeks
take takes: minutes hours days weeks
deep depth:
wide width:
thick thickness:
far distance: kilometers miles
fast speed:
hot cold temperature: degrees
weigh weighs weight heavy: mass kg
cost costs price expensive:`

// attribute is a line of attributeTable.
type attribute struct {
	terms []analysis.Term
	// isInLifespan is true when "(1859 – 1927)" states the attribute.
	isInLifespan bool
}

var (
	attributeByWord = parseAttributes(attributeTable)
	// predicateMarkers are followed by what a question asks, and not by a modifier of its subject.
	predicateMarkers = newWordSet("how who what it he she they")
	lifespanPattern  = regexp.MustCompile(`\d{4} ?[–-] ?[^()]{0,24}\d{4}\)`)
)

func parseAttributes(table string) map[string]*attribute {
	byWord := map[string]*attribute{}
	for line := range strings.Lines(table) {
		askingWords, _, _ := strings.Cut(line, ":")
		words := strings.Fields(askingWords)
		parsed := &attribute{isInLifespan: slices.Contains([]string{"born", "old", "die"}, words[0])}
		for _, token := range analysis.GetAnalyzer("en").Tokenize(line) {
			parsed.terms = append(parsed.terms, token.Term)
		}
		for _, word := range words {
			byWord[word] = parsed
		}
	}
	return byWord
}

// findAttribute returns the attribute that word asks for in queryText, or nil. "Cold" asks for one
// in "how cold is Oslo", and not in "cold brew".
func findAttribute(queryText, word string) *attribute {
	found := attributeByWord[strings.ToLower(word)]
	if found == nil {
		return nil
	}
	previous, tokens := "", analysis.GetAnalyzer("en").Tokenize(queryText)
	for index, token := range tokens {
		text := queryText[token.Start:token.End]
		isModifier := index+1 < len(tokens) && tokens[index+1].Kind != analysis.StopWord && queryText[token.End] == ' '
		if text == word && (!isModifier || predicateMarkers[previous]) {
			return found
		}
		previous = strings.ToLower(text)
	}
	return nil
}

// listAttributeOccurrences returns the tokens that state, in other words, an attribute that query asks for.
func (d *Document) listAttributeOccurrences(query Query) []Occurrence {
	var occurrences []Occurrence
	for wordIndex, word := range query.Words {
		if word.attribute == nil {
			continue
		}
		for _, term := range word.attribute.terms {
			for _, found := range d.positions.findPositions(term) {
				occurrences = append(occurrences, Occurrence{Token: found.getTokenIndex(), Word: int32(wordIndex)})
			}
		}
		if sentences := d.ListSentences(); word.attribute.isInLifespan && len(sentences) > 0 {
			if lifespan := lifespanPattern.FindStringIndex(d.Text[:sentences[0].End]); lifespan != nil {
				occurrences = append(occurrences, Occurrence{Token: int32(findTokenAt(d.Tokens, 0, lifespan[0])), Word: int32(wordIndex)})
			}
		}
	}
	return occurrences
}
