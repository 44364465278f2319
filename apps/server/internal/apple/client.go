// Package apple verifies Sign in with Apple tokens, and exchanges and revokes Apple's own.
package apple

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/lestrrat-go/jwx/v3/jwk"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// Issuer is the `iss` of Apple's tokens, and the address of its service.
const Issuer = "https://appleid.apple.com"

const (
	requestTimeout       = 5 * time.Second
	clientSecretLifetime = 5 * time.Minute
)

// Config identifies the app to Apple.
type Config struct {
	// BundleID is the audience of a token from iOS, and ServicesID that of a token from Android.
	BundleID    string `env:"APPLE_BUNDLE_ID,notEmpty"`
	ServicesID  string `env:"APPLE_SERVICES_ID,notEmpty"`
	RedirectURI string `env:"APPLE_REDIRECT_URI,notEmpty"`
	TeamID      string `env:"APPLE_TEAM_ID,notEmpty"`
	KeyID       string `env:"APPLE_KEY_ID,notEmpty"`
	// PrivateKey is the PEM text of the .p8 file.
	PrivateKey string `env:"APPLE_PRIVATE_KEY,notEmpty"`
}

// Client talks to Apple's service.
type Client struct {
	config     Config
	baseURL    string
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
	now        func() time.Time

	keysMutex     sync.Mutex
	keys          jwk.Set
	keysFetchedAt time.Time
}

// NewClient returns a Client for the service at baseURL. It makes no request.
func NewClient(config Config, baseURL string, now func() time.Time) (*Client, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY is invalid: %w", err)
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	return &Client{config: config, baseURL: baseURL, privateKey: privateKey, httpClient: httpClient, now: now}, nil
}

// ExchangeCode redeems an authorization code for Apple's refresh token.
func (c *Client) ExchangeCode(ctx context.Context, clientID, authorizationCode string) (string, error) {
	form := url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}}
	if clientID == c.config.ServicesID {
		form.Set("redirect_uri", c.config.RedirectURI)
	}
	response, err := c.postForm(ctx, "/auth/token", clientID, form)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	var body struct {
		RefreshToken string `json:"refresh_token"`
		Error        string `json:"error"`
	}
	decodeErr := json.NewDecoder(response.Body).Decode(&body)
	if body.Error == "invalid_grant" {
		return "", apperror.New(model.ProblemCodeUnauthorized, "authorizationCode is invalid or expired")
	}
	if decodeErr != nil || body.RefreshToken == "" {
		return "", apperror.New(model.ProblemCodeUnavailable, "Apple's token endpoint returned status %d, error %q", response.StatusCode, body.Error)
	}
	return body.RefreshToken, nil
}

// RevokeToken ends the user's authorization of the app.
func (c *Client) RevokeToken(ctx context.Context, clientID, refreshToken string) error {
	form := url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}}
	response, err := c.postForm(ctx, "/auth/revoke", clientID, form)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke returned status %d, expected 200", response.StatusCode)
	}
	return nil
}

func (c *Client) postForm(ctx context.Context, path, clientID string, form url.Values) (*http.Response, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": clientID,
		"aud": Issuer,
		"iat": c.now().Unix(),
		"exp": c.now().Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	clientSecret, err := token.SignedString(c.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", clientID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("build request for %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return c.httpClient.Do(request)
}
