// Package devapp builds the production application with stand-ins for Apple and for mail.
package devapp

import (
	"context"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"time"

	"github.com/caarlos0/env/v11"

	"sankalp.org/server/dev/issuer"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/apple"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/httpapi"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/publish"
)

// Tests and scripted flows send far more requests than a person does.
const requestLimit = 1_000_000

// Options selects the dependencies. Mailer and Now are optional.
type Options struct {
	Store          app.Store
	MediaDirectory string
	Logger         *slog.Logger
	Mailer         mail.Sender
	Now            func() time.Time
}

// App is the application with its local issuer.
type App struct {
	*app.App
	Issuer   *issuer.Issuer
	Store    app.Store
	Now      func() time.Time
	Schedule contest.Schedule

	classCodes *classCodeGenerator
}

type logMailer struct {
	logger *slog.Logger
}

func (m logMailer) Send(ctx context.Context, message mail.Message) error {
	m.logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}

// New starts the local issuer and builds the application. Close stops the issuer.
func New(options Options) (*App, error) {
	if options.Now == nil {
		options.Now = app.GetSystemTime
	}
	if options.Mailer == nil {
		options.Mailer = logMailer{logger: options.Logger}
	}
	localIssuer, err := issuer.Start(options.Now)
	if err != nil {
		return nil, fmt.Errorf("start local issuer: %w", err)
	}
	appleClient, err := apple.NewClient(localIssuer.Config, localIssuer.URL, options.Now)
	if err != nil {
		return nil, err
	}
	schedule, err := env.ParseAs[contest.Schedule]()
	if err != nil {
		return nil, err
	}
	classCodes := &classCodeGenerator{}
	application, err := app.New(app.Settings{
		TokenSecret:      "development token secret",
		EncryptionSecret: "development encryption secret",
		MediaSecret:      "development media secret",
		MediaDirectory:   options.MediaDirectory,
		ContactEmail:     "privacy@sankalp.example",
		ContestSchedule:  schedule,
		Limits: httpapi.Limits{
			MaxSockets:               requestLimit,
			MaxConcurrentRequests:    requestLimit,
			AccountRequestsPerMinute: requestLimit,
			SignInRequestsPerMinute:  requestLimit,
		},
	}, app.Dependencies{
		Store: options.Store, Apple: appleClient, Mailer: options.Mailer, Logger: options.Logger,
		GenerateClassCode: classCodes.generate, Now: options.Now,
	})
	if err != nil {
		return nil, err
	}
	return &App{App: application, Issuer: localIssuer, Store: options.Store, Now: options.Now, Schedule: schedule, classCodes: classCodes}, nil
}

// Close stops the local issuer.
func (a *App) Close() {
	a.Issuer.Close()
}

// SignIn takes subject through the production sign-in, and gives it role unless that is empty.
func (a *App) SignIn(ctx context.Context, subject string, role model.Role) (model.Session, error) {
	nonce, err := a.Accounts.CreateNonce(ctx)
	if err != nil {
		return model.Session{}, err
	}
	credential, err := a.Issuer.SignCredential(a.Issuer.BuildClaims(subject, nonce))
	if err != nil {
		return model.Session{}, err
	}
	session, err := a.Accounts.SignIn(ctx, model.AppleSignInRequest{
		IdentityToken: credential.IdentityToken, AuthorizationCode: credential.AuthorizationCode,
		Nonce: nonce, UILanguage: model.LanguageEn,
	})
	if err != nil || role == "" {
		return session, err
	}
	session.User, err = a.Accounts.UpdateUser(ctx, session.User.ID, model.UserUpdate{Role: &role})
	return session, err
}

// PublishContent sends a content directory through the editor endpoints, as `sankalp publish` does.
func (a *App) PublishContent(ctx context.Context, contentDirectory string) (publish.Report, error) {
	units, err := publish.Load(contentDirectory)
	if err != nil {
		return publish.Report{}, err
	}
	accessToken, err := account.GrantEditor(ctx, a.Store, a.Tokens, "development")
	if err != nil {
		return publish.Report{}, err
	}
	// The access log would otherwise get a line for every media file.
	quietServer := *a.Server
	quietServer.Logger = slog.New(slog.DiscardHandler)
	server := httptest.NewServer(quietServer.NewRouter())
	defer server.Close()
	return publish.NewClient(server.URL, accessToken).Publish(ctx, units)
}
