package contest

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// GetClassResults returns how the current members did. A child who has left the class is not named,
// but keeps its rank, so that the teacher and the children see the same ranks.
func (s *Service) GetClassResults(ctx context.Context, teacherID, classID, contestID uuid.UUID) (model.ClassResults, error) {
	members, err := s.classes.ListMembers(ctx, teacherID, classID)
	if err != nil {
		return model.ClassResults{}, err
	}
	contest, err := s.contestCache.Get(ctx, contestID)
	if err != nil {
		return model.ClassResults{}, err
	}
	if !contest.BelongsTo(classID) {
		return model.ClassResults{}, apperror.NotFound("contest", contestID)
	}
	entrants, err := s.store.ListTopEntrants(ctx, contestID, math.MaxInt32)
	if err != nil {
		return model.ClassResults{}, fmt.Errorf("list entrants of contest %s: %w", contestID, err)
	}
	results := tallyResults(s.content.SignQuestions(contest.Questions), members, entrants)
	results.Contest = summarizeClassContest(contest, len(results.Results), s.now())
	return results, nil
}

func tallyResults(questions []model.Question, members []model.ClassMember, entrants []Entrant) model.ClassResults {
	results := model.ClassResults{
		Results:       []model.MemberResult{},
		AbsentMembers: members,
		Questions:     make([]model.QuestionResult, len(questions)),
	}
	for index, question := range questions {
		results.Questions[index].Question = question
	}
	for entrantIndex, rank := range computeRanks(entrants) {
		entrant := entrants[entrantIndex]
		memberIndex := slices.IndexFunc(results.AbsentMembers, func(member model.ClassMember) bool { return member.ChildID == entrant.ChildID })
		if memberIndex < 0 {
			continue
		}
		results.Results = append(results.Results, model.MemberResult{
			ChildID: entrant.ChildID, DisplayName: results.AbsentMembers[memberIndex].DisplayName, Avatar: entrant.Avatar,
			Rank: rank, Score: entrant.Score, DurationMs: entrant.DurationMs,
		})
		results.AbsentMembers = slices.Delete(results.AbsentMembers, memberIndex, memberIndex+1)
		for index, question := range questions {
			if entrant.Answers[index] == *question.CorrectIndex {
				results.Questions[index].CorrectCount++
			}
		}
	}
	return results
}
