package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
)

// eventStream is a Server-Sent Events response. run sends the events and returns the data of "done".
type eventStream struct {
	ctx context.Context
	run func(events *eventWriter) (any, error)
}

// writeTo returns an error that precedes the first event, which then becomes an HTTP status. A later
// one becomes the "error" event.
func (s eventStream) writeTo(w http.ResponseWriter) error {
	events := &eventWriter{response: w}
	result, err := s.run(events)
	switch {
	case err == nil:
		_ = events.writeEvent("done", result) // A failed write means that the client is gone.
	case events.isStarted:
		_ = events.writeEvent("error", newProblem(s.ctx, err))
	default:
		return err
	}
	return nil
}

func (s eventStream) VisitStreamAnswerResponse(w http.ResponseWriter) error  { return s.writeTo(w) }
func (s eventStream) VisitGenerateImageResponse(w http.ResponseWriter) error { return s.writeTo(w) }

type eventWriter struct {
	response  http.ResponseWriter
	isStarted bool
}

func (e *eventWriter) writeEvent(name string, data any) error {
	encoded, err := json.Marshal(data)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", name, err)
	}
	if !e.isStarted {
		e.isStarted = true
		e.response.Header().Set("Content-Type", "text/event-stream; charset=utf-8")
		e.response.Header().Set("X-Accel-Buffering", "no")
	}
	if _, err := fmt.Fprintf(e.response, "event: %s\ndata: %s\n\n", name, encoded); err != nil {
		return err
	}
	return http.NewResponseController(e.response).Flush()
}
