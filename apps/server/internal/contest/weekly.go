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

const maxWeeklyLeadDays = 60

// ScheduleWeeklyContest draws questions of the class's stage, for the whole of input.Date in India.
func (s *Service) ScheduleWeeklyContest(ctx context.Context, teacherID, classID uuid.UUID, input model.WeeklyContestInput) (model.ClassContest, error) {
	class, err := s.classes.GetClass(ctx, teacherID, classID)
	if err != nil {
		return model.ClassContest{}, err
	}
	// With the id of a future daily or national contest, this one would be served instead of it.
	if input.ID.Version() == derivedIDVersion {
		return model.ClassContest{}, apperror.Invalid("id %s is a version %d UUID, expected a random one", input.ID, derivedIDVersion)
	}
	history, err := s.store.ListClassContests(ctx, classID)
	if err != nil {
		return model.ClassContest{}, fmt.Errorf("list contests of class %s: %w", classID, err)
	}
	if slices.ContainsFunc(history, func(contest Contest) bool { return contest.ID == input.ID }) {
		results, err := s.GetClassResults(ctx, teacherID, classID, input.ID)
		return results.Contest, err
	}
	now := s.now()
	today := getIndiaDate(now)
	if lastDate := addDays(today, maxWeeklyLeadDays); input.Date.Before(today.Time) || input.Date.After(lastDate.Time) {
		return model.ClassContest{}, apperror.Invalid("date is %s, expected %s to %s", input.Date, today, lastDate)
	}
	stage := model.StageOf(class.ClassNumber)
	pool, err := s.listTopicQuestions(ctx, stage, input.TopicIds)
	if err != nil {
		return model.ClassContest{}, err
	}

	startsAt := getIndiaMidnight(input.Date)
	contest, err := s.insertContest(ctx, Contest{
		ID: input.ID, Kind: model.ContestKindWeekly, ClassID: &classID, Stage: stage, Date: input.Date,
		StartsAt: startsAt, EndsAt: startsAt.Add(day), TopicIDs: slices.Sorted(slices.Values(input.TopicIds)),
	}, pool, history)
	switch {
	case apperror.IsNotFound(err):
		return model.ClassContest{}, apperror.New(model.ProblemCodeContestAlreadyScheduled, "class %s has a contest on %s", classID, input.Date)
	case err != nil:
		return model.ClassContest{}, err
	case !contest.BelongsTo(classID):
		return model.ClassContest{}, apperror.NotFound("contest", input.ID)
	}
	return summarizeClassContest(contest, 0, now), nil
}

// ListClassContests returns the contests of a class of teacherID, latest first.
func (s *Service) ListClassContests(ctx context.Context, teacherID, classID uuid.UUID) ([]model.ClassContest, error) {
	if _, err := s.classes.GetClass(ctx, teacherID, classID); err != nil {
		return nil, err
	}
	contests, err := s.store.ListClassContests(ctx, classID)
	if err != nil {
		return nil, fmt.Errorf("list contests of class %s: %w", classID, err)
	}
	entryCountByContestID, err := s.store.CountMemberEntries(ctx, classID)
	if err != nil {
		return nil, fmt.Errorf("count entries of class %s: %w", classID, err)
	}
	summaries := make([]model.ClassContest, 0, len(contests))
	for _, contest := range slices.Backward(contests) {
		summaries = append(summaries, summarizeClassContest(contest, entryCountByContestID[contest.ID], s.now()))
	}
	return summaries, nil
}

// CancelWeeklyContest deletes a contest before it opens. Cancelling it again succeeds.
func (s *Service) CancelWeeklyContest(ctx context.Context, teacherID, classID, contestID uuid.UUID) error {
	if _, err := s.classes.GetClass(ctx, teacherID, classID); err != nil {
		return err
	}
	contest, err := s.store.GetContest(ctx, contestID)
	switch {
	case apperror.IsNotFound(err):
		return nil
	case err != nil:
		return err
	case !contest.BelongsTo(classID):
		return apperror.NotFound("contest", contestID)
	case contest.GetState(s.now()) != model.ContestStateScheduled:
		return apperror.New(model.ProblemCodeContestAlreadyStarted, "contest %s has already opened", contestID)
	}
	defer s.invalidateContest(contest)
	return s.store.DeleteContest(ctx, contestID)
}

func (s *Service) listTopicQuestions(ctx context.Context, stage model.Stage, topicIDs []int) ([]model.Question, error) {
	questions, err := s.content.ListBookletQuestions(ctx, stage)
	if err != nil {
		return nil, err
	}
	pool := slices.DeleteFunc(questions, func(question model.Question) bool { return !slices.Contains(topicIDs, question.TopicID) })
	return pool, checkPoolSize(model.ContestKindWeekly, pool)
}

// BelongsTo reports whether this is a weekly contest of the class.
func (c Contest) BelongsTo(classID uuid.UUID) bool {
	return c.ClassID != nil && *c.ClassID == classID
}

func summarizeClassContest(contest Contest, entryCount int, now time.Time) model.ClassContest {
	return model.ClassContest{
		ID: contest.ID, Date: contest.Date, StartsAt: contest.StartsAt, EndsAt: contest.EndsAt, State: contest.GetState(now),
		TopicIds: contest.TopicIDs, QuestionCount: len(contest.QuestionIDs), EntryCount: entryCount,
	}
}
