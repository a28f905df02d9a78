package passage

import (
	"strings"
	"testing"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/google/go-cmp/cmp"

	"querent/internal/analysis"
)

func newTestQuery(text string) Query {
	query := Query{Text: text}
	for _, token := range analysis.GetAnalyzer("en").Tokenize(text) {
		if token.Kind != analysis.StopWord && len(query.Words) < MaxQueryWords {
			query.Words = append(query.Words, Word{Text: text[token.Start:token.End], Terms: []analysis.Term{token.Term}, Weight: 1, PageCount: 1})
		}
	}
	return NewQuery(text, query.Words)
}

func quoteTexts(queryText, title, text string, maxWords int) []string {
	query := newTestQuery(queryText)
	ranked := RankEvidence(query, []*Match{NewMatch(query, NewDocument(title, text, "en", title))})
	var texts []string
	for _, quote := range SelectQuotes(query, ranked, maxWords) {
		texts = append(texts, strings.Repeat("#", quote.StepNumber)+quote.Text)
	}
	return texts
}

func TestSentenceBoundaries(t *testing.T) {
	tests := []struct {
		name, text string
		expected   []string
	}{
		{"abbreviations and initials", "Dr. J. Smith left the U.S. Navy. He sailed.", []string{"Dr. J. Smith left the U.S. Navy.", "He sailed."}},
		{"wrapped line", "The slider\r\nis worn.\r\nReplace it.", []string{"The slider is worn.", "Replace it."}},
		{"block markers", "## Tools\n- Pliers\n1. Squeeze.", []string{"Tools", "Pliers", "Squeeze."}},
		{"footnote markers", "Zippers jam.[3] Wax helps.[citation needed]", []string{"Zippers jam.", "Wax helps."}},
		{"question mark inside a sentence", `"Why?" is a song.`, []string{`"Why?" is a song.`}},
		{"Chinese full stop", "今天下雨。明天晴。", []string{"今天下雨。", "明天晴。"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			document := NewDocument("", test.text, "en")
			var texts []string
			for index := range document.ListSentences() {
				texts = append(texts, document.GetSentenceText(index))
			}
			if diff := cmp.Diff(test.expected, texts); diff != "" {
				t.Error(diff)
			}
		})
	}
}

// In the expected texts, one "#" per step number precedes a step.
func TestSelectQuotes(t *testing.T) {
	const steps = "## Steps\n1. Open the zipper fully. Go slowly.\n2. Squeeze the slider with pliers."
	tests := []struct {
		name, query, title, text string
		maxWords                 int
		expected                 []string
	}{
		{
			"the best sentence is first", "zipper slider wear", "",
			"A zipper slider has two plates.\nGrit makes a zipper slider wear out.", 80,
			[]string{"Grit makes a zipper slider wear out.", "A zipper slider has two plates."},
		},
		{
			"a sentence past the word limit is skipped", "zipper slider wear", "",
			"A zipper slider has two plates.\nGrit makes a zipper slider wear out.", 10,
			[]string{"Grit makes a zipper slider wear out."},
		},
		{
			"a near-duplicate is dropped", "zipper slider", "",
			"The zipper slider joins the teeth.\nA zipper slider joins teeth.", 80,
			[]string{"A zipper slider joins teeth."},
		},
		{
			"a pronoun brings the sentence that it refers to", "patented fastener", "",
			"Gideon Sundback was an engineer. He patented the fastener in 1917.", 80,
			[]string{"Gideon Sundback was an engineer.", "He patented the fastener in 1917."},
		},
		{
			"a long sentence loses an added clause", "zipper patent", "",
			"Sundback got the patent for the modern zipper in 1917, and a factory soon made thousands a day.", 12,
			[]string{"Sundback got the patent for the modern zipper in 1917"},
		},
		{
			"a long sentence keeps a qualifying clause", "zipper oil", "",
			"A drop of oil frees a stuck zipper quickly, and it works unless the fabric is silk.", 12, nil,
		},
		{
			"a word with the same root counts", "royal succession", "",
			"The royal palace is large.\nThe royal successor is the eldest child.", 7,
			[]string{"The royal successor is the eldest child."},
		},
		{"a pronoun without an antecedent is not quoted", "patented fastener", "", "He patented the fastener in 1917.", 80, nil},
		{"a question is not quoted", "zipper splits", "", "Why is it that a zipper splits?", 80, nil},
		{
			"a task gets the page's steps", "fix zipper", "Fix a zipper", steps, 80,
			[]string{"#Open the zipper fully.", "##Squeeze the slider with pliers."},
		},
		{
			"a factual question gets no steps", "what fixes a zipper", "Fix a zipper", steps, 80,
			[]string{"Open the zipper fully."},
		},
		{
			"a page about the query is answered by its opening paragraph", "boil eggs", "How to boil eggs",
			"Simmer them for seven minutes. Cool in ice water afterwards.\n## Storage\nBoiled eggs keep for a week.", 80,
			[]string{"Simmer them for seven minutes.", "Cool in ice water afterwards."},
		},
		{
			"a heading with a further word is another question", "robins sing winter", "A robin in winter",
			"## Why do robins sing at night?\nStreet lights keep robins awake.\n## Territory\nRobins sing in winter to defend food.", 8,
			[]string{"Robins sing in winter to defend food."},
		},
		{
			"an item that is no sentence does not follow a sentence", "zipper repair", "",
			"Our shop does zipper repair daily.\n- Trouser zipper from 20 dollars", 80,
			[]string{"Our shop does zipper repair daily."},
		},
		{
			"a sentence goes before a line of code", "json dumps", "",
			">>> print(json.dumps(data, indent=4))\nCall json.dumps to turn an object into text.", 80,
			[]string{"Call json.dumps to turn an object into text."},
		},
		{
			"a question about a quantity prefers a number", "how long to boil eggs", "",
			"Boil eggs in a deep pan.\nBoil eggs for seven whole minutes.", 6,
			[]string{"Boil eggs for seven whole minutes."},
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if diff := cmp.Diff(test.expected, quoteTexts(test.query, test.title, test.text, test.maxWords)); diff != "" {
				t.Error(diff)
			}
		})
	}
}

func buildTestSnippet(queryText, text string) Snippet {
	query := newTestQuery(queryText)
	return BuildSnippet(query, NewMatch(query, NewDocument("", text, "en")))
}

func TestSnippetRangesCountUTF16Units(t *testing.T) {
	snippet := buildTestSnippet("zipper", "Coats are warm. A 🧥 has zippers.")

	if diff := cmp.Diff(Snippet{Text: "A 🧥 has zippers.", Matches: []Range{{9, 16}}}, snippet); diff != "" {
		t.Error(diff)
	}
}

func TestSnippetOfALongSentenceShowsTheMatch(t *testing.T) {
	snippet := buildTestSnippet("zipper", strings.Repeat("word ", 200)+"zipper"+strings.Repeat(" word", 200))

	if len(snippet.Matches) != 1 || len(snippet.Text) > maxSnippetBytes+len(ellipsis) {
		t.Errorf("snippet = %+v, expected a short text with the match", snippet)
	}
}

func FuzzQuotePage(f *testing.F) {
	f.Add("fix zipper", "## Fix\n1. Open the zipper. It is easy.\n2) Close 东京\n\n- Dr. A.")
	f.Fuzz(func(t *testing.T, queryText, text string) {
		if !utf8.ValidString(queryText + text) {
			t.Skip("the API and the index accept only UTF-8")
		}
		if quoted := strings.Join(quoteTexts(queryText, "", text, 80), " "); len(strings.Fields(quoted)) > 80 {
			t.Errorf("%q has more than 80 words", quoted)
		}
		snippet := buildTestSnippet(queryText, text)
		for _, match := range snippet.Matches {
			if match.Start > match.End || match.End > len(utf16.Encode([]rune(snippet.Text))) {
				t.Errorf("range %v is outside %q", match, snippet.Text)
			}
		}
	})
}
