package extract

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/itlightning/dateparse"
)

const (
	maxTitleLength    = 300
	maxSiteNameLength = 60
	firstWebYear      = 1990
)

// titleWithSuffix splits "Page | Site" at its last separator.
var titleWithSuffix = regexp.MustCompile(`^(.+) [|\-–—·»•] (.+)$`)

func (d *Document) setMetadata(head head, items []item) {
	var declaredDate, declaredImage, websiteName string
	for _, item := range items {
		declaredDate = cmp.Or(declaredDate, item.getString("datePublished"), item.getString("uploadDate"))
		if item.hasTypeSuffix("Article", "Posting", "Recipe", "HowTo") {
			declaredImage = cmp.Or(declaredImage, item.getURL("image"))
		}
		if item.hasTypeSuffix("WebSite") {
			websiteName = cmp.Or(websiteName, item.getString("name"))
		}
	}
	d.SiteName = truncateText(cmp.Or(head.getMeta("og:site_name", "application-name"), websiteName), maxSiteNameLength)
	d.Title = truncateText(chooseTitle(head, d.SiteName, d.URL), maxTitleLength)
	d.Language = strings.ReplaceAll(cmp.Or(head.language, head.getMeta("content-language", "og:locale")), "_", "-")
	d.PublishedAt = parseFirstDate(head.getMeta("article:published_time"), declaredDate,
		head.getMeta("date", "pubdate", "dc.date", "dc.date.issued", "dcterms.issued", "citation_publication_date"), head.firstTime)
	d.ImageURL = resolveURL(head.baseURL, cmp.Or(head.getMeta("og:image", "twitter:image", "twitter:image:src"), declaredImage))
	d.IconURLs = listIconURLs(head, d.URL)
}

// chooseTitle returns the page's title without the name of its site.
func chooseTitle(head head, siteName string, pageURL *url.URL) string {
	title := head.getMeta("og:title", "twitter:title")
	if title == "" || title == siteName {
		title = cmp.Or(head.title, head.heading)
	}
	if parts := titleWithSuffix.FindStringSubmatch(title); parts != nil {
		page, suffix := parts[1], parts[2]
		isInHost := strings.Contains(pageURL.Host, strings.ToLower(strings.ReplaceAll(suffix, " ", "")))
		if page == head.heading || strings.EqualFold(suffix, siteName) || isInHost {
			return page
		}
	}
	return title
}

// parseFirstDate returns the first plausible date among candidates, or the zero time.
func parseFirstDate(candidates ...string) time.Time {
	for _, candidate := range candidates {
		if date, err := dateparse.ParseStrict(candidate); err == nil && date.Year() >= firstWebYear {
			return date.UTC()
		}
	}
	return time.Time{}
}

// listIconURLs prefers touch icons, which are large and opaque. The server decodes no SVG.
func listIconURLs(head head, pageURL *url.URL) []*url.URL {
	const maxDeclaredIcons = 2
	declared := slices.Concat(head.listLinks("apple-touch-icon", "apple-touch-icon-precomposed"), head.listLinks("icon"))
	declared = slices.DeleteFunc(declared, func(icon *url.URL) bool { return strings.HasSuffix(icon.Path, ".svg") })
	return append(declared[:min(len(declared), maxDeclaredIcons)], pageURL.ResolveReference(&url.URL{Path: "/favicon.ico"}))
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}
