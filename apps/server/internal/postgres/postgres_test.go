package postgres_test

import (
	"fmt"
	"io"
	"io/fs"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres"
	"sankalp.org/server/internal/postgres/postgrestest"
	"sankalp.org/server/migrations"
)

func TestMigrate_OnCurrentSchema_Succeeds(t *testing.T) {
	assert.NoError(t, postgres.Migrate(postgrestest.CreateDatabase(t)))
}

func TestMigrate_AfterAllDownMigrations_RebuildsSchema(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)
	connection := postgrestest.Connect(t, databaseURL)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)
	for _, fileName := range slices.Backward(fileNames) {
		statements, err := fs.ReadFile(migrations.Files, fileName)
		require.NoError(t, err)
		_, err = connection.Exec(t.Context(), string(statements)+"; TRUNCATE schema_migrations")
		require.NoError(t, err, fileName)
	}

	require.NoError(t, postgres.Migrate(databaseURL))

	_, err = postgrestest.OpenStore(t, databaseURL).GetContentRevision(t.Context())
	assert.NoError(t, err)
}

func TestStore_ReturnsInstantsInUTC(t *testing.T) {
	user := apptest.New(t).CreateUser(model.RoleParent).User

	assert.Same(t, time.UTC, user.CreatedAt.Location())
}

func TestOpen_WithInvalidURL_OmitsPasswordFromError(t *testing.T) {
	_, err := postgres.Open(t.Context(), "postgres://user:secret@127.0.0.1:port/sankalp", 1)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestIsTransientError_SeparatesOutagesFromDefects(t *testing.T) {
	for err, expected := range map[error]bool{
		&pgconn.PgError{Code: pgerrcode.AdminShutdown}:      true,
		&pgconn.PgError{Code: pgerrcode.CannotConnectNow}:   true,
		&pgconn.PgError{Code: pgerrcode.TooManyConnections}: true,
		&pgconn.PgError{Code: pgerrcode.DeadlockDetected}:   true,
		io.ErrUnexpectedEOF: true,
		&pgconn.PgError{Code: pgerrcode.UniqueViolation}: false,
		pgx.ErrNoRows: false,
	} {
		assert.Equal(t, expected, new(postgres.Store).IsTransientError(fmt.Errorf("query: %w", err)), err.Error())
	}
}
