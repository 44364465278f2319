package memory

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/certificate"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

type entryRow struct {
	contest.Entry
	roundID     uuid.UUID
	classNumber int
	// certificateID is uuid.Nil except in a yearly contest.
	certificateID uuid.UUID
}

func (r *childRow) findAttempt(roundID uuid.UUID) (contest.Attempt, bool) {
	return findFirst(r.attempts, func(attempt contest.Attempt) bool { return attempt.RoundID == roundID })
}

func (r *childRow) findEntry(roundID uuid.UUID) (entryRow, bool) {
	return findFirst(r.entries, func(entry entryRow) bool { return entry.roundID == roundID })
}

func (s *Store) attachFinalRank(entry contest.Entry) contest.Entry {
	if rank, isRanked := s.contests[entry.ContestID].finalRankByResult[entryResult{entry.Score, entry.DurationMs}]; isRanked {
		entry.FinalRank = &rank
	}
	return entry
}

func (s *Store) listEntrants(contestID uuid.UUID) []contest.Entrant {
	entrants := []contest.Entrant{}
	for _, row := range s.children {
		if entry, hasEntered := findFirst(row.entries, func(entry entryRow) bool { return entry.ContestID == contestID }); hasEntered {
			entrants = append(entrants, contest.Entrant{Entry: s.attachFinalRank(entry.Entry), Avatar: row.Avatar, ClassNumber: entry.classNumber})
		}
	}
	slices.SortFunc(entrants, func(a, b contest.Entrant) int {
		return cmp.Or(cmp.Compare(b.Score, a.Score), cmp.Compare(a.DurationMs, b.DurationMs), compareIDs(a.ChildID, b.ChildID))
	})
	return entrants
}

func (s *Store) listCertificates(row *childRow) []certificate.Record {
	var records []certificate.Record
	for _, entry := range row.entries {
		if entry.certificateID == uuid.Nil {
			continue
		}
		yearly := s.contests[entry.ContestID]
		records = append(records, certificate.Record{
			ID: entry.certificateID, ChildID: row.ID, ContestID: entry.ContestID, IssuedAt: entry.SubmittedAt,
			Inscription: certificate.Inscription{
				ChildName: row.DisplayName, ClassNumber: entry.classNumber, Stage: yearly.Stage,
				ContestDate: yearly.Date.Time, Rank: s.attachFinalRank(entry.Entry).FinalRank,
			},
		})
	}
	return records
}

func (s *Store) InsertRegistration(_ context.Context, childID, roundID uuid.UUID) error {
	defer s.lock()()
	if row := s.getChildRowOrEmpty(childID); !slices.Contains(row.registeredRoundIDs, roundID) {
		row.registeredRoundIDs = append(row.registeredRoundIDs, roundID)
	}
	return nil
}

func (s *Store) ListRegisteredRoundIDs(_ context.Context, childID uuid.UUID) ([]uuid.UUID, error) {
	defer s.lock()()
	return slices.Clone(s.getChildRowOrEmpty(childID).registeredRoundIDs), nil
}

func (s *Store) InsertAttempt(_ context.Context, attempt contest.Attempt) (bool, error) {
	defer s.lock()()
	row := s.getChildRowOrEmpty(attempt.ChildID)
	_, exists := row.findAttempt(attempt.RoundID)
	if !exists {
		row.attempts = append(row.attempts, attempt)
	}
	return !exists, nil
}

func (s *Store) GetAttempt(_ context.Context, childID, roundID uuid.UUID) (contest.Attempt, error) {
	defer s.lock()()
	if attempt, exists := s.getChildRowOrEmpty(childID).findAttempt(roundID); exists {
		return attempt, nil
	}
	return contest.Attempt{}, apperror.NotFound("attempt of child", childID)
}

func (s *Store) InsertEntry(_ context.Context, submission contest.Submission) (*contest.Entry, error) {
	defer s.lock()()
	row, target := s.getChildRowOrEmpty(submission.ChildID), s.contests[submission.ContestID]
	_, hasEntered := row.findEntry(submission.RoundID)
	if row.parentID != submission.ParentID || hasEntered || target == nil || target.ClosedAt != nil {
		return nil, nil
	}
	entry := entryRow{Entry: submission.Entry, roundID: submission.RoundID, classNumber: row.ClassNumber}
	if target.Kind != model.ContestKindDaily {
		attempt, _ := row.findAttempt(submission.RoundID)
		if attempt.ContestID != submission.ContestID {
			return nil, nil
		}
		entry.DurationMs = min(entry.DurationMs, int(entry.SubmittedAt.Sub(attempt.StartedAt).Milliseconds()))
	}
	entry.DurationMs = max(entry.DurationMs, submission.MinDurationMs)
	if target.Kind == model.ContestKindYearly {
		entry.certificateID = uuid.New()
	}
	row.entries = append(row.entries, entry)
	return &entry.Entry, nil
}

func (s *Store) GetEntry(_ context.Context, parentID, childID, roundID uuid.UUID) (contest.Entry, error) {
	defer s.lock()()
	row := s.getChildRowOrEmpty(childID)
	if entry, exists := row.findEntry(roundID); exists && row.parentID == parentID {
		return s.attachFinalRank(entry.Entry), nil
	}
	return contest.Entry{}, apperror.NotFound("entry of child", childID)
}

func (s *Store) CountEntries(_ context.Context, contestID uuid.UUID) (int, error) {
	defer s.lock()()
	return len(s.listEntrants(contestID)), nil
}

func (s *Store) CountMemberEntries(_ context.Context, classID uuid.UUID) (map[uuid.UUID]int, error) {
	defer s.lock()()
	entryCountByContestID := map[uuid.UUID]int{}
	for _, member := range s.listMembers(classID) {
		for _, entry := range s.children[member.ChildID].entries {
			if s.contests[entry.ContestID].BelongsTo(classID) {
				entryCountByContestID[entry.ContestID]++
			}
		}
	}
	return entryCountByContestID, nil
}

func (s *Store) ListTopEntrants(_ context.Context, contestID uuid.UUID, maxCount int) ([]contest.Entrant, error) {
	defer s.lock()()
	entrants := s.listEntrants(contestID)
	return entrants[:min(len(entrants), maxCount)], nil
}

func (s *Store) ListFamilyEntries(_ context.Context, parentID uuid.UUID, submittedAfter time.Time) ([]model.ContestEntry, error) {
	defer s.lock()()
	entries := []model.ContestEntry{}
	for _, row := range s.listChildRows(parentID) {
		for _, entry := range row.entries {
			if entry.SubmittedAt.After(submittedAfter) {
				entries = append(entries, s.contests[entry.ContestID].SummarizeEntry(entry.Entry))
			}
		}
	}
	return entries, nil
}

func (s *Store) ListCertificates(_ context.Context, parentID uuid.UUID) ([]certificate.Record, error) {
	defer s.lock()()
	var records []certificate.Record
	for _, row := range s.listChildRows(parentID) {
		records = append(records, s.listCertificates(row)...)
	}
	slices.SortFunc(records, func(a, b certificate.Record) int {
		return cmp.Or(b.IssuedAt.Compare(a.IssuedAt), compareIDs(a.ID, b.ID))
	})
	return records, nil
}

func (s *Store) GetCertificate(_ context.Context, certificateID uuid.UUID) (certificate.Record, error) {
	defer s.lock()()
	for _, row := range s.children {
		if record, exists := findFirst(s.listCertificates(row), func(record certificate.Record) bool { return record.ID == certificateID }); exists {
			return record, nil
		}
	}
	return certificate.Record{}, apperror.NotFound("certificate", certificateID)
}
