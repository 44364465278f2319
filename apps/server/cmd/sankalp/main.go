// Command sankalp runs the API server and the tools of its operators and editors.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata"
)

const usage = `usage: sankalp <command>

  serve                            run the API and the background jobs
  migrate                          bring the database to the newest schema
  grant-editor <name>              print a 15-minute access token for that editor
  delete-account <email>           delete the account with that address, as the app does
  publish [--dry-run] <directory>  check the content directory and publish it`

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":          runServe,
	"migrate":        runMigrate,
	"grant-editor":   runGrantEditor,
	"delete-account": runDeleteAccount,
	"publish":        runPublish,
}

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(args []string) error {
	if len(args) == 0 || commands[args[0]] == nil {
		return errors.New(usage)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[args[0]](ctx, args[1:])
}
