// Command devserver runs the API on PostgreSQL with test logins, the content and demo data.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"sankalp.org/server/dev/demo"
	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/postgres"
)

const poolSize = 8

type config struct {
	HTTPAddress         string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	DatabaseURL         string     `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/sankalp_dev?sslmode=disable"`
	ShouldResetDatabase bool       `env:"RESET_DATABASE"`
	RedisURL            string     `env:"REDIS_URL"`
	ContentDirectory    string     `env:"CONTENT_DIRECTORY" envDefault:"../../content"`
	MediaDirectory      string     `env:"MEDIA_DIRECTORY" envDefault:".data/media"`
	HasDemoData         bool       `env:"DEMO_DATA" envDefault:"true"`
	LogLevel            slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	if err := createDatabase(ctx, settings.DatabaseURL, settings.ShouldResetDatabase); err != nil {
		return err
	}
	if err := postgres.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	store, err := postgres.Open(ctx, settings.DatabaseURL, poolSize)
	if err != nil {
		return err
	}
	defer store.Close()
	if settings.RedisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redis.Close()
		settings.RedisURL = "redis://" + redis.Addr()
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	application, err := devapp.New(devapp.Options{Store: store, MediaDirectory: settings.MediaDirectory, Logger: logger})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := seedDatabase(ctx, application, settings); err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return err
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.RunBackgroundWork(ctx, settings.RedisURL) })
	group.Go(func() error { return app.Serve(ctx, listener, application.NewDevRouter()) })
	return group.Wait()
}

func seedDatabase(ctx context.Context, application *devapp.App, settings config) error {
	report, err := application.PublishContent(ctx, settings.ContentDirectory)
	if err != nil {
		return err
	}
	if len(report.Problems) > 0 {
		application.Logger.WarnContext(ctx, "some content was not published; `sankalp publish --dry-run` lists every error",
			"errorCount", len(report.Problems), "firstError", report.Problems[0])
	}
	if !settings.HasDemoData {
		return nil
	}
	if err := demo.CreateFamily(ctx, application); err != nil {
		return err
	}
	return demo.CreateContests(ctx, application)
}
