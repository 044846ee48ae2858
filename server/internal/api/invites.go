package api

import (
	"context"

	"stowbook.app/server/internal/contract"
)

// CreateInvite serves POST /collections/{id}/invites.
func (s *Server) CreateInvite(ctx context.Context, request contract.CreateInviteRequestObject) (contract.CreateInviteResponseObject, error) {
	invite, err := s.Sharing.CreateInvite(ctx, request.ID, getUserID(ctx), request.Body.Email, getCaller(ctx).address)
	return contract.CreateInvite201JSONResponse(invite), err
}

// ListCollectionInvites serves GET /collections/{id}/invites.
func (s *Server) ListCollectionInvites(ctx context.Context, request contract.ListCollectionInvitesRequestObject) (contract.ListCollectionInvitesResponseObject, error) {
	invites, err := s.Sharing.ListCollectionInvites(ctx, request.ID, getUserID(ctx))
	return contract.ListCollectionInvites200JSONResponse{Invites: invites}, err
}

// RevokeInvite serves DELETE /invites/{id}.
func (s *Server) RevokeInvite(ctx context.Context, request contract.RevokeInviteRequestObject) (contract.RevokeInviteResponseObject, error) {
	return contract.RevokeInvite204Response{}, s.Sharing.RevokeInvite(ctx, request.ID, getUserID(ctx))
}

// ListInvites serves GET /invites.
func (s *Server) ListInvites(ctx context.Context, _ contract.ListInvitesRequestObject) (contract.ListInvitesResponseObject, error) {
	invites, err := s.Sharing.ListUserInvites(ctx, getCaller(ctx).session.User)
	return contract.ListInvites200JSONResponse{Invites: invites}, err
}

// AcceptInvite serves POST /invites/{id}/accept.
func (s *Server) AcceptInvite(ctx context.Context, request contract.AcceptInviteRequestObject) (contract.AcceptInviteResponseObject, error) {
	joined, err := s.Sharing.AcceptInvite(ctx, request.ID, getCaller(ctx).session.User)
	return contract.AcceptInvite200JSONResponse(joined), err
}

// DeclineInvite serves POST /invites/{id}/decline.
func (s *Server) DeclineInvite(ctx context.Context, request contract.DeclineInviteRequestObject) (contract.DeclineInviteResponseObject, error) {
	return contract.DeclineInvite204Response{}, s.Sharing.DeclineInvite(ctx, request.ID, getCaller(ctx).session.User)
}
