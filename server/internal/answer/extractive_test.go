package answer_test

import (
	"context"
	"slices"
	"testing"

	"querent/internal/answer"
	"querent/internal/photo"
)

func TestQuotedAnswers(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{})
	tests := []struct {
		name             string
		thread, expected []string
	}{
		{"direct answer", []string{"is a monstera toxic?"}, []string{"A monstera is toxic to cats and dogs. [1]"}},
		{"steps for a how-to", []string{"how do I fix a zipper that splits?"}, []string{"1. Move the slider to the bottom. [1]\n2. Squeeze the slider with pliers. [1]"}},
		{"follow-up keeps the subject", []string{"fix zipper", "Tighten it.", "what tools?"}, []string{"The tools for a zipper repair"}},
		{"change of subject drops the old one", []string{"fix zipper", "Tighten it.", "is a runny yolk possible in a boiled egg?"}, []string{"runny yolk. [1]"}},
		{"section per side", []string{"French press vs moka pot"}, []string{"### French press\n\n- A French press steeps", "### Moka pot\n\n- A moka pot pushes"}},
		{"pronoun as a side", []string{"what is a moka pot", "A pot.", "how does it compare to a French press?"}, []string{"### Moka pot", "### French press"}},
		{"section per question", []string{"How often do I water a monstera and is it toxic?"}, []string{"every one to two weeks", "### Is it toxic?\n\nA monstera is toxic"}},
		{"ideas grouped by source", []string{"plan a weekend in Lisbon"}, []string{"### A weekend in Lisbon", "**Saturday**\n\n- Climb", "### Lisbon weekend markets"}},
		{"page text stays literal", []string{"what is a glob"}, []string{`\*.go or !`}},
		{"one word does not change the subject to a page that only mentions it", []string{"what is a monstera", "A plant.", "what about wax"}, []string{"I couldn't find an answer"}},
		{"greeting", []string{"Hello!"}, []string{"Ask me a question"}},
		{"nothing indexed", []string{"quantum chromodynamics"}, []string{"I couldn't find an answer"}},
		{"the subject alone is no answer", []string{"what is a monstera", "A plant.", "is it edible?"}, []string{"I couldn't find an answer"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			requireText(t, mustAnswer(t, service, newRequest(test.thread...)).Text, test.expected...)
		})
	}

	t.Run("a paragraph of several sentences is quoted once", func(t *testing.T) {
		expected := "A hammock hangs between two trees. [1] Wide straps protect the bark. [1]"
		if text := mustAnswer(t, service, newRequest("hammock")).Text; text != expected {
			t.Errorf("text = %q, expected %q", text, expected)
		}
	})

	t.Run("thanks keep the subject", func(t *testing.T) {
		if reply := mustAnswer(t, service, newRequest("what is a monstera", "A plant.", "ok, thanks!")); reply.Subject != "monstera" {
			t.Errorf("answer = %+v", reply)
		}
	})

	t.Run("a cited link has the quoted passage", func(t *testing.T) {
		link := mustAnswer(t, service, newRequest("is a monstera toxic?")).Links[0]
		requireText(t, link.URL+" "+link.Snippet.Text, "https://leaf.example/monstera A monstera is toxic to cats and dogs.")
	})

	t.Run("no answer has the nearest links", func(t *testing.T) {
		result := mustAnswer(t, service, newRequest("monstera import tariff exemption"))
		if result.Kind != answer.None || len(result.Links) != 1 {
			t.Errorf("answer = %+v", result)
		}
	})

	t.Run("a notice is in the user's language", func(t *testing.T) {
		request := newRequest("chromodynamique")
		request.Language = "fr-CA"
		requireText(t, mustAnswer(t, service, request).Text, "Je n'ai pas trouvé")
	})

	t.Run("an earlier answer is not repeated", func(t *testing.T) {
		first := mustAnswer(t, service, newRequest("is a monstera toxic?"))
		requireNoText(t, mustAnswer(t, service, newRequest("is a monstera toxic?", first.Text, "is it toxic to cats?")).Text, "toxic to cats and dogs")
	})

	regenerate := func(t *testing.T, question string) (first, second answer.Answer) {
		first = mustAnswer(t, service, newRequest(question))
		request := newRequest(question, first.Text)
		request.Action = answer.Regenerate
		return first, mustAnswer(t, service, request)
	}

	t.Run("regenerate uses other evidence", func(t *testing.T) {
		if first, second := regenerate(t, "fix zipper"); second.Kind != answer.Quoted || second.Links[0].URL == first.Links[0].URL {
			t.Errorf("first = %q, second = %q", first.Text, second.Text)
		}
	})

	t.Run("regenerate keeps the only evidence and says so", func(t *testing.T) {
		first, second := regenerate(t, "moka pot steam")
		requireText(t, second.Text, "no other sources", first.Text)
	})

	t.Run("a brief answer has no list", func(t *testing.T) {
		request := newRequest("how do I fix a zipper?")
		request.IsBrief = true
		requireNoText(t, mustAnswer(t, service, request).Text, "\n")
	})

	t.Run("related questions leave out the answered one", func(t *testing.T) {
		questions := mustAnswer(t, service, newRequest("zipper repair tools")).RelatedQuestions
		if !slices.Contains(questions, "What if zipper teeth are missing?") || slices.Contains(questions, "What tools fix a zipper?") {
			t.Errorf("related questions = %q", questions)
		}
	})

	t.Run("every example prompt has an answer", func(t *testing.T) {
		prompts, err := service.ListExamplePrompts(t.Context(), "en")
		if err != nil || len(prompts) == 0 {
			t.Fatalf("prompts = %q, error = %v", prompts, err)
		}
		for _, prompt := range prompts {
			if kind := mustAnswer(t, service, newRequest(prompt)).Kind; kind != answer.Quoted {
				t.Errorf("the answer to %q is of kind %q", prompt, kind)
			}
		}
	})
}

// stubDescriber describes a photo by its bytes.
type stubDescriber struct{}

func (stubDescriber) DescribePhoto(_ context.Context, file []byte, _ string) (photo.Description, error) {
	return map[string]photo.Description{
		"monstera":  {Subject: "monstera"},
		"published": {Subject: "Monstera care", IsPageTitle: true},
	}[string(file)], nil
}

func TestPhotoQuestions(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{PhotoDescriber: stubDescriber{}})
	tests := []struct {
		name, photo string
		thread      []string
		expected    string
	}{
		{"identification", "monstera", []string{"what is this?"}, "This looks like **monstera**.\n\nA monstera grows best"},
		{"photo without text", "monstera", []string{""}, "This looks like **monstera**."},
		{"the subject carries into the next turn", "monstera", []string{"what is this?", "Hmm.", "how often do I water it?"}, "Water a monstera every"},
		{"photo of an indexed page", "published", []string{""}, "This matches the photo on the page **Monstera care**."},
		{"unrecognized photo", "blur", []string{"what is this?"}, "I couldn't tell what is in this photo"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			request := newRequest(test.thread...)
			request.Messages[0].Photo = []byte(test.photo)
			requireText(t, mustAnswer(t, service, request).Text, test.expected)
		})
	}
}

type stubSolver struct{}

func (stubSolver) SolveProblem(context.Context, string, string) (string, []string, bool) {
	return "x = 2", []string{"Divide 2*x by 2"}, true
}

func TestASolvedProblemGetsTheResultAndSteps(t *testing.T) {
	result := mustAnswer(t, answer.NewService(newSearchService(t), answer.Options{Solver: stubSolver{}}), newRequest("2x = 4"))
	if expected := "**x = 2**\n\n1. Divide 2\\*x by 2"; result.Text != expected {
		t.Errorf("text = %q, expected %q", result.Text, expected)
	}
}
