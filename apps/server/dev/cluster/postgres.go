package cluster

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
)

// Postgres is a private PostgreSQL instance with the default configuration.
type Postgres struct {
	binaryDirectory string
	directory       string
	port            int
}

func createPostgres(ctx context.Context, port int) (*Postgres, error) {
	binaryDirectory, err := runCommand(exec.CommandContext(ctx, "pg_config", "--bindir"))
	if err != nil {
		return nil, err
	}
	postgres := &Postgres{binaryDirectory: strings.TrimSpace(binaryDirectory), port: port}
	// mktemp runs as the instance's user, who must own the directory.
	directory, err := runCommand(buildUnprivilegedCommand(ctx, "mktemp", "-d", "/tmp/sankalp-postgres-XXXXXX"))
	if err != nil {
		return nil, err
	}
	postgres.directory = strings.TrimSpace(directory)
	err = postgres.runTool(ctx, "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")
	if err != nil {
		_ = os.RemoveAll(postgres.directory)
		return nil, err
	}
	return postgres, nil
}

// URL is the address of the instance's default database.
func (p *Postgres) URL() string {
	return fmt.Sprintf("postgres://postgres@%s/postgres?sslmode=disable", formatAddress(p.port))
}

// Start returns once the instance accepts connections, after crash recovery if it needs any.
func (p *Postgres) Start(ctx context.Context) error {
	if err := checkPortFree(ctx, p.port); err != nil {
		return err
	}
	options := fmt.Sprintf("-h 127.0.0.1 -p %d -k %s", p.port, p.directory)
	return p.runTool(ctx, "pg_ctl", "start", "--wait", "--options", options, "--log", filepath.Join(p.directory, "server.log"))
}

// Crash stops the instance without a checkpoint, so that the next start replays the write-ahead log.
func (p *Postgres) Crash(ctx context.Context) error {
	return p.runTool(ctx, "pg_ctl", "stop", "--wait", "--mode=immediate")
}

func (p *Postgres) remove(ctx context.Context) error {
	_ = p.Crash(ctx) // Fails if the instance is already stopped.
	return os.RemoveAll(p.directory)
}

func (p *Postgres) runTool(ctx context.Context, name string, arguments ...string) error {
	arguments = append(arguments, "--pgdata", p.directory)
	_, err := runCommand(buildUnprivilegedCommand(ctx, filepath.Join(p.binaryDirectory, name), arguments...))
	return err
}

// buildUnprivilegedCommand drops root, which initdb and pg_ctl refuse.
func buildUnprivilegedCommand(ctx context.Context, name string, arguments ...string) *exec.Cmd {
	if os.Geteuid() == 0 {
		name, arguments = "runuser", append([]string{"-u", "postgres", "--", name}, arguments...)
	}
	command := exec.CommandContext(ctx, name, arguments...)
	command.Dir = "/"
	return command
}
