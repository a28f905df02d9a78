package translate

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

const capitalizedWord = `\p{Lu}\p{Ll}[\pL-]*`

var (
	addressPattern = regexp.MustCompile(`^(\d+\w?,? )?(?i:rue|avenue|boulevard|impasse|allée|calle|avenida|paseo|viale|via|piazza|chez) |^(?:Place|Plaza|Quai) (?:de |du |des |del |la |[dl]')*\p{Lu}`)
	// namePattern matches, in one of its groups, a web or mail address, the name after a title, or
	// capitalized words in a row.
	namePattern = regexp.MustCompile(`(https?://\S+|www\.\S+\w|[\w.+-]+@[\w.-]+\w)` +
		`|(?:^|\s)(?:M\.|Mme|Mlle|Dr\.?|Mrs?\.?|Sra?\.|Sig\.|[Cc]hez|[Rr]ue|[Aa]venue|[Cc]alle|[Vv]ia) (` + capitalizedWord + `(?: ` + capitalizedWord + `)*)` +
		`|[\p{Ll},] (` + capitalizedWord + `(?: ` + capitalizedWord + `)+)`)
	// A placeholder is a word that no dictionary has, so it passes through Apertium unchanged.
	placeholderPattern = regexp.MustCompile(`(?i)zxq(\d+)zxq`)
)

// isAddress reports whether segment is a street or shop name, which a visitor needs as it is written.
func isAddress(segment string) bool {
	const maxAddressWords = 6
	return addressPattern.MatchString(segment) && len(strings.Fields(segment)) <= maxAddressWords &&
		!strings.ContainsAny(segment, ".!?") && !isGlossaryPhrase(segment)
}

func isGlossaryPhrase(text string) bool {
	for _, language := range glossaryLanguages {
		if _, isPresent := findEntry(language, text); isPresent {
			return true
		}
	}
	return false
}

// maskNames replaces the names in text with placeholders, so that Pierre Boulanger does not become
// Stone Baker.
func maskNames(text string) (masked string, names []string) {
	hasLowerCaseWord := strings.ContainsFunc(text, unicode.IsLower) && !isTitleCase(text)
	var output strings.Builder
	position := 0
	for _, match := range namePattern.FindAllStringSubmatchIndex(text, -1) {
		for group := 1; group <= 3; group++ {
			if start, end := match[2*group], match[2*group+1]; start >= 0 && (group < 3 || hasLowerCaseWord) {
				output.WriteString(text[position:start] + "Zxq" + strconv.Itoa(len(names)) + "zxq")
				names, position = append(names, text[start:end]), end
			}
		}
	}
	return output.String() + text[position:], names
}

func isTitleCase(text string) bool {
	for word := range strings.FieldsSeq(text) {
		if startsWith(word, unicode.IsLower) {
			return false
		}
	}
	return true
}

func unmaskNames(text string, names []string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		if index, err := strconv.Atoi(placeholderPattern.FindStringSubmatch(placeholder)[1]); err == nil && index < len(names) {
			return names[index]
		}
		return placeholder
	})
}
