// Package app connects the services to their dependencies, for production and for development.
package app

import (
	"context"
	"log/slog"
	"time"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/certificate"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/httpapi"
	"sankalp.org/server/internal/jobs"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/progress"
)

// Store is the union of the domain packages' stores.
type Store interface {
	account.Store
	child.Store
	content.Store
	progress.Store
	classroom.Store
	contest.Store
	certificate.Store
	Ping(ctx context.Context) error
	// IsTransientError reports whether the call that returned err can succeed if it is repeated.
	IsTransientError(err error) bool
}

// Settings is the configuration that does not locate a dependency.
type Settings struct {
	TokenSecret      string `env:"TOKEN_SECRET,notEmpty"`
	EncryptionSecret string `env:"ENCRYPTION_SECRET,notEmpty"`
	MediaSecret      string `env:"MEDIA_SECRET,notEmpty"`
	MediaDirectory   string `env:"MEDIA_DIRECTORY,notEmpty"`
	ContactEmail     string `env:"CONTACT_EMAIL,notEmpty"`
	Limits           httpapi.Limits
	ContestSchedule  contest.Schedule
}

// Dependencies is what an entry point hands in.
type Dependencies struct {
	Store             Store
	Apple             account.Apple
	Mailer            mail.Sender
	Logger            *slog.Logger
	GenerateClassCode func() string
	// Now returns the time in UTC.
	Now func() time.Time
}

// App is one replica.
type App struct {
	*httpapi.Server
	Tokens *account.Tokens
}

// GetSystemTime is the production clock, at the precision that clients keep.
func GetSystemTime() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}

// New builds the services. It starts nothing.
func New(settings Settings, dependencies Dependencies) (*App, error) {
	store, now := dependencies.Store, dependencies.Now
	tokens, err := account.NewTokens(settings.TokenSecret, settings.EncryptionSecret, now)
	if err != nil {
		return nil, err
	}
	mediaFiles, err := media.NewDirectory(settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	signer := media.NewSigner(settings.MediaSecret, now)
	children := child.NewService(store, now)
	contentService := content.NewService(store, mediaFiles, signer)
	accounts := account.NewService(store, dependencies.Apple, dependencies.Mailer, tokens, now)
	classes := classroom.NewService(store, children, dependencies.GenerateClassCode, now)
	contests, err := contest.NewService(settings.ContestSchedule, contest.Dependencies{
		Store: store, Accounts: accounts, Children: children, Classes: classes, Content: contentService,
		Mailer: dependencies.Mailer, Logger: dependencies.Logger, Now: now,
	})
	if err != nil {
		return nil, err
	}
	server := &httpapi.Server{
		Accounts:     accounts,
		Children:     children,
		Content:      contentService,
		Progress:     progress.NewService(store, children, contentService, now),
		Classes:      classes,
		Contests:     contests,
		Certificates: certificate.NewService(store, signer),
		MediaFiles:   mediaFiles,
		Signer:       signer,
		PingDatabase: store.Ping,
		ContactEmail: settings.ContactEmail,
		Limits:       settings.Limits,
		Logger:       dependencies.Logger,

		IsTransientStoreError: store.IsTransientError,
	}
	return &App{Server: server, Tokens: tokens}, nil
}

// ListJobs returns the background work of a replica.
func (a *App) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "account:purge", Interval: time.Minute, ListDue: a.Accounts.ListUserIDsToPurge, Run: a.Accounts.Purge, CallsExternalService: true},
		jobs.NewPeriodicJob("credentials:expire", time.Hour, a.Accounts.DeleteExpiredCredentials),
		jobs.NewPeriodicJob("contest:schedule", time.Minute, a.Contests.ScheduleAhead),
		{Name: "contest:close", Interval: contest.RefreshInterval, ListDue: a.Contests.ListContestIDsToClose, Run: a.Contests.CloseContest},
		{Name: "contest:summary", Interval: time.Minute, ListDue: a.Contests.ListContestIDsToSummarize, Run: a.Contests.SendSummary, CallsExternalService: true},
	}
}

// RunBackgroundWork runs the jobs and follows the other replicas, until ctx ends.
func (a *App) RunBackgroundWork(ctx context.Context, redisURL string) error {
	runner, err := jobs.NewRunner(redisURL, a.ListJobs(), a.Logger)
	if err != nil {
		return err
	}
	go a.Accounts.WatchDeletions(ctx, a.Logger)
	return runner.Run(ctx)
}
