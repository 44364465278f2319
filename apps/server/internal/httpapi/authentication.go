package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

type userIDKey struct{}

// The generated server ignores `security`, so every route needs a token unless it is listed here.
var publicRoutes = map[string]bool{
	"/auth/nonce":    true,
	"/auth/apple":    true,
	"/auth/refresh":  true,
	"/auth/sign-out": true,
}

func isEditorRoute(path string) bool {
	return strings.HasPrefix(path, "/admin/")
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

// getUserID returns the authenticated user.
func getUserID(ctx context.Context) uuid.UUID {
	return ctx.Value(userIDKey{}).(uuid.UUID)
}

// authenticate runs before the body is decoded.
func (s *Server) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		routePattern := getRoutePattern(r)
		if publicRoutes[routePattern] {
			next.ServeHTTP(w, r)
			return
		}
		userID, err := s.Accounts.Authenticate(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
		if err == nil && isEditorRoute(routePattern) {
			err = s.Accounts.RequireRole(r.Context(), userID, model.RoleEditor)
		}
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), userIDKey{}, userID)))
	})
}
