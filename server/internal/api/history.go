package api

import (
	"context"

	"stowbook.app/server/internal/activity"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/trash"
)

// ListTrash serves GET /collections/{id}/trash.
func (s *Server) ListTrash(ctx context.Context, request contract.ListTrashRequestObject) (contract.ListTrashResponseObject, error) {
	page, err := trash.List(ctx, s.DB, request.ID, getUserID(ctx), valueOrZero(request.Params.Cursor))
	return contract.ListTrash200JSONResponse(page), err
}

// ListActivity serves GET /collections/{id}/activity.
func (s *Server) ListActivity(ctx context.Context, request contract.ListActivityRequestObject) (contract.ListActivityResponseObject, error) {
	page, err := activity.List(ctx, s.DB, getUserID(ctx), activity.Query{
		CollectionID: request.ID,
		ItemID:       request.Params.ItemID,
		Cursor:       valueOrZero(request.Params.Cursor),
	})
	return contract.ListActivity200JSONResponse(page), err
}
