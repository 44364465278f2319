package contest

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/mail"
)

// SummaryDeadline is how long after its end the mail about a weekly contest is retried.
const SummaryDeadline = 7 * day

// ListContestIDsToClose returns the contests that are past their grace period and have no final ranks.
func (s *Service) ListContestIDsToClose(ctx context.Context) ([]uuid.UUID, error) {
	return s.store.ListDueContestIDs(ctx, s.now().Add(-GracePeriod))
}

// CloseContest stores the final ranks. Repeated and concurrent calls have the effect of one.
func (s *Service) CloseContest(ctx context.Context, contestID uuid.UUID) error {
	contest, err := s.store.GetContest(ctx, contestID)
	if err != nil {
		return fmt.Errorf("get contest %s: %w", contestID, err)
	}
	now := s.now()
	if !contest.hasGraceEnded(now) {
		return nil
	}
	if err := s.store.CloseContest(ctx, contestID, now); err != nil {
		return fmt.Errorf("close contest %s: %w", contestID, err)
	}
	s.invalidateContest(contest)
	return nil
}

// ListContestIDsToSummarize returns the closed weekly contests whose summary is still due.
func (s *Service) ListContestIDsToSummarize(ctx context.Context) ([]uuid.UUID, error) {
	return s.store.ListSummaryDueContestIDs(ctx)
}

// SendSummary mails the teacher of a closed weekly contest. Repeated and concurrent calls have the
// effect of one.
func (s *Service) SendSummary(ctx context.Context, contestID uuid.UUID) error {
	contest, err := s.store.GetContest(ctx, contestID)
	if err != nil {
		return fmt.Errorf("get contest %s: %w", contestID, err)
	}
	var message *mail.Message
	if contest.ClassID != nil && s.now().Before(contest.EndsAt.Add(SummaryDeadline)) {
		message, err = s.prepareSummary(ctx, *contest.ClassID, contestID)
		// The class can be deleted at any moment.
		if err != nil && !apperror.IsNotFound(err) {
			return fmt.Errorf("prepare summary of contest %s: %w", contestID, err)
		}
	}
	return s.store.DeliverSummary(ctx, contestID, func() error {
		if message == nil {
			return nil
		}
		err := s.mailer.Send(ctx, *message)
		if errors.Is(err, mail.ErrRecipientRejected) {
			s.logger.WarnContext(ctx, "drop summary", "contestId", contestID, "error", err)
			return nil
		}
		return err
	})
}

// prepareSummary returns nil if the teacher has no verified address.
func (s *Service) prepareSummary(ctx context.Context, classID, contestID uuid.UUID) (*mail.Message, error) {
	teacherID, err := s.classes.GetTeacherID(ctx, classID)
	if err != nil {
		return nil, err
	}
	teacher, err := s.accounts.GetAccount(ctx, teacherID)
	if err != nil || teacher.Email == nil {
		return nil, err
	}
	class, err := s.classes.GetClass(ctx, teacherID, classID)
	if err != nil {
		return nil, err
	}
	results, err := s.GetClassResults(ctx, teacherID, classID, contestID)
	if err != nil {
		return nil, err
	}
	return new(buildSummaryMail(*teacher.Email, teacher.UILanguage, class.Name, results)), nil
}
