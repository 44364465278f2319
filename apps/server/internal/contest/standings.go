package contest

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const entrantIDByteCount = 8

// StandingsSnapshot is the top of a contest, shared by all its readers. It never has Own.
type StandingsSnapshot struct {
	model.Standings
	// JSON is Standings, encoded once.
	JSON []byte
}

// GetStandings also returns the standing of childID, if that is set and the child has an entry.
func (s *Service) GetStandings(ctx context.Context, userID, contestID uuid.UUID, childID *uuid.UUID) (*StandingsSnapshot, *model.OwnStanding, error) {
	contest, err := s.getVisibleContest(ctx, userID, contestID)
	if err != nil {
		return nil, nil, err
	}
	snapshot, err := s.standingsCache.Get(ctx, contestID)
	if err != nil || childID == nil {
		return snapshot, nil, err
	}
	entry, err := s.findRoundEntry(ctx, userID, *childID, contest)
	if err != nil || entry == nil || entry.ContestID != contestID {
		return snapshot, nil, err
	}

	own := &model.OwnStanding{EntrantID: computeEntrantID(contestID, *childID), Score: entry.Score, DurationMs: entry.DurationMs, Rank: entry.FinalRank}
	// In a small contest, a child who has just finished expects to be listed at once.
	if snapshot.EntryCount < TopCount && snapshot.findRank(own.EntrantID) == nil {
		if snapshot, err = s.reloadStandings(ctx, contestID); err != nil {
			return nil, nil, err
		}
	}
	if own.Rank == nil {
		own.Rank = snapshot.findRank(own.EntrantID)
	}
	return snapshot, own, nil
}

// WatchStandings subscribes to a contest, starting with its current standings.
func (s *Service) WatchStandings(ctx context.Context, userID, contestID uuid.UUID) (*Subscription, error) {
	snapshot, _, err := s.GetStandings(ctx, userID, contestID, nil)
	if err != nil {
		return nil, err
	}
	return s.standingsFeed.subscribe(snapshot), nil
}

// getVisibleContest returns a national contest to anyone, and a weekly contest to its teacher and
// to the parents of its members and entrants.
func (s *Service) getVisibleContest(ctx context.Context, userID, contestID uuid.UUID) (Contest, error) {
	contest, err := s.contestCache.Get(ctx, contestID)
	if err != nil || contest.isNational() {
		return contest, err
	}
	if contest.Kind == model.ContestKindDaily {
		return Contest{}, apperror.NotFound("ranked contest", contestID)
	}
	if contest.ClassID != nil {
		if _, err := s.classes.GetClass(ctx, userID, *contest.ClassID); !apperror.IsNotFound(err) {
			return contest, err
		}
	}
	family, err := s.children.ListChildren(ctx, userID)
	if err != nil {
		return Contest{}, fmt.Errorf("list children of user %s: %w", userID, err)
	}
	for _, child := range family.Children {
		if isMember, err := s.isClassMember(ctx, contest, child.ID); isMember || err != nil {
			return contest, err
		}
		if entry, err := s.findRoundEntry(ctx, userID, child.ID, contest); entry != nil || err != nil {
			return contest, err
		}
	}
	return Contest{}, apperror.NotFound("contest", contestID)
}

func (s *Service) reloadStandings(ctx context.Context, contestID uuid.UUID) (*StandingsSnapshot, error) {
	s.standingsCache.Invalidate(contestID)
	return s.standingsCache.Get(ctx, contestID)
}

func (s *Service) loadStandings(ctx context.Context, contestID uuid.UUID) (*StandingsSnapshot, error) {
	// The contest is read first, so that standings marked final have every entry.
	contest, err := s.store.GetContest(ctx, contestID)
	if err != nil {
		return nil, err
	}
	entryCount, err := s.store.CountEntries(ctx, contestID)
	if err != nil {
		return nil, fmt.Errorf("count entries of contest %s: %w", contestID, err)
	}
	entrants, err := s.store.ListTopEntrants(ctx, contestID, TopCount)
	if err != nil {
		return nil, fmt.Errorf("list top entrants of contest %s: %w", contestID, err)
	}
	standings := model.Standings{
		ContestID: contestID, IsFinal: contest.ClosedAt != nil, EntryCount: max(entryCount, len(entrants)),
		Top: make([]model.Standing, len(entrants)),
	}
	for index, rank := range computeRanks(entrants) {
		entrant := entrants[index]
		standings.Top[index] = model.Standing{
			Rank: rank, EntrantID: computeEntrantID(contestID, entrant.ChildID), Avatar: entrant.Avatar,
			ClassNumber: entrant.ClassNumber, Score: entrant.Score, DurationMs: entrant.DurationMs,
		}
	}
	encoded, err := json.Marshal(standings)
	return &StandingsSnapshot{Standings: standings, JSON: encoded}, err
}

func (s *StandingsSnapshot) findRank(entrantID string) *int {
	for _, standing := range s.Top {
		if standing.EntrantID == entrantID {
			return new(standing.Rank)
		}
	}
	return nil
}

// computeRanks takes entrants in order. Equal results share a rank (1, 2, 2, 4), and a final rank
// stays as it is when a better entrant is deleted.
func computeRanks(entrants []Entrant) []int {
	ranks := make([]int, len(entrants))
	for index, entrant := range entrants {
		switch {
		case entrant.FinalRank != nil:
			ranks[index] = *entrant.FinalRank
		case index > 0 && entrant.Score == entrants[index-1].Score && entrant.DurationMs == entrants[index-1].DurationMs:
			ranks[index] = ranks[index-1]
		default:
			ranks[index] = index + 1
		}
	}
	return ranks
}

func computeEntrantID(contestID, childID uuid.UUID) string {
	hash := sha256.Sum256([]byte(contestID.String() + ":" + childID.String()))
	return hex.EncodeToString(hash[:entrantIDByteCount])
}
