package wordproblem

import (
	"math/big"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"querent/internal/solver/numbers"
)

// token is a word, a number or a punctuation mark.
type token struct {
	word, stem string
	value      *big.Rat
	isName     bool
	isVerb     bool
}

type phrase []token

var (
	tokenPattern    = regexp.MustCompile(`\d+(?:\.\d+|/\d+)?|\pL+|[^\s'"-]`)
	currencyPattern = regexp.MustCompile(`[$€£] ?(\d+(?:\.\d+)?)(?: dollars?\b)?`)
	pronounOne      = regexp.MustCompile(`(?i)\b(each|every|the|no|that|this) one\b|\bone (day|morning|evening|afternoon|night)\b`)
	vagueAmount     = regexp.MustCompile(`(?i)\b(?:a few|a couple(?: of)?|a lot(?: of)?|several)\b`)
	titlePattern    = regexp.MustCompile(`\b(Mrs?|Ms|Dr) ?\. ?`)
	possessive      = regexp.MustCompile(` ?' ?s\b`)
	sentenceEnds    = newWordSet(". ? !")
	determiners     = newWordSet("a an the his their its our your my each every per of")
)

// splitSentences tokenizes text. "$5" becomes "5 dollars", and a possessive keeps a marker word.
func splitSentences(text string) []phrase {
	text = titlePattern.ReplaceAllString(text, "")
	text = numbers.ReplaceCardinals(pronounOne.ReplaceAllString(text, "$1$2"))
	text = vagueAmount.ReplaceAllString(text, "some")
	text = currencyPattern.ReplaceAllString(text, "$1 dollars")
	text = strings.ReplaceAll(possessive.ReplaceAllString(text, " its"), "n't", " not")
	words := tokenPattern.FindAllString(text, -1)
	names := findNames(words)
	sentences := []phrase{nil}
	for _, word := range words {
		current := token{word: strings.ToLower(word)}
		current.stem, current.isName = getStem(current.word), names[current.word]
		if sentenceEnds[current.stem] {
			sentences = append(sentences, nil)
			continue
		}
		sentence := &sentences[len(sentences)-1]
		if unicode.IsDigit(rune(word[0])) {
			current.value, _ = new(big.Rat).SetString(word)
		}
		// After a determiner or a number, "plant" and "drink" are nouns; "each costs" is the exception.
		previous := sentence.getToken(len(*sentence) - 1)
		isPlural := strings.HasSuffix(current.word, "s") && !auxiliaries[current.stem]
		isNoun := (determiners[previous.stem] && previous.word != "each") || (previous.value != nil && isPlural)
		current.isVerb = !current.isName && !isNoun && isVerb(current.word, current.stem)
		*sentence = append(*sentence, current)
	}
	return slices.DeleteFunc(sentences, func(sentence phrase) bool { return len(sentence) == 0 })
}

// findNames returns the capitalized words that are not explained by the start of a sentence, a
// date or a function word.
func findNames(words []string) map[string]bool {
	names := map[string]bool{}
	for index, word := range words {
		lowerCase := strings.ToLower(word)
		wordStem := getStem(lowerCase)
		if word == lowerCase || functionWords[wordStem] || calendarNames[wordStem] || sentenceOpeners[wordStem] || index+1 == len(words) {
			continue
		}
		next := strings.ToLower(words[index+1])
		isFirst := index == 0 || sentenceEnds[words[index-1]]
		isAfterAmount := index > 0 && (unicode.IsDigit(rune(words[index-1][0])) || words[index-1] == "many")
		if isAfterAmount {
			names[lowerCase] = false
		} else if _, isKnown := names[lowerCase]; !isKnown && (!isFirst || isVerb(next, getStem(next)) || functionWords[getStem(next)]) {
			names[lowerCase] = true
		}
	}
	return names
}

// getToken returns the zero token outside the phrase.
func (p phrase) getToken(index int) token {
	if index < 0 || index >= len(p) {
		return token{}
	}
	return p[index]
}

func (p phrase) findWord(words ...string) int {
	return slices.IndexFunc(p, func(candidate token) bool { return slices.Contains(words, candidate.word) })
}

func (p phrase) hasWord(words ...string) bool { return p.findWord(words...) >= 0 }

func (p phrase) String() string {
	words := make([]string, len(p))
	for index, current := range p {
		words[index] = current.word
	}
	return strings.Join(words, " ")
}

// listContentStems returns the stems that can tell one amount from another.
func (p phrase) listContentStems() []string {
	var stems []string
	for _, current := range p {
		isDay := current.word == "today" || current.word == "yesterday" || current.word == "tomorrow" || current.word == "before" || current.word == "after"
		if current.value == nil && unicode.IsLetter([]rune(current.word)[0]) && (isDay || !functionWords[current.stem]) && comparatives[current.word] == 0 {
			stems = append(stems, current.stem)
		}
	}
	return stems
}

// noun is the stems of a noun phrase. "red apples" has the head "apple"; "bags of sweets" has the
// head "bag" and the material "sweet".
type noun struct {
	stems          []string
	head, material string
}

// readNoun reads the noun phrase at the start of p.
func (p phrase) readNoun() noun {
	var result noun
	isAfterOf := false
	for index, current := range p {
		isModifier := comparatives[current.word] != 0 || slices.Contains([]string{"total", "new", "different", "other", "such", "old", "ones"}, current.word)
		isPartitive := result.head == "" && p[:index+1].hasWord("of") && (determiners[current.stem] || current.word == "her" || current.word == "those" || current.word == "them" || current.isName)
		switch {
		case (isModifier && result.head == "") || (isPartitive && current.word != "each" && current.word != "per"):
		case current.word == "of" && !isAfterOf:
			isAfterOf = true
		case functionWords[current.stem] || current.isName || !unicode.IsLetter([]rune(current.word)[0]) || isModifier:
			return result
		case current.isVerb && (result.head != "" || !strings.HasSuffix(current.word, "s")):
			return result
		case result.head != "" && strings.HasSuffix(current.word, "ing"):
			return result
		case isAfterOf:
			result.stems, result.material = append(result.stems, current.stem), current.stem
		default:
			result.stems, result.head = append(result.stems, current.stem), current.stem
		}
	}
	return result
}

// matches reports whether two nouns can count the same thing: "pieces of candy" and "candy" do, and
// "cups of flour" and "cups of sugar" do not.
func (n noun) matches(other noun) bool {
	if n.head == other.head {
		return n.head != "" && (n.material == "" || other.material == "" || n.material == other.material)
	}
	isMeasured := func(amount, substance noun) bool {
		isMeasure := amount.head == "piec" || slices.ContainsFunc(measureFamilies, func(family wordSet) bool { return family[amount.head] })
		return isMeasure && amount.material != "" && amount.material == substance.head
	}
	return isMeasured(n, other) || isMeasured(other, n)
}

// narrows reports whether n matches other and has all of its modifiers, or no modifier at all.
func (n noun) narrows(other noun) bool {
	isMissing := func(modifier string) bool { return !slices.Contains(n.stems, modifier) }
	return n.matches(other) && (n.head != other.head || len(n.stems) == 1 || !slices.ContainsFunc(other.stems, isMissing))
}
