package httpapi

import (
	"context"
)

func (s *Server) ListContests(ctx context.Context, request ListContestsRequestObject) (ListContestsResponseObject, error) {
	list, err := s.Contests.ListContests(ctx, getUserID(ctx), request.Params.ChildID)
	return ListContests200JSONResponse(list), err
}

func (s *Server) ListDailyContests(ctx context.Context, request ListDailyContestsRequestObject) (ListDailyContestsResponseObject, error) {
	contests, err := s.Contests.ListDailyContests(ctx, request.Params.Stage, request.Params.From, request.Params.To)
	return ListDailyContests200JSONResponse{Contests: contests}, err
}

func (s *Server) RegisterForContest(ctx context.Context, request RegisterForContestRequestObject) (RegisterForContestResponseObject, error) {
	return RegisterForContest204Response{}, s.Contests.Register(ctx, getUserID(ctx), request.Body.ChildID, request.ID)
}

func (s *Server) StartAttempt(ctx context.Context, request StartAttemptRequestObject) (StartAttemptResponseObject, error) {
	attempt, err := s.Contests.StartAttempt(ctx, getUserID(ctx), request.Body.ChildID, request.ID)
	return StartAttempt200JSONResponse(attempt), err
}

func (s *Server) SubmitEntry(ctx context.Context, request SubmitEntryRequestObject) (SubmitEntryResponseObject, error) {
	entry, err := s.Contests.SubmitEntry(ctx, getUserID(ctx), request.ID, *request.Body)
	return SubmitEntry200JSONResponse(entry), err
}

func (s *Server) GetContestReview(ctx context.Context, request GetContestReviewRequestObject) (GetContestReviewResponseObject, error) {
	review, err := s.Contests.GetReview(ctx, getUserID(ctx), request.Params.ChildID, request.ID)
	return GetContestReview200JSONResponse(review), err
}

func (s *Server) ScheduleNationalContest(ctx context.Context, request ScheduleNationalContestRequestObject) (ScheduleNationalContestResponseObject, error) {
	scheduled, err := s.Contests.ScheduleNationalContest(ctx, *request.Body)
	return ScheduleNationalContest200JSONResponse(scheduled), err
}

func (s *Server) ExtendContest(ctx context.Context, request ExtendContestRequestObject) (ExtendContestResponseObject, error) {
	extended, err := s.Contests.ExtendContest(ctx, request.ID, request.Body.EndsAt)
	return ExtendContest200JSONResponse(extended), err
}
