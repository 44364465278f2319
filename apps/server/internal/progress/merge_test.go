package progress

import (
	"flag"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sankalp.org/server/internal/model"
)

func TestMain(m *testing.M) {
	// -rapid.seed on the command line overrides this seed.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

// Few distinct values make ties frequent.
var (
	instants = rapid.Map(rapid.Int64Range(0, 3), func(day int64) time.Time { return time.Unix(day*86_400, 0).UTC() })
	scores   = rapid.IntRange(0, 100)

	lessonProgressRecords = rapid.Custom(func(t *rapid.T) model.LessonProgress {
		return model.LessonProgress{
			StepReached:     rapid.IntRange(1, 5).Draw(t, "stepReached"),
			QuizScore:       new(scores.Draw(t, "quizScore")),
			SayItBest:       new(scores.Draw(t, "sayItBest")),
			CompletedAt:     rapid.Ptr(instants, true).Draw(t, "completedAt"),
			VerseReviewedOn: rapid.Ptr(rapid.Map(instants, model.DateOf), true).Draw(t, "verseReviewedOn"),
			UpdatedAt:       instants.Draw(t, "updatedAt"),
		}
	})
	homeTasks = rapid.Map(rapid.Ptr(instants, true), func(confirmedAt *time.Time) model.HomeTask {
		if confirmedAt == nil {
			return model.HomeTask{State: model.HomeTaskStatePending}
		}
		return model.HomeTask{State: model.HomeTaskStateConfirmed, ConfirmedAt: confirmedAt}
	})
	childCards = rapid.Custom(func(t *rapid.T) model.ChildCard {
		return model.ChildCard{EarnedAt: instants.Draw(t, "earnedAt"), IsRevealed: rapid.Bool().Draw(t, "isRevealed")}
	})
)

func mergeAll[Record any](records []Record, merge Merger[Record]) Record {
	merged := records[0]
	for _, record := range records[1:] {
		merged = merge(merged, record)
	}
	return merged
}

func checkConvergence[Record any](t *testing.T, records *rapid.Generator[Record], merge Merger[Record]) {
	t.Run("is independent of order", rapid.MakeCheck(func(t *rapid.T) {
		writes := rapid.SliceOfN(records, 1, 6).Draw(t, "writes")
		reordered := rapid.Permutation(writes).Draw(t, "reordered")

		assert.Equal(t, mergeAll(writes, merge), mergeAll(reordered, merge))
	}))
	t.Run("is idempotent", rapid.MakeCheck(func(t *rapid.T) {
		writes := rapid.SliceOfN(records, 1, 6).Draw(t, "writes")
		merged := mergeAll(writes, merge)

		assert.Equal(t, merged, merge(merged, rapid.SampledFrom(writes).Draw(t, "repeated")))
	}))
}

func TestMergeLessonProgress(t *testing.T) {
	checkConvergence(t, lessonProgressRecords, mergeLessonProgress)
}

func TestMergeHomeTask(t *testing.T) {
	checkConvergence(t, homeTasks, mergeHomeTask)
}

func TestMergeChildCard(t *testing.T) {
	checkConvergence(t, childCards, mergeChildCard)
}

func FuzzParseCursor_AcceptsOnlyWhatItPrints(f *testing.F) {
	for _, seed := range []string{"12.1799560740", "0.0", "1.2x", " 1.2", "1.99999999999", "."} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if parsed, err := parseCursor(&text); err == nil && text != "" {
			assert.Equal(t, text, parsed.String())
		}
	})
}
