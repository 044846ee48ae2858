package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func TestDisplayNameChangeShowsOnOwnedCollections(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	ana.CreateCollection("Coins")

	ana.Patch("/account", apitest.JSON{"displayName": "Ana Lima"}).RequireSuccess()

	assert.Equal(t, "Ana Lima", ana.ListCollections()[0].OwnerDisplayName)
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	for _, displayName := range []string{"", " ", "a\x00", strings.Repeat("a", 81)} {
		ana.Patch("/account", apitest.JSON{"displayName": displayName}).RequireFieldError("displayName")
	}
}

func TestDeletingTheAccountEndsItsSessionsAndSockets(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone := server.SignUp("Ana")
	tablet := server.SignIn(phone.User.Email)
	socket := tablet.OpenSocket()

	phone.Delete("/account").RequireSuccess()

	requireSessionEnded(tablet)
	assert.Equal(t, closeSessionEnded, socket.ReceiveCloseCode())
}

func TestDeletingTheAccountDeletesItsCollectionsForEveryMember(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleWRITE)
	socket := shared.member.OpenSocket()

	shared.owner.Delete("/account").RequireSuccess()

	socket.ReceiveType("collections_changed")
	assert.Empty(t, shared.member.ListCollections())
}

func TestDeletingAMembersAccountKeepsWhatTheyWrote(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleWRITE)
	itemID := shared.member.OpenCollection(shared.id).CreateItem("5 Francs", nil)

	shared.member.Delete("/account").RequireSuccess()

	assert.Equal(t, "5 Francs", shared.owner.OpenCollection(shared.id).Pull().Items[itemID].Name)
	assert.Len(t, listMembers(shared.owner, shared.id), 1)
}

func TestDeletedAccountLeavesNoRowWithItsEmail(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	shared.member.Delete("/account").RequireSuccess()

	for _, source := range []string{"users WHERE email = ?", "email_codes WHERE email = ?", "invites WHERE email = ?", "mail_outbox WHERE recipient = ?"} {
		assert.Zero(t, shared.server.CountRows(source, shared.member.User.Email), source)
	}
}

func TestAccountDeletionLocksCollectionsBeforeTheUser(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleWRITE)
	push := shared.server.LockCollection(shared.id)

	awaitDeletion := shared.member.StartRequest(http.MethodDelete, "/account", nil)
	shared.server.WaitForBlockedSessions(1)

	// A push takes this lock when it inserts a row that references its author.
	require.NoError(t, push.Exec("SELECT FROM users WHERE id = ? FOR KEY SHARE NOWAIT", shared.member.User.ID).Error)
	require.NoError(t, push.Commit().Error)
	awaitDeletion().RequireSuccess()
}

func TestAccountDeletionIncludesACollectionCreatedMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	lock := server.LockCollection(ana.CreateCollection("Coins").ID)
	awaitDeletion := ana.StartRequest(http.MethodDelete, "/account", nil)
	server.WaitForBlockedSessions(1)

	ana.CreateCollection("Stamps")
	require.NoError(t, lock.Commit().Error)

	awaitDeletion().RequireSuccess()
	assert.Zero(t, server.CountRows("collections WHERE NOT deleted"))
}
