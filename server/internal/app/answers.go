package app

import (
	"querent/internal/answer"
	"querent/internal/solver"
	"querent/internal/thread"
)

func (a *App) buildAnswerServices() {
	a.Threads = thread.NewStore(a.Pool)
	a.Answers = answer.NewService(a.Search, answer.Options{
		Chat:           a.Chat,
		PhotoDescriber: a.Lens,
		Solver:         solver.NewService(a.Chat),
	})
}
