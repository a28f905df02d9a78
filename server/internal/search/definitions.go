package search

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"querent/internal/analysis"
	"querent/internal/index"
)

var (
	// requestKeywords spare most queries the patterns below, each match of which contains one.
	requestKeywords = []string{"explain", "describe", "about", "mean", "stand for", "defin"}
	// explanationRequest matches a request whose own words no answer needs to contain.
	explanationRequest = regexp.MustCompile(`(?i)^(?:please |(?:can|could) you )*(?:explain|describe|tell me about|i(?: want|'d like| would like) to (?:know|learn) about) (.*\pL.*)` +
		`|^what do(?:es)? (.+?) (?:mean|stand for)(\?.*)?$|^(.+) explained(?: simply)?\?*$`)
	// definitionRequest also matches "high definition" and "the meaning of life".
	definitionRequest = regexp.MustCompile(`(?i)^(?:define|(?:what(?: is|'s|’s) )?(?:the )?(?:definition of|meaning of|meant by)) (.+)|^(.+) (?:meaning|definition)\?*$`)
	questionOpening   = regexp.MustCompile(`(?i)^(?:what|which|who|when|where|why|how)\b`)
)

// rephraseDefinitionRequest returns "what is albedo" for "explain albedo" or "albedo meaning", and any other text unchanged.
func rephraseDefinitionRequest(ctx context.Context, snapshot *index.Snapshot, text string, analyzers []analysis.Analyzer) (string, error) {
	lowerCase := strings.ToLower(text)
	if !slices.ContainsFunc(requestKeywords, func(keyword string) bool { return strings.Contains(lowerCase, keyword) }) {
		return text, nil
	}
	if explanationRequest.MatchString(text) {
		return askAbout(explanationRequest.ReplaceAllString(text, "$1$2$3$4")), nil
	}
	if !definitionRequest.MatchString(text) {
		return text, nil
	}
	subject := definitionRequest.ReplaceAllString(text, "$1$2")
	textTerm, subjectTerm := newWholeTitleTerm(tokenizeQuery(text, analyzers)), newWholeTitleTerm(tokenizeQuery(subject, analyzers))
	if err := snapshot.LoadTerms(ctx, []analysis.Term{textTerm, subjectTerm}); err != nil {
		return "", err
	}
	if snapshot.CountPages(textTerm) == 0 && snapshot.CountPages(subjectTerm) > 0 {
		return askAbout(subject), nil
	}
	return text, nil
}

func askAbout(subject string) string {
	if questionOpening.MatchString(subject) {
		return subject
	}
	return "what is " + subject
}
