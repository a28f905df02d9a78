package extract

import (
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"

	"querent/internal/weburl"
)

func getAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return strings.TrimSpace(attribute.Val)
		}
	}
	return ""
}

func hasAttribute(node *html.Node, name string) bool {
	return slices.ContainsFunc(node.Attr, func(attribute html.Attribute) bool { return attribute.Key == name })
}

// hasRelation reports whether the rel attribute of node lists one of relations.
func hasRelation(node *html.Node, relations ...string) bool {
	return slices.ContainsFunc(strings.Fields(strings.ToLower(getAttribute(node, "rel"))), func(relation string) bool {
		return slices.Contains(relations, relation)
	})
}

// getText returns the text under node on one line.
func getText(node *html.Node) string {
	var text strings.Builder
	for descendant := range node.Descendants() {
		if descendant.Type == html.TextNode && !nonTextElements[descendant.Parent.DataAtom] {
			text.WriteString(descendant.Data)
		} else if blockElements[descendant.DataAtom] {
			text.WriteByte(' ')
		}
	}
	return collapseSpaces(text.String())
}

// invisibleCharacterRemover removes NUL, the soft hyphen, the zero-width space and the byte order mark.
var invisibleCharacterRemover = strings.NewReplacer("\x00", "", "\u00AD", "", "\u200B", "", "\uFEFF", "")

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(invisibleCharacterRemover.Replace(text)), " ")
}

// resolveURL returns nil for an empty or invalid reference.
func resolveURL(base *url.URL, reference string) *url.URL {
	if reference == "" {
		return nil
	}
	resolved, err := weburl.Resolve(base, reference)
	if err != nil {
		return nil
	}
	return resolved
}

func removeNodes(nodes []*html.Node) {
	for _, node := range nodes {
		if node.Parent != nil {
			node.Parent.RemoveChild(node)
		}
	}
}
