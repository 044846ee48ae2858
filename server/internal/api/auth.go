package api

import (
	"context"

	"stowbook.app/server/internal/contract"
)

// SignUp serves POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request contract.SignUpRequestObject) (contract.SignUpResponseObject, error) {
	session, err := s.Auth.SignUp(ctx, *request.Body, getCaller(ctx).address)
	return contract.SignUp201JSONResponse(session), err
}

// SignIn serves POST /auth/signin.
func (s *Server) SignIn(ctx context.Context, request contract.SignInRequestObject) (contract.SignInResponseObject, error) {
	session, err := s.Auth.SignIn(ctx, *request.Body, getCaller(ctx).address)
	return contract.SignIn200JSONResponse(session), err
}

// RequestCode serves POST /auth/code/request.
func (s *Server) RequestCode(ctx context.Context, request contract.RequestCodeRequestObject) (contract.RequestCodeResponseObject, error) {
	return contract.RequestCode204Response{}, s.Auth.RequestCode(ctx, request.Body.Email, getCaller(ctx).address)
}

// VerifyCode serves POST /auth/code/verify.
func (s *Server) VerifyCode(ctx context.Context, request contract.VerifyCodeRequestObject) (contract.VerifyCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, *request.Body, getCaller(ctx).session)
	return contract.VerifyCode200JSONResponse(session), err
}

// SignOut serves POST /auth/signout.
func (s *Server) SignOut(ctx context.Context, _ contract.SignOutRequestObject) (contract.SignOutResponseObject, error) {
	return contract.SignOut204Response{}, s.Auth.SignOut(ctx, getCaller(ctx).session)
}
