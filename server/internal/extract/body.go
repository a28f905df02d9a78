package extract

import (
	"net/url"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Body describes the whole page, navigation included, for link discovery and spam scoring.
type Body struct {
	// Text has one line per block, whether it is visible or not.
	Text string
	// CollapsedText is hidden in a way that menus, tabs and dialogs also use.
	CollapsedText string
	// ConcealedText is hidden in a way that no reader can undo. It is never part of Document.Text.
	ConcealedText string
	Links         []Link
}

// Link is a hyperlink or a frame.
type Link struct {
	URL  *url.URL
	Text string
	// PrecedingTextLength counts the bytes of text since the previous link.
	PrecedingTextLength int
	// IsNoFollow means that the page does not endorse the target.
	IsNoFollow bool
	// IsNavigation means that the link is in a header, footer, sidebar or menu.
	IsNavigation bool
}

type bodyReader struct {
	baseURL              *url.URL
	links                []Link
	textLength           int
	collapsed, concealed []*html.Node
}

// readBody removes the concealed elements from root.
func readBody(root *html.Node, baseURL *url.URL) Body {
	reader := bodyReader{baseURL: baseURL}
	reader.readChildren(root, false, visible)
	body := Body{
		Text:          joinLines(renderLines(root)),
		CollapsedText: renderNodes(reader.collapsed),
		ConcealedText: renderNodes(reader.concealed),
		Links:         reader.links,
	}
	removeNodes(reader.concealed)
	return body
}

func (r *bodyReader) readChildren(parent *html.Node, isNavigation bool, inherited visibility) {
	for node := range parent.ChildNodes() {
		if node.Type == html.TextNode {
			r.textLength += len(strings.TrimSpace(node.Data))
		}
		if node.DataAtom == atom.Frame {
			r.addLink(node, getAttribute(node, "src"), true)
		}
		if node.Type != html.ElementNode || nonTextElements[node.DataAtom] {
			continue
		}
		own := getVisibility(node)
		if own > inherited && own == concealed {
			r.concealed = append(r.concealed, node)
		} else if own > inherited {
			r.collapsed = append(r.collapsed, node)
		}
		if (node.DataAtom == atom.A || node.DataAtom == atom.Area) && hasAttribute(node, "href") {
			r.addLink(node, getAttribute(node, "href"), isNavigation)
		} else {
			r.readChildren(node, isNavigation || isNavigationElement(node), max(own, inherited))
		}
	}
}

func (r *bodyReader) addLink(node *html.Node, reference string, isNavigation bool) {
	if target := resolveURL(r.baseURL, reference); target != nil {
		r.links = append(r.links, Link{
			URL:                 target,
			Text:                getText(node),
			PrecedingTextLength: r.textLength,
			IsNoFollow:          hasRelation(node, "nofollow", "ugc", "sponsored"),
			IsNavigation:        isNavigation,
		})
		r.textLength = 0
	}
}

func isNavigationElement(node *html.Node) bool {
	switch node.DataAtom {
	case atom.Nav, atom.Header, atom.Footer, atom.Aside:
		return true
	case atom.Html, atom.Body:
		return false // Their classes describe the layout, as in "has-sidebar".
	}
	names := strings.ToLower(getAttribute(node, "id") + " " + getAttribute(node, "class"))
	for _, name := range []string{"footer", "sidebar", "menu", "blogroll", "widget"} {
		if strings.Contains(names, name) {
			return true
		}
	}
	return false
}

func renderNodes(nodes []*html.Node) string {
	var lines []line
	for _, node := range nodes {
		lines = append(lines, renderLines(node)...)
	}
	return joinLines(lines)
}
