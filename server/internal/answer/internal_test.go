package answer

import (
	"slices"
	"strings"
	"testing"

	"querent/internal/chat/chattest"
	"querent/internal/search"
)

func TestSplitComparison(t *testing.T) {
	for text, expected := range map[string][]string{
		"tea vs. coffee": {"tea", "coffee"},
		"What's the difference between a frog and a toad?": {"frog", "toad"},
		"Which is cheaper, rail or air?":                   {"rail", "air"},
		"¿Cuál es la diferencia entre el té y el café?":    {"té", "café"},
		"緑茶と紅茶の違いは？":                                       {"緑茶", "紅茶"},
		"salt and pepper":                                  nil,
	} {
		if sides := splitComparison(text); !slices.Equal(sides, expected) {
			t.Errorf("splitComparison(%q) = %q, expected %q", text, sides, expected)
		}
	}
}

func TestSplitQuestions(t *testing.T) {
	for text, expected := range map[string][]string{
		"Why is snow white? How does hail form?": {"Why is snow white?", "How does hail form?"},
		"What is yeast and how does it work?":    {"What is yeast", "how does it work?"},
		"Which is older and why?":                {"Which is older and why?"},
		"When and where was tea first grown?":    {"When and where was tea first grown?"},
	} {
		if parts := splitQuestions(text); !slices.Equal(parts, expected) {
			t.Errorf("splitQuestions(%q) = %q, expected %q", text, parts, expected)
		}
	}
}

func FuzzSplittingGivesNoBlankPart(f *testing.F) {
	for _, seed := range []string{"the tea vs. a coffee?", "the  vs 00", "What is yeast and how does it work? Why is snow white?"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		text, err := search.NormalizeQuery("text", text)
		if err != nil {
			return
		}
		if parts := slices.Concat(splitQuestions(text), splitComparison(text)); slices.ContainsFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" }) {
			t.Errorf("parts = %q", parts)
		}
	})
}

type discardingSink struct{}

func (discardingSink) SendLinks([]search.Result) error { return nil }
func (discardingSink) SendText(string) error           { return nil }

func FuzzModelOutputHasNoLinks(f *testing.F) {
	for _, seed := range []string{"[a](b)", "[a]<b>(c)", "[1]: http://a.example", "[[1]a](b)", "ht[1]tp://a.example", "一。[a](b)", "[a]\n(b)"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, reply string) {
		writer := &replyWriter{sink: discardingSink{}}
		if err := writer.streamReply(func(yield func(string, error) bool) { yield(reply, nil) }); err != nil {
			t.Fatal(err)
		}
		if text := writer.sent.String(); strings.Contains(text, "](") || strings.Contains(text, "]:") || bareURL.MatchString(text) {
			t.Errorf("text = %q", text)
		}
	})
}

func TestSuggestionsDoNotWaitForTheModel(t *testing.T) {
	release := make(chan struct{})
	server := chattest.Start(t, func(chattest.Request) chattest.Reply {
		<-release
		return chattest.Reply{}
	})
	defer close(release)
	suggestions := NewSuggestionGenerator(server.NewClient()).TopUpSuggestions(t.Context(), "fix z", "en", []string{"fix zipper"})
	if !slices.Equal(suggestions, []string{"fix zipper"}) {
		t.Errorf("suggestions = %q", suggestions)
	}
}

func TestModelSuggestionsReachOnlyQueriesThatExtendTheirPrefix(t *testing.T) {
	server := chattest.StartWithReply(t, chattest.Reply{Text: `{"items": ["Fix zoom echo", "fix zipper pull", "unrelated"]}`})
	for query, expected := range map[string][]string{"fix zo": {"fix zoom echo"}, "fix": nil} {
		generator := NewSuggestionGenerator(server.NewClient())
		generator.TopUpSuggestions(t.Context(), "fix z", "en", nil)
		generator.busy.Lock() // Waits for the model, and keeps the next call from starting it again.
		if suggestions := generator.TopUpSuggestions(t.Context(), query, "en", nil); !slices.Equal(suggestions, expected) {
			t.Errorf("suggestions for %q = %q, expected %q", query, suggestions, expected)
		}
	}
}
