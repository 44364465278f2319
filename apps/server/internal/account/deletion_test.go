package account_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

func createDeletedUser(t *testing.T, app *apptest.App) model.Session {
	session := signIn(t, app)
	require.NoError(t, app.Accounts.DeleteAccount(t.Context(), session.User.ID))
	return session
}

func isPurged(t *testing.T, app *apptest.App, userID uuid.UUID) bool {
	_, err := app.Store.GetAccount(t.Context(), userID)
	return apperror.IsNotFound(err)
}

func TestDeleteAccount_RemovesChildrenAtOnce(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		parentID := signIn(t, app).User.ID
		child := app.CreateChild(parentID)

		require.NoError(t, app.Accounts.DeleteAccount(t.Context(), parentID))

		_, err := app.Store.GetChild(t.Context(), parentID, child.ID)
		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestSignIn_AfterDeletion_StartsNewAccount(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		deleted := createDeletedUser(t, app)

		session := signIn(t, app)

		assert.NotEqual(t, deleted.User.ID, session.User.ID)
	})
}

func TestRefreshSession_BeforeAndAfterPurge_ReportsDeletion(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := createDeletedUser(t, app)

		_, errBeforePurge := app.Accounts.RefreshSession(t.Context(), session.RefreshToken)
		require.NoError(t, app.Accounts.Purge(t.Context(), session.User.ID))
		_, errAfterPurge := app.Accounts.RefreshSession(t.Context(), session.RefreshToken)

		apptest.RequireCode(t, errBeforePurge, model.ProblemCodeAccountDeleted)
		apptest.RequireCode(t, errAfterPurge, model.ProblemCodeAccountDeleted)
	})
}

func TestAuthenticate_OnSecondReplica_ReportsDeletion(t *testing.T) {
	first := apptest.New(t)
	second := apptest.NewWithStore(t, first.Store)
	ctx, stop := context.WithCancel(t.Context())
	var watcher sync.WaitGroup
	watcher.Go(func() { second.Accounts.WatchDeletions(ctx, second.Logger) })
	defer watcher.Wait()
	defer stop()

	session := createDeletedUser(t, first)

	assert.Eventually(t, func() bool {
		_, err := second.Accounts.Authenticate(session.AccessToken)
		return errors.Is(err, account.ErrAccountDeleted)
	}, time.Minute, 20*time.Millisecond)
}

func TestListUserIDsToPurge_ListsAccountOnlyAfterPurgeDelay(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		app.CreateUser(model.RoleParent)
		due := createDeletedUser(t, app)
		app.Clock.Advance(time.Second)
		createDeletedUser(t, app)
		app.Clock.Advance(account.PurgeDelay - time.Second)

		userIDs, err := app.Accounts.ListUserIDsToPurge(t.Context())

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{due.User.ID}, userIDs)
	})
}

func TestPurge_RevokesAppleToken(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := createDeletedUser(t, app)

		require.NoError(t, app.Accounts.Purge(t.Context(), session.User.ID))

		assert.True(t, app.Issuer.IsRevoked(subject))
	})
}

func TestPurge_SendsMailInLanguageOfUser(t *testing.T) {
	app := apptest.New(t)
	userID := signIn(t, app).User.ID
	_, err := app.Accounts.UpdateUser(t.Context(), userID, model.UserUpdate{UILanguage: new(model.LanguageHi)})
	require.NoError(t, err)
	require.NoError(t, app.Accounts.DeleteAccount(t.Context(), userID))

	require.NoError(t, app.Accounts.Purge(t.Context(), userID))

	messages := app.Mailer.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "meera@sankalp.example", messages[0].To)
	assert.Equal(t, "आपका संकल्प खाता हटा दिया गया है", messages[0].Subject)
}

func TestPurge_Concurrently_SendsOneMail(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := createDeletedUser(t, app)

		var group sync.WaitGroup
		for range 8 {
			group.Go(func() { assert.NoError(t, app.Accounts.Purge(t.Context(), session.User.ID)) })
		}
		group.Wait()

		assert.Len(t, app.Mailer.ListMessages(), 1)
	})
}

func TestPurge_AfterFailedMail_SendsItOnRetry(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := createDeletedUser(t, app)
		app.Mailer.SetError(errors.New("connection refused"))
		require.Error(t, app.Accounts.Purge(t.Context(), session.User.ID))
		app.Mailer.SetError(nil)

		require.NoError(t, app.Accounts.Purge(t.Context(), session.User.ID))

		assert.Len(t, app.Mailer.ListMessages(), 1)
	})
}

func TestPurge_WhenAppleFails_KeepsAccountForRetry(t *testing.T) {
	app := apptest.New(t)
	session := createDeletedUser(t, app)
	app.Issuer.SetOffline(true)

	err := app.Accounts.Purge(t.Context(), session.User.ID)

	require.Error(t, err)
	assert.False(t, isPurged(t, app, session.User.ID))
}

func TestPurge_AtDeadline_NoLongerWaitsForAppleOrMail(t *testing.T) {
	app := apptest.New(t)
	session := createDeletedUser(t, app)
	app.Issuer.SetOffline(true)
	app.Mailer.SetError(errors.New("connection refused"))
	app.Clock.Advance(account.PurgeDeadline)

	require.NoError(t, app.Accounts.Purge(t.Context(), session.User.ID))

	assert.True(t, isPurged(t, app, session.User.ID))
}

func TestPurge_OfLiveAccount_IsRefused(t *testing.T) {
	app := apptest.New(t)
	session := signIn(t, app)

	err := app.Accounts.Purge(t.Context(), session.User.ID)

	require.Error(t, err)
	assert.False(t, app.Issuer.IsRevoked(subject))
}

func TestDeleteAccountsByEmail_IgnoresCaseAndSpaces(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		app.CreateUser(model.RoleParent)
		session := signIn(t, app)

		userIDs, err := account.DeleteAccountsByEmail(t.Context(), app.Store, " Meera@Sankalp.example\n", app.Clock.Now())

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{session.User.ID}, userIDs)
		_, err = app.Accounts.GetAccount(t.Context(), session.User.ID)
		apptest.RequireCode(t, err, model.ProblemCodeAccountDeleted)
	})
}

func TestDeleteAccountsByEmail_WithoutLiveMatch_IsNotFound(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		createDeletedUser(t, app)
		app.CreateUser(model.RoleParent)

		for _, email := range []string{"meera@sankalp.example", "%@sankalp.example", ""} {
			_, err := account.DeleteAccountsByEmail(t.Context(), app.Store, email, app.Clock.Now())

			apptest.RequireCode(t, err, model.ProblemCodeNotFound)
		}
	})
}
