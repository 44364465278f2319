package content

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

type catalogLesson struct {
	model.Lesson
	isPublished bool
	revision    int64
	sizeBytes   int64
}

// catalog is an immutable snapshot of all content. Its media references have no URL.
type catalog struct {
	revision    int64
	topics      []model.Topic
	cards       []model.Card
	lessons     []*catalogLesson
	lessonByID  map[uuid.UUID]*catalogLesson
	bankByStage map[model.Stage]model.QuestionBank
}

func buildCatalog(documents []Document) (*catalog, error) {
	result := &catalog{
		topics:      []model.Topic{},
		lessonByID:  map[uuid.UUID]*catalogLesson{},
		bankByStage: map[model.Stage]model.QuestionBank{},
	}
	for _, document := range documents {
		if err := result.addDocument(document); err != nil {
			return nil, fmt.Errorf("decode %s document %q: %w", document.Kind, document.Key, err)
		}
		result.revision = max(result.revision, document.Revision)
	}
	slices.SortStableFunc(result.lessons, func(a, b *catalogLesson) int {
		return cmp.Or(cmp.Compare(a.TopicID, b.TopicID), cmp.Compare(a.Order, b.Order))
	})
	return result, nil
}

func (c *catalog) addDocument(document Document) error {
	switch document.Kind {
	case kindTopics:
		return json.Unmarshal(document.Body, &c.topics)
	case kindCards:
		return json.Unmarshal(document.Body, &c.cards)
	case kindQuestionBank:
		var bank model.QuestionBank
		err := json.Unmarshal(document.Body, &bank)
		c.bankByStage[model.Stage(document.Key)] = bank
		return err
	case kindLesson:
		var publication model.LessonPublication
		if err := json.Unmarshal(document.Body, &publication); err != nil {
			return err
		}
		lesson := &catalogLesson{
			Lesson:      publication.Lesson,
			isPublished: *publication.IsPublished,
			revision:    document.Revision,
			sizeBytes:   computeDownloadSize(publication.Lesson),
		}
		lesson.Version = document.Version
		c.lessons = append(c.lessons, lesson)
		c.lessonByID[lesson.ID] = lesson
	}
	return nil
}

func (c *catalog) listBookletQuestions(stage model.Stage) []model.Question {
	var questions []model.Question
	for _, lesson := range c.lessons {
		if lesson.isPublished && lesson.Stage == stage {
			questions = append(questions, lesson.Questions...)
		}
	}
	questions = append(questions, c.bankByStage[stage].BookletQuestions...)
	slices.SortStableFunc(questions, func(a, b model.Question) int { return cmp.Compare(a.TopicID, b.TopicID) })
	return questions
}
