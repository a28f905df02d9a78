package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"
	"time"

	"querent/internal/apperror"
	"querent/internal/database"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx metrics. No client reads it.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:          http.StatusBadRequest,
	apperror.Unauthenticated:  http.StatusUnauthorized,
	apperror.Forbidden:        http.StatusForbidden,
	apperror.NotFound:         http.StatusNotFound,
	apperror.TooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.RateLimited:      http.StatusTooManyRequests,
	apperror.Unavailable:      http.StatusServiceUnavailable,
}

// newProblem maps err to a problem document, and logs the errors that it hides from the client.
func newProblem(ctx context.Context, err error) Problem {
	problem := Problem{Status: http.StatusInternalServerError, Code: "internal_error", Detail: "the request failed on the server"}
	appError, isAppError := errors.AsType[*apperror.Error](err)
	switch {
	case isAppError:
		problem = Problem{Status: statusByKind[appError.Kind], Code: appError.Code, Detail: appError.Detail, Field: appError.Field}
	case errors.Is(ctx.Err(), context.Canceled):
		problem = Problem{Status: statusClientClosedRequest, Code: "canceled", Detail: "the client closed the request"}
	case database.IsUnavailable(err):
		problem = Problem{Status: http.StatusServiceUnavailable, Code: "database_unavailable", Detail: "the database is unavailable"}
	case errors.Is(err, context.DeadlineExceeded):
		problem = Problem{Status: http.StatusServiceUnavailable, Code: "timeout", Detail: "the request exceeded its timeout"}
	}
	if !isAppError && problem.Status >= http.StatusInternalServerError {
		slog.ErrorContext(ctx, "request failed", "request_id", getRequestID(ctx), "error", err)
	}
	problem.Title = http.StatusText(problem.Status)
	return problem
}

func writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", formatWholeSeconds(appError.RetryAfter))
	}
	problem := newProblem(r.Context(), err)
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(problem.Status)
	_ = json.NewEncoder(w).Encode(problem) // A failed write means that the client is gone.
}

// writeDecodingProblem reports an error of the generated parameter and body decoders.
func writeDecodingProblem(w http.ResponseWriter, r *http.Request, err error) {
	if parameterError, ok := errors.AsType[*InvalidParamFormatError](err); ok {
		writeProblem(w, r, apperror.NewInvalidField(parameterError.ParamName, "has an invalid format"))
		return
	}
	writeProblem(w, r, apperror.New(apperror.Invalid, "invalid_request", "%v", err))
}

func formatWholeSeconds(duration time.Duration) string {
	return strconv.Itoa(int(math.Ceil(duration.Seconds())))
}
