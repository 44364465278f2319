package contest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func getClassResults(t *testing.T, f *contesttest.Fixture, class contesttest.Class, weekly contest.Contest) model.ClassResults {
	t.Helper()
	results, err := f.Contests.GetClassResults(t.Context(), class.TeacherID, class.ID, weekly.ID)
	require.NoError(t, err)
	return results
}

func TestScheduleWeeklyContest_DrawsTenQuestionsOfTheClassStageAndTopics(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		youngerChild := f.CreateStudent("Kabir")
		f.UpdateStudent(youngerChild, "Kabir", 2)
		weekly := f.ScheduleWeekly(f.CreateClass(youngerChild), 0)

		attempt, err := startAttempt(t, f, weekly, youngerChild)

		require.NoError(t, err)
		require.Len(t, attempt.Questions, 10)
		for _, question := range weekly.Questions {
			assert.Contains(t, []int{2, 3}, question.TopicID)
			assert.Contains(t, question.PromptEn, "bal/booklet")
		}
	})
}

func TestScheduleWeeklyContest_Repeated_ReturnsTheSameContest(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, input := f.CreateClass(), f.BuildWeeklyInput(1)
		original, err := f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, input)
		require.NoError(t, err)

		repeated, err := f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, input)

		require.NoError(t, err)
		assert.Equal(t, original, repeated)
	})
}

func TestScheduleWeeklyContest_SecondOnOneDate_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()
		f.ScheduleWeekly(class, 1)

		_, err := f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, f.BuildWeeklyInput(1))

		apptest.RequireCode(t, err, model.ProblemCodeContestAlreadyScheduled)
	})
}

func TestScheduleWeeklyContest_DateOutOfRange_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()

		for _, dayOffset := range []int{-1, 61} {
			_, err := f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, f.BuildWeeklyInput(dayOffset))

			apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
		}
	})
}

func TestScheduleWeeklyContest_IDOfARecurringContest_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, input := f.CreateClass(), f.BuildWeeklyInput(1)
		input.ID = getTodaysContest(t, f, model.StageBal).ID
		require.NoError(t, f.Store.DeleteContest(t.Context(), input.ID))

		_, err := f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, input)

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	})
}

func TestScheduleWeeklyContest_TooFewQuestions_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()
		_, err := f.Content.PublishQuestionBank(t.Context(), model.StageBal, model.QuestionBank{})
		require.NoError(t, err)

		_, err = f.Contests.ScheduleWeeklyContest(t.Context(), class.TeacherID, class.ID, f.BuildWeeklyInput(1))

		apptest.RequireCode(t, err, model.ProblemCodeNotEnoughQuestions)
	})
}

func TestCancelWeeklyContest_BeforeItOpens_RemovesIt(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()
		weekly := f.ScheduleWeekly(class, 1)

		require.NoError(t, f.Contests.CancelWeeklyContest(t.Context(), class.TeacherID, class.ID, weekly.ID))

		contests, err := f.Contests.ListClassContests(t.Context(), class.TeacherID, class.ID)
		require.NoError(t, err)
		assert.Empty(t, contests)
	})
}

func TestCancelWeeklyContest_AfterItOpens_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()

		err := f.Contests.CancelWeeklyContest(t.Context(), class.TeacherID, class.ID, f.ScheduleWeekly(class, 0).ID)

		apptest.RequireCode(t, err, model.ProblemCodeContestAlreadyStarted)
	})
}

func TestListClassContests_HasLatestFirstWithEntryCounts(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		today, nextWeek := f.ScheduleWeekly(class, 0), f.ScheduleWeekly(class, 7)
		f.Play(today, asha, 9, 60_000)

		contests, err := f.Contests.ListClassContests(t.Context(), class.TeacherID, class.ID)

		require.NoError(t, err)
		require.Len(t, contests, 2)
		assert.Equal(t, []any{nextWeek.ID, 0, today.ID, 1}, []any{contests[0].ID, contests[0].EntryCount, contests[1].ID, contests[1].EntryCount})
	})
}

func TestGetClassResults_HasRanksAbsenteesAndCorrectCounts(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		class := f.CreateClass(asha, kabir, f.CreateStudent("Zoya"))
		weekly := f.ScheduleWeekly(class, 0)
		f.Play(weekly, asha, 1, 60_000)
		f.Play(weekly, kabir, 2, 70_000)

		results := getClassResults(t, f, class, weekly)

		assert.Equal(t, []model.MemberResult{
			{ChildID: kabir.ChildID, DisplayName: "Kabir", Avatar: model.AvatarAvatar01, Rank: 1, Score: 2, DurationMs: 70_000},
			{ChildID: asha.ChildID, DisplayName: "Asha", Avatar: model.AvatarAvatar01, Rank: 2, Score: 1, DurationMs: 60_000},
		}, results.Results)
		require.Len(t, results.AbsentMembers, 1)
		assert.Equal(t, "Zoya", results.AbsentMembers[0].DisplayName)
		assert.Equal(t, []int{2, 1, 0}, []int{results.Questions[0].CorrectCount, results.Questions[1].CorrectCount, results.Questions[2].CorrectCount})
	})
}

func TestGetClassResults_ChildWhoLeft_IsNotNamed(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		weekly := f.ScheduleWeekly(class, 0)
		f.Play(weekly, asha, 9, 60_000)

		require.NoError(t, f.Classes.RemoveMember(t.Context(), asha.ParentID, class.ID, asha.ChildID))

		assert.Empty(t, getClassResults(t, f, class, weekly).Results)
	})
}

func TestDeleteClass_KeepsTheEntries(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		entry := f.Play(f.ScheduleWeekly(class, 0), asha, 9, 60_000)

		require.NoError(t, f.Classes.DeleteClass(t.Context(), class.TeacherID, class.ID))

		assert.Equal(t, []model.ContestEntry{entry}, f.ListEntries(asha))
	})
}

func TestPurgeTeacher_KeepsTheEntries(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		entry := f.Play(f.ScheduleWeekly(class, 0), asha, 9, 60_000)

		require.NoError(t, f.Accounts.DeleteAccount(t.Context(), class.TeacherID))
		require.NoError(t, f.Accounts.Purge(t.Context(), class.TeacherID))

		assert.Equal(t, []model.ContestEntry{entry}, f.ListEntries(asha))
		assert.Empty(t, describeContests(t, f, asha, model.ContestKindWeekly))
	})
}
