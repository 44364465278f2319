package httpapi

import (
	"context"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

func (s *Server) ListChildren(ctx context.Context, _ ListChildrenRequestObject) (ListChildrenResponseObject, error) {
	family, err := s.Children.ListChildren(ctx, getUserID(ctx))
	return ListChildren200JSONResponse(family), err
}

func (s *Server) CreateChild(ctx context.Context, request CreateChildRequestObject) (CreateChildResponseObject, error) {
	child, err := s.putChild(ctx, *request.Body)
	return CreateChild200JSONResponse(child), err
}

func (s *Server) PutChild(ctx context.Context, request PutChildRequestObject) (PutChildResponseObject, error) {
	if request.ID != request.Body.ID {
		return nil, apperror.Invalid("id is %s in the body, expected %s", request.Body.ID, request.ID)
	}
	child, err := s.putChild(ctx, *request.Body)
	return PutChild200JSONResponse(child), err
}

func (s *Server) DeleteChild(ctx context.Context, request DeleteChildRequestObject) (DeleteChildResponseObject, error) {
	return DeleteChild204Response{}, s.Children.DeleteChild(ctx, getUserID(ctx), request.ID)
}

func (s *Server) putChild(ctx context.Context, input model.ChildInput) (model.Child, error) {
	if err := s.Accounts.RequireRole(ctx, getUserID(ctx), model.RoleParent); err != nil {
		return model.Child{}, err
	}
	return s.Children.PutChild(ctx, getUserID(ctx), input)
}
