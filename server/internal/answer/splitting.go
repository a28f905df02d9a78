package answer

import (
	"regexp"
	"strings"
)

const (
	maxParts     = 3
	minPartWords = 3
	maxSideWords = 6
)

// comparisonPatterns capture the two sides of a comparison, in the app's five languages.
var comparisonPatterns = compilePatterns(
	`(?:differences?|similarities|choose|decide) between (.+?) and (.+)`,
	`^(?:please |can you )?compare (.+?) (?:and|with|to|vs\.?|versus) (.+)`,
	`^how (?:do|does|is|are) (.+?) (?:compare (?:to|with)|differ from|different from) (.+)`,
	`^how do (.+?) and (.+?) (?:compare|differ)$`,
	`^(?:which|what)(?: is|'s|’s) (?:better|best|\w+er)[,:]? (.+?) or (.+)`,
	`^(?:is|are) (.+?) (?:better|worse) than (.+)`,
	`^should i (?:get|buy|choose|pick|use) (.+?) or (.+)`,
	`^(.+?) (?:vs\.?|versus|compared (?:to|with)) (.+)`,
	`(?:diferencias?|différences?) entre (.+?) (?:y|e|et) (.+)`,
	`^(.+?)と(.+?)の(?:違い|比較)`,
	`الفرق بين (.+?) و ?(.+)`,
)

var (
	leadingArticle = regexp.MustCompile(`(?i)^(?:an?|the|el|la|los|las|le|les|un|una|une) `)
	// partBoundary ends a question at its question mark, or before "and" with a question word.
	partBoundary = regexp.MustCompile(`(?i)([?？؟])\s*(?:(?:and|also),? )?|,? (?:and|y|et) (what|which|who|when|where|why|how|` +
		`(?:is|are|does|do|can|should) (?:it|they|there|i|you)|cómo|qué|cuándo|dónde|por qué|comment|pourquoi|quand|où) `)
	// ideaRequest matches the words that ask for ideas or a plan, which no page needs to contain.
	ideaRequest = regexp.MustCompile(`(?i)^(?:(?:please|can you|help me|how (?:do|should|can) i|how to|i want to|i'm|i am) )*(?:plan(?:ning)?|brainstorm|research|suggest)\b(?: some)?(?: ideas)?` +
		`|(?:^(?:give me|i need|what are|any) )?(?:some )?(?:good )?\b(?:ideas|tips|suggestions|inspiration|things to do|itinerary|idées|conseils|consejos)\b|アイデア|أفكار`)
)

func compilePatterns(expressions ...string) []*regexp.Regexp {
	patterns := make([]*regexp.Regexp, len(expressions))
	for index, expression := range expressions {
		patterns[index] = regexp.MustCompile("(?i)" + expression)
	}
	return patterns
}

// splitComparison returns the two things that text compares, or nil.
func splitComparison(text string) []string {
	text = strings.TrimRight(strings.Join(strings.Fields(text), " "), "?？؟.!。 ")
	for _, pattern := range comparisonPatterns {
		match := pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}
		first, second := leadingArticle.ReplaceAllString(match[1], ""), leadingArticle.ReplaceAllString(match[2], "")
		if max(len(strings.Fields(first)), len(strings.Fields(second))) <= maxSideWords {
			return []string{first, second}
		}
	}
	return nil
}

// splitQuestions returns the questions in text. A fragment such as "and why?" stays with its question.
func splitQuestions(text string) []string {
	marked := partBoundary.ReplaceAllString(text, "$1\x00$2 ")
	var parts []string
	for part := range strings.SplitSeq(marked, "\x00") {
		part = strings.TrimSpace(part)
		if len(parts) == 0 && len(strings.Fields(part)) < minPartWords {
			break
		}
		if len(parts) > 0 && (len(strings.Fields(part)) < minPartWords || len(parts) == maxParts) {
			parts[len(parts)-1] = strings.TrimSpace(parts[len(parts)-1] + " " + part)
		} else if part != "" {
			parts = append(parts, part)
		}
	}
	if len(parts) < 2 {
		return []string{text}
	}
	return parts
}

// cutIdeaRequest returns the topic of a request for ideas or a plan.
func cutIdeaRequest(text string) (topic string, isIdeaRequest bool) {
	topic = ideaRequest.ReplaceAllString(text, "")
	return strings.TrimSpace(topic), topic != text
}
