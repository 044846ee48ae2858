package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/testsupport"
)

// Notification is any message from the server.
type Notification struct {
	Type         string    `json:"type"`
	CollectionID uuid.UUID `json:"collectionId"`
	Version      int64     `json:"version"`
}

// Socket is the client's end of GET /ws.
type Socket struct {
	Connection *websocket.Conn
	t          testing.TB
}

// DialSocket opens a socket and sends nothing.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.Server.URL, "http", "ws", 1)+"/ws", c.Header)
	require.NoError(c.t, err)
	require.Equal(c.t, http.StatusSwitchingProtocols, response.StatusCode)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: c.t}
}

// OpenSocket opens a socket, authenticates and waits until it is ready.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	socket.Send(JSON{"type": "authenticate", "token": c.Token})
	require.Equal(c.t, "ready", socket.Receive().Type)
	return socket
}

// Send writes message as JSON.
func (s *Socket) Send(message any) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(message))
}

// Receive waits for the next notification.
func (s *Socket) Receive() Notification {
	s.t.Helper()
	notification, err := s.read()
	require.NoError(s.t, err)
	return notification
}

// ReceiveType skips notifications until one has this type.
func (s *Socket) ReceiveType(notificationType string) Notification {
	s.t.Helper()
	for {
		if notification := s.Receive(); notification.Type == notificationType {
			return notification
		}
	}
}

// ReceiveCloseCode skips notifications until the server closes the socket.
func (s *Socket) ReceiveCloseCode() int {
	s.t.Helper()
	for {
		if _, err := s.read(); err != nil {
			var closure *websocket.CloseError
			require.ErrorAs(s.t, err, &closure)
			return closure.Code
		}
	}
}

func (s *Socket) read() (notification Notification, err error) {
	if err = s.Connection.SetReadDeadline(time.Now().Add(testsupport.Timeout)); err == nil {
		err = s.Connection.ReadJSON(&notification)
	}
	return notification, err
}
