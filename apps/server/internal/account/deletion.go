package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
)

const (
	// PurgeDelay outlasts every access token of the account, which its row is needed to refuse.
	PurgeDelay = time.Hour
	// PurgeDeadline is when the purge stops waiting for Apple and the mail server.
	PurgeDeadline = 7 * 24 * time.Hour

	deletionPollInterval = time.Second
)

// ErrAccountDeleted tells a phone to erase its local data.
var ErrAccountDeleted = apperror.New(model.ProblemCodeAccountDeleted, "the account has been deleted")

// deletedUserSet holds the deleted users whose access tokens may not have expired yet.
type deletedUserSet struct {
	expiryByUserID sync.Map
}

func (d *deletedUserSet) add(userID uuid.UUID, now time.Time) {
	d.expiryByUserID.LoadOrStore(userID, now.Add(PurgeDelay))
}

func (d *deletedUserSet) contains(userID uuid.UUID) bool {
	_, isPresent := d.expiryByUserID.Load(userID)
	return isPresent
}

func (d *deletedUserSet) removeExpired(now time.Time) {
	d.expiryByUserID.Range(func(userID, expiry any) bool {
		if expiry.(time.Time).Before(now) {
			d.expiryByUserID.Delete(userID)
		}
		return true
	})
}

// DeleteAccount removes the account's children and classes at once, and leaves the rest to Purge.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.store.MarkAccountDeleted(ctx, userID, s.now()); err != nil {
		return fmt.Errorf("mark account %s deleted: %w", userID, err)
	}
	s.deletedUsers.add(userID, s.now())
	return nil
}

// DeleteAccountsByEmail serves a deletion request from a user who has no app, and returns the ids of
// the deleted accounts. The running replicas learn of them through WatchDeletions.
func DeleteAccountsByEmail(ctx context.Context, store Store, email string, now time.Time) ([]uuid.UUID, error) {
	userIDs, err := store.ListUserIDsByEmail(ctx, strings.TrimSpace(email))
	if err != nil {
		return nil, fmt.Errorf("list users by email: %w", err)
	}
	if len(userIDs) == 0 {
		return nil, apperror.NotFound("account", "with this email address")
	}
	for _, userID := range userIDs {
		if err := store.MarkAccountDeleted(ctx, userID, now); err != nil {
			return nil, fmt.Errorf("mark account %s deleted: %w", userID, err)
		}
	}
	return userIDs, nil
}

// WatchDeletions learns of the deletions made on other replicas, until ctx ends.
func (s *Service) WatchDeletions(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(deletionPollInterval)
	defer ticker.Stop()
	for {
		now := s.now()
		userIDs, err := s.store.ListDeletedUserIDs(ctx, now.Add(-PurgeDelay), now.Add(PurgeDelay))
		if err != nil && ctx.Err() == nil {
			logger.WarnContext(ctx, "list deleted users", "error", err)
		}
		for _, userID := range userIDs {
			s.deletedUsers.add(userID, now)
		}
		s.deletedUsers.removeExpired(now)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// ListUserIDsToPurge returns every deleted account whose purge is due.
func (s *Service) ListUserIDsToPurge(ctx context.Context) ([]uuid.UUID, error) {
	return s.store.ListDeletedUserIDs(ctx, time.Time{}, s.now().Add(-PurgeDelay))
}

// Purge revokes Apple's token, sends the confirmation and removes the account. It can be repeated.
func (s *Service) Purge(ctx context.Context, userID uuid.UUID) error {
	account, err := s.store.GetAccount(ctx, userID)
	if apperror.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get account %s: %w", userID, err)
	}
	if account.DeletedAt == nil {
		return fmt.Errorf("account %s has not been deleted", userID)
	}
	canRetry := s.now().Before(account.DeletedAt.Add(PurgeDeadline))
	if err := s.revokeAppleToken(ctx, account); err != nil && canRetry {
		return fmt.Errorf("revoke Apple token of account %s: %w", userID, err)
	}
	if err := s.sendDeletionMail(ctx, account); err != nil && canRetry {
		return fmt.Errorf("send deletion mail of account %s: %w", userID, err)
	}
	return s.store.PurgeAccount(ctx, userID)
}

// sendDeletionMail clears the address before it sends, so that a repeated or concurrent purge
// sends nothing. A failed delivery restores the address for the next attempt.
func (s *Service) sendDeletionMail(ctx context.Context, account Account) error {
	address, err := s.store.SwapEmail(ctx, account.ID, nil)
	if err != nil || address == nil {
		return err
	}
	if err := s.mailer.Send(ctx, buildDeletionMail(*address, account.UILanguage)); err != nil {
		_, restoreErr := s.store.SwapEmail(context.WithoutCancel(ctx), account.ID, address)
		return errors.Join(err, restoreErr)
	}
	return nil
}

func (s *Service) revokeAppleToken(ctx context.Context, account Account) error {
	if account.EncryptedAppleToken == nil {
		return nil
	}
	appleToken, err := s.tokens.decrypt(account.EncryptedAppleToken)
	if err != nil {
		return fmt.Errorf("decrypt token: %w", err)
	}
	return s.apple.RevokeToken(ctx, account.AppleClientID, appleToken)
}

func buildDeletionMail(address string, language model.Language) mail.Message {
	if language == model.LanguageHi {
		return mail.Message{
			To:      address,
			Subject: "आपका संकल्प खाता हटा दिया गया है",
			Body: "नमस्ते,\n\nआपके कहने पर हमने आपका संकल्प खाता हटा दिया है। उससे जुड़ी प्रोफ़ाइलें, प्रगति, " +
				"कक्षाएँ, प्रतियोगिताओं के परिणाम और प्रमाणपत्र भी मिटा दिए गए हैं।\n\n" +
				"आप कभी भी साइन इन करके नई शुरुआत कर सकते हैं।\n\nसंकल्प",
		}
	}
	return mail.Message{
		To:      address,
		Subject: "Your Sankalp account has been deleted",
		Body: "Hello,\n\nAs you asked, we have deleted your Sankalp account, with its profiles, progress, " +
			"classes, contest results and certificates.\n\nYou can sign in at any time to start afresh.\n\nSankalp",
	}
}
