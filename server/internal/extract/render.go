package extract

import (
	"strconv"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	headingMarker = "## "
	itemMarker    = "- "
	cellSeparator = " | "
)

var (
	nonTextElements = newElementSet(atom.Head, atom.Script, atom.Style, atom.Noscript, atom.Template, atom.Iframe,
		atom.Svg, atom.Select, atom.Option, atom.Textarea, atom.Video, atom.Audio, atom.Object, atom.Rt, atom.Rp, atom.Annotation)
	headingElements = newElementSet(atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6)
	blockElements   = newElementSet(atom.Address, atom.Article, atom.Aside, atom.Blockquote, atom.Br, atom.Caption,
		atom.Dd, atom.Details, atom.Div, atom.Dl, atom.Dt, atom.Fieldset, atom.Figcaption, atom.Figure, atom.Footer,
		atom.Form, atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6, atom.Header, atom.Hr, atom.Li, atom.Main,
		atom.Nav, atom.Ol, atom.P, atom.Pre, atom.Section, atom.Summary, atom.Table, atom.Tr, atom.Ul)
)

func newElementSet(elements ...atom.Atom) map[atom.Atom]bool {
	set := map[atom.Atom]bool{}
	for _, element := range elements {
		set[element] = true
	}
	return set
}

// line is the text of one block.
type line struct {
	marker, text string
	// isLink means that nearly all of text is in links.
	isLink bool
}

// lineWriter turns a tree into lines.
type lineWriter struct {
	lines []line

	marker           string
	text             strings.Builder
	linkLength       int
	linkDepth        int
	isInPreformatted bool
}

func renderLines(node *html.Node) []line {
	var writer lineWriter
	writer.writeNode(node)
	writer.endLine()
	return writer.lines
}

func joinLines(lines []line) string {
	var text strings.Builder
	for _, line := range lines {
		text.WriteString(line.marker)
		text.WriteString(line.text)
		text.WriteByte('\n')
	}
	return strings.TrimSuffix(text.String(), "\n")
}

func (w *lineWriter) writeNode(node *html.Node) {
	switch {
	case node.Type == html.TextNode:
		w.writeText(node.Data)
	case nonTextElements[node.DataAtom]:
	case node.DataAtom == atom.A && hasAttribute(node, "href"):
		w.linkDepth++
		w.writeChildren(node)
		w.linkDepth--
	case node.DataAtom == atom.Td || node.DataAtom == atom.Th:
		if strings.TrimSpace(w.text.String()) != "" && getText(node) != "" {
			w.text.WriteString(cellSeparator)
		}
		w.writeChildren(node)
	case blockElements[node.DataAtom]:
		w.writeBlock(node, "")
	default:
		w.writeChildren(node)
	}
}

// writeBlock starts the first line of node with marker, or with the marker of its element.
func (w *lineWriter) writeBlock(node *html.Node, marker string) {
	w.endLine()
	if marker == "" && node.DataAtom == atom.Li {
		marker = itemMarker
	} else if headingElements[node.DataAtom] && (w.marker == "" || w.marker == itemMarker) {
		marker = headingMarker
	}
	if marker != "" {
		w.marker = marker
	}
	wasInPreformatted := w.isInPreformatted
	w.isInPreformatted = wasInPreformatted || node.DataAtom == atom.Pre
	w.writeChildren(node)
	w.isInPreformatted = wasInPreformatted
	w.endLine()
	if marker != "" {
		w.marker = ""
	}
}

func (w *lineWriter) writeChildren(node *html.Node) {
	stepNumber := 1
	if start, err := strconv.Atoi(getAttribute(node, "start")); err == nil && start > 0 {
		stepNumber = start
	}
	for child := range node.ChildNodes() {
		if node.DataAtom == atom.Ol && child.DataAtom == atom.Li {
			w.writeBlock(child, strconv.Itoa(stepNumber)+". ")
			stepNumber++
		} else {
			w.writeNode(child)
		}
	}
}

func (w *lineWriter) writeText(text string) {
	if w.linkDepth > 0 {
		w.linkLength += len(strings.TrimSpace(text))
	}
	if !w.isInPreformatted {
		w.text.WriteString(text)
		return
	}
	for sourceLine := range strings.Lines(text) {
		w.text.WriteString(sourceLine)
		if strings.HasSuffix(sourceLine, "\n") {
			w.endLine()
		}
	}
}

func (w *lineWriter) endLine() {
	const minLinkShare = 0.8
	if text := collapseSpaces(w.text.String()); text != "" {
		w.lines = append(w.lines, line{marker: w.marker, text: text, isLink: float64(w.linkLength) >= minLinkShare*float64(len(text))})
		w.marker = ""
	}
	w.text.Reset()
	w.linkLength = 0
}
