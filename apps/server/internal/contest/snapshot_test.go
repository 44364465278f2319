package contest_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func scheduleMonthly(t *testing.T, f *contesttest.Fixture) contest.Contest {
	t.Helper()
	scheduled, err := f.Contests.ScheduleNationalContest(t.Context(), buildMonthlyInput(f.Clock.Now().Add(time.Hour)))
	require.NoError(t, err)
	return f.GetContest(scheduled.ID)
}

// publishAndSchedule replaces the contest-only questions of the Bal stage, and runs the scheduling job.
func publishAndSchedule(t *testing.T, f *contesttest.Fixture, questions []model.Question) {
	t.Helper()
	booklet, err := f.Content.ListBookletQuestions(t.Context(), model.StageBal)
	require.NoError(t, err)
	_, err = f.Content.PublishQuestionBank(t.Context(), model.StageBal, model.QuestionBank{BookletQuestions: booklet, ContestQuestions: questions})
	require.NoError(t, err)
	require.NoError(t, f.Contests.ScheduleAhead(t.Context()))
}

func correctLastAnswer(questions []model.Question) []model.Question {
	corrected := slices.Clone(questions)
	corrected[len(corrected)-1].CorrectIndex = new(2)
	return corrected
}

func TestScheduleAhead_CorrectionBeforeFreeze_UpdatesTheSnapshot(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := scheduleMonthly(t, f)
		corrected := correctLastAnswer(monthly.Questions)
		f.Clock.Set(monthly.StartsAt.Add(-contest.SnapshotFreezeLeadTime - time.Millisecond))

		publishAndSchedule(t, f, corrected)

		assert.Equal(t, corrected, f.GetContest(monthly.ID).Questions)
	})
}

func TestScheduleAhead_CorrectionAtFreeze_KeepsTheSnapshot(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := scheduleMonthly(t, f)
		f.Clock.Set(monthly.StartsAt.Add(-contest.SnapshotFreezeLeadTime))

		publishAndSchedule(t, f, correctLastAnswer(monthly.Questions))

		assert.Equal(t, monthly, f.GetContest(monthly.ID))
	})
}

func TestScheduleAhead_WithdrawnQuestion_ReplacesOnlyThatOne(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := scheduleMonthly(t, f)
		pool, err := f.Content.ListContestOnlyQuestions(t.Context(), model.StageBal)
		require.NoError(t, err)
		pool = slices.DeleteFunc(pool, func(question model.Question) bool { return question.ID == monthly.QuestionIDs[0] })

		publishAndSchedule(t, f, pool)

		refreshed := f.GetContest(monthly.ID)
		assert.Equal(t, monthly.Questions[1:], refreshed.Questions[1:])
		assert.Contains(t, pool, refreshed.Questions[0])
		assert.NotContains(t, monthly.QuestionIDs, refreshed.QuestionIDs[0])
	})
}

func TestScheduleAhead_WithdrawnQuestionWithoutReplacement_KeepsItAndCorrectsTheOthers(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := scheduleMonthly(t, f)
		corrected := correctLastAnswer(monthly.Questions)

		publishAndSchedule(t, f, corrected[1:])

		assert.Equal(t, corrected, f.GetContest(monthly.ID).Questions)
	})
}
