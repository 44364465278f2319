package contest

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// drawQuestions gives the contest the questions of pool that history used least recently. The caller
// has checked the size of pool. Ties and the order are random, but the same on every replica.
func (c *Contest) drawQuestions(pool []model.Question, history []Contest) {
	random := c.newRandom()
	questions := sortByLastUse(random, pool, history)[:questionCountByKind[c.Kind]]
	shuffleQuestions(random, questions)
	c.setQuestions(questions)
}

func (c Contest) newRandom() *rand.Rand {
	var seed [32]byte
	copy(seed[:], c.ID[:])
	return rand.New(rand.NewChaCha8(seed)) //nolint:gosec // Every replica must draw the same questions.
}

// sortByLastUse returns a copy of pool, with the question that history used least recently first.
func sortByLastUse(random *rand.Rand, pool []model.Question, history []Contest) []model.Question {
	lastUseByQuestionID := map[uuid.UUID]time.Time{}
	for _, earlier := range history {
		for _, questionID := range earlier.QuestionIDs {
			if earlier.StartsAt.After(lastUseByQuestionID[questionID]) {
				lastUseByQuestionID[questionID] = earlier.StartsAt
			}
		}
	}
	questions := slices.Clone(pool)
	shuffleQuestions(random, questions)
	slices.SortStableFunc(questions, func(a, b model.Question) int {
		return lastUseByQuestionID[a.ID].Compare(lastUseByQuestionID[b.ID])
	})
	return questions
}

func (c *Contest) setQuestions(questions []model.Question) {
	c.Questions = questions
	c.QuestionIDs = make([]uuid.UUID, len(c.Questions))
	for index, question := range c.Questions {
		c.QuestionIDs[index] = question.ID
	}
}

func shuffleQuestions(random *rand.Rand, questions []model.Question) {
	random.Shuffle(len(questions), func(i, j int) { questions[i], questions[j] = questions[j], questions[i] })
}

func checkPoolSize(kind model.ContestKind, pool []model.Question) error {
	if expectedCount := questionCountByKind[kind]; len(pool) < expectedCount {
		return apperror.New(model.ProblemCodeNotEnoughQuestions, "%d questions are available, expected at least %d", len(pool), expectedCount)
	}
	return nil
}

// removeAnswers returns what a child may see while a ranked contest is open.
func removeAnswers(questions []model.Question) []model.ContestQuestion {
	result := make([]model.ContestQuestion, len(questions))
	for index, question := range questions {
		result[index] = model.ContestQuestion{
			ID: question.ID, PromptHi: question.PromptHi, PromptEn: question.PromptEn,
			PromptAudioHi: question.PromptAudioHi, PromptAudioEn: question.PromptAudioEn, Options: question.Options,
		}
	}
	return result
}
