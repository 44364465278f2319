// Package httpapi serves api/openapi.yaml. A handler converts types and calls one service.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/certificate"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/progress"
	"sankalp.org/server/internal/validation"
)

// Server holds what the handlers call.
type Server struct {
	Accounts     *account.Service
	Children     *child.Service
	Content      *content.Service
	Progress     *progress.Service
	Classes      *classroom.Service
	Contests     *contest.Service
	Certificates *certificate.Service
	MediaFiles   *media.Directory
	Signer       *media.Signer
	PingDatabase func(ctx context.Context) error
	// IsTransientStoreError selects the errors that are a 503 instead of a 500.
	IsTransientStoreError func(err error) bool
	// CheckSocketOrigin, if set, replaces the rule that a WebSocket's Origin must be absent or the host.
	CheckSocketOrigin func(r *http.Request) bool
	// ContactEmail is shown on the privacy and deletion pages.
	ContactEmail string
	Limits       Limits
	Logger       *slog.Logger
}

// NewRouter returns the handler for all routes.
func (s *Server) NewRouter() http.Handler {
	router := chi.NewRouter()
	resolveClientIP := middleware.ClientIPFromRemoteAddr
	if len(s.Limits.TrustedProxyRanges) > 0 {
		resolveClientIP = middleware.ClientIPFromXFF(s.Limits.TrustedProxyRanges...)
	}
	router.Use(s.observeRequest, middleware.Recoverer, resolveClientIP)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, apperror.NotFound("route", "of this request"))
	})

	limitConcurrency := s.newConcurrencyLimiter()
	router.Get("/healthz", writeNoContent)
	router.Get("/readyz", s.getReadiness)
	router.Get("/privacy", s.servePage("privacy.html"))
	router.Get("/delete-account", s.servePage("delete-account.html"))
	// Android's sign-in view intercepts this redirect, and the app redeems the code through /auth/apple.
	router.Post("/auth/apple/callback", func(http.ResponseWriter, *http.Request) {})
	router.Get("/media/{sha256}", s.downloadMedia)
	router.With(limitConcurrency, limitSizeAndTime).Get("/certificates/{id}/image", s.downloadCertificate)
	router.With(limitConcurrency, limitSizeAndTime).Get("/contests/{id}/standings/live", s.newStandingsSocketHandler())

	handler := NewStrictHandlerWithOptions(s, []StrictMiddlewareFunc{validateRequest}, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	return HandlerWithOptions(handler, ChiServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: s.writeDecodingError,
		// The last entry runs first.
		Middlewares: []MiddlewareFunc{s.newRateLimiter(), s.authenticate, limitSizeAndTime, limitConcurrency},
	})
}

// validateRequest is needed because the generated server ignores the constraints of the schema.
func validateRequest(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := validation.Check(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}
