package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	nonceLifetime = 30 * time.Minute
	// A session is extended by each refresh.
	sessionLifetime = 365 * 24 * time.Hour
)

// CreateNonce issues a nonce for one sign-in.
func (s *Service) CreateNonce(ctx context.Context) (string, error) {
	nonce := rand.Text()
	if err := s.store.CreateNonce(ctx, hashSecret(nonce), s.now().Add(nonceLifetime)); err != nil {
		return "", fmt.Errorf("create nonce: %w", err)
	}
	return nonce, nil
}

// SignIn verifies a credential from Apple, and creates the account on first use.
func (s *Service) SignIn(ctx context.Context, request model.AppleSignInRequest) (model.Session, error) {
	identity, err := s.apple.VerifyIdentityToken(ctx, request.IdentityToken, request.Nonce)
	if err != nil {
		return model.Session{}, fmt.Errorf("verify identity token: %w", err)
	}
	isNonceValid, err := s.store.ConsumeNonce(ctx, hashSecret(request.Nonce), s.now())
	if err != nil {
		return model.Session{}, fmt.Errorf("consume nonce: %w", err)
	}
	if !isNonceValid {
		return model.Session{}, apperror.New(model.ProblemCodeUnauthorized, "nonce is unknown, used or expired")
	}
	// Apple's refresh token is kept only to revoke it when the account is deleted.
	appleToken, err := s.apple.ExchangeCode(ctx, identity.ClientID, request.AuthorizationCode)
	if err != nil {
		return model.Session{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	account, err := s.store.UpsertAccount(ctx, Account{
		User:                model.User{ID: uuid.New(), UILanguage: request.UILanguage, CreatedAt: s.now()},
		AppleSub:            identity.Subject,
		Email:               identity.VerifiedEmail,
		AppleClientID:       identity.ClientID,
		EncryptedAppleToken: s.tokens.encrypt(appleToken),
	})
	if err != nil {
		return model.Session{}, fmt.Errorf("upsert account: %w", err)
	}

	refreshToken := rand.Text()
	if err := s.store.CreateSession(ctx, hashSecret(refreshToken), account.ID, s.now().Add(sessionLifetime)); err != nil {
		return model.Session{}, fmt.Errorf("create session for user %s: %w", account.ID, err)
	}
	accessToken, err := s.tokens.SignAccessToken(account.ID)
	return model.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: account.User, ServerTime: s.now()}, err
}

// RefreshSession rotates refreshToken. That token stays valid until its successor is used, so a
// lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (model.TokenPair, error) {
	nextToken := rand.Text()
	now := s.now()
	userID, err := s.store.RotateSession(ctx, hashSecret(refreshToken), hashSecret(nextToken), now, now.Add(sessionLifetime))
	if apperror.IsNotFound(err) {
		return model.TokenPair{}, apperror.New(model.ProblemCodeUnauthorized, "refresh token is unknown or expired")
	}
	if err != nil {
		return model.TokenPair{}, fmt.Errorf("rotate session: %w", err)
	}
	if userID == nil {
		return model.TokenPair{}, ErrAccountDeleted
	}
	if _, err := s.GetAccount(ctx, *userID); err != nil {
		return model.TokenPair{}, err
	}
	accessToken, err := s.tokens.SignAccessToken(*userID)
	return model.TokenPair{AccessToken: accessToken, RefreshToken: nextToken}, err
}

// SignOut revokes refreshToken.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	return s.store.DeleteSession(ctx, hashSecret(refreshToken))
}

// Authenticate returns the user of accessToken, without a database query.
func (s *Service) Authenticate(accessToken string) (uuid.UUID, error) {
	userID, err := s.tokens.parseAccessToken(accessToken)
	if err != nil {
		return uuid.Nil, err
	}
	if s.deletedUsers.contains(userID) {
		return uuid.Nil, ErrAccountDeleted
	}
	return userID, nil
}

// DeleteExpiredCredentials removes the nonces and sessions that can no longer be used.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	return s.store.DeleteExpiredCredentials(ctx, s.now())
}
