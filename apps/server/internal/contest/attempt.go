package contest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// Register admits a child to a yearly contest, at any time before it ends.
func (s *Service) Register(ctx context.Context, parentID, childID, contestID uuid.UUID) error {
	child, contest, err := s.getChildAndContest(ctx, parentID, childID, contestID)
	if err != nil {
		return err
	}
	if contest.Kind != model.ContestKindYearly {
		return apperror.Invalid("contest %s is %s, and only a yearly contest has registration", contestID, contest.Kind)
	}
	if err := checkStage(contest, child); err != nil {
		return err
	}
	if now := s.now(); contest.GetState(now) == model.ContestStateClosed {
		return s.buildClosedError(ctx, contest, now)
	}
	return s.store.InsertRegistration(ctx, childID, contest.GetRoundID())
}

// StartAttempt records the start of a ranked contest, and returns its questions without answers.
// Until the child has an entry, repeating the call returns the same attempt.
func (s *Service) StartAttempt(ctx context.Context, parentID, childID, contestID uuid.UUID) (model.Attempt, error) {
	child, contest, err := s.getChildAndContest(ctx, parentID, childID, contestID)
	if err != nil {
		return model.Attempt{}, err
	}
	if contest.Kind == model.ContestKindDaily {
		return model.Attempt{}, apperror.Invalid("contest %s is daily, and takes an entry without an attempt", contestID)
	}
	now := s.now()
	if err := s.checkOpen(ctx, contest, now); err != nil {
		return model.Attempt{}, err
	}

	attempt := Attempt{ChildID: childID, RoundID: contest.GetRoundID(), ContestID: contestID, StartedAt: now}
	isInserted := false
	eligibilityErr := s.checkEligibility(ctx, contest, child)
	if eligibilityErr == nil {
		if isInserted, err = s.store.InsertAttempt(ctx, attempt); err != nil {
			return model.Attempt{}, fmt.Errorf("insert attempt of child %s: %w", childID, err)
		}
	}
	if !isInserted {
		// A child who has changed class since starting may still resume.
		attempt, err = s.getResumableAttempt(ctx, parentID, childID, contest)
		if apperror.IsNotFound(err) && eligibilityErr != nil {
			return model.Attempt{}, eligibilityErr
		}
		if err != nil {
			return model.Attempt{}, err
		}
	}
	return model.Attempt{
		ContestID: contestID, ChildID: childID, StartedAt: attempt.StartedAt, EndsAt: contest.EndsAt, ServerTime: now,
		Questions: removeAnswers(s.content.SignQuestions(contest.Questions)),
	}, nil
}

func (s *Service) getResumableAttempt(ctx context.Context, parentID, childID uuid.UUID, contest Contest) (Attempt, error) {
	attempt, err := s.store.GetAttempt(ctx, childID, contest.GetRoundID())
	if err != nil {
		return Attempt{}, err
	}
	entry, err := s.findRoundEntry(ctx, parentID, childID, contest)
	if err != nil {
		return Attempt{}, err
	}
	if entry != nil || attempt.ContestID != contest.ID {
		return Attempt{}, newAlreadyEnteredError(childID, contest)
	}
	return attempt, nil
}

func (s *Service) checkEligibility(ctx context.Context, contest Contest, child model.Child) error {
	if contest.Kind == model.ContestKindWeekly {
		isMember, err := s.isClassMember(ctx, contest, child.ID)
		if err == nil && !isMember {
			return apperror.NotFound("contest", contest.ID)
		}
		return err
	}
	if err := checkStage(contest, child); err != nil || contest.Kind != model.ContestKindYearly {
		return err
	}
	roundIDs, err := s.store.ListRegisteredRoundIDs(ctx, child.ID)
	if err == nil && !slices.Contains(roundIDs, contest.GetRoundID()) {
		return apperror.New(model.ProblemCodeRegistrationRequired, "child %s has not registered for contest %s", child.ID, contest.ID)
	}
	return err
}

func (s *Service) isClassMember(ctx context.Context, contest Contest, childID uuid.UUID) (bool, error) {
	if contest.ClassID == nil {
		return false, nil
	}
	return s.classes.IsMember(ctx, *contest.ClassID, childID)
}

func (s *Service) getChildAndContest(ctx context.Context, parentID, childID, contestID uuid.UUID) (model.Child, Contest, error) {
	child, err := s.children.GetChild(ctx, parentID, childID)
	if err != nil {
		return model.Child{}, Contest{}, err
	}
	contest, err := s.contestCache.Get(ctx, contestID)
	return child, contest, err
}

func checkStage(contest Contest, child model.Child) error {
	if child.Stage != contest.Stage {
		return apperror.New(model.ProblemCodeNotFound, "contest %s is for stage %s, and the child is in %s", contest.ID, contest.Stage, child.Stage)
	}
	return nil
}

func newAlreadyEnteredError(childID uuid.UUID, contest Contest) error {
	return apperror.New(model.ProblemCodeAlreadyEntered, "child %s has already entered the %s contest of %s", childID, contest.Kind, contest.Date)
}
