package httpapi

import (
	"context"

	"sankalp.org/server/internal/model"
)

func (s *Server) GetFamilyProgress(ctx context.Context, request GetFamilyProgressRequestObject) (GetFamilyProgressResponseObject, error) {
	family, err := s.Progress.GetFamilyProgress(ctx, getUserID(ctx), request.Params.Since)
	return GetFamilyProgress200JSONResponse(family), err
}

func (s *Server) PutLessonProgress(ctx context.Context, request PutLessonProgressRequestObject) (PutLessonProgressResponseObject, error) {
	merged, err := s.Progress.PutLessonProgress(ctx, getUserID(ctx), *request.Body)
	return PutLessonProgress200JSONResponse(merged), err
}

func (s *Server) ListHomeTasks(ctx context.Context, request ListHomeTasksRequestObject) (ListHomeTasksResponseObject, error) {
	tasks, err := s.Progress.ListHomeTasks(ctx, getUserID(ctx), request.Params.Since)
	return ListHomeTasks200JSONResponse(tasks), err
}

func (s *Server) PutHomeTask(ctx context.Context, request PutHomeTaskRequestObject) (PutHomeTaskResponseObject, error) {
	task, err := s.Progress.PutHomeTask(ctx, getUserID(ctx), *request.Body)
	return PutHomeTask200JSONResponse(task), err
}

func (s *Server) PutLampDate(ctx context.Context, request PutLampDateRequestObject) (PutLampDateResponseObject, error) {
	lampDate := model.LampDate{ChildID: request.ID, Date: request.Date}
	return PutLampDate200JSONResponse(lampDate), s.Progress.PutLampDate(ctx, getUserID(ctx), lampDate)
}

func (s *Server) PutChildCard(ctx context.Context, request PutChildCardRequestObject) (PutChildCardResponseObject, error) {
	card, err := s.Progress.PutChildCard(ctx, getUserID(ctx), model.ChildCard{
		ChildID: request.ID, CardID: request.CardID, EarnedAt: request.Body.EarnedAt, IsRevealed: request.Body.IsRevealed,
	})
	return PutChildCard200JSONResponse(card), err
}
