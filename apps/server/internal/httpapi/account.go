package httpapi

import (
	"context"
)

func (s *Server) CreateNonce(ctx context.Context, _ CreateNonceRequestObject) (CreateNonceResponseObject, error) {
	nonce, err := s.Accounts.CreateNonce(ctx)
	return CreateNonce200JSONResponse{Nonce: nonce}, err
}

func (s *Server) SignInWithApple(ctx context.Context, request SignInWithAppleRequestObject) (SignInWithAppleResponseObject, error) {
	session, err := s.Accounts.SignIn(ctx, *request.Body)
	return SignInWithApple200JSONResponse(session), err
}

func (s *Server) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	tokens, err := s.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(tokens), err
}

func (s *Server) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, s.Accounts.SignOut(ctx, request.Body.RefreshToken)
}

func (s *Server) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	account, err := s.Accounts.GetAccount(ctx, getUserID(ctx))
	return GetUser200JSONResponse(account.User), err
}

func (s *Server) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := s.Accounts.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return UpdateUser200JSONResponse(user), err
}

func (s *Server) DeleteUser(ctx context.Context, _ DeleteUserRequestObject) (DeleteUserResponseObject, error) {
	return DeleteUser204Response{}, s.Accounts.DeleteAccount(ctx, getUserID(ctx))
}
