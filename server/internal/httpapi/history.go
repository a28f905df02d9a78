package httpapi

import (
	"context"
	"time"

	"querent/internal/history"
	"querent/internal/search"
)

// recordSearch writes the history entry for the first page of a signed-in user's search.
func (s *Server) recordSearch(ctx context.Context, request SearchRequestObject, query string) error {
	user, isSignedIn := getUser(ctx)
	if !isSignedIn || request.Body.Offset > 0 || request.Body.SkipHistory {
		return nil
	}
	createdAt := measureClockSkew(request.Params.XClientTime).toServerTime(request.Body.CreatedAt)
	return s.History.Record(ctx, user.ID, history.Entry{ID: request.Body.EntryID, Query: query, InputType: string(request.Body.InputType), CreatedAt: createdAt})
}

// ListHistory implements GET /history.
func (s *Server) ListHistory(ctx context.Context, request ListHistoryRequestObject) (ListHistoryResponseObject, error) {
	user, skew := mustGetUser(ctx), measureClockSkew(request.Params.XClientTime)
	entries, nextCursor, err := s.History.List(ctx, user.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	response := ListHistory200JSONResponse{Entries: []SearchEntry{}, NextCursor: nextCursor}
	for _, entry := range entries {
		response.Entries = append(response.Entries, SearchEntry{
			ID:        entry.ID,
			UserID:    user.ID,
			Query:     entry.Query,
			InputType: InputType(entry.InputType),
			CreatedAt: skew.toDeviceTime(entry.CreatedAt).UTC(),
		})
	}
	return response, nil
}

// PutHistoryEntry implements PUT /history/{id}.
func (s *Server) PutHistoryEntry(ctx context.Context, request PutHistoryEntryRequestObject) (PutHistoryEntryResponseObject, error) {
	query, err := search.NormalizeQuery("query", request.Body.Query)
	if err != nil {
		return nil, err
	}
	createdAt := measureClockSkew(request.Params.XClientTime).toServerTime(request.Body.CreatedAt)
	entry := history.Entry{ID: request.ID, Query: query, InputType: string(request.Body.InputType), CreatedAt: createdAt}
	return PutHistoryEntry204Response{}, s.History.Record(ctx, mustGetUser(ctx).ID, entry)
}

// DeleteHistoryEntry implements DELETE /history/{id}.
func (s *Server) DeleteHistoryEntry(ctx context.Context, request DeleteHistoryEntryRequestObject) (DeleteHistoryEntryResponseObject, error) {
	return DeleteHistoryEntry204Response{}, s.History.DeleteEntry(ctx, mustGetUser(ctx).ID, request.ID)
}

// DeleteHistory implements DELETE /history.
func (s *Server) DeleteHistory(ctx context.Context, request DeleteHistoryRequestObject) (DeleteHistoryResponseObject, error) {
	skew := measureClockSkew(request.Params.XClientTime)
	since, until := skew.toServerTime(request.Params.Since), skew.toServerTime(request.Params.Until)
	return DeleteHistory204Response{}, s.History.DeleteRange(ctx, mustGetUser(ctx).ID, since, until)
}

// clockSkew is how far the device's clock is ahead of the server's.
type clockSkew time.Duration

// measureClockSkew takes the X-Client-Time header. Without one, the clocks are assumed to agree.
func measureClockSkew(clientTime time.Time) clockSkew {
	if clientTime.IsZero() {
		return 0
	}
	return clockSkew(time.Until(clientTime))
}

// toServerTime keeps the zero time, which stands for an omitted value.
func (s clockSkew) toServerTime(deviceTime time.Time) time.Time {
	if deviceTime.IsZero() {
		return deviceTime
	}
	return deviceTime.Add(-time.Duration(s))
}

func (s clockSkew) toDeviceTime(serverTime time.Time) time.Time {
	return serverTime.Add(time.Duration(s))
}
