package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// GetAccount returns an account that has not been deleted.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	account, err := s.store.GetAccount(ctx, userID)
	if err != nil {
		return Account{}, fmt.Errorf("get account %s: %w", userID, err)
	}
	if account.DeletedAt != nil {
		return Account{}, ErrAccountDeleted
	}
	return account, nil
}

// RequireRole fails unless the user currently has role.
func (s *Service) RequireRole(ctx context.Context, userID uuid.UUID, role model.Role) error {
	account, err := s.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	if account.Role == nil || *account.Role != role {
		return apperror.New(model.ProblemCodeForbidden, "this operation requires the role %s", role)
	}
	return nil
}

// UpdateUser applies the fields that update sets. A role can be chosen only once.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update model.UserUpdate) (model.User, error) {
	return s.store.UpdateUser(ctx, userID, func(user *model.User) error {
		if update.Role != nil {
			if user.Role != nil && *user.Role != *update.Role {
				return apperror.New(model.ProblemCodeRoleAlreadySet, "role is already %s", *user.Role)
			}
			user.Role = update.Role
		}
		if update.UILanguage != nil {
			user.UILanguage = *update.UILanguage
		}
		if update.ConsentVersion != nil && (user.ConsentVersion == nil || *user.ConsentVersion < *update.ConsentVersion) {
			user.ConsentVersion, user.ConsentedAt = update.ConsentVersion, new(s.now())
		}
		return nil
	})
}

// GrantEditor creates the editor called name if necessary, and returns an access token for it.
// An editor has no Apple identity and no app screens, and publishes from a terminal.
func GrantEditor(ctx context.Context, store Store, tokens *Tokens, name string) (string, error) {
	account, err := store.UpsertAccount(ctx, Account{
		User:     model.User{ID: uuid.New(), UILanguage: model.LanguageEn, CreatedAt: tokens.now()},
		AppleSub: "editor:" + name,
	})
	if err != nil {
		return "", fmt.Errorf("upsert editor %q: %w", name, err)
	}
	_, err = store.UpdateUser(ctx, account.ID, func(user *model.User) error {
		user.Role = new(model.RoleEditor)
		return nil
	})
	if err != nil {
		return "", fmt.Errorf("set role of editor %q: %w", name, err)
	}
	return tokens.SignAccessToken(account.ID)
}
