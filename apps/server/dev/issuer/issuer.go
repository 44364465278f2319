// Package issuer stands in for Apple's service, with real keys, so that the production client runs.
package issuer

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/lestrrat-go/jwx/v3/jwk"

	"sankalp.org/server/internal/apple"
)

const (
	clientKeyID   = "local"
	tokenLifetime = 10 * time.Minute
	codePrefix    = "code:"
)

// Credential is what Apple's sign-in sheet returns to the app.
type Credential struct {
	IdentityToken     string `json:"identityToken"`
	AuthorizationCode string `json:"authorizationCode"`
}

// Issuer serves Apple's key, token and revoke endpoints on loopback.
type Issuer struct {
	*httptest.Server
	Config apple.Config

	signingKey atomic.Pointer[signingKey]
	isOffline  atomic.Bool
	clientKey  *ecdsa.PrivateKey
	now        func() time.Time

	mutex         sync.Mutex
	revokedTokens []string
}

// Start generates the keys and starts the server. Close stops it.
func Start(now func() time.Time) (*Issuer, error) {
	key, err := getInitialKey()
	if err != nil {
		return nil, err
	}
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	clientKeyDER, err := x509.MarshalPKCS8PrivateKey(clientKey)
	if err != nil {
		return nil, err
	}
	issuer := &Issuer{clientKey: clientKey, now: now, Config: apple.Config{
		BundleID:    "org.sankalp.app",
		ServicesID:  "org.sankalp.app.signin",
		RedirectURI: "https://api.sankalp.example/auth/apple/callback",
		TeamID:      "LOCALTEAM",
		KeyID:       clientKeyID,
		PrivateKey:  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: clientKeyDER})),
	}}
	issuer.signingKey.Store(key)
	mux := http.NewServeMux()
	mux.HandleFunc("GET /auth/keys", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, http.StatusOK, map[string]any{"keys": []jwk.Key{issuer.signingKey.Load().publicKey}})
	})
	mux.HandleFunc("POST /auth/token", issuer.requireClientSecret(exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClientSecret(issuer.revokeToken))
	issuer.Server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if issuer.isOffline.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(w, r)
	}))
	return issuer, nil
}

// BuildClaims returns the claims of a valid identity token from iOS.
func (i *Issuer) BuildClaims(subject, nonce string) jwt.MapClaims {
	return jwt.MapClaims{
		"iss":            apple.Issuer,
		"aud":            i.Config.BundleID,
		"sub":            subject,
		"exp":            i.now().Add(tokenLifetime).Unix(),
		"nonce":          fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))),
		"email":          subject + "@sankalp.example",
		"email_verified": "true",
	}
}

// SignCredential signs claims with the published key.
func (i *Issuer) SignCredential(claims jwt.MapClaims) (Credential, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	key := i.signingKey.Load()
	token.Header["kid"] = key.id
	identityToken, err := token.SignedString(key.privateKey)
	return Credential{IdentityToken: identityToken, AuthorizationCode: fmt.Sprint(codePrefix, claims["sub"])}, err
}

// RotateKey replaces the published key.
func (i *Issuer) RotateKey() error {
	key, err := generateSigningKey()
	if err == nil {
		i.signingKey.Store(key)
	}
	return err
}

// SetOffline makes every endpoint answer 503 while isOffline is set.
func (i *Issuer) SetOffline(isOffline bool) {
	i.isOffline.Store(isOffline)
}

// IsRevoked reports whether the refresh token of subject has been revoked.
func (i *Issuer) IsRevoked(subject string) bool {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Contains(i.revokedTokens, buildRefreshToken(subject))
}

func (i *Issuer) requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		_, err := jwt.Parse(r.PostFormValue("client_secret"),
			func(*jwt.Token) (any, error) { return &i.clientKey.PublicKey, nil },
			jwt.WithIssuer(i.Config.TeamID),
			jwt.WithAudience(apple.Issuer),
			jwt.WithSubject(r.PostFormValue("client_id")),
			jwt.WithTimeFunc(i.now),
		)
		if err != nil {
			writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
			return
		}
		next(w, r)
	}
}

func exchangeCode(w http.ResponseWriter, r *http.Request) {
	subject, isValid := strings.CutPrefix(r.PostFormValue("code"), codePrefix)
	if !isValid {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	writeJSON(w, http.StatusOK, map[string]string{"refresh_token": buildRefreshToken(subject)})
}

func (i *Issuer) revokeToken(_ http.ResponseWriter, r *http.Request) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.revokedTokens = append(i.revokedTokens, r.PostFormValue("token"))
}

func buildRefreshToken(subject string) string {
	return "refresh:" + subject
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
