package api_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

const (
	closeBadMessage     = 4400
	closeSessionEnded   = 4401
	closeTooManySockets = 4429
)

// watchCollections returns once the server has processed the message, which it does not
// acknowledge: it changes the public collection probeID until the socket reports that.
func watchCollections(t *testing.T, socket *apitest.Socket, owner *apitest.Client, probeID uuid.UUID, otherIDs ...uuid.UUID) {
	t.Helper()
	socket.Send(apitest.JSON{"type": "watch", "collectionIds": append(otherIDs, probeID)})
	var isNotified atomic.Bool
	var changes sync.WaitGroup
	changes.Go(func() {
		for !isNotified.Load() {
			owner.OpenCollection(probeID).CreateItem("Probe", nil)
		}
	})
	defer changes.Wait()
	defer isNotified.Store(true)
	require.Equal(t, probeID, socket.Receive().CollectionID)
}

// collectVersions returns the latest notified version of each collection. To know that nothing
// else is pending, it causes two collections_changed messages: a version that was pending with the
// first is sent before the second.
func collectVersions(socket *apitest.Socket, user *apitest.Client) map[uuid.UUID]int64 {
	versions := map[uuid.UUID]int64{}
	for range 2 {
		user.CreateCollection("Marker")
		for received := socket.Receive(); received.Type != "collections_changed"; received = socket.Receive() {
			versions[received.CollectionID] = received.Version
		}
	}
	return versions
}

func TestMemberIsNotifiedOfTheNewVersion(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	socket := shared.member.OpenSocket()

	shared.owner.OpenCollection(shared.id).CreateItem("5 Francs", nil)

	version := shared.owner.ListCollections()[0].Version
	assert.Equal(t, apitest.Notification{Type: "collection_changed", CollectionID: shared.id, Version: version}, socket.Receive())
}

func TestOpenSocketFollowsACollectionThatItsUserJoins(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	socket := invite.invitee.OpenSocket()
	answerInvite(invite.invitee, invite.ID, "accept").RequireSuccess()
	socket.ReceiveType("collections_changed")

	invite.owner.OpenCollection(invite.CollectionID).CreateItem("5 Francs", nil)

	assert.Equal(t, invite.CollectionID, socket.ReceiveType("collection_changed").CollectionID)
}

func TestRemovedMemberGetsNoFurtherNotifications(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	socket := shared.member.OpenSocket()
	shared.owner.RemoveMember(shared.id, shared.member)
	socket.ReceiveType("collections_changed")
	versionAtRemoval := shared.owner.ListCollections()[0].Version

	shared.owner.OpenCollection(shared.id).CreateItem("5 Francs", nil)

	assert.LessOrEqual(t, collectVersions(socket, shared.member)[shared.id], versionAtRemoval)
}

func TestRoleChangeNotifiesTheMember(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	socket := shared.member.OpenSocket()

	shared.owner.SetRole(shared.id, shared.member, contract.RoleWRITE)

	assert.ElementsMatch(t, []string{"collection_changed", "collections_changed"}, []string{socket.Receive().Type, socket.Receive().Type})
}

func TestInviteeIsNotifiedOfEachChangeToTheirInvites(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	socket := invite.invitee.OpenSocket()

	invite.owner.Delete("/invites/" + invite.ID.String()).RequireSuccess()
	assert.Equal(t, "invites_changed", socket.Receive().Type)
	invite.owner.Invite(invite.CollectionID, invite.Email)
	assert.Equal(t, "invites_changed", socket.Receive().Type)
	invite.owner.Delete(apitest.CollectionPath(invite.CollectionID)).RequireSuccess()
	assert.Equal(t, "invites_changed", socket.Receive().Type)
}

func TestNonMemberCanWatchOnlyPublicCollections(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana, viewer := server.SignUp("Ana"), server.SignUp("Ben")
	publicID, privateID := ana.CreateCollection("Coins").ID, ana.CreateCollection("Freezer").ID
	ana.SetPublic(publicID, true)
	socket := viewer.OpenSocket()
	watchCollections(t, socket, ana, publicID, privateID)

	ana.OpenCollection(privateID).CreateItem("Peas", nil)

	assert.NotContains(t, collectVersions(socket, viewer), privateID)
}

func TestGoingPrivateIsAViewersLastNotification(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana, viewer := server.SignUp("Ana"), server.SignUp("Ben")
	id := ana.CreateCollection("Coins").ID
	ana.SetPublic(id, true)
	socket := viewer.OpenSocket()
	watchCollections(t, socket, ana, id)

	ana.SetPublic(id, false)
	assert.Equal(t, ana.ListCollections()[0].Version, collectVersions(socket, viewer)[id])

	ana.OpenCollection(id).CreateItem("5 Francs", nil)
	assert.NotContains(t, collectVersions(socket, viewer), id)
}

func TestSocketIsClosedUnlessItsFirstMessageAuthenticates(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()
	for message, expectedCode := range map[string]int{
		`{"type": "authenticate", "token": "wrong"}`: closeSessionEnded,
		`{"type": "watch", "collectionIds": []}`:     closeBadMessage,
		`not JSON`:                                   closeBadMessage,
	} {
		socket := client.DialSocket()

		require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, expectedCode, socket.ReceiveCloseCode(), message)
	}
}

func TestSocketsPerUserAreLimited(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"MAX_SOCKETS_PER_USER": "1"})
	ana := server.SignUp("Ana")
	ana.OpenSocket()

	second := ana.DialSocket()
	second.Send(apitest.JSON{"type": "authenticate", "token": ana.Token})

	assert.Equal(t, closeTooManySockets, second.ReceiveCloseCode())
	server.SignUp("Ben").OpenSocket()
}

func TestClosedSocketDoesNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t, apitest.Settings{"MAX_SOCKETS_PER_USER": "1"}).SignUp("Ana")
	first := ana.OpenSocket()
	first.Send(apitest.JSON{"type": "unknown"})
	require.Equal(t, closeBadMessage, first.ReceiveCloseCode())

	ana.OpenSocket()
}

func TestSocketAcceptsOnlyAllowedOrigins(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"ALLOWED_ORIGINS": "https://app.example.com"})
	for origin, expectedStatus := range map[string]int{
		server.URL:                  http.StatusSwitchingProtocols,
		"https://app.example.com":   http.StatusSwitchingProtocols,
		"https://other.example.com": http.StatusBadRequest,
	} {
		connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/ws", http.Header{"Origin": {origin}})
		if err == nil {
			require.NoError(t, connection.Close())
		}
		require.NoError(t, response.Body.Close())

		assert.Equal(t, expectedStatus, response.StatusCode, origin)
	}
}
