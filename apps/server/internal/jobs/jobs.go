// Package jobs runs background work. PostgreSQL holds every deadline: cron finds what is due and
// enqueues it in asynq, so losing Redis delays work and loses none.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"
)

const (
	taskTimeout = 2 * time.Minute
	// While a task is unique, other replicas cannot enqueue it. Completing or dropping it ends that.
	uniqueInterval = taskTimeout

	// Each queue has its own workers, so a mail server or Apple that hangs blocks only externalQueue.
	defaultQueue     = "default"
	externalQueue    = "external"
	queueWorkerCount = 4

	// A task is dropped after this many failures. Its work is still due in PostgreSQL, so the next
	// interval of its job enqueues it again.
	maxAttemptCount   = 4
	firstRetryDelay   = 2 * time.Second
	retryPollInterval = time.Second
)

var taskCount = promauto.NewCounterVec(prometheus.CounterOpts{
	Name: "sankalp_job_tasks_total",
	Help: "Executions of background tasks, by job and result.",
}, []string{"job_name", "result"})

// Job is one kind of background work.
type Job struct {
	Name     string
	Interval time.Duration
	// CallsExternalService is set if Run waits for the mail server or Apple.
	CallsExternalService bool
	// ListDue returns the ids of everything that is overdue.
	ListDue func(ctx context.Context) ([]uuid.UUID, error)
	// Run must be idempotent, since a task is delivered at least once.
	Run func(ctx context.Context, id uuid.UUID) error
}

func (j Job) getQueue() string {
	if j.CallsExternalService {
		return externalQueue
	}
	return defaultQueue
}

// NewPeriodicJob returns a Job that is always due.
func NewPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) Job {
	return Job{
		Name:     name,
		Interval: interval,
		ListDue:  func(context.Context) ([]uuid.UUID, error) { return []uuid.UUID{uuid.Nil}, nil },
		Run:      func(ctx context.Context, _ uuid.UUID) error { return run(ctx) },
	}
}

// Runner schedules and executes jobs. Every replica runs one.
type Runner struct {
	redis  asynq.RedisConnOpt
	jobs   []Job
	logger *slog.Logger
	// retryDelay doubles with each failure of a task.
	retryDelay time.Duration
}

// NewRunner checks redisURL without connecting.
func NewRunner(redisURL string, jobs []Job, logger *slog.Logger) (*Runner, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The cause would repeat the URL with its password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	return &Runner{redis: redis, jobs: jobs, logger: logger, retryDelay: firstRetryDelay}, nil
}

// Run works until ctx ends, and then waits for the running tasks.
func (r *Runner) Run(ctx context.Context) error {
	client := asynq.NewClient(r.redis)
	defer client.Close()
	mux := asynq.NewServeMux()
	// SkipIfStillRunning would skip forever after a panic, so Recover is inside it.
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.logger.Handler(), slog.LevelError))
	chain := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	scheduler := cron.New()
	for _, job := range r.jobs {
		mux.HandleFunc(job.Name, newHandler(job))
		enqueue := chain.Then(cron.FuncJob(func() {
			if err := enqueueDueTasks(ctx, client, job); err != nil && ctx.Err() == nil {
				r.logger.WarnContext(ctx, "enqueue due tasks", "job", job.Name, "error", err)
			}
		}))
		scheduler.Schedule(cron.Every(job.Interval), enqueue)
		go enqueue.Run()
	}

	scheduler.Start()
	defer func() { <-scheduler.Stop().Done() }()
	group, groupContext := errgroup.WithContext(ctx)
	for _, queue := range []string{defaultQueue, externalQueue} {
		group.Go(func() error { return r.serveQueue(groupContext, queue, mux) })
	}
	return group.Wait()
}

func (r *Runner) serveQueue(ctx context.Context, queue string, handler asynq.Handler) error {
	server := asynq.NewServer(r.redis, asynq.Config{
		Queues:                   map[string]int{queue: 1},
		Concurrency:              queueWorkerCount,
		LogLevel:                 asynq.FatalLevel,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return r.retryDelay << retryCount },
		ErrorHandler:             asynq.ErrorHandlerFunc(r.reportFailure),
	})
	if err := server.Start(handler); err != nil {
		return fmt.Errorf("start task server of queue %s: %w", queue, err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

func newHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		// asynq would archive the task after its last retry, and keep it for 90 days.
		if failureCount, _ := asynq.GetRetryCount(ctx); failureCount >= maxAttemptCount {
			return asynq.RevokeTask
		}
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse payload: %w", err)
		}
		if err := job.Run(ctx, id); err != nil {
			return err
		}
		taskCount.WithLabelValues(job.Name, "success").Inc()
		return nil
	}
}

// reportFailure also receives the panics and timeouts of tasks.
func (r *Runner) reportFailure(ctx context.Context, task *asynq.Task, err error) {
	if errors.Is(err, asynq.RevokeTask) {
		return
	}
	taskCount.WithLabelValues(task.Type(), "failure").Inc()
	r.logger.ErrorContext(ctx, "run task", "job", task.Type(), "id", string(task.Payload()), "error", err)
}

func enqueueDueTasks(ctx context.Context, client *asynq.Client, job Job) error {
	ids, err := job.ListDue(ctx)
	if err != nil {
		return fmt.Errorf("list due ids: %w", err)
	}
	for _, id := range ids {
		task := asynq.NewTask(job.Name, []byte(id.String()))
		_, err := client.EnqueueContext(ctx, task,
			asynq.Queue(job.getQueue()), asynq.Unique(uniqueInterval), asynq.Timeout(taskTimeout), asynq.MaxRetry(maxAttemptCount))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue id %s: %w", id, err)
		}
	}
	return nil
}
