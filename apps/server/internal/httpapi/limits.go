package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
)

const (
	// requestTimeout is shorter than the app's, so that the app receives the 503.
	requestTimeout = 10 * time.Second
	uploadTimeout  = 5 * time.Minute

	maxBodyBytes       = 16_000
	maxEditorBodyBytes = 4_000_000
	maxUploadBytes     = media.MaxFileBytes + maxBodyBytes
)

var errOverloaded = apperror.New(model.ProblemCodeUnavailable, "the server is at its limit of concurrent requests")

// Limits protects one replica.
type Limits struct {
	MaxConcurrentRequests    int `env:"MAX_CONCURRENT_REQUESTS" envDefault:"2000" validate:"min=1"`
	MaxSockets               int `env:"MAX_SOCKETS" envDefault:"20000" validate:"min=1"`
	AccountRequestsPerMinute int `env:"ACCOUNT_REQUESTS_PER_MINUTE" envDefault:"3000" validate:"min=1"`
	// SignInRequestsPerMinute is per IP address, and admits a school of 2,000 phones at once.
	SignInRequestsPerMinute int `env:"SIGN_IN_REQUESTS_PER_MINUTE" envDefault:"4000" validate:"min=1"`
	// TrustedProxyRanges are the CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxyRanges []string `env:"TRUSTED_PROXY_RANGES"`
}

func limitSizeAndTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		bodyLimit, timeout := int64(maxBodyBytes), requestTimeout
		if r.URL.Path == "/admin/media" {
			bodyLimit, timeout = maxUploadBytes, uploadTimeout
		} else if isEditorRoute(r.URL.Path) {
			bodyLimit, timeout = maxEditorBodyBytes, uploadTimeout
		}
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		if r.ContentLength != 0 {
			// Only a writer without a connection, as in a test, lacks deadlines.
			_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(timeout))
		}
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, bodyLimit)
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

// newConcurrencyLimiter returns a middleware whose handlers share one limit.
func (s *Server) newConcurrencyLimiter() MiddlewareFunc {
	slots := make(chan struct{}, s.Limits.MaxConcurrentRequests)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			select {
			case slots <- struct{}{}:
				defer func() { <-slots }()
				next.ServeHTTP(w, r)
			default:
				s.writeError(w, r, errOverloaded)
			}
		})
	}
}

// newRateLimiter limits by account, since a whole school can share one IP address. Editor routes are
// exempt, because publishing makes a request for each file.
func (s *Server) newRateLimiter() MiddlewareFunc {
	accountLimiter := httprate.NewRateLimiter(s.Limits.AccountRequestsPerMinute, time.Minute)
	signInLimiter := httprate.NewRateLimiter(s.Limits.SignInRequestsPerMinute, time.Minute)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			var isLimited bool
			switch routePattern := getRoutePattern(r); {
			case routePattern == "/auth/nonce" || routePattern == "/auth/apple":
				// One IPv6 subscriber has a whole /64, to which CanonicalizeIP reduces the address.
				isLimited = signInLimiter.OnLimit(w, r, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())))
			case !publicRoutes[routePattern] && !isEditorRoute(routePattern):
				isLimited = accountLimiter.OnLimit(w, r, getUserID(r.Context()).String())
			}
			if isLimited {
				s.writeError(w, r, apperror.New(model.ProblemCodeRateLimited, "too many requests in one minute"))
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
