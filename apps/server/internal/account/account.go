// Package account signs users in, and manages their sessions and the deletion of their accounts.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apple"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
)

// Account is a user with the fields that are never sent to a client.
type Account struct {
	model.User
	AppleSub string
	// Email is nil unless Apple has verified it.
	Email               *string
	AppleClientID       string
	EncryptedAppleToken []byte
	DeletedAt           *time.Time
}

// Store persists accounts and sessions. A missing row is an apperror.NotFound.
type Store interface {
	CreateNonce(ctx context.Context, nonceHash []byte, expiresAt time.Time) error
	// ConsumeNonce deletes the nonce, and reports whether it existed and had not expired.
	ConsumeNonce(ctx context.Context, nonceHash []byte, now time.Time) (bool, error)

	// UpsertAccount creates the account, or updates the Apple fields of the one with its AppleSub.
	UpsertAccount(ctx context.Context, account Account) (Account, error)
	GetAccount(ctx context.Context, userID uuid.UUID) (Account, error)
	// ListUserIDsByEmail ignores case, and omits deleted accounts.
	ListUserIDsByEmail(ctx context.Context, email string) ([]uuid.UUID, error)
	// SwapEmail sets the address atomically, and returns the previous one: nil for a purged account.
	SwapEmail(ctx context.Context, userID uuid.UUID, email *string) (*string, error)
	// UpdateUser applies update to the user while no other update can run.
	UpdateUser(ctx context.Context, userID uuid.UUID, update func(*model.User) error) (model.User, error)
	// MarkAccountDeleted also clears AppleSub, and deletes the children and classes of the account.
	MarkAccountDeleted(ctx context.Context, userID uuid.UUID, now time.Time) error
	ListDeletedUserIDs(ctx context.Context, after, until time.Time) ([]uuid.UUID, error)
	// PurgeAccount removes a deleted account. Its sessions remain, without a user id.
	PurgeAccount(ctx context.Context, userID uuid.UUID) error

	CreateSession(ctx context.Context, tokenHash []byte, userID uuid.UUID, expiresAt time.Time) error
	// RotateSession accepts the current or the previous token of a session, which then becomes the
	// previous one. The user id is nil if the account has been purged.
	RotateSession(ctx context.Context, presentedHash, nextHash []byte, now, expiresAt time.Time) (*uuid.UUID, error)
	DeleteSession(ctx context.Context, tokenHash []byte) error
	DeleteExpiredCredentials(ctx context.Context, now time.Time) error
}

// Apple is the boundary to Sign in with Apple.
type Apple interface {
	VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (apple.Identity, error)
	ExchangeCode(ctx context.Context, clientID, authorizationCode string) (refreshToken string, err error)
	RevokeToken(ctx context.Context, clientID, refreshToken string) error
}

// Service holds the rules for accounts.
type Service struct {
	store        Store
	apple        Apple
	mailer       mail.Sender
	tokens       *Tokens
	deletedUsers *deletedUserSet
	now          func() time.Time
}

// NewService returns a Service. Run WatchDeletions beside it.
func NewService(store Store, appleClient Apple, mailer mail.Sender, tokens *Tokens, now func() time.Time) *Service {
	return &Service{
		store:        store,
		apple:        appleClient,
		mailer:       mailer,
		tokens:       tokens,
		deletedUsers: &deletedUserSet{},
		now:          now,
	}
}
