// Package apperror defines the errors that are safe to show to an API client.
// ErrorCode in openapi.yaml lists every code.
package apperror

import (
	"fmt"
	"net/http"
	"time"
)

// Error is the body of an error response, with the HTTP status to send it under.
type Error struct {
	Code       string        `json:"code"`
	Message    string        `json:"message"`
	Field      string        `json:"field,omitempty"`
	Status     int           `json:"-"`
	RetryAfter time.Duration `json:"-"`
}

func (e *Error) Error() string { return e.Message }

// New returns an error that concerns no single field.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Invalid returns a 400 error whose message is field followed by the formatted text.
func Invalid(field, code, format string, args ...any) *Error {
	err := New(http.StatusBadRequest, code, "%s %s", field, fmt.Sprintf(format, args...))
	err.Field = field
	return err
}

// Conflict returns a 409 error. field may be blank.
func Conflict(field, code, format string, args ...any) *Error {
	err := New(http.StatusConflict, code, format, args...)
	err.Field = field
	return err
}

// NotFound returns a 404 error for the named kind of resource.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, "not_found", "%s not found", resource)
}

// WithRetryAfter returns a copy of e that tells the client to wait for delay.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}
