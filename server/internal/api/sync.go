package api

import (
	"context"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/pull"
)

// PushEdits serves POST /sync.
func (s *Server) PushEdits(ctx context.Context, request contract.PushEditsRequestObject) (contract.PushEditsResponseObject, error) {
	// The contract's validator skips this body, so that one malformed edit is rejected alone.
	if request.Body.Edits == nil {
		return nil, apierror.InvalidField("edits", "This is required.")
	}
	response, err := s.EditLog.Push(ctx, getUserID(ctx), request.Body.Edits)
	return contract.PushEdits200JSONResponse(response), err
}

// PullChanges serves GET /collections/{id}/changes.
func (s *Server) PullChanges(ctx context.Context, request contract.PullChangesRequestObject) (contract.PullChangesResponseObject, error) {
	page, err := pull.GetChanges(ctx, s.DB, request.ID, getUserID(ctx), valueOrZero(request.Params.Since))
	return contract.PullChanges200JSONResponse(page), err
}
