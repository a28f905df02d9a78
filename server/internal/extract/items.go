package extract

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// item is a schema.org item in the shape of JSON-LD: a value is a string, a number, another item
// or a list of these.
type item map[string]any

// readItems returns the JSON-LD and microdata items of a page, each before those that it contains.
func readItems(root *html.Node) []item {
	var items []item
	for node := range root.Descendants() {
		if node.DataAtom == atom.Script && node.FirstChild != nil && strings.EqualFold(getAttribute(node, "type"), "application/ld+json") {
			items = appendItems(items, decodeJSONLD(node.FirstChild.Data))
		}
	}
	// Items with an itemprop but no enclosing item become properties of page.
	page := item{}
	readMicrodata(root, page)
	return appendItems(items, map[string]any(page))
}

// decodeJSONLD accepts raw line breaks in strings and comment wrappers, which many sites emit. It
// returns nil for other invalid JSON.
func decodeJSONLD(script string) any {
	if _, content, isWrapped := strings.Cut(script, "<![CDATA["); isWrapped {
		script = content
	}
	script = strings.Join(strings.Fields(script[max(0, strings.IndexAny(script, "{[")):]), " ")
	decoder := json.NewDecoder(strings.NewReader(script))
	decoder.UseNumber()
	var value any
	if decoder.Decode(&value) != nil {
		return nil
	}
	return value
}

// appendItems skips the properties that describe other pages' subjects.
func appendItems(items []item, value any) []item {
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			items = appendItems(items, element)
		}
	case map[string]any:
		items = append(items, value)
		for _, property := range slices.Sorted(maps.Keys(value)) {
			switch property {
			case "itemListElement", "isRelatedTo", "isSimilarTo", "isAccessoryOrSparePartFor", "review", "comment", "seller", "hasVariant":
			default:
				items = appendItems(items, value[property])
			}
		}
	}
	return items
}

func readMicrodata(parent *html.Node, owner item) {
	for node := range parent.ChildNodes() {
		properties := strings.Fields(getAttribute(node, "itemprop"))
		var value any
		if hasAttribute(node, "itemscope") || hasAttribute(node, "itemtype") {
			nested := item{"@type": getAttribute(node, "itemtype")}
			readMicrodata(node, nested)
			value = map[string]any(nested)
			if len(properties) == 0 {
				properties = []string{"@graph"}
			}
		} else {
			if len(properties) > 0 {
				value = cmp.Or(getAttribute(node, "content"), getAttribute(node, "datetime"), getMicrodataValue(node, properties[0]))
			}
			readMicrodata(node, owner)
		}
		for _, property := range properties {
			owner[property] = append(owner.listValues(property), value)
		}
	}
}

func getMicrodataValue(node *html.Node, property string) string {
	if property == "name" || property == "telephone" {
		return getText(node) // Sites put these on links, where the standard would select href.
	}
	return cmp.Or(getAttribute(node, "src"), getAttribute(node, "href"), getText(node))
}

func (i item) listValues(property string) []any {
	switch value := i[property].(type) {
	case nil:
		return nil
	case []any:
		return value
	default:
		return []any{value}
	}
}

func (i item) listItems(property string) []item {
	var items []item
	for _, value := range i.listValues(property) {
		if nested, ok := value.(map[string]any); ok {
			items = append(items, nested)
		}
	}
	return items
}

// getString returns the first non-empty text or number of property.
func (i item) getString(property string) string {
	for _, value := range i.listValues(property) {
		switch value := value.(type) {
		case json.Number:
			return value.String()
		case string:
			if text := collapseSpaces(html.UnescapeString(value)); text != "" {
				return text
			}
		}
	}
	return ""
}

// getURL reads a property that is either a URL or an ImageObject.
func (i item) getURL(property string) string {
	address := i.getString(property)
	for _, object := range i.listItems(property) {
		address = cmp.Or(address, object.getString("url"), object.getString("contentUrl"))
	}
	return address
}

// findType returns the first type of the item that ends in one of suffixes, without its namespace.
func (i item) findType(suffixes ...string) string {
	for _, value := range i.listValues("@type") {
		name, _ := value.(string)
		name = removeNamespace(name)
		if slices.ContainsFunc(suffixes, func(suffix string) bool { return strings.HasSuffix(name, suffix) }) {
			return name
		}
	}
	return ""
}

func (i item) hasTypeSuffix(suffixes ...string) bool {
	return i.findType(suffixes...) != ""
}

// removeNamespace turns "https://schema.org/InStock" into "InStock".
func removeNamespace(name string) string {
	return name[strings.LastIndexAny(name, "/:")+1:]
}
