package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net"
	"net/http"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const unavailableRetryAfterSeconds = "2"

// A code that is not listed is a conflict with the current state.
var statusByCode = map[model.ProblemCode]int{
	model.ProblemCodeInvalidRequest:     http.StatusBadRequest,
	model.ProblemCodeInvalidDisplayName: http.StatusBadRequest,
	model.ProblemCodeDateNotBegun:       http.StatusBadRequest,
	model.ProblemCodeUnauthorized:       http.StatusUnauthorized,
	model.ProblemCodeForbidden:          http.StatusForbidden,
	model.ProblemCodeNotFound:           http.StatusNotFound,
	model.ProblemCodeClassCodeNotFound:  http.StatusNotFound,
	model.ProblemCodeAccountDeleted:     http.StatusGone,
	model.ProblemCodeChildDeleted:       http.StatusGone,
	model.ProblemCodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	model.ProblemCodeRateLimited:        http.StatusTooManyRequests,
	model.ProblemCodeInternal:           http.StatusInternalServerError,
	model.ProblemCodeUnavailable:        http.StatusServiceUnavailable,
}

// classifyError hides the text of an unexpected error, which may come from the database.
func (s *Server) classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(model.ProblemCodeBodyTooLarge, "body is larger than %d bytes", sizeError.Limit)
	}
	if isNetworkError(err) || s.IsTransientStoreError(err) {
		return apperror.New(model.ProblemCodeUnavailable, "a dependency is unavailable")
	}
	return apperror.New(model.ProblemCodeInternal, "the server failed unexpectedly")
}

// isNetworkError includes context.DeadlineExceeded, which implements net.Error.
func isNetworkError(err error) bool {
	_, isNetError := errors.AsType[net.Error](err)
	return isNetError || errors.Is(err, context.Canceled)
}

// writeError is the only mapping from errors to responses.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := s.classifyError(err)
	status, isListed := statusByCode[appError.Code]
	if !isListed {
		status = http.StatusConflict
	}
	if status >= http.StatusInternalServerError && !errors.Is(err, errOverloaded) && !errors.Is(err, context.Canceled) {
		s.Logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
	}
	if status == http.StatusServiceUnavailable {
		w.Header().Set("Retry-After", unavailableRetryAfterSeconds)
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// An error here means that the client has gone.
	_ = json.NewEncoder(w).Encode(model.Problem{
		Title:        http.StatusText(status),
		Status:       status,
		Code:         appError.Code,
		Detail:       &appError.Detail,
		NextStartsAt: appError.NextStartsAt,
	})
}

// writeDecodingError answers a request whose parameters or body could not be parsed.
func (s *Server) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, classifyDecodingError(err))
}

func classifyDecodingError(err error) error {
	// A body that is too large, or that stopped arriving, is not malformed.
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || isNetworkError(err) {
		return err
	}
	return apperror.Invalid("%.300s", err.Error())
}
