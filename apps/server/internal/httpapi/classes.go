package httpapi

import (
	"bytes"
	"context"

	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func (s *Server) ListClasses(ctx context.Context, _ ListClassesRequestObject) (ListClassesResponseObject, error) {
	if err := s.Accounts.RequireRole(ctx, getUserID(ctx), model.RoleTeacher); err != nil {
		return nil, err
	}
	classes, err := s.Classes.ListClasses(ctx, getUserID(ctx))
	return ListClasses200JSONResponse{Classes: classes}, err
}

func (s *Server) CreateClass(ctx context.Context, request CreateClassRequestObject) (CreateClassResponseObject, error) {
	if err := s.Accounts.RequireRole(ctx, getUserID(ctx), model.RoleTeacher); err != nil {
		return nil, err
	}
	class, err := s.Classes.CreateClass(ctx, getUserID(ctx), *request.Body)
	return CreateClass200JSONResponse(class), err
}

func (s *Server) RenameClass(ctx context.Context, request RenameClassRequestObject) (RenameClassResponseObject, error) {
	class, err := s.Classes.RenameClass(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return RenameClass200JSONResponse(class), err
}

func (s *Server) RegenerateClassCode(ctx context.Context, request RegenerateClassCodeRequestObject) (RegenerateClassCodeResponseObject, error) {
	class, err := s.Classes.RegenerateCode(ctx, getUserID(ctx), request.ID)
	return RegenerateClassCode200JSONResponse(class), err
}

func (s *Server) DeleteClass(ctx context.Context, request DeleteClassRequestObject) (DeleteClassResponseObject, error) {
	return DeleteClass204Response{}, s.Classes.DeleteClass(ctx, getUserID(ctx), request.ID)
}

func (s *Server) JoinClass(ctx context.Context, request JoinClassRequestObject) (JoinClassResponseObject, error) {
	class, err := s.Classes.JoinClass(ctx, getUserID(ctx), *request.Body)
	return JoinClass200JSONResponse(class), err
}

func (s *Server) ListClassMembers(ctx context.Context, request ListClassMembersRequestObject) (ListClassMembersResponseObject, error) {
	members, err := s.Classes.ListMembers(ctx, getUserID(ctx), request.ID)
	return ListClassMembers200JSONResponse{Members: members}, err
}

func (s *Server) RemoveClassMember(ctx context.Context, request RemoveClassMemberRequestObject) (RemoveClassMemberResponseObject, error) {
	return RemoveClassMember204Response{}, s.Classes.RemoveMember(ctx, getUserID(ctx), request.ID, request.ChildID)
}

func (s *Server) ListClassContests(ctx context.Context, request ListClassContestsRequestObject) (ListClassContestsResponseObject, error) {
	contests, err := s.Contests.ListClassContests(ctx, getUserID(ctx), request.ID)
	return ListClassContests200JSONResponse{Contests: contests}, err
}

func (s *Server) ScheduleWeeklyContest(ctx context.Context, request ScheduleWeeklyContestRequestObject) (ScheduleWeeklyContestResponseObject, error) {
	scheduled, err := s.Contests.ScheduleWeeklyContest(ctx, getUserID(ctx), request.ID, *request.Body)
	return ScheduleWeeklyContest200JSONResponse(scheduled), err
}

func (s *Server) CancelWeeklyContest(ctx context.Context, request CancelWeeklyContestRequestObject) (CancelWeeklyContestResponseObject, error) {
	return CancelWeeklyContest204Response{}, s.Contests.CancelWeeklyContest(ctx, getUserID(ctx), request.ID, request.ContestID)
}

func (s *Server) GetClassResults(ctx context.Context, request GetClassResultsRequestObject) (GetClassResultsResponseObject, error) {
	results, err := s.Contests.GetClassResults(ctx, getUserID(ctx), request.ID, request.ContestID)
	return GetClassResults200JSONResponse(results), err
}

func (s *Server) ExportClassResults(ctx context.Context, request ExportClassResultsRequestObject) (ExportClassResultsResponseObject, error) {
	results, err := s.Contests.GetClassResults(ctx, getUserID(ctx), request.ID, request.ContestID)
	if err != nil {
		return nil, err
	}
	body, err := contest.EncodeResultsCSV(results, request.Params.Language)
	return ExportClassResults200TextCsvResponse{Body: bytes.NewReader(body), ContentLength: int64(len(body))}, err
}
