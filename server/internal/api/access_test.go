package api_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// The callers, in the order of accessRule.statuses.
const (
	signedOut = iota
	stranger
	publicViewer
	removedMember
	reader
	writer
	admin
	owner
	callerCount
)

var callerNames = [callerCount]string{"signed out", "stranger", "public viewer", "removed member", "READ", "WRITE", "ADMIN", "OWNER"}

var callerRoles = map[int]contract.Role{
	removedMember: contract.RoleADMIN, reader: contract.RoleREAD, writer: contract.RoleWRITE, admin: contract.RoleADMIN,
}

type statuses = [callerCount]int

// allowed stands for any 2xx status.
const allowed = 200

var (
	anyone    = statuses{allowed, allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	anyUser   = statuses{401, allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	viewers   = statuses{401, 404, allowed, 404, allowed, allowed, allowed, allowed}
	members   = statuses{401, 404, 403, 404, allowed, allowed, allowed, allowed}
	writers   = statuses{401, 404, 403, 404, 403, allowed, allowed, allowed}
	admins    = statuses{401, 404, 403, 404, 403, 403, allowed, allowed}
	ownerOnly = statuses{401, 404, 403, 404, 403, 403, 403, allowed}
	// None of the callers is the invitee.
	inviteeOnly = statuses{401, 404, 404, 404, 404, 404, 404, 404}
)

type accessRule struct {
	statuses statuses
	send     func(scene *accessScene) int
}

// accessRules has one row for each operation of openapi.yaml.
var accessRules = map[string]accessRule{
	"GET /healthz": {anyone, sendWithoutBody},
	// The socket authenticates with its first message.
	"GET /ws": {anyUser, sendAuthenticateMessage},

	"POST /auth/signup": {anyone, func(s *accessScene) int {
		return s.send(apitest.JSON{"email": newEmail(), "password": apitest.Password, "displayName": "Dan"})
	}},
	"POST /auth/signin": {anyone, func(s *accessScene) int {
		return s.send(apitest.JSON{"email": s.owner.User.Email, "password": apitest.Password})
	}},
	"POST /auth/code/request": {anyone, sendNewEmail},
	"POST /auth/code/verify": {anyone, func(s *accessScene) int {
		email := newEmail()
		return s.send(apitest.JSON{"email": email, "code": requestCode(s.owner.Server, email)})
	}},
	"POST /auth/signout":    {anyUser, sendWithoutBody},
	"GET /account":          {anyUser, sendWithoutBody},
	"PATCH /account":        {anyUser, sendJSON(apitest.JSON{"displayName": "Dan"})},
	"DELETE /account":       {anyUser, sendWithoutBody},
	"PUT /account/password": {anyUser, sendJSON(apitest.JSON{"currentPassword": apitest.Password, "newPassword": "a new password"})},

	"GET /explore":             {anyUser, sendWithoutBody},
	"GET /collections":         {anyUser, sendWithoutBody},
	"POST /collections":        {anyUser, func(s *accessScene) int { return s.send(apitest.JSON{"id": uuid.New(), "name": "Stamps"}) }},
	"PATCH /collections/{id}":  {admins, sendJSON(apitest.JSON{"isPublic": true})},
	"DELETE /collections/{id}": {ownerOnly, sendWithoutBody},

	"POST /sync":                     {writers, sendItemCreation},
	"GET /collections/{id}/changes":  {viewers, sendWithoutBody},
	"GET /collections/{id}/trash":    {members, sendWithoutBody},
	"GET /collections/{id}/activity": {members, sendWithoutBody},

	"GET /collections/{id}/members":             {members, sendWithoutBody},
	"PATCH /collections/{id}/members/{userId}":  {admins, sendJSON(apitest.JSON{"role": "WRITE"})},
	"DELETE /collections/{id}/members/{userId}": {admins, sendWithoutBody},
	"POST /collections/{id}/ownership":          {ownerOnly, func(s *accessScene) int { return s.send(apitest.JSON{"userId": s.addOtherMember()}) }},

	"GET /collections/{id}/invites":  {admins, sendWithoutBody},
	"POST /collections/{id}/invites": {admins, sendNewEmail},
	"GET /invites":                   {anyUser, sendWithoutBody},
	"DELETE /invites/{id}":           {admins, sendWithoutBody},
	"POST /invites/{id}/accept":      {inviteeOnly, sendWithoutBody},
	"POST /invites/{id}/decline":     {inviteeOnly, sendWithoutBody},

	"POST /items/{id}/photos":      {writers, sendPhoto},
	"GET /media/{publicId}":        {viewers, sendWithoutBody},
	"GET /collections/{id}/backup": {admins, sendWithoutBody},
	"POST /backups":                {anyUser, sendBackup},
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	t.Parallel()
	spec, err := contract.GetSpec()
	require.NoError(t, err)
	var routes []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			routes = append(routes, method+" "+path)
		}
	}

	assert.ElementsMatch(t, routes, slices.Collect(maps.Keys(accessRules)))
}

func TestEveryOperationAdmitsOnlyItsCallers(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Settings{"RATE_LIMIT_ADDRESS_PER_HOUR": "100000"})
	for route, rule := range accessRules {
		for caller, expectedStatus := range rule.statuses {
			t.Run(route+" as "+callerNames[caller], func(t *testing.T) {
				status := rule.send(newAccessScene(t, server.WithTest(t), route, caller))
				if status/100 == 2 {
					status = allowed
				}
				assert.Equal(t, expectedStatus, status)
			})
		}
	}
}
