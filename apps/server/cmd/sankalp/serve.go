package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/apple"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/config"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/postgres"
)

func runServe(ctx context.Context, _ []string) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	appleClient, err := apple.NewClient(settings.Apple, apple.Issuer, app.GetSystemTime)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPSender(settings.Mail)
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, settings.Database.URL, settings.Database.PoolSize)
	if err != nil {
		return err
	}
	defer store.Close()
	application, err := app.New(settings.Settings, app.Dependencies{
		Store: store, Apple: appleClient, Mailer: mailer, Logger: logger,
		GenerateClassCode: classroom.GenerateCode, Now: app.GetSystemTime,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.RunBackgroundWork(ctx, settings.RedisURL) })
	group.Go(func() error { return listenAndServe(ctx, logger, settings.HTTPAddress, application.NewRouter()) })
	group.Go(func() error { return listenAndServe(ctx, logger, settings.MetricsAddress, newMetricsRouter()) })
	return group.Wait()
}

// newMetricsRouter also serves Go's profiles under /debug/pprof, so its listener must stay private.
func newMetricsRouter() http.Handler {
	router := chi.NewRouter()
	router.Handle("/metrics", promhttp.Handler())
	router.Mount("/debug", middleware.Profiler())
	return router
}

func listenAndServe(ctx context.Context, logger *slog.Logger, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", address, err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return app.Serve(ctx, listener, handler)
}
