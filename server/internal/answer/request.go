package answer

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"querent/internal/followup"
	"querent/internal/photo"
)

// MaxContextMessages is how many of a thread's last messages are read.
const MaxContextMessages = 20

const maxPhotoTextWords = 30

// Action says what to do with the last question of a Request.
type Action string

// The actions. For Regenerate and Continue the messages end with the answer in question.
const (
	Respond    Action = "answer"
	Regenerate Action = "regenerate"
	Continue   Action = "continue"
)

// Message is a question or an answer of the thread.
type Message struct {
	IsUser bool
	Text   string
	// Photo is a validated image file. At most one message has one.
	Photo []byte
	// Subject is the Answer.Subject of an earlier answer.
	Subject string
}

// Request is a thread, oldest message first, with at least one question.
type Request struct {
	Messages []Message
	Action   Action
	Language string
	// IsBrief asks for one or two sentences without structure, to be spoken.
	IsBrief bool
}

// question is the interpreted last question of a Request.
type question struct {
	Request
	text string
	// index is the position of the question in Messages.
	index   int
	history []followup.Turn
	// photo is nil unless the question itself has a photo.
	photo *photoDescription
	// earlierAnswers is the Markdown of every answer in the thread.
	earlierAnswers string
}

type photoDescription photo.Description

func (d photoDescription) getSubject() string {
	words := strings.Fields(d.Text)
	return cmp.Or(d.Subject, strings.Join(words[:min(len(words), maxPhotoTextWords)], " "))
}

func (s *Service) interpretRequest(ctx context.Context, request Request) (*question, error) {
	q := &question{Request: request}
	for index, message := range request.Messages {
		if message.IsUser {
			q.text, q.index = message.Text, index
		} else {
			q.earlierAnswers += message.Text + "\n"
		}
	}
	if file := request.Messages[q.index].Photo; file != nil && q.refersToPhoto() {
		description, err := s.describePhoto(ctx, file, request.Language)
		q.photo = &description
		return q, err
	}

	photoTurn := -1
	var file []byte
	for _, message := range request.Messages[:q.index] {
		// A greeting or a notice would otherwise become the subject of a thread that has none yet.
		if message.Photo == nil && isSubjectless(message.Text, request.Language) {
			message.Text = ""
		}
		if message.IsUser || len(q.history) == 0 {
			q.history = append(q.history, followup.Turn{})
		}
		if turn := &q.history[len(q.history)-1]; message.IsUser {
			turn.Question = message.Text
		} else {
			turn.Answer, turn.Subject = message.Text, message.Subject
		}
		if message.Photo != nil {
			photoTurn, file = len(q.history)-1, message.Photo
		}
	}
	// A client that returns the subjects spares the server from describing the photo on every turn.
	if file != nil && !slices.ContainsFunc(q.history[photoTurn:], func(turn followup.Turn) bool { return turn.Subject != "" }) {
		description, err := s.describePhoto(ctx, file, request.Language)
		q.history[photoTurn].Subject = description.getSubject()
		return q, err
	}
	return q, nil
}

func (s *Service) describePhoto(ctx context.Context, file []byte, language string) (photoDescription, error) {
	if s.options.PhotoDescriber == nil {
		return photoDescription{}, nil
	}
	description, err := s.options.PhotoDescriber.DescribePhoto(ctx, file, language)
	return photoDescription(description), err
}
