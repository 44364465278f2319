// Command memoryserver runs the production routes on map-backed stores, for the app's API tests.
// It listens on a free loopback port, and stops when its standard input closes.
package main

import (
	"context"
	"fmt"
	"io"
	"log"
	"log/slog"
	"net/http/httptest"
	"os"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/dev/fixture"
	"sankalp.org/server/dev/memory"
)

func main() {
	if err := run(context.Background()); err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context) error {
	mediaDirectory, err := os.MkdirTemp("", "sankalp-media-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(mediaDirectory)
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	application, err := devapp.New(devapp.Options{Store: memory.NewStore(), MediaDirectory: mediaDirectory, Logger: logger})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := fixture.Publish(ctx, application.App); err != nil {
		return fmt.Errorf("publish fixture: %w", err)
	}
	server := httptest.NewServer(application.NewDevRouter())
	defer server.Close()
	fmt.Println("listening on", server.URL)
	_, err = io.Copy(io.Discard, os.Stdin)
	return err
}
