package progress

import (
	"cmp"
	"time"

	"sankalp.org/server/internal/model"
)

// A phone that was offline must not erase what the child earned on another one. The latest write
// therefore decides only the step; achievements never move backward.

func mergeLessonProgress(stored, incoming model.LessonProgress) model.LessonProgress {
	merged := incoming
	// The step breaks a tie, so that the result does not depend on the order of arrival.
	if cmp.Or(stored.UpdatedAt.Compare(incoming.UpdatedAt), cmp.Compare(stored.StepReached, incoming.StepReached)) > 0 {
		merged = stored
	}
	merged.QuizScore = new(max(*stored.QuizScore, *incoming.QuizScore))
	merged.SayItBest = new(max(*stored.SayItBest, *incoming.SayItBest))
	merged.CompletedAt = selectEarlier(stored.CompletedAt, incoming.CompletedAt)
	merged.VerseReviewedOn = selectLater(stored.VerseReviewedOn, incoming.VerseReviewedOn)
	return merged
}

func mergeHomeTask(stored, incoming model.HomeTask) model.HomeTask {
	if selectEarlier(stored.ConfirmedAt, incoming.ConfirmedAt) == stored.ConfirmedAt {
		return stored
	}
	return incoming
}

func mergeChildCard(stored, incoming model.ChildCard) model.ChildCard {
	stored.EarnedAt = *selectEarlier(&stored.EarnedAt, &incoming.EarnedAt)
	stored.IsRevealed = stored.IsRevealed || incoming.IsRevealed
	return stored
}

func selectEarlier(a, b *time.Time) *time.Time {
	if a == nil || (b != nil && b.Before(*a)) {
		return b
	}
	return a
}

func selectLater(a, b *model.Date) *model.Date {
	if a == nil || (b != nil && b.After(a.Time)) {
		return b
	}
	return a
}
