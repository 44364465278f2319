package child_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/model"
)

type family struct {
	*apptest.App
	t        *testing.T
	parentID uuid.UUID
}

func forEachFamily(t *testing.T, test func(t *testing.T, f family)) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		test(t, family{App: app, t: t, parentID: app.CreateUser(model.RoleParent).User.ID})
	})
}

func (f family) putChild(input model.ChildInput) model.Child {
	stored, err := f.Children.PutChild(f.t.Context(), f.parentID, input)
	require.NoError(f.t, err)
	return stored
}

func (f family) listChildren() model.ChildList {
	list, err := f.Children.ListChildren(f.t.Context(), f.parentID)
	require.NoError(f.t, err)
	return list
}

func TestPutChild_DerivesStageFromClass(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		for classNumber, expected := range map[int]model.Stage{1: "shishu", 3: "shishu", 4: "bal", 6: "bal", 7: "kishor", 9: "kishor", 10: "tarun", 12: "tarun"} {
			input.ClassNumber = classNumber

			f.putChild(input)

			assert.Equal(t, expected, f.listChildren().Children[0].Stage)
		}
	})
}

func TestPutChild_StoresNameUnchanged(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		for _, name := range []string{"श्रुति", "लक्ष्मीप्रिया त्रिवेदी", "D'Souza; --"} {
			input.DisplayName = name

			f.putChild(input)

			assert.Equal(t, name, f.listChildren().Children[0].DisplayName)
		}
	})
}

func TestPutChild_WithBlankName_IsRefused(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		input.DisplayName = " "

		_, err := f.Children.PutChild(t.Context(), f.parentID, input)

		apptest.RequireCode(t, err, model.ProblemCodeInvalidDisplayName)
	})
}

func TestPutChild_WithOlderWrite_KeepsNewerOne(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		newer := f.putChild(input)
		input.DisplayName, input.UpdatedAt = "Older", input.UpdatedAt.Add(-time.Second)

		f.putChild(input)

		assert.Equal(t, []model.Child{newer}, f.listChildren().Children)
	})
}

func TestPutChild_FromClockInFuture_DoesNotBlockLaterWrites(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		input.UpdatedAt = input.UpdatedAt.AddDate(1, 0, 0)
		f.putChild(input)
		f.Clock.Advance(time.Second)
		input.DisplayName, input.UpdatedAt = "Later", f.Clock.Now()

		stored := f.putChild(input)

		assert.Equal(t, "Later", stored.DisplayName)
	})
}

func TestPutChild_AtLimit_RefusesAnotherChild(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		for range child.MaxChildCount {
			f.CreateChild(f.parentID)
		}

		_, err := f.Children.PutChild(t.Context(), f.parentID, f.BuildChildInput())

		apptest.RequireCode(t, err, model.ProblemCodeChildLimitReached)
	})
}

func TestPutChild_Concurrently_KeepsLimit(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		var group sync.WaitGroup
		for range 2 * child.MaxChildCount {
			group.Go(func() { _, _ = f.Children.PutChild(t.Context(), f.parentID, f.BuildChildInput()) })
		}
		group.Wait()

		assert.Len(t, f.listChildren().Children, child.MaxChildCount)
	})
}

func TestPutChild_WithIDOfAnotherFamily_ChangesNothing(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		original := f.putChild(input)
		input.DisplayName = "Other"

		_, err := f.Children.PutChild(t.Context(), f.CreateUser(model.RoleParent).User.ID, input)

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
		assert.Equal(t, []model.Child{original}, f.listChildren().Children)
	})
}

func TestDeleteChild_Twice_LeavesOneTombstone(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		childID := f.CreateChild(f.parentID).ID

		require.NoError(t, f.Children.DeleteChild(t.Context(), f.parentID, childID))
		require.NoError(t, f.Children.DeleteChild(t.Context(), f.parentID, childID))

		assert.Equal(t, model.ChildList{Children: []model.Child{}, DeletedChildIds: []uuid.UUID{childID}}, f.listChildren())
	})
}

func TestPutChild_AfterDeletion_IsRefusedEvenIfNewer(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		input := f.BuildChildInput()
		require.NoError(t, f.Children.DeleteChild(t.Context(), f.parentID, input.ID))
		f.Clock.Advance(time.Hour)
		input.UpdatedAt = f.Clock.Now()

		_, err := f.Children.PutChild(t.Context(), f.parentID, input)

		apptest.RequireCode(t, err, model.ProblemCodeChildDeleted)
	})
}
