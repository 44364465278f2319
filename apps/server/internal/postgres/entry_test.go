package postgres_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

// submitDuring submits an entry while a transaction that has run statements is open, and commits
// that transaction once the entry is waiting for its locks.
func submitDuring(t *testing.T, f *contesttest.Fixture, target contest.Contest, student contesttest.Student, statements string) error {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), f.DatabaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "BEGIN; "+statements)
	require.NoError(t, err)

	var group errgroup.Group
	group.Go(func() error {
		_, err := f.Submit(target, student, 9, 60_000)
		return err
	})
	require.Eventually(t, func() bool {
		var isBlocking bool
		err := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))").Scan(&isBlocking)
		return err == nil && isBlocking
	}, time.Minute, 10*time.Millisecond)
	_, err = connection.Exec(t.Context(), "COMMIT")
	require.NoError(t, err)
	return group.Wait()
}

func TestInsertEntry_WhileTheContestIsBeingClosed_IsRefused(t *testing.T) {
	f := contesttest.New(t, apptest.New(t))
	asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
	f.Start(monthly, asha)

	err := submitDuring(t, f, monthly, asha, "SELECT FROM contests FOR UPDATE; UPDATE contests SET closed_at = now()")

	apptest.RequireCode(t, err, model.ProblemCodeContestClosed)
	assert.Empty(t, f.ListEntries(asha))
}

func TestInsertEntry_WhileTheChildIsBeingDeleted_IsNotFound(t *testing.T) {
	f := contesttest.New(t, apptest.New(t))
	asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
	f.Start(monthly, asha)

	err := submitDuring(t, f, monthly, asha, "DELETE FROM children")

	apptest.RequireCode(t, err, model.ProblemCodeNotFound)
}
