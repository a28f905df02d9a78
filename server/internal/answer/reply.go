package answer

import (
	"iter"
	"regexp"
	"strings"
	"unicode"
)

var (
	// sentenceEnd matches up to the first character of the next sentence, so that a citation after
	// the full stop is known to be complete.
	sentenceEnd = regexp.MustCompile(`(?:[.!?؟]["'”’)*_]*(?: ?\[[\d, ]+\])*\.? +|[。！？](?: ?\[[\d, ]+\])* *)([^\[ ])`)
	// falseSentenceEnd is a list number, an initial or a common abbreviation.
	falseSentenceEnd = regexp.MustCompile(`(?:^\s*\d+|\b(?:\pL|Mrs?|Ms|Dr|St|vs|approx))\. +$`)
)

// replyWriter passes a model's reply to a Sink one sanitized sentence at a time.
type replyWriter struct {
	sink    Sink
	sources sourceList
	// preamble goes before the first sentence.
	preamble string
	sent     strings.Builder

	isInCodeBlock bool
}

// streamReply sends the whole sentences of fragments. An unfinished one is dropped on an error.
func (w *replyWriter) streamReply(fragments iter.Seq2[string, error]) error {
	pending := ""
	for fragment, err := range fragments {
		if err != nil {
			if end := findSentenceEnd(pending + " A"); end >= len(pending) {
				_ = w.sendSentence(pending) // The stream's error is the one to report.
			}
			return err
		}
		pending += fragment
		for end := findSentenceEnd(pending); end > 0; end = findSentenceEnd(pending) {
			if err := w.sendSentence(pending[:end]); err != nil {
				return err
			}
			pending = pending[end:]
		}
	}
	return w.sendSentence(pending)
}

// findSentenceEnd returns the length of the first sentence or line of text with the space after
// it, or 0 when it may be unfinished.
func findSentenceEnd(text string) int {
	if newline := strings.IndexByte(text, '\n'); newline >= 0 {
		text = text[:newline+1]
	}
	for _, match := range sentenceEnd.FindAllStringSubmatchIndex(text, -1) {
		if end := match[2]; text[end] != '\n' && !falseSentenceEnd.MatchString(text[:end]) {
			return end
		}
	}
	return strings.IndexByte(text, '\n') + 1
}

func (w *replyWriter) sendSentence(sentence string) error {
	isFence := strings.HasPrefix(strings.TrimSpace(sentence), "```")
	w.isInCodeBlock = w.isInCodeBlock != isFence
	body := strings.TrimRightFunc(sentence, unicode.IsSpace)
	separator := sentence[len(body):]
	text := removeLinks(body)
	if !w.isInCodeBlock {
		text = verifyCitations(removeHTML(text), w.sources)
	}
	text = breakLinkSyntax(text)
	if separator == "" && strings.HasSuffix(text, "]") {
		separator = " "
	}
	if text += separator; text == "" || (w.sent.Len() == 0 && strings.TrimSpace(text) == "") {
		return nil
	}
	if w.sent.Len() == 0 {
		text = w.preamble + text
	}
	w.sent.WriteString(text)
	return w.sink.SendText(text)
}
