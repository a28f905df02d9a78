// Package apperror defines the errors whose cause is safe to show to a client. Package httpapi maps
// each Kind to a status code; any other error becomes a 500 and is only logged.
package apperror

import (
	"fmt"
	"time"
)

// Kind classifies an Error.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	TooLarge
	UnsupportedMedia
	RateLimited
	Unavailable
)

// Error is a failure with a stable code. Detail must not contain the user's query.
type Error struct {
	Kind       Kind
	Code       string
	Detail     string
	Field      string
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Detail }

// New returns an Error with a formatted detail.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns the Error for an invalid request field. The detail starts with its name.
func NewInvalidField(field, format string, arguments ...any) *Error {
	return &Error{Kind: Invalid, Code: "invalid_request", Field: field, Detail: field + ": " + fmt.Sprintf(format, arguments...)}
}
