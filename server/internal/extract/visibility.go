package extract

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

type visibility int

const (
	visible visibility = iota
	collapsed
	concealed
)

var (
	tinyLength      = regexp.MustCompile(`^(0(\.0+)?[a-z%]*|0?\.[01]\d*r?em|[12](\.\d+)?p[xt]|0?\.\d+p[xt])$`)
	offScreenLength = regexp.MustCompile(`^-\d{3,}(px|em)$`)
	colorAliases    = map[string]string{"white": "#ffffff", "#fff": "#ffffff", "rgb(255,255,255)": "#ffffff", "black": "#000000", "#000": "#000000"}
)

// getVisibility classifies an element by its own attributes. Style sheets are not evaluated.
func getVisibility(node *html.Node) visibility {
	if node.DataAtom == atom.Html || node.DataAtom == atom.Body {
		return visible // Pages hide their body until a script has run.
	}
	style := parseStyle(getAttribute(node, "style"))
	color := normalizeColor(cmp.Or(style["color"], strings.ToLower(getAttribute(node, "color"))))
	if color != "" && color == normalizeColor(cmp.Or(style["background-color"], style["background"])) {
		return concealed
	}
	if !hasAttribute(node, "hidden") && !isHiddenByStyle(style) && color != "transparent" {
		if color == "#ffffff" {
			return collapsed // It is visible on a dark background, which a style sheet may set.
		}
		return visible
	}
	if hasScriptHook(node) {
		return collapsed
	}
	return concealed
}

func isHiddenByStyle(style map[string]string) bool {
	if len(style) == 0 {
		return false
	}
	isClipped := style["overflow"] == "hidden" && (tinyLength.MatchString(style["height"]) || tinyLength.MatchString(style["width"]))
	isOffScreen := false
	for _, property := range []string{"left", "top", "margin-left", "text-indent"} {
		isOffScreen = isOffScreen || offScreenLength.MatchString(style[property])
	}
	return style["display"] == "none" || style["visibility"] == "hidden" || style["opacity"] == "0" ||
		tinyLength.MatchString(style["font-size"]) || isClipped || isOffScreen
}

// hasScriptHook reports whether node or a descendant has an attribute by which a script or a style
// sheet can reveal or restyle it, or which makes it structured data.
func hasScriptHook(node *html.Node) bool {
	for _, attribute := range node.Attr {
		switch name := attribute.Key; {
		case name == "id", name == "class", name == "role", strings.HasPrefix(name, "data-"), strings.HasPrefix(name, "item"), strings.HasPrefix(name, "x-"):
			return true
		}
	}
	for child := range node.ChildNodes() {
		if hasScriptHook(child) || hasAttribute(child, "style") {
			return true
		}
	}
	return false
}

func parseStyle(attribute string) map[string]string {
	if attribute == "" {
		return nil
	}
	style := map[string]string{}
	for declaration := range strings.SplitSeq(strings.Join(strings.Fields(strings.ToLower(attribute)), ""), ";") {
		property, value, _ := strings.Cut(declaration, ":")
		style[property] = strings.TrimSuffix(value, "!important")
	}
	return style
}

func normalizeColor(color string) string {
	if color == "inherit" || color == "initial" {
		return ""
	}
	return cmp.Or(colorAliases[color], color)
}
