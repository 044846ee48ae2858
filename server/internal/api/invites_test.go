package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/sharing"
)

// pendingInvite is an invite from an owner to a verified account.
type pendingInvite struct {
	contract.Invite
	server  *apitest.Server
	owner   *apitest.Client
	invitee *apitest.Client
}

func createPendingInvite(t *testing.T) pendingInvite {
	t.Helper()
	server := apitest.Start(t)
	owner, invitee := server.SignUp("Ana"), server.SignUp("Ben")
	invite := owner.Invite(owner.CreateCollection("Coins").ID, invitee.User.Email)
	return pendingInvite{Invite: invite, server: server, owner: owner, invitee: invitee}
}

func postInvite(client *apitest.Client, collectionID uuid.UUID, email string) *apitest.Response {
	return client.Post(apitest.CollectionPath(collectionID, "invites"), apitest.JSON{"email": email})
}

func answerInvite(client *apitest.Client, inviteID uuid.UUID, answer string) *apitest.Response {
	return client.Post("/invites/"+inviteID.String()+"/"+answer, nil)
}

func listInvites(client *apitest.Client, path string) []contract.Invite {
	return apitest.Decode[contract.InviteList](client.Get(path)).Invites
}

func TestInviteIsListedForTheInviteeAndTheAdmins(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	expected := []contract.Invite{{
		ID: invite.ID, CollectionID: invite.CollectionID, CollectionName: "Coins", CollectionIcon: "archive", CollectionColor: "blue",
		Email: invite.invitee.User.Email, InviterDisplayName: "Ana", Status: contract.InviteStatusPending,
		CreatedAt: invite.CreatedAt, ExpiresAt: invite.ExpiresAt,
	}}

	assert.Equal(t, expected, listInvites(invite.invitee, "/invites"))
	assert.Equal(t, expected, listInvites(invite.owner, apitest.CollectionPath(invite.CollectionID, "invites")))
	assert.Empty(t, listInvites(invite.owner, "/invites"))
}

func TestAcceptedInviteGrantsTheReadRole(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)

	joined := apitest.Decode[contract.Collection](answerInvite(invite.invitee, invite.ID, "accept"))

	assert.Equal(t, contract.RoleREAD, *joined.Role)
	assert.Equal(t, []contract.Collection{joined}, invite.invitee.ListCollections())
	assert.Empty(t, listInvites(invite.invitee, "/invites"))
}

func TestRepeatedAcceptKeepsTheCurrentRole(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	answerInvite(invite.invitee, invite.ID, "accept").RequireSuccess()
	invite.owner.SetRole(invite.CollectionID, invite.invitee, contract.RoleWRITE)

	joined := apitest.Decode[contract.Collection](answerInvite(invite.invitee, invite.ID, "accept"))

	assert.Equal(t, contract.RoleWRITE, *joined.Role)
}

func TestRemovedMemberCannotReuseTheirInvite(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	answerInvite(invite.invitee, invite.ID, "accept").RequireSuccess()
	invite.owner.SetPublic(invite.CollectionID, true)
	invite.owner.RemoveMember(invite.CollectionID, invite.invitee)

	requireNotFound(answerInvite(invite.invitee, invite.ID, "accept"))

	assert.Empty(t, invite.invitee.ListCollections())
}

func TestClosedInviteIsNeitherListedNorAccepted(t *testing.T) {
	t.Parallel()
	closers := map[string]func(pendingInvite){
		"declined": func(invite pendingInvite) { answerInvite(invite.invitee, invite.ID, "decline").RequireSuccess() },
		"revoked":  func(invite pendingInvite) { invite.owner.Delete("/invites/" + invite.ID.String()).RequireSuccess() },
		"30 days old": func(invite pendingInvite) {
			invite.server.Exec("UPDATE invites SET expires_at = expires_at - interval '720 hours'")
		},
	}
	for name, closeInvite := range closers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			invite := createPendingInvite(t)

			closeInvite(invite)

			assert.Empty(t, listInvites(invite.invitee, "/invites"))
			requireNotFound(answerInvite(invite.invitee, invite.ID, "accept"))
		})
	}
}

func TestExpiryJobClosesOnlyOldInvitesAndNotifiesTheInvitee(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	invite.owner.Invite(invite.CollectionID, "cleo@example.com")
	invite.server.Exec("UPDATE invites SET expires_at = now() WHERE id = ?", invite.ID)
	socket := invite.invitee.OpenSocket()

	invite.server.RunJob("invites:expire")

	assert.Equal(t, "invites_changed", socket.Receive().Type)
	assert.Equal(t, 1, invite.server.CountRows("invites WHERE status = 'expired'"))
}

func TestInviteWaitsForAnAccountWithAVerifiedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ben := server.SignUp("Ben")
	invite := ben.Invite(ben.CreateCollection("Coins").ID, " Ana@Example.com")
	server.SMTP.TakeMail(t, anaEmail)
	ana := server.SignUpUnverified(anaEmail, "Ana")

	for _, response := range []*apitest.Response{ana.Get("/invites"), answerInvite(ana, invite.ID, "accept"), answerInvite(ana, invite.ID, "decline")} {
		response.RequireError(http.StatusForbidden, contract.ErrorCodeEmailNotVerified)
	}
	postCode(ana, anaEmail, server.TakeCode(anaEmail)).RequireSuccess()

	answerInvite(ana, invite.ID, "accept").RequireSuccess()
}

func TestInvitingAMemberSaysAlreadyAMember(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	response := postInvite(shared.owner, shared.id, " "+strings.ToUpper(shared.member.User.Email))

	assert.Equal(t, "already a member", response.RequireError(http.StatusConflict, contract.ErrorCodeAlreadyMember).Message)
}

func TestSecondInviteRenewsThePendingOne(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	invite.server.Exec("UPDATE invites SET expires_at = now()")

	renewed := invite.owner.Invite(invite.CollectionID, invite.Email)

	assert.Equal(t, invite.ID, renewed.ID)
	assert.Len(t, listInvites(invite.invitee, "/invites"), 1)
}

func TestInviteMailKeepsUsersTextOutOfTheHeaders(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ben := server.SignUp("Ben\r\nBcc: cleo@example.com")

	ben.Invite(ben.CreateCollection("Монеты <b>").ID, anaEmail)

	received := server.SMTP.TakeMail(t, anaEmail)
	assert.Equal(t, "Ben Bcc: cleo@example.com invited you to “Монеты <b>”", received.Subject)
	assert.Empty(t, received.Header.Get("Bcc"))
	assert.Contains(t, received.Header.Get("Content-Type"), "text/plain")
	assert.Contains(t, received.Body, "“Монеты <b>”")
}

func TestMembersAndInvitesOfACollectionAreLimited(t *testing.T) {
	t.Parallel()
	invite := createPendingInvite(t)
	invite.server.Exec(`
		INSERT INTO invites (id, collection_id, email, invited_by, status, expires_at)
		SELECT gen_random_uuid(), collection_id, n || email, invited_by, status, expires_at FROM invites, generate_series(3, ?) n`,
		sharing.MaxMembers)

	postInvite(invite.owner, invite.CollectionID, anaEmail).RequireError(http.StatusConflict, contract.ErrorCodeLimitExceeded)
	postInvite(invite.owner, invite.CollectionID, invite.Email).RequireSuccess()
}
