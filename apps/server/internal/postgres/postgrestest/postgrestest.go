// Package postgrestest gives a test its own migrated database on the server at TEST_DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/golangmigrator"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/postgres"
	"sankalp.org/server/migrations"
)

const (
	defaultURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	poolSize   = 4
)

// CreateDatabase returns the URL of a new database, which is dropped if the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultURL))
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	config := pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}
	return pgtestdb.Custom(t, config, golangmigrator.New(".", golangmigrator.WithFS(migrations.Files))).URL()
}

// OpenStore connects to databaseURL until the test ends.
func OpenStore(t testing.TB, databaseURL string) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), databaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// Connect opens a connection for the test's own SQL, until the test ends.
func Connect(t testing.TB, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.WithoutCancel(t.Context())) })
	return connection
}
