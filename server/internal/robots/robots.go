// Package robots implements the Robots Exclusion Protocol, RFC 9309, with the Crawl-delay and
// Sitemap extensions.
package robots

import (
	"slices"
	"strings"
	"time"
	"unicode"

	"querent/internal/weburl"
)

// Rules is the part of a robots.txt file that applies to one crawler. The zero value allows everything.
type Rules struct {
	CrawlDelay time.Duration
	Sitemaps   []string

	rules []rule
}

// DisallowAll applies to a host whose robots.txt is unreachable.
var DisallowAll = Rules{rules: []rule{{pattern: "/"}}}

type rule struct {
	pattern string
	isAllow bool
}

// Parse merges the groups of content that name productToken, or else those that name "*". It
// ignores the lines that it cannot parse.
func Parse(content, productToken string) Rules {
	groups := map[string]*Rules{}
	var sitemaps []string
	var currentGroups []*Rules
	hasGroupBody := false
	isLineBreak := func(character rune) bool { return character == '\n' || character == '\r' }
	for line := range strings.FieldsFuncSeq(strings.TrimPrefix(content, "\uFEFF"), isLineBreak) {
		line, _, _ = strings.Cut(line, "#")
		key, value, _ := strings.Cut(line, ":")
		key, value = strings.ToLower(strings.TrimSpace(key)), strings.TrimSpace(value)
		switch key {
		case "sitemap":
			sitemaps = append(sitemaps, value)
		case "user-agent":
			if hasGroupBody {
				currentGroups, hasGroupBody = nil, false
			}
			if name := parseAgentName(value); name == "*" || name == strings.ToLower(productToken) {
				currentGroups = appendGroup(currentGroups, groups, name)
			}
		case "allow", "disallow", "crawl-delay":
			hasGroupBody = true
			for _, group := range currentGroups {
				group.addLine(key, value)
			}
		}
	}
	for _, name := range []string{strings.ToLower(productToken), "*"} {
		if group := groups[name]; group != nil {
			group.Sitemaps = sitemaps
			return *group
		}
	}
	return Rules{Sitemaps: sitemaps}
}

// parseAgentName returns the product token of a user-agent line, without a version.
func parseAgentName(value string) string {
	if end := strings.IndexFunc(value, func(character rune) bool { return character == '/' || unicode.IsSpace(character) }); end >= 0 {
		value = value[:end]
	}
	return strings.ToLower(value)
}

// appendGroup adds the group with name to current, once.
func appendGroup(current []*Rules, groups map[string]*Rules, name string) []*Rules {
	if groups[name] == nil {
		groups[name] = &Rules{}
	}
	if slices.Contains(current, groups[name]) {
		return current
	}
	return append(current, groups[name])
}

func (r *Rules) addLine(key, value string) {
	if key == "crawl-delay" {
		r.CrawlDelay, _ = time.ParseDuration(value + "s") // An invalid value means no delay.
	} else if value != "" {
		r.rules = append(r.rules, rule{pattern: weburl.NormalizeEscapes(value), isAllow: key == "allow"})
	}
}

// IsAllowed reports whether requestURI, a path with its query, may be fetched. The longest
// matching pattern decides, and allow wins a tie.
func (r Rules) IsAllowed(requestURI string) bool {
	requestURI = weburl.NormalizeEscapes(requestURI)
	best := rule{isAllow: true}
	for _, candidate := range r.rules {
		outranksBest := len(candidate.pattern) > len(best.pattern) || (len(candidate.pattern) == len(best.pattern) && candidate.isAllow)
		if outranksBest && matchPattern(candidate.pattern, requestURI) {
			best = candidate
		}
	}
	return best.isAllow
}

// matchPattern matches a prefix of path. "*" stands for any characters, and a final "$" for the end.
func matchPattern(pattern, path string) bool {
	pattern, isAnchored := strings.CutSuffix(pattern, "$")
	literals := strings.Split(pattern, "*")
	rest, isMatch := strings.CutPrefix(path, literals[0])
	if !isMatch || len(literals) == 1 {
		return isMatch && (!isAnchored || rest == "")
	}
	for _, literal := range literals[1 : len(literals)-1] {
		if _, rest, isMatch = strings.Cut(rest, literal); !isMatch {
			return false
		}
	}
	if isAnchored {
		return strings.HasSuffix(rest, literals[len(literals)-1])
	}
	return strings.Contains(rest, literals[len(literals)-1])
}
