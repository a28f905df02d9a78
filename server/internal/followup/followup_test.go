package followup_test

import (
	"slices"
	"testing"

	"querent/internal/followup"
)

func listQueries(language string, history []followup.Turn, question string) (queries []string) {
	for _, reading := range followup.Resolve(history, question, language) {
		queries = append(queries, reading.Query)
	}
	return queries
}

func TestLikeliestReading(t *testing.T) {
	tests := []struct {
		name               string
		earlier            []string
		question, expected string
	}{
		{"first question", nil, "fix zipper", "fix zipper"},
		{"fragment", []string{"fix zipper"}, "what tools?", "what tools? zipper"},
		{"pronoun", []string{"What is sourdough?"}, "Is it healthy?", "Is it healthy? sourdough"},
		{"subject survives several turns", []string{"fix zipper", "what tools?"}, "how long does it take?", "how long does it take? zipper"},
		{"how-to changes the subject", []string{"fix zipper"}, "how do I boil an egg", "how do I boil an egg"},
		{"old subject is dropped", []string{"fix zipper", "how do I boil an egg"}, "how long?", "how long? egg"},
		{"new modifier changes the subject", []string{"What is green tea?", "And black tea?"}, "Is it bitter?", "Is it bitter? black tea"},
		{"short name is completed", []string{"Who was Marie Curie?"}, "Where was Curie born?", "Where was Curie born? Marie"},
		{"she skips a thing", []string{"Who was Marie Curie?", "What is radium?"}, "When did she die?", "When did she die? Marie Curie"},
		{"it is not the person", []string{"Who was Mary Shelley?", "Did she write Frankenstein?"}, "Was it popular?", "Was it popular? Mary Shelley Frankenstein"},
		{"pronoun with its own antecedent", []string{"fix zipper"}, "What is yeast and how does it work?", "What is yeast and how does it work?"},
		{"noun made from a verb", []string{"fix a bottle opener"}, "what tools?", "what tools? bottle opener"},
		{"longer name is another subject", []string{"Where is Oxford?", "Tell me about Oxford Street."}, "How long is it?", "How long is it? Oxford Street"},
		{"they skips a singular", []string{"What is pectin?", "Is it in apples?"}, "When are they ripe?", "When are they ripe? apples"},
		{"she is only the name", []string{"What was Marie Curie's nationality?"}, "When did she die?", "When did she die? Marie Curie"},
		{"comparison adds the earlier subject", []string{"What is butter?", "What is ghee?"}, "How does it differ?", "How does it differ? ghee butter"},
		{"opening remark", []string{"fix zipper"}, "OK, what is yeast?", "OK, what is yeast?"},
		{"dummy pronoun", []string{"fix zipper"}, "How long does it take to boil an egg?", "How long does it take to boil an egg?"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var history []followup.Turn
			for _, question := range test.earlier {
				history = append(history, followup.Turn{Question: question})
			}
			if query := listQueries("en", history, test.question)[0]; query != test.expected {
				t.Errorf("query = %q, expected %q", query, test.expected)
			}
		})
	}
}

func TestSubjectComesFromOutsideTheQuestion(t *testing.T) {
	for name, turn := range map[string]followup.Turn{
		"known subject": {Question: "what is this?", Subject: "monstera"},
		"answer":        {Question: "what is this?", Answer: "This looks like **monstera**."},
	} {
		t.Run(name, func(t *testing.T) {
			if query := listQueries("en", []followup.Turn{turn}, "is it toxic?")[0]; query != "is it toxic? monstera" {
				t.Errorf("query = %q", query)
			}
		})
	}
}

func TestAnotherLanguageGetsBothReadings(t *testing.T) {
	queries := listQueries("es", []followup.Turn{{Question: "arreglar una cremallera"}}, "¿qué herramientas?")
	if expected := []string{"¿qué herramientas? arreglar cremallera", "¿qué herramientas?"}; !slices.Equal(queries, expected) {
		t.Errorf("queries = %q, expected %q", queries, expected)
	}
}

func FuzzResolveReturnsAReading(f *testing.F) {
	f.Add("fix zipper", "what tools?")
	f.Add("", "it take to")
	f.Add("? 's", "the")
	f.Fuzz(func(t *testing.T, earlier, question string) {
		if len(followup.Resolve([]followup.Turn{{Question: earlier, Answer: earlier}}, question, "en")) == 0 {
			t.Error("expected a reading")
		}
	})
}
