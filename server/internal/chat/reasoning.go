package chat

import (
	"strings"
	"unicode"
)

const (
	reasoningStartTag = "<think>"
	reasoningEndTag   = "</think>"
)

// reasoningFilter removes the <think> block with which some models start their content. Servers
// that parse the block send it in a separate field, which the client never reads.
type reasoningFilter struct {
	buffer         string
	isReplyStarted bool
}

// filterFragment returns the part of the reply that fragment completes.
func (f *reasoningFilter) filterFragment(fragment string) string {
	if f.isReplyStarted {
		return fragment
	}
	f.buffer += fragment
	text := strings.TrimLeftFunc(f.buffer, unicode.IsSpace)
	if strings.HasPrefix(reasoningStartTag, text) {
		return ""
	}
	if strings.HasPrefix(text, reasoningStartTag) {
		_, text, _ = strings.Cut(text, reasoningEndTag)
		text = strings.TrimLeftFunc(text, unicode.IsSpace)
	}
	f.isReplyStarted = text != ""
	return text
}
