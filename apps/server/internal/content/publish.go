package content

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// CheckQuestions fails if the correctIndex of a question names no option.
func CheckQuestions(questions []model.Question) error {
	for index, question := range questions {
		if *question.CorrectIndex >= len(question.Options) {
			return apperror.Invalid("questions[%d].correctIndex is %d, expected less than %d", index, *question.CorrectIndex, len(question.Options))
		}
	}
	return nil
}

// PublishLesson stores a lesson with its questions. Its version rises only if it has changed.
func (s *Service) PublishLesson(ctx context.Context, publication model.LessonPublication) (model.PublishResult, error) {
	if err := CheckQuestions(publication.Lesson.Questions); err != nil {
		return model.PublishResult{}, err
	}
	publication.Lesson.Version = 0
	return s.putDocument(ctx, kindLesson, publication.Lesson.ID.String(), func(resolve FileMapper) any {
		publication.Lesson = resolve.mapLesson(publication.Lesson)
		return publication
	})
}

// PublishQuestionBank replaces the booklet-only and contest-only questions of stage.
func (s *Service) PublishQuestionBank(ctx context.Context, stage model.Stage, bank model.QuestionBank) (model.PublishResult, error) {
	if err := CheckQuestions(slices.Concat(bank.BookletQuestions, bank.ContestQuestions)); err != nil {
		return model.PublishResult{}, err
	}
	return s.putDocument(ctx, kindQuestionBank, string(stage), func(resolve FileMapper) any {
		return model.QuestionBank{
			BookletQuestions: resolve.MapQuestions(bank.BookletQuestions),
			ContestQuestions: resolve.MapQuestions(bank.ContestQuestions),
		}
	})
}

// PublishTopics replaces the topics.
func (s *Service) PublishTopics(ctx context.Context, topics []model.Topic) (model.PublishResult, error) {
	return s.putDocument(ctx, kindTopics, "", func(FileMapper) any { return topics })
}

// PublishCards replaces the cards.
func (s *Service) PublishCards(ctx context.Context, cards []model.Card) (model.PublishResult, error) {
	return s.putDocument(ctx, kindCards, "", func(resolve FileMapper) any { return resolve.mapCards(cards) })
}

// putDocument stores the result of build, which takes each media reference from the stored file.
func (s *Service) putDocument(ctx context.Context, kind, key string, build func(resolve FileMapper) any) (model.PublishResult, error) {
	var resolveErr error
	document := build(func(reference model.MediaFile) model.MediaFile {
		file, err := s.files.GetFile(reference.Sha256)
		if err != nil {
			resolveErr = err
		}
		return file
	})
	if apperror.IsNotFound(resolveErr) {
		return model.PublishResult{}, apperror.Invalid("upload the media first: %v", resolveErr)
	}
	if resolveErr != nil {
		return model.PublishResult{}, resolveErr
	}
	body, err := json.Marshal(document)
	if err != nil {
		return model.PublishResult{}, fmt.Errorf("encode %s document %q: %w", kind, key, err)
	}
	return s.store.PutDocument(ctx, kind, key, body)
}
