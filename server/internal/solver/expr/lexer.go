package expr

import (
	"fmt"
	"math/big"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxTokenCount = 600

type tokenKind int

const (
	endToken tokenKind = iota
	numberToken
	variableToken
	constantToken
	functionToken
	symbolToken
)

type token struct {
	kind tokenKind
	text string
}

var (
	numberPattern = regexp.MustCompile(`^(\d+([.,]\d+)?|\.\d+)([eE][-+]?\d{1,3})?`)
	// bareExponentPattern matches the 2x of e^2x, all of which people mean as the exponent.
	bareExponentPattern    = regexp.MustCompile(`([e\d])\^(-?\d+[a-z])\b`)
	commonLogarithmPattern = regexp.MustCompile(`(?i)log10 ?\(`)
	// unreadableCallPattern matches a logarithm with a base, a power such as sin2(x) that lost its
	// superscript, and the value of an undefined function. Each would read as a product or a decimal.
	unreadableCallPattern = regexp.MustCompile(`(?i)(log|ln|sin|cos|tan)\d+ ?\(|log\d+ \w|log ?\(\d+,\d+\)|\b[fgh]\(-?\d+\)`)
	// functionNames is ordered so that no name is preceded by its own prefix.
	functionNames = []string{"nthroot", "root", "sqrt", "cbrt", "abs", "sin", "cos", "tan", "exp", "ln", "log"}
	// shortWords are words and unit symbols that would otherwise read as a product of variables.
	shortWords = strings.Fields("am an as at be cm de do en et ft go hr if in int is it kg km la lb le me mg ml mm my no of on or ou oz pm so to un up us vs we mph")
	symbols    = map[rune]string{
		'+': "+", '-': "-", '*': "*", '×': "*", '·': "*", '/': "/", '÷': "÷", '^': "^", '%': "%", '|': "|", ',': ",", ';': ",",
		'(': "(", '[': "(", '{': "(", ')': ")", ']': ")", '}': ")", '√': "√", '∛': "∛", '∜': "∜",
		'=': "=", '<': "<", '>': ">", '≤': "≤", '≥': "≥",
	}
)

// tokenizeText splits normalized text into tokens, followed by one endToken.
func tokenizeText(text string) ([]token, error) {
	text = commonLogarithmPattern.ReplaceAllString(bareExponentPattern.ReplaceAllString(text, "$1^($2)"), "log(")
	if unreadableCallPattern.MatchString(text) {
		return nil, fmt.Errorf("%w: unsupported function call", ErrSyntax)
	}
	var tokens []token
	// In nthRoot(8,3) the comma separates arguments and is not a decimal comma.
	hasArgumentList := strings.Contains(strings.ToLower(text), "root(")
	for text = strings.TrimSpace(text); text != ""; text = strings.TrimSpace(text) {
		character, length := utf8.DecodeRuneInString(text)
		switch {
		case symbols[character] != "":
			tokens = append(tokens, token{symbolToken, symbols[character]})
		case isLetter(character):
			length = len(text) - len(strings.TrimLeftFunc(text, isLetter))
			letterTokens, err := tokenizeLetters(text[:length])
			if err != nil {
				return nil, err
			}
			tokens = append(tokens, letterTokens...)
		default:
			number := numberPattern.FindString(text)
			if number == "" {
				return nil, fmt.Errorf("%w: unexpected character", ErrSyntax)
			}
			if hasArgumentList {
				number, _, _ = strings.Cut(number, ",")
			}
			length = len(number)
			tokens = append(tokens, token{numberToken, strings.Replace(number, ",", ".", 1)})
		}
		text = text[length:]
	}
	if len(tokens) > maxTokenCount {
		return nil, ErrTooLarge
	}
	replaceLetterTimes(tokens)
	return append(tokens, token{kind: endToken}), nil
}

func isLetter(character rune) bool {
	return unicode.In(character, unicode.Latin, unicode.Greek) || character == 'س' || character == 'ص'
}

// tokenizeLetters reads "xy" as two variables and "xsinx" as x, sin, x. It rejects words.
func tokenizeLetters(letters string) ([]token, error) {
	lowerCase := strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return character
		}
		return unicode.ToLower(character)
	}, letters)
	for _, name := range functionNames {
		before, after, isFound := strings.Cut(lowerCase, name)
		if isFound && len(before) <= 1 && len(after) <= 1 {
			leading, _ := tokenizeLetters(letters[:len(before)])
			trailing, _ := tokenizeLetters(letters[len(letters)-len(after):])
			return slices.Concat(leading, []token{{functionToken, name}}, trailing), nil
		}
	}
	if lowerCase == "pi" {
		letters = "π"
	}
	letterCount := utf8.RuneCountInString(letters)
	isWord := letterCount > 3 || (letterCount == 3 && strings.ContainsAny(lowerCase[1:], "aeiou"))
	if isWord || slices.Contains(shortWords, lowerCase) {
		return nil, fmt.Errorf("%w: unknown word", ErrSyntax)
	}
	var tokens []token
	for _, letter := range letters {
		switch letter {
		case 'π', 'e':
			tokens = append(tokens, token{constantToken, string(letter)})
		case 'س':
			tokens = append(tokens, token{variableToken, "x"})
		case 'ص':
			tokens = append(tokens, token{variableToken, "y"})
		default:
			tokens = append(tokens, token{variableToken, string(letter)})
		}
	}
	return tokens, nil
}

// replaceLetterTimes reads the x of "3 x 4" as a multiplication sign, unless x is also used as a
// variable or the text is an equation: "3x2 = 12" may be 3x² with its superscript lost.
func replaceLetterTimes(tokens []token) {
	var indexes []int
	for index, current := range tokens {
		if current.kind == variableToken && strings.EqualFold(current.text, "x") {
			isAfterValue := index > 0 && (tokens[index-1].kind == numberToken || tokens[index-1].text == ")")
			if !isAfterValue || index+1 == len(tokens) || tokens[index+1].kind != numberToken {
				return
			}
			indexes = append(indexes, index)
		} else if current.text == "=" {
			return
		}
	}
	for _, index := range indexes {
		tokens[index] = token{symbolToken, "*"}
	}
}

func parseNumber(text string) (*Node, error) {
	value, isValid := new(big.Rat).SetString(text)
	if !isValid {
		return nil, fmt.Errorf("%w: invalid number", ErrSyntax)
	}
	return &Node{Kind: Number, Value: value, IsDecimal: strings.Contains(text, ".") || !value.IsInt()}, CheckSize(value)
}
