// Package progress stores the facts from which the app derives points, levels and the streak.
package progress

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/model"
)

const (
	homeTaskLifetime = 7 * 24 * time.Hour
	maxUTCOffset     = 14 * time.Hour
	minUTCOffset     = -12 * time.Hour
)

// Merger combines a stored record with an incoming one.
type Merger[Record any] func(stored, incoming Record) Record

// Store persists progress. Each write takes the next revision of the family, and the Merge methods
// call merge, if the record exists, while no other write of that family can run.
type Store interface {
	MergeLessonProgress(ctx context.Context, parentID uuid.UUID, incoming model.LessonProgress, merge Merger[model.LessonProgress]) (model.LessonProgress, error)
	MergeHomeTask(ctx context.Context, parentID uuid.UUID, incoming model.HomeTask, merge Merger[model.HomeTask]) (model.HomeTask, error)
	MergeChildCard(ctx context.Context, parentID uuid.UUID, incoming model.ChildCard, merge Merger[model.ChildCard]) (model.ChildCard, error)
	PutLampDate(ctx context.Context, parentID uuid.UUID, lampDate model.LampDate) error

	GetSyncRevision(ctx context.Context, parentID uuid.UUID) (int64, error)
	// ListProgress fills Progress, LampDates and Cards with the records written after a revision.
	ListProgress(ctx context.Context, parentID uuid.UUID, afterRevision int64) (model.FamilyProgress, error)
	ListHomeTasks(ctx context.Context, parentID uuid.UUID, afterRevision int64) ([]model.HomeTask, error)
	ListFamilyEntries(ctx context.Context, parentID uuid.UUID, submittedAfter time.Time) ([]model.ContestEntry, error)
}

// Service holds the rules for merging progress from several phones.
type Service struct {
	store    Store
	children *child.Service
	content  *content.Service
	now      func() time.Time
}

// NewService returns a Service.
func NewService(store Store, children *child.Service, contentService *content.Service, now func() time.Time) *Service {
	return &Service{store: store, children: children, content: contentService, now: now}
}

// PutLessonProgress merges incoming into the stored progress, and returns the result.
func (s *Service) PutLessonProgress(ctx context.Context, parentID uuid.UUID, incoming model.LessonProgress) (model.LessonProgress, error) {
	if err := s.requireChildAndLesson(ctx, parentID, incoming.ChildID, incoming.LessonID); err != nil {
		return model.LessonProgress{}, err
	}
	now := s.now()
	incoming.UpdatedAt = model.ClampInstant(incoming.UpdatedAt, now)
	if incoming.CompletedAt != nil {
		incoming.CompletedAt = new(model.ClampInstant(*incoming.CompletedAt, now))
	}
	// Refusing the record for a wrong review date would also discard its scores.
	if incoming.VerseReviewedOn != nil && s.checkDate(*incoming.VerseReviewedOn) != nil {
		incoming.VerseReviewedOn = new(model.DateOf(now))
	}
	return s.store.MergeLessonProgress(ctx, parentID, incoming, mergeLessonProgress)
}

// PutHomeTask creates or confirms a task. A confirmation made in time counts however late it arrives.
func (s *Service) PutHomeTask(ctx context.Context, parentID uuid.UUID, input model.HomeTaskInput) (model.HomeTask, error) {
	if err := s.requireChildAndLesson(ctx, parentID, input.ChildID, input.LessonID); err != nil {
		return model.HomeTask{}, err
	}
	if err := s.checkDate(input.CreatedAt); err != nil {
		return model.HomeTask{}, err
	}
	task := model.HomeTask{
		ID:        uuid.NewSHA1(input.ChildID, []byte(input.LessonID.String()+input.CreatedAt.String())),
		ChildID:   input.ChildID,
		LessonID:  input.LessonID,
		CreatedAt: input.CreatedAt,
		State:     input.State,
	}
	if input.State == model.HomeTaskStateConfirmed {
		if input.ConfirmedAt == nil {
			return model.HomeTask{}, apperror.Invalid("confirmedAt is required when state is confirmed")
		}
		confirmedAt := model.ClampInstant(*input.ConfirmedAt, s.now())
		if !confirmedAt.Before(input.CreatedAt.Add(homeTaskLifetime - minUTCOffset)) {
			return model.HomeTask{}, apperror.New(model.ProblemCodeHomeTaskExpired, "the task of %s had expired at confirmedAt", input.CreatedAt)
		}
		task.ConfirmedAt, task.ConfirmedBy = &confirmedAt, &parentID
	}
	return s.store.MergeHomeTask(ctx, parentID, task, mergeHomeTask)
}

// PutLampDate records that a child lit the lamp on a local date.
func (s *Service) PutLampDate(ctx context.Context, parentID uuid.UUID, lampDate model.LampDate) error {
	if _, err := s.children.GetChild(ctx, parentID, lampDate.ChildID); err != nil {
		return err
	}
	if err := s.checkDate(lampDate.Date); err != nil {
		return err
	}
	return s.store.PutLampDate(ctx, parentID, lampDate)
}

// PutChildCard records an earned card.
func (s *Service) PutChildCard(ctx context.Context, parentID uuid.UUID, card model.ChildCard) (model.ChildCard, error) {
	if _, err := s.children.GetChild(ctx, parentID, card.ChildID); err != nil {
		return model.ChildCard{}, err
	}
	if err := s.content.RequireCard(ctx, card.CardID); err != nil {
		return model.ChildCard{}, err
	}
	card.EarnedAt = model.ClampInstant(card.EarnedAt, s.now())
	return s.store.MergeChildCard(ctx, parentID, card, mergeChildCard)
}

// GetFamilyProgress returns the records that changed after the cursor since.
func (s *Service) GetFamilyProgress(ctx context.Context, parentID uuid.UUID, since *string) (model.FamilyProgress, error) {
	previous, next, err := s.advanceCursor(ctx, parentID, since)
	if err != nil {
		return model.FamilyProgress{}, err
	}
	family, err := s.store.ListProgress(ctx, parentID, previous.revision)
	if err != nil {
		return model.FamilyProgress{}, fmt.Errorf("list progress of user %s: %w", parentID, err)
	}
	family.ContestEntries, err = s.store.ListFamilyEntries(ctx, parentID, previous.entriesAfter)
	family.Cursor, family.ServerTime = next.String(), s.now()
	return family, err
}

// ListHomeTasks returns the tasks that changed after the cursor since.
func (s *Service) ListHomeTasks(ctx context.Context, parentID uuid.UUID, since *string) (model.HomeTaskList, error) {
	previous, next, err := s.advanceCursor(ctx, parentID, since)
	if err != nil {
		return model.HomeTaskList{}, err
	}
	tasks, err := s.store.ListHomeTasks(ctx, parentID, previous.revision)
	return model.HomeTaskList{HomeTasks: tasks, Cursor: next.String()}, err
}

// advanceCursor must run before the records are read, so that a concurrent write is repeated in the
// next pull instead of being skipped.
func (s *Service) advanceCursor(ctx context.Context, parentID uuid.UUID, since *string) (previous, next cursor, err error) {
	if previous, err = parseCursor(since); err != nil {
		return cursor{}, cursor{}, err
	}
	next.entriesAfter = s.now().Add(-entryOverlap)
	if next.revision, err = s.store.GetSyncRevision(ctx, parentID); err != nil {
		return cursor{}, cursor{}, fmt.Errorf("get sync revision of user %s: %w", parentID, err)
	}
	// A cursor from the future means that the database was restored from a backup.
	if previous.revision > next.revision {
		previous = cursor{}
	}
	return previous, next, nil
}

func (s *Service) requireChildAndLesson(ctx context.Context, parentID, childID, lessonID uuid.UUID) error {
	if _, err := s.children.GetChild(ctx, parentID, childID); err != nil {
		return err
	}
	return s.content.RequireLesson(ctx, lessonID)
}

func (s *Service) checkDate(date model.Date) error {
	if date.Unix() < 0 {
		return apperror.Invalid("the date %s is before 1970", date)
	}
	if date.After(s.now().Add(maxUTCOffset)) {
		return apperror.New(model.ProblemCodeDateNotBegun, "the date %s has not begun in any time zone", date)
	}
	return nil
}
