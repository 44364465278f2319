package contest

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

// SnapshotFreezeLeadTime is how long before its start the questions of a national contest become
// final. It exceeds the timeout of a task plus RefreshInterval, so every replica opens with the same ones.
const SnapshotFreezeLeadTime = 5 * time.Minute

// refreshSnapshots applies the published contest-only questions to the national contests of
// calendar that are not frozen yet.
func (s *Service) refreshSnapshots(ctx context.Context, calendar stageCalendar) error {
	for _, kind := range nationalKinds {
		for _, listed := range calendar[kind] {
			if !s.now().Before(listed.StartsAt.Add(-SnapshotFreezeLeadTime)) {
				continue
			}
			if err := s.refreshSnapshot(ctx, listed.ID); err != nil {
				return fmt.Errorf("refresh questions of contest %s: %w", listed.ID, err)
			}
		}
	}
	return nil
}

func (s *Service) refreshSnapshot(ctx context.Context, contestID uuid.UUID) error {
	contest, err := s.store.GetContest(ctx, contestID)
	if err != nil {
		return err
	}
	pool, err := s.content.ListContestOnlyQuestions(ctx, contest.Stage)
	if err != nil {
		return err
	}
	history, err := s.listNationalHistory(ctx, contest.Stage, contest.StartsAt)
	if err != nil {
		return err
	}
	questions, unreplacedCount := contest.reviseQuestions(pool, history)
	if unreplacedCount > 0 {
		s.logger.WarnContext(ctx, "too few contest-only questions to replace withdrawn ones", "contestId", contestID, "unreplacedCount", unreplacedCount)
	}
	if reflect.DeepEqual(questions, contest.Questions) {
		return nil
	}
	contest.setQuestions(questions)
	if err := s.store.UpdateContestQuestions(ctx, contest); err != nil {
		return err
	}
	s.invalidateContest(contest)
	return nil
}

// reviseQuestions returns the version in pool of each question. One that pool lacks is replaced by
// the least recently used other question, or stays if there is none.
func (c Contest) reviseQuestions(pool []model.Question, history []Contest) (questions []model.Question, unreplacedCount int) {
	replacements := slices.DeleteFunc(sortByLastUse(c.newRandom(), pool, history), func(question model.Question) bool {
		return slices.Contains(c.QuestionIDs, question.ID)
	})
	questions = slices.Clone(c.Questions)
	for index, question := range questions {
		poolIndex := slices.IndexFunc(pool, func(published model.Question) bool { return published.ID == question.ID })
		switch {
		case poolIndex >= 0:
			questions[index] = pool[poolIndex]
		case len(replacements) > 0:
			questions[index], replacements = replacements[0], replacements[1:]
		default:
			unreplacedCount++
		}
	}
	return questions, unreplacedCount
}
