package contest_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func listDailyContests(t *testing.T, application *apptest.App, stage model.Stage, firstDayOffset, dayCount int) []model.DailyContest {
	t.Helper()
	from := application.Clock.Now().AddDate(0, 0, firstDayOffset)
	contests, err := application.Contests.ListDailyContests(t.Context(), stage, model.DateOf(from), model.DateOf(from.AddDate(0, 0, dayCount-1)))
	require.NoError(t, err)
	return contests
}

func getTodaysContest(t *testing.T, f *contesttest.Fixture, stage model.Stage) contest.Contest {
	t.Helper()
	return f.GetContest(listDailyContests(t, f.App, stage, 0, 1)[0].ID)
}

func publishBookletQuestions(t *testing.T, application *apptest.App, questionCount int) {
	t.Helper()
	pool := make([]model.Question, questionCount)
	for index := range pool {
		pool[index] = model.Question{ID: uuid.New(), Options: make([]model.QuestionOption, 2), CorrectIndex: new(0)}
	}
	_, err := application.Content.PublishQuestionBank(t.Context(), model.StageBal, model.QuestionBank{BookletQuestions: pool})
	require.NoError(t, err)
}

func requireNextStart(t *testing.T, err error, expectedCode model.ProblemCode, expectedStart string) {
	t.Helper()
	apptest.RequireCode(t, err, expectedCode)
	appError, _ := errors.AsType[*apperror.Error](err)
	require.NotNil(t, appError.NextStartsAt)
	assert.Equal(t, expectedStart, appError.NextStartsAt.Format(time.RFC3339))
}

func TestListDailyContests_FreshDatabase_HasFiveQuestionsForEachDate(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		contests := listDailyContests(t, f.App, model.StageBal, 0, 8)

		require.Len(t, contests, 8)
		for index, daily := range contests {
			assert.Equal(t, model.DateOf(f.Clock.Now().AddDate(0, 0, index)), daily.Date)
			assert.Len(t, daily.Questions, 5)
		}
	})
}

func TestListDailyContests_OverAMonth_RepeatsNoQuestionWithinSevenDays(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		lastDayByQuestionID := map[uuid.UUID]int{}

		for day := range 30 {
			for _, question := range listDailyContests(t, f.App, model.StageBal, 0, 1)[0].Questions {
				if lastDay, isRepeated := lastDayByQuestionID[question.ID]; isRepeated {
					assert.Greater(t, day-lastDay, 7)
				}
				lastDayByQuestionID[question.ID] = day
			}
			f.Clock.Advance(24 * time.Hour)
		}
	})
}

func TestListDailyContests_SmallPool_RepeatsQuestions(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, application *apptest.App) {
		publishBookletQuestions(t, application, 6)

		contests := listDailyContests(t, application, model.StageBal, 0, 7)

		require.Len(t, contests, 7)
		assert.Len(t, contests[6].Questions, 5)
	})
}

func TestListDailyContests_ScheduledWhileThePoolHadFourQuestions_HasFiveLater(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, application *apptest.App) {
		publishBookletQuestions(t, application, 4)
		require.NoError(t, application.Contests.ScheduleAhead(t.Context()))
		publishBookletQuestions(t, application, 40)

		contests := listDailyContests(t, application, model.StageBal, 0, 1)

		require.Len(t, contests, 1)
		assert.Len(t, contests[0].Questions, 5)
	})
}

func TestListDailyContests_NoQuestions_IsEmpty(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, application *apptest.App) {
		assert.Empty(t, listDailyContests(t, application, model.StageBal, 0, 7))
	})
}

func TestListDailyContests_DistantDates_AreOmitted(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		assert.Empty(t, listDailyContests(t, f.App, model.StageBal, 30, 7))
	})
}

func TestListDailyContests_MoreThanEightDates_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		now := f.Clock.Now()

		_, err := f.Contests.ListDailyContests(t.Context(), model.StageBal, model.DateOf(now), model.DateOf(now.AddDate(0, 0, 8)))

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	})
}

func TestSubmitEntry_DailyInTheLastMillisecondOfItsDate_Counts(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, daily := f.CreateStudent("Asha"), getTodaysContest(t, f, model.StageBal)
		f.Clock.Set(time.Date(2027, time.January, 11, 0, 0, 0, 0, contest.IndiaTime).Add(-time.Millisecond))

		entry, err := f.Submit(daily, asha, 4, 40_000)

		require.NoError(t, err)
		assert.Equal(t, []model.ContestEntry{entry}, f.ListEntries(asha))
		assert.Equal(t, 40_000, entry.DurationMs)
	})
}

func TestSubmitEntry_DailyAfterLocalMidnight_IsClosed(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, daily := f.CreateStudent("Asha"), getTodaysContest(t, f, model.StageBal)
		f.Clock.Set(time.Date(2027, time.January, 11, 0, 0, 0, 0, contest.IndiaTime))

		_, err := f.Submit(daily, asha, 4, 40_000)

		requireNextStart(t, err, model.ProblemCodeContestClosed, "2027-01-10T18:30:00Z")
	})
}

func TestSubmitEntry_DailyFromAWesternZone_UsesItsDate(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, daily := f.CreateStudent("Asha"), getTodaysContest(t, f, model.StageBal)
		f.Clock.Set(time.Date(2027, time.January, 11, 6, 0, 0, 0, time.UTC))
		input := contesttest.BuildEntryInput(daily, asha, 4, 40_000)
		input.UtcOffsetMinutes = new(-8 * 60)

		_, err := f.Contests.SubmitEntry(t.Context(), asha.ParentID, daily.ID, input)

		assert.NoError(t, err)
	})
}

func TestSubmitEntry_TomorrowsDaily_IsNotOpen(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		tomorrow := f.GetContest(listDailyContests(t, f.App, model.StageBal, 1, 1)[0].ID)

		_, err := f.Submit(tomorrow, f.CreateStudent("Asha"), 4, 40_000)

		requireNextStart(t, err, model.ProblemCodeContestNotOpen, "2027-01-10T18:30:00Z")
	})
}

func TestSubmitEntry_DailyOfAnotherStageOnTheSameDate_IsAlreadyEntered(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		_, err := f.Submit(getTodaysContest(t, f, model.StageBal), asha, 4, 40_000)
		require.NoError(t, err)
		f.UpdateStudent(asha, "Asha", 8)

		_, err = f.Submit(getTodaysContest(t, f, model.StageKishor), asha, 4, 40_000)

		apptest.RequireCode(t, err, model.ProblemCodeAlreadyEntered)
	})
}
