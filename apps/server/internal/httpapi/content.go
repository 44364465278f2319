package httpapi

import (
	"context"
)

func (s *Server) ListTopics(ctx context.Context, _ ListTopicsRequestObject) (ListTopicsResponseObject, error) {
	topics, err := s.Content.ListTopics(ctx)
	return ListTopics200JSONResponse{Topics: topics}, err
}

func (s *Server) ListCards(ctx context.Context, _ ListCardsRequestObject) (ListCardsResponseObject, error) {
	cards, err := s.Content.ListCards(ctx)
	return ListCards200JSONResponse{Cards: cards}, err
}

func (s *Server) ListLessons(ctx context.Context, request ListLessonsRequestObject) (ListLessonsResponseObject, error) {
	var since int64
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	manifest, err := s.Content.GetManifest(ctx, request.Params.Stage, since)
	return ListLessons200JSONResponse(manifest), err
}

func (s *Server) GetLesson(ctx context.Context, request GetLessonRequestObject) (GetLessonResponseObject, error) {
	lesson, err := s.Content.GetLesson(ctx, request.ID)
	return GetLesson200JSONResponse(lesson), err
}

func (s *Server) GetBooklet(ctx context.Context, request GetBookletRequestObject) (GetBookletResponseObject, error) {
	questions, err := s.Content.ListBookletQuestions(ctx, request.Params.Stage)
	return GetBooklet200JSONResponse{Questions: s.Content.SignQuestions(questions)}, err
}

func (s *Server) PublishLesson(ctx context.Context, request PublishLessonRequestObject) (PublishLessonResponseObject, error) {
	result, err := s.Content.PublishLesson(ctx, *request.Body)
	return PublishLesson200JSONResponse(result), err
}

func (s *Server) PublishQuestions(ctx context.Context, request PublishQuestionsRequestObject) (PublishQuestionsResponseObject, error) {
	result, err := s.Content.PublishQuestionBank(ctx, request.Params.Stage, *request.Body)
	return PublishQuestions200JSONResponse(result), err
}

func (s *Server) PublishTopics(ctx context.Context, request PublishTopicsRequestObject) (PublishTopicsResponseObject, error) {
	result, err := s.Content.PublishTopics(ctx, request.Body.Topics)
	return PublishTopics200JSONResponse(result), err
}

func (s *Server) PublishCards(ctx context.Context, request PublishCardsRequestObject) (PublishCardsResponseObject, error) {
	result, err := s.Content.PublishCards(ctx, request.Body.Cards)
	return PublishCards200JSONResponse(result), err
}
