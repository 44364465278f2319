package postgres

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

const minRankCountToAnalyze = 1_000

var _ contest.Store = (*Store)(nil)

func convertContest(row db.ListStageContestsRow) contest.Contest {
	return contest.Contest{
		ID: row.ID, Kind: model.ContestKind(row.Kind), ClassID: row.ClassID, Stage: model.Stage(row.Stage), Date: model.Date{Time: row.Date},
		StartsAt: row.StartsAt, EndsAt: row.EndsAt, TopicIDs: row.TopicIds, QuestionIDs: row.QuestionIds, ClosedAt: row.ClosedAt,
	}
}

func (s *Store) InsertContest(ctx context.Context, record contest.Contest) error {
	questions, err := json.Marshal(record.Questions)
	if err != nil {
		return fmt.Errorf("encode questions: %w", err)
	}
	err = s.queries.InsertContest(ctx, db.InsertContestParams{
		ID: record.ID, Kind: string(record.Kind), ClassID: record.ClassID, Stage: string(record.Stage), Date: record.Date.Time,
		StartsAt: record.StartsAt, EndsAt: record.EndsAt, TopicIds: record.TopicIDs, QuestionIds: record.QuestionIDs, Questions: questions,
	})
	return mapMissingReference(err, "class", record.ClassID)
}

func (s *Store) GetContest(ctx context.Context, contestID uuid.UUID) (contest.Contest, error) {
	row, err := s.queries.GetContest(ctx, contestID)
	if err != nil {
		return contest.Contest{}, mapNoRows(err, "contest", contestID)
	}
	record := convertContest(db.ListStageContestsRow{
		ID: row.ID, Kind: row.Kind, ClassID: row.ClassID, Stage: row.Stage, Date: row.Date,
		StartsAt: row.StartsAt, EndsAt: row.EndsAt, TopicIds: row.TopicIds, QuestionIds: row.QuestionIds, ClosedAt: row.ClosedAt,
	})
	err = json.Unmarshal(row.Questions, &record.Questions)
	return record, err
}

func (s *Store) ListStageContests(ctx context.Context, kind model.ContestKind, stage model.Stage, from model.Date) ([]contest.Contest, error) {
	rows, err := s.queries.ListStageContests(ctx, string(kind), string(stage), from.Time)
	return convertRows(rows, convertContest), err
}

func (s *Store) ListClassContests(ctx context.Context, classID uuid.UUID) ([]contest.Contest, error) {
	rows, err := s.queries.ListClassContests(ctx, &classID)
	return convertRows(rows, func(row db.ListClassContestsRow) contest.Contest { return convertContest(db.ListStageContestsRow(row)) }), err
}

func (s *Store) UpdateContestQuestions(ctx context.Context, record contest.Contest) error {
	questions, err := json.Marshal(record.Questions)
	if err != nil {
		return fmt.Errorf("encode questions: %w", err)
	}
	return s.queries.UpdateContestQuestions(ctx, record.ID, record.QuestionIDs, questions)
}

func (s *Store) ExtendContest(ctx context.Context, contestID uuid.UUID, endsAt time.Time) error {
	return s.queries.ExtendContest(ctx, contestID, endsAt)
}

func (s *Store) DeleteContest(ctx context.Context, contestID uuid.UUID) error {
	return s.queries.DeleteContest(ctx, contestID)
}

func (s *Store) ListDueContestIDs(ctx context.Context, endedBefore time.Time) ([]uuid.UUID, error) {
	return s.queries.ListDueContestIDs(ctx, endedBefore)
}

func (s *Store) CloseContest(ctx context.Context, contestID uuid.UUID, closedAt time.Time) error {
	return pgx.BeginFunc(ctx, s.pool, func(transaction pgx.Tx) error {
		queries := s.queries.WithTx(transaction)
		if err := queries.LockContest(ctx, contestID); err != nil {
			return err
		}
		rowCount, err := queries.MarkContestClosed(ctx, contestID, &closedAt)
		if err != nil || rowCount == 0 {
			return err
		}
		rankCount, err := queries.InsertFinalRanks(ctx, contestID)
		if err != nil || rankCount < minRankCountToAnalyze {
			return err
		}
		// Plans cached while the table was small would scan all of it for each child who now reads
		// a result, until autovacuum has analyzed it.
		_, err = transaction.Exec(ctx, "ANALYZE final_ranks")
		return err
	})
}

func (s *Store) ListSummaryDueContestIDs(ctx context.Context) ([]uuid.UUID, error) {
	return s.queries.ListSummaryDueContestIDs(ctx)
}

func (s *Store) DeliverSummary(ctx context.Context, contestID uuid.UUID, send func() error) error {
	// The row stays locked while the mail is sent, and a failure rolls the flag back.
	return s.runInTransaction(ctx, func(queries *db.Queries) error {
		rowCount, err := queries.ClearSummaryDue(ctx, contestID)
		if err != nil || rowCount == 0 {
			return err
		}
		return send()
	})
}
