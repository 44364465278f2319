package contest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	maxNationalDuration = 7 * day
	maxNationalLeadTime = 730 * day
)

var nationalKinds = []model.ContestKind{model.ContestKindMonthly, model.ContestKindYearly}

// ScheduleNationalContest is the editor's way to add a contest outside the recurring schedule.
func (s *Service) ScheduleNationalContest(ctx context.Context, input model.NationalContestInput) (model.Contest, error) {
	now := s.now()
	contests, err := s.store.ListStageContests(ctx, input.Kind, input.Stage, model.Date{})
	if err != nil {
		return model.Contest{}, fmt.Errorf("list %s contests of stage %s: %w", input.Kind, input.Stage, err)
	}
	date := getIndiaDate(input.StartsAt)
	if index := findContestOnDate(contests, date); index >= 0 {
		if contests[index].ID == input.ID {
			return contests[index].Summarize(now), nil
		}
		return model.Contest{}, apperror.New(model.ProblemCodeContestAlreadyScheduled, "stage %s has a %s contest on %s", input.Stage, input.Kind, date)
	}
	if !input.EndsAt.After(now) || input.StartsAt.After(now.Add(maxNationalLeadTime)) {
		return model.Contest{}, apperror.Invalid("endsAt must be in the future, and startsAt at most %d days ahead", maxNationalLeadTime/day)
	}
	if err := checkNationalWindow(input.StartsAt, input.EndsAt); err != nil {
		return model.Contest{}, err
	}
	return s.CreateNationalContest(ctx, input)
}

// CreateNationalContest stores a contest with any window, beside any others of its date.
func (s *Service) CreateNationalContest(ctx context.Context, input model.NationalContestInput) (model.Contest, error) {
	contest, err := s.insertNationalContest(ctx, input)
	if err != nil {
		return model.Contest{}, err
	}
	if contest.Kind != input.Kind || contest.Stage != input.Stage || !contest.Date.Equal(getIndiaDate(input.StartsAt).Time) {
		return model.Contest{}, apperror.New(model.ProblemCodeContestAlreadyScheduled, "id %s belongs to another contest", input.ID)
	}
	s.invalidateContest(contest)
	return contest.Summarize(s.now()), nil
}

// ExtendContest moves the end of an open national contest to endsAt.
func (s *Service) ExtendContest(ctx context.Context, contestID uuid.UUID, endsAt time.Time) (model.Contest, error) {
	contest, err := s.store.GetContest(ctx, contestID)
	if err != nil {
		return model.Contest{}, err
	}
	if !contest.isNational() {
		return model.Contest{}, apperror.NotFound("national contest", contestID)
	}
	now := s.now()
	if err := s.checkOpen(ctx, contest, now); err != nil {
		return model.Contest{}, err
	}
	if endsAt.Before(contest.EndsAt) {
		return model.Contest{}, apperror.Invalid("endsAt is %s, expected %s or later", endsAt.Format(time.RFC3339), contest.EndsAt.Format(time.RFC3339))
	}
	if err := checkNationalWindow(contest.StartsAt, endsAt); err != nil {
		return model.Contest{}, err
	}
	contest.EndsAt = normalizeInstant(endsAt)
	if err := s.store.ExtendContest(ctx, contestID, contest.EndsAt); err != nil {
		return model.Contest{}, fmt.Errorf("extend contest %s: %w", contestID, err)
	}
	s.invalidateContest(contest)
	return contest.Summarize(now), nil
}

// ensureNationalContests returns all contests of a kind, after creating the upcoming ones of the
// schedule. It creates none while the stage has too few contest-only questions.
func (s *Service) ensureNationalContests(ctx context.Context, kind model.ContestKind, stage model.Stage) ([]Contest, error) {
	contests, err := s.store.ListStageContests(ctx, kind, stage, model.Date{})
	if err != nil {
		return nil, fmt.Errorf("list %s contests of stage %s: %w", kind, stage, err)
	}
	for _, upcoming := range s.schedule.listUpcomingWindows(kind, s.now()) {
		date := getIndiaDate(upcoming.startsAt)
		if findContestOnDate(contests, date) >= 0 {
			continue
		}
		created, err := s.insertNationalContest(ctx, model.NationalContestInput{
			ID: deriveContestID(kind, stage, date), Kind: kind, Stage: stage, StartsAt: upcoming.startsAt, EndsAt: upcoming.endsAt,
		})
		if apperror.HasCode(err, model.ProblemCodeNotEnoughQuestions) {
			break
		}
		if err != nil {
			return nil, err
		}
		contests = append(contests, created)
	}
	slices.SortStableFunc(contests, func(a, b Contest) int { return a.StartsAt.Compare(b.StartsAt) })
	return contests, nil
}

func (s *Service) insertNationalContest(ctx context.Context, input model.NationalContestInput) (Contest, error) {
	pool, err := s.content.ListContestOnlyQuestions(ctx, input.Stage)
	if err != nil {
		return Contest{}, err
	}
	if err := checkPoolSize(input.Kind, pool); err != nil {
		return Contest{}, err
	}
	history, err := s.listNationalHistory(ctx, input.Stage, input.StartsAt)
	if err != nil {
		return Contest{}, err
	}
	contest := Contest{
		ID: input.ID, Kind: input.Kind, Stage: input.Stage, Date: getIndiaDate(input.StartsAt),
		StartsAt: normalizeInstant(input.StartsAt), EndsAt: normalizeInstant(input.EndsAt),
	}
	return s.insertContest(ctx, contest, pool, history)
}

// listNationalHistory returns the national contests of a stage that start no later than until.
func (s *Service) listNationalHistory(ctx context.Context, stage model.Stage, until time.Time) ([]Contest, error) {
	var history []Contest
	for _, kind := range nationalKinds {
		contests, err := s.store.ListStageContests(ctx, kind, stage, model.Date{})
		if err != nil {
			return nil, fmt.Errorf("list %s contests of stage %s: %w", kind, stage, err)
		}
		history = append(history, contests...)
	}
	// The yearly contest exists for up to a year before it opens. Counting it as the latest use all
	// that time would leave the monthly contests the same few questions.
	return slices.DeleteFunc(history, func(other Contest) bool { return other.StartsAt.After(until) }), nil
}

func checkNationalWindow(startsAt, endsAt time.Time) error {
	if duration := endsAt.Sub(startsAt); duration <= 0 || duration > maxNationalDuration {
		return apperror.Invalid("endsAt is %s after startsAt, expected more than 0 and at most %s", duration, maxNationalDuration)
	}
	return nil
}

func normalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}
