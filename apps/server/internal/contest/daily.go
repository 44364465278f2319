package contest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	maxUTCOffset = 14 * time.Hour
	minUTCOffset = -12 * time.Hour

	// maxDailyRangeDays is the largest difference between the bounds of ListDailyContests.
	maxDailyRangeDays = 7
	dailyHistoryDays  = 30
)

// ListDailyContests returns the contests of the dates from and to, with their answers, for offline
// play. It omits the dates that no phone with a correct clock can need.
func (s *Service) ListDailyContests(ctx context.Context, stage model.Stage, from, to model.Date) ([]model.DailyContest, error) {
	if to.Before(from.Time) || to.After(addDays(from, maxDailyRangeDays).Time) {
		return nil, apperror.Invalid("to is %s, expected 0 to %d days after from (%s)", to, maxDailyRangeDays, from)
	}
	calendar, err := s.calendarCache.Get(ctx, stage)
	if err != nil {
		return nil, err
	}
	dailyContests := []model.DailyContest{}
	for _, listed := range calendar[model.ContestKindDaily] {
		if listed.Date.Before(from.Time) || listed.Date.After(to.Time) {
			continue
		}
		contest, err := s.contestCache.Get(ctx, listed.ID)
		if err != nil {
			return nil, fmt.Errorf("get daily contest %s: %w", listed.ID, err)
		}
		dailyContests = append(dailyContests, model.DailyContest{
			ID: contest.ID, Stage: stage, Date: contest.Date, Questions: s.content.SignQuestions(contest.Questions),
		})
	}
	return dailyContests, nil
}

// ensureDailyContests returns the contests from the earliest date that is current in any time zone
// to a week after the latest one, and creates those that are missing.
func (s *Service) ensureDailyContests(ctx context.Context, stage model.Stage) ([]Contest, error) {
	now := s.now()
	firstDate := model.DateOf(now.Add(minUTCOffset))
	lastDate := addDays(model.DateOf(now.Add(maxUTCOffset)), maxDailyRangeDays)
	history, err := s.store.ListStageContests(ctx, model.ContestKindDaily, stage, addDays(firstDate, -dailyHistoryDays))
	if err != nil {
		return nil, fmt.Errorf("list daily contests of stage %s: %w", stage, err)
	}
	var contests []Contest
	// Creating them in date order lets each one avoid the questions of the days before it.
	for date := firstDate; !date.After(lastDate.Time); date = addDays(date, 1) {
		if index := findContestOnDate(history, date); index >= 0 {
			contests = append(contests, history[index])
			continue
		}
		pool, err := s.content.ListBookletQuestions(ctx, stage)
		// A contest is never redrawn, and the pool is incomplete while content is first published.
		if err != nil || len(pool) < questionCountByKind[model.ContestKindDaily] {
			return contests, err
		}
		created, err := s.insertContest(ctx, newDailyContest(stage, date), pool, history)
		if err != nil {
			return nil, err
		}
		history, contests = append(history, created), append(contests, created)
	}
	return contests, nil
}

// newDailyContest spans its date in every time zone. Each entry is checked against its own.
func newDailyContest(stage model.Stage, date model.Date) Contest {
	return Contest{
		ID:       deriveContestID(model.ContestKindDaily, stage, date),
		Kind:     model.ContestKindDaily,
		Stage:    stage,
		Date:     date,
		StartsAt: date.Add(-maxUTCOffset),
		EndsAt:   date.Add(day - minUTCOffset),
	}
}

func findContestOnDate(contests []Contest, date model.Date) int {
	return slices.IndexFunc(contests, func(contest Contest) bool { return contest.Date.Equal(date.Time) })
}
