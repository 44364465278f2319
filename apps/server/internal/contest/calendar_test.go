package contest_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/model"
)

// describeContests lists the contests that student sees, as "kind date state".
func describeContests(t *testing.T, f *contesttest.Fixture, student contesttest.Student, kinds ...model.ContestKind) []string {
	t.Helper()
	list, err := f.Contests.ListContests(t.Context(), student.ParentID, student.ChildID)
	require.NoError(t, err)
	var descriptions []string
	for _, listed := range list.Contests {
		if slices.Contains(kinds, listed.Kind) {
			descriptions = append(descriptions, fmt.Sprint(listed.Kind, " ", listed.Date, " ", listed.State))
		}
	}
	return descriptions
}

func buildMonthlyInput(startsAt time.Time) model.NationalContestInput {
	return model.NationalContestInput{ID: uuid.New(), Kind: model.ContestKindMonthly, Stage: model.StageBal, StartsAt: startsAt, EndsAt: startsAt.Add(time.Hour)}
}

func TestListContests_FreshDatabase_HasEveryRecurringKind(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		descriptions := describeContests(t, f, f.CreateStudent("Asha"), model.ContestKindDaily, model.ContestKindMonthly, model.ContestKindYearly)

		assert.Equal(t, []string{"daily 2027-01-09 open", "daily 2027-01-10 open", "monthly 2027-01-31 scheduled", "yearly 2027-11-14 scheduled"}, descriptions)
	})
}

func TestListContests_SeveralMonthlyOnOneDate_HasLatestClosedOpenAndNext(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		f.OpenMonthly()
		f.OpenMonthly()
		f.Clock.Advance(time.Hour)
		f.OpenMonthly()
		f.OpenMonthly()

		descriptions := describeContests(t, f, f.CreateStudent("Asha"), model.ContestKindMonthly)

		assert.Equal(t, []string{"monthly 2027-01-10 closed", "monthly 2027-01-10 open", "monthly 2027-01-10 open", "monthly 2027-01-31 scheduled"}, descriptions)
	})
}

func TestListContests_Member_HasTheNextWeeklyContest(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		f.ScheduleWeekly(class, 9)
		f.ScheduleWeekly(class, 2)
		f.ScheduleWeekly(f.CreateClass(), 1)

		assert.Equal(t, []string{"weekly 2027-01-12 scheduled"}, describeContests(t, f, asha, model.ContestKindWeekly))
	})
}

func TestListContests_AfterRegistration_MarksOnlyThatContest(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, yearly := f.CreateStudent("Asha"), f.OpenNational(model.ContestKindYearly, model.StageBal)
		require.NoError(t, f.Contests.Register(t.Context(), asha.ParentID, asha.ChildID, yearly.ID))

		list, err := f.Contests.ListContests(t.Context(), asha.ParentID, asha.ChildID)

		require.NoError(t, err)
		require.Len(t, list.Contests, 5)
		for _, listed := range list.Contests {
			assert.Equal(t, listed.ID == yearly.ID, listed.IsRegistered)
		}
	})
}

func TestScheduleAhead_OnTwoReplicas_CreatesEachContestOnce(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		var group errgroup.Group
		for _, replica := range []*apptest.App{f.App, apptest.NewWithStore(t, f.Store)} {
			group.Go(func() error { return replica.Contests.ScheduleAhead(t.Context()) })
		}
		require.NoError(t, group.Wait())

		for kind, expectedCount := range map[model.ContestKind]int{model.ContestKindDaily: 9, model.ContestKindMonthly: 1, model.ContestKindYearly: 1} {
			for _, stage := range model.Stages {
				contests, err := f.Store.ListStageContests(t.Context(), kind, stage, model.Date{})
				require.NoError(t, err)
				assert.Len(t, contests, expectedCount)
			}
		}
	})
}

func TestCreateNationalContest_DrawsLeastRecentlyUsedContestOnlyQuestions(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		first := f.OpenMonthly()
		f.Clock.Advance(24 * time.Hour)

		second := f.OpenNational(model.ContestKindYearly, model.StageBal)

		pool, err := f.Content.ListContestOnlyQuestions(t.Context(), model.StageBal)
		require.NoError(t, err)
		assert.ElementsMatch(t, pool, slices.Concat(first.Questions, second.Questions))
	})
}

func TestScheduleNationalContest_Repeated_ReturnsTheSameContest(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		input := buildMonthlyInput(f.Clock.Now().Add(time.Hour))
		original, err := f.Contests.ScheduleNationalContest(t.Context(), input)
		require.NoError(t, err)

		repeated, err := f.Contests.ScheduleNationalContest(t.Context(), input)

		require.NoError(t, err)
		assert.Equal(t, original, repeated)
	})
}

func TestScheduleNationalContest_SecondOnOneDate_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		f.OpenMonthly()

		_, err := f.Contests.ScheduleNationalContest(t.Context(), buildMonthlyInput(f.Clock.Now().Add(time.Hour)))

		apptest.RequireCode(t, err, model.ProblemCodeContestAlreadyScheduled)
	})
}

func TestScheduleNationalContest_InThePast_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, err := f.Contests.ScheduleNationalContest(t.Context(), buildMonthlyInput(f.Clock.Now().AddDate(0, 0, -1)))

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	})
}

func TestExtendContest_AdmitsAttemptsAfterTheOriginalEnd(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		_, err := f.Contests.ExtendContest(t.Context(), monthly.ID, monthly.EndsAt.Add(time.Hour))
		require.NoError(t, err)
		f.CloseContest(monthly)

		entry := f.Play(monthly, asha, 9, 60_000)

		assert.Equal(t, 9, entry.Score)
	})
}

func TestExtendContest_EarlierEnd_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := f.OpenMonthly()

		_, err := f.Contests.ExtendContest(t.Context(), monthly.ID, monthly.EndsAt.Add(-time.Minute))

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	})
}

func TestExtendContest_AfterTheEnd_IsClosed(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := f.OpenMonthly()
		f.Clock.Set(monthly.EndsAt)

		_, err := f.Contests.ExtendContest(t.Context(), monthly.ID, monthly.EndsAt.Add(time.Hour))

		apptest.RequireCode(t, err, model.ProblemCodeContestClosed)
	})
}
