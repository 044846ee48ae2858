package api

import (
	"context"

	"stowbook.app/server/internal/contract"
)

// GetAccount serves GET /account.
func (s *Server) GetAccount(ctx context.Context, _ contract.GetAccountRequestObject) (contract.GetAccountResponseObject, error) {
	return contract.GetAccount200JSONResponse(getCaller(ctx).session.DescribeUser()), nil
}

// UpdateAccount serves PATCH /account.
func (s *Server) UpdateAccount(ctx context.Context, request contract.UpdateAccountRequestObject) (contract.UpdateAccountResponseObject, error) {
	user, err := s.Auth.SetDisplayName(ctx, getCaller(ctx).session, request.Body.DisplayName)
	return contract.UpdateAccount200JSONResponse(user), err
}

// SetPassword serves PUT /account/password.
func (s *Server) SetPassword(ctx context.Context, request contract.SetPasswordRequestObject) (contract.SetPasswordResponseObject, error) {
	from := getCaller(ctx)
	user, err := s.Auth.SetPassword(ctx, from.session, valueOrZero(request.Body.CurrentPassword), request.Body.NewPassword, from.address)
	return contract.SetPassword200JSONResponse(user), err
}

// DeleteAccount serves DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ contract.DeleteAccountRequestObject) (contract.DeleteAccountResponseObject, error) {
	return contract.DeleteAccount204Response{}, s.AccountDeleter.Delete(ctx, getCaller(ctx).session.User)
}
