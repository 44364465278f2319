package apple_test

import (
	"context"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/issuer"
	"sankalp.org/server/internal/apple"
	"sankalp.org/server/internal/model"
)

const nonce = "nonce"

type fixture struct {
	t      *testing.T
	clock  *apptest.Clock
	issuer *issuer.Issuer
	client *apple.Client
	claims jwt.MapClaims
}

func newFixture(t *testing.T) *fixture {
	clock := apptest.NewClock()
	localIssuer, err := issuer.Start(clock.Now)
	require.NoError(t, err)
	t.Cleanup(localIssuer.Close)
	client, err := apple.NewClient(localIssuer.Config, localIssuer.URL, clock.Now)
	require.NoError(t, err)
	claims := localIssuer.BuildClaims("subject", nonce)
	claims["exp"] = clock.Now().Add(24 * time.Hour).Unix()
	return &fixture{t: t, clock: clock, issuer: localIssuer, client: client, claims: claims}
}

func (f *fixture) signToken() string {
	credential, err := f.issuer.SignCredential(f.claims)
	require.NoError(f.t, err)
	return credential.IdentityToken
}

func (f *fixture) verifyToken(identityToken string) (apple.Identity, error) {
	return f.client.VerifyIdentityToken(f.t.Context(), identityToken, nonce)
}

func (f *fixture) cacheKeys() {
	_, err := f.verifyToken(f.signToken())
	require.NoError(f.t, err)
}

func TestVerifyIdentityToken_ForEitherPlatform_ReturnsItsClientID(t *testing.T) {
	f := newFixture(t)
	for _, clientID := range []string{f.issuer.Config.BundleID, f.issuer.Config.ServicesID} {
		f.claims["aud"] = clientID

		identity, err := f.verifyToken(f.signToken())

		require.NoError(t, err)
		assert.Equal(t, apple.Identity{Subject: "subject", ClientID: clientID, VerifiedEmail: new("subject@sankalp.example")}, identity)
	}
}

func TestVerifyIdentityToken_WithWrongClaim_IsUnauthorized(t *testing.T) {
	for name, value := range map[string]any{
		"iss":   "https://issuer.example",
		"aud":   "org.example.other",
		"nonce": nonce,
		"exp":   apptest.NewClock().Now().Add(-2 * time.Minute).Unix(),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.claims[name] = value

			_, err := f.verifyToken(f.signToken())

			apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
		})
	}
}

func TestVerifyIdentityToken_WithMissingClaim_IsUnauthorized(t *testing.T) {
	for _, name := range []string{"iss", "aud", "sub", "exp", "nonce"} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			delete(f.claims, name)

			_, err := f.verifyToken(f.signToken())

			apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
		})
	}
}

func TestVerifyIdentityToken_NotSignedByApple_IsUnauthorized(t *testing.T) {
	f := newFixture(t)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, f.claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	symmetricToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, f.claims).SignedString([]byte("secret"))
	require.NoError(t, err)
	validToken := f.signToken()

	for _, token := range []string{"", "a.b.c", "{}", unsignedToken, symmetricToken, validToken[:len(validToken)-8] + "AAAAAAAA"} {
		_, err := f.verifyToken(token)

		apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
	}
}

func TestVerifyIdentityToken_KeepsEmailOnlyIfVerified(t *testing.T) {
	f := newFixture(t)
	for claim, isVerified := range map[any]bool{true: true, "true": true, false: false, "false": false} {
		f.claims["email_verified"] = claim

		identity, err := f.verifyToken(f.signToken())

		require.NoError(t, err)
		assert.Equal(t, isVerified, identity.VerifiedEmail != nil, "email_verified is %#v", claim)
	}
}

func TestVerifyIdentityToken_AfterKeyRotation_FetchesNewKey(t *testing.T) {
	f := newFixture(t)
	f.cacheKeys()
	require.NoError(t, f.issuer.RotateKey())
	f.clock.Advance(time.Minute)

	_, err := f.verifyToken(f.signToken())

	assert.NoError(t, err)
}

func TestVerifyIdentityToken_WithUnknownKeyWithinOneMinute_DoesNotFetchAgain(t *testing.T) {
	f := newFixture(t)
	f.cacheKeys()
	require.NoError(t, f.issuer.RotateKey())
	f.clock.Advance(59 * time.Second)

	_, err := f.verifyToken(f.signToken())

	apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
}

func TestVerifyIdentityToken_WithoutAnyKeys_IsUnavailable(t *testing.T) {
	f := newFixture(t)
	f.issuer.SetOffline(true)

	_, err := f.verifyToken(f.signToken())

	apptest.RequireCode(t, err, model.ProblemCodeUnavailable)
}

func TestVerifyIdentityToken_AfterFirstFetchFailed_Recovers(t *testing.T) {
	f := newFixture(t)
	f.issuer.SetOffline(true)
	_, err := f.verifyToken(f.signToken())
	require.Error(t, err)
	f.issuer.SetOffline(false)
	f.clock.Advance(2 * time.Second)

	_, err = f.verifyToken(f.signToken())

	assert.NoError(t, err)
}

func TestVerifyIdentityToken_WhenRefetchFails_KeepsPreviousKeys(t *testing.T) {
	f := newFixture(t)
	f.cacheKeys()
	f.issuer.SetOffline(true)
	f.clock.Advance(2 * time.Hour)

	_, err := f.verifyToken(f.signToken())

	assert.NoError(t, err)
}

func TestVerifyIdentityToken_AfterCanceledRequest_StillHasKeys(t *testing.T) {
	f := newFixture(t)
	canceledContext, cancel := context.WithCancel(t.Context())
	cancel()
	_, _ = f.client.VerifyIdentityToken(canceledContext, f.signToken(), nonce)

	_, err := f.verifyToken(f.signToken())

	assert.NoError(t, err)
}

func TestExchangeCode_WithInvalidCode_IsUnauthorized(t *testing.T) {
	f := newFixture(t)

	_, err := f.client.ExchangeCode(t.Context(), f.issuer.Config.BundleID, "unknown")

	apptest.RequireCode(t, err, model.ProblemCodeUnauthorized)
}

func TestExchangeCode_WhenAppleFails_IsUnavailable(t *testing.T) {
	f := newFixture(t)
	f.issuer.SetOffline(true)

	_, err := f.client.ExchangeCode(t.Context(), f.issuer.Config.BundleID, "any")

	apptest.RequireCode(t, err, model.ProblemCodeUnavailable)
}
