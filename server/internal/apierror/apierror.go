// Package apierror defines the errors that are shown to API clients.
package apierror

import (
	"net/http"
	"time"

	"chevet.fr/server/api"
)

// Error is a failure with an HTTP status. Its message never holds patient data.
type Error struct {
	Status  int
	Code    string
	Message string
	Field   string
	// RetryAfter becomes the Retry-After header when it is not zero.
	RetryAfter time.Duration
}

// New returns an error whose code is a stable snake_case identifier.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// InvalidField returns a 400 error that names the request field at fault.
func InvalidField(field, message string) *Error {
	return New(http.StatusBadRequest, "invalid_field", message).WithField(field)
}

// NotFound returns a 404 error. It is also the answer for another nurse's record.
func NotFound(message string) *Error {
	return New(http.StatusNotFound, "not_found", message)
}

// WithField returns a copy of the error that names field.
func (failure *Error) WithField(field string) *Error {
	copied := *failure
	copied.Field = field
	return &copied
}

func (failure *Error) Error() string {
	return failure.Code + ": " + failure.Message
}

// Body returns the JSON form of the error.
func (failure *Error) Body() api.ErrorBody {
	body := api.ErrorBody{Code: failure.Code, Message: failure.Message}
	if failure.Field != "" {
		body.Field = &failure.Field
	}
	return body
}
