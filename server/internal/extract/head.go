package extract

import (
	"cmp"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"querent/internal/fetch"
)

var (
	immediateRefresh = regexp.MustCompile(`(?i)^0(?:\.\d+)?\s*[;,]\s*(?:url\s*=\s*)?['"]?([^'"]+)`)
	adultRating      = regexp.MustCompile(`(?i)^(adult|mature|restricted|RTA-5042-1996-1400-1577-RTA)$`)
)

// head holds the elements that describe a page, wherever in it they are.
type head struct {
	baseURL                  *url.URL
	title, heading, language string
	// firstTime is the datetime of the first time element.
	firstTime string
	// meta maps the lower-case name, property or http-equiv of meta elements to their contents.
	meta  map[string][]string
	links []*html.Node
}

func readHead(root *html.Node, pageURL *url.URL) head {
	result := head{baseURL: pageURL, meta: map[string][]string{}}
	for node := range root.Descendants() {
		if node.Type != html.ElementNode || node.Namespace != "" {
			continue
		}
		switch node.DataAtom {
		case atom.Html:
			result.language = cmp.Or(getAttribute(node, "lang"), getAttribute(node, "xml:lang"))
		case atom.Base:
			result.baseURL = cmp.Or(resolveURL(pageURL, getAttribute(node, "href")), pageURL)
		case atom.Title:
			result.title = cmp.Or(result.title, getText(node))
		case atom.H1:
			result.heading = cmp.Or(result.heading, getText(node))
		case atom.Time:
			result.firstTime = cmp.Or(result.firstTime, getAttribute(node, "datetime"))
		case atom.Link:
			result.links = append(result.links, node)
		case atom.Meta:
			name := strings.ToLower(cmp.Or(getAttribute(node, "property"), getAttribute(node, "name"), getAttribute(node, "http-equiv")))
			result.meta[name] = append(result.meta[name], collapseSpaces(getAttribute(node, "content")))
		}
	}
	return result
}

// getMeta returns the first content that one of names has.
func (h head) getMeta(names ...string) string {
	for _, name := range names {
		if content := cmp.Or(h.meta[name]...); content != "" {
			return content
		}
	}
	return ""
}

// listLinks returns the targets of the link elements with one of relations.
func (h head) listLinks(relations ...string) []*url.URL {
	var targets []*url.URL
	for _, link := range h.links {
		if hasRelation(link, relations...) {
			if target := resolveURL(h.baseURL, getAttribute(link, "href")); target != nil {
				targets = append(targets, target)
			}
		}
	}
	return targets
}

// setDirectives reads what the page and its response header ask of a search engine.
func (d *Document) setDirectives(head head, header http.Header) {
	productToken := strings.ToLower(fetch.ProductToken)
	values := slices.Concat(head.meta["robots"], head.meta[productToken])
	for _, value := range header.Values("X-Robots-Tag") {
		// A value may start with the name of the one crawler that it addresses.
		name, _, hasName := strings.Cut(strings.ToLower(value), ":")
		if !hasName || name == productToken || strings.ContainsAny(name, ", ") || strings.HasPrefix(name, "max-") {
			values = append(values, value)
		}
	}
	isSeparator := func(character rune) bool { return character == ',' || character == ';' }
	for directive := range strings.FieldsFuncSeq(strings.ToLower(strings.Join(values, ",")), isSeparator) {
		isNone := strings.TrimSpace(strings.TrimPrefix(directive, productToken+":")) == "none"
		d.IsNoIndex = d.IsNoIndex || isNone || strings.Contains(directive, "noindex")
		d.IsNoFollow = d.IsNoFollow || isNone || strings.Contains(directive, "nofollow")
	}
	d.IsAdult = slices.ContainsFunc(slices.Concat(head.meta["rating"], header.Values("Rating")), adultRating.MatchString)
	d.CanonicalURL = cmp.Or(head.listLinks("canonical")...)
	if match := immediateRefresh.FindStringSubmatch(head.getMeta("refresh")); match != nil {
		d.RedirectURL = resolveURL(head.baseURL, match[1])
	}
}
