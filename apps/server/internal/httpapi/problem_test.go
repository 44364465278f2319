package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/postgrestest"
)

func TestRequest_OnUnexpectedDatabaseError_LogsItAndHidesIt(t *testing.T) {
	app := apptest.New(t)
	must(postgrestest.Connect(t, app.DatabaseURL).Exec(t.Context(), "DROP TABLE nonces"))

	response := app.Send(http.MethodPost, "/auth/nonce", "", nil)

	assert.NotContains(t, *apptest.DecodeBody[model.Problem](t, response, http.StatusInternalServerError).Detail, "nonces")
	assert.Contains(t, app.Logs.String(), "nonces")
}

// A shutdown of PostgreSQL ends each connection with the same error as pg_terminate_backend.
func TestRequest_WhenPostgreSQLEndsConnection_IsUnavailableAndRecovers(t *testing.T) {
	app := apptest.New(t)
	transaction := must(postgrestest.Connect(t, app.DatabaseURL).Begin(t.Context()))
	must(transaction.Exec(t.Context(), "LOCK TABLE nonces"))
	responses := make(chan *httptest.ResponseRecorder, 1)
	go func() { responses <- app.Send(http.MethodPost, "/auth/nonce", "", nil) }()

	require.Eventually(t, func() bool {
		result, err := transaction.Exec(t.Context(), `
			SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_database ON database = pg_database.oid
			WHERE datname = current_database() AND relation = 'nonces'::regclass AND NOT granted`)
		return err == nil && result.RowsAffected() > 0
	}, time.Minute, 10*time.Millisecond)
	interrupted := <-responses
	require.NoError(t, transaction.Rollback(t.Context()))

	assert.Equal(t, http.StatusServiceUnavailable, interrupted.Code)
	assert.NotEmpty(t, interrupted.Header().Get("Retry-After"))
	assert.Equal(t, http.StatusOK, app.Send(http.MethodPost, "/auth/nonce", "", nil).Code)
}

func TestProbes_WithoutDatabase_AreHealthyButNotReady(t *testing.T) {
	store := postgrestest.OpenStore(t, postgrestest.CreateDatabase(t))
	app := apptest.NewWithStore(t, store)

	store.Close()

	assert.Equal(t, http.StatusNoContent, app.Send(http.MethodGet, "/healthz", "", nil).Code)
	assert.Equal(t, http.StatusServiceUnavailable, app.Send(http.MethodGet, "/readyz", "", nil).Code)
}
