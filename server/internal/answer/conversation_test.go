package answer_test

import (
	"testing"

	"querent/internal/answer"
)

// continueThread asks each question in turn, as the app does, and returns the last answer.
func continueThread(t *testing.T, service *answer.Service, questions ...string) (last answer.Answer) {
	t.Helper()
	request := newRequest()
	for _, question := range questions {
		request.Messages = append(request.Messages, answer.Message{IsUser: true, Text: question})
		last = mustAnswer(t, service, request)
		request.Messages = append(request.Messages, answer.Message{Text: last.Text, Subject: last.Subject})
	}
	return last
}

func TestConversationAnswers(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{})
	for _, test := range []struct {
		name      string
		questions []string
		expected  string
	}{
		{"a request for more continues the page", []string{"greenhouse effect", "Tell me more"}, "Water vapour contributes most of the warming. [1]\n\nA 1901 paper"},
		{"a request for more after the page's end says so", []string{"hammock", "go on"}, "nothing on that beyond what I quoted"},
		{"a detail of a quoted sentence points to that sentence", []string{"greenhouse effect", "when was it described?"}, "quoted earlier:\n\nThe greenhouse effect, described in 1824"},
		{"a repeated question gets no repeated sentence", []string{"where does a hammock hang?", "where does a hammock hang?"}, "nothing on that beyond what I quoted"},
		{"a page's name changes the subject", []string{"greenhouse effect", "what about ice albedo?"}, "Ice albedo is the share"},
		{"a comparison without sides takes the last two subjects", []string{"greenhouse effect", "what is ice albedo", "how do they differ?"}, "### Ice albedo"},
	} {
		t.Run(test.name, func(t *testing.T) {
			requireText(t, continueThread(t, service, test.questions...).Text, test.expected)
		})
	}
}

func TestSubjectIsTheWholeNameOfItsPage(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{})
	if subject := continueThread(t, service, "explain the greenhouse effect").Subject; subject != "greenhouse effect" {
		t.Errorf("subject = %q", subject)
	}
}

func TestGreetingsAndNoticesAreNoSubject(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{})
	for _, opening := range []string{"hello", "what is it?"} {
		if subject := continueThread(t, service, opening, "go on").Subject; subject != "" {
			t.Errorf("subject after %q = %q, expected none", opening, subject)
		}
	}
}

func TestQuotedSentenceWithoutTheAskedDetailIsPassedOver(t *testing.T) {
	service := answer.NewService(newSearchService(t), answer.Options{})
	request := newRequest("what is this", "A fern prefers shade. [1]", "how often do I water it")
	request.Messages[1].Subject = "Fern care: light and water"

	requireText(t, mustAnswer(t, service, request).Text, "twice a week")
}
