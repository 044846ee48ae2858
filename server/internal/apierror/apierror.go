// Package apierror defines the failures that the API reports to a client.
package apierror

import (
	"errors"
	"maps"
	"net/http"
	"time"

	"stowbook.app/server/internal/contract"
)

// Error is a failure with an HTTP status and a body that is safe to show to the client.
type Error struct {
	Status      int
	Code        contract.ErrorCode
	Message     string
	FieldErrors map[string]string
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an Error without field errors.
func New(status int, code contract.ErrorCode, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code contract.ErrorCode) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}

// InvalidField returns a 400 that names one field.
func InvalidField(field, message string) *Error {
	return InvalidFields(map[string]string{field: message})
}

// CheckFields returns a 400 that names each field with a non-empty message, or nil if there is none.
func CheckFields(messages map[string]string) error {
	maps.DeleteFunc(messages, func(_, message string) bool { return message == "" })
	if len(messages) == 0 {
		return nil
	}
	return InvalidFields(messages)
}

// InvalidFields returns a 400 that names each key of fieldErrors.
func InvalidFields(fieldErrors map[string]string) *Error {
	err := BadRequest("Some fields are not valid.")
	err.FieldErrors = fieldErrors
	return err
}

// InvalidCursor returns the 400 for a cursor that no page supplied.
func InvalidCursor() *Error {
	return InvalidField("cursor", "Use the nextCursor of the previous page.")
}

// BadRequest returns a 400 that names no field.
func BadRequest(message string) *Error {
	return New(http.StatusBadRequest, contract.ErrorCodeValidationFailed, message)
}

// SessionExpired returns the 401 for a missing, invalid or ended session.
func SessionExpired() *Error {
	return New(http.StatusUnauthorized, contract.ErrorCodeSessionExpired, "Sign in again to continue.")
}

// Forbidden returns the 403 for a role that is too low.
func Forbidden() *Error {
	return New(http.StatusForbidden, contract.ErrorCodeForbidden, "Your role does not allow this.")
}

// NotFound returns the 404 for a resource that is absent, or hidden from the caller.
func NotFound() *Error {
	return New(http.StatusNotFound, contract.ErrorCodeNotFound, "This does not exist, or is not shared with you.")
}

// LimitExceeded returns the 409 for a change that would pass a documented limit.
func LimitExceeded(message string) *Error {
	return New(http.StatusConflict, contract.ErrorCodeLimitExceeded, message)
}

// PayloadTooLarge returns a 413.
func PayloadTooLarge(message string) *Error {
	return New(http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge, message)
}

// RateLimited returns a 429 whose Retry-After header is retryAfter.
func RateLimited(retryAfter time.Duration) *Error {
	err := New(http.StatusTooManyRequests, contract.ErrorCodeRateLimited, "Too many attempts. Try again later.")
	err.RetryAfter = retryAfter
	return err
}

// Unavailable returns the 503 for a transient failure, after which the client retries.
func Unavailable() *Error {
	return New(http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, "The server is busy. Try again shortly.")
}
