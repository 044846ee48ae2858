package api

import (
	"context"

	"stowbook.app/server/internal/contract"
)

// ListMembers serves GET /collections/{id}/members.
func (s *Server) ListMembers(ctx context.Context, request contract.ListMembersRequestObject) (contract.ListMembersResponseObject, error) {
	members, err := s.Sharing.ListMembers(ctx, request.ID, getUserID(ctx))
	return contract.ListMembers200JSONResponse{Members: members}, err
}

// UpdateMember serves PATCH /collections/{id}/members/{userId}.
func (s *Server) UpdateMember(ctx context.Context, request contract.UpdateMemberRequestObject) (contract.UpdateMemberResponseObject, error) {
	member, err := s.Sharing.SetRole(ctx, request.ID, getUserID(ctx), request.UserID, contract.Role(request.Body.Role))
	return contract.UpdateMember200JSONResponse(member), err
}

// RemoveMember serves DELETE /collections/{id}/members/{userId}.
func (s *Server) RemoveMember(ctx context.Context, request contract.RemoveMemberRequestObject) (contract.RemoveMemberResponseObject, error) {
	return contract.RemoveMember204Response{}, s.Sharing.RemoveMember(ctx, request.ID, getUserID(ctx), request.UserID)
}

// TransferOwnership serves POST /collections/{id}/ownership.
func (s *Server) TransferOwnership(ctx context.Context, request contract.TransferOwnershipRequestObject) (contract.TransferOwnershipResponseObject, error) {
	transferred, err := s.Sharing.TransferOwnership(ctx, request.ID, getUserID(ctx), request.Body.UserID)
	return contract.TransferOwnership200JSONResponse(transferred), err
}
