package memory

import (
	"bytes"
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
)

type sessionRow struct {
	tokenHash         []byte
	previousTokenHash []byte
	userID            uuid.UUID
	expiresAt         time.Time
}

func (r *sessionRow) hasToken(tokenHash []byte) bool {
	return bytes.Equal(r.tokenHash, tokenHash) || bytes.Equal(r.previousTokenHash, tokenHash)
}

func (s *Store) getLiveUser(userID uuid.UUID) (*userRow, error) {
	user := s.users[userID]
	if user == nil {
		return nil, apperror.NotFound("account", userID)
	}
	if user.DeletedAt != nil {
		return nil, account.ErrAccountDeleted
	}
	return user, nil
}

func (s *Store) CreateNonce(_ context.Context, nonceHash []byte, expiresAt time.Time) error {
	defer s.lock()()
	s.nonceExpiries[string(nonceHash)] = expiresAt
	return nil
}

func (s *Store) ConsumeNonce(_ context.Context, nonceHash []byte, now time.Time) (bool, error) {
	defer s.lock()()
	expiresAt := s.nonceExpiries[string(nonceHash)]
	delete(s.nonceExpiries, string(nonceHash))
	return expiresAt.After(now), nil
}

func (s *Store) UpsertAccount(_ context.Context, incoming account.Account) (account.Account, error) {
	defer s.lock()()
	user := s.users[s.userIDByAppleSub[incoming.AppleSub]]
	if user == nil {
		s.users[incoming.ID] = &userRow{Account: incoming}
		s.userIDByAppleSub[incoming.AppleSub] = incoming.ID
		return incoming, nil
	}
	user.Email = cmp.Or(incoming.Email, user.Email)
	user.AppleClientID, user.EncryptedAppleToken = incoming.AppleClientID, incoming.EncryptedAppleToken
	return user.Account, nil
}

func (s *Store) GetAccount(_ context.Context, userID uuid.UUID) (account.Account, error) {
	defer s.lock()()
	if s.users[userID] == nil {
		return account.Account{}, apperror.NotFound("account", userID)
	}
	return s.users[userID].Account, nil
}

func (s *Store) ListUserIDsByEmail(_ context.Context, email string) ([]uuid.UUID, error) {
	defer s.lock()()
	userIDs := []uuid.UUID{}
	for userID, user := range s.users {
		if user.DeletedAt == nil && user.Email != nil && strings.EqualFold(*user.Email, email) {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs, nil
}

func (s *Store) SwapEmail(_ context.Context, userID uuid.UUID, email *string) (*string, error) {
	defer s.lock()()
	user := s.users[userID]
	if user == nil {
		return nil, nil
	}
	previous := user.Email
	user.Email = email
	return previous, nil
}

func (s *Store) UpdateUser(_ context.Context, userID uuid.UUID, update func(*model.User) error) (model.User, error) {
	defer s.lock()()
	row, err := s.getLiveUser(userID)
	if err != nil {
		return model.User{}, err
	}
	user := row.User
	if err := update(&user); err != nil {
		return model.User{}, err
	}
	row.User = user
	return user, nil
}

func (s *Store) MarkAccountDeleted(_ context.Context, userID uuid.UUID, now time.Time) error {
	defer s.lock()()
	user, err := s.getLiveUser(userID)
	if err != nil {
		return err
	}
	delete(s.userIDByAppleSub, user.AppleSub)
	for _, childID := range user.childIDs {
		delete(s.children, childID)
	}
	s.deleteClasses(func(class *classroom.Class) bool { return class.TeacherID == userID })
	user.AppleSub, user.DeletedAt, user.childIDs = "", &now, nil
	return nil
}

func (s *Store) ListDeletedUserIDs(_ context.Context, after, until time.Time) ([]uuid.UUID, error) {
	defer s.lock()()
	userIDs := []uuid.UUID{}
	for userID, user := range s.users {
		if user.DeletedAt != nil && user.DeletedAt.After(after) && !user.DeletedAt.After(until) {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs, nil
}

func (s *Store) PurgeAccount(_ context.Context, userID uuid.UUID) error {
	defer s.lock()()
	if user := s.users[userID]; user != nil && user.DeletedAt != nil {
		delete(s.users, userID)
	}
	return nil
}

func (s *Store) CreateSession(_ context.Context, tokenHash []byte, userID uuid.UUID, expiresAt time.Time) error {
	defer s.lock()()
	s.sessions = append(s.sessions, &sessionRow{tokenHash: tokenHash, userID: userID, expiresAt: expiresAt})
	return nil
}

func (s *Store) RotateSession(_ context.Context, presentedHash, nextHash []byte, now, expiresAt time.Time) (*uuid.UUID, error) {
	defer s.lock()()
	for _, session := range s.sessions {
		if !session.hasToken(presentedHash) || !session.expiresAt.After(now) {
			continue
		}
		session.tokenHash, session.previousTokenHash, session.expiresAt = nextHash, presentedHash, expiresAt
		if s.users[session.userID] == nil {
			return nil, nil
		}
		return new(session.userID), nil
	}
	return nil, apperror.NotFound("session", "of this token")
}

func (s *Store) DeleteSession(_ context.Context, tokenHash []byte) error {
	defer s.lock()()
	s.sessions = slices.DeleteFunc(s.sessions, func(session *sessionRow) bool { return session.hasToken(tokenHash) })
	return nil
}

func (s *Store) DeleteExpiredCredentials(_ context.Context, now time.Time) error {
	defer s.lock()()
	maps.DeleteFunc(s.nonceExpiries, func(_ string, expiresAt time.Time) bool { return !expiresAt.After(now) })
	s.sessions = slices.DeleteFunc(s.sessions, func(session *sessionRow) bool { return !session.expiresAt.After(now) })
	return nil
}
