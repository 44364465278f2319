package cluster

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"strconv"
	"time"
)

const (
	startTimeout = 60 * time.Second
	pollInterval = 50 * time.Millisecond
)

// process is a child process whose output is appended to a log file.
type process struct {
	command *exec.Cmd
	exited  chan struct{}
}

// startProcess runs command and returns once it accepts connections on port.
func startProcess(ctx context.Context, command *exec.Cmd, logPath string, port int) (*process, error) {
	if err := checkPortFree(ctx, port); err != nil {
		return nil, err
	}
	logFile, err := os.OpenFile(logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	started := &process{command: command, exited: make(chan struct{})}
	go func() {
		defer close(started.exited)
		_ = command.Wait() // A killed process is the expected outcome, and an early exit fails the wait below.
	}()

	err = WaitUntil(ctx, startTimeout, func() (bool, error) {
		select {
		case <-started.exited:
			output, _ := os.ReadFile(logPath)
			return false, fmt.Errorf("exited with %s: %s", command.ProcessState, output)
		default:
		}
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", formatAddress(port))
		return err == nil && connection.Close() == nil, nil
	})
	if err != nil {
		started.kill()
		return nil, fmt.Errorf("start %s: %w", command.Path, err)
	}
	return started, nil
}

func (p *process) kill() {
	_ = p.command.Process.Kill() // Fails only if the process has already exited.
	<-p.exited
}

// checkPortFree keeps a run from sending load or faults to a server that it did not start.
func checkPortFree(ctx context.Context, port int) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", formatAddress(port))
	if err != nil {
		return fmt.Errorf("port %d must be free: %w", port, err)
	}
	return listener.Close()
}

func formatAddress(port int) string {
	return net.JoinHostPort("127.0.0.1", strconv.Itoa(port))
}

func runCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("%s: %w: %s", command, err, output)
	}
	return string(output), nil
}

// WaitUntil polls isDone until it returns true or an error, or timeout passes.
func WaitUntil(ctx context.Context, timeout time.Duration, isDone func() (bool, error)) error {
	ctx, cancel := context.WithTimeoutCause(ctx, timeout, errors.New("condition not met within "+timeout.String()))
	defer cancel()
	for {
		if done, err := isDone(); done || err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-time.After(pollInterval):
		}
	}
}
