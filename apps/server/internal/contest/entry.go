package contest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	minQuestionDurationMs = 1_000
	maxQuestionDurationMs = 30_000
)

// SubmitEntry grades input.Answers and stores the entry. Repeating it returns the stored result.
// A valid entry costs one database statement; the reason for any other is looked up afterwards.
func (s *Service) SubmitEntry(ctx context.Context, parentID, contestID uuid.UUID, input model.EntryInput) (model.ContestEntry, error) {
	contest, err := s.contestCache.Get(ctx, contestID)
	if err != nil {
		return model.ContestEntry{}, err
	}
	now := s.now()
	refusal := s.checkEntry(ctx, contest, input, now)
	if refusal == nil {
		inserted, err := s.store.InsertEntry(ctx, gradeEntry(contest, parentID, input, now))
		if err != nil {
			return model.ContestEntry{}, fmt.Errorf("insert entry of child %s: %w", input.ChildID, err)
		}
		if inserted != nil {
			return contest.SummarizeEntry(*inserted), nil
		}
	}

	stored, err := s.findRoundEntry(ctx, parentID, input.ChildID, contest)
	switch {
	case err != nil:
		return model.ContestEntry{}, err
	case stored != nil && stored.ContestID == contestID && slices.Equal(stored.Answers, input.Answers):
		return contest.SummarizeEntry(*stored), nil
	case stored != nil:
		return model.ContestEntry{}, newAlreadyEnteredError(input.ChildID, contest)
	case refusal != nil:
		return model.ContestEntry{}, refusal
	}
	return model.ContestEntry{}, s.explainRefusedEntry(ctx, contest, input.ChildID, now)
}

// GetReview returns the correct answers beside those of a child who has entered.
func (s *Service) GetReview(ctx context.Context, parentID, childID, contestID uuid.UUID) (model.ContestReview, error) {
	contest, err := s.contestCache.Get(ctx, contestID)
	if err != nil {
		return model.ContestReview{}, err
	}
	entry, err := s.findRoundEntry(ctx, parentID, childID, contest)
	if err != nil {
		return model.ContestReview{}, err
	}
	if entry == nil || entry.ContestID != contestID {
		return model.ContestReview{}, apperror.NotFound("entry of child", childID)
	}
	if contest.Kind != model.ContestKindDaily && !contest.hasGraceEnded(s.now()) {
		return model.ContestReview{}, apperror.New(model.ProblemCodeAnswersNotReleased, "contest %s still accepts entries", contestID)
	}
	return model.ContestReview{Questions: s.content.SignQuestions(contest.Questions), Answers: entry.Answers}, nil
}

// findRoundEntry returns nil if the child has no entry in the round of contest. It fails if the
// child has been deleted or belongs to another parent.
func (s *Service) findRoundEntry(ctx context.Context, parentID, childID uuid.UUID, contest Contest) (*Entry, error) {
	entry, err := s.store.GetEntry(ctx, parentID, childID, contest.GetRoundID())
	if apperror.IsNotFound(err) {
		_, err = s.children.GetChild(ctx, parentID, childID)
		return nil, err
	}
	if err != nil {
		return nil, fmt.Errorf("get entry of child %s: %w", childID, err)
	}
	return &entry, nil
}

func (s *Service) checkEntry(ctx context.Context, contest Contest, input model.EntryInput, now time.Time) error {
	var windowErr error
	if contest.Kind == model.ContestKindDaily {
		windowErr = checkLocalDate(contest, input.UtcOffsetMinutes, now)
	} else if now.Before(contest.StartsAt) || contest.hasGraceEnded(now) {
		windowErr = s.checkOpen(ctx, contest, now)
	}
	if windowErr != nil {
		return windowErr
	}
	return checkAnswers(contest.Questions, input.Answers)
}

// explainRefusedEntry covers the conditions of Store.InsertEntry that SubmitEntry has not excluded.
func (s *Service) explainRefusedEntry(ctx context.Context, contest Contest, childID uuid.UUID, now time.Time) error {
	attempt, err := s.store.GetAttempt(ctx, childID, contest.GetRoundID())
	if err != nil && !apperror.IsNotFound(err) {
		return fmt.Errorf("get attempt of child %s: %w", childID, err)
	}
	if attempt.ContestID != contest.ID && now.Before(contest.EndsAt) {
		return apperror.New(model.ProblemCodeAttemptRequired, "child %s has not started contest %s", childID, contest.ID)
	}
	return s.buildClosedError(ctx, contest, now)
}

func checkLocalDate(contest Contest, utcOffsetMinutes *int, now time.Time) error {
	startsAt := getIndiaMidnight(contest.Date)
	if utcOffsetMinutes != nil {
		startsAt = contest.Date.Add(-time.Duration(*utcOffsetMinutes) * time.Minute)
	}
	if now.Before(startsAt) {
		return newNotOpenError(contest.ID, startsAt)
	}
	if endsAt := startsAt.Add(day); !now.Before(endsAt) {
		return newClosedError(contest.ID, &endsAt)
	}
	return nil
}

func checkAnswers(questions []model.Question, answers []int) error {
	if len(answers) != len(questions) {
		return apperror.Invalid("answers has %d items, expected %d", len(answers), len(questions))
	}
	for index, answer := range answers {
		if optionCount := len(questions[index].Options); answer >= optionCount {
			return apperror.Invalid("answers[%d] is %d, expected less than %d", index, answer, optionCount)
		}
	}
	return nil
}

func gradeEntry(contest Contest, parentID uuid.UUID, input model.EntryInput, now time.Time) Submission {
	score := 0
	for index, question := range contest.Questions {
		if input.Answers[index] == *question.CorrectIndex {
			score++
		}
	}
	return Submission{
		Entry: Entry{
			ChildID: input.ChildID, ContestID: contest.ID, Answers: input.Answers, Score: score, SubmittedAt: now,
			DurationMs: min(*input.DurationMs, len(contest.Questions)*maxQuestionDurationMs),
		},
		ParentID:      parentID,
		RoundID:       contest.GetRoundID(),
		MinDurationMs: len(contest.Questions) * minQuestionDurationMs,
	}
}

// SummarizeEntry returns an entry of the contest without its answers.
func (c Contest) SummarizeEntry(entry Entry) model.ContestEntry {
	return model.ContestEntry{
		ContestID: c.ID, ChildID: entry.ChildID, Kind: c.Kind, Date: c.Date, Score: entry.Score,
		QuestionCount: len(c.QuestionIDs), DurationMs: entry.DurationMs, SubmittedAt: entry.SubmittedAt,
	}
}
