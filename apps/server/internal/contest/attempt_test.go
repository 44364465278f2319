package contest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func startAttempt(t *testing.T, f *contesttest.Fixture, target contest.Contest, student contesttest.Student) (model.Attempt, error) {
	t.Helper()
	return f.Contests.StartAttempt(t.Context(), student.ParentID, student.ChildID, target.ID)
}

func TestStartAttempt_31MinutesAfterMonthlyStart_ReturnsNextStart(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Clock.Advance(31 * time.Minute)

		_, err := startAttempt(t, f, monthly, asha)

		requireNextStart(t, err, model.ProblemCodeContestClosed, "2027-01-31T12:30:00Z")
	})
}

func TestStartAttempt_BeforeTheWindow_IsNotOpen(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		weekly := f.ScheduleWeekly(f.CreateClass(asha), 1)

		_, err := startAttempt(t, f, weekly, asha)

		requireNextStart(t, err, model.ProblemCodeContestNotOpen, "2027-01-10T18:30:00Z")
	})
}

func TestStartAttempt_Repeated_KeepsTheStartTime(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		f.Clock.Advance(time.Minute)

		attempt, err := startAttempt(t, f, monthly, asha)

		require.NoError(t, err)
		assert.Equal(t, monthly.StartsAt, attempt.StartedAt)
	})
}

func TestStartAttempt_AfterTheEntry_IsAlreadyEntered(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)

		_, err := startAttempt(t, f, monthly, asha)

		apptest.RequireCode(t, err, model.ProblemCodeAlreadyEntered)
	})
}

func TestStartAttempt_AnotherStage_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, err := startAttempt(t, f, f.OpenNational(model.ContestKindMonthly, model.StageShishu), f.CreateStudent("Asha"))

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestStartAttempt_AfterChangingClass_GivesNoSecondAttempt(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		f.Start(f.OpenMonthly(), asha)
		f.UpdateStudent(asha, "Asha", 8)

		_, err := startAttempt(t, f, f.OpenNational(model.ContestKindMonthly, model.StageKishor), asha)

		apptest.RequireCode(t, err, model.ProblemCodeAlreadyEntered)
	})
}

func TestStartAttempt_AfterChangingClass_ResumesAndCounts(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		f.UpdateStudent(asha, "Asha", 8)

		entry := f.Play(monthly, asha, 9, 60_000)

		assert.Equal(t, 9, entry.Score)
	})
}

func TestStartAttempt_YearlyWithoutRegistration_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, err := startAttempt(t, f, f.OpenNational(model.ContestKindYearly, model.StageBal), f.CreateStudent("Asha"))

		apptest.RequireCode(t, err, model.ProblemCodeRegistrationRequired)
	})
}

func TestStartAttempt_WeeklyOfAnotherClass_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, err := startAttempt(t, f, f.ScheduleWeekly(f.CreateClass(), 0), f.CreateStudent("Asha"))

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestRegister_AfterTheEnd_ReturnsNextStart(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, yearly := f.CreateStudent("Asha"), f.OpenNational(model.ContestKindYearly, model.StageBal)
		f.Clock.Set(yearly.EndsAt)

		err := f.Contests.Register(t.Context(), asha.ParentID, asha.ChildID, yearly.ID)

		requireNextStart(t, err, model.ProblemCodeContestClosed, "2027-11-14T04:30:00Z")
	})
}
