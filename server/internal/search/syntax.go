package search

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"querent/internal/apperror"
	"querent/internal/index"
)

// MaxQueryLength is the most characters that a trimmed query may have.
const MaxQueryLength = 2000

// NormalizeQuery trims text and checks its length. field names the request field in the error.
func NormalizeQuery(field, text string) (string, error) {
	text = strings.TrimSpace(text)
	if length := utf8.RuneCountInString(text); length == 0 || length > MaxQueryLength {
		return "", apperror.NewInvalidField(field, "must have 1 to %d characters after trimming, got %d", MaxQueryLength, length)
	}
	return text, nil
}

// parsedQuery is a query with its operators taken out.
type parsedQuery struct {
	// text holds the words to rank by, those of phrases included.
	text            string
	phrases         []string
	excludedPhrases []string
	sites           []string
	excludedSites   []string
}

// clausePattern matches a quoted phrase or a run of other characters, each with an optional minus.
// Phone keyboards type curly quotation marks.
var clausePattern = regexp.MustCompile(`(-?)(?:["“„«]([^"“”«»]+)["”“»]|(\S+))`)

// excludedWordPattern keeps the minus of "-5" and of a command-line flag such as "-v" or "--force" literal.
var excludedWordPattern = regexp.MustCompile(`^\pL.|^\p{Han}`)

// parseQuery takes quoted phrases, -term and site: out of text.
func parseQuery(text string) parsedQuery {
	// The server does not know where the user is.
	text = strings.TrimSuffix(text, " near me")
	if !strings.ContainsAny(text, `"“„«-:`) {
		return parsedQuery{text: text}
	}
	var parsed parsedQuery
	var words []string
	for _, clause := range clausePattern.FindAllStringSubmatch(text, -1) {
		isExcluded, phrase, word := clause[1] != "", clause[2], clause[3]
		site := parseSiteOperator(word)
		switch {
		case site != "" && isExcluded:
			parsed.excludedSites = append(parsed.excludedSites, site)
		case site != "":
			parsed.sites = append(parsed.sites, site)
		case isExcluded && (phrase != "" || excludedWordPattern.MatchString(word)):
			parsed.excludedPhrases = append(parsed.excludedPhrases, phrase+word)
		case phrase != "":
			parsed.phrases = append(parsed.phrases, phrase)
			words = append(words, phrase)
		default:
			words = append(words, clause[0])
		}
	}
	parsed.text = strings.Join(words, " ")
	return parsed
}

func parseSiteOperator(word string) string {
	site, isOperator := strings.CutPrefix(strings.ToLower(word), "site:")
	if !isOperator {
		return ""
	}
	return ParseHost(site)
}

// ParseHost returns the host, as index.GetHost has it, of a host name or URL, or "" if it has none.
func ParseHost(hostOrURL string) string {
	if !strings.Contains(hostOrURL, "://") {
		hostOrURL = "https://" + strings.TrimLeft(hostOrURL, "*.")
	}
	return index.GetHost(hostOrURL)
}
