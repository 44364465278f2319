package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/model"
)

func TestUpdateUser_WithAnotherRole_ChangesNothing(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		user := app.CreateUser(model.RoleParent).User

		_, err := app.Accounts.UpdateUser(t.Context(), user.ID, model.UserUpdate{Role: new(model.RoleTeacher), UILanguage: new(model.LanguageHi)})

		apptest.RequireCode(t, err, model.ProblemCodeRoleAlreadySet)
		stored, err := app.Accounts.GetAccount(t.Context(), user.ID)
		require.NoError(t, err)
		assert.Equal(t, user, stored.User)
	})
}

func TestUpdateUser_RecordsWhenEachConsentVersionWasFirstGiven(t *testing.T) {
	for name, test := range map[string]struct {
		nextVersion, expectedVersion int
		expectedAge                  time.Duration
	}{
		"older version": {nextVersion: 1, expectedVersion: 2, expectedAge: time.Hour},
		"same version":  {nextVersion: 2, expectedVersion: 2, expectedAge: time.Hour},
		"newer version": {nextVersion: 3, expectedVersion: 3, expectedAge: 0},
	} {
		t.Run(name, func(t *testing.T) {
			apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
				userID := app.CreateUser(model.RoleParent).User.ID
				_, err := app.Accounts.UpdateUser(t.Context(), userID, model.UserUpdate{ConsentVersion: new(2)})
				require.NoError(t, err)
				app.Clock.Advance(time.Hour)

				user, err := app.Accounts.UpdateUser(t.Context(), userID, model.UserUpdate{ConsentVersion: &test.nextVersion})

				require.NoError(t, err)
				assert.Equal(t, &test.expectedVersion, user.ConsentVersion)
				assert.Equal(t, new(app.Clock.Now().Add(-test.expectedAge)), user.ConsentedAt)
			})
		})
	}
}

func TestRequireRole_BeforeRoleChoice_IsForbidden(t *testing.T) {
	app := apptest.New(t)

	err := app.Accounts.RequireRole(t.Context(), app.CreateUser("").User.ID, model.RoleParent)

	apptest.RequireCode(t, err, model.ProblemCodeForbidden)
}

func TestGrantEditor_ReturnsTokenOfEditor(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		accessToken, err := account.GrantEditor(t.Context(), app.Store, app.Tokens, "kavita")

		require.NoError(t, err)
		userID, err := app.Accounts.Authenticate(accessToken)
		require.NoError(t, err)
		assert.NoError(t, app.Accounts.RequireRole(t.Context(), userID, model.RoleEditor))
	})
}
