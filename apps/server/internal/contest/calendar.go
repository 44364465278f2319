package contest

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// stageCalendar holds the contests of a stage that belong to no class, each kind ordered by start.
type stageCalendar map[model.ContestKind][]Contest

// ScheduleAhead creates the upcoming daily, monthly and yearly contests of every stage. Requests
// create them too, so none is missing while the job is delayed. It also brings the questions of
// the monthly and yearly contests up to date, until SnapshotFreezeLeadTime before their start.
func (s *Service) ScheduleAhead(ctx context.Context) error {
	var stageErrors []error
	for _, stage := range model.Stages {
		calendar, err := s.loadCalendar(ctx, stage)
		if err == nil {
			err = s.refreshSnapshots(ctx, calendar)
		}
		stageErrors = append(stageErrors, err)
	}
	return errors.Join(stageErrors...)
}

// ListContests returns the current contests and the classes of a child.
func (s *Service) ListContests(ctx context.Context, parentID, childID uuid.UUID) (model.ContestList, error) {
	child, err := s.children.GetChild(ctx, parentID, childID)
	if err != nil {
		return model.ContestList{}, err
	}
	classes, err := s.classes.ListJoinedClasses(ctx, childID)
	if err != nil {
		return model.ContestList{}, fmt.Errorf("list classes of child %s: %w", childID, err)
	}
	registeredRoundIDs, err := s.store.ListRegisteredRoundIDs(ctx, childID)
	if err != nil {
		return model.ContestList{}, fmt.Errorf("list registrations of child %s: %w", childID, err)
	}
	now := s.now()
	contests, err := s.listCurrentContests(ctx, child.Stage, classes, now)
	if err != nil {
		return model.ContestList{}, err
	}
	list := model.ContestList{Contests: make([]model.Contest, len(contests)), Classes: classes, ServerTime: now}
	for index, contest := range contests {
		list.Contests[index] = contest.Summarize(now)
		list.Contests[index].IsRegistered = contest.Kind == model.ContestKindYearly && slices.Contains(registeredRoundIDs, contest.GetRoundID())
	}
	slices.SortStableFunc(list.Contests, func(a, b model.Contest) int { return a.StartsAt.Compare(b.StartsAt) })
	return list, nil
}

func (s *Service) listCurrentContests(ctx context.Context, stage model.Stage, classes []model.JoinedClass, now time.Time) ([]Contest, error) {
	calendar, err := s.calendarCache.Get(ctx, stage)
	if err != nil {
		return nil, err
	}
	var contests []Contest
	for _, daily := range calendar[model.ContestKindDaily] {
		if daily.GetState(now) == model.ContestStateOpen {
			contests = append(contests, daily)
		}
	}
	for _, kind := range nationalKinds {
		contests = append(contests, selectCurrent(calendar[kind], now)...)
	}
	for _, class := range classes {
		classContests, err := s.store.ListClassContests(ctx, class.ID)
		if err != nil {
			return nil, fmt.Errorf("list contests of class %s: %w", class.ID, err)
		}
		contests = append(contests, selectCurrent(classContests, now)...)
	}
	return contests, nil
}

// selectCurrent returns the open ones, the next scheduled one and the latest closed one of contests,
// which are ordered by start.
func selectCurrent(contests []Contest, now time.Time) []Contest {
	var current []Contest
	var latestClosed *Contest
	for index, contest := range contests {
		state := contest.GetState(now)
		if state != model.ContestStateClosed {
			current = append(current, contest)
		} else if latestClosed == nil || !contest.EndsAt.Before(latestClosed.EndsAt) {
			latestClosed = &contests[index]
		}
		if state == model.ContestStateScheduled {
			break
		}
	}
	if latestClosed != nil {
		current = append(current, *latestClosed)
	}
	return current
}

func (s *Service) loadCalendar(ctx context.Context, stage model.Stage) (stageCalendar, error) {
	dailyContests, err := s.ensureDailyContests(ctx, stage)
	if err != nil {
		return nil, err
	}
	calendar := stageCalendar{model.ContestKindDaily: dailyContests}
	for _, kind := range nationalKinds {
		if calendar[kind], err = s.ensureNationalContests(ctx, kind, stage); err != nil {
			return nil, err
		}
	}
	return calendar, nil
}

// insertContest draws the questions and returns the stored contest, which is an earlier one if
// contest.ID was taken.
func (s *Service) insertContest(ctx context.Context, contest Contest, pool []model.Question, history []Contest) (Contest, error) {
	contest.drawQuestions(pool, history)
	if err := s.store.InsertContest(ctx, contest); err != nil {
		return Contest{}, fmt.Errorf("insert %s contest %s: %w", contest.Kind, contest.ID, err)
	}
	return s.store.GetContest(ctx, contest.ID)
}

// checkOpen fails with contest_not_open or contest_closed outside the window of a ranked contest.
func (s *Service) checkOpen(ctx context.Context, contest Contest, now time.Time) error {
	switch contest.GetState(now) {
	case model.ContestStateScheduled:
		return newNotOpenError(contest.ID, contest.StartsAt)
	case model.ContestStateClosed:
		return s.buildClosedError(ctx, contest, now)
	default:
		return nil
	}
}

// buildClosedError names the start of the next contest of the same class, or kind and stage.
func (s *Service) buildClosedError(ctx context.Context, contest Contest, now time.Time) error {
	var series []Contest
	var err error
	if contest.ClassID != nil {
		series, err = s.store.ListClassContests(ctx, *contest.ClassID)
	} else {
		var calendar stageCalendar
		calendar, err = s.calendarCache.Get(ctx, contest.Stage)
		series = calendar[contest.Kind]
	}
	if err != nil {
		return fmt.Errorf("find the contest after %s: %w", contest.ID, err)
	}
	if index := slices.IndexFunc(series, func(other Contest) bool { return other.StartsAt.After(now) }); index >= 0 {
		return newClosedError(contest.ID, &series[index].StartsAt)
	}
	return newClosedError(contest.ID, nil)
}

func newNotOpenError(contestID uuid.UUID, startsAt time.Time) error {
	return &apperror.Error{Code: model.ProblemCodeContestNotOpen, Detail: fmt.Sprintf("contest %s has not started", contestID), NextStartsAt: &startsAt}
}

func newClosedError(contestID uuid.UUID, nextStartsAt *time.Time) error {
	return &apperror.Error{Code: model.ProblemCodeContestClosed, Detail: fmt.Sprintf("contest %s has ended", contestID), NextStartsAt: nextStartsAt}
}
