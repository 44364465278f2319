package contest_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func TestSubmitEntry_GradesAnswersAndIgnoresUnanswered(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		input := contesttest.BuildEntryInput(monthly, asha, 9, 60_000)
		input.Answers[0] = -1

		entry, err := f.Contests.SubmitEntry(t.Context(), asha.ParentID, monthly.ID, input)

		require.NoError(t, err)
		assert.Equal(t, 8, entry.Score)
	})
}

func TestSubmitEntry_ClampsDuration(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := f.OpenMonthly()

		assert.Equal(t, 60_000, f.Play(monthly, f.CreateStudent("Asha"), 9, 60_000).DurationMs)
		assert.Equal(t, 15_000, f.Play(monthly, f.CreateStudent("Kabir"), 9, 1).DurationMs)
		assert.EqualValues(t, contesttest.PlayDuration.Milliseconds(), f.Play(monthly, f.CreateStudent("Zoya"), 9, 400_000).DurationMs)
	})
}

func TestSubmitEntry_MalformedAnswers_IsInvalid(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)

		for _, answers := range [][]int{{0, 0}, slices.Repeat([]int{3}, 15)} {
			_, err := f.Contests.SubmitEntry(t.Context(), asha.ParentID, monthly.ID, model.EntryInput{ChildID: asha.ChildID, Answers: answers, DurationMs: new(0)})

			apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
		}
	})
}

func TestSubmitEntry_WithoutAttempt_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, err := f.Submit(f.OpenMonthly(), f.CreateStudent("Asha"), 9, 60_000)

		apptest.RequireCode(t, err, model.ProblemCodeAttemptRequired)
	})
}

func TestSubmitEntry_AtTheEndOfGrace_Counts(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		f.Clock.Set(monthly.EndsAt.Add(contest.GracePeriod))

		_, err := f.Submit(monthly, asha, 9, 60_000)

		assert.NoError(t, err)
	})
}

func TestSubmitEntry_AfterGrace_ReturnsNextStart(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		f.EndGrace(monthly)

		_, err := f.Submit(monthly, asha, 9, 60_000)

		requireNextStart(t, err, model.ProblemCodeContestClosed, "2027-01-31T12:30:00Z")
	})
}

func TestSubmitEntry_OnASlowClockAfterClosing_IsClosed(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		f.CloseContest(monthly)
		f.Clock.Set(monthly.EndsAt)

		_, err := f.Submit(monthly, asha, 9, 60_000)

		apptest.RequireCode(t, err, model.ProblemCodeContestClosed)
	})
}

func TestSubmitEntry_RepeatedAfterClosing_ReturnsTheStoredResult(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		original := f.Play(monthly, asha, 9, 60_000)
		f.CloseContest(monthly)

		repeated, err := f.Submit(monthly, asha, 9, 60_000)

		require.NoError(t, err)
		assert.Equal(t, original, repeated)
	})
}

func TestSubmitEntry_DifferentSecondEntry_IsAlreadyEntered(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)

		_, err := f.Submit(monthly, asha, 15, 60_000)

		apptest.RequireCode(t, err, model.ProblemCodeAlreadyEntered)
	})
}

func TestSubmitEntry_Simultaneously_StoresAndAcknowledgesOne(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)

		acknowledged := make(chan model.ContestEntry, 16)
		var group sync.WaitGroup
		for score := range cap(acknowledged) {
			group.Go(func() {
				if entry, err := f.Submit(monthly, asha, score, 60_000); err == nil {
					acknowledged <- entry
				} else {
					assert.True(t, apperror.HasCode(err, model.ProblemCodeAlreadyEntered), err)
				}
			})
		}
		group.Wait()

		require.Len(t, acknowledged, 1)
		assert.Equal(t, []model.ContestEntry{<-acknowledged}, f.ListEntries(asha))
	})
}

func TestSubmitEntry_ChildOfAnotherFamily_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, otherStudent, monthly := f.CreateStudent("Asha"), f.CreateStudent("Kabir"), f.OpenMonthly()
		f.Start(monthly, asha)
		otherStudent.ChildID = asha.ChildID

		_, err := f.Submit(monthly, otherStudent, 0, 60_000)

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
		assert.Empty(t, f.ListEntries(asha))
	})
}

func TestSubmitEntry_DeletedChild_IsChildDeleted(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Start(monthly, asha)
		require.NoError(t, f.Children.DeleteChild(t.Context(), asha.ParentID, asha.ChildID))

		_, err := f.Submit(monthly, asha, 9, 60_000)

		apptest.RequireCode(t, err, model.ProblemCodeChildDeleted)
	})
}

func TestGetReview_DuringGrace_IsNotReleased(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)
		f.Clock.Set(monthly.EndsAt.Add(contest.GracePeriod))

		_, err := f.Contests.GetReview(t.Context(), asha.ParentID, asha.ChildID, monthly.ID)

		apptest.RequireCode(t, err, model.ProblemCodeAnswersNotReleased)
	})
}

func TestGetReview_AfterGrace_HasTheSnapshotAndTheAnswers(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)
		_, err := f.Content.PublishQuestionBank(t.Context(), model.StageBal, model.QuestionBank{})
		require.NoError(t, err)
		f.EndGrace(monthly)

		review, err := f.Contests.GetReview(t.Context(), asha.ParentID, asha.ChildID, monthly.ID)

		require.NoError(t, err)
		assert.Equal(t, model.ContestReview{Questions: monthly.Questions, Answers: contesttest.BuildEntryInput(monthly, asha, 9, 0).Answers}, review)
	})
}
