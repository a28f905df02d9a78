package syndication

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var blockTags = []atom.Atom{
	atom.P, atom.Div, atom.Br, atom.Li, atom.Tr, atom.Td, atom.Blockquote, atom.Pre, atom.Figcaption,
	atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6,
}

// convertToText decodes entities and removes tags, leaving one line per block. It keeps what only
// looks like a tag, as in the title "Vec<T> explained".
func convertToText(markup string) string {
	var text strings.Builder
	tokenizer, isInCode := html.NewTokenizer(strings.NewReader(markup)), false
	for tokenizer.Next() != html.ErrorToken {
		raw := string(tokenizer.Raw())
		switch token := tokenizer.Token(); {
		case token.Type == html.TextToken && !isInCode:
			text.WriteString(strings.ReplaceAll(token.Data, "\n", " "))
		case token.DataAtom == atom.Script || token.DataAtom == atom.Style:
			isInCode = token.Type == html.StartTagToken
		case slices.Contains(blockTags, token.DataAtom):
			text.WriteByte('\n')
		case token.Type == html.StartTagToken && token.DataAtom == 0 && len(token.Attr) == 0 && !strings.ContainsAny(token.Data, ":-"):
			text.WriteString(raw)
		}
	}
	var lines []string
	for line := range strings.Lines(text.String()) {
		if words := strings.FieldsFunc(line, isSeparator); len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	return strings.Join(lines, "\n")
}

func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

// truncateLine joins the lines of text and cuts it to maxLength characters, between words if possible.
func truncateLine(text string, maxLength int) string {
	characters := []rune(strings.ReplaceAll(text, "\n", " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	kept := string(characters[:maxLength-1])
	if lastSpace := strings.LastIndexByte(kept, ' '); lastSpace > len(kept)/2 {
		kept = kept[:lastSpace]
	}
	return kept + "…"
}
