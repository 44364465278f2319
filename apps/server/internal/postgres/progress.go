package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
	"sankalp.org/server/internal/progress"
)

var _ progress.Store = (*Store)(nil)

func convertLessonProgress(row db.LessonProgress) model.LessonProgress {
	record := model.LessonProgress{
		ChildID: row.ChildID, LessonID: row.LessonID, StepReached: row.StepReached, CompletedAt: row.CompletedAt,
		QuizScore: &row.QuizScore, SayItBest: &row.SayItBest, UpdatedAt: row.UpdatedAt,
	}
	if row.VerseReviewedOn != nil {
		record.VerseReviewedOn = &model.Date{Time: *row.VerseReviewedOn}
	}
	return record
}

func convertHomeTask(row db.HomeTask) model.HomeTask {
	task := model.HomeTask{
		ID: row.ID, ChildID: row.ChildID, LessonID: row.LessonID, CreatedAt: model.Date{Time: row.CreatedAt},
		State: model.HomeTaskStatePending, ConfirmedAt: row.ConfirmedAt, ConfirmedBy: row.ConfirmedBy,
	}
	if row.ConfirmedAt != nil {
		task.State = model.HomeTaskStateConfirmed
	}
	return task
}

func convertChildCard(row db.ChildCard) model.ChildCard {
	return model.ChildCard{ChildID: row.ChildID, CardID: row.CardID, EarnedAt: row.EarnedAt, IsRevealed: row.IsRevealed}
}

// writeAtNextRevision holds the lock on the family's revision until write has committed.
func (s *Store) writeAtNextRevision(ctx context.Context, parentID, childID uuid.UUID, write func(queries *db.Queries, revision int64) error) error {
	err := s.runInTransaction(ctx, func(queries *db.Queries) error {
		revision, err := queries.IncrementSyncRevision(ctx, parentID)
		if err != nil {
			return err
		}
		return write(queries, revision)
	})
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ForeignKeyViolation {
		return child.NewDeletedError(childID)
	}
	return err
}

func (s *Store) MergeLessonProgress(ctx context.Context, parentID uuid.UUID, record model.LessonProgress, merge progress.Merger[model.LessonProgress]) (model.LessonProgress, error) {
	err := s.writeAtNextRevision(ctx, parentID, record.ChildID, func(queries *db.Queries, revision int64) error {
		if row, err := queries.GetLessonProgress(ctx, record.ChildID, record.LessonID); err == nil {
			record = merge(convertLessonProgress(row), record)
		} else if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		params := db.UpsertLessonProgressParams{
			ChildID: record.ChildID, LessonID: record.LessonID, StepReached: record.StepReached, CompletedAt: record.CompletedAt,
			QuizScore: *record.QuizScore, SayItBest: *record.SayItBest, UpdatedAt: record.UpdatedAt, Revision: revision,
		}
		if record.VerseReviewedOn != nil {
			params.VerseReviewedOn = &record.VerseReviewedOn.Time
		}
		return queries.UpsertLessonProgress(ctx, params)
	})
	return record, err
}

func (s *Store) MergeHomeTask(ctx context.Context, parentID uuid.UUID, task model.HomeTask, merge progress.Merger[model.HomeTask]) (model.HomeTask, error) {
	err := s.writeAtNextRevision(ctx, parentID, task.ChildID, func(queries *db.Queries, revision int64) error {
		if row, err := queries.GetHomeTask(ctx, task.ChildID, task.LessonID, task.CreatedAt.Time); err == nil {
			task = merge(convertHomeTask(row), task)
		} else if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		return queries.UpsertHomeTask(ctx, db.UpsertHomeTaskParams{
			ID: task.ID, ChildID: task.ChildID, LessonID: task.LessonID, CreatedAt: task.CreatedAt.Time,
			ConfirmedAt: task.ConfirmedAt, ConfirmedBy: task.ConfirmedBy, Revision: revision,
		})
	})
	return task, err
}

func (s *Store) MergeChildCard(ctx context.Context, parentID uuid.UUID, card model.ChildCard, merge progress.Merger[model.ChildCard]) (model.ChildCard, error) {
	err := s.writeAtNextRevision(ctx, parentID, card.ChildID, func(queries *db.Queries, revision int64) error {
		if row, err := queries.GetChildCard(ctx, card.ChildID, card.CardID); err == nil {
			card = merge(convertChildCard(row), card)
		} else if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		return queries.UpsertChildCard(ctx, db.UpsertChildCardParams{
			ChildID: card.ChildID, CardID: card.CardID, EarnedAt: card.EarnedAt, IsRevealed: card.IsRevealed, Revision: revision,
		})
	})
	return card, err
}

func (s *Store) PutLampDate(ctx context.Context, parentID uuid.UUID, lampDate model.LampDate) error {
	return s.writeAtNextRevision(ctx, parentID, lampDate.ChildID, func(queries *db.Queries, revision int64) error {
		return queries.InsertLampDate(ctx, lampDate.ChildID, lampDate.Date.Time, revision)
	})
}

func (s *Store) GetSyncRevision(ctx context.Context, parentID uuid.UUID) (int64, error) {
	revision, err := s.queries.GetSyncRevision(ctx, parentID)
	return revision, mapNoRows(err, "account", parentID)
}

func (s *Store) ListProgress(ctx context.Context, parentID uuid.UUID, afterRevision int64) (model.FamilyProgress, error) {
	progressRows, progressErr := s.queries.ListLessonProgress(ctx, parentID, afterRevision)
	lampRows, lampErr := s.queries.ListLampDates(ctx, parentID, afterRevision)
	cardRows, cardErr := s.queries.ListChildCards(ctx, parentID, afterRevision)
	return model.FamilyProgress{
		Progress: convertRows(progressRows, convertLessonProgress),
		LampDates: convertRows(lampRows, func(row db.LampDate) model.LampDate {
			return model.LampDate{ChildID: row.ChildID, Date: model.Date{Time: row.Date}}
		}),
		Cards: convertRows(cardRows, convertChildCard),
	}, errors.Join(progressErr, lampErr, cardErr)
}

func (s *Store) ListHomeTasks(ctx context.Context, parentID uuid.UUID, afterRevision int64) ([]model.HomeTask, error) {
	rows, err := s.queries.ListHomeTasks(ctx, parentID, afterRevision)
	return convertRows(rows, convertHomeTask), err
}

func (s *Store) ListFamilyEntries(ctx context.Context, parentID uuid.UUID, submittedAfter time.Time) ([]model.ContestEntry, error) {
	rows, err := s.queries.ListFamilyEntries(ctx, parentID, submittedAfter)
	return convertRows(rows, func(row db.ListFamilyEntriesRow) model.ContestEntry {
		return model.ContestEntry{
			ContestID: row.ContestID, ChildID: row.ChildID, Kind: model.ContestKind(row.Kind), Date: model.Date{Time: row.Date},
			Score: row.Score, QuestionCount: row.QuestionCount, DurationMs: row.DurationMs, SubmittedAt: row.SubmittedAt,
		}
	}), err
}
