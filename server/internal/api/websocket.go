package api

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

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
	if err := r.hub.Upgrade(writer, r.request); err != nil {
		return err
	}
	// The handshake bypasses Echo, which would log its default status.
	response, err := echo.UnwrapResponse(writer)
	if err == nil {
		response.Status, response.Committed = http.StatusSwitchingProtocols, true
	}
	return err
}
