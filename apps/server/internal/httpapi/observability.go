package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const readinessTimeout = 2 * time.Second

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "sankalp_http_request_duration_seconds",
	Help: "Duration of HTTP requests, by route and status.",
}, []string{"route", "status"})

// observeRequest records the route pattern, never the URL, which can hold ids and signatures.
func (s *Server) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		writer := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(writer, r)
		duration := time.Since(startTime)

		route := "unmatched"
		if routePattern := getRoutePattern(r); routePattern != "" {
			route = r.Method + " " + routePattern
		}
		requestDuration.WithLabelValues(route, strconv.Itoa(writer.Status())).Observe(duration.Seconds())
		s.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", route), slog.Int("status", writer.Status()), slog.Duration("duration", duration))
	})
}

func writeNoContent(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

func (s *Server) getReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := s.PingDatabase(ctx); err != nil {
		s.writeError(w, r, apperror.New(model.ProblemCodeUnavailable, "PostgreSQL is unreachable"))
		return
	}
	writeNoContent(w, r)
}
