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

// UpdateCollection serves PATCH /collections/{id}.
func (s *Server) UpdateCollection(ctx context.Context, request contract.UpdateCollectionRequestObject) (contract.UpdateCollectionResponseObject, error) {
	updated, err := s.Sharing.SetVisibility(ctx, request.ID, getUserID(ctx), request.Body.IsPublic)
	return contract.UpdateCollection200JSONResponse(updated), err
}

// DeleteCollection serves DELETE /collections/{id}.
func (s *Server) DeleteCollection(ctx context.Context, request contract.DeleteCollectionRequestObject) (contract.DeleteCollectionResponseObject, error) {
	return contract.DeleteCollection204Response{}, s.Collections.Delete(ctx, request.ID, getUserID(ctx))
}

// ExploreCollections serves GET /explore.
func (s *Server) ExploreCollections(ctx context.Context, request contract.ExploreCollectionsRequestObject) (contract.ExploreCollectionsResponseObject, error) {
	page, err := s.Explore.Search(ctx, valueOrZero(request.Params.Q), valueOrZero(request.Params.Cursor))
	return contract.ExploreCollections200JSONResponse(page), err
}
