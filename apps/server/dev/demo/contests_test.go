package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/dev/demo"
	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/internal/model"
)

func TestCreateContests_AfterARestart_LeavesEveryKindOpenOnceForTheDemoChild(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		for range 2 {
			require.NoError(t, demo.CreateFamily(t.Context(), f.App.App))
			require.NoError(t, demo.CreateContests(t.Context(), f.App.App))
		}

		session, err := f.SignIn(t.Context(), devapp.DemoParentSubject, model.RoleParent)
		require.NoError(t, err)
		family, err := f.Children.ListChildren(t.Context(), session.User.ID)
		require.NoError(t, err)
		asha := contesttest.Student{ParentID: session.User.ID, ChildID: family.Children[0].ID}
		list, err := f.Contests.ListContests(t.Context(), asha.ParentID, asha.ChildID)
		require.NoError(t, err)
		var playedKinds []model.ContestKind
		for _, listed := range list.Contests {
			if listed.State == model.ContestStateOpen && listed.Kind != model.ContestKindDaily {
				playedKinds = append(playedKinds, f.Play(f.GetContest(listed.ID), asha, 5, 60_000).Kind)
			}
		}
		assert.ElementsMatch(t, []model.ContestKind{model.ContestKindWeekly, model.ContestKindMonthly, model.ContestKindYearly}, playedKinds)
	})
}
