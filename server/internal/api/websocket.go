package api

import (
	"context"
	"net/http"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/realtime"
)

// ConnectWebSocket serves GET /ws.
func (s *Server) ConnectWebSocket(ctx context.Context, _ contract.ConnectWebSocketRequestObject) (contract.ConnectWebSocketResponseObject, error) {
	return upgradeResponse{hub: s.Hub, request: getCaller(ctx).request}, nil
}

type upgradeResponse struct {
	hub     *realtime.Hub
	request *http.Request
}

func (r upgradeResponse) VisitConnectWebSocketResponse(writer http.ResponseWriter) error {
	return r.hub.Upgrade(writer, r.request)
}
