package progress_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/publish"
)

var lessonID = publish.DeriveID("bal-1")

type family struct {
	*apptest.App
	t                 *testing.T
	parentID, childID uuid.UUID
}

func forEachFamily(t *testing.T, test func(t *testing.T, f family)) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		app.PublishFixture()
		parentID := app.CreateUser(model.RoleParent).User.ID
		test(t, family{App: app, t: t, parentID: parentID, childID: app.CreateChild(parentID).ID})
	})
}

func (f family) getDate(dayOffset int) model.Date {
	return model.DateOf(f.Clock.Now().AddDate(0, 0, dayOffset))
}

func (f family) buildProgress() model.LessonProgress {
	return model.LessonProgress{ChildID: f.childID, LessonID: lessonID, StepReached: 1, QuizScore: new(0), SayItBest: new(0), UpdatedAt: f.Clock.Now()}
}

func (f family) putProgress(record model.LessonProgress) {
	_, err := f.Progress.PutLessonProgress(f.t.Context(), f.parentID, record)
	require.NoError(f.t, err)
}

func (f family) putHomeTask(createdAt model.Date, confirmedAt *time.Time) (model.HomeTask, error) {
	input := model.HomeTaskInput{ChildID: f.childID, LessonID: lessonID, CreatedAt: createdAt, State: model.HomeTaskStatePending}
	if confirmedAt != nil {
		input.State, input.ConfirmedAt = model.HomeTaskStateConfirmed, confirmedAt
	}
	return f.Progress.PutHomeTask(f.t.Context(), f.parentID, input)
}

func (f family) putLampDate(date model.Date) error {
	return f.Progress.PutLampDate(f.t.Context(), f.parentID, model.LampDate{ChildID: f.childID, Date: date})
}

func (f family) pullProgress(since string) model.FamilyProgress {
	result, err := f.Progress.GetFamilyProgress(f.t.Context(), f.parentID, &since)
	require.NoError(f.t, err)
	return result
}

func TestPutLessonProgress_FromPhoneThatWasOffline_KeepsAchievements(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		expected := f.buildProgress()
		expected.StepReached, expected.QuizScore, expected.SayItBest = 5, new(75), new(80)
		expected.CompletedAt, expected.VerseReviewedOn = new(f.Clock.Now()), new(f.getDate(0))
		f.putProgress(expected)
		f.Clock.Advance(time.Hour)

		f.putProgress(f.buildProgress())

		expected.StepReached, expected.UpdatedAt = 1, f.Clock.Now()
		assert.Equal(t, []model.LessonProgress{expected}, f.pullProgress("").Progress)
	})
}

func TestPutLessonProgress_FromClockInFuture_CapsItsTimes(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		record := f.buildProgress()
		nextYear := f.Clock.Now().AddDate(1, 0, 0)
		record.UpdatedAt, record.CompletedAt, record.VerseReviewedOn = nextYear, &nextYear, new(model.DateOf(nextYear))

		f.putProgress(record)

		record.UpdatedAt, record.CompletedAt, record.VerseReviewedOn = f.Clock.Now(), new(f.Clock.Now()), new(f.getDate(0))
		assert.Equal(t, []model.LessonProgress{record}, f.pullProgress("").Progress)
	})
}

func TestPutLessonProgress_OfUnknownLesson_IsNotFound(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		record := f.buildProgress()
		record.LessonID = uuid.New()

		_, err := f.Progress.PutLessonProgress(t.Context(), f.parentID, record)

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestDeleteChild_RemovesProgressAndRefusesMore(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		f.putProgress(f.buildProgress())

		require.NoError(t, f.Children.DeleteChild(t.Context(), f.parentID, f.childID))

		apptest.RequireCode(t, f.putLampDate(f.getDate(0)), model.ProblemCodeChildDeleted)
		assert.Empty(t, f.pullProgress("").Progress)
	})
}

func TestStorePutLampDate_AfterConcurrentDeletion_ReportsChildDeleted(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		require.NoError(t, f.Children.DeleteChild(t.Context(), f.parentID, f.childID))

		err := f.Store.PutLampDate(t.Context(), f.parentID, model.LampDate{ChildID: f.childID, Date: f.getDate(0)})

		apptest.RequireCode(t, err, model.ProblemCodeChildDeleted)
	})
}

func TestPutHomeTask_PendingAfterConfirmation_StaysConfirmed(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		confirmed, err := f.putHomeTask(f.getDate(0), new(f.Clock.Now()))
		require.NoError(t, err)

		_, err = f.putHomeTask(f.getDate(0), nil)

		require.NoError(t, err)
		list, err := f.Progress.ListHomeTasks(t.Context(), f.parentID, nil)
		require.NoError(t, err)
		assert.Equal(t, []model.HomeTask{confirmed}, list.HomeTasks)
	})
}

func TestPutHomeTask_ConfirmedInTimeButSyncedLate_IsAccepted(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		task, err := f.putHomeTask(f.getDate(-30), new(f.Clock.Now().AddDate(0, 0, -24)))

		require.NoError(t, err)
		assert.Equal(t, &f.parentID, task.ConfirmedBy)
	})
}

func TestPutHomeTask_ConfirmedAfterExpiry_IsRefused(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		_, err := f.putHomeTask(f.getDate(-8), new(f.Clock.Now()))

		apptest.RequireCode(t, err, model.ProblemCodeHomeTaskExpired)
	})
}

func TestPutLampDate_AcceptsDateOnceItHasBegunAnywhere(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		tomorrow := f.getDate(1)

		f.Clock.Set(tomorrow.Add(-14*time.Hour - time.Second))
		errBefore := f.putLampDate(tomorrow)
		f.Clock.Advance(time.Second)
		errAfter := f.putLampDate(tomorrow)

		apptest.RequireCode(t, errBefore, model.ProblemCodeDateNotBegun)
		assert.NoError(t, errAfter)
	})
}

func TestPutChildCard_Again_KeepsEarliestTimeAndReveal(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		expected := model.ChildCard{ChildID: f.childID, CardID: "level-1", EarnedAt: f.Clock.Now(), IsRevealed: true}
		_, err := f.Progress.PutChildCard(t.Context(), f.parentID, expected)
		require.NoError(t, err)
		f.Clock.Advance(time.Hour)

		_, err = f.Progress.PutChildCard(t.Context(), f.parentID, model.ChildCard{ChildID: f.childID, CardID: "level-1", EarnedAt: f.Clock.Now()})

		require.NoError(t, err)
		assert.Equal(t, []model.ChildCard{expected}, f.pullProgress("").Cards)
	})
}

func TestGetFamilyProgress_WithCursor_ReturnsOnlyLaterWrites(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		require.NoError(t, f.putLampDate(f.getDate(-1)))
		cursor := f.pullProgress("").Cursor
		require.NoError(t, f.putLampDate(f.getDate(0)))

		changes := f.pullProgress(cursor)

		assert.Equal(t, []model.LampDate{{ChildID: f.childID, Date: f.getDate(0)}}, changes.LampDates)
	})
}

func TestGetFamilyProgress_WithCursorFromBeforeRestore_ReturnsEverything(t *testing.T) {
	forEachFamily(t, func(t *testing.T, f family) {
		f.putProgress(f.buildProgress())

		changes := f.pullProgress("1000.0")

		assert.Len(t, changes.Progress, 1)
	})
}

func TestGetFamilyProgress_DuringConcurrentWrites_SkipsNone(t *testing.T) {
	const writerCount, writeCount = 3, 20
	forEachFamily(t, func(t *testing.T, f family) {
		var group sync.WaitGroup
		var finishedWriterCount atomic.Int32
		for writerIndex := range writerCount {
			group.Go(func() {
				defer finishedWriterCount.Add(1)
				for index := range writeCount {
					assert.NoError(t, f.putLampDate(f.getDate(-writerIndex*writeCount-index)))
				}
			})
		}
		defer group.Wait()

		pulledDates, cursor := map[string]bool{}, ""
		for isLastPull := false; !isLastPull; {
			isLastPull = finishedWriterCount.Load() == writerCount
			changes := f.pullProgress(cursor)
			for _, lampDate := range changes.LampDates {
				pulledDates[lampDate.Date.String()] = true
			}
			cursor = changes.Cursor
		}

		assert.Len(t, pulledDates, writerCount*writeCount)
	})
}
