// Package apptest builds the application for a test, with a fake clock and a recording mailer.
package apptest

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/dev/fixture"
	"sankalp.org/server/dev/memory"
	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/postgrestest"
)

// App is the application of one test.
type App struct {
	*devapp.App
	Clock  *Clock
	Mailer *Mailer
	Logs   *LogBuffer
	// Router is the production router. Assign NewRouter() again after changing a field of Server.
	Router http.Handler
	// DatabaseURL is empty unless the store is PostgreSQL.
	DatabaseURL string

	t *testing.T
}

// New returns an application on a new PostgreSQL database.
func New(t *testing.T) *App {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	application := NewWithStore(t, postgrestest.OpenStore(t, databaseURL))
	application.DatabaseURL = databaseURL
	return application
}

// NewWithStore returns an application on store. Two applications on one store are replicas.
func NewWithStore(t *testing.T, store app.Store) *App {
	t.Helper()
	clock, mailer, logs := NewClock(), &Mailer{}, &LogBuffer{}
	application, err := devapp.New(devapp.Options{
		Store:          store,
		MediaDirectory: t.TempDir(),
		Logger:         slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Mailer:         mailer,
		Now:            clock.Now,
	})
	require.NoError(t, err)
	t.Cleanup(application.Close)
	return &App{App: application, Clock: clock, Mailer: mailer, Logs: logs, Router: application.NewRouter(), t: t}
}

// ForEachStore runs test on the in-memory store and on PostgreSQL, which must behave alike.
func ForEachStore(t *testing.T, test func(t *testing.T, application *App)) {
	t.Helper()
	t.Run("memory", func(t *testing.T) { test(t, NewWithStore(t, memory.NewStore())) })
	t.Run("postgres", func(t *testing.T) { test(t, New(t)) })
}

// PublishFixture publishes the curriculum of package fixture.
func (a *App) PublishFixture() {
	a.t.Helper()
	require.NoError(a.t, fixture.Publish(a.t.Context(), a.App.App))
}

// CreateUser signs in a new account. An empty role leaves it without one.
func (a *App) CreateUser(role model.Role) model.Session {
	a.t.Helper()
	session, err := a.SignIn(a.t.Context(), uuid.NewString(), role)
	require.NoError(a.t, err)
	return session
}

// BuildChildInput returns a new child, Asha of class 5.
func (a *App) BuildChildInput() model.ChildInput {
	return model.ChildInput{ID: uuid.New(), DisplayName: "Asha", ClassNumber: 5, Avatar: model.AvatarAvatar01, UpdatedAt: a.Clock.Now()}
}

// CreateChild stores the result of BuildChildInput.
func (a *App) CreateChild(parentID uuid.UUID) model.Child {
	a.t.Helper()
	child, err := a.Children.PutChild(a.t.Context(), parentID, a.BuildChildInput())
	require.NoError(a.t, err)
	return child
}

// RequireCode fails the test unless err has the problem code expected.
func RequireCode(t *testing.T, err error, expected model.ProblemCode) {
	t.Helper()
	require.True(t, apperror.HasCode(err, expected), "error is %v, expected code %s", err, expected)
}
