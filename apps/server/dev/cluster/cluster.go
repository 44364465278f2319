// Package cluster runs the production binary on its own PostgreSQL and Redis, for load and fault runs.
package cluster

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"

	"github.com/jackc/pgx/v5/pgxpool"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/dev/fixture"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/postgres"
)

const (
	secret        = "a secret that is used only on the loopback interface"
	setupPoolSize = 4
)

// Ports are on 127.0.0.1, and must be free. Each replica takes the next two from FirstHTTP.
type Ports struct {
	Postgres  int
	Redis     int
	FirstHTTP int
}

// Cluster owns every process that it starts, until Stop.
type Cluster struct {
	Postgres *Postgres
	// Pool and App reach the database directly, to prepare and check a run.
	Pool *pgxpool.Pool
	App  *devapp.App

	ports        Ports
	directory    string
	store        *postgres.Store
	tokens       *account.Tokens
	redis        *process
	replicas     []*Replica
	familyCount  int
	contestCount int
}

// Start builds the server, and prepares a database with the fixture curriculum. It starts no replica.
func Start(ctx context.Context, ports Ports) (*Cluster, error) {
	directory, err := os.MkdirTemp("", "sankalp-cluster-")
	if err != nil {
		return nil, err
	}
	cluster := &Cluster{ports: ports, directory: directory}
	if err := cluster.start(ctx); err != nil {
		return nil, errors.Join(err, cluster.Stop())
	}
	return cluster, nil
}

func (c *Cluster) start(ctx context.Context) error {
	_, err := runCommand(exec.CommandContext(ctx, "go", "build", "-o", c.getPath("sankalp"), "sankalp.org/server/cmd/sankalp"))
	if err != nil {
		return err
	}
	if c.Postgres, err = createPostgres(ctx, c.ports.Postgres); err != nil {
		return err
	}
	if err := errors.Join(c.Postgres.Start(ctx), c.StartRedis(ctx)); err != nil {
		return err
	}
	if err := postgres.Migrate(c.Postgres.URL()); err != nil {
		return err
	}
	if c.Pool, err = pgxpool.New(ctx, c.Postgres.URL()); err != nil {
		return err
	}
	if c.store, err = postgres.Open(ctx, c.Postgres.URL(), setupPoolSize); err != nil {
		return err
	}
	c.App, err = devapp.New(devapp.Options{Store: c.store, MediaDirectory: c.getPath("media"), Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	if c.tokens, err = account.NewTokens(secret, secret, c.App.Now); err != nil {
		return err
	}
	return fixture.Publish(ctx, c.App.App)
}

// StartRedis starts an empty Redis, which persists nothing.
func (c *Cluster) StartRedis(ctx context.Context) (err error) {
	command := exec.CommandContext(ctx, "redis-server", "--bind", "127.0.0.1", "--port", strconv.Itoa(c.ports.Redis), "--save", "", "--dir", c.directory)
	c.redis, err = startProcess(ctx, command, c.getPath("redis.log"), c.ports.Redis)
	return err
}

// KillRedis loses all queued tasks.
func (c *Cluster) KillRedis() {
	c.redis.kill()
}

// Stop ends all processes and removes their data.
func (c *Cluster) Stop() error {
	for _, replica := range c.replicas {
		replica.Kill()
	}
	if c.redis != nil {
		c.redis.kill()
	}
	if c.App != nil {
		c.App.Close()
	}
	if c.store != nil {
		c.store.Close()
	}
	if c.Pool != nil {
		c.Pool.Close()
	}
	if c.Postgres != nil {
		if err := c.Postgres.remove(context.Background()); err != nil {
			return fmt.Errorf("remove PostgreSQL instance: %w", err)
		}
	}
	return os.RemoveAll(c.directory)
}

func (c *Cluster) getPath(name string) string {
	return filepath.Join(c.directory, name)
}
