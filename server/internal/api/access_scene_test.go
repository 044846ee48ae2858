package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media/mediatest"
)

// accessScene is a new collection, and one caller who is about to use one route on it.
type accessScene struct {
	t      *testing.T
	route  string
	owner  *apitest.Device
	caller *apitest.Client
}

func newAccessScene(t *testing.T, server *apitest.Server, route string, caller int) *accessScene {
	t.Helper()
	scene := &accessScene{t: t, route: route, owner: server.SignUpOwner("Ana")}
	switch caller {
	case signedOut:
		scene.caller = server.NewClient()
	case stranger:
		scene.caller = server.SignUp("Ben")
	case publicViewer:
		scene.caller = scene.owner.SignUpPublicViewer().Client
	case owner:
		scene.caller = scene.owner.Client
	default:
		scene.caller = scene.owner.SignUpMember("Ben", callerRoles[caller]).Client
	}
	if caller == removedMember {
		scene.owner.RemoveMember(scene.owner.CollectionID, scene.caller)
	}
	return scene
}

// send creates the resources that the route's path names, and returns the status of the request.
func (s *accessScene) send(body any) int {
	method, path, _ := strings.Cut(s.route, " ")
	createResources := map[string]func() uuid.UUID{
		"collections/{id}": func() uuid.UUID { return s.owner.CollectionID },
		"members/{userId}": s.addOtherMember,
		"invites/{id}":     func() uuid.UUID { return s.owner.Invite(s.owner.CollectionID, newEmail()).ID },
		"media/{publicId}": s.addPhoto,
	}
	for pattern, createResource := range createResources {
		if resource, _, _ := strings.Cut(pattern, "/"); strings.Contains(path, pattern) {
			path = strings.Replace(path, pattern, resource+"/"+createResource().String(), 1)
		}
	}
	return s.caller.Send(method, path, body).Status
}

func (s *accessScene) addOtherMember() uuid.UUID {
	return s.owner.SignUpMember("Cleo", contract.RoleREAD).User.ID
}

func (s *accessScene) addPhoto() uuid.UUID {
	return s.owner.AddPhoto(s.owner.CreateItem("5 Francs", nil)).PublicID
}

func newEmail() string {
	return uuid.NewString() + "@example.com"
}

func sendWithoutBody(s *accessScene) int {
	return s.send(nil)
}

func sendJSON(body apitest.JSON) func(*accessScene) int {
	return func(s *accessScene) int { return s.send(body) }
}

func sendNewEmail(s *accessScene) int {
	return s.send(apitest.JSON{"email": newEmail()})
}

func sendPhoto(s *accessScene) int {
	return s.caller.UploadPhoto(s.owner.CreateItem("5 Francs", nil), uuid.New(), mediatest.NewJPEG(s.t, 8, 8)).Status
}

func sendBackup(s *accessScene) int {
	return s.caller.RestoreBackup(uuid.New(), s.owner.DownloadBackup(s.owner.CollectionID)).Status
}

// sendItemCreation translates the edit's rejection code to the equivalent status.
func sendItemCreation(s *accessScene) int {
	response := s.caller.Post("/sync", s.owner.BuildPush(apitest.NewCreation("item", apitest.JSON{"name": "5 Francs"})))
	if !response.IsSuccess() {
		return response.Status
	}
	code := apitest.Decode[contract.PushResponse](response).Results[0].Code
	if code == nil {
		return allowed
	}
	return map[contract.ErrorCode]int{contract.ErrorCodeForbidden: 403, contract.ErrorCodeNotFound: 404}[*code]
}

// sendAuthenticateMessage translates the socket's close code to the equivalent status.
func sendAuthenticateMessage(s *accessScene) int {
	socket := s.caller.DialSocket()
	socket.Send(apitest.JSON{"type": "authenticate", "token": s.caller.Token})
	if _, _, err := socket.Connection.ReadMessage(); err != nil {
		require.True(s.t, websocket.IsCloseError(err, closeSessionEnded), err)
		return http.StatusUnauthorized
	}
	return allowed
}
