package answer

import (
	"regexp"
	"slices"
	"strings"

	"querent/internal/passage"
	"querent/internal/search"
)

var bareComparison = regexp.MustCompile(`(?i)^(?:how (?:do|are) (?:they|the two) (?:differ|compare|different)|what(?: is|'s|’s) the difference(?: between (?:them|the two))?|compare (?:them|the two))\PL*$`)

// findComparedSubjects returns the thread's last two subjects for a question such as "how do they
// differ?". It returns nil after a comparison, whose subject has both sides already.
func findComparedSubjects(q *question) []string {
	if !bareComparison.MatchString(q.text) {
		return nil
	}
	var subjects []string
	for _, turn := range slices.Backward(q.history) {
		if splitComparison(turn.Question) != nil {
			return nil
		}
		if turn.Subject != "" && !slices.Contains(subjects, turn.Subject) {
			subjects = slices.Insert(subjects, 0, turn.Subject)
		}
		if len(subjects) == 2 {
			return subjects
		}
	}
	return nil
}

// isPageName reports whether the content words of typedText are just a name of the match's page.
func isPageName(typedText string, query passage.Query, match *passage.Match) bool {
	for index, word := range query.Words {
		if strings.Contains(typedText, word.Text) != match.IsNameWord(index) {
			return false
		}
	}
	return match.NameShare > 0
}

// completeSubject returns the name of the best page when the query has it and subject is part of
// it. The wording alone does not show that "effect" belongs to "greenhouse effect".
func completeSubject(subject string, retrieval *search.Retrieval) string {
	var name []string
	for index, word := range retrieval.Query.Words {
		if retrieval.Hits[0].Match.IsNameWord(index) {
			name = append(name, word.Text)
		}
	}
	if name == nil || slices.ContainsFunc(strings.Fields(subject), func(word string) bool { return !slices.Contains(name, word) }) {
		return subject
	}
	return strings.Join(name, " ")
}
