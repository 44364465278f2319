package account

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// AccessTokenLifetime is how long an access token is accepted.
const AccessTokenLifetime = 15 * time.Minute

// Tokens signs our access tokens, and encrypts Apple's refresh tokens for storage.
type Tokens struct {
	signingKey []byte
	parser     *jwt.Parser
	cipher     cipher.AEAD
	now        func() time.Time
}

// NewTokens derives the keys from the two secrets.
func NewTokens(signingSecret, encryptionSecret string, now func() time.Time) (*Tokens, error) {
	encryptionKey := sha256.Sum256([]byte(encryptionSecret))
	block, err := aes.NewCipher(encryptionKey[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Tokens{signingKey: []byte(signingSecret), parser: parser, cipher: aead, now: now}, nil
}

// SignAccessToken returns an access token for userID. It carries no role, since a role can change.
func (t *Tokens) SignAccessToken(userID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(t.now().Add(AccessTokenLifetime)),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(t.signingKey)
}

func (t *Tokens) parseAccessToken(accessToken string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := t.parser.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) {
		return t.signingKey, nil
	})
	if err != nil {
		return uuid.Nil, apperror.New(model.ProblemCodeUnauthorized, "access token is missing, invalid or expired")
	}
	return uuid.Parse(claims.Subject)
}

func (t *Tokens) encrypt(plaintext string) []byte {
	return t.cipher.Seal(nil, nil, []byte(plaintext), nil) //nolint:gosec // This AEAD generates its own nonce.
}

func (t *Tokens) decrypt(ciphertext []byte) (string, error) {
	plaintext, err := t.cipher.Open(nil, nil, ciphertext, nil)
	return string(plaintext), err
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
