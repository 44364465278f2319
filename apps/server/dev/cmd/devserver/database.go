package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// createDatabase creates the database of databaseURL unless it exists, or afresh if shouldReset is set.
func createDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q: start it, or set DATABASE_URL (%s)",
			config.Host, config.Port, config.User, getLastCause(err))
	}
	defer connection.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}

// getLastCause keeps the message to one line: pgx reports each connection attempt on its own.
func getLastCause(err error) string {
	message := err.Error()
	return strings.TrimSpace(message[strings.LastIndex(message, "\n")+1:])
}
