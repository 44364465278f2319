package memory

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

type entryResult struct {
	score, durationMs int
}

type contestRow struct {
	contest.Contest
	isSummaryDue      bool
	finalRankByResult map[entryResult]int
}

func (s *Store) listContests(matches func(*contestRow) bool) []contest.Contest {
	contests := []contest.Contest{}
	for _, row := range s.contests {
		if matches(row) {
			listed := row.Contest
			listed.Questions = nil
			contests = append(contests, listed)
		}
	}
	slices.SortFunc(contests, func(a, b contest.Contest) int { return cmp.Or(a.StartsAt.Compare(b.StartsAt), compareIDs(a.ID, b.ID)) })
	return contests
}

func (s *Store) InsertContest(_ context.Context, record contest.Contest) error {
	defer s.lock()()
	conflicts := s.listContests(func(row *contestRow) bool {
		return row.ID == record.ID || record.ClassID != nil && row.BelongsTo(*record.ClassID) && row.Date.Equal(record.Date.Time)
	})
	if len(conflicts) == 0 {
		s.contests[record.ID] = &contestRow{Contest: record}
	}
	return nil
}

func (s *Store) GetContest(_ context.Context, contestID uuid.UUID) (contest.Contest, error) {
	defer s.lock()()
	if row := s.contests[contestID]; row != nil {
		return row.Contest, nil
	}
	return contest.Contest{}, apperror.NotFound("contest", contestID)
}

func (s *Store) ListStageContests(_ context.Context, kind model.ContestKind, stage model.Stage, from model.Date) ([]contest.Contest, error) {
	defer s.lock()()
	return s.listContests(func(row *contestRow) bool {
		return row.Kind == kind && row.Stage == stage && !row.Date.Before(from.Time)
	}), nil
}

func (s *Store) ListClassContests(_ context.Context, classID uuid.UUID) ([]contest.Contest, error) {
	defer s.lock()()
	return s.listContests(func(row *contestRow) bool { return row.BelongsTo(classID) }), nil
}

func (s *Store) UpdateContestQuestions(_ context.Context, record contest.Contest) error {
	defer s.lock()()
	if row := s.contests[record.ID]; row != nil {
		row.QuestionIDs, row.Questions = record.QuestionIDs, record.Questions
	}
	return nil
}

func (s *Store) ExtendContest(_ context.Context, contestID uuid.UUID, endsAt time.Time) error {
	defer s.lock()()
	if row := s.contests[contestID]; row != nil && row.ClosedAt == nil && row.EndsAt.Before(endsAt) {
		row.EndsAt = endsAt
	}
	return nil
}

func (s *Store) DeleteContest(_ context.Context, contestID uuid.UUID) error {
	defer s.lock()()
	delete(s.contests, contestID)
	return nil
}

func (s *Store) listContestIDs(matches func(*contestRow) bool) []uuid.UUID {
	contestIDs := []uuid.UUID{}
	for _, listed := range s.listContests(matches) {
		contestIDs = append(contestIDs, listed.ID)
	}
	return contestIDs
}

func (s *Store) ListDueContestIDs(_ context.Context, endedBefore time.Time) ([]uuid.UUID, error) {
	defer s.lock()()
	return s.listContestIDs(func(row *contestRow) bool {
		return row.Kind != model.ContestKindDaily && row.ClosedAt == nil && row.EndsAt.Before(endedBefore)
	}), nil
}

func (s *Store) ListSummaryDueContestIDs(context.Context) ([]uuid.UUID, error) {
	defer s.lock()()
	return s.listContestIDs(func(row *contestRow) bool { return row.isSummaryDue }), nil
}

func (s *Store) CloseContest(_ context.Context, contestID uuid.UUID, closedAt time.Time) error {
	defer s.lock()()
	row := s.contests[contestID]
	if row == nil || row.ClosedAt != nil {
		return nil
	}
	row.ClosedAt, row.isSummaryDue, row.finalRankByResult = &closedAt, row.ClassID != nil, map[entryResult]int{}
	// Reverse iteration gives equal results the rank of the lowest index.
	for index, entrant := range slices.Backward(s.listEntrants(contestID)) {
		row.finalRankByResult[entryResult{entrant.Score, entrant.DurationMs}] = index + 1
	}
	return nil
}

func (s *Store) DeliverSummary(_ context.Context, contestID uuid.UUID, send func() error) error {
	defer s.lock()()
	row := s.contests[contestID]
	if row == nil || !row.isSummaryDue {
		return nil
	}
	err := send()
	row.isSummaryDue = err != nil
	return err
}
