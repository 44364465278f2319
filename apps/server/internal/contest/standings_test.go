package contest_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

// describeTop lists the standings as "rank score durationMs".
func describeTop(standings model.Standings) []string {
	var descriptions []string
	for _, standing := range standings.Top {
		descriptions = append(descriptions, fmt.Sprint(standing.Rank, standing.Score, standing.DurationMs))
	}
	return descriptions
}

func TestGetStandings_RanksByScoreThenDurationAndSharesTies(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 70_000)
		f.Play(monthly, f.CreateStudent("Kabir"), 9, 60_000)
		f.Play(monthly, f.CreateStudent("Riya"), 10, 90_000)
		f.Play(monthly, f.CreateStudent("Zoya"), 9, 60_000)
		expected := []string{"1 10 90000", "2 9 60000", "2 9 60000", "4 9 70000"}

		live := f.GetStandings(monthly, asha)
		f.CloseContest(monthly)
		final := f.GetStandings(monthly, asha)

		assert.Equal(t, expected, describeTop(live))
		assert.Equal(t, expected, describeTop(final))
		assert.Equal(t, []bool{false, true}, []bool{live.IsFinal, final.IsFinal})
	})
}

func TestGetStandings_RightAfterOwnEntry_ListsTheChild(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		require.Nil(t, f.GetStandings(monthly, asha).Own)
		_, err := f.Submit(monthly, asha, 9, 15_000)
		require.NoError(t, err)

		standings := f.GetStandings(monthly, asha)

		require.Len(t, standings.Top, 1)
		assert.Equal(t, &model.OwnStanding{EntrantID: standings.Top[0].EntrantID, Rank: new(1), Score: 9, DurationMs: 15_000}, standings.Own)
	})
}

func TestGetStandings_OutsideTheTop_HasARankOnlyOnceFinal(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.PlayPerfectly(monthly, contest.TopCount)
		f.Play(monthly, asha, 1, 60_000)

		live := f.GetStandings(monthly, asha)
		f.CloseContest(monthly)

		assert.Len(t, live.Top, contest.TopCount)
		assert.Equal(t, contest.TopCount+1, live.EntryCount)
		assert.Nil(t, live.Own.Rank)
		assert.Equal(t, new(contest.TopCount+1), f.GetStandings(monthly, asha).Own.Rank)
	})
}

func TestGetStandings_AfterAnAccountIsDeleted_OmitsItsChild(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir, monthly := f.CreateStudent("Asha"), f.CreateStudent("Kabir"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)
		f.Play(monthly, kabir, 15, 60_000)

		require.NoError(t, f.Accounts.DeleteAccount(t.Context(), kabir.ParentID))

		assert.Equal(t, []string{"1 9 60000"}, describeTop(f.GetStandings(monthly, asha)))
	})
}

func TestGetStandings_DeletionAfterClosing_ChangesNoRank(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir, monthly := f.CreateStudent("Asha"), f.CreateStudent("Kabir"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)
		f.Play(monthly, kabir, 15, 60_000)
		f.CloseContest(monthly)

		require.NoError(t, f.Children.DeleteChild(t.Context(), kabir.ParentID, kabir.ChildID))

		assert.Equal(t, []string{"2 9 60000"}, describeTop(f.GetStandings(monthly, asha)))
	})
}

func TestGetStandings_Weekly_IsVisibleOnlyToTheClass(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		class := f.CreateClass(asha)
		weekly := f.ScheduleWeekly(class, 0)
		readAs := func(userID uuid.UUID) error {
			_, _, err := f.Contests.GetStandings(t.Context(), userID, weekly.ID, nil)
			return err
		}

		assert.NoError(t, readAs(class.TeacherID))
		assert.NoError(t, readAs(asha.ParentID))
		apptest.RequireCode(t, readAs(f.CreateStudent("Kabir").ParentID), model.ProblemCodeNotFound)
		apptest.RequireCode(t, readAs(f.CreateClass().TeacherID), model.ProblemCodeNotFound)
	})
}
