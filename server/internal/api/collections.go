package api

import (
	"context"

	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
)

// ListCollections serves GET /collections.
func (s *Server) ListCollections(ctx context.Context, _ contract.ListCollectionsRequestObject) (contract.ListCollectionsResponseObject, error) {
	collections, err := s.Collections.List(ctx, getUserID(ctx))
	return contract.ListCollections200JSONResponse{Collections: collections}, err
}

// CreateCollection serves POST /collections.
func (s *Server) CreateCollection(ctx context.Context, request contract.CreateCollectionRequestObject) (contract.CreateCollectionResponseObject, error) {
	created, err := s.Collections.Create(ctx, getUserID(ctx), collection.Draft{
		ID:          request.Body.ID,
		Name:        request.Body.Name,
		Description: valueOrZero(request.Body.Description),
		Icon:        valueOrZero(request.Body.Icon),
		Color:       valueOrZero(request.Body.Color),
	})
	return contract.CreateCollection201JSONResponse(created), err
}
