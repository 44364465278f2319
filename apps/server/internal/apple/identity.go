package apple

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"github.com/lestrrat-go/jwx/v3/jwk"
	"github.com/lestrrat-go/jwx/v3/jws"
	"github.com/lestrrat-go/jwx/v3/jwt"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	acceptableClockSkew = time.Minute
	maxKeyAge           = time.Hour
	minKeyFetchInterval = time.Minute
	// While there are no keys at all, every sign-in fails, so the fetch is repeated sooner.
	minFirstKeyFetchInterval = 2 * time.Second
)

// Identity is what a valid identity token states.
type Identity struct {
	Subject       string
	ClientID      string
	VerifiedEmail *string
}

// VerifyIdentityToken checks the signature, issuer, audience, expiry and nonce of identityToken.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (Identity, error) {
	message, err := jws.ParseString(identityToken, jws.WithCompact())
	if err != nil {
		return Identity{}, newTokenError("it is not a signed JWT")
	}
	keyID, _ := message.Signatures()[0].ProtectedHeaders().KeyID()
	keys, err := c.getKeys(ctx, keyID)
	if err != nil {
		return Identity{}, err
	}
	// WithKeySet takes the algorithm from the key, never from the token.
	token, err := jwt.ParseString(identityToken,
		jwt.WithKeySet(keys),
		jwt.WithIssuer(Issuer),
		jwt.WithRequiredClaim(jwt.ExpirationKey),
		jwt.WithRequiredClaim(jwt.SubjectKey),
		jwt.WithClaimValue("nonce", fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))),
		jwt.WithAcceptableSkew(acceptableClockSkew),
		jwt.WithClock(jwt.ClockFunc(c.now)),
	)
	if err != nil {
		return Identity{}, newTokenError("its signature, issuer, expiry or nonce is wrong")
	}
	audience, _ := token.Audience()
	audienceIndex := slices.IndexFunc(audience, func(clientID string) bool {
		return clientID == c.config.BundleID || clientID == c.config.ServicesID
	})
	if audienceIndex < 0 {
		return Identity{}, newTokenError("its audience is another app")
	}
	subject, _ := token.Subject()
	return Identity{Subject: subject, ClientID: audience[audienceIndex], VerifiedEmail: getVerifiedEmail(token)}, nil
}

// getKeys fetches Apple's keys again when keyID is unknown, but at most once a minute.
func (c *Client) getKeys(ctx context.Context, keyID string) (jwk.Set, error) {
	c.keysMutex.Lock()
	defer c.keysMutex.Unlock()
	if c.shouldFetchKeys(keyID) {
		// The result serves every client, so one that disconnects must not cancel it.
		keys, err := jwk.Fetch(context.WithoutCancel(ctx), c.baseURL+"/auth/keys", jwk.WithHTTPClient(c.httpClient))
		// A failed fetch keeps the previous keys.
		if err == nil {
			c.keys = keys
		}
		c.keysFetchedAt = c.now()
	}
	if c.keys == nil {
		return nil, apperror.New(model.ProblemCodeUnavailable, "Apple's signing keys could not be fetched")
	}
	return c.keys, nil
}

func (c *Client) shouldFetchKeys(keyID string) bool {
	age := c.now().Sub(c.keysFetchedAt)
	if c.keys == nil {
		return age >= minFirstKeyFetchInterval
	}
	if _, isKnown := c.keys.LookupKeyID(keyID); isKnown {
		return age >= maxKeyAge
	}
	return age >= minKeyFetchInterval
}

func getVerifiedEmail(token jwt.Token) *string {
	var email string
	// Apple sends email_verified as a boolean or as a string.
	var isVerified any
	if token.Get("email", &email) != nil || token.Get("email_verified", &isVerified) != nil {
		return nil
	}
	if isVerified != true && isVerified != "true" {
		return nil
	}
	return &email
}

func newTokenError(reason string) error {
	return apperror.New(model.ProblemCodeUnauthorized, "identityToken is invalid: %s", reason)
}
