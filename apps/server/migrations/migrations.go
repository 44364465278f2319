// Package migrations embeds the PostgreSQL schema.
package migrations

import "embed"

// Files holds the golang-migrate files.
//
//go:embed *.sql
var Files embed.FS
