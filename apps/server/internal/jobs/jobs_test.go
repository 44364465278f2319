package jobs

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/jobs/jobstest"
)

const redisDatabaseNumber = 1

func startRunner(t *testing.T, redisURL string, jobs ...Job) *Runner {
	runner, err := NewRunner(redisURL, jobs, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	runner.retryDelay = time.Millisecond
	jobstest.StartWorker(t, runner.Run)
	return runner
}

func waitForCount(t *testing.T, count *atomic.Int32, expected int32) {
	t.Helper()
	require.Eventually(t, func() bool { return count.Load() >= expected }, time.Minute, 10*time.Millisecond)
}

func TestRun_AfterPanicInTask_RetriesBeforeNextInterval(t *testing.T) {
	var runCount atomic.Int32

	startRunner(t, jobstest.OpenRedis(t, redisDatabaseNumber), NewPeriodicJob("test", time.Hour, func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first attempt")
		}
		return nil
	}))

	waitForCount(t, &runCount, 2)
}

func TestRun_AfterLastRetry_EnqueuesAgainAndArchivesNothing(t *testing.T) {
	var runCount atomic.Int32

	runner := startRunner(t, jobstest.OpenRedis(t, redisDatabaseNumber), NewPeriodicJob("test", time.Second, func(context.Context) error {
		runCount.Add(1)
		return errors.New("failure")
	}))

	waitForCount(t, &runCount, maxAttemptCount+1)
	inspector := asynq.NewInspector(runner.redis)
	defer inspector.Close()
	archivedTasks, err := inspector.ListArchivedTasks(defaultQueue)
	require.NoError(t, err)
	assert.Empty(t, archivedTasks)
}

func TestRun_OnTwoReplicas_RunsOneTaskAtATime(t *testing.T) {
	var listCount, runCount atomic.Int32
	release := make(chan struct{})
	defer close(release)
	job := Job{
		Name: "test", Interval: time.Second,
		ListDue: func(context.Context) ([]uuid.UUID, error) {
			listCount.Add(1)
			return []uuid.UUID{uuid.Nil}, nil
		},
		Run: func(context.Context, uuid.UUID) error {
			runCount.Add(1)
			<-release
			return nil
		},
	}
	redisURL := jobstest.OpenRedis(t, redisDatabaseNumber)

	startRunner(t, redisURL, job)
	startRunner(t, redisURL, job)

	waitForCount(t, &runCount, 1)
	waitForCount(t, &listCount, 6)
	assert.Equal(t, int32(1), runCount.Load())
}

func TestRun_WhileExternalTasksHang_RunsOtherJobs(t *testing.T) {
	var hangingCount, runCount atomic.Int32
	release := make(chan struct{})
	defer close(release)
	externalJob := Job{
		Name: "external", Interval: time.Second, CallsExternalService: true,
		ListDue: func(context.Context) ([]uuid.UUID, error) {
			return []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()}, nil
		},
		Run: func(context.Context, uuid.UUID) error {
			hangingCount.Add(1)
			<-release
			return nil
		},
	}

	startRunner(t, jobstest.OpenRedis(t, redisDatabaseNumber), externalJob, NewPeriodicJob("test", time.Second, func(context.Context) error {
		runCount.Add(1)
		return nil
	}))

	waitForCount(t, &hangingCount, queueWorkerCount)
	waitForCount(t, &runCount, runCount.Load()+2)
}

func TestRun_AfterPanicInListDue_KeepsScheduling(t *testing.T) {
	var listCount atomic.Int32

	startRunner(t, jobstest.OpenRedis(t, redisDatabaseNumber), Job{
		Name: "test", Interval: time.Second,
		ListDue: func(context.Context) ([]uuid.UUID, error) {
			listCount.Add(1)
			panic("failure")
		},
	})

	waitForCount(t, &listCount, 2)
}

func TestNewRunner_WithInvalidURL_OmitsPasswordFromError(t *testing.T) {
	_, err := NewRunner("redis://:password@127.0.0.1:port", nil, nil)

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "password")
}
