package syndication

import (
	"regexp"
	"slices"
	"strings"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"
)

// Kind is the FeedCard kind of openapi.yaml.
type Kind string

// The kinds of Item.
const (
	Article Kind = "article"
	News    Kind = "news"
	Video   Kind = "video"
)

var (
	newsPattern     = regexp.MustCompile(`(?i)\b(news|noticias|nachrichten|notizie)\b|actualités|ニュース|أخبار`)
	videoURLPattern = regexp.MustCompile(`^https?://(www\.)?(youtube\.com/(watch|shorts)|youtu\.be/|vimeo\.com/\d)`)
	// newsURLPattern matches a subdomain or a path segment, and not a word in a slug.
	newsURLPattern = regexp.MustCompile(`/news[./]`)
)

func classifyItem(source *gofeed.Item, feed *gofeed.Feed, link string) Kind {
	hasVideoEnclosure := slices.ContainsFunc(source.Enclosures, func(enclosure *gofeed.Enclosure) bool {
		return strings.HasPrefix(enclosure.Type, "video/")
	})
	hasVideoContent := slices.ContainsFunc(listMediaElements(source, "content"), func(content ext.Extension) bool {
		return content.Attrs["medium"] == "video" || strings.HasPrefix(content.Attrs["type"], "video/")
	})
	switch {
	case hasVideoEnclosure || hasVideoContent || videoURLPattern.MatchString(link):
		return Video
	case newsURLPattern.MatchString(link) || newsPattern.MatchString(feed.Title) || slices.ContainsFunc(source.Categories, newsPattern.MatchString):
		return News
	default:
		return Article
	}
}

func getMediaDescription(source *gofeed.Item) string {
	if descriptions := listMediaElements(source, "description"); len(descriptions) > 0 {
		return descriptions[0].Value
	}
	return ""
}

// listMediaElements returns an item's Media RSS elements with name, also those inside groups.
func listMediaElements(source *gofeed.Item, name string) []ext.Extension {
	elements := slices.Clone(source.Extensions["media"][name])
	for _, group := range source.Extensions["media"]["group"] {
		elements = append(elements, group.Children[name]...)
	}
	return elements
}
