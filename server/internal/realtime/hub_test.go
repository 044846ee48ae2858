package realtime

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

const (
	smallBufferBytes  = 4096
	shortPingInterval = time.Second
)

// startHub serves a Hub on which every token is valid and every user sees collectionIDs. Its
// sockets have small send buffers, so a client that does not read stalls its writer.
func startHub(t *testing.T, pingInterval time.Duration, collectionIDs []uuid.UUID) (*Broker, string) {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	broker := NewBroker(nil, "test", logger)
	hub := NewHub(broker, HubSettings{
		MaxSocketsPerUser: 1,
		PingInterval:      pingInterval,
		Authenticate:      func(_ context.Context, token string) (uuid.UUID, error) { return uuid.Parse(token) },
		ListWatchableIDs: func(context.Context, uuid.UUID, []uuid.UUID) ([]uuid.UUID, error) {
			return slices.Clone(collectionIDs), nil
		},
	}, logger)
	server := httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.Upgrade(writer, request))
	}))
	server.Config.ConnState = func(connection net.Conn, state http.ConnState) {
		if tcp, isTCP := connection.(*net.TCPConn); isTCP && state == http.StateNew {
			assert.NoError(t, tcp.SetWriteBuffer(smallBufferBytes))
		}
	}
	server.Start()
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return broker, strings.Replace(server.URL, "http", "ws", 1)
}

func openSocket(t *testing.T, address string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(address, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testsupport.Timeout)))
	require.NoError(t, connection.WriteJSON(clientMessage{Type: authenticateType, Token: uuid.NewString()}))
	var ready contract.AccountMessage
	require.NoError(t, connection.ReadJSON(&ready))
	return connection
}

func TestStalledSocketDelaysNeitherPublishersNorOtherSockets(t *testing.T) {
	collectionIDs := make([]uuid.UUID, 5000)
	for index := range collectionIDs {
		collectionIDs[index] = uuid.New()
	}
	broker, address := startHub(t, time.Hour, collectionIDs)
	openSocket(t, address) // This client never reads again.
	reading := openSocket(t, address)

	const lastVersion = 5
	for version := range int64(lastVersion) {
		for _, collectionID := range collectionIDs {
			broker.NotifyCollectionChanged(collectionID, version+1)
		}
	}

	for currentCount := 0; currentCount < len(collectionIDs); {
		var received contract.CollectionChangedMessage
		require.NoError(t, reading.ReadJSON(&received))
		if received.Version == lastVersion {
			currentCount++
		}
	}
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	_, address := startHub(t, time.Hour, nil)
	connection := openSocket(t, address)

	require.NoError(t, connection.WriteMessage(websocket.TextMessage, make([]byte, maxMessageBytes+1)))

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
}

func TestUnsentEventsCoalesceToTheHighestVersion(t *testing.T) {
	target, collectionID := newSubscriber(uuid.New()), uuid.New()

	for _, version := range []int64{2, 4, 3} {
		target.add(event{Kind: collectionChanged, Topic: collectionID, Version: version})
	}

	assert.Equal(t, pendingEvents{versions: map[uuid.UUID]int64{collectionID: 4}}, target.takePending())
}

func TestCollectionWithAUsersIDDoesNotReceiveThatUsersEvents(t *testing.T) {
	target, otherUserID := newSubscriber(uuid.New()), uuid.New()

	target.add(event{Kind: invitesChanged, Topic: otherUserID})

	assert.Zero(t, target.takePending())
}

func TestClientThatAnswersPingsStaysConnected(t *testing.T) {
	collectionID := uuid.New()
	broker, address := startHub(t, shortPingInterval, []uuid.UUID{collectionID})
	connection := openSocket(t, address)
	sendPong, pingCount := connection.PingHandler(), 0
	connection.SetPingHandler(func(payload string) error {
		if pingCount++; pingCount > pingsPerReadTimeout {
			broker.NotifyCollectionChanged(collectionID, 2)
		}
		return sendPong(payload)
	})

	var received contract.CollectionChangedMessage
	require.NoError(t, connection.ReadJSON(&received))

	assert.Equal(t, collectionID, received.CollectionID)
}

func TestClientThatIgnoresPingsIsDisconnected(t *testing.T) {
	_, address := startHub(t, shortPingInterval, nil)
	connection := openSocket(t, address)
	connection.SetPingHandler(func(string) error { return nil })

	_, _, err := connection.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.CloseNormalClosure), err)
}
