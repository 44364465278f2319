package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

var _ account.Store = (*Store)(nil)

func convertAccount(row db.User) account.Account {
	result := account.Account{
		User: model.User{
			ID:             row.ID,
			Role:           (*model.Role)(row.Role),
			UILanguage:     model.Language(row.UiLanguage),
			ConsentVersion: row.ConsentVersion,
			ConsentedAt:    row.ConsentedAt,
			CreatedAt:      row.CreatedAt,
		},
		Email:               row.Email,
		AppleClientID:       row.AppleClientID,
		EncryptedAppleToken: row.EncryptedAppleToken,
		DeletedAt:           row.DeletedAt,
	}
	if row.AppleSub != nil {
		result.AppleSub = *row.AppleSub
	}
	return result
}

// runWithUserLock serializes work with the other writes of a user, and with the account's deletion.
func (s *Store) runWithUserLock(ctx context.Context, userID uuid.UUID, work func(queries *db.Queries, user db.User) error) error {
	return s.runInTransaction(ctx, func(queries *db.Queries) error {
		user, err := queries.LockUser(ctx, userID)
		if err != nil {
			return mapNoRows(err, "account", userID)
		}
		if user.DeletedAt != nil {
			return account.ErrAccountDeleted
		}
		return work(queries, user)
	})
}

func (s *Store) CreateNonce(ctx context.Context, nonceHash []byte, expiresAt time.Time) error {
	return s.queries.CreateNonce(ctx, nonceHash, expiresAt)
}

func (s *Store) ConsumeNonce(ctx context.Context, nonceHash []byte, now time.Time) (bool, error) {
	rowCount, err := s.queries.ConsumeNonce(ctx, nonceHash, now)
	return rowCount > 0, err
}

func (s *Store) UpsertAccount(ctx context.Context, incoming account.Account) (account.Account, error) {
	row, err := s.queries.UpsertUser(ctx, db.UpsertUserParams{
		ID:                  incoming.ID,
		AppleSub:            &incoming.AppleSub,
		UiLanguage:          string(incoming.UILanguage),
		Email:               incoming.Email,
		AppleClientID:       incoming.AppleClientID,
		EncryptedAppleToken: incoming.EncryptedAppleToken,
		CreatedAt:           incoming.CreatedAt,
	})
	return convertAccount(row), err
}

func (s *Store) GetAccount(ctx context.Context, userID uuid.UUID) (account.Account, error) {
	row, err := s.queries.GetUser(ctx, userID)
	return convertAccount(row), mapNoRows(err, "account", userID)
}

func (s *Store) ListUserIDsByEmail(ctx context.Context, email string) ([]uuid.UUID, error) {
	return s.queries.ListUserIDsByEmail(ctx, email)
}

func (s *Store) SwapEmail(ctx context.Context, userID uuid.UUID, email *string) (*string, error) {
	previous, err := s.queries.SwapUserEmail(ctx, userID, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return previous, err
}

func (s *Store) UpdateUser(ctx context.Context, userID uuid.UUID, update func(*model.User) error) (model.User, error) {
	var user model.User
	err := s.runWithUserLock(ctx, userID, func(queries *db.Queries, row db.User) error {
		user = convertAccount(row).User
		if err := update(&user); err != nil {
			return err
		}
		return queries.UpdateUser(ctx, db.UpdateUserParams{
			ID:             userID,
			Role:           (*string)(user.Role),
			UiLanguage:     string(user.UILanguage),
			ConsentVersion: user.ConsentVersion,
			ConsentedAt:    user.ConsentedAt,
		})
	})
	return user, err
}

func (s *Store) MarkAccountDeleted(ctx context.Context, userID uuid.UUID, now time.Time) error {
	return s.runWithUserLock(ctx, userID, func(queries *db.Queries, _ db.User) error {
		if err := queries.MarkUserDeleted(ctx, userID, &now); err != nil {
			return err
		}
		if err := queries.DeleteChildrenOfParent(ctx, userID); err != nil {
			return err
		}
		return queries.DeleteClassesOfTeacher(ctx, userID)
	})
}

func (s *Store) ListDeletedUserIDs(ctx context.Context, after, until time.Time) ([]uuid.UUID, error) {
	return s.queries.ListDeletedUserIDs(ctx, after, until)
}

func (s *Store) PurgeAccount(ctx context.Context, userID uuid.UUID) error {
	return s.queries.PurgeUser(ctx, userID)
}

func (s *Store) CreateSession(ctx context.Context, tokenHash []byte, userID uuid.UUID, expiresAt time.Time) error {
	return s.queries.CreateSession(ctx, tokenHash, &userID, expiresAt)
}

func (s *Store) RotateSession(ctx context.Context, presentedHash, nextHash []byte, now, expiresAt time.Time) (*uuid.UUID, error) {
	userID, err := s.queries.RotateSession(ctx, nextHash, presentedHash, expiresAt, now)
	return userID, mapNoRows(err, "session", "of this token")
}

func (s *Store) DeleteSession(ctx context.Context, tokenHash []byte) error {
	return s.queries.DeleteSession(ctx, tokenHash)
}

func (s *Store) DeleteExpiredCredentials(ctx context.Context, now time.Time) error {
	return errors.Join(s.queries.DeleteExpiredNonces(ctx, now), s.queries.DeleteExpiredSessions(ctx, now))
}
