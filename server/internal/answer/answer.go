// Package answer is the pipeline of AI Mode and Live: it resolves a question against its thread,
// splits it into searches, retrieves evidence and streams a cited answer.
package answer

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"querent/internal/chat"
	"querent/internal/photo"
	"querent/internal/search"
)

// modelTimeout ends the model's work in time for the answer to reach a client that waits 30 s.
const modelTimeout = 25 * time.Second

// PhotoDescriber turns a photo into words.
type PhotoDescriber interface {
	DescribePhoto(ctx context.Context, file []byte, language string) (photo.Description, error)
}

// ProblemSolver solves a typed maths or physics problem. Its results are plain text.
type ProblemSolver interface {
	SolveProblem(ctx context.Context, text, language string) (answer string, steps []string, isSolved bool)
}

// Options holds the optional dependencies of a Service.
type Options struct {
	Chat           *chat.Client
	PhotoDescriber PhotoDescriber
	Solver         ProblemSolver
	// AfterFunc replaces time.AfterFunc.
	AfterFunc func(time.Duration, func()) *time.Timer
}

// Service answers questions. It is safe for concurrent use.
type Service struct {
	search  *search.Service
	options Options
}

// NewService returns a Service that quotes its answers, or generates them when options.Chat is set.
func NewService(webSearch *search.Service, options Options) *Service {
	if options.AfterFunc == nil {
		options.AfterFunc = time.AfterFunc
	}
	return &Service{search: webSearch, options: options}
}

// Kind says how an Answer was made.
type Kind string

// The kinds of Answer.
const (
	Quoted    Kind = "quoted"
	Generated Kind = "generated"
	Solution  Kind = "solution"
	None      Kind = "none"
)

// Answer is Markdown in which "[n]" cites Links[n-1].
type Answer struct {
	Kind             Kind
	Text             string
	Links            []search.Result
	Subject          string
	RelatedQuestions []string
	CanContinue      bool
}

// Sink receives an answer as it is made: the links first, then the text in whole sentences.
type Sink interface {
	// SendLinks is called again, before any text, when the model fails and the answer is quoted instead.
	SendLinks(links []search.Result) error
	SendText(text string) error
}

// StreamAnswer sends the answer to sink and returns all of it.
func (s *Service) StreamAnswer(ctx context.Context, request Request, sink Sink) (Answer, error) {
	modelContext, cancelModel := context.WithCancel(ctx)
	defer cancelModel()
	defer s.options.AfterFunc(modelTimeout, cancelModel).Stop()

	question, err := s.interpretRequest(ctx, request)
	if err != nil {
		return Answer{}, err
	}
	if reply, isSmallTalk := replyToSmallTalk(question); isSmallTalk {
		return reply, sendAnswer(reply, sink)
	}
	found, err := s.research(ctx, question)
	if err != nil {
		return Answer{}, err
	}
	if solved, isSolved := s.solveProblem(modelContext, question, found); isSolved {
		return solved, sendAnswer(solved, sink)
	}
	if s.options.Chat != nil {
		generated, err := s.generateAnswer(modelContext, question, found, sink)
		if ctx.Err() != nil {
			return Answer{}, ctx.Err()
		}
		if !errors.Is(err, errNoModelOutput) {
			return generated, err
		}
		slog.WarnContext(ctx, "quoting the answer instead", "error", err)
	}
	quoted := composeQuotedAnswer(question, found)
	return quoted, sendAnswer(quoted, sink)
}

func sendAnswer(answer Answer, sink Sink) error {
	if err := sink.SendLinks(answer.Links); err != nil {
		return err
	}
	return sink.SendText(answer.Text)
}
