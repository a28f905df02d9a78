package lens

import (
	"strings"

	"querent/internal/search"
	"querent/internal/vision"
)

// minSubjectConfidence is the confidence from which a label becomes part of a web query.
const minSubjectConfidence = 0.3

// nameSubject returns a probable label, else the title of the oldest page with the same image, else "".
func nameSubject(predictions []vision.Prediction, matches []Match) (subject string, isPageTitle bool) {
	if len(predictions) > 0 && predictions[0].Confidence >= minSubjectConfidence {
		return predictions[0].Name, false
	}
	for _, match := range matches {
		if match.Type == SourceMatch {
			return match.Title, true
		}
	}
	return "", false
}

// combineQuery appends subject to words.
func combineQuery(words, subject string) string {
	// Quotes and minus signs in a page title are not search operators.
	subject = strings.NewReplacer(`"`, "", " -", " ").Replace(strings.ToLower(subject))
	return truncateQuery(words+" "+subject, search.MaxQueryLength)
}

// truncateQuery returns text on one line, with at most maxLength characters.
func truncateQuery(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	return string(characters[:min(len(characters), maxLength)])
}

// listLeadingWords returns as many words of a photo's text as suit a query.
func listLeadingWords(text string) []string {
	const maxTextWords = 12
	words := strings.Fields(text)
	return words[:min(len(words), maxTextWords)]
}
