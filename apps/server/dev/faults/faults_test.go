//go:build faults

// Package faults breaks one part of a private cluster under load. Run it with `npm run test:faults`.
package faults

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/cluster"
	"sankalp.org/server/dev/load"
	"sankalp.org/server/internal/model"
)

const (
	entrantCount = 6_000
	retryTimeout = time.Minute
)

var ports = cluster.Ports{Postgres: 5441, Redis: 6391, FirstHTTP: 8140}

// fixture is an open monthly contest on two replicas, which every family has started.
type fixture struct {
	t        *testing.T
	cluster  *cluster.Cluster
	replicas []*cluster.Replica
	families []cluster.Family
	monthly  cluster.Contest
}

type submissionOutcome struct {
	acknowledgedEntries []model.ContestEntry
	disconnectionCount  atomic.Int64
	unavailableCount    atomic.Int64
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	running, err := cluster.Start(t.Context(), ports)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, running.Stop()) })
	f := &fixture{t: t, cluster: running}
	f.families, err = running.SeedFamilies(t.Context(), entrantCount)
	require.NoError(t, err)
	f.monthly, err = running.OpenContest(t.Context(), model.ContestKindMonthly)
	require.NoError(t, err)
	f.replicas = []*cluster.Replica{f.startReplica(), f.startReplica()}
	require.NoError(t, running.StartAttempts(t.Context(), f.replicas[0], f.monthly, f.families))
	return f
}

func (f *fixture) startReplica(overrides ...string) *cluster.Replica {
	replica, err := f.cluster.StartReplica(f.t.Context(), overrides...)
	require.NoError(f.t, err)
	return replica
}

// submitEntries calls injectFault after a third of the entries. Like the app, it repeats an entry
// until it is acknowledged and never afterwards. Any refusal but 503 with Retry-After fails the test.
func (f *fixture) submitEntries(injectFault func(ctx context.Context) error) *submissionOutcome {
	ctx := f.t.Context()
	outcome := &submissionOutcome{acknowledgedEntries: make([]model.ContestEntry, entrantCount)}
	plan := load.Plan{ConnectionCount: load.DefaultConnectionCount, OperationCount: entrantCount}
	for _, replica := range f.replicas {
		plan.Addresses = append(plan.Addresses, replica.Address)
	}
	plan.RunOperation = func(connection *load.Connection, index int) error {
		if index == entrantCount/3 {
			if err := injectFault(ctx); err != nil {
				return err
			}
		}
		return cluster.WaitUntil(ctx, retryTimeout, func() (bool, error) {
			entry, err := load.Fetch[model.ContestEntry](connection, f.monthly.BuildEntry(f.families[index]))
			statusError, isRefused := errors.AsType[*load.StatusError](err)
			switch {
			case err == nil:
				outcome.acknowledgedEntries[index] = entry
			case !isRefused:
				outcome.disconnectionCount.Add(1)
			case statusError.Status == http.StatusServiceUnavailable && statusError.RetryAfter != "":
				outcome.unavailableCount.Add(1)
			default:
				return false, err
			}
			return err == nil, nil
		})
	}
	_, err := load.Run(ctx, plan)
	require.NoError(f.t, err)
	f.t.Logf("%d disconnections, %d responses with status 503", outcome.disconnectionCount.Load(), outcome.unavailableCount.Load())
	return outcome
}

func (f *fixture) requireStoredExactlyOnce(outcome *submissionOutcome) {
	type storedEntry struct {
		ChildID           uuid.UUID
		Score, DurationMs int
	}
	rows, err := f.cluster.Pool.Query(f.t.Context(), "SELECT child_id, score, duration_ms FROM entries WHERE contest_id = $1", f.monthly.ID)
	require.NoError(f.t, err)
	storedEntries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[storedEntry])
	require.NoError(f.t, err)
	require.Len(f.t, storedEntries, entrantCount)

	isStored := map[storedEntry]bool{}
	for _, entry := range storedEntries {
		isStored[entry] = true
	}
	for _, entry := range outcome.acknowledgedEntries {
		require.True(f.t, isStored[storedEntry{entry.ChildID, entry.Score, entry.DurationMs}], "entry of child %s", entry.ChildID)
	}
}

func (f *fixture) endContest() {
	require.NoError(f.t, f.cluster.EndContest(f.t.Context(), f.monthly))
}

func (f *fixture) requireFinalStandings() {
	for _, replica := range f.replicas {
		standings, err := f.monthly.WaitUntilFinal(f.t.Context(), replica, f.families[0])
		require.NoError(f.t, err)
		require.Equal(f.t, entrantCount, standings.EntryCount)
	}
}

func TestReplicaKilled_LosesNoAcknowledgedEntry(t *testing.T) {
	f := newFixture(t)

	outcome := f.submitEntries(f.replicas[0].Restart)
	f.endContest()

	assert.Positive(t, outcome.disconnectionCount.Load())
	f.requireStoredExactlyOnce(outcome)
	f.requireFinalStandings()
}

func TestPostgresCrashed_LosesNoAcknowledgedEntry(t *testing.T) {
	f := newFixture(t)

	outcome := f.submitEntries(func(ctx context.Context) error {
		defer f.cluster.Pool.Reset()
		return errors.Join(f.cluster.Postgres.Crash(ctx), f.cluster.Postgres.Start(ctx))
	})
	f.endContest()

	assert.Positive(t, outcome.unavailableCount.Load())
	f.requireStoredExactlyOnce(outcome)
	f.requireFinalStandings()
}

func TestRedisStoppedAndEmptied_RefusesNoEntryAndStillCloses(t *testing.T) {
	f := newFixture(t)

	outcome := f.submitEntries(func(context.Context) error {
		f.cluster.KillRedis()
		return nil
	})
	f.endContest()
	require.NoError(t, f.cluster.StartRedis(t.Context()))

	assert.Zero(t, outcome.unavailableCount.Load()+outcome.disconnectionCount.Load())
	f.requireStoredExactlyOnce(outcome)
	f.requireFinalStandings()
}

func TestOverload_Answers503WithRetryAfter(t *testing.T) {
	f := newFixture(t)
	f.replicas = []*cluster.Replica{f.startReplica("MAX_CONCURRENT_REQUESTS=16")}

	outcome := f.submitEntries(func(context.Context) error { return nil })

	assert.Positive(t, outcome.unavailableCount.Load())
	f.requireStoredExactlyOnce(outcome)
}
