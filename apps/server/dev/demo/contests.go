package demo

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

const (
	openContestDuration = 24 * time.Hour
	// playDuration is how long before its entry each demo attempt starts.
	playDuration = 10 * time.Minute
)

// seeder plays contests through the production rules, on a clock that it sets.
type seeder struct {
	application *devapp.App
	contests    *contest.Service
	now         time.Time
}

// CreateContests adds the demo class with its history once. On every start it ensures a contest of
// that class today, and an open monthly and yearly contest in each stage.
func CreateContests(ctx context.Context, application *devapp.App) error {
	s := &seeder{application: application}
	var err error
	s.contests, err = contest.NewService(application.Schedule, contest.Dependencies{
		Store: application.Store, Children: application.Children, Classes: application.Classes, Content: application.Content,
		Logger: application.Logger, Now: func() time.Time { return s.now },
	})
	if err != nil {
		return err
	}
	classmates, err := putClassmates(ctx, application)
	if err != nil {
		return err
	}
	if err := s.seedClass(ctx, classmates); err != nil {
		return err
	}
	for _, stage := range model.Stages {
		for _, kind := range []model.ContestKind{model.ContestKindMonthly, model.ContestKindYearly} {
			if err := s.ensureOpenContest(ctx, kind, stage, classmates); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) seedClass(ctx context.Context, classmates []student) error {
	teacher, err := s.application.SignIn(ctx, devapp.DemoTeacherSubject, model.RoleTeacher)
	if err != nil {
		return err
	}
	class, err := createClass(ctx, s.application, teacher.User.ID, classmates)
	if err != nil {
		return err
	}
	if class != nil {
		if err := s.seedHistory(ctx, class); err != nil {
			return err
		}
	}
	if class, err = findClass(ctx, s.application, teacher.User.ID, classmates); class == nil || err != nil {
		return err
	}
	return s.playWeeklyContest(ctx, class, 0, []int{1, 2, 3, 4, 5, 6, 7, 8}, classmates[3:])
}

// seedHistory plays two past weekly contests, and last year's yearly contest for a certificate.
func (s *seeder) seedHistory(ctx context.Context, class *demoClass) error {
	members := class.listMembers()
	schedule := s.application.Schedule
	yearlyStart := time.Date(s.application.Now().Year()-1, schedule.YearlyMonth, schedule.YearlyDay, 0, 0, 0, 0, contest.IndiaTime).Add(schedule.YearlyStartTime)
	return errors.Join(
		s.playWeeklyContest(ctx, class, 14, []int{1, 2, 3}, members),
		s.playWeeklyContest(ctx, class, 7, []int{4, 5, 6}, members[:len(members)-2]),
		s.playNationalContest(ctx, model.NationalContestInput{
			Kind: model.ContestKindYearly, Stage: model.StageOf(classNumber), StartsAt: yearlyStart, EndsAt: yearlyStart.Add(schedule.YearlyDuration),
		}, members),
	)
}

func (s *seeder) playWeeklyContest(ctx context.Context, class *demoClass, ageDays int, topicIDs []int, students []student) error {
	date := model.DateOf(s.application.Now().In(contest.IndiaTime).AddDate(0, 0, -ageDays))
	s.now = date.Time
	scheduled, err := s.contests.ScheduleWeeklyContest(ctx, class.teacherID, class.id, model.WeeklyContestInput{ID: uuid.New(), Date: date, TopicIds: topicIDs})
	if err != nil {
		return ignoreConflict(err)
	}
	return s.submitEntries(ctx, scheduled.ID, students)
}

func (s *seeder) ensureOpenContest(ctx context.Context, kind model.ContestKind, stage model.Stage, classmates []student) error {
	now := s.application.Now()
	contests, err := s.application.Store.ListStageContests(ctx, kind, stage, model.Date{})
	if err != nil || slices.ContainsFunc(contests, func(c contest.Contest) bool { return c.GetState(now) == model.ContestStateOpen }) {
		return err
	}
	if stage != model.StageOf(classNumber) {
		classmates = nil
	}
	startsAt := now.Add(-playDuration).Truncate(30 * time.Minute)
	return s.playNationalContest(ctx, model.NationalContestInput{Kind: kind, Stage: stage, StartsAt: startsAt, EndsAt: startsAt.Add(openContestDuration)}, classmates)
}

func (s *seeder) playNationalContest(ctx context.Context, input model.NationalContestInput, students []student) error {
	input.ID, s.now = uuid.New(), input.StartsAt
	if _, err := s.contests.CreateNationalContest(ctx, input); err != nil {
		return ignoreConflict(err)
	}
	return s.submitEntries(ctx, input.ID, students)
}

func (s *seeder) submitEntries(ctx context.Context, contestID uuid.UUID, students []student) error {
	played, err := s.application.Store.GetContest(ctx, contestID)
	if err != nil {
		return err
	}
	for index, student := range students {
		if err := ignoreConflict(s.submitEntry(ctx, played, student, index+played.Date.Day())); err != nil {
			return err
		}
	}
	return nil
}

// submitEntry derives the mistakes and the duration from variant.
func (s *seeder) submitEntry(ctx context.Context, played contest.Contest, student student, variant int) error {
	s.now = played.StartsAt
	if played.Kind == model.ContestKindYearly {
		if err := s.contests.Register(ctx, student.parentID, student.childID, played.ID); err != nil {
			return err
		}
	}
	if _, err := s.contests.StartAttempt(ctx, student.parentID, student.childID, played.ID); err != nil {
		return err
	}
	answers := make([]int, len(played.Questions))
	for index, question := range played.Questions {
		answers[index] = *question.CorrectIndex
		if (index+1)%(variant%7+2) == 0 {
			answers[index] = (answers[index] + 1) % len(question.Options)
		}
	}
	s.now = s.now.Add(playDuration)
	durationMs := len(answers) * (8_000 + variant*1_370%9_000)
	_, err := s.contests.SubmitEntry(ctx, student.parentID, played.ID, model.EntryInput{ChildID: student.childID, Answers: answers, DurationMs: &durationMs})
	return err
}

// ignoreConflict skips what an earlier start has created, or what edited content or members exclude.
func ignoreConflict(err error) error {
	for _, code := range []model.ProblemCode{
		model.ProblemCodeContestAlreadyScheduled, model.ProblemCodeAlreadyEntered, model.ProblemCodeNotEnoughQuestions, model.ProblemCodeNotFound,
	} {
		if apperror.HasCode(err, code) {
			return nil
		}
	}
	return err
}
