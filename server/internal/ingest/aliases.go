package ingest

import (
	"io/fs"
	"net/url"
	"path"
	"regexp"
	"strings"

	"querent/internal/extract"
	"querent/internal/index"
)

const (
	// maxRedirectBytes spares the search for redirects from parsing every page twice.
	maxRedirectBytes   = 1024
	maxRedirectAliases = 200
)

var (
	// abbreviationPattern matches " (IPCC)" and " (GHGs)".
	abbreviationPattern = regexp.MustCompile(`^\pL{0,2} \((?:abbreviated (?:as )?)?(\p{Lu}[\p{Lu}\d]{1,9}s?)[),;]`)
	// otherNamePattern matches ", also known as sea snot or sea saliva,".
	otherNamePattern = regexp.MustCompile(`^\pL{0,2}(?: \([^()]*\))?(?:, | \()(?:also|commonly|more commonly|sometimes) (?:known as|called|referred to as) ([^(),;.\n]{1,80})[(),;]`)
)

// listStatedAliases returns the other names that text gives its subject where it opens with title.
func listStatedAliases(title, text string) []string {
	const maxArticleBytes = len("The ")
	subject := index.CutSiteName(title)
	for offset := range min(maxArticleBytes+1, len(text)-len(subject)) {
		end := offset + len(subject)
		if subject == "" || !strings.EqualFold(text[offset:end], subject) {
			continue
		}
		var aliases []string
		for _, pattern := range []*regexp.Regexp{abbreviationPattern, otherNamePattern} {
			if match := pattern.FindStringSubmatch(text[end:]); match != nil {
				aliases = append(aliases, strings.Split(strings.TrimSpace(match[1]), " or ")...)
			}
		}
		return aliases
	}
	return nil
}

// isSubtopic is true for "Cost of solar power", which redirects to a part of the page "Solar power".
func isSubtopic(alias, title string) bool {
	return strings.Contains(" "+strings.ToLower(alias)+" ", " "+strings.ToLower(index.CutSiteName(title))+" ")
}

// collectRedirectAliases maps the URL of each redirect's target to the names of the files that
// redirect to it. In a wiki, these are the page's other titles. The import reports unreadable files.
func (d directory) collectRedirectAliases() map[string][]string {
	aliasesByURL := map[string][]string{}
	_ = fs.WalkDir(d.files, ".", func(name string, entry fs.DirEntry, walkError error) error {
		if walkError != nil || !entry.Type().IsRegular() {
			return nil //nolint:nilerr // The import reports it.
		}
		if target := d.findRedirectTarget(name, entry); target != nil && len(aliasesByURL[target.String()]) < maxRedirectAliases {
			alias := strings.TrimSuffix(path.Base(restoreEntryName(name)), ".html")
			aliasesByURL[target.String()] = append(aliasesByURL[target.String()], strings.ToValidUTF8(strings.ReplaceAll(alias, "_", " "), ""))
		}
		return nil
	})
	return aliasesByURL
}

// findRedirectTarget returns nil for a file that is no redirect. It ignores those in subdirectories,
// whose names, such as "index.html", mean nothing without their path.
func (d directory) findRedirectTarget(name string, entry fs.DirEntry) *url.URL {
	if info, err := entry.Info(); err != nil || info.Size() > maxRedirectBytes || strings.Contains(restoreEntryName(name), "/") {
		return nil
	}
	content, pageURL, err := d.readPage(name)
	if err != nil {
		return nil
	}
	document, err := extract.Parse(content, pageURL, nil)
	if err != nil {
		return nil
	}
	return document.RedirectURL
}
