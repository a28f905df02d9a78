package answer

import "testing"

func TestLiveQuestionRefersToFrame(t *testing.T) {
	tests := []struct {
		name, text, earlierSubject string
		expected                   bool
	}{
		{"demonstrative", "what is this", "", true},
		{"demonstrative after another subject", "and what is that", "monstera", true},
		{"Spanish demonstrative", "¿Qué es esto?", "", true},
		{"pronoun without a subject", "how often do i water it", "", true},
		{"pronoun with a subject", "how often do i water it", "monstera", false},
		{"standalone question", "why is the sky blue", "", false},
		{"relative clause", "how do i fix a zipper that splits", "", false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			messages := []Message{{Subject: test.earlierSubject}, {IsUser: true, Text: test.text}}
			q := question{Request: Request{Messages: messages, IsBrief: true}, text: test.text, index: 1}

			if actual := q.refersToPhoto(); actual != test.expected {
				t.Errorf("refersToPhoto() = %t, expected %t", actual, test.expected)
			}
		})
	}
}
