package passage

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/sentences"

	"querent/internal/analysis"
)

// BlockKind is the kind of line that a sentence is on.
type BlockKind uint8

// The kinds of block.
const (
	Paragraph BlockKind = iota
	Heading
	Item
	Step
)

// NoHeading is the Sentence.Heading of text before the first heading.
const NoHeading = -1

// Sentence is a range of a Document's text and tokens, without the marker of its block.
type Sentence struct {
	Start, End           int
	FirstToken, EndToken int
	Kind                 BlockKind
	// IsFragment is true when the text lacks closing punctuation.
	IsFragment bool
	// Block is the index of the sentence's block, and Heading the index of the heading above it.
	Block, Heading int
}

type block struct {
	start, end int
	kind       BlockKind
}

// abbreviations end with a period but rarely end a sentence.
var abbreviations = newWordSet("mr mrs ms dr prof st mt ft jr sr gen col lt sgt rev hon no nos vol fig figs ch pp vs v etc al approx ca c cf inc co ltd corp dept est jan feb mar apr aug sep sept oct nov dec sra dra bzw nr")

var (
	lineBreakReplacer = strings.NewReplacer("\n", " ", "\r", " ")
	stepMarker        = regexp.MustCompile(`^\d{1,2}[.)]$`)
)

func splitSentences(text string, tokens []analysis.Token) []Sentence {
	var result []Sentence
	heading, tokenIndex := NoHeading, 0
	for blockIndex, current := range splitBlocks(text) {
		// Unicode's rules end a sentence at each line break, which is wrong for wrapped lines.
		blockText := lineBreakReplacer.Replace(text[current.start:current.end])
		start := 0
		for segments := sentences.FromString(blockText); segments.Next(); {
			end := len(strings.TrimRightFunc(blockText[:segments.End()], unicode.IsSpace))
			next, nextSize := utf8.DecodeRuneInString(blockText[segments.End():])
			if nextSize > 0 && (current.kind == Heading || unicode.IsLower(next) || endsWithAbbreviation(blockText[:end])) {
				continue
			}
			sentence := Sentence{Start: current.start + start, End: current.start + end, Kind: current.kind, Block: blockIndex, Heading: heading}
			sentence.IsFragment = !endsWithTerminator(blockText[:end])
			sentence.FirstToken = findTokenAt(tokens, tokenIndex, sentence.Start)
			sentence.EndToken = findTokenAt(tokens, sentence.FirstToken, sentence.End)
			start, tokenIndex = segments.End(), sentence.EndToken
			if sentence.EndToken == sentence.FirstToken {
				continue
			}
			if current.kind == Heading {
				heading = len(result)
			}
			result = append(result, sentence)
		}
	}
	return result
}

// splitBlocks returns one block per line, except that a line that continues a sentence joins the previous block.
func splitBlocks(text string) []block {
	var blocks []block
	offset, isAfterBlankLine := 0, true
	for line := range strings.Lines(text) {
		lineEnd := offset + len(strings.TrimRightFunc(line, unicode.IsSpace))
		offset += len(line)
		content, kind := cutBlockMarker(strings.TrimSpace(line))
		first, _ := utf8.DecodeRuneInString(content)
		switch {
		case content == "":
		case kind == Paragraph && !isAfterBlankLine && unicode.IsLower(first) && blocks[len(blocks)-1].kind != Heading:
			blocks[len(blocks)-1].end = lineEnd
		default:
			blocks = append(blocks, block{start: lineEnd - len(content), end: lineEnd, kind: kind})
		}
		isAfterBlankLine = content == ""
	}
	return blocks
}

func cutBlockMarker(line string) (content string, kind BlockKind) {
	marker, rest, _ := strings.Cut(line, " ")
	switch {
	case rest == "":
		return line, Paragraph
	case strings.Trim(marker, "#") == "":
		return strings.TrimSpace(rest), Heading
	case marker == "-" || marker == "*" || marker == "•":
		return strings.TrimSpace(rest), Item
	case stepMarker.MatchString(marker):
		return strings.TrimSpace(rest), Step
	default:
		return line, Paragraph
	}
}

func endsWithTerminator(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, `"'”’»)]」）`))
	// Thai and Lao sentences end without punctuation.
	return unicode.In(last, unicode.Sentence_Terminal, unicode.Thai, unicode.Lao)
}

// endsWithAbbreviation is true for "Dr.", for an initial such as "J." and for "U.S.".
func endsWithAbbreviation(text string) bool {
	text, hasPeriod := strings.CutSuffix(text, ".")
	if !hasPeriod {
		return false
	}
	word := text[strings.LastIndexAny(text, " (.")+1:]
	first, size := utf8.DecodeRuneInString(word)
	return (size == len(word) && unicode.IsLetter(first)) || abbreviations[strings.ToLower(word)]
}

func findTokenAt(tokens []analysis.Token, tokenIndex, offset int) int {
	for tokenIndex < len(tokens) && int(tokens[tokenIndex].Start) < offset {
		tokenIndex++
	}
	return tokenIndex
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
