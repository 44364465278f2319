package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/model"
)

const subject = "meera"

func buildSignInRequest(t *testing.T, app *apptest.App, nonce string) model.AppleSignInRequest {
	credential, err := app.Issuer.SignCredential(app.Issuer.BuildClaims(subject, nonce))
	require.NoError(t, err)
	return model.AppleSignInRequest{
		IdentityToken: credential.IdentityToken, AuthorizationCode: credential.AuthorizationCode, Nonce: nonce, UILanguage: model.LanguageHi,
	}
}

func createNonce(t *testing.T, app *apptest.App) string {
	nonce, err := app.Accounts.CreateNonce(t.Context())
	require.NoError(t, err)
	return nonce
}

func signIn(t *testing.T, app *apptest.App) model.Session {
	session, err := app.SignIn(t.Context(), subject, model.RoleParent)
	require.NoError(t, err)
	return session
}

func refreshSession(t *testing.T, app *apptest.App, refreshToken string) model.TokenPair {
	tokens, err := app.Accounts.RefreshSession(t.Context(), refreshToken)
	require.NoError(t, err)
	return tokens
}

func TestSignIn_OnFirstUse_CreatesAccountWithoutRole(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		request := buildSignInRequest(t, app, createNonce(t, app))

		session, err := app.Accounts.SignIn(t.Context(), request)

		require.NoError(t, err)
		assert.Equal(t, model.User{ID: session.User.ID, UILanguage: model.LanguageHi, CreatedAt: app.Clock.Now()}, session.User)
	})
}

func TestSignIn_Again_ReturnsSameUser(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		first := signIn(t, app)

		second, err := app.Accounts.SignIn(t.Context(), buildSignInRequest(t, app, createNonce(t, app)))

		require.NoError(t, err)
		assert.Equal(t, first.User, second.User)
	})
}

func TestSignIn_StoresAppleTokenEncrypted(t *testing.T) {
	app := apptest.New(t)
	session := signIn(t, app)

	stored, err := app.Store.GetAccount(t.Context(), session.User.ID)

	require.NoError(t, err)
	require.NotEmpty(t, stored.EncryptedAppleToken)
	assert.NotContains(t, string(stored.EncryptedAppleToken), subject)
}

func TestSignIn_WithReusedNonce_IsUnauthorized(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		request := buildSignInRequest(t, app, createNonce(t, app))
		_, err := app.Accounts.SignIn(t.Context(), request)
		require.NoError(t, err)

		_, err = app.Accounts.SignIn(t.Context(), request)

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	})
}

func TestSignIn_WithNonceThatWasNotIssued_IsUnauthorized(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		_, err := app.Accounts.SignIn(t.Context(), buildSignInRequest(t, app, "unknown"))

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	})
}

func TestSignIn_WithExpiredNonce_IsUnauthorized(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		nonce := createNonce(t, app)
		app.Clock.Advance(30 * time.Minute)

		_, err := app.Accounts.SignIn(t.Context(), buildSignInRequest(t, app, nonce))

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	})
}

func TestAuthenticate_AfterTokenLifetime_IsUnauthorized(t *testing.T) {
	app := apptest.New(t)
	session := signIn(t, app)
	app.Clock.Advance(account.AccessTokenLifetime)

	_, err := app.Accounts.Authenticate(session.AccessToken)

	apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
}

func TestAuthenticate_WithTokenNotSignedByUs_IsUnauthorized(t *testing.T) {
	app := apptest.New(t)
	session := signIn(t, app)
	claims := jwt.MapClaims{"sub": session.User.ID, "exp": app.Clock.Now().Add(time.Minute).Unix()}
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))
	require.NoError(t, err)

	for _, token := range []string{unsignedToken, foreignToken, session.RefreshToken} {
		_, err := app.Accounts.Authenticate(token)

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	}
}

func TestRefreshSession_ReturnsAccessTokenOfSameUser(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := signIn(t, app)
		app.Clock.Advance(time.Hour)

		userID, err := app.Accounts.Authenticate(refreshSession(t, app, session.RefreshToken).AccessToken)

		require.NoError(t, err)
		assert.Equal(t, session.User.ID, userID)
	})
}

func TestRefreshSession_AfterLostResponse_AcceptsPreviousToken(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := signIn(t, app)
		refreshSession(t, app, session.RefreshToken)

		_, err := app.Accounts.RefreshSession(t.Context(), session.RefreshToken)

		assert.NoError(t, err)
	})
}

func TestRefreshSession_AfterSuccessorWasUsed_RefusesPreviousToken(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := signIn(t, app)
		successor := refreshSession(t, app, session.RefreshToken)
		refreshSession(t, app, successor.RefreshToken)

		_, err := app.Accounts.RefreshSession(t.Context(), session.RefreshToken)

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	})
}

func TestRefreshSession_AfterOneIdleYear_IsUnauthorized(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		session := signIn(t, app)
		app.Clock.Advance(365 * 24 * time.Hour)

		_, err := app.Accounts.RefreshSession(t.Context(), session.RefreshToken)

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	})
}

func TestSignOut_RevokesOnlyThatSession(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		firstPhone, secondPhone := signIn(t, app), signIn(t, app)

		require.NoError(t, app.Accounts.SignOut(t.Context(), firstPhone.RefreshToken))

		_, err := app.Accounts.RefreshSession(t.Context(), firstPhone.RefreshToken)
		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
		refreshSession(t, app, secondPhone.RefreshToken)
	})
}

func TestDeleteExpiredCredentials_RemovesOnlyExpiredSessions(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		startTime := app.Clock.Now()
		expired := signIn(t, app)
		app.Clock.Advance(366 * 24 * time.Hour)
		current := signIn(t, app)

		require.NoError(t, app.Accounts.DeleteExpiredCredentials(t.Context()))

		app.Clock.Set(startTime)
		_, err := app.Accounts.RefreshSession(t.Context(), expired.RefreshToken)
		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
		refreshSession(t, app, current.RefreshToken)
	})
}
