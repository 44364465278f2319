package postgres

import (
	"context"

	"github.com/google/uuid"

	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

func (s *Store) InsertRegistration(ctx context.Context, childID, roundID uuid.UUID) error {
	return mapMissingReference(s.queries.InsertRegistration(ctx, childID, roundID), "child", childID)
}

func (s *Store) ListRegisteredRoundIDs(ctx context.Context, childID uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.ListRegisteredRoundIDs(ctx, childID)
}

func (s *Store) InsertAttempt(ctx context.Context, attempt contest.Attempt) (bool, error) {
	rowCount, err := s.queries.InsertAttempt(ctx, attempt.ChildID, attempt.RoundID, attempt.ContestID, attempt.StartedAt)
	return rowCount > 0, mapMissingReference(err, "child", attempt.ChildID)
}

func (s *Store) GetAttempt(ctx context.Context, childID, roundID uuid.UUID) (contest.Attempt, error) {
	row, err := s.queries.GetAttempt(ctx, childID, roundID)
	return contest.Attempt(row), mapNoRows(err, "attempt of child", childID)
}

func (s *Store) InsertEntry(ctx context.Context, submission contest.Submission) (*contest.Entry, error) {
	return s.entryWriter.insert(ctx, submission)
}

func (s *Store) GetEntry(ctx context.Context, parentID, childID, roundID uuid.UUID) (contest.Entry, error) {
	row, err := s.queries.GetEntry(ctx, parentID, childID, roundID)
	return contest.Entry{
		ChildID: childID, ContestID: row.ContestID, Answers: row.Answers, Score: row.Score,
		DurationMs: row.DurationMs, SubmittedAt: row.SubmittedAt, FinalRank: row.Rank,
	}, mapNoRows(err, "entry of child", childID)
}

func (s *Store) CountEntries(ctx context.Context, contestID uuid.UUID) (int, error) {
	return s.queries.CountEntries(ctx, contestID)
}

func (s *Store) CountMemberEntries(ctx context.Context, classID uuid.UUID) (map[uuid.UUID]int, error) {
	rows, err := s.queries.CountMemberEntries(ctx, &classID)
	entryCountByContestID := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		entryCountByContestID[row.ID] = row.EntryCount
	}
	return entryCountByContestID, err
}

func (s *Store) ListTopEntrants(ctx context.Context, contestID uuid.UUID, maxCount int) ([]contest.Entrant, error) {
	rows, err := s.queries.ListTopEntrants(ctx, contestID, maxCount)
	return convertRows(rows, func(row db.ListTopEntrantsRow) contest.Entrant {
		return contest.Entrant{
			Entry: contest.Entry{
				ChildID: row.ChildID, ContestID: contestID, Answers: row.Answers, Score: row.Score, DurationMs: row.DurationMs, FinalRank: row.Rank,
			},
			Avatar:      model.Avatar(row.Avatar),
			ClassNumber: row.ClassNumber,
		}
	}), err
}
