package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"stowbook.app/server/internal/apierror"
)

const socketBufferBytes = 1024

// HubSettings holds the limits of a Hub and its view of access rights.
type HubSettings struct {
	AllowedOrigins    []string
	MaxSocketsPerUser int
	// PingInterval also paces the check of each socket's access, in case the event that ended it was lost.
	PingInterval time.Duration
	// Authenticate returns the ID of the user whose session token names, or a session_expired error.
	Authenticate func(ctx context.Context, token string) (uuid.UUID, error)
	// ListWatchableIDs returns the user's collections, and those of requestedIDs that are public.
	ListWatchableIDs func(ctx context.Context, userID uuid.UUID, requestedIDs []uuid.UUID) ([]uuid.UUID, error)
}

// Hub serves the WebSockets of one server instance.
type Hub struct {
	registry *registry
	settings HubSettings
	logger   *slog.Logger

	mutex        sync.Mutex
	socketCounts map[uuid.UUID]int
	isClosed     bool
	closing      chan struct{}
	sockets      sync.WaitGroup
}

// NewHub returns a Hub that forwards the events of broker.
func NewHub(broker *Broker, settings HubSettings, logger *slog.Logger) *Hub {
	return &Hub{
		registry:     broker.registry,
		settings:     settings,
		logger:       logger,
		socketCounts: map[uuid.UUID]int{},
		closing:      make(chan struct{}),
	}
}

// Upgrade switches the request to the WebSocket protocol and serves it in the background. If it
// returns an error, it has written no response.
func (h *Hub) Upgrade(writer http.ResponseWriter, request *http.Request) error {
	var refusal error
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		CheckOrigin:     h.isOriginAllowed,
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			refusal = apierror.BadRequest("This route needs a WebSocket handshake from an allowed origin.")
		},
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return refusal
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return connection.Close()
	}
	h.sockets.Go(func() {
		(&socket{hub: h, connection: connection}).serve(context.WithoutCancel(request.Context()))
	})
	return nil
}

// Close closes every socket with the code 1001 and waits for them.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	close(h.closing)
	h.mutex.Unlock()
	h.sockets.Wait()
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	total := 0
	for _, count := range h.socketCounts {
		total += count
	}
	return total
}

// isOriginAllowed accepts the server's own origin, which React Native sends on Android.
func (h *Hub) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(h.settings.AllowedOrigins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Hostname(), (&url.URL{Host: request.Host}).Hostname())
}

// addSocket reports whether the user is below the socket limit, and if so counts the socket.
func (h *Hub) addSocket(userID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.socketCounts[userID] >= h.settings.MaxSocketsPerUser {
		return false
	}
	h.socketCounts[userID]++
	return true
}

func (h *Hub) removeSocket(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketCounts[userID]--
	if h.socketCounts[userID] == 0 {
		delete(h.socketCounts, userID)
	}
}
