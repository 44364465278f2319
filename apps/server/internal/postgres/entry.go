package postgres

import (
	"context"
	"strconv"
	"strings"
	"time"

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
	isInserted, err := s.attemptWriter.write(ctx, attempt)
	return isInserted, mapMissingReference(err, "child", attempt.ChildID)
}

func (s *Store) insertAttempts(ctx context.Context, attempts []contest.Attempt) ([]bool, error) {
	var childIDs, roundIDs, contestIDs []uuid.UUID
	var startTimes []time.Time
	for _, attempt := range attempts {
		childIDs = append(childIDs, attempt.ChildID)
		roundIDs = append(roundIDs, attempt.RoundID)
		contestIDs = append(contestIDs, attempt.ContestID)
		startTimes = append(startTimes, attempt.StartedAt)
	}
	insertedIndexes, err := s.queries.InsertAttempts(ctx, childIDs, roundIDs, contestIDs, startTimes)
	isInserted := make([]bool, len(attempts))
	for _, index := range insertedIndexes {
		isInserted[index] = true
	}
	return isInserted, err
}

func (s *Store) GetAttempt(ctx context.Context, childID, roundID uuid.UUID) (contest.Attempt, error) {
	row, err := s.queries.GetAttempt(ctx, childID, roundID)
	return contest.Attempt(row), mapNoRows(err, "attempt of child", childID)
}

func (s *Store) InsertEntry(ctx context.Context, submission contest.Submission) (*contest.Entry, error) {
	entry, err := s.entryWriter.write(ctx, submission)
	return entry, mapMissingReference(err, "child", submission.ChildID)
}

func (s *Store) insertEntries(ctx context.Context, submissions []contest.Submission) ([]*contest.Entry, error) {
	var params db.InsertEntriesParams
	for index, submission := range submissions {
		params.BatchIndexes = append(params.BatchIndexes, index)
		params.ChildIds = append(params.ChildIds, submission.ChildID)
		params.ParentIds = append(params.ParentIds, submission.ParentID)
		params.RoundIds = append(params.RoundIds, submission.RoundID)
		params.ContestIds = append(params.ContestIds, submission.ContestID)
		params.Answers = append(params.Answers, formatArrayLiteral(submission.Answers))
		params.Scores = append(params.Scores, submission.Score)
		params.DurationsMs = append(params.DurationsMs, submission.DurationMs)
		params.MinDurationsMs = append(params.MinDurationsMs, submission.MinDurationMs)
		params.SubmissionTimes = append(params.SubmissionTimes, submission.SubmittedAt)
	}
	rows, err := s.queries.InsertEntries(ctx, params)
	entries := make([]*contest.Entry, len(submissions))
	for _, row := range rows {
		entry := submissions[row.BatchIndex].Entry
		entry.DurationMs = row.DurationMs
		entries[row.BatchIndex] = &entry
	}
	return entries, err
}

// formatArrayLiteral is needed because unnest would flatten an array of arrays.
func formatArrayLiteral(values []int) string {
	return "{" + strings.Join(convertRows(values, strconv.Itoa), ",") + "}"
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
