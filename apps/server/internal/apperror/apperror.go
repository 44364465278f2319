// Package apperror defines the failures that a client can act on.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"sankalp.org/server/internal/model"
)

// Error is a failure with a stable code. Its Detail is sent to the client.
type Error struct {
	Code         model.ProblemCode
	Detail       string
	NextStartsAt *time.Time
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error with a formatted detail.
func New(code model.ProblemCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid reports a request that breaks the contract.
func Invalid(format string, args ...any) *Error {
	return New(model.ProblemCodeInvalidRequest, format, args...)
}

// NotFound reports a resource that does not exist, or that belongs to another account.
func NotFound(resource string, id any) *Error {
	return New(model.ProblemCodeNotFound, "%s %v does not exist", resource, id)
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code model.ProblemCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

// IsNotFound reports whether err came from NotFound.
func IsNotFound(err error) bool {
	return HasCode(err, model.ProblemCodeNotFound)
}
